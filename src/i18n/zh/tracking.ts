import type { tracking as english } from '../en/tracking';
import type { Translation } from '../translation';

export const tracking: Translation<typeof english> = {
  title: '实时追踪',
  mapLabel: '显示 {{plate}} 及其轨迹的地图',
  openFile: '打开 {{plate}} 的档案',
  recenter: '跟随车辆',
  useHeadingUp: '车头朝上',
  useNorthUp: '正北朝上',
  signal: { live: '实时', stale: '已过时', offline: '离线', none: '无信号', connecting: '连接中' },
  stale: {
    title: '位置可能已过时',
    message: '最后更新：{{time}}（{{age}}）',
  },
  refreshFailed: {
    title: '无法刷新位置',
    message: '每 10 秒自动重试',
  },
  lead: {
    road: {
      heading: '正向{{direction}}行驶于',
      moving: '正行驶于',
      parked: '停放于',
      lastSeen: '最后出现在',
    },
    area: {
      heading: '正在此处附近向{{direction}}行驶',
      moving: '正在此处附近行驶',
      parked: '停放在此处附近',
      lastSeen: '最后出现在此处附近',
    },
  },
  directions: {
    n: '北',
    ne: '东北',
    e: '东',
    se: '东南',
    s: '南',
    sw: '西南',
    w: '西',
    nw: '西北',
  },
  compassPoints: {
    n: '北',
    ne: '东北',
    e: '东',
    se: '东南',
    s: '南',
    sw: '西南',
    w: '西',
    nw: '西北',
  },
  speedUnit: '公里/小时',
  heading: '方向',
  lastUpdate: '最后更新',
  distance: {
    value: '距你 {{distance}}',
    show: '显示与我的距离',
    title: '查看车辆离你多远',
    explanation: 'Sweepline 使用你的位置来显示与车辆的距离，位置信息只保留在这部手机上。',
    blocked: 'Sweepline 的定位权限已关闭。在设置中开启后即可查看与车辆的距离。',
    allow: '使用我的位置',
  },
  navigate: '导航到车辆',
  noMapApp: {
    title: '未找到地图应用',
    message: '复制 {{coordinates}}，粘贴到任意地图或消息中。',
    copy: '复制坐标',
    copied: '坐标已复制',
  },
  noPosition: {
    title: '等待首次信号',
    message: '定位器上报位置后，车辆会立即显示在这里。',
  },
  noTerminal: {
    title: '未安装定位器',
    message: '管理员可以在车辆档案中添加定位器。',
  },
  accessRemoved: {
    title: '你已无法查看这辆车',
    message: '车辆已被删除，或你的查看权限已被移除。',
    action: '返回地图',
  },
};
