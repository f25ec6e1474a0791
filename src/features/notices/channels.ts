import type { IconName } from '../../components/ui';
import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';

export type Channel = Schemas['NoticeChannel'];

export const CHANNELS = ['app', 'sms', 'voice'] as const satisfies Channel[];

export const channelIcons: Record<Channel, IconName> = {
  app: 'phone-portrait-outline',
  sms: 'chatbubble-outline',
  voice: 'call-outline',
};

export function sortChannels(channels: Channel[]): Channel[] {
  return CHANNELS.filter((channel) => channels.includes(channel));
}

/** The app channel reaches every user in the audience; the others reach drivers with a phone. */
export function formatRecipientCount(channel: Channel, count: number): string {
  return i18n.t(channel === 'app' ? 'people' : 'drivers', { ns: 'notices', count });
}
