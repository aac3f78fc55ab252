"""Widens matched words to a readable excerpt of a transcript that may have no punctuation."""

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.word_order import WordOrderModel
from saygist.analysis.text.stop_words import HESITATIONS, parse_words

TARGET_QUOTE_TOKEN_COUNT = 20
MIN_EXTENSION_TOKEN_COUNT = 4
# These are in the log odds of `WordOrderModel.rate_gaps`.
EXTENSION_COST_PER_TOKEN = 0.3
CLAUSE_EXTENSION_COST_PER_TOKEN = 0.6
SENTENCE_RATING = 6.0
PUNCTUATION_RATING = 3.0
HESITATION_RATING_BONUS = 1.5

_LEADING_WORDS = parse_words("and but so because then okay ok well yeah basically also now like")


class QuoteExtractor:
    def __init__(self, speech: Passage, word_order: WordOrderModel) -> None:
        self._speech = speech
        self.boundary_ratings = _rate_boundaries(speech, word_order)

    def extract_quote(self, first_index: int, last_index: int) -> str:
        """Returns the exact text around the tokens at the indexes, preferably a whole sentence."""
        return self._widen_span(
            first_index, last_index, self.boundary_ratings, EXTENSION_COST_PER_TOKEN
        )

    def extract_clause(self, first_index: int, last_index: int) -> str:
        """Like `extract_quote`, but ends at the nearest clause boundaries."""
        ratings = [min(rating, PUNCTUATION_RATING) for rating in self.boundary_ratings]
        return self._widen_span(first_index, last_index, ratings, CLAUSE_EXTENSION_COST_PER_TOKEN)

    def _widen_span(
        self,
        first_index: int,
        last_index: int,
        boundary_ratings: list[float],
        cost_per_token: float,
    ) -> str:
        def choose_boundary(indexes: range, quoted_token_count: int) -> int:
            """`indexes` leads away from the matched words."""
            limit = max(MIN_EXTENSION_TOKEN_COUNT, TARGET_QUOTE_TOKEN_COUNT - quoted_token_count)
            ratings = [
                boundary_ratings[index] - cost_per_token * distance
                for distance, index in enumerate(indexes[: limit + 1])
            ]
            return indexes[ratings.index(max(ratings))]

        tokens = self._speech.tokens
        start = choose_boundary(range(first_index, -1, -1), last_index - first_index)
        end = choose_boundary(range(last_index + 1, len(tokens) + 1), last_index - start)
        while start < first_index and tokens[start].word in _LEADING_WORDS:
            start += 1
        return self._speech.text[tokens[start].start : tokens[end - 1].end]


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
