"""Text search over `search_text` columns, which hold normalized text."""

import re
from typing import Any

from anyascii import anyascii
from sqlalchemy import ColumnElement, and_, true


def normalize_text(*parts: str) -> str:
    """Join `parts` without case, accents, apostrophes, hyphens or repeated spaces."""
    text = re.sub(r"['`.]", "", anyascii(" ".join(parts)).lower())
    return " ".join(re.sub(r"[-,]", " ", text).split())


def match_search_text(column: Any, query: str) -> ColumnElement[bool]:
    """Return the condition that `column` contains every word of `query`. `%` and `_` are literal."""
    return and_(true(), *(column.contains(word, autoescape=True) for word in normalize_text(query).split()))
