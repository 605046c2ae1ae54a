import ssl


def get_broker_tls_options(app):
    return app.extensions["celery"].connection_for_write().ssl


def test_broker_certificate_is_verified(create_configured_app):
    app = create_configured_app(redis_url="rediss://127.0.0.1:6380/0")

    assert get_broker_tls_options(app) == {"ssl_cert_reqs": ssl.CERT_REQUIRED}


def test_plain_broker_url_uses_no_tls(app):
    assert not get_broker_tls_options(app)


def test_every_periodic_task_is_registered(app):
    celery = app.extensions["celery"]

    task_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert task_names
    assert task_names <= celery.tasks.keys()
