from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError


class JsonParser(CamelCaseJSONParser):  # type: ignore[misc]  # The library has no types.
    def parse(
        self, stream: IO[bytes], media_type: str | None = None, parser_context: Any = None
    ) -> Any:
        """Read the body as UTF-8, whatever `charset` names, and refuse one nested too deeply."""
        try:
            return super().parse(stream, media_type, {"encoding": "utf-8"})
        except RecursionError as error:
            raise ParseError from error
