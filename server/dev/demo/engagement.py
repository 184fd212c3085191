"""View events, likes and form answers. Rows are dictionaries, because there are too many for the ORM."""

from collections.abc import Sequence
from datetime import timedelta
from operator import itemgetter
from typing import Any

from callora.calls.models import Call
from callora.collateral.models import Collateral, CollateralStatus, CollateralType, Slide
from callora.collateral.records import FormField
from dev.demo.context import DemoContext

# Mean view time of a deck's first, second ... slide.
MEAN_SLIDE_SECONDS = [9, 21, 34, 18, 27, 12, 8, 6]
# Probability of a like, per second of mean view time and per point of feedback.
LIKE_RATE = 0.0008
MAX_SCORE = 5
TEXT_ANSWERS = [
    "Is there data in patients over 75?",
    "Can it be taken with food?",
    "Does the dose change in kidney disease?",
    "What does a month of treatment cost?",
]


def draw_presented_slides(context: DemoContext, call: Call, collateral: Sequence[Collateral]) -> list[Slide]:
    """Select the first slides of one item about the call's main product, sometimes followed by a form."""
    published_items = [item for item in collateral if item.status == CollateralStatus.PUBLISHED]
    product = call.products_discussed[0]
    relevant_items = [item for item in published_items if product in item.products or not item.products]
    forms = [item for item in relevant_items if item.type == CollateralType.FORM]
    decks = [item for item in relevant_items if item.type != CollateralType.FORM]
    if call.is_late or not decks or not context.draw_boolean(call.feedback_score / MAX_SCORE):
        return []
    items = context.random.choices(decks, [(item.priority + 1) ** 2 for item in decks])
    if forms and context.draw_boolean(0.15):
        items.append(context.random.choice(forms))
    last_index = context.random.randint(3, 12)
    return [
        slide
        for item in items
        for slide in item.slides
        if slide.version == item.version and slide.index <= last_index
    ]


def build_view_events(context: DemoContext, call: Call, slides: list[Slide]) -> list[dict[str, Any]]:
    events: list[dict[str, Any]] = []
    started_at = call.check_in_at + (call.check_out_at - call.check_in_at) / 10
    for sort_order, slide in enumerate(slides):
        mean_seconds = MEAN_SLIDE_SECONDS[(slide.index - 1) % len(MEAN_SLIDE_SECONDS)]
        seconds = slide.duration_seconds or round(mean_seconds * context.random.uniform(0.4, 1.6))
        ended_at = started_at + timedelta(seconds=seconds)
        if ended_at > call.check_out_at:
            break
        events.append(
            {
                "id": context.create_id(),
                "call_id": call.id,
                "rep_id": call.rep_id,
                "territory_id": call.territory_id,
                "collateral_id": slide.collateral_id,
                "collateral_version": slide.version,
                "slide_index": slide.index,
                "started_at": started_at,
                "seconds": seconds,
                "liked": context.draw_boolean(mean_seconds * call.feedback_score * LIKE_RATE),
                "sort_order": sort_order,
            }
        )
        started_at = ended_at
    if events and call.feedback_score == MAX_SCORE:
        max(events, key=itemgetter("seconds"))["liked"] = True
    return events


def draw_answers(context: DemoContext, call: Call, field: FormField) -> list[str]:
    match field.kind:
        case "rating":
            return [str(call.feedback_score)]
        case "text":
            return [context.random.choice(TEXT_ANSWERS)]
        case "singleChoice" | "multipleChoice":
            # Earlier options are more frequent.
            weights = range(len(field.options), 0, -1)
            selected_options = context.random.choices(
                field.options, weights, k=1 if field.kind == "singleChoice" else 2
            )
            return [option for option in field.options if option in selected_options]


def build_form_answers(context: DemoContext, call: Call, slides: list[Slide]) -> list[dict[str, object]]:
    return [
        {
            "id": context.create_id(),
            "call_id": call.id,
            "collateral_id": slide.collateral_id,
            "collateral_version": slide.version,
            "question": field.question,
            "answers": draw_answers(context, call, field),
            "answered_at": call.check_out_at,
            "sort_order": sort_order,
        }
        for slide in slides
        for sort_order, field in enumerate(map(FormField.model_validate, slide.form_fields))
    ]
