import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ErrorBanner,
  RowGroup,
  RowGroupSkeleton,
  SectionHeader,
  SelectionRow,
  SkeletonGroup,
} from '../../components/ui';
import {
  channelIcons,
  CHANNELS,
  formatRecipientCount,
  sortChannels,
  type Channel,
} from './channels';
import type { Draft } from './draft';
import { useNoticeReach } from './queries';

export function ChannelsField({ control }: { control: Control<Draft> }): ReactNode {
  const { t } = useTranslation('notices');
  const {
    field: { value: selectedChannels, onChange },
  } = useController({ control, name: 'channels' });
  const {
    data: reach,
    error,
    isPending,
    refetch,
  } = useNoticeReach(useWatch({ control, name: 'companyId' }));

  function toggleChannel(channel: Channel): void {
    onChange(
      selectedChannels.includes(channel)
        ? selectedChannels.filter((selected) => selected !== channel)
        : sortChannels([...selectedChannels, channel]),
    );
  }

  return (
    <>
      <SectionHeader title={t('compose.channels')} />
      {isPending && (
        <SkeletonGroup>
          <RowGroupSkeleton rowCount={CHANNELS.length} />
        </SkeletonGroup>
      )}
      {reach ? (
        <RowGroup>
          {CHANNELS.map((channel) => {
            const { isAvailable, recipientCount } = reach[channel];
            const isChecked = selectedChannels.includes(channel);
            return (
              <SelectionRow
                key={channel}
                role="checkbox"
                icon={channelIcons[channel]}
                title={t(`channels.${channel}`)}
                subtitle={
                  isAvailable
                    ? formatRecipientCount(channel, recipientCount)
                    : t('compose.channelUnavailable')
                }
                isChecked={isChecked}
                isDisabled={!isAvailable && !isChecked}
                onPress={() => toggleChannel(channel)}
              />
            );
          })}
        </RowGroup>
      ) : (
        <ErrorBanner error={error} onRetry={() => void refetch()} />
      )}
    </>
  );
}
