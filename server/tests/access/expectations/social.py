from tests.access.expectation import Expectation

EXPECTATIONS = [
    # chat
    Expectation("list_conversations", 200),
    Expectation("list_recipients", 200),
    Expectation("get_conversation", 200),
    Expectation("list_messages", 200),
    Expectation("mark_conversation_read", 404, body={"sequence": 1}),
    Expectation("get_conversation_peer", 404),
    # organizations
    Expectation("create_organization", 201, body={"kind": "company", "name": "Azur Teak"}),
    Expectation("list_organizations", 200),
    Expectation("list_managed_organizations", 200),
    Expectation("get_organization", 200),
    Expectation("update_organization", 403, body={"kind": "vessel", "name": "S/Y Tern"}),
    Expectation("upload_organization_photo", 403, form={}),
    Expectation("delete_organization_photo", 403),
    Expectation("add_manager", 403, aliases={"user_id": "unrelated_id"}),
    Expectation("remove_manager", 403),
    # network
    Expectation("count_connections", 200),
    Expectation("list_connections", 200),
    Expectation("list_connection_requests", 200),
    Expectation("list_suggested_users", 200),
    Expectation("get_relationship", 200),
    Expectation("request_connection", 200),
    Expectation("delete_connection", 200),
    Expectation("accept_connection_request", 409),
    Expectation("follow_organization", 204),
    Expectation("unfollow_organization", 204, actor="crew"),
    # communities
    Expectation("list_communities", 200),
    Expectation("create_community", 201, body={"name": "Palma Engineers"}),
    Expectation("get_community", 200),
    Expectation("update_community", 403, body={"name": "Riviera Deckhands"}),
    Expectation("list_members", 403),
    Expectation("join_community", 200, changed_tables=("community",)),
    Expectation("leave_community", 200, actor="crew"),
    # feed
    Expectation("list_feed", 200),
    Expectation("list_community_posts", 403),
    Expectation("create_text_post", 201, body={"text": "Hello"}),
    Expectation("create_text_post", 403, body={"text": "Hello", "communityId": "{community_id}"}),
    Expectation("create_photo_post", 201, form={}),
    Expectation("create_photo_post", 403, form={"communityId": "{community_id}"}),
    Expectation("get_post", 404),
    Expectation("delete_post", 404),
    Expectation("delete_post", 404, aliases={"post_id": "community_post_id"}),
    Expectation("download_post_photo", 404),
    Expectation("like_post", 404),
    Expectation("unlike_post", 404),
    Expectation("list_comments", 404),
    Expectation("create_comment", 404, body={"text": "Hello"}),
    Expectation("delete_comment", 404),
    # moderation
    Expectation(
        "create_report", 404, body={"targetType": "message", "targetId": "{message_id}", "reason": "scam"}
    ),
    Expectation(
        "create_report", 204, body={"targetType": "profile", "targetId": "{crew_id}", "reason": "scam"}
    ),
    Expectation("list_blocked_users", 200),
    Expectation("block_user", 204),
    Expectation("unblock_user", 204),
]
