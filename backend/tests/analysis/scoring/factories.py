from saygist.analysis.scoring.built_in_scorer import BuiltInScorer
from saygist.analysis.scoring.contracts import Explanation, ScoringTopic
from saygist.content.models import KeyPoint, Keyword, Misconception, Rubric

PASSING_SCORE = 60
WORDS_PER_SECOND = 2.3

SUMMARY = (
    "A vaccine trains your immune system with a weakened or dead germ. "
    "Your body produces antibodies that fit the germ. "
    "Memory cells stay behind, so the second response is faster than the first. "
    "Protection can fade, which is why you may need a booster. "
    "Edward Jenner tested the first smallpox vaccine in 1796."
)
CORRECTION = "Your own immune system fights the infection, not the vaccine."
OPENING = "so a vaccine is um a harmless piece of a virus that trains your immune system"
ANTIBODIES = "your white blood cells react and make antibodies that stick to that exact bug"
MEMORY = (
    "after that memory cells remember it so if the real thing turns up years later "
    "you beat it much quicker"
)
BOOSTER = "for example with tetanus the protection wears off so you need a booster"
CLOSE = "so in short it is a safe rehearsal for your body"
GOOD_TRANSCRIPT = " ".join([OPENING, ANTIBODIES, MEMORY, BOOSTER, CLOSE])


def make_key_point(label, *wordings):
    return KeyPoint(label=label, wordings=wordings, follow_up_question=f"Explain: {label}?")


def make_topic(**overrides):
    fields = {
        "title": "How vaccines work",
        "reference_summary": SUMMARY,
        "guide_questions": ["What does a vaccine put into the body?"],
        "keywords": [Keyword(term="germ", weight=3, aliases=["virus", "bug", "pathogen"])],
        "rubric": Rubric(
            key_points=[
                make_key_point(
                    "A harmless germ trains the body",
                    "a vaccine contains a weakened or dead pathogen",
                    "a harmless piece of the germ lets your immune system practise",
                ),
                make_key_point(
                    "The body makes antibodies",
                    "white blood cells produce antibodies that fit the germ",
                ),
                make_key_point(
                    "Memory speeds up the next response",
                    "memory cells remember the germ and beat it faster",
                ),
                make_key_point("Protection can fade", "immunity wears off so you need a booster"),
            ],
            misconceptions=[
                Misconception(
                    wordings=[
                        "the vaccine kills the virus when it arrives",
                        "the vaccine stays in your blood and attacks the germs itself",
                        "vaccines are a medicine that destroys the infection directly",
                    ],
                    correction=CORRECTION,
                )
            ],
        ),
    }
    return ScoringTopic(**fields | overrides)


def make_explanation(transcript=GOOD_TRANSCRIPT, **overrides):
    fields = {"transcript": transcript, "duration_sec": len(transcript.split()) / WORDS_PER_SECOND}
    return Explanation(**fields | overrides)


def score_transcript(transcript=GOOD_TRANSCRIPT, topic=None):
    return BuiltInScorer().score_explanation(topic or make_topic(), make_explanation(transcript))
