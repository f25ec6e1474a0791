import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, FormTextField, showToast } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { useServices } from '../../context/services';
import type { AlarmAction } from './types';
import { type HandlingConflict, useHandleAlarm } from './useHandleAlarm';
import { MAX_NOTE_LENGTH, type NoteForm } from './useNoteForm';

interface HandlingSheetProps {
  alarmId: string;
  action: AlarmAction;
  /** Belongs to the parent, so that closing the sheet keeps the typed note. */
  form: NoteForm;
  onResponse: (conflict: HandlingConflict | null) => void;
  onClose: () => void;
}

/** Confirms `action` with an optional note. */
export function HandlingSheet(props: HandlingSheetProps): ReactNode {
  const { alarmId, action, form, onResponse, onClose } = props;
  const { t } = useTranslation('alarms');
  const { haptics } = useServices();
  const handleAlarm = useHandleAlarm(alarmId);

  const { submitForm, isPending, error } = useFormMutation(form, async ({ note }) => {
    const conflict = await handleAlarm(action, note);
    onResponse(conflict);
    onClose();
    if (conflict) return;
    form.reset();
    haptics.playFeedback('success');
    showToast(t(`handling.${action}.done`));
  });

  return (
    <ConfirmationSheet
      isVisible
      title={t(`handling.${action}.title`)}
      message={t(`handling.${action}.message`)}
      confirmLabel={t(`handling.${action}.confirm`)}
      isPending={isPending}
      error={error}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('handling.note')}
        hint={t('handling.noteHint')}
        placeholder={t(`handling.${action}.placeholder`)}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </ConfirmationSheet>
  );
}
