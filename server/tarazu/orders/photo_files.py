"""A photo's two objects in the object store.

Reads and writes go to the storage's bucket, with one request each. `Storage.open` and `save` use
boto3's transfer manager, which starts threads, reads with three requests, and retries a timeout
five times.
"""

from typing import Any

from botocore.exceptions import ClientError
from django.core.files.storage import default_storage

from tarazu.orders.models import OrderPhoto, PhotoVariant


def write_photo(photo: OrderPhoto, variant: PhotoVariant, content: bytes) -> None:
    bucket = _get_bucket()
    bucket.meta.client.put_object(
        Bucket=bucket.name,
        Key=photo.get_storage_key(variant),
        Body=content,
        ContentType="image/jpeg",
    )


def read_photo(photo: OrderPhoto, variant: PhotoVariant) -> bytes | None:
    """Return the JPEG, or None if the store has no such object."""
    bucket = _get_bucket()
    try:
        result = bucket.meta.client.get_object(
            Bucket=bucket.name, Key=photo.get_storage_key(variant)
        )
    except ClientError as error:
        if error.response["Error"]["Code"] == "NoSuchKey":
            return None
        raise
    content: bytes = result["Body"].read()
    return content


def delete_photo_files(photo: OrderPhoto) -> None:
    for variant in PhotoVariant:
        default_storage.delete(photo.get_storage_key(variant))


def _get_bucket() -> Any:
    return default_storage.bucket  # type: ignore[attr-defined]
