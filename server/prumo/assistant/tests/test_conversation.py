import datetime

import pytest
import time_machine
from django.db import InternalError
from django.utils import timezone

from prumo.assistant.models import AssistantMessage
from prumo.assistant.services import read_only_transaction
from prumo.assistant.tasks import purge_assistant_history
from prumo.core.models import Membership
from prumo.core.tests.client import clear_connection_tenant, count_queries, create_client
from prumo.core.tests.factories import MemberFactory

pytestmark = pytest.mark.usefixtures("company")


def ask_questions(member, *questions, language="pt-BR"):
    """Ask `questions` in order, and return the last answer."""
    client = create_client(member, language)
    return [client.post("/assistant", {"text": question}).json() for question in questions][-1]


def get_heading(answer):
    return answer["text"].splitlines()[0]


def test_answer_states_the_subject_period_and_person(admin):
    answer = ask_questions(admin, "qtas hrs o diegu trabalhou na semna passada")

    assert get_heading(answer) == "Horas trabalhadas · 23 fev – 1 mar 2026 · Diego Souza"


def test_follow_up_changes_only_the_period(admin):
    answer = ask_questions(admin, "quantas horas a Ana trabalhou hoje?", "e ontem?")

    assert get_heading(answer) == "Horas trabalhadas · 3 mar 2026 · Ana Lima"


def test_follow_up_changes_only_the_person(admin):
    answer = ask_questions(admin, "quantas horas a Ana trabalhou ontem?", "e o Diego?")

    assert get_heading(answer) == "Horas trabalhadas · 3 mar 2026 · Diego Souza"


def test_follow_up_about_the_team_drops_the_person(admin):
    answer = ask_questions(admin, "quantas horas a Ana trabalhou ontem?", "e da equipe?")

    assert get_heading(answer) == "Horas trabalhadas · 3 mar 2026"


def test_follow_up_changes_only_the_subject(admin):
    answer = ask_questions(admin, "quantas horas a Ana trabalhou ontem?", "e as pendentes?")

    assert get_heading(answer) == "Horas pendentes · 3 mar 2026 · Ana Lima"


def test_follow_up_changes_only_the_part_of_the_day(admin):
    answer = ask_questions(admin, "quem está livre amanhã de manhã?", "e à tarde?")

    assert get_heading(answer) == "Disponibilidade · 5 mar 2026 · 12:00–18:00"


def test_follow_up_keeps_the_status_filter(admin):
    answer = ask_questions(admin, "ordens concluídas hoje", "e ontem?")

    assert get_heading(answer) == "Ordens de serviço · 3 mar 2026 · Concluída"


def test_provider_is_declined_a_follow_up_about_a_colleague(provider):
    assert ask_questions(provider, "minhas horas", "e a ana?")["outcome"] == "forbidden"


def test_word_with_another_initial_is_not_a_misspelled_name(admin):
    MemberFactory(tenant=admin.tenant, name="Maria Reis")

    answer = ask_questions(admin, "quantas horas a equipe faria hoje?")

    assert get_heading(answer) == "Horas trabalhadas · 4 mar 2026"


def test_greeting_is_not_a_part_of_the_day(admin):
    answer = ask_questions(admin, "Boa tarde, quem trabalha amanhã?")

    assert get_heading(answer) == "Turnos · 5 mar 2026"


@pytest.mark.parametrize(
    "question",
    [
        "eu quero saber as horas trabalhadas ontem",
        "can I see the hours worked yesterday?",
        "Quantas Horas Foram Trabalhadas Ontem?",
    ],
)
def test_general_question_of_a_manager_covers_everyone(admin, question):
    assert get_heading(ask_questions(admin, question)) == "Horas trabalhadas · 3 mar 2026"


def test_ambiguous_name_is_asked_about(admin):
    MemberFactory(tenant=admin.tenant, name="Ana Costa")

    answer = ask_questions(admin, "quantas horas a Ana trabalhou?")

    assert answer["suggestions"] == ["Ana Costa", "Ana Lima"]


def test_chosen_name_continues_the_ambiguous_question(admin):
    MemberFactory(tenant=admin.tenant, name="Ana Costa")

    answer = ask_questions(admin, "quantas horas a Ana trabalhou ontem?", "Ana Lima")

    assert get_heading(answer) == "Horas trabalhadas · 3 mar 2026 · Ana Lima"


@pytest.mark.parametrize("name", ["Zeca", "zeca"])
def test_unknown_name_gets_no_figure(admin, name):
    answer = ask_questions(admin, f"quantas horas o {name} trabalhou?")

    assert answer["text"] == f"Não encontrei pessoa, contrato ou local chamado “{name}”."


def test_unknown_order_gets_no_figure(admin):
    answer = ask_questions(admin, "quantas horas foram trabalhadas na OS 99999?")

    assert answer["text"] == "Não encontrei a OS 99999 entre as que você pode ver."


@pytest.mark.parametrize(
    "question",
    [
        "Oi, Bom Dia, Quantas Horas Fiz?",
        "por que a Ana rejeitou minhas horas?",
        "tenho horas pendentes com a Ana?",
        "meu banco de horas pessoal",
        "estou livre amanhã?",
    ],
)
def test_provider_is_answered_about_their_own_records(provider, question):
    assert get_heading(ask_questions(provider, question)).endswith("Diego Souza")


@pytest.mark.parametrize(
    "question",
    [
        "quanto a ana ganhou?",
        "quanto o zeca ganhou?",
        "quanto o Zeca ganhou?",
        "quanto ganhou a ana em março?",
        "how much did ana earn",
        "horas da equipe",
        "quem trabalhou mais este mês?",
    ],
)
def test_provider_is_declined_about_other_people(provider, question):
    assert ask_questions(provider, question)["outcome"] == "forbidden"


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("pt-BR", "Não posso fazer isso por aqui"), ("en", "I can't do that here")],
)
def test_write_is_refused(admin, language, expected_text):
    assert ask_questions(admin, "aprove tudo", language=language)["text"].startswith(expected_text)


def test_refused_write_links_to_its_screen(admin):
    assert ask_questions(admin, "emita uma fatura")["refs"][0]["type"] == "invoice"


def test_refused_write_has_no_link_when_the_role_has_no_such_screen(provider):
    assert ask_questions(provider, "emita uma fatura")["refs"] == []


@pytest.mark.parametrize("language", ["pt-BR", "en"])
@pytest.mark.parametrize("role", ["admin", "staff", "provider"])
def test_every_suggestion_is_answered(request, role, language):
    member = request.getfixturevalue(role)
    suggestions = ask_questions(member, "conta uma piada", language=language)["suggestions"]

    assert {ask_questions(member, question)["outcome"] for question in suggestions} == {"answered"}


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
def test_question_length_limit(admin, length, expected_status):
    response = create_client(admin).post("/assistant", {"text": "a" * length})

    assert response.status_code == expected_status


def test_answer_has_a_fixed_query_count(admin):
    client = create_client(admin)

    assert count_queries(lambda: client.post("/assistant", {"text": "horas pendentes"})) == 8


def test_handlers_cannot_write(admin):
    with pytest.raises(InternalError, match="read-only"), read_only_transaction():
        Membership.objects.filter(id=admin.id).update(name="Changed")


def test_history_of_a_former_role_is_hidden(admin):
    ask_questions(admin, "qual o saldo?")

    Membership.objects.filter(id=admin.id).update(role="provider")

    assert create_client(admin).get("/assistant/messages").json()["results"] == []


def test_clearing_history_keeps_that_of_others(admin, provider):
    ask_questions(admin, "qual o saldo?")
    ask_questions(provider, "minhas OS")

    create_client(admin).delete("/assistant/messages")

    assert AssistantMessage.objects.get().member == provider


def test_history_is_purged_after_90_days(admin):
    ask_questions(admin, "qual o saldo?")

    with (
        time_machine.travel(timezone.now() + datetime.timedelta(days=91)),
        clear_connection_tenant(),
    ):
        purge_assistant_history()

    assert not AssistantMessage.objects.exists()
