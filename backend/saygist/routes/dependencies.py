"""Every dependency is a coroutine, because FastAPI runs a plain function in a worker thread."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer as HTTPBearerModel
from fastapi.requests import HTTPConnection
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from saygist.database.accounts import UserRow
from saygist.errors import UnauthorizedError
from saygist.services import tokens, users
from saygist.services.context import Context

IPV6_CLIENT_PREFIX_LENGTH = 64


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


class BearerAuthentication(SecurityBase):
    """Does not query the database: the caller must check that the user still exists."""

    scheme_name = "HTTPBearer"
    model = HTTPBearerModel()

    async def __call__(self, request: Request) -> UUID:
        scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        if scheme.lower() != "bearer":
            raise UnauthorizedError
        context = await get_context(request)
        return tokens.decode_token(context.settings, token)


TokenUserId = Annotated[UUID, Depends(BearerAuthentication())]


async def get_current_user(context: AppContext, user_id: TokenUserId) -> UserRow:
    return await users.get_user(context, user_id)


async def get_client_address(request: Request) -> str:
    """Uvicorn takes the address from `X-Forwarded-For` when the peer is a trusted proxy.

    An IPv6 client is its whole prefix, because it can send from any address in it.
    """
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


CurrentUser = Annotated[UserRow, Depends(get_current_user)]
ClientAddress = Annotated[str, Depends(get_client_address)]
