from dev.factories.tenancy import IBAN
from tests.helpers import ApiClient


def submit_move_out(lease, *, vacating_date="2027-02-10", iban=IBAN):
    return ApiClient(lease.user).post(
        f"/leases/{lease.id}/move-out", {"vacatingDate": vacating_date, "iban": iban}
    )


def withdraw_move_out(lease):
    return ApiClient(lease.user).delete(f"/leases/{lease.id}/move-out")


def get_move_out(lease):
    return ApiClient(lease.user).get(f"/leases/{lease.id}").json()["moveOut"]


def record_move_out(staff, lease, *, vacating_date):
    return ApiClient(staff).post(
        f"/staff/leases/{lease.id}/move-out", {"vacatingDate": vacating_date, "iban": IBAN}
    )


def decide_move_out(staff, move_out, action, **body):
    return ApiClient(staff).post(f"/staff/move-outs/{move_out.id}/{action}", body)


def preview_settlement(staff, move_out, deductions=()):
    return decide_move_out(staff, move_out, "settlement-preview", deductions=deductions)


def complete_move_out(staff, move_out, deductions=()):
    """Confirm the current preview, as the app does."""
    balance = preview_settlement(staff, move_out, deductions).json()["balance"]
    return decide_move_out(
        staff, move_out, "complete", deductions=deductions, expected_balance=balance
    )
