import { systemClock } from '@unlatch/protocol';
import type { SurfaceAction } from '../../../src/services/surfaceService';
import { createFakes } from '../../fakes/createFakes';
import type { BiometricOutcome } from '../../fakes/fakeKeychain';
import { syncDiscoveryRecord } from '../../fakes/syncDiscoveryRecord';
import { nobleCrypto } from '../../web/nobleCrypto';
import type { ServerEvent, ServerState } from '../previewProtocol';

const BIOMETRIC_PROMPT_DURATION_MS = 900;
const SCAN_INTERVAL_MS = 1_500;
const TOAST_DURATION_MS = 3_000;

export type CameraTarget = 'computer' | 'foreignCode' | 'nothing';

declare global {
  interface Window {
    previewPhone: PreviewPhone;
  }
}

/** The simulated OS around the app. */
export class PreviewPhone {
  readonly fakes = createFakes(systemClock);
  readonly cloudAddress: string;
  isAppOpen = true;
  isPromptVisible = false;
  biometricOutcome: BiometricOutcome = 'granted';
  cameraTarget: CameraTarget = 'computer';
  /** The request of the notification on screen. */
  notificationReqId: string | null = null;
  /** Describes a system screen that the preview does not simulate. */
  toastMessage: string | null = null;
  private toastTimer?: number;
  private pairingUri: string | null = null;

  constructor(initialState: ServerState) {
    this.cloudAddress = initialState.cloudAddress;
    const { billing, keychain, phone } = this.fakes;
    phone.phoneName = 'Preview phone';
    phone.languageTags = [...navigator.languages];
    phone.openUrl = async url => this.showToast(`A real phone opens ${url}`);
    phone.shareText = async () =>
      this.showToast('A real phone opens its share sheet.');
    phone.openSystemSettings = async () =>
      this.showToast('A real phone opens its settings.');
    billing.openSubscriptionManagement = async () =>
      this.showToast('A real phone opens its store.');
    keychain.promptOutcome = () => this.showBiometricPrompt();
    this.applyServerState(initialState);
    setInterval(() => this.scanCameraTarget(), SCAN_INTERVAL_MS);
  }

  handleServerEvent(event: ServerEvent): void {
    if (event.type === 'state') {
      this.applyServerState(event.state);
    } else if (event.type === 'push' && event.token === this.fakes.push.token) {
      this.receivePush(event.reqId);
    }
  }

  tapNotification(reqId: string): void {
    this.notificationReqId = null;
    this.isAppOpen = true;
    this.fakes.push.tapNotification(reqId);
  }

  tapWidget(action: SurfaceAction['action']): void {
    this.isAppOpen = true;
    this.fakes.surfaces.emitAction({ action, deviceId: null, isTrusted: true });
  }

  private applyServerState(state: ServerState): void {
    this.pairingUri = state.computer.pairing?.uri ?? null;
    syncDiscoveryRecord(
      this.fakes.discovery,
      nobleCrypto,
      state,
      state.computer,
    );
  }

  private receivePush(reqId: string): void {
    const { network, permissions, push } = this.fakes;
    if (network.type === 'none') {
      return;
    }
    if (this.isAppOpen) {
      push.emitMessage(reqId);
    } else if (permissions.statuses.notifications === 'granted') {
      this.notificationReqId = reqId;
    }
  }

  private scanCameraTarget(): void {
    const text = {
      computer: this.pairingUri,
      foreignCode: 'https://example.com/',
      nothing: null,
    }[this.cameraTarget];
    if (text !== null) {
      this.fakes.camera.emitScan(text);
    }
  }

  private showToast(message: string): void {
    this.toastMessage = message;
    window.clearTimeout(this.toastTimer);
    this.toastTimer = window.setTimeout(() => {
      this.toastMessage = null;
    }, TOAST_DURATION_MS);
  }

  private async showBiometricPrompt(): Promise<BiometricOutcome> {
    this.isPromptVisible = true;
    await new Promise(resolve =>
      setTimeout(resolve, BIOMETRIC_PROMPT_DURATION_MS),
    );
    this.isPromptVisible = false;
    return this.biometricOutcome;
  }
}
