import re
import unicodedata

ABBREVIATIONS = {
    "amanh": "amanha",
    "dps": "depois",
    "hj": "hoje",
    "hr": "hora",
    "hrs": "horas",
    "hs": "horas",
    "msg": "mensagem",
    "oq": "o que",
    "ont": "ontem",
    "pq": "por que",
    "pra": "para",
    "pro": "para o",
    "q": "que",
    "qdo": "quando",
    "qnd": "quando",
    "qnt": "quanto",
    "qnts": "quantos",
    "qntas": "quantas",
    "qnto": "quanto",
    "qtas": "quantas",
    "qtd": "quantidade",
    "qto": "quanto",
    "qtos": "quantos",
    "qts": "quantos",
    "qm": "quem",
    "ta": "esta",
    "tao": "estao",
    "tmrw": "tomorrow",
    "vc": "voce",
}
# "os" is also the plural article. It names a service order in capitals, before a number or a
# feminine adjective, or after a feminine determiner.
ORDER_ABBREVIATION_PATTERN = re.compile(
    r"\bO\.?S\b|\bo\.s\b|\b[Oo]s(?= ?#?\d| \w+[td]as?\b)"
    r"|(?:(?<=inhas )|(?<=inha )|(?<=tas )|(?<=uma )|(?<=\b[dn]a )|(?<=\bas ))os\b"
)
# A greeting would otherwise be read as a part of the day, or as the start of a name.
GREETING_PATTERN = re.compile(
    r"\b(bom dia|boa tarde|boa noite|good (morning|afternoon|evening))\b(?=\W+\w)", re.IGNORECASE
)


def normalize_text(text: str) -> str:
    """Lower-case `text`, drop greetings, accents and punctuation, and expand chat abbreviations."""
    expanded_text = ORDER_ABBREVIATION_PATTERN.sub("ordem", GREETING_PATTERN.sub("", text))
    ascii_text = unicodedata.normalize("NFKD", expanded_text).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+(?:[/:-][0-9]+)*", ascii_text.lower())
    return " ".join(ABBREVIATIONS.get(word, word) for word in words)
