async def test_health_reports_ok_when_the_database_answers(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}
