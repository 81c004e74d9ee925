import { CodeStep } from '../../components/signIn/CodeStep';
import { EmailStep } from '../../components/signIn/EmailStep';
import { StackScreen } from '../../components/StackScreen';
import { useAppSelector } from '../../hooks/redux';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSignIn } from '../../hooks/useSignIn';

export function SignInScreen() {
  const flow = useSignIn();
  const isSignedIn = useAppSelector(state => state.account !== null);
  useCloseScreen(isSignedIn);

  return (
    <StackScreen>
      {flow.step === 'email' ? (
        <EmailStep flow={flow} />
      ) : (
        <CodeStep flow={flow} />
      )}
    </StackScreen>
  );
}
