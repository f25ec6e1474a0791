import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet, Row, type IconName } from '../../components/ui';
import { useEditRowProps } from '../../components/useEditRowProps';

interface DestructiveRowProps {
  icon: IconName;
  /** The row's title and the label of the confirming button. */
  label: string;
  subtitle?: string;
  confirmation: { title: string; message: string };
  onConfirm: () => Promise<void>;
}

/** An action that takes effect once it is confirmed, without waiting for the form to be saved. */
export function DestructiveRow(props: DestructiveRowProps): ReactNode {
  const { icon, label, subtitle, confirmation, onConfirm } = props;
  const editRowProps = useEditRowProps();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: closeSheet,
  });

  return (
    <>
      <Row
        icon={icon}
        tone="error"
        title={label}
        titleColor="onErrorContainer"
        subtitle={subtitle}
        trailing={null}
        onPress={() => {
          Keyboard.dismiss();
          reset();
          setIsSheetVisible(true);
        }}
        {...editRowProps}
      />
      <ConfirmationSheet
        {...confirmation}
        isVisible={isSheetVisible}
        isDestructive
        confirmLabel={label}
        isPending={isPending}
        error={error}
        onConfirm={mutate}
        onClose={closeSheet}
      />
    </>
  );
}
