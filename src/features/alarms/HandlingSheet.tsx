import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, FormTextField } from '../../components/ui';
import { type AlarmHandling, MAX_NOTE_LENGTH } from './useAlarmHandling';

export function HandlingSheet({ handling }: { handling: AlarmHandling }): ReactNode {
  const { action, selectAction, control, submitForm, isPending, error } = handling;
  const { t } = useTranslation('alarms');
  if (!action) return null;

  return (
    <ConfirmationSheet
      isVisible
      title={t(`handling.${action}.title`)}
      message={t(`handling.${action}.message`)}
      confirmLabel={t(`handling.${action}.confirm`)}
      isPending={isPending}
      error={error}
      onConfirm={submitForm}
      onClose={() => selectAction(null)}
    >
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('handling.note')}
        hint={t('handling.noteHint')}
        placeholder={t(`handling.${action}.placeholder`)}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </ConfirmationSheet>
  );
}
