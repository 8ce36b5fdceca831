"""The child process: reads a ParseRequest from stdin and writes a ParseResponse to stdout."""

import gc
import sys

from tidings.imports.errors import SourceError
from tidings.imports.parsing.ical.calendars import parse_calendars
from tidings.imports.parsing.ical.process import ParseRequest, ParseResponse

# Nearly every object lives until the process exits, so frequent collections only cost time.
gc.set_threshold(500_000)

request = ParseRequest.model_validate_json(sys.stdin.buffer.read())
try:
    response = ParseResponse(calendar=parse_calendars(request))
except SourceError as error:
    response = ParseResponse(error_message=str(error))
sys.stdout.buffer.write(response.model_dump_json().encode())
