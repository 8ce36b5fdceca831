from datetime import timedelta
from unittest.mock import Mock

import pytest

from dev.scheduler import repeat_task
from tidings.core.jobs import PeriodicTask


def test_repeats_a_task_after_it_fails(app):
    task = Mock(side_effect=[ConnectionError, None, SystemExit])

    with pytest.raises(SystemExit):
        repeat_task(app, PeriodicTask(task, timedelta(0)))

    assert task.call_count == 3
