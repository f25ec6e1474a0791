import { z } from 'zod';

const subjectSchema = z.union([
  z.object({ type: z.enum(['alarm', 'notice']), id: z.guid() }),
  z.object({ type: z.enum(['alarms', 'sos']) }),
]);
const pushDataSchema = z.object({ notificationId: z.string() });

/** What a tap on a notification opens. */
export type NotificationSubject = z.infer<typeof subjectSchema>;

/** Returns undefined if `data` names no subject that this version of the app can open. */
export function parseSubject(data: unknown): NotificationSubject | undefined {
  return subjectSchema.safeParse(data).data;
}

export function parseNotificationId(pushData: unknown): string | undefined {
  return pushDataSchema.safeParse(pushData).data?.notificationId;
}
