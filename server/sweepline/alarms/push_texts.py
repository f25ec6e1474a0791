"""The titles and bodies of alarm pushes, in each language."""

from typing import NamedTuple

from sweepline.models import Alarm
from sweepline.models.alarm import AlarmType
from sweepline.models.user import Language


class PushText(NamedTuple):
    title: str
    body: str


ALARM_TEMPLATES = {
    Language.ENGLISH: {
        AlarmType.BOUNDARY: PushText("Left allowed area", "{plate} is outside its allowed area."),
        AlarmType.OVERTIME: PushText(
            "Out over 24 hours", "{plate} didn’t return to the depot within 24 hours."
        ),
        AlarmType.OVERSPEED: PushText(
            "Speeding", "{plate} reached {value:.4g} km/h. Its limit is {threshold:g} km/h."
        ),
        AlarmType.TAMPER: PushText(
            "Tracker removed", "The tracker on {plate} reported that it was removed."
        ),
        AlarmType.LOW_VOLTAGE: PushText(
            "Low voltage", "The battery of {plate} is at {value:.4g} V."
        ),
        AlarmType.OFFLINE: PushText(
            "Tracker offline", "{plate} has sent no signal for over 10 minutes."
        ),
    },
    Language.CHINESE: {
        AlarmType.BOUNDARY: PushText("驶出允许区域", "{plate} 已驶出允许区域。"),
        AlarmType.OVERTIME: PushText("外出超过 24 小时", "{plate} 未在 24 小时内返回车场。"),
        AlarmType.OVERSPEED: PushText(
            "超速", "{plate} 车速达到 {value:.4g} km/h，限速 {threshold:g} km/h。"
        ),
        AlarmType.TAMPER: PushText("定位器被拆除", "{plate} 的定位器报告已被拆除。"),
        AlarmType.LOW_VOLTAGE: PushText("电压过低", "{plate} 的电瓶电压为 {value:.4g} V。"),
        AlarmType.OFFLINE: PushText("定位器离线", "{plate} 已超过 10 分钟没有信号。"),
    },
}

OFFLINE_SUMMARY_TEMPLATES = {
    Language.ENGLISH: PushText(
        "Trackers offline", "{count} vehicles have sent no signal for over 10 minutes."
    ),
    Language.CHINESE: PushText("多台定位器离线", "{count} 辆车已超过 10 分钟没有信号。"),
}


def format_alarm_text(alarm: Alarm, plate: str, language: Language) -> PushText:
    title, body = ALARM_TEMPLATES[language][alarm.type]
    return PushText(title, body.format(plate=plate, value=alarm.value, threshold=alarm.threshold))


def format_offline_summary_text(alarm_count: int, language: Language) -> PushText:
    title, body = OFFLINE_SUMMARY_TEMPLATES[language]
    return PushText(title, body.format(count=alarm_count))
