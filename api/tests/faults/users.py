import re
from uuid import uuid4

import requests

from tests.authorization import bodies
from tests.faults.deployment import PUBLIC_URL
from tests.faults.processes import wait_until

REQUEST_TIMEOUT_SECONDS = 60


def generate_email():
    return f"{uuid4().hex}@example.com"


class User:
    """A new account that signs in with an emailed code, and sends its requests through nginx."""

    def __init__(self, deployment):
        self.email = generate_email()
        self.token = "none"
        self._certificate_path = str(deployment.certificate_path)

        self.post_json("/auth/code", {"email": self.email})
        subjects = wait_until(lambda: deployment.mail_server.list_subjects(self.email))
        code = re.search(r"\d{6}", subjects[0])[0]
        result = self.post_json("/auth/verify", {"email": self.email, "code": code})
        self.token, self.id = result["token"], result["user"]["id"]

        profile = {"displayName": "Марія", "city": "Львів", "roles": ["performer", "rental"]}
        self.send_request("PATCH", "/me", json=profile).raise_for_status()
        self.post_json("/devices", {"token": f"device-{self.id}", "platform": "ios"})

    def send_request(self, method, path, *, idempotency_key=None, headers=None, **options):
        return requests.request(
            method,
            PUBLIC_URL + path.removeprefix(PUBLIC_URL),
            headers={
                "Authorization": f"Bearer {self.token}",
                "Idempotency-Key": idempotency_key,
                **(headers or {}),
            },
            verify=self._certificate_path,
            timeout=REQUEST_TIMEOUT_SECONDS,
            **options,
        )

    def post_json(self, path, body=None):
        response = self.send_request("POST", path, json=body)
        response.raise_for_status()
        return response.json()


def complete_order(order, *, client, performer):
    """Take `order` from an offer to a confirmed project, and return the project."""
    offer = performer.post_json(f"/orders/{order['id']}/offers", bodies.OFFER)
    offer = client.post_json(f"/offers/{offer['id']}/accept", {"expectedPrice": offer["price"]})
    performer.post_json(f"/projects/{offer['projectId']}/mark-done")
    return client.post_json(f"/projects/{offer['projectId']}/confirm")
