// The iOS implementation, on AVFoundation. Android uses useQrOutput.android.ts.
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../appServices';

/** A new array identity would reconfigure the camera session. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({ onScan }: QrScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}
