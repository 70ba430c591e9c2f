from datetime import date


def create_move(lease, move_type, **fields):
    return lease.move_requests.create(type=move_type, requested_date=date(2027, 2, 20), **fields)
