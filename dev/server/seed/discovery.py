from dev.server.seed.context import SeedContext
from dev.server.seed.records import Record
from sprava.models.listing import ListingType
from sprava.services.favorites import add_favorite
from sprava.services.saved_search_matching import lock_next_job, process_job_batch
from sprava.services.saved_searches import create_saved_search
from sprava.services.search_filters import SearchCriteria


class FavoritesRecord(Record):
    listings: tuple[str, ...]


class SavedSearchRecord(Record):
    user: str
    created_day: float
    listing_type: ListingType
    category: str


def seed_favorites(context: SeedContext) -> None:
    for user_key, record in FavoritesRecord.load_file("favorites.toml").items():
        user = context.users[user_key]
        for listing_key in record.listings:
            add_favorite(context.session, listing_id=context.listings[listing_key].id, user=user)


def seed_saved_searches(context: SeedContext) -> None:
    session = context.session
    for record in SavedSearchRecord.load_file("saved_searches.toml").values():
        user = context.users[record.user]
        criteria = SearchCriteria(category=record.category, city=user.city)
        with context.set_clock(record.created_day):
            create_saved_search(
                session, user=user, listing_type=record.listing_type, criteria=criteria
            )
    while job := lock_next_job(session):
        process_job_batch(session, job)
