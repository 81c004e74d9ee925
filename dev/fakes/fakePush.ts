import type { PushPlatform, PushService } from '../../src/services/pushService';
import type { Unsubscribe } from '../../src/types/subscription';
import { BufferedEmitter, Emitter } from './emitter';

export class FakePush implements PushService {
  platform: PushPlatform = 'apnsSandbox';
  token: string;
  /** While set, `register` rejects with it. */
  registrationError: Error | null = null;
  private readonly tokenRefreshes = new Emitter<string>();
  private readonly messages = new Emitter<string>();
  private readonly notificationTaps = new BufferedEmitter<string>();

  constructor(token = 'fake-push-token') {
    this.token = token;
  }

  refreshToken(token: string): void {
    this.token = token;
    this.tokenRefreshes.emit(token);
  }

  /** Has no effect unless the app is running. */
  emitMessage(reqId: string): void {
    this.messages.emit(reqId);
  }

  /** Before the app starts, this is the tap that launches it. */
  tapNotification(reqId: string): void {
    this.notificationTaps.emit(reqId);
  }

  async register(): Promise<string> {
    if (this.registrationError) {
      throw this.registrationError;
    }
    return this.token;
  }

  onTokenRefresh(listener: (token: string) => void): Unsubscribe {
    return this.tokenRefreshes.subscribe(listener);
  }

  onMessage(listener: (reqId: string) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  onOpen(listener: (reqId: string) => void): Unsubscribe {
    return this.notificationTaps.subscribe(listener);
  }
}
