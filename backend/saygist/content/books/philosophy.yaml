- id: general-philosophy
  title: General philosophy
  category: philosophy
  isGeneral: true
  searchTerms: [philosophy, philosopher, philosophical]
  books:
    - title: Sophie's World
      author: Jostein Gaarder
      note: The history of philosophy told as a mystery novel.
    - title: What Does It All Mean?
      author: Thomas Nagel
      note: Nine big problems in about a hundred pages.
    - title: A History of Western Philosophy
      author: Bertrand Russell
      note: A witty, opinionated survey from the Greeks onward.
