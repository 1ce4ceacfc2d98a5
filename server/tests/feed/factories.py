from tests.credentials.factories import build_document


async def create_post(author, text="Free next week", **fields):
    return await author.post_json("/posts", {"text": text, **fields})


async def create_photo_post(author, **fields):
    return await author.request_json("POST", "/photo-posts", data=fields, files={"file": build_document()})


async def create_comment(author, post, text="Call me"):
    return await author.post_json(f"/posts/{post['id']}/comments", {"text": text})


async def list_feed_ids(user):
    return [item["id"] for item in (await user.get_json("/feed"))["items"]]


async def get_counts(user, post):
    """Return (like count, comment count) as `user` sees them."""
    detail = await user.get_json(f"/posts/{post['id']}")
    return detail["likeCount"], detail["commentCount"]
