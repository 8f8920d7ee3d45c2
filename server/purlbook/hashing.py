import hashlib
import hmac

from purlbook.dependencies import get_dependencies


def compute_keyed_hash(value: str) -> str:
    """Hash a low-entropy `value` so that a database dump alone cannot reveal it."""
    secret_key = get_dependencies().settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), value.encode(), hashlib.sha256).hexdigest()


def compute_token_hash(token: str) -> str:
    """Hash a random `token` without a key, so sessions survive a SECRET_KEY rotation."""
    return hashlib.sha256(token.encode()).hexdigest()
