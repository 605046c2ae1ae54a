"""Development entry point, provider stand-ins and demo data. Never deployed."""
