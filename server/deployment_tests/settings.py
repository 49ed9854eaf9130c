"""Settings of the pytest process, which arranges and inspects rows in the stack's database.

The stack's own processes run on the production settings.
"""

from dev.environment import add_instance_suffix
from dev.test_settings import *

DATABASES["default"]["NAME"] = add_instance_suffix("tarazu_deploy")
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
