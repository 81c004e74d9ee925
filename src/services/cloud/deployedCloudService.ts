import { createFirebaseClient } from '@unlatch/relay';
import type { Persistence } from 'firebase/auth';
import { deploymentConfig } from '../../../deploymentConfig';
import type { CloudService } from '../cloudService';
import { createFirebaseCloudService } from './firebaseCloudService';

/**
 * `persistence` receives the session's refresh token.
 * @throws DeploymentConfigError if deployment.json names no Firebase project.
 */
export function createDeployedCloudService(
  persistence: Persistence,
): CloudService {
  return createFirebaseCloudService(
    createFirebaseClient(deploymentConfig.getFirebaseConfig(), {
      appName: 'unlatch',
      persistence,
    }),
  );
}
