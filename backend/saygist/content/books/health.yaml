- id: general-health
  title: Health and medicine
  category: health
  isGeneral: true
  searchTerms: [health, medicine, medical, patient, disease, symptom, treatment]
  books:
    - title: "The Body: A Guide for Occupants"
      author: Bill Bryson
      note: A head-to-toe tour of how you work.
    - title: Bad Science
      author: Ben Goldacre
      note: Teaches you to test health claims for yourself.
    - title: Being Mortal
      author: Atul Gawande
      note: A surgeon on what medicine can and cannot do late in life.
