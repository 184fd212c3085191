"""Builds the mail to the safety address."""

from datetime import datetime

from callora.adverse_events.models import AdverseEvent, AgeGroup
from callora.mail.models import OutgoingMail

AGE_GROUP_LABELS = {
    AgeGroup.INFANT: "Under 2 years",
    AgeGroup.CHILD: "2 to 11 years",
    AgeGroup.ADOLESCENT: "12 to 17 years",
    AgeGroup.ADULT: "18 to 64 years",
    AgeGroup.ELDERLY: "65 years or older",
}
SERIOUSNESS_LABELS = {True: "Yes", False: "No", None: None}


def format_time(instant: datetime) -> str:
    return f"{instant:%d %B %Y, %H:%M %Z}"


def build_report_mail(event: AdverseEvent, recipient: str) -> OutgoingMail:
    """The mail has no `expires_at`, so the outbox retries it without limit."""
    # The app displays the same reference.
    reference = event.id.hex[-8:].upper()
    values_by_label = {
        "Product": event.product,
        "What happened": event.description,
        "Serious": SERIOUSNESS_LABELS[event.is_serious],
        "Patient's age group": event.patient_age_group and AGE_GROUP_LABELS[event.patient_age_group],
        "Patient's sex": event.patient_sex and event.patient_sex.capitalize(),
        "Reporter": event.reporter_type and event.reporter_type.capitalize(),
        "Reporter's name": event.reporter_name,
        "Reporter's contact": event.reporter_contact,
        "Recorded by": f"{event.rep.name} ({event.rep.email})",
        "Recorded on the device": format_time(event.reported_at),
        "Received by the server": format_time(event.received_at),
    }
    return OutgoingMail(
        recipient=recipient,
        subject=f"{'Serious side' if event.is_serious else 'Side'} effect report {reference}",
        template="adverse_event",
        context={"rows": [[label, value or "Not given"] for label, value in values_by_label.items()]},
    )
