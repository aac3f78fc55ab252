import math

MAX_SUB_SCORE = 10
# The points of the overall score for each point of a sub-score.
INFORMATIVENESS_WEIGHT, ACCURACY_WEIGHT, STRUCTURE_WEIGHT, DELIVERY_WEIGHT = 3, 3, 2, 2


def compute_overall(informativeness: int, accuracy: int, structure: int, delivery: int) -> int:
    return (
        INFORMATIVENESS_WEIGHT * informativeness
        + ACCURACY_WEIGHT * accuracy
        + STRUCTURE_WEIGHT * structure
        + DELIVERY_WEIGHT * delivery
    )


def round_half_up(value: float) -> int:
    return math.floor(value + 0.5)


def round_sub_score(value: float) -> int:
    return round_half_up(min(MAX_SUB_SCORE, max(0, value)))


def scale_between(value: float, zero_at: float, one_at: float) -> float:
    """Maps `value` linearly so that `zero_at` gives 0 and `one_at` gives 1, clamped to both."""
    return min(1.0, max(0.0, (value - zero_at) / (one_at - zero_at)))
