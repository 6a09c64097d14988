"""Passes many values to a statement as one JSON parameter.

pydantic encodes a list in native code, several times faster than psycopg encodes an array.
"""

from collections.abc import Collection
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Cast, Text, bindparam, cast
from sqlalchemy.dialects.postgresql import JSON


def bind_json(name: str) -> Cast[Any]:
    """Declare the parameter `name`, whose value comes from `encode_json`."""
    return cast(bindparam(name, type_=Text), JSON)


def encode_json(values: Collection[Any]) -> str:
    return to_json(values).decode()
