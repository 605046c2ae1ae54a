from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.system import service
from gatefold.system.schemas import Capabilities, Liveness, Readiness

blueprint = Blueprint("system", __name__)


@blueprint.get("/capabilities")
@declare_endpoint(Capabilities, is_public=True)
def get_capabilities() -> Capabilities:
    """Read which optional providers this server has."""
    return service.get_capabilities()


@blueprint.get("/health")
@declare_endpoint(Readiness, is_public=True)
def check_readiness() -> Readiness:
    """Readiness check: 503 while PostgreSQL is unreachable."""
    return service.check_readiness()


@blueprint.get("/health/live")
@declare_endpoint(Liveness, is_public=True)
def check_liveness() -> Liveness:
    """Liveness check: the process answers requests."""
    return Liveness(status="ok")
