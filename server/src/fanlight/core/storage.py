import secrets
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from enum import StrEnum
from functools import partial
from os import fsync
from pathlib import Path

from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.settings import get_settings
from fanlight.core.thread_pool import run_in_thread_pool


class FileVariant(StrEnum):
    FULL_PHOTO = "full.jpg"
    CARD_PHOTO = "card.jpg"
    DOCUMENT = "document.pdf"


def get_file_path(file_handle: str, variant: FileVariant) -> Path:
    return get_settings().media_directory.absolute() / file_handle[:2] / f"{file_handle}-{variant}"


@contextmanager
def store_files(contents: Mapping[FileVariant, bytes]) -> Iterator[str]:
    """Write the variants under a new handle, and delete them if the block raises.

    Commit after the block: a commit that loses its connection may still have stored the row.
    """
    file_handle = secrets.token_hex(16)
    try:
        for variant, content in contents.items():
            run_in_thread_pool(partial(_write_file, get_file_path(file_handle, variant), content))
        yield file_handle
    except BaseException:
        delete_files([file_handle])
        raise


def delete_files(file_handles: Iterable[str]) -> None:
    for file_handle in file_handles:
        for variant in FileVariant:
            get_file_path(file_handle, variant).unlink(missing_ok=True)


def _write_file(path: Path, content: bytes) -> None:
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            fsync(file)
    except OSError as error:
        message = f"Writing to MEDIA_DIRECTORY failed: {error.strerror}"
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, message) from error
