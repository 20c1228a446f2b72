"""Oversized bodies and decompression bombs, sent to API processes under a memory cap."""

import re
import struct
import time
import zlib
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import httpx
import psutil
from PIL import Image

from dev.faults.audit import check_equal, check_files
from dev.stack.client import ApiClient
from dev.stack.deployment import Deployment

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 1536 * MEBIBYTE
PARALLEL_UPLOAD_COUNT = 6


def build_blank_png(side: int) -> bytes:
    """Return a valid 1-bit PNG of side x side pixels, without allocating them."""

    def build_chunk(content: bytes) -> bytes:
        length, checksum = len(content) - 4, zlib.crc32(content)
        return struct.pack(">I", length) + content + struct.pack(">I", checksum)

    header = b"IHDR" + struct.pack(">IIBBBBB", side, side, 1, 0, 0, 0, 0)
    pixels = b"IDAT" + zlib.compress(bytes((side // 8 + 1) * side))
    return b"\x89PNG\r\n\x1a\n" + b"".join(map(build_chunk, (header, pixels, b"IEND")))


def build_progressive_jpeg(side: int) -> bytes:
    """Return a tiny progressive JPEG whose header declares side x side pixels.

    Unlike a baseline JPEG, it needs memory for every pixel even when decoded at reduced size.
    """
    buffer = BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "JPEG", progressive=True, subsampling=0)
    content = bytearray(buffer.getvalue())
    struct.pack_into(">HH", content, content.index(b"\xff\xc2") + 5, side, side)
    return bytes(content)


def build_transparent_png(side: int) -> bytes:
    buffer = BytesIO()
    Image.new("RGBA", (side, side), (200, 80, 40, 128)).save(buffer, "PNG", compress_level=1)
    return buffer.getvalue()


def generate_chunks() -> Iterator[bytes]:
    yield from (bytes(MEBIBYTE) for _ in range(30))


def get_peak_memory_bytes(deployment: Deployment) -> int:
    statuses = [Path(f"/proc/{api.process.pid}/status").read_text() for api in deployment.apis]
    return 1024 * max(map(int, re.findall(r"VmHWM:\s+(\d+)", "".join(statuses))))


def send_parallel_uploads(client: ApiClient, photo: bytes) -> list[httpx.Response]:
    requests = [client.build_upload(str(uuid4()), photo) for _ in range(PARALLEL_UPLOAD_COUNT)]
    with ThreadPoolExecutor(PARALLEL_UPLOAD_COUNT) as executor:
        return list(executor.map(client.http.send, requests))


def cap_api_memory(deployment: Deployment) -> None:
    for api in deployment.apis:
        psutil.Process(api.process.pid).rlimit(psutil.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)


def send_oversized_input(deployment: Deployment) -> str:
    client = ApiClient(deployment)
    cap_api_memory(deployment)
    cases = [
        ("photo_too_large", client.build_upload(str(uuid4()), bytes(30 * MEBIBYTE))),
        ("body_too_large", client.build_request("PATCH", "/me", content=bytes(MEBIBYTE))),
        ("length_required", client.build_request("POST", "/entries", content=generate_chunks())),
        *(
            ("photo_too_many_pixels", client.build_upload(str(uuid4()), photo))
            for photo in (
                build_blank_png(6_000),
                build_blank_png(30_000),
                build_progressive_jpeg(60_000),
            )
        ),
    ]
    durations = []
    for expected_code, request in cases:
        start_time = time.perf_counter()
        check_equal("Error code", client.http.send(request).json().get("code"), expected_code)
        durations.append(time.perf_counter() - start_time)
    check_equal("Entry count", client.user.entries.count(), 0)
    check_files()
    return f"{len(cases)} bodies refused, the slowest in {max(durations) * 1000:.0f} ms"


def send_largest_photos(deployment: Deployment) -> str:
    """Upload, all at once, the accepted photos that take the most memory to decode."""
    client = ApiClient(deployment)
    cap_api_memory(deployment)
    for photo in (build_transparent_png(5_000), build_progressive_jpeg(10_400)):
        for response in send_parallel_uploads(client, photo):
            client.wait_for_entry(response.raise_for_status().json()["id"])
    peak_mebibytes = get_peak_memory_bytes(deployment) // MEBIBYTE
    return f"{2 * PARALLEL_UPLOAD_COUNT} photos accepted, peak memory {peak_mebibytes} MiB"
