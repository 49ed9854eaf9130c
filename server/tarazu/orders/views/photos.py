import time
from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarazu.accounts.views import get_seller
from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.common.schema import BODY_ERRORS, describe_errors
from tarazu.common.views import PublicApiView
from tarazu.orders.images import MAX_UPLOAD_BYTES
from tarazu.orders.models import OrderPhoto, PhotoVariant
from tarazu.orders.photo_files import read_photo
from tarazu.orders.photo_urls import PhotoUrlBuilder, is_signature_valid
from tarazu.orders.representations import represent_photo
from tarazu.orders.serializers.requests import PhotoQuerySerializer, PhotoUploadSerializer
from tarazu.orders.serializers.responses import DraftSerializer, OrderPhotoSerializer
from tarazu.orders.services import drafts
from tarazu.orders.views.orders import parse_input

# Room for the multipart boundaries and part headers around the file.
MULTIPART_OVERHEAD_BYTES = 4096


class DraftView(APIView):
    @extend_schema(
        operation_id="createDraft",
        request=None,
        responses={
            201: DraftSerializer,
            **describe_errors(ErrorCode.DELETION_PENDING, ErrorCode.UPLOAD_LIMIT_REACHED),
        },
    )
    def post(self, request: Request) -> Response:
        """Create a draft to upload photos to. It holds no slot and expires after 7 days."""
        draft = drafts.create_draft(user=get_seller(request))
        return Response(DraftSerializer(draft).data, status.HTTP_201_CREATED)


class PhotoUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={
            201: OrderPhotoSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.UPLOAD_LIMIT_REACHED,
                ErrorCode.NOT_FOUND,
                ErrorCode.DRAFT_ALREADY_SUBMITTED,
                ErrorCode.DRAFT_EXPIRED,
                ErrorCode.PHOTO_INVALID,
            ),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Add a photo to the draft with this id."""
        # Checked before `request.data` reads the body.
        content_length = request.META.get("CONTENT_LENGTH", "")
        if content_length.isdecimal():
            require_upload_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)
        upload = parse_input(PhotoUploadSerializer, request.data)["photo"]
        require_upload_size(upload.size)
        photo = drafts.upload_photo(user=get_seller(request), draft_id=id, upload=upload)
        return Response(represent_photo(photo, PhotoUrlBuilder(request)), status.HTTP_201_CREATED)


class PhotoFileView(PublicApiView):
    @extend_schema(
        operation_id="getPhotoFile",
        parameters=[
            OpenApiParameter(
                "variant", str, OpenApiParameter.PATH, enum=[item.value for item in PhotoVariant]
            ),
            PhotoQuerySerializer,
        ],
        responses={
            (200, "image/jpeg"): OpenApiTypes.BINARY,
            **describe_errors(ErrorCode.NOT_FOUND, is_public=True),
        },
    )
    def get(self, request: Request, id: UUID, variant: str) -> HttpResponse:
        """Return the JPEG behind a photo's `url` or `thumbnailUrl`."""
        query = PhotoQuerySerializer(data=request.query_params)
        if not query.is_valid() or not is_signature_valid(
            photo_id=id, variant=variant, **query.validated_data
        ):
            raise Http404
        photo = get_object_or_404(OrderPhoto.objects.exclude(draft=None, order=None), id=id)
        content = read_photo(photo, PhotoVariant(variant))
        if content is None:
            raise Http404
        response = HttpResponse(content, content_type="image/jpeg")
        max_age = query.validated_data["expires"] - int(time.time())
        patch_cache_control(response, private=True, immutable=True, max_age=max_age)
        return response


def require_upload_size(byte_count: int) -> None:
    if byte_count > MAX_UPLOAD_BYTES:
        raise ServiceError(ErrorCode.PAYLOAD_TOO_LARGE, f"photo exceeds {MAX_UPLOAD_BYTES} bytes.")
