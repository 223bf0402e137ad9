from tests.support.photos import upload_photo

# A Wednesday.
REFERENCE_DATE = "2024-06-12"


def request_search(user, project, text, **params):
    """Without `project`, searches all of the user's projects."""
    path = f"/projects/{project['id']}/search" if project else "/search"
    return user.get(path, params={"q": text, "referenceDate": REFERENCE_DATE} | params)


def search_photos(user, project, text, **params):
    return request_search(user, project, text, **params).raise_for_status().json()


def search_captions(user, project, text, **params):
    return {photo["caption"] for photo in search_photos(user, project, text, **params)["items"]}


def upload_captions(user, project, *captions, **fields):
    return [upload_photo(user, project, caption=caption, **fields) for caption in captions]
