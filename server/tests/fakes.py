"""Stand-ins for the clock, the mail server and the task broker."""

from datetime import UTC, datetime, timedelta

from gatefold.database import db
from gatefold.mail import MailDeliveryError
from gatefold.worker import get_celery

START_TIME = datetime(2027, 4, 1, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.is_failing = False

    def send(self, message):
        if self.is_failing:
            raise MailDeliveryError("FakeMailer.is_failing is set")
        self.messages.append(message)


class FakeTaskQueue:
    def __init__(self):
        self.tasks = []

    def send_task(self, name, arguments):
        self.tasks.append((name, arguments))

    def run_all(self):
        """Run the enqueued tasks, and any that they enqueue, each in its own app context."""
        while self.tasks:
            name, arguments = self.tasks.pop(0)
            get_celery().tasks[name](*arguments)
        db.session.expire_all()
