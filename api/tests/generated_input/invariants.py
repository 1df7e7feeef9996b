"""Each statement selects the rows that violate one rule, independently of the services' code."""

VIOLATION_QUERIES = {
    "an order counts its offers": """
        SELECT orders.id FROM orders LEFT JOIN offers ON order_id = orders.id GROUP BY orders.id
        HAVING offer_count <> count(*) FILTER (WHERE offers.status <> 'withdrawn')
            OR pending_offer_count <> count(*) FILTER (WHERE offers.status = 'pending')
    """,
    "only an open, undeleted order has pending offers": """
        SELECT offers.id FROM offers
        JOIN orders ON orders.id = order_id JOIN listings ON listings.id = order_id
        WHERE offers.status = 'pending' AND (orders.status <> 'open' OR deleted_at IS NOT NULL)
    """,
    "exactly the accepted offers have a project, at their price": """
        SELECT offers.id FROM offers LEFT JOIN projects ON offer_id = offers.id
        WHERE (offers.status = 'accepted') <> (projects.id IS NOT NULL)
            OR offers.price <> projects.price
    """,
    "an order is in progress exactly while it has one ongoing project": """
        SELECT id FROM orders WHERE (status = 'in_progress')::int <> (
            SELECT count(*) FROM projects
            WHERE order_id = orders.id AND status IN ('active', 'done_pending')
        )
    """,
    "a deleted order is not in progress": """
        SELECT id FROM orders JOIN listings USING (id)
        WHERE status = 'in_progress' AND deleted_at IS NOT NULL
    """,
    "a completed project closes its order": """
        SELECT projects.id FROM projects JOIN orders ON orders.id = order_id
        WHERE projects.status = 'completed' AND orders.status <> 'closed'
    """,
    "a profile counts its completed projects and rentals": """
        SELECT id FROM users WHERE deleted_at IS NULL
        AND (completed_project_count, completed_rental_count) <> (
            (SELECT count(*) FROM projects WHERE performer_id = users.id AND status = 'completed'),
            (SELECT count(*) FROM bookings WHERE owner_id = users.id AND status = 'returned')
        )
    """,
    "no day is overbooked": """
        SELECT equipment.id FROM equipment JOIN bookings ON equipment_id = equipment.id,
            generate_series(start_date, end_date, '1 day') AS day
        WHERE status = 'approved'
        GROUP BY equipment.id, day HAVING sum(bookings.quantity) > equipment.quantity
    """,
    "a total is price times quantity times days": """
        SELECT id FROM bookings WHERE total <> daily_price * quantity * (end_date - start_date + 1)
    """,
    "deleted equipment has no ongoing booking": """
        SELECT bookings.id FROM bookings JOIN listings ON listings.id = equipment_id
        WHERE status IN ('requested', 'approved') AND deleted_at IS NOT NULL
    """,
    "a deleted user has nothing ongoing, except equipment to return": """
        SELECT id FROM users WHERE deleted_at IS NOT NULL AND id IN (
            SELECT owner_id FROM listings WHERE deleted_at IS NULL
            UNION SELECT performer_id FROM offers WHERE status = 'pending'
            UNION SELECT unnest(ARRAY[client_id, performer_id]) FROM projects
                WHERE status IN ('active', 'done_pending')
            UNION SELECT renter_id FROM bookings
                WHERE status = 'requested' OR status = 'approved' AND start_date > :today
        )
    """,
}
