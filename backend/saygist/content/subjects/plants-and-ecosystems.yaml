id: plants-and-ecosystems
title: Plants and ecosystems
searchPhrases: [ecology, botany, how nature works, plant biology, environmental science, wildlife and conservation, the natural world, science of gardening, how plants grow]
topics:
  - id: t057
    title: Photosynthesis
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t058, t047, t063]
    guideQuestions:
      - What powers the process, and what in a leaf captures it?
      - Which two raw materials go in, and where does each come from?
      - What does the plant make for itself, and what does it give off?
      - Why do animals depend on it?
    keywords:
      - {term: sunlight, weight: 3, aliases: [sun, light, solar, sunshine]}
      - {term: chlorophyll, weight: 2, aliases: [chloroplast, pigment, green]}
      - {term: carbon dioxide, weight: 3, aliases: [CO2, C O 2]}
      - {term: water, weight: 3, aliases: [H2O]}
      - {term: glucose, weight: 3, aliases: [sugar, starch, carbohydrate]}
      - {term: oxygen, weight: 3, aliases: [O2]}
      - {term: energy, weight: 2, aliases: [fuel, food]}
    referenceSummary: >-
      Photosynthesis is how plants, algae and some bacteria make their own food from sunlight. Inside a leaf, a green pigment called chlorophyll captures the light's energy. The plant uses it to split water, drawn up from the roots, and to combine the hydrogen with carbon dioxide, taken from the air through tiny pores. The result is glucose, a sugar that stores the energy, while oxygen is released as a by-product. The plant burns some of the sugar and builds itself from the rest, so most of a tree's dry weight comes from air rather than soil. This matters to us because nearly everything we eat traces back to that sugar, and the oxygen we breathe was made the same way.
    rubric:
      keyPoints:
        - label: Chlorophyll captures sunlight
          wordings:
            - chlorophyll in chloroplasts absorbs light energy
            - the green stuff in leaves catches the sun
            - plants use sunlight to make their own food
            - leaves work like solar panels
          followUpQuestion: Where does the energy come from, and what catches it?
        - label: Water and carbon dioxide go in
          wordings:
            - the reactants are carbon dioxide and water
            - the plant takes CO2 from the air
            - roots pull up water and leaves take in gas
            - it combines water with the gas we breathe out
            - plants take in carbon dioxide to make their food
          followUpQuestion: What raw materials does the plant need?
        - label: Sugar is made and oxygen released
          wordings:
            - the products are glucose and oxygen
            - it makes sugar to use for energy and growth
            - oxygen is given off as waste
            - light energy ends up stored as starch
          followUpQuestion: What comes out of the process?
        - label: Nearly all life depends on it
          wordings:
            - it underpins food chains and atmospheric oxygen
            - it gives us the air we breathe
            - everything we eat goes back to plants
            - without it animals would starve
          followUpQuestion: Why does it matter to you?
      misconceptions:
        - wordings: [plants get their food from the soil, a tree's mass comes from the ground, roots suck up ready-made food, plants suck their food out of the ground, most of a plant's bulk is taken from the soil]
          correction: Plants make their own food, and most of their dry mass comes from carbon dioxide.
        - wordings: [photosynthesis uses up oxygen, photosynthesis releases carbon dioxide, plants turn oxygen into carbon dioxide to make sugar, plants take in oxygen to make their food, plants breathe in oxygen and give out carbon dioxide to make food]
          correction: Photosynthesis takes in carbon dioxide and releases oxygen.
        - wordings: [chlorophyll absorbs mostly green light, leaves are green because they soak up green, plants only use green light]
          correction: Chlorophyll absorbs mainly red and blue light, leaving more green to reach your eyes.
        - wordings: [photosynthesis happens at night, photosynthesis happens in the roots, photosynthesis happens in the mitochondria]
          correction: Photosynthesis needs light and takes place in chloroplasts, mainly in the leaves.
    searchPhrases: [how plants make food, why are leaves green, chlorophyll, how trees make oxygen, why plants need sunlight, chloroplasts]
  - id: t058
    title: Food chains
    category: science
    difficulty: 1
    prerequisiteIds: [t057]
    relatedIds: [t061, t063, t062]
    guideQuestions:
      - What flows along a food chain, and where does it first come from?
      - What are the roles at each step called?
      - Why are there so few animals at the top?
      - What happens to things that die?
      - Why is real nature more tangled than a single line?
    keywords:
      - {term: energy, weight: 3, aliases: [calorie]}
      - {term: sun, weight: 2, aliases: [sunlight, photosynthesis, solar]}
      - {term: producer, weight: 3, aliases: [plant, grass, algae]}
      - {term: consumer, weight: 2, aliases: [herbivore, rabbit, prey, grazer]}
      - {term: predator, weight: 3, aliases: [carnivore, meat eater, fox, hunter]}
      - {term: ten per cent, weight: 2, aliases: [10 percent, tenth, energy is lost, heat, pyramid]}
      - {term: decomposer, weight: 2, aliases: [fungi, bacteria, decompose, rot]}
      - {term: web, weight: 2, aliases: [network, interconnected]}
    referenceSummary: >-
      A food chain shows who eats whom, and so how energy moves through nature. It nearly always starts with the sun. A producer, such as grass, captures sunlight to make food. A consumer, such as a rabbit, eats the grass, and a predator, such as a fox, eats the rabbit. At each step, only about ten per cent of the energy is passed on, because the rest is used for living or lost as heat and waste. That is why chains are short and top predators are rare. When anything dies, decomposers like fungi return its nutrients to the soil. Since most animals eat several things, the chains join into a web, so removing one species can affect many others.
    rubric:
      keyPoints:
        - label: Producers capture the sun's energy
          wordings:
            - producers convert solar energy by photosynthesis
            - it starts with plants making food from sunlight
            - grass or algae are at the bottom
            - all the energy comes from the sun
            - plants are the producers and animals are the consumers
          followUpQuestion: Where does a food chain begin?
        - label: Consumers pass it on by eating
          wordings:
            - energy transfers to primary and secondary consumers
            - a rabbit eats the grass and a fox eats the rabbit
            - herbivores eat plants and predators eat them
            - it shows who eats whom
          followUpQuestion: How does energy reach a fox?
        - label: Most energy is lost at each step
          wordings:
            - only about ten percent transfers between trophic levels
            - most of it is used up or lost as heat
            - there is less to go round so top predators are rare
            - it narrows like a pyramid
            - ninety percent of the energy is lost and ten percent is passed on
            - the animal at the top gets the least energy
          followUpQuestion: Why are there more rabbits than foxes?
        - label: Decomposers recycle the nutrients
          wordings:
            - decomposers return nutrients from dead matter to the soil
            - fungi and bacteria break down dead things
            - bodies rot and feed the plants again
            - worms recycle what is left
          followUpQuestion: What happens when the fox dies?
        - label: Chains link into webs
          wordings:
            - interconnected chains form a food web
            - most animals eat more than one thing
            - take out one species and the others are affected
            - everything is linked in a network
          followUpQuestion: What happens if one link disappears?
      misconceptions:
        - wordings: [energy is recycled back to plants, energy goes round in a circle, decomposers return the energy to the start, the energy gets recycled round and round]
          correction: Nutrients are recycled, but energy flows one way and leaves as heat.
        - wordings: [top predators get the most energy, energy builds up along the chain, all the energy is passed on, ninety percent of the energy is passed on, the animal at the top gets the most energy, each level up has more energy than the one below]
          correction: Only about a tenth passes to each next level, so the top has the least.
        - wordings: [losing a predator affects nothing else, removing one species only affects its neighbour, prey are always better off without predators]
          correction: Changes ripple through the whole web, as when unchecked grazers strip their own food.
        - wordings: [animals are the producers, plants are the consumers, herbivores are producers]
          correction: Producers such as plants make their own food, and animals are consumers.
    searchPhrases: [food webs, who eats whom, predators and prey, trophic levels, producers and consumers, energy pyramid, how ecosystems work]
  - id: t059
    title: Pollination and why bees matter
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t061, t060, t058]
    guideQuestions:
      - What has to move, and between which parts of a plant?
      - Why does a bee visit, and how does it help by accident?
      - What does the plant make afterwards, and why does that matter to us?
      - Who or what else does the job, and what threatens bees?
    keywords:
      - {term: pollen, weight: 3, aliases: [yellow dust, powder]}
      - {term: flower, weight: 3, aliases: [blossom, petal, bloom]}
      - {term: stigma, weight: 1, aliases: [anther, stamen, female part, male part]}
      - {term: nectar, weight: 3, aliases: [sugary, sweet liquid]}
      - {term: seed, weight: 3, aliases: [fertilise, reproduce, fertilisation]}
      - {term: crop, weight: 2, aliases: [fruit, apple, almond, food supply]}
      - {term: wind, weight: 1, aliases: [butterfly, bat, moth, bird]}
      - {term: pesticide, weight: 2, aliases: [habitat, insecticide, mite, climate change]}
    referenceSummary: >-
      Pollination is how flowering plants reproduce. Pollen must travel from the male part of a flower to the female part, the stigma, often on another plant. Since plants cannot move, many pay for delivery with sweet nectar. A bee comes to feed, gets dusted with pollen and carries it to the next flower. Once fertilised, the flower makes seeds, often inside a fruit. Butterflies, bats and the wind do this job too, but bees are especially good at it. About three quarters of our leading crop types benefit from animal pollinators, including apples and almonds, as do most wild flowers. Many bees are declining because of habitat loss, pesticides and disease. Losing them would make our diets poorer and weaken whole ecosystems.
    rubric:
      keyPoints:
        - label: Pollen must move so that seeds can form
          wordings:
            - pollen is transferred from anther to stigma for fertilisation
            - pollen has to get from the male part to the female part
            - it is how flowers reproduce and make seeds
            - once the pollen arrives the plant can grow fruit
          followUpQuestion: What does pollination achieve for a plant?
        - label: Bees carry it while feeding
          wordings:
            - foraging bees transfer pollen in exchange for nectar
            - pollen sticks to the bee and rubs off on the next flower
            - flowers lure insects with colour and a sugary drink
            - the bee gets food and the plant gets a delivery
          followUpQuestion: What does each side get from the visit?
        - label: Crops and wild plants depend on pollinators
          wordings:
            - about three quarters of crop types benefit from animal pollination
            - without bees we would have far less fruit and nuts
            - apples and almonds rely on them
            - wild plants and the animals that eat them need bees too
          followUpQuestion: What would change on your plate without them?
        - label: Many bees are under threat
          wordings:
            - habitat loss pesticides and disease drive pollinator decline
            - sprays and fewer wild flowers are killing bees
            - their numbers are falling because of mites and climate change
            - planting flowers and using fewer chemicals helps them
          followUpQuestion: Why are bees in trouble?
      misconceptions:
        - wordings: [all our food depends on bees, humans would die in four years without bees, no crops could grow without bees, without bees we would all starve, every crop we eat needs bees]
          correction: Staples such as wheat, rice and maize need no bees, although many fruits and nuts do.
        - wordings: [bees pollinate on purpose, bees want to help the flowers, bees carry seeds between flowers, bees deliberately carry pollen to help the plant]
          correction: Bees are gathering food and move pollen, not seeds, by accident.
        - wordings: [honeybees are the only pollinators, all bees make honey, only bees can pollinate]
          correction: There are about 20,000 bee species, most of which make no honey, and many other animals pollinate too.
        - wordings: [pollen is the plant's seed, pollen and nectar are the same thing, honey is made from pollen]
          correction: Pollen carries a plant's male cells, while nectar is the sugary reward from which bees make honey.
    searchPhrases: [save the bees, how flowers reproduce, pollinators, why do plants have flowers, why are bees dying, how fruit forms]
  - id: t060
    title: What plants need from soil
    category: science
    difficulty: 2
    prerequisiteIds: [t057]
    relatedIds: [t063, t176, t125]
    guideQuestions:
      - Which part of a plant works underground, and what does it take up?
      - Which three elements are needed most, and what for?
      - Why can a plant drown in its pot?
      - What lives in soil, and how is its goodness topped up?
    keywords:
      - {term: root, weight: 3, aliases: [anchor]}
      - {term: water, weight: 3, aliases: [moisture, moist]}
      - {term: nutrient, weight: 3, aliases: [mineral]}
      - {term: nitrogen, weight: 3, aliases: [nitrate, NPK]}
      - {term: phosphorus, weight: 2, aliases: [potassium, phosphate, potash]}
      - {term: oxygen, weight: 2, aliases: [air, drainage, breathe, waterlogged]}
      - {term: fungi, weight: 2, aliases: [bacteria, microbe, worm, fungus]}
      - {term: compost, weight: 2, aliases: [fertiliser, manure, organic matter, humus]}
    referenceSummary: >-
      Plants make their own food from light, but they rely on soil for almost everything else. It anchors the roots and holds the water they drink. Dissolved in that water are mineral nutrients. The big three are nitrogen for leafy growth, phosphorus for roots and energy transfer, and potassium for water control and general health. A plant short of nitrogen, for example, turns yellow. Roots also need oxygen from gaps in the soil, which is why overwatering can kill. Good soil is alive. Worms, bacteria and fungi break down dead matter and release its nutrients for reuse. Because every harvest carries some away, growers put them back with compost or fertiliser. So ideal soil is moist, airy and full of life.
    rubric:
      keyPoints:
        - label: Soil gives anchorage and water
          wordings:
            - soil anchors the plant and supplies water to the roots
            - it holds the plant upright
            - roots drink the moisture stored in the ground
            - the dirt acts like a sponge
          followUpQuestion: What are the most basic things soil provides?
        - label: Roots take up mineral nutrients
          wordings:
            - roots absorb nitrogen phosphorus and potassium as dissolved ions
            - nitrogen makes leaves green and helps them grow
            - they need minerals like the NPK on a fertiliser bag
            - without nutrients the plant goes yellow and stunted
          followUpQuestion: What do the letters NPK stand for?
        - label: Roots need air
          wordings:
            - roots require oxygen from pore spaces for respiration
            - too much water drowns the roots
            - soil has to drain so they can breathe
            - packed or soggy ground has no air gaps
            - roots need air and rot in waterlogged soil
          followUpQuestion: Why does overwatering kill plants?
        - label: Soil life and compost renew the supply
          wordings:
            - decomposers release nutrients from organic matter
            - worms and fungi turn dead leaves into goodness
            - compost or fertiliser puts back what crops take
            - bacteria on bean roots fix nitrogen
          followUpQuestion: Why doesn't a forest's soil run out?
      misconceptions:
        - wordings: [plants eat the soil, plants get their energy from soil, most of a plant's weight comes from dirt, the soil is the plant's food, plants feed on soil and that is where their mass comes from]
          correction: Soil supplies water and minerals, while energy comes from light and carbon from the air.
        - wordings: [more fertiliser is always better, you cannot overfeed a plant, the more water the better, the more fertiliser you add the better they grow]
          correction: Excess fertiliser harms roots and pollutes rivers, and excess water starves roots of oxygen.
        - wordings: [plants take nitrogen straight from the air, leaves absorb nitrogen gas, plants can use nitrogen gas directly]
          correction: Plants cannot use nitrogen gas until bacteria or industry convert it into compounds.
        - wordings: [roots do not need air, roots grow best in waterlogged soil, soil is just dead dirt]
          correction: Roots need oxygen from air gaps, and healthy soil is full of living things.
    searchPhrases: [soil health, how fertiliser works, NPK, why my houseplants die, composting, plant nutrients, gardening basics]
  - id: t061
    title: Why biodiversity matters
    category: science
    difficulty: 2
    prerequisiteIds: [t058]
    relatedIds: [t062, t059, t131]
    guideQuestions:
      - What does the word cover?
      - What does nature supply and do for people?
      - Why does a richly mixed community cope better with shocks?
      - What is driving the losses, and why can't they be undone?
    keywords:
      - {term: species, weight: 3, aliases: [variety, plants and animals, living things]}
      - {term: ecosystem, weight: 3, aliases: [food web, food chain, web of life]}
      - {term: genetic, weight: 1, aliases: [gene, DNA]}
      - {term: pollination, weight: 2, aliases: [pollinate, clean water, bee, clean air, soil]}
      - {term: medicine, weight: 2, aliases: [drug, food, crop]}
      - {term: resilience, weight: 2, aliases: [resilient, stable, bounce back, backup, recover]}
      - {term: habitat, weight: 2, aliases: [deforestation, pollution, climate change, overfishing]}
      - {term: extinction, weight: 2, aliases: [extinct, die out, gone forever]}
    referenceSummary: >-
      Biodiversity is the variety of life, including the number of species, the genetic differences within them and the range of ecosystems they form. It matters because we depend on it. Living things give us food and medicine, and provide pollination, clean water and fertile soil. Variety also brings resilience. If one species fails, another can fill its role, whereas uniformity is fragile. Ireland's potatoes were nearly all alike in the 1840s, for example, so one blight destroyed the crop. Today, habitat destruction, overharvesting, pollution, invasive species and climate change are driving extinction far above its natural rate. Many people also value wild creatures for their own sake. Since a lost species never returns, protecting variety is insurance for our future.
    rubric:
      keyPoints:
        - label: It is the variety of life at every level
          wordings:
            - biodiversity spans genetic species and ecosystem diversity
            - it means all the different kinds of living things
            - it is how many different plants and animals there are
            - it is the variety of life on Earth
          followUpQuestion: What exactly is biodiversity?
        - label: People depend on what it provides
          wordings:
            - ecosystem services include pollination water purification and soil formation
            - nature gives us food and clean water
            - lots of medicines come from wild plants
            - insects pollinate our crops for free
          followUpQuestion: What does it do for someone living in a city?
        - label: Variety makes ecosystems resilient
          wordings:
            - diverse ecosystems are more stable under disturbance
            - if one species fails another can take its place
            - when everything is the same one disease can wipe it out
            - everything is connected so losing pieces can make it collapse
            - more species make an ecosystem stronger
          followUpQuestion: Why is a single-crop field fragile?
        - label: Human activity is causing permanent losses
          wordings:
            - habitat loss and overexploitation are accelerating extinction
            - we are cutting down forests and species are dying out
            - pollution and climate change are wiping out wildlife
            - once something is extinct it is gone forever
          followUpQuestion: What is threatening it?
      misconceptions:
        - wordings: [it only means saving big rare animals, only cute animals matter, insects and microbes do not count, it is only about pandas and tigers]
          correction: Plants, insects, fungi and microbes do most of the work in ecosystems.
        - wordings: [today's extinction rate is natural, species are dying no faster than usual, humans have little to do with it]
          correction: Extinctions are running at least tens to hundreds of times the natural rate because of human activity.
        - wordings: [biodiversity just means lots of animals, a plantation is as good as a wild forest, it is the total number of individuals, biodiversity is simply how many animals there are]
          correction: Biodiversity is about variety, so a million identical trees have very little.
        - wordings: [losing species does not affect humans, we do not depend on nature, fewer species make an ecosystem stronger, losing a few species makes no difference to us]
          correction: People depend on ecosystems, and variety tends to make them more resilient.
    searchPhrases: [endangered species, conservation, sixth mass extinction, why protect wildlife, rainforest loss, ecosystem services, nature loss]
  - id: t062
    title: Coral reefs and ocean life
    category: science
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t063, t061, t131]
    guideQuestions:
      - What kind of creature is coral, and how does it build a reef?
      - Who lives inside it, and what do the two give each other?
      - Why do reefs matter to the sea and to people?
      - What happens when the sea's conditions change?
    keywords:
      - {term: polyp, weight: 3, aliases: [animal, colony]}
      - {term: skeleton, weight: 2, aliases: [limestone, calcium carbonate, calcium]}
      - {term: algae, weight: 3, aliases: [zooxanthellae, alga, symbiosis, symbiotic]}
      - {term: photosynthesis, weight: 2, aliases: [sunlight, sugar, sun]}
      - {term: species, weight: 2, aliases: [fish, habitat, nursery, biodiversity]}
      - {term: coast, weight: 1, aliases: [shore, storm, wave, tourism, coastline]}
      - {term: bleaching, weight: 3, aliases: [bleach, white]}
      - {term: warming, weight: 2, aliases: [warm, heat, temperature, climate change, hot]}
      - {term: acidification, weight: 1, aliases: [acidic, acid]}
    referenceSummary: >-
      A coral reef is built by tiny animals called polyps, relatives of jellyfish. Each lays down a limestone skeleton, and over thousands of years these pile up into a reef. Their secret is a partnership. Algae live inside them and share sugar from photosynthesis in return for shelter, which is why reefs grow in clear, shallow water. Reefs cover under one per cent of the sea floor yet support about a quarter of marine species. They also feed millions of people and shield the coast from storms. But the partnership is delicate. Ocean warming makes coral expel its algae and turn white, which is called bleaching, and if the heat lasts, it starves. Acidification also makes skeletons harder to build, so reefs' future depends on cutting emissions.
    rubric:
      keyPoints:
        - label: Tiny animals build the reef
          wordings:
            - colonies of polyps secrete calcium carbonate skeletons
            - coral is actually lots of little animals
            - their hard skeletons pile up over centuries
            - creatures related to jellyfish lay down limestone
          followUpQuestion: Is coral a rock, a plant or an animal?
        - label: Algae inside feed the coral
          wordings:
            - symbiotic zooxanthellae supply sugars by photosynthesis
            - algae live inside and make food from sunlight
            - the coral gives them a home and gets fed in return
            - it is a partnership that gives coral its colour
          followUpQuestion: Why do reefs need sunny water?
        - label: Reefs support sea life and people
          wordings:
            - reefs host about a quarter of marine species
            - they are the rainforests of the sea
            - fish shelter and breed there
            - they protect coasts from waves and provide food and jobs
          followUpQuestion: What would be lost with the reefs?
        - label: Heat bleaches them and acid weakens them
          wordings:
            - thermal stress causes bleaching and acidification slows calcification
            - when the water gets too warm they kick out the algae
            - the coral turns white and can starve
            - carbon dioxide makes the sea more acidic and harms their skeletons
            - bleaching is when algae move out
          followUpQuestion: What is coral bleaching?
      misconceptions:
        - wordings: [coral is a plant, coral is just a colourful rock, corals are a kind of seaweed, corals are underwater plants, corals are plants that grow on the seabed]
          correction: Corals are animals that host algae and build stony skeletons.
        - wordings: [bleached coral is already dead, bleached coral can never recover, white coral is always dead, once it bleaches it is dead for good]
          correction: Bleached coral is alive but starving, and can recover if the water cools soon enough.
        - wordings: [bleaching is caused by bleach in the water, acid burns the colour off, sunscreen is the main cause of bleaching, bleaching mostly happens because the water gets cold]
          correction: Mass bleaching is caused mainly by unusually warm water.
        - wordings: [the algae are parasites that harm the coral, coral gets nothing from its algae, bleaching is when algae invade the coral]
          correction: The algae feed the coral, and bleaching happens when it loses them.
    searchPhrases: [coral bleaching, Great Barrier Reef, marine biology, ocean acidification, is coral alive, marine ecosystems, life in the sea]
  - id: t063
    title: The carbon cycle
    category: science
    difficulty: 3
    prerequisiteIds: [t057]
    relatedIds: [t129, t131, t062]
    guideQuestions:
      - Where does carbon sit as a gas, and how do living things draw it down?
      - By which routes does it return from living and dead things?
      - Where is it held for centuries, or for millions of years?
      - How have people upset the balance, and with what result?
    keywords:
      - {term: atmosphere, weight: 3, aliases: [air, CO2, dioxide]}
      - {term: photosynthesis, weight: 3, aliases: [plant, tree, photosynthesise]}
      - {term: respiration, weight: 3, aliases: [breathe, exhale, respire]}
      - {term: decomposition, weight: 2, aliases: [decompose, decay, rot, decomposer]}
      - {term: ocean, weight: 2, aliases: [sea, seawater]}
      - {term: rock, weight: 1, aliases: [limestone, sediment, volcano]}
      - {term: fossil fuel, weight: 3, aliases: [coal, oil, petrol]}
      - {term: warming, weight: 2, aliases: [climate, greenhouse, warm]}
    referenceSummary: >-
      The carbon cycle is the movement of carbon between air, life, water and rock. Plants pull carbon dioxide from the atmosphere by photosynthesis, and animals get that carbon by eating them. Respiration and decomposition then return it to the air. The ocean also absorbs and releases huge amounts. Alongside this fast loop runs a slow one. A little carbon is buried and, over millions of years, becomes limestone or fossil fuel, with volcanoes gradually letting some out again. For thousands of years these flows roughly balanced. But by burning coal, oil and gas and clearing forests, we are releasing stored carbon far faster than it is locked away. Land and sea absorb only about half, so the rest builds up and causes global warming.
    rubric:
      keyPoints:
        - label: Plants take carbon from the air
          wordings:
            - photosynthesis fixes atmospheric carbon dioxide
            - trees suck in CO2 and build it into wood
            - plants grab it and animals get it by eating them
            - carbon goes from the air into leaves
          followUpQuestion: How does carbon enter living things?
        - label: Breathing and decay send it back
          wordings:
            - respiration and decomposition release carbon dioxide
            - animals breathe it back out
            - when things die and rot it returns to the air
            - microbes and fires let it out again
            - respiration releases carbon dioxide and photosynthesis removes carbon dioxide from the air
          followUpQuestion: How does it get back to the atmosphere?
        - label: Oceans and rocks store it for ages
          wordings:
            - oceans sediments and rocks are long-term reservoirs
            - the sea soaks up a lot of it
            - buried remains turn into coal and oil over millions of years
            - shells sink and become limestone
          followUpQuestion: Where is carbon locked away?
        - label: Burning fossil fuels upsets the balance
          wordings:
            - fossil fuel combustion adds carbon faster than sinks remove it
            - we dig up coal and oil and burn them
            - extra CO2 builds up and heats the planet
            - cutting forests and driving cars release what was stored
          followUpQuestion: What have humans changed?
      misconceptions:
        - wordings: [volcanoes emit more than humans, the extra carbon dioxide is mostly from volcanoes, human emissions are too small to matter, volcanoes put out far more carbon dioxide than people]
          correction: People emit roughly a hundred times more carbon dioxide than volcanoes do.
        - wordings: [burning creates new carbon, plants destroy the carbon, carbon disappears when it is used, trees make the carbon vanish, burning something destroys the carbon]
          correction: Carbon atoms are only moved between stores, not created or destroyed.
        - wordings: [our breathing causes global warming, people exhaling raises the CO2 level, breathing adds extra carbon to the cycle]
          correction: Breathing returns carbon that plants recently took from the air, so it adds none overall.
        - wordings: [photosynthesis releases carbon dioxide, respiration removes carbon dioxide from the air, plants never give off carbon dioxide, plants only absorb carbon and never release it]
          correction: Photosynthesis takes carbon dioxide in, and respiration, in plants too, releases it.
    searchPhrases: [carbon sinks, where does CO2 go, how trees store carbon, how fossil fuels formed, carbon sequestration, nutrient cycles]
