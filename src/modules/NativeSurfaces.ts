import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores a serialized SurfaceSnapshot and refreshes every system surface. */
  publishSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnlatchSurfaces');
