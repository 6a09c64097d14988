import hmac

from dosekin.core.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    """HMAC-SHA256 of `value`. Hashes with a different `purpose` are unrelated."""
    key = settings.token_secret.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256")
