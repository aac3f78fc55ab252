import pytest

from tests.analysis.imports.documents import GLOSSARY
from tests.analysis.imports.notes import analyze_text, extract_pairs, format_lines

QUESTIONS = [
    ("In which year did the French Revolution begin?", "1789"),
    ("Which fortress was stormed on 14 July?", "The Bastille"),
    ("Name the king who was executed.", "Louis XVI"),
    ("Who led the Terror?", "Robespierre"),
    ("Who seized power in 1799?", "Napoleon"),
]


@pytest.mark.parametrize(
    "template",
    [
        "Q{n}. {}\nA: {}",
        "Q.{n} {}\nAns. {}",
        "Q: {}\nA; {}",
        "Question: {} Answer: {}",
        "## Question {n}\n• {}\n## Answer {n}\n• {}",
        "## {0}\n• Write it on your whiteboard\n## {0}\n• {1}",
        "{n}. {} [2 marks] ........\n{}",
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


def test_does_not_reverse_questions():
    assert not analyze_text(format_lines("{n}. {}\n{}", QUESTIONS)).is_reversible


def format_multiple_choice(template):
    return format_lines(template, [(*pair, "Danton", "1815") for pair in QUESTIONS])


@pytest.mark.parametrize(
    "key",
    [
        "# Revolution quiz - ANSWERS\n1. B\n2. B\n3. B\n4. B\n5. B",
        "# Mark scheme\n1. B\n2. B\n3. B\n4. B\n5. B",
        "# Teacher answers\n1. B\n2. B\n3. B\n4. B\n5. B",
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


def test_keeps_a_question_with_an_open_answer():
    rows = [*QUESTIONS, ("Who is your senator?", "Answers will vary.")]

    assert extract_pairs(format_lines("{n}. {0}\n{1}", rows)) == rows


def test_pairs_a_matching_exercise_by_the_letters_in_its_blanks():
    lines = zip("EDCBA", MATCHING_SHEET.splitlines(), strict=True)
    text = "\n".join(line.replace("___", f"__{letter}__") for letter, line in lines)

    assert extract_pairs(text) == GLOSSARY[:5]


@pytest.mark.parametrize(
    "row",
    [
        pytest.param(("What does the Q-value of a reaction measure?", "Energy"), id="inner label"),
        pytest.param(("What is the symbol of potassium?", "K"), id="one-letter answer"),
    ],
)
def test_keeps_text_that_resembles_a_label(row):
    assert row in extract_pairs(format_lines("{n}. {}\n{}", [row, *QUESTIONS]))


def test_reads_an_answer_that_follows_a_sentence_with_a_blank():
    row = ("The king fled to ______.", "Varennes")

    assert extract_pairs(format_lines("{n}. {} {}", [*QUESTIONS, row]))[-1] == row


@pytest.mark.parametrize("template", ["__{1[0]}__ {n}. {0}", "{n}. {0} ({1})", "{0} - {1[0]}"])
def test_reads_a_true_or_false_sheet(template):
    rows = [
        ("Ice floats on water.", "True"),
        ("All metals are magnetic.", "False"),
        ("The Moon makes its own light.", "False"),
        ("Light crosses a vacuum.", "True"),
    ]

    assert extract_pairs(format_lines(template, rows)) == rows


def test_finds_a_question_whose_label_was_misread():
    text = format_lines("Q{n}. {}\nAns. {}", QUESTIONS).replace("Q3. ", "")

    assert extract_pairs(text) == QUESTIONS


def test_leaves_the_closing_text_out_of_the_last_answer():
    text = format_lines("Q: {}\nA: {}", QUESTIONS) + "\nGood luck in the exam on Friday!"

    assert extract_pairs(text) == QUESTIONS


def test_finds_no_pairs_among_options_without_an_answer():
    sheet = format_multiple_choice("{n}. {0}\nA. {1}\nB. {2}\nC. {3}\nD. Nobody knows.")

    assert analyze_text(sheet).items == []


OPTIONS = "{n}. {0}\nA. Nobody\nB. {1}\nC. Nothing"
KEY = "# Answers\n" + format_lines("{n}. B", QUESTIONS)


@pytest.mark.parametrize("label", ["## Question {n} of 5\n", "Q{n}. ", "{n}. (2 points) "])
def test_reads_a_quiz_with_capital_option_letters(label):
    text = format_lines(label + "{0}\nA. {1}\nB. Nobody\nC. Nothing\nCorrect answer: A", QUESTIONS)

    assert extract_pairs(text) == QUESTIONS


def test_does_not_give_the_answers_of_the_key_to_numbered_instructions():
    instructions = "1. You have 50 minutes.\n2. Choose one answer.\n3. Phones are not allowed."

    assert extract_pairs(f"{instructions}\n{format_lines(OPTIONS, QUESTIONS)}\n{KEY}") == QUESTIONS


def test_reads_a_key_after_each_chapter():
    rows = [(f"Why? {question}", answer) for question, answer in QUESTIONS]
    chapters = (f"{format_lines(OPTIONS, part)}\n{KEY}" for part in (QUESTIONS, rows))

    assert extract_pairs("\n".join(chapters)) == QUESTIONS + rows


@pytest.mark.parametrize("entry", ["B. See section 9. It names them.", "The correct answer is B."])
def test_reads_a_key_with_explanations(entry):
    key = format_lines("{n}. " + entry, QUESTIONS)
    text = f"{format_lines(OPTIONS, QUESTIONS)}\n# Answers and explanations\n{key}"

    assert extract_pairs(text) == QUESTIONS


def test_reads_the_answered_copy_that_follows_a_blank_sheet():
    copies = (format_lines(template, QUESTIONS) for template in (OPTIONS, OPTIONS + "\nAnswer: B"))

    assert extract_pairs("\n# Teacher's copy\n".join(copies)) == QUESTIONS


def test_skips_a_question_whose_options_are_missing():
    text = f"{format_lines(OPTIONS, QUESTIONS)}\n6. Which map shows France?\n{KEY}\n6. B"

    assert extract_pairs(text) == QUESTIONS


def test_keeps_both_sentences_of_a_question_that_the_key_answers():
    rows = [(f"Define {term}. Be brief.", meaning) for term, meaning in GLOSSARY]
    questions, answers = (format_lines(line, rows) for line in ("{n}. {0}", "{n}. {1}"))

    assert extract_pairs(f"{questions}\n# Answers\n{answers}") == rows


def test_pairs_a_matching_exercise_whose_meanings_are_below_its_terms():
    letters = "abcdefgh"
    meanings = [(letter, row[1]) for letter, row in zip(letters, GLOSSARY[::-1], strict=True)]
    lists = [format_lines("____ {n}. {0}", GLOSSARY), format_lines("{}. {}", meanings)]
    key = format_lines("{n}. {}", letters[::-1])

    assert extract_pairs("\n".join([*lists, "# Answers", key])) == GLOSSARY


def test_reads_the_answer_below_a_wrapped_option():
    text = format_lines("Q{n}. {0}\n(a) {1} (b) McCulloch v.\nMaryland\nAns: (a)", QUESTIONS)

    assert extract_pairs(text) == QUESTIONS


def test_reads_clues_with_their_answers_in_parentheses():
    rows = [(f"Clue for {meaning[:-1].lower()}", term) for term, meaning in GLOSSARY]

    assert extract_pairs(format_lines("{n}. {} ({})", rows)) == rows


def test_reads_only_the_answer_column_of_a_key_table():
    key = "# Answers\nItem\tAnswer\tPage\n" + format_lines("{n}\tb\t10{n}", QUESTIONS)

    assert extract_pairs(f"{format_lines(OPTIONS, QUESTIONS)}\n{key}") == QUESTIONS
