import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Buffers OS events in process memory until JavaScript reads them, so cold and warm starts share one path. */
export interface Spec extends TurboModule {
  /** Removes and returns the payloads queued under `eventName`, oldest first. */
  takePayloads(eventName: string): string[];
  /** Emits the event name. Active after the first `takePayloads` call. */
  readonly onEventQueued: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnlatchEventQueue');
