"""Proves that a person holds a phone number, with a PIN sent by SMS."""

import math
import secrets
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import Argon2PasswordHasher
from django.db import transaction
from django.utils import timezone

from tarazu.accounts import rate_limits
from tarazu.accounts.models import PhoneVerification
from tarazu.accounts.rate_limits import RateLimit
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.notifications.models import SmsMessage, SmsTemplate
from tarazu.notifications.services import queue_sms

PIN_LENGTH = 6
PIN_LIFETIME = timedelta(minutes=5)
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)
VERIFICATION_RETENTION = timedelta(days=1)
# The first PIN and 3 resends.
PHONE_RATE_LIMIT = RateLimit(max_count=4, min_interval=timedelta(seconds=30))


class PinHasher(Argon2PasswordHasher):
    """OWASP's minimum Argon2id cost. Django's default takes about 10 times the CPU."""

    memory_cost = 19 * 1024
    parallelism = 1


def count_pin_request(*, phone: str, ip_address: str) -> None:
    """Count a request for a PIN, or raise `phone_locked` or `rate_limited`."""
    verification = PhoneVerification.objects.filter(phone=phone).first()
    if verification and verification.is_locked():
        raise create_lock_error(verification)

    ip_limit = RateLimit(max_count=settings.PIN_REQUESTS_PER_IP_PER_HOUR)
    for client, limit in ((ip_address, ip_limit), (phone, PHONE_RATE_LIMIT)):
        wait_seconds = rate_limits.count_request(client=client, limit=limit)
        if wait_seconds:
            raise ServiceError(
                ErrorCode.RATE_LIMITED,
                f"Too many PIN requests. Retry in {wait_seconds} s.",
                retry_after_seconds=wait_seconds,
                has_live_pin=verification is not None and verification.has_live_pin(),
            )


def get_resend_wait_seconds(*, phone: str) -> int:
    return rate_limits.get_wait_seconds(client=phone, limit=PHONE_RATE_LIMIT)


@transaction.atomic
def request_pin(*, phone: str, language: str) -> None:
    """Queue a PIN, which replaces any earlier one. Call `count_pin_request` first."""
    verification, _ = PhoneVerification.objects.select_for_update().get_or_create(phone=phone)
    if verification.is_locked():
        raise create_lock_error(verification)

    expires_at = timezone.now() + PIN_LIFETIME
    message = queue_sms(
        phone=phone,
        template=SmsTemplate.PIN,
        language=language,
        variables={},
        expires_at=expires_at,
    )
    verification.sms_message_id = message.id
    verification.pin_hashes = []
    verification.pin_expires_at = expires_at
    verification.save()


@transaction.atomic
def generate_pin_variables(message: SmsMessage) -> dict[str, str] | None:
    """Generate the PIN in the worker, so that it is never in the outbox or in Redis.

    Returns None if the request was replaced or used in the meantime.
    """
    verifications = PhoneVerification.objects.select_for_update()
    verification = verifications.filter(phone=message.phone, sms_message_id=message.id).first()
    if verification is None:
        return None
    pin = str(secrets.randbelow(10**PIN_LENGTH)).zfill(PIN_LENGTH)
    hasher = PinHasher()
    verification.pin_hashes.append(hasher.encode(pin, hasher.salt()))
    verification.save()
    return {"pin": pin}


def verify_pin(*, phone: str, pin: str) -> None:
    """Use up the PIN, or raise `phone_locked`, `pin_expired` or `pin_incorrect`."""
    # The error is raised after the commit, because a rollback would undo the attempt count.
    with transaction.atomic(durable=True):
        verification = PhoneVerification.objects.select_for_update().filter(phone=phone).first()
        error = record_attempt(verification, pin)
    if error:
        raise error


def record_attempt(verification: PhoneVerification | None, pin: str) -> ServiceError | None:
    if verification and verification.is_locked():
        return create_lock_error(verification)
    if not (verification and verification.has_live_pin() and verification.pin_hashes):
        return ServiceError(ErrorCode.PIN_EXPIRED, "This number has no live PIN.")

    if any(PinHasher().verify(pin, pin_hash) for pin_hash in verification.pin_hashes):
        verification.delete()
        return None

    verification.failed_attempt_count += 1
    attempts_remaining = MAX_FAILED_ATTEMPTS - verification.failed_attempt_count
    if attempts_remaining == 0:
        lock_number(verification)
        return create_lock_error(verification)
    verification.save()
    return ServiceError(
        ErrorCode.PIN_INCORRECT, "PIN is incorrect.", attempts_remaining=attempts_remaining
    )


def lock_number(verification: PhoneVerification) -> None:
    verification.locked_until = timezone.now() + LOCK_DURATION
    verification.failed_attempt_count = 0
    verification.sms_message_id = None
    verification.pin_hashes = []
    verification.pin_expires_at = None
    verification.save()


def create_lock_error(verification: PhoneVerification) -> ServiceError:
    now = timezone.now()
    wait_seconds = math.ceil(((verification.locked_until or now) - now).total_seconds())
    return ServiceError(
        ErrorCode.PHONE_LOCKED,
        f"This number is locked after {MAX_FAILED_ATTEMPTS} incorrect PINs.",
        retry_after_seconds=wait_seconds,
    )


def purge_expired_pins() -> None:
    """Clear expired hashes, and delete the rows of numbers that have been idle for a day."""
    now = timezone.now()
    PhoneVerification.objects.filter(updated_at__lt=now - VERIFICATION_RETENTION).delete()
    PhoneVerification.objects.filter(pin_expires_at__lte=now).update(
        sms_message_id=None, pin_hashes=[], pin_expires_at=None
    )
