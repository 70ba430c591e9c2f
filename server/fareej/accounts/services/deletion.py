"""Account deletion. The user's row stays, anonymised, because the ledger refers to it."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from fareej.accounts.models import Role, User
from fareej.accounts.selectors import get_deletion_blockers
from fareej.accounts.services.locks import lock_user
from fareej.communities.selectors import get_staff_community_ids
from fareej.core.errors import ConflictError
from fareej.core.hints import send_hint
from fareej.core.models import IdempotencyRecord
from fareej.decisions.models import Decision
from fareej.leases.models import MoveRequest
from fareej.leases.services.tenant_names import set_tenant_search_name
from fareej.media.models import MediaContext
from fareej.media.services import delete_files
from fareej.news.services.responses import withdraw_future_rsvps
from fareej.payments.models import Refund
from fareej.tickets.services.staff import unassign_tickets

ANONYMOUS_NAME = "Deleted account"
PERSONAL_MEDIA_CONTEXTS = [MediaContext.DOCUMENT, MediaContext.TICKET]


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    user = lock_user(user_id)
    if blockers := get_deletion_blockers(user):
        raise ConflictError(
            "deletion_blocked", f"Your account can't be deleted yet. {blockers[0].label}"
        )
    set_tenant_search_name(user, ANONYMOUS_NAME)
    _erase_documents(user)
    _erase_conversations(user)
    _erase_activity(user)
    _erase_files(user)
    _erase_bank_details(user)
    _revoke_access(user)
    _anonymise_user(user)
    send_hint("account", user_ids=[user.id])


def _erase_documents(user: User) -> None:
    Decision.objects.filter(subject_id__in=user.documents.values("id")).delete()
    user.documents.all().delete()


def _erase_conversations(user: User) -> None:
    """Delete the user's own threads. A staff member's replies stay in their customers' threads."""
    send_hint("tickets", staff_of=set(user.tickets.values_list("community_id", flat=True)))
    send_hint("enquiries", staff_of=set(user.enquiries.values_list("community_id", flat=True)))
    user.tickets.all().delete()
    user.enquiries.all().delete()


def _erase_activity(user: User) -> None:
    for community_id in set(user.rsvps.values_list("announcement__community_id", flat=True)):
        withdraw_future_rsvps(user=user, community_id=community_id)
    user.rsvps.all().delete()
    user.read_receipts.all().delete()
    user.bookings.all().delete()
    user.feedback.all().delete()
    user.notifications.all().delete()
    IdempotencyRecord.objects.filter(user=user).delete()


def _erase_files(user: User) -> None:
    personal_files = user.media_files.filter(
        Q(context__in=PERSONAL_MEDIA_CONTEXTS) | Q(is_attached=False)
    )
    personal_files.update(is_attached=False)
    # If the storage fails now, `delete_unattached_files` deletes them later.
    transaction.on_commit(lambda: delete_files(personal_files), robust=True)


def _erase_bank_details(user: User) -> None:
    MoveRequest.objects.filter(lease__user=user).update(iban="")
    Refund.objects.filter(lease__user=user).update(iban="")


def _revoke_access(user: User) -> None:
    unassign_tickets(staff=user, community_ids=get_staff_community_ids(user))
    user.assignments.all().delete()
    user.push_devices.all().delete()
    OutstandingToken.objects.filter(user=user).delete()


def _anonymise_user(user: User) -> None:
    # Saving a new instance under the same id resets every field that is not named here.
    User(
        id=user.id,
        created_at=user.created_at,
        auth_subject=f"deleted#{user.id}",
        full_name=ANONYMOUS_NAME,
        role=Role.PROSPECT,
        is_active=False,
    ).save(force_update=True)
