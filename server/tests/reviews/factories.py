async def send_review(client, contract, **overrides):
    body = {"stars": 5, "text": "Clear instructions and a friendly crew."}
    return await client.post(f"/contracts/{contract['id']}/reviews", json=body | overrides)


async def create_review(client, contract, **overrides):
    response = await send_review(client, contract, **overrides)
    return response.raise_for_status().json()["ownReview"]
