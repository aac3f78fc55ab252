from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saygist.database.accounts import IdentityRow, UserRow
from saygist.errors import EmailCodeRequiredError
from saygist.schemas.auth import AuthResult, CodeVerification, SocialSignIn
from saygist.schemas.users import User
from saygist.services.context import Context
from saygist.services.sign_in_codes import redeem_code
from saygist.services.tokens import create_token


def build_auth_result(context: Context, user: UserRow, *, is_new_user: bool) -> AuthResult:
    return AuthResult(
        token=create_token(context.settings, user.id),
        user=User.model_validate(user),
        is_new_user=is_new_user,
    )


async def get_or_create_user(db: AsyncSession, email: str, timezone: str) -> tuple[UserRow, bool]:
    """Returns the user and whether it was created."""
    new_user = await db.scalar(
        insert(UserRow)
        .values(email=email, timezone=timezone)
        .on_conflict_do_nothing()
        .returning(UserRow)
    )
    if new_user:
        return new_user, True
    return (await db.scalars(select(UserRow).where(UserRow.email == email))).one(), False


async def _limit_sign_ins(context: Context, client_address: str) -> None:
    await context.rate_limiter.consume_hourly_limit(
        "sign_ins_per_client", client_address, context.settings.hourly_sign_ins_per_client
    )


async def sign_in_with_code(
    context: Context, request: CodeVerification, client_address: str
) -> AuthResult:
    await _limit_sign_ins(context, client_address)
    await redeem_code(context, request.email, request.code)
    async with context.database.begin() as db:
        user, is_new_user = await get_or_create_user(db, request.email, request.timezone)
    return build_auth_result(context, user, is_new_user=is_new_user)


async def sign_in_with_id_token(
    context: Context, request: SocialSignIn, client_address: str
) -> AuthResult:
    await _limit_sign_ins(context, client_address)
    identity = await context.id_token_verifier.verify_token(
        request.provider_id, request.id_token, request.nonce
    )
    async with context.database.autocommit() as db:
        linked_user = await db.scalar(
            select(UserRow)
            .join(IdentityRow)
            .where(IdentityRow.issuer == identity.issuer, IdentityRow.subject == identity.subject)
        )
    if linked_user:
        return build_auth_result(context, linked_user, is_new_user=False)

    if request.confirmation:
        email = request.confirmation.email
        await redeem_code(context, email, request.confirmation.code)
    elif identity.email and identity.is_email_verified:
        email = identity.email
    else:
        raise EmailCodeRequiredError(identity.email)

    async with context.database.begin() as db:
        user, is_new_user = await get_or_create_user(db, email, request.timezone)
        if not is_new_user and not request.confirmation:
            raise EmailCodeRequiredError(email)
        await db.execute(
            insert(IdentityRow)
            .values(issuer=identity.issuer, subject=identity.subject, user_id=user.id)
            .on_conflict_do_nothing()
        )
    return build_auth_result(context, user, is_new_user=is_new_user)
