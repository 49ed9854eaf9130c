from django.contrib import admin
from unfold.decorators import display
from unfold.paginator import InfinitePaginator

from tarazu.common.admin import PhoneRecordAdmin
from tarazu.notifications.models import SmsMessage, SmsStatus
from tarazu.notifications.texts import render_stored_text

STATUS_COLORS = {
    SmsStatus.PENDING: "warning",
    SmsStatus.SENT: "success",
    SmsStatus.FAILED: "danger",
}


@admin.register(SmsMessage)
class SmsMessageAdmin(PhoneRecordAdmin):
    list_display = (
        "get_phone",
        "created_at",
        "template",
        "get_status",
        "attempt_count",
        "last_error",
    )
    list_filter = ("status", "template")
    ordering = ("-created_at",)
    paginator = InfinitePaginator
    show_full_result_count = False
    fields = (
        "get_phone",
        "get_text",
        "status",
        "created_at",
        "sent_at",
        "attempt_count",
        "last_error",
    )

    @display(description="Status", ordering="status", label=STATUS_COLORS)
    def get_status(self, message: SmsMessage) -> tuple[str, str]:
        return message.status, message.get_status_display()

    @admin.display(description="Text")
    def get_text(self, message: SmsMessage) -> str:
        return render_stored_text(message)
