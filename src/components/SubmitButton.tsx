import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectivity } from '../context/connectivity';
import { Button, Text, type ButtonProps } from './ui';

/** A button that writes to the server. While offline it is disabled and states the reason. */
export function SubmitButton({ isDisabled, ...buttonProps }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();

  return (
    <>
      {!isOnline && (
        <Text variant="label" color="textSecondary" align="center">
          {t('offlineEditing')}
        </Text>
      )}
      <Button {...buttonProps} isDisabled={!isOnline || isDisabled} />
    </>
  );
}
