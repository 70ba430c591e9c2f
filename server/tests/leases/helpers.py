from tests.helpers import ApiClient


def get_status(record):
    record.refresh_from_db()
    return record.status


def get_charge_statuses(lease):
    return set(lease.charges.values_list("status", flat=True))


def submit_application(user, unit, **fields):
    body = {"unitId": unit.id, "startDate": "2027-02-01", "instalments": 4, "occupants": 2}
    return ApiClient(user).post("/applications", body | fields)


def decide_application(staff, lease, action, **body):
    return ApiClient(staff).post(f"/staff/applications/{lease.id}/{action}", body)
