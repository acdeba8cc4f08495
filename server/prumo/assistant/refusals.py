from django.utils.translation import gettext as _

from prumo.assistant.answers import MAX_REFERENCE_COUNT, Answer, Reference
from prumo.assistant.intents import Intent, Outcome
from prumo.assistant.interpreter.concepts import find_concepts
from prumo.assistant.interpreter.query import Query
from prumo.assistant.suggestions import list_suggestions
from prumo.core.entities import Entity
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES, MANAGERS


def find_write_screen(actor: Membership, text: str) -> Reference | None:
    """Return the first screen open to `actor` whose subject `text` mentions."""
    screens = [
        ({"pix_key"}, ALL_ROLES, Entity.PIX_KEY, _("Pix key")),
        ({"announcement"}, ADMIN_ONLY, Entity.ANNOUNCEMENT, _("Announcements")),
        ({"invoice"}, ADMIN_ONLY, Entity.INVOICE, _("Invoices")),
        ({"stock", "material"}, ALL_ROLES, Entity.STOCK_ITEM, _("Warehouse")),
        ({"request"}, MANAGERS, Entity.CUSTOMER_REQUEST, _("Customer requests")),
        (
            {"time_entry", "approval", "rejection", "past_work"},
            ALL_ROLES,
            Entity.TIME_ENTRY,
            _("Hours"),
        ),
        ({"order"}, ALL_ROLES, Entity.SERVICE_ORDER, _("Service orders")),
        ({"schedule", "future"}, ALL_ROLES, Entity.SHIFT, _("Calendar")),
        ({"contract"}, MANAGERS, Entity.CONTRACT, _("Contracts")),
        ({"cash"}, ADMIN_ONLY, Entity.TRANSACTION, _("Ledger")),
        ({"pay"}, ALL_ROLES, Entity.PAYOUT, _("Payouts")),
        ({"account"}, ADMIN_ONLY, Entity.MEMBER, _("People")),
    ]
    concepts = set(find_concepts(text))
    for screen_concepts, roles, entity, label in screens:
        if concepts & screen_concepts and actor.role in roles:
            return Reference(entity, None, label)
    return None


def refuse_write(actor: Membership, query: Query) -> Answer:
    screen = find_write_screen(actor, query.text)
    if screen is None:
        text = _("I can't do that here. I only look things up.")
        return Answer(text, outcome=Outcome.WRITE_REFUSED)
    text = _("I can't do that here. I only look things up; make changes on the screen below.")
    return Answer(text, [screen], Outcome.WRITE_REFUSED)


def refuse_topic(topic: str) -> Answer:
    text = _("Your role does not have permission to see %(topic)s.") % {"topic": topic}
    return Answer(text, outcome=Outcome.FORBIDDEN)


def refuse_intent(intent: Intent) -> Answer:
    topics = {
        Intent.AVAILABLE_TECHNICIANS: _("the team's availability"),
        Intent.CUSTOMER_REQUESTS: _("the customers' requests"),
        Intent.CONTRACT_PROGRESS: _("the progress of contracts"),
        Intent.CASH_FLOW: _("the company's finances"),
        Intent.INVOICES: _("the company's invoices"),
    }
    return refuse_topic(topics[intent])


def refuse_colleagues() -> Answer:
    return refuse_topic(_("other people's records"))


def refuse_unsupported(actor: Membership, query: Query) -> Answer:
    text = _("I am not sure what you mean. I answer questions about your company, such as these.")
    return Answer(text, outcome=Outcome.UNSUPPORTED, suggestions=list_suggestions(actor))


def refuse_invalid_period() -> Answer:
    text = _("I could not read that period. Try “from 1 to 15” or “in March”.")
    return Answer(text, outcome=Outcome.UNSUPPORTED)


def refuse_unknown_name(name: str) -> Answer:
    text = _("I found no person, contract or location named “%(name)s”.") % {"name": name}
    return Answer(text, outcome=Outcome.UNSUPPORTED)


def refuse_unknown_order(number: str) -> Answer:
    text = _("I did not find order %(number)s among those you can see.") % {"number": number}
    return Answer(text, outcome=Outcome.UNSUPPORTED)


def ask_for_choice(query: Query) -> Answer:
    """Each suggestion is a follow-up that names one of the alternatives in full."""
    names = [
        f"{item.name} {item.alias}".strip() for item in query.alternatives[:MAX_REFERENCE_COUNT]
    ]
    text = _("Which one do you mean: %(names)s?") % {"names": ", ".join(names)}
    return Answer(text, outcome=Outcome.UNSUPPORTED, suggestions=names)
