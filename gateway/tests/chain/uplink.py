import asyncio
from contextlib import closing, suppress


class Uplink:
    """A TCP proxy between the gateway and the API, which can lose traffic in either direction."""

    def __init__(self, api_port):
        self.drops_requests = False
        self.drops_responses = False
        self.drop_count = 0
        self._api_port = api_port

    async def start(self):
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", 0)
        self.url = f"http://127.0.0.1:{self._server.sockets[0].getsockname()[1]}"

    def close(self):
        self._server.close()

    async def _relay_connection(self, gateway_reader, gateway_writer):
        api_reader, api_writer = await asyncio.open_connection("127.0.0.1", self._api_port)
        await asyncio.gather(
            self._copy_stream(gateway_reader, api_writer, lambda: self.drops_requests),
            self._copy_stream(api_reader, gateway_writer, lambda: self.drops_responses),
        )

    async def _copy_stream(self, reader, writer, should_drop):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if should_drop():
                    self.drop_count += 1
                    return
                writer.write(chunk)
