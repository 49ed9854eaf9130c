from typing import Any

from axes.utils import reset as reset_sign_in_failures
from django import forms
from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.contrib.auth.models import Group
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from unfold.admin import ModelAdmin
from unfold.forms import AdminPasswordChangeForm, UserCreationForm

from tarazu.backoffice.models import StaffAccount
from tarazu.backoffice.permissions import OPERATORS_GROUP_NAME

# The only group is defined in code, and `migrate` would undo an edit.
admin.site.unregister(Group)


class StaffAccountForm(forms.ModelForm[StaffAccount]):
    class Meta:
        labels = {"is_superuser": "Administrator"}
        help_texts = {
            "is_active": "Turn this off when someone leaves. Their name stays in order histories.",
            "is_superuser": "Can also manage staff accounts.",
        }


@admin.register(StaffAccount)
class StaffAccountAdmin(UserAdmin[StaffAccount], ModelAdmin):
    """Only for superusers. Accounts are deactivated, never deleted, because events name them."""

    form = StaffAccountForm
    add_form = UserCreationForm
    add_form_template = None
    change_password_form = AdminPasswordChangeForm
    actions = ("unlock_accounts",)
    list_display = ("username", "get_name", "get_role", "is_active", "last_login")
    list_filter = ()
    search_fields = ("username", "first_name", "last_name")
    search_help_text = "Name or username"
    add_fieldsets = (
        (None, {"fields": ("username", "first_name", "last_name", "password1", "password2")}),
    )
    fieldsets = (
        (None, {"fields": ("username", "first_name", "last_name", "render_password_link")}),
        ("Access", {"fields": ("is_active", "is_superuser")}),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[StaffAccount]:
        return super().get_queryset(request).filter(username__isnull=False)

    def get_readonly_fields(
        self, request: HttpRequest, obj: StaffAccount | None = None
    ) -> tuple[str, ...]:
        """Keep a superuser from removing their own access, so that one always remains."""
        own_access_fields = ("is_active", "is_superuser") if obj == request.user else ()
        return ("render_password_link", *own_access_fields)

    def save_model(self, request: HttpRequest, obj: StaffAccount, form: Any, change: bool) -> None:
        obj.is_staff = True
        super().save_model(request, obj, form, change)
        obj.groups.add(Group.objects.get(name=OPERATORS_GROUP_NAME))

    def has_view_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return request.user.is_superuser

    has_add_permission = has_change_permission = has_view_permission

    def has_delete_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    @admin.display(description="Name")
    def get_name(self, account: StaffAccount) -> str:
        return account.get_full_name() or self.get_empty_value_display()

    @admin.display(description="Role")
    def get_role(self, account: StaffAccount) -> str:
        return "Administrator" if account.is_superuser else "Operator"

    @admin.display(description="Password")
    def render_password_link(self, account: StaffAccount) -> str:
        url = reverse("admin:auth_user_password_change", args=[account.id])
        return format_html('<a class="link" href="{}">Set a new password</a>', url)

    @admin.action(description="Unlock sign-in", permissions=["change"])
    def unlock_accounts(self, request: HttpRequest, accounts: QuerySet[StaffAccount]) -> None:
        for account in accounts:
            reset_sign_in_failures(username=account.username)
        self.message_user(request, "The selected accounts can sign in again.")
