from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.database import Base, UuidPrimaryKey
from bongsu.schemas import Language


class ProviderLink(Base):
    """One entry of the app's Other services list, in one language."""

    __tablename__ = "provider_links"
    __table_args__ = (UniqueConstraint("language", "sort_index"),)

    id: Mapped[UuidPrimaryKey]
    language: Mapped[Language] = mapped_column(Text)
    sort_index: Mapped[int]
    title: Mapped[str]
    description: Mapped[str]
    url: Mapped[str]
