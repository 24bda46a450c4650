"""What the clients observed, and its comparison with what the server stored."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

# Stated here rather than imported, so that a change of the server's value fails the run.
RESET_DEADLINE = timedelta(seconds=30)


class StoredAlarm(NamedTuple):
    id: UUID
    event_id: UUID | None
    is_confirmed: bool
    is_mailed: bool


class ResetRun(NamedTuple):
    command_id: UUID
    run_at: datetime


@dataclass
class Ledger:
    acknowledged_event_ids: set[UUID] = field(default_factory=set)
    pushed_notification_ids: set[UUID] = field(default_factory=set)
    reset_runs: list[ResetRun] = field(default_factory=list)

    def count_violations(
        self, alarms: Sequence[StoredAlarm], request_times_by_command_id: dict[UUID, datetime]
    ) -> dict[str, int]:
        stored_event_ids = {alarm.event_id for alarm in alarms}
        run_counts = Counter(run.command_id for run in self.reset_runs)
        return {
            "Acknowledged alarms lost": len(self.acknowledged_event_ids - stored_event_ids),
            "Alarms duplicated": len(alarms) - len(stored_event_ids),
            "Pushes never delivered": sum(
                alarm.id not in self.pushed_notification_ids for alarm in alarms
            ),
            "Unconfirmed fires never mailed": sum(
                not (alarm.is_confirmed or alarm.is_mailed) for alarm in alarms
            ),
            "Resets run twice": sum(run_count > 1 for run_count in run_counts.values()),
            "Resets run late": sum(
                run.run_at > request_times_by_command_id[run.command_id] + RESET_DEADLINE
                for run in self.reset_runs
            ),
        }
