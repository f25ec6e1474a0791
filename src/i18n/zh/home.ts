import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  mapLabel: '车辆地图',
  welcome: '欢迎，{{name}}',
  vehicleCount_other: '{{count}} 辆车',
  recentlyTracked: '最近追踪',
  sharedWithYou: '与你共享',
  alarms: '报警',
  unreadAlarms: '报警，{{count}} 条未读',
  searchByPlate: '按车牌搜索',
  fitFleet: '显示全部车辆',
  noneOnMap: '地图上没有可显示的车辆',
  track: '追踪',
  playback: '回放',
  details: '详情',
  nearbyVehicles: '此处的车辆',
  empty: {
    title: '还没有车辆',
    admin: '添加车辆及其定位器，收到首次信号后就会显示在这里。',
    driver: '管理员为你分配车辆后，车辆会显示在这里。',
    officer: '按车牌查找车辆，追踪过的车辆会保留在这张地图上。',
    family: '扫描驾驶员手机上的共享码，即可关注车辆。',
    addVehicle: '添加车辆',
    findVehicle: '查找车辆',
    scanShareCode: '扫描共享码',
    joinAsDriver: '以驾驶员身份加入',
  },
};
