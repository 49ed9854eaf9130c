"""The public pages that the app stores require: the privacy notice and the deletion request."""

import math
from typing import cast

from django.conf import settings
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils import translation
from django.views.decorators.http import require_http_methods, require_safe

from tarazu.accounts import pins
from tarazu.accounts.models import User
from tarazu.accounts.throttles import get_ip_address
from tarazu.accounts.validation import clean_phone, clean_pin
from tarazu.common.errors import ServiceError
from tarazu.common.languages import Language
from tarazu.common.phones import format_phone
from tarazu.privacy.page_texts import PAGE_TEXTS
from tarazu.privacy.services import request_deletion


@require_safe
def show_notice(request: HttpRequest) -> HttpResponse:
    return render_page(request, f"notice_{get_page_language(request)}")


@require_http_methods(["GET", "HEAD", "POST"])
def handle_phone_step(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_page(request, "delete_phone")

    typed_phone = request.POST.get("phone", "")
    try:
        phone = clean_phone(typed_phone)
    except ValidationError:
        error_text = get_texts(request)["phone_invalid"]
        return render_page(request, "delete_phone", phone=typed_phone, error=error_text)

    try:
        pins.count_pin_request(phone=phone, ip_address=get_ip_address(request))
        pins.request_pin(phone=phone, language=get_page_language(request))
    except ServiceError as error:
        error_text = describe_error(request, error)
        if error.details.get("has_live_pin"):
            return render_pin_page(request, phone, notice=error_text)
        return render_page(request, "delete_phone", phone=typed_phone, error=error_text)
    return render_pin_page(request, phone)


def handle_pin_step(request: HttpRequest) -> HttpResponse:
    try:
        phone = clean_phone(request.POST.get("phone", ""))
    except ValidationError:
        return redirect(reverse("privacy-delete", query=request.GET))

    typed_pin = request.POST.get("pin", "")
    try:
        pins.verify_pin(phone=phone, pin=clean_pin(typed_pin))
    except ValidationError:
        error_text = get_texts(request)["pin_invalid"]
        return render_pin_page(request, phone, pin=typed_pin, error=error_text)
    except ServiceError as error:
        return render_pin_page(request, phone, error=describe_error(request, error))

    # Only now, with the number verified, may the page say whether it has an account.
    seller = User.objects.filter(phone=phone).first()
    due_at = request_deletion(user_id=seller.id).deletion_due_at if seller else None
    return render_page(request, "delete_done", due_at=due_at)


def describe_error(request: HttpRequest, error: ServiceError) -> str:
    wait_seconds = cast(int, error.details.get("retry_after_seconds", 0))
    values = {**error.details, "minutes": math.ceil(wait_seconds / 60)}
    return get_texts(request)[error.code].format_map(values)


def get_page_language(request: HttpRequest) -> str:
    """Return the language in the `language` parameter, or else the browser's."""
    language = request.GET.get("language", "")
    if language in Language.values:
        return language
    return translation.get_language_from_request(request)


def get_texts(request: HttpRequest) -> dict[str, str]:
    return PAGE_TEXTS[get_page_language(request)]


def render_pin_page(request: HttpRequest, phone: str, **context: object) -> HttpResponse:
    return render_page(request, "delete_pin", phone=format_phone(phone), **context)


def render_page(request: HttpRequest, name: str, **context: object) -> HttpResponse:
    language = get_page_language(request)
    context |= {
        "language": language,
        "other_language": Language.ENGLISH if language == Language.HINDI else Language.HINDI,
        "text": get_texts(request),
        "business_name": settings.BUSINESS_NAME,
        "support_phone": settings.SUPPORT_PHONE,
        "formatted_support_phone": format_phone(settings.SUPPORT_PHONE),
        "support_email": settings.SUPPORT_EMAIL,
    }
    with translation.override(language):
        return render(request, f"privacy/{name}.html", context)
