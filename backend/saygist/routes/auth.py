from fastapi import APIRouter

from saygist.routes.dependencies import AppContext, ClientAddress, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.auth import AuthResult, CodeRequest, CodeVerification, SocialSignIn
from saygist.schemas.errors import EmailCodeRequiredResponse
from saygist.services import sign_in, sign_in_codes

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204, responses=declare_errors(429))
async def request_code(context: AppContext, address: ClientAddress, body: CodeRequest) -> None:
    """Mails a six-digit code, which is valid for 10 minutes and 5 attempts."""
    await sign_in_codes.send_code(context, body.email, address)


@router.post("/verify", responses=declare_errors(401, 429))
async def verify_code(
    context: AppContext, address: ClientAddress, body: CodeVerification
) -> AuthResult:
    return await sign_in.sign_in_with_code(context, body, address)


@router.post(
    "/social", responses=declare_errors(401, 429) | {409: {"model": EmailCodeRequiredResponse}}
)
async def verify_id_token(
    context: AppContext, address: ClientAddress, body: SocialSignIn
) -> AuthResult:
    """After a 409, call `request_code` and repeat this request with `confirmation`."""
    return await sign_in.sign_in_with_id_token(context, body, address)


@router.post("/refresh", responses=declare_errors(401))
async def refresh_token(context: AppContext, user: CurrentUser) -> AuthResult:
    return sign_in.build_auth_result(context, user, is_new_user=False)
