from rest_framework import serializers

from fareej.decisions.models import Decision


class DecisionSerializer(serializers.ModelSerializer[Decision]):
    subject_id = serializers.UUIDField(read_only=True)
    staff_name = serializers.CharField(source="staff", read_only=True)

    class Meta:
        model = Decision
        fields = read_only_fields = (
            "id",
            "subject_id",
            "action",
            "reason",
            "staff_name",
            "created_at",
        )
