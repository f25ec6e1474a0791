import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  channels: { sos: 'SOS 求救', alarms: '车辆报警', notices: '公告' },
  banner: { dismiss: '忽略', dismissAll: '全部忽略', more: '还有 {{count}} 条' },
  permission: {
    title: '第一时间掌握情况',
    message: '允许通知后，即使没有打开应用，也能收到 Sweepline 的提醒。',
    blockedTitle: '通知已关闭',
    blockedMessage: '在系统设置中允许通知之前，你只能在打开 Sweepline 时看到这些提醒。',
    allow: '开启通知',
    examples: {
      sos: '驾驶员需要救援',
      alarms: '超速、定位器被拆除等情况',
      notices: '来自指挥中心的消息',
    },
  },
};
