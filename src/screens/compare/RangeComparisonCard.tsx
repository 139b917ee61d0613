import { StyleSheet, View } from 'react-native';
import { getKeyboardSpan } from '../../charts/keyboardGeometry';
import { KeyboardStrip } from '../../charts/KeyboardStrip';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/LegendItem';
import { Row } from '../../components/Row';
import { compareText } from '../../i18n/compare';
import { formatDayAndTime, formatSigned } from '../../i18n/format';
import { summarizeIntake } from '../../i18n/history';
import { useNow, useSettings } from '../../model/hooks';
import { roundNoteRange, type NoteRange } from '../../music/notes';
import { getRange } from '../../records/figures';
import type { IntakeDraft } from '../../records/types';
import { colors, spacing, useLayout } from '../../theme';
import type { Comparison } from './comparison';

export const SIDE_COLORS = { earlier: 'secondSeries', later: 'accent' } as const;

const MIN_KEYBOARD_HEIGHT = 42;
const KEYBOARD_ASPECT_RATIO = 8;

function RangeChange({ earlier, later }: Record<keyof Comparison, NoteRange>) {
  const earlierCount = earlier.highMidi - earlier.lowMidi;
  const laterCount = later.highMidi - later.lowMidi;
  const delta = laterCount - earlierCount;
  return (
    <>
      {delta === 0 ? (
        <AppText variant="headline">
          {earlier.lowMidi === later.lowMidi ? compareText.sameRange : compareText.sameWidth}
        </AppText>
      ) : (
        <AppText variant="headline">
          <AppText variant="headline" color="accent">
            {formatSigned(delta)}
          </AppText>{' '}
          {compareText.semitoneUnit(delta)}
        </AppText>
      )}
      <AppText variant="detail" color="textSecondary">
        {compareText.rangeChange(earlierCount, laterCount)}
      </AppText>
    </>
  );
}

function IntakeKeyboard(props: { side: keyof Comparison; intake: IntakeDraft; span: NoteRange }) {
  const { side, intake, span } = props;
  const { cardContentWidth, isLargeText } = useLayout();
  const range = getRange(intake);
  const summary = summarizeIntake(intake, useSettings().accidentals);
  const time = formatDayAndTime(intake.createdAt, useNow());
  const caption = [time, intake.tag].filter(Boolean).join(' · ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${compareText[side]}: ${caption}. ${summary.spokenRange}`}
      style={styles.intake}
    >
      <Row isSpread isWrapping={isLargeText}>
        <LegendItem color={colors[SIDE_COLORS[side]]} label={caption} />
        <AppText variant="label" color={range ? 'text' : 'textSecondary'} style={styles.range}>
          {summary.range}
        </AppText>
      </Row>
      <KeyboardStrip
        bands={range ? [{ range, tone: SIDE_COLORS[side] }] : []}
        span={span}
        width={cardContentWidth}
        height={Math.max(MIN_KEYBOARD_HEIGHT, cardContentWidth / KEYBOARD_ASPECT_RATIO)}
      />
    </View>
  );
}

/** The change of range, over two keyboards that share one span so that their keys line up. */
export function RangeComparisonCard({ earlier, later }: Comparison) {
  const earlierRange = getRange(earlier);
  const laterRange = getRange(later);
  const span = getKeyboardSpan([earlierRange, laterRange].filter(range => range !== null));
  return (
    <Card>
      <View accessible style={styles.headline}>
        <AppText variant="overline" color="textSecondary">
          {compareText.range}
        </AppText>
        {earlierRange && laterRange ? (
          <RangeChange earlier={roundNoteRange(earlierRange)} later={roundNoteRange(laterRange)} />
        ) : (
          <>
            <AppText variant="figure">{compareText.noRangeTitle}</AppText>
            <AppText variant="detail" color="textSecondary">
              {compareText.noRangeMessage}
            </AppText>
          </>
        )}
      </View>
      <IntakeKeyboard side="earlier" intake={earlier} span={span} />
      <IntakeKeyboard side="later" intake={later} span={span} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.tight },
  intake: { gap: spacing.chip },
  range: { flexShrink: 0 },
});
