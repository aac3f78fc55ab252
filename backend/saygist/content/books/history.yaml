- id: general-history
  title: World history
  category: history
  isGeneral: true
  searchTerms: [history, historian, century, civilisation, empire, dynasty, primary source, historiography]
  books:
    - title: A Little History of the World
      author: E. H. Gombrich
      note: The human story in forty short, warm chapters.
    - title: Sapiens
      author: Yuval Noah Harari
      note: A bold, much-debated sweep from foragers to the present.
    - title: What Is History?
      author: E. H. Carr
      note: Asks how historians turn facts into explanations.
