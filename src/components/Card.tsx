import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

/** A recessed area inside a Card. */
export function Tile({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.tile, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    borderTopColor: colors.cardTopBorder,
    backgroundColor: colors.card,
  },
  tile: { padding: spacing.gap, borderRadius: radii.tile, backgroundColor: colors.tile },
  divider: { height: sizes.border, backgroundColor: colors.divider },
});
