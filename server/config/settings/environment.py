"""Reads environment variables, and refuses dependency URLs that would travel unencrypted."""

import ipaddress
from pathlib import Path
from urllib.parse import parse_qs, urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parents[2]

TLS_SCHEMES = {"https", "rediss"}
POSTGRESQL_SCHEMES = {"postgres", "postgresql"}
POSTGRESQL_TLS_MODES = {"require", "verify-ca", "verify-full"}

env = environ.Env()


def is_local_host(host: str) -> bool:
    """Return whether `host` is a loopback address, or a Unix socket (empty or a path)."""
    if host in {"", "localhost"} or host.startswith(("/", "%2f", "%2F")):
        return True
    try:
        return ipaddress.ip_address(host).is_loopback
    except ValueError:
        return False


def is_secure_url(url: str) -> bool:
    """Return whether `url` uses TLS or stays on this host."""
    parts = urlsplit(url)
    hosts = [parts.hostname or ""]
    uses_tls = parts.scheme in TLS_SCHEMES
    if parts.scheme in POSTGRESQL_SCHEMES:
        # libpq also takes the host from the query string.
        query = parse_qs(parts.query)
        hosts += query.get("host", []) + query.get("hostaddr", [])
        uses_tls = query.get("sslmode", [""])[-1] in POSTGRESQL_TLS_MODES
    return "://" in url and (uses_tls or all(is_local_host(host) for host in hosts))


def get_secure_url(variable_name: str) -> str:
    url: str = env.str(variable_name)
    if not is_secure_url(url):
        # The URL can hold a password, so the message names only the variable.
        raise ImproperlyConfigured(
            f"{variable_name} must be a URL that uses TLS (https://, rediss:// or "
            "?sslmode=verify-full) unless its host is a loopback address."
        )
    return url
