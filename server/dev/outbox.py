"""A Mailer that prints each message and keeps it for GET /dev/mail."""

from flask import Blueprint, Response, jsonify, request
from sqlalchemy import Column, Identity, Integer, MetaData, Table, Text, insert, select
from sqlalchemy.schema import CreateSchema

from gatefold.database import db
from gatefold.mail import MailMessage

# In PostgreSQL, because the API and the worker both send mail. The migrations ignore the schema.
SCHEMA_NAME = "dev"
outbox = Table(
    "outbox",
    MetaData(schema=SCHEMA_NAME),
    Column("id", Integer, Identity(), primary_key=True),
    Column("to", Text, nullable=False),
    Column("subject", Text, nullable=False),
    Column("body", Text, nullable=False),
)

blueprint = Blueprint("dev_outbox", __name__)


class OutboxMailer:
    def send(self, message: MailMessage) -> None:
        values = {"to": message.recipient, "subject": message.subject, "body": message.body}
        with db.engine.begin() as connection:
            connection.execute(insert(outbox), values)
        print(f"Mail to {message.recipient}: {message.subject}\n{message.body}", flush=True)


def create_outbox_table() -> None:
    with db.engine.begin() as connection:
        connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
        outbox.create(connection, checkfirst=True)


@blueprint.get("/dev/mail")
def list_mail() -> Response:
    """List the messages, oldest first; with `?to=`, those of one recipient."""
    statement = select(outbox.c.to, outbox.c.subject, outbox.c.body).order_by(outbox.c.id)
    if recipient := request.args.get("to"):
        statement = statement.where(outbox.c.to == recipient.lower())
    return jsonify(items=[row._asdict() for row in db.session.execute(statement)])
