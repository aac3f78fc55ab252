id: quantum-physics
title: Quantum and nuclear physics
searchPhrases: [quantum mechanics, quantum physics, quantum theory, nuclear physics, modern physics, particle physics, subatomic world, atomic physics, quantum weirdness]
topics:
  - id: t099
    title: Radioactivity
    category: science
    difficulty: 1
    prerequisiteIds: [t120]
    relatedIds: [t101, t120, t140]
    guideQuestions:
      - Which part of an atom is responsible, and what happens to it?
      - Which three kinds of emission are there, and what stops each?
      - How do we describe how quickly a sample fades?
      - How can it hurt us, and how can it help?
    keywords:
      - {term: nucleus, weight: 3, aliases: [nuclei, proton, neutron, core]}
      - {term: unstable, weight: 3, aliases: [stable, instability, unbalanced]}
      - {term: decay, weight: 2, aliases: [break down, break apart, fall apart, disintegrate]}
      - {term: alpha, weight: 2, aliases: [alfa, helium]}
      - {term: beta, weight: 2, aliases: [beater, electron]}
      - {term: gamma, weight: 2, aliases: [gama, high energy light]}
      - {term: half-life, weight: 3, aliases: [half lives, halflife, halve]}
      - {term: DNA, weight: 2, aliases: [cancer, cells, tissue, tumour]}
    referenceSummary: >-
      Radioactivity is what happens when an atom has an unstable nucleus. Sooner or later it will decay, throwing out radiation and often becoming a different element. There are three main kinds. Alpha particles are heavy and stopped by paper, beta particles are fast electrons stopped by thin metal, and gamma rays need thick lead or concrete. Nobody can say when one atom will go, but a large sample is predictable, because half of it decays in a fixed time called the half-life. Radiation knocks electrons off atoms, so it can damage DNA and cause cancer, with the risk depending on the dose. Yet the same physics lets us destroy tumours, run smoke alarms and date ancient bones.
    rubric:
      keyPoints:
        - label: Unstable nuclei decay and emit radiation
          wordings:
            - an unstable nucleus spontaneously decays and emits radiation
            - the core of the atom is unbalanced and spits out particles
            - atoms like uranium break down into other elements
            - it gives off energy to become more stable
          followUpQuestion: Why do some atoms give off radiation?
        - label: Alpha, beta and gamma penetrate differently
          wordings:
            - alpha beta and gamma radiation differ in penetrating power
            - paper stops alpha and aluminium stops beta
            - gamma rays need thick lead or concrete
            - it can be a helium nucleus an electron or high energy light
            - gamma is the most penetrating and paper stops alpha
          followUpQuestion: What are the three kinds, and what blocks them?
        - label: Decay is random but has a fixed half-life
          wordings:
            - the half-life is the time for half the nuclei to decay
            - you cannot predict one atom but the sample halves on schedule
            - after a set time half is left and then a quarter
            - it is random and can take seconds or billions of years
          followUpQuestion: What does a half-life tell you?
        - label: It damages cells but has valuable uses
          wordings:
            - ionising radiation damages DNA but is used in medicine and dating
            - big doses harm your cells and cause cancer
            - doctors use it to kill tumours and take scans
            - it is dangerous yet handy for carbon dating and smoke alarms
          followUpQuestion: What does radiation do to living things?
      misconceptions:
        - wordings:
            - after two half-lives it is all gone
            - the half-life is half the time it takes to vanish
            - it is completely safe after one half-life
            - wait two half lives and nothing is left
            - after two half lives it has completely decayed
          correction: Each half-life halves what remains, so a quarter is left after two.
        - wordings:
            - anything exposed to radiation becomes radioactive
            - irradiated food turns radioactive
            - radiation is contagious
            - if radiation hits you then you become radioactive
            - whatever the radiation touches turns radioactive itself
          correction: Ordinary alpha, beta and gamma exposure doesn't make things radioactive, though contamination with the material can.
        - wordings:
            - all radioactivity is man made
            - radiation only comes from bombs and reactors
            - there is no radioactivity in nature
          correction: Rocks, air, food and our own bodies are all slightly radioactive.
        - wordings:
            - alpha is the most penetrating
            - paper stops gamma rays
            - alpha goes straight through lead
          correction: Alpha is stopped by paper, and gamma is the most penetrating.
    searchPhrases: [what is radiation, half-life, alpha beta gamma, Marie Curie, why is uranium dangerous, radioactive decay, carbon dating]
  - id: t100
    title: What a quantum is
    category: science
    difficulty: 1
    prerequisiteIds: [t095]
    relatedIds: [t102, t095, t120]
    guideQuestions:
      - What does the word mean, and how is a staircase unlike a ramp?
      - Who proposed the idea in 1900, and who applied it to light?
      - What is one piece of light called, and what sets its strength?
      - Why does a neon sign glow only in certain shades?
    keywords:
      - {term: packet, weight: 3, aliases: [chunk, lump, bundle, smallest amount, smallest unit]}
      - {term: energy, weight: 3, aliases: [energetic, energies]}
      - {term: discrete, weight: 2, aliases: [discreet, step, continuous, in between, fixed amounts]}
      - {term: Planck, weight: 2, aliases: [plank, Einstein]}
      - {term: photon, weight: 3, aliases: [particle of light, light particle]}
      - {term: frequency, weight: 2, aliases: [colour, wavelength]}
      - {term: electron, weight: 2, aliases: [atom, photoelectric]}
      - {term: level, weight: 2, aliases: [jump, shell, leap, orbit]}
    referenceSummary: >-
      A quantum is the smallest packet in which something, such as the energy of light, can be exchanged. On tiny scales nature is often discrete, like a staircase rather than a ramp. Max Planck proposed this in 1900 to explain how hot objects glow, and Einstein then argued that light itself comes in lumps. Each one is called a photon, and its energy depends on its frequency, so a blue photon carries more than a red one. Atoms work in steps too. An electron can sit only at certain levels, and when it drops from one to another it releases a photon of one exact colour, which gives neon signs their glow. The steps are so small that everyday life looks perfectly smooth.
    rubric:
      keyPoints:
        - label: Energy comes in separate packets
          wordings:
            - a quantum is the smallest discrete unit of a quantity such as energy
            - energy comes in little chunks rather than a smooth flow
            - it is like stairs with nothing in between the steps
            - you can have one lump or two but never half
          followUpQuestion: What does it mean for energy to be quantised?
        - label: Planck and Einstein introduced the idea
          wordings:
            - Planck proposed quantisation in 1900 to explain black body radiation
            - Max Planck needed it to explain how hot things glow
            - Einstein used it to explain the photoelectric effect
            - Einstein showed that light knocks electrons out in separate hits
          followUpQuestion: Which puzzles led to the idea?
        - label: A photon's energy depends on its frequency
          wordings:
            - photon energy is proportional to frequency
            - a packet of light is called a photon
            - blue light particles carry more energy than red ones
            - the colour sets how big each packet is
            - high frequency means high energy and longer wavelengths have less energy
          followUpQuestion: How does a blue photon differ from a red one?
        - label: Electrons jump between fixed levels
          wordings:
            - electrons occupy discrete energy levels and emit photons in transitions
            - an electron jumps between shells and gives off light
            - atoms only allow certain rungs
            - each element glows in its own exact colours
          followUpQuestion: Why do atoms give off only certain colours?
      misconceptions:
        - wordings:
            - a quantum is one particular kind of particle
            - quantum is just another word for atom
            - quantum means something huge
            - a quantum is a tiny particle like an atom
            - a quantum is a massive amount of energy
          correction: A quantum is the smallest unit of some quantity, not one particular particle.
        - wordings:
            - brighter light has more energetic photons
            - turning up the brightness makes each photon bigger
            - all photons have the same energy
            - brighter light means stronger photons
            - a brighter light gives each photon more energy
          correction: Brighter light has more photons, and each one's energy depends on its frequency.
        - wordings:
            - red photons carry more energy than blue
            - longer wavelengths have more energy
            - low frequency means high energy
          correction: A photon's energy rises with its frequency, so blue carries more than red.
        - wordings:
            - a bound electron can have any energy it likes
            - electrons slide smoothly between levels
            - electrons can sit halfway between levels
          correction: An electron in an atom can have only certain energies.
    searchPhrases: [quantum physics for beginners, what is a photon, Planck's constant, photoelectric effect, quantum leap, energy levels]
  - id: t101
    title: Nuclear fission and fusion
    category: science
    difficulty: 2
    prerequisiteIds: [t099, t120]
    relatedIds: [t160, t110, t114]
    guideQuestions:
      - What happens to an atom in each process, and which fuels are used?
      - How does one event set off the next in a power station or bomb?
      - Where does all the power come from?
      - Where does the second process occur naturally, and why is it so hard here?
    keywords:
      - {term: split, weight: 3, aliases: [break apart, breaks up, divide]}
      - {term: uranium, weight: 2, aliases: [plutonium, heavy nucleus, heavy atom]}
      - {term: neutron, weight: 2, aliases: [new tron, nutron]}
      - {term: chain reaction, weight: 2, aliases: [cascade, domino, chain]}
      - {term: join, weight: 3, aliases: [combine, merge, smash together, squeeze, stick together]}
      - {term: hydrogen, weight: 2, aliases: [helium, deuterium, tritium]}
      - {term: mass, weight: 2, aliases: [mc squared, weigh less, Einstein, binding energy]}
      - {term: Sun, weight: 2, aliases: [star, stellar]}
      - {term: temperature, weight: 1, aliases: [million degrees, pressure, plasma, hot]}
    referenceSummary: >-
      Fission and fusion both release energy from the atomic nucleus, in opposite ways. In fission, a neutron makes a heavy nucleus such as uranium split. That frees more neutrons, which split more nuclei in a chain reaction, controlled in a power station and uncontrolled in a bomb. In fusion, light nuclei such as hydrogen join to make helium, which is what powers the Sun. Either way, the products have slightly less mass than the ingredients, and the difference appears as enormous energy, following E equals m c squared. Fission works today but leaves long-lived waste. Fusion would be cleaner, but nuclei repel each other, so it needs a temperature of about a hundred million degrees on Earth, and holding that fuel together is very hard.
    rubric:
      keyPoints:
        - label: Fission splits heavy nuclei in a chain reaction
          wordings:
            - a neutron splits a heavy nucleus and released neutrons sustain a chain reaction
            - fission breaks apart big atoms like uranium
            - each split fires out neutrons that split more
            - reactors and atom bombs run on a domino effect of splitting
          followUpQuestion: How does fission keep itself going?
        - label: Fusion joins light nuclei, as in the Sun
          wordings:
            - fusion combines light nuclei into heavier ones
            - the Sun squeezes hydrogen into helium
            - small atoms get smashed together
            - stars shine by merging nuclei
          followUpQuestion: What happens in fusion, and where?
        - label: Lost mass appears as energy
          wordings:
            - the mass defect is released as energy by E equals mc squared
            - the pieces weigh a little less than what you started with
            - a tiny bit of mass turns into a huge amount of energy
            - the new nuclei are more tightly bound
          followUpQuestion: Where does the energy come from?
        - label: Fusion is cleaner but far harder to sustain
          wordings:
            - fusion needs extreme temperature and confinement to overcome electric repulsion
            - you need millions of degrees because the nuclei push each other away
            - fusion leaves less waste but we cannot keep it going yet
            - holding the hot plasma takes more power than we get out
            - fission makes more long lived radioactive waste than fusion
          followUpQuestion: Why is fusion power so difficult?
      misconceptions:
        - wordings:
            - today's power stations run on fusion
            - commercial reactors fuse uranium
            - fusion already powers the grid
            - our nuclear plants use fusion
            - nuclear power plants today use fusion
          correction: Nuclear power stations use fission, and fusion is still experimental.
        - wordings:
            - the Sun is powered by fission
            - fusion is splitting atoms
            - fission is joining atoms
            - the Sun gets its energy by splitting atoms
            - fission is sticking small atoms together
            - the Sun runs on fission
          correction: Fission splits nuclei, while fusion, which powers the Sun, joins them.
        - wordings:
            - fusion makes more long lived waste than fission
            - fusion is dirtier than fission
            - fission leaves no radioactive waste
          correction: Fission leaves long-lived radioactive waste, and fusion would leave much less.
        - wordings:
            - a reactor can explode like an atom bomb
            - power stations can go off like a nuke
            - reactors burn uranium like coal
            - a reactor can blow up like an atomic bomb
          correction: Reactors release heat by controlled fission, and their design cannot produce a bomb's nuclear explosion.
    searchPhrases: [splitting the atom, how does an atomic bomb work, fusion energy, nuclear energy, Oppenheimer and the bomb, chain reaction, hydrogen bomb]
  - id: t102
    title: The double-slit experiment
    category: science
    difficulty: 2
    prerequisiteIds: [t100]
    relatedIds: [t103, t104, t095]
    guideQuestions:
      - What is fired, and what would you expect if it acted like tiny bullets?
      - What really appears, and what kind of behaviour causes that?
      - What happens if you send them singly?
      - What changes if you check which opening each one used?
    keywords:
      - {term: particle, weight: 3, aliases: [electron, photon]}
      - {term: screen, weight: 1, aliases: [wall, plate]}
      - {term: wave, weight: 3, aliases: [ripple, wavefunction]}
      - {term: interference, weight: 3, aliases: [interfere, cancel, overlap]}
      - {term: stripes, weight: 2, aliases: [bands, fringes, pattern]}
      - {term: one at a time, weight: 2, aliases: [one by one, individually, single electron, single photon]}
      - {term: superposition, weight: 1, aliases: [both slits, both paths, through both, probability]}
      - {term: measure, weight: 3, aliases: [measurement, observe, detector, watch, observation]}
    referenceSummary: >-
      The double-slit experiment shows how strangely small things behave. Fire electrons or light at a barrier with two narrow openings. If each were a simple particle, you would get two piles on the screen behind. Instead you get many stripes. That is interference, the mark of a wave, whose ripples from the two slits add in some places and cancel in others. Now send them one at a time. Each lands as a single dot, yet the dots still build up the stripes, because each travels in a superposition of both paths. But if you measure which slit it took, the stripes vanish. No conscious mind is needed, just a record of the path. So quantum objects spread like waves but arrive like particles.
    rubric:
      keyPoints:
        - label: Plain particles would make two piles
          wordings:
            - classical particles passing two slits would form two bands
            - you shoot electrons at a wall with two gaps
            - little bullets would leave just two lines
            - you would expect a pile behind each opening
          followUpQuestion: What would tiny bullets leave on the screen?
        - label: Stripes appear, because waves interfere
          wordings:
            - an interference pattern of bright and dark fringes appears
            - you get lots of stripes like overlapping ripples
            - the waves add up in some places and cancel in others
            - the bands show that it behaves as a wave
          followUpQuestion: What appears on the screen, and why?
        - label: Single particles still build the pattern
          wordings:
            - individual particles accumulate the pattern through a superposition of paths
            - even one at a time the dots build up into stripes
            - each electron seems to go through both slits
            - it interferes with itself
          followUpQuestion: What happens with one particle at a time?
        - label: Detecting the path destroys the stripes
          wordings:
            - which path measurement destroys the interference
            - put a detector at the slits and the pattern disappears
            - if you watch which way it goes it acts like a particle
            - observing collapses the wave and you get two bands
            - watching the slits makes the stripes disappear
            - measuring the path makes it act like a particle
            - the detector destroys the interference pattern
          followUpQuestion: What happens when you find out which slit it used?
      misconceptions:
        - wordings:
            - human consciousness changes the result
            - the electron knows a person is watching
            - your mind creates reality
            - it changes because a conscious person looks at it
            - it takes a conscious mind to collapse the wave
          correction: Any physical record of the path removes the stripes, whether or not anyone looks.
        - wordings:
            - the stripes come from electrons bumping into each other
            - the electron breaks into two halves
            - half a particle is found at each slit
            - the electrons collide with each other to make the pattern
          correction: The pattern builds up even with lone particles, and each is always detected whole.
        - wordings:
            - watching the slits makes the stripes appear
            - the detector creates the interference pattern
            - measuring turns it into a wave
          correction: Detecting the path destroys the interference pattern.
        - wordings:
            - the experiment proves light is only a particle
            - firing them singly gives no stripes
            - electrons never act like waves
          correction: Even single particles build up stripes, which shows wave behaviour.
    searchPhrases: [wave-particle duality, is light a wave or a particle, observer effect, quantum superposition, Young's slits, Schrodinger's cat]
  - id: t103
    title: The uncertainty principle
    category: science
    difficulty: 3
    prerequisiteIds: [t102]
    relatedIds: [t104, t100, t090]
    guideQuestions:
      - Who stated it, and which two properties does it link?
      - What happens to one as you pin down the other?
      - Would better equipment help, and what is the real cause?
      - Why don't you notice it with a football?
    keywords:
      - {term: Heisenberg, weight: 2, aliases: [Heisenburg, Werner]}
      - {term: position, weight: 3, aliases: [location, where it is, where a particle is]}
      - {term: momentum, weight: 3, aliases: [speed, velocity, how fast]}
      - {term: precisely, weight: 2, aliases: [precise, precision, exactly, accurately, exact]}
      - {term: wave, weight: 3, aliases: [wavelength, ripple, wavefunction]}
      - {term: fundamental, weight: 2, aliases: [built in, built into, nature, inherent, intrinsic]}
      - {term: Planck's constant, weight: 2, aliases: [Planck, plank, tiny, too small]}
    referenceSummary: >-
      The uncertainty principle, stated by Werner Heisenberg in 1927, says that a particle can't have both an exact position and an exact momentum. The more precisely one is fixed, the more spread out the other becomes. This isn't a fault in our instruments. It is fundamental, because a particle behaves as a wave whose wavelength sets its momentum. A long, regular ripple has a clear wavelength but no single location, while a sharp pulse has a location but is a blend of many wavelengths. In the same way, a very brief click has no clear pitch. The limit is set by Planck's constant, which is so tiny that a football is unaffected. For electrons it matters hugely, and helps explain why atoms don't collapse.
    rubric:
      keyPoints:
        - label: Position and momentum can't both be exact
          wordings:
            - Heisenberg showed that position and momentum cannot both be precisely defined
            - you cannot know exactly where it is and how fast it is going
            - pin down the location and the speed gets fuzzier
            - the better you know one the worse you know the other
            - a sharper position gives a fuzzier momentum
          followUpQuestion: Which two things trade off against each other?
        - label: It is built into nature
          wordings:
            - the limit is fundamental and not an instrument error
            - better equipment would never help
            - it is just how nature is
            - the particle does not have both exact values to find
          followUpQuestion: Could a perfect instrument beat the limit?
        - label: It follows from the wave nature of particles
          wordings:
            - a localised wave packet requires a spread of wavelengths
            - particles act like waves which are spread out
            - a long ripple has a clear wavelength but no one place
            - it is like a short click having no definite pitch
          followUpQuestion: Why do waves have this trade-off?
        - label: It shows only at tiny scales
          wordings:
            - Planck's constant is so small that the effect is negligible for large objects
            - for a football the blur is far too tiny to notice
            - it only matters for things like electrons and atoms
            - everyday objects are too heavy for it to show
          followUpQuestion: Why does everyday life seem certain?
      misconceptions:
        - wordings:
            - our instruments just are not good enough yet
            - better technology will remove the uncertainty
            - it is only because measuring bumps the particle
            - our equipment is just too clumsy
            - with better instruments we could measure both exactly
            - it is just a limit of our measuring technology
          correction: The spread belongs to the quantum state itself, before any measurement disturbs it.
        - wordings:
            - it means nothing can ever be known
            - everything is uncertain so science cannot predict anything
            - you can never measure position accurately at all
          correction: Either quantity alone can be made very precise, and the theory predicts with great accuracy.
        - wordings:
            - Einstein came up with the uncertainty principle
            - Schrodinger discovered the uncertainty principle
            - Newton stated the uncertainty principle
          correction: Werner Heisenberg stated it in 1927.
        - wordings:
            - knowing the position tells you the exact speed
            - both can be measured perfectly together
            - a sharper position gives a sharper momentum
          correction: The more precisely position is fixed, the more spread out momentum becomes.
    searchPhrases: [Heisenberg, position and momentum, why can't we know where an electron is, quantum uncertainty, quantum fuzziness, indeterminacy]
  - id: t104
    title: Quantum entanglement
    category: science
    difficulty: 3
    prerequisiteIds: [t102]
    relatedIds: [t105, t117, t334]
    guideQuestions:
      - What is special about an entangled pair, and what do you find when you check one?
      - Does it matter where the two are?
      - Who objected, and which test showed that it isn't like a pair of gloves?
      - Could you use it as a telephone?
    keywords:
      - {term: particle, weight: 2, aliases: [photon, electron]}
      - {term: correlated, weight: 3, aliases: [linked, connected, correlation, shared state, match]}
      - {term: measure, weight: 3, aliases: [measurement, observe, look at]}
      - {term: spin, weight: 1, aliases: [polarisation, superposition]}
      - {term: distance, weight: 2, aliases: [far apart, far away, light years, separated]}
      - {term: Einstein, weight: 2, aliases: [spooky, EPR]}
      - {term: Bell, weight: 2, aliases: [hidden variable, Bell's theorem, hidden instructions]}
      - {term: message, weight: 2, aliases: [signal, communicate, information, communication]}
      - {term: random, weight: 2, aliases: [chance, unpredictable, can't control, randomness]}
    referenceSummary: >-
      Entanglement is when two particles share one quantum state, so neither can be fully described alone. Measure the spin of one and you get a random result, yet the other's result is correlated with it, for example always opposite, whatever the distance between them. Einstein called this spooky, and suspected that the answers were fixed in advance, like a pair of gloves posted in separate boxes. But John Bell devised a test, and experiments show that the results agree more strongly than any such local, hidden instructions allow. Even so, you can't send a message faster than light, because you can't choose your result, and the pattern appears only when both sides compare notes. Today entanglement is a resource for quantum computing and cryptography.
    rubric:
      keyPoints:
        - label: Two particles share one state
          wordings:
            - entangled particles are described by a single joint quantum state
            - two particles get linked and act as one system
            - neither has its own definite value until measured
            - you cannot describe one without the other
          followUpQuestion: What does it mean for two particles to be entangled?
        - label: Their results match at any distance
          wordings:
            - measurement outcomes are correlated regardless of separation
            - if one is spin up you know the other is spin down
            - check one and you instantly know its partner however far away
            - it works even across the galaxy
          followUpQuestion: What does measuring one tell you about the other?
        - label: Bell tests rule out simple prearranged answers
          wordings:
            - violations of Bell's inequality exclude local hidden variables
            - Einstein called it spooky but experiments proved it real
            - it is not like gloves where the answer was set all along
            - they agree more often than any secret plan could manage
          followUpQuestion: How do we know the answers weren't fixed beforehand?
        - label: It can't send messages
          wordings:
            - random outcomes prevent faster than light signalling
            - you cannot choose the result so no message gets through
            - each side just sees noise until they compare notes
            - it is useless for instant communication
          followUpQuestion: Why can't it carry a message?
      misconceptions:
        - wordings:
            - entanglement lets you send messages faster than light
            - we can use it for instant communication
            - wiggle one particle and the other one moves
            - you could text another galaxy instantly
            - you can transmit information instantly across any distance
            - it allows communication faster than light
          correction: Nothing that you do to one particle produces a detectable signal at the other.
        - wordings:
            - the values were simply decided from the start
            - it is exactly like gloves in two boxes
            - each particle carries hidden instructions
            - the answers were decided from the start
          correction: Bell tests show correlations stronger than any local, prearranged values could give.
        - wordings:
            - the link gets weaker with distance
            - entanglement only works close together
            - the particles must be touching
          correction: The correlations do not fade with distance.
        - wordings:
            - entanglement can teleport people
            - it beams matter across space
            - the particles stay linked forever after measuring
          correction: Entanglement moves no matter, and measuring the particles normally ends it.
    searchPhrases: [spooky action at a distance, Bell's theorem, EPR paradox, entangled particles, faster than light communication, quantum nonlocality]
  - id: t105
    title: How quantum computers work
    category: science
    difficulty: 3
    prerequisiteIds: [t102, t104]
    relatedIds: [t334, t170, t172]
    guideQuestions:
      - What replaces the ordinary bit, and what can it do?
      - How do several of them act together?
      - What do you get at the end, and how is the right answer made likely?
      - Which problems would benefit, and why are these machines hard to build?
    keywords:
      - {term: qubit, weight: 3, aliases: [cubit, q bit, quantum bit, cue bit]}
      - {term: superposition, weight: 3, aliases: [super position, zero and one, both at once, at the same time]}
      - {term: entanglement, weight: 3, aliases: [entangle, linked]}
      - {term: interference, weight: 2, aliases: [interfere, cancel, amplify, reinforce]}
      - {term: measure, weight: 2, aliases: [measurement, collapse, read out, observe]}
      - {term: encryption, weight: 2, aliases: [factoring, cryptography, breaking codes, Shor]}
      - {term: molecule, weight: 1, aliases: [chemistry, drug, simulate]}
      - {term: error, weight: 2, aliases: [decoherence, noise, fragile, absolute zero, cold]}
    referenceSummary: >-
      A quantum computer calculates with the rules of quantum physics. An ordinary bit is zero or one, but a qubit can be in a superposition, a weighted blend of both. Entanglement links qubits, so the number of combinations in the blend doubles with each one that you add. The catch is that when you measure, you get just one result. So a quantum algorithm uses interference, making wrong answers cancel and right ones reinforce. That helps only with certain problems, such as factoring the huge numbers behind some encryption, or simulating a molecule for a new drug. Qubits are also fragile. The slightest heat or vibration causes an error, so many machines are cooled almost to absolute zero, and large, reliable ones are very hard to build.
    rubric:
      keyPoints:
        - label: Qubits can blend zero and one
          wordings:
            - a qubit can exist in a superposition of zero and one
            - normal bits are on or off but quantum bits can be a mix
            - it is like a spinning coin that is both heads and tails
            - each one holds both values at once
          followUpQuestion: How does a qubit differ from a bit?
        - label: Entanglement links them into one vast state
          wordings:
            - entangled qubits span an exponentially large state space
            - the qubits are linked so they work together
            - every extra qubit doubles the possibilities
            - entanglement ties their values to each other
          followUpQuestion: What happens as you add qubits?
        - label: Interference makes the right answer likely
          wordings:
            - algorithms use interference to amplify correct outcomes before measurement
            - wrong answers cancel out and the right one gets boosted
            - you only read one result so you have to rig the odds
            - the waves add up on the solution
          followUpQuestion: If you read only one result, how is it the right one?
        - label: They help only with certain problems
          wordings:
            - speedups apply to specific tasks such as factoring and quantum simulation
            - they could crack encryption
            - they are good for modelling molecules and new drugs
            - they will not replace your laptop
          followUpQuestion: What would a quantum computer be good for?
        - label: Qubits are fragile and error-prone
          wordings:
            - decoherence introduces errors that require correction
            - any heat or noise wrecks the calculation
            - they have to be kept near absolute zero
            - qubits are delicate and make lots of mistakes
          followUpQuestion: Why are they so hard to build?
      misconceptions:
        - wordings:
            - they are faster at everything
            - they will replace all normal computers
            - any program runs quicker on one
            - it is just a much faster laptop
            - they run every task faster than a normal computer
            - they are going to replace our laptops
          correction: They offer an advantage only for particular kinds of problem.
        - wordings:
            - they just try every answer and pick the best
            - you can read out all the answers at once
            - a qubit gives you infinite information
            - it tests all the answers at once and hands you the right one
          correction: A measurement gives only one result, so interference must first make the right one likely.
        - wordings:
            - a qubit is just a smaller faster bit
            - a qubit simply has three values
            - quantum computers just use tinier transistors
          correction: A qubit holds a weighted blend of zero and one, which no ordinary bit can do.
        - wordings:
            - quantum computers have already broken encryption
            - qubits never make errors
            - they can already crack any password
            - they can already crack our encryption
          correction: Today's machines are error-prone and far too small to break modern encryption.
    searchPhrases: [quantum computing, what is a qubit, will quantum break encryption, Shor's algorithm, quantum supremacy, quantum chips]
