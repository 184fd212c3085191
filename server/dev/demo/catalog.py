from collections.abc import Sequence
from typing import NamedTuple

from callora.catalog.models import CatalogEntry, CatalogKind
from callora.collateral.models import Collateral


class Product(NamedTuple):
    competitor_brands: list[str]
    topics: list[str]
    # The product's share of prescriptions at the start of the history and today.
    initial_share: float
    current_share: float


class Specialty(NamedTuple):
    # Relative frequency among doctors.
    weight: int
    # Most relevant first.
    products: list[str]
    clinic_types: list[str]


PRODUCTS = {
    "Tensora": Product(["Pressol", "Vasonil"], ["Hypertension", "Kidney health", "Heart health"], 0.30, 0.43),
    "Glycora": Product(["Diabrin", "Sucrenil"], ["Type 2 diabetes", "Kidney health"], 0.22, 0.30),
    "Pulmera": Product(["Aerovane", "Bronchel"], ["Asthma", "COPD"], 0.33, 0.27),
    "Osteva": Product(["Calcivon", "Densira"], ["Osteoporosis", "Elderly care"], 0.08, 0.21),
}

YEARLY_SAMPLE_LIMITS = {"Tensora": 60}
SIGNATURE_PRODUCT = "Osteva"

SPECIALTIES = {
    "Cardiology": Specialty(22, ["Tensora", "Glycora"], ["Heart Clinic", "Cardiac Centre"]),
    "Diabetology": Specialty(20, ["Glycora", "Tensora"], ["Diabetes Centre", "Endocrine Clinic"]),
    "General practice": Specialty(24, list(PRODUCTS), ["Family Clinic", "Health Centre", "Polyclinic"]),
    "Nephrology": Specialty(6, ["Tensora", "Glycora"], ["Kidney Care", "Renal Clinic"]),
    "Orthopaedics": Specialty(14, ["Osteva"], ["Bone and Joint Clinic", "Orthopaedic Centre"]),
    "Pulmonology": Specialty(14, ["Pulmera"], ["Chest Clinic", "Lung Care"]),
}


def build_catalog(collateral: Sequence[Collateral]) -> list[CatalogEntry]:
    """Build the products, and the topics and specialties that doctors or `collateral` refer to."""
    topics = {topic for product in PRODUCTS.values() for topic in product.topics}
    specialties = set(SPECIALTIES)
    for item in collateral:
        topics.update(item.tags, *(slide.topics for slide in item.slides))
        specialties.update(item.specialties)
    return [
        *(
            CatalogEntry(
                kind=CatalogKind.PRODUCT,
                name=name,
                competitor_brands=product.competitor_brands,
                yearly_sample_limit=YEARLY_SAMPLE_LIMITS.get(name),
                requires_signature=name == SIGNATURE_PRODUCT,
            )
            for name, product in PRODUCTS.items()
        ),
        *(CatalogEntry(kind=CatalogKind.TOPIC, name=name) for name in sorted(topics)),
        *(CatalogEntry(kind=CatalogKind.SPECIALTY, name=name) for name in sorted(specialties)),
    ]
