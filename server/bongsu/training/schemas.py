from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator

from bongsu.schemas import MAX_INT32, ApiModel

MAX_RUNS_PER_UPLOAD = 100
MAX_STEP_COUNT = 100
MAX_SCORE = 100


class RunFields(ApiModel):
    """Scenarios and scoring ship with the app, so the server checks only formats and ranges."""

    id: UUID
    scenario_id: Annotated[str, Field(pattern=r"^[a-z0-9-]{1,64}$")]
    started_at: Annotated[
        AwareDatetime,
        Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    ]
    duration_sec: Annotated[int, Field(ge=0, le=MAX_INT32)]
    total_steps: Annotated[int, Field(ge=1, le=MAX_STEP_COUNT)]
    correct_steps: Annotated[int, Field(ge=0, le=MAX_STEP_COUNT)]
    score: Annotated[int, Field(ge=0, le=MAX_SCORE)]

    @field_validator("correct_steps")
    @classmethod
    def check_correct_steps(cls, correct_steps: int, info: ValidationInfo) -> int:
        if correct_steps > info.data.get("total_steps", MAX_STEP_COUNT):
            raise ValueError("correctSteps must not exceed totalSteps")
        return correct_steps


class RunUpload(ApiModel):
    items: Annotated[list[RunFields], Field(min_length=1, max_length=MAX_RUNS_PER_UPLOAD)]


class RunView(RunFields):
    user_id: UUID
