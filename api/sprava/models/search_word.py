from sqlalchemy import Connection, Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Mapped, mapped_column

from sprava.core.stemming import stem_word
from sprava.models.base import Base


class SearchWord(Base):
    """A word that has appeared in a public listing. Search completes and corrects to these."""

    __tablename__ = "search_words"

    # The C collation keeps the words with one prefix adjacent in the index.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    stem: Mapped[str] = mapped_column(Text(collation="C"), index=True)


def insert_search_words(connection: Connection, words: set[str]) -> None:
    # A fixed order keeps concurrent transactions from deadlocking on new words.
    sorted_words = sorted(words)
    stems = [stem_word(word) for word in sorted_words]
    rows = select(
        func.unnest(bindparam("words", sorted_words, ARRAY(Text))),
        func.unnest(bindparam("stems", stems, ARRAY(Text))),
    )
    connection.execute(
        insert(SearchWord).from_select(["word", "stem"], rows).on_conflict_do_nothing()
    )
