- id: general-science
  title: General science
  category: science
  isGeneral: true
  searchTerms: [science, scientist, laboratory, natural science, popular science]
  books:
    - title: A Short History of Nearly Everything
      author: Bill Bryson
      note: A friendly tour of what science knows and how it found out.
    - title: The Magic of Reality
      author: Richard Dawkins
      note: Answers big everyday questions with evidence instead of myth.
    - title: The Canon
      author: Natalie Angier
      note: The core ideas of each science, gathered from working scientists.
