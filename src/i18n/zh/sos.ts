import type { sos as english } from '../en/sos';
import type { Translation } from '../translation';

export const sos: Translation<typeof english> = {
  title: '需要帮助？',
  subtitle: '立即向指挥中心求救',
  button: {
    label: 'SOS',
    idle: '按住求救',
    holding: '继续按住 · {{seconds}}',
    instruction: '按住 3 秒，然后确认',
    hint: '确认后向指挥中心求救',
  },
  confirmation: {
    title: '发出求救？',
    message: '指挥中心会收到你的姓名、车辆和位置。',
    confirm: '发出求救',
  },
  vehicle: {
    assigned: '你的车辆',
    none: '尚未分配车辆',
    unknown: '车辆信息尚未加载',
    optional: '你仍然可以求救',
  },
  location: {
    title: '你的位置',
    locating: '正在定位…',
    included: '随求救一起发送',
    ready: '已就绪',
    unavailable: '手机定位已关闭或无信号',
    allow: '允许定位',
    allowInSettings: '在设置中允许定位',
    purpose: '方便救援人员找到你',
    vehicleFallback: '目前会改为发送车辆的最后位置',
    noFallback: '目前求救不会包含你的位置',
  },
  callEmergency: '拨打紧急电话',
  status: {
    sending: {
      title: '正在发出求救',
      message: '正在联系指挥中心，请保持 Sweepline 打开。',
    },
    queued: {
      title: '求救等待发送',
      message: '没有连接，求救尚未发出。\n如有危险，请立即拨打紧急电话。',
    },
    unconfirmed: {
      title: '求救等待发送',
      message: '求救可能还没有送达。\n如有危险，请立即拨打紧急电话。',
    },
    refused: {
      title: '未通知到任何人',
      message: '指挥中心无法受理你的求救。\n如有危险，请立即拨打紧急电话。',
    },
    noAdmin: {
      title: '未通知到任何人',
      message: '你的公司没有可响应的管理员。\n如有危险，请立即拨打紧急电话。',
    },
    sent: {
      title: '求救已发出',
      message: '已送达指挥中心，正在等待响应。',
    },
    unanswered: {
      title: '暂时无人响应',
      message: '求救已送达，但还没有人响应。\n如有危险，请立即拨打紧急电话。',
    },
    received: {
      title: '求救已接收',
      message: '指挥中心正在处理，请保持手机畅通。',
    },
    resolved: {
      title: '求救已解决',
      message: '指挥中心已结束本次求救。',
    },
  },
  keepOpen: '发出前请保持 Sweepline 打开',
  offline: '当前状态可能不是最新的',
  atTime: '{{time}}',
  steps: {
    queuedAt: '{{time}} 等待发送',
    retrying: '{{seconds}} 秒后重试',
    attempting: '正在尝试发送',
    refusedAt: '{{time}} 发送失败',
    refusedDetail: 'Sweepline 已停止尝试，请通过其他方式联系公司。',
    sent: '发出',
    sentAt: '{{time}} 已发出',
    sentPending: '尚未送达指挥中心',
    alerted_other: '已通知 {{count}} 名管理员',
    received: '接收',
    receivedAt: '{{time}} 已接收',
    receivedPending: '尚无人响应',
    receivedBy: '由 {{name}} 响应',
    resolved: '解决',
    resolvedAt: '{{time}} 已解决',
    resolvedPending: '尚未结束',
    resolvedBy: '由 {{name}} 结束',
  },
  cancellation: {
    action: '取消求救',
    title: '取消本次求救？',
    message: 'Sweepline 将停止发送。如果求救已经送达，恢复连接后会显示为已发出。',
    confirm: '停止发送',
    keep: '继续尝试',
  },
  signedOut: {
    title: '你的求救尚未发出',
    message: '重新登录后才会发送。如有危险，请立即拨打紧急电话。',
  },
  sendAnother: '再次求救',
  openCall: { title: '上一次求救尚未结束', action: '查看' },
};
