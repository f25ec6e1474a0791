import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  tilesFailed: '街道地图加载失败',
  tokenMissing: {
    title: '地图不可用',
    message: '此版本的应用缺少地图密钥，请联系管理员获取更新。',
  },
};
