import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useAnnouncement } from '../../components/useAnnouncement';
import { commonText } from '../../i18n/common';
import { historyText } from '../../i18n/history';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { COMPARED_INTAKE_COUNT } from './useListMode';

export function SelectionFooter(props: { selectedIds: string[]; onCancel(): void }) {
  const { selectedIds, onCancel } = props;
  const navigation = useNavigation();
  const [firstId, secondId] = selectedIds;
  const hint = historyText.selectionHints[selectedIds.length];
  useAnnouncement(hint);
  return (
    <>
      <AppText
        variant="label"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {hint}
      </AppText>
      <Row>
        <Button label={commonText.cancel} variant="text" onPress={onCancel} style={styles.cancel} />
        <Button
          label={historyText.compare}
          accessibleLabel={historyText.compareSelected}
          isDisabled={selectedIds.length < COMPARED_INTAKE_COUNT}
          onPress={() => navigation.navigate('Compare', { intakeIds: [firstId, secondId] })}
          style={styles.compare}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.tight },
  cancel: { paddingHorizontal: spacing.screen },
  compare: { flex: 1 },
});
