"""Faults that strike while drawings are running and queued."""

import http.client
from uuid import uuid4

import psutil

from dev.faults.audit import audit_recovery, check_equal
from dev.stack.client import ApiClient
from dev.stack.deployment import WORKER_COUNT, Deployment
from dev.stack.processes import Service, wait_until
from entries.models import DrawingJob, Entry

# One job for each worker, and as many again in the queue.
BACKLOG_SIZE = 2 * WORKER_COUNT


def start_backlog(client: ApiClient) -> list[str]:
    """Upload BACKLOG_SIZE photos, and return their entry ids while a job is being drawn."""
    entry_ids = [client.start_drawing() for _ in range(BACKLOG_SIZE)]
    drawing_jobs = DrawingJob.objects.filter_active().filter(stage="analyzing")
    wait_until(drawing_jobs.exists, "a job is being drawn", interval_seconds=0.01)
    return entry_ids


def kill_worker_children(deployment: Deployment) -> str:
    """Kill the drawing processes, as the out-of-memory killer would. Celery replaces them."""
    client = ApiClient(deployment)
    entry_ids = start_backlog(client)
    for worker in deployment.workers:
        children = psutil.Process(worker.process.pid).children()
        max(children, key=lambda child: child.memory_info().rss).kill()
    return audit_recovery(deployment, client, entry_ids)


def kill_worker_host(deployment: Deployment) -> str:
    """Kill one whole worker. The other carries on alone."""
    client = ApiClient(deployment)
    entry_ids = start_backlog(client)
    deployment.workers[0].stop()
    summary = audit_recovery(deployment, client, entry_ids)
    deployment.workers[0].start()
    return summary


def interrupt_service(deployment: Deployment, service: Service) -> str:
    """Crash service under a backlog, upload during the outage, restart it and upload again."""
    client = ApiClient(deployment)
    entry_ids = start_backlog(client)
    refused_id = str(uuid4())
    service.stop()
    response = client.upload_photo(refused_id)
    check_equal("Error during the outage", response.json().get("code"), "service_unavailable")
    if service is not deployment.postgres:
        client.get_json("/entries")
    service.start()
    deployment.wait_until_ready()
    wait_until(lambda: client.upload_photo(refused_id).is_success, "the upload is accepted")
    return audit_recovery(deployment, client, [*entry_ids, refused_id])


def restart_redis(deployment: Deployment) -> str:
    return interrupt_service(deployment, deployment.redis)


def restart_postgres(deployment: Deployment) -> str:
    return interrupt_service(deployment, deployment.postgres)


def restart_storage(deployment: Deployment) -> str:
    return interrupt_service(deployment, deployment.storage)


def drop_reply(deployment: Deployment) -> str:
    """Hang up on an upload without reading its reply, then resend it to the other API process."""
    client = ApiClient(deployment)
    entry_id = str(uuid4())
    request = client.build_upload(entry_id)
    connection = http.client.HTTPConnection(request.url.host, request.url.port)
    connection.request("POST", request.url.path, request.read(), dict(request.headers))
    wait_until(Entry.objects.filter(id=entry_id).exists, "the upload is committed")
    connection.close()
    client.upload_photo(entry_id).raise_for_status()
    client.wait_for_entry(entry_id)
    return audit_recovery(deployment, client, [entry_id])
