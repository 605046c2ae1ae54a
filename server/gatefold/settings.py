"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, Self

from flask import current_app
from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


def _normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://", repr=False)
    database_pool_size: PositiveInt = 10
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)

    trusted_proxy_count: NonNegativeInt = 0
    socket_allowed_origin: str | None = None
    sign_in_codes_per_client_per_hour: PositiveInt = 30

    flight_feed_url: BaseUrl | None = None
    photon_url: BaseUrl | None = None
    valhalla_url: BaseUrl | None = None
    offer_provider_url: BaseUrl | None = None
    offer_provider_api_key: SecretStr = SecretStr("")
    offer_callback_secret: SecretStr = SecretStr("")
    payment_gateway_url: BaseUrl | None = None
    payment_gateway_api_key: SecretStr = SecretStr("")

    @model_validator(mode="after")
    def check_payment_settings(self) -> Self:
        if self.payment_gateway_url and not self.offer_provider_url:
            raise ValueError(
                "PAYMENT_GATEWAY_URL requires OFFER_PROVIDER_URL; sample offers cannot be sold"
            )
        if self.payment_gateway_url and not self.payment_gateway_url.startswith("https://"):
            raise ValueError("PAYMENT_GATEWAY_URL must use https; the app sends card details to it")
        if self.offer_provider_url and not self.offer_provider_api_key:
            raise ValueError("OFFER_PROVIDER_URL requires OFFER_PROVIDER_API_KEY")
        if self.payment_gateway_url and not self.payment_gateway_api_key:
            raise ValueError("PAYMENT_GATEWAY_URL requires PAYMENT_GATEWAY_API_KEY")
        if self.payment_gateway_url and len(self.offer_callback_secret) < 32:
            raise ValueError(
                "PAYMENT_GATEWAY_URL requires an OFFER_CALLBACK_SECRET of 32+ characters"
            )
        return self


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(pattern="@")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
