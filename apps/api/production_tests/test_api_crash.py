from concurrent.futures import ThreadPoolExecutor
from functools import partial

from production_tests.api_client import build_submission
from production_tests.polling import wait_until

TITLE = "Chowder Supper"


def test_killing_the_api_during_1000_retried_submissions_stores_1000(
    deployment, visitor_client, database
):
    def submit_with_retries(index):
        # Distinct addresses keep the requests under the per-address limit.
        headers = {"X-Forwarded-For": f"2001:db8:{index}::1"}
        options = {"json": build_submission(TITLE), "headers": headers}
        wait_until(partial(visitor_client.try_request, "POST", "/submissions", **options), "a 201")

    with ThreadPoolExecutor(8) as executor:
        for index, _result in enumerate(executor.map(submit_with_retries, range(1000))):
            if index in (300, 600):
                deployment.second_api.restart()

    row_counts = database.execute(
        """
        SELECT (SELECT count(*) FROM submissions WHERE title = %(title)s),
               (SELECT count(*) FROM events WHERE title = %(title)s)
        """,
        {"title": TITLE},
    ).fetchone()
    assert row_counts == (1000, 1000)
