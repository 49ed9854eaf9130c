from tarazu.orders.models.choices import (
    OPEN_STATUSES,
    Actor,
    OrderEventType,
    OrderStatus,
    PaymentMethod,
    ProblemType,
)
from tarazu.orders.models.order import MAX_TEXT_LENGTH, Collector, Order
from tarazu.orders.models.photo import OrderDraft, OrderPhoto, PhotoVariant
from tarazu.orders.models.records import OrderEvent, OrderItem, ProblemReport, ReceiptLine

__all__ = [
    "MAX_TEXT_LENGTH",
    "OPEN_STATUSES",
    "Actor",
    "Collector",
    "Order",
    "OrderDraft",
    "OrderEvent",
    "OrderEventType",
    "OrderItem",
    "OrderPhoto",
    "OrderStatus",
    "PaymentMethod",
    "PhotoVariant",
    "ProblemReport",
    "ProblemType",
    "ReceiptLine",
]
