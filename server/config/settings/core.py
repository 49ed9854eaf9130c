from config.settings.environment import BASE_DIR

INSTALLED_APPS = [
    "unfold",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "unfold.contrib.import_export",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "drf_spectacular",
    "import_export",
    "rest_framework",
    "tarazu.common",
    "tarazu.areas",
    "tarazu.notifications",
    "tarazu.accounts",
    "tarazu.slots",
    "tarazu.catalog",
    "tarazu.addresses",
    "tarazu.orders",
    "tarazu.privacy",
    "tarazu.backoffice",
]

MIDDLEWARE = [
    "tarazu.common.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "tarazu.common.middleware.PageSessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "tarazu.common.middleware.PageAuthenticationMiddleware",
    "tarazu.common.middleware.PageMessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "tarazu.common.middleware.NoStoreMiddleware",
    "axes.middleware.AxesMiddleware",
]

# Paths that serve HTML. Every other path is the API, which skips the Page* middleware.
PAGE_PATH_PREFIXES = ("/admin", "/privacy")

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "accounts.User"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        # Listed first, so that its templates override Unfold's.
        "DIRS": [BASE_DIR / "tarazu" / "backoffice" / "templates"],
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("hi", "हिन्दी")]
TIME_ZONE = "Asia/Kolkata"
USE_TZ = True

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "staticfiles"
