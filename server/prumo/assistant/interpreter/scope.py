"""Tells whose records a normalized question is about."""

import re

SELF_PATTERN = re.compile(
    r"\b(fiz|trabalhei|trampei|ganhei|recebi|lancei|apontei|tirei|recebo|entro|saio|comigo|mine"
    r"|(?<!\bo )(?<!\bd[oe] )trabalho|vou (receber|ganhar|trabalhar|tirar|estar)"
    r"|tenho (a|para) receber|(estou|to) (escalad[oa]|livre|de folga|de plantao)"
    r"|am i|(did|do|will|have) i (work|earn|make|made|log|get|be paid|start)\w*|i (worked|earned)"
    r"|(meus?|minhas?|my)(?! (equipe|time|pessoal|empresa|tecnicos|team|crew|company)\b))\b"
    r"|^(e|and) (eu|me)$"
)
# A manager who asks about "my approval" means everyone's entries.
APPROVER_PATTERN = re.compile(
    r"\b(aprovar|revisar|autorizar|minha aprovacao|meu (aval|ok)|approve|my (approval|sign))\b"
)
TEAM_PATTERN = re.compile(
    r"\b(equipe|d?o pessoal|colegas?|todo mundo|de todos|team|crew|colleagues?|everyone"
    r"|quem (mais )?(trabalhou|ganhou|recebeu|fez)|who (worked|earned))\b"
)


def is_about_self(text: str) -> bool:
    return bool(SELF_PATTERN.search(text)) and not APPROVER_PATTERN.search(text)


def is_about_team(text: str) -> bool:
    return bool(TEAM_PATTERN.search(text))
