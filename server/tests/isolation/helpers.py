from tests.isolation.table import OK, OMITS
from tests.operations import send_call


def get_outcome(operation, call, user):
    response = send_call(operation, call, user)
    if response.status_code >= 300:
        return response.status_code
    is_listing = call.record is not None and "{" not in operation.path_template
    return OMITS if is_listing and str(call.record.id) not in response.text else OK
