"""A latching receiver behind a real pymodbus server."""

import asyncio
import socket

from pymodbus.constants import ExcCodes
from pymodbus.server import ModbusSerialServer, ModbusTcpServer
from pymodbus.simulator import DataType, SimData, SimDevice

from bongsu_gateway.monitor import CLEAR_READING_COUNT
from tests.polling import wait_until

READ_COILS, READ_DISCRETE_INPUTS, READ_HOLDING_REGISTERS, READ_INPUT_REGISTERS = 1, 2, 3, 4
HEALTHY_ADDRESS = 15

# Zones 1 to 3 are on device 1, with faults in one register. Zones 4 and 5 are on device 2.
ZONES_TOML = f"""
[panel]
healthy = {{ table = "discrete_input", address = {HEALTHY_ADDRESS} }}

[[zones]]
number = 1
count = 3
alarm = {{ table = "discrete_input", address = 1 }}
fault = {{ table = "input_register", address = 0, bit = 1 }}
disabled = {{ table = "holding_register", address = 0, bit = 1 }}

[[zones]]
number = 4
count = 2
alarm = {{ table = "coil", address = 4, device_id = 2 }}
"""


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


class SimulatedPanel:
    """Zone n is bit n of its table. Any write drives the reset output."""

    def __init__(self):
        self.port = find_free_port()
        self.alarms = set()
        self.faults = set()
        self.disabled = set()
        self.is_healthy = True
        self.failing_function_codes = set()
        self.poll_count = 0
        self.writes = []
        self.is_output_active = False
        self.is_release_failing = False
        self.activation_response_delay_sec = 0
        self.on_activate = self.alarms.clear
        self._server = None

    @property
    def pulse_count(self):
        return sum(1 for value in self.writes if value)

    async def start(self, serial_port=None):
        devices = [self._create_device(device_id) for device_id in (1, 2)]
        if serial_port:
            self._server = ModbusSerialServer(devices, port=serial_port, baudrate=9600)
        else:
            self._server = ModbusTcpServer(devices, address=("127.0.0.1", self.port))
        await self._server.serve_forever(background=True)

    async def stop(self):
        await self._server.shutdown()

    async def wait_for_polls(self, poll_count=CLEAR_READING_COUNT + 4):
        """By default, wait until the gateway must have queued any change made before the call."""
        expected_count = self.poll_count + poll_count
        await wait_until(lambda: self.poll_count >= expected_count)

    def _create_device(self, device_id):
        bits = [[SimData(0, values=[False] * 16, datatype=DataType.BITS)] for _ in range(2)]
        registers = [[SimData(0, count=16, datatype=DataType.REGISTERS)] for _ in range(2)]
        return SimDevice(device_id, simdata=(*bits, *registers), action=self._handle_request)

    async def _handle_request(self, function_code, _start, _address, _count, registers, values):
        if values:
            return await self._handle_write(int(values[0]))
        if function_code == READ_INPUT_REGISTERS:
            self.poll_count += 1
        if function_code in self.failing_function_codes:
            return ExcCodes.DEVICE_FAILURE
        active_bits = {
            READ_COILS: self.alarms,
            READ_DISCRETE_INPUTS: self.alarms | ({HEALTHY_ADDRESS} if self.is_healthy else set()),
            READ_HOLDING_REGISTERS: self.disabled,
            READ_INPUT_REGISTERS: self.faults,
        }
        if function_code in active_bits:
            registers[0] = sum(1 << bit for bit in active_bits[function_code])
        return None

    async def _handle_write(self, value):
        if not value and self.is_release_failing:
            return ExcCodes.DEVICE_FAILURE
        self.writes.append(value)
        self.is_output_active = bool(value)
        if value:
            self.on_activate()
            await asyncio.sleep(self.activation_response_delay_sec)
        return None
