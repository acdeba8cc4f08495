import ast

import pytest
from django.conf import settings

from prumo.audit import labels
from prumo.audit.selectors import get_entity_models
from prumo.audit.services import take_snapshot
from prumo.core.entities import Entity

MODELS = [model for entity in Entity for model in get_entity_models(entity)]


def list_audited_fields(model):
    names = take_snapshot(model())
    return [field for field in model._meta.concrete_fields if field.attname in names]


def find_action_expressions(tree):
    for node in ast.walk(tree):
        match node:
            case ast.keyword(arg="action") | ast.Assign(targets=[ast.Name(id="action")]):
                yield node.value


def find_action_names(expression):
    match expression:
        case ast.Constant(value=str(name)):
            return {name}
        case ast.Attribute(attr=member_name) if member_name.isupper():
            return {member_name.lower()}
        case ast.IfExp():
            return find_action_names(expression.body) | find_action_names(expression.orelse)
    return set()


def test_every_audited_entity_has_a_phrase():
    assert {model.entity for model in MODELS} - set(labels.RECORD_PHRASES) == set()


@pytest.mark.parametrize("model", MODELS, ids=lambda model: model.__name__)
def test_every_audited_field_has_a_label(model):
    names = {field.attname for field in list_audited_fields(model)}

    assert names - set(labels.FIELD_LABELS) == set()


@pytest.mark.parametrize("model", MODELS, ids=lambda model: model.__name__)
def test_every_audited_choice_has_a_label(model):
    values = {value for field in list_audited_fields(model) for value, _ in field.choices or ()}

    assert values - set(labels.CHOICE_LABELS) == set()


def test_every_action_in_the_source_has_a_sentence():
    actions = {
        name
        for path in (settings.BASE_DIR / "prumo").rglob("*.py")
        if not {"tests", "management"} & set(path.relative_to(settings.BASE_DIR).parts)
        for expression in find_action_expressions(ast.parse(path.read_text()))
        for name in find_action_names(expression)
    }

    assert actions - set(labels.ACTION_SENTENCES) == set()
