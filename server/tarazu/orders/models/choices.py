from django.db import models


class OrderStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


OPEN_STATUSES = (OrderStatus.PENDING, OrderStatus.CONFIRMED)


class OrderEventType(models.TextChoices):
    BOOKED = "booked", "Booked"
    CONFIRMED = "confirmed", "Confirmed"
    QUOTE_REVISED = "quote_revised", "Quote revised"
    COLLECTOR_ASSIGNED = "collector_assigned", "Collector changed"
    RESCHEDULED = "rescheduled", "Rescheduled"
    ADDRESS_CHANGED = "address_changed", "Address changed"
    COMPLETED = "completed", "Completed"
    CANCELLED = "cancelled", "Cancelled"
    PROBLEM_REPORTED = "problem_reported", "Problem reported"
    PROBLEM_RESOLVED = "problem_resolved", "Problem resolved"


class Actor(models.TextChoices):
    SELLER = "seller"
    OPERATOR = "operator"
    SYSTEM = "system"


class PaymentMethod(models.TextChoices):
    CASH = "cash", "Cash"
    UPI = "upi", "UPI"


class ProblemType(models.TextChoices):
    WEIGHT = "weight"
    RATE = "rate"
    BEHAVIOUR = "behaviour"
    OTHER = "other"
