id: evolution
title: Evolution
searchPhrases: [theory of evolution, evolutionary biology, Darwin's theory, history of life on Earth, where did we come from, prehistoric life, palaeontology, natural history, how life evolved]
topics:
  - id: t050
    title: Natural selection
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t053, t054, t005]
    guideQuestions:
      - Who proposed it, and what did he notice about members of one species?
      - Why do some individuals do better than others?
      - What must be true of a helpful feature for it to spread?
      - What happens to a population over a long time?
    keywords:
      - {term: Darwin, weight: 1, aliases: [Wallace, Darwinian]}
      - {term: variation, weight: 3, aliases: [vary, mutation, difference, slightly different]}
      - {term: environment, weight: 2, aliases: [habitat, predator, surroundings, compete]}
      - {term: survive, weight: 3, aliases: [survival, stay alive, live longer]}
      - {term: reproduce, weight: 3, aliases: [offspring, breed, baby, reproduction]}
      - {term: inherit, weight: 3, aliases: [pass on, gene, heritable, pass down]}
      - {term: generation, weight: 2, aliases: [over time, gradually]}
      - {term: adaptation, weight: 2, aliases: [adapt, suited, evolve, evolution]}
    referenceSummary: >-
      Natural selection is the process, described by Charles Darwin, by which living things come to fit their surroundings. It starts with variation. Members of a species differ, ultimately because of random mutations. More are born than the environment can support, so those with helpful traits are more likely to survive and reproduce. Because their offspring inherit those traits, the traits become more common with each generation. When soot darkened trees in industrial England, for example, birds ate the pale moths, and dark moths took over. No moth changed its own colour, and nothing planned the result. The population changed because some left more descendants. Repeated over vast stretches of time, this simple filter produces adaptation as intricate as the eye.
    rubric:
      keyPoints:
        - label: Individuals vary
          wordings:
            - populations show variation that arises from random mutation
            - every animal is a little bit different
            - some happen to be faster or better camouflaged
            - chance changes in genes create differences
          followUpQuestion: What raw material does selection need?
        - label: Some survive and breed more than others
          wordings:
            - individuals better suited to the environment have greater reproductive success
            - the ones with an advantage live longer and have more babies
            - there is not enough food for all so the best suited survive
            - predators catch the ones that stand out
          followUpQuestion: Why do some leave more offspring?
        - label: Helpful traits are inherited
          wordings:
            - advantageous heritable traits are transmitted to offspring
            - they pass their genes on to their young
            - the children get the same useful feature
            - what helped the parents is handed down
          followUpQuestion: Why does it matter that a trait is genetic?
        - label: The population changes over generations
          wordings:
            - favourable alleles increase in frequency and the population adapts
            - over many generations the trait becomes common
            - slowly the whole species changes to fit where it lives
            - eventually nearly all the moths are dark
          followUpQuestion: What is the long-term result?
      misconceptions:
        - wordings: [animals change because they need to, giraffes stretched their necks and passed it on, creatures try to adapt on purpose, they grow the traits they need, animals decide to evolve, giraffes got long necks by stretching for leaves, they mutate in the way they need, nature tries to make animals perfect]
          correction: Variation arises without regard to need, and selection favours what happens to work.
        - wordings: [only the strongest survive, fittest means biggest and toughest, the most aggressive always wins, the big strong ones always survive, fittest means the physically strongest]
          correction: Fitness means leaving more offspring, which may come from camouflage, cooperation or small size.
        - wordings: [an individual evolves during its life, one animal adapts its own genes, each moth turned itself dark]
          correction: Populations evolve across generations, and individuals do not.
        - wordings: [natural selection is completely random, it is all pure chance, evolution is just luck]
          correction: Mutation is random, but selection consistently favours traits that work.
    searchPhrases: [survival of the fittest, Charles Darwin, how evolution works, how animals adapt, peppered moths, why giraffes have long necks, On the Origin of Species]
  - id: t051
    title: What fossils tell us
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t052, t053, t140]
    guideQuestions:
      - What is a fossil, and how does one form?
      - How can we tell how old it is?
      - What do fossils reveal about past creatures and the places where they lived?
      - Why is the story they tell only partial?
    keywords:
      - {term: remains, weight: 3, aliases: [bone, shell, footprint, skeleton, teeth]}
      - {term: sediment, weight: 3, aliases: [buried, mud, sand, bury, sedimentary]}
      - {term: mineral, weight: 2, aliases: [stone, rock, petrified]}
      - {term: layer, weight: 3, aliases: [strata, deeper, stratum]}
      - {term: dating, weight: 1, aliases: [radiometric, radioactive, isotope]}
      - {term: extinct, weight: 2, aliases: [extinction, died out, no longer exist]}
      - {term: evolution, weight: 2, aliases: [evolve, change over time, transitional, ancestor]}
      - {term: climate, weight: 1, aliases: [environment, sea, ocean]}
      - {term: rare, weight: 2, aliases: [incomplete, gap, soft, rot]}
    referenceSummary: >-
      Fossils are the preserved remains or traces of ancient life. Most form when a body is quickly buried in sediment, and minerals slowly seep in and turn its hard parts to stone. Because new layers settle on older ones, deeper fossils are generally older, and radioactive dating of nearby volcanic rock gives their age in years. Read in order, they show that most species that ever lived are extinct, and they record evolution, such as fish gradually gaining legs. They also reveal past climate and geography. Seashells high in the Himalayas, for example, show that those rocks were once seabed. But fossilisation is rare, and soft bodies usually rot, so the record is like a book with most of its pages missing.
    rubric:
      keyPoints:
        - label: Buried remains turn to stone
          wordings:
            - remains buried in sediment are mineralised
            - an animal dies and gets covered in mud
            - minerals slowly replace the bones with rock
            - fossils are preserved shells bones or footprints of ancient life
          followUpQuestion: How does a bone become a fossil?
        - label: Rock layers give their order and age
          wordings:
            - stratigraphy and radiometric dating establish age
            - the deeper the layer the older the fossil
            - radioactive elements in the rock work like a clock
            - the layers stack up like a timeline
            - the deepest fossils are the oldest and the top layers are the youngest
          followUpQuestion: How do we know which fossil is older?
        - label: They show that life and places have changed
          wordings:
            - the fossil record documents evolution extinction and past environments
            - they show creatures that have died out
            - you can see how species changed over time
            - seashells on mountains mean it was once under the sea
          followUpQuestion: What have fossils taught us about the past?
        - label: The record is incomplete
          wordings:
            - preservation is rare and biased towards hard parts
            - most things rot without leaving a trace
            - soft bodies hardly ever fossilise
            - there are big gaps in the story
          followUpQuestion: Why are so many creatures missing?
      misconceptions:
        - wordings: [dinosaur fossils are carbon dated, carbon dating gives ages in millions of years, we use carbon 14 on all fossils, they use carbon dating to age dinosaur bones, carbon dating shows the fossils are millions of years old]
          correction: Carbon dating reaches back only about 50,000 years, so older rocks are dated with elements such as uranium.
        - wordings: [most animals become fossils, everything that dies leaves a fossil, the fossil record is complete]
          correction: Only a tiny fraction of living things ever fossilise.
        - wordings: [fossils are only dinosaur bones, a fossil is always the original bone, only animals make fossils, the fossil is the actual bone still preserved]
          correction: Fossils include plants, microbes and footprints, and the original material is often replaced by minerals.
        - wordings: [the deepest fossils are the youngest, the top layers are the oldest, older fossils lie above newer ones, deeper means newer]
          correction: In undisturbed rock, deeper layers are older.
    searchPhrases: [how fossils form, fossil record, how fossils are dated, what palaeontologists do, ammonites and trilobites, ancient life in rocks]
  - id: t052
    title: The dinosaurs and why they died out
    category: science
    difficulty: 1
    prerequisiteIds: [t051]
    relatedIds: [t053, t055, t061]
    guideQuestions:
      - What kind of animals were they, and when did their reign end?
      - What struck, and what evidence did it leave?
      - How did that kill creatures on the other side of the world?
      - Which of them are still with us, and who took over?
    keywords:
      - {term: reptile, weight: 1, aliases: [Mesozoic, Jurassic, Cretaceous]}
      - {term: 66 million years, weight: 2, aliases: [66 million, 65 million]}
      - {term: asteroid, weight: 3, aliases: [meteor, meteorite, comet, space rock, impact]}
      - {term: crater, weight: 2, aliases: [Mexico, Yucatan, Chicxulub, iridium]}
      - {term: sunlight, weight: 3, aliases: [sun, dust, soot, dark, darkness]}
      - {term: food chain, weight: 2, aliases: [starve, plant, food web]}
      - {term: bird, weight: 2, aliases: [chicken, avian]}
      - {term: mammal, weight: 2, aliases: [furry, our ancestors]}
    referenceSummary: >-
      Dinosaurs were a group of reptiles that lived on land for over 160 million years, ranging from feathered hunters to giant plant eaters. Their reign ended 66 million years ago, when an asteroid about ten kilometres wide hit what is now Mexico. We know because of a huge buried crater and a worldwide layer of iridium, a metal common in space rocks. The impact threw up dust and soot that blocked sunlight and chilled the planet. Plants died, so the food chain collapsed, and about three quarters of species vanished. Huge volcanic eruptions in India may have added to the strain. Yet one branch of dinosaurs survived as birds. And with the giants gone, small mammals spread into the empty space, eventually giving rise to us.
    rubric:
      keyPoints:
        - label: Dinosaurs thrived until 66 million years ago
          wordings:
            - dinosaurs were reptiles that dominated the Mesozoic era
            - they ruled the Earth for over 150 million years
            - they disappeared about 66 million years ago
            - giant plant eaters and hunters lived long before people
          followUpQuestion: When did dinosaurs live, and for how long?
        - label: An asteroid struck Mexico
          wordings:
            - the Chicxulub crater and an iridium layer record an asteroid impact
            - a huge rock from space hit the Earth
            - a meteor crashed near Mexico and left a crater
            - an asteroid ten kilometres wide slammed into the sea
          followUpQuestion: What triggered the extinction, and how do we know?
        - label: Darkness collapsed the food chains
          wordings:
            - an impact winter halted photosynthesis
            - dust blocked out the sun and it got cold
            - plants died so the animals starved
            - three quarters of species were wiped out as food ran out
          followUpQuestion: Why did animals far from the impact die?
        - label: Birds survived and mammals spread
          wordings:
            - avian dinosaurs survived and mammals diversified
            - birds are living dinosaurs
            - small furry animals made it through and took over
            - it cleared the way for mammals and eventually us
          followUpQuestion: Who came through, and what happened next?
      misconceptions:
        - wordings: [humans lived alongside dinosaurs, cavemen hunted dinosaurs, people wiped out the dinosaurs, early humans had to run from dinosaurs, dinosaurs and early humans were around at the same time]
          correction: More than 60 million years separate the last giant dinosaurs from the first humans.
        - wordings: [the blast killed them all instantly, every dinosaur was crushed by the asteroid, they all died on the same day]
          correction: Most probably died in the cold, darkness and famine that followed.
        - wordings: [dinosaurs left no descendants, crocodiles descend from dinosaurs, modern lizards are dinosaurs, every last dinosaur died and none of their relatives survive, every single dinosaur was wiped out]
          correction: Birds are the living dinosaurs, while crocodiles and lizards belong to other branches.
        - wordings: [dinosaurs died out thousands of years ago, an ice age killed the dinosaurs, they died out 66 thousand years ago]
          correction: They died out 66 million years ago, after an asteroid impact.
    searchPhrases: [what killed the dinosaurs, asteroid impact, mass extinction, T rex, are birds dinosaurs, Jurassic period, Chicxulub crater]
  - id: t053
    title: The evidence for evolution
    category: science
    difficulty: 2
    prerequisiteIds: [t050, t051]
    relatedIds: [t054, t055, t256]
    guideQuestions:
      - What does evolution claim about how species are connected?
      - What do the rocks show?
      - What do you find by comparing bodies, and by comparing molecules?
      - Where can we watch it happening today?
    keywords:
      - {term: common ancestor, weight: 3, aliases: [ancestor, common descent, related, family tree, ancestry]}
      - {term: fossil, weight: 3, aliases: [fossilised, palaeontology]}
      - {term: transitional, weight: 1, aliases: [Tiktaalik, Archaeopteryx, intermediate, in between]}
      - {term: anatomy, weight: 3, aliases: [bone, homologous, limb, skeleton]}
      - {term: vestigial, weight: 1, aliases: [leftover, tailbone, appendix, embryo]}
      - {term: DNA, weight: 3, aliases: [gene, genetic, genome]}
      - {term: resistance, weight: 2, aliases: [bacteria, antibiotic, finch, moth]}
    referenceSummary: >-
      Evolution says that all species descend from a common ancestor, and several independent lines of evidence agree. First, fossils appear in a consistent order, with transitional forms such as Tiktaalik, a fish with the beginnings of legs. Second, anatomy shows shared plans. Your arm, a bat's wing and a whale's flipper have the same bones, and whales still carry vestigial hips from life on land. Third, DNA reveals the same family tree, with close relatives like humans and chimpanzees sharing the most, even the same broken genes. Finally, we can watch evolution happen, as when bacteria develop resistance to antibiotics. Any of these could have contradicted the others. Because they all tell one story, scientists regard evolution as firmly established.
    rubric:
      keyPoints:
        - label: Fossils show change in order
          wordings:
            - the fossil record contains transitional forms in chronological sequence
            - old rocks show creatures changing step by step
            - we have found in-between animals like fish with legs
            - fossils trace whales back to land animals
          followUpQuestion: What do fossils add to the case?
        - label: Bodies share plans and leftovers
          wordings:
            - homologous and vestigial structures indicate common descent
            - arms wings and flippers have the same bones
            - we have leftover parts like the tailbone
            - embryos of different animals look alike
          followUpQuestion: What does a whale's flipper have in common with your arm?
        - label: DNA reveals the family tree
          wordings:
            - genetic similarity reflects shared ancestry
            - we share almost all our DNA with chimps
            - closer relatives have more similar genes
            - all life uses the same genetic code
          followUpQuestion: What do genes show about relationships between species?
        - label: We can watch it happen
          wordings:
            - evolution is directly observed in the laboratory and the wild
            - bacteria become resistant to antibiotics
            - finch beaks changed after a drought
            - we see viruses and insects evolving in real time
          followUpQuestion: Has anyone seen evolution take place?
      misconceptions:
        - wordings: [evolution is just a guess, it is only a theory with no proof, scientists are split on whether it happened, it is just a theory, it is only a theory so it has never been proven]
          correction: In science a theory is a well-tested explanation, and the evidence for evolution is overwhelming.
        - wordings: [there are no transitional fossils, no in-between forms have been found, the missing link disproves it]
          correction: Many transitional fossils are known, including early whales and feathered dinosaurs.
        - wordings: [nobody has ever observed evolution, it is always too slow to see, evolution cannot be tested]
          correction: It has been observed and tested in bacteria, insects, fish and birds.
        - wordings: [evolution says we came from chimps, monkeys should be gone if we evolved, humans descend from modern apes, humans evolved from chimpanzees, we came from chimps]
          correction: Humans and living apes are separate branches from shared ancestors.
    searchPhrases: [is evolution true, proof of evolution, how do we know evolution happened, common descent, transitional fossils, vestigial organs, is evolution just a theory]
  - id: t054
    title: How new species form
    category: science
    difficulty: 3
    prerequisiteIds: [t050]
    relatedIds: [t055, t061, t045]
    guideQuestions:
      - What test decides whether two animals belong to one species?
      - What usually starts the split?
      - Which forces then push the two sides apart, and how long does it take?
      - What happens if they meet again, and what is a famous example?
    keywords:
      - {term: interbreed, weight: 3, aliases: [breed, mate, fertile offspring, reproduce]}
      - {term: population, weight: 2, aliases: [group]}
      - {term: isolation, weight: 3, aliases: [isolated, separated, cut off, barrier, mountain, river]}
      - {term: mutation, weight: 2, aliases: [gene, genetic, DNA, drift]}
      - {term: natural selection, weight: 3, aliases: [adapt, selection, different environment, adaptation]}
      - {term: generation, weight: 2, aliases: [thousands of years, millions of years, over time, gradually]}
      - {term: finch, weight: 1, aliases: [Galapagos, cichlid, island]}
    referenceSummary: >-
      A species is usually defined as a group whose members can interbreed and have fertile young. New ones form when a population splits and its parts stop sharing genes. Most often this begins with isolation by a barrier, such as a sea or a mountain range. Each side then collects its own mutations, and natural selection fits each to different conditions, while chance adds further differences. After many generations, they differ so much in genes, bodies or courtship that they no longer breed even if they meet. On the Galapagos Islands, for example, one kind of finch gave rise to more than a dozen, with beaks suited to different foods. Splits can also happen without a barrier, especially in plants. Repeated endlessly, this branching built the tree of life.
    rubric:
      keyPoints:
        - label: A species is a group that can interbreed
          wordings:
            - members of a species interbreed and produce fertile offspring
            - they count as the same kind if they can have babies together
            - horses and donkeys are separate because mules are sterile
            - a species is a group that shares its genes by mating
          followUpQuestion: What makes two groups separate species?
        - label: A population is split
          wordings:
            - geographic isolation interrupts gene flow
            - a river or mountain divides the group in two
            - some get stranded on an island
            - the two groups are cut off and stop mixing
          followUpQuestion: What usually has to happen first?
        - label: The groups diverge
          wordings:
            - mutation selection and drift cause genetic divergence
            - each side adapts to its own environment
            - different changes build up over many generations
            - finches on each island evolved different beaks
          followUpQuestion: Why don't the separated groups stay alike?
        - label: Eventually they can no longer breed
          wordings:
            - reproductive isolation completes speciation
            - even if they meet again they cannot mate
            - they become too different to have fertile young
            - their songs no longer attract each other
          followUpQuestion: At what point are there two species?
      misconceptions:
        - wordings: [one animal suddenly gives birth to a new species, new species normally appear in one generation, a single mutant starts the species overnight, a new species just gets born one day, it happens suddenly in a single generation]
          correction: Species usually diverge gradually as whole populations, over many generations.
        - wordings: [the old species has to disappear, the new species always replaces the original, the ancestor must die out first]
          correction: Lineages branch, so the original form can live on beside the new one.
        - wordings: [looking different makes them different species, dog breeds are separate species, being separated instantly makes a new species]
          correction: Groups become separate species when they stop being able or willing to interbreed, not merely by looks or distance.
        - wordings: [animals choose to become a new species, species split because they want to, they evolve on purpose to be different, they change because they need to suit the new place]
          correction: Populations diverge through mutation, selection and chance, without any intention.
    searchPhrases: [speciation, what is a species, Darwin's finches, why are there so many species, Galapagos, reproductive isolation, tree of life]
  - id: t055
    title: Human evolution
    category: science
    difficulty: 2
    prerequisiteIds: [t050]
    relatedIds: [t176, t053, t054]
    guideQuestions:
      - How are we related to our closest living relatives, and where did the story begin?
      - Which big change came first, and which followed?
      - What did early humans learn to make and use?
      - When did our own species appear, and whom did it meet as it spread?
    keywords:
      - {term: common ancestor, weight: 2, aliases: [ancestor, cousin, split]}
      - {term: chimpanzee, weight: 3, aliases: [chimp, ape, primate]}
      - {term: Africa, weight: 3, aliases: [African]}
      - {term: upright, weight: 3, aliases: [two legs, bipedal, bipedalism, two feet]}
      - {term: brain, weight: 2, aliases: [skull, intelligence]}
      - {term: tool, weight: 2, aliases: [fire, hand axe, cooking]}
      - {term: Homo sapiens, weight: 2, aliases: [sapiens, modern human]}
      - {term: Neanderthal, weight: 2, aliases: [Denisovan, Neandertal, erectus]}
    referenceSummary: >-
      Humans are apes, and we share a common ancestor with the chimpanzee that lived in Africa around seven million years ago. The first big change in our line was walking upright, which freed the hands. The famous fossil Lucy walked on two legs but still had a small brain. Later ancestors made stone tools, mastered fire and grew much larger brains. Our own species, Homo sapiens, appeared in Africa about 300,000 years ago, and spread widely across the world from roughly 60,000 years ago. We were not alone. We met the Neanderthals, for example, and interbred with them, which is why many people carry a little of their DNA. So the story is a branching bush, and we are its only surviving twig.
    rubric:
      keyPoints:
        - label: We share an ancestor with chimpanzees
          wordings:
            - the human and chimpanzee lineages diverged six to seven million years ago
            - chimps are our cousins
            - we both come from an ancient ape in Africa
            - we have a common ancestor with the other apes
          followUpQuestion: How are we related to chimpanzees?
        - label: Walking upright came first
          wordings:
            - bipedalism preceded brain expansion
            - our ancestors started walking on two legs
            - standing up freed their hands
            - Lucy walked upright with a small brain
          followUpQuestion: What first set our line apart?
        - label: Tools, fire and bigger brains followed
          wordings:
            - the genus Homo developed stone technology and larger brains
            - they learned to make tools and cook with fire
            - brains got much bigger over two million years
            - they became smarter and developed language
          followUpQuestion: What changed over the last two million years?
        - label: Our species arose in Africa and spread
          wordings:
            - Homo sapiens emerged in Africa about 300000 years ago
            - modern humans left Africa and settled the world
            - we met Neanderthals and had children with them
            - there were other kinds of human and we are the last one left
            - humans first evolved in Africa and then spread to Europe and Asia
          followUpQuestion: Where did we come from, and who else was around?
      misconceptions:
        - wordings: [we evolved from chimpanzees, humans descend from today's monkeys, chimps turned into people, we came from chimps, we used to be chimpanzees, chimpanzees are our direct ancestors]
          correction: Humans and chimpanzees both descend from an extinct ancestor that was neither.
        - wordings: [it was one straight line from ape to man, Neanderthals turned into us, each species simply became the next, it was a straight ladder with each species replacing the last]
          correction: Many human species branched off and coexisted, and Neanderthals were cousins who interbred with us.
        - wordings: [big brains came before walking upright, we got smart first and then stood up, intelligence evolved first]
          correction: Upright walking came millions of years before large brains.
        - wordings: [humans first evolved in Europe, our species began in Asia, Homo sapiens came from America]
          correction: Homo sapiens arose in Africa about 300,000 years ago.
    searchPhrases: [where humans came from, did we come from monkeys, Neanderthals, early humans, out of Africa, Homo sapiens, human origins, anthropology]
  - id: t056
    title: How life may have begun
    category: science
    difficulty: 3
    prerequisiteIds: [t050, t044]
    relatedIds: [t043, t126, t112]
    guideQuestions:
      - Roughly when did life appear, and in what kinds of place?
      - Which ingredients had to form first, and what shows that they can?
      - What ability would start evolution off, and which substance might have had it?
      - What would wrap it all up, and how sure are we?
    keywords:
      - {term: billion years, weight: 2, aliases: [billion]}
      - {term: molecule, weight: 3, aliases: [chemical, chemistry, organic compound]}
      - {term: amino acid, weight: 2, aliases: [building block, Miller, Urey, nucleotide]}
      - {term: vent, weight: 2, aliases: [hydrothermal, pond, soup, ocean, pool]}
      - {term: RNA, weight: 3, aliases: [R N A, ribozyme]}
      - {term: copy, weight: 3, aliases: [replicate, replication, reproduce, self-replicating]}
      - {term: membrane, weight: 2, aliases: [bubble, cell, protocell, lipid]}
      - {term: hypothesis, weight: 1, aliases: [nobody knows, no one knows, unknown, mystery, uncertain]}
    referenceSummary: >-
      Life appeared on Earth at least three and a half billion years ago, probably through chemistry that slowly grew more complex. First, simple molecules had to form building blocks. The Miller and Urey experiment showed that sparks in a mix of gases can make amino acids, and meteorites carry them too. These may have gathered in warm ponds or at a deep sea vent, with energy to drive reactions. The key step was a molecule that could copy itself. RNA is the favourite, because it both stores information and speeds up reactions. Once copies varied, natural selection could begin. Fatty molecules naturally form bubbles, which could have supplied a membrane for the first cells. This is still a hypothesis, since nobody has yet recreated the whole path.
    rubric:
      keyPoints:
        - label: Simple chemistry made the building blocks
          wordings:
            - organic molecules formed abiotically on the early Earth
            - the Miller Urey experiment made amino acids with sparks
            - basic chemicals reacted to make the ingredients of life
            - nearly four billion years ago there was a chemical soup
          followUpQuestion: Where did life's ingredients come from?
        - label: Vents or ponds supplied water and energy
          wordings:
            - hydrothermal vents and shallow pools are candidate sites
            - it may have started at hot springs on the sea floor
            - warm little ponds concentrated the chemicals
            - heat or lightning or sunlight drove the reactions
          followUpQuestion: Where might it have happened?
        - label: A self-copying molecule began to evolve
          wordings:
            - in the RNA world a replicator stored information and catalysed reactions
            - some molecule started making copies of itself
            - RNA probably came before DNA
            - the better copiers took over by natural selection
          followUpQuestion: What turned chemistry into evolution?
        - label: Membranes enclosed the first cells
          wordings:
            - lipids self-assembled into protocells
            - fatty bubbles trapped the molecules inside
            - it got wrapped in a membrane
            - tiny oily sacs became the first cells
          followUpQuestion: How could loose molecules become a cell?
        - label: The full story is still unknown
          wordings:
            - abiogenesis remains an open question with competing hypotheses
            - nobody knows for sure how it happened
            - no one has made life in a lab
            - these are best guesses and it is still a mystery
          followUpQuestion: How much of this is settled?
      misconceptions:
        - wordings: [scientists have created life in a lab, Miller and Urey made living cells, the experiment proved exactly how life began, they made life in a test tube, the experiment actually produced living organisms, Miller and Urey created life]
          correction: Experiments have made building blocks, but never life from scratch.
        - wordings: [a whole cell appeared by chance at once, lightning zapped a cell into existence, the first life was a complete modern cell, a complete cell popped together by chance]
          correction: The leading ideas involve many small steps, with systems far simpler than any modern cell.
        - wordings: [the early air was full of oxygen, life needed oxygen to start, the first life breathed oxygen, the early atmosphere was rich in oxygen like today]
          correction: The early atmosphere had almost no free oxygen, which came later from photosynthesis.
        - wordings: [life began on dry land with plants, the first life was an animal, life started a few million years ago]
          correction: The first life was microscopic and appeared at least three and a half billion years ago.
    searchPhrases: [origin of life, abiogenesis, primordial soup, RNA world, first living cell, how did life start on Earth, hydrothermal vents]
