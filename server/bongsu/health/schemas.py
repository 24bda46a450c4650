from datetime import datetime
from typing import Literal

from bongsu.schemas import ApiModel


class Health(ApiModel):
    status: Literal["ok"] = "ok"
    scheduler_last_run_at: datetime | None
    scheduler_stalled: bool
    push_configured: bool
    oldest_unsent_push_at: datetime | None
