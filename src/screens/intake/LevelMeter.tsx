import { Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { MAX_NOISE_FLOOR_DB } from '../../analysis/roomAnalyzer';
import { ChartCanvas } from '../../charts/ChartCanvas';
import { joinPaths } from '../../charts/paths';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { intakeText } from '../../i18n/take';
import { useLiveReading } from '../../model/hooks';
import { MIN_LEVEL_DB, type LiveReadings } from '../../take/liveReadings';
import { colors, spacing, useLayout } from '../../theme';
import { useLiveValue } from './useLiveValue';

const SEGMENT_COUNT = 40;
const HEIGHT = 16;
const ICON_SIZE = 20;
const LABEL_WIDTH = 84;
/** Some phones deliver singing at -50 dBFS, so a lower level is fine while a pitch is heard. */
const QUIET_BELOW_DB = -50;
const LOUD_ABOVE_DB = -6;

interface LevelState {
  label: string;
  color: string;
}

const LEVEL_STATES = {
  quiet: { label: intakeText.levels.quiet, color: colors.warning },
  good: { label: intakeText.levels.good, color: colors.success },
  loud: { label: intakeText.levels.loud, color: colors.danger },
  quietRoom: { label: intakeText.roomLevels.quiet, color: colors.success },
  noisyRoom: { label: intakeText.roomLevels.noisy, color: colors.warning },
};

function getRoomState({ levelDb }: LiveReadings): LevelState {
  return levelDb > MAX_NOISE_FLOOR_DB ? LEVEL_STATES.noisyRoom : LEVEL_STATES.quietRoom;
}

function getVoiceState({ levelDb, midi }: LiveReadings): LevelState {
  if (levelDb > LOUD_ABOVE_DB) {
    return LEVEL_STATES.loud;
  }
  return midi === null && levelDb < QUIET_BELOW_DB ? LEVEL_STATES.quiet : LEVEL_STATES.good;
}

function getLitSegmentCount({ levelDb }: LiveReadings): number {
  return Math.round(SEGMENT_COUNT * (1 - levelDb / MIN_LEVEL_DB));
}

export function LevelMeter({ isListeningToRoom }: { isListeningToRoom: boolean }) {
  const { label, color } = useLiveReading(isListeningToRoom ? getRoomState : getVoiceState);
  const litSegmentCount = useLiveValue(getLitSegmentCount);
  const width = useLayout().contentWidth - ICON_SIZE - LABEL_WIDTH - 2 * spacing.chip;
  const stride = width / SEGMENT_COUNT;
  const strokeWidth = Math.min(stride * 0.62, 5);
  const segments = {
    path: joinPaths(
      Array.from(
        { length: SEGMENT_COUNT },
        (_, index) => `M${(index + 0.5) * stride} ${strokeWidth / 2}v${HEIGHT - strokeWidth}`,
      ),
    ),
    style: 'stroke',
    strokeCap: 'round',
    strokeWidth,
  } as const;
  const litArea = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: litSegmentCount.get() * stride,
    height: HEIGHT,
  }));

  return (
    <Row>
      <Icon name="mic" size={ICON_SIZE} color="textSecondary" />
      <ChartCanvas width={width} height={HEIGHT}>
        <Path {...segments} color={colors.divider} />
        <Path {...segments} color={color} clip={litArea} />
      </ChartCanvas>
      <AppText
        variant="detail"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: LABEL_WIDTH },
});
