from typing import TYPE_CHECKING, Any

from rest_framework.permissions import BasePermission

if TYPE_CHECKING:
    from rest_framework.request import Request


class HasAllowedRole(BasePermission):
    """Checks `view.allowed_roles[view.action]`. An action that is not listed is denied."""

    def has_permission(self, request: "Request", view: Any) -> bool:
        if request.auth is None:
            return False
        if view.action is None:
            return True  # No action matches the HTTP method, so the view answers 405.
        return view.actor.role in view.allowed_roles.get(view.action, ())
