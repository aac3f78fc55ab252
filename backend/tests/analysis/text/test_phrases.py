from saygist.analysis.text.phrases import contains_stems, get_stems


def test_finds_an_inflected_phrase():
    assert contains_stems(get_stems("Rising interest rates hurt."), get_stems("interest rate"))


def test_does_not_find_a_part_of_a_word():
    assert not contains_stems(get_stems("The heart pumps blood."), get_stems("art"))
