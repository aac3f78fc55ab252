- id: general-economics
  title: General economics
  category: economics
  isGeneral: true
  searchTerms: [economics, economy, economist, economic]
  books:
    - title: Naked Economics
      author: Charles Wheelan
      note: The main ideas of economics with no graphs or equations.
    - title: "Economics: The User's Guide"
      author: Ha-Joon Chang
      note: Sets the rival schools of thought side by side.
    - title: A Little History of Economics
      author: Niall Kishtainy
      note: Short chapters on the thinkers and the problems they faced.
