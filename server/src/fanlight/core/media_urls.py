import hashlib
import hmac
from collections.abc import Iterable

from flask import request

from fanlight.core.clock import get_now
from fanlight.core.settings import get_settings
from fanlight.core.storage import FileVariant

SECONDS_PER_DAY = 86_400
DOCUMENT_URL_LIFETIME_SECONDS = 300
SIGNATURE_BYTES = 16


def build_media_urls(file_handles: Iterable[str], variant: FileVariant) -> list[str]:
    root_url, secret_key = request.root_url, get_settings().secret_key
    expires = _get_expiry(variant)
    return [
        f"{root_url}media/{file_handle}/{variant}?expires={expires}"
        f"&signature={_compute_signature(secret_key, file_handle, variant, expires)}"
        for file_handle in file_handles
    ]


def is_valid_media_url(file_handle: str, variant: str, expires: int, signature: str) -> bool:
    expected = _compute_signature(get_settings().secret_key, file_handle, variant, expires)
    is_authentic = hmac.compare_digest(expected.encode(), signature.encode())
    return is_authentic and expires > get_now().timestamp()


def _get_expiry(variant: FileVariant) -> int:
    now = int(get_now().timestamp())
    if variant is FileVariant.DOCUMENT:
        return now + DOCUMENT_URL_LIFETIME_SECONDS
    # Rounding to the end of the next UTC day keeps the URL cacheable for a day.
    return (now // SECONDS_PER_DAY + 2) * SECONDS_PER_DAY


def _compute_signature(secret_key: str, file_handle: str, variant: str, expires: int) -> str:
    payload = f"media:{file_handle}/{variant}:{expires}".encode()
    return hmac.digest(secret_key.encode(), payload, hashlib.sha256)[:SIGNATURE_BYTES].hex()
