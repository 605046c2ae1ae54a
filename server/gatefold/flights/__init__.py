"""Flight details, status polling and the rules that decide on an alert."""
