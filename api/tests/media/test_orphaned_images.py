from io import BytesIO

import pytest

from sprava.integrations.media_storage import MediaDirectory, create_pending_marker, get_file_path
from sprava.services.image_conversion import process_image
from sprava.services.image_files import store_image
from sprava.tasks.media import delete_orphaned_images
from tests.factories.chat import ConversationFactory
from tests.factories.users import UserFactory
from tests.support.media import generate_image_file, list_stored_files
from tests.support.notifications import advance_time
from tests.support.reports import create_report
from tests.support.stored_photos import send_photo_message, upload_photo


def store_uncommitted_image(session, directory):
    initial_files = list_stored_files()
    store_image(session, directory, process_image(BytesIO(generate_image_file())))
    session.rollback()
    return list_stored_files() - initial_files


def store_upload(user):
    return get_file_path(MediaDirectory.PUBLIC, upload_photo(user))


def store_chat_photo(user):
    message = send_photo_message(ConversationFactory(users=[user, UserFactory()]), user)
    return get_file_path(MediaDirectory.PRIVATE, message.photo)


def store_report_snapshot(user):
    user.avatar = upload_photo(user)
    report = create_report("user", user, UserFactory())
    return get_file_path(MediaDirectory.PRIVATE, report.snapshot_photos[0])


def run_sweep_after(*, minutes):
    with advance_time(minutes=minutes):
        delete_orphaned_images()


@pytest.mark.parametrize("directory", [MediaDirectory.PUBLIC, MediaDirectory.PRIVATE])
def test_uncommitted_image_is_deleted(session, directory):
    paths = store_uncommitted_image(session, directory)

    run_sweep_after(minutes=61)

    assert paths.isdisjoint(list_stored_files())


def test_image_of_running_transaction_is_kept(session):
    paths = store_uncommitted_image(session, MediaDirectory.PUBLIC)

    run_sweep_after(minutes=1)

    assert paths <= list_stored_files()


@pytest.mark.parametrize("store_photo", [store_upload, store_chat_photo, store_report_snapshot])
def test_image_committed_just_before_crash_is_kept(store_photo):
    path = store_photo(UserFactory())
    create_pending_marker(path.name)

    run_sweep_after(minutes=61)

    assert path.exists()
