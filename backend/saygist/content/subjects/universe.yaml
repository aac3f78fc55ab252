id: universe
title: Stars, relativity and the universe
searchPhrases: [cosmology, astrophysics, the cosmos, Einstein's theory of relativity, deep space, stars and galaxies, how the universe works, space and time, origin of the universe]
topics:
  - id: t113
    title: Galaxies and the scale of the universe
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t114, t115, t106]
    guideQuestions:
      - What is a galaxy made of, in what numbers, and what holds it together?
      - What is ours called, what shape is it, and which is its big neighbour?
      - Which unit measures such distances, and what does it mean for what we see?
      - How far out can we look, and how are galaxies arranged there?
    keywords:
      - {term: stars, weight: 2, aliases: [suns]}
      - {term: billion, weight: 2, aliases: [trillion]}
      - {term: gravity, weight: 2, aliases: [gravitational, gravitationally]}
      - {term: Milky Way, weight: 3, aliases: [milkyway]}
      - {term: spiral, weight: 1, aliases: [disc, elliptical, pinwheel]}
      - {term: Andromeda, weight: 2, aliases: [M31]}
      - {term: light year, weight: 3, aliases: [lightyear, light travels in a year]}
      - {term: observable, weight: 1, aliases: [visible universe, back in time, the past]}
      - {term: cluster, weight: 1, aliases: [supercluster, cosmic web, group]}
    referenceSummary: >-
      A galaxy is a vast island of stars, gas and dust held together by gravity. Ours, the Milky Way, is a spiral with at least a hundred billion stars, and the Sun is just one of them, well out from the centre. Distances are so great that we use the light year, the distance that light travels in a year. The nearest other star is about four light years away, our galaxy is a hundred thousand across, and our big neighbour, Andromeda, is two and a half million away. Because light takes time, looking outwards means looking into the past. Galaxies gather into clusters, strung along a cosmic web, and the observable universe holds hundreds of billions of them, across about ninety-three billion light years.
    rubric:
      keyPoints:
        - label: A galaxy is stars bound by gravity
          wordings:
            - a galaxy is a gravitationally bound system of stars gas and dust
            - it is billions of stars held together by gravity
            - a giant island of suns
            - they are huge collections of stars shaped like spirals or blobs
          followUpQuestion: What is a galaxy?
        - label: We live in the Milky Way, near Andromeda
          wordings:
            - the Milky Way is a spiral about 100000 light years across
            - our Sun is one ordinary star out in an arm
            - our home galaxy is the Milky Way
            - the nearest big one is Andromeda two and a half million light years off
          followUpQuestion: Where do we fit in?
        - label: Distances are in light years, so we see the past
          wordings:
            - a light year is the distance light travels in a year
            - looking far away means looking back in time
            - the light we see left millions of years ago
            - even the nearest star is four light years away
          followUpQuestion: What is a light year, and what does it imply?
        - label: The observable universe holds vast numbers of galaxies
          wordings:
            - the observable universe spans 93 billion light years
            - there are hundreds of billions of galaxies maybe trillions
            - they clump into clusters and a giant web
            - we only see the part whose light has had time to reach us
          followUpQuestion: How much lies beyond our own galaxy?
      misconceptions:
        - wordings:
            - a light year is a unit of time
            - light years measure how old something is
            - it takes light years to get there
            - a light year measures time
          correction: A light year is a distance, about nine and a half trillion kilometres.
        - wordings:
            - the Sun is at the centre of the galaxy
            - the solar system and the galaxy are the same thing
            - our solar system contains billions of stars
            - our solar system sits in the middle of the Milky Way
          correction: The solar system has one star, about halfway out from the centre of the Milky Way.
        - wordings:
            - the Milky Way is the biggest
            - the Milky Way is the largest
            - ours is the only galaxy
          correction: The Milky Way is one of hundreds of billions of galaxies, and many are larger.
        - wordings:
            - we see distant galaxies as they are right now
            - the stars we see at night are in other galaxies
            - most visible stars lie outside the Milky Way
          correction: The stars you can see are in our own galaxy, and light from other galaxies shows them long ago.
    searchPhrases: [how big is the universe, Milky Way, what is a light year, Andromeda, how many galaxies are there, our place in space]
  - id: t114
    title: The life of a star
    category: science
    difficulty: 1
    prerequisiteIds: [t113]
    relatedIds: [t116, t110, t122]
    guideQuestions:
      - Where is a star born, and what draws it together?
      - What powers it for most of its existence?
      - What decides its fate, and how will the Sun end?
      - How do the biggest ones end, and what do they leave behind?
    keywords:
      - {term: nebula, weight: 2, aliases: [cloud, gas and dust]}
      - {term: gravity, weight: 2, aliases: [collapse, gravitational]}
      - {term: fusion, weight: 3, aliases: [fuse, hydrogen, helium]}
      - {term: mass, weight: 2, aliases: [massive, heavy, size]}
      - {term: red giant, weight: 3, aliases: [supergiant, swell]}
      - {term: white dwarf, weight: 2, aliases: [dwarf]}
      - {term: supernova, weight: 3, aliases: [super nova, explode, explosion, supernovae]}
      - {term: black hole, weight: 2, aliases: [neutron star, pulsar]}
    referenceSummary: >-
      A star's life is a long contest between gravity and heat. It begins in a nebula, a cloud of gas and dust that collapses until its centre is hot enough for fusion. For most of its life the star turns hydrogen into helium, and the heat holds it up. What happens next depends on its mass. When a star like the Sun runs low on fuel, after about ten billion years, it swells into a red giant, sheds its outer layers and leaves a white dwarf. A much heavier star races through its fuel in millions of years and explodes as a supernova, leaving a neutron star or a black hole. These deaths scatter elements like carbon and iron, which end up in new planets and in us.
    rubric:
      keyPoints:
        - label: Stars form from collapsing clouds
          wordings:
            - a nebula collapses under gravity to form a protostar
            - a cloud of gas and dust gets pulled together
            - gas clumps up and gets hotter until it lights
            - they are born in giant hydrogen clouds
          followUpQuestion: How is a star born?
        - label: Fusion holds them up for most of their lives
          wordings:
            - on the main sequence hydrogen fusion balances gravity
            - it spends most of its life turning hydrogen into helium
            - the heat pushing out stops it collapsing
            - it shines steadily until the fuel runs low
          followUpQuestion: What keeps a star shining and stable?
        - label: Sun-like stars become red giants, then white dwarfs
          wordings:
            - low mass stars become red giants and then white dwarfs
            - the Sun will swell up and puff off its outer layers
            - smaller ones leave a hot little core that slowly cools
            - it balloons and then shrinks to a white dwarf
          followUpQuestion: How will the Sun end?
        - label: Massive stars explode and scatter elements
          wordings:
            - massive stars end as supernovae leaving neutron stars or black holes
            - the really big ones blow up
            - the explosion spreads heavy elements so we are stardust
            - the core caves in and can become a black hole
          followUpQuestion: What happens to a very heavy star?
      misconceptions:
        - wordings:
            - bigger stars live longer
            - more fuel means a longer life
            - small stars burn out first
            - massive stars last longest because they have more fuel
          correction: Massive stars use their fuel far faster and die much sooner.
        - wordings:
            - every star ends as a black hole
            - all stars explode as supernovas
            - our Sun will go supernova
            - the Sun will end up as a black hole
          correction: Only massive stars collapse that way, and most, including the Sun, end as white dwarfs.
        - wordings:
            - stars are on fire like a bonfire
            - stars need oxygen to burn
            - stars shine by fission
          correction: Stars shine by nuclear fusion, which is not a chemical fire.
        - wordings:
            - shooting stars are dying stars
            - a falling star is a star burning out
            - meteors are dead stars
          correction: A shooting star is a speck of rock burning up in our atmosphere.
    searchPhrases: [how are stars born, how do stars die, supernova, stellar evolution, red giants and white dwarfs, are we made of stardust, neutron stars]
  - id: t115
    title: The Big Bang
    category: science
    difficulty: 2
    prerequisiteIds: [t113]
    relatedIds: [t119, t114, t120]
    guideQuestions:
      - How long ago was it, and what were conditions like?
      - What has space done since, and what formed along the way?
      - What did astronomers notice about distant light in the 1920s?
      - Which faint signal confirmed the idea, and what is still unknown?
    keywords:
      - {term: billion years, weight: 2, aliases: [13.8, billion]}
      - {term: hot, weight: 2, aliases: [heat, temperature]}
      - {term: dense, weight: 2, aliases: [density, singularity, compressed, packed]}
      - {term: expand, weight: 3, aliases: [expansion, stretch, inflation]}
      - {term: hydrogen, weight: 2, aliases: [helium, atom]}
      - {term: galaxy, weight: 2, aliases: [star]}
      - {term: redshift, weight: 2, aliases: [red shift, Hubble, moving away, moving apart]}
      - {term: cosmic microwave background, weight: 3, aliases: [background radiation, microwave, afterglow, CMB, leftover radiation]}
    referenceSummary: >-
      The Big Bang is the idea that, about 13.8 billion years ago, the whole universe was extremely hot and dense, and it has been expanding ever since. It wasn't an explosion at one spot, because space itself stretches everywhere. As it cooled, particles formed hydrogen and helium, which gravity later gathered into stars and galaxies. We have strong evidence. The light of distant galaxies shows a redshift, and the further they are, the faster they recede, so everything was once closer together. We also detect the cosmic microwave background, a faint afterglow of that early heat, arriving from every direction. The theory explains how the universe grew, but what started it, or whether there was any before, remains unknown.
    rubric:
      keyPoints:
        - label: The universe was hot and dense 13.8 billion years ago
          wordings:
            - the universe began in a hot dense state 13.8 billion years ago
            - everything was squeezed together and incredibly hot
            - nearly fourteen billion years back it was all tightly packed
            - it started out tiny and scorching
          followUpQuestion: What was the early universe like, and when?
        - label: Space expanded and cooled, and matter formed
          wordings:
            - expansion and cooling allowed nuclei and atoms to form
            - space itself stretched like a balloon
            - as it cooled you got hydrogen and helium
            - gravity later pulled the gas into stars and galaxies
          followUpQuestion: What happened as the universe grew?
        - label: Galaxies are moving apart
          wordings:
            - redshift shows that recession speed increases with distance
            - Hubble saw that galaxies are moving away from us
            - their light is stretched towards red
            - rewind the motion and everything comes together
          followUpQuestion: What do distant galaxies tell us?
        - label: We can still detect the afterglow
          wordings:
            - the cosmic microwave background is relic radiation
            - there is a faint leftover glow in every direction
            - radio antennas picked up the heat from the early universe
            - background radiation is like its echo
          followUpQuestion: What is left of the early heat?
      misconceptions:
        - wordings:
            - it was an explosion into empty space
            - it blew up from a centre like a bomb
            - we are at the centre because everything moves away from us
            - it exploded from one spot out into existing space
            - the universe has a centre where the explosion happened
          correction: Space expands everywhere at once, with no centre.
        - wordings:
            - the Earth was created in the Big Bang
            - the planets were thrown out by the blast
            - all the elements were made in the Big Bang
          correction: It left mostly hydrogen and helium, and the Earth formed about nine billion years later.
        - wordings:
            - the Big Bang is just a guess
            - there is no evidence for the Big Bang
            - it is pure speculation
          correction: Redshifts, the microwave background and the abundance of helium all support it.
        - wordings:
            - the Big Bang was a few million years ago
            - the universe is six thousand years old
            - it happened four and a half billion years ago
          correction: The universe is about 13.8 billion years old.
    searchPhrases: [how did the universe begin, expanding universe, age of the universe, cosmic microwave background, what came before the Big Bang, Hubble's law]
  - id: t116
    title: Black holes
    category: science
    difficulty: 2
    prerequisiteIds: [t114, t086]
    relatedIds: [t118, t119, t114]
    guideQuestions:
      - What makes one so powerful, and why is it black?
      - How does one form, and where are the biggest?
      - What is its boundary called, and what may lie within?
      - If they are invisible, how do we know that they exist?
    keywords:
      - {term: gravity, weight: 3, aliases: [gravitational, pull]}
      - {term: light, weight: 2, aliases: [photon]}
      - {term: escape, weight: 2, aliases: [get out, trapped, get away]}
      - {term: collapse, weight: 3, aliases: [supernova, star dies, dying star, implode]}
      - {term: event horizon, weight: 3, aliases: [horizon, point of no return]}
      - {term: singularity, weight: 1, aliases: [dense, density]}
      - {term: supermassive, weight: 2, aliases: [super massive, galaxy, Milky Way]}
      - {term: orbit, weight: 1, aliases: [accretion, swirl, hot gas, glowing gas]}
    referenceSummary: >-
      A black hole is a region where so much mass is packed so tightly that its gravity lets nothing escape, not even light. Many form when a huge star runs out of fuel and its core collapses. Others are supermassive, millions or billions of times the Sun's mass, and sit at the centres of galaxies. The boundary is the event horizon, a point of no return. Inside, theory predicts a singularity, where known physics breaks down. They aren't cosmic vacuum cleaners, since from a distance they pull like any other object of the same mass. We know they exist because stars orbit unseen partners, infalling gas glows fiercely, and collisions send out ripples in space. In 2019 astronomers even published an image of one's shadow.
    rubric:
      keyPoints:
        - label: Gravity is so strong that light can't escape
          wordings:
            - the escape velocity exceeds the speed of light
            - gravity is so strong that not even light gets out
            - a huge amount of mass is crammed into a tiny space
            - it traps everything so it looks dark
          followUpQuestion: Why is a black hole black?
        - label: They form from collapsing stars, and giants sit in galaxies
          wordings:
            - stellar black holes form by the core collapse of massive stars
            - a huge star runs out of fuel and caves in
            - one is left behind after a supernova
            - supermassive ones sit in the middle of galaxies
          followUpQuestion: Where do black holes come from?
        - label: The event horizon is the point of no return
          wordings:
            - the event horizon is the boundary enclosing the singularity
            - once you cross the edge you can never come back
            - there is a point of no return around it
            - past the horizon everything falls to the centre
          followUpQuestion: What is special about its edge?
        - label: We detect them by their effects
          wordings:
            - evidence comes from stellar orbits accretion discs and gravitational waves
            - we watch stars whip around something invisible
            - gas swirling in gets hot and glows
            - telescopes took a picture of its shadow
          followUpQuestion: How do you find something that gives off no light?
      misconceptions:
        - wordings:
            - they suck in everything like a vacuum cleaner
            - they will eventually swallow the whole galaxy
            - nothing can safely orbit one
            - they hoover up everything around them
            - a black hole sucks in everything however far away
            - if the Sun became one the Earth would be sucked in
          correction: From a distance, a black hole pulls like any object of the same mass and can be orbited safely.
        - wordings:
            - they are empty holes with no mass
            - they are portals to another universe
            - it is a tunnel you can travel through
          correction: A black hole is an extreme concentration of mass, and there is no evidence that it leads anywhere.
        - wordings:
            - our Sun will become a black hole
            - every star turns into a black hole when it dies
            - light can escape if it goes fast enough
          correction: Only very massive stars leave black holes, and nothing escapes from inside the event horizon.
        - wordings:
            - black holes are purely hypothetical
            - there is no evidence they exist
            - nobody has ever detected one
          correction: Orbiting stars, gravitational waves and telescope images all show that black holes exist.
    searchPhrases: [what happens if you fall into a black hole, event horizon, Stephen Hawking, singularity, supermassive black holes, how do black holes form]
  - id: t117
    title: Special relativity
    category: science
    difficulty: 3
    prerequisiteIds: [t085, t095]
    relatedIds: [t118, t101, t168]
    guideQuestions:
      - Who proposed it, and on which two principles?
      - What happens to a very fast traveller's watch, and to a ruler on board?
      - Which famous equation follows, and what does it mean?
      - Why don't we notice, and how has it been tested?
    keywords:
      - {term: Einstein, weight: 2, aliases: [Albert, 1905]}
      - {term: speed of light, weight: 3, aliases: [light speed, lightspeed, light]}
      - {term: observer, weight: 2, aliases: [frame of reference, reference frame, for everyone, point of view]}
      - {term: time dilation, weight: 3, aliases: [dilation, slow, slower, age less]}
      - {term: length contraction, weight: 2, aliases: [contract, shorter, shrink, squashed]}
      - {term: mass, weight: 2, aliases: [mc squared, mc2]}
      - {term: energy, weight: 1, aliases: [E equals]}
      - {term: atomic clock, weight: 1, aliases: [GPS, muon, accelerator]}
    referenceSummary: >-
      Special relativity is the theory of space and time that Einstein published in 1905. It rests on two principles. The laws of physics are the same for anyone moving steadily, and every observer measures the same speed of light, however fast they chase it. For that to be true, space and time must give way. A moving clock runs slow, which is time dilation, and a moving object is shorter, which is length contraction. A twin returning from a very fast voyage would be younger than the one who stayed. It also follows that mass is a form of energy, E equals m c squared. The effects are tiny at everyday speeds, but an atomic clock on a plane can measure them, and GPS must allow for them.
    rubric:
      keyPoints:
        - label: Physics and light's speed are the same for everyone
          wordings:
            - the laws of physics and the speed of light are the same in all inertial frames
            - light goes the same speed no matter how fast you move
            - Einstein said everyone measures the same value for light
            - you can never catch up with a light beam
          followUpQuestion: What is strange about the speed of light?
        - label: Moving clocks run slow and lengths shrink
          wordings:
            - relative motion causes time dilation and length contraction
            - the faster you go the slower your clock ticks compared with theirs
            - the travelling twin comes home younger
            - fast objects get shorter in the direction they move
          followUpQuestion: What happens to time and distance at high speed?
        - label: Mass is a form of energy
          wordings:
            - mass and energy are equivalent
            - E equals mc squared
            - a little matter holds an enormous amount of energy
            - mass can turn into energy as in nuclear reactions
          followUpQuestion: What does Einstein's famous equation say?
        - label: The effects are tiny day to day, but measured
          wordings:
            - effects are negligible at low velocity but confirmed by experiment
            - you only notice it close to light speed
            - atomic clocks on planes and GPS satellites show it
            - fast particles like muons last longer
          followUpQuestion: How do we know that it's true?
      misconceptions:
        - wordings:
            - time dilation is just an illusion
            - the clocks only appear to differ
            - speed makes the clock malfunction
            - it is only an illusion and no real time is lost
            - the clocks do not really slow down
          correction: The difference in elapsed time is real and applies to every process, including ageing.
        - wordings:
            - you feel yourself moving in slow motion
            - the traveller sees their own watch slow down
            - you notice time dragging on the ship
          correction: Your own time always seems normal, and the difference shows only in comparison.
        - wordings:
            - with enough power you can go faster than light
            - your speed adds on to the speed of light
            - light from a moving train goes faster
            - you add the train's speed to the light's speed
            - a strong enough engine could go faster than light
          correction: Light has the same speed for every observer, and nothing with mass can reach it.
        - wordings:
            - moving clocks run faster
            - the travelling twin comes back older
            - time speeds up the faster you go
            - time goes faster when you move quickly
          correction: A moving clock runs slow, so the travelling twin comes back younger.
    searchPhrases: [E equals mc squared, time dilation, twin paradox, why can't we go faster than light, Einstein's theory, is time travel possible]
  - id: t118
    title: General relativity
    category: science
    difficulty: 3
    prerequisiteIds: [t117, t086]
    relatedIds: [t116, t119, t168]
    guideQuestions:
      - Whose theory is it, and which everyday force does it explain afresh?
      - What does a star do to its surroundings, and why do planets circle it?
      - What happens to a watch near a heavy body, and to a passing ray?
      - Which observations have confirmed it?
    keywords:
      - {term: Einstein, weight: 2, aliases: [Albert, 1915]}
      - {term: gravity, weight: 3, aliases: [gravitation]}
      - {term: spacetime, weight: 3, aliases: [space time, space and time, fabric]}
      - {term: curve, weight: 3, aliases: [warp, bend, curvature, dent, distort]}
      - {term: mass, weight: 2, aliases: [massive, matter, bowling ball]}
      - {term: clock, weight: 2, aliases: [time dilation, slower, time slows, GPS]}
      - {term: light, weight: 2, aliases: [starlight, lensing, eclipse]}
      - {term: gravitational waves, weight: 1, aliases: [ripple, LIGO, black hole]}
    referenceSummary: >-
      General relativity is the theory of gravity that Einstein completed in 1915. He noticed that a falling person feels no weight, and concluded that gravity isn't an ordinary force. Instead, mass and energy curve spacetime, and objects follow the straightest possible paths through it. The Earth circles the Sun a bit like a marble rolling round a bowling ball on a trampoline. Time is warped too, so a clock runs slower close to a massive body, and GPS has to correct for it. Even light is deflected, as astronomers confirmed during an eclipse in 1919. The theory also predicted black holes and gravitational waves, which were detected in 2015. It has passed every test, though it doesn't yet fit with quantum physics.
    rubric:
      keyPoints:
        - label: Mass curves spacetime, and that is gravity
          wordings:
            - Einstein described gravity as the curvature of spacetime by mass and energy
            - heavy things warp space and time
            - it is like a bowling ball denting a trampoline
            - gravity is not really a force but a bend in the fabric of space
          followUpQuestion: What is gravity, according to Einstein?
        - label: Objects follow the straightest path through it
          wordings:
            - freely falling bodies follow geodesics
            - planets just follow the curve around the Sun
            - things take the straightest route through bent space
            - like a marble rolling round the dip
          followUpQuestion: Why does a planet orbit, in this picture?
        - label: Clocks run slower near massive bodies
          wordings:
            - gravitational time dilation slows clocks deeper in a gravity well
            - time passes more slowly near something heavy
            - GPS satellites have to correct their clocks
            - you age slightly faster up a mountain
          followUpQuestion: What does gravity do to time?
        - label: Bent light and ripples in space confirm it
          wordings:
            - light deflection Mercury's orbit and gravitational waves confirm the theory
            - starlight was seen bending round the Sun in the 1919 eclipse
            - we have detected ripples from colliding black holes
            - galaxies act like lenses
          followUpQuestion: What evidence supports it?
      misconceptions:
        - wordings:
            - gravity cannot affect light because it has no mass
            - light ignores gravity
            - only things with mass follow the curve
            - light always goes straight because it is massless
            - light has no mass so gravity does not affect it
          correction: Light follows curved spacetime too, which is why galaxies act as lenses.
        - wordings:
            - time runs faster in stronger gravity
            - clocks speed up near a black hole
            - you age quicker close to a massive object
            - clocks tick faster where gravity is stronger
          correction: Clocks near a massive body run slower than distant ones.
        - wordings:
            - general relativity has never been tested
            - it is just unproven speculation
            - there is no evidence that spacetime curves
          correction: Bent starlight, atomic clocks and gravitational waves have all confirmed it.
        - wordings:
            - Einstein says gravity is a force pulling on things
            - gravity acts instantly across any distance
            - only space bends and time is unaffected
          correction: Gravity is the curving of both space and time, and its changes travel at the speed of light.
    searchPhrases: [curved spacetime, Einstein's theory of gravity, gravitational waves, why does time slow near a black hole, physics of Interstellar, gravitational lensing]
  - id: t119
    title: Dark matter and dark energy
    category: science
    difficulty: 3
    prerequisiteIds: [t115]
    relatedIds: [t118, t113, t116]
    guideQuestions:
      - What did Vera Rubin notice, and what did it imply?
      - Why is the first called dark, and what might it be?
      - What surprise came in 1998, and what does the second do?
      - How much of everything is the familiar stuff?
    keywords:
      - {term: galaxy, weight: 3, aliases: [galactic, cluster]}
      - {term: rotate, weight: 2, aliases: [spin, rotation, orbit, fly apart]}
      - {term: gravity, weight: 3, aliases: [gravitational, pull, extra mass, missing mass]}
      - {term: invisible, weight: 2, aliases: [light, can't see, cannot see, unseen]}
      - {term: particle, weight: 1, aliases: [WIMP, axion]}
      - {term: expansion, weight: 3, aliases: [expand, stretch]}
      - {term: accelerate, weight: 2, aliases: [speeding up, faster and faster, acceleration]}
      - {term: five per cent, weight: 2, aliases: [5 percent, 95 percent, ninety-five per cent, a twentieth]}
    referenceSummary: >-
      Dark matter and dark energy are two different mysteries. Vera Rubin found that galaxies rotate so fast that they should fly apart, unless extra mass supplies more gravity. That is dark matter. It is invisible because it neither gives off nor absorbs light, and it may be an undiscovered particle. Dark energy does the opposite job. In 1998, distant exploding stars showed that the expansion of the universe isn't slowing as expected, but has begun to accelerate. Whatever drives that may be a property of empty space itself. So one pulls things together and the other pushes them apart. Dark energy makes up about sixty-eight per cent of the universe and dark matter twenty-seven, leaving just five per cent for everything familiar, and nobody knows what either is.
    rubric:
      keyPoints:
        - label: Galaxies need unseen mass to hold together
          wordings:
            - galaxy rotation curves and lensing imply additional mass
            - galaxies spin so fast they ought to fly apart
            - something extra is holding them together with its gravity
            - Rubin saw outer stars moving too quickly
          followUpQuestion: Why do astronomers think dark matter exists?
        - label: Dark matter ignores light and is unidentified
          wordings:
            - dark matter does not emit absorb or reflect light
            - we cannot see it and only notice its pull
            - it is probably some particle nobody has found
            - it is invisible stuff and we do not know what it is made of
          followUpQuestion: What makes it dark?
        - label: Dark energy speeds up the expansion
          wordings:
            - distant supernovae revealed accelerating expansion in 1998
            - dark energy pushes the universe apart faster and faster
            - space is growing quicker instead of slowing down
            - it works against gravity on the biggest scales
          followUpQuestion: What does dark energy explain?
        - label: Ordinary matter is only about 5%
          wordings:
            - the universe is 68 percent dark energy and 27 percent dark matter
            - normal matter is only five percent
            - together they make up 95 percent of everything
            - stars planets and people are just a tiny fraction
          followUpQuestion: How much of the universe do they make up?
      misconceptions:
        - wordings:
            - dark matter and dark energy are the same thing
            - dark matter pushes the universe apart
            - dark energy holds galaxies together
            - they are two forms of the same stuff
          correction: Dark matter pulls things together, while dark energy speeds up the expansion.
        - wordings:
            - dark matter is antimatter
            - it is just black dust that blocks light
            - it is ordinary gas too dim to see
            - dark matter is just normal matter that is too dark to see
            - dark matter is the same as antimatter
          correction: Dark matter is transparent, and evidence shows that it is neither ordinary matter nor antimatter.
        - wordings:
            - dark matter has been captured in a lab
            - scientists know exactly what dark matter is
            - we have photographed dark matter particles
          correction: Dark matter is known only through its gravity, and no particle of it has been identified.
        - wordings:
            - dark energy comes from the Sun
            - we can harness dark energy as fuel
            - dark energy is a power source
          correction: Dark energy is the name for whatever speeds up cosmic expansion, and nobody can use it.
    searchPhrases: [what is the universe made of, missing mass, why is the expansion accelerating, Vera Rubin, fate of the universe, cosmological constant]
