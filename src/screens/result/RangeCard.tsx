import { StyleSheet, View } from 'react-native';
import { getIntakeBands } from '../../charts/KeyboardDrawing';
import { KeyboardStrip } from '../../charts/KeyboardStrip';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { LegendItem } from '../../components/LegendItem';
import { RangeHeadline } from '../../components/NoteName';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { describeMissingKey } from '../../i18n/figures';
import {
  describeRange,
  formatKeyName,
  isToday,
  MISSING_FIGURE,
  spellOutAccidentals,
} from '../../i18n/format';
import { resultText, voiceTypeText } from '../../i18n/result';
import { useNow, useSettings } from '../../model/hooks';
import { spansOctave } from '../../music/keys';
import { formatNoteRange } from '../../music/notes';
import { findClosestVoiceType } from '../../music/voiceTypes';
import { getRange, getTessitura } from '../../records/figures';
import { keyColors, sizes, spacing, useLayout } from '../../theme';
import type { ChartPartProps } from './chartPartProps';

function RangeSummary({ intake, progress, onExplain }: ChartPartProps) {
  const { accidentals } = useSettings();
  const { cardContentWidth } = useLayout();
  const range = getRange(intake);
  const tessitura = getTessitura(intake);
  const span = intake.rangeSemitones === null ? null : resultText.semitones(intake.rangeSemitones);
  const description = [
    `${resultText.yourRange}: ${range ? describeRange(range, accidentals) : resultText.notMeasured}`,
    span,
    tessitura && resultText.comfortable(describeRange(tessitura, accidentals)),
  ];

  return (
    <Touchable
      label={description.filter(Boolean).join('. ')}
      accessibilityHint={resultText.explainAction}
      onPress={() => onExplain('range')}
      style={styles.summary}
    >
      <Row isSpread isWrapping gap={spacing.tight}>
        <AppText variant="overline" color="textSecondary">
          {resultText.yourRange}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {span ?? resultText.needsGlides}
        </AppText>
      </Row>
      {range ? (
        <RangeHeadline range={range} />
      ) : (
        <AppText variant="headline" color="textSecondary">
          {resultText.notMeasured}
        </AppText>
      )}
      <KeyboardStrip
        bands={getIntakeBands(range, tessitura)}
        progress={progress}
        width={cardContentWidth}
        height={Math.max(56, cardContentWidth / 5.2)}
      />
      {(range || tessitura) && (
        <Row isWrapping style={styles.legend}>
          {range && <LegendItem color={keyColors.range.whiteKey} label={resultText.fullRange} />}
          {tessitura && (
            <LegendItem
              color={keyColors.accent.whiteKey}
              label={resultText.comfortable(formatNoteRange(tessitura, accidentals))}
            />
          )}
        </Row>
      )}
    </Touchable>
  );
}

function ComfortableKey({ intake, onExplain }: ChartPartProps) {
  const { accidentals } = useSettings();
  const heading = isToday(intake.createdAt, useNow())
    ? resultText.comfortableKeyToday
    : resultText.comfortableKey;
  const keyName = intake.comfortableKey && formatKeyName(intake.comfortableKey, accidentals);
  return (
    <Touchable
      label={`${heading}: ${keyName ? spellOutAccidentals(keyName) : describeMissingKey(intake)}`}
      accessibilityHint={resultText.explainAction}
      onPress={() => onExplain('key')}
      style={[styles.figure, styles.key]}
    >
      <AppText variant="overline" color="textSecondary">
        {heading}
      </AppText>
      <Row>
        <AppText variant="headline" color={keyName ? 'accent' : 'textSecondary'}>
          {keyName ?? MISSING_FIGURE}
        </AppText>
        {!keyName && (
          <AppText variant="detail" color="textSecondary" style={styles.shrinking}>
            {describeMissingKey(intake)}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

function ClosestVoiceType({ intake, onExplain }: ChartPartProps) {
  const { isLargeText } = useLayout();
  const range = getRange(intake);
  if (!range) {
    return null;
  }
  const name = voiceTypeText[findClosestVoiceType(range, getTessitura(intake))];
  const align = isLargeText ? 'left' : 'right';
  return (
    <Touchable
      label={`${resultText.closestTo} ${name}`}
      accessibilityHint={resultText.explainAction}
      onPress={() => onExplain('voiceType')}
      style={[styles.figure, isLargeText && styles.ownLine]}
    >
      <AppText variant="overline" color="textSecondary" align={align}>
        {resultText.closestTo}
      </AppText>
      <View style={styles.voiceType}>
        <AppText variant="bodyStrong" align={align}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

export function RangeCard(props: ChartPartProps) {
  const range = getRange(props.intake);
  return (
    <Card>
      <RangeSummary {...props} />
      <Divider />
      <Row isWrapping style={styles.figures}>
        <ComfortableKey {...props} />
        <ClosestVoiceType {...props} />
      </Row>
      {props.intake.comfortableKey && range && !spansOctave(range) ? (
        <AppText variant="detail" color="textSecondary">
          {resultText.underOctave}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.chip },
  legend: { columnGap: spacing.card, rowGap: spacing.tight },
  figures: { alignItems: 'stretch' },
  figure: { minHeight: sizes.touchTarget, gap: 2 },
  key: { flex: 1 },
  ownLine: { width: '100%' },
  voiceType: { flexGrow: 1, justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
