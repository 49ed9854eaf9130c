"""Reads the messages that reached fakesmsc, Kannel's stand-in for a carrier."""

import re
from urllib.parse import unquote_to_bytes

from deployment_tests.stack.processes import wait_until

MESSAGE_PATTERN = re.compile(
    r"Got message \d+: <\S+ (?P<phone>\S+) "
    r"(?:text (?P<text>.*)|(?:ucs-2|udh (?P<header>\S+) data) (?P<data>\S+))>$",
    re.MULTILINE,
)
PIN_PATTERN = re.compile(r"^\d{6}")


def list_texts(stack, phone=None):
    """Return the complete messages to `phone`, or to anyone, oldest first."""
    texts = []
    parts_by_message = {}
    for match in MESSAGE_PATTERN.finditer(stack.processes["fakesmsc"].read_log()):
        if phone not in (None, match["phone"]):
            continue
        text = match["text"] or decode_bytes(match["data"]).decode("utf-16-be")
        if match["header"] is None:
            texts.append(text)
            continue
        *_, reference, part_count, part_number = decode_bytes(match["header"])
        parts = parts_by_message.setdefault((match["phone"], reference), {})
        parts[part_number] = text
        if len(parts) == part_count:
            texts.append("".join(parts[number] for number in sorted(parts)))
    return texts


def decode_bytes(form_encoded_text):
    return unquote_to_bytes(form_encoded_text.replace("+", " "))


def wait_for_text(stack, phone):
    return wait_until(lambda: list_texts(stack, phone), f"an SMS to {phone}")[-1]


def wait_for_pin(stack, phone):
    return PIN_PATTERN.match(wait_for_text(stack, phone))[0]
