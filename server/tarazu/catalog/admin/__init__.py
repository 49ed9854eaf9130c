from tarazu.catalog.admin.categories import CategoryAdmin
from tarazu.catalog.admin.rate_changes import RateChangeAdmin
from tarazu.catalog.admin.rates import RateItemAdmin

__all__ = ["CategoryAdmin", "RateChangeAdmin", "RateItemAdmin"]
