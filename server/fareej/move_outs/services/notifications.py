from fareej.core.formatting import format_amount
from fareej.move_outs.models import Settlement, SettlementLine
from fareej.notifications.services.outbox import queue_mail, queue_push


def send_settlement(settlement: Settlement) -> None:
    lease = settlement.lease
    title = "Your move-out is complete"
    summary = _describe_balance(settlement)
    queue_push([lease.user_id], title=title, body=summary, route=lease.move_out_route)
    queue_mail(lease.user_id, subject=title, body=f"{summary}\n\n{_format_statement(settlement)}")


def _describe_balance(settlement: Settlement) -> str:
    if settlement.balance > 0:
        return f"We'll refund {format_amount(settlement.balance)} to your bank account."
    if settlement.balance < 0:
        return f"There's {format_amount(-settlement.balance)} left to pay."
    return "Your account is settled, with nothing to pay."


def _format_statement(settlement: Settlement) -> str:
    days = f"{settlement.occupied_day_count} of {settlement.term_day_count} days"
    debits: list[SettlementLine] = [
        SettlementLine(description=f"Rent for {days}", amount=settlement.rent_owed),
        *settlement.unpaid_charges,
        *settlement.deductions,
    ]
    return "\n".join(
        [
            f"Settlement for {settlement.lease.unit}",
            f"Deposit: {format_amount(settlement.deposit_amount)}",
            f"Rent paid: {format_amount(settlement.rent_paid)}",
            *(f"{line['description']}: −{format_amount(line['amount'])}" for line in debits),
        ]
    )
