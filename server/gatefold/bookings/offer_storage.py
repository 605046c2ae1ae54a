"""Keeps search results until checkout, so that a client never states a price."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from gatefold.bookings.models import Offer
from gatefold.bookings.offer_provider import ProviderOffer
from gatefold.bookings.schemas import (
    OfferList,
    OfferSchema,
)
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.locations.schemas import City
from gatefold.providers import get_providers

MAX_OFFER_COUNT = 50
OFFER_RETENTION = timedelta(days=1)


def store_offers(user_id: UUID, offers: Sequence[ProviderOffer], destination: City) -> OfferList:
    """Store the cheapest MAX_OFFER_COUNT of `offers`, and return them in that order."""
    stored_offers = [
        Offer(
            id=uuid4(),
            user_id=user_id,
            offer_ref=offer.offer_ref,
            amount_minor=offer.amount_minor,
            tax_minor=offer.tax_minor,
            currency=offer.currency,
            details=offer.details.model_dump(mode="json"),
            created_at=get_current_time(),
        )
        for offer in sorted(offers, key=lambda offer: offer.amount_minor)[:MAX_OFFER_COUNT]
    ]
    offer_list = OfferList(
        items=[OfferSchema.model_validate(offer) for offer in stored_offers],
        is_sample=get_providers().offer_provider.is_sample,
        destination=destination,
    )
    db.session.add_all(stored_offers)
    db.session.commit()
    return offer_list


def delete_old_offers() -> None:
    db.session.execute(delete(Offer).where(Offer.created_at < get_current_time() - OFFER_RETENTION))
    db.session.commit()
