import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '../../components/map/MapButton';
import { ConfirmationSheet, showErrorToast } from '../../components/ui';
import { useServices } from '../../context/services';
import type { OwnLocation } from './useOwnLocation';

/** Explains and requests the location permission. Renders nothing once it is granted. */
export function DistanceButton({ ownLocation }: { ownLocation: OwnLocation }): ReactNode {
  const { t } = useTranslation(['tracking', 'common']);
  const { urlOpener } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { permission, requestPermission } = ownLocation;
  const isBlocked = permission === 'blocked';
  if (permission === undefined || permission === 'granted') return null;

  function enableLocation(): void {
    setIsSheetVisible(false);
    (isBlocked ? urlOpener.openSettings() : requestPermission()).catch(showErrorToast);
  }

  return (
    <>
      <MapButton
        icon="location-outline"
        accessibilityLabel={t('distance.show')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={t('distance.title')}
        message={t(isBlocked ? 'distance.blocked' : 'distance.explanation')}
        confirmLabel={t(isBlocked ? 'common:openSettings' : 'distance.allow')}
        cancelLabel={t('common:notNow')}
        onConfirm={enableLocation}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
