"""Stores each upload and each processed file in a directory of its own, which is never modified.

A file key is `<directory name>/<file name>`, relative to the storage root.
"""

import shutil
from pathlib import Path
from uuid import uuid4

from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from callora.config import get_settings

MAX_STORED_NAME_LENGTH = 100


def get_storage_root() -> Path:
    return get_settings().media_directory.resolve() / "collateral"


def get_file_path(file_key: str) -> Path:
    return get_storage_root() / file_key


def get_thumbnails_path(file_key: str) -> Path:
    return get_file_path(file_key).with_name("thumbnails.zip")


def allocate_file_key(file_name: str) -> str:
    """Create an empty directory and return the key of `file_name` in it."""
    # secure_filename returns an empty string for a name without ASCII letters or digits.
    stored_name = secure_filename(file_name)[-MAX_STORED_NAME_LENGTH:] or "upload"
    file_key = f"{uuid4().hex}/{stored_name}"
    get_file_path(file_key).parent.mkdir(parents=True)
    return file_key


def store_upload(upload: FileStorage) -> str:
    upload_key = allocate_file_key(upload.filename or "")
    upload.save(get_file_path(upload_key))
    return upload_key


def delete_stored_file(file_key: str) -> None:
    shutil.rmtree(get_file_path(file_key).parent, ignore_errors=True)
