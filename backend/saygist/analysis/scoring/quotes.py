"""Widens matched words to a readable excerpt of a transcript that may have no punctuation."""

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.word_order import WordOrderModel
from saygist.analysis.text.stop_words import HESITATIONS, parse_words

TARGET_QUOTE_TOKEN_COUNT = 20
MIN_EXTENSION_TOKEN_COUNT = 4
# These are in the log odds of `WordOrderModel.rate_gaps`.
EXTENSION_COST_PER_TOKEN = 0.3
SENTENCE_RATING = 6.0
PUNCTUATION_RATING = 3.0
HESITATION_RATING_BONUS = 1.5

_LEADING_WORDS = parse_words("and but so because then okay ok well yeah basically also now like")


class QuoteExtractor:
    def __init__(self, speech: Passage, word_order: WordOrderModel) -> None:
        self._speech = speech
        gap_ratings = enumerate(word_order.rate_gaps(speech.tokens), start=1)
        # The log odds that a clause starts at each token index. The last is the end of the text.
        self.boundary_ratings = [
            SENTENCE_RATING,
            *(_rate_boundary(speech, index, rating) for index, rating in gap_ratings),
            SENTENCE_RATING,
        ]

    def extract_quote(self, first_index: int, last_index: int) -> str:
        """Returns the exact text of the clauses around the tokens `first_index` to `last_index`."""
        tokens = self._speech.tokens
        start = self._choose_boundary(range(first_index, -1, -1), last_index - first_index)
        end = self._choose_boundary(range(last_index + 1, len(tokens) + 1), last_index - start)
        while start < first_index and tokens[start].word in _LEADING_WORDS:
            start += 1
        return self._speech.text[tokens[start].start : tokens[end - 1].end]

    def _choose_boundary(self, indexes: range, quoted_token_count: int) -> int:
        """`indexes` leads away from the matched words."""
        limit = max(MIN_EXTENSION_TOKEN_COUNT, TARGET_QUOTE_TOKEN_COUNT - quoted_token_count)
        ratings = [
            self.boundary_ratings[index] - EXTENSION_COST_PER_TOKEN * distance
            for distance, index in enumerate(indexes[: limit + 1])
        ]
        return indexes[ratings.index(max(ratings))]


def _rate_boundary(speech: Passage, index: int, word_order_rating: float) -> float:
    if gap_parts := speech.get_gap_before(index).split():
        if speech.is_sentence_start(index):
            return SENTENCE_RATING
        if speech.has_punctuation_before(index):
            return PUNCTUATION_RATING
        if not HESITATIONS.isdisjoint(gap_parts):
            word_order_rating += HESITATION_RATING_BONUS
    return min(PUNCTUATION_RATING, word_order_rating)
