import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bongsu.database import Base, UuidPrimaryKey


class Inspection(Base):
    """Duty records must be kept for two years, so deleting one only sets `deleted_at`."""

    __tablename__ = "inspections"
    __table_args__ = (
        Index(
            "ix_inspections_site_id_date",
            "site_id",
            "date",
            "created_at",
            "id",
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    performed_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The name at the time of filing. It outlives a rename and the account itself.
    performer_name: Mapped[str]
    date: Mapped[datetime.date]
    items: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    note: Mapped[str]
    created_at: Mapped[datetime.datetime]
    edited_at: Mapped[datetime.datetime | None]
    deleted_at: Mapped[datetime.datetime | None]

    photos: Mapped[list["InspectionPhoto"]] = relationship(
        primaryjoin="and_(Inspection.id == InspectionPhoto.inspection_id,"
        " InspectionPhoto.deleted_at.is_(None))",
        order_by="InspectionPhoto.position",
        viewonly=True,
        lazy="selectin",
    )


class InspectionPhoto(Base):
    __tablename__ = "inspection_photos"

    inspection_id: Mapped[UUID] = mapped_column(ForeignKey("inspections.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    storage_key: Mapped[str]
    thumbnail_storage_key: Mapped[str]
    created_at: Mapped[datetime.datetime]
    deleted_at: Mapped[datetime.datetime | None]
