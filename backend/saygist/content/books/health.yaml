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

- id: immunity
  title: Germs and immunity
  category: health
  searchTerms: [immunology, immune system, immunity, vaccine, vaccination, antibody, antigen, pathogen, lymphocyte, T cell, B cell, infectious disease, antibiotic, allergy, phagocyte]
  books:
    - title: Immune
      author: Philipp Dettmer
      note: An illustrated tour of the cells that defend you.
    - title: On Immunity
      author: Eula Biss
      note: A thoughtful essay on vaccines and the fears around them.
    - title: The Beautiful Cure
      author: Daniel M. Davis
      note: How the immune system was worked out, discovery by discovery.

- id: nutrition
  title: Nutrition
  category: health
  searchTerms: [diet, nutrient, calorie, vitamin, carbohydrate, dietary fibre, digestion, digestive system, cholesterol, microbiome, saturated fat, obesity, blood sugar]
  books:
    - title: In Defense of Food
      author: Michael Pollan
      note: Cuts through diet advice to a few simple rules.
    - title: Gut
      author: Giulia Enders
      note: A cheerful guide to digestion and the microbes that help.
    - title: Food for Life
      author: Tim Spector
      note: What current research says about everyday foods.

- id: human-body
  title: The human body
  category: health
  searchTerms: [human biology, circulatory system, respiratory system, heart, lung, kidney, liver, skeleton, hormone, menstrual cycle, artery, alveoli, ventricle, blood vessel]
  books:
    - title: "The Body: A Guide for Occupants"
      author: Bill Bryson
      note: A head-to-toe tour of how you work.
    - title: Adventures in Human Being
      author: Gavin Francis
      note: A doctor visits each part of the body through his patients.
    - title: "Heart: A History"
      author: Sandeep Jauhar
      note: A cardiologist on the organ and the people who learned to mend it.

- id: brain-and-sleep
  title: The brain and sleep
  category: health
  searchTerms: [neuroscience, brain, neuron, synapse, neurotransmitter, nervous system, cortex, hippocampus, sleep, circadian, axon, action potential, neuroplasticity]
  books:
    - title: "The Brain: The Story of You"
      author: David Eagleman
      note: A short first book on how the brain builds your world.
    - title: The Man Who Mistook His Wife for a Hat
      author: Oliver Sacks
      note: Humane case histories that reveal what each part of the brain does.
    - title: Why We Sleep
      author: Matthew Walker
      note: A popular case for sleep, though some of its claims are disputed.

- id: mental-health
  title: Mental health
  category: health
  searchTerms: [anxiety, depression, mindfulness, meditation, ADHD, addiction, CBT, cognitive behavioural therapy, wellbeing, panic attack, burnout, cortisol]
  books:
    - title: Why Zebras Don't Get Ulcers
      author: Robert M. Sapolsky
      note: What long-term stress does to body and mind.
    - title: Feeling Good
      author: David D. Burns
      note: The book that brought cognitive therapy to general readers.
    - title: Why Has Nobody Told Me This Before?
      author: Julie Smith
      note: A psychologist's everyday tools for low mood and worry.

- id: exercise-and-disease
  title: Fitness and long-term health
  category: health
  searchTerms: [fitness, aerobic, anaerobic, strength training, endurance, hypertension, blood pressure, cardiovascular disease, heart attack, physical activity, workout]
  books:
    - title: Exercised
      author: Daniel Lieberman
      note: Why exercise is good for a body that evolved to avoid it.
    - title: Endure
      author: Alex Hutchinson
      note: What really sets the limits of human performance.
    - title: The Emperor of All Maladies
      author: Siddhartha Mukherjee
      note: The story of cancer and of the attempts to cure it.

- id: anatomy
  title: Anatomy
  category: health
  searchTerms: [anatomical, anterior, posterior, proximal, distal, femur, humerus, vertebra, ligament, tendon, cranial nerve, sagittal, thorax, brachial]
  books:
    - title: Gray's Anatomy for Students
      author: Richard L. Drake, A. Wayne Vogl and Adam W. M. Mitchell
      note: The body region by region, with clinical cases.
    - title: Atlas of Human Anatomy
      author: Frank H. Netter
      note: The painted plates that generations of students learn from.
    - title: The Anatomy Coloring Book
      author: Wynn Kapit and Lawrence M. Elson
      note: Learn structures by colouring them in.

- id: physiology
  title: Physiology
  category: health
  searchTerms: [homeostasis, cardiac output, nephron, osmoregulation, stroke volume, glomerular, membrane potential, thermoregulation, endocrine, endocrinology, sarcomere]
  books:
    - title: Guyton and Hall Textbook of Medical Physiology
      author: John E. Hall
      note: The standard account of how each body system is regulated.
    - title: Physiology
      author: Linda S. Costanzo
      note: A clear, compact course with step-by-step explanations.
    - title: Life at the Extremes
      author: Frances Ashcroft
      note: How the body copes with heat, cold, depth and altitude.

- id: nursing
  title: Nursing
  category: health
  searchTerms: [nurse, care plan, vital signs, nursing process, patient care, NCLEX, wound care, catheter, patient assessment, triage]
  books:
    - title: Fundamentals of Nursing
      author: Patricia A. Potter and Anne Griffin Perry
      note: The core textbook of nursing skills and reasoning.
    - title: Notes on Nursing
      author: Florence Nightingale
      note: The short founding text of the profession.
    - title: The Language of Kindness
      author: Christie Watson
      note: Twenty years on the wards, told by a nurse.

- id: pharmacology
  title: Pharmacology
  category: health
  searchTerms: [pharmacy, pharmacokinetics, pharmacodynamics, agonist, dosage, dose, bioavailability, contraindication, beta blocker, adverse effect, drug interaction, analgesic]
  books:
    - title: Rang and Dale's Pharmacology
      author: James M. Ritter and others
      note: Explains drugs through the way they act.
    - title: Basic and Clinical Pharmacology
      author: Bertram G. Katzung
      note: Links each class of drug to its use in patients.

- id: pathology
  title: Pathology
  category: health
  searchTerms: [pathophysiology, necrosis, neoplasia, histology, lesion, biopsy, infarction, thrombosis, oncology, carcinoma, metastasis]
  books:
    - title: Robbins and Cotran Pathologic Basis of Disease
      author: Vinay Kumar, Abul K. Abbas and Jon C. Aster
      note: The standard reference on how diseases damage tissue.
    - title: The Emperor of All Maladies
      author: Siddhartha Mukherjee
      note: The story of cancer and of the attempts to cure it.

- id: clinical-medicine
  title: Clinical medicine
  category: health
  searchTerms: [differential diagnosis, clinical examination, history taking, prognosis, auscultation, ECG, cardiology, surgery, medical terminology, presenting complaint]
  books:
    - title: Oxford Handbook of Clinical Medicine
      author: Ian B. Wilkinson and others
      note: The pocket companion of students and junior doctors.
    - title: Bates' Guide to Physical Examination and History Taking
      author: Lynn S. Bickley
      note: How to interview and examine a patient.
    - title: Complications
      author: Atul Gawande
      note: Honest essays on uncertainty and error in surgery.

- id: public-health
  title: Public health and epidemiology
  category: health
  searchTerms: [public health, epidemiology, incidence, prevalence, cohort study, case control, mortality rate, health promotion, outbreak, morbidity, relative risk]
  books:
    - title: The Ghost Map
      author: Steven Johnson
      note: How a London cholera outbreak helped to found epidemiology.
    - title: Gordis Epidemiology
      author: David D. Celentano and Moyses Szklo
      note: The usual first textbook on studying disease in populations.
    - title: The Health Gap
      author: Michael Marmot
      note: Why social conditions decide who falls ill.

- id: psychiatry
  title: Psychiatry and clinical psychology
  category: health
  searchTerms: [psychiatry, clinical psychology, abnormal psychology, schizophrenia, bipolar, psychosis, DSM, personality disorder, PTSD, psychopathology]
  books:
    - title: An Unquiet Mind
      author: Kay Redfield Jamison
      note: A psychologist's account of her own bipolar disorder.
    - title: The Center Cannot Hold
      author: Elyn R. Saks
      note: A law professor's memoir of living with schizophrenia.
    - title: The Noonday Demon
      author: Andrew Solomon
      note: Depression seen from medicine, history and experience.

- id: counselling
  title: Counselling and psychotherapy
  category: health
  searchTerms: [counselling, counseling, psychotherapy, therapist, person centred, transference, active listening, therapeutic alliance, psychoanalysis, Freud]
  books:
    - title: On Becoming a Person
      author: Carl R. Rogers
      note: The founding essays of person-centred therapy.
    - title: The Gift of Therapy
      author: Irvin D. Yalom
      note: Short pieces of advice to new therapists.
    - title: Maybe You Should Talk to Someone
      author: Lori Gottlieb
      note: Therapy seen from both chairs.

- id: first-aid
  title: First aid
  category: health
  searchTerms: [CPR, resuscitation, recovery position, defibrillator, choking, casualty, bandage, chest compression, paramedic]
  books:
    - title: First Aid Manual
      author: St John Ambulance, St Andrew's First Aid and the British Red Cross
      note: Photographed steps for common emergencies.
    - title: Where There Is No Doctor
      author: David Werner
      note: Basic care for places far from medical help.

- id: midwifery
  title: Pregnancy and midwifery
  category: health
  searchTerms: [midwifery, midwife, pregnancy, obstetrics, trimester, placenta, antenatal, prenatal, childbirth, postpartum, breastfeeding]
  books:
    - title: Expecting Better
      author: Emily Oster
      note: An economist weighs the evidence behind pregnancy advice.
    - title: Myles Textbook for Midwives
      author: Jayne Marshall and Maureen Raynor
      note: The long-standing core text of midwifery training.

- id: dentistry
  title: Dentistry
  category: health
  searchTerms: [dental, tooth, teeth, enamel, molar, caries, periodontal, gingiva, incisor, dentine, orthodontic]
  books:
    - title: Wheeler's Dental Anatomy, Physiology and Occlusion
      author: Stanley J. Nelson
      note: The form and function of every tooth.
    - title: Oxford Handbook of Clinical Dentistry
      author: David A. Mitchell and Laura Mitchell
      note: A pocket summary of dental practice.

- id: sports-science
  title: Sports science
  category: health
  searchTerms: [physical education, biomechanics, kinesiology, physiotherapy, periodisation, athlete, sport psychology, range of motion, sports coaching]
  books:
    - title: The Sports Gene
      author: David Epstein
      note: How nature and training combine in elite athletes.
    - title: Physiology of Sport and Exercise
      author: W. Larry Kenney, Jack H. Wilmore and David L. Costill
      note: The standard course on how the body responds to training.
    - title: The Inner Game of Tennis
      author: W. Timothy Gallwey
      note: A classic on attention and self-doubt in any sport.

- id: veterinary-science
  title: Veterinary science
  category: health
  searchTerms: [veterinary, vet, canine, feline, equine, bovine, animal welfare, zoonosis, ruminant]
  books:
    - title: The Merck Veterinary Manual
      author: Susan E. Aiello (editor)
      note: The standard one-volume reference on animal health.
    - title: All Creatures Great and Small
      author: James Herriot
      note: Much-loved stories of a country vet's first years.
