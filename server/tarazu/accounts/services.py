from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction

from tarazu.accounts.models import User
from tarazu.accounts.pins import verify_pin
from tarazu.accounts.tokens import issue_token
from tarazu.areas.models import Area
from tarazu.common.errors import ErrorCode, FieldError, ServiceError
from tarazu.common.languages import Language


def get_saved_language(*, phone: str) -> str:
    languages = User.objects.filter(phone=phone).values_list("language", flat=True)
    return languages.first() or Language.ENGLISH


def sign_in(*, phone: str, pin: str, language: str) -> tuple[User, str]:
    """Verify `pin`, and return the seller with a new token key. A new seller gets `language`."""
    verify_pin(phone=phone, pin=pin)
    with transaction.atomic():
        # The lock waits for a running erasure, after which the number signs up afresh.
        user, _ = User.objects.select_for_update(no_key=True).get_or_create(
            phone=phone, defaults={"language": language, "password": make_password(None)}
        )
        return user, issue_token(user=user)


def update_profile(*, user: User, area_id: UUID | None = None, language: str | None = None) -> None:
    changes: dict[str, object] = {}
    if area_id is not None:
        changes["area"] = user.area = get_active_area(area_id)
    if language is not None:
        changes["language"] = user.language = language
    User.objects.filter(id=user.id).update(**changes)


def lock_user(*, user_id: UUID) -> User:
    """Lock the user's row, so that parallel requests cannot both pass a per-user limit."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user_id)
    except User.DoesNotExist:
        raise ServiceError(ErrorCode.NOT_AUTHENTICATED, "User has been erased.") from None


def get_active_area(area_id: UUID) -> Area:
    area = Area.objects.filter(id=area_id).first()
    if area is None:
        raise FieldError("areaId", "does_not_exist")
    require_active_area(area)
    return area


def require_active_area(area: Area) -> None:
    if not area.is_active:
        raise ServiceError(ErrorCode.AREA_INACTIVE, f"Area {area.id} is not active.")
