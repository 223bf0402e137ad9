from io import BytesIO

from pypdf import PdfReader

from tests.support.jobs import run_jobs


def build_report_body(photos, **fields):
    items = [{"photoId": photo["id"], "title": f"Item {index}"} for index, photo in enumerate(photos, start=1)]
    return {"title": "Foundation inspection", "items": items} | fields


def post_report(user, project, photos, **fields):
    return user.post(f"/projects/{project['id']}/reports", json=build_report_body(photos, **fields))


def create_report(user, project, photos, **fields):
    return post_report(user, project, photos, **fields).raise_for_status().json()


def put_report(user, report, photos, **fields):
    return user.put(f"/reports/{report['id']}", json=build_report_body(photos, **fields))


def get_report(user, report):
    return user.get(f"/reports/{report['id']}").raise_for_status().json()


def list_reports(user, project, **params):
    return user.get(f"/projects/{project['id']}/reports", params=params).raise_for_status().json()


def post_pdf(user, report):
    return user.post(f"/reports/{report['id']}/pdf")


def generate_pdf(user, report):
    """Requests the PDF, runs the job and returns the report."""
    post_pdf(user, report).raise_for_status()
    run_jobs(user.app.state.runtime, report["id"])
    return get_report(user, report)


def generate_report(user, project, photos, **fields):
    return generate_pdf(user, create_report(user, project, photos, **fields))


def download_pdf(user, report):
    return user.get(f"/reports/{report['id']}/pdf").raise_for_status().content


def share_report(user, report):
    return user.post(f"/reports/{report['id']}/share").raise_for_status().json()


def list_report_pages(user, report):
    return user.get(f"/reports/{report['id']}/pages").raise_for_status().json()["items"]


def create_gallery_link(user, project, **fields):
    return user.post(f"/projects/{project['id']}/gallery-links", json=fields).raise_for_status().json()


def parse_pdf(content):
    return PdfReader(BytesIO(content), strict=True)


def extract_text(content):
    """Returns the text of all pages, with each run of whitespace as one space."""
    return " ".join(word for page in parse_pdf(content).pages for word in page.extract_text().split())
