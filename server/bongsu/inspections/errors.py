from bongsu.errors import ApiError


class InspectionIdConflictError(ApiError):
    status_code = 409
    code = "inspection_id_conflict"
    detail = "id belongs to an inspection of another user or site"


class InspectionDeletedError(ApiError):
    status_code = 410
    code = "inspection_deleted"
    detail = "id belongs to a deleted inspection"


class TooManyPhotosError(ApiError):
    status_code = 422
    code = "too_many_photos"
    detail = "The inspection already has the maximum number of photos"
