from botocore.config import Config

from config.settings.environment import env, get_secure_url

AWS_S3_ENDPOINT_URL = get_secure_url("OBJECT_STORE_URL")
AWS_STORAGE_BUCKET_NAME = env.str("OBJECT_STORE_BUCKET")
AWS_S3_ACCESS_KEY_ID = env.str("OBJECT_STORE_ACCESS_KEY")
AWS_S3_SECRET_ACCESS_KEY = env.str("OBJECT_STORE_SECRET_KEY")
AWS_S3_REGION_NAME = env.str("OBJECT_STORE_REGION", default="us-east-1")
AWS_S3_CLIENT_CONFIG = Config(
    connect_timeout=2,
    read_timeout=5,
    retries={"mode": "standard", "total_max_attempts": 1},
    # TLS, or loopback, already protects a body, so it is not also hashed for the signature.
    s3={"addressing_style": "path", "payload_signing_enabled": False},
    parameter_validation=False,
    # Several self-hosted stores reject the checksum trailers that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)

STORAGES = {
    "default": {"BACKEND": "storages.backends.s3.S3Storage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
