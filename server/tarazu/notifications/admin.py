from django.contrib import admin
from unfold.decorators import display

from tarazu.common.admin import ReadOnlyModelAdmin
from tarazu.notifications.models import SmsMessage, SmsStatus
from tarazu.notifications.texts import render_stored_text

STATUS_COLORS = {
    SmsStatus.PENDING: "warning",
    SmsStatus.SENT: "success",
    SmsStatus.FAILED: "danger",
}


@admin.register(SmsMessage)
class SmsMessageAdmin(ReadOnlyModelAdmin):
    list_display = ("created_at", "phone", "template", "get_status", "attempt_count", "last_error")
    list_filter = ("status", "template")
    search_fields = ("phone",)
    search_help_text = "Phone number"
    ordering = ("-created_at",)
    show_full_result_count = False
    fields = (
        "phone",
        "get_text",
        "get_status",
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
