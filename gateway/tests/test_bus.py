import asyncio
import struct
from contextlib import asynccontextmanager, closing

import pytest

from bongsu_gateway.bus import Bus, BusError, NoResponseError
from bongsu_gateway.config import TcpConfig, WriteConfig
from bongsu_gateway.signals import Block, Location


@asynccontextmanager
async def open_bus(handle_connection):
    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        config = TcpConfig(transport="tcp", host="127.0.0.1", port=port, timeout_sec=2)
        with closing(Bus(config)) as bus:
            yield bus


async def test_timed_out_write_aborts_the_connection():
    connections = asyncio.Queue()
    async with open_bus(lambda *streams: connections.put_nowait(streams)) as bus:
        with pytest.raises(NoResponseError):
            await bus.write_value(WriteConfig(table="coil", address=0, value=1))

        reader, writer = await connections.get()
        with closing(writer), pytest.raises(ConnectionResetError):
            await reader.read()


async def test_short_response_is_an_error():
    async def send_one_byte(reader, writer):
        with closing(writer):
            request = await reader.readexactly(12)
            writer.write(request[:4] + struct.pack(">HBBBB", 4, 1, 2, 1, 0))

    async with open_bus(send_one_byte) as bus:
        with pytest.raises(BusError, match="expected 16 values, got 8"):
            await bus.read_block(Block(Location(1, "discrete_input", 0), count=12))
