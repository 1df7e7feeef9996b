from datetime import timedelta
from decimal import Decimal

import factory

from sprava.core.clock import get_current_date, get_current_time
from sprava.models.booking import Booking, BookingStatus
from sprava.models.category import EquipmentCategory
from sprava.models.downtime import Downtime
from sprava.models.equipment import Equipment
from sprava.models.reservation import count_days
from tests.factories.base import ModelFactory
from tests.factories.listings import ListingFactory
from tests.factories.users import UserFactory


class EquipmentFactory(ListingFactory):
    class Meta:
        model = Equipment

    category = EquipmentCategory.OTHER
    daily_price = Decimal(100)
    deposit = Decimal(0)
    quantity = 1
    active = True


class ReservationFactory(ModelFactory):
    """One unit for one day, a week from today."""

    class Meta:
        abstract = True

    start_date = factory.LazyFunction(lambda: get_current_date() + timedelta(days=7))
    end_date = factory.SelfAttribute("start_date")
    quantity = 1


class DowntimeFactory(ReservationFactory):
    class Meta:
        model = Downtime

    equipment = factory.SubFactory(EquipmentFactory)
    note = ""


class BookingFactory(ReservationFactory):
    """Choose the owner with `equipment__owner`."""

    class Meta:
        model = Booking

    equipment = factory.SubFactory(EquipmentFactory)
    owner = factory.SelfAttribute("equipment.owner")
    renter = factory.SubFactory(UserFactory)
    equipment_name = factory.SelfAttribute("equipment.name")
    daily_price = factory.SelfAttribute("equipment.daily_price")
    deposit = factory.SelfAttribute("equipment.deposit")
    status = BookingStatus.REQUESTED

    @factory.lazy_attribute
    def total(self):
        return self.daily_price * self.quantity * count_days(self.start_date, self.end_date)

    @factory.lazy_attribute
    def returned_at(self):
        return get_current_time() if self.status is BookingStatus.RETURNED else None
