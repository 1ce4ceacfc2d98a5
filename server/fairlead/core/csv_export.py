import csv
import io
from collections.abc import Iterable

# Spreadsheets need the mark to read the file as UTF-8.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_formula(cell: str) -> str:
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell


def format_csv_rows(rows: Iterable[Iterable[str]]) -> str:
    """Format `rows` so that a spreadsheet never evaluates a cell as a formula."""
    output = io.StringIO()
    csv.writer(output).writerows(map(escape_formula, row) for row in rows)
    return output.getvalue()
