import re
import unicodedata
from functools import lru_cache


@lru_cache(maxsize=4096)
def fold_text(text: str) -> str:
    """Return `text` without case, accents, invisible characters and repeated spaces."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    visible = (char for char in characters if unicodedata.category(char) not in ("Mn", "Cf"))
    return " ".join("".join(visible).split())


def fold_label(text: str) -> str:
    """Like `fold_text`, and also without spaces and punctuation: "E-mail:" becomes "email"."""
    return re.sub(r"[\W_]", "", fold_text(text))
