from fastapi import APIRouter

from snapline.routes.dependencies import UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.auth import EmailVerification, PasswordChange
from snapline.schemas.users import UserResponse, UserUpdate
from snapline.services import email_verification, password_changes, users

router = APIRouter(tags=["users"], route_class=JsonRoute)


@router.get("/me")
def get_current_user(transaction: UserTransaction) -> UserResponse:
    with transaction as context:
        return users.build_user_response(context, context.user)


@router.patch("/me")
def update_current_user(body: UserUpdate, transaction: UserTransaction) -> UserResponse:
    with transaction as context:
        return users.update_user(context, body)


@router.put("/me/password", status_code=204)
def change_password(body: PasswordChange, transaction: UserTransaction) -> None:
    with transaction as context:
        password_changes.change_password(context, body)


@router.post("/me/email-verification", status_code=204)
def send_verification_mail(transaction: UserTransaction) -> None:
    with transaction as context:
        email_verification.send_verification_mail(context, context.user)


@router.post("/me/email-verification/confirm")
def verify_email(body: EmailVerification, transaction: UserTransaction) -> UserResponse:
    with transaction as context:
        return email_verification.verify_email(context, body.code)
