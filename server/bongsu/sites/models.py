import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, DateTime, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bongsu.database import Base

Role = Literal["manager", "member"]
MemberChangeType = Literal["joined", "left", "removed", "reset_granted", "reset_withdrawn"]


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    slug: Mapped[str] = mapped_column(Text, unique=True)
    name: Mapped[str] = mapped_column(Text)
    address_text: Mapped[str] = mapped_column(Text)
    time_zone: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))

    floor_plans: Mapped[list["FloorPlan"]] = relationship(lazy="raise", order_by="FloorPlan.floor")


class FloorPlan(Base):
    """A new image gets a new row, because phones cache plans by id."""

    __tablename__ = "floor_plans"
    __table_args__ = (UniqueConstraint("site_id", "floor"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    site_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    floor: Mapped[str] = mapped_column(Text)
    storage_key: Mapped[str] = mapped_column(Text)
    width: Mapped[int]
    height: Mapped[int]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (CheckConstraint("role <> 'manager' OR can_reset", name="manager_can_reset"),)

    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role] = mapped_column(Text)
    can_reset: Mapped[bool]
    notify_enabled: Mapped[bool] = mapped_column(default=True)
    joined_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


class EnrollmentCode(Base):
    __tablename__ = "enrollment_codes"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str] = mapped_column(Text, unique=True)
    # The last characters of the code, which identify it in the provider's list.
    code_suffix: Mapped[str] = mapped_column(Text)
    role: Mapped[Role] = mapped_column(Text)
    can_reset: Mapped[bool]
    use_count: Mapped[int] = mapped_column(default=0)
    max_use_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    revoked_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))


class MemberChange(Base):
    """An append-only record. It stores names, so that it outlives the accounts."""

    __tablename__ = "member_changes"
    __table_args__ = (
        Index("ix_member_changes_site_id_occurred_at", "site_id", "occurred_at", "id"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    site_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    type: Mapped[MemberChangeType] = mapped_column(Text)
    member_name: Mapped[str] = mapped_column(Text)
    # Null when the member or the provider made the change.
    actor_name: Mapped[str | None] = mapped_column(Text)
    occurred_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
