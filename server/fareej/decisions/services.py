from fareej.accounts.models import User
from fareej.core.errors import ConflictError
from fareej.core.formatting import format_date_time
from fareej.core.models import BaseModel
from fareej.decisions.models import Decision, DecisionAction
from fareej.decisions.selectors import get_decisions


def record_decision(
    *, subject: BaseModel, staff: User, action: DecisionAction, reason: str = ""
) -> Decision:
    return Decision.objects.create(subject_id=subject.id, staff=staff, action=action, reason=reason)


def build_already_decided_error(*, subject: BaseModel, undecided_message: str) -> ConflictError:
    """Tell staff who decided `subject`, or `undecided_message` if it changed with no decision."""
    decision = get_decisions([subject.id]).last()
    if decision is None:
        return ConflictError("already_decided", undecided_message)
    decided_at = format_date_time(decision.created_at)
    return ConflictError(
        "already_decided", f"{decision.staff} already {decision.action} this on {decided_at}."
    )
