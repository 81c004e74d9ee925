import { useEffect, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QrScannerProps } from '../../src/services/appServices';
import type { FakeCamera } from './fakeCamera';

export function createFakeQrScanner(
  camera: FakeCamera,
): ComponentType<QrScannerProps> {
  return function FakeQrScanner({ onScan, onError }) {
    useEffect(
      () => camera.attachScanner({ onScan, onError }),
      [onScan, onError],
    );
    return <View style={[StyleSheet.absoluteFill, styles.cameraImage]} />;
  };
}

const styles = StyleSheet.create({
  cameraImage: { backgroundColor: '#1B1F27' },
});
