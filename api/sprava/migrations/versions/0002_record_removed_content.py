"""Record the photos of a report and the title of a removed listing"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "reports",
        sa.Column(
            "reported_photos",
            postgresql.ARRAY(sa.Text(), dimensions=1),
            server_default="{}",
            nullable=False,
        ),
    )
    # An open report has no record of its photos, so it takes the current ones of its target.
    op.execute("""
        UPDATE reports SET reported_photos = listings.photos
        FROM listings
        WHERE listings.id = reports.target_id AND reports.decided_at IS NULL
    """)
    op.add_column("notifications", sa.Column("removed_title", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("notifications", "removed_title")
    op.drop_column("reports", "reported_photos")
