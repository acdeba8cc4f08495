"""The sample company's people, contracts and locations."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO

import time_machine
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw

from devtools.companies import create_member
from devtools.logins import LOGINS
from prumo.accounts.services.logos import set_logo
from prumo.contracts.models import Contract
from prumo.contracts.services import create_contract
from prumo.core.models import Membership, Tenant
from prumo.core.roles import Role
from prumo.locations.models import Location
from prumo.locations.services import create_location

EXTRA_PROVIDERS = {
    "rafael@example.com": "Rafael Costa",
    "conceicao@example.com": "Maria da Conceição Albuquerque Figueiredo",
}
# Customer, contract code, budgeted amount, budgeted hours, address.
CUSTOMERS = [
    ("Condomínio Aurora", "AUR-01", 6_700, 240, "Rua das Acácias, 420"),
    ("Mercado Boa Vista", "MBV-07", 16_000, 420, "Av. Celso Garcia, 1880"),
    ("Clínica Vida", "VID-03", 12_000, None, "Alameda Santos, 905"),
    ("Torre Sul", "TSU-12", 24_000, 600, "Av. das Nações Unidas, 12400"),
    (
        "Escola Sol Nascente de Educação Infantil",
        "",
        None,
        None,
        "Rua Vergueiro, 3110",
    ),
]


@dataclass(frozen=True)
class Site:
    contract: Contract
    location: Location


@dataclass(frozen=True)
class SampleCompany:
    tenant: Tenant
    today: datetime.date
    admin: Membership
    staff: Membership
    providers: list[Membership]
    sites: list[Site]

    def get_date(self, day_offset: int) -> datetime.date:
        return self.today + datetime.timedelta(days=day_offset)

    def get_instant(self, day_offset: int, hour: float) -> datetime.datetime:
        midnight = datetime.datetime.combine(
            self.get_date(day_offset), datetime.time(), self.tenant.zone_info
        )
        return midnight + datetime.timedelta(hours=hour)

    def travel_to(self, day_offset: int, hour: float) -> time_machine.travel:
        """Make the enclosed writes carry that time."""
        return time_machine.travel(self.get_instant(day_offset, hour).timestamp())


def create_sites(admin: Membership, start_date: datetime.date) -> list[Site]:
    return [
        Site(
            create_contract(
                actor=admin,
                customer=customer,
                code=code,
                start_date=start_date,
                budget_amount=budget_amount and Decimal(budget_amount),
                budget_hours=budget_hours and Decimal(budget_hours),
                piece_rate=Decimal("12.50"),
                markup_percent=Decimal(90),
            ),
            create_location(
                actor=admin,
                name=customer,
                address=f"{address}, São Paulo",
                lat=-23.55 - index / 80,
                lng=-46.63 - index / 60,
            ),
        )
        for index, (customer, code, budget_amount, budget_hours, address) in enumerate(CUSTOMERS)
    ]


def draw_logo() -> SimpleUploadedFile:
    image = Image.new("RGB", (256, 256), "#2563EB")
    bolt = [(146, 44), (72, 142), (120, 142), (108, 212), (184, 112), (134, 112)]
    ImageDraw.Draw(image).polygon(bolt, fill="white")
    content = BytesIO()
    image.save(content, "PNG")
    return SimpleUploadedFile("logo.png", content.getvalue())


def create_sample_company(tenant: Tenant) -> SampleCompany:
    for email, name in EXTRA_PROVIDERS.items():
        create_member(
            tenant=tenant,
            name=name,
            email=email,
            password=LOGINS[0]["password"],
            role=Role.PROVIDER,
        )
    members = Membership.objects.filter(tenant=tenant).order_by("created_at")
    admin, staff = members.filter(role=Role.ADMIN)[0], members.filter(role=Role.STAFF)[0]
    today = tenant.get_today()
    with time_machine.travel(today - datetime.timedelta(days=45)):
        set_logo(actor=admin, file=draw_logo())
        sites = create_sites(admin, tenant.get_today())
    return SampleCompany(
        tenant, today, admin, staff, list(members.filter(role=Role.PROVIDER)), sites
    )
