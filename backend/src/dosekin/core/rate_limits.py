"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.clock import get_current_time
from dosekin.core.database import Base
from dosekin.core.dependencies import Resources
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.core.hashing import compute_keyed_hash

WINDOW = timedelta(minutes=15)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_requests: int


async def get_client_address(request: Request) -> str:
    """Return the client's IP address. An IPv6 client counts as its whole /64 network."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddressDep = Annotated[str, Depends(get_client_address)]


async def enforce_rate_limit(resources: Resources, limit: RateLimit) -> None:
    """Count one request. The count is committed even if the request fails later."""
    now = get_current_time()
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    key_hash = compute_keyed_hash(resources.settings, limit.name, limit.subject)
    statement = (
        insert(counter)
        .values(key_hash=key_hash, request_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[counter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, now + WINDOW), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at)
    )
    async with resources.database.connect() as connection:
        request_count, expires_at = (await connection.execute(statement)).one()
    if request_count > limit.max_requests:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The rate limit {limit.name} allows {limit.max_requests} requests in {WINDOW}.",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def refund_rate_limit(resources: Resources, limit: RateLimit) -> None:
    key_hash = compute_keyed_hash(resources.settings, limit.name, limit.subject)
    async with resources.database.connect() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == key_hash)
            .values(request_count=RateLimitCounter.request_count - 1)
        )
