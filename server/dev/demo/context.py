from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID

HISTORY_DAY_COUNT = 92


@dataclass
class DemoContext:
    """The current time and a seeded random generator."""

    current_time: datetime
    random: Random

    @property
    def today(self) -> date:
        return self.current_time.date()

    def create_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def draw_boolean(self, probability: float) -> bool:
        return self.random.random() < probability

    def draw_onboarding_time(self) -> datetime:
        """Return a time in the two weeks before the first call."""
        day = self.today - timedelta(days=HISTORY_DAY_COUNT + self.random.randint(1, 14))
        return self.build_local_time(day, self.random.uniform(10, 17))

    def build_local_time(self, day: date, hour: float) -> datetime:
        return datetime.combine(day, time(), self.current_time.tzinfo) + timedelta(minutes=round(hour * 60))
