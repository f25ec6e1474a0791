async def test_json_response_forbids_caching(admin_client):
    response = await admin_client.get("/vehicles")

    assert response.headers["Cache-Control"] == "no-store"
