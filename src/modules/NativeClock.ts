import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Monotonic time that includes device sleep. */
  getContinuousTimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnlatchClock');
