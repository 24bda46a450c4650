import uuid

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.auth.models import Language
from bongsu.database import Base


class ProviderLink(Base):
    """One entry of the app's Other services list, in one language."""

    __tablename__ = "provider_links"
    __table_args__ = (UniqueConstraint("language", "sort_index"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    language: Mapped[Language] = mapped_column(Text)
    sort_index: Mapped[int]
    title: Mapped[str] = mapped_column(Text)
    description: Mapped[str] = mapped_column(Text)
    url: Mapped[str] = mapped_column(Text)
