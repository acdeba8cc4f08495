import inspect

import pytest

from config import celery_app


@pytest.fixture
def tasks():
    celery_app.loader.import_default_modules()
    return {name: task for name, task in celery_app.tasks.items() if name.startswith("prumo.")}


@pytest.fixture
def scheduled_names():
    return {entry["task"] for entry in celery_app.conf.beat_schedule.values()}


def test_every_schedule_entry_names_a_registered_task(tasks, scheduled_names):
    assert scheduled_names <= set(tasks)


def test_every_task_without_parameters_is_scheduled(tasks, scheduled_names):
    names = {name for name, task in tasks.items() if not inspect.signature(task.run).parameters}

    assert names <= scheduled_names
