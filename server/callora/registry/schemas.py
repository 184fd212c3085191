from callora.schemas import ApiSchema, Name, Note, ShortText


class RegistryRecord(ApiSchema):
    registry_id: Name
    name: Name
    specialty: ShortText = ""
    clinic: ShortText = ""
    address: Note = ""
    phone: ShortText = ""
