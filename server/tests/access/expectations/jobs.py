from tests.access.expectation import Expectation
from tests.daywork.factories import build_urgent_body
from tests.jobs.factories import build_job_body

DRAFT = {"job_id": "draft_job_id"}

EXPECTATIONS = [
    # jobs
    Expectation("create_job", 201, body=build_job_body()),
    Expectation("create_job", 403, body=build_job_body(organizationId="{organization_id}")),
    Expectation("quote_job_rate", 200, query={"rateMinor": 18000}),
    Expectation("get_job", 200),
    Expectation("get_job", 404, aliases=DRAFT),
    Expectation("update_job", 404, body=build_job_body()),
    Expectation(
        "update_job",
        403,
        body=build_job_body(organizationId="{organization_id}"),
        unrelated_aliases={"job_id": "unrelated_job_id"},
    ),
    Expectation("delete_draft", 404, aliases=DRAFT),
    Expectation("close_job", 404),
    Expectation("list_own_jobs", 200),
    Expectation("list_employer_jobs", 200, aliases={"user_id": "employer_id"}),
    Expectation("list_organization_jobs", 200),
    # applications
    Expectation("list_own_applications", 200, actor="crew"),
    Expectation("apply_to_job", 201, actor="crew", body={}),
    Expectation("apply_to_job", 404, actor="crew", body={}, unrelated_aliases=DRAFT),
    Expectation("list_applicants", 404),
    Expectation("withdraw_application", 404, actor="crew"),
    Expectation("mark_applications_viewed", 404, body={"crewIds": ["{crew_id}"]}),
    Expectation("decline_application", 404),
    # search, recommendations
    Expectation("search_jobs", 200, actor="crew"),
    Expectation("count_jobs", 200, actor="crew"),
    Expectation("search_crew", 200),
    Expectation("count_crew", 200),
    Expectation("list_job_picks", 200, actor="crew"),
    Expectation("list_crew_picks", 404),
    # daywork
    Expectation("get_urgent_job_defaults", 200),
    Expectation("count_audience", 200, body=build_urgent_body()),
    Expectation("publish_urgent_job", 201, body=build_urgent_body(role="chef")),
    Expectation(
        "publish_urgent_job", 403, body=build_urgent_body(role="chef", organizationId="{organization_id}")
    ),
    Expectation("get_fan_out_summary", 404, aliases={"job_id": "urgent_job_id"}),
    # saved
    Expectation("list_job_alerts", 200, actor="crew"),
    Expectation("create_job_alert", 201, actor="crew", body={"roles": ["chef"]}),
    Expectation("delete_job_alert", 204, actor="crew"),
    Expectation("get_bookmarks", 200),
    Expectation("list_saved_jobs", 200, actor="crew"),
    Expectation("save_job", 204, actor="crew"),
    Expectation("save_job", 404, actor="crew", unrelated_aliases=DRAFT),
    Expectation("remove_saved_job", 204, actor="crew"),
    Expectation("list_shortlist", 200),
    Expectation("add_to_shortlist", 204),
    Expectation("remove_from_shortlist", 204),
    Expectation("get_shortlist_note", 404),
    Expectation("set_shortlist_note", 404, body={"note": "Call in May"}),
]
