from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from tarazu.common.errors import ErrorCode, ServiceError

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_JSON_DEPTH = 8


class OrjsonParser(BaseParser):
    """Parses a JSON body of limited size. orjson refuses NaN and lone surrogates."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            message = f"JSON body exceeds {MAX_JSON_BODY_BYTES} bytes."
            raise ServiceError(ErrorCode.PAYLOAD_TOO_LARGE, message)
        try:
            data = orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(str(error)) from error
        if exceeds_depth(data, MAX_JSON_DEPTH):
            raise ParseError(f"JSON nesting exceeds {MAX_JSON_DEPTH} levels.")
        return data


def exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)
