"""Proxies that give the two kinds of `User` their own pages and permissions."""

from tarazu.accounts.models import User


class Seller(User):
    class Meta:
        proxy = True
        default_permissions = ("view",)


class StaffAccount(User):
    class Meta:
        proxy = True
        default_permissions = ()
