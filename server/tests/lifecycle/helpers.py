from fareej.leases.services.expiries import expire_rejections, expire_unpaid_approvals
from fareej.payments.services.checkout import cancel_obsolete_payments
from fareej.renewals.services.rollover import activate_due_renewals


def run_lease_jobs():
    expire_unpaid_approvals()
    expire_rejections()
    cancel_obsolete_payments()
    activate_due_renewals()
