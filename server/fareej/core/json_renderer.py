from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


class JsonRenderer(JSONRenderer):
    """Renders camelCase keys.

    The library's renderer runs a regular expression on every key of every row, and raises and
    catches an exception for most values, which is a sixth of the time of a list request.
    """

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(_camelize_keys(data), *args, **kwargs)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {_camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, (list, tuple)):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def _camelize_key(key: Any) -> Any:
    [camel_case_key] = camelize({key: None})
    return camel_case_key
