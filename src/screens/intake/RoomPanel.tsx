import { Circle } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { ChartCanvas } from '../../charts/ChartCanvas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { intakeText } from '../../i18n/take';
import { useLiveReading } from '../../model/hooks';
import { MIN_LEVEL_DB, type LiveReadings } from '../../take/liveReadings';
import { colors, COMPACT_MAX_FONT_SCALE } from '../../theme';
import { panelStyles, usePanelContentHeight } from './panelLayout';
import { useLiveValue } from './useLiveValue';

const TEXT_HEIGHT = 72;
const MAX_DIAMETER_RATIO = 0.62;
const RING_FRACTIONS = [0.6, 0.8, 1];
const CORE_FRACTION = 0.4;

function getLevelFraction({ levelDb }: LiveReadings): number {
  return 1 - levelDb / MIN_LEVEL_DB;
}

function RoomLevel() {
  const levelDb = useLiveReading(readings => Math.round(readings.levelDb));
  return (
    <AppText variant="figure" isTabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {levelDb > MIN_LEVEL_DB ? intakeText.roomLevel(levelDb) : intakeText.roomLevelBelow(levelDb)}
    </AppText>
  );
}

/** Rings that fill with the room's sound. */
export function RoomPanel() {
  const height = usePanelContentHeight();
  const diameter = Math.min(height - TEXT_HEIGHT, Math.round(height * MAX_DIAMETER_RATIO));
  const center = { cx: diameter / 2, cy: diameter / 2 };
  const maxRadius = diameter / 2 - 1;
  const levelFraction = useLiveValue(getLevelFraction);
  const levelRadius = useDerivedValue(
    () => maxRadius * (CORE_FRACTION + (1 - CORE_FRACTION) * levelFraction.get()),
  );

  return (
    <Card>
      <View style={[panelStyles.centered, styles.content, { height }]}>
        <View>
          <ChartCanvas width={diameter} height={diameter}>
            {RING_FRACTIONS.map(fraction => (
              <Circle
                key={fraction}
                {...center}
                r={maxRadius * fraction}
                style="stroke"
                strokeWidth={1.5}
                color={colors.divider}
              />
            ))}
            <Circle {...center} r={levelRadius} color={colors.accentFill} />
            <Circle {...center} r={maxRadius * CORE_FRACTION} color={colors.accentFill} />
          </ChartCanvas>
          <View style={[StyleSheet.absoluteFill, panelStyles.centered]}>
            <Icon name="ear" size={diameter / 5.5} />
          </View>
        </View>
        <View style={panelStyles.centered}>
          <RoomLevel />
          <AppText
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {intakeText.roomHeading}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
