"""Health checks and the capabilities of this deployment."""
