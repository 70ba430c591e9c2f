"""Random sequences of lease, payment and clock operations, with invariants after each step."""

from contextlib import suppress
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from dev.factories.applications import create_approved_lease
from dev.factories.homes import create_unit
from dev.factories.payments import create_ledger
from dev.factories.tenancy import IBAN, create_ending_lease, create_renewal
from dev.fakes.payment_provider import build_event
from fareej.communities.models import Unit
from fareej.core.errors import DomainError
from fareej.leases.models import OPEN_MOVE_STATUSES, UNIT_HOLDING_STATUSES, Lease, MoveRequest
from fareej.leases.services import applications, move_ins
from fareej.leases.services import reviews as application_reviews
from fareej.move_outs.services import completion, scheduling
from fareej.move_outs.services import requests as move_out_requests
from fareej.move_outs.settlements import build_settlement, get_vacating_date
from fareej.payments.models import Charge, Payment
from fareej.payments.services.adjustments import add_fee, void_charge
from fareej.payments.services.checkout import start_payment
from fareej.renewals.services import offers, responses
from fareej.renewals.services import reviews as renewal_reviews
from tests.conftest import NOW
from tests.lifecycle.helpers import run_lease_jobs
from tests.payments.helpers import post_event

UNIT_STATUS_BY_LEASE_STATUS = {"applied": "reserved", "approved": "reserved", "active": "occupied"}
REASON = "Decided at random."

indexes = st.integers(0, 7)
rents = st.integers(30_000_00, 300_000_00)
instalment_counts = st.integers(1, 4)
event_types = st.sampled_from(["succeeded", "processing", "payment_failed", "canceled"])


def select_rows(rows, index):
    """Return a list of the row at `index`, wrapping around, or an empty list if `rows` is empty."""
    ordered_rows = list(rows.order_by("created_at"))
    return [ordered_rows[index % len(ordered_rows)]] if ordered_rows else []


def attempt(service, **arguments):
    """Call `service`. A refusal is a valid outcome; any other exception fails the test."""
    with suppress(DomainError):
        service(**arguments)


class TenancyMachine(RuleBasedStateMachine):
    def __init__(self, *, clock, community, staff):
        super().__init__()
        self.clock, self.community, self.staff = clock, community, staff
        self.events = []
        self.savepoint_id = transaction.savepoint()
        clock.move_to(NOW)

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    @initialize(rent=rents, paid_count=st.integers(0, 4))
    def create_portfolio(self, rent, paid_count):
        """Start with a lease at each stage, so that a short sequence reaches every transition."""
        renewing_lease, ending_lease = (
            create_ending_lease(self.community, days_left=days_left, annual_rent=rent)
            for days_left in (2, 35)
        )
        create_ledger(renewing_lease, paid_instalment_count=paid_count)
        create_ledger(ending_lease, paid_instalment_count=paid_count)
        create_renewal(renewing_lease, annual_rent=rent + 1)
        approved_leases = [
            create_approved_lease(create_unit(self.community), is_deposit_paid=is_deposit_paid)
            for is_deposit_paid in (True, False)
        ]
        leases = [*approved_leases, ending_lease, renewing_lease]
        self.users = [lease.user for lease in leases]
        self.units = [lease.unit for lease in leases]

    @rule(days=st.sampled_from([3, 8]))
    def advance_clock_by_days(self, days):
        self.clock.shift(timedelta(days=days))
        run_lease_jobs()

    @rule(months=st.sampled_from([1, 3, 9]))
    def advance_clock_by_months(self, months):
        self.advance_clock_by_days(days=months * 31)

    @rule()
    def advance_clock_without_jobs(self):
        self.clock.shift(timedelta(days=3))

    @rule(user_index=st.integers(0, 3), unit_index=st.integers(0, 3), instalments=instalment_counts)
    def apply(self, user_index, unit_index, instalments):
        attempt(
            applications.submit_application,
            user=self.users[user_index],
            unit_id=self.units[unit_index].id,
            start_date=timezone.localdate() + timedelta(days=5),
            instalments=instalments,
            occupants=1,
        )

    @rule(index=indexes)
    def advance_application(self, index):
        """Approve an application, or take an approved lease as far as its deposit allows."""
        for lease in select_rows(Lease.objects.filter(status__in=["applied", "approved"]), index):
            if lease.status == "applied":
                application_reviews.approve_application(staff=self.staff, lease_id=lease.id)
            else:
                self._move_in(lease)

    @rule(index=indexes, action=st.sampled_from(["withdraw", "reject", "cancel"]))
    def close_application(self, index, action):
        first_leases = Lease.objects.filter(previous_lease=None, status__in=UNIT_HOLDING_STATUSES)
        for lease in select_rows(first_leases, index):
            decision = {"staff": self.staff, "lease_id": lease.id, "reason": REASON}
            if action == "withdraw":
                attempt(applications.withdraw_application, lease_id=lease.id)
            elif action == "reject":
                attempt(application_reviews.reject_application, **decision)
            else:
                attempt(application_reviews.cancel_approved_lease, **decision)

    @rule(
        index=indexes,
        kind=st.sampled_from(["deposit", "rent", "fee"]),
        event_type=st.just("succeeded") | event_types,
    )
    def pay_charge(self, index, kind, event_type):
        for charge in select_rows(Charge.objects.filter(kind=kind, status="due"), index):
            attempt(start_payment, charge_id=charge.id)
            for payment in charge.payments.filter(status="pending"):
                self._send_event(payment, event_type)

    @rule(index=indexes, event_type=event_types)
    def send_late_event(self, index, event_type):
        for payment in select_rows(Payment.objects.all(), index):
            self._send_event(payment, event_type)

    @rule(index=indexes)
    def redeliver_event(self, index):
        if self.events:
            assert post_event(self.events[index % len(self.events)]).status_code < 300

    @rule(index=indexes, amount=st.integers(2_00, 5_000_00))
    def add_fee(self, index, amount):
        for lease in select_rows(Lease.objects.all(), index):
            fee = {"amount": amount, "description": "Key", "due_date": timezone.localdate()}
            attempt(add_fee, staff=self.staff, lease_id=lease.id, **fee)

    @rule(index=indexes, event_type=event_types)
    def void_charge_during_payment(self, index, event_type):
        for charge in select_rows(Charge.objects.filter(status="due"), index):
            attempt(start_payment, charge_id=charge.id)
            attempt(void_charge, staff=self.staff, charge_id=charge.id, reason=REASON)
            for payment in charge.payments.filter(status="pending"):
                self._send_event(payment, event_type)

    @rule(index=indexes, rent=rents, instalments=instalment_counts)
    def offer_and_accept_renewal(self, index, rent, instalments):
        for lease in select_rows(Lease.objects.filter(status="active"), index):
            send = offers.revise_offer if hasattr(lease, "renewal_offer") else offers.send_offer
            attempt(send, staff=self.staff, lease_id=lease.id, annual_rent=rent)
            answer = {"instalments": instalments, "expected_annual_rent": rent}
            attempt(responses.accept_offer, lease_id=lease.id, **answer)

    @rule(index=indexes, action=st.sampled_from(["approve", "reject", "withdraw"]))
    def decide_renewal(self, index, action):
        for renewal in select_rows(Lease.objects.exclude(previous_lease=None), index):
            decision = {"staff": self.staff, "renewal_id": renewal.id}
            if action == "approve":
                attempt(renewal_reviews.approve_renewal, **decision)
            elif action == "reject":
                attempt(renewal_reviews.reject_renewal, **decision, reason=REASON)
            else:
                attempt(responses.withdraw_renewal, lease_id=renewal.previous_lease_id)

    @rule(index=indexes, action=st.sampled_from(["record", "submit", "withdraw"]))
    def plan_move_out(self, index, action):
        today = timezone.localdate()
        for lease in select_rows(Lease.objects.filter(status="active"), index):
            if action == "record":
                plan = {"lease_id": lease.id, "vacating_date": today, "iban": IBAN}
                attempt(scheduling.record_move_out, staff=self.staff, **plan)
            elif action == "submit":
                plan = {"vacating_date": today + timedelta(days=30), "iban": IBAN}
                attempt(move_out_requests.submit_move_out, lease_id=lease.id, **plan)
            else:
                attempt(move_out_requests.withdraw_move_out, lease_id=lease.id)

    @rule(index=indexes)
    def advance_move_out(self, index):
        move_outs = MoveRequest.objects.filter(type="out", status__in=OPEN_MOVE_STATUSES)
        for move_out in select_rows(move_outs, index):
            decision = {"staff": self.staff, "move_out_id": move_out.id}
            vacating_date = get_vacating_date(move_out)
            if move_out.status == "submitted":
                scheduling.schedule_move_out(**decision, vacating_date=vacating_date)
            else:
                preview = build_settlement(
                    lease=move_out.lease, vacating_date=vacating_date, deductions=[]
                )
                attempt(
                    completion.complete_move_out,
                    **decision,
                    deductions=[],
                    expected_balance=preview.balance,
                )

    @invariant()
    def check_unit_status_agrees_with_its_leases(self):
        holders = Lease.objects.filter(status__in=UNIT_HOLDING_STATUSES)
        expected_statuses = {unit.id: "available" for unit in self.units} | {
            lease.unit_id: UNIT_STATUS_BY_LEASE_STATUS[lease.status] for lease in holders
        }
        assert dict(Unit.objects.values_list("id", "status")) == expected_statuses

    @invariant()
    def check_rent_charges_sum_to_the_rent(self):
        for lease in Lease.objects.prefetch_related("charges"):
            is_billed = lease.approved_at is not None or lease.status in ("active", "ended")
            rent = sum(charge.amount for charge in lease.charges.all() if charge.kind == "rent")
            assert rent == (lease.annual_rent if is_billed else 0)

    @invariant()
    def check_no_charge_is_paid_twice(self):
        """The landlord keeps one payment for a paid charge, and refunds every other."""
        charges = Charge.objects.select_related("lease").prefetch_related("payments", "refunds")
        for charge in charges:
            payments = [
                payment for payment in charge.payments.all() if payment.status == "succeeded"
            ]
            kept_count = len(payments) - len(charge.refunds.all())
            is_kept = charge.status == "paid" and charge.lease.status != "cancelled"
            assert kept_count == (1 if is_kept else 0)

    @invariant()
    def check_renewal_and_move_out_exclude_each_other(self):
        assert not Lease.objects.filter(
            renewals__status="renewal_pending", move_requests__status__in=OPEN_MOVE_STATUSES
        ).exists()

    def _move_in(self, lease):
        today = timezone.localdate()
        attempt(move_ins.submit_move_in, lease_id=lease.id, requested_date=today)
        for move_in in lease.move_requests.filter(status__in=OPEN_MOVE_STATUSES):
            decision = {"staff": self.staff, "move_request_id": move_in.id}
            attempt(move_ins.schedule_move_in, **decision, scheduled_date=today)
            attempt(move_ins.hand_over_keys, **decision, is_early_confirmed=True)

    def _send_event(self, payment, event_type):
        self.events.append(build_event(payment, event_type))
        assert post_event(self.events[-1]).status_code < 300


def test_invariants_hold_through_random_operations(clock, community, staff):
    run_state_machine_as_test(
        lambda: TenancyMachine(clock=clock, community=community, staff=staff),
        settings=settings(
            max_examples=30, stateful_step_count=40, suppress_health_check=list(HealthCheck)
        ),
    )
