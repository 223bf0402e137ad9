from functools import partial

import pytest
from sqlalchemy import update

from snapline.models.membership import INVITATION_TTL, Membership
from snapline.services.codes import normalize_code
from tests.support.accounts import create_test_user
from tests.support.concurrency import run_concurrently
from tests.support.mail import read_code, read_mail, verify_email
from tests.support.members import get_membership_url, invite_member, list_members, post_invitation, remove_member
from tests.support.projects import add_member, create_project
from tests.support.responses import get_error


@pytest.fixture
def invitation(owner, project, outsider):
    """An invitation to the email of `outsider`."""
    return invite_member(owner, project, outsider.email)


def post_acceptance(user, code):
    return user.post(f"/invitations/{code}/accept")


def list_own_invitations(user):
    return user.get("/me/invitations").json()["items"]


def expire_invitation(runtime, invitation):
    with runtime.begin_transaction() as context:
        context.session.execute(
            update(Membership).filter_by(id=invitation["id"]).values(invited_at=context.now - INVITATION_TTL)
        )


def test_mail_has_the_link_in_text_and_html(app, settings, invitation):
    mail = read_mail(app, invitation["email"])[0]

    link = f"{settings.public_url}/invitations/{invitation['code']}"
    assert mail["subject"] == "Maria Reyes invited you to Alder Street Residence"
    assert link in mail["text"].splitlines()
    assert f'href="{link}"' in mail["html"]


def test_page_links_into_the_app_and_leaves_the_invitation_open(anonymous_client, settings, invitation, outsider):
    page = anonymous_client.get(f"/invitations/{invitation['code']}")

    assert f'href="{settings.app_link_prefix}invitations/{invitation["code"]}"' in page.text
    assert post_acceptance(outsider, invitation["code"]).status_code == 200


def test_project_name_stays_text_in_the_mail_and_the_page(app, anonymous_client, owner):
    invitation = invite_member(owner, create_project(owner, name="T&M <b>Lot 4</b>"))

    escaped_name = "T&amp;M &lt;b&gt;Lot 4&lt;/b&gt;"
    mail = read_mail(app, invitation["email"])[0]
    assert "T&M <b>Lot 4</b>" in mail["text"]
    assert escaped_name in mail["html"]
    assert escaped_name in anonymous_client.get(f"/invitations/{invitation['code']}").text


def test_code_admits_an_account_created_later_with_another_email(app, owner, project):
    invitation = invite_member(owner, project, role="viewer")
    user = create_test_user(app)

    post_acceptance(user, invitation["code"]).raise_for_status()

    assert user.get(f"/projects/{project['id']}").json()["role"] == "viewer"


def test_typed_code_ignores_case_and_separators(invitation, outsider):
    assert post_acceptance(outsider, f" {invitation['code'].lower().replace('-', ' – ')} ").status_code == 200


def test_letters_that_resemble_digits_are_read_as_digits():
    assert normalize_code("oO-iI-lL") == "001111"


def test_concurrent_acceptances_admit_one_user(app, invitation):
    users = [create_test_user(app) for _ in range(5)]

    responses = run_concurrently([partial(post_acceptance, user, invitation["code"]) for user in users])

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404, 404]


def test_repeated_acceptance_returns_the_same_membership(invitation, outsider):
    membership = post_acceptance(outsider, invitation["code"]).raise_for_status().json()

    assert post_acceptance(outsider, invitation["code"]).json() == membership


def test_used_code_does_not_readmit_a_removed_member(owner, project, invitation, outsider):
    post_acceptance(outsider, invitation["code"])
    remove_member(owner, project, outsider)

    assert get_error(post_acceptance(outsider, invitation["code"])) == (404, "invitation_used")


def test_removed_member_can_be_invited_again(app, owner, project):
    member = add_member(app, project, "admin")
    remove_member(owner, project, member)

    post_acceptance(member, invite_member(owner, project, member.email, "viewer")["code"])

    assert member.get(f"/projects/{project['id']}").json()["role"] == "viewer"


def test_joining_cancels_a_second_invitation_to_the_same_user(owner, project, invitation, outsider):
    post_acceptance(outsider, invite_member(owner, project)["code"])

    assert [member["status"] for member in list_members(owner, project)] == ["active", "active"]


def test_member_cannot_consume_an_invitation(owner, invitation, outsider):
    assert get_error(post_acceptance(owner, invitation["code"])) == (409, "already_member")
    assert post_acceptance(outsider, invitation["code"]).status_code == 200


def test_expired_invitation_is_refused(runtime, invitation, outsider):
    expire_invitation(runtime, invitation)

    assert get_error(post_acceptance(outsider, invitation["code"])) == (404, "invitation_expired")
    assert "has expired" in outsider.get(f"/invitations/{invitation['code']}").text


def test_resending_replaces_the_code_of_an_expired_invitation(app, runtime, owner, invitation, outsider):
    expire_invitation(runtime, invitation)

    owner.post(f"{get_membership_url(invitation)}/resend").raise_for_status()

    assert post_acceptance(outsider, invitation["code"]).status_code == 404
    assert post_acceptance(outsider, read_code(app, outsider.email)).status_code == 200


def test_canceled_invitation_is_refused(owner, invitation, outsider):
    owner.delete(get_membership_url(invitation)).raise_for_status()

    assert get_error(post_acceptance(outsider, invitation["code"])) == (404, "invitation_not_found")


def test_invitation_to_a_deleted_project_is_refused(owner, project, invitation, outsider):
    owner.delete(f"/projects/{project['id']}").raise_for_status()

    assert get_error(post_acceptance(outsider, invitation["code"])) == (404, "invitation_not_found")


def test_inviting_an_address_again_updates_its_invitation(owner, project, invitation):
    membership = post_invitation(owner, project, f" {invitation['email'].upper()} ", "admin").json()

    assert (membership["id"], membership["role"]) == (invitation["id"], "admin")


def test_inviting_a_member_returns_409(owner, project):
    assert get_error(post_invitation(owner, project, owner.email.upper())) == (409, "already_member")


def test_inviting_as_owner_is_refused(owner, project):
    assert get_error(post_invitation(owner, project, role="owner")) == (422, "invalid_input")


def test_unverified_email_gives_no_access_to_its_invitation(invitation, outsider):
    assert list_own_invitations(outsider) == []
    assert outsider.post(f"/me/invitations/{invitation['id']}/accept").status_code == 404


def test_verified_user_accepts_a_listed_invitation(app, project, invitation, outsider):
    verify_email(app, outsider)
    [listed] = list_own_invitations(outsider)

    outsider.post(f"/me/invitations/{listed['id']}/accept").raise_for_status()

    assert (listed["projectName"], listed["inviterName"]) == (project["name"], "Maria Reyes")
    assert outsider.get(f"/projects/{project['id']}").json()["role"] == "editor"


def test_expired_invitation_is_not_listed(app, runtime, invitation, outsider):
    verify_email(app, outsider)
    expire_invitation(runtime, invitation)

    assert list_own_invitations(outsider) == []


def test_declining_deletes_the_invitation(app, owner, project, invitation, outsider):
    verify_email(app, outsider)

    outsider.delete(f"/me/invitations/{invitation['id']}").raise_for_status()

    assert [member["role"] for member in list_members(owner, project)] == ["owner"]
