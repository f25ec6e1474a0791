import type { TimelineStep } from '../../components/ui';
import { i18n } from '../../i18n';
import { formatCallTime } from './formatCallTime';
import type { QueuedCall, SosCall } from './types';

const t = i18n.getFixedT(null, 'sos');

const COMPLETED_MARKER = { icon: 'checkmark', tone: 'success' } as const;
const FAILED_MARKER = { icon: 'alert', tone: 'error' } as const;

function buildResponseStep(
  step: 'received' | 'resolved',
  timestamp: string | null = null,
  name: string | null = null,
): TimelineStep {
  if (!timestamp) return { title: t(`steps.${step}`), detail: t(`steps.${step}Pending`) };
  return {
    title: t(`steps.${step}At`, { time: formatCallTime(timestamp) }),
    detail: name ? t(`steps.${step}By`, { name }) : undefined,
    marker: COMPLETED_MARKER,
  };
}

export function buildQueuedCallSteps(call: QueuedCall, now: number): TimelineStep[] {
  const time = formatCallTime(call.request.triggeredAt);
  if (call.state === 'refused') {
    const title = t('steps.refusedAt', { time });
    return [{ title, detail: t('steps.refusedDetail'), marker: FAILED_MARKER }];
  }
  const seconds = Math.max(1, Math.floor((call.nextAttemptAt - now) / 1000));
  return [
    {
      title: t('steps.queuedAt', { time }),
      detail: call.state === 'waiting' ? t('steps.retrying', { seconds }) : t('steps.attempting'),
      marker: { icon: 'sync', tone: 'warning' },
    },
    { title: t('steps.sent'), detail: t('steps.sentPending') },
    buildResponseStep('received'),
    buildResponseStep('resolved'),
  ];
}

export function buildSentCallSteps(call: SosCall): TimelineStep[] {
  const sentStep = {
    title: t('steps.sentAt', { time: formatCallTime(call.createdAt) }),
    detail: t('steps.alerted', { count: call.alertedAdminCount }),
    marker: call.alertedAdminCount > 0 ? COMPLETED_MARKER : FAILED_MARKER,
  };
  const receivedStep = buildResponseStep('received', call.acknowledgedAt, call.acknowledgedByName);
  const resolvedStep = buildResponseStep('resolved', call.resolvedAt, call.resolvedByName);
  const wasResolvedDirectly = call.resolvedAt && !call.acknowledgedAt;
  return wasResolvedDirectly ? [sentStep, resolvedStep] : [sentStep, receivedStep, resolvedStep];
}
