import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { maxFontScales, textStyles } from '../theme';

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = textStyles.axis.lineHeight * maxFontScales.axis;
/** A label this near an edge is aligned to the edge instead of being centred on its mark. */
const EDGE_DISTANCE = 14;

/** The width that a chart leaves free on its left for VerticalAxisLabels. */
export const AXIS_GUTTER = 32;

function getHorizontalPosition(x: number, width: number) {
  if (x < EDGE_DISTANCE) {
    return { left: 0, textAlign: 'left' } as const;
  }
  if (x > width - EDGE_DISTANCE) {
    return { left: width - LABEL_WIDTH, textAlign: 'right' } as const;
  }
  return { left: x - LABEL_WIDTH / 2, textAlign: 'center' } as const;
}

interface HorizontalAxisLabelsProps {
  marks: { label: string; x: number }[];
  width: number;
}

/** A row of labels under a chart. */
export function HorizontalAxisLabels({ marks, width }: HorizontalAxisLabelsProps) {
  return (
    <View aria-hidden style={styles.row}>
      {marks.map(({ label, x }) => (
        <AppText
          key={x}
          variant="axis"
          color="textSecondary"
          style={[styles.horizontalLabel, getHorizontalPosition(x, width)]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

/** Labels over the left gutter of the chart that shares their parent. */
export function VerticalAxisLabels({ marks }: { marks: { label: string; y: number }[] }) {
  return marks.map(({ label, y }) => (
    <View key={label} aria-hidden style={[styles.verticalLabel, { top: y - LABEL_HEIGHT / 2 }]}>
      <AppText variant="axis" color="textSecondary">
        {label}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { height: LABEL_HEIGHT, marginTop: 4 },
  horizontalLabel: { position: 'absolute', width: LABEL_WIDTH },
  verticalLabel: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
});
