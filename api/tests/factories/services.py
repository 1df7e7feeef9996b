from decimal import Decimal

from sprava.models.category import WorkCategory
from sprava.models.service import PriceUnit, Service
from tests.factories.listings import ListingFactory


class ServiceFactory(ListingFactory):
    class Meta:
        model = Service

    category = WorkCategory.OTHER
    price = Decimal(1000)
    price_unit = PriceUnit.HOUR
    active = True
