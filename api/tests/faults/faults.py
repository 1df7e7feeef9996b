"""Each function causes one fault, and returns when its cause has been removed."""

import shutil
import signal
import time
from contextlib import suppress

# Longer than the SMTP timeout and than the Celery worker's Redis timeout.
OUTAGE_SECONDS = 12


def restart_api_instances(deployment):
    for instance in deployment.api_instances:
        instance.stop()
        instance.start()
        deployment.wait_until_ready()


def kill_api_workers(deployment):
    for instance in deployment.api_instances * 2:
        instance.kill_children()
        time.sleep(1)
        deployment.wait_until_ready()


def kill_celery_pool_processes(deployment):
    deployment.worker.kill_children()


def kill_celery_worker(deployment):
    deployment.worker.kill()
    _start_after_outage(deployment.worker)


def restart_postgresql(deployment):
    deployment.postgresql.stop()
    _start_after_outage(deployment.postgresql)


def kill_postgresql(deployment):
    deployment.postgresql.kill()
    _start_after_outage(deployment.postgresql)


def stop_redis(deployment):
    deployment.redis.kill()
    _start_after_outage(deployment.redis)


def hang_redis(deployment):
    deployment.redis.send_signal(signal.SIGSTOP)
    time.sleep(OUTAGE_SECONDS)
    deployment.redis.send_signal(signal.SIGCONT)


def stop_smtp(deployment):
    deployment.mail_server.stop()
    _start_after_outage(deployment.mail_server)


def hang_smtp(deployment):
    deployment.mail_server.is_responsive = False
    time.sleep(OUTAGE_SECONDS)
    deployment.mail_server.is_responsive = True


def fill_media_disk(deployment):
    filler_path = deployment.media_directory / "filler"
    with suppress(OSError):
        filler_path.write_bytes(bytes(shutil.disk_usage(deployment.media_directory).total))
    time.sleep(OUTAGE_SECONDS)
    filler_path.unlink()


def _start_after_outage(service):
    time.sleep(OUTAGE_SECONDS)
    service.start()


FAULTS = [
    restart_api_instances,
    kill_api_workers,
    kill_celery_pool_processes,
    kill_celery_worker,
    restart_postgresql,
    kill_postgresql,
    stop_redis,
    hang_redis,
    stop_smtp,
    hang_smtp,
    fill_media_disk,
]
