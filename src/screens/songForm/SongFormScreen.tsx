import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { commonText } from '../../i18n/common';
import { songFormText } from '../../i18n/songForm';
import { useAppModel, useRecordsState, useSettings } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { FormTextField } from './FormTextField';
import { KeyField } from './KeyField';
import { MelodyCard } from './MelodyCard';
import {
  convertToFormValues,
  convertToSongContent,
  EMPTY_FORM_VALUES,
  songSchema,
  type SongFormValues,
} from './songSchema';
import { useDiscardGuard } from './useDiscardGuard';

/** Adds a song, or edits the one that `songId` names. */
export function SongFormScreen({ navigation, route }: RootScreenProps<'SongForm'>) {
  const { songId } = route.params;
  const { records } = useAppModel();
  const { accidentals } = useSettings();
  const song = useRecordsState(state => state.songs.find(({ id }) => id === songId));
  const storedValues = song && convertToFormValues(song, accidentals);
  const form = useForm<SongFormValues>({
    resolver: yupResolver(songSchema),
    mode: 'onTouched',
    defaultValues: storedValues ?? EMPTY_FORM_VALUES,
    // An edit from another device updates only the fields that were not changed here.
    values: storedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const hasChanges = Object.values(form.formState.dirtyFields).some(Boolean);
  const discardGuard = useDiscardGuard(hasChanges);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // The song leaves the store before its deletion resolves and the screen closes.
  const [isDeleting, setIsDeleting] = useState(false);
  const isDeletedElsewhere = songId !== undefined && !song && !isDeleting;

  async function saveSong(values: SongFormValues) {
    // The button accepts presses during a deletion and until the closing transition ends.
    if (!navigation.isFocused() || isDeleting) {
      return;
    }
    const content = convertToSongContent(values);
    const write = song ? records.updateSong(song.id, content) : records.addSong(content);
    if (await reportFailedWrite(write, songFormText.saveFailed)) {
      showSuccessToast(songFormText.saved);
      discardGuard.leaveWithoutAsking();
    }
  }

  function openDeleteDialog() {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  }

  async function deleteSong(id: string) {
    setIsDeleting(true);
    if (await reportFailedWrite(records.deleteSong(id), songFormText.deleteFailed)) {
      showSuccessToast(songFormText.deleted);
      discardGuard.leaveWithoutAsking();
    } else {
      setIsDeleting(false);
    }
  }

  return (
    <Screen
      title={songId ? songFormText.editTitle : songFormText.addTitle}
      leading="back"
      trailing={
        song && (
          <IconButton
            icon="trash-2"
            color="danger"
            label={songFormText.deleteSong}
            onPress={openDeleteDialog}
          />
        )
      }
      hasFooterDivider
      footer={
        <Button label={songFormText.save} icon="check" onPress={form.handleSubmit(saveSong)} />
      }
    >
      {isDeletedElsewhere && (
        <Notice icon="triangle-alert" tone="warning" {...songFormText.deletedElsewhere} />
      )}
      <FormProvider {...form}>
        <Card>
          <FormTextField
            name="title"
            label={songFormText.title}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('artist')}
          />
          <FormTextField
            name="artist"
            label={songFormText.artist}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <KeyField />
        </Card>
        <MelodyCard />
      </FormProvider>
      <ConfirmDialog
        {...discardGuard.dialogProps}
        title={songFormText.discardTitle}
        message={songFormText.discardMessage}
        confirmLabel={songFormText.discard}
        cancelLabel={songFormText.keepEditing}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={songFormText.deleteTitle}
        message={song && songFormText.deleteMessage(song.title)}
        confirmLabel={commonText.delete}
        onClose={() => setIsConfirmingDelete(false)}
        onConfirm={() => songId && deleteSong(songId)}
      />
    </Screen>
  );
}
