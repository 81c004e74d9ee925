import { systemClock, type Clock } from '@unlatch/protocol';
import NativeClock from '../../modules/NativeClock';

/** React Native's `performance.now()` stops during device sleep, which would extend every deadline. */
export const nativeClock: Clock = {
  ...systemClock,
  getMonotonicMs: () => NativeClock.getContinuousTimeMs(),
};
