"""Production settings. deploy/ has an example of the environment variables that they read."""

import django_stubs_ext

from config.settings.api import *
from config.settings.business import *
from config.settings.core import *
from config.settings.database import *
from config.settings.jobs import *
from config.settings.logs import *
from config.settings.operator_site import *
from config.settings.security import *
from config.settings.sms import *
from config.settings.storage import *

# Makes ModelAdmin[Order] and similar annotations valid at runtime.
django_stubs_ext.monkeypatch()
