- id: general-arts
  title: The arts
  category: arts
  isGeneral: true
  searchTerms: [art, artist, artistic, creativity, humanities]
  books:
    - title: The Story of Art
      author: E. H. Gombrich
      note: The classic first book on art, from caves to modernism.
    - title: Ways of Seeing
      author: John Berger
      note: Short essays that change how you look at images.
    - title: Steal Like an Artist
      author: Austin Kleon
      note: Ten quick lessons on learning from work you admire.
