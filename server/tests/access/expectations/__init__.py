"""Every operation needs an Expectation here, and another for each id that its body or query can name."""

from tests.access.expectations import accounts, admin, contracts, jobs, sites, social

EXPECTATIONS = [
    expectation
    for module in (accounts, jobs, contracts, social, sites, admin)
    for expectation in module.EXPECTATIONS
]
# An operation's last expectation names the most rows.
OPERATION_EXAMPLES = {expectation.operation_id: expectation for expectation in EXPECTATIONS}
