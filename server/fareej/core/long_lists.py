"""Paging for lists that grow without limit, such as a community's history of tickets."""

from typing import Any, TypeVar

from django.db.models import Model
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from fareej.core.pagination import PagePagination

MAX_PAGE_DIGITS = 6

ModelT = TypeVar("ModelT", bound=Model)


class LookaheadPagination(PagePagination):
    """Reads up to one page past the requested one, so `count` is a lower bound on long lists."""

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> Any:
        page = request.query_params.get(self.page_query_param, "")
        page_number = max(1, int(page)) if page.isdecimal() and len(page) <= MAX_PAGE_DIGITS else 1
        rows: Any = list(queryset[: (page_number + 1) * self.page_size])
        return super().paginate_queryset(rows, request, view)

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["properties"]["count"]["description"] = (
            "A lower bound: rows after the next page are not counted."
        )
        return page_schema


class LongListMixin(GenericAPIView[ModelT]):
    # Filters and sorts ids alone, then loads the rows of one page. Joins and annotations would
    # otherwise be evaluated for every row that is sorted. (A docstring would enter the schema.)

    pagination_class = LookaheadPagination

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        rows = self.get_queryset()
        ids = self.filter_queryset(rows).values_list("pk", flat=True)
        page_ids = self.paginate_queryset(ids)
        assert page_ids is not None
        rows_by_id = rows.order_by().in_bulk(page_ids)
        # A row can be deleted between the two queries.
        page = [rows_by_id[row_id] for row_id in page_ids if row_id in rows_by_id]
        return self.get_paginated_response(self.get_serializer(page, many=True).data)
