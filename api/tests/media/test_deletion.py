from datetime import timedelta

import pytest
import time_machine
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.database import get_engine
from sprava.integrations.media_storage import MediaDirectory, get_file_path
from sprava.models.image_deletion import ImageDeletion
from sprava.models.upload import Upload
from sprava.services.image_files import copy_to_private_directory
from sprava.services.uploads import delete_uploads, require_own_upload
from sprava.tasks.media import complete_image_deletions, delete_expired_uploads
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.media import generate_image_file, list_stored_files, upload_file
from tests.support.queries import count_rows

FILES_PER_UPLOAD = 3


@pytest.fixture
def owner():
    return UserFactory()


@pytest.fixture
def file_name(owner):
    url = upload_file(generate_image_file(), client=create_client(owner)).json["url"]
    return url.rpartition("/")[2]


def count_files(file_name):
    stem = file_name.removesuffix(".jpg")
    return sum(path.name.startswith(stem) for path in list_stored_files())


def run_cleanup_after(*, days):
    with time_machine.travel(get_current_time() + timedelta(days=days)):
        delete_expired_uploads()


def test_unreferenced_upload_is_deleted_after_30_days(file_name):
    run_cleanup_after(days=30)

    assert (count_rows(Upload), count_files(file_name)) == (0, 0)


def test_unreferenced_upload_is_kept_for_29_days(file_name):
    run_cleanup_after(days=29)

    assert count_files(file_name) == FILES_PER_UPLOAD


def test_photo_of_paused_listing_is_kept(owner, file_name):
    ServiceFactory(owner=owner, photos=["cover.jpg", file_name], active=False)

    run_cleanup_after(days=30)

    assert count_files(file_name) == FILES_PER_UPLOAD


def test_photo_of_deleted_listing_is_deleted(owner, file_name):
    service = ServiceFactory(owner=owner, photos=[file_name])
    create_client(owner).delete(f"/services/{service.id}")

    run_cleanup_after(days=30)

    assert count_files(file_name) == 0


def test_avatar_is_kept(owner, file_name):
    create_client(owner).patch("/me", json={"avatarUrl": file_name})

    run_cleanup_after(days=30)

    assert count_files(file_name) == FILES_PER_UPLOAD


def test_portfolio_photo_is_kept(owner, file_name):
    create_client(owner).patch("/me", json={"portfolio": [file_name]})

    run_cleanup_after(days=30)

    assert count_files(file_name) == FILES_PER_UPLOAD


def test_private_copy_outlives_upload(session, file_name):
    content = get_file_path(MediaDirectory.PUBLIC, file_name).read_bytes()
    copy_name = copy_to_private_directory(session, MediaDirectory.PUBLIC, file_name)

    run_cleanup_after(days=30)

    assert get_file_path(MediaDirectory.PRIVATE, copy_name).read_bytes() == content


def test_upload_that_open_transaction_references_is_kept(owner, file_name):
    with Session(get_engine()) as request_session:
        require_own_upload(request_session, owner=owner, file_name=file_name, field="avatarUrl")

        run_cleanup_after(days=30)

    assert count_files(file_name) == FILES_PER_UPLOAD


def test_commit_deletes_files_of_deleted_uploads(session, owner, file_name):
    delete_uploads(session, Upload.owner_id == owner.id)

    session.commit()

    assert count_files(file_name) == 0


def test_rollback_keeps_files_of_deleted_uploads(session, owner, file_name):
    delete_uploads(session, Upload.owner_id == owner.id)

    session.rollback()
    complete_image_deletions()

    assert count_files(file_name) == FILES_PER_UPLOAD


def test_task_completes_deletion_after_crash(owner, file_name):
    # A plain Session runs no after-commit callback, like a process that exits right after commit.
    with Session(get_engine()) as crashing_session:
        delete_uploads(crashing_session, Upload.owner_id == owner.id)
        crashing_session.commit()

    complete_image_deletions()

    assert (count_rows(ImageDeletion), count_files(file_name)) == (0, 0)
