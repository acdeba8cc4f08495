import factory

from prumo.assistant.intents import Intent, Outcome
from prumo.assistant.models import AssistantMessage
from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory


class AssistantMessageFactory(TenantRecordFactory):
    class Meta:
        model = AssistantMessage

    member = build_subfactory(MemberFactory)
    member_role = factory.SelfAttribute("member.role")
    question = "Onde trabalho amanhã?"
    text = "Turnos\nNenhum turno marcado."
    refs = factory.LazyFunction(list)
    suggestions = factory.LazyFunction(list)
    intent = Intent.SHIFTS
    outcome = Outcome.ANSWERED
