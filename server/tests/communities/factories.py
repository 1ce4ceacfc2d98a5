async def create_community(creator, *members, name="Riviera Deck Crew", description=""):
    community = await creator.post_json("/communities", {"name": name, "description": description})
    for member in members:
        await member.put_json(f"/communities/{community['id']}/membership")
    return community
