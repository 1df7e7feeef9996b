from datetime import date

from sprava.core.clock import get_current_date
from sprava.core.errors import InvalidFieldError


def reject_past_date(value: date | None, *, field: str) -> None:
    if value is not None and value < get_current_date():
        raise InvalidFieldError(field, "validation.date_in_past")
