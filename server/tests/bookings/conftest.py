import pytest

from gatefold.bookings.reconciliation import ATTEMPT_LEASE
from gatefold.bookings.tasks import enqueue_due_bookings
from tests.bookings.fakes import FakeOfferProvider, FakePaymentGateway, ProviderHooks


@pytest.fixture
def hooks():
    return ProviderHooks()


@pytest.fixture(autouse=True)
def gateway(providers, hooks):
    providers.payment_gateway = FakePaymentGateway(hooks)
    return providers.payment_gateway


@pytest.fixture(autouse=True)
def offer_provider(providers, hooks):
    providers.offer_provider = FakeOfferProvider(hooks)
    return providers.offer_provider


@pytest.fixture
def run_reconciliation(clock, task_queue):
    def run_after_delay(delay=ATTEMPT_LEASE):
        clock.now += delay
        enqueue_due_bookings()
        task_queue.run_all()

    return run_after_delay
