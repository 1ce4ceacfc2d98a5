from tests.access.expectation import Expectation
from tests.clients import build_onboarding_body

NEW_PHONE = {"channel": "phone", "recipient": "{new_phone}"}

EXPECTATIONS = [
    # auth, catalog, files
    Expectation("check_health", 200, is_public=True),
    Expectation("get_public_config", 200, is_public=True),
    Expectation("get_catalog", 200, is_public=True),
    Expectation("send_code", 200, is_public=True, body={"channel": "email", "recipient": "new@example.com"}),
    Expectation(
        "sign_in",
        200,
        is_public=True,
        body=NEW_PHONE | {"code": "{sms_code}"},
        changed_tables=("sign_in_code",),
    ),
    Expectation("sign_out", 204),
    Expectation("check_referral_code", 200),
    Expectation("download_photo", 200),
    Expectation("download_photo", 404, unrelated_aliases={"file_id": "credential_file_id"}),
    # account
    Expectation("get_account_settings", 200),
    Expectation("update_account_settings", 200, body={"emailNotices": False}),
    Expectation(
        "set_sign_in_address", 204, body=NEW_PHONE | {"code": "{sms_code}"}, changed_tables=("sign_in_code",)
    ),
    Expectation("list_devices", 200),
    Expectation("sign_out_device", 204),
    Expectation("export_account", 200),
    Expectation("get_deletion_status", 200),
    Expectation("delete_account", 204, actor="newcomer"),
    # profiles
    Expectation("get_current_user", 200),
    Expectation("switch_mode", 200, body={"mode": "employer"}),
    Expectation("complete_onboarding", 200, actor="newcomer", body=build_onboarding_body()),
    Expectation("update_profile", 200, body={"headline": "Captain"}),
    Expectation("upload_profile_photo", 200, form={}),
    Expectation("delete_profile_photo", 200),
    Expectation("get_availability", 200),
    Expectation("set_availability", 200, body={"ranges": [{"start": "2027-04-01", "end": "2027-04-09"}]}),
    Expectation("get_public_profile", 200),
    # credentials
    Expectation("list_own_credentials", 200, actor="crew"),
    Expectation("upload_credential", 201, actor="crew", form={"type": "vhf"}),
    Expectation(
        "upload_credential", 404, actor="crew", form={"type": "stcw", "replacesId": "{credential_id}"}
    ),
    Expectation("download_own_credential", 404, actor="crew"),
    Expectation("delete_credential", 404, actor="crew"),
    Expectation("pin_credential", 404, actor="crew"),
    Expectation("unpin_credential", 404, actor="crew"),
    # notifications
    Expectation("list_notifications", 200),
    Expectation("mark_all_notifications_read", 200),
    Expectation("mark_notification_read", 404),
    Expectation("get_unread_counts", 200),
    Expectation("register_push_token", 204, body={"token": "device-token"}),
    # rewards
    Expectation("get_rewards", 200),
    Expectation("list_xp_events", 200),
    Expectation("record_streak_day", 204, body={"timeZone": "Europe/Paris"}),
    Expectation("claim_celebrations", 200),
    Expectation("get_public_rewards", 200),
]
