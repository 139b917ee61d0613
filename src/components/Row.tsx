import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  /** Moves children that do not fit, as with large text, to a new line. */
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred vertically. */
export function Row({ gap = spacing.chip, isSpread, isWrapping, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { rowGap: gap, columnGap: gap },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

/** Takes the width that the other children of a Row leave. */
export function RowFill({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
