import time
from collections import Counter

import pytest

from tests.faults.faults import FAULTS
from tests.faults.processes import wait_until
from tests.faults.traffic import SOCKET_CLOSED, Traffic

STEADY_TRAFFIC_SECONDS = 3
STORED_ID_QUERIES = {
    "messages": "SELECT id::text FROM messages WHERE sender_id = ANY(%s)",
    "orders": "SELECT id::text FROM orders JOIN listings USING (id) WHERE owner_id = ANY(%s)",
    "offers": "SELECT id::text FROM offers WHERE performer_id = ANY(%s)",
    "bookings": "SELECT id::text FROM bookings WHERE renter_id = ANY(%s)",
    "uploads": "SELECT file_name FROM uploads WHERE owner_id = ANY(%s)",
}


def describe_latency(attempts, protocol):
    seconds = max(item.end_time - item.start_time for item in attempts if item.protocol == protocol)
    return f"slowest {protocol} reply {seconds:.1f} s"


def describe_attempts(attempts, fault_end_time):
    error_counts = Counter(attempt.error_code for attempt in attempts)
    write_count = error_counts.pop(None)
    failure_times = [attempt.end_time for attempt in attempts if attempt.error_code]
    recovery_seconds = max([fault_end_time, *failure_times]) - fault_end_time
    return (
        f"{write_count} writes, errors {dict(error_counts)}, "
        f"{describe_latency(attempts, 'HTTP')}, {describe_latency(attempts, 'socket')}, "
        f"last error after {recovery_seconds:.1f} s"
    )


def count_pushes(deployment, traffic):
    return deployment.worker.log_path.read_text().count(f"Push user_id={traffic.recipient.id}")


def count_notifying_writes(traffic):
    return sum(len(traffic.acknowledged_ids[name]) for name in ("messages", "offers", "bookings"))


def wait_until_outbox_is_empty(deployment):
    wait_until(lambda: not deployment.fetch_values("SELECT id FROM outbox_entries"))


@pytest.fixture(scope="module", params=FAULTS)
def traffic(request, deployment, report_measurement):
    """The traffic that ran before, during and after one fault."""
    deployment.reset_rate_limits()
    traffic = Traffic(deployment)
    with traffic.run_listeners():
        with traffic.run_writes():
            time.sleep(STEADY_TRAFFIC_SECONDS)
            request.param(deployment)
            fault_end_time = time.monotonic()
            time.sleep(STEADY_TRAFFIC_SECONDS)
        wait_until_outbox_is_empty(deployment)
        delivery_seconds = time.monotonic() - fault_end_time
    wait_until_outbox_is_empty(deployment)

    report_measurement(
        f"{request.param.__name__}: {describe_attempts(traffic.attempts, fault_end_time)}, "
        f"outbox empty after {delivery_seconds:.0f} s, "
        f"{count_pushes(deployment, traffic) - count_notifying_writes(traffic)} repeated pushes"
    )
    return traffic


@pytest.mark.parametrize("table_name", STORED_ID_QUERIES)
def test_acknowledged_writes_exist_exactly_once(deployment, traffic, table_name):
    user_ids = [traffic.sender.id, traffic.recipient.id]

    stored_ids = deployment.fetch_values(STORED_ID_QUERIES[table_name], user_ids)

    assert sorted(stored_ids) == sorted(traffic.acknowledged_ids[table_name]) != []


def test_acknowledged_photos_are_served(traffic):
    statuses = {
        traffic.recipient.send_request("GET", f"/media/{file_name}").status_code
        for file_name in traffic.acknowledged_ids["uploads"]
    }

    assert statuses == {200}


def test_failures_are_reported_as_temporary(traffic):
    error_codes = {attempt.error_code for attempt in traffic.attempts}

    assert error_codes <= {None, "service_unavailable", SOCKET_CLOSED}


def test_every_message_reaches_each_instance(traffic):
    # The last message only stops the listeners.
    sent_ids = set(traffic.acknowledged_ids["messages"][:-1])

    assert sent_ids <= set.intersection(*traffic.received_message_ids.values())


def test_every_mail_is_sent(deployment, traffic):
    recipients = {message["To"] for message in deployment.mail_server.messages}

    assert set(traffic.code_emails) <= recipients


def test_every_push_is_sent(deployment, traffic):
    assert count_pushes(deployment, traffic) >= count_notifying_writes(traffic)


@pytest.mark.usefixtures("traffic")
def test_no_process_has_exited(deployment):
    assert all(process.is_running() for process in deployment.processes)


def test_json_logs_hold_no_personal_data(deployment, traffic):
    log_text = str(deployment.read_log_entries())
    private_values = ["@example.com", "Confidential", "Марія", "device-", traffic.sender.token]

    assert [value for value in private_values if value in log_text] == []
