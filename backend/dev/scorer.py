import time

import structlog
from redis import Redis

from saygist.analysis.errors import AnalysisError
from saygist.analysis.scoring.contracts import (
    Explanation,
    ExplanationScorer,
    InDepthScore,
    ScoringTopic,
)
from saygist.settings import Settings

TIMEOUT_SECONDS = 1


def get_timeout_key(settings: Settings, user_id: object) -> str:
    return f"{settings.redis_key_prefix}:dev:scorer_timeout:{user_id}"


class SwitchableScorer:
    """Times out for the users that `POST /dev/scorer` has selected."""

    def __init__(self, settings: Settings, scorer: ExplanationScorer) -> None:
        self._settings = settings
        self._scorer = scorer
        self._redis = Redis.from_url(settings.redis_url)

    def score_explanation(self, topic: ScoringTopic, explanation: Explanation) -> InDepthScore:
        user_id = structlog.contextvars.get_contextvars()["user_id"]
        if self._redis.exists(get_timeout_key(self._settings, user_id)):
            time.sleep(TIMEOUT_SECONDS)
            raise AnalysisError("model_timeout", "The analysis took too long.")
        return self._scorer.score_explanation(topic, explanation)
