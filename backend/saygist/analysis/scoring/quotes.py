"""Widens matched words to a readable excerpt of a transcript that may have no punctuation."""

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.word_order import WordOrderModel
from saygist.analysis.text.stop_words import HESITATIONS, parse_words

MAX_EXTENSION_TOKEN_COUNT = 10
# These are in the log odds of `WordOrderModel.rate_boundary`.
EXTENSION_COST_PER_TOKEN = 0.3
CERTAIN_BOUNDARY_RATING = 3.0
HESITATION_RATING_BONUS = 1.5

_LEADING_WORDS = parse_words("and but so because then okay ok well yeah basically also now like")


class QuoteExtractor:
    def __init__(self, speech: Passage, word_order: WordOrderModel) -> None:
        self._speech = speech
        self._word_order = word_order
        self._ratings: dict[int, float] = {
            0: CERTAIN_BOUNDARY_RATING,
            len(speech.tokens): CERTAIN_BOUNDARY_RATING,
        }

    def extract_quote(self, first_index: int, last_index: int) -> str:
        """Returns the exact text of the clauses around the tokens `first_index` to `last_index`."""
        tokens = self._speech.tokens
        starts = range(first_index, -1, -1)
        ends = range(last_index + 1, len(tokens) + 1)
        start, end = self._choose_boundary(starts), self._choose_boundary(ends)
        while start < first_index and tokens[start].word in _LEADING_WORDS:
            start += 1
        return self._speech.text[tokens[start].start : tokens[end - 1].end]

    def rate_boundary(self, index: int) -> float:
        """Returns the log odds that a clause starts at token `index`."""
        if index not in self._ratings:
            self._ratings[index] = min(CERTAIN_BOUNDARY_RATING, self._compute_rating(index))
        return self._ratings[index]

    def _compute_rating(self, index: int) -> float:
        speech = self._speech
        if speech.has_punctuation_before(index):
            return CERTAIN_BOUNDARY_RATING
        gap = speech.text[speech.tokens[index - 1].end : speech.tokens[index].start]
        bonus = 0 if HESITATIONS.isdisjoint(gap.split()) else HESITATION_RATING_BONUS
        return self._word_order.rate_boundary(speech.tokens, index) + bonus

    def _choose_boundary(self, indexes: range) -> int:
        """`indexes` leads away from the matched words."""
        return max(
            indexes[: MAX_EXTENSION_TOKEN_COUNT + 1],
            key=lambda index: (
                self.rate_boundary(index) - EXTENSION_COST_PER_TOKEN * indexes.index(index)
            ),
        )
