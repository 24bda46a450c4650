"""The command line of `npm run dev` and `npm run dev:fake-server`: where each service listens."""

import argparse
from dataclasses import dataclass

from dev.stack.network import LOOPBACK_HOST, require_free_port, reserve_port

DEFAULT_PORTS = {"api": 8000, "metro": 8081, "preview": 8082, "mail": 8025, "gateway": 8090}


@dataclass(frozen=True)
class Addresses:
    host: str
    ports: dict[str, int]

    def get_url(self, service: str) -> str:
        host = LOOPBACK_HOST if self.host == "0.0.0.0" else self.host
        return f"http://{host}:{self.ports[service]}"

    def get_stream_url(self) -> str:
        return f"{self.get_url('gateway')}/stream"

    def list_preview_origins(self) -> list[str]:
        return [self.get_url("preview"), f"http://localhost:{self.ports['preview']}"]


def parse_addresses(program_name: str, description: str | None) -> Addresses:
    """Read the command line, and check that each address is free."""
    parser = argparse.ArgumentParser(prog=f"{program_name} --", description=description)
    parser.add_argument(
        "--host",
        default=LOOPBACK_HOST,
        help="the address to listen on; pass this machine's LAN address for a phone on Wi-Fi "
        "(default: %(default)s)",
    )
    for service, port in DEFAULT_PORTS.items():
        parser.add_argument(f"--{service}-port", type=int, default=port, help=f"default: {port}")
    arguments = parser.parse_args()
    ports = {service: getattr(arguments, f"{service}_port") for service in DEFAULT_PORTS}
    for service, port in ports.items():
        require_free_port(arguments.host, port, f"--{service}-port")
    return Addresses(arguments.host, ports)


def find_free_addresses() -> Addresses:
    return Addresses(LOOPBACK_HOST, {service: reserve_port() for service in DEFAULT_PORTS})
