import type { DevCompanionState } from '../../companion/devCompanionTypes';
import type { PreviewPhone } from './previewPhone';

function getPairingStep(
  { pairing }: DevCompanionState,
  { fakes }: PreviewPhone,
): string {
  if (pairing?.confirmationCode) {
    return 'Compare the six digits, then confirm on both screens.';
  }
  if (!fakes.billing.entitlement.active) {
    return 'Start the free trial on the phone. The purchase is simulated.';
  }
  if (!fakes.camera.isActive) {
    return 'On the phone, tap “Pair a computer” and continue to the camera. The dev computer already runs Unlatch.';
  }
  return pairing
    ? 'The phone is scanning the QR code. You can also type the code.'
    : 'Click “Run unlatch pair” on the dev computer to show its QR code.';
}

function getRequestStep(
  { phones }: DevCompanionState,
  phone: PreviewPhone,
): string {
  const { network } = phone.fakes;
  const usesCloud = phones.some(({ mode }) => mode === 'cloud');
  const isReachable = usesCloud
    ? network.type !== 'none'
    : network.hasLocalNetwork;
  if (!isReachable) {
    return 'The request can’t reach the phone. Set Network to “Same Wi-Fi”.';
  }
  if (phone.isAppOpen) {
    return 'Tap Approve on the phone.';
  }
  return phone.notificationReqId
    ? 'Tap the notification on the phone.'
    : 'Open the app or tap its widget. Only Cloud computers send notifications.';
}

/** Returns the instruction that leads a new user toward an unlock. */
export function getNextStep(
  computer: DevCompanionState,
  phone: PreviewPhone,
): string {
  if (!computer.isRunning) {
    return 'The computer is off. Open it on the phone and tap Wake.';
  }
  const isPaired =
    computer.phones.length > 0 &&
    phone.fakes.surfaces.snapshot?.devices.length !== 0;
  if (computer.pairing || !isPaired) {
    return getPairingStep(computer, phone);
  }
  if (computer.pendingRequestCount > 0) {
    return getRequestStep(computer, phone);
  }
  if (computer.isLocked) {
    return 'The computer is still locked. Click “Lock screen” to ask the phone again.';
  }
  return computer.lastRequest
    ? 'Try another request, or change what the phone simulates.'
    : 'Paired. Click “Lock screen” to lock the dev computer.';
}
