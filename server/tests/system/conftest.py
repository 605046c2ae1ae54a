import re
import signal
import socket

import pytest
import requests

from tests.smtp_server import SmtpServer
from tests.system.deployment import TIMEOUT_SECONDS, Deployment, start_gunicorn


@pytest.fixture(scope="package")
def deployment(migrated_app, base_settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("gunicorn") / "output.log"
    with (
        SmtpServer() as smtp_server,
        socket.create_server(("127.0.0.1", 0)) as listener,
        log_path.open("w") as log_file,
    ):
        environment = {
            "SECRET_KEY": base_settings.secret_key.get_secret_value(),
            "DATABASE_URL": base_settings.database_url,
            "REDIS_URL": base_settings.redis_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "no-reply@example.com",
        }
        with start_gunicorn(listener, environment, log_file) as process:
            try:
                url = f"http://127.0.0.1:{listener.getsockname()[1]}"
                # The port is already bound, so this request waits in its backlog for the worker.
                requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
                yield Deployment(url, smtp_server, log_path)
            finally:
                process.send_signal(signal.SIGINT)


@pytest.fixture
def sign_in(app, deployment):
    def sign_in_by_mail(email):
        requests.post(f"{deployment.url}/auth/code", json={"email": email})
        code = re.search(r"\d{6}", deployment.smtp_server.messages[-1].get_content())[0]
        body = {"email": email, "code": code}
        return {"code": code, **requests.post(f"{deployment.url}/auth/verify", json=body).json()}

    return sign_in_by_mail
