from uuid import uuid4

import factory

from sprava.models.upload import Upload
from tests.factories.base import ModelFactory
from tests.factories.users import UserFactory


class UploadFactory(ModelFactory):
    """The row of an upload, without its files."""

    class Meta:
        model = Upload
        exclude = ("owner",)

    owner = factory.SubFactory(UserFactory)
    owner_id = factory.SelfAttribute("owner.id")
    file_name = factory.LazyFunction(lambda: f"{uuid4().hex}.jpg")
