import json
from decimal import Decimal

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev import urls as dev_urls
from dev.e2e.actions import ACTIONS, Action


@csrf_exempt
@require_POST
def run_action(request: HttpRequest, action: Action) -> JsonResponse:
    """Call `action` with the JSON body as its keyword arguments, and return its result."""
    arguments = json.loads(request.body, parse_float=Decimal)
    return JsonResponse(action(**arguments), safe=False)


urlpatterns = [
    *dev_urls.urlpatterns,
    *(path(f"dev/e2e/{action.__name__}", run_action, {"action": action}) for action in ACTIONS),
]

handler400 = dev_urls.handler400
handler404 = dev_urls.handler404
handler500 = dev_urls.handler500
