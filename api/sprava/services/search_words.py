from sqlalchemy import delete, except_, func, select, text
from sqlalchemy.orm import Session

from sprava.models.listing import Listing, Visibility
from sprava.models.search_word import SearchWord


def delete_unused_words(session: Session) -> None:
    """Delete the words that no public listing has any longer, so that they are corrected again."""
    used_stems = select(func.unnest(func.tsvector_to_array(Listing.search_terms))).where(
        Listing.visibility == Visibility.PUBLIC
    )
    unused_stems = except_(select(SearchWord.stem), used_stems)
    # The statement reads every public listing.
    session.execute(text("SET LOCAL statement_timeout = '10min'"))
    session.execute(delete(SearchWord).where(SearchWord.stem.in_(unused_stems)))
