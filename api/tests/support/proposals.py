"""The four things that one user sends and another answers."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.factories.equipment import BookingFactory
from tests.factories.events import ApplicationFactory
from tests.factories.orders import OfferFactory, OrderFactory


@dataclass(frozen=True)
class ProposalType:
    name: str
    create: Callable
    withdrawn_status: str
    declined_status: str

    def __str__(self):
        return self.name


OFFER = ProposalType(
    "offer",
    lambda sender, recipient: OfferFactory(performer=sender, order__owner=recipient),
    withdrawn_status="withdrawn",
    declined_status="declined",
)
PRIVATE_ORDER = ProposalType(
    "private order",
    lambda sender, recipient: OrderFactory(owner=sender, target_performer=recipient),
    withdrawn_status="closed",
    declined_status="closed",
)
BOOKING_REQUEST = ProposalType(
    "booking request",
    lambda sender, recipient: BookingFactory(renter=sender, equipment__owner=recipient),
    withdrawn_status="cancelled",
    declined_status="declined",
)
APPLICATION = ProposalType(
    "application",
    lambda sender, recipient: ApplicationFactory(applicant=sender, event__owner=recipient),
    withdrawn_status="withdrawn",
    declined_status="rejected",
)

PROPOSAL_TYPES = (OFFER, PRIVATE_ORDER, BOOKING_REQUEST, APPLICATION)
