"""Gatefold's API and background worker."""
