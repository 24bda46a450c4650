"""The test logins."""

from dataclasses import dataclass
from typing import Self

from pydantic import model_validator

from bongsu.schemas import ApiModel
from bongsu.sites.models import Role


class Rights(ApiModel, extra="forbid"):
    role: Role = "member"
    can_reset: bool = False

    @model_validator(mode="after")
    def grant_reset_to_manager(self) -> Self:
        self.can_reset |= self.role == "manager"
        return self


@dataclass(frozen=True)
class Member:
    email: str
    display_name: str
    rights: Rights


MANAGER_RIGHTS = Rights(role="manager")
STAFF = (
    Member("deputy@example.com", "Lee Seoyeon", Rights(can_reset=True)),
    Member("engineer@example.com", "Choi Yuna", Rights(can_reset=True)),
    Member("guard@example.com", "Park Jiho", Rights()),
)
MEMBERS = (Member("manager@example.com", "Kim Minjun", MANAGER_RIGHTS), *STAFF)
