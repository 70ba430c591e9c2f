from fareej.accounts.models import User
from fareej.core.parsing import fold_text
from fareej.leases.services.locks import lock_rented_units


def set_tenant_search_name(user: User, full_name: str) -> None:
    """Copy `full_name` to the leases of `user`, whose row the caller has locked."""
    lock_rented_units(user)
    user.leases.update(tenant_search_name=fold_text(full_name))
