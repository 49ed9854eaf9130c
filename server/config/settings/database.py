from config.settings.environment import env, get_secure_url

_database = env.db_url_config(get_secure_url("DATABASE_URL"))
_statement_timeout_ms = env.int("DATABASE_STATEMENT_TIMEOUT_MS", default=10_000)
_pool_size = env.int("DATABASE_POOL_SIZE", default=0)

_database["OPTIONS"] = {
    "connect_timeout": 3,
    "tcp_user_timeout": 10_000,
    "keepalives_idle": 10,
    "keepalives_interval": 2,
    "options": (
        f"-c statement_timeout={_statement_timeout_ms} -c lock_timeout=5000 "
        "-c idle_in_transaction_session_timeout=60000"
    ),
    **_database.get("OPTIONS", {}),
}

if _pool_size:
    _database["OPTIONS"]["pool"] = {"min_size": 1, "max_size": _pool_size, "timeout": 5}
    _database["CONN_HEALTH_CHECKS"] = True
else:
    _database["CONN_MAX_AGE"] = 600

DATABASES = {"default": _database}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
