import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { showToast } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { useApi } from '../../context/api';
import { useServices } from '../../context/services';
import { i18n } from '../../i18n';
import { queryKeys } from '../../lib/queryKeys';
import { buildOptionalTextSchema } from '../../lib/textSchema';
import { unwrapData } from '../../services/api/client';
import constraints from '../../services/api/constraints.json';
import { hasErrorCode } from '../../services/api/errors';
import type { AlarmAction } from './types';

export const MAX_NOTE_LENGTH = constraints.AlarmHandling.note.maxLength;

const handlingSchema = z.object({ note: buildOptionalTextSchema(MAX_NOTE_LENGTH) });

export interface AlarmHandling extends ReturnType<typeof useFormMutation> {
  /** The action that awaits confirmation. */
  action: AlarmAction | null;
  selectAction: (action: AlarmAction | null) => void;
  control: Control<z.infer<typeof handlingSchema>>;
  hasDraftNote: boolean;
  /** Set if the server refused the last action because the alarm was already handled. */
  conflict: { unsavedNote: string } | null;
}

/** Acknowledges or closes an alarm. A typed note is kept until it has been saved. */
export function useAlarmHandling(alarmId: string): AlarmHandling {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const [action, selectAction] = useState<AlarmAction | null>(null);
  const [conflict, setConflict] = useState<AlarmHandling['conflict']>(null);
  const form = useForm({ resolver: zodResolver(handlingSchema), defaultValues: { note: '' } });

  async function sendAction(confirmedAction: AlarmAction, note: string): Promise<void> {
    const request = { params: { path: { alarm_id: alarmId } }, body: { note: note || null } };
    const alarm = await unwrapData(api.POST(`/alarms/{alarm_id}/${confirmedAction}`, request));
    queryClient.setQueryData(queryKeys.alarms.detail(alarmId), alarm);
    form.reset();
    setConflict(null);
    haptics.playFeedback('success');
    showToast(i18n.t(`alarms:handling.${confirmedAction}.done`));
  }

  const mutation = useFormMutation(form, async ({ note }) => {
    if (!action) return;
    try {
      await sendAction(action, note);
    } catch (error) {
      if (!hasErrorCode(error, 'alarm_already_handled')) throw error;
      const queryKey = queryKeys.alarms.detail(alarmId);
      await queryClient.refetchQueries({ queryKey }, { throwOnError: true });
      setConflict({ unsavedNote: note });
    }
    selectAction(null);
    void queryClient.invalidateQueries({ queryKey: queryKeys.alarms.all });
  });

  const { control, formState } = form;
  return { ...mutation, action, selectAction, control, hasDraftNote: formState.isDirty, conflict };
}
