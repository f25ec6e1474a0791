import type { navigation as english } from '../en/navigation';
import type { Translation } from '../translation';

export const navigation: Translation<typeof english> = {
  tabs: {
    Home: '地图',
    Vehicles: '车辆',
    PlateSearch: '车辆',
    Sos: '求救',
    SosDesk: '求救台',
    Notices: '公告',
    Me: '我的',
  },
  tabWithBadge: '{{label}}，{{count}} 项待查看',
  connectivity: {
    phoneOffline: '自 {{time}} 起离线',
    serverUnreachable: '自 {{time}} 起无法连接服务器',
    savedPositions: '正在显示已保存的位置',
    savedData: '正在显示上次保存的内容',
    readOnly: '正在显示上次保存的内容，恢复连接后才能修改。',
  },
  crash: {
    title: '出错了',
    message: 'Sweepline 在这个页面遇到了问题。',
    restart: '重新启动 Sweepline',
  },
};
