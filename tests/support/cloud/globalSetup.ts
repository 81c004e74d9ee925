import { startDevCloud } from '../../../dev/cloud/startDevCloud';

export default async function startEmulators() {
  const devCloud = await startDevCloud();
  process.env.UNLATCH_TEST_CLOUD_ADDRESS = devCloud.address;
  process.env.UNLATCH_TEST_INBOX_URL = devCloud.inboxUrl;
  // Jest passes state to globalTeardown only through globalThis.
  globalThis.devCloud = devCloud;
}
