import math

MAX_SUB_SCORE = 10


def compute_overall(informativeness: int, accuracy: int, structure: int, delivery: int) -> int:
    return 3 * informativeness + 3 * accuracy + 2 * structure + 2 * delivery


def round_half_up(value: float) -> int:
    return math.floor(value + 0.5)


def round_sub_score(value: float) -> int:
    return round_half_up(min(MAX_SUB_SCORE, max(0, value)))


def scale_between(value: float, zero_at: float, one_at: float) -> float:
    """Maps `value` linearly so that `zero_at` gives 0 and `one_at` gives 1, clamped to both."""
    return min(1.0, max(0.0, (value - zero_at) / (one_at - zero_at)))
