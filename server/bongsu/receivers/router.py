from fastapi import APIRouter, Request

from bongsu.receivers.dependencies import GatewayKeyHash
from bongsu.receivers.report_queue import ReportQueue
from bongsu.receivers.reports import Report, ReportResult

router = APIRouter(tags=["receivers"])


@router.post("/gateway/reports")
async def submit_report(request: Request, report: Report, key_hash: GatewayKeyHash) -> ReportResult:
    """Apply the events in order, in one transaction. Every report is also a heartbeat."""
    report_queue: ReportQueue = request.app.state.report_queue
    return await report_queue.submit_report(key_hash, report)
