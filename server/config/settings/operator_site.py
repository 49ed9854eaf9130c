from datetime import timedelta

from django.templatetags.static import static

FORMAT_MODULE_PATH = "tarazu.backoffice.formats"
LOGIN_URL = LOGOUT_REDIRECT_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
# The pair is locked, so that a stranger cannot lock out an operator, nor one operator an office.
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_CLIENT_IP_CALLABLE = "tarazu.accounts.throttles.get_ip_address"
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_RESET_ON_SUCCESS = True
AXES_LOCKOUT_TEMPLATE = "backoffice/locked_out.html"
AXES_DISABLE_ACCESS_LOG = True
AXES_ENABLE_ADMIN = False
AXES_VERBOSE = False

UNFOLD = {
    "SITE_TITLE": "Tarazu",
    "SITE_HEADER": "Tarazu",
    "SITE_SUBHEADER": "Operator site",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("common/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("common/logo.svg")}],
    "STYLES": [lambda request: static("backoffice/site.css")],
    "DASHBOARD_CALLBACK": "tarazu.backoffice.start_page.add_start_page_context",
    "SIDEBAR": {"navigation": "tarazu.backoffice.navigation.build_sidebar"},
    "BORDER_RADIUS": "8px",
    # The app's greens and greys.
    "COLORS": {
        "base": {
            "50": "#F7F8F6",
            "100": "#F2F4F1",
            "200": "#DFE4DF",
            "300": "#C6CEC8",
            "400": "#9EABA3",
            "500": "#5B6660",
            "600": "#47524C",
            "700": "#38423C",
            "800": "#2C352F",
            "900": "#141A16",
            "950": "#0C100E",
        },
        "primary": {
            "50": "#F0F8F3",
            "100": "#E0F1E6",
            "200": "#BDE5CC",
            "300": "#95DDB3",
            "400": "#6FD69B",
            "500": "#3DB374",
            "600": "#146C43",
            "700": "#105A37",
            "800": "#0C482C",
            "900": "#083A22",
            "950": "#05301A",
        },
    },
}
