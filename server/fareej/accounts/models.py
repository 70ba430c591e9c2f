from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models.functions import Upper

from fareej.core.models import BaseModel


class Role(models.TextChoices):
    PROSPECT = "prospect"
    RESIDENT = "resident"
    STAFF = "staff"


class DeletionBlocker(models.TextChoices):
    """What prevents the deletion of an account. Each label tells the user what must happen."""

    OPEN_APPLICATION = "open_application", "Withdraw your application first."
    OPEN_LEASE = "open_lease", "Complete your move-out first."
    UNPAID_CHARGE = "unpaid_charge", "Pay what's still due first."
    UNSENT_REFUND = "unsent_refund", "We need to send your refund first."


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, auth_subject: str, password: str | None) -> "User":
        user = self.model(auth_subject=auth_subject, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    """An app user, or an administrator (`is_superuser`), who has a password for the back office."""

    # For an app user: the provider's issuer and subject, joined by "#".
    auth_subject = models.CharField("username", max_length=512, unique=True)
    role = models.CharField(choices=Role, default=Role.PROSPECT)
    full_name = models.CharField(max_length=100, blank=True)
    mobile = models.CharField(max_length=16, blank=True)
    email = models.EmailField(blank=True)
    nationality = models.CharField(max_length=2, blank=True)
    emergency_contact_name = models.CharField(max_length=100, blank=True)
    emergency_contact_mobile = models.CharField(max_length=16, blank=True)
    is_news_muted = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "auth_subject"

    class Meta:
        indexes = [
            # Counting an audience reads only this index.
            models.Index(fields=["id"], include=["is_news_muted"], name="user_news_muted"),
            GinIndex(OpClass(Upper("full_name"), name="gin_trgm_ops"), name="user_name_search"),
            GinIndex(OpClass("mobile", name="gin_trgm_ops"), name="user_mobile_search"),
        ]

    def __str__(self) -> str:
        return self.full_name or self.auth_subject

    @property
    def has_profile(self) -> bool:
        return bool(self.full_name and self.mobile)

    @property
    def is_staff(self) -> bool:
        """Whether Django's admin admits the user. Community staff have `Role.STAFF` instead."""
        return self.is_superuser


class SignInNonce(BaseModel):
    """A single-use value that binds an ID token to one sign-in attempt. The id is the nonce."""
