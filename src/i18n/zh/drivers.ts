import type { drivers as english } from '../en/drivers';
import type { Translation } from '../translation';

export const drivers: Translation<typeof english> = {
  title: '驾驶员',
  invite: '邀请驾驶员',
  search: '姓名、电话或车牌',
  noMatch: '没有匹配的驾驶员',
  noMatchMessage: '请检查输入，或邀请对方加入公司。',
  noVehicle: '未分配车辆',
  empty: {
    title: '还没有驾驶员',
    message: '用邀请码邀请驾驶员，再为其分配车辆。',
  },
  call: '拨打电话',
  openVehicle: '查看 {{plate}}',
  assignment: {
    action: '分配车辆',
    sharingNote: '如果该车已与家属共享，分配驾驶员后共享将结束。',
    noVehicle: '暂无可分配的车辆。',
    done: '已为 {{name}} 分配车辆',
  },
  removal: {
    action: '移除驾驶员',
    title: '移除 {{name}}？',
    message: '对方将退出你的公司，不能再发送求救，账号会保留。',
    vehicle: '{{plate}} 将没有驾驶员',
    shareMembers_other: '{{count}} 位家属将无法再查看该车。',
    done: '已移除 {{name}}',
  },
  invitation: {
    description: '第一个使用此邀请码的人将成为 {{company}} 的驾驶员。',
    offline: '重新连接后才能生成新的邀请码。',
    stepsTitle: '驾驶员的操作步骤',
    register: '注册 Sweepline 账号',
    join: '点按“以驾驶员身份加入”',
    scan: '扫描或输入邀请码',
    joined: '{{name}} 已加入',
    joinedMessage: '现在可以为其分配车辆。邀请下一位需要新的邀请码。',
  },
};
