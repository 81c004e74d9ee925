import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** For a view above the navigator: closes the keyboard, and sends Android's back action to `onDismiss`. */
export function useOverlay(onDismiss: () => void): void {
  const { phone } = useServices();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (phone.platform !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss, phone]);
}
