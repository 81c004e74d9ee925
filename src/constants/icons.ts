import type {
  ConnectionMode,
  OperatingSystem,
  RequestKind,
} from '@unlatch/protocol';
import type { BiometricSensor } from '../services/keychainService';
import type iconGlyphs from './iconGlyphs.json';

/**
 * The Material Design icons in use. The package's full glyph map would be bundled and evaluated
 * at launch. To add an icon, copy its entry from that map to iconGlyphs.json.
 */
export type IconName = keyof typeof iconGlyphs;

export const OS_ICONS: Record<OperatingSystem, IconName> = {
  windows: 'microsoft-windows',
  macos: 'apple',
  linux: 'penguin',
};

export const MODE_ICONS: Record<ConnectionMode, IconName> = {
  cloud: 'cloud-outline',
  wifi: 'wifi',
};

export const REQUEST_KIND_ICONS: Record<RequestKind, IconName> = {
  login: 'login',
  lock: 'monitor-lock',
  uac: 'shield-account-outline',
  sudo: 'console',
  polkit: 'shield-key-outline',
  ssh: 'server-outline',
  sysperm: 'shield-lock-outline',
};

export const SENSOR_ICONS: Record<BiometricSensor, IconName> = {
  faceId: 'face-recognition',
  face: 'face-recognition',
  touchId: 'fingerprint',
  fingerprint: 'fingerprint',
  generic: 'fingerprint',
};
