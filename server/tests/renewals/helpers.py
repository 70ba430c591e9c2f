from tests.helpers import ApiClient


def get_lease(lease):
    return ApiClient(lease.user).get(f"/leases/{lease.id}").json()


def accept_offer(lease, *, instalments=4, expected_annual_rent=124_000_00):
    return ApiClient(lease.user).post(
        f"/leases/{lease.id}/renewal-offer/accept",
        {"instalments": instalments, "expectedAnnualRent": expected_annual_rent},
    )


def decline_offer(lease):
    return ApiClient(lease.user).post(f"/leases/{lease.id}/renewal-offer/decline")


def withdraw_renewal(lease):
    return ApiClient(lease.user).post(f"/leases/{lease.id}/renewal/withdraw")


def send_offer(staff, lease, annual_rent=124_000_00):
    return ApiClient(staff).post(
        f"/staff/leases/{lease.id}/renewal-offer", {"annualRent": annual_rent}
    )


def revise_offer(staff, lease, annual_rent):
    return ApiClient(staff).put(
        f"/staff/leases/{lease.id}/renewal-offer", {"annualRent": annual_rent}
    )


def approve_renewal(staff, renewal):
    return ApiClient(staff).post(f"/staff/renewals/{renewal.id}/approve")


def reject_renewal(staff, renewal, reason="The building is being refurbished."):
    return ApiClient(staff).post(f"/staff/renewals/{renewal.id}/reject", {"reason": reason})
