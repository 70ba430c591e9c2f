from fareej.accounts.models import User
from fareej.feedback.models import Feedback


def submit_feedback(*, user: User, rating: int, comment: str) -> Feedback:
    return user.feedback.create(rating=rating, comment=comment)
