import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../appServices';
import { isForeground, onLifecycleChange } from '../foregroundState';
import { useQrOutput } from './useQrOutput';

export function NativeQrScanner(props: QrScannerProps) {
  const output = useQrOutput(props);
  const isActive = useSyncExternalStore(onLifecycleChange, isForeground);
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      isActive={isActive}
      outputs={[output]}
      onError={props.onError}
    />
  );
}
