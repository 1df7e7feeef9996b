from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def travel_to_june_first(time_machine):
    time_machine.move_to(datetime(2027, 6, 1, 9, tzinfo=UTC), tick=True)
