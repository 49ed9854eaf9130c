from django.utils import timezone

from tarazu.areas.tests.helpers import create_staff_client
from tarazu.backoffice.tests.helpers import list_rows
from tarazu.orders.tests.factories import ProblemReportFactory

LIST_URL = "/admin/orders/problemreport/"


def test_open_reports_come_first(operator_client):
    resolved_report = ProblemReportFactory(resolved_at=timezone.now())
    open_report = ProblemReportFactory()

    assert list_rows(operator_client, LIST_URL) == [open_report, resolved_report]


def test_resolving_records_the_operator_and_note(operator_client, operator):
    report = ProblemReportFactory()

    operator_client.post(f"{LIST_URL}{report.id}/", {"resolution": "Paid the difference."})

    report.refresh_from_db()
    assert (report.resolved_by, report.resolution) == (operator, "Paid the difference.")


def test_second_resolution_is_refused(operator_client):
    report = ProblemReportFactory(resolved_at=timezone.now())

    response = operator_client.post(f"{LIST_URL}{report.id}/", {"resolution": "x"}, follow=True)

    assert "already resolved" in response.text


def test_viewer_cannot_resolve(db):
    client = create_staff_client(codename="view_problemreport")

    assert client.post(f"{LIST_URL}{ProblemReportFactory().id}/").status_code == 403
