import json

from werkzeug import Response


class PushService:
    """A stand-in for Expo's push API, with the responses that its documentation gives."""

    def __init__(self, httpserver):
        self.base_url = httpserver.url_for("/push")
        self.failure_status = None
        self.ticket_errors_by_token = {}
        self.receipt_errors_by_token = {}
        self.other_project_tokens = set()
        self.requests = []
        self.accepted_messages = []
        httpserver.expect_request("/push/send", "POST").respond_with_handler(self._handle_send)
        httpserver.expect_request("/push/getReceipts", "POST").respond_with_handler(
            self._handle_receipts
        )

    @property
    def accepted_tokens(self):
        return [message["to"] for message in self.accepted_messages]

    def _handle_send(self, request):
        messages = request.get_json()
        self.requests.append(request)
        if self.failure_status:
            return _build_request_error("UNAVAILABLE", self.failure_status)
        if len(messages) > 100:
            return _build_request_error("PUSH_TOO_MANY_NOTIFICATIONS", 400)
        if len({message["to"] in self.other_project_tokens for message in messages}) > 1:
            return _build_request_error("PUSH_TOO_MANY_EXPERIENCE_IDS", 400)
        return _build_response({"data": [self._issue_ticket(message) for message in messages]})

    def _issue_ticket(self, message):
        if error_code := self.ticket_errors_by_token.get(message["to"]):
            return _build_message_error(error_code)
        self.accepted_messages.append(message)
        return {"status": "ok", "id": str(len(self.accepted_messages) - 1)}

    def _handle_receipts(self, request):
        if self.failure_status:
            return _build_request_error("UNAVAILABLE", self.failure_status)
        receipts = {}
        for receipt_id in request.get_json()["ids"]:
            error_code = self.receipt_errors_by_token.get(self.accepted_tokens[int(receipt_id)])
            receipts[receipt_id] = (
                _build_message_error(error_code) if error_code else {"status": "ok"}
            )
        return _build_response({"data": receipts})


def _build_message_error(error_code):
    return {"status": "error", "message": "Refused.", "details": {"error": error_code}}


def _build_request_error(error_code, status):
    return _build_response({"errors": [{"code": error_code, "message": "Refused."}]}, status)


def _build_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")
