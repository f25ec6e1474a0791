import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  showErrorToast,
  showToast,
  type ButtonProps,
} from '../../components/ui';
import { useServices } from '../../context/services';
import type { Coordinates } from '../../services/device/types';
import { buildNavigationUrl, formatCoordinates } from './navigationUrl';

interface NavigateButtonProps extends Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'isCompact'>
> {
  /** Labels the destination in the map app. */
  plate: string;
  position: Coordinates;
}

/** Hands the position to the device's map app, or offers to copy it if there is none. */
export function NavigateButton({
  plate,
  position,
  ...buttonProps
}: NavigateButtonProps): ReactNode {
  const { t } = useTranslation('tracking');
  const { urlOpener, clipboard } = useServices();
  const [isCopySheetVisible, setIsCopySheetVisible] = useState(false);
  const coordinates = formatCoordinates(position);

  async function openMapApp(): Promise<void> {
    const wasOpened = await urlOpener.openUrl(buildNavigationUrl(position, plate));
    setIsCopySheetVisible(!wasOpened);
  }

  function copyCoordinates(): void {
    setIsCopySheetVisible(false);
    clipboard.copyText(coordinates).then(() => showToast(t('noMapApp.copied')), showErrorToast);
  }

  return (
    <>
      <Button
        icon="navigate"
        label={t('navigate')}
        {...buttonProps}
        onPress={() => void openMapApp()}
      />
      <ConfirmationSheet
        isVisible={isCopySheetVisible}
        title={t('noMapApp.title')}
        message={t('noMapApp.message', { coordinates })}
        confirmLabel={t('noMapApp.copy')}
        onConfirm={copyCoordinates}
        onClose={() => setIsCopySheetVisible(false)}
      />
    </>
  );
}
