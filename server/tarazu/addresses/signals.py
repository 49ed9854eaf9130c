from django.dispatch import Signal

# Sent inside the transaction of an edit, with `address` and its locked `open_orders`.
# It lets the orders app, which this app cannot import, follow the edit.
address_updated = Signal()
