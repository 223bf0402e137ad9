from snapline_dev.sample_logo import draw_sample_logo


def put_logo(user, content=None):
    return user.put("/me/company/logo", files={"file": ("logo", draw_sample_logo() if content is None else content)})


def set_company(user, **fields):
    return user.put("/me/company", json=fields).raise_for_status().json()
