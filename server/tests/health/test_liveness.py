def test_liveness_needs_no_token(client):
    assert client.get("/health/live").status_code == 204


def test_liveness_is_not_cacheable(client):
    assert client.get("/health/live").cache_control.no_store
