"""The import pages: upload a file, read the preview, apply it."""

from typing import Any, cast
from uuid import UUID

from django import forms
from django.contrib import messages
from django.contrib.auth.mixins import PermissionRequiredMixin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.views.generic import FormView, View
from unfold.views import UnfoldModelAdminViewMixin
from unfold.widgets import UnfoldAdminFileFieldWidget

from tarazu.accounts.models import User
from tarazu.catalog.models import PendingRateFile, RateItem
from tarazu.catalog.rate_files.errors import RateFileError
from tarazu.catalog.rate_files.preview import LARGE_CHANGE_PERCENT, summarize_import
from tarazu.catalog.rate_files.reading import MAX_FILE_BYTES
from tarazu.catalog.rate_files.services import (
    import_pending_file,
    preview_rate_file,
    save_pending_file,
)

IMPORT_PERMISSIONS = ("catalog.add_rateitem", "catalog.change_rateitem")


class RateFileForm(forms.Form):
    rate_file = forms.FileField(
        widget=UnfoldAdminFileFieldWidget(attrs={"accept": ".csv,.tsv,.txt,.xlsx"}),
        help_text="CSV (UTF-8) or XLSX, up to 2 MB and 5,000 rows.",
    )


class RateImportView(UnfoldModelAdminViewMixin, FormView[RateFileForm]):
    title = "Import rates"
    permission_required = IMPORT_PERMISSIONS
    form_class = RateFileForm
    template_name = "catalog/import_upload.html"

    def get_context_data(self, **kwargs: object) -> dict[str, Any]:
        context: dict[str, Any] = super().get_context_data(opts=RateItem._meta, **kwargs)
        return context

    def form_valid(self, form: RateFileForm) -> HttpResponse:
        file = form.cleaned_data["rate_file"]
        content = file.read(MAX_FILE_BYTES + 1)
        try:
            rates = preview_rate_file(file_name=file.name, content=content)
        except RateFileError as error:
            context = self.get_context_data(form=form, file_name=file.name, problems=error.problems)
            return self.render_to_response(context)

        pending_file = save_pending_file(
            uploader=cast(User, self.request.user), file_name=file.name, content=content
        )
        changed_rates = [rate for rate in rates if not rate.is_unchanged]
        context = self.get_context_data(
            pending_file=pending_file,
            summary=summarize_import(rates),
            changed_rates=sorted(changed_rates, key=lambda rate: not rate.is_large_change),
            unchanged_count=len(rates) - len(changed_rates),
            large_change_count=sum(rate.is_large_change for rate in rates),
            large_change_percent=LARGE_CHANGE_PERCENT,
        )
        return TemplateResponse(self.request, "catalog/import_preview.html", context)


class RateImportConfirmView(PermissionRequiredMixin, View):
    permission_required = IMPORT_PERMISSIONS

    def get(self, request: HttpRequest, file_id: UUID) -> HttpResponse:
        """The sign-in page redirects here if the session ended after the preview."""
        return redirect("admin:catalog_rateitem_import")

    def post(self, request: HttpRequest, file_id: UUID) -> HttpResponse:
        try:
            file_name, rates = import_pending_file(
                uploader=cast(User, request.user), file_id=file_id
            )
        except PendingRateFile.DoesNotExist:
            messages.warning(request, "That file was already applied, or replaced by a newer one.")
        except RateFileError as error:
            messages.error(request, f"Nothing was imported. {error.problems[0]}")
            return redirect("admin:catalog_rateitem_import")
        else:
            messages.success(request, f"Imported {file_name}: {summarize_import(rates)}.")
        return redirect("admin:catalog_rateitem_changelist")
