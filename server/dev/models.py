from django.db import models


class SentPush(models.Model):
    """A message that `FakeNotifier` accepted."""

    token = models.TextField(db_index=True)
    title = models.TextField()
    body = models.TextField()
    route = models.TextField()
    is_delivered = models.BooleanField(default=False)
