# Loaded with Django so that every @shared_task uses this Celery application.
from config.celery import app as celery_app

__all__ = ["celery_app"]
