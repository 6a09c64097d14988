"""Invite codes.

A code is derived from a random seed and the server's secret. The owner can therefore display a
pending code again, although a copy of the database does not reveal it.
"""

from dosekin.core.hashing import compute_keyed_hash
from dosekin.core.settings import Settings

# Omits 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8


def derive_code(settings: Settings, seed: str) -> str:
    number = int.from_bytes(compute_keyed_hash(settings, "invite_seed", seed))
    base = len(CODE_ALPHABET)
    return "".join(CODE_ALPHABET[number // base**index % base] for index in range(CODE_LENGTH))


def hash_code(settings: Settings, code: str) -> bytes:
    """Hash `code`, ignoring its case and any separators."""
    normalized_code = "".join(character for character in code if character.isalnum()).upper()
    return compute_keyed_hash(settings, "invite_code", normalized_code)
