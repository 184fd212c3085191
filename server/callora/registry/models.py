from sqlalchemy.orm import Mapped, mapped_column

from callora.database import Base


class RegistryEntry(Base):
    __tablename__ = "registry_entries"

    # The result of normalize_registry_id(registry_id).
    lookup_key: Mapped[str] = mapped_column(primary_key=True)
    registry_id: Mapped[str]
    name: Mapped[str]
    specialty: Mapped[str]
    clinic: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
