from typing import Any

from rest_framework.request import Request

from fareej.core.pagination import PagePagination

MAX_PAGE_DIGITS = 6
LOOKAHEAD_PAGE_COUNT = 4


class LookaheadPagination(PagePagination):
    """Counts only a few pages past the requested one, so `count` is a lower bound on long lists.

    An exact count reads the whole ticket history, which grows without limit.
    """

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> Any:
        page = request.query_params.get(self.page_query_param, "")
        page_number = int(page) if page.isdecimal() and len(page) <= MAX_PAGE_DIGITS else 1
        row_limit = (page_number + LOOKAHEAD_PAGE_COUNT) * self.page_size
        return super().paginate_queryset(queryset[:row_limit], request, view)
