from config.settings.environment import env

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["tarazu.accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["tarazu.common.parsers.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["tarazu.common.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "tarazu.common.renderers.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "tarazu.common.exception_handler.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    # The number of proxies that append to X-Forwarded-For. Earlier entries can be forged.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tarazu API",
    "DESCRIPTION": "Scrap rates and doorstep pickups.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "tarazu.common.errors.ErrorCode",
        "Language": "tarazu.common.languages.Language",
        "Actor": "tarazu.orders.models.Actor",
        "OrderEventType": "tarazu.orders.models.OrderEventType",
        "OrderStatus": "tarazu.orders.models.OrderStatus",
        "PaymentMethod": "tarazu.orders.models.PaymentMethod",
        "ProblemType": "tarazu.orders.models.ProblemType",
        "Unit": "tarazu.catalog.models.Unit",
    },
}
