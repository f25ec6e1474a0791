import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionHeader } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';

export function JoinSection(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const canBecomeDriver = useCurrentUser().role === 'family';

  return (
    <>
      <SectionHeader title={t('vehicles')} />
      <RowGroup>
        <Row
          icon="qr-code-outline"
          title={t('scanShareCode')}
          onPress={() => navigation.navigate('Join', { kind: 'share' })}
        />
        {canBecomeDriver && (
          <Row
            icon="truck-outline"
            title={t('joinAsDriver')}
            onPress={() => navigation.navigate('Join', { kind: 'driver' })}
          />
        )}
      </RowGroup>
    </>
  );
}
