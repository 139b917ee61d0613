import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from './paths';

/** A Skia canvas of a fixed size that takes no touches. Its parent gives the text equivalent. */
export function ChartCanvas({ width, height, children }: Size & { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.container}>
      <Canvas colorSpace="srgb" style={{ width, height }}>
        {children}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
