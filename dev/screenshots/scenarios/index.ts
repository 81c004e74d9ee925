import type { Scenario } from '../scenario';
import { DEVICE_DETAIL_SCENARIOS } from './deviceDetail';
import { LAUNCH_SCENARIOS } from './launch';
import { LIST_SCENARIOS } from './lists';
import { PAIRING_SCENARIOS } from './pairing';
import { PAYWALL_SCENARIOS } from './paywall';
import { REQUEST_SCENARIOS } from './request';
import { SETTINGS_SCENARIOS } from './settings';
import { SIGN_IN_SCENARIOS } from './signIn';

export const SCENARIOS: Scenario[] = [
  ...LAUNCH_SCENARIOS,
  ...PAYWALL_SCENARIOS,
  ...LIST_SCENARIOS,
  ...PAIRING_SCENARIOS,
  ...SIGN_IN_SCENARIOS,
  ...DEVICE_DETAIL_SCENARIOS,
  ...REQUEST_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
