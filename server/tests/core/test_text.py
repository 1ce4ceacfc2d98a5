import pytest

from fairlead.core.csv_export import format_csv_rows
from fairlead.core.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Éloïse", "eloise"),
        ("O’Driscoll", "odriscoll"),
        ("O'Driscoll", "odriscoll"),
        (" Golfe–Juan ", "golfe juan"),
        ("Søn", "son"),
    ],
)
def test_normalize_text(text, expected_text):
    assert normalize_text(text) == expected_text


def test_csv_cell_is_never_a_formula():
    assert format_csv_rows([["=1+1", "@SUM(A1)", "plain"]]) == "'=1+1,'@SUM(A1),plain\r\n"
