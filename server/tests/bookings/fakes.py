"""In-memory providers that follow the contracts, with a failure injectable around each call."""

from contextlib import contextmanager

from gatefold.bookings.errors import BookingFailureCode, BookingRefusedError
from gatefold.bookings.samples.provider import SampleOfferProvider

DECLINED_TOKEN = "declined"
PROVIDER_REF = "X7K2QP"


class ProviderHooks:
    """Callbacks that each run once, before or after the effect of a provider call."""

    def __init__(self):
        self._callbacks = {}

    def add_callback(self, timing, step, callback):
        self._callbacks[timing, step] = callback

    def add_failure(self, timing, step, error):
        def raise_error():
            raise error

        self.add_callback(timing, step, raise_error)

    @contextmanager
    def wrap_step(self, step):
        self._callbacks.pop(("before", step), lambda: None)()
        yield
        self._callbacks.pop(("after", step), lambda: None)()


class FakePaymentGateway:
    tokenization_url = "https://gateway.test/tokens"

    def __init__(self, hooks):
        self.hooks = hooks
        self.states = {}
        self.authorizations = []
        self.capture_count = 0

    def authorize_payment(self, booking_id, payment_token, amount_minor, currency):
        with self.hooks.wrap_step("authorize"):
            self.authorizations.append((amount_minor, currency))
            if payment_token == DECLINED_TOKEN or self.states.get(booking_id) == "voided":
                raise BookingRefusedError(BookingFailureCode.CARD_DECLINED)
            self.states.setdefault(booking_id, "authorized")

    def capture_payment(self, booking_id):
        with self.hooks.wrap_step("capture"):
            assert self.states[booking_id] != "voided"
            self.capture_count += 1
            self.states[booking_id] = "captured"

    def void_payment(self, booking_id):
        with self.hooks.wrap_step("void"):
            self.states[booking_id] = "voided"


class FakeOfferProvider(SampleOfferProvider):
    def __init__(self, hooks):
        self.hooks = hooks
        self.states = {}

    def search_flights(self, search):
        with self.hooks.wrap_step("search"):
            return super().search_flights(search)

    def check_offer(self, offer_ref):
        with self.hooks.wrap_step("check"):
            pass

    def reserve_offer(self, booking_id, offer_ref, traveller_names):
        with self.hooks.wrap_step("reserve"):
            if self.states.setdefault(booking_id, "reserved") == "released":
                raise BookingRefusedError(BookingFailureCode.OFFER_EXPIRED)
            return PROVIDER_REF

    def release_reservation(self, booking_id):
        with self.hooks.wrap_step("release"):
            self.states[booking_id] = "released"
