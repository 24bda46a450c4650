from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bongsu.auth.models import User
from bongsu.database import Base, UuidPrimaryKey

Role = Literal["manager", "member"]
MemberChangeType = Literal["joined", "left", "removed", "reset_granted", "reset_withdrawn"]


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[UuidPrimaryKey]
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    address_text: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime]

    floor_plans: Mapped[list["FloorPlan"]] = relationship(lazy="raise", order_by="FloorPlan.floor")


class FloorPlan(Base):
    """A new image gets a new row, because phones cache plans by id."""

    __tablename__ = "floor_plans"
    __table_args__ = (UniqueConstraint("site_id", "floor"),)

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    floor: Mapped[str]
    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (CheckConstraint("role <> 'manager' OR can_reset", name="manager_can_reset"),)

    site_id: Mapped[UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role] = mapped_column(Text)
    can_reset: Mapped[bool]
    notify_enabled: Mapped[bool] = mapped_column(default=True)
    joined_at: Mapped[datetime]


class EnrollmentCode(Base):
    __tablename__ = "enrollment_codes"

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    # The last characters of the code, which identify it in the provider's list.
    code_suffix: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    can_reset: Mapped[bool]
    use_count: Mapped[int] = mapped_column(default=0)
    max_use_count: Mapped[int]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class MemberChange(Base):
    """An append-only record. It stores names, so that it outlives the accounts."""

    __tablename__ = "member_changes"
    __table_args__ = (Index(None, "site_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    type: Mapped[MemberChangeType] = mapped_column(Text)
    member_name: Mapped[str]
    # Null when the member or the provider made the change.
    actor_name: Mapped[str | None]
    occurred_at: Mapped[datetime]
