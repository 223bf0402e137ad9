"""The demo accounts and projects. dev/README.md lists the logins."""

from dataclasses import dataclass

from snapline.config.tiers import Tier
from snapline.models.membership import Role

DEMO_PASSWORD = "snapline-demo"


@dataclass(frozen=True)
class DemoUser:
    email: str
    display_name: str
    tier: Tier = Tier.FREE
    seat_count: int = 1


@dataclass(frozen=True)
class DemoProject:
    name: str
    address: str
    center_lat: float
    center_lng: float
    altitude_m: float
    # Selects the sample photos whose `suggested_project` has one of these values.
    sample_groups: set[str]
    # The period of work, in days before today.
    start_days_ago: int
    end_days_ago: int
    members: dict[DemoUser, Role]


MARIA = DemoUser("maria@example.com", "Maria Reyes", Tier.PRO, seat_count=3)
DAN = DemoUser("dan@example.com", "Dan Kowalski", Tier.ESSENTIAL)
LINH = DemoUser("linh@example.com", "Linh Nguyen")
JORDAN = DemoUser("jordan@example.com", "Jordan Price")

DEMO_USERS = [MARIA, DAN, LINH, JORDAN]
DEMO_PROJECTS = [
    DemoProject(
        name="Alder Street Residence",
        address="418 Alder St",
        center_lat=45.52306,
        center_lng=-122.67648,
        altitude_m=52,
        sample_groups={"new-house"},
        start_days_ago=35,
        end_days_ago=0,
        members={MARIA: Role.OWNER, DAN: Role.ADMIN, LINH: Role.EDITOR, JORDAN: Role.VIEWER},
    ),
    DemoProject(
        name="Harbor Point Tower",
        address="90 Front Ave",
        center_lat=45.53912,
        center_lng=-122.68931,
        altitude_m=11,
        sample_groups={"commercial"},
        start_days_ago=24,
        end_days_ago=1,
        members={DAN: Role.OWNER, MARIA: Role.ADMIN, LINH: Role.EDITOR},
    ),
    DemoProject(
        name="Linden Ave Remodel",
        address="27 Linden Ave",
        center_lat=45.48871,
        center_lng=-122.62104,
        altitude_m=68,
        sample_groups={"remodel"},
        start_days_ago=30,
        end_days_ago=9,
        members={LINH: Role.OWNER, DAN: Role.EDITOR, MARIA: Role.VIEWER},
    ),
]
