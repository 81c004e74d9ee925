import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Pops the calling screen once `shouldClose` is true and no other screen is above it. */
export function useCloseScreen(shouldClose: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) {
        navigation.goBack();
      }
    }, [navigation, shouldClose]),
  );
}
