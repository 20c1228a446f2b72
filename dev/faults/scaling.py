"""Checks that no state is local to one process."""

import json
import re
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from django.conf import settings
from websockets.sync.client import connect

from common.throttling import get_current_window
from dev.faults.audit import audit_recovery, check_equal
from dev.stack.client import ApiClient
from dev.stack.deployment import WORKER_COUNT, Deployment
from dev.stack.processes import wait_until
from entries.models import DrawingJob, Usage

PARALLEL_UPLOAD_COUNT = 10


def draw_in_parallel(deployment: Deployment) -> str:
    client = ApiClient(deployment)
    entry_ids = [client.start_drawing() for _ in range(4 * WORKER_COUNT)]
    running_jobs = DrawingJob.objects.filter(status=DrawingJob.Status.RUNNING)
    wait_until(
        lambda: running_jobs.count() == WORKER_COUNT, "every worker draws", interval_seconds=0.01
    )
    return audit_recovery(deployment, client, entry_ids)


def race_for_last_entry(deployment: Deployment) -> str:
    client = ApiClient(deployment)
    entry_limit = client.get_json("/me")["entry_limit"]
    assert client.user.period_start is not None
    usage = Usage.objects.create(
        user=client.user, period_start=client.user.period_start, entries_used=entry_limit - 1
    )
    requests = [client.build_upload(str(uuid4())) for _ in range(PARALLEL_UPLOAD_COUNT)]
    with ThreadPoolExecutor(PARALLEL_UPLOAD_COUNT) as executor:
        responses = list(executor.map(client.http.send, requests))
    accepted_ids = [response.json()["id"] for response in responses if response.is_success]
    check_equal("Accepted uploads", len(accepted_ids), 1)
    client.wait_for_entry(accepted_ids[0])
    usage.refresh_from_db()
    check_equal("Charge count", usage.entries_used, entry_limit)
    return f"1 of {PARALLEL_UPLOAD_COUNT} parallel uploads to two API processes accepted"


def receive_live_event(deployment: Deployment) -> str:
    client = ApiClient(deployment)
    socket_origin = deployment.api_origins[-1].replace("http", "ws", 1)
    with connect(f"{socket_origin}/api/v1/live") as socket:
        socket.send(json.dumps({"token": client.access_token}))
        socket.recv(timeout=30)
        entry_id = client.start_drawing()
        event_ids = [json.loads(socket.recv(timeout=90))["id"] for _ in range(2)]
    check_equal("Event ids", event_ids, [entry_id, entry_id])
    return "a socket received the events of the other API process and of a worker"


def reset_password_by_mail(deployment: Deployment) -> str:
    client = ApiClient(deployment)
    address = {"email": client.user.email}
    client.send_request("POST", "/auth/reset-code", json=address).raise_for_status()
    (message,) = wait_until(lambda: deployment.mailbox.messages, "the reset mail arrives")
    (code,) = re.findall(r"code is (\w+)", message.get_content())
    body = {**address, "code": code, "new_password": "a new long password"}
    client.send_request("POST", "/auth/reset-password", json=body).raise_for_status()
    return "password reset with the code that the SMTP server received"


def exceed_rate_limit(deployment: Deployment) -> str:
    client = ApiClient(deployment)
    attempt_limit, _ = settings.RATE_LIMITS["invite_failure"]
    wait_until(
        lambda: get_current_window("invite_failure", client.user.id)[1] > 30,
        "the rate limit's window has 30 s left",
    )
    status_codes = [
        client.send_request("POST", "/invites/ABCD2345/accept").status_code
        for _ in range(attempt_limit + 1)
    ]
    check_equal("Status codes", status_codes, [404] * attempt_limit + [429])
    return f"invite guess {attempt_limit + 1} refused, counted across two API processes"
