"""Properties of the alarm state machine over generated event sequences."""

from datetime import UTC, datetime
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from bongsu.alarms.schemas import AlarmSite
from bongsu.receivers.models import ZoneState
from bongsu.receivers.reports import ZoneStateEvent
from bongsu.receivers.transitions import Panel, compute_changes

NOW = datetime(2027, 1, 9, tzinfo=UTC)
ZONE_NUMBERS = (1, 2, 3)
EMPTY_PANEL = Panel(
    receiver_id=UUID(int=1),
    site=AlarmSite(id=UUID(int=2), name="Site", address_text="", time_zone="UTC"),
    zones=[],
    open_alarms=[],
)
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)


def build_events(readings):
    return [
        ZoneStateEvent(id=UUID(int=index), type="zone_state", zone_number=number, state=state)
        for index, (number, state) in enumerate(readings)
    ]


event_lists = st.lists(
    st.tuples(st.sampled_from(ZONE_NUMBERS), st.sampled_from(ZoneState)), max_size=40
).map(build_events)


def apply_events(panel, events):
    """Return the panel that the database would hold afterwards."""
    changes = compute_changes(panel, events, NOW)
    zones = {zone.id: zone for zone in [*panel.zones, *changes.zones]}
    changed_alarms = [change.alarm for change in changes.alarms]
    alarms = {alarm.id: alarm for alarm in [*panel.open_alarms, *changed_alarms]}
    open_alarms = [alarm for alarm in alarms.values() if alarm.closed_at is None]
    return panel.model_copy(update={"zones": list(zones.values()), "open_alarms": open_alarms})


@seeded
@given(event_lists)
def test_zone_has_one_open_fire_exactly_when_it_alarmed_since_its_last_normal(events):
    panel = apply_events(EMPTY_PANEL, events)

    decisive_states = {
        event.zone_number: event.state for event in events if event.state in ("alarm", "normal")
    }
    expected_numbers = [number for number in ZONE_NUMBERS if decisive_states.get(number) == "alarm"]
    fires = [alarm for alarm in panel.open_alarms if alarm.type == "fire"]
    assert sorted(fire.zone.number for fire in fires) == expected_numbers


@seeded
@given(event_lists, st.integers(0, 40))
def test_splitting_a_report_does_not_change_the_result(events, split_index):
    intermediate_panel = apply_events(EMPTY_PANEL, events[:split_index])

    panel = apply_events(intermediate_panel, events[split_index:])

    assert panel == apply_events(EMPTY_PANEL, events)


@seeded
@given(event_lists)
def test_reporting_the_current_states_changes_nothing(events):
    panel = apply_events(EMPTY_PANEL, events)

    startup_events = build_events((zone.number, zone.state) for zone in panel.zones)
    changes = compute_changes(panel, startup_events, NOW)

    assert (changes.zones, changes.alarms) == ([], [])
