async def fetch_xp(client):
    return (await client.get_json("/me/rewards"))["xp"]
