id: solar-system
title: The solar system
searchPhrases: [astronomy, space, the planets, Sun Moon and Earth, planetary science, the night sky, astronomy for beginners, outer space, stargazing]
topics:
  - id: t106
    title: The planets of the solar system
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t107, t111, t112]
    guideQuestions:
      - How many are there, and what do they all do?
      - Which are the inner ones, and what are they like?
      - Which are the outer ones, and why are they so different?
      - What else is out there, and which world lost its title in 2006?
    keywords:
      - {term: eight, weight: 2, aliases: [eighth]}
      - {term: Sun, weight: 2, aliases: [our star, orbit]}
      - {term: Mars, weight: 2, aliases: [Mercury, Venus]}
      - {term: rocky, weight: 3, aliases: [rock, terrestrial, solid]}
      - {term: Jupiter, weight: 2, aliases: [Saturn]}
      - {term: gas giant, weight: 3, aliases: [gas, hydrogen, gaseous]}
      - {term: Neptune, weight: 2, aliases: [Uranus, ice giant]}
      - {term: asteroid, weight: 1, aliases: [comet, Kuiper]}
      - {term: Pluto, weight: 2, aliases: [dwarf]}
    referenceSummary: >-
      Eight planets orbit the Sun, held by its gravity. The inner four, Mercury, Venus, Earth and Mars, are small and rocky. Beyond the asteroid belt come the big ones. Jupiter, heavier than all the others combined, is a gas giant, and so is ringed Saturn, while Uranus and Neptune are ice giants. The divide goes back four and a half billion years, to the disc of gas and dust from which they formed. Near the Sun, only rock and metal could stay solid. Further out ice survived too, so planets grew large enough to capture gas. Leftovers remain as comets and small worlds like Pluto, which was reclassified as a dwarf planet because it hasn't cleared its neighbourhood.
    rubric:
      keyPoints:
        - label: Eight planets orbit the Sun
          wordings:
            - eight planets orbit the Sun under its gravity
            - there are eight of them going round our star
            - the Sun sits in the middle and holds them all
            - they circle the Sun from Mercury out to Neptune
          followUpQuestion: How many planets are there, and what holds them?
        - label: The inner four are small and rocky
          wordings:
            - Mercury Venus Earth and Mars are terrestrial planets
            - the closest four are small and made of rock
            - the inner ones have solid ground
            - near the Sun it was too hot for anything but rock and metal
            - the inner planets like Mars are rocky and the outer planets are gas giants or ice giants
          followUpQuestion: What do the inner planets have in common?
        - label: The outer four are giants of gas and ice
          wordings:
            - Jupiter and Saturn are gas giants and Uranus and Neptune are ice giants
            - the outer ones are huge balls of gas with rings and moons
            - further out it was cold so they grew big on ice and gas
            - Jupiter is the biggest and has no solid surface
          followUpQuestion: What are the outer planets made of?
        - label: Smaller bodies include asteroids and Pluto
          wordings:
            - Pluto was reclassified as a dwarf planet in 2006
            - there is an asteroid belt between Mars and Jupiter
            - comets and icy leftovers lie beyond Neptune
            - Pluto got demoted because it has not cleared its orbit
          followUpQuestion: What orbits the Sun besides planets?
      misconceptions:
        - wordings:
            - there are nine planets
            - Pluto is still the ninth planet
            - the furthest planet is Pluto
            - we have nine planets including Pluto
            - Pluto counts as the outermost planet
          correction: There are eight planets, and Pluto is classed as a dwarf planet.
        - wordings:
            - Mercury is the hottest planet
            - the closest planet is the hottest
            - Mercury is hotter than Venus
            - Mercury is hottest because it is nearest the Sun
          correction: Venus is hottest, because its thick atmosphere traps heat.
        - wordings:
            - only Saturn has rings
            - Saturn is the biggest planet
            - you could land on Jupiter's solid surface
          correction: All four giants have rings and lack a solid surface, and Jupiter is the largest.
        - wordings:
            - the inner planets are gas giants
            - Mars is a gas planet
            - Jupiter is a rocky planet
          correction: The four inner planets are rocky, and the four outer ones are giants of gas and ice.
    searchPhrases: [order of the planets, why isn't Pluto a planet, Mars and Jupiter, gas giants, how did the solar system form, asteroids and comets]
  - id: t107
    title: Why we have seasons
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t108, t128, t139]
    guideQuestions:
      - What is it about the way the Earth sits that causes them, and what changes over a year?
      - For which two reasons is summer warmer?
      - Why is Christmas hot in Australia, and what does that rule out?
      - What are the turning points of the year called?
    keywords:
      - {term: tilt, weight: 3, aliases: [lean, slant, tipped]}
      - {term: axis, weight: 2, aliases: [axial, 23 degrees, 23.5 degrees, pole]}
      - {term: orbit, weight: 2, aliases: [around the Sun, round the Sun, revolve]}
      - {term: hemisphere, weight: 3, aliases: [northern, southern, north, south]}
      - {term: direct, weight: 3, aliases: [directly, angle, concentrated, overhead, higher in the sky]}
      - {term: daylight, weight: 2, aliases: [longer days, days are longer, shorter days, more hours]}
      - {term: distance, weight: 1, aliases: [closer, closest, nearer]}
      - {term: solstice, weight: 1, aliases: [equinox, longest day]}
    referenceSummary: >-
      We have seasons because the Earth's axis has a tilt of about twenty-three and a half degrees. It keeps pointing the same way throughout our orbit, so each hemisphere leans towards the Sun for half the year and away for the other half. When yours leans in, sunlight is more direct, concentrating its energy on less ground, and there are more hours of daylight. That makes summer. When it leans away, the light is spread thin and the days are short. Each solstice marks an extreme, with the equinoxes in between. Distance isn't the cause. We are actually closest to the Sun in January, and when it is winter in Europe it is summer in Australia.
    rubric:
      keyPoints:
        - label: The Earth's axis is tilted as it orbits
          wordings:
            - the axis is tilted 23.5 degrees relative to the orbit
            - the Earth leans over as it goes round the Sun
            - your half tips towards the Sun and six months later away
            - the planet spins on a slant that always points the same way
          followUpQuestion: What about the Earth causes the seasons?
        - label: Summer sunlight is more direct
          wordings:
            - a higher solar angle concentrates energy on a smaller area
            - the rays hit more directly in summer
            - in winter the light comes in low and gets spread out
            - the Sun is higher in the sky so it is stronger
          followUpQuestion: Why is summer sunshine stronger?
        - label: Summer days are longer
          wordings:
            - day length peaks at the summer solstice
            - there are more hours of daylight to warm things up
            - winter has short days and long nights
            - the Sun stays up longer
          followUpQuestion: How does the length of the day contribute?
        - label: The hemispheres have opposite seasons
          wordings:
            - the hemispheres have opposite seasons so distance is not the cause
            - when it is winter in the north it is summer in Australia
            - the south gets the reverse
            - we are actually nearest the Sun in January
          followUpQuestion: How do we know that distance isn't the cause?
      misconceptions:
        - wordings:
            - summer is when the Earth is closer to the Sun
            - winter happens because we are further away
            - the oval orbit causes the seasons
            - it is hot in summer because we are nearer the Sun
            - in winter the Sun is far away
            - seasons come from our changing distance from the Sun
            - the tilt brings us closer to the Sun so it gets hotter
          correction: Tilt causes the seasons, and the Earth is closest to the Sun in January.
        - wordings:
            - the axis rocks back and forth each year
            - the tilt flips direction every six months
            - the Earth wobbles to make the seasons
          correction: The axis keeps pointing the same way while the Earth moves round the Sun.
        - wordings:
            - it is summer everywhere at the same time
            - the whole planet has winter together
            - both hemispheres have the same season
          correction: The hemispheres have opposite seasons, because one leans towards the Sun as the other leans away.
        - wordings:
            - the Earth's daily spin causes the seasons
            - the Sun gives out more heat in summer
            - winter is when we are on the night side
          correction: The spin makes day and night, while seasons come from the tilt as the Earth orbits a steady Sun.
    searchPhrases: [why is summer hot, Earth's tilt, solstice and equinox, why are winter days short, what causes winter, midnight sun]
  - id: t108
    title: Moon phases and eclipses
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t109, t111, t107]
    guideQuestions:
      - Why does the Moon shine?
      - Why does its shape seem to change, through which stages, and over how long?
      - What are the two kinds of eclipse, and what happens in each?
      - Why don't they happen every time round?
    keywords:
      - {term: reflect, weight: 2, aliases: [sunlight, lit, illuminated, reflection]}
      - {term: orbit, weight: 3, aliases: [goes around, goes round, circles, moves around]}
      - {term: month, weight: 1, aliases: [29 days, four weeks, 28 days]}
      - {term: full moon, weight: 2, aliases: [full, new moon]}
      - {term: crescent, weight: 1, aliases: [waxing, waning, gibbous, sliver]}
      - {term: solar, weight: 2, aliases: [blocks the Sun, covers the Sun]}
      - {term: lunar, weight: 2, aliases: [blood moon, Luna]}
      - {term: shadow, weight: 3, aliases: [umbra, shade]}
      - {term: tilted, weight: 2, aliases: [inclined, five degrees, above or below, line up]}
    referenceSummary: >-
      The Moon makes no light of its own. It reflects sunlight, and half of it is always lit. As it moves through its orbit, we see different amounts of that bright half. It grows from new, through a crescent, to a full moon when it is opposite the Sun, and then shrinks again, all in about a month. Eclipses are something else. In a solar eclipse, the new moon passes exactly between us and the Sun and blocks it. In a lunar eclipse, the full moon passes through the Earth's shadow and often turns red. They don't happen every month because the Moon's path is tilted by about five degrees, so it usually passes just above or below the perfect line.
    rubric:
      keyPoints:
        - label: Phases are our changing view of the sunlit half
          wordings:
            - phases show varying fractions of the illuminated hemisphere as the Moon orbits
            - the Sun always lights half and we see different amounts of it
            - it reflects sunlight and goes from new to crescent to full each month
            - as it circles us our angle on the bright side changes
          followUpQuestion: Why does the Moon seem to change shape?
        - label: In a solar eclipse the Moon blocks the Sun
          wordings:
            - a solar eclipse occurs when the new moon passes between Earth and Sun
            - the Moon gets in front of the Sun and blocks it
            - the Moon's shadow lands on us
            - it covers the Sun and day goes dark
            - a solar eclipse happens at new moon with the Moon blocking the Sun
          followUpQuestion: What lines up in a solar eclipse?
        - label: In a lunar eclipse the Earth shades the Moon
          wordings:
            - a lunar eclipse occurs when the full moon enters the Earth's shadow
            - the Earth gets in the middle and blocks the light
            - our shadow falls on it and it turns red
            - the Moon passes behind the Earth
            - a lunar eclipse happens at full moon when the Moon is in the Earth's shadow
          followUpQuestion: What lines up in a lunar eclipse?
        - label: A tilted orbit makes eclipses rare
          wordings:
            - the lunar orbit is inclined five degrees to the ecliptic
            - its path is tilted so they seldom line up
            - it usually passes above or below the shadow
            - most months the alignment just misses
          followUpQuestion: Why isn't there an eclipse every month?
      misconceptions:
        - wordings:
            - phases are caused by the Earth's shadow
            - a crescent is the Earth blocking the light
            - our shadow covers part of it each night
            - the dark part of the Moon is the Earth's shadow
            - the Earth casts its shadow on the Moon to make the phases
            - you get a crescent because the Earth blocks the sunlight
          correction: Phases come from our viewing angle, and the Earth's shadow matters only in a lunar eclipse.
        - wordings:
            - the Moon makes its own light
            - the Moon glows by itself
            - the far side is permanently dark
            - the dark side never gets any sunlight
          correction: The Moon only reflects sunlight, which falls on its near and far sides in turn.
        - wordings:
            - a solar eclipse happens at full moon
            - a lunar eclipse happens at new moon
            - a lunar eclipse is the Moon blocking the Sun
          correction: The new moon blocks the Sun in a solar eclipse, and the Earth shades the full moon in a lunar one.
        - wordings:
            - there is an eclipse every month
            - every full moon is an eclipse
            - every new moon blocks the Sun
          correction: The Moon's tilted orbit usually carries it above or below the line needed for an eclipse.
    searchPhrases: [why does the Moon change shape, solar eclipse, lunar eclipse, blood moon, waxing and waning, lunar cycle]
  - id: t109
    title: What causes tides
    category: science
    difficulty: 2
    prerequisiteIds: [t086]
    relatedIds: [t111, t132, t086]
    guideQuestions:
      - Which body is mainly responsible, and through what force?
      - What shape do the oceans take, and why on both sides?
      - Why does a beach get high water about twice a day?
      - Why are tides bigger in some weeks than in others?
    keywords:
      - {term: Moon, weight: 3, aliases: [lunar]}
      - {term: gravity, weight: 3, aliases: [gravitational, pull, tug]}
      - {term: bulge, weight: 3, aliases: [stretch, hump, bump, pile up]}
      - {term: far side, weight: 2, aliases: [opposite side, other side, weaker]}
      - {term: rotate, weight: 2, aliases: [spin, rotation, Earth turns]}
      - {term: Sun, weight: 2, aliases: [solar]}
      - {term: spring, weight: 2, aliases: [line up, align, in line]}
      - {term: neap, weight: 1, aliases: [right angles, neep, nip tide]}
    referenceSummary: >-
      Tides are the daily rise and fall of the sea, caused mainly by the gravity of the Moon. Its pull is strongest on the side of the Earth that faces it, weaker at the centre and weakest on the far side. That difference stretches the oceans into a bulge on each side. As the Earth rotates, a beach passes through both, so most coasts get two high tides a day, about twelve and a half hours apart. The Sun has a similar effect, a little under half as strong. When the two line up, at new and full moon, we get large spring tides, and at right angles we get gentle neap tides. Coastlines then shape the result, which is why some bays see huge tides.
    rubric:
      keyPoints:
        - label: The Moon's gravity pulls on the oceans
          wordings:
            - tides are driven mainly by lunar gravity
            - the Moon tugs the sea towards it
            - water piles up on the side facing the Moon
            - the Moon's pull lifts the ocean
            - the Moon affects tides more than the Sun
          followUpQuestion: What moves the water?
        - label: Its uneven pull makes two bulges
          wordings:
            - the difference in gravity across the Earth produces two bulges
            - the far side is pulled least so that water gets left behind
            - the planet gets stretched with a hump on each side
            - there is a second bulge on the opposite side
          followUpQuestion: Why is there a high tide on the far side too?
        - label: The Earth turns through both bulges
          wordings:
            - rotation carries a coast through two high tides daily
            - the Earth spins underneath the bulges
            - you pass a hump about every twelve hours
            - as the planet turns the sea comes in and goes out twice
          followUpQuestion: Why are there two high tides a day?
        - label: The Sun makes spring and neap tides
          wordings:
            - solar alignment gives spring tides and right angles give neap tides
            - when the Sun and Moon line up tides are bigger
            - you get extra high water at full and new moon
            - the Sun can add to the pull or partly cancel it
            - spring tides are the biggest and come at new and full moon and neap tides are the weakest
          followUpQuestion: What part does the Sun play?
      misconceptions:
        - wordings:
            - there is only one bulge facing the Moon
            - the far side has low tide
            - high tide comes just once a day when the Moon is overhead
            - we get a single high tide each day
            - the water only bulges on the side nearest the Moon
          correction: There is a bulge on each side, so most coasts have two high tides a day.
        - wordings:
            - spring tides happen only in springtime
            - spring tides are named after the season
            - the biggest tides come once a year in spring
            - spring tides are the ones that come in the spring season
          correction: Spring tides come about every two weeks, all year round.
        - wordings:
            - the wind causes the tides
            - the Moon attracts water magnetically
            - the Sun is the main cause of tides
            - the Sun affects tides more than the Moon
            - the wind pushes the tides
          correction: The main cause is the Moon's gravity, with a smaller part from the Sun's.
        - wordings:
            - neap tides are the biggest
            - spring tides are the weakest
            - neap tides come at full moon
          correction: Spring tides, at new and full moon, are the largest, and neap tides are the smallest.
    searchPhrases: [high and low tide, how does the Moon move the sea, spring and neap tides, why does the tide go out, tidal forces, why two tides a day]
  - id: t110
    title: How the Sun shines
    category: science
    difficulty: 2
    prerequisiteIds: [t106, t101]
    relatedIds: [t114, t101, t095]
    guideQuestions:
      - What is the Sun made of, and what is it like deep inside?
      - Which process powers it, and what does that produce?
      - Where does the power come from, and how does it reach us?
      - Why doesn't it collapse or blow up, and how long will it last?
    keywords:
      - {term: hydrogen, weight: 3, aliases: [proton]}
      - {term: core, weight: 2, aliases: [centre, middle]}
      - {term: gravity, weight: 2, aliases: [gravitational, pressure, squeeze, crush]}
      - {term: fusion, weight: 3, aliases: [fuse, nuclear reaction, smash together]}
      - {term: helium, weight: 3, aliases: [heavier nucleus]}
      - {term: mass, weight: 2, aliases: [mc squared, weighs less, Einstein]}
      - {term: light, weight: 2, aliases: [photon, radiation, sunlight]}
      - {term: billion years, weight: 1, aliases: [billion, red giant, halfway]}
    referenceSummary: >-
      The Sun is a vast ball of hot gas, mostly hydrogen, and it isn't on fire. Its own gravity crushes the core to about fifteen million degrees, where nuclei collide hard enough to stick. This is nuclear fusion, and it turns hydrogen into helium. The helium has slightly less mass than its ingredients, and the difference is released as energy, following E equals m c squared. That energy takes many thousands of years to work its way to the surface, then reaches us as light in about eight minutes. The hot gas pushing outwards balances the inward squeeze, which keeps the Sun steady. It has shone for about four and a half billion years and has fuel for roughly five billion more.
    rubric:
      keyPoints:
        - label: Gravity makes the core hot and dense
          wordings:
            - gravitational compression heats the core to fifteen million degrees
            - its own weight crushes the middle
            - the centre has enormous heat and pressure
            - it is a huge ball of gas squeezed incredibly tight
          followUpQuestion: What is it like at the Sun's centre, and why?
        - label: Hydrogen fuses into helium
          wordings:
            - nuclear fusion converts hydrogen nuclei into helium
            - hydrogen atoms get smashed together
            - four protons end up as one helium
            - it is a giant fusion reactor
          followUpQuestion: Which reaction powers the Sun?
        - label: Lost mass leaves as light and heat
          wordings:
            - a small fraction of mass becomes energy by E equals mc squared
            - the helium weighs a bit less and the rest comes out as energy
            - the energy works its way to the surface and escapes as light
            - the light and heat released reach us in eight minutes
          followUpQuestion: Where does the energy come from?
        - label: A balance keeps it steady for billions of years
          wordings:
            - outward pressure balances gravity in hydrostatic equilibrium
            - the heat pushes out while gravity pulls in
            - it has fuel for another five billion years
            - it is stable and about halfway through its life
          followUpQuestion: What keeps the Sun stable, and for how long?
      misconceptions:
        - wordings:
            - the Sun is a ball of fire
            - it burns gas with oxygen
            - it shines by chemical combustion
            - the Sun is literally on fire
            - it is burning like a giant bonfire
            - it burns its fuel just like a fire
          correction: The Sun is powered by nuclear fusion, not by burning.
        - wordings:
            - the Sun splits atoms
            - it runs on nuclear fission
            - helium breaks down into hydrogen
            - its energy comes from splitting atoms apart
            - it turns helium into hydrogen
          correction: The Sun joins hydrogen nuclei to make helium.
        - wordings:
            - the Sun will explode as a supernova
            - the Sun will become a black hole
            - it will blow up when the fuel ends
            - one day it will blow up as a supernova
          correction: The Sun is too light for that, and will swell into a red giant and end as a white dwarf.
        - wordings:
            - the Sun is made of lava
            - the Sun is molten rock
            - the Sun is mostly oxygen
          correction: The Sun is hot gas, mostly hydrogen and helium.
    searchPhrases: [what is the Sun made of, why is the Sun hot, what powers the Sun, is the Sun on fire, when will the Sun die, solar fusion]
  - id: t111
    title: How orbits work
    category: science
    difficulty: 3
    prerequisiteIds: [t086]
    relatedIds: [t167, t168, t112]
    guideQuestions:
      - What happens to a cannonball fired harder and harder from a mountain?
      - Which two things combine to keep a satellite up without an engine?
      - Why do astronauts drift about their cabin?
      - What shape is the path, and how does height affect the pace?
    keywords:
      - {term: gravity, weight: 3, aliases: [gravitational, pull]}
      - {term: fall, weight: 3, aliases: [free fall, freefall, drop]}
      - {term: sideways, weight: 3, aliases: [forward, horizontal, horizontally, tangent, inertia]}
      - {term: speed, weight: 2, aliases: [velocity, fast, faster]}
      - {term: curve, weight: 2, aliases: [miss, curvature, never lands]}
      - {term: weightless, weight: 2, aliases: [float, weightlessness, microgravity]}
      - {term: ellipse, weight: 2, aliases: [oval, elliptical, Kepler]}
    referenceSummary: >-
      To orbit is to fall around something without ever hitting it. Newton imagined firing a cannonball from a mountain. Gravity pulls it down, but with enough sideways speed, the ground curves away as fast as the ball drops. Near the Earth that takes about eight kilometres a second. With almost no air to slow it, a satellite then needs no engine. Astronauts feel weightless because they and their station are falling together, even though gravity there is about ninety per cent as strong as on the ground. Kepler showed that an orbit is an ellipse, and that a body moves fastest when it is closest. Higher orbits are slower, so the space station circles in ninety minutes while the Moon takes a month.
    rubric:
      keyPoints:
        - label: An orbit is falling and always missing
          wordings:
            - an orbit is continuous free fall around a body
            - you keep falling but the ground curves away beneath you
            - a cannonball fired fast enough never lands
            - it drops towards Earth and keeps missing
          followUpQuestion: Why doesn't a satellite hit the ground?
        - label: Gravity bends sideways motion into a loop
          wordings:
            - gravity supplies the centripetal force that bends tangential velocity
            - it wants to go straight but gets pulled inward
            - you need enough sideways speed or you crash
            - with no air to slow it down it coasts without engines
          followUpQuestion: Which two things does an orbit need?
        - label: Astronauts float because they fall with their craft
          wordings:
            - weightlessness results from shared free fall
            - the crew and the station drop at the same rate
            - they float even though gravity is still strong up there
            - it is like being in a falling lift
          followUpQuestion: Why do astronauts float?
        - label: Orbits are ellipses, and closer is faster
          wordings:
            - Kepler's laws describe elliptical orbits with speed greatest at closest approach
            - the path is an oval
            - low satellites go faster and high ones go slower
            - the further out you are the longer a lap takes
          followUpQuestion: How does distance change an orbit's speed?
      misconceptions:
        - wordings:
            - there is no gravity in orbit
            - astronauts float because they have escaped gravity
            - satellites are beyond the Earth's pull
            - there is no gravity in space
            - they float because gravity does not reach that far
            - up there they are in zero gravity
            - astronauts float because there is no gravity
          correction: Gravity is what holds them in orbit, and they float because they are falling freely.
        - wordings:
            - satellites need engines running all the time
            - constant thrust holds them up
            - without fuel it drops straight down
            - satellites keep firing their engines to stay up
          correction: A satellite coasts, using engines only for occasional adjustments.
        - wordings:
            - higher orbits move faster
            - outer planets travel quicker than inner ones
            - it speeds up as it gets further away
            - higher satellites have to go faster
          correction: Orbital speed is lower at greater distances.
        - wordings:
            - planets orbit in perfect circles
            - every orbit is a perfect circle
            - a planet always moves at the same speed
          correction: Orbits are ellipses, and a body moves fastest when it is closest.
    searchPhrases: [why don't satellites fall, orbital mechanics, Kepler's laws, why do astronauts float, how does the space station stay up, Newton's cannonball]
  - id: t112
    title: How we find planets around other stars
    category: science
    difficulty: 3
    prerequisiteIds: [t111]
    relatedIds: [t113, t056, t095]
    guideQuestions:
      - What are such worlds called, and why is it hard to photograph them?
      - What do we notice when one crosses in front, and with what instrument?
      - What does a planet do to its star, and how does that show?
      - How do we judge whether one could support life?
    keywords:
      - {term: exoplanet, weight: 2, aliases: [exo planet, extrasolar]}
      - {term: faint, weight: 1, aliases: [glare, outshine, drowned out, too bright]}
      - {term: transit, weight: 3, aliases: [dip, dim, dimmer, blocks, drop in brightness]}
      - {term: telescope, weight: 2, aliases: [Kepler, Webb, TESS]}
      - {term: wobble, weight: 3, aliases: [tug, radial velocity, wiggle]}
      - {term: Doppler, weight: 2, aliases: [shift, redshift, redder, bluer]}
      - {term: habitable zone, weight: 2, aliases: [Goldilocks, liquid water, habitable]}
      - {term: atmosphere, weight: 1, aliases: [gases, oxygen, spectroscopy]}
    referenceSummary: >-
      A planet around another star is called an exoplanet, and it is so faint beside its star that we usually find it indirectly. The most productive method is the transit. When a planet crosses in front, a telescope sees the starlight dip slightly and regularly, and the depth of the dip gives the planet's size. The second method uses gravity. An orbiting planet makes its star wobble, which shifts the starlight bluer and redder through the Doppler effect and reveals the planet's mass. Together these have found thousands of worlds. The timing tells us whether one lies in the habitable zone, where water could be liquid, and starlight filtering through its atmosphere shows which gases are there. That is how we might one day spot life.
    rubric:
      keyPoints:
        - label: They are lost in their star's glare
          wordings:
            - exoplanets are too faint beside their host stars for easy direct imaging
            - the star is so bright it drowns them out
            - it is like spotting a firefly next to a searchlight
            - we mostly cannot see them so we look for indirect clues
          followUpQuestion: Why can't we simply look?
        - label: A transit dims the star
          wordings:
            - periodic transits reduce the brightness and reveal the radius
            - the star dims a little when the planet passes in front
            - Kepler watched for regular dips in the light
            - a bigger planet blocks more starlight
          followUpQuestion: What does a passing planet do to starlight?
        - label: A planet's pull makes the star wobble
          wordings:
            - radial velocity measurements detect Doppler shifts and give the mass
            - the planet tugs its star so it wobbles
            - the light goes redder and bluer as the star rocks
            - heavier planets make the star wiggle more
          followUpQuestion: How can gravity give a planet away?
        - label: Orbit and atmosphere hint at habitability
          wordings:
            - the habitable zone and atmospheric spectra indicate potential for life
            - we check if it is in the Goldilocks zone for liquid water
            - light passing through its air shows which gases are there
            - it should be neither too hot nor too cold
          followUpQuestion: What would make a planet promising for life?
      misconceptions:
        - wordings:
            - most are found by taking photographs
            - telescopes show their surfaces in detail
            - we send probes to visit them
            - we just point a telescope and see the planet
            - we mostly find them by photographing them directly
          correction: Nearly all are detected indirectly, and the few imaged are mere dots.
        - wordings:
            - being in the habitable zone means it has life
            - we have already found life on exoplanets
            - every Goldilocks planet is just like Earth
            - a planet in the habitable zone definitely supports life
          correction: The zone only means that liquid water is possible, and it is no evidence of life.
        - wordings:
            - the star gets brighter during a transit
            - a transit is a flash of light
            - the planet makes its star brighten as it crosses
            - the star gets brighter when the planet passes in front
          correction: A transiting planet blocks a little light, so the star dims.
        - wordings:
            - we have only found a handful of exoplanets
            - planets around other stars are extremely rare
            - exoplanets are inside our solar system
          correction: Thousands have been found around other stars, and they appear to be common.
    searchPhrases: [exoplanets, search for alien life, habitable zone, Kepler telescope, transit method, are there other Earths]
