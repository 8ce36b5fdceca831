from tidings.core.content_revision import commit_public_changes


def test_commit_emits_one_content_changed_message(socket_client):
    commit_public_changes()

    assert socket_client.get_received() == [
        {"name": "contentChanged", "args": [], "namespace": "/"}
    ]
