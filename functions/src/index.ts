import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { deploymentConfig } from '../../deploymentConfig';
import { createFunctions } from './createFunctions';
import { releaseDependencies } from './releaseDependencies';

initializeApp();
setGlobalOptions({
  region: deploymentConfig.getFirebaseConfig().functionsRegion,
});

export const {
  createCompanionToken,
  deleteAccount,
  requestSignInCode,
  sendUnlockPush,
  syncEntitlement,
  verifySignInCode,
} = createFunctions(releaseDependencies);
