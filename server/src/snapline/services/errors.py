"""Domain errors. `routes.error_handlers` maps each class to an HTTP status."""


class DomainError(Exception):
    """`code` is a stable identifier that clients branch on. `detail` is a message for developers."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail


class AuthenticationError(DomainError):
    pass


class PlanLimitError(DomainError):
    """`code` names the limit. It starts with "owner_" or "new_owner_" when that user must upgrade."""


class PermissionDeniedError(DomainError):
    pass


class NotFoundError(DomainError):
    """The resource does not exist, or it is in a project that the caller is not a member of."""


class ConflictError(DomainError):
    pass


class RateLimitError(DomainError):
    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            "rate_limited", f"rate limit exceeded: name={limit_name}, retry_after_seconds={retry_after_seconds}"
        )
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(DomainError):
    """An external system that the request needs is unreachable."""


class TooLargeError(DomainError):
    pass


class InvalidInputError(DomainError):
    pass
