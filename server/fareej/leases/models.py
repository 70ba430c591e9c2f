from typing import Any

from django.db import models
from django.db.models import Q

from fareej.accounts.models import User
from fareej.communities.models import Community, Unit
from fareej.core.models import BaseModel
from fareej.core.parsing import fold_text
from fareej.leases.terms import Instalment, build_schedule


class LeaseStatus(models.TextChoices):
    APPLIED = "applied"
    APPROVED = "approved"
    ACTIVE = "active"
    RENEWAL_PENDING = "renewal_pending"
    ENDED = "ended"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


APPLICATION_STATUSES = [LeaseStatus.APPLIED, LeaseStatus.APPROVED]
AUDIENCE_STATUSES = [LeaseStatus.APPROVED, LeaseStatus.ACTIVE]
UNIT_HOLDING_STATUSES = [*APPLICATION_STATUSES, LeaseStatus.ACTIVE]
OPEN_STATUSES = [*UNIT_HOLDING_STATUSES, LeaseStatus.RENEWAL_PENDING]


class Lease(BaseModel):
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="leases")
    # A copy of `unit.community`, so that staff scopes and audiences need no join.
    community = models.ForeignKey(Community, models.PROTECT, related_name="leases", db_index=False)
    user = models.ForeignKey(User, models.PROTECT, related_name="leases")
    # A folded copy of `user.full_name`, so that a search reads no other community's people.
    # A change of name must call `set_tenant_search_name`.
    tenant_search_name = models.TextField(editable=False)
    status = models.CharField(choices=LeaseStatus, default=LeaseStatus.APPLIED)
    start_date = models.DateField()
    # Inclusive: the last day of the term.
    end_date = models.DateField()
    annual_rent = models.PositiveBigIntegerField()
    # The deposit that secures this lease. A renewal carries its predecessor's amount.
    deposit_amount = models.PositiveBigIntegerField()
    instalments = models.PositiveSmallIntegerField()
    occupants = models.PositiveSmallIntegerField(default=1)
    previous_lease = models.ForeignKey(
        "self", models.PROTECT, null=True, blank=True, related_name="renewals"
    )
    approved_at = models.DateTimeField(null=True, blank=True)
    # The last day on which the deposit can be paid.
    deposit_deadline_date = models.DateField(null=True, blank=True)
    rejected_at = models.DateTimeField(null=True, blank=True)
    reject_reason = models.TextField(blank=True)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    # Set when staff or the deposit deadline cancel the lease, and blank when its user does.
    cancel_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["unit"],
                condition=Q(status__in=UNIT_HOLDING_STATUSES),
                name="lease_one_holder_per_unit",
            ),
            models.UniqueConstraint(
                fields=["user"],
                condition=Q(status__in=APPLICATION_STATUSES),
                name="lease_one_application_per_user",
            ),
            models.UniqueConstraint(
                fields=["previous_lease"],
                condition=Q(status=LeaseStatus.RENEWAL_PENDING),
                name="lease_one_pending_renewal",
            ),
            models.CheckConstraint(
                condition=Q(instalments__range=(1, 12)), name="lease_instalments_range"
            ),
        ]
        indexes = [
            # The included columns spare the Queue a read of each row.
            models.Index(
                fields=["community", "status", "end_date"],
                include=["id", "user", "unit"],
                name="lease_community_status",
            ),
            # A search filters and sorts the leases of its communities in this index alone.
            models.Index(
                fields=["community"],
                include=["tenant_search_name", "id", "user", "unit", "status", "start_date"],
                name="lease_search",
            ),
            models.Index(
                fields=["community", "status"],
                condition=Q(status__in=[LeaseStatus.APPLIED, LeaseStatus.RENEWAL_PENDING]),
                name="lease_awaiting_review",
            ),
            models.Index(
                fields=["deposit_deadline_date"],
                condition=Q(status=LeaseStatus.APPROVED),
                name="lease_deposit_deadline",
            ),
            models.Index(
                fields=["rejected_at"],
                condition=Q(status=LeaseStatus.REJECTED),
                name="lease_rejected",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.user}, {self.unit}"

    def save(self, **options: Any) -> None:
        if self._state.adding:
            self.tenant_search_name = fold_text(self.user.full_name)
        super().save(**options)

    @property
    def planned_instalments(self) -> list[Instalment]:
        return build_schedule(
            start_date=self.start_date,
            annual_rent=self.annual_rent,
            instalment_count=self.instalments,
        )

    @property
    def route(self) -> str:
        return f"/leases/{self.id}"

    @property
    def move_in_route(self) -> str:
        return f"{self.route}/move-in"

    @property
    def move_out_route(self) -> str:
        return f"{self.route}/move-out"


class MoveType(models.TextChoices):
    IN = "in"
    OUT = "out"


class MoveStatus(models.TextChoices):
    SUBMITTED = "submitted"
    SCHEDULED = "scheduled"
    COMPLETED = "completed"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


OPEN_MOVE_STATUSES = [MoveStatus.SUBMITTED, MoveStatus.SCHEDULED]


class MoveRequest(BaseModel):
    lease = models.ForeignKey(Lease, models.PROTECT, related_name="move_requests")
    type = models.CharField(choices=MoveType)
    status = models.CharField(choices=MoveStatus, default=MoveStatus.SUBMITTED)
    requested_date = models.DateField()
    scheduled_date = models.DateField(null=True, blank=True)
    completed_at = models.DateTimeField(null=True, blank=True)
    iban = models.CharField(max_length=23, blank=True)
    reject_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["lease"],
                condition=Q(status__in=OPEN_MOVE_STATUSES),
                name="move_request_one_open_per_lease",
            )
        ]
        indexes = [
            models.Index(
                fields=["type", "lease"],
                # With these, the Queue reads only this index.
                include=["id", "created_at", "status", "requested_date", "scheduled_date"],
                condition=Q(status__in=OPEN_MOVE_STATUSES),
                name="move_request_open",
            )
        ]
