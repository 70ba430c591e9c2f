"""A valid call of every API operation, for the tests and the benchmark that cover them all."""

from dev.api_calls.base import CallBuilder
from dev.api_calls.customer import CUSTOMER_CALLS
from dev.api_calls.shared import SHARED_CALLS
from dev.api_calls.staff import STAFF_CALLS

# Keyed by operation id.
CALL_BUILDERS: dict[str, CallBuilder] = SHARED_CALLS | CUSTOMER_CALLS | STAFF_CALLS
