import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { ChartCanvas } from '../../charts/ChartCanvas';
import {
  GaugeDrawing,
  getGaugeFill,
  getGaugeHeight,
  TimbreDrawing,
  VibratoDrawing,
} from '../../charts/figureDrawings';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Row } from '../../components/Row';
import {
  describeAccuracy,
  describeStability,
  describeTimbre,
  describeVibrato,
  type FigureText,
} from '../../i18n/figures';
import { MISSING_FIGURE, spellOutAccidentals } from '../../i18n/format';
import { resultText } from '../../i18n/result';
import { useSettings } from '../../model/hooks';
import { CARD_INSET, spacing, useLayout } from '../../theme';
import type { ChartPartProps } from './chartPartProps';

const MIN_GAUGE_WIDTH = 114;
const GAUGE_VALUE_RATIO = 0.23;
const STRIP_HEIGHT = 18;

/** Two cards share a row, unless the text is large. */
function useCardWidth(): number {
  const { contentWidth, isLargeText } = useLayout();
  return isLargeText ? contentWidth : Math.floor((contentWidth - spacing.gap) / 2);
}

function getValueColor(text: FigureText) {
  return text.value === MISSING_FIGURE ? 'textSecondary' : 'text';
}

interface FigureCardProps {
  text: FigureText;
  onPress(): void;
  isCentered?: boolean;
  children: ReactNode;
}

function FigureCard({ text, onPress, isCentered = false, children }: FigureCardProps) {
  const align = isCentered ? 'center' : 'left';
  const value = text.value === MISSING_FIGURE ? resultText.notMeasured : text.value;
  return (
    <TouchableCard
      label={spellOutAccidentals(`${text.title}: ${value}, ${text.caption}`)}
      accessibilityHint={resultText.explainAction}
      onPress={onPress}
      style={[styles.card, isCentered && styles.centeredCard, { width: useCardWidth() }]}
    >
      <AppText variant="overline" color="textSecondary" align={align}>
        {text.title}
      </AppText>
      {children}
      <AppText variant="detail" color="textSecondary" align={align}>
        {text.caption}
      </AppText>
    </TouchableCard>
  );
}

interface GaugeCardProps extends Pick<FigureCardProps, 'text' | 'onPress'> {
  deviationCents: number | null;
  progress: SharedValue<number>;
}

function GaugeCard({ deviationCents, progress, ...cardProps }: GaugeCardProps) {
  const finalFill = deviationCents === null ? 0 : getGaugeFill(deviationCents);
  const fill = useDerivedValue(() => finalFill * progress.get());
  const width = Math.max(MIN_GAUGE_WIDTH, Math.round(useCardWidth() / 2));
  const fontSize = Math.round(width * GAUGE_VALUE_RATIO);
  return (
    <FigureCard {...cardProps} isCentered>
      <View>
        <ChartCanvas width={width} height={getGaugeHeight(width)}>
          <GaugeDrawing width={width} fill={deviationCents === null ? null : fill} />
        </ChartCanvas>
        <AppText
          variant="headline"
          color={getValueColor(cardProps.text)}
          align="center"
          allowFontScaling={false}
          style={[styles.gaugeValue, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {cardProps.text.value}
        </AppText>
      </View>
    </FigureCard>
  );
}

/** `children` is a drawing of `width` by STRIP_HEIGHT. */
function StripCard({ children, width, ...cardProps }: FigureCardProps & { width: number }) {
  return (
    <FigureCard {...cardProps}>
      <AppText variant="figure" color={getValueColor(cardProps.text)}>
        {cardProps.text.value}
      </AppText>
      <ChartCanvas width={width} height={STRIP_HEIGHT}>
        {children}
      </ChartCanvas>
    </FigureCard>
  );
}

export function FigureCards({ intake, progress, onExplain }: ChartPartProps) {
  const { accidentals } = useSettings();
  const width = useCardWidth() - CARD_INSET;
  return (
    <Row isWrapping gap={spacing.gap} style={styles.grid}>
      <GaugeCard
        text={describeAccuracy(intake, accidentals)}
        deviationCents={intake.accuracyCents}
        progress={progress}
        onPress={() => onExplain('accuracy')}
      />
      <GaugeCard
        text={describeStability(intake)}
        deviationCents={intake.stabilityCents}
        progress={progress}
        onPress={() => onExplain('stability')}
      />
      <StripCard text={describeTimbre(intake)} width={width} onPress={() => onExplain('timbre')}>
        <TimbreDrawing width={width} height={STRIP_HEIGHT} centroidHz={intake.centroidHz} />
      </StripCard>
      <StripCard text={describeVibrato(intake)} width={width} onPress={() => onExplain('vibrato')}>
        <VibratoDrawing
          width={width}
          height={STRIP_HEIGHT}
          rateHz={intake.vibratoRateHz}
          extentCents={intake.vibratoExtentCents}
        />
      </StripCard>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { gap: 6, paddingVertical: 15 },
  centeredCard: { alignItems: 'center', gap: spacing.chip, paddingHorizontal: spacing.tight },
  gaugeValue: { position: 'absolute', left: 0, right: 0, bottom: -2 },
});
