import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Row, RowGroup } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import type { PushChannel } from '../../services/device/pushGateway';
import { channelAppearances } from './channelAppearances';

/** Explains what notifications are for, before the system prompt or the system settings open. */
export function PermissionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { permission, requestPermission } = usePermission(useServices().pushGateway);
  const isAdmin = useCurrentUser().role === 'admin';
  const isBlocked = permission === 'blocked';
  const channels: PushChannel[] = isAdmin ? ['sos', 'alarms', 'notices'] : ['alarms', 'notices'];

  return (
    <ConfirmationSheet
      isVisible
      title={t(isBlocked ? 'permission.blockedTitle' : 'permission.title')}
      message={t(isBlocked ? 'permission.blockedMessage' : 'permission.message')}
      confirmLabel={t(isBlocked ? 'common:openSettings' : 'permission.allow')}
      cancelLabel={t('common:notNow')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        requestPermission().catch(console.warn);
      }}
    >
      <RowGroup>
        {channels.map((channel) => (
          <Row
            key={channel}
            {...channelAppearances[channel]}
            title={t(`channels.${channel}`)}
            subtitle={t(`permission.examples.${channel}`)}
          />
        ))}
      </RowGroup>
    </ConfirmationSheet>
  );
}
