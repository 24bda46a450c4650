"""Runs ffmpeg as a child process, so that a stalled camera cannot block the event loop."""

import asyncio
import re
from asyncio.subprocess import DEVNULL, PIPE
from collections import deque
from contextlib import suppress

CAPTURE_TIMEOUT_SEC = 20.0
STALL_TIMEOUT_SEC = 20.0
INPUT_OPTIONS = ("-rtsp_transport", "tcp", "-timeout", "10000000", "-analyzeduration", "1000000")


class FfmpegError(Exception):
    """ffmpeg is missing, stalled or exited with an error."""


def redact_log(text: str) -> str:
    """Remove URLs, which hold credentials, and memory addresses, which differ on every run."""
    return re.sub(r" @ 0x\w+", "", re.sub(r"\w+://\S+", "<url>", text))


async def capture_jpeg(rtsp_url: str) -> bytes:
    """Return one frame of `rtsp_url`, at most 1920 pixels wide."""
    options = ["-frames:v", "1", "-vf", "scale='min(1920,iw)':-2", "-q:v", "4"]
    options += ["-c:v", "mjpeg", "-f", "image2pipe", "pipe:1"]
    image = await run_ffmpeg(rtsp_url, options, CAPTURE_TIMEOUT_SEC, keep_output=True)
    if not image:
        raise FfmpegError("the camera sent no frame")
    return image


async def relay_stream(rtsp_url: str, publish_url: str) -> None:
    """Copy the video of `rtsp_url`, without audio, to `publish_url` until either side ends."""
    options = ["-progress", "pipe:1", "-map", "0:v:0", "-c:v", "copy"]
    options += ["-f", "rtsp", "-rtsp_transport", "tcp", publish_url]
    await run_ffmpeg(rtsp_url, options, STALL_TIMEOUT_SEC, keep_output=False)


async def run_ffmpeg(
    rtsp_url: str, output_options: list[str], idle_timeout_sec: float, *, keep_output: bool
) -> bytes:
    """Run ffmpeg until it exits, or until its stdout is silent for `idle_timeout_sec`."""
    arguments = ["-loglevel", "error", *INPUT_OPTIONS, "-i", rtsp_url, *output_options]
    try:
        process = await asyncio.create_subprocess_exec(
            "ffmpeg", *arguments, stdin=DEVNULL, stdout=PIPE, stderr=PIPE
        )
    except OSError as error:
        raise FfmpegError(f"cannot start ffmpeg: {error}") from error
    assert process.stdout
    assert process.stderr
    log_task = asyncio.create_task(read_last_lines(process.stderr))
    output = bytearray()
    try:
        async with asyncio.timeout(idle_timeout_sec) as timeout:
            while chunk := await process.stdout.read(65536):
                timeout.reschedule(asyncio.get_running_loop().time() + idle_timeout_sec)
                if keep_output:
                    output += chunk
            await process.wait()
    except TimeoutError:
        raise FfmpegError(f"ffmpeg made no progress for {idle_timeout_sec:g} s") from None
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()
        log = await log_task
    if process.returncode != 0:
        raise FfmpegError(f"ffmpeg exited with code {process.returncode}: {redact_log(log)}")
    return bytes(output)


async def read_last_lines(stream: asyncio.StreamReader) -> str:
    lines: deque[str] = deque(maxlen=3)
    async for line in stream:
        lines.append(line.decode(errors="replace").strip())
    return " ".join(lines)
