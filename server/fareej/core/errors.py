"""Refusals that services raise. Each `message` is shown to the user."""


class DomainError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors: dict[str, str] = {}


class InvalidInputError(DomainError):
    """The value of `field` breaks a rule."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__("invalid", message)
        self.field_errors = {field: message}


class ConflictError(DomainError):
    """The record's current state does not allow the action."""

    status_code = 409


class FileTooLargeError(DomainError):
    status_code = 413


class UnsupportedFileError(DomainError):
    status_code = 415


class ProviderUnavailableError(DomainError):
    """An external service failed or timed out."""

    status_code = 503
