import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { Row, RowGroup, Screen, ScrollContent, Text } from '../components/ui';
import { useCurrentUser } from '../context/authentication';
import { CompanySection } from '../features/account/CompanySection';
import { JoinSection } from '../features/account/JoinSection';
import { ProfileCard } from '../features/account/ProfileCard';
import { SettingsSection } from '../features/account/SettingsSection';
import { SignOutRow } from '../features/account/SignOutRow';
import type { TabScreenProps } from '../lib/routes';

export function MeScreen({ navigation }: TabScreenProps<'Me'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { role, companyName } = useCurrentUser();
  const isAdmin = role === 'admin' && companyName !== null;

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <ConnectivityBanner message={t('common:offlineEditing')} />
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        {isAdmin ? <CompanySection companyName={companyName} /> : <JoinSection />}
        <SettingsSection />
        <RowGroup>
          <SignOutRow />
          <Row
            icon="trash-outline"
            tone="error"
            title={t('deletion.title')}
            titleColor="onErrorContainer"
            trailing={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
