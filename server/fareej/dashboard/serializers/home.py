from rest_framework import serializers

from fareej.dashboard.selectors.home import Home
from fareej.dashboard.selectors.lease_cards import LeaseCard, RenewalStage
from fareej.documents.models import Document, DocumentStatus, DocumentType, DocumentValidity
from fareej.leases.serializers import LeaseSerializer, MoveRequestSerializer
from fareej.news.serializers import AnnouncementSerializer
from fareej.payments.serializers import ChargeSerializer
from fareej.tickets.serializers import TicketSummarySerializer


class LeaseCardSerializer(serializers.Serializer[LeaseCard]):
    lease = LeaseSerializer()
    move_request = MoveRequestSerializer(allow_null=True)
    renewal_stage = serializers.ChoiceField(RenewalStage.choices, allow_null=True)


class IdentityDocumentSerializer(serializers.Serializer[Document]):
    type = serializers.ChoiceField(DocumentType.choices)
    status = serializers.ChoiceField(DocumentStatus.choices)
    validity = serializers.ChoiceField(DocumentValidity.choices)
    expiry_date = serializers.DateField(allow_null=True)


class HomeSerializer(serializers.Serializer[Home]):
    lease_cards = LeaseCardSerializer(many=True)
    amount_due = serializers.IntegerField(help_text="The sum of `dueCharges` not yet processing.")
    due_charges = ChargeSerializer(many=True, help_text="Unpaid, and overdue or due in 30 days.")
    open_tickets = TicketSummarySerializer(many=True, help_text="The newest three.")
    announcements = AnnouncementSerializer(many=True, help_text="The first three of the feed.")
    unread_announcement_count = serializers.IntegerField()
    unread_enquiry_count = serializers.IntegerField()
    identity_documents = IdentityDocumentSerializer(
        many=True, help_text="The newest of each type, rejected or not."
    )
