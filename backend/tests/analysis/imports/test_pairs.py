import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.imports.built_in_analyzer import BuiltInAnalyzer
from saygist.analysis.imports.contracts import Classification
from tests.analysis.imports.documents import GLOSSARY, VOCABULARY

QUESTIONS = [
    ("In which year did the French Revolution begin?", "1789"),
    ("Which fortress was stormed on 14 July?", "The Bastille"),
    ("Name the king who was executed.", "Louis XVI"),
    ("Who led the Terror?", "Robespierre"),
    ("Who seized power in 1799?", "Napoleon"),
]
JAPANESE = [
    ("水", "みず", "mizu", "drinking water"),
    ("山", "やま", "yama", "high mountain"),
    ("川", "かわ", "kawa", "wide river"),
    ("学校", "がっこう", "gakkou", "primary school"),
    ("先生", "せんせい", "sensei", "school teacher"),
]


def format_lines(template, rows):
    return "\n".join(template.format(*row, n=n) for n, row in enumerate(rows, start=1))


def analyze_text(text):
    return BuiltInAnalyzer().analyze_notes(text)


def extract_pairs(text):
    proposal = analyze_text(text)
    assert proposal.classification is Classification.TEST
    return [(item.q, item.a) for item in proposal.items]


@pytest.mark.parametrize(
    "template",
    [
        "{}: {}",
        "{n}. {} - {}",
        "• {} = {}",
        "{}—{}",
        "{} → {}",
        "{} ........ {}",
        "{} ({})",
        "{},{}",
        "{} / {}",
        '"{}"\t"{}"',
        "{}\t{}",
        "{}      {}",
        "{n}\t{}\t{}",
        "| {} | {} |",
        "{}\n{}",
        "{} (n.) {}",
        "{}: {}\nExample: This line is not part of the answer.",
    ],
)
def test_reads_a_vocabulary_list(template):
    assert extract_pairs(format_lines(template, VOCABULARY)) == VOCABULARY


@pytest.mark.parametrize(
    "template",
    ["• {} - {}", "## {}\n{}", "{}\n{}", "{}:\n{}", "Term: {}\nDefinition: {}", "## A\n{}—{}"],
)
def test_reads_a_glossary(template):
    assert extract_pairs(f"# Genetics\n{format_lines(template, GLOSSARY)}") == GLOSSARY


@pytest.mark.parametrize(
    "template",
    [
        "Q{n}. {}\nA: {}",
        "Question: {} Answer: {}",
        "{n}. {}\n{}",
        "{n}. {} {}",
        "## {n}. {}\n{}",
        "{n}. {}\n▪ {}",
        "{n}. {}\na) Nobody\nb) {}\nc) Nothing\nAnswer: b",
    ],
)
def test_reads_a_question_sheet(template):
    assert extract_pairs(format_lines(template, QUESTIONS)) == QUESTIONS


def test_matches_questions_with_an_answer_key():
    questions, answers = (format_lines(line, QUESTIONS) for line in ("{n}. {0}", "{n}. {1}"))

    assert extract_pairs(f"{questions}\n# Answer key\n{answers}") == QUESTIONS


def test_lists_bulleted_answers_as_alternatives():
    pairs = extract_pairs(format_lines("{n}. {}\n• {}\n• another answer", QUESTIONS))

    assert pairs[0][1] == "1789 / another answer"


@pytest.mark.parametrize("header", ["", "Kanji\tKana\tRomaji\tMeaning\n"])
def test_answers_with_the_meaning_rather_than_the_reading(header):
    pairs = extract_pairs(header + format_lines("{}\t{}\t{}\t{}", JAPANESE))

    assert pairs == [(word, meaning) for word, _, _, meaning in JAPANESE]


def test_splits_a_line_where_the_script_changes():
    pairs = extract_pairs(format_lines("{0} ({2}) {3}", JAPANESE))

    assert pairs == [(word, meaning) for word, _, _, meaning in JAPANESE]


def test_reads_two_lists_set_side_by_side():
    rows = [left + right for left, right in zip(VOCABULARY[:6], VOCABULARY[6:], strict=True)]

    assert sorted(extract_pairs(format_lines("{}\t{}\t{}\t{}", rows))) == sorted(VOCABULARY)


def test_pairs_columns_that_the_phone_read_one_after_the_other():
    terms, meanings = zip(*VOCABULARY, strict=True)

    assert extract_pairs("\n".join(terms + meanings)) == VOCABULARY


def test_skips_an_entry_without_an_answer():
    assert extract_pairs(f"{format_lines('{}: {}', VOCABULARY)}\nla fonda:") == VOCABULARY


def test_accepts_either_answer_of_a_repeated_term():
    pairs = extract_pairs(f"{format_lines('{}: {}', VOCABULARY)}\nel coche: automobile")

    assert dict(pairs)["el coche"] == "car / automobile"


def test_describes_an_untitled_vocabulary_list():
    proposal = analyze_text(format_lines("{}: {}", VOCABULARY))

    assert (proposal.title, proposal.is_reversible) == ("Spanish vocabulary", True)
    assert (proposal.question_language, proposal.answer_language) == ("es", "en")


def test_does_not_reverse_questions():
    assert not analyze_text(format_lines("{n}. {}\n{}", QUESTIONS)).is_reversible


@settings(derandomize=True, max_examples=40, deadline=None)
@given(
    rows=st.permutations(VOCABULARY),
    marker=st.sampled_from(["", "{n}. ", "{n}) ", "- ", "• ", "  "]),
    separator=st.sampled_from([": ", " : ", " – ", "\u00a0-\u00a0", "=", "\t"]),
    line_end=st.sampled_from(["\n", "\r\n", "\r", " \n\n"]),
    prefix=st.sampled_from(["", "\ufeff", "My words\n", "Name: ______\n", "Spanish - English\n"]),
)
def test_reads_a_list_however_it_was_typed(rows, marker, separator, line_end, prefix):
    text = format_lines(f"{marker}{{}}{separator}{{}}", rows).replace("\n", line_end)

    assert extract_pairs(prefix + text) == rows


def format_multiple_choice(template):
    return format_lines(template, [(*pair, "Danton", "1815") for pair in QUESTIONS])


@pytest.mark.parametrize(
    "key",
    [
        "# Revolution quiz - ANSWERS\n1. B\n2. B\n3. B\n4. B\n5. B",
        "Answers: 1-B, 2-B, 3-B, 4-B, 5-B",
        "Answer key\n1\t2\t3\t4\t5\nB\tB\tB\tB\tB",
        "Key\nQuestion\tAnswer\n1\tB\n2\tB\n3\tB\n4\tB\n5\tB",
    ],
)
def test_resolves_options_through_an_answer_key(key):
    sheet = format_multiple_choice("{n}. {0}\nA. {2}\tC. {3}\nB. {1}\tD. Paris")

    assert extract_pairs(f"{sheet}\n{key}") == QUESTIONS


@pytest.mark.parametrize(
    "template",
    [
        "{n}. {0}\na. {2}\nb. {1}\nANS: B PTS: 1 DIF: Easy",
        "Question {n}\n{0}\n(A) {2}\n(B) {1}\nCorrect answer: (B)\nExplanation: See the notes.",
    ],
)
def test_leaves_out_the_labels_of_a_test_bank(template):
    assert extract_pairs(format_multiple_choice(template)) == QUESTIONS


def test_lists_the_options_of_a_question_that_refers_to_them():
    sheet = format_multiple_choice("{n}. {0}\na. {2}\nb. {1}\nAnswer: b")
    sheet += "\n6. Which of the following was a queen?\na. Danton\nb. Marie\nAnswer: b"

    question = "Which of the following was a queen? (Danton; Marie)"
    assert extract_pairs(sheet)[-1] == (question, "Marie")


MATCHING_SHEET = "\n".join(
    f"___ {index + 1}. {GLOSSARY[index][0]}\t{letter}. {GLOSSARY[4 - index][1]}"
    for index, letter in enumerate("ABCDE")
)


def test_pairs_a_matching_exercise_by_its_key():
    assert extract_pairs(f"{MATCHING_SHEET}\nKey: 1-E, 2-D, 3-C, 4-B, 5-A") == GLOSSARY[:5]


def test_does_not_pair_a_matching_exercise_by_its_rows():
    assert analyze_text(MATCHING_SHEET).items == []


NOUNS = [
    ("der", "Tisch", "kitchen table"),
    ("die", "Lampe", "reading lamp"),
    ("das", "Fenster", "window"),
    ("der", "Teppich", "carpet"),
    ("die", "Treppe", "flight of stairs"),
]


def test_joins_a_column_of_articles_to_its_nouns():
    pairs = extract_pairs(format_lines("{}\t{}\t{}", NOUNS))

    assert pairs == [(f"{article} {noun}", meaning) for article, noun, meaning in NOUNS]


def test_keeps_an_inflected_ending_with_its_term():
    assert extract_pairs(format_lines("{} {}, -e - {}", NOUNS))[0] == ("der Tisch, -e", NOUNS[0][2])


def test_puts_a_romanization_in_parentheses():
    assert extract_pairs(format_lines("{0} {2} - {3}", JAPANESE))[0][0] == "水 (mizu)"


def test_splits_a_lower_case_term_from_its_capitalized_definition():
    entries = [(term.lower(), definition) for term, definition in GLOSSARY]

    assert extract_pairs(format_lines("{} {}", entries)) == entries


def test_keeps_a_question_with_an_open_answer():
    rows = [*QUESTIONS, ("Who is your senator?", "Answers will vary.")]

    assert extract_pairs(format_lines("{n}. {0}\n{1}", rows)) == rows


def test_reads_terms_that_end_in_a_full_stop_below_index_letters():
    assert extract_pairs(format_lines("{0[0]}\n{0}. {1}", GLOSSARY)) == GLOSSARY


def test_ignores_reading_and_part_of_speech_columns_without_a_header():
    rows = [
        ("今天", "jīntiān", "n.", "today"),
        ("喜欢", "xǐhuan", "v.", "to like"),
        ("老师", "lǎoshī", "n.", "teacher"),
        ("跳舞", "tiàowǔ", "v.", "to dance"),
        ("周末", "zhōumò", "n.", "weekend"),
        ("电影", "diànyǐng", "n.", "movie"),
    ]

    pairs = extract_pairs("\n".join(map("\t".join, rows)))

    assert pairs == [(row[0], row[3]) for row in rows]


def test_removes_the_page_reference_after_a_definition():
    assert extract_pairs(format_lines("{0}: {1} (p. 4{n})", GLOSSARY)) == GLOSSARY


def test_reads_a_word_list_that_has_an_example_under_each_entry():
    text = format_lines("{n}. {0} (n.) – {1}\nThe teacher drew each {0} on the board.", GLOSSARY)

    assert extract_pairs(text) == GLOSSARY
