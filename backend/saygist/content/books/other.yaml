- id: general-learning
  title: Learning and study skills
  category: other
  isGeneral: true
  searchTerms: [study skills, revision timetable, note taking, exam technique]
  books:
    - title: Make It Stick
      author: Peter C. Brown, Henry L. Roediger III and Mark A. McDaniel
      note: Why testing yourself beats rereading.
    - title: How to Read a Book
      author: Mortimer J. Adler and Charles Van Doren
      note: A method for getting the most from difficult reading.
    - title: A Mind for Numbers
      author: Barbara Oakley
      note: Practical ways to learn subjects that feel too hard.
