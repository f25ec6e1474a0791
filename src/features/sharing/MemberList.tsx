import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  ConfirmationSheet,
  Row,
  RowGroup,
  SectionHeader,
} from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { formatDay } from '../../lib/formatTime';
import { queryKeys } from '../../lib/queryKeys';
import { useServerTime } from '../../lib/serverClock';
import { type Share, type ShareMember, useDeleteMember } from './queries';

export function MemberList({ vehicleId, share }: { vehicleId: string; share: Share }): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const { isOnline } = useConnectivity();
  const serverTime = useServerTime(60_000);
  const [selectedMember, setSelectedMember] = useState<ShareMember | null>(null);
  const { members, maxMemberCount } = share;

  return (
    <>
      <SectionHeader
        title={t('members.title')}
        detail={t('common:countOfTotal', { count: members.length, total: maxMemberCount })}
      />
      <RowGroup>
        {members.length === 0 && (
          <Row
            icon="people-outline"
            tone="neutral"
            title={t('members.empty')}
            subtitle={t('members.emptyMessage')}
          />
        )}
        {members.map((member) => (
          <Row
            key={member.userId}
            leading={<Avatar name={member.name} size={36} />}
            title={member.name}
            subtitle={t('members.joined', { day: formatDay(member.addedAt, serverTime) })}
            trailing={
              <Button
                variant="dangerText"
                isCompact
                label={t('common:remove')}
                accessibilityLabel={t('members.remove', { name: member.name })}
                isDisabled={!isOnline}
                onPress={() => setSelectedMember(member)}
                style={styles.removeButton}
              />
            }
          />
        ))}
      </RowGroup>
      {selectedMember && (
        <RevocationSheet
          vehicleId={vehicleId}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

interface RevocationSheetProps {
  vehicleId: string;
  member: ShareMember;
  onClose: () => void;
}

function RevocationSheet({ vehicleId, member, onClose }: RevocationSheetProps): ReactNode {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  const deletion = useDeleteMember(vehicleId, async () => {
    await queryClient.invalidateQueries({ queryKey: queryKeys.share(vehicleId) });
    onClose();
  });

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('revoke.title', { name: member.name })}
      message={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(member.userId)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ removeButton: { justifyContent: 'flex-end' } });
