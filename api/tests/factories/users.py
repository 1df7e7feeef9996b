import factory

from sprava.core.clock import get_current_time
from sprava.core.i18n import Language
from sprava.models.auth import AuthSession
from sprava.models.user import Role, User
from sprava.services.auth_sessions import AUTH_SESSION_LIFETIME
from tests.factories.base import ModelFactory


class UserFactory(ModelFactory):
    """An onboarded user with every role."""

    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    city = "Київ"
    language = Language.EN
    roles = factory.LazyFunction(lambda: [role.value for role in Role])


class AuthSessionFactory(ModelFactory):
    class Meta:
        model = AuthSession

    user = factory.SubFactory(UserFactory)
    expires_at = factory.LazyFunction(lambda: get_current_time() + AUTH_SESSION_LIFETIME)
