import factory

from sprava.models.device import Device, DevicePlatform
from sprava.models.notification import Notification, NotificationKind
from sprava.models.notification_preferences import NotificationPreferences
from tests.factories.base import ModelFactory
from tests.factories.orders import OrderFactory
from tests.factories.users import AuthSessionFactory, UserFactory


class NotificationFactory(ModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    kind = NotificationKind.ORDER_UPDATED
    listing = factory.SubFactory(OrderFactory)
    link_path = factory.SelfAttribute("listing.link_path")


class NotificationPreferencesFactory(ModelFactory):
    class Meta:
        model = NotificationPreferences

    user = factory.SubFactory(UserFactory)


class DeviceFactory(ModelFactory):
    class Meta:
        model = Device
        exclude = ("user",)

    user = factory.SubFactory(UserFactory)
    auth_session = factory.SubFactory(AuthSessionFactory, user=factory.SelfAttribute("..user"))
    token = factory.Sequence(lambda index: f"device-token-{index}")
    platform = DevicePlatform.IOS
