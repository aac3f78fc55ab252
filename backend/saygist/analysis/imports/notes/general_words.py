"""Words that occur in notes on any subject, and so make poor keywords."""

from saygist.analysis.text.stems import stem_word
from saygist.analysis.text.stop_words import parse_words

# These never belong to a key phrase.
GENERAL_WORDS = parse_words(
    """
    able above according almost alone already always anyway away back behind below beside better
    best beyond certain clear common despite different due eg enough especially far following
    further given good ie important including indeed instead known last later least likely
    little main maybe near nearly necessary new next now often once one overall own particular
    perhaps possible rather same several similar simple sometimes soon specific together
    today twice typical useful usual various versus vs whole without first second third two three
    four five six seven eight nine ten inside outside throughout until toward like unlike half
    """
)

GENERAL_VERB_STEMS = frozenset(
    map(
        stem_word,
        parse_words(
            """
        add allow appear apply ask assume become begin believe bring build call carry
        cause choose come compare consider consist contain continue cover create decide
        decrease define denote depend describe determine discuss drop end ensure exist
        expect explain fall feel find follow give happen help hold identify improve
        include increase indicate introduce involve keep know lead leave let lie live
        look lose make mention need note obtain occur offer pass perform place prefer
        present produce provide put raise reach receive reduce refer rely remain
        remember remove represent require return rise run say see seem send serve show
        start stay stop suggest sum suppose take talk teach tell tend think try turn
        understand use want work write favor focus handle aim enable act move
        """
        ),
    )
)

# These can be part of a key phrase, but not all of it.
GENERAL_STEMS = frozenset(
    map(
        stem_word,
        parse_words(
            """
        amount answer approach area aspect bad basic big case change chapter class
        concept condition course day detail early easy effect end equal fact factor
        figure form full general great group hand hard high idea information
        introduction issue item job key large lecture lesson level line list long low
        major matter method minute modern name number old order page paper part people
        person piece point problem process purpose question range real reason remark
        result right role section set short side single size small step strong student
        study subject summary system table term thing time topic total true type unit
        value version weak week word world year fast slow constant direct open close
        free top bottom left huge motivation bit
        """
        ),
    )
)
