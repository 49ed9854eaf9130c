from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from tarazu.accounts import pins, services, tokens
from tarazu.accounts.models import User
from tarazu.accounts.serializers import (
    PinSerializer,
    ProfileSerializer,
    ResendDelaySerializer,
    SessionSerializer,
    SignInSerializer,
    UserSerializer,
)
from tarazu.accounts.throttles import PinRequestThrottle
from tarazu.common.errors import ErrorCode
from tarazu.common.languages import Language
from tarazu.common.schema import BODY_ERRORS, describe_errors
from tarazu.common.views import PublicApiView


def get_seller(request: Request) -> User:
    """Return the user of an authenticated request, with only its id loaded."""
    return cast(User, request.user)


def load_seller(request: Request) -> User:
    """Return the user of an authenticated request, with every field loaded."""
    return User.objects.get(id=get_seller(request).id)


class RequestCodeView(PublicApiView):
    def get_throttles(self) -> list[BaseThrottle]:
        # DRF throttles before it checks the method, and only a POST sends a PIN.
        return [PinRequestThrottle()] if self.request.method == "POST" else []

    @extend_schema(
        operation_id="requestCode",
        request=PinSerializer,
        responses={
            202: ResendDelaySerializer,
            **describe_errors(
                *BODY_ERRORS, ErrorCode.PHONE_LOCKED, ErrorCode.RATE_LIMITED, is_public=True
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Send a PIN by SMS. The response is the same for known and unknown numbers."""
        serializer = PinSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        phone = serializer.validated_data["phone"]
        language = serializer.validated_data.get("language")
        pins.request_pin(phone=phone, language=language or services.get_saved_language(phone=phone))
        body = {"resendAfterSeconds": pins.get_resend_wait_seconds(phone=phone)}
        return Response(body, status=status.HTTP_202_ACCEPTED)


class VerifyCodeView(PublicApiView):
    @extend_schema(
        operation_id="verifyCode",
        request=SignInSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.PIN_INCORRECT,
                ErrorCode.PIN_EXPIRED,
                ErrorCode.PHONE_LOCKED,
                is_public=True,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a PIN for a token. The first sign-in of a number creates its account."""
        serializer = SignInSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        data = serializer.validated_data
        user, token_key = services.sign_in(
            phone=data["phone"], pin=data["code"], language=data.get("language", Language.ENGLISH)
        )
        return Response(SessionSerializer({"token": token_key, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None, **describe_errors()})
    def post(self, request: Request) -> Response:
        """Revoke this request's token. Other devices stay signed in."""
        tokens.revoke_token(token=cast(tokens.ValidToken, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses={200: UserSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Return the signed-in seller."""
        return Response(UserSerializer(load_seller(request)).data)

    @extend_schema(
        operation_id="updateMe",
        request=ProfileSerializer,
        responses={200: UserSerializer, **describe_errors(*BODY_ERRORS, ErrorCode.AREA_INACTIVE)},
    )
    def patch(self, request: Request) -> Response:
        """Change the seller's area, or the language of their SMS messages."""
        serializer = ProfileSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        seller = load_seller(request)
        services.update_profile(user=seller, **serializer.validated_data)
        return Response(UserSerializer(seller).data)
