import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Row, useAnnouncement, type IconName } from '../../components/ui';

interface PickerRowProps {
  icon: IconName;
  title: string;
  value?: string;
  warning?: string;
  error?: string;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet or on another screen. */
export function PickerRow({ warning, error, onPress, ...rowProps }: PickerRowProps): ReactNode {
  useAnnouncement(error);

  return (
    <Row
      {...rowProps}
      tone={error ? 'error' : 'primary'}
      subtitle={error ?? warning}
      subtitleColor={error ? 'onErrorContainer' : 'onWarningContainer'}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}
