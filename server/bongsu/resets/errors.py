from bongsu.errors import ApiError


class ResetForbiddenError(ApiError):
    status_code = 403
    code = "reset_forbidden"
    detail = "The membership's canReset is false"


class RemoteResetDisabledError(ApiError):
    status_code = 403
    code = "remote_reset_disabled"
    detail = "The provider has not enabled remote reset on this receiver"


class AlarmNotConfirmedError(ApiError):
    status_code = 409
    code = "alarm_not_confirmed"
    detail = "The status of alarmEventId is not confirmed"


class ResetPendingError(ApiError):
    status_code = 409
    code = "reset_pending"
    detail = "A command for this receiver is pending or sent"


class ReceiverOfflineError(ApiError):
    status_code = 422
    code = "receiver_offline"
    detail = "The receiver has sent no heartbeat for over 120 s"


class UnconfirmedFireAlarmError(ApiError):
    status_code = 409
    code = "unconfirmed_fire_alarm"
    detail = "The fire alarm alarmId on this receiver is not confirmed"


class FireNotExtinguishedError(ApiError):
    status_code = 409
    code = "fire_not_extinguished"
    detail = "An open alarm is confirmed as real_fire and fireExtinguished is not true"


RESET_REFUSALS = (
    ResetForbiddenError,
    RemoteResetDisabledError,
    AlarmNotConfirmedError,
    ResetPendingError,
    ReceiverOfflineError,
    UnconfirmedFireAlarmError,
    FireNotExtinguishedError,
)
