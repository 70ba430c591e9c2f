from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from fareej.accounts.models import Role, User


class HasProfile(BasePermission):
    """A signed-in user who has given a name and a mobile number."""

    roles = Role.values

    def has_permission(self, request: Request, view: object) -> bool:
        user = request.user
        return isinstance(user, User) and user.has_profile and user.role in self.roles


class IsCustomer(HasProfile):
    """A prospect or a resident."""

    roles = [Role.PROSPECT, Role.RESIDENT]


class IsStaff(HasProfile):
    roles = [Role.STAFF]
