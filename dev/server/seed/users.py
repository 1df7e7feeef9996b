from dev.server.seed.context import SeedContext
from dev.server.seed.records import DEFAULT_CITY, Record
from sprava.core.i18n import Language
from sprava.models.user import Role, User
from sprava.services.users import update_profile


class UserRecord(Record):
    display_name: str
    created_day: float
    bio: str
    city: str = DEFAULT_CITY
    language: Language = Language.UK
    roles: tuple[Role, ...] = ()
    skills: tuple[str, ...] = ()
    avatar: str | None = None
    portfolio: tuple[str, ...] = ()
    is_moderator: bool = False


def seed_users(context: SeedContext) -> None:
    for key, record in UserRecord.load_file("users.toml").items():
        user = User(
            email=f"{key}@example.com", language=record.language, is_moderator=record.is_moderator
        )
        with context.set_clock(record.created_day):
            context.session.add(user)
        values = {
            "display_name": record.display_name,
            "city": record.city,
            "bio": record.bio,
            "roles": list(record.roles),
            "skills": list(record.skills),
            "avatar": context.upload_image(user, record.avatar) if record.avatar else None,
            "portfolio": context.upload_images(user, record.portfolio),
        }
        context.users[key] = update_profile(context.session, user=user, values=values)
