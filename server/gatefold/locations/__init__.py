"""Airports, cities, addresses and routes."""
