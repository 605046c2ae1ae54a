from hashlib import sha256

from gatefold.bookings.offer_details import OfferDetails
from gatefold.bookings.offer_provider import ProviderOffer
from gatefold.bookings.samples.prices import SamplePrice

TAX_SHARE = 0.125


def create_sample_offer(
    details: OfferDetails, unit_price: SamplePrice, unit_count: int = 1
) -> ProviderOffer:
    """Price `details` at `unit_count` seats, room nights or rides of `unit_price` each."""
    amount_minor = unit_price.amount_minor * unit_count
    return ProviderOffer(
        offer_ref=sha256(details.model_dump_json().encode()).hexdigest(),
        amount_minor=amount_minor,
        tax_minor=round(amount_minor * TAX_SHARE),
        currency=unit_price.currency,
        details=details,
    )
