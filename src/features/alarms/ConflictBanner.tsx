import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatAdministratorName } from './describeAlarm';
import type { HandlingConflict } from './useHandleAlarm';

/** Says who or what handled the alarm before the user's own action reached the server. */
export function ConflictBanner({ alarm, unsavedNote }: HandlingConflict): ReactNode {
  const { t } = useTranslation('alarms');

  function buildTitle(): string {
    const name = formatAdministratorName(alarm.handledByName);
    if (alarm.closeReason === null) return t('conflict.acknowledged', { name });
    if (alarm.closeReason === 'administrator') return t('conflict.closed', { name });
    return t('conflict.closedAutomatically');
  }

  return (
    <Banner
      icon="information-circle-outline"
      title={capitalizeText(buildTitle())}
      message={unsavedNote && t('conflict.unsavedNote', { note: unsavedNote })}
    />
  );
}
