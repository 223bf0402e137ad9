from snapline.schemas.companies import CompanyUpdate
from snapline.services.companies import save_logo, update_company
from snapline.services.context import UserContext
from snapline_dev.sample_logo import draw_sample_logo


def seed_company(context: UserContext) -> None:
    update_company(context, CompanyUpdate(name="Reyes Builders", contact_line="(503) 555-0142 · office@example.com"))
    save_logo(context, draw_sample_logo())
