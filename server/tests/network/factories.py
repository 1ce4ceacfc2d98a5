async def request_connection(requester, recipient):
    return (await requester.put_json(f"/users/{recipient.id}/connection"))["status"]


async def connect_users(requester, recipient):
    await request_connection(requester, recipient)
    await recipient.post_json(f"/users/{requester.id}/connection/accept")


async def block_user(blocker, blocked):
    await blocker.put_json(f"/blocks/{blocked.id}")


async def list_names(user, path, **parameters):
    return [item["name"] for item in (await user.get_json(path, **parameters))["items"]]
