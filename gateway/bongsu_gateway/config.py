"""The schema of the gateway's TOML file."""

import tomllib
from collections import Counter
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
    field_validator,
    model_validator,
)

from bongsu_gateway.signals import BIT_TABLES, Signal, SignalName, Table, Zone

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")
MAX_ADDRESS = 0xFFFF

Address = Annotated[int, Field(ge=0, le=MAX_ADDRESS)]
# Device 0 is the broadcast address: a write to it would reach every module on the line.
DeviceId = Annotated[int, Field(ge=1, le=255)]


class ConfigError(Exception):
    """The configuration file is unreadable or invalid."""


class Section(BaseModel):
    # A misspelt key, such as active_lo, would otherwise invert a signal without notice.
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)


class ServerConfig(Section):
    url: HttpUrl
    key: str = Field(pattern=r"^[!-~]+$", repr=False)

    @field_validator("url")
    @classmethod
    def require_tls(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("url must start with https://")
        return url


class BusConfig(Section):
    device_id: DeviceId = 1
    timeout_sec: float = Field(default=0.5, gt=0, le=3)


class TcpConfig(BusConfig):
    transport: Literal["tcp"]
    host: str = Field(min_length=1)
    port: int = Field(default=502, ge=1, le=65535)


class RtuConfig(BusConfig):
    transport: Literal["rtu"]
    serial_port: str = Field(min_length=1)
    baud_rate: int = Field(default=9600, gt=0)
    parity: Literal["N", "E", "O"] = "N"
    stop_bits: Literal[1, 2] = 1


class SignalConfig(Section):
    table: Table
    address: Address
    bit: int | None = Field(default=None, ge=0, le=15)
    active_low: bool = False
    device_id: DeviceId | None = None
    stride_bits: int = Field(default=1, ge=0)

    @model_validator(mode="after")
    def check_bit(self) -> Self:
        if self.table in BIT_TABLES and self.bit is not None:
            raise ValueError(f"bit does not apply to table {self.table}")
        if self.table not in BIT_TABLES and self.bit is None:
            raise ValueError(f"bit is required for table {self.table}")
        return self

    def build_signal(self, default_device_id: int, zone_index: int = 0) -> Signal:
        """Return the signal of the zone at `zone_index` within a zone range."""
        width = 1 if self.table in BIT_TABLES else 16
        address_offset, bit = divmod((self.bit or 0) + zone_index * self.stride_bits, width)
        address = self.address + address_offset
        if address > MAX_ADDRESS:
            raise ValueError(f"the range from address {self.address} exceeds {MAX_ADDRESS}")
        device_id = self.device_id or default_device_id
        return Signal(device_id, self.table, address, bit, self.active_low)


class ZoneRangeConfig(Section):
    number: int = Field(ge=1, le=990_000)
    count: int = Field(default=1, ge=1, le=10_000)
    alarm: SignalConfig
    fault: SignalConfig | None = None
    disabled: SignalConfig | None = None

    def build_zones(self, default_device_id: int) -> list[Zone]:
        configs: dict[SignalName, SignalConfig | None] = {
            "alarm": self.alarm,
            "fault": self.fault,
            "disabled": self.disabled,
        }
        return [
            Zone(
                number=self.number + index,
                signals={
                    name: config.build_signal(default_device_id, index)
                    for name, config in configs.items()
                    if config
                },
            )
            for index in range(self.count)
        ]


class PanelConfig(Section):
    healthy: SignalConfig | None = None


class WriteConfig(Section):
    table: Literal["coil", "holding_register"]
    address: Address
    value: int = Field(ge=0, le=0xFFFF)
    device_id: DeviceId | None = None

    @model_validator(mode="after")
    def check_coil_value(self) -> Self:
        if self.table == "coil" and self.value > 1:
            raise ValueError(f"value must be 0 or 1 for a coil, got {self.value}")
        return self


class ResetConfig(Section):
    activate: WriteConfig
    release: WriteConfig | None = None
    self_timed: bool = False
    pulse_sec: float = Field(default=1, ge=0.1, le=10)
    clear_timeout_sec: float = Field(default=5, gt=0, le=15)

    @model_validator(mode="after")
    def check_release(self) -> Self:
        if self.release is None:
            if not self.self_timed:
                raise ValueError("release is required unless self_timed is true")
            return self
        # The release write runs at every start-up, where it must not reset the panel.
        if self.release == self.activate:
            raise ValueError("release must differ from activate")
        if self.release.device_id != self.activate.device_id:
            raise ValueError("release and activate must have the same device_id")
        activate, release = self.activate, self.release
        is_same_output = (release.table, release.address) == (activate.table, activate.address)
        if not is_same_output and not self.self_timed:
            raise ValueError("release and activate must have the same table and address")
        return self


class CameraConfig(Section):
    rtsp_url: str = Field(pattern=r"^rtsps?://\S+$", repr=False)


class Config(Section):
    database_file: Path = Path("/var/lib/bongsu-gateway/gateway.sqlite3")
    server: ServerConfig
    modbus: TcpConfig | RtuConfig = Field(discriminator="transport")
    panel: PanelConfig = PanelConfig()
    zones: list[ZoneRangeConfig] = Field(min_length=1)
    reset: ResetConfig | None = None
    camera: CameraConfig | None = None

    def build_zone_ranges(self) -> list[list[Zone]]:
        return [zone_range.build_zones(self.modbus.device_id) for zone_range in self.zones]

    @model_validator(mode="after")
    def check_overlaps(self) -> Self:
        """Reject the copy-and-paste errors that would leave a zone unmonitored."""
        zones = [zone for zone_range in self.build_zone_ranges() for zone in zone_range]
        number_counts = Counter(zone.number for zone in zones)
        signal_counts = Counter(signal for zone in zones for signal in zone.signals.values())
        for zone in zones:
            if number_counts[zone.number] > 1:
                raise ValueError(f"zone {zone.number} is defined more than once")
            if signal_counts[zone.signals["alarm"]] > 1:
                raise ValueError(
                    f"the alarm input of zone {zone.number} ({zone.signals['alarm']}) "
                    "is also mapped to another signal"
                )
        return self


def load_config(path: Path) -> Config:
    try:
        return Config.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        problems = [
            f"{format_location(problem['loc'])}: {problem['msg'].removeprefix('Value error, ')}"
            for problem in error.errors()
        ]
        raise ConfigError("\n  ".join([f"{path} is invalid:", *problems])) from None
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise ConfigError(f"cannot read {path}: {error}") from None


def format_location(location: tuple[int | str, ...]) -> str:
    """Format a key path, counting [[zones]] entries from 1."""
    parts = [f"[{part + 1}]" if isinstance(part, int) else f".{part}" for part in location]
    return "".join(parts).removeprefix(".") or "zones"
