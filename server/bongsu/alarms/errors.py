from bongsu.errors import ApiError


class AlreadyConfirmedError(ApiError):
    status_code = 409
    code = "already_confirmed"
    detail = "The member confirmedByName has already confirmed the alarm"

    def __init__(self, confirmed_by_name: str | None) -> None:
        super().__init__(
            f"Already confirmed by {confirmed_by_name}", confirmed_by_name=confirmed_by_name
        )


class AlarmNotCorrectableError(ApiError):
    status_code = 409
    code = "alarm_not_correctable"
    detail = "Only an open alarm that is confirmed as a non-fire can be corrected"


class AlarmNotOpenError(ApiError):
    status_code = 409
    code = "alarm_not_open"
    detail = "The alarm is already reset or cleared"


class ZoneStillListedError(ApiError):
    status_code = 409
    code = "zone_still_listed"
    detail = "The alarm's zone is still in the zone list; run `site import` without it first"
