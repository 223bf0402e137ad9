from sqlalchemy import event


def count_queries(runtime, function):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(runtime.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(runtime.engine, "before_cursor_execute", record_statement)
    return len(statements)
