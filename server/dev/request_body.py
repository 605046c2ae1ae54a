"""Validates the bodies of development routes, which stay out of the OpenAPI description."""

from typing import TypeVar

from flask import request
from pydantic import BaseModel, ValidationError

from gatefold.api import raise_validation_error

SchemaT = TypeVar("SchemaT", bound=BaseModel)


def parse_request_body(schema: type[SchemaT]) -> SchemaT:
    try:
        return schema.model_validate(request.get_json())
    except ValidationError as error:
        raise_validation_error(error)
