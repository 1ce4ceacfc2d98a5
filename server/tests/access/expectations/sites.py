from dataclasses import replace

from tests.access.expectation import Expectation
from tests.access.expectations.contracts import STARTED
from tests.sites.clients import build_site_body

OWN_SITE = {"site_id": "unrelated_site_id"}
DATE_RANGE = {"start": "2027-03-01", "end": "2027-03-31"}
CHECK_IN = {"visitorId": "{visitor_id}", "role": "Guest", "rulesAcknowledged": True}
VESSEL_SITE = build_site_body(organizationId="{organization_id}")

SITE_ROW_EXPECTATIONS = [
    Expectation("get_visitor", 404),
    Expectation("update_visitor", 404, body={"name": "Paolo Venturi"}),
    Expectation("archive_visitor", 404),
    Expectation("restore_visitor", 404),
    Expectation("check_in_visitor", 404, body=CHECK_IN),
    Expectation("get_check_in", 404),
    Expectation("check_out_visitor", 404),
]

EXPECTATIONS = [
    Expectation("list_sites", 200),
    Expectation("create_site", 201, body=build_site_body()),
    Expectation("create_site", 403, body=VESSEL_SITE),
    Expectation("update_site", 404, body=build_site_body()),
    Expectation("update_site", 403, body=VESSEL_SITE, unrelated_aliases=OWN_SITE),
    Expectation("list_operators", 404),
    Expectation("search_operator_candidates", 404, query={"query": "luca"}),
    Expectation("add_operator", 404, aliases={"user_id": "unrelated_id"}),
    Expectation("remove_operator", 404),
    Expectation("search_visitors", 404),
    Expectation("create_visitor", 404, body={"name": "Paolo Venturi"}),
    Expectation("get_visitor_filter_options", 404),
    Expectation("list_expected_visitors", 404),
    Expectation("register_expected_visitor", 404, aliases=STARTED),
    Expectation("register_expected_visitor", 409, aliases=STARTED, unrelated_aliases=OWN_SITE),
    Expectation("list_open_check_ins", 404),
    Expectation("list_check_ins", 404, query=DATE_RANGE),
    Expectation("export_check_ins", 404, query=DATE_RANGE),
    *SITE_ROW_EXPECTATIONS,
    # Another site's row must not be reachable through the unrelated user's own site either.
    *(replace(expectation, unrelated_aliases=OWN_SITE) for expectation in SITE_ROW_EXPECTATIONS),
]
