from dataclasses import dataclass
from uuid import uuid4

from psycopg import Connection

from dev.harness.api_client import ApiClient, Device, create_email
from dosekin.core.clock import get_current_time
from dosekin.core.settings import Settings
from dosekin.features.account.service import derive_user_id
from dosekin.features.auth.models import SessionRow
from dosekin.features.auth.sessions import SESSION_LIFETIME, encode_token

INSERT_USER_AND_SESSION = """
    WITH new_user AS (
        INSERT INTO users (id, email, display_name, language, created_at)
        VALUES (%s, %s, 'Member', 'en', now()) RETURNING id
    )
    INSERT INTO sessions (id, user_id, is_revoked, expires_at)
    SELECT %s, id, false, %s FROM new_user
"""


@dataclass
class SeedingClient(ApiClient):
    """Inserts anonymous users directly, because mailing their codes would dominate the run time."""

    sql: Connection
    settings: Settings

    def sign_in(self, email=None):
        return super().sign_in(email) if email else self.insert_user(create_email())

    def insert_user(self, email):
        user_id = derive_user_id(self.settings, email)
        session = SessionRow(id=uuid4(), expires_at=get_current_time() + SESSION_LIFETIME)
        self.sql.execute(INSERT_USER_AND_SESSION, [user_id, email, session.id, session.expires_at])
        return Device(self.http, email, str(user_id), encode_token(self.settings, session).token)
