"""The text of SOS pushes and voice calls."""

from sweepline.models.user import Language
from sweepline.sos.schemas import SosPosition

PUSH_TITLES = {
    Language.ENGLISH: "SOS from {driver_name}",
    Language.CHINESE: "{driver_name} 发出 SOS 求救",
}
UNKNOWN_POSITION_TEXTS = {Language.ENGLISH: "Location unknown", Language.CHINESE: "位置未知"}
VOICE_TEXTS = {
    Language.ENGLISH: (
        "This is Sweepline. {driver_name} has sent an SOS and nobody has responded. "
        "Open the SOS desk now."
    ),
    Language.CHINESE: "{driver_name}发出求救，目前无人响应。请立即打开 Sweepline 处理。",
}
VOICE_VEHICLE_TEXTS = {
    Language.ENGLISH: " The vehicle is {plate}.",
    Language.CHINESE: "车牌号{plate}。",
}


def format_push_title(driver_name: str, language: Language) -> str:
    return PUSH_TITLES[language].format(driver_name=driver_name)


def format_push_body(plate: str | None, position: SosPosition | None, language: Language) -> str:
    address = position.address if position else UNKNOWN_POSITION_TEXTS[language]
    return f"{plate} · {address}" if plate else address


def format_voice_text(driver_name: str, plate: str | None, language: Language) -> str:
    vehicle_text = VOICE_VEHICLE_TEXTS[language].format(plate=plate) if plate else ""
    return VOICE_TEXTS[language].format(driver_name=driver_name) + vehicle_text
