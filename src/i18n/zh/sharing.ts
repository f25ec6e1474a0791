import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  title: '与家属共享',
  thisVehicle: '该车辆',
  code: {
    description: '扫码即可查看 {{plate}} 此后的位置和报警。',
    replaced: '已生成新的共享码，旧码已失效。',
  },
  noCode: {
    title: '让家属随时放心',
    message: '家属凭共享码可查看 {{plate}} 的位置并接收报警。共享码 24 小时内有效。',
    create: '生成共享码',
  },
  full: {
    title: '成员已满',
    message: '{{plate}} 最多可有 {{count}} 位成员，移除一位后才能邀请其他人。',
  },
  members: {
    title: '成员',
    empty: '还没有人加入',
    emptyMessage: '使用共享码的人会显示在这里。',
    joined: '{{day}}加入',
    remove: '移除{{name}}',
  },
  revoke: {
    title: '移除 {{name}}？',
    message: '对方将立即无法查看该车辆。当前共享码也会失效，对方无法再用它加入。',
    confirm: '移除成员',
  },
  leave: {
    action: '不再关注该车辆',
    title: '不再关注 {{plate}}？',
    message: '你将无法再查看它的位置和报警。如需重新关注，需要再次使用共享码。',
    confirm: '不再关注',
    done: '已不再关注 {{plate}}',
  },
  join: {
    share: {
      title: '扫描共享码',
      instruction: '请驾驶员打开车辆档案，点按“共享”。',
      question: '关注这辆车？',
      consequence: '你将看到它的位置和报警，其驾驶员和所属公司会看到你的姓名。',
      confirm: '关注车辆',
      done: '已关注 {{plate}}',
      alreadyMember: '你已经在关注 {{plate}}',
    },
    driver: {
      title: '以驾驶员身份加入',
      instruction: '请向车队管理员索取邀请码。',
      question: '以驾驶员身份加入？',
      consequence: '这是一家公司的邀请。其管理员将看到你的姓名和联系方式，并可为你分配车辆。',
      confirm: '加入公司',
      done: '你已成为{{company}}的驾驶员',
    },
  },
};
