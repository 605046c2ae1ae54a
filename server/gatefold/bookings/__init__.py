"""Offers for flights, hotels and taxis, and their payment."""
