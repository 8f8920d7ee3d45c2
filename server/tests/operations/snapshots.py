"""Returns the database to an earlier state, which is faster than creating its records again."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dev.databases import delete_all_rows
from purlbook.database import Base, db


def read_all_rows():
    return {
        table: db.session.execute(select(table)).mappings().all()
        for table in Base.metadata.sorted_tables
    }


def restore_all_rows(rows_by_table):
    delete_all_rows()
    for table, rows in rows_by_table.items():
        if rows:
            # A trigger on an earlier table can have inserted the same rows.
            db.session.execute(insert(table).on_conflict_do_nothing(), rows)
    db.session.commit()
