import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  mapLabel: '车辆地图',
  welcome: '欢迎，{{name}}',
  vehicleCount: '{{count}} 辆车',
  recentCount: '最近追踪 {{count}} 辆',
  alarms: '报警',
  unreadAlarms: '报警，{{count}} 条未读',
  fitFleet: '缩放地图以显示车辆',
  noneInState: '地图上没有处于此状态的车辆',
  noPositions: '收到首次信号后，车辆会显示在地图上',
  clearFilter: '显示全部',
  details: '详情',
  nearbyVehicles: '此处的车辆',
};
