"""Weather, country facts and suggestions at a trip's destination."""
