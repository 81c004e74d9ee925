import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../appServices';

/** A new array identity would reconfigure the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({ onScan, onError }: QrScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    onError,
  });
}
