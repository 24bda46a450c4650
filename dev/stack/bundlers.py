"""The processes that serve the app's JavaScript."""

from dev.stack.addresses import Addresses
from dev.stack.processes import ChildProcess


def build_preview_process(addresses: Addresses, *, is_static: bool = False) -> ChildProcess:
    command = ["node", "dev/web/serve.js", "--api-url", addresses.get_url("api")]
    command += ["--host", addresses.host, "--port", str(addresses.ports["preview"])]
    return ChildProcess(
        "preview",
        [*command, "--static"] if is_static else command,
        address=(addresses.host, addresses.ports["preview"]),
    )


def build_metro_process(addresses: Addresses) -> ChildProcess:
    command = ["npx", "react-native", "start"]
    command += ["--host", addresses.host, "--port", str(addresses.ports["metro"])]
    return ChildProcess("metro", command, address=(addresses.host, addresses.ports["metro"]))
