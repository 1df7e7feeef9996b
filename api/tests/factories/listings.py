import factory

from tests.factories.base import ModelFactory
from tests.factories.users import UserFactory


class ListingFactory(ModelFactory):
    class Meta:
        abstract = True

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Listing {index}")
    description = ""
    city = "Київ"
