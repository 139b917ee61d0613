import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconRow } from '../../components/IconRow';
import { Screen } from '../../components/Screen';
import { commonText } from '../../i18n/common';
import { historyText } from '../../i18n/history';
import { useIntakes } from '../../model/hooks';
import { useStartIntake } from '../../navigation/useStartIntake';
import type { Intake } from '../../records/types';
import { DeleteIntakeDialog } from './DeleteIntakeDialog';
import { IntakeList } from './IntakeList';
import { SelectionFooter } from './SelectionFooter';
import { COMPARED_INTAKE_COUNT, useListMode } from './useListMode';

function EmptyHistory() {
  const startIntake = useStartIntake();
  return (
    <>
      <EmptyState
        motif="keyboard"
        title={historyText.emptyTitle}
        message={historyText.emptyMessage}
      >
        <Button label={commonText.startIntake} icon="mic" onPress={startIntake} />
      </EmptyState>
      <Card>
        {historyText.benefits.map(benefit => (
          <IconRow key={benefit.title} {...benefit} />
        ))}
      </Card>
    </>
  );
}

export function HistoryScreen() {
  const intakes = useIntakes();
  const listMode = useListMode(intakes);
  const { mode, changeMode, selectedIds } = listMode;
  // The intake outlives `isVisible`, because the dialog still shows it while it fades out.
  const [deletion, setDeletion] = useState<{ intake: Intake; isVisible: boolean }>();
  const requestDelete = useCallback(
    (intake: Intake) => setDeletion({ intake, isVisible: true }),
    [],
  );
  const isEmpty = intakes.length === 0;
  const canStartSelecting = mode !== 'select' && intakes.length >= COMPARED_INTAKE_COUNT;

  return (
    <>
      <Screen
        title={historyText.title}
        leading="menu"
        trailing={
          canStartSelecting && (
            <Button
              label={historyText.compare}
              variant="text"
              isCompact
              onPress={() => changeMode('select')}
            />
          )
        }
        isScrollable={isEmpty}
        hasFooterDivider
        footer={
          mode === 'select' && (
            <SelectionFooter selectedIds={selectedIds} onCancel={() => changeMode('browse')} />
          )
        }
      >
        {isEmpty ? <EmptyHistory /> : <IntakeList {...listMode} onDelete={requestDelete} />}
      </Screen>
      {deletion && (
        <DeleteIntakeDialog
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isVisible: false })}
        />
      )}
    </>
  );
}
