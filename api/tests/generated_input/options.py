"""The same examples run every time. EXAMPLE_MULTIPLIER scales their count for a longer run."""

import os

from hypothesis import HealthCheck, settings


def build_hypothesis_settings(*, example_count, **options):
    return settings(
        max_examples=example_count * int(os.environ.get("EXAMPLE_MULTIPLIER", "1")),
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
        **options,
    )
