import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../components/SubmitButton';
import {
  Card,
  FieldError,
  FormContent,
  FormTextField,
  Screen,
  showToast,
  useDiscardPrompt,
} from '../components/ui';
import { useCurrentUser } from '../context/authentication';
import { useServices } from '../context/services';
import { AudienceField } from '../features/notices/AudienceField';
import { ChannelsField } from '../features/notices/ChannelsField';
import {
  assignClientRef,
  draftLimits,
  draftSchema,
  type Draft,
  type ReviewedDraft,
} from '../features/notices/draft';
import type { Notice } from '../features/notices/queries';
import { SendConfirmation } from '../features/notices/SendConfirmation';
import type { StackScreenProps } from '../lib/routes';

export function NoticeComposeScreen({ navigation }: StackScreenProps<'NoticeCompose'>): ReactNode {
  const { t } = useTranslation('notices', { keyPrefix: 'compose' });
  const { companyId } = useCurrentUser();
  const { haptics } = useServices();
  const { control, formState, handleSubmit, setFocus } = useForm<Draft>({
    resolver: zodResolver(draftSchema),
    defaultValues: { title: '', body: '', companyId, channels: ['app'] },
  });
  const { discardPrompt, allowExit } = useDiscardPrompt(formState.isDirty);
  const [reviewedDraft, setReviewedDraft] = useState<ReviewedDraft>();
  const [isReviewing, setIsReviewing] = useState(false);

  const reviewDraft = handleSubmit((draft) => {
    setReviewedDraft(assignClientRef(draft, reviewedDraft));
    setIsReviewing(true);
  });

  function openSentNotice(notice: Notice): void {
    setIsReviewing(false);
    haptics.playFeedback('success');
    showToast(t('sent'));
    allowExit();
    navigation.replace('NoticeDetail', { noticeId: notice.id });
  }

  return (
    <Screen title={t('title')}>
      <FormContent
        footer={
          <>
            <FieldError message={formState.errors.channels?.message} />
            <SubmitButton label={t('review')} onPress={() => void reviewDraft()} />
          </>
        }
      >
        <Card>
          <FormTextField
            control={control}
            name="title"
            label={t('titleLabel')}
            placeholder={t('titlePlaceholder')}
            characterLimit={draftLimits.title.maxLength}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('body')}
          />
          <FormTextField
            control={control}
            name="body"
            label={t('bodyLabel')}
            placeholder={t('bodyPlaceholder')}
            characterLimit={draftLimits.body.maxLength}
            multiline
          />
        </Card>
        <AudienceField control={control} />
        <ChannelsField control={control} />
      </FormContent>
      {isReviewing && reviewedDraft && (
        <SendConfirmation
          draft={reviewedDraft}
          onSent={openSentNotice}
          onClose={() => setIsReviewing(false)}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
