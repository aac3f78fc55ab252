- id: general-science
  title: General science
  category: science
  isGeneral: true
  searchTerms: [science, scientist, laboratory, natural science, popular science]
  books:
    - title: A Short History of Nearly Everything
      author: Bill Bryson
      note: A friendly tour of what science knows and how it found out.
    - title: The Magic of Reality
      author: Richard Dawkins
      note: Answers big everyday questions with evidence instead of myth.
    - title: The Canon
      author: Natalie Angier
      note: The core ideas of each science, gathered from working scientists.

- id: cells-and-genes
  title: Cells and genetics
  category: science
  searchTerms: [biology, cell biology, genetics, DNA, gene, chromosome, mitosis, meiosis, allele, organelle, mitochondria, cell membrane, ribosome, cytoplasm, genotype, cellular respiration]
  books:
    - title: "The Gene: An Intimate History"
      author: Siddhartha Mukherjee
      note: Heredity from Mendel's peas to gene editing.
    - title: What Is Life?
      author: Paul Nurse
      note: Five great ideas of biology, starting with the cell.
    - title: The Code Breaker
      author: Walter Isaacson
      note: How CRISPR was discovered and what it could change.

- id: evolution
  title: Evolution
  category: science
  searchTerms: [natural selection, Darwin, speciation, fossil, common ancestor, adaptation, evolutionary, dinosaur, hominin, phylogeny, genetic drift, palaeontology]
  books:
    - title: Why Evolution Is True
      author: Jerry A. Coyne
      note: Lays out the evidence one line at a time.
    - title: Your Inner Fish
      author: Neil Shubin
      note: Finds the history of life in the human body.
    - title: The Selfish Gene
      author: Richard Dawkins
      note: Natural selection seen from the gene's point of view.

- id: plants-and-ecosystems
  title: Plants and ecosystems
  category: science
  searchTerms: [ecology, ecosystem, photosynthesis, food chain, food web, biodiversity, pollination, chlorophyll, chloroplast, trophic, habitat, carbon cycle, biome]
  books:
    - title: The Diversity of Life
      author: Edward O. Wilson
      note: How the variety of life arose and why it matters.
    - title: The Private Life of Plants
      author: David Attenborough
      note: How plants feed, travel, flower and compete.
    - title: The Sixth Extinction
      author: Elizabeth Kolbert
      note: Field reports on the species that we are losing.

- id: forces-and-energy
  title: Forces and energy
  category: science
  searchTerms: [physics, mechanics, Newton, velocity, acceleration, momentum, kinetic energy, potential energy, friction, kinematics, inertia, projectile, resultant force]
  books:
    - title: Six Easy Pieces
      author: Richard P. Feynman
      note: The most approachable of Feynman's famous lectures.
    - title: Storm in a Teacup
      author: Helen Czerski
      note: The physics hidden in everyday objects.
    - title: Conceptual Physics
      author: Paul G. Hewitt
      note: A full course that puts ideas before equations.

- id: electricity-and-light
  title: Electricity, light and sound
  category: science
  searchTerms: [electricity, electromagnetism, magnetism, optics, voltage, magnetic field, wavelength, refraction, electromagnetic spectrum, electric current, Ohm, sound wave, electric field]
  books:
    - title: Electric Universe
      author: David Bodanis
      note: Electricity explained through the people who tamed it.
    - title: Faraday, Maxwell, and the Electromagnetic Field
      author: Nancy Forbes and Basil Mahon
      note: How two men united electricity, magnetism and light.
    - title: "QED: The Strange Theory of Light and Matter"
      author: Richard P. Feynman
      note: What light really does, in four lectures for non-specialists.

- id: quantum-physics
  title: Quantum and nuclear physics
  category: science
  searchTerms: [quantum, quantum mechanics, nuclear physics, radioactivity, radioactive decay, photon, wave function, entanglement, superposition, fission, Schrödinger, photoelectric, half life]
  books:
    - title: In Search of Schrödinger's Cat
      author: John Gribbin
      note: A classic first account of quantum theory.
    - title: How to Teach Quantum Physics to Your Dog
      author: Chad Orzel
      note: The key experiments, explained with patience and jokes.
    - title: The Making of the Atomic Bomb
      author: Richard Rhodes
      note: Nuclear physics from its first discoveries to Hiroshima.

- id: solar-system
  title: The solar system
  category: science
  searchTerms: [planet, Jupiter, Saturn, Mars, Venus, Neptune, asteroid, comet, eclipse, moon, orbit, exoplanet]
  books:
    - title: The Planets
      author: Dava Sobel
      note: A portrait of each world in science and culture.
    - title: Pale Blue Dot
      author: Carl Sagan
      note: What space probes found, and what it says about Earth.
    - title: How I Killed Pluto and Why It Had It Coming
      author: Mike Brown
      note: An astronomer's story of what counts as a planet.

- id: universe
  title: Stars, relativity and the universe
  category: science
  searchTerms: [astronomy, astrophysics, cosmology, galaxy, black hole, Big Bang, relativity, supernova, dark matter, redshift, spacetime, nebula, light year]
  books:
    - title: Astrophysics for People in a Hurry
      author: Neil deGrasse Tyson
      note: The universe in a dozen brief chapters.
    - title: A Brief History of Time
      author: Stephen Hawking
      note: The Big Bang and black holes for general readers.
    - title: Cosmos
      author: Carl Sagan
      note: A sweeping, humane tour of the universe and its explorers.

- id: chemistry
  title: Chemistry
  category: science
  searchTerms: [periodic table, atom, covalent bond, ionic bond, chemical reaction, molar mass, stoichiometry, electron configuration, titration, oxidation, reactant, valence, isotope, acid base]
  books:
    - title: The Disappearing Spoon
      author: Sam Kean
      note: The periodic table told through odd true stories.
    - title: Uncle Tungsten
      author: Oliver Sacks
      note: A boyhood spent rediscovering chemistry at home.
    - title: Napoleon's Buttons
      author: Penny Le Couteur and Jay Burreson
      note: Seventeen molecules and how they changed history.

- id: weather-and-climate
  title: Weather and climate
  category: science
  searchTerms: [weather, climate, climate change, meteorology, greenhouse gas, global warming, water cycle, precipitation, hurricane, air mass, evaporation, humidity, monsoon, El Niño, La Niña]
  books:
    - title: The Cloudspotter's Guide
      author: Gavin Pretor-Pinney
      note: Learn to read the sky, cloud by cloud.
    - title: What We Know About Climate Change
      author: Kerry Emanuel
      note: A climate scientist's very short summary of the evidence.
    - title: The Weather Machine
      author: Andrew Blum
      note: How the daily forecast is made.

- id: earth
  title: Earth and geology
  category: science
  searchTerms: [geology, plate tectonics, earthquake, volcano, igneous, sedimentary, metamorphic, mantle, magma, subduction, seismic, earth science]
  books:
    - title: A Brief History of Earth
      author: Andrew H. Knoll
      note: Four billion years in eight chapters.
    - title: Annals of the Former World
      author: John McPhee
      note: A journey across America in the company of geologists.
    - title: Timefulness
      author: Marcia Bjornerud
      note: How geologists measure deep time and why it matters.

- id: organic-chemistry
  title: Organic chemistry
  category: science
  searchTerms: [alkane, alkene, alkyne, benzene, functional group, nucleophile, electrophile, stereochemistry, carbonyl, ester, isomer, aldehyde, ketone, carboxylic acid, SN2]
  books:
    - title: Organic Chemistry
      author: Jonathan Clayden, Nick Greeves and Stuart Warren
      note: Teaches mechanisms as reasoning rather than memory work.
    - title: Organic Chemistry as a Second Language
      author: David R. Klein
      note: Drills the core skills that a first course assumes.

- id: biochemistry
  title: Biochemistry
  category: science
  searchTerms: [enzyme kinetics, glycolysis, Krebs cycle, citric acid cycle, amino acid, peptide bond, oxidative phosphorylation, NADH, metabolic pathway, Michaelis, active site, enzyme]
  books:
    - title: Lehninger Principles of Biochemistry
      author: David L. Nelson and Michael M. Cox
      note: The standard course on the molecules of life.
    - title: Transformer
      author: Nick Lane
      note: Why the Krebs cycle sits at the heart of living things.
    - title: The Chemistry of Life
      author: Steven Rose
      note: A readable first look at what cells do with molecules.

- id: physical-chemistry
  title: Physical chemistry
  category: science
  searchTerms: [enthalpy, Gibbs free energy, rate constant, equilibrium constant, electrochemistry, rate law, Le Chatelier, reaction kinetics, Hess, electrode potential]
  books:
    - title: Atkins' Physical Chemistry
      author: Peter Atkins and Julio de Paula
      note: The standard text on energy, structure and rates.
    - title: Why Chemical Reactions Happen
      author: James Keeler and Peter Wothers
      note: Bridges school and university chemistry in one short book.

- id: analytical-chemistry
  title: Analytical chemistry
  category: science
  searchTerms: [chromatography, spectroscopy, mass spectrometry, NMR, calibration curve, analyte, HPLC, absorbance]
  books:
    - title: Quantitative Chemical Analysis
      author: Daniel C. Harris
      note: How to measure what is in a sample, and how well.
    - title: Fundamentals of Analytical Chemistry
      author: Douglas A. Skoog, Donald M. West, F. James Holler and Stanley R. Crouch
      note: A thorough course in classical and instrumental methods.

- id: thermodynamics
  title: Thermodynamics
  category: science
  searchTerms: [entropy, Carnot, adiabatic, isothermal, heat engine, ideal gas, internal energy, statistical mechanics, specific heat, heat transfer]
  books:
    - title: Four Laws That Drive the Universe
      author: Peter Atkins
      note: The laws of thermodynamics in a slim volume.
    - title: An Introduction to Thermal Physics
      author: Daniel V. Schroeder
      note: An unusually clear undergraduate course.
    - title: Einstein's Fridge
      author: Paul Sen
      note: The story of how heat came to be understood.

- id: particle-physics
  title: Particle physics
  category: science
  searchTerms: [quark, lepton, boson, Higgs, standard model, neutrino, hadron, antimatter, gluon, string theory]
  books:
    - title: The Particle at the End of the Universe
      author: Sean Carroll
      note: The hunt for the Higgs boson and why it mattered.
    - title: Introduction to Elementary Particles
      author: David Griffiths
      note: The usual first textbook on the Standard Model.
    - title: The Elegant Universe
      author: Brian Greene
      note: A popular account of string theory and its ambitions.

- id: microbiology
  title: Microbiology
  category: science
  searchTerms: [microorganism, microbe, Gram stain, Gram positive, Gram negative, agar, prokaryote, bacteriophage, virology, plasmid, aseptic, biofilm]
  books:
    - title: I Contain Multitudes
      author: Ed Yong
      note: How microbes shape the lives of animals.
    - title: Brock Biology of Microorganisms
      author: Michael T. Madigan and others
      note: The standard university textbook.
    - title: Microbe Hunters
      author: Paul de Kruif
      note: Lively old tales of the first germ researchers.

- id: molecular-biology
  title: Molecular biology
  category: science
  searchTerms: [biotechnology, PCR, polymerase, transcription factor, gel electrophoresis, gene expression, recombinant, restriction enzyme, DNA replication, intron, bioinformatics]
  books:
    - title: Molecular Biology of the Cell
      author: Bruce Alberts and others
      note: The reference that most biologists learn from.
    - title: The Double Helix
      author: James D. Watson
      note: A vivid, one-sided memoir of finding the structure of DNA.
    - title: The Epigenetics Revolution
      author: Nessa Carey
      note: How cells with the same genes come to differ.

- id: botany
  title: Botany
  category: science
  searchTerms: [xylem, phloem, stomata, transpiration, angiosperm, gymnosperm, germination, stamen, meristem, plant biology, auxin]
  books:
    - title: Botany for Gardeners
      author: Brian Capon
      note: Plant structure and growth in plain language.
    - title: What a Plant Knows
      author: Daniel Chamovitz
      note: How plants sense light, touch and gravity.
    - title: Lab Girl
      author: Hope Jahren
      note: A scientist's memoir, woven with the lives of trees.

- id: zoology
  title: Zoology
  category: science
  searchTerms: [vertebrate, invertebrate, mammal, reptile, amphibian, arthropod, phylum, taxonomy, animal behaviour, ethology, insect, ornithology]
  books:
    - title: Life on Earth
      author: David Attenborough
      note: The animal kingdom, group by group.
    - title: An Immense World
      author: Ed Yong
      note: What other animals can sense and we cannot.
    - title: King Solomon's Ring
      author: Konrad Lorenz
      note: Charming observations from a founder of ethology.

- id: marine-science
  title: Marine biology and oceanography
  category: science
  searchTerms: [marine biology, oceanography, plankton, salinity, intertidal, upwelling, deep sea, coral reef, estuary, benthic]
  books:
    - title: The Sea Around Us
      author: Rachel Carson
      note: A lyrical classic on the oceans.
    - title: Blue Machine
      author: Helen Czerski
      note: The ocean as an engine driven by sunlight.
    - title: The Brilliant Abyss
      author: Helen Scales
      note: Life in the deep sea and the threats to it.

- id: environmental-science
  title: Environmental science
  category: science
  searchTerms: [sustainability, pollution, deforestation, eutrophication, recycling, ecological footprint, renewable resource, pesticide, sustainable development]
  books:
    - title: Silent Spring
      author: Rachel Carson
      note: The book on pesticides that launched modern environmentalism.
    - title: Not the End of the World
      author: Hannah Ritchie
      note: What the data says about seven environmental problems.
    - title: A Sand County Almanac
      author: Aldo Leopold
      note: Nature essays that argue for an ethic of the land.

- id: physical-geography
  title: Physical geography
  category: science
  searchTerms: [geomorphology, meander, drainage basin, longshore drift, floodplain, glaciation, coastal erosion, landform, tributary, moraine, weathering]
  books:
    - title: "Origins: How the Earth Made Us"
      author: Lewis Dartnell
      note: How landscapes and climate steered human history.
    - title: Geosystems
      author: Robert W. Christopherson
      note: A full course on air, water, land and life.

- id: agriculture
  title: Agriculture
  category: science
  searchTerms: [agronomy, crop rotation, livestock, irrigation, fertiliser, crop yield, tillage, soil science, agricultural]
  books:
    - title: The Omnivore's Dilemma
      author: Michael Pollan
      note: Follows four meals back to where they came from.
    - title: "Dirt: The Erosion of Civilizations"
      author: David R. Montgomery
      note: Why societies depend on their soil.
    - title: English Pastoral
      author: James Rebanks
      note: Three generations of change on one family farm.

- id: forensic-science
  title: Forensic science
  category: science
  searchTerms: [forensic, crime scene, fingerprint, autopsy, toxicology, ballistics, chain of custody, DNA profiling, trace evidence]
  books:
    - title: "Forensics: The Anatomy of Crime"
      author: Val McDermid
      note: A crime writer meets the specialists behind real cases.
    - title: The Poisoner's Handbook
      author: Deborah Blum
      note: The birth of forensic toxicology in New York.
    - title: All That Remains
      author: Sue Black
      note: A forensic anthropologist on what the dead can tell us.

- id: history-of-science
  title: History of science
  category: science
  searchTerms: [scientific revolution, Copernicus, Galileo, paradigm shift, heliocentric, alchemy, Royal Society, history of medicine]
  books:
    - title: The Structure of Scientific Revolutions
      author: Thomas S. Kuhn
      note: The argument that science advances by changes of paradigm.
    - title: The Invention of Science
      author: David Wootton
      note: How the scientific revolution changed what counts as knowledge.
    - title: The Age of Wonder
      author: Richard Holmes
      note: Science and discovery in the Romantic age.
