import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../context/services';
import type { DatePickerOptions } from '../services/device/types';
import { Button, Sheet } from './ui';

interface DatePickerDialogProps extends DatePickerOptions {
  title: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The platform's date or time picker. It opens when it mounts, and again when `mode` changes. */
export function DatePickerDialog(props: DatePickerDialogProps): ReactNode {
  return <SingleModeDialog key={props.mode} {...props} />;
}

function SingleModeDialog(props: DatePickerDialogProps): ReactNode {
  const { title, onConfirm, onDismiss, ...options } = props;
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const [draftValue, setDraftValue] = useState(options.value);

  const openSystemDialog = useEffectEvent(async () => {
    if (datePicker.presentation !== 'dialog') return;
    const value = await datePicker.openDialog(options);
    if (value) onConfirm(value);
    else onDismiss();
  });
  useEffect(() => void openSystemDialog(), []);

  if (datePicker.presentation === 'dialog') return null;
  return (
    <Sheet isVisible title={title} onClose={onDismiss}>
      <View style={styles.picker}>
        <datePicker.InlinePicker {...options} value={draftValue} onChange={setDraftValue} />
      </View>
      <Button label={t('done')} onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
