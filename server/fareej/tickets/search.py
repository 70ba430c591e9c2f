"""Full-text search of descriptions. A description and a query pass through the same rewrites."""

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db.models import Expression, F, Func, TextField, Value

# A text search configuration that a migration creates. It stems English and Arabic words.
SEARCH_CONFIG = "english_arabic"
# Pairs of a PostgreSQL regular expression and its replacement, in order.
REWRITES = [
    # "A/C" and "A.C."
    (r"\ma[/.]c\M", "ac"),
    # The parser would read "washer/dryer" as one path, and the end of "C-305" as minus 305.
    (r"[/.-]", " "),
    # The Arabic stemmer gives many nouns another stem when they have the definite article.
    (r"\m[وب]?ال(?=\S{2})", ""),
]


def build_search_vector(field_name: str) -> SearchVector:
    return SearchVector(_rewrite_text(F(field_name)), config=SEARCH_CONFIG)


def build_search_query(text: str) -> SearchQuery:
    return SearchQuery(_rewrite_text(Value(text)), config=SEARCH_CONFIG)


def _rewrite_text(text: Expression | F) -> Expression | F:
    for pattern, replacement in REWRITES:
        arguments = (text, Value(pattern), Value(replacement), Value("gi"))
        text = Func(*arguments, function="regexp_replace", output_field=TextField())
    return text
