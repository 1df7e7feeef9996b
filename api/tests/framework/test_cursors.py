import pytest
from sqlalchemy import DateTime, Integer, Numeric, Text, column

from sprava.core.errors import InvalidFieldError
from sprava.core.pagination import decode_cursor, encode_cursor


@pytest.mark.parametrize(
    ("key_type", "value"),
    [
        (Integer, 99_999_999_999),
        (Text, "a\0b"),
        (Numeric, "1e999999"),
        (DateTime, "2035-06-10T00:00:00+23:00"),
    ],
)
def test_cursor_value_that_postgresql_cannot_hold_is_refused(key_type, value):
    with pytest.raises(InvalidFieldError):
        decode_cursor(encode_cursor([value]), [column("key", key_type)])
