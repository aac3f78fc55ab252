import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from saygist.clock import get_current_time
from saygist.database.accounts import SignInCodeRow
from saygist.errors import InvalidCodeError, UnavailableError
from saygist.services.context import Context
from saygist.services.mail import send_mail
from saygist.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def _hash_with_secret(settings: Settings, text: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


async def _mail_code(settings: Settings, email: str, code: str) -> None:
    await send_mail(
        settings,
        recipient=email,
        subject=f"{code} is your SayGist code",
        text=(
            f"Your SayGist sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def send_code(context: Context, email: str, client_address: str) -> None:
    """Replaces any earlier code of `email`. A failed mail keeps that code and its limits."""
    settings = context.settings
    await context.rate_limiter.consume_hourly_limit(
        "codes_per_client", client_address, settings.hourly_codes_per_client
    )
    email_hash = _hash_with_secret(settings, email)
    await context.rate_limiter.consume_hourly_limit(
        "codes_per_email", email_hash, settings.hourly_codes_per_email
    )
    await context.rate_limiter.consume_daily_quota(
        "codes_per_email", email_hash, settings.daily_codes_per_email
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await _mail_code(settings, email, code)
    except UnavailableError:
        await context.rate_limiter.refund_limits(
            "codes_per_email",
            email_hash,
            settings.hourly_codes_per_email,
            settings.daily_codes_per_email,
        )
        raise
    values = {
        "code_hash": _hash_with_secret(settings, f"{email}:{code}"),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with context.database.autocommit() as db:
        await db.execute(
            insert(SignInCodeRow)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCodeRow.email], set_=values)
        )


async def redeem_code(context: Context, email: str, code: str) -> None:
    """The row lock serializes concurrent attempts, and a failed attempt is committed."""
    code_hash = _hash_with_secret(context.settings, f"{email}:{code}")
    async with context.database.begin() as db:
        row = await db.get(SignInCodeRow, email, with_for_update=True)
        if row and row.expires_at > get_current_time() and row.attempt_count < MAX_ATTEMPT_COUNT:
            if hmac.compare_digest(row.code_hash, code_hash):
                await db.delete(row)
                return
            row.attempt_count += 1
    raise InvalidCodeError
