def get_error(response):
    return response.status_code, response.json["code"]


def list_values(response, key):
    return [item[key] for item in response.json["items"]]


def list_notification_bodies(client):
    return list_values(client.get("/me/notifications"), "body")


def list_notification_types(client):
    return list_values(client.get("/me/notifications"), "type")
