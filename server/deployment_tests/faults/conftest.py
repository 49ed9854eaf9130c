import pytest


@pytest.fixture(params=["stopped", "frozen"])
def create_outage(request, stack):
    """Returns a context in which the named process is down. Each test runs with both kinds."""
    return lambda name: getattr(stack.processes[name], request.param)()
