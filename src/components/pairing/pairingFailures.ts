import type { ConnectionMode } from '@unlatch/protocol';
import type { IconName } from '../../constants/icons';
import type { PairingFailure } from '../../types/pairing';
import type { CompanionSubcommand } from '../../utils/companionCommands';

interface FailurePresentation {
  icon: IconName;
  /** Where the owner removes the cause before trying again. */
  destination?: 'systemSettings' | 'paywall' | 'devices';
  /** The command to which the failure's message refers. */
  subcommand?: CompanionSubcommand;
  alternativeMode?: ConnectionMode;
}

export const FAILURE_PRESENTATIONS: Record<
  PairingFailure,
  FailurePresentation
> = {
  appOutdated: { icon: 'update' },
  companionOutdated: { icon: 'update' },
  biometricsNotEnrolled: {
    icon: 'shield-account-outline',
    destination: 'systemSettings',
  },
  biometricsUnavailable: {
    icon: 'shield-alert-outline',
    destination: 'systemSettings',
  },
  biometricsFailed: { icon: 'account-lock-outline' },
  codeNotFound: { icon: 'magnify-close' },
  codeRejected: { icon: 'qrcode-remove', subcommand: 'pair' },
  connectionLost: { icon: 'lan-disconnect', subcommand: 'pair' },
  connectionRefused: { icon: 'lan-disconnect', subcommand: 'doctor' },
  deviceLimit: { icon: 'monitor-multiple', destination: 'devices' },
  localNetworkDenied: { icon: 'wifi-lock', destination: 'systemSettings' },
  mismatch: { icon: 'shield-alert-outline', subcommand: 'pair' },
  noEntitlement: { icon: 'star-four-points-outline', destination: 'paywall' },
  rejectedOnComputer: { icon: 'cancel', subcommand: 'pair' },
  relayUnreachable: { icon: 'cloud-off-outline', alternativeMode: 'wifi' },
  saveFailed: { icon: 'content-save-alert-outline', subcommand: 'pair' },
  timeout: { icon: 'timer-sand-complete', subcommand: 'pair' },
  wrongNetwork: { icon: 'wifi-off', alternativeMode: 'cloud' },
};
