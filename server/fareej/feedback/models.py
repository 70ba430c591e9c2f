from django.db import models

from fareej.accounts.models import User
from fareej.core.models import BaseModel


class Feedback(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="feedback")
    rating = models.PositiveSmallIntegerField()
    comment = models.TextField(blank=True)

    class Meta:
        verbose_name_plural = "feedback"
        constraints = [
            models.CheckConstraint(condition=models.Q(rating__range=(1, 5)), name="feedback_rating")
        ]
