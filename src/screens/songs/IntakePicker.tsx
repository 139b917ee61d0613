import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { RowFill } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { commonText } from '../../i18n/common';
import { spellOutAccidentals } from '../../i18n/format';
import { songsText } from '../../i18n/songs';
import type { IntakeDraft } from '../../records/types';
import { colors, radii, sizes, spacing } from '../../theme';
import { useIntakeCaption } from './useIntakeCaption';

interface IntakeOptionProps {
  intake: IntakeDraft;
  isSelected: boolean;
  onPress(): void;
}

function IntakeOption({ intake, isSelected, onPress }: IntakeOptionProps) {
  const { range, time } = useIntakeCaption(intake);
  const detail = intake.tag === null ? time : `${time} · ${intake.tag}`;
  return (
    <Touchable
      label={`${spellOutAccidentals(range)}, ${detail}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <RowFill>
        <AppText variant="title" color={isSelected ? 'accent' : 'text'}>
          {range}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </RowFill>
      {isSelected && <Icon name="check" />}
    </Touchable>
  );
}

interface IntakePickerProps {
  isVisible: boolean;
  /** Each must have a range. */
  intakes: IntakeDraft[];
  selectedId?: string;
  onSelect(id: string): void;
  onClose(): void;
}

/** Render it outside the song list, or its own list would count as nested in that one. */
export function IntakePicker({
  isVisible,
  intakes,
  selectedId,
  onSelect,
  onClose,
}: IntakePickerProps) {
  function select(id: string) {
    onSelect(id);
    onClose();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={songsText.chooseIntake}
      isScrollable={false}
      onClose={onClose}
      actions={<Button label={commonText.cancel} variant="text" onPress={onClose} />}
    >
      <FlatList
        role="radiogroup"
        aria-label={songsText.chooseIntake}
        data={intakes}
        renderItem={({ item }) => (
          <IntakeOption
            intake={item}
            isSelected={item.id === selectedId}
            onPress={() => select(item.id)}
          />
        )}
        style={styles.list}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Half a row shows at the bottom, as the sign that the list scrolls.
  list: { maxHeight: 6.5 * sizes.row, marginHorizontal: -spacing.chip },
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.chip,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.chip,
    borderRadius: radii.tile,
  },
  selectedOption: { backgroundColor: colors.accentFill },
});
