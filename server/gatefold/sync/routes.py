from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.auth.sessions import get_current_session
from gatefold.sync import service
from gatefold.sync.schemas import SyncPage, SyncQuery

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
@declare_endpoint(SyncPage, errors=(410,))
def get_changes(query: SyncQuery) -> SyncPage:
    """Read what changed after the cursor. Repeat with the new cursor while hasMore is true."""
    return service.get_changes(get_current_session(), query)
