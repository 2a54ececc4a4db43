from hypothesis import seed, settings, strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from tests.support.factories import HomeFactory, UserFactory
from tests.support.offer_invariants import assert_offer_invariants

buyer_indexes = strategies.integers(0, 1)
roles = strategies.sampled_from(["buyer", "seller"])


class OfferMachine(RuleBasedStateMachine):
    def __init__(self, sign_in):
        super().__init__()
        self.home = HomeFactory()
        self.buyers = UserFactory.create_batch(2)
        self.seller_client = sign_in(self.home.owner)
        self.buyer_clients = [sign_in(buyer) for buyer in self.buyers]
        for index in range(2):
            self.make_offer(index)

    def send_request(self, role, index, path, body, method="POST"):
        client = self.seller_client if role == "seller" else self.buyer_clients[index]
        assert client.open(path, method=method, json=body).status_code < 500

    @rule(index=buyer_indexes)
    def make_offer(self, index):
        self.send_request("buyer", index, f"/homes/{self.home.id}/offers", {"amount": 300_000_00})

    @rule(
        index=buyer_indexes,
        role=roles,
        action=strategies.sampled_from(["accept", "counter", "reject", "withdraw"]),
    )
    def answer_offer(self, index, role, action):
        offer = self.buyer_clients[index].get("/me/offers").json["items"][0]
        self.send_request(role, index, f"/offers/{offer['id']}/{action}", {"amount": 310_000_00})

    @rule(
        status=strategies.sampled_from(
            ["on_market", "off_market", "under_offer", "withdrawn", "sold"]
        )
    )
    def set_status(self, status):
        self.send_request("seller", 0, f"/homes/{self.home.id}/status", {"status": status}, "PUT")

    @rule(index=buyer_indexes, role=roles, pulled_out_role=roles)
    def cancel_sale(self, index, role, pulled_out_role):
        self.send_request(
            role, index, f"/homes/{self.home.id}/sale/cancel", {"pulledOutRole": pulled_out_role}
        )

    @rule(index=buyer_indexes)
    def mark_buyer(self, index):
        self.send_request(
            "seller", 0, f"/homes/{self.home.id}/pull-out-marks", {"buyerId": self.buyers[index].id}
        )

    @invariant()
    def check_offers_and_sales(self):
        assert_offer_invariants(self.home.id)

    @invariant()
    def check_marks(self):
        for client in self.buyer_clients:
            has_sale = any(offer["sale"] for offer in client.get("/me/offers").json["items"])
            assert client.get("/me").json["pullOutCount"] <= (1 if has_sale else 0)


def test_any_sequence_of_actions_keeps_the_invariants(sign_in):
    run_state_machine_as_test(
        seed(1)(lambda: OfferMachine(sign_in)),
        settings=settings(max_examples=25, stateful_step_count=15, deadline=None, database=None),
    )
