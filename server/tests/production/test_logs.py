import json
import subprocess
import sys

from fairlead.schema import SERVER_DIRECTORY

# The configuration is global, so it is applied in another process.
LIBRARY_ERROR_SCRIPT = """
import logging
from fairlead.production.logs import configure_logging
configure_logging()
logging.getLogger("engineio").error("bad packet %s\\nmarker", "marker", exc_info=ValueError("marker"))
"""


def test_library_record_is_json_without_arguments_or_exception_text():
    output = subprocess.check_output(
        [sys.executable, "-c", LIBRARY_ERROR_SCRIPT], cwd=SERVER_DIRECTORY, stderr=subprocess.STDOUT
    )

    assert json.loads(output) | {"timestamp": None} == {
        "event": "bad packet %s",
        "exceptions": [{"type": "builtins.ValueError", "frames": []}],
        "level": "error",
        "logger": "engineio",
        "timestamp": None,
    }
