from sqlalchemy import func, select

from tidings.core.database import db

BACKEND_PID_QUERY = select(func.pg_backend_pid())


def terminate_backend(backend_pid):
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))


def test_teardown_releases_a_connection_that_dropped_during_the_request(app):
    initial_connection_count = db.engine.pool.checkedout()

    with app.app_context():
        terminate_backend(db.session.scalar(BACKEND_PID_QUERY))

    assert db.engine.pool.checkedout() == initial_connection_count


def test_health_check_replaces_a_stale_pooled_connection(client):
    engine = db.engines["autocommit"]
    engine.dispose()
    with engine.connect() as connection:
        backend_pid = connection.scalar(BACKEND_PID_QUERY)
    terminate_backend(backend_pid)

    assert client.get("/health").status_code == 204
