import asyncio

from dev.purchases import FakePurchaseVerifier
from saygist.services.context import ApiServices, open_context

MAX_ITERATION_COUNT = 30
SHUTDOWN_TIMEOUT_SECONDS = 10


async def start_and_stop_api(settings, iteration_count):
    """Returns whether it stopped in time, after `iteration_count` iterations of the event loop."""
    services = ApiServices(FakePurchaseVerifier(), is_transcription_available=False)
    try:
        async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS), open_context(settings, services):
            for _ in range(iteration_count):
                await asyncio.sleep(0)
    except TimeoutError:
        return False
    return True


def test_api_stops_at_any_step_of_subscribing_to_job_events(settings):
    for iteration_count in range(MAX_ITERATION_COUNT):
        assert asyncio.run(start_and_stop_api(settings, iteration_count))
