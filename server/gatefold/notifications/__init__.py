"""Alerts, their delivery, and each user's settings for them."""
