import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/**
 * While `isEnabled` and the screen is focused, Android's back button calls `onPress` instead of
 * navigating. `onPress` must keep its identity between renders.
 */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress]),
  );
}
