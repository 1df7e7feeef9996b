import pytest

from sprava.core.clock import get_current_time
from sprava.models.application import ApplicationStatus
from sprava.services.application_cleanup import (
    end_applications_between,
    remove_application,
    withdraw_user_applications,
)
from sprava.services.proposal_cleanup import refresh_proposal_counts
from tests.factories.events import ApplicationFactory
from tests.factories.users import UserFactory


@pytest.mark.parametrize("status", [ApplicationStatus.PENDING, ApplicationStatus.ACCEPTED])
def test_withdraw_user_applications_withdraws_active_application(session, status):
    application = ApplicationFactory(status=status)

    withdraw_user_applications(session, application.applicant)

    assert application.status is ApplicationStatus.WITHDRAWN


def test_withdraw_user_applications_keeps_application_to_ended_event(session):
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED, event__ended=True)

    withdraw_user_applications(session, application.applicant)

    assert application.status is ApplicationStatus.ACCEPTED


def test_block_by_applicant_withdraws_application(session, event):
    application = ApplicationFactory(event=event)

    end_applications_between(session, blocker=application.applicant, blocked_user=event.owner)

    assert application.status is ApplicationStatus.WITHDRAWN


def test_block_by_organizer_rejects_application(session, event):
    application = ApplicationFactory(event=event)

    end_applications_between(session, blocker=event.owner, blocked_user=application.applicant)

    assert application.status is ApplicationStatus.REJECTED


def test_block_keeps_application_of_another_user(session, event):
    application = ApplicationFactory(event=event)

    end_applications_between(session, blocker=event.owner, blocked_user=UserFactory())

    assert application.status is ApplicationStatus.PENDING


def test_remove_application_erases_note_and_withdraws(session):
    application = ApplicationFactory(note="Spam")

    remove_application(session, application)

    assert (application.note, application.status) == ("", ApplicationStatus.WITHDRAWN)


def test_remove_application_keeps_rejection(session):
    application = ApplicationFactory(status=ApplicationStatus.REJECTED)

    remove_application(session, application)

    assert application.status is ApplicationStatus.REJECTED


@pytest.mark.parametrize("party", ["applicant", "organizer"])
def test_refresh_proposal_counts_excludes_hidden_application(session, event, party):
    application = ApplicationFactory(event=event, applicant__suspended_at=get_current_time())

    refresh_proposal_counts(session, getattr(application, party).id)

    assert (event.application_count, event.pending_application_count) == (0, 0)
