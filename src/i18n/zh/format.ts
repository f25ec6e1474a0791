import type { format as english } from '../en/format';
import type { Translation } from '../translation';

export const format: Translation<typeof english> = {
  patterns: {
    time24: 'H:mm',
    time12: 'ah:mm',
    date: 'M月d日',
    dateWithYear: 'yyyy年M月d日',
  },
  today: '今天',
  yesterday: '昨天',
  dayAndTime: '{{day}} {{time}}',
  justNow: '刚刚',
  ago: '{{duration}}前',
  seconds: '{{count}}秒',
  minutes: '{{count}}分钟',
  hours: '{{count}}小时',
  days_other: '{{count}}天',
  meters: '{{value}} 米',
  kilometers: '{{value}} 公里',
  speed: '{{value}} km/h',
  voltage: '{{value}} V',
};
