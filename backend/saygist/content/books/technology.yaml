- id: general-technology
  title: General technology
  category: technology
  isGeneral: true
  searchTerms: [technology, engineering, engineer, invention, innovation]
  books:
    - title: The Way Things Work
      author: David Macaulay
      note: Drawings that open up hundreds of machines.
    - title: How We Got to Now
      author: Steven Johnson
      note: Six innovations and their unexpected consequences.
    - title: The Innovators
      author: Walter Isaacson
      note: The teams who built the computer and the internet.
