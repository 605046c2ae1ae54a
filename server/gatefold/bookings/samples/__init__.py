"""The bundled sample offers, generated from the search so that any search has results."""
