import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmationSheet,
  Row,
  RowGroup,
  RowGroupSkeleton,
  SkeletonGroup,
} from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { channelIcons, formatRecipientCount } from './channels';
import type { ReviewedDraft } from './draft';
import { useNoticeReach, useSendNotice, type Notice } from './queries';
import { useAudiences } from './useAudiences';

interface SendConfirmationProps {
  draft: ReviewedDraft;
  onSent: (notice: Notice) => void;
  onClose: () => void;
}

export function SendConfirmation({ draft, onSent, onClose }: SendConfirmationProps): ReactNode {
  const { t } = useTranslation('notices');
  const reachQuery = useNoticeReach(draft.companyId);
  const { mutate: sendNotice, isPending, error } = useSendNotice();
  const reach = reachQuery.data;
  const audienceName = useAudiences().getAudienceName(draft.companyId);

  return (
    <ConfirmationSheet
      isVisible
      title={t('compose.confirmTitle')}
      message={t('compose.confirmMessage', { title: draft.title, audience: audienceName })}
      confirmLabel={t('compose.confirm')}
      cancelLabel={t('compose.cancel')}
      isPending={isPending}
      error={error ?? reachQuery.error}
      onConfirm={() => sendNotice(draft, { onSuccess: onSent })}
      onClose={onClose}
    >
      {reachQuery.isPending && (
        <SkeletonGroup>
          <RowGroupSkeleton rowCount={draft.channels.length} />
        </SkeletonGroup>
      )}
      {reach && (
        <RowGroup>
          {draft.channels.map((channel) => {
            const title = t(`channels.${channel}`);
            const recipients = formatRecipientCount(channel, reach[channel].recipientCount);
            return (
              <Row
                key={channel}
                accessible
                aria-label={joinDetails(title, recipients)}
                icon={channelIcons[channel]}
                title={title}
                subtitle={recipients}
              />
            );
          })}
        </RowGroup>
      )}
    </ConfirmationSheet>
  );
}
