import type { Schemas } from '../../src/services/api/types';

export function buildNotice(
  overrides: Partial<Schemas['NoticeSchema']> = {},
): Schemas['NoticeSchema'] {
  return {
    id: 'notice-1',
    title: 'No street washing below freezing',
    body: 'Tankers stay in the depot today.',
    audience: 'company',
    companyId: 'company-1',
    companyName: 'Lakeshore Sanitation',
    senderName: 'Dana Reyes',
    channels: ['app'],
    sentAt: '2026-03-10T06:30:00Z',
    isRead: true,
    counts: null,
    ...overrides,
  };
}

export function buildNoticeCounts(
  overrides: Partial<Schemas['NoticeCounts']> = {},
): Schemas['NoticeCounts'] {
  const emptyCount = { delivered: 0, failed: 0, pending: 0 };
  return { app: emptyCount, sms: emptyCount, voice: emptyCount, ...overrides };
}

export function buildNoticeReach(
  overrides: Partial<Schemas['NoticeReach']> = {},
): Schemas['NoticeReach'] {
  return {
    app: { isAvailable: true, recipientCount: 24 },
    sms: { isAvailable: true, recipientCount: 22 },
    voice: { isAvailable: true, recipientCount: 22 },
    ...overrides,
  };
}
