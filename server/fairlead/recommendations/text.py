"""Text similarity over a fixed trade vocabulary.

Only listed words count, so a name, age, sex or nationality in a bio or a job description has no effect.
"""

import math
import re
from pathlib import Path

# Each line holds the forms and synonyms of one term.
VOCABULARY_PATH = Path(__file__).parent / "data" / "trade_terms.txt"
TERM_INDEX_BY_WORD = {
    word: index
    for index, line in enumerate(VOCABULARY_PATH.read_text().splitlines())
    for word in line.split()
}
WORD_PATTERN = re.compile(r"[a-z]+")


def extract_terms(text: str) -> frozenset[int]:
    words = WORD_PATTERN.findall(text.lower())
    return frozenset(TERM_INDEX_BY_WORD[word] for word in TERM_INDEX_BY_WORD.keys() & words)


def calculate_similarity(first_terms: frozenset[int], second_terms: frozenset[int]) -> float:
    """Return the cosine similarity of two term sets; 0 if either is empty."""
    shared_count = len(first_terms & second_terms)
    return shared_count / math.sqrt(len(first_terms) * len(second_terms)) if shared_count else 0.0
