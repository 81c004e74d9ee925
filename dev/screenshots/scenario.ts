import type { RootState } from '../../src/store/rootReducer';
import type { ScreenFixture } from './screenFixture';
import type { ScreenDriver } from './screenDriver';

/** One state of one screen. `interact` runs in Node, and the other functions in the browser. */
export interface Scenario {
  name: string;
  /** Also captures the state in German at 320 points of width. */
  isMainScreen?: boolean;
  /** The viewport height for a screen that scrolls. */
  height?: number;
  /** The viewport height for a screen that scrolls only on the small phone. */
  smallPhoneHeight?: number;
  prepareState?(state: RootState): void;
  beforeRender?(fixture: ScreenFixture): void;
  interact?(driver: ScreenDriver): Promise<void>;
  afterInteraction?(fixture: ScreenFixture): void;
}

declare global {
  interface Window {
    renderScenario(name: string): void;
    finishScenario(): void;
  }
}

/** Keeps the caller in its loading state. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export function getKeys<Key extends string>(
  record: Record<Key, unknown>,
): Key[] {
  return Object.keys(record) as Key[];
}
