def get_error(response):
    """Returns the status and the error code, for comparison with an expected pair."""
    return response.status_code, response.json().get("code")
