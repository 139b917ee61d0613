import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Takes a screen's touches until it has had the focus for a moment. The second half of a double
 * tap would otherwise press whatever the next screen shows under the finger.
 */
export function TransitionGuard() {
  const isFocused = useIsFocused();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      setIsSettled(false);
      return;
    }
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return isSettled ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
