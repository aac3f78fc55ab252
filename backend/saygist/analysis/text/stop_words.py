"""Closed word classes of English, in the form of `Token.word`."""


def parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


HESITATIONS = parse_words("um umm uh uhh uhm er erm ah eh hmm hm mm mmm")

NEGATIONS = parse_words("not no never neither nor none nothing nobody without")

# "1" is listed because the word "one" is usually a pronoun.
FUNCTION_WORDS = NEGATIONS | parse_words(
    """
    a an the this that these those some any each every either both all such another other others
    i me my mine myself you your yours yourself he him his himself she her hers herself it its
    itself we us our ours ourselves they them their theirs themselves 1 ones
    someone something anyone anything everyone everything somebody anybody everybody
    who whom whose which what when where why how whether whatever whenever wherever whoever
    am is are was were be been being do does did doing done have has had having
    can could may might must shall should will would
    and or but so yet if then than because since as while although though unless until whereas
    therefore thus hence however also too very just only even still again ever else
    of in on at to for from by with about into onto over under up down out off through between
    among across along around against before after during within upon toward towards per via
    there here now more most less much many
    """
)

# Frequent in speech, and too general to tell one topic from another.
_GENERAL_WORDS = parse_words(
    """
    like basically actually really literally okay ok yeah yes oh well kind kinda sort sorta
    thing things stuff lot lots quite pretty get gets got getting go goes going gonna went
    called way ways mean means example instance etc
    """
)

STOP_WORDS = FUNCTION_WORDS | HESITATIONS | _GENERAL_WORDS
