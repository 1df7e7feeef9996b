import factory

from sprava.models.listing import ListingType
from sprava.models.saved_search import SavedSearch
from tests.factories.base import ModelFactory
from tests.factories.users import UserFactory


class SavedSearchFactory(ModelFactory):
    """A search for every order. `query` and `city` take effect only through the API."""

    class Meta:
        model = SavedSearch
        exclude = ("user",)

    user = factory.SubFactory(UserFactory)
    user_id = factory.SelfAttribute("user.id")
    listing_type = ListingType.ORDER
