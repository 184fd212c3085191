from sqlalchemy import event

from callora.extensions import db


def capture_statements(send_request):
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement, named=True)
    send_request()
    event.remove(db.engine, "before_cursor_execute", append_statement)
    return statements
