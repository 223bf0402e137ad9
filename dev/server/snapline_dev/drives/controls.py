"""The routes with which a developer or a test inspects the fake providers and makes them fail."""

from typing import Annotated, Any

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.responses import RedirectResponse

from snapline.config.drive_providers import DriveProvider
from snapline_dev.drives.pages import templates
from snapline_dev.drives.store import FakeAccount, FakeBehavior, Store

ACCOUNT_PATH = "/accounts/{provider}/{email}"
# The account list, relative to an action of one account.
ACCOUNT_LIST_URL = "../../../"

router = APIRouter()


async def get_path_account(store: Store, provider: DriveProvider, email: str) -> FakeAccount:
    return store.get_account(provider, email)


PathAccount = Annotated[FakeAccount, Depends(get_path_account)]


@router.get("/")
async def show_accounts(request: Request, store: Store) -> Response:
    return templates.TemplateResponse(request, "accounts.html", {"accounts": list(store.accounts.values())})


@router.get("/return")
async def return_to_app(request: Request) -> Response:
    return templates.TemplateResponse(request, "return.html")


@router.get(ACCOUNT_PATH)
async def describe_account(account: PathAccount) -> dict[str, Any]:
    return {"filePaths": account.list_file_paths()}


@router.put(f"{ACCOUNT_PATH}/behavior")
async def set_behavior(account: PathAccount, behavior: FakeBehavior) -> None:
    account.behavior = behavior


@router.post(f"{ACCOUNT_PATH}/revoke")
async def revoke_grants(store: Store, account: PathAccount) -> Response:
    store.revoke_grants(account)
    return RedirectResponse(ACCOUNT_LIST_URL, 303)


@router.post(f"{ACCOUNT_PATH}/toggle-full")
async def toggle_full(account: PathAccount) -> Response:
    account.behavior.is_full = not account.behavior.is_full
    return RedirectResponse(ACCOUNT_LIST_URL, 303)


@router.post(f"{ACCOUNT_PATH}/trash")
async def trash_item(account: PathAccount, path: Annotated[str, Form()]) -> Response:
    account.trash_item(path)
    return RedirectResponse(ACCOUNT_LIST_URL, 303)
