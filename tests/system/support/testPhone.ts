import type { RequestKind } from '@unlatch/protocol';
import { OffsetClock } from '../../../dev/fakes/offsetClock';
import { createFakeServices } from '../../../dev/node/createFakeServices';
import type { AppServices } from '../../../src/services/appServices';
import type { AppStore } from '../../../src/store/createAppStore';
import { selectIsOnline } from '../../../src/store/selectors/deviceSelectors';
import {
  selectQueueEntry,
  selectRequest,
} from '../../../src/store/selectors/requestSelectors';
import { approveRequest } from '../../../src/store/thunks/approvalThunks';
import { denyRequest } from '../../../src/store/thunks/denialThunks';
import { saveDevice } from '../../../src/store/thunks/deviceThunks';
import { startApp, stopApp } from '../../../src/store/thunks/lifecycleThunks';
import { waitForState } from '../../../src/store/thunks/observerThunks';
import { dismissSheet } from '../../../src/store/thunks/sheetThunks';
import type { Device } from '../../../src/types/device';
import type {
  RequestDetails,
  RequestState,
} from '../../../src/types/unlockRequest';
import {
  createHeadlessStore,
  pairByUri,
  waitForPendingRequest,
} from '../../support/headlessStore';
import {
  createNamespaceTcpService,
  createNamespaceUdpService,
} from './namespaceServices';
import { registerResource } from './resources';

/** Longer than the lifetime of a request. */
const FINAL_STATE_TIMEOUT_MS = 90_000;

export type PendingRequest = {
  id: string;
  kind?: RequestKind;
} & Partial<RequestDetails>;

/** The app's real store and thunks, with a fake keychain, connected to one network namespace. */
export class TestPhone {
  readonly store: AppStore;
  private readonly clock = new OffsetClock();

  /** `networkCommandPrefix` runs a program in the namespace, as `nsenter --target PID --net` does. */
  constructor(
    networkCommandPrefix: string[],
    overrides: Partial<AppServices> = {},
  ) {
    const services = createFakeServices({
      clock: this.clock,
      tcp: createNamespaceTcpService(networkCommandPrefix),
      udp: createNamespaceUdpService(networkCommandPrefix),
    });
    this.store = createHeadlessStore({ ...services, ...overrides });
    registerResource(() => this.stopApp());
  }

  get device(): Device {
    const [device] = this.store.getState().devices;
    if (device === undefined) {
      throw new Error('The phone has no paired device');
    }
    return device;
  }

  get isDeviceOnline(): boolean {
    return selectIsOnline(this.store.getState(), this.device.id);
  }

  /** The state of every request that the phone has received, newest first. */
  get requestStates(): RequestState[] {
    return this.store.getState().history.map(({ state }) => state);
  }

  /** Starts the app and confirms on the phone. The caller confirms on the computer. */
  async pairByUri(pairingUri: string): Promise<void> {
    await this.store.dispatch(startApp());
    await pairByUri(this.store, pairingUri);
  }

  async waitForRequest(): Promise<PendingRequest> {
    const id = await waitForPendingRequest(this.store);
    const state = this.store.getState();
    return {
      id,
      kind: selectRequest(state, id)?.kind,
      ...selectQueueEntry(state, id)?.details,
    };
  }

  async approveNextRequest(): Promise<PendingRequest> {
    const request = await this.waitForRequest();
    await this.store.dispatch(approveRequest(request.id));
    return request;
  }

  /** Turns on direct unlock. The fake biometric prompt passes at once. */
  async approveAutomatically(): Promise<void> {
    await this.store.dispatch(
      saveDevice(this.device.id, { directUnlock: true }),
    );
  }

  /** Direct unlock prompts only for a request that opens the sheet. */
  dismissSheet(): void {
    this.store.dispatch(dismissSheet());
  }

  async denyNextRequest(): Promise<void> {
    const { id } = await this.waitForRequest();
    await this.store.dispatch(denyRequest(id));
  }

  async waitForFinalState({
    id,
  }: PendingRequest): Promise<RequestState | undefined> {
    const getRequestState = () =>
      selectRequest(this.store.getState(), id)?.state;
    await this.store.dispatch(
      waitForState(
        () => getRequestState() !== 'pending',
        FINAL_STATE_TIMEOUT_MS,
      ),
    );
    return getRequestState();
  }

  async stopApp(): Promise<void> {
    await this.store.dispatch(stopApp());
    this.clock.cancelAllTimers();
  }
}
