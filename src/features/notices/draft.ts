import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { i18n } from '../../i18n';
import { buildTextSchema } from '../../lib/textSchema';
import constraints from '../../services/api/constraints.json';
import { CHANNELS } from './channels';

const t = i18n.getFixedT(null, 'notices', 'compose');

export const draftLimits = constraints.NoticeCreate;

export const draftSchema = z.object({
  title: buildTextSchema(draftLimits.title.maxLength, () => t('titleRequired')),
  body: buildTextSchema(draftLimits.body.maxLength, () => t('bodyRequired')),
  /** Null selects all companies. */
  companyId: z.string().nullable(),
  channels: z
    .array(z.enum(CHANNELS))
    .min(draftLimits.channels.minItems, { error: () => t('channelRequired') }),
});

export type Draft = z.infer<typeof draftSchema>;
export type ReviewedDraft = Draft & { clientRef: string };

/**
 * An unchanged draft keeps its `clientRef`, so that a retry after a lost response sends nothing
 * twice. An edited draft gets a new one, because the server would ignore the edit otherwise.
 */
export function assignClientRef(draft: Draft, previous: ReviewedDraft | undefined): ReviewedDraft {
  const isUnchanged = JSON.stringify(previous) === JSON.stringify({ ...previous, ...draft });
  return previous && isUnchanged ? previous : { ...draft, clientRef: randomUUID() };
}
