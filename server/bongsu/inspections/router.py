from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import DatabaseSession, Now
from bongsu.errors import ForbiddenError, NotFoundError, describe_errors
from bongsu.files.dependencies import Signer, Storage
from bongsu.inspections import photos, service
from bongsu.inspections.errors import (
    InspectionDeletedError,
    InspectionIdConflictError,
    TooManyPhotosError,
)
from bongsu.inspections.report.service import create_report_pdf, list_month_inspections
from bongsu.inspections.schemas import (
    InspectionContent,
    InspectionView,
    NewInspection,
    build_inspection_view,
)
from bongsu.limits import MAX_IMAGE_BODY_BYTES
from bongsu.schemas import Language, Page

router = APIRouter(
    prefix="/inspections", tags=["inspections"], responses=describe_errors(NotFoundError)
)

SiteId = Annotated[UUID, Query(alias="siteId")]
Month = Annotated[str, Query(pattern=r"^[12][0-9]{3}-(0[1-9]|1[0-2])$", description="YYYY-MM")]


class PdfResponse(Response):
    media_type = "application/pdf"


def build_pdf_response(content: bytes, file_name: str) -> PdfResponse:
    disposition = f'attachment; filename="{file_name}"'
    return PdfResponse(
        content, headers={"Content-Disposition": disposition, "Cache-Control": "no-store"}
    )


@router.post("", responses=describe_errors(InspectionIdConflictError, InspectionDeletedError))
async def create_inspection(
    body: NewInspection, user: CurrentUser, session: DatabaseSession, signer: Signer, now: Now
) -> InspectionView:
    """File an inspection as the calling user. Resending an `id` returns the stored record."""
    inspection = await service.create_inspection(session, user=user, content=body, now=now)
    return build_inspection_view(inspection, signer)


@router.get("")
async def list_inspections(
    site_id: SiteId,
    user: CurrentUser,
    session: DatabaseSession,
    signer: Signer,
    cursor: str | None = None,
) -> Page[InspectionView]:
    """List a site's inspections, latest `date` first."""
    inspections, next_cursor = await service.list_inspections(
        session, user_id=user.id, site_id=site_id, cursor=cursor
    )
    items = [build_inspection_view(inspection, signer) for inspection in inspections]
    return Page[InspectionView](items=items, next_cursor=next_cursor)


@router.get("/report", response_class=PdfResponse)
async def get_month_report(
    site_id: SiteId,
    month: Month,
    user: CurrentUser,
    session: DatabaseSession,
    storage: Storage,
    now: Now,
    language: Language | None = None,
) -> PdfResponse:
    """Render one month's inspections. `language` defaults to the user's."""
    first_day = date.fromisoformat(f"{month}-01")
    inspections = await list_month_inspections(
        session, user_id=user.id, site_id=site_id, month=first_day
    )
    content = await create_report_pdf(
        session,
        storage=storage,
        site_id=site_id,
        inspections=inspections,
        language=language or user.language,
        now=now,
        month=first_day,
    )
    return build_pdf_response(content, f"inspections-{month}.pdf")


@router.get("/{inspection_id}")
async def get_inspection(
    inspection_id: UUID, user: CurrentUser, session: DatabaseSession, signer: Signer
) -> InspectionView:
    inspection = await service.get_inspection(session, user_id=user.id, inspection_id=inspection_id)
    return build_inspection_view(inspection, signer)


@router.put("/{inspection_id}", responses=describe_errors(ForbiddenError))
async def update_inspection(
    inspection_id: UUID,
    body: InspectionContent,
    user: CurrentUser,
    session: DatabaseSession,
    signer: Signer,
    now: Now,
) -> InspectionView:
    inspection = await service.update_inspection(
        session, user_id=user.id, inspection_id=inspection_id, content=body, now=now
    )
    return build_inspection_view(inspection, signer)


@router.delete("/{inspection_id}", status_code=204, responses=describe_errors(ForbiddenError))
async def delete_inspection(
    inspection_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    """Hide the inspection. Its row and photos are kept."""
    await service.delete_inspection(session, user_id=user.id, inspection_id=inspection_id, now=now)


@router.get("/{inspection_id}/report", response_class=PdfResponse)
async def get_inspection_report(
    inspection_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    storage: Storage,
    now: Now,
    language: Language | None = None,
) -> PdfResponse:
    """Render one inspection. `language` defaults to the user's."""
    inspection = await service.get_inspection(session, user_id=user.id, inspection_id=inspection_id)
    content = await create_report_pdf(
        session,
        storage=storage,
        site_id=inspection.site_id,
        inspections=[inspection],
        language=language or user.language,
        now=now,
    )
    return build_pdf_response(content, f"inspection-{inspection.date}.pdf")


@router.put(
    "/{inspection_id}/photos/{photo_id}",
    max_body_size=MAX_IMAGE_BODY_BYTES,
    responses=describe_errors(ForbiddenError, TooManyPhotosError),
)
async def upload_photo(
    inspection_id: UUID,
    photo_id: UUID,
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    storage: Storage,
    signer: Signer,
    now: Now,
) -> InspectionView:
    """Add a photo. Resending a `photo_id` changes nothing."""
    inspection = await photos.add_photo(
        session,
        storage=storage,
        user_id=user.id,
        inspection_id=inspection_id,
        photo_id=photo_id,
        content=await file.read(),
        now=now,
    )
    return build_inspection_view(inspection, signer)


@router.delete(
    "/{inspection_id}/photos/{photo_id}", status_code=204, responses=describe_errors(ForbiddenError)
)
async def delete_photo(
    inspection_id: UUID,
    photo_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> None:
    await photos.delete_photo(
        session, user_id=user.id, inspection_id=inspection_id, photo_id=photo_id, now=now
    )
