import { Rect, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { ChartCanvas } from '../../charts/ChartCanvas';
import type { Size } from '../../charts/paths';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { intakeText } from '../../i18n/take';
import { useLiveReading, useSettings } from '../../model/hooks';
import { convertMidiToHz, getCentsOffset } from '../../music/notes';
import type { LiveReadings } from '../../take/liveReadings';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing, useLayout } from '../../theme';
import { getMarkerOpacity, GlowingMarker } from './GlowingMarker';
import { LiveNote } from './LiveNote';
import { panelStyles, usePanelContentHeight } from './panelLayout';
import { useLiveValue } from './useLiveValue';

const MAX_OFFSET_CENTS = 50;
const BAND_CENTS = 10;
const TICK_CENTS = [-50, -40, -30, -20, 20, 30, 40, 50];
/** Bridges the time between two audio chunks. */
const NEEDLE_TRAVEL_MS = 40;

function getOffsetCents({ midi }: LiveReadings): number {
  return midi === null ? 0 : getCentsOffset(midi);
}

function PanelText(props: AppTextProps) {
  return <AppText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} {...props} />;
}

function LiveFrequency() {
  const { a4Hz } = useSettings();
  const frequencyHz = useLiveReading(({ midi }) =>
    midi === null ? null : Math.round(convertMidiToHz(midi, a4Hz)),
  );
  return (
    <PanelText variant="detail" color="textSecondary" isTabular>
      {frequencyHz === null ? ' ' : intakeText.frequency(frequencyHz)}
    </PanelText>
  );
}

function LiveOffset() {
  const description = useLiveReading(({ midi }) =>
    midi === null ? null : intakeText.describeOffset(Math.round(getCentsOffset(midi))),
  );
  return (
    <PanelText
      variant="title"
      color={description ? 'text' : 'textSecondary'}
      align="center"
      isTabular
    >
      {description ?? intakeText.listening}
    </PanelText>
  );
}

function NeedleTrack({ width, height }: Size) {
  const radius = height * 0.24;
  const centerX = width / 2;
  const widthPerCent = (centerX - radius - spacing.chip) / MAX_OFFSET_CENTS;
  const offsetCents = useLiveValue(getOffsetCents);
  const opacity = useLiveValue(getMarkerOpacity);
  const needleX = useDerivedValue(() =>
    withTiming(centerX + offsetCents.get() * widthPerCent, { duration: NEEDLE_TRAVEL_MS }),
  );
  const bandWidth = 2 * BAND_CENTS * widthPerCent;

  return (
    <View accessible role="img" aria-label={intakeText.needleLabel}>
      <ChartCanvas width={width} height={height}>
        <RoundedRect x={0} y={0} width={width} height={height} r={radii.card} color={colors.tile} />
        <Rect
          x={centerX - bandWidth / 2}
          y={0}
          width={bandWidth}
          height={height}
          color={colors.accentFill}
        />
        <Rect x={centerX - 1} y={0} width={2} height={height} color={colors.accent} />
        {TICK_CENTS.map(cents => (
          <RoundedRect
            key={cents}
            x={centerX + cents * widthPerCent - 1}
            y={height / 2 - 8}
            width={2}
            height={16}
            r={1}
            color={colors.outline}
          />
        ))}
        <GlowingMarker cx={needleX} cy={height / 2} radius={radius} opacity={opacity} />
      </ChartCanvas>
    </View>
  );
}

export function NeedlePanel() {
  const { cardContentWidth } = useLayout();
  const height = usePanelContentHeight();
  return (
    <Card>
      <View style={[styles.content, { height }]}>
        <View style={panelStyles.centered}>
          <LiveNote size={Math.round(height * 0.3)} />
          <LiveFrequency />
        </View>
        <View style={styles.needle}>
          <Row isSpread aria-hidden>
            <PanelText variant="overline" color="textSecondary" style={styles.side}>
              {intakeText.flat}
            </PanelText>
            <PanelText variant="overline" color="accent">
              {intakeText.band}
            </PanelText>
            <PanelText variant="overline" color="textSecondary" align="right" style={styles.side}>
              {intakeText.sharp}
            </PanelText>
          </Row>
          <NeedleTrack width={cardContentWidth} height={Math.min(Math.round(height * 0.25), 110)} />
        </View>
        <LiveOffset />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-around' },
  needle: { gap: spacing.chip },
  side: { flex: 1 },
});
