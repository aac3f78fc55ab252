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

- id: religions
  title: World religions
  category: philosophy
  searchTerms: [religion, religious studies, Judaism, Christianity, Islam, Hinduism, Buddhism, Sikhism, Confucianism, Taoism, Torah, monotheism, karma, five pillars]
  books:
    - title: The World's Religions
      author: Huston Smith
      note: Each faith described as its followers understand it.
    - title: A Little History of Religion
      author: Richard Holloway
      note: Short chapters from the first burials to today.
    - title: God Is Not One
      author: Stephen Prothero
      note: How eight religions differ in the problems that they address.

- id: ethics
  title: Ethics and the good life
  category: philosophy
  searchTerms: [ethics, moral philosophy, morality, utilitarianism, deontology, virtue ethics, categorical imperative, Stoicism, consequentialism, Kant, Bentham]
  books:
    - title: "Justice: What's the Right Thing to Do?"
      author: Michael J. Sandel
      note: The main moral theories tested on real dilemmas.
    - title: Meditations
      author: Marcus Aurelius
      note: A Stoic emperor's private notes on how to live.
    - title: The Elements of Moral Philosophy
      author: James Rachels
      note: A short, fair introduction to each theory.

- id: critical-thinking
  title: Logic and critical thinking
  category: philosophy
  searchTerms: [critical thinking, fallacy, premise, deductive, inductive, syllogism, scientific method, falsifiability, misinformation, ad hominem]
  books:
    - title: A Rulebook for Arguments
      author: Anthony Weston
      note: Brief rules for building and judging arguments.
    - title: The Demon-Haunted World
      author: Carl Sagan
      note: A toolkit for telling science from nonsense.
    - title: Calling Bullshit
      author: Carl T. Bergstrom and Jevin D. West
      note: How to spot misleading numbers and claims.

- id: big-questions
  title: The big questions of philosophy
  category: philosophy
  searchTerms: [Socrates, Plato, Descartes, Nietzsche, existentialism, metaphysics, compatibilism, determinism, nihilism, Sartre]
  books:
    - title: Think
      author: Simon Blackburn
      note: Knowledge, mind, free will and more for beginners.
    - title: A Little History of Philosophy
      author: Nigel Warburton
      note: Forty short chapters from Socrates onward.
    - title: At the Existentialist Café
      author: Sarah Bakewell
      note: The lives and ideas of Sartre, Beauvoir and their circle.

- id: political-philosophy
  title: Political philosophy
  category: philosophy
  searchTerms: [political theory, social contract, Hobbes, Locke, Rousseau, state of nature, Rawls, Machiavelli, Marxism, liberalism]
  books:
    - title: An Introduction to Political Philosophy
      author: Jonathan Wolff
      note: Why have a state, and who should rule it.
    - title: On Liberty
      author: John Stuart Mill
      note: The classic defence of individual freedom.
    - title: The Republic
      author: Plato
      note: The dialogue on justice that started the subject.

- id: epistemology
  title: Theory of knowledge
  category: philosophy
  searchTerms: [epistemology, justified true belief, Gettier, empiricism, rationalism, priori, foundationalism, Hume]
  books:
    - title: The Problems of Philosophy
      author: Bertrand Russell
      note: A short classic on what we can know.
    - title: "Knowledge: A Very Short Introduction"
      author: Jennifer Nagel
      note: Scepticism, testimony and the analysis of knowing.

- id: formal-logic
  title: Formal logic
  category: philosophy
  searchTerms: [propositional logic, predicate logic, truth table, modus ponens, quantifier, tautology, natural deduction, symbolic logic]
  books:
    - title: "Logic: A Very Short Introduction"
      author: Graham Priest
      note: Puzzles that show what formal logic is for.
    - title: Logicomix
      author: Apostolos Doxiadis and Christos H. Papadimitriou
      note: The search for the foundations of mathematics as a graphic novel.

- id: philosophy-of-mind
  title: Philosophy of mind
  category: philosophy
  searchTerms: [dualism, physicalism, qualia, functionalism, mind body problem, Chinese room, intentionality, cognitive science]
  books:
    - title: The Conscious Mind
      author: David J. Chalmers
      note: The book that set out the hard problem.
    - title: Consciousness Explained
      author: Daniel C. Dennett
      note: The leading case that there is no hard problem.
    - title: Being You
      author: Anil Seth
      note: A neuroscientist's theory of experience as prediction.

- id: philosophy-of-science
  title: Philosophy of science
  category: philosophy
  searchTerms: [Popper, Kuhn, scientific realism, logical positivism, demarcation, underdetermination, Lakatos]
  books:
    - title: What Is This Thing Called Science?
      author: Alan Chalmers
      note: The standard first book on how science justifies its claims.
    - title: Theory and Reality
      author: Peter Godfrey-Smith
      note: A century of debate, clearly told.

- id: bioethics
  title: Medical and applied ethics
  category: philosophy
  searchTerms: [medical ethics, bioethics, applied ethics, informed consent, euthanasia, beneficence, patient autonomy, animal rights]
  books:
    - title: Principles of Biomedical Ethics
      author: Tom L. Beauchamp and James F. Childress
      note: The source of the four principles used in medicine.
    - title: Practical Ethics
      author: Peter Singer
      note: Provocative arguments on life, death, animals and poverty.
    - title: The Immortal Life of Henrietta Lacks
      author: Rebecca Skloot
      note: A true story of cells taken without consent.

- id: theology
  title: Christian theology and the Bible
  category: philosophy
  searchTerms: [theology, Bible, biblical, gospel, New Testament, Old Testament, Trinity, apostle, sacrament, epistle]
  books:
    - title: "Christian Theology: An Introduction"
      author: Alister E. McGrath
      note: The main doctrines and how they developed.
    - title: A History of the Bible
      author: John Barton
      note: How the books were written, gathered and read.
    - title: A History of Christianity
      author: Diarmaid MacCulloch
      note: The whole story of the faith in all its branches.

- id: islamic-studies
  title: Islamic studies
  category: philosophy
  searchTerms: [Quran, hadith, sharia, sunnah, fiqh, Sufism, tawhid, surah]
  books:
    - title: "Islam: A Short History"
      author: Karen Armstrong
      note: From the Prophet to the modern world.
    - title: No god but God
      author: Reza Aslan
      note: The origins of Islam and its internal debates.

- id: eastern-philosophy
  title: Asian philosophy
  category: philosophy
  searchTerms: [eastern philosophy, Zen, Vedanta, Upanishads, Bhagavad Gita, Laozi, Analects, Four Noble Truths, Eightfold Path]
  books:
    - title: What the Buddha Taught
      author: Walpola Rahula
      note: A monk's clear summary of the core teachings.
    - title: Tao Te Ching
      author: Laozi
      note: Eighty-one short verses at the root of Taoism.
    - title: How the World Thinks
      author: Julian Baggini
      note: A comparison of philosophical traditions across the globe.
