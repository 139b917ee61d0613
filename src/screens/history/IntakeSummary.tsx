import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { Row, RowFill } from '../../components/Row';
import { formatDayAndTime, spellOutAccidentals } from '../../i18n/format';
import { historyText, summarizeIntake } from '../../i18n/history';
import { useNow, useSettings } from '../../model/hooks';
import { convertToReference, getRange } from '../../records/figures';
import type { Intake } from '../../records/types';
import { spacing, useLayout, type ColorName } from '../../theme';

interface Remark {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** The text of an intake's row, with its notes expressed against the current A4. */
export function useIntakeText(intake: Intake) {
  const { a4Hz, accidentals } = useSettings();
  const time = formatDayAndTime(intake.createdAt, useNow());
  const stored = summarizeIntake(intake, accidentals);
  const { range, spokenRange, key } = summarizeIntake(
    convertToReference(intake, a4Hz),
    accidentals,
  );

  const remarks: Remark[] = [];
  // Result shows an intake against its own A4, so a row that reads differently says why.
  if (range !== stored.range || key !== stored.key) {
    const text = historyText.convertedFrom(intake.a4Hz);
    remarks.push({ icon: 'info', color: 'textSecondary', text });
  }
  if (intake.syncState === 'rejected') {
    remarks.push({ icon: 'cloud-off', color: 'warning', text: historyText.notSynced });
  }
  const labelParts = [
    time,
    spokenRange,
    key && spellOutAccidentals(key),
    intake.tag,
    ...remarks.map(remark => remark.text),
  ];
  return {
    time,
    range,
    hasRange: getRange(intake) !== null,
    key,
    tag: intake.tag,
    remarks,
    label: labelParts.filter(Boolean).join('. '),
  };
}

/** Fills a Row with an intake's range, tag, time and key. */
export function IntakeSummary({ text }: { text: ReturnType<typeof useIntakeText> }) {
  const { isLargeText } = useLayout();
  return (
    <RowFill style={styles.summary}>
      <Row isWrapping style={styles.title}>
        <AppText variant="title" color={text.hasRange ? 'text' : 'textSecondary'}>
          {text.range}
        </AppText>
        {text.tag !== null && <Badge label={text.tag} />}
      </Row>
      <AppText variant="detail" color="textSecondary">
        {[text.time, text.key].filter(Boolean).join(isLargeText ? '\n' : ' · ')}
      </AppText>
      {text.remarks.map(({ icon, color, text: remark }) => (
        <Row key={icon} gap={6}>
          <Icon name={icon} size={14} color={color} />
          <RowFill>
            <AppText variant="detail" color={color}>
              {remark}
            </AppText>
          </RowFill>
        </Row>
      ))}
    </RowFill>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  title: { minHeight: 27, alignContent: 'center', columnGap: 10, rowGap: spacing.tight },
});
