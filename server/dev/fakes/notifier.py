from dataclasses import asdict

from django.http import HttpRequest, JsonResponse

from dev.models import SentPush
from fareej.notifications.notifier import Notifier, PushMessage, PushResult


class FakeNotifier(Notifier):
    """Records messages for the development app, which polls `deliver_pushes`."""

    def send_batch(self, messages: list[PushMessage]) -> list[PushResult]:
        SentPush.objects.bulk_create(SentPush(**asdict(message)) for message in messages)
        return [PushResult("accepted")] * len(messages)

    def find_dead_receipts(self, receipt_ids: list[str]) -> set[str]:
        return set()


def deliver_pushes(request: HttpRequest) -> JsonResponse:
    undelivered = SentPush.objects.filter(token=request.GET["token"], is_delivered=False)
    pushes = list(undelivered.order_by("id").values("id", "title", "body", "route"))
    SentPush.objects.filter(id__in=[push["id"] for push in pushes]).update(is_delivered=True)
    return JsonResponse({"pushes": pushes})
