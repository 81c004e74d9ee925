import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Messages, notification taps and token changes arrive through NativeEventQueue. */
export interface Spec extends TurboModule {
  /** Returns a PushPlatform. */
  getPushPlatform(): string;
  requestToken(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnlatchPush');
