from functools import partial

import pytest

from tests.factories import create_user
from tests.imports.files import post_file


@pytest.fixture
def rep():
    return create_user()


@pytest.fixture
def upload_file(create_client, rep):
    return partial(post_file, create_client(rep))


@pytest.fixture
def preview_doctors(upload_file):
    return lambda content, **fields: upload_file("doctors/preview", content, **fields).json


@pytest.fixture
def import_doctors(upload_file):
    return lambda content, **fields: upload_file("doctors", content, **fields).json
