"""`npm run faults [-- NAME ...]`: injects faults into a private deployment and audits each."""

import argparse
import json
import sys
import time
from collections.abc import Callable

from dev.stack.deployment import Deployment, run_deployment

LOG_TAIL_LINE_COUNT = 3


def get_scenarios() -> list[Callable[[Deployment], str]]:
    # These modules import models, which needs the django.setup() of run_deployment().
    from dev.faults import backup, outages, oversized_input, scaling

    return [
        scaling.draw_in_parallel,
        scaling.race_for_last_entry,
        scaling.receive_live_event,
        scaling.reset_password_by_mail,
        scaling.exceed_rate_limit,
        outages.kill_worker_children,
        outages.kill_worker_host,
        outages.restart_redis,
        outages.restart_postgres,
        outages.restart_storage,
        outages.drop_reply,
        oversized_input.send_oversized_input,
        oversized_input.send_largest_photos,
        backup.restore_backup,
        inspect_logs,
    ]


def inspect_logs(deployment: Deployment) -> str:
    logs = deployment.read_application_logs()
    for private_text in ("@crayday.test", "ABCD2345", "Bearer "):
        if private_text in logs:
            raise RuntimeError(f"The logs contain {private_text!r}")
    records = [json.loads(line) for line in logs.splitlines() if line.startswith("{")]
    return f"{len(records)} JSON records, without an email address, invite code or token"


def print_log_tails(deployment: Deployment) -> None:
    for service in deployment.application_services:
        lines = service.log_path.read_text().splitlines()
        error_lines = [line for line in lines if '"level": "INFO"' not in line]
        print(service.log_path.name, *error_lines[-LOG_TAIL_LINE_COUNT:], sep="\n")


def run_scenarios(names: list[str]) -> None:
    with run_deployment() as deployment:
        scenarios = {scenario.__name__: scenario for scenario in get_scenarios()}
        if unknown_names := set(names) - set(scenarios):
            sys.exit(f"Unknown: {', '.join(unknown_names)}. Choose from: {', '.join(scenarios)}")
        for name in names or scenarios:
            start_time = time.monotonic()
            try:
                summary = scenarios[name](deployment)
            except Exception:
                print(f"FAIL {name}")
                print_log_tails(deployment)
                raise
            print(f"ok {name:24} {time.monotonic() - start_time:5.1f} s  {summary}", flush=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("names", nargs="*", help="scenarios to run (default: all)")
    run_scenarios(parser.parse_args().names)
