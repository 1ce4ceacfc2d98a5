import tomllib
from pathlib import Path
from typing import Any
from uuid import UUID

from dev.seed.context import SeedContext, read_photo
from fairlead.communities.schemas import CommunityInput
from fairlead.communities.service import create_community, join_community
from fairlead.feed.comments import create_comment
from fairlead.feed.schemas import PostInput
from fairlead.feed.service import create_post, set_like

FEED_DATA = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


async def seed_community(context: SeedContext, entry: dict[str, Any]) -> UUID:
    context.set_time_ago(days=120)
    creator_id, *member_ids = (context.users[key] for key in entry["members"])
    async with context.begin_unit_of_work() as uow:
        community = await create_community(
            uow, creator_id=creator_id, details=CommunityInput.model_validate(entry)
        )
        for member_id in member_ids:
            await join_community(uow, user_id=member_id, community_id=community.id)
    return community.id


async def seed_post(context: SeedContext, entry: dict[str, Any], community_id: UUID | None) -> None:
    context.set_time_ago(hours=entry["hours_ago"])
    async with context.begin_unit_of_work() as uow:
        post = await create_post(
            uow,
            author_id=context.users[entry["author"]],
            details=PostInput(text=entry["text"], community_id=community_id),
            photo=read_photo(entry["photo"]) if "photo" in entry else None,
        )
        for user_key in entry["likes"]:
            await set_like(uow, viewer_id=context.users[user_key], post_id=post.id, liked=True)

    for index, (author_key, text) in enumerate(entry["comments"]):
        context.set_time_ago(hours=entry["hours_ago"] / (index + 2))
        async with context.begin_unit_of_work() as uow:
            await create_comment(uow, author_id=context.users[author_key], post_id=post.id, text=text)


async def seed_feed(context: SeedContext) -> None:
    community_ids = {
        key: await seed_community(context, entry) for key, entry in FEED_DATA["communities"].items()
    }
    for entry in FEED_DATA["posts"]:
        await seed_post(context, entry, community_ids.get(entry.get("community")))
