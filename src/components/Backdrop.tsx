import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import backdropImage from '../../assets/images/backdrop.png';
import { colors } from '../theme';

/** The opaque gradient behind a screen. A stretched image needs no GPU surface of its own. */
export function Backdrop({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={backdropImage} resizeMode="stretch" fadeDuration={0} style={styles.image} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  image: { width: '100%', height: '100%' },
});
