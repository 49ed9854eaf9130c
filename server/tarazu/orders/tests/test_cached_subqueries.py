from unittest import mock

import pytest
from django.db.models import OuterRef, Subquery

from tarazu.common.expressions import CachedSubquery
from tarazu.orders.models import Order, OrderPhoto
from tarazu.orders.tests.factories import OrderFactory, OrderPhotoFactory

pytestmark = pytest.mark.django_db


def annotate_photo_width():
    widths = OrderPhoto.objects.filter(order=OuterRef("id")).values("width")[:1]
    return Order.objects.annotate(photo_width=CachedSubquery(widths))


def test_a_second_filter_reuses_the_sql_and_gets_its_own_row():
    orders = annotate_photo_width()
    first, second = (OrderPhotoFactory(order=OrderFactory(), width=width) for width in (10, 20))
    orders.get(id=first.order_id)

    with mock.patch.object(Subquery, "as_sql") as compile_subquery:
        order = orders.get(id=second.order_id)

    assert order.photo_width == 20
    compile_subquery.assert_not_called()


def test_nesting_a_used_queryset_compiles_it_for_its_new_aliases():
    orders = annotate_photo_width()
    photo = OrderPhotoFactory(order=OrderFactory(), width=10)
    list(orders.all())

    nested_ids = orders.filter(photo_width=10).values("id")

    assert OrderPhoto.objects.get(order__in=nested_ids) == photo
