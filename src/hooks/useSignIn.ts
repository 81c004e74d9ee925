import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CloudErrorCode } from '../services/cloudService';
import { requestSignInCode, signIn } from '../store/thunks/accountThunks';
import { useAppDispatch } from './redux';

type SignInOperation = 'sendCode' | 'verifyCode';
type SignInOutcome = CloudErrorCode | 'resent';

export interface SignInFlow {
  step: 'email' | 'code';
  /** The address to which the last code was sent. */
  email: string;
  operation: SignInOperation | null;
  outcome: SignInOutcome | null;
  sendCode(email: string): Promise<void>;
  verifyCode(code: string): Promise<void>;
  cancelOperation(): void;
  editEmail(): void;
}

/** Holds the state of the sign-in. The result of a cancelled operation is ignored. */
export function useSignIn(): SignInFlow {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const [email, setEmail] = useState('');
  const [operation, setOperation] = useState<SignInOperation | null>(null);
  const [outcome, setOutcome] = useState<SignInOutcome | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function startOperation(nextOperation: SignInOperation): AbortSignal {
    abortController.current?.abort();
    abortController.current = new AbortController();
    setOperation(nextOperation);
    setOutcome(null);
    return abortController.current.signal;
  }

  function finishOperation(nextOutcome: SignInOutcome | null) {
    setOperation(null);
    setOutcome(nextOutcome);
    if (nextOutcome !== null) {
      // On a small phone the keyboard covers the banner below the field.
      Keyboard.dismiss();
    }
  }

  async function sendCode(address: string) {
    const signal = startOperation('sendCode');
    const result = await dispatch(requestSignInCode(address));
    if (signal.aborted) {
      return;
    }
    if (result !== 'sent') {
      finishOperation(result);
      return;
    }
    finishOperation(step === 'code' ? 'resent' : null);
    setEmail(address);
    setStep('code');
  }

  async function verifyCode(code: string) {
    const result = await dispatch(
      signIn(email, code, startOperation('verifyCode')),
    );
    if (result !== 'cancelled' && result !== 'signedIn') {
      finishOperation(result);
    }
  }

  function cancelOperation() {
    abortController.current?.abort();
    finishOperation(null);
  }

  function editEmail() {
    cancelOperation();
    setStep('email');
  }

  return {
    step,
    email,
    operation,
    outcome,
    sendCode,
    verifyCode,
    cancelOperation,
    editEmail,
  };
}
