from sqlalchemy import select

from callora.calls.models import Call, SampleLine
from callora.database import get_current_time
from callora.extensions import db
from callora.samples.flags import load_lot_limits, load_yearly_limits
from callora.samples.models import SampleFlag
from dev.accounts import load_accounts
from dev.demo.company import seed_demo_company


def test_every_test_login_signs_in_with_its_role(client):
    accounts = load_accounts()
    seed_demo_company(get_current_time())

    responses = [client.post("/auth/login", json=account._asdict()) for account in accounts]

    assert [response.json["user"]["role"] for response in responses] == [account.role for account in accounts]


def test_only_the_two_flagged_calls_exceed_a_sample_limit():
    seed_demo_company(get_current_time())
    rows = db.session.execute(select(Call, SampleLine).join(Call.sample_lines)).all()
    limits = [
        *load_yearly_limits({(call.doctor_id, line.product, call.call_date.year) for call, line in rows}),
        *load_lot_limits({(call.rep_id, line.product, line.lot_number) for call, line in rows}),
    ]

    [exceeded_limit] = [
        limit for limit in limits if sum(call.qty for call in limit.calls) > limit.allowed_qty
    ]

    assert {call.call_id for call in exceeded_limit.calls} == set(
        db.session.scalars(select(SampleFlag.call_id))
    )
