import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Sweepline',
  all: '全部',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  continue: '继续',
  done: '完成',
  edit: '编辑',
  loading: '正在加载',
  none: '无',
  notNow: '暂不',
  openSettings: '打开设置',
  remove: '移除',
  retry: '重试',
  clearSearch: '清除搜索',
  showPassword: '显示密码',
  hidePassword: '隐藏密码',
  countOfTotal: '{{count}} / {{total}}',
  numberCopied: '电话未拨出，已复制号码 {{number}}。',
  companyCount: '总数 {{count}} · {{company}}',
  offlineEditing: '恢复连接后才能修改。',
  tooLong: '最多 {{maxLength}} 个字符',
  loadFailed: '加载失败',
  cannotConnect: {
    title: '无法连接',
    message: '请检查网络连接。',
  },
  discardChanges: {
    title: '放弃修改？',
    message: '你在此填写的内容尚未保存。',
    confirm: '放弃修改',
    cancel: '继续编辑',
  },
  roles: {
    admin: '管理员',
    driver: '驾驶员',
    officer: '执法人员',
    family: '家属',
  },
};
