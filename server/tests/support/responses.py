def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json["error"]["code"]


def get_invalid_fields(response):
    """Return the paths of the fields that the 422 `response` names."""
    assert response.status_code == 422, response.text
    return list(response.json["error"]["fields"])
