import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  mapLabel: '车辆地图',
  welcome: '欢迎，{{name}}',
  vehicleCount_other: '{{count}} 辆车',
  sharedWithYou: '与你共享',
  alarms: '报警',
  unreadAlarms: '报警，{{count}} 条未读',
  fitFleet: '显示全部车辆',
  noneOnMap: '地图上没有可显示的车辆',
  details: '详情',
  nearbyVehicles: '此处的车辆',
};
