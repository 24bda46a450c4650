"""A passing fault injection run means something only if each count can rise above 0."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from dev.fault_injection.ledger import Ledger, ResetRun, StoredAlarm

ALARM = StoredAlarm(uuid4(), uuid4(), is_confirmed=False, is_mailed=True)
REQUESTED_AT = datetime(2027, 1, 9, tzinfo=UTC)
RESET_RUN = ResetRun(uuid4(), REQUESTED_AT + timedelta(seconds=29))


def find_violations(*, alarms=(ALARM,), is_pushed=True, reset_runs=(RESET_RUN,)):
    ledger = Ledger({ALARM.event_id}, {alarm.id for alarm in alarms if is_pushed}, list(reset_runs))
    counts = ledger.count_violations(alarms, {RESET_RUN.command_id: REQUESTED_AT})
    return {name: count for name, count in counts.items() if count}


def test_a_correct_run_has_no_violation():
    assert find_violations() == {}


def test_an_acknowledged_event_without_an_alarm_is_lost():
    assert find_violations(alarms=[]) == {"Acknowledged alarms lost": 1}


def test_a_second_alarm_for_one_event_is_a_duplicate():
    assert find_violations(alarms=[ALARM, ALARM._replace(id=uuid4())]) == {"Alarms duplicated": 1}


def test_an_alarm_without_a_push_is_counted():
    assert find_violations(is_pushed=False) == {"Pushes never delivered": 1}


def test_an_unconfirmed_fire_without_a_mail_is_counted():
    alarm = ALARM._replace(is_mailed=False)

    assert find_violations(alarms=[alarm]) == {"Unconfirmed fires never mailed": 1}


def test_a_command_that_is_handed_out_again_is_counted():
    assert find_violations(reset_runs=[RESET_RUN, RESET_RUN]) == {"Resets run twice": 1}


def test_a_command_that_is_handed_out_after_30_seconds_is_late():
    run = RESET_RUN._replace(run_at=REQUESTED_AT + timedelta(seconds=31))

    assert find_violations(reset_runs=[run]) == {"Resets run late": 1}
