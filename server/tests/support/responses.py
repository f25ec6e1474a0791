def get_field_errors(response):
    """Return the error code of each field that an error response names."""
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
