from django.db import models

from fareej.accounts.models import User
from fareej.core.models import BaseModel

MAX_MESSAGE_LENGTH = 2000
NEWEST_FIRST = ("-created_at", "id")


class Message(BaseModel):
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    body = models.TextField()

    class Meta:
        abstract = True
