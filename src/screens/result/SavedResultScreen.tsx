import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { Screen } from '../../components/Screen';
import { commonText } from '../../i18n/common';
import { formatDayAndTime } from '../../i18n/format';
import { resultText } from '../../i18n/result';
import { useAppModel, useNow, useRecordsState } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { IntakeChart } from './IntakeChart';
import { PracticeNotice, ResultActions, ShareButton } from './ResultActions';
import { TagEditor } from './TagEditor';

/** A stored intake. Only its tag can be changed. */
export function SavedResultScreen({ route }: RootScreenProps<'SavedResult'>) {
  const { intakeId } = route.params;
  const { records } = useAppModel();
  const goBack = useGoBack();
  const nowMs = useNow();
  const intake = useRecordsState(state => state.intakes.find(({ id }) => id === intakeId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function deleteIntake() {
    goBack();
    return reportFailedWrite(records.deleteIntake(intakeId));
  }

  if (!intake) {
    return (
      <Screen title={resultText.title} leading="back" footer={<PracticeNotice />}>
        <EmptyState
          motif="brokenTrace"
          title={resultText.missingTitle}
          message={resultText.missingMessage}
        >
          <Button label={commonText.close} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={resultText.title}
      leading="back"
      trailing={<ShareButton intake={intake} />}
      hasFooterDivider
      footer={<PracticeNotice />}
    >
      <AppText variant="label" align="center">
        {formatDayAndTime(intake.createdAt, nowMs)}
      </AppText>
      <IntakeChart intake={intake} />
      <TagEditor
        tag={intake.tag}
        onChange={tag => reportFailedWrite(records.setIntakeTag(intakeId, tag))}
      />
      <ResultActions intake={intake} hasAudio={false} />
      <Button
        label={resultText.deleteIntake}
        variant="dangerText"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={resultText.deleteTitle}
        message={resultText.deleteMessage}
        confirmLabel={commonText.delete}
        onClose={() => setIsConfirmingDelete(false)}
        onConfirm={deleteIntake}
      />
    </Screen>
  );
}
