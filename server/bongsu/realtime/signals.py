import asyncio
from collections.abc import Iterator
from contextlib import contextmanager


class Signals:
    """Wakes the tasks of this process that wait for a change in the database."""

    def __init__(self) -> None:
        self._events_by_topic: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[asyncio.Event]:
        """Subscribe before reading the database, so that no change falls between the two."""
        event = asyncio.Event()
        events = self._events_by_topic.setdefault(topic, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_topic[topic]

    def wake_topic(self, topic: str) -> None:
        for event in self._events_by_topic.get(topic, ()):
            event.set()

    def wake_all_topics(self) -> None:
        for topic in self._events_by_topic:
            self.wake_topic(topic)
