async def update_profile(client, **fields):
    """Return the user's own profile after the update."""
    return (await client.request_json("PATCH", "/me/profile", json=fields))["profile"]


async def set_availability(client, *intervals):
    ranges = [{"start": start, "end": end} for start, end in intervals]
    return await client.put_json("/me/availability", {"ranges": ranges})
