id: earth
title: Earth and geology
searchPhrases: [geology, earth science, physical geography, rocks and minerals, how the Earth works, earthquakes and volcanoes, history of the planet, geoscience, natural disasters]
topics:
  - id: t134
    title: The layers of the Earth
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t136, t093, t137]
    guideQuestions:
      - What are the main layers, from the surface down?
      - What is each made of, and in what state?
      - What keeps the very centre from melting, and what does the part around it give us?
      - How do we know, if nobody has been there?
    keywords:
      - {term: crust, weight: 3, aliases: [lithosphere, thin shell, thin skin]}
      - {term: mantle, weight: 3, aliases: [mantel, asthenosphere]}
      - {term: core, weight: 3, aliases: [outer core, inner core]}
      - {term: iron, weight: 2, aliases: [nickel, metal]}
      - {term: liquid, weight: 2, aliases: [molten, fluid]}
      - {term: pressure, weight: 2, aliases: [squeeze, crush, compressed]}
      - {term: magnetic field, weight: 1, aliases: [magnetic, magnetism, compass]}
      - {term: seismic waves, weight: 2, aliases: [earthquake, seismic, seismometer]}
    referenceSummary: >-
      The Earth is layered like a peach, because heavy material sank when the young planet was molten. We live on the crust, a rocky skin between about five and seventy kilometres thick. Beneath it lies the mantle, nearly three thousand kilometres of hot rock, which is solid but creeps slowly, shifting the plates above. Then comes the core, made mostly of iron and nickel. The outer core is liquid, and its churning generates our magnetic field. The inner core is about as hot as the Sun's surface, yet enormous pressure keeps it solid. Nobody has drilled even through the crust. We know all this from seismic waves, which bend or stop as they pass through different layers after an earthquake.
    rubric:
      keyPoints:
        - label: The crust is a thin, rocky skin
          wordings:
            - the crust is a thin outer layer of solid rock
            - we live on a skin like an apple peel
            - the crust is thicker under continents than oceans
            - the outside is a hard rocky shell
          followUpQuestion: What is the outermost layer like?
        - label: The mantle is hot rock that creeps
          wordings:
            - the mantle is solid rock that convects over geological time
            - underneath is a thick layer of hot rock that flows very slowly
            - the mantle is the biggest part and moves like putty
            - its slow churning shifts the plates
            - the mantle is the thickest layer and the crust is the thinnest layer
          followUpQuestion: What is the mantle like?
        - label: The iron core is liquid outside and solid inside
          wordings:
            - a liquid outer core surrounds a solid inner core of iron and nickel
            - swirling molten metal makes the magnetic field
            - the centre stays solid because of the huge pressure
            - in the middle is a ball of iron
          followUpQuestion: How do the two parts of the core differ?
        - label: Earthquake waves reveal the layers
          wordings:
            - seismic waves refract and reflect at layer boundaries
            - we know from how earthquake vibrations travel through
            - some waves cannot pass through liquid
            - it is like an ultrasound scan using quakes
          followUpQuestion: How do we know what is down there?
      misconceptions:
        - wordings:
            - the mantle is liquid magma
            - the crust floats on a sea of lava
            - the mantle is molten rock
            - under the crust it is all liquid lava
            - the mantle is an ocean of molten lava
          correction: The mantle is almost entirely solid rock that creeps very slowly.
        - wordings:
            - the inner core is liquid
            - the centre of the Earth is lava
            - the outer core is solid
            - the inner core is molten because it is so hot
          correction: The inner core is solid metal, and the outer core is liquid metal.
        - wordings:
            - scientists have drilled down to the core
            - we have samples from the core
            - we know by digging through the layers
          correction: The deepest hole is about twelve kilometres, and the evidence comes mainly from seismic waves.
        - wordings:
            - the crust is the thickest layer
            - most of the Earth is crust
            - the mantle is the thinnest layer
          correction: The crust is a thin skin, and the mantle makes up most of the Earth's volume.
    searchPhrases: [what is inside the Earth, crust mantle and core, structure of the Earth, centre of the Earth, Earth's magnetic field, Earth's interior]
  - id: t135
    title: The rock cycle
    category: science
    difficulty: 1
    prerequisiteIds: [t134]
    relatedIds: [t138, t051, t140]
    guideQuestions:
      - Which type is granite, and how does it form?
      - What do rain and wind do to a mountain, and which type results?
      - What turns limestone into marble, and which type is that?
      - Why is it called a cycle, and how long does it take?
    keywords:
      - {term: igneous, weight: 3, aliases: [ignius, volcanic, ingenious rock]}
      - {term: magma, weight: 2, aliases: [lava, molten, melt]}
      - {term: erosion, weight: 2, aliases: [erode, weathering, wear down, worn, break down]}
      - {term: sedimentary, weight: 3, aliases: [sediment, sedentary, sandstone]}
      - {term: layers, weight: 2, aliases: [compact, cement, strata, deposit]}
      - {term: metamorphic, weight: 3, aliases: [metamorphism, meta morphic, metamorphose]}
      - {term: pressure, weight: 2, aliases: [heat, squeeze, bake]}
      - {term: millions of years, weight: 1, aliases: [million, geological time]}
    referenceSummary: >-
      The rock cycle is the slow recycling of the Earth's rock between three types. When magma or lava cools and hardens, it makes igneous rock, such as granite or basalt. At the surface, weathering and erosion break rock into grains, which rivers carry away. They settle in layers and are pressed and cemented into sedimentary rock, like sandstone, which often holds fossils. If rock is buried deeply, heat and pressure transform it without melting it, making metamorphic rock, as when limestone becomes marble. Hotter still, it melts and begins again. There is no fixed order, because any type can become any other, or be lifted up and worn away. Driven by the Earth's inner heat and the weather, the journey takes millions of years.
    rubric:
      keyPoints:
        - label: Cooling magma makes igneous rock
          wordings:
            - igneous rock crystallises from magma or lava
            - melted rock cools and goes hard
            - granite and basalt come from molten rock
            - lava from a volcano sets solid
            - granite is an igneous rock
          followUpQuestion: How does granite form?
        - label: Eroded grains build sedimentary rock
          wordings:
            - weathered sediment is deposited compacted and cemented
            - wind and rain wear rock into little bits
            - sand and mud pile up in layers and get pressed together
            - that makes sedimentary rock like sandstone
            - fossils are mostly found in sedimentary rock made of squashed sand
          followUpQuestion: How does sand become stone?
        - label: Heat and pressure make metamorphic rock
          wordings:
            - heat and pressure recrystallise rock into metamorphic rock
            - it gets buried squeezed and baked
            - limestone turns into marble deep underground
            - it changes without actually melting
          followUpQuestion: How does marble form?
        - label: Any type can become any other, slowly
          wordings:
            - uplift and melting recycle rock over geological time
            - any kind can turn into any other kind
            - it melts back into magma and starts again
            - it goes round and round over millions of years
          followUpQuestion: What makes it a cycle?
      misconceptions:
        - wordings:
            - the cycle always follows one fixed order
            - every rock must pass through all three stages
            - it only goes in one direction
            - rocks always go through the stages in the same order
          correction: Any rock type can become any other, by many routes.
        - wordings:
            - metamorphic rock forms by melting
            - marble is rock that melted and cooled
            - sedimentary rock comes from cooled lava
            - igneous rock is made of squashed sand
            - metamorphic rock is melted and then hardens again
          correction: Rock that melts and cools is igneous, while metamorphic rock changes as a solid.
        - wordings:
            - fossils are mostly found in igneous rock
            - granite is full of fossils
            - granite is a sedimentary rock
          correction: Granite is igneous, and fossils are found mainly in sedimentary rock.
        - wordings:
            - rocks never change
            - a rock stays the same type forever
            - the whole cycle takes a few years
          correction: Rocks do change from one type to another, usually over millions of years.
    searchPhrases: [types of rock, igneous sedimentary metamorphic, how are rocks formed, weathering and erosion, how is marble made, where does sand come from]
  - id: t136
    title: Plate tectonics
    category: science
    difficulty: 2
    prerequisiteIds: [t134]
    relatedIds: [t137, t138, t135]
    guideQuestions:
      - What are the plates, what do they rest on, and how fast do they go?
      - What keeps them moving?
      - In which three ways can their edges meet, and what does each produce?
      - What shows that the map once looked different?
    keywords:
      - {term: crust, weight: 2, aliases: [lithosphere, outer shell, outer layer]}
      - {term: mantle, weight: 3, aliases: [mantel, convection, asthenosphere]}
      - {term: centimetres, weight: 1, aliases: [fingernail, inch]}
      - {term: pull apart, weight: 2, aliases: [divergent, spread, ridge, move apart, rift]}
      - {term: collide, weight: 3, aliases: [convergent, subduction, crash, push together, collision]}
      - {term: mountain, weight: 2, aliases: [Himalayas, volcano]}
      - {term: earthquake, weight: 2, aliases: [slide past, transform, quake, fault]}
      - {term: Pangaea, weight: 2, aliases: [Pangea, supercontinent, jigsaw, continental drift, fossil]}
    referenceSummary: >-
      Plate tectonics is the theory that the Earth's rigid shell, the crust and the rock just beneath, is broken into moving pieces. They ride on the hot, creeping mantle at a few centimetres a year, driven by escaping heat and the pull of old, cold plate sinking. The action is at the edges. Where plates pull apart, magma rises to make new sea floor. Where they collide, one dives under and feeds volcanoes, or both crumple into a mountain range like the Himalayas. Where they slide past each other, as in California, a sudden slip causes an earthquake. The evidence includes matching coastlines, fossils and magnetic stripes on the seabed, which show that today's continents were once joined as Pangaea.
    rubric:
      keyPoints:
        - label: The Earth's shell is broken into moving plates
          wordings:
            - the lithosphere is divided into plates moving a few centimetres a year
            - the crust is cracked into giant pieces
            - they creep about as fast as fingernails grow
            - huge slabs carry the continents and oceans
          followUpQuestion: What is a plate?
        - label: Inner heat and sinking slabs drive them
          wordings:
            - mantle convection and slab pull drive plate motion
            - hot rock rises and cooler rock sinks underneath
            - the heavy edge sinks and drags the rest along
            - heat from inside the Earth keeps them going
          followUpQuestion: Why do the plates move?
        - label: Their edges make mountains, volcanoes and quakes
          wordings:
            - boundaries are divergent convergent or transform
            - they crash together and push up mountains like the Himalayas
            - where they pull apart new sea floor forms
            - they grind past or dive under causing earthquakes and volcanoes
            - the Himalayas formed as plates collided and new sea floor forms where plates pull apart
          followUpQuestion: What happens where plates meet?
        - label: Coasts, fossils and the seabed show past movement
          wordings:
            - matching fossils and magnetic striping support continental drift
            - Africa and South America fit like a jigsaw
            - all the land was once joined as Pangaea
            - the same rocks turn up on both sides of the ocean
          followUpQuestion: How do we know that continents have moved?
      misconceptions:
        - wordings:
            - plates float on liquid magma
            - they sail on an ocean of molten rock
            - the continents float on water
            - the plates drift on a sea of lava
            - the plates are floating on molten magma
          correction: Plates ride on solid mantle rock that deforms very slowly.
        - wordings:
            - each continent is exactly one plate
            - plates end at the coastline
            - only the land moves and the sea floor stays still
            - each plate is just one continent
          correction: Most plates include both continent and ocean floor.
        - wordings:
            - plates move metres every year
            - the plates move miles a year
            - the continents have stopped moving
          correction: Plates are still moving, at a few centimetres a year.
        - wordings:
            - the Himalayas formed as plates pulled apart
            - new sea floor forms where plates collide
            - plates pulling apart cause subduction
          correction: Collisions cause subduction and ranges like the Himalayas, while spreading makes new sea floor.
    searchPhrases: [continental drift, Pangaea, how do mountains form, tectonic plates, plate boundaries, Alfred Wegener]
  - id: t137
    title: Why earthquakes happen
    category: science
    difficulty: 2
    prerequisiteIds: [t136]
    relatedIds: [t138, t134, t094]
    guideQuestions:
      - What is moving beneath us, and along what do quakes occur?
      - Why is the movement sudden rather than smooth?
      - How does the shaking travel, and what is the spot above its source called?
      - How is its size given, and what can follow one at sea?
    keywords:
      - {term: plate, weight: 3, aliases: [tectonic, tectonics]}
      - {term: fault, weight: 3, aliases: [crack, boundary, fracture]}
      - {term: friction, weight: 2, aliases: [stuck, stick, lock, snag]}
      - {term: stress, weight: 3, aliases: [strain, pressure, tension, builds up]}
      - {term: slip, weight: 2, aliases: [snap, release, rupture, gives way]}
      - {term: seismic waves, weight: 2, aliases: [wave, vibration, shockwave, seismic]}
      - {term: epicentre, weight: 1, aliases: [epicenter, epi centre, focus]}
      - {term: magnitude, weight: 2, aliases: [Richter, seismometer, seismograph]}
      - {term: tsunami, weight: 1, aliases: [sunami, aftershock]}
    referenceSummary: >-
      An earthquake is the sudden release of energy stored in rock. The Earth's plates are always creeping, but along a fault, a crack where two blocks meet, friction locks them together. Stress builds for decades or centuries, bending the rock like a ruler, until the sides suddenly slip. The energy races outwards as seismic waves, which shake the ground, usually hardest near the epicentre, the spot above where the break began. Size is given as magnitude, and each step up means about thirty-two times more energy. If the seabed jumps, it can launch a tsunami, as happened off Japan in 2011. We know where earthquakes are likely, mostly at plate edges, but can't predict when, so strong buildings are our best defence.
    rubric:
      keyPoints:
        - label: Moving plates meet at faults
          wordings:
            - most earthquakes occur on faults at plate boundaries
            - tectonic plates grind against each other
            - they happen along cracks like the San Andreas
            - big pieces of crust are always trying to move
          followUpQuestion: Where do earthquakes happen?
        - label: Stress builds until the rock slips
          wordings:
            - friction locks the fault until accumulated strain causes rupture
            - the edges get stuck and pressure builds up
            - suddenly it gives way and jerks forward
            - it is like bending a stick until it snaps
          followUpQuestion: Why is the movement so sudden?
        - label: The energy spreads as seismic waves
          wordings:
            - energy radiates from the focus as seismic waves
            - vibrations ripple out and shake the ground
            - the shaking is usually worst near the epicentre
            - the waves can topple buildings far away
            - the focus is deep underground where the rock breaks and the epicentre is on the surface
          followUpQuestion: How does the shaking reach distant places?
        - label: Magnitude gives the size, and big ones bring further hazards
          wordings:
            - magnitude is a logarithmic measure of the energy released
            - each step on the scale is about thirty times more energy
            - seismometers record how big it was
            - a big one under the sea can set off a tsunami
          followUpQuestion: How much bigger is a magnitude 7 than a 6?
      misconceptions:
        - wordings:
            - scientists can predict the exact day
            - animals reliably warn of earthquakes
            - hot weather causes earthquakes
            - we can tell exactly when one is coming
            - scientists can now forecast exactly when it will strike
          correction: No method predicts when a quake will strike, and weather is no guide.
        - wordings:
            - magnitude eight is twice as strong as four
            - the scale is linear
            - a seven is only slightly bigger than a six
            - each step on the scale is just a little stronger
          correction: Each step of magnitude releases about 32 times more energy.
        - wordings:
            - the epicentre is deep underground
            - the focus is on the surface
            - the epicentre is where the rock breaks below ground
          correction: The break begins at the focus, and the epicentre is the point on the surface above it.
        - wordings:
            - small quakes prevent big ones
            - little tremors release all the stress
            - minor quakes make a fault safe
          correction: Small quakes release far too little energy to prevent a large one.
    searchPhrases: [what causes earthquakes, Richter scale, fault lines, what causes a tsunami, San Andreas fault, seismology]
  - id: t138
    title: How volcanoes work
    category: science
    difficulty: 2
    prerequisiteIds: [t136]
    relatedIds: [t135, t137, t052]
    guideQuestions:
      - What feeds a volcano, and why does it come upwards?
      - Where in the world do they form, and why is Hawaii unusual?
      - What sets one off, and what comes out?
      - Why do some ooze while others blow apart?
    keywords:
      - {term: magma, weight: 3, aliases: [molten rock, melted rock]}
      - {term: chamber, weight: 1, aliases: [reservoir, vent]}
      - {term: plate, weight: 2, aliases: [tectonic, subduction, Ring of Fire]}
      - {term: hotspot, weight: 1, aliases: [hot spot, plume]}
      - {term: gas, weight: 3, aliases: [bubble, steam, fizzy]}
      - {term: pressure, weight: 2, aliases: [pressurised, builds up]}
      - {term: erupt, weight: 2, aliases: [eruption, burst]}
      - {term: lava, weight: 2, aliases: [ash, larva, pyroclastic]}
      - {term: sticky, weight: 2, aliases: [viscous, viscosity, thick, runny]}
    referenceSummary: >-
      A volcano is an opening where molten rock reaches the surface. That rock, called magma, forms where part of the mantle melts, usually where one plate dives under another or two pull apart, or over a hotspot like Hawaii. Being lighter than its surroundings, it rises and collects in a chamber. It holds dissolved gas, which forms bubbles as it nears the surface, so pressure grows until it erupts, like a shaken fizzy drink. Once outside, it is called lava. The style depends on how sticky the magma is. Runny magma lets gas escape and flows gently, building broad mountains. Thick magma traps it and explodes into ash and scorching avalanches, like those that buried Pompeii. Layer by layer, eruptions build the cone.
    rubric:
      keyPoints:
        - label: Buoyant magma rises and collects
          wordings:
            - partial melting produces buoyant magma that collects in a chamber
            - melted rock is lighter so it pushes upwards
            - magma pools underground beneath the mountain
            - hot molten rock works its way up through cracks
            - it is called magma underground and it becomes lava once it erupts above ground
          followUpQuestion: Why does magma rise?
        - label: They form at plate edges and hotspots
          wordings:
            - volcanism occurs at subduction zones rifts and hotspots
            - most are where tectonic plates meet like the Ring of Fire
            - one plate sinks under another and rock melts
            - Hawaii sits over a hot plume in mid plate
          followUpQuestion: Why are volcanoes found where they are?
        - label: Expanding gas drives the eruption
          wordings:
            - dissolved gases expand and pressurise the magma
            - pressure builds until it bursts out as lava and ash
            - it is like opening a shaken bottle of fizzy drink
            - bubbles force it up and out of the vent
          followUpQuestion: What forces the magma out?
        - label: Sticky magma explodes, and runny magma flows
          wordings:
            - viscosity and gas content determine explosivity
            - thick magma traps the gas and blows up
            - runny lava just oozes out gently
            - sticky stuff with lots of silica makes violent blasts
          followUpQuestion: Why are some eruptions so violent?
      misconceptions:
        - wordings:
            - lava comes from the Earth's core
            - volcanoes are pipes down to the centre of the Earth
            - they tap a global ocean of magma
            - magma comes up from the core
            - the magma rises all the way from the molten core
          correction: Magma forms in pockets in the upper mantle and crust, far above the core.
        - wordings:
            - all volcanoes explode violently
            - runny lava makes the biggest explosions
            - lava flows are the main killer
            - every eruption is a huge explosion
          correction: Many eruptions are gentle, and the deadliest involve sticky magma, hot ash flows and mudflows.
        - wordings:
            - it is called lava underground
            - it becomes magma once it erupts
            - magma is the name above ground
          correction: Molten rock is called magma underground and lava once it reaches the surface.
        - wordings:
            - volcanoes only form at plate edges
            - Hawaii sits on a plate boundary
            - volcanoes never form in the middle of a plate
          correction: Most volcanoes lie at plate edges, but some, like those of Hawaii, form over hotspots.
    searchPhrases: [why do volcanoes erupt, magma and lava, Ring of Fire, Vesuvius and Pompeii, supervolcanoes, types of volcano]
  - id: t139
    title: Ice ages
    category: science
    difficulty: 3
    prerequisiteIds: [t107, t129]
    relatedIds: [t133, t055, t131]
    guideQuestions:
      - What did the land and coasts look like at the last peak, and when was it?
      - Which slow astronomical changes set the rhythm?
      - Which season matters most, and what magnifies the small nudge?
      - What evidence was left behind?
    keywords:
      - {term: glacier, weight: 3, aliases: [ice sheet, glacial, ice cap]}
      - {term: sea level, weight: 2, aliases: [land bridge, seas were lower, oceans dropped]}
      - {term: thousand years, weight: 1, aliases: [20000, 100000, thousands of years]}
      - {term: orbit, weight: 3, aliases: [Milankovitch, orbital, path around the Sun]}
      - {term: tilt, weight: 2, aliases: [wobble, axis, precession]}
      - {term: summer, weight: 2, aliases: [snow survives, summertime]}
      - {term: reflect, weight: 2, aliases: [albedo, feedback]}
      - {term: carbon dioxide, weight: 2, aliases: [CO2, greenhouse, carbon]}
      - {term: ice core, weight: 1, aliases: [valley, boulder, moraine, scratch, sediment]}
    referenceSummary: >-
      An ice age is a long cold spell in which glaciers spread over continents. At the last peak, about twenty thousand years ago, ice buried Canada and northern Europe, and sea level was some 120 metres lower. The advances and retreats are paced by Milankovitch cycles, slow changes in the Earth's orbit, tilt and wobble. When they make the northern summer cool, winter snow survives and piles up. Feedbacks then magnify the nudge. Bright ice reflects more sunlight, and the oceans take up carbon dioxide, cooling the world further. We can read this history in carved valleys, stranded boulders and the ancient air trapped in an ice core. Today we live in a warm interval, which began nearly twelve thousand years ago.
    rubric:
      keyPoints:
        - label: Ice sheets spread and the seas fell
          wordings:
            - at the last glacial maximum 20000 years ago ice sheets covered northern continents
            - glaciers buried Canada and much of Europe
            - so much water froze that the sea dropped
            - you could walk across land bridges
            - sea levels fell during the ice age and rose when it ended
          followUpQuestion: What was the world like at the last peak?
        - label: Orbital cycles set the timing
          wordings:
            - Milankovitch cycles alter summer sunlight at high latitudes
            - the Earth's orbit tilt and wobble slowly change
            - cool summers let snow survive and pile up
            - it comes and goes about every hundred thousand years
          followUpQuestion: What makes the ice come and go?
        - label: Reflection and carbon dioxide magnify the change
          wordings:
            - albedo and carbon dioxide feedbacks amplify the cooling
            - more ice bounces more sunlight away
            - the oceans soak up CO2 so it gets colder still
            - a small nudge snowballs
          followUpQuestion: How does a small nudge cause so much cooling?
        - label: Landscapes and ice cores record it
          wordings:
            - evidence comes from moraines ocean sediments and ice cores
            - glaciers carved valleys and dumped boulders
            - air bubbles in old ice show the past climate
            - you can still see scratches on the rocks
          followUpQuestion: How do we know that ice ages happened?
      misconceptions:
        - wordings:
            - the whole planet was covered in ice in the last ice age
            - everything froze even the tropics
            - the ice age killed the dinosaurs
            - the entire Earth froze over
            - ice covered the entire globe
          correction: Ice covered about a quarter of the land, tens of millions of years after the dinosaurs died.
        - wordings:
            - there was only one ice age
            - ice ages happen because the Sun burns less brightly
            - the ice arrived suddenly within a few years
            - there has been a single ice age in all of history
          correction: Ice has advanced many times, over millennia, paced by changes in the Earth's orbit.
        - wordings:
            - sea levels rose during the ice age
            - the seas were higher when the ice spread
            - more ice meant higher oceans
            - the sea level was higher back then
          correction: Ice sheets locked up water, so the sea was about 120 metres lower.
        - wordings:
            - the ice age ended millions of years ago
            - humans never lived through an ice age
            - dinosaurs lived in the last ice age
          correction: The last glacial period ended about twelve thousand years ago, and people lived through it.
    searchPhrases: [what caused the ice age, Milankovitch cycles, glaciers, last glacial period, when mammoths lived, will there be another ice age]
  - id: t140
    title: How we know the age of the Earth
    category: science
    difficulty: 3
    prerequisiteIds: [t135, t099]
    relatedIds: [t099, t051, t115]
    guideQuestions:
      - How old is it, and what first hinted at a vast span?
      - Which natural clock ticks inside rocks, and why is it reliable?
      - What do scientists measure, and in which mineral?
      - Why can't our own rocks give the full answer, and what does?
    keywords:
      - {term: billion, weight: 3, aliases: [4.5, 4.54, 4.6]}
      - {term: layers, weight: 1, aliases: [strata, sediment, erosion]}
      - {term: radioactive, weight: 3, aliases: [radiometric, radioactivity, isotope]}
      - {term: decay, weight: 2, aliases: [breaks down, turns into]}
      - {term: half-life, weight: 2, aliases: [half lives, steady rate, constant rate, known rate, fixed rate]}
      - {term: uranium, weight: 2, aliases: [potassium, argon]}
      - {term: zircon, weight: 1, aliases: [crystal, zirconium]}
      - {term: ratio, weight: 1, aliases: [proportion, compare, how much lead]}
      - {term: meteorite, weight: 3, aliases: [meteor, space rock, asteroid, moon rock]}
    referenceSummary: >-
      The Earth is about four and a half billion years old. Thick layers of slowly deposited rock first hinted at a vast age, but the number comes from radioactive atoms, which decay at a steady rate. Uranium, for example, turns into lead, and its commonest form has a half-life of four and a half billion years. A zircon crystal takes in uranium but shuts out lead as it forms, so the ratio of the two reveals its age. The oldest reach 4.4 billion years. Because the Earth keeps recycling its rocks, the very first are gone. So scientists date a meteorite, left over from the birth of the solar system, as Clair Patterson did in the 1950s. Several independent clocks agree.
    rubric:
      keyPoints:
        - label: The Earth is about 4.5 billion years old
          wordings:
            - the accepted age is 4.54 billion years
            - it is about four and a half billion years old
            - the planet formed roughly 4.6 billion years ago
            - rock layers hinted at deep time and the answer is billions of years
          followUpQuestion: How old is the Earth?
        - label: Radioactive decay is a steady clock
          wordings:
            - radioactive isotopes decay with a constant half-life
            - uranium turns into lead at a known rate
            - unstable atoms break down like a ticking clock
            - heat and pressure do not change the pace
          followUpQuestion: What serves as the clock?
        - label: The ratio of parent to product gives the age
          wordings:
            - the parent to daughter ratio in zircon gives the time since crystallisation
            - you compare how much uranium and lead is in a crystal
            - more lead means an older rock
            - measure what is left and work backwards
            - uranium decays into lead so less uranium relative to lead means an older rock
          followUpQuestion: How do you read that clock?
        - label: Meteorites date the planet's birth
          wordings:
            - meteorites formed with the solar system and preserve its age
            - the first rocks here were recycled so we use space rocks
            - Patterson dated a meteorite
            - Moon rocks and meteorites give matching answers
          followUpQuestion: Why do scientists use rocks from space?
      misconceptions:
        - wordings:
            - carbon dating gives the age of the Earth
            - they carbon date the rocks
            - carbon 14 measures billions of years
            - we know it from carbon dating
            - scientists use radiocarbon dating on the oldest rocks
            - we measure the carbon 14 in rocks
          correction: Carbon dating reaches back only about 50,000 years, so rocks need slower clocks such as uranium.
        - wordings:
            - the Earth is only a few thousand years old
            - the Earth is 4.5 million years old
            - the Earth is as old as the universe
            - the Earth is about four and a half million years old
          correction: The Earth is about 4.5 billion years old, a third of the age of the universe.
        - wordings:
            - lead decays into uranium
            - more uranium means an older rock
            - after two half lives all the uranium is gone
          correction: Uranium decays into lead, halving with each half-life, so older crystals hold a larger share of lead.
        - wordings:
            - we get the age by counting rock layers
            - fossils give the age of the planet
            - tree rings tell us the Earth's age
          correction: The figure comes from radioactive dating, above all of meteorites.
    searchPhrases: [how old is the Earth, radiometric dating, how do we date rocks, deep time, uranium-lead dating, geological time]
