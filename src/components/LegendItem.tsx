import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

/** Names a colour of a chart. */
export function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <Row gap={6} style={styles.shrinking}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="detail" color="textSecondary" style={styles.shrinking}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  shrinking: { flexShrink: 1 },
});
