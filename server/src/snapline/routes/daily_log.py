from typing import Annotated

from fastapi import APIRouter, Query

from snapline.routes.dependencies import PathId, UserTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.daily_log import DailyLogPage, DailyLogQuery
from snapline.services import daily_log

router = APIRouter(tags=["daily log"], route_class=JsonRoute)


@router.get("/projects/{id}/daily-log")
def list_days(
    project_id: PathId, query: Annotated[DailyLogQuery, Query()], transaction: UserTransaction
) -> DailyLogPage:
    with transaction as context:
        return daily_log.list_days(context, project_id, query)
