"""Per-user revisions, the change feed and its Socket.IO signal."""
