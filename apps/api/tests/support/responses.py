def get_error(response):
    return response.status_code, response.json()["code"]


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)
