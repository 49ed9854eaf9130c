"""The demo seller's orders, as data."""

from dataclasses import dataclass, field
from uuid import UUID

from tarazu.orders.models import OrderStatus, PaymentMethod


@dataclass(frozen=True)
class DemoOrder:
    # Fixed, so that a later run can tell demo orders from those that a developer booked.
    id: UUID
    status: OrderStatus
    days_from_today: int
    slot_hour: int
    address_label: str
    # Each category also gets one photo, in this order.
    weights_kg_by_category: dict[str, str | None]
    notes: str = ""
    quoted_inr: int = 0
    quantities_by_item: dict[str, str] = field(default_factory=dict)
    payment_method: PaymentMethod = PaymentMethod.UPI
    weight_complaint: str = ""
    cancel_reason: str = ""


DEMO_ORDERS = (
    DemoOrder(
        id=UUID("5eed0000-0000-4000-8000-000000000001"),
        status=OrderStatus.CANCELLED,
        days_from_today=-37,
        slot_hour=15,
        address_label="Shop",
        weights_kg_by_category={"Plastic": "12"},
        cancel_reason="The shop is closed that day.",
    ),
    DemoOrder(
        id=UUID("5eed0000-0000-4000-8000-000000000002"),
        status=OrderStatus.COMPLETED,
        days_from_today=-34,
        slot_hour=11,
        address_label="Shop",
        weights_kg_by_category={"Cardboard": "50", "Appliances": None},
        notes="The fridge is at the back. It needs two people.",
        quoted_inr=1400,
        quantities_by_item={"Cardboard boxes": "44.5", "Fridge (single door)": "1"},
        payment_method=PaymentMethod.CASH,
        weight_complaint="Our own scale showed 48 kg for the boxes.",
    ),
    DemoOrder(
        id=UUID("5eed0000-0000-4000-8000-000000000003"),
        status=OrderStatus.COMPLETED,
        days_from_today=-8,
        slot_hour=15,
        address_label="Home",
        weights_kg_by_category={"Paper": "25", "Plastic": "5"},
        quoted_inr=390,
        quantities_by_item={"Newspaper": "22", "Books": "6.5", "PET bottles": "4.2"},
    ),
    DemoOrder(
        id=UUID("5eed0000-0000-4000-8000-000000000004"),
        status=OrderStatus.CONFIRMED,
        days_from_today=1,
        slot_hour=11,
        address_label="Home",
        weights_kg_by_category={"Paper": "20", "Cardboard": "8.5"},
        notes="Second floor. Please ring the bell twice.",
        quoted_inr=350,
    ),
    DemoOrder(
        id=UUID("5eed0000-0000-4000-8000-000000000005"),
        status=OrderStatus.PENDING,
        days_from_today=4,
        slot_hour=15,
        address_label="Shop",
        weights_kg_by_category={"Cardboard": "35"},
    ),
)
