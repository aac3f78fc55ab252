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

- id: psychology
  title: Psychology and habits
  category: other
  searchTerms: [psychology, classical conditioning, operant conditioning, cognitive bias, conformity, habit, procrastination, attachment theory, Pavlov, Skinner, working memory, behaviourism]
  books:
    - title: Thinking, Fast and Slow
      author: Daniel Kahneman
      note: The shortcuts and biases behind our judgements.
    - title: Atomic Habits
      author: James Clear
      note: A practical system for changing small behaviours.
    - title: Influence
      author: Robert B. Cialdini
      note: The principles that make people say yes.

- id: cooking
  title: The science of cooking
  category: other
  searchTerms: [cooking, recipe, baking, culinary, Maillard, emulsion, food science, gluten, simmer, tablespoon, food hygiene]
  books:
    - title: Salt, Fat, Acid, Heat
      author: Samin Nosrat
      note: Four elements that let you cook without recipes.
    - title: The Food Lab
      author: J. Kenji López-Alt
      note: Home cooking tested by experiment.
    - title: On Food and Cooking
      author: Harold McGee
      note: The reference on what happens to ingredients and why.

- id: statistics
  title: Statistics and probability
  category: other
  searchTerms: [statistics, probability, standard deviation, normal distribution, p value, null hypothesis, confidence interval, median, variance, correlation, random variable, binomial]
  books:
    - title: The Art of Statistics
      author: David Spiegelhalter
      note: Statistical thinking through real questions.
    - title: Naked Statistics
      author: Charles Wheelan
      note: The intuition behind the formulas.
    - title: How to Lie with Statistics
      author: Darrell Huff
      note: A short classic on misleading numbers.

- id: mathematics
  title: Mathematics, from algebra to calculus
  category: other
  searchTerms: [mathematics, maths, math, algebra, quadratic, trigonometry, logarithm, linear equation, polynomial, factorise, sine, cosine]
  books:
    - title: The Joy of x
      author: Steven Strogatz
      note: A friendly tour from counting to calculus.
    - title: Infinite Powers
      author: Steven Strogatz
      note: What calculus is and why it works.
    - title: How Not to Be Wrong
      author: Jordan Ellenberg
      note: Mathematical thinking applied to everyday life.

- id: government
  title: Government and law
  category: other
  searchTerms: [politics, political science, civics, democracy, parliament, separation of powers, legislature, electoral system, judiciary, political party, Congress, federalism]
  books:
    - title: Politics
      author: Andrew Heywood
      note: A clear textbook on ideas, institutions and elections.
    - title: The Rule of Law
      author: Tom Bingham
      note: A senior judge explains what the phrase really means.
    - title: The Origins of Political Order
      author: Francis Fukuyama
      note: How states, law and accountability arose.

- id: arithmetic
  title: Arithmetic
  category: other
  searchTerms: [fraction, numerator, denominator, decimal, long division, multiplication, times table, place value, subtraction, numeracy]
  books:
    - title: Arithmetic
      author: Paul Lockhart
      note: Counting and calculating treated as a craft.
    - title: Secrets of Mental Math
      author: Arthur Benjamin and Michael Shermer
      note: Methods for calculating in your head.

- id: geometry
  title: Geometry
  category: other
  searchTerms: [polygon, congruent, circumference, parallelogram, Euclid, isosceles, perimeter, circle theorem, quadrilateral, hypotenuse]
  books:
    - title: Measurement
      author: Paul Lockhart
      note: Invites you to discover geometry for yourself.
    - title: Shape
      author: Jordan Ellenberg
      note: The geometry hidden in games, maps and epidemics.
    - title: Elements
      author: Euclid
      note: The original model of step-by-step proof.

- id: calculus
  title: Calculus
  category: other
  searchTerms: [derivative, integral, differentiation, chain rule, antiderivative, Taylor series, partial derivative, integration by parts, product rule, dx]
  books:
    - title: Calculus Made Easy
      author: Silvanus P. Thompson
      note: A century-old book that still removes the fear.
    - title: "Calculus: Early Transcendentals"
      author: James Stewart
      note: The widely used course, with many exercises.

- id: linear-algebra
  title: Linear algebra
  category: other
  searchTerms: [matrix, matrices, eigenvalue, eigenvector, determinant, vector space, linear transformation, Gaussian elimination, linear independence, orthogonal]
  books:
    - title: Introduction to Linear Algebra
      author: Gilbert Strang
      note: Matrices taught through intuition and applications.
    - title: Linear Algebra Done Right
      author: Sheldon Axler
      note: A second course built on linear maps and proofs.

- id: differential-equations
  title: Differential equations
  category: other
  searchTerms: [ODE, PDE, initial value problem, separable equation, integrating factor, Fourier series, boundary condition, phase portrait]
  books:
    - title: Ordinary Differential Equations
      author: Morris Tenenbaum and Harry Pollard
      note: Patient lessons with many worked problems.
    - title: Nonlinear Dynamics and Chaos
      author: Steven H. Strogatz
      note: Understand equations through pictures and examples.

- id: discrete-mathematics
  title: Discrete mathematics
  category: other
  searchTerms: [combinatorics, graph theory, set theory, permutation, proof by induction, pigeonhole, bijection, recurrence relation]
  books:
    - title: Discrete Mathematics and Its Applications
      author: Kenneth H. Rosen
      note: The standard course for computer science students.
    - title: How to Prove It
      author: Daniel J. Velleman
      note: Teaches the structure of proofs from scratch.
    - title: How to Solve It
      author: George Pólya
      note: Questions to ask when you are stuck on a problem.

- id: real-analysis
  title: Real analysis
  category: other
  searchTerms: [supremum, Cauchy sequence, epsilon delta, uniform convergence, metric space, compactness, topology, Riemann]
  books:
    - title: Understanding Analysis
      author: Stephen Abbott
      note: Motivates every definition with a real puzzle.
    - title: Principles of Mathematical Analysis
      author: Walter Rudin
      note: The terse classic for a second reading.

- id: abstract-algebra
  title: Abstract algebra and number theory
  category: other
  searchTerms: [abstract algebra, number theory, group theory, homomorphism, subgroup, abelian, isomorphism, modular arithmetic, Galois, coset]
  books:
    - title: A Book of Abstract Algebra
      author: Charles C. Pinter
      note: Short chapters and gentle exercises on groups and rings.
    - title: Fermat's Last Theorem
      author: Simon Singh
      note: The 350-year story of one problem.
    - title: The Music of the Primes
      author: Marcus du Sautoy
      note: The search for a pattern in the prime numbers.

- id: research-methods
  title: Research methods
  category: other
  searchTerms: [methodology, qualitative research, literature review, research question, thematic analysis, independent variable, questionnaire, research design, dissertation]
  books:
    - title: The Craft of Research
      author: Wayne C. Booth, Gregory G. Colomb and Joseph M. Williams
      note: From a vague topic to a supported argument.
    - title: Research Design
      author: John W. Creswell
      note: Compares qualitative, quantitative and mixed methods.

- id: sociology
  title: Sociology
  category: other
  searchTerms: [sociological, Durkheim, Max Weber, socialisation, social class, social stratification, functionalist, symbolic interactionism, deviance, social mobility, Bourdieu]
  books:
    - title: Sociology
      author: Anthony Giddens and Philip W. Sutton
      note: A broad standard textbook.
    - title: The Sociological Imagination
      author: C. Wright Mills
      note: Connects private troubles to public issues.
    - title: The Presentation of Self in Everyday Life
      author: Erving Goffman
      note: Social life analysed as a performance.

- id: computational-social-science
  title: Computational social science
  category: other
  searchTerms: [social network analysis, digital trace data, text as data, agent-based model, homophily, topic model, social data, computational sociology]
  books:
    - title: Bit by Bit
      author: Matthew J. Salganik
      note: How to do social research with digital data, and its ethics.
    - title: Networks, Crowds, and Markets
      author: David Easley and Jon Kleinberg
      note: How connections shape what groups of people do.
    - title: Text as Data
      author: Justin Grimmer, Margaret E. Roberts and Brandon M. Stewart
      note: Methods for measuring ideas in large collections of text.

- id: anthropology
  title: Anthropology
  category: other
  searchTerms: [ethnography, kinship, participant observation, cultural relativism, ethnocentrism, rite of passage, Malinowski, anthropologist]
  books:
    - title: Small Places, Large Issues
      author: Thomas Hylland Eriksen
      note: A clear introduction to social anthropology.
    - title: The Interpretation of Cultures
      author: Clifford Geertz
      note: Influential essays on reading a culture.
    - title: The Gift
      author: Marcel Mauss
      note: Why giving creates obligations.

- id: social-psychology
  title: Social psychology
  category: other
  searchTerms: [obedience, Milgram, Asch, cognitive dissonance, bystander effect, attribution, groupthink, social identity, prejudice]
  books:
    - title: The Social Animal
      author: Elliot Aronson
      note: The field's main findings told as a story.
    - title: Obedience to Authority
      author: Stanley Milgram
      note: The famous experiments described by the man who ran them.

- id: child-development
  title: Child development
  category: other
  searchTerms: [developmental psychology, Piaget, Vygotsky, toddler, early years, object permanence, Erikson, parenting, childcare]
  books:
    - title: The Scientist in the Crib
      author: Alison Gopnik, Andrew N. Meltzoff and Patricia K. Kuhl
      note: What babies know and how they learn it.
    - title: How to Talk So Kids Will Listen and Listen So Kids Will Talk
      author: Adele Faber and Elaine Mazlish
      note: Practical ways to speak with children.

- id: education
  title: Education and teaching
  category: other
  searchTerms: [pedagogy, lesson plan, formative assessment, classroom management, Bloom's taxonomy, scaffolding, teacher training, curriculum design]
  books:
    - title: Why Don't Students Like School?
      author: Daniel T. Willingham
      note: What cognitive science means for the classroom.
    - title: Teach Like a Champion
      author: Doug Lemov
      note: Concrete techniques observed in effective teachers.
    - title: Pedagogy of the Oppressed
      author: Paulo Freire
      note: An influential case for education as dialogue.

- id: criminology
  title: Criminology
  category: other
  searchTerms: [criminal justice, recidivism, offender, penology, policing, strain theory, labelling theory, victimology, probation]
  books:
    - title: Criminology
      author: Tim Newburn
      note: A comprehensive first textbook.
    - title: Discipline and Punish
      author: Michel Foucault
      note: How the prison replaced the scaffold.
    - title: Just Mercy
      author: Bryan Stevenson
      note: A defence lawyer's account of wrongful convictions.

- id: gender-studies
  title: Gender studies
  category: other
  searchTerms: [feminism, feminist, patriarchy, intersectionality, gender role, masculinity, suffragette, queer theory]
  books:
    - title: The Second Sex
      author: Simone de Beauvoir
      note: The founding analysis of how women are made the other.
    - title: Feminism Is for Everybody
      author: bell hooks
      note: A short, plain introduction.
    - title: Invisible Women
      author: Caroline Criado Perez
      note: How missing data builds a world for men.

- id: social-work
  title: Social work and policy
  category: other
  searchTerms: [social work, social policy, safeguarding, welfare state, child protection, social care, case management, homelessness]
  books:
    - title: Evicted
      author: Matthew Desmond
      note: Eight families and the cost of losing a home.
    - title: Modern Social Work Theory
      author: Malcolm Payne
      note: A survey of the ideas that guide practice.

- id: international-relations
  title: International relations
  category: other
  searchTerms: [diplomacy, foreign policy, balance of power, sovereignty, neorealism, hegemony, soft power, United Nations, deterrence]
  books:
    - title: The Globalization of World Politics
      author: John Baylis, Steve Smith and Patricia Owens
      note: The standard introduction to theories and issues.
    - title: Diplomacy
      author: Henry Kissinger
      note: Three centuries of statecraft from a practitioner's viewpoint.
    - title: The Tragedy of Great Power Politics
      author: John J. Mearsheimer
      note: The realist case that rivalry is built in.

- id: human-geography
  title: Human geography
  category: other
  searchTerms: [geography, urbanisation, migration, demographic transition, population density, megacity, urban planning, gentrification, capital city]
  books:
    - title: Factfulness
      author: Hans Rosling, Ola Rosling and Anna Rosling Rönnlund
      note: Corrects common beliefs about how the world lives.
    - title: The Death and Life of Great American Cities
      author: Jane Jacobs
      note: What makes streets and neighbourhoods work.
    - title: Triumph of the City
      author: Edward Glaeser
      note: Why people are richer and greener in cities.

- id: law
  title: Legal studies
  category: other
  searchTerms: [legal system, law school, law notes, law lecture, common law, statute, precedent, plaintiff, claimant, jurisdiction, case law, jurisprudence, litigation]
  books:
    - title: Learning the Law
      author: Glanville Williams
      note: The traditional first book on legal method.
    - title: Letters to a Law Student
      author: Nicholas J. McBride
      note: How to read cases and write about them.
    - title: The Concept of Law
      author: H. L. A. Hart
      note: The central modern account of what law is.

- id: contract-law
  title: Contract and tort law
  category: other
  searchTerms: [contract law, tort, breach of contract, negligence, duty of care, offer and acceptance, misrepresentation, estoppel, offeror, business law]
  books:
    - title: Contract Law
      author: Ewan McKendrick
      note: A concise and readable student text.
    - title: The Law of Torts
      author: John G. Fleming
      note: A classic treatise on civil wrongs across the common law world.

- id: criminal-law
  title: Criminal law
  category: other
  searchTerms: [mens rea, actus reus, manslaughter, homicide, prosecution, reasonable doubt, felony, criminal liability]
  books:
    - title: Understanding Criminal Law
      author: Joshua Dressler
      note: The doctrines of American criminal law, clearly set out.
    - title: The Secret Barrister
      author: The Secret Barrister
      note: How English criminal courts work and where they fail.

- id: constitutional-law
  title: Constitutional and human rights law
  category: other
  searchTerms: [constitutional law, judicial review, human rights, due process, First Amendment, Bill of Rights, parliamentary sovereignty, international law, equal protection]
  books:
    - title: The Federalist Papers
      author: Alexander Hamilton, James Madison and John Jay
      note: The case for the US Constitution by its advocates.
    - title: "America's Constitution: A Biography"
      author: Akhil Reed Amar
      note: Reads the document clause by clause.
    - title: East West Street
      author: Philippe Sands
      note: The origins of genocide and crimes against humanity in law.

- id: media-studies
  title: Media and journalism
  category: other
  searchTerms: [media studies, journalism, journalist, mass media, agenda setting, news values, public relations, inverted pyramid, broadcasting]
  books:
    - title: The Elements of Journalism
      author: Bill Kovach and Tom Rosenstiel
      note: What the public should expect from the news.
    - title: Amusing Ourselves to Death
      author: Neil Postman
      note: How a medium shapes public debate.
    - title: Understanding Media
      author: Marshall McLuhan
      note: The source of the idea that the medium is the message.

- id: public-speaking
  title: Public speaking and rhetoric
  category: other
  searchTerms: [public speaking, rhetoric, ethos, pathos, presentation skills, speechwriting, stage fright, communication skills]
  books:
    - title: TED Talks
      author: Chris Anderson
      note: How to build a talk around one idea.
    - title: Thank You for Arguing
      author: Jay Heinrichs
      note: Classical rhetoric for everyday use.
    - title: Made to Stick
      author: Chip Heath and Dan Heath
      note: Why some messages are remembered.

- id: academic-writing
  title: Essay writing
  category: other
  searchTerms: [academic writing, thesis statement, topic sentence, essay, citation, paraphrasing, plagiarism, proofreading]
  books:
    - title: They Say / I Say
      author: Gerald Graff and Cathy Birkenstein
      note: The basic moves of academic argument.
    - title: On Writing Well
      author: William Zinsser
      note: How to cut clutter from non-fiction.
    - title: The Elements of Style
      author: William Strunk Jr. and E. B. White
      note: A very short set of rules for plain prose.

- id: linguistics
  title: Linguistics
  category: other
  searchTerms: [phonetics, phonology, phoneme, morpheme, morphology, semantics, pragmatics, sociolinguistics, Chomsky, language acquisition, etymology]
  books:
    - title: The Language Instinct
      author: Steven Pinker
      note: Argues that humans are built to learn language.
    - title: The Study of Language
      author: George Yule
      note: A short first course in every branch.
    - title: The Unfolding of Language
      author: Guy Deutscher
      note: How grammar grows and decays.

- id: english-grammar
  title: English grammar
  category: other
  searchTerms: [English language, ESL, IELTS, TOEFL, phrasal verb, present perfect, irregular verb, punctuation, relative clause, parts of speech, passive voice]
  books:
    - title: English Grammar in Use
      author: Raymond Murphy
      note: One point a page, with exercises opposite.
    - title: Practical English Usage
      author: Michael Swan
      note: Answers the questions that learners really ask.

- id: vocabulary
  title: English vocabulary
  category: other
  searchTerms: [English vocabulary, synonym, antonym, word root, idiom, SAT vocabulary, GRE vocabulary, prefix, suffix]
  books:
    - title: Word Power Made Easy
      author: Norman Lewis
      note: Builds vocabulary from Latin and Greek roots.
    - title: English Vocabulary in Use
      author: Michael McCarthy and Felicity O'Dell
      note: Words taught by theme, with practice.

- id: language-learning
  title: Language learning
  category: other
  searchTerms: [foreign language, second language, language learner, comprehensible input, polyglot, bilingual]
  books:
    - title: Fluent Forever
      author: Gabriel Wyner
      note: A method built on pronunciation and spaced repetition.
    - title: How Languages Are Learned
      author: Patsy M. Lightbown and Nina Spada
      note: What research says about learning a second language.

- id: spanish
  title: Spanish language
  category: other
  searchTerms: [Spanish, Spanish vocabulary, Spanish vocab, Spanish grammar, Spanish verb, Spanish word, Spanish phrase, Spanish lesson, el, la, los, las, una, que, del, español, hola, gracias, estar, tener, preterite, buenos días, usted, nosotros, vocabulario, hablar, por favor]
  books:
    - title: Madrigal's Magic Key to Spanish
      author: Margarita Madrigal
      note: Starts from the many words that you already know.
    - title: "Practice Makes Perfect: Spanish Verb Tenses"
      author: Dorothy Richmond
      note: Each tense explained and drilled.
    - title: A New Reference Grammar of Modern Spanish
      author: John Butt and Carmen Benjamin
      note: The reference for serious learners.

- id: french
  title: French language
  category: other
  searchTerms: [French, French vocabulary, French vocab, French grammar, French verb, French word, French phrase, French lesson, le, la, les, des, une, est, du, français, bonjour, merci, être, avoir, passé composé, imparfait, vous, nous, je suis, vocabulaire]
  books:
    - title: Easy French Step-by-Step
      author: Myrna Bell Rochester
      note: Grammar in the order in which you need it.
    - title: Le Petit Prince
      author: Antoine de Saint-Exupéry
      note: A short first book to read in French.

- id: german
  title: German language
  category: other
  searchTerms: [German, German vocabulary, German vocab, German grammar, German verb, German word, German phrase, German lesson, der, das, und, ist, eine, ein, Deutsch, danke, guten Tag, haben, sein, ich, Akkusativ, Dativ, nicht, Wortschatz]
  books:
    - title: Hammer's German Grammar and Usage
      author: Martin Durrell
      note: The standard reference for English speakers.
    - title: German Made Simple
      author: Arnold Leitner
      note: A self-study course from the first words.

- id: italian
  title: Italian language
  category: other
  searchTerms: [Italian, Italian vocabulary, Italian vocab, Italian grammar, Italian verb, Italian word, Italian phrase, Italian lesson, il, la, gli, della, sono, che, italiano, ciao, grazie, essere, avere, buongiorno, passato prossimo, arrivederci]
  books:
    - title: Easy Italian Step-by-Step
      author: Paola Nanni-Tate
      note: Core grammar built up in a sensible order.
    - title: A Reference Grammar of Modern Italian
      author: Martin Maiden and Cecilia Robustelli
      note: A full guide to the language as it is used.

- id: portuguese
  title: Portuguese language
  category: other
  searchTerms: [Portuguese, Portuguese vocabulary, Portuguese vocab, Portuguese grammar, Portuguese verb, Portuguese word, Portuguese phrase, Portuguese lesson, uma, não, muito, português, obrigado, obrigada, você, bom dia, tudo bem, falar]
  books:
    - title: Modern Brazilian Portuguese Grammar
      author: John Whitlam
      note: A practical guide to forms and their uses.
    - title: "Portuguese: An Essential Grammar"
      author: Amélia P. Hutchinson and Janet Lloyd
      note: A concise reference for learners.

- id: russian
  title: Russian language
  category: other
  searchTerms: [Russian, Russian vocabulary, Russian vocab, Russian grammar, Russian verb, Russian word, Russian phrase, Russian lesson, Cyrillic, привет, спасибо, здравствуйте, пожалуйста, русский, perfective aspect]
  books:
    - title: The New Penguin Russian Course
      author: Nicholas J. Brown
      note: A complete beginner's course in one paperback.
    - title: A Comprehensive Russian Grammar
      author: Terence Wade
      note: The standard reference in English.

- id: japanese
  title: Japanese language
  category: other
  searchTerms: [Japanese, Japanese vocabulary, Japanese vocab, Japanese grammar, Japanese verb, Japanese word, Japanese phrase, Japanese lesson, 日本語, hiragana, katakana, kanji, romaji, JLPT, konnichiwa, arigatou, desu, こんにちは, ありがとう]
  books:
    - title: "Genki: An Integrated Course in Elementary Japanese"
      author: Eri Banno and others
      note: The most widely used beginner's course.
    - title: Remembering the Kanji
      author: James W. Heisig
      note: Learn the characters through stories about their parts.
    - title: A Dictionary of Basic Japanese Grammar
      author: Seiichi Makino and Michio Tsutsui
      note: Clear entries with many example sentences.

- id: mandarin
  title: Mandarin Chinese
  category: other
  searchTerms: [Mandarin, Chinese, pinyin, HSK, hanzi, ni hao, measure word, 你好, 谢谢]
  books:
    - title: Integrated Chinese
      author: Yuehua Liu and Tao-chung Yao
      note: A standard university course for beginners.
    - title: Reading and Writing Chinese
      author: William McNaughton
      note: The most useful characters, stroke by stroke.

- id: korean
  title: Korean language
  category: other
  searchTerms: [Korean, Korean vocabulary, Korean vocab, Korean grammar, Korean verb, Korean word, Korean phrase, Korean lesson, 한국어, hangul, hangeul, TOPIK, annyeonghaseyo, 안녕하세요, 감사합니다]
  books:
    - title: Integrated Korean
      author: Young-mee Cho and others
      note: A standard university course for beginners.
    - title: Korean Made Simple
      author: Billy Go
      note: A relaxed start with the alphabet and first sentences.

- id: arabic
  title: Arabic language
  category: other
  searchTerms: [Arabic, Arabic vocabulary, Arabic vocab, Arabic grammar, Arabic verb, Arabic word, Arabic phrase, Arabic lesson, Modern Standard Arabic, marhaba, shukran, hamza, fatha, مرحبا, شكرا]
  books:
    - title: Alif Baa
      author: Kristen Brustad, Mahmoud Al-Batal and Abbas Al-Tonsi
      note: An introduction to the letters and sounds.
    - title: Mastering Arabic 1
      author: Jane Wightwick and Mahmoud Gaafar
      note: A friendly self-study course.

- id: hindi
  title: Hindi language
  category: other
  searchTerms: [Hindi, Hindi vocabulary, Hindi vocab, Hindi grammar, Hindi verb, Hindi word, Hindi phrase, Hindi lesson, Devanagari, namaste, dhanyavaad, postposition, Urdu]
  books:
    - title: Complete Hindi
      author: Rupert Snell and Simon Weightman
      note: A self-study course in script and speech.
    - title: Outline of Hindi Grammar
      author: R. S. McGregor
      note: A compact, rigorous grammar with exercises.

- id: latin
  title: Latin language
  category: other
  searchTerms: [Latin, Latin vocabulary, Latin vocab, Latin grammar, Latin verb, Latin word, Latin phrase, Latin lesson, declension, ablative, amo amas, puella, Vulgate, deponent, gerundive]
  books:
    - title: Wheelock's Latin
      author: Frederic M. Wheelock
      note: The classic grammar-first course.
    - title: Lingua Latina per se Illustrata
      author: Hans H. Ørberg
      note: Teaches Latin entirely in Latin, through a story.

- id: ancient-greek
  title: Ancient Greek language
  category: other
  searchTerms: [Attic Greek, Koine, aorist, Greek alphabet, optative, middle voice]
  books:
    - title: Athenaze
      author: Maurice Balme and Gilbert Lawall
      note: Learn by reading a continuous story.
    - title: "Greek: An Intensive Course"
      author: Hardy Hansen and Gerald M. Quinn
      note: A demanding, thorough grammar course.

- id: chess
  title: Chess
  category: other
  searchTerms: [checkmate, castling, endgame, gambit, pawn, rook, en passant]
  books:
    - title: Bobby Fischer Teaches Chess
      author: Bobby Fischer, Stuart Margulies and Don Mosenfelder
      note: Checkmate patterns taught through puzzles.
    - title: "Logical Chess: Move by Move"
      author: Irving Chernev
      note: Explains the reason for every move of thirty-three games.
