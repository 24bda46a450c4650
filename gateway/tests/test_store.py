import resource
import sqlite3
from contextlib import closing, contextmanager

import pytest

from bongsu_gateway.events import create_reset_result, create_zone_event
from bongsu_gateway.store import Store, StoreError


@pytest.fixture
def path(tmp_path):
    return tmp_path / "gateway.sqlite3"


@contextmanager
def simulate_full_disk():
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (0, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


def test_unacknowledged_events_survive_a_restart_in_order(path):
    events = [create_zone_event(number, "alarm") for number in (3, 1, 2)]
    with closing(Store(path)) as store:
        store.append_events(events)
        store.remove_events(1)

    with closing(Store(path)) as store:
        assert store.get_events() == events[1:]


def test_command_cannot_be_claimed_again_after_a_restart(path):
    with closing(Store(path)) as store:
        store.claim_command("a")

    with closing(Store(path)) as store:
        assert not store.claim_command("a")


def test_result_finishes_its_command(path):
    with closing(Store(path)) as store:
        store.claim_command("a")
        store.claim_command("b")
        store.append_events([create_reset_result("a", None)])

        assert store.get_unfinished_command_ids() == ["b"]


def test_full_disk_does_not_drop_a_fire(path, caplog):
    event = create_zone_event(3, "alarm")
    with closing(Store(path)) as store:
        with simulate_full_disk():
            store.append_events([event])

        assert "sending from memory" in caplog.text
        assert store.get_events() == [event]


def test_full_disk_refuses_a_command(path):
    with closing(Store(path)) as store, pytest.raises(StoreError), simulate_full_disk():
        store.claim_command("a")


def test_second_instance_is_refused(path):
    with closing(Store(path)), pytest.raises(StoreError, match="locked"):
        Store(path)


def test_newer_schema_is_refused(path):
    with closing(sqlite3.connect(path)) as connection:
        connection.execute("PRAGMA user_version = 2")

    with pytest.raises(StoreError, match="schema version 2"):
        Store(path)
