import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionHeader, SelectionRow } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { useConnectivity } from '../../context/connectivity';
import { useNotificationToggle } from '../notifications/useNotificationToggle';
import { LanguageRow } from './LanguageRow';

export function SettingsSection(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { isOnline } = useConnectivity();
  const toggle = useNotificationToggle();
  const receivesOnlySos = isAdmin && !toggle.isEnabled && !toggle.isPermissionMissing;
  // SOS pushes ignore the toggle, so an administrator always needs the permission.
  const needsPermission = toggle.isPermissionMissing && (toggle.isEnabled || isAdmin);

  return (
    <>
      <SectionHeader title={t('settings')} />
      <RowGroup>
        <SelectionRow
          role="switch"
          icon="notifications-outline"
          title={t('notifications.title')}
          subtitle={receivesOnlySos ? t('notifications.sosOnly') : undefined}
          isChecked={toggle.isEnabled}
          isDisabled={!isOnline}
          onPress={toggle.toggleNotifications}
        />
        {needsPermission && (
          <Row
            icon="notifications-off-outline"
            tone="warning"
            title={t('notifications.blocked')}
            titleColor="onWarningContainer"
            subtitle={t('notifications.blockedMessage')}
            onPress={toggle.showPermissionSheet}
          />
        )}
        <LanguageRow />
        <Row
          icon="key-outline"
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      {toggle.permissionSheet}
    </>
  );
}
