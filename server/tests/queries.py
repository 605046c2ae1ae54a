"""Database reads that tests share."""

from sqlalchemy import func, select

from gatefold.database import db


def count_rows(model_or_table):
    return db.session.scalar(select(func.count()).select_from(model_or_table))


def list_owned_tables():
    return [table for table in db.metadata.sorted_tables if "user_id" in table.c]
