from tarazu.backoffice.admin import collectors, orders, problem_reports, sellers, staff

__all__ = ["collectors", "orders", "problem_reports", "sellers", "staff"]
