import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  unknown: '出了点问题，请重试。',
  network: '无法连接，请检查网络后重试。',
  timeout: '无法连接，服务器响应超时。',
  unexpectedResponse: '无法连接，服务器暂时没有响应。',

  validation_failed: '填写的内容有误，请检查。',
  unauthenticated: '你已退出登录，请重新登录。',
  forbidden: '你的账号无权执行此操作。',
  not_found: '该内容已不存在。',
  conflict: '内容刚被他人修改，请确认后重试。',
  payload_too_large: '内容过大，无法发送。',
  rate_limited: '尝试次数过多，请稍后再试。',
  service_unavailable: 'Sweepline 暂时不可用，请稍后重试。',
  internal_error: '服务器出了点问题，请重试。',
  channel_unavailable: '服务器尚未开通此发送方式。',
  code_invalid: '此码无效或已过期',

  invalid_credentials: '手机号、邮箱或密码不正确。',
  password_incorrect: '密码不正确',
  phone_taken: '该手机号已被其他账号使用',
  email_taken: '该邮箱已被其他账号使用',
  identifier_required: '请至少保留手机号或邮箱，以便登录',

  plate_taken: '该车牌已被其他车辆使用',
  terminal_taken: '该定位器已被其他车辆使用',
  driver_taken: '该驾驶员已分配车辆',
  driver_not_found: '该驾驶员已不在你的公司',
  invitation_not_applicable: '只有尚未加入公司的家属账号才能成为驾驶员。',
  photo_invalid: '无法读取这张照片，请换一张。',
  photo_too_large: '请选择小于 10 MB 且低于 5000 万像素的照片。',

  geofence_not_found: '该允许区域已不存在',
  geofence_invalid: '区域至少需要 3 个顶点，且边线不能交叉。',
  geofence_name_taken: '已有同名的允许区域',
  geofence_in_use: '仍有车辆使用该区域，请先更改这些车辆的允许区域。',

  range_too_long: '时间范围不能超过 7 天。',
  range_reversed: '结束时间必须晚于开始时间。',

  alarm_already_handled: '该报警已被处理。',
  sos_already_handled: '该求救已被处理。',

  share_limit_reached: '该车辆的共享成员已满 5 人。',
};
