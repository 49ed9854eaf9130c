from typing import Any, cast

from django.contrib import admin
from django.contrib.auth.mixins import PermissionRequiredMixin
from django.views.generic import TemplateView

from tarazu.accounts.models import User


class SitePageView(PermissionRequiredMixin, TemplateView):
    """A page inside the site's frame. Wrap it in `admin_view`, which requires a staff session."""

    title = ""

    @property
    def operator(self) -> User:
        return cast(User, self.request.user)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        site_context = admin.site.each_context(self.request)
        return site_context | {"title": self.title} | super().get_context_data(**kwargs)
