import pytest

from bongsu_gateway.signals import Location, Signal, Zone, plan_blocks


def create_signal(address, *, table="discrete_input", active_low=False):
    return Signal(device_id=1, table=table, address=address, bit=0, active_low=active_low)


def create_values(*levels):
    return {
        Location(1, "discrete_input", address): level
        for address, level in enumerate(levels)
        if level is not None
    }


def plan_requests(table, *spans):
    blocks = plan_blocks(
        (create_signal(first, table=table), create_signal(last, table=table))
        for first, last in spans
    )
    return [(block.start.address, block.count) for block in blocks]


@pytest.mark.parametrize(
    ("alarm", "fault", "disabled", "expected"),
    [
        (0, 0, 0, "normal"),
        (1, 1, 1, "alarm"),
        (0, 1, 1, "fault"),
        (0, 0, 1, "disabled"),
        (1, None, None, "alarm"),
        (None, 0, 0, None),
        (None, 1, 0, None),
        (0, 0, None, None),
    ],
)
def test_zone_state_is_the_most_urgent_known_signal(alarm, fault, disabled, expected):
    signals = {"alarm": create_signal(0), "fault": create_signal(1), "disabled": create_signal(2)}

    assert Zone(1, signals).decode_state(create_values(alarm, fault, disabled)) == expected


@pytest.mark.parametrize(("level", "expected"), [(0, True), (1, False), (None, None)])
def test_active_low_inverts_only_a_known_level(level, expected):
    assert create_signal(0, active_low=True).is_active(create_values(level)) is expected


def test_adjacent_spans_share_a_request():
    assert plan_requests("coil", (0, 7), (8, 15), (4, 4)) == [(0, 16)]


def test_gap_between_spans_is_not_read():
    assert plan_requests("coil", (0, 7), (10, 11)) == [(0, 8), (10, 2)]


def test_long_span_is_split_at_the_modbus_limit():
    assert plan_requests("input_register", (100, 299)) == [(100, 125), (225, 75)]
