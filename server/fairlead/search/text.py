"""Splits a text query into terms, each with the catalog entries that it names."""

from dataclasses import dataclass

from fairlead.catalog.entries import LICENSES, PORTS, ROLES
from fairlead.core.text import normalize_text

# Bounds the size of the SQL statement. Further words are ignored.
MAX_WORD_COUNT = 12
# "my" and "sy" are the vessel prefixes M/Y and S/Y typed without a slash.
STOP_WORDS = {"and", "at", "for", "in", "job", "jobs", "my", "near", "on", "sy", "the", "with", "work"}


def split_words(text: str) -> list[str]:
    return normalize_text(text).replace("/", " ").split()


def join_names(*names: str) -> str:
    """Put a space before every word, and a line break between names so that no phrase spans two."""
    return "\n".join(" " + " ".join(split_words(name)) for name in names)


ROLE_NAMES = {code: join_names(role.label, *role.synonyms) for code, role in ROLES.items()}
LICENSE_NAMES = {code: join_names(entry.label, *entry.synonyms) for code, entry in LICENSES.items()}
PORT_NAMES = {code: join_names(port.name, port.country, *port.synonyms) for code, port in PORTS.items()}

ROLE_WORDS = {word for names in ROLE_NAMES.values() for word in names.split()}


@dataclass(frozen=True)
class SearchTerm:
    phrase: str
    role_codes: list[str]
    license_codes: list[str]
    port_codes: list[str]

    @property
    def is_in_catalog(self) -> bool:
        return bool(self.role_codes or self.license_codes or self.port_codes)


def find_codes(names_by_code: dict[str, str], phrase: str) -> list[str]:
    """Return the codes that have a name in which `phrase` begins at the start of a word."""
    return [code for code, names in names_by_code.items() if f" {phrase}" in names]


def build_term(phrase: str) -> SearchTerm:
    return SearchTerm(
        phrase=phrase,
        role_codes=find_codes(ROLE_NAMES, phrase),
        license_codes=find_codes(LICENSE_NAMES, phrase),
        port_codes=find_codes(PORT_NAMES, phrase),
    )


def singularize_role(word: str) -> str:
    singular = word.removesuffix("s")
    return singular if singular in ROLE_WORDS and word not in ROLE_WORDS else word


def parse_query(query: str) -> list[SearchTerm]:
    """Return one term per word, except that consecutive words of one catalog name form a single term."""
    terms: list[SearchTerm] = []
    for word in split_words(query)[:MAX_WORD_COUNT]:
        if terms and (extended_term := build_term(f"{terms[-1].phrase} {word}")).is_in_catalog:
            terms[-1] = extended_term
        else:
            terms.append(build_term(singularize_role(word)))
    return [term for term in terms if term.phrase not in STOP_WORDS] or terms
