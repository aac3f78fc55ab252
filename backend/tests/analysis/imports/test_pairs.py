import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.imports.contracts import Classification
from tests.analysis.imports.documents import GLOSSARY, VOCABULARY
from tests.analysis.imports.notes import analyze_text, extract_pairs, format_lines

JAPANESE = [
    ("水", "みず", "mizu", "drinking water"),
    ("山", "やま", "yama", "high mountain"),
    ("川", "かわ", "kawa", "wide river"),
    ("学校", "がっこう", "gakkou", "primary school"),
    ("先生", "せんせい", "sensei", "school teacher"),
]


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
        "{} /ˈwɜːd/ {}",
        "{n} {}\t{}",
        "{}: {}\nExample: This line is not part of the answer.",
    ],
)
def test_reads_a_vocabulary_list(template):
    assert extract_pairs(format_lines(template, VOCABULARY)) == VOCABULARY


@pytest.mark.parametrize(
    "template",
    [
        "• {} - {}",
        "## {}\n{}",
        "{}\n{}",
        "{}:\n{}",
        "Term: {}\nDefinition: {}",
        "## A\n{}—{}",
        "## {}\n## {}",
        "• {}\n• {}\n• e.g. in pea plants",
        "## {0} (n.)\n• {1}\n• “We drew one {0} today.”",
        "{0} /ˈwɜːd/ noun\n{1}\nWe drew one {0} today.",
    ],
)
def test_reads_a_glossary(template):
    assert extract_pairs(f"# Genetics\n{format_lines(template, GLOSSARY)}") == GLOSSARY


@pytest.mark.parametrize(
    ("header", "template"),
    [
        ("", "{0}\t{1}\t{2}\t{3}"),
        ("Kanji\tKana\tRomaji\tMeaning\n", "{0}\t{1}\t{2}\t{3}"),
        ("", "{0}\t{0}({1})\t{3}"),
        ("", "{0} - {1} - {3}"),
        ("", "{0} ({1}) {3}"),
    ],
)
def test_keeps_the_kana_reading_with_its_term(header, template):
    pairs = extract_pairs(header + format_lines(template, JAPANESE))

    assert pairs == [(f"{word} ({kana})", meaning) for word, kana, _, meaning in JAPANESE]


@pytest.mark.parametrize("kanji_cell", ["", "パン"])
def test_asks_a_word_without_kanji_by_its_kana_alone(kanji_cell):
    rows = [*JAPANESE, (kanji_cell, "パン", "pan", "bread")]

    assert extract_pairs(format_lines("{0}\t{1}\t{3}", rows))[-1] == ("パン", "bread")


def test_splits_a_line_where_the_script_changes():
    pairs = extract_pairs(format_lines("{0} {3}", JAPANESE * 2))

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


def test_reads_terms_that_end_in_a_full_stop_below_index_letters():
    assert extract_pairs(format_lines("{0[0]}\n{0}. {1}", GLOSSARY)) == GLOSSARY


def test_tells_readings_and_parts_of_speech_from_meanings_without_a_header():
    rows = [
        ("今天", "jīntiān", "n.", "today"),
        ("喜欢", "xǐhuan", "v.", "to like"),
        ("老师", "lǎoshī", "n.", "teacher"),
        ("跳舞", "tiàowǔ", "v.", "to dance"),
        ("周末", "zhōumò", "n.", "weekend"),
        ("电影", "diànyǐng", "n.", "movie"),
    ]

    pairs = extract_pairs("\n".join(map("\t".join, rows)))

    assert pairs == [(f"{word} ({pinyin})", meaning) for word, pinyin, _, meaning in rows]


def test_removes_the_page_reference_after_a_definition():
    assert extract_pairs(format_lines("{0}: {1} (p. 4{n})", GLOSSARY)) == GLOSSARY


def test_reads_a_word_list_that_has_an_example_under_each_entry():
    text = format_lines("{n}. {0} (n.) – {1}\nThe teacher drew each {0} on the board.", GLOSSARY)

    assert extract_pairs(text) == GLOSSARY


def test_reads_the_years_of_a_timeline_as_terms():
    rows = [
        ("44 BC", "Caesar is murdered"),
        ("1066", "Battle of Hastings"),
        ("1337–1453", "Hundred Years' War"),
        ("22 August 1485", "Battle of Bosworth"),
    ]

    assert extract_pairs(format_lines("{} {}", rows)) == rows


@pytest.mark.parametrize("label", ["Chapter", "Topic", "#"])
def test_does_not_ask_the_column_that_groups_or_numbers_the_rows(label):
    rows = format_lines("Part {0[0]}\t{0}\t{1}", GLOSSARY)

    assert extract_pairs(f"{label}\tTerm\tDefinition\n{rows}") == GLOSSARY


def test_reads_an_item_whose_dash_has_no_spaces():
    text = format_lines("{n}. {} - {}", VOCABULARY).replace("casa - ", "casa-")

    assert extract_pairs(text) == VOCABULARY


def test_does_not_join_entries_whose_terms_have_commas():
    rows = [(f"{term}, -s, pl. {term}s", meaning) for term, meaning in VOCABULARY]

    assert extract_pairs(format_lines("{}: {}", rows)) == rows


def test_names_an_untitled_glossary_after_its_first_term():
    assert analyze_text(format_lines("{}: {}", GLOSSARY)).title == "Allele and other terms"


@pytest.mark.parametrize(
    "line", ["_" * 3900 + "a", "a (1 mark)" + "." * 3000 + "a"], ids=["_", "."]
)
def test_reads_a_list_below_a_very_long_answer_line(line):
    text = f"{line}\n{format_lines('{}: {}', VOCABULARY)}"

    items = analyze_text(text, Classification.TEST).items

    assert [(item.q, item.a) for item in items[-len(VOCABULARY) :]] == VOCABULARY


def test_reads_a_list_number_whose_full_stop_was_read_as_a_comma():
    text = format_lines("{n}. {}\t{}", VOCABULARY).replace("4. ", "4, ")

    assert extract_pairs(text) == VOCABULARY


@pytest.mark.parametrize("term", ["Synonym", "Sentence", "Meaning"])
def test_keeps_a_term_that_is_also_the_label_of_a_field(term):
    rows = [*GLOSSARY, (term, "One of the things that a grammar describes.")]

    assert extract_pairs(format_lines("{}: {}", rows)) == rows


def test_reads_a_glossary_with_a_remark_under_each_entry():
    text = format_lines("• {}: {}\n• see the diagram on page 4{n}", GLOSSARY)

    assert extract_pairs(text) == GLOSSARY


@pytest.mark.parametrize("line_break", ["", "la\nventana", "=\nwindow", "window;\nel"])
def test_reads_a_list_that_is_run_into_a_paragraph(line_break):
    text = "; ".join(f"{term} = {meaning}" for term, meaning in VOCABULARY)

    assert extract_pairs(text.replace(line_break.replace("\n", " "), line_break)) == VOCABULARY


@pytest.mark.parametrize("entries", [VOCABULARY, GLOSSARY[:2] + GLOSSARY[3:7]], ids=["es", "en"])
def test_reads_a_table_whose_meanings_are_below_their_terms(entries):
    half = len(entries) // 2
    rows = [*zip(*entries[:half], strict=True), *zip(*entries[half:], strict=True)]

    assert extract_pairs("\n".join(map("\t".join, rows))) == entries


def test_splits_an_unseparated_definition_that_opens_with_a_participle():
    rows = [("Diploid", "Having two sets of chromosomes."), *GLOSSARY[1:]]

    assert extract_pairs(format_lines("{} {}", rows)) == rows


def test_removes_the_chapter_number_after_a_definition():
    assert extract_pairs(format_lines("{0}: {1} ({n})", GLOSSARY)) == GLOSSARY
