import { createCompanionToken } from './callables/createCompanionToken';
import { deleteAccount } from './callables/deleteAccount';
import { requestSignInCode } from './callables/requestSignInCode';
import { sendUnlockPush } from './callables/sendUnlockPush';
import { syncEntitlement } from './callables/syncEntitlement';
import { verifySignInCode } from './callables/verifySignInCode';
import { defineCallable } from './defineCallable';
import type { Dependencies } from './dependencies';

/** The entry point must initialize the default firebase-admin app. */
export function createFunctions({
  mailSender,
  pushSender,
  receiptVerifier,
}: Dependencies) {
  return {
    requestSignInCode: defineCallable(
      'requestSignInCode',
      (request, caller) => requestSignInCode(request, caller, mailSender),
      { secrets: mailSender.secretNames ?? [] },
    ),
    verifySignInCode: defineCallable('verifySignInCode', verifySignInCode),
    createCompanionToken: defineCallable(
      'createCompanionToken',
      createCompanionToken,
    ),
    sendUnlockPush: defineCallable(
      'sendUnlockPush',
      (request, caller) => sendUnlockPush(request, caller, pushSender),
      // A cold start would delay the notification by seconds.
      { secrets: pushSender.secretNames ?? [], minInstances: 1 },
    ),
    syncEntitlement: defineCallable('syncEntitlement', (request, caller) =>
      syncEntitlement(request, caller, receiptVerifier),
    ),
    deleteAccount: defineCallable('deleteAccount', (_request, caller) =>
      deleteAccount(caller),
    ),
  };
}
