"""The message model and serializers that tickets and enquiries share."""
