from uuid import UUID

from fareej.decisions.services import build_already_decided_error
from fareej.leases.models import MoveRequest, MoveStatus
from fareej.leases.services.locks import lock_move_request


def lock_move_out(move_out_id: UUID, *, expected_status: MoveStatus) -> MoveRequest:
    """Lock the move-out's lease and return the move-out, if it has `expected_status`."""
    move_out = lock_move_request(move_out_id)
    if move_out.status == expected_status:
        return move_out
    raise build_already_decided_error(
        subject=move_out,
        undecided_message="The resident has withdrawn this move-out."
        if move_out.status == MoveStatus.WITHDRAWN
        else "Schedule this move-out first.",
    )
