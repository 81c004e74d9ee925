import type {
  NetworkService,
  NetworkState,
  NetworkType,
} from '../../src/services/networkService';
import type { Unsubscribe } from '../../src/types/subscription';
import { Emitter } from './emitter';

function createState(type: NetworkType): NetworkState {
  return type === 'wifi' ? { type, ipAddress: '127.0.0.1' } : { type };
}

/** Starts on Wi-Fi. The loopback interface is its local network. */
export class FakeNetwork implements NetworkService {
  private state = createState('wifi');
  private readonly changes = new Emitter<NetworkState>();

  get type(): NetworkType {
    return this.state.type;
  }

  get hasLocalNetwork(): boolean {
    return this.type === 'wifi' || this.type === 'other';
  }

  setType(type: NetworkType): void {
    this.state = createState(type);
    this.changes.emit(this.state);
  }

  onChange(listener: (state: NetworkState) => void): Unsubscribe {
    listener(this.state);
    return this.changes.subscribe(listener);
  }
}
