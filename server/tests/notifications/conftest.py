import pytest

from bongsu.notifications.delivery import deliver_due_notifications
from bongsu.notifications.outbox import OUTBOX_TOPIC


@pytest.fixture
def deliver_after(app, context, webhook, monkeypatch):
    """Advance the clock, run the delivery job, and return the pushes that it attempted.

    The API's own first attempt is suppressed, so that no delivery runs in the background.
    """
    signals = app.state.hub.signals
    wake_topic = signals.wake_topic
    monkeypatch.setattr(
        signals, "wake_topic", lambda topic: topic == OUTBOX_TOPIC or wake_topic(topic)
    )

    async def _deliver_after(**duration):
        context.clock.advance(**duration)
        await deliver_due_notifications(context)
        return webhook.receive_all()

    return _deliver_after


@pytest.fixture
async def phone(phone, deliver_after):
    await phone.register_push_token()
    return phone
