from decimal import Decimal

import factory

from sprava.models.category import WorkCategory
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order, OrderStatus
from sprava.models.project import Project, ProjectStatus
from tests.factories.base import ModelFactory
from tests.factories.listings import ListingFactory
from tests.factories.users import UserFactory


class OrderFactory(ListingFactory):
    class Meta:
        model = Order

    category = WorkCategory.OTHER
    status = OrderStatus.OPEN


class OfferFactory(ModelFactory):
    class Meta:
        model = Offer

    order = factory.SubFactory(OrderFactory)
    performer = factory.SubFactory(UserFactory)
    price = Decimal(1000)
    message = ""
    status = OfferStatus.PENDING

    @factory.post_generation
    def update_order_counts(self, _create, _extracted):
        self.order.offer_count += self.status is not OfferStatus.WITHDRAWN
        self.order.owner_offer_count = self.order.offer_count
        self.order.pending_offer_count += self.status is OfferStatus.PENDING


class ProjectFactory(ModelFactory):
    class Meta:
        model = Project
        exclude = ("offer",)

    client = factory.SubFactory(UserFactory)
    performer = factory.SubFactory(UserFactory)
    price = Decimal(1000)
    status = ProjectStatus.ACTIVE
    order = factory.SubFactory(
        OrderFactory, owner=factory.SelfAttribute("..client"), status=OrderStatus.IN_PROGRESS
    )
    offer = factory.SubFactory(
        OfferFactory,
        order=factory.SelfAttribute("..order"),
        performer=factory.SelfAttribute("..performer"),
        price=factory.SelfAttribute("..price"),
        status=OfferStatus.ACCEPTED,
    )
    offer_id = factory.SelfAttribute("offer.id")
