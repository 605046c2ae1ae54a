"""Declares endpoints: authentication, request validation and their OpenAPI description."""

import inspect
from collections.abc import Callable, Sequence
from functools import wraps
from typing import Any, NoReturn

import flask
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from gatefold.auth.sessions import require_session
from gatefold.errors import ApiError
from gatefold.schemas import ErrorSchema

View = Callable[..., Any]

BEARER_SCHEME = "sessionToken"
BODY_ERROR_STATUSES = (400, 413, 415)


def raise_validation_error(error: ValidationError) -> NoReturn:
    details = {".".join(map(str, detail["loc"])) or "body": detail for detail in error.errors()}
    raise ApiError(
        422,
        "validation_failed",
        "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
        {path: detail["type"] for path, detail in details.items()},
    )


def _reject_invalid_request(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    if isinstance(error, ValidationError):
        raise_validation_error(error)


api = SpecTree(
    "flask",
    title="Gatefold API",
    version="1.0.0",
    mode="strict",
    before=_reject_invalid_request,
    validation_error_model=ErrorSchema,
    naming_strategy=lambda model: model.__name__.removesuffix("Schema"),
    nested_naming_strategy=lambda _parent, child: child.removesuffix("Schema"),
    security_schemes=[
        SecurityScheme(
            name=BEARER_SCHEME, data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
)


def _require_json_body(view: View) -> View:
    """Answer 400 or 415 to a body that is not JSON; spectree would read it as `{}`."""

    @wraps(view)
    def parse_body(**arguments: Any) -> Any:
        flask.request.get_data()
        # Werkzeug truncates a chunked body at the size limit and raises 413 on the next read.
        flask.request.stream.read(1)
        flask.request.get_json()
        return view(**arguments)

    return parse_body


def _apply_status(view: View, status: int) -> View:
    @wraps(view)
    def call_view(**arguments: Any) -> Any:
        result = view(**arguments)
        return ("" if result is None else result), status

    return call_view


def declare_endpoint(
    response: type[BaseModel] | None = None,
    *,
    status: int = 200,
    errors: Sequence[int] = (),
    is_public: bool = False,
) -> Callable[[View], Callable[..., ResponseReturnValue]]:
    """Decorate a view whose `json` and `query` parameters are annotated with schemas.

    The view returns an instance of `response`, sent with `status`, or None, sent as 204.
    `errors` lists the statuses that the view itself raises. A session is required unless
    `is_public` is true.
    """

    def decorate(view: View) -> View:
        has_body = "json" in inspect.signature(view).parameters
        success_status = status if response else 204
        error_statuses = {*errors, 503}
        error_statuses.update(BODY_ERROR_STATUSES if has_body else ())
        error_statuses.update(() if is_public else (401,))
        models: dict[str, Any] = {f"HTTP_{success_status}": response}
        models.update({f"HTTP_{code}": ErrorSchema for code in sorted(error_statuses)})

        endpoint: View = api.validate(
            resp=Response(**models),
            operation_id=to_camel(view.__name__),
            security=None if is_public else {BEARER_SCHEME: []},
        )(_apply_status(view, success_status))
        if has_body:
            endpoint = _require_json_body(endpoint)
        return endpoint if is_public else require_session(endpoint)

    return decorate
