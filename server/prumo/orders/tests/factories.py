import factory

from prumo.core.roles import Role
from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.orders.models import CustomerRequest, OrderAssignment, OrderComment, ServiceOrder


class OrderFactory(TenantRecordFactory):
    class Meta:
        model = ServiceOrder

    number = factory.Sequence(lambda index: 1000 + index)
    customer = "Condomínio Aurora"
    created_by = build_subfactory(MemberFactory, role=Role.STAFF)


class AssignmentFactory(TenantRecordFactory):
    class Meta:
        model = OrderAssignment

    order = build_subfactory(OrderFactory)
    member = build_subfactory(MemberFactory)


class CustomerRequestFactory(TenantRecordFactory):
    class Meta:
        model = CustomerRequest

    customer = "Clínica Vida"
    description = "Ar-condicionado sem gelar"


def create_assigned_order(member, **values):
    order = OrderFactory(tenant=member.tenant, **values)
    AssignmentFactory(tenant=member.tenant, order=order, member=member)
    return order


def create_comment(member):
    order = create_assigned_order(member)
    return OrderComment.objects.create(
        tenant=member.tenant, order=order, member=member, text="Quadro religado."
    )
