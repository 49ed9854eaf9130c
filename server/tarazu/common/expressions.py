"""Subqueries that are compiled to SQL once, for querysets that are built once and run often."""

from typing import Any, Self

from django.contrib.postgres.expressions import ArraySubquery
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Subquery
from django.db.models.sql.compiler import SQLCompiler


class CachedSubquery(Subquery):
    """Keeps its SQL. Filtering the outer queryset shares this instance, and so reuses the SQL."""

    _compiled: tuple[str, Any] | None = None

    def copy(self) -> Self:
        # Django copies an expression before it changes its table aliases.
        clone = super().copy()
        clone._compiled = None
        return clone

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper, *args: Any, **kwargs: Any
    ) -> tuple[str, Any]:
        if self._compiled is None:
            self._compiled = super().as_sql(compiler, connection, *args, **kwargs)
        return self._compiled


class CachedArraySubquery(CachedSubquery, ArraySubquery):
    pass
