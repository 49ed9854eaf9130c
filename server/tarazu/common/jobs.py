from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[Any, Any]", *args: object) -> None:
    """Publish `task` after the commit. If Redis is down, the error is logged and not raised.

    So every task needs a periodic sweep that finds the work that was never published.
    """

    def publish_task() -> None:
        task.delay(*args)

    transaction.on_commit(publish_task, robust=True)
