"""Seeded random walks through the real API, checking the reset invariants after every step."""

import random
from datetime import datetime, timedelta

import pytest

STEP_COUNT = 80
ALLOWED_TRANSITIONS = {
    ("active", "confirmed"),
    ("active", "cleared"),
    ("confirmed", "cleared"),
    ("confirmed", "reset"),
    ("cleared", "reset"),
    ("pending", "sent"),
    ("pending", "failed"),
    ("sent", "succeeded"),
    ("sent", "failed"),
}


class RandomWalk:
    def __init__(self, seed, gateway, phone, clock):
        self.random = random.Random(seed)
        self.gateway = gateway
        self.phone = phone
        self.clock = clock
        self.open_alarms = []
        self.commands = {}
        self.confirmed_ids_by_command = {}
        self.handed_out_commands = []
        self.expected_reset_ids = set()
        self.states = {}

    async def run_step(self):
        weights = {
            self.report_zone: 3,
            self.confirm_alarm: 5,
            self.correct_alarm: 1,
            self.request_reset: 5,
            self.poll_commands: 4,
            self.report_result: 2,
            self.advance_clock: 1,
        }
        [action] = self.random.choices(list(weights), weights.values())
        # Distinct times keep the order of the alarms, and so the walk, reproducible.
        self.clock.advance(milliseconds=1)
        await action()
        self.open_alarms = await self.phone.list_open_alarms()
        await self.check_invariants()

    async def report_zone(self):
        state = self.random.choice(["alarm", "alarm", "alarm", "normal", "fault", "disabled"])
        await self.gateway.report_zone(self.random.choice([1, 2]), state)

    async def confirm_alarm(self):
        if alarms := [alarm for alarm in self.open_alarms if alarm["status"] == "active"]:
            outcome = self.random.choice(["real_fire", "nonfire_fault", "nonfire_other"])
            await self.phone.confirm_alarm(self.random.choice(alarms), outcome)

    async def correct_alarm(self):
        if self.open_alarms:
            alarm = self.random.choice(self.open_alarms)
            if (await self.phone.correct_alarm(alarm)).is_success:
                for confirmed_ids in self.confirmed_ids_by_command.values():
                    confirmed_ids.discard(alarm["id"])

    async def request_reset(self):
        if not self.open_alarms:
            return
        response = await self.phone.request_reset(
            self.random.choice(self.open_alarms), fireExtinguished=self.random.random() < 0.5
        )
        if response.is_success:
            command = response.json()
            self.commands[command["id"]] = command
            self.confirmed_ids_by_command[command["id"]] = {
                alarm["id"] for alarm in self.open_alarms if alarm["status"] == "confirmed"
            }

    async def poll_commands(self):
        for item in await self.gateway.poll_commands():
            command = self.commands[item["id"]]
            assert command not in self.handed_out_commands
            self.handed_out_commands.append(command)

            age = self.clock.now() - datetime.fromisoformat(command["requestedAt"])
            assert age < timedelta(seconds=30)
            fire_ids = {alarm["id"] for alarm in self.open_alarms if alarm["type"] == "fire"}
            assert fire_ids <= self.confirmed_ids_by_command[command["id"]]
            if any(alarm["outcome"] == "real_fire" for alarm in self.open_alarms):
                assert command["fireExtinguished"]

    async def report_result(self):
        if self.handed_out_commands:
            command = self.random.choice(self.handed_out_commands[-2:])
            succeeded = self.random.random() < 0.7
            await self.gateway.report_result(command, succeeded=succeeded)
            if succeeded:
                self.expected_reset_ids |= self.confirmed_ids_by_command[command["id"]]

    async def advance_clock(self):
        self.clock.advance(seconds=self.random.choice([10, 30]))
        await self.gateway.report()

    async def check_invariants(self):
        states = {alarm["id"]: alarm["status"] for alarm in await self.phone.list_alarms()}
        for command in list(self.commands.values())[-3:]:
            states[command["id"]], _ = await self.phone.get_command_state(command)

        assert {key for key, state in states.items() if state == "reset"} == self.expected_reset_ids
        assert sum(state in ("pending", "sent") for state in states.values()) <= 1
        for key, state in states.items():
            previous_state = self.states.get(key, state)
            assert previous_state == state or (previous_state, state) in ALLOWED_TRANSITIONS
        self.states = states


@pytest.mark.parametrize("seed", range(5))
async def test_no_sequence_resets_an_alarm_that_the_requester_did_not_see(
    gateway, phone, clock, seed
):
    walk = RandomWalk(seed, gateway, phone, clock)

    for _ in range(STEP_COUNT):
        await walk.run_step()

    assert walk.handed_out_commands
