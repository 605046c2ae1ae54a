"""Exceptions that become `{code, message, fields}` responses."""

from collections.abc import Mapping


class ApiError(Exception):
    """`code` is for the app to translate; `fields` maps camelCase field paths to codes."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        fields: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = dict(fields or {})
        self.headers = dict(headers or {})


class NotFoundError(ApiError):
    """The record does not exist or belongs to another user."""

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(404, "not_found", f"{record_type} {record_id} was not found")


class FieldError(ApiError):
    """A field failed a check that its schema cannot make."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(422, "validation_failed", f"{field}: {message}", {field: code})


class IdMismatchError(FieldError):
    def __init__(self, path_id: object) -> None:
        super().__init__("id", "id_mismatch", f"must equal the id in the path, {path_id}")
