"""Widens matched words to a readable excerpt of a transcript that may have no punctuation."""

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.word_order import WordOrderModel
from saygist.analysis.text.stop_words import HESITATIONS, parse_words

TARGET_QUOTE_TOKEN_COUNT = 20
MIN_EXTENSION_TOKEN_COUNT = 4
# These are in the log odds of `WordOrderModel.rate_gaps`.
KEY_POINT_COST_PER_TOKEN = 0.3
# A mistake's quote stays narrower, because every word in it is presented as wrong.
MISTAKE_COST_PER_TOKEN = 0.6
SENTENCE_RATING = 6.0
PUNCTUATION_RATING = 3.0
HESITATION_RATING_BONUS = 1.5

_LEADING_WORDS = parse_words("and but so because then okay ok well yeah basically also now like")


class QuoteExtractor:
    def __init__(self, speech: Passage, word_order: WordOrderModel) -> None:
        self._speech = speech
        self.boundary_ratings = _rate_boundaries(speech, word_order)

    def extract_quote(self, first_index: int, last_index: int, cost_per_token: float) -> str:
        """Returns the exact text of the clauses around the tokens `first_index` to `last_index`."""
        tokens = self._speech.tokens
        start = self._choose_boundary(
            range(first_index, -1, -1), last_index - first_index, cost_per_token
        )
        end = self._choose_boundary(
            range(last_index + 1, len(tokens) + 1), last_index - start, cost_per_token
        )
        while start < first_index and tokens[start].word in _LEADING_WORDS:
            start += 1
        return self._speech.text[tokens[start].start : tokens[end - 1].end]

    def _choose_boundary(
        self, indexes: range, quoted_token_count: int, cost_per_token: float
    ) -> int:
        """`indexes` leads away from the matched words."""
        limit = max(MIN_EXTENSION_TOKEN_COUNT, TARGET_QUOTE_TOKEN_COUNT - quoted_token_count)
        ratings = [
            self.boundary_ratings[index] - cost_per_token * distance
            for distance, index in enumerate(indexes[: limit + 1])
        ]
        return indexes[ratings.index(max(ratings))]


def _rate_boundaries(speech: Passage, word_order: WordOrderModel) -> list[float]:
    """Returns the log odds that a clause starts at each token index, and at the end of the text."""
    gap_ratings = [
        rating if rating < PUNCTUATION_RATING else PUNCTUATION_RATING
        for rating in word_order.rate_gaps(speech.words)
    ]
    ratings = [SENTENCE_RATING, *gap_ratings, SENTENCE_RATING]
    for index, gap in speech.gaps.items():
        if speech.starts_later_sentence(index):
            ratings[index] = SENTENCE_RATING
        elif speech.has_punctuation_before(index):
            ratings[index] = PUNCTUATION_RATING
        elif not HESITATIONS.isdisjoint(gap.split()):
            ratings[index] = min(PUNCTUATION_RATING, ratings[index] + HESITATION_RATING_BONUS)
    return ratings
