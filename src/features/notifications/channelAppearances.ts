import type { IconName } from '../../components/ui';
import type { PushChannel } from '../../services/device/pushGateway';
import type { Tone } from '../../theme';

export const channelAppearances: Record<PushChannel, { icon: IconName; tone: Tone }> = {
  sos: { icon: 'help-buoy', tone: 'error' },
  alarms: { icon: 'warning', tone: 'error' },
  notices: { icon: 'megaphone', tone: 'primary' },
};
