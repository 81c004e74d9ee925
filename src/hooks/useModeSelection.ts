import { useNavigation } from '@react-navigation/native';
import type { ConnectionMode } from '@unlatch/protocol';
import { useEffect, useRef } from 'react';
import { useAppSelector } from './redux';

type ModeHandler = (mode: ConnectionMode) => void;

/** Wraps `onSelect` so that Cloud is selected only after sign-in, which it opens when necessary. */
export function useModeSelection(onSelect: ModeHandler): ModeHandler {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(state => state.account !== null);
  const isAwaitingSignIn = useRef(false);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isAwaitingSignIn.current && isSignedIn) {
          onSelect('cloud');
        }
        isAwaitingSignIn.current = false;
      }),
    [isSignedIn, navigation, onSelect],
  );

  return mode => {
    if (mode === 'cloud' && !isSignedIn) {
      isAwaitingSignIn.current = true;
      navigation.navigate('SignIn');
    } else {
      onSelect(mode);
    }
  };
}
