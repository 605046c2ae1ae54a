"""The one HTTP client of every provider adapter."""

from http.cookiejar import DefaultCookiePolicy
from typing import Any

import requests
from requests.adapters import HTTPAdapter

CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 10
MAX_CONNECTIONS_PER_HOST = 64


class DefaultTimeoutAdapter(HTTPAdapter):
    def send(
        self, request: requests.PreparedRequest, *args: Any, **options: Any
    ) -> requests.Response:
        options["timeout"] = options["timeout"] or (CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
        return super().send(request, *args, **options)


def _create_http_client() -> requests.Session:
    client = requests.Session()
    client.headers["User-Agent"] = "Gatefold/1.0"
    # The client serves all users, so it must not carry cookies from one call to the next.
    client.cookies.set_policy(DefaultCookiePolicy(allowed_domains=[]))
    client.mount("http://", DefaultTimeoutAdapter(pool_maxsize=MAX_CONNECTIONS_PER_HOST))
    client.mount("https://", DefaultTimeoutAdapter(pool_maxsize=MAX_CONNECTIONS_PER_HOST))
    return client


http_client = _create_http_client()
