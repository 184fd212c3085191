import math
from typing import NamedTuple

from dev.demo.context import DemoContext

METERS_PER_DEGREE = 111_195
LOCALITY_RADIUS_M = 950
STREET_NAMES = [
    "1st Main Road",
    "5th Main Road",
    "12th Main Road",
    "2nd Cross",
    "7th Cross",
    "9th Cross",
    "Temple Street",
    "Market Road",
    "Station Road",
    "Park Road",
    "Club Road",
    "School Road",
]


class Position(NamedTuple):
    lat: float
    lng: float


class Locality(NamedTuple):
    name: str
    center: Position


LOCALITY_CENTERS = {
    "Bengaluru East": {
        # The default position of the preview.
        "Indiranagar": Position(12.9784, 77.6408),
        "Halasuru": Position(12.9775, 77.6245),
        "Domlur": Position(12.9612, 77.6387),
        "Thippasandra": Position(12.9735, 77.6560),
        "Baiyappanahalli": Position(12.9935, 77.6490),
    },
    "Bengaluru South": {
        "Jayanagar": Position(12.9299, 77.5826),
        "Basavanagudi": Position(12.9422, 77.5738),
        "JP Nagar": Position(12.9077, 77.5851),
        "BTM Layout": Position(12.9166, 77.6101),
        "Banashankari": Position(12.9255, 77.5568),
    },
    "Bengaluru Central": {
        "Richmond Town": Position(12.9634, 77.6021),
        "Shivajinagar": Position(12.9857, 77.6037),
        "Vasanth Nagar": Position(12.9911, 77.5900),
        "Gandhi Nagar": Position(12.9791, 77.5777),
        "Wilson Garden": Position(12.9482, 77.5972),
    },
    "Bengaluru North": {
        "Hebbal": Position(13.0358, 77.5970),
        "RT Nagar": Position(13.0196, 77.5950),
        "Sanjaynagar": Position(13.0369, 77.5765),
        "Sahakar Nagar": Position(13.0623, 77.5871),
        "Nagawara": Position(13.0420, 77.6200),
    },
    "Bengaluru West": {
        "Rajajinagar": Position(12.9915, 77.5545),
        "Malleshwaram": Position(13.0035, 77.5700),
        "Vijayanagar": Position(12.9700, 77.5360),
        "Basaveshwaranagar": Position(12.9880, 77.5375),
        "Yeshwanthpur": Position(13.0230, 77.5500),
    },
    "Whitefield": {
        "Whitefield": Position(12.9698, 77.7500),
        "Brookefield": Position(12.9655, 77.7185),
        "Hoodi": Position(12.9922, 77.7159),
        "Marathahalli": Position(12.9569, 77.7011),
        "Kadugodi": Position(12.9967, 77.7580),
    },
}


def list_localities(territory_name: str) -> list[Locality]:
    return [Locality(*item) for item in LOCALITY_CENTERS[territory_name].items()]


def draw_position_at_distance(context: DemoContext, origin: Position, distance_m: float) -> Position:
    bearing = context.random.uniform(0, math.tau)
    degrees = distance_m / METERS_PER_DEGREE
    return Position(
        round(origin.lat + degrees * math.cos(bearing), 6),
        round(origin.lng + degrees * math.sin(bearing) / math.cos(math.radians(origin.lat)), 6),
    )


def draw_contact_fields(context: DemoContext, locality: Locality, is_tagged: bool) -> dict[str, object]:
    """Return the address, phone and location tag of a doctor or chemist."""
    created_at = context.draw_onboarding_time()
    street_name = context.random.choice(STREET_NAMES)
    fields: dict[str, object] = {
        "address": f"{context.random.randint(2, 480)}, {street_name}, {locality.name}",
        "phone": f"080 5550 {context.random.randint(100, 9999):04}",
        "updated_at": created_at,
    }
    if is_tagged:
        distance_m = context.random.uniform(280, LOCALITY_RADIUS_M)
        fields |= draw_position_at_distance(context, locality.center, distance_m)._asdict()
        fields["tagged_at"] = created_at
    return fields
