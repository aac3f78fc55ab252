id: ancient-world
title: The ancient world
searchPhrases: [ancient history, ancient civilisations, early civilisations, antiquity, world history from the beginning, how civilisation started, archaeology, early empires, history of humanity]
topics:
  - id: t176
    title: How farming began
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t177, t055, t178]
    guideQuestions:
      - How did people get their food before?
      - When and where did that first change?
      - What did people do to wild species over generations?
      - How did it change where and how people lived, for better and worse?
    keywords:
      - {term: hunter gatherer, weight: 3, aliases: [hunt, gather, forage, nomad, nomadic]}
      - {term: Fertile Crescent, weight: 2, aliases: [Middle East, Mesopotamia, Near East]}
      - {term: ice age, weight: 1, aliases: [Neolithic, 12000 years, 10000 years, climate]}
      - {term: domesticate, weight: 3, aliases: [domestication, tame, breed, select]}
      - {term: wheat, weight: 2, aliases: [crop, barley, grain, seed]}
      - {term: goat, weight: 2, aliases: [sheep, cattle, livestock, animal]}
      - {term: settle, weight: 3, aliases: [village, settlement, one place, town]}
      - {term: surplus, weight: 2, aliases: [extra food, spare food, population]}
      - {term: disease, weight: 1, aliases: [inequality, illness]}
    referenceSummary: >-
      For most of our history, humans were hunter gatherers who moved around to find food. Then,
      about twelve thousand years ago, as the last ice age ended, people in the Fertile Crescent
      began planting wild wheat and barley. By saving the best seeds and breeding the tamest sheep
      and goats, they slowly domesticated them. The same thing happened independently elsewhere,
      with rice in China and maize in Mexico. Fields need tending, so more people settled in
      villages. A surplus of grain fed larger populations, and freed some to become potters, priests
      or rulers. But there was a price: harder work, narrower diets, more disease and greater
      inequality. Even so, farming spread, and it made cities possible.
    rubric:
      keyPoints:
        - label: People first hunted and gathered
          wordings:
            - humans lived as mobile foragers
            - people hunted animals and picked wild plants
            - we were nomads following the food
            - everyone used to be a hunter gatherer
          followUpQuestion: How did people eat before farms?
        - label: Farming began about 12,000 years ago, in several places
          wordings:
            - agriculture arose in the Fertile Crescent after the last ice age
            - it started in the Middle East about twelve thousand years ago
            - roughly ten thousand years ago people began planting
            - China and the Americas invented it separately
          followUpQuestion: When and where did it start?
        - label: Plants and animals were domesticated
          wordings:
            - selective breeding domesticated cereals and livestock
            - they saved the best seeds and replanted them
            - people tamed goats and sheep
            - wild grasses slowly became wheat
            - the first farmers planted wild wheat and bred it
          followUpQuestion: How did wild species become farm species?
        - label: Surplus food supported settlements
          wordings:
            - surpluses allowed permanent settlement and specialisation
            - people stayed in one place and built villages
            - extra food meant the population grew
            - not everyone had to farm so some took other jobs
          followUpQuestion: What did spare food make possible?
        - label: It brought disease and inequality
          wordings:
            - early farmers suffered poorer health and social hierarchy
            - living close to animals spread illness
            - diets got worse and the work was harder
            - some people ended up owning more than others
          followUpQuestion: What were the drawbacks?
      misconceptions:
        - wordings:
            - farming was invented only once
            - all agriculture spread from a single place
            - one person discovered farming overnight
            - it was invented in one place and spread everywhere from there
          correction: Farming arose gradually and independently in several regions.
        - wordings:
            - farming immediately made people healthier
            - early farmers had an easier life
            - the first farmers ate better than hunters
            - farming meant less work and better health
            - farmers were taller and healthier than hunter gatherers
          correction: Skeletons show that early farmers were often shorter and less healthy than foragers.
        - wordings:
            - farming began in Europe
            - the Romans invented farming
            - farming started a million years ago
          correction: The earliest known farming began in the Fertile Crescent about twelve thousand years ago.
        - wordings:
            - wild crops were the same as today's
            - the first farmers planted modern wheat
            - farm animals were always tame
          correction: Generations of selective breeding turned wild plants and animals into domestic ones.
    searchPhrases: [Neolithic revolution, agricultural revolution, origins of agriculture, hunter gatherers, first farmers, Stone Age life]
  - id: t177
    title: Mesopotamia and the first cities
    category: history
    difficulty: 2
    prerequisiteIds: [t176]
    relatedIds: [t178, t236, t274]
    guideQuestions:
      - Where was Mesopotamia, and how did people grow so much food there?
      - Who built the first cities, and what stood at their centre?
      - How did they keep track of goods?
      - Who held power, and how were disputes decided?
    keywords:
      - {term: Tigris, weight: 3, aliases: [Euphrates, river, Iraq]}
      - {term: irrigation, weight: 2, aliases: [irrigate, canal, channel]}
      - {term: surplus, weight: 1, aliases: [extra food, spare food]}
      - {term: Sumer, weight: 2, aliases: [Sumerian, Uruk, Ur]}
      - {term: temple, weight: 2, aliases: [ziggurat, priest]}
      - {term: writing, weight: 3, aliases: [cuneiform, script, wrote]}
      - {term: clay, weight: 2, aliases: [tablet]}
      - {term: law, weight: 2, aliases: [Hammurabi, code]}
      - {term: king, weight: 1, aliases: [ruler]}
    referenceSummary: >-
      Mesopotamia is the land between the Tigris and Euphrates rivers, mostly in modern Iraq. The
      south was dry, but irrigation canals made it very fertile, and the surplus fed people who did
      not farm. By about 3200 BC, Uruk, in Sumer, held tens of thousands of people. Each city
      centred on a temple, later raised on a stepped tower called a ziggurat. Tracking all that
      grain and labour led to writing: cuneiform marks pressed into clay, used first for accounts
      and later for stories such as Gilgamesh. Kings ruled rival city states, and later Hammurabi of
      Babylon set out a famous collection of laws. We still use their counting in sixties whenever
      we tell the time.
    rubric:
      keyPoints:
        - label: Irrigation between two rivers gave a surplus
          wordings:
            - irrigation from the Tigris and Euphrates produced surpluses
            - it was the land between two rivers in Iraq
            - they dug canals to water the fields
            - fertile river land grew more food than they needed
          followUpQuestion: Why did cities appear there?
        - label: Sumerians built cities around temples
          wordings:
            - Sumerian city states such as Uruk centred on temples
            - places like Ur had a ziggurat in the middle
            - thousands lived together as priests traders and craftsmen
            - over five thousand years ago villages grew into cities in Sumer
          followUpQuestion: What was an early city like?
        - label: Writing began as record keeping
          wordings:
            - cuneiform developed for administrative accounts
            - they pressed wedge marks into clay tablets
            - writing was invented to keep track of grain
            - scribes recorded taxes and trade
          followUpQuestion: Why was writing invented?
        - label: Kings ruled with written laws
          wordings:
            - Hammurabi of Babylon issued a law code
            - kings had the rules carved in stone
            - punishments followed an eye for an eye
            - rulers wrote down laws to settle disputes
          followUpQuestion: How was order kept?
      misconceptions:
        - wordings:
            - Mesopotamia was on the Nile
            - Mesopotamia was in Egypt
            - they wrote hieroglyphs on papyrus
            - the cities grew up along the Nile
            - it was on the banks of the Nile
          correction: Mesopotamia lay on the Tigris and Euphrates, and its scribes wrote cuneiform on clay.
        - wordings:
            - writing was invented to tell stories
            - the first writing was poetry
            - writing began for literature
            - they invented writing to record poems and myths
          correction: The earliest tablets are mostly accounts of goods and workers.
        - wordings:
            - Mesopotamia was always one united country
            - it was a single empire from the start
            - one king always ruled it all
          correction: It was a region of rival city states and successive empires.
        - wordings:
            - the ziggurats were tombs
            - ziggurats were graves
            - a ziggurat was a burial place
          correction: A ziggurat was a stepped platform for a temple, not a tomb.
    searchPhrases: [Sumerians, Babylon, cradle of civilisation, who invented writing, Code of Hammurabi, cuneiform, ziggurats]
  - id: t178
    title: Ancient Egypt and the pyramids
    category: history
    difficulty: 1
    prerequisiteIds: [t176]
    relatedIds: [t179, t177, t180]
    guideQuestions:
      - What let a rich kingdom grow in the desert?
      - Who ruled, and how were they regarded?
      - What were the pyramids for, and which beliefs lay behind them?
      - Who built the largest, where, and how?
    keywords:
      - {term: Nile, weight: 3, aliases: [river]}
      - {term: flood, weight: 2, aliases: [fertile, silt]}
      - {term: pharaoh, weight: 3, aliases: [king, Khufu, farrow]}
      - {term: god, weight: 2, aliases: [divine]}
      - {term: tomb, weight: 3, aliases: [burial, bury, grave]}
      - {term: afterlife, weight: 2, aliases: [after life, after death, next life, next world]}
      - {term: mummy, weight: 2, aliases: [mummify, mummification, preserve, embalm]}
      - {term: worker, weight: 2, aliases: [labourer, ramp, sledge, sled]}
      - {term: Giza, weight: 1, aliases: [geezer]}
    referenceSummary: >-
      Ancient Egypt was a kingdom that lasted about three thousand years along the Nile. Every year
      the river's flood left fertile mud, producing enough grain to support a powerful state. At the
      top was the pharaoh, seen as a living link to the gods. Egyptians believed in an afterlife for
      which the body had to be preserved, so they made mummies and buried them with their
      possessions. The pyramids were royal tombs. The largest, at Giza, was built for Khufu about
      four and a half thousand years ago. Organised teams of Egyptian workers, paid in bread and
      beer, moved over two million blocks using boats, sledges and ramps. It remained the world's
      tallest building for nearly four thousand years.
    rubric:
      keyPoints:
        - label: The Nile made Egypt possible
          wordings:
            - annual Nile floods deposited fertile silt
            - the river watered their crops in the desert
            - every year the flood left rich mud
            - everything depended on the Nile
          followUpQuestion: How could a desert feed a kingdom?
        - label: Pharaohs ruled as divine kings
          wordings:
            - the pharaoh held absolute and sacred authority
            - their king was seen as a god
            - pharaohs were in charge of everything
            - the ruler linked the people with the gods
          followUpQuestion: How did Egyptians see their ruler?
        - label: Pyramids were tombs for the afterlife
          wordings:
            - pyramids were royal tombs intended to secure the afterlife
            - kings were mummified and buried inside
            - they preserved the body for the next world
            - they were giant graves filled with things for life after death
          followUpQuestion: What was a pyramid for?
        - label: Organised workers built them
          wordings:
            - a paid workforce built the Great Pyramid at Giza around 2560 BC
            - thousands of labourers dragged blocks up ramps
            - crews hauled stone on sledges and boats
            - the builders were Egyptians fed with bread and beer
          followUpQuestion: Who moved the stones, and how?
      misconceptions:
        - wordings:
            - slaves built the pyramids
            - Hebrew slaves were whipped into building them
            - they were made by slave labour
            - thousands of slaves dragged the stones
            - the work was done by thousands of Hebrew slaves
          correction: Excavated villages and records show that the builders were Egyptian work crews who received rations.
        - wordings:
            - aliens built the pyramids
            - humans couldn't have moved the stones
            - a lost advanced civilisation made them
          correction: Quarries, tools and work diaries show that Egyptians built them.
        - wordings:
            - Tutankhamun was buried in a pyramid
            - every pharaoh had a pyramid
            - Cleopatra built the pyramids
          correction: The great pyramids are far older, and later kings such as Tutankhamun had rock-cut tombs.
        - wordings:
            - the pyramids were palaces
            - pharaohs lived inside the pyramids
            - the pyramids stored grain
            - the pyramids were homes for the pharaohs
          correction: The pyramids were royal tombs.
    searchPhrases: [who built the pyramids, pharaohs, mummies, Great Pyramid of Giza, Egyptian civilisation, the Nile, Egyptology]
  - id: t179
    title: Athens, Sparta and Greek democracy
    category: history
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t180, t232, t260, t184]
    guideQuestions:
      - How was ancient Greece divided up?
      - How did Athens make decisions, and who was left out?
      - What was life in Sparta organised around?
      - Whom did the two fight together, and what happened when they fell out?
    keywords:
      - {term: city state, weight: 2, aliases: [polis, independent, separate cities]}
      - {term: assembly, weight: 3, aliases: [vote, direct]}
      - {term: citizen, weight: 3, aliases: [free men, adult men]}
      - {term: women, weight: 2, aliases: [foreigner]}
      - {term: slave, weight: 2, aliases: [helot, enslaved, slavery]}
      - {term: military, weight: 3, aliases: [soldier, warrior, army]}
      - {term: Persia, weight: 2, aliases: [Persian]}
      - {term: Peloponnesian War, weight: 2, aliases: [rival, fought each other, Sparta won]}
    referenceSummary: >-
      Ancient Greece was not one country but hundreds of city states. Around 508 BC, Athens created
      a direct democracy. Citizens met in the assembly to debate and vote on laws themselves, and
      most officials were chosen by lottery. But women, foreigners and slaves were excluded, so only
      a minority took part. Sparta was very different. Led by two kings and a council of elders, it
      was a military society where boys began training at seven, partly to hold down the helots who
      farmed its land. The two joined forces to defeat Persia, then fought each other in the long
      Peloponnesian War. Sparta won in 404 BC, but it was the Athenian idea of rule by the people
      that lasted.
    rubric:
      keyPoints:
        - label: Greece was many city states
          wordings:
            - Greece consisted of independent poleis
            - each city ran itself like a small country
            - there were lots of separate city states
            - they shared a language but had their own governments
          followUpQuestion: Was Greece one country?
        - label: Athenian citizens voted directly
          wordings:
            - Athens practised direct democracy through its assembly
            - citizens gathered to vote on laws themselves
            - ordinary men debated and raised their hands
            - officials were picked by lottery
            - Athens invented democracy
          followUpQuestion: How did Athens make decisions?
        - label: Most people were excluded
          wordings:
            - women slaves and foreigners had no political rights
            - only free adult men could vote
            - just a small share counted as citizens
            - women and slaves had no say
          followUpQuestion: Who could not take part?
        - label: Sparta was built around its army
          wordings:
            - Sparta was a militarised oligarchy dependent on helots
            - boys trained as soldiers from age seven
            - Spartans were all about war and discipline
            - two kings led a warrior society
          followUpQuestion: What was Sparta like?
        - label: Allies against Persia became enemies
          wordings:
            - after the Persian Wars Sparta won the Peloponnesian War
            - they teamed up against Persia then fought each other
            - Sparta eventually beat Athens
            - their rivalry led to a long war that weakened both
          followUpQuestion: How did their rivalry end?
      misconceptions:
        - wordings:
            - everyone in Athens could vote
            - Athenian women voted too
            - all adults had an equal say
            - every person in the city got a vote
            - everybody including women and slaves could vote
          correction: Only adult male citizens could vote, a minority of the population.
        - wordings:
            - Athenians elected a parliament to make laws
            - they voted for representatives like we do
            - Athens had an elected president
            - citizens elected representatives to decide for them
          correction: Athenian citizens voted on laws in person.
        - wordings:
            - Athens won the Peloponnesian War
            - Athens defeated Sparta in the end
            - Sparta surrendered to Athens
          correction: Athens surrendered to Sparta in 404 BC.
        - wordings:
            - Sparta was a democracy like Athens
            - Sparta invented democracy
            - ancient Greece was one united country
          correction: Greece was many separate city states, and Sparta was ruled by kings and elders.
    searchPhrases: [ancient Greece, where did democracy come from, Spartans, Athens versus Sparta, Greek city states, Peloponnesian War]
  - id: t180
    title: Alexander the Great
    category: history
    difficulty: 2
    prerequisiteIds: [t179]
    relatedIds: [t184, t250, t178]
    guideQuestions:
      - Where was he from, and what did he get from his father and his teacher?
      - Which great power did he defeat, and how far did he go?
      - What happened to his lands after his early end?
      - What did he leave behind?
    keywords:
      - {term: Macedon, weight: 3, aliases: [Macedonia, Macedonian]}
      - {term: Philip, weight: 1, aliases: [Phillip]}
      - {term: Aristotle, weight: 1, aliases: [philosopher]}
      - {term: army, weight: 2, aliases: [phalanx, cavalry, soldier, troops]}
      - {term: Persia, weight: 3, aliases: [Persian, Darius]}
      - {term: Egypt, weight: 2, aliases: [Alexandria]}
      - {term: India, weight: 2, aliases: [Indus, Pakistan]}
      - {term: generals, weight: 2, aliases: [split, divided, successor]}
      - {term: Greek culture, weight: 3, aliases: [Hellenistic, Greek language, Greek ideas, spread Greek]}
    referenceSummary: >-
      Alexander was a king of Macedon who conquered a vast empire in about ten years. He was tutored
      by Aristotle, and at twenty he inherited a superb army from his father, Philip. In 334 BC he
      invaded Persia, defeating King Darius with a wall of long spears and bold cavalry charges. He
      took Egypt, founded Alexandria, and marched on to India, where his exhausted men refused to go
      further. His campaigns also killed huge numbers of people. He died in Babylon in 323 BC, aged
      thirty-two, with no clear heir, so his generals split the empire. His lasting legacy was to
      spread Greek culture and language across the Middle East, beginning the Hellenistic age.
    rubric:
      keyPoints:
        - label: He inherited Macedon and its army
          wordings:
            - he succeeded Philip II as king of Macedon
            - he became king at twenty with his dad's army
            - he was a Macedonian prince taught by Aristotle
            - his father left him a powerful military
          followUpQuestion: What advantages did he start with?
        - label: He conquered Persia and reached India
          wordings:
            - he defeated Darius and annexed the Persian Empire
            - he beat the Persians and took Egypt
            - he marched all the way to India
            - he won every big battle until his men refused to go on
            - he conquered the whole of Persia and reached India
          followUpQuestion: How far did he get?
        - label: He died young and the empire split
          wordings:
            - he died at Babylon in 323 BC and his successors divided the empire
            - he was dead at thirty-two with no clear heir
            - his generals carved it up
            - it fell apart as soon as he died
          followUpQuestion: What happened after his death?
        - label: He spread Greek culture
          wordings:
            - his conquests began the Hellenistic age
            - Greek language and ideas spread across the East
            - he founded cities like Alexandria
            - Greek and local cultures mixed
          followUpQuestion: Why did he matter afterwards?
      misconceptions:
        - wordings:
            - Alexander was a Roman emperor
            - he conquered Rome
            - he led the Roman army
          correction: He was a Macedonian king who campaigned eastwards, long before Rome had emperors.
        - wordings:
            - he was killed in battle
            - he died fighting in India
            - he died of old age
            - he lived to be an old man
            - he fell in battle
          correction: He died after a fever in Babylon, aged thirty-two.
        - wordings:
            - his empire stayed united for centuries
            - his son inherited and held the whole empire
            - his family kept the empire together
            - after his death the empire passed intact to his son
          correction: His generals soon divided it into rival kingdoms.
        - wordings:
            - Alexander conquered China
            - he conquered the whole of India
            - he conquered all of Europe
          correction: He took the Persian Empire and turned back in the Punjab.
    searchPhrases: [Alexander of Macedon, who conquered Persia, Hellenistic age, Macedonian empire, greatest ancient general, who founded Alexandria]
  - id: t181
    title: How China became an empire
    category: history
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t192, t244, t228]
    guideQuestions:
      - What was China like before it had one ruler?
      - Who changed that, and by which philosophy did he govern?
      - What did he make the same everywhere, and what did he build?
      - Why did his line end so fast, and who made the system last?
    keywords:
      - {term: Warring States, weight: 2, aliases: [rival states, kingdom, rival]}
      - {term: Qin, weight: 3, aliases: [Chin, Shi Huang, Shi Huangdi, first emperor]}
      - {term: unify, weight: 3, aliases: [unite, conquer, unification]}
      - {term: Legalism, weight: 2, aliases: [legalist, strict laws, harsh, punishment]}
      - {term: standardise, weight: 3, aliases: [writing, script, currency, coin, weights]}
      - {term: Great Wall, weight: 2, aliases: [wall, terracotta]}
      - {term: Han, weight: 2, aliases: [Hahn]}
      - {term: Confucian, weight: 1, aliases: [Confucius, Confucianism]}
      - {term: official, weight: 1, aliases: [bureaucracy, civil service]}
    referenceSummary: >-
      For centuries China was divided among rival kingdoms, in the Warring States period. In 221 BC
      the king of Qin conquered the last of them, unified the country and named himself First
      Emperor. He ruled by Legalism, a philosophy of strict laws and heavy punishments, and replaced
      hereditary lords with appointed officials. He standardised writing, coins, weights and
      measures, built roads, and linked frontier defences into an early Great Wall. But forced
      labour and high taxes bred revolt, and his dynasty collapsed within four years of his death.
      The Han dynasty kept his central system, softened it with Confucian ideals and ruled for four
      centuries, setting a pattern that lasted until 1912.
    rubric:
      keyPoints:
        - label: Rival states fought for centuries
          wordings:
            - the Warring States competed for supremacy
            - China was split into kingdoms always at war
            - seven states kept fighting each other
            - there was no single ruler in control
          followUpQuestion: What came before the empire?
        - label: Qin united China in 221 BC
          wordings:
            - Qin Shi Huang unified China in 221 BC
            - the king of Qin conquered all the others
            - one ruler beat his rivals and became the first emperor
            - the Qin brought everything under one government
          followUpQuestion: Who united it?
        - label: Strict central rule standardised the country
          wordings:
            - Legalist officials standardised script currency and measures
            - he made everyone use the same writing and money
            - he ruled with harsh laws and his own governors
            - he forced people to build roads and the Great Wall
          followUpQuestion: How did he hold it together?
        - label: The Han made the system last
          wordings:
            - the Han retained centralised rule and adopted Confucianism
            - people rebelled after he died and the Han took over
            - the Qin were so brutal they lasted only fifteen years
            - the next dynasty was gentler and ruled four hundred years
          followUpQuestion: What happened after the First Emperor?
      misconceptions:
        - wordings:
            - the first emperor built the Great Wall we see today
            - today's stone wall dates from the Qin
            - the whole wall was built at once
            - he built the wall that tourists visit now
            - he built the Great Wall exactly as it stands today
          correction: Qin walls were mostly packed earth, and the famous sections are from the much later Ming dynasty.
        - wordings:
            - the Qin dynasty lasted for centuries
            - the Qin ruled for hundreds of years
            - his family reigned for many generations
          correction: The Qin empire lasted only about fifteen years.
        - wordings:
            - the first emperor followed Confucius
            - the Qin ruled by Confucian kindness
            - Confucius was the first emperor
            - he based his rule on Confucianism
          correction: The Qin governed by Legalism, and it was the Han who promoted Confucianism.
        - wordings:
            - the Han were the first to unify China
            - the Ming founded the empire
            - China had always been united
          correction: The Qin unified the warring states in 221 BC, before the Han and long before the Ming.
    searchPhrases: [ancient China, first emperor of China, Qin Shi Huang, terracotta army, Han dynasty, who built the Great Wall, Chinese dynasties]
  - id: t182
    title: The Maya, Aztecs and Incas
    category: history
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t218, t178, t177]
    guideQuestions:
      - Where did each of the three live, and what fed them?
      - What were the Maya known for?
      - What was the Aztec capital, and what did the rulers demand of people and for their gods?
      - How did the Incas hold their lands together?
      - What brought these states down?
    keywords:
      - {term: Mexico, weight: 3, aliases: [Central America, Yucatan, Guatemala]}
      - {term: Andes, weight: 3, aliases: [Peru, mountain, South America]}
      - {term: maize, weight: 1, aliases: [corn, potato]}
      - {term: calendar, weight: 2, aliases: [astronomy, writing, glyph]}
      - {term: Tenochtitlan, weight: 2, aliases: [lake, island]}
      - {term: sacrifice, weight: 2, aliases: [tribute]}
      - {term: road, weight: 2, aliases: [quipu, knot, terrace]}
      - {term: Spanish, weight: 3, aliases: [Spain, conquistador, Cortes, Pizarro]}
      - {term: smallpox, weight: 2, aliases: [disease, epidemic]}
    referenceSummary: >-
      These were three distinct American civilisations, fed by maize and, in the highlands,
      potatoes. The Maya built rival cities in southern Mexico and Guatemala, peaking between about
      250 and 900, with a full writing system and precise calendars. Much later, the Aztecs ruled
      central Mexico from Tenochtitlan, a huge city on a lake. They took tribute from conquered
      peoples and practised human sacrifice. At the same time, the Incas ran an empire along the
      Andes, linked by roads and administered with knotted cords. In the 1520s and 1530s, Spanish
      invaders toppled both empires, helped by many local allies and by smallpox. The Maya kingdoms
      held out longer, and millions of descendants of all three still speak their languages.
    rubric:
      keyPoints:
        - label: They were three separate civilisations
          wordings:
            - the Maya and Aztecs were Mesoamerican and the Incas Andean
            - two were around Mexico and one was in Peru
            - they lived in different places at different times
            - they farmed corn and potatoes in Central and South America
            - the Incas lived in Peru in the Andes and the Aztecs and Maya lived in Mexico
          followUpQuestion: Where did each live?
        - label: The Maya had writing and calendars
          wordings:
            - Maya city states developed glyphs mathematics and astronomy
            - the Maya tracked the stars and made calendars
            - they built jungle cities with pyramids
            - the Mayans had their own writing and a zero
          followUpQuestion: What were the Maya known for?
        - label: The Aztecs ruled by tribute from a lake city
          wordings:
            - the Aztecs exacted tribute from their capital Tenochtitlan
            - their capital was on an island in a lake
            - they were warriors who sacrificed captives
            - conquered towns had to pay them
          followUpQuestion: How did the Aztecs rule?
        - label: The Incas bound the Andes with roads
          wordings:
            - the Inca state used roads labour service and quipus
            - runners carried messages along mountain roads
            - they kept records with knotted strings
            - they built terraces and Machu Picchu
          followUpQuestion: How did the Incas run their empire?
        - label: Spain, local allies and disease brought them down
          wordings:
            - Spanish conquest relied on indigenous allies and epidemics
            - Cortes and Pizarro invaded in the 1500s
            - smallpox killed huge numbers
            - the Spanish teamed up with their enemies
          followUpQuestion: Why did the empires fall?
      misconceptions:
        - wordings:
            - the Maya completely vanished
            - the Mayans all died out
            - there are no Maya people left
            - the Maya mysteriously disappeared altogether
            - the Maya just vanished
          correction: Many cities were abandoned, but millions of Maya people live in the region today.
        - wordings:
            - the Incas lived in Mexico
            - the Aztecs built Machu Picchu
            - they were all one empire
            - the Aztecs lived in Peru
            - the Maya lived in the Andes
            - all three lived at the same time in the same place
            - they were all the same people
          correction: The Aztecs and Maya lived in and near Mexico, while the Incas ruled the distant Andes.
        - wordings:
            - a few hundred Spaniards won all by themselves
            - guns alone beat the Aztecs
            - the Spanish needed no help
          correction: The conquests depended on tens of thousands of Indigenous allies, and on disease.
        - wordings:
            - the Maya predicted the world would end in 2012
            - their calendar foretold the apocalypse
            - the Maya calendar stopped in 2012
          correction: In 2012 one calendar cycle ended and another began, with no prophecy of doom.
    searchPhrases: [Mayans, Aztec empire, Inca empire, Machu Picchu, pre-Columbian America, Mesoamerica, Maya calendar]
