import type { plateSearch as english } from '../en/plateSearch';
import type { Translation } from '../translation';

export const plateSearch: Translation<typeof english> = {
  title: '查找车辆',
  hint: '输入车牌中至少 {{count}} 个字符',
  placeholder: '按车牌搜索',
  matchCount_other: '{{count}} 个结果',
  truncated: '仅显示前 {{count}} 个结果，继续输入可缩小范围。',
  trackPlate: '追踪 {{plate}}',
  trackAgain: '再次追踪 {{plate}}',
  recent: '最近追踪',
  offline: '最近追踪的车辆显示已保存的位置',
  start: {
    title: '追踪任意车辆',
    message: '输入车牌的任意部分即可，空格和连字符不影响搜索。',
  },
  noMatch: {
    title: '没有包含“{{plateKey}}”的车牌',
    message: '请检查输入，或尝试更短的车牌片段。',
  },
};
