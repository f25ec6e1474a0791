import type { codes as english } from '../en/codes';
import type { Translation } from '../translation';

export const codes: Translation<typeof english> = {
  card: {
    qrCode: '二维码',
    expiresIn: '{{duration}}后过期',
    expired: '此码已过期',
    expiredMessage: '已无法再用它加入。',
    renew: '重新生成',
    copy: '复制',
    copied: '已复制',
  },
  scanner: {
    permissionTitle: '使用相机扫码',
    permissionMessage: '相机仅用于识别二维码，不会保存任何画面。',
    offline: '恢复连接后才能加入。',
    cameraOff: '相机权限已关闭',
    cameraOffMessage: '请手动输入，或允许使用相机扫码。',
    allow: '允许',
    cameraFailed: '相机未能启动',
    cameraFailedMessage: '请改为手动输入。',
    torchOn: '打开手电筒',
    torchOff: '关闭手电筒',
    checking: '正在验证…',
    foreignCode: '这不是 Sweepline 的二维码',
    scanAgain: '重新扫描',
    typeInstead: '改为手动输入',
  },
  form: {
    labels: { share: '共享码', driver: '邀请码' },
    hint: '二维码下方的 8 位字母和数字',
    wrongLength: '请输入 8 位字母和数字',
    submit: '加入',
    scanInstead: '改为扫描二维码',
  },
};
