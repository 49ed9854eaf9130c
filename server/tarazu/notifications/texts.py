"""The SMS texts. Each must match, character for character, the text registered with DLT."""

from datetime import datetime
from decimal import Decimal

from django.conf import settings
from django.utils import dateformat, timezone, translation

from tarazu.common.languages import Language
from tarazu.common.money import format_inr
from tarazu.notifications.models import SmsMessage, SmsTemplate

# English texts say "Rs": ₹ is outside the GSM alphabet and would cut a part to 70 characters.
TEXTS: dict[str, dict[str, str]] = {
    SmsTemplate.PIN: {
        Language.ENGLISH: "{pin} is your Tarazu PIN. It works for 5 minutes. Do not share it.",
        Language.HINDI: "{pin} आपका Tarazu OTP है। यह 5 मिनट चलेगा। इसे किसी को न बताएं।",
    },
    SmsTemplate.ORDER_CONFIRMED: {
        Language.ENGLISH: (
            "Your Tarazu pickup {reference} is confirmed for {slot_start}. "
            "Quote: Rs {amount}. The final price is set on weighing."
        ),
        Language.HINDI: (
            "आपका Tarazu पिकअप {reference} {slot_start} के लिए पक्का हो गया है। "
            "अनुमानित दाम: ₹{amount}। आख़िरी दाम तौल पर तय होगा।"
        ),
    },
    SmsTemplate.PICKUP_REMINDER: {
        Language.ENGLISH: (
            "Reminder: your Tarazu pickup {reference} is on {slot_start}. "
            "Please keep your scrap ready."
        ),
        Language.HINDI: "याद रहे: आपका Tarazu पिकअप {reference} {slot_start} है। कबाड़ तैयार रखें।",
    },
    SmsTemplate.ORDER_CANCELLED: {
        Language.ENGLISH: (
            "Sorry, we had to cancel your Tarazu pickup {reference}. "
            "Open the app to see why, and to book again."
        ),
        Language.HINDI: (
            "माफ़ कीजिए, हमें आपका Tarazu पिकअप {reference} रद्द करना पड़ा। "
            "वजह देखने और दोबारा बुक करने के लिए ऐप खोलें।"
        ),
    },
    SmsTemplate.ORDER_COMPLETED: {
        Language.ENGLISH: (
            "Your Tarazu pickup {reference} is complete. You were paid Rs {amount}. "
            "Your receipt is in the app."
        ),
        Language.HINDI: (
            "आपका Tarazu पिकअप {reference} पूरा हुआ। आपको ₹{amount} दिए गए। रसीद ऐप में है।"
        ),
    },
}

SmsVariable = str | Decimal | datetime


def render_text(*, template: str, language: str, variables: dict[str, str]) -> str:
    return TEXTS[template][language].format_map(variables)


def render_stored_text(message: SmsMessage) -> str:
    """Return the message's text, with dots for a PIN, which is not stored."""
    variables = {**message.variables, "pin": "••••••"}
    return render_text(template=message.template, language=message.language, variables=variables)


def get_dlt_template_id(*, template: str, language: str) -> str | None:
    template_ids: dict[str, str] = settings.SMS_DLT_TEMPLATE_IDS
    return template_ids.get(f"{template}.{language}")


def format_variable(value: SmsVariable, language: str) -> str:
    if isinstance(value, Decimal):
        return format_inr(value).removeprefix("₹")
    if isinstance(value, datetime):
        return format_slot_start(value, language)
    return value


def format_slot_start(slot_start: datetime, language: str) -> str:
    local_time = timezone.localtime(slot_start)
    with translation.override(language):
        if language == Language.HINDI:
            day, hour = dateformat.format(local_time, "j F"), dateformat.format(local_time, "g")
            return f"{day} को {get_hindi_day_period(local_time.hour)} {hour} बजे"
        return dateformat.format(local_time, "D, j M, g A")


def get_hindi_day_period(hour: int) -> str:
    if hour < 12:
        return "सुबह"
    return "दोपहर" if hour < 16 else "शाम"
