import type { geofences as english } from '../en/geofences';
import type { Translation } from '../translation';

export const geofences: Translation<typeof english> = {
  title: '允许区域',
  draw: '绘制区域',
  empty: {
    title: '还没有允许区域',
    message: '画出车辆的作业范围，车辆驶出时你会收到报警。',
  },
  vehicleCount_other: '{{count}} 辆车',
  unused: '未使用',
  perimeter: '周长 {{distance}}',
  actions: '{{name}}的操作',
  editShape: '在地图上编辑',
  rename: '重命名',
  save: '保存区域',
  saved: '区域已保存',
  name: {
    createTitle: '为区域命名',
    renameTitle: '重命名区域',
    label: '名称',
    placeholder: '例如：城北片区',
    required: '请输入名称',
  },
  deletion: {
    action: '删除区域',
    title: '删除“{{name}}”？',
    message: '没有车辆使用此区域。删除后无法恢复。',
    done: '区域已删除',
    editVehicle: '编辑 {{plate}}',
    inUseTitle: '“{{name}}”正在使用中',
    inUseMessage_other: '请先更改以下 {{count}} 辆车的允许区域，再删除。',
  },
  editor: {
    title: '允许区域',
    newTitle: '新建允许区域',
    map: '用于绘制区域的地图',
    start: '点按地图添加顶点',
    startHint: '沿区域边界依次点按，至少需要 {{count}} 个顶点。',
    cornerCount_other: '{{count}} 个顶点',
    editHint: '点按地图可添加顶点，长按顶点可拖动。',
    selfIntersecting: '边界线相交',
    selfIntersectingMessage: '请移动顶点，或撤销上一步。',
    cornerLimit: '一个区域最多 {{count}} 个顶点',
    undo: '撤销',
    clear: '重新绘制',
    unavailable: '此区域已不存在',
    showAll: '查看全部区域',
  },
  location: {
    action: '前往我的位置',
    explanation: {
      title: '使用你的位置？',
      message: '仅用于在地图上找到你所在的地点。',
      confirm: '继续',
    },
    blocked: {
      title: '定位权限已关闭',
      message: '请在设置中允许定位，或拖动、缩放地图来查找地点。',
      confirm: '打开设置',
    },
    unavailable: {
      title: '无法获取你的位置',
      message: '请确认已开启定位，或拖动、缩放地图来查找地点。',
      confirm: '重试',
    },
  },
};
