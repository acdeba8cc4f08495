"""The one definition of the import's columns, for the parser, the template and the exports."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from django.utils.translation import gettext as _

from prumo.imports.parsing.text import fold_label
from prumo.timesheets.models import EntryKind

HEADER_MAX_LENGTH = 60


class Column(StrEnum):
    EMAIL = "email"
    DATE = "date"
    START = "start"
    END = "end"
    BREAK_MIN = "break_min"
    KIND = "kind"
    CONTRACT = "contract"
    QUANTITY = "quantity"
    NOTES = "notes"
    ENDS_NEXT_DAY = "ends_next_day"
    # Stands in for CONTRACT in a file that has neither CONTRACT nor PROJECT.
    CUSTOMER = "customer"
    # Columns of other trackers' exports.
    END_DATE = "end_date"
    PROJECT = "project"
    DURATION = "duration"


REQUIRED_COLUMNS = (
    Column.EMAIL,
    Column.DATE,
    Column.START,
    Column.END,
    Column.BREAK_MIN,
    Column.KIND,
    Column.CONTRACT,
)
TRACKER_REQUIRED_COLUMNS = (Column.EMAIL, Column.DATE, Column.START, Column.END, Column.CONTRACT)
TEMPLATE_COLUMNS = (*REQUIRED_COLUMNS, Column.QUANTITY, Column.NOTES, Column.ENDS_NEXT_DAY)

# When a file has several headers for one column, the earliest name here is used.
HEADER_NAMES = {
    Column.EMAIL: "email, email address, user email, endereço de email, email do colaborador, "
    "email do funcionário, email do prestador, email do técnico, email do usuário",
    Column.DATE: "date, data, start date, data de início, data inicial, work date, "
    "data do serviço, data do trabalho, data do apontamento, day, dia",
    Column.START: "start time, hora de início, horário de início, hora início, horário início, "
    "hora inicial, horário inicial, start, início, entrada, hora de entrada, horário de entrada, "
    "hora entrada, horário entrada, clock in, time in, begin, from, de",
    Column.END: "end time, stop time, hora de término, horário de término, hora término, "
    "horário término, hora de fim, horário de fim, hora fim, horário fim, hora final, "
    "horário final, end, fim, término, saída, hora de saída, horário de saída, hora saída, "
    "horário saída, clock out, time out, finish, to, até",
    Column.BREAK_MIN: "break min, break minutes, intervalo min, minutos de intervalo, pausa min, "
    "break, intervalo, pausa, break time, tempo de intervalo, tempo de pausa, descanso, "
    "intervalo de almoço, almoço, lunch break, lunch",
    Column.KIND: "kind, tipo de apontamento, entry type, tipo, modalidade, type",
    Column.CONTRACT: "contract, contrato, contract code, código do contrato, "
    "contrato/cliente, cliente/contrato",
    Column.QUANTITY: "quantity, quantidade, qty, qtd, qtde, quant, peças",
    Column.NOTES: "notes, observações, observação, obs, notas, note, description, descrição, "
    "comments, comentários",
    Column.ENDS_NEXT_DAY: "ends next day, termina no dia seguinte, next day, dia seguinte",
    Column.END_DATE: "end date, stop date, data de término, data final, data de fim",
    Column.PROJECT: "project, projeto",
    Column.CUSTOMER: "customer, cliente, client",
    Column.DURATION: "duration, duração",
}
RANKED_COLUMNS_BY_HEADER = {
    fold_label(name): (column, rank)
    for column, names in HEADER_NAMES.items()
    for rank, name in enumerate(names.split(","))
}


def get_column_labels() -> dict[Column, str]:
    return {
        Column.EMAIL: _("Email"),
        Column.DATE: _("Date"),
        Column.START: _("Start"),
        Column.END: _("End"),
        Column.BREAK_MIN: _("Break (min)"),
        Column.KIND: _("Kind"),
        Column.CONTRACT: _("Contract"),
        Column.QUANTITY: _("Quantity"),
        Column.NOTES: _("Notes"),
        Column.ENDS_NEXT_DAY: _("Ends next day"),
        Column.END_DATE: _("End date"),
    }


def get_kind_labels() -> dict[str, str]:
    return {
        EntryKind.HOURLY: _("Hourly"),
        EntryKind.DAILY: _("Daily"),
        EntryKind.PIECEWORK: _("Piecework"),
    }


@dataclass(frozen=True)
class Header:
    titles: Sequence[str]
    indexes: dict[Column, int]
    repeated_titles: list[str]
    is_tracker_export: bool

    @property
    def missing_columns(self) -> list[Column]:
        required = TRACKER_REQUIRED_COLUMNS if self.is_tracker_export else REQUIRED_COLUMNS
        return [column for column in required if column not in self.indexes]


def match_title(title: str) -> tuple[Column, int] | None:
    """Return the column that `title` names and the name's rank. A "(unit)" is ignored."""
    if len(title) > HEADER_MAX_LENGTH:
        return None
    return RANKED_COLUMNS_BY_HEADER.get(fold_label(re.sub(r"[(\[].*?[)\]]", "", title)))


def match_header(titles: Sequence[str]) -> Header:
    matches = sorted(
        (*match, index) for index, title in enumerate(titles) if (match := match_title(title))
    )
    indexes: dict[Column, int] = {}
    for column, _rank, index in matches:
        indexes.setdefault(column, index)

    project_index = indexes.pop(Column.PROJECT, None)
    has_duration = indexes.pop(Column.DURATION, None) is not None
    is_tracker_export = False
    if Column.CONTRACT not in indexes and project_index is not None:
        indexes[Column.CONTRACT] = project_index
        is_tracker_export = has_duration or Column.END_DATE in indexes
    if (customer_index := indexes.pop(Column.CUSTOMER, None)) is not None:
        indexes.setdefault(Column.CONTRACT, customer_index)
    repeated_titles = [
        titles[index]
        for _column, _rank, index in matches
        for used_index in indexes.values()
        if used_index != index and fold_label(titles[used_index]) == fold_label(titles[index])
    ]
    return Header(titles, indexes, repeated_titles, is_tracker_export)
