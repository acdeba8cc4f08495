from decimal import Decimal

from devtools.sample.company import SampleCompany
from prumo.announcements.services import create_announcement
from prumo.orders.models import ServiceOrder
from prumo.orders.services.comments import add_comment
from prumo.orders.services.orders import create_order
from prumo.orders.services.requests import close_request, create_request
from prumo.orders.services.statuses import complete_order, start_order
from prumo.scheduling.services.booking import create_shift
from prumo.warehouse.services.items import create_item, create_movement
from prumo.warehouse.services.requests import create_stock_request

ORDER_DESCRIPTIONS = [
    "Quadro elétrico do bloco B desarma à noite.",
    "Câmara fria não mantém a temperatura.",
    "Troca da iluminação da recepção por LED.",
    "Revisão do aterramento e do para-raios.",
    "Instalação de tomadas no laboratório.",
]
REQUESTS = [
    ("Padaria Santa Clara", "(11) 98765-4321", "Forno elétrico derruba o disjuntor."),
    ("Edifício Ipê", "sindico@example.com", "Orçamento para carregador de carro elétrico."),
]
# SKU, name, unit, minimum, purchased, used.
ITEMS = [
    ("DJ-63", "Disjuntor 63 A", "un", 4, 10, 7),
    ("CB-25", "Cabo flexível 2,5 mm", "m", 100, 500, 180),
    ("LD-18", "Lâmpada LED 18 W", "un", 20, 60, 42),
    ("FT-19", "Fita isolante", "rolos", 10, 36, 6),
    ("TM-20", "Tomada 20 A", "un", 15, 50, 12),
]
SHIFT_HOURS = [(8, 12.5), (9, 12), (8, 11), (13, 17)]


def add_orders(company: SampleCompany) -> list[ServiceOrder]:
    orders = []
    for index, (site, description) in enumerate(
        zip(company.sites, ORDER_DESCRIPTIONS, strict=True)
    ):
        with company.travel_to(-9 + index, 9.2):
            orders.append(
                create_order(
                    actor=company.staff,
                    customer=site.contract.customer,
                    contact=f"(11) 97654-321{index}",
                    contract=site.contract,
                    location=site.location,
                    description=description,
                )
            )
    with company.travel_to(-3, 11):
        request = create_request(
            actor=company.staff, customer="Sítio Bela Vista", description="Bomba do poço parada."
        )
        close_request(actor=company.staff, request=request, reason="Fora da área de atendimento.")
    with company.travel_to(-1, 16.5):
        for customer, contact, description in REQUESTS:
            create_request(
                actor=company.staff, customer=customer, contact=contact, description=description
            )
    return orders


def add_shifts(company: SampleCompany, orders: list[ServiceOrder]) -> None:
    def book_shift(
        index: int, order_index: int, day_offset: int, hours: tuple[float, float]
    ) -> None:
        create_shift(
            actor=company.staff,
            member=company.providers[index],
            order=orders[order_index],
            starts_at=company.get_instant(day_offset, hours[0]),
            ends_at=company.get_instant(day_offset, hours[1]),
        )

    with company.travel_to(-4, 10):
        for index, hours in enumerate(SHIFT_HOURS):
            for day_offset in range(10):
                if day_offset == 0 or company.get_date(day_offset).weekday() < 5:
                    book_shift(index, index, day_offset, hours)
        book_shift(0, 1, 0, (14, 17))
        book_shift(1, 3, 0, (13, 17))


def advance_orders(company: SampleCompany, orders: list[ServiceOrder]) -> None:
    with company.travel_to(-2, 8.05):
        start_order(actor=company.providers[0], order=orders[0])
        start_order(actor=company.providers[2], order=orders[2])
    with company.travel_to(-1, 10.25):
        add_comment(actor=company.providers[0], order=orders[0], text="Falta um disjuntor de 63 A.")
        add_comment(actor=company.staff, order=orders[0], text="Separado no almoxarifado.")
        complete_order(actor=company.providers[2], order=orders[2])


def add_stock(company: SampleCompany, orders: list[ServiceOrder]) -> None:
    items = []
    for order, (sku, name, unit, min_level, purchased, used) in zip(orders, ITEMS, strict=True):
        with company.travel_to(-20, 14):
            item = create_item(
                actor=company.admin, sku=sku, name=name, unit=unit, min_level=Decimal(min_level)
            )
            create_movement(actor=company.staff, item=item, type="in", qty=Decimal(purchased))
        with company.travel_to(-2, 7.5):
            create_movement(
                actor=company.staff, item=item, type="out", qty=Decimal(used), order=order
            )
        items.append(item)
    with company.travel_to(-1, 10.3):
        create_stock_request(
            actor=company.providers[0], item=items[0], qty=Decimal(1), order=orders[0]
        )


def add_operations(company: SampleCompany) -> list[ServiceOrder]:
    orders = add_orders(company)
    add_shifts(company, orders)
    add_stock(company, orders)
    advance_orders(company, orders)
    with company.travel_to(-1, 17):
        create_announcement(
            actor=company.admin,
            title="Troca de EPI na sexta",
            body="Tragam capacete e luvas ao escritório até as 17h.",
        )
    return orders
