import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, Timeline, type TimelineStep } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatDayAndTime } from '../../lib/formatTime';
import type { Schemas } from '../../services/api/types';
import { formatAdministratorName } from './describeAlarm';
import type { AlarmDetail } from './types';

type HistoryEntry = Schemas['AlarmHistoryEntry'];

const markers: Record<HistoryEntry['kind'], TimelineStep['marker']> = {
  opened: { icon: 'warning', tone: 'error' },
  reopened: { icon: 'repeat', tone: 'error' },
  acknowledged: { icon: 'eye', tone: 'warning' },
  closed: { icon: 'checkmark', tone: 'success' },
};

export function AlarmHistory({ alarm, now }: { alarm: AlarmDetail; now: number }): ReactNode {
  const { t } = useTranslation('alarms');

  function buildTitle({ kind, userName }: HistoryEntry): string {
    const name = formatAdministratorName(userName);
    return kind === 'closed'
      ? t(`history.closed.${alarm.closeReason ?? 'administrator'}`, { name })
      : t(`history.${kind}`, { name });
  }

  const steps = alarm.history.map<TimelineStep>((entry) => ({
    title: buildTitle(entry),
    detail: capitalizeText(formatDayAndTime(entry.at, now)),
    note: entry.note ?? undefined,
    marker: markers[entry.kind],
  }));
  if (alarm.state !== 'closed') {
    steps.push({ title: t('history.notClosed'), detail: t(`history.closesWhen.${alarm.type}`) });
  }

  return (
    <>
      <SectionHeader title={t('history.title')} />
      <Card>
        <Timeline steps={steps} />
      </Card>
    </>
  );
}
