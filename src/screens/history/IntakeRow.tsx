import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card, TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { commonText } from '../../i18n/common';
import { historyText } from '../../i18n/history';
import type { Intake } from '../../records/types';
import { colors, radii, spacing } from '../../theme';
import { IntakeSummary, useIntakeText } from './IntakeSummary';
import { SwipeToDelete } from './SwipeToDelete';
import type { ListMode } from './useListMode';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: commonText.delete }];
const CHECK_SIZE = 24;

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

/** The callbacks must keep their identity, or every row renders again with the list. */
interface IntakeRowProps {
  intake: Intake;
  mode: ListMode;
  isSelected: boolean;
  isSwiped: boolean;
  onOpen(id: string): void;
  onToggle(id: string): void;
  onSwipeChange(id: string, isSwiped: boolean): void;
  onDelete(intake: Intake): void;
}

function RowCard(props: IntakeRowProps) {
  const { intake, mode, isSelected, isSwiped, onOpen, onToggle, onDelete } = props;
  const text = useIntakeText(intake);
  if (mode === 'edit') {
    return (
      <Card style={[styles.row, styles.editedRow]}>
        <IntakeSummary text={text} />
        <IconButton
          icon="trash-2"
          color="danger"
          label={historyText.deleteLabel(text.time)}
          onPress={() => onDelete(intake)}
        />
      </Card>
    );
  }
  if (mode === 'select') {
    return (
      <TouchableCard
        role="checkbox"
        label={text.label}
        aria-checked={isSelected}
        onPress={() => onToggle(intake.id)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <IntakeSummary text={text} />
        <SelectionMark isSelected={isSelected} />
      </TouchableCard>
    );
  }
  return (
    <TouchableCard
      label={text.label}
      // Neither the end of a swipe nor the tap that closes the row opens the intake.
      onPress={() => !isSwiped && onOpen(intake.id)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onDelete(intake)}
      style={styles.row}
    >
      <IntakeSummary text={text} />
      <Icon name="chevron-right" size={20} />
    </TouchableCard>
  );
}

function SwipeableRow(props: IntakeRowProps) {
  const { intake, mode, isSwiped, onSwipeChange, onDelete } = props;
  return (
    <SwipeToDelete
      isEnabled={mode === 'browse'}
      isSwiped={isSwiped}
      onSwipeChange={isNowSwiped => onSwipeChange(intake.id, isNowSwiped)}
      onDelete={() => onDelete(intake)}
    >
      <RowCard {...props} />
    </SwipeToDelete>
  );
}

export const IntakeRow = memo(SwipeableRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.chip,
    paddingVertical: spacing.gap,
  },
  editedRow: { gap: 0, paddingRight: spacing.chip },
  selectedRow: {
    borderColor: colors.accentBorder,
    borderTopColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
  mark: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
