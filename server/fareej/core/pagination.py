from typing import Any

from django.db.models import QuerySet
from rest_framework.pagination import PageNumberPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

MAX_PAGE_NUMBER = 100_000


class PagePagination(PageNumberPagination):
    page_size = 20

    def get_page_number(self, request: Any, paginator: Any) -> int:
        """Clamp `page` to the last page, because rows can be deleted between two requests."""
        return int(paginator.get_page(request.query_params.get(self.page_query_param)).number)

    def get_paginated_response(self, data: Any) -> Response:
        assert self.page is not None
        next_page = self.page.next_page_number() if self.page.has_next() else None
        return Response(
            {"count": self.page.paginator.count, "next_page": next_page, "results": data}
        )

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [
            {
                "name": self.page_query_param,
                "in": "query",
                "description": "A number past the last page gives the last page.",
                "schema": {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_NUMBER},
            }
        ]

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["count", "next_page", "results"],
            "properties": {
                "count": {"type": "integer"},
                "next_page": {"type": "integer", "nullable": True},
                "results": schema,
            },
        }


def build_page_response(
    request: Request, rows: QuerySet[Any], serializer_class: type[BaseSerializer[Any]]
) -> Response:
    """Page `rows` that are not a viewset's own queryset."""
    paginator = PagePagination()
    page = paginator.paginate_queryset(rows, request)
    return paginator.get_paginated_response(serializer_class(page, many=True).data)
