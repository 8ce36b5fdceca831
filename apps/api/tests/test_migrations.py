from tidings.core.migrations import alembic


def test_models_match_the_migrated_schema():
    assert alembic.compare_metadata() == []


def test_revisions_have_one_head():
    assert len(alembic.heads()) == 1
