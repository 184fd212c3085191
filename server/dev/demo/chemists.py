from itertools import cycle

from callora.chemists.models import Chemist
from callora.users.models import User
from dev.demo.context import DemoContext
from dev.demo.geography import Locality, draw_contact_fields, list_localities
from dev.demo.names import draw_business_names
from dev.demo.organization import FEATURED_PROFILE, RepProfile

CHEMISTS_PER_REP = 20
FEATURED_CHEMIST_NAME = "Lake Road Pharmacy"


def build_chemists(context: DemoContext, rep: User, profile: RepProfile) -> dict[Locality, list[Chemist]]:
    localities = list_localities(profile.territory_name)
    names = draw_business_names(context, ["Pharmacy", "Medicals", "Chemists", "Drug House"], CHEMISTS_PER_REP)
    if profile == FEATURED_PROFILE:
        names[0] = FEATURED_CHEMIST_NAME
    chemists: dict[Locality, list[Chemist]] = {locality: [] for locality in localities}
    for name, locality in zip(names, cycle(localities)):
        chemists[locality].append(
            Chemist(
                id=context.create_id(),
                owner_id=rep.id,
                territory_id=rep.territory_id,
                name=name,
                **draw_contact_fields(context, locality, is_tagged=context.draw_boolean(0.85)),
            )
        )
    return chemists
