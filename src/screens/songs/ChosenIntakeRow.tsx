import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row, RowFill } from '../../components/Row';
import { songsText } from '../../i18n/songs';
import type { IntakeDraft } from '../../records/types';
import { fonts, sizes, spacing } from '../../theme';
import { useIntakeCaption } from './useIntakeCaption';

interface ChosenIntakeRowProps {
  intake: IntakeDraft;
  canChange: boolean;
  onChange(): void;
}

/** Names the intake that songs are fitted to. */
export function ChosenIntakeRow({ intake, canChange, onChange }: ChosenIntakeRowProps) {
  const { range, time } = useIntakeCaption(intake);
  return (
    <Row style={styles.row}>
      <RowFill>
        <AppText variant="label" style={styles.text}>
          {songsText.forRange}
          <AppText variant="label">{range}</AppText>
          {` · ${time}`}
        </AppText>
      </RowFill>
      {canChange && (
        <Button
          label={songsText.change}
          accessibleLabel={songsText.changeIntake}
          variant="text"
          onPress={onChange}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.chip,
    paddingHorizontal: spacing.tight,
  },
  text: { fontFamily: fonts.regular, paddingVertical: spacing.chip },
});
