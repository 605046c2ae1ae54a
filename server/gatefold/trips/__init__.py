"""Trips and their segments."""
