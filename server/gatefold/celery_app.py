"""The production entry point of the Celery worker and of beat."""

from gatefold.production import create_production_app

celery = create_production_app().extensions["celery"]
