from fastapi import APIRouter

from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.users import PurchaseInput, User
from saygist.services import billing

router = APIRouter(prefix="/billing", tags=["billing"], responses=declare_errors(401))


@router.post("/purchases")
async def verify_purchase(context: AppContext, user: CurrentUser, body: PurchaseInput) -> User:
    """Extends Pro to the expiry of a verified receipt. It never shortens it."""
    return await billing.apply_purchase(context, user.id, body.receipt)
