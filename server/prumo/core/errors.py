"""The API's one error shape: {"code", "message", "fields"}."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ObjectDoesNotExist
from django.http import Http404, HttpRequest, JsonResponse
from django.utils.translation import gettext as _
from rest_framework import exceptions
from rest_framework.response import Response


class ApiError(Exception):
    """A refusal with a stable `code` and a `message` in the user's language."""

    def __init__(
        self, status: int, code: str, message: str, fields: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields or {}

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "fields": self.fields}


class RuleError(ApiError):
    """A broken business rule. With `field`, the app shows `message` at that input."""

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(422, code, message, {field: [message]} if field else None)


class NoMembershipError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "no_membership", _("No access to this company."))


class PermissionDeniedError(ApiError):
    def __init__(self, message: str | None = None) -> None:
        super().__init__(403, "permission_denied", message or _("Your role does not allow this."))


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", _("This record was not found."))


def flatten_messages(detail: Any) -> Iterator[str]:
    if isinstance(detail, dict | list):
        for item in detail.values() if isinstance(detail, dict) else detail:
            yield from flatten_messages(item)
    else:
        # A message can quote the input, and a lone surrogate in it has no UTF-8 form.
        yield str(detail).encode(errors="replace").decode()


def convert_validation_error(error: exceptions.ValidationError) -> ApiError:
    details = error.detail if isinstance(error.detail, dict) else {"non_field_errors": error.detail}
    fields = {str(name): list(flatten_messages(detail)) for name, detail in details.items()}
    general_messages = fields.pop("non_field_errors", None)
    message = general_messages[0] if general_messages else _("Check the highlighted fields.")
    return ApiError(422, "invalid", message, fields)


def convert_exception(error: Exception) -> ApiError | None:
    match error:
        case ApiError():
            return error
        case exceptions.ValidationError():
            return convert_validation_error(error)
        case exceptions.ParseError() | exceptions.UnsupportedMediaType():
            return ApiError(422, "invalid", _("The request could not be read."))
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(401, "not_authenticated", _("Your session has ended. Sign in again."))
        case exceptions.PermissionDenied():
            return PermissionDeniedError()
        # ObjectDoesNotExist: a concurrent request deleted the row before the service locked it.
        case Http404() | exceptions.NotFound() | ObjectDoesNotExist():
            return NotFoundError()
        case exceptions.APIException():
            return ApiError(error.status_code, error.default_code, str(error.detail))
        case _:
            return None


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    api_error = convert_exception(error)
    if api_error is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if api_error.status == 401 else None
    return Response(api_error.build_body(), status=api_error.status, headers=headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = ApiError(400, "invalid", _("The request could not be read."))
    return JsonResponse(error.build_body(), status=error.status)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NotFoundError().build_body(), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    error = ApiError(500, "server_error", _("Something went wrong on our side. Try again."))
    return JsonResponse(error.build_body(), status=error.status)
