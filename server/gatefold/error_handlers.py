"""Turns every exception into a `{code, message, fields}` response."""

import logging

from flask import Flask, Response, jsonify, request
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from gatefold.database import DATABASE_OUTAGE_ERRORS
from gatefold.errors import ApiError
from gatefold.schemas import ErrorSchema

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(RequestEntityTooLarge, _render_size_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _render_database_error)


def _render_api_error(error: ApiError) -> Response:
    body = ErrorSchema(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(body.model_dump())
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _render_http_error(error: HTTPException) -> Response:
    """Flask also passes unhandled exceptions here, logged and wrapped in InternalServerError."""
    code = error.name.lower().replace(" ", "_")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return _render_api_error(
        ApiError(error.code or 500, code, error.description or error.name, headers=headers)
    )


def _render_size_error(_error: RequestEntityTooLarge) -> Response:
    limit_kilobytes = (request.max_content_length or 0) // 1024
    return _render_api_error(
        ApiError(413, "request_too_large", f"A request body can be at most {limit_kilobytes} KB")
    )


def _render_database_error(error: exc.SQLAlchemyError) -> Response:
    logger.error("Database error in %s: %s", request.endpoint, error)
    return _render_api_error(
        ApiError(503, "service_unavailable", "The database is unavailable; retry later")
    )
