import factory

from sprava.models.favorite import Favorite
from tests.factories.base import ModelFactory
from tests.factories.orders import OrderFactory
from tests.factories.users import UserFactory


class FavoriteFactory(ModelFactory):
    class Meta:
        model = Favorite
        exclude = ("user", "listing")

    user = factory.SubFactory(UserFactory)
    listing = factory.SubFactory(OrderFactory)
    user_id = factory.SelfAttribute("user.id")
    listing_id = factory.SelfAttribute("listing.id")
