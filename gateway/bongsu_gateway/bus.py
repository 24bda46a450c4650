"""The Modbus connection, shared by polling and the reset output."""

import asyncio
import math
import socket
import struct
import time
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from pymodbus.client import AsyncModbusSerialClient, AsyncModbusTcpClient
from pymodbus.exceptions import ModbusException
from pymodbus.pdu import ModbusPdu, PDUexception

from bongsu_gateway.config import RtuConfig, TcpConfig, WriteConfig
from bongsu_gateway.signals import BIT_TABLES, Block


class BusError(Exception):
    """A request failed. A failed write may still have been applied."""


class NoResponseError(BusError):
    """The connection failed, or the device did not answer within the timeout."""


class DeadlineExceededError(Exception):
    """The request was not sent, because its deadline had passed."""


def create_client(config: TcpConfig | RtuConfig) -> AsyncModbusTcpClient | AsyncModbusSerialClient:
    # retries=0: resending a write whose response was lost would pulse the reset output twice.
    if isinstance(config, TcpConfig):
        return AsyncModbusTcpClient(
            config.host, port=config.port, timeout=config.timeout_sec, retries=0, reconnect_delay=0
        )
    return AsyncModbusSerialClient(
        config.serial_port,
        baudrate=config.baud_rate,
        parity=config.parity,
        stopbits=config.stop_bits,
        timeout=config.timeout_sec,
        retries=0,
        reconnect_delay=0,
    )


@asynccontextmanager
async def preserve_cancellation() -> AsyncIterator[None]:
    """Re-raise a cancellation that the body swallowed.

    pymodbus uses asyncio.wait_for, which on Python 3.11 drops one that coincides with a response.
    """
    task = asyncio.current_task()
    assert task
    cancel_count = task.cancelling()
    try:
        yield
    finally:
        if task.cancelling() > cancel_count:
            raise asyncio.CancelledError


class Bus:
    """Sends one request at a time, and reconnects on demand."""

    def __init__(self, config: TcpConfig | RtuConfig) -> None:
        self._default_device_id = config.device_id
        self._endpoint = (
            f"{config.host}:{config.port}" if isinstance(config, TcpConfig) else config.serial_port
        )
        self._client = create_client(config)
        self._lock = asyncio.Lock()

    def close(self) -> None:
        self._client.close()

    async def read_block(self, block: Block) -> list[int]:
        device_id, table, address = block.start
        read = {
            "coil": self._client.read_coils,
            "discrete_input": self._client.read_discrete_inputs,
            "holding_register": self._client.read_holding_registers,
            "input_register": self._client.read_input_registers,
        }[table]
        response = await self._send_request(
            lambda: read(address, count=block.count, device_id=device_id)
        )
        if table in BIT_TABLES:
            values = [int(bit) for bit in response.bits]
            expected_count = math.ceil(block.count / 8) * 8
        else:
            values = list(response.registers)
            expected_count = block.count
        if len(values) != expected_count:
            raise BusError(f"expected {expected_count} values, got {len(values)}")
        return values[: block.count]

    async def write_value(self, write: WriteConfig, *, deadline: float = math.inf) -> None:
        """Send `write` once, unless the monotonic time `deadline` passes first."""
        device_id = write.device_id or self._default_device_id

        def send_write() -> Awaitable[ModbusPdu]:
            if write.table == "coil":
                return self._client.write_coil(
                    write.address, bool(write.value), device_id=device_id
                )
            return self._client.write_register(write.address, write.value, device_id=device_id)

        await self._send_request(send_write, deadline)

    async def _send_request(
        self, send: Callable[[], Awaitable[ModbusPdu]], deadline: float = math.inf
    ) -> ModbusPdu:
        async with self._lock, preserve_cancellation():
            try:
                if not self._client.connected:
                    await self._open_connection()
                # Checked last, because waiting for the lock and connecting both take time.
                if time.monotonic() >= deadline:
                    raise DeadlineExceededError
                response = await send()
            except (ModbusException, OSError) as error:
                self._client.close()
                raise NoResponseError(f"no response on {self._endpoint}") from error
        if isinstance(response, PDUexception):
            raise BusError(f"Modbus exception code {response.exception_code}")
        return response

    async def _open_connection(self) -> None:
        if not await self._client.connect() or not (transport := self._client.ctx.transport):
            raise NoResponseError(f"cannot open {self._endpoint}")
        if isinstance(self._client, AsyncModbusTcpClient):
            # A zero linger time discards unsent data on close. Otherwise the kernel would keep
            # retransmitting a timed-out write, and activate the output after it was released.
            transport.get_extra_info("socket").setsockopt(
                socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0)
            )
