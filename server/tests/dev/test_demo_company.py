from callora.database import get_current_time
from dev.accounts import load_accounts
from dev.demo.company import seed_demo_company


def test_every_test_login_signs_in_with_its_role(client):
    accounts = load_accounts()
    seed_demo_company(get_current_time())

    responses = [client.post("/auth/login", json=account._asdict()) for account in accounts]

    assert [response.json["user"]["role"] for response in responses] == [account.role for account in accounts]
