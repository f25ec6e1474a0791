import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '../../components/ui';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { useHasPhoneLocation } from './queries';

/** Holds the only location prompt of the SOS screen: a call in progress never asks. */
export function LocationRow({ hasVehiclePosition }: { hasVehiclePosition: boolean }): ReactNode {
  const { t } = useTranslation('sos', { keyPrefix: 'location' });
  const { permission, requestPermission } = usePermission(useServices().location);
  const isFocused = useIsFocused();
  const hasLocation = useHasPhoneLocation(isFocused && permission === 'granted');
  const consequence = t(hasVehiclePosition ? 'vehicleFallback' : 'noFallback');

  if (permission && permission !== 'granted') {
    return (
      <Row
        icon="location"
        tone="warning"
        title={t(permission === 'blocked' ? 'allowInSettings' : 'allow')}
        titleColor="primary"
        subtitle={permission === 'undetermined' ? t('purpose') : consequence}
        onPress={() => void requestPermission()}
      />
    );
  }
  if (hasLocation === false) {
    return <Row icon="location" tone="warning" title={t('unavailable')} subtitle={consequence} />;
  }
  return (
    <Row
      icon="location"
      title={t('title')}
      subtitle={t(hasLocation ? 'included' : 'locating')}
      trailing={hasLocation && <Badge tone="success" icon="checkmark" label={t('ready')} />}
    />
  );
}
