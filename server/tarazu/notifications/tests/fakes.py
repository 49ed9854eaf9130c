from typing import ClassVar, NamedTuple

from tarazu.notifications.senders import SmsSender


class SentSms(NamedTuple):
    phone: str
    text: str
    dlt_template_id: str | None


class RecordingSmsSender(SmsSender):
    messages: ClassVar[list[SentSms]] = []

    def send(self, *, phone, text, dlt_template_id):
        self.messages.append(SentSms(phone, text, dlt_template_id))
