"""The keep-alive message of systemd's WatchdogSec, as described in sd_notify(3)."""

import os
import socket
from contextlib import suppress


def notify_watchdog() -> None:
    """Tell systemd that polling is alive. Does nothing outside systemd."""
    address = os.environ.get("NOTIFY_SOCKET")
    if not address:
        return
    if address.startswith("@"):
        address = "\0" + address[1:]
    with socket.socket(socket.AF_UNIX, socket.SOCK_DGRAM) as connection, suppress(OSError):
        connection.sendto(b"WATCHDOG=1", socket.MSG_DONTWAIT, address)
