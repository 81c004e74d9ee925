import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The app is visible while one of its activities is started, even if it is paused. */
export interface Spec extends TurboModule {
  isVisible(): boolean;
  /** Active after the first `isVisible` call. */
  readonly onVisibilityChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'UnlatchVisibilityAndroid',
);
