"""Group commit: the reports that arrive during one transaction share the next one."""

import asyncio
import logging
from collections import deque
from dataclasses import dataclass, field

from bongsu.context import AppContext
from bongsu.errors import UnauthorizedError
from bongsu.receivers.ingestion import ingest_reports
from bongsu.receivers.reports import MAX_EVENT_COUNT, Report, ReportResult

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 100
MAX_WORKER_COUNT = 3


@dataclass
class Submission:
    key_hash: str
    report: Report
    result: ReportResult | None = None
    attempted: asyncio.Event = field(default_factory=asyncio.Event)


class ReportQueue:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._submissions: deque[Submission] = deque()
        self._workers: list[asyncio.Task[None]] = []

    async def submit_report(self, key_hash: str, report: Report) -> ReportResult:
        """Return once `report` is committed."""
        submission = Submission(key_hash, report)
        self._submissions.append(submission)
        self._workers = [worker for worker in self._workers if not worker.done()]
        if len(self._workers) < MAX_WORKER_COUNT:
            self._workers.append(asyncio.create_task(self._drain_queue()))
        await submission.attempted.wait()
        return submission.result or await self._ingest_alone(key_hash, report)

    async def _drain_queue(self) -> None:
        while batch := self._take_batch():
            try:
                await self._ingest_batch(batch)
            except Exception as error:
                logger.warning("Batch of %d reports failed: %r", len(batch), error)
            for submission in batch:
                submission.attempted.set()

    def _take_batch(self) -> list[Submission]:
        batch: list[Submission] = []
        event_count = 0
        while self._submissions and len(batch) < MAX_BATCH_SIZE and event_count < MAX_EVENT_COUNT:
            batch.append(self._submissions.popleft())
            event_count += len(batch[-1].report.events)
        return batch

    async def _ingest_batch(self, batch: list[Submission]) -> None:
        submissions = {submission.key_hash: submission for submission in batch}
        reports = {key_hash: submission.report for key_hash, submission in submissions.items()}
        async with self._context.alarm_engine.begin() as connection:
            now = self._context.clock.now()
            results = await ingest_reports(connection, reports, skip_locked=True, now=now)
        for key_hash, result in results.items():
            submissions[key_hash].result = result

    async def _ingest_alone(self, key_hash: str, report: Report) -> ReportResult:
        """Apply a report that its batch did not, in a transaction of its own.

        A locked receiver or a report that raises therefore affects no other site.
        """
        async with self._context.engine.begin() as connection:
            now = self._context.clock.now()
            results = await ingest_reports(
                connection, {key_hash: report}, skip_locked=False, now=now
            )
        if key_hash not in results:
            raise UnauthorizedError
        return results[key_hash]
