from fastapi import APIRouter

from bongsu.dependencies import Context
from bongsu.receivers.dependencies import GatewayKeyHash
from bongsu.receivers.ingestion import ingest_report
from bongsu.receivers.reports import Report, ReportResult

router = APIRouter(tags=["receivers"])


@router.post("/gateway/reports")
async def submit_report(report: Report, key_hash: GatewayKeyHash, context: Context) -> ReportResult:
    """Apply the events in order, in one transaction. Every report is also a heartbeat."""
    async with context.alarm_engine.begin() as connection:
        now = context.clock.now()
        return await ingest_report(connection, key_hash=key_hash, report=report, now=now)
