id: rome
title: Ancient Rome
searchPhrases: [Rome, the Romans, Roman history, Roman Empire, rise and fall of Rome, Roman emperors, classical history, Roman civilisation]
topics:
  - id: t183
    title: Daily life in ancient Rome
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t184, t187, t179]
    guideQuestions:
      - How did the homes of different classes compare?
      - Who did much of the work, and who ran the family?
      - What did people eat, and how did water reach them?
      - Where did they go to wash, relax and be entertained?
    keywords:
      - {term: rich, weight: 2, aliases: [wealthy, villa, elite]}
      - {term: apartment, weight: 2, aliases: [insula, insulae, flat, tenement]}
      - {term: slave, weight: 3, aliases: [slavery, enslaved]}
      - {term: father, weight: 1, aliases: [paterfamilias, head of the household, oldest man]}
      - {term: bread, weight: 2, aliases: [grain, olive, wine]}
      - {term: aqueduct, weight: 2, aliases: [aquaduct, fountain]}
      - {term: bath, weight: 3, aliases: [bathhouse, bathe]}
      - {term: gladiator, weight: 3, aliases: [chariot, Colosseum, Coliseum, games]}
    referenceSummary: >-
      Life in Rome, a city of up to a million people, depended on your rank. The rich had houses
      with courtyards and mosaics, while most people rented cramped apartments that often caught
      fire. Slaves did much of the work, from cooking to teaching, though some were eventually
      freed. The father had legal power over the family, and women could own property but not vote.
      Ordinary people lived on bread, beans, olive oil and wine, often bought from street counters.
      Aqueducts brought water to the fountains and the public baths, where people met in the
      afternoon to wash and gossip. On holidays, crowds watched chariot races or gladiators for
      free, because food and entertainment helped rulers keep the city calm.
    rubric:
      keyPoints:
        - label: Rich and poor lived very differently
          wordings:
            - elites had spacious houses while the poor rented insulae
            - most people were crammed into apartment blocks
            - the wealthy had villas with mosaics
            - poor families lived in tiny flats that could burn down
          followUpQuestion: Where did an ordinary Roman live?
        - label: Slaves worked and fathers ruled the household
          wordings:
            - society rested on slavery and the authority of the paterfamilias
            - slaves did most of the hard jobs
            - the father was in charge of the family
            - many people were owned by someone else
          followUpQuestion: Who did the work?
        - label: Simple food and aqueducts sustained the city
          wordings:
            - a grain diet and aqueducts supported the population
            - they ate bread and olives and drank wine
            - aqueducts carried in fresh water
            - people bought street food and fetched water from fountains
          followUpQuestion: How was the city fed and watered?
        - label: Baths and games filled leisure time
          wordings:
            - public baths and spectacles were central to social life
            - everyone went to the baths to wash and chat
            - crowds watched gladiators at the Colosseum
            - chariot races kept people entertained
          followUpQuestion: What did Romans do for fun?
      misconceptions:
        - wordings:
            - most Romans lived in villas
            - everyone lounged around at feasts
            - ordinary Romans lived in luxury
          correction: Most people in Rome lived in crowded rented rooms and ate simply.
        - wordings:
            - gladiators always fought to the death
            - every fight ended with a killing
            - the loser always died
            - gladiator fights went on until one was dead
            - nearly every gladiator fight ended in death
          correction: Gladiators were expensive to train, and most losers survived.
        - wordings:
            - Romans threw up in a vomitorium
            - they had special rooms for vomiting
            - they vomited at dinner to keep eating
            - they used a vomitorium to be sick between courses
          correction: A vomitorium was an exit passage in an arena or theatre.
        - wordings:
            - Romans wore togas every day
            - everybody went around in a toga
            - only the rich could use the baths
          correction: Most people wore tunics, and the public baths were cheap or free.
    searchPhrases: [how did Romans live, gladiators, Roman baths, what did Romans eat, Roman society, slavery in Rome, the Colosseum]
  - id: t184
    title: The Roman Republic
    category: history
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t185, t186, t234]
    guideQuestions:
      - What did the Republic replace?
      - Who led it, and how was their power limited?
      - Which body had the most influence?
      - Which two classes struggled, and what did the lower one win?
    keywords:
      - {term: king, weight: 2, aliases: [monarchy, monarch]}
      - {term: consul, weight: 3, aliases: [console, two leaders, magistrate]}
      - {term: elect, weight: 2, aliases: [vote, assembly, election]}
      - {term: Senate, weight: 3, aliases: [senator]}
      - {term: patrician, weight: 2, aliases: [aristocrat, noble, elite, wealthy]}
      - {term: plebeian, weight: 3, aliases: [pleb, commoner, ordinary people, common people]}
      - {term: tribune, weight: 2, aliases: [Twelve Tables]}
      - {term: veto, weight: 2, aliases: [block, check]}
    referenceSummary: >-
      The Roman Republic began, by tradition, in 509 BC, when the Romans threw out their last king.
      To stop anyone holding such power again, citizens elected two consuls, who served for only a
      year and could each veto the other. The Senate, a council of former officials, formally just
      gave advice, but in practice controlled money and foreign policy. At first the noble
      patricians held the top jobs. The ordinary plebeians fought back by walking out of the city
      and refusing to serve, and so won written laws and tribunes to protect them. It was never an
      equal democracy, since votes favoured the rich and women and slaves had none. Yet it lasted
      nearly five hundred years.
    rubric:
      keyPoints:
        - label: It replaced the kings
          wordings:
            - the monarchy was overthrown in 509 BC
            - the Romans kicked out their king
            - they never wanted one man ruling again
            - it began when the last king was expelled
          followUpQuestion: Why was the Republic founded?
        - label: Two elected consuls checked each other
          wordings:
            - two annually elected consuls held mutual vetoes
            - they voted for two leaders each year
            - each consul could block the other
            - power was shared and lasted only a year
          followUpQuestion: What stopped a consul becoming a king?
        - label: The Senate held the real influence
          wordings:
            - the Senate directed finance and foreign policy
            - a council of rich old men advised the leaders
            - senators controlled the money
            - wealthy families ran things through the Senate
          followUpQuestion: What did the Senate do?
        - label: Plebeians won rights from patricians
          wordings:
            - the plebeians gained tribunes in the Conflict of the Orders
            - commoners went on strike against the nobles
            - ordinary people got tribunes to protect them
            - the plebs forced the patricians to write down the laws
          followUpQuestion: How did ordinary people gain a voice?
      misconceptions:
        - wordings:
            - the Republic was ruled by an emperor
            - emperors ran the Republic
            - the Republic came after the Empire
          correction: The Republic was led by elected officials and came before the emperors.
        - wordings:
            - everyone had an equal vote
            - it was a full modern democracy
            - women could vote in Rome
            - every citizen's vote counted equally
            - everybody could vote including women
          correction: Only male citizens voted, in a system weighted towards the rich.
        - wordings:
            - the people elected senators to represent districts
            - there were regular Senate elections
            - senators served short terms
            - senators were directly elected by the people
          correction: Senators were mostly former officials, enrolled by censors and usually serving for life.
        - wordings:
            - a single consul ruled for life
            - consuls held power for life
            - Julius Caesar founded the Republic
          correction: The Republic began about 509 BC, and two consuls were elected for one year at a time.
    searchPhrases: [Roman Senate, how was Rome governed, patricians and plebeians, Roman consuls, SPQR, Rome before the emperors]
  - id: t185
    title: How the Roman army conquered
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t186, t184, t187]
    guideQuestions:
      - How was the army organised, and what made its men so reliable?
      - What did they carry, and how did they fight?
      - What did they build on campaign?
      - How did Rome treat the defeated, and why did it never run out of men?
    keywords:
      - {term: legion, weight: 3, aliases: [legionary, cohort, centurion, century]}
      - {term: discipline, weight: 3, aliases: [train, drill]}
      - {term: shield, weight: 2, aliases: [armour]}
      - {term: sword, weight: 2, aliases: [gladius, javelin, pilum, spear]}
      - {term: formation, weight: 2, aliases: [testudo, tortoise, tactics]}
      - {term: road, weight: 3, aliases: [bridge, engineering, engineer]}
      - {term: camp, weight: 2, aliases: [fort, siege]}
      - {term: citizenship, weight: 2, aliases: [ally, auxiliary, citizen]}
    referenceSummary: >-
      Rome conquered through organisation more than individual heroics. Its army was made of legions
      of about five thousand men, divided into small units led by centurions. Constant training and
      harsh discipline meant that they held together when others ran. In battle they threw javelins,
      then advanced in formation behind big shields, stabbing with short swords. They were also
      builders, putting up a fortified camp each night and laying roads that moved troops and
      supplies quickly. Rome could be merciless, enslaving whole cities, but it also turned defeated
      enemies into allies who supplied soldiers and might earn citizenship. So even after Hannibal
      destroyed army after army, Rome raised new ones and won the war.
    rubric:
      keyPoints:
        - label: Legions were organised and disciplined
          wordings:
            - legions were highly drilled and divided into cohorts and centuries
            - soldiers trained constantly and obeyed orders
            - centurions kept strict discipline
            - it was a professional army split into units
          followUpQuestion: What made the soldiers so reliable?
        - label: They fought as a team
          wordings:
            - infantry fought in formation with pilum shield and gladius
            - they locked shields and stabbed with short swords
            - they threw javelins then advanced together
            - the tortoise formation protected them from arrows
          followUpQuestion: How did they fight a battle?
        - label: Engineering kept them moving and safe
          wordings:
            - roads camps and siege works gave a logistical advantage
            - they built straight roads to move troops fast
            - every night they put up a fort
            - they made bridges and siege machines
          followUpQuestion: Why did building matter?
        - label: Defeated peoples became new soldiers
          wordings:
            - alliances and citizenship supplied vast manpower
            - beaten enemies had to send men to fight
            - foreigners could earn citizenship by serving
            - Rome could always raise another army from its allies
          followUpQuestion: How did Rome recover from defeats?
      misconceptions:
        - wordings:
            - the Romans never lost a battle
            - the legions were unbeatable
            - nobody ever defeated the Roman army
            - Rome was never beaten in battle
          correction: Rome suffered terrible defeats, such as Cannae, but kept raising new armies.
        - wordings:
            - the soldiers were mostly slaves
            - gladiators made up the army
            - slaves filled the legions
            - legionaries were slaves forced to fight
          correction: Legionaries were free citizens, and slaves were normally barred from serving.
        - wordings:
            - all the soldiers came from the city of Rome
            - only Italians ever served
            - foreigners weren't allowed in the army
          correction: Allies and recruits from the provinces made up a huge part of the army.
        - wordings:
            - the Romans won through sheer numbers
            - they always outnumbered their enemies
            - legionaries fought as individual heroes
            - they just outnumbered everybody
          correction: The legions were often outnumbered, and won by discipline, formation and supply.
    searchPhrases: [Roman legions, Roman soldiers, why was the Roman army so successful, centurions, Roman military tactics, Roman roads]
  - id: t186
    title: Julius Caesar and the end of the Republic
    category: history
    difficulty: 2
    prerequisiteIds: [t184, t185]
    relatedIds: [t187, t202, t357]
    guideQuestions:
      - Where did Caesar win his fame and a loyal following?
      - Which order did he defy, and what followed?
      - What position did he take, and who feared it?
      - How did he die, and who came out on top?
    keywords:
      - {term: Gaul, weight: 2, aliases: [France, Gallic]}
      - {term: army, weight: 2, aliases: [general, legion, soldier, troops]}
      - {term: Rubicon, weight: 3, aliases: [river, marched on Rome]}
      - {term: civil war, weight: 2, aliases: [Pompey]}
      - {term: dictator, weight: 3, aliases: [dictatorship, ruler for life, king]}
      - {term: Senate, weight: 2, aliases: [senator, Brutus]}
      - {term: assassinate, weight: 3, aliases: [assassination, stab, murder, kill, Ides of March]}
      - {term: Octavian, weight: 2, aliases: [Augustus, first emperor, heir]}
    referenceSummary: >-
      By Caesar's time, the Republic was already shaken by inequality and by soldiers more loyal to
      their commanders than to the state. Caesar won fame, wealth and a devoted army by conquering
      Gaul. When the Senate ordered him to give up his command, he crossed the Rubicon into Italy in
      49 BC, starting a civil war in which he defeated Pompey. He passed popular reforms, but also
      had himself made dictator for life. Fearing a king, senators led by Brutus and Cassius
      assassinated him on the Ides of March, 44 BC. They hoped to save the Republic, but set off
      more wars instead. The winner was his adopted heir, Octavian, who became Rome's first emperor.
    rubric:
      keyPoints:
        - label: Conquering Gaul made him powerful
          wordings:
            - the Gallic Wars gave him wealth and loyal legions
            - he was a general who conquered France
            - his soldiers were devoted to him rather than Rome
            - victories in Gaul made him rich and popular
          followUpQuestion: Where did his power come from?
        - label: Crossing the Rubicon began a civil war
          wordings:
            - he crossed the Rubicon in 49 BC and defeated Pompey
            - he refused to give up his army and marched on Rome
            - he defied the Senate and started a civil war
            - he led his troops over the river into Italy
          followUpQuestion: Why did the Rubicon matter?
        - label: He became dictator for life
          wordings:
            - he was appointed perpetual dictator
            - he took all the power for himself
            - people feared he wanted to be king
            - he made himself ruler for life
          followUpQuestion: What alarmed the senators?
        - label: His murder led to emperors
          wordings:
            - his assassination in 44 BC led to wars won by Octavian
            - Brutus and other senators stabbed him
            - killing him on the Ides of March didn't save the Republic
            - after more fighting his heir Augustus became emperor
          followUpQuestion: Did killing him save the Republic?
      misconceptions:
        - wordings:
            - Caesar was the first emperor
            - he crowned himself emperor
            - Julius Caesar ruled as emperor of Rome
            - Caesar made himself emperor
          correction: Caesar was dictator, and the first emperor was his heir Augustus.
        - wordings:
            - killing Caesar restored the Republic
            - the assassins saved the Republic
            - the Senate ruled peacefully after his death
            - his murder brought the Republic back
          correction: His murder brought more civil wars and then permanent one-man rule.
        - wordings:
            - his last words were et tu Brute
            - Brutus killed him alone
            - he was killed by a single assassin
          correction: A large group of senators stabbed him, and the famous last words come from Shakespeare's play.
        - wordings:
            - Caesar was killed in the Colosseum
            - Caesar built the Colosseum
            - Caesar was murdered by gladiators
            - Caesar died in battle
          correction: Senators killed him in Pompey's theatre complex, over a century before the Colosseum was built.
    searchPhrases: [who was Julius Caesar, Ides of March, crossing the Rubicon, why was Caesar killed, fall of the Roman Republic, Brutus]
  - id: t187
    title: Augustus and the Roman peace
    category: history
    difficulty: 2
    prerequisiteIds: [t186]
    relatedIds: [t188, t183, t240]
    guideQuestions:
      - Who was Augustus, and whom did he beat to gain power?
      - What was he really, and how did he disguise it?
      - What did he reorganise and build?
      - What is the long calm called, and what flourished in it?
    keywords:
      - {term: Octavian, weight: 2, aliases: [Caesar, heir, adopted]}
      - {term: Antony, weight: 2, aliases: [Anthony, Cleopatra, Actium, civil war]}
      - {term: emperor, weight: 3, aliases: [sole ruler, monarch]}
      - {term: Senate, weight: 2, aliases: [republic, first citizen, princeps]}
      - {term: army, weight: 2, aliases: [legion, soldier]}
      - {term: tax, weight: 1, aliases: [province, census]}
      - {term: road, weight: 2, aliases: [aqueduct, marble, temple]}
      - {term: Pax Romana, weight: 3, aliases: [packs Romana, 200 years, two centuries, stability]}
      - {term: trade, weight: 2, aliases: [commerce, prosperity, merchant]}
    referenceSummary: >-
      Augustus was Rome's first emperor. First known as Octavian, he was Julius Caesar's adopted
      heir, and he ended the civil wars by defeating Antony and Cleopatra in 31 BC. Remembering
      Caesar's fate, he avoided looking like a king. He kept the Senate and called himself first
      citizen, while controlling the money and the army. Over forty years he created a permanent
      paid force, reformed taxes in the provinces, and built roads and temples. This began the Pax
      Romana, about two hundred years of relative stability in which trade and cities flourished
      around the Mediterranean. But that peace rested on force. Frontier wars continued, revolts
      were crushed, and Romans had exchanged political freedom for order.
    rubric:
      keyPoints:
        - label: Caesar's heir won the civil wars
          wordings:
            - Octavian defeated Antony and Cleopatra at Actium in 31 BC
            - he was Caesar's adopted son
            - he beat Mark Antony and ended the fighting
            - he was the last man standing after the civil wars
          followUpQuestion: How did he come to power?
        - label: He was an emperor in republican dress
          wordings:
            - he preserved republican forms while holding supreme power
            - he called himself first citizen instead of king
            - he kept the Senate but was really in charge
            - he became the first emperor while pretending nothing had changed
          followUpQuestion: How did he avoid Caesar's fate?
        - label: He reformed the army and the state
          wordings:
            - he established a standing army and reformed provincial taxation
            - he paid soldiers properly and gave them pensions
            - he built roads and turned Rome into marble
            - he sorted out taxes and government
          followUpQuestion: What did he change?
        - label: Two centuries of stability followed
          wordings:
            - the Pax Romana lasted about two hundred years
            - trade boomed and travel was safe
            - the empire was stable and prosperous for two centuries
            - cities grew during a long spell of calm
          followUpQuestion: What was the Pax Romana?
      misconceptions:
        - wordings:
            - there were no wars during the Pax Romana
            - the fighting stopped completely
            - the whole empire was totally peaceful
            - there was no fighting anywhere for two hundred years
          correction: The interior was mostly calm, but conquests, revolts and frontier wars continued.
        - wordings:
            - Augustus abolished the Senate
            - he declared himself king
            - he openly scrapped the Republic
            - he got rid of the Senate and took the title of king
            - he openly called himself king
          correction: He kept the Senate and claimed to have restored the Republic.
        - wordings:
            - Augustus was Caesar's biological son
            - Augustus and Julius Caesar were the same man
            - Julius Caesar fathered him
            - he was Julius Caesar's real son
          correction: He was Caesar's great-nephew, adopted in his will.
        - wordings:
            - Augustus was the second emperor
            - Julius Caesar was emperor before him
            - he inherited the throne peacefully
          correction: Augustus was the first emperor, and he won power through civil wars.
    searchPhrases: [Pax Romana, first Roman emperor, Octavian, how the Roman Empire began, Antony and Cleopatra, golden age of Rome]
  - id: t188
    title: Why Rome fell
    category: history
    difficulty: 3
    prerequisiteIds: [t187]
    relatedIds: [t189, t190, t276]
    guideQuestions:
      - What went wrong with leadership?
      - What went wrong with money and people's health?
      - Who pressed in from outside, and why was it hard to stop them?
      - Which part fell, when, and which part did not?
    keywords:
      - {term: civil war, weight: 2, aliases: [instability, corruption, assassinate, power struggle, coup]}
      - {term: inflation, weight: 2, aliases: [tax, economy, economic, debase]}
      - {term: plague, weight: 1, aliases: [disease, epidemic]}
      - {term: barbarian, weight: 3, aliases: [Goth, Germanic, Vandal, Visigoth, Hun, tribe]}
      - {term: army, weight: 2, aliases: [soldier, mercenary, military]}
      - {term: border, weight: 2, aliases: [frontier, too big, overstretched]}
      - {term: 476, weight: 2, aliases: [four seventy six, fifth century, last emperor]}
      - {term: east, weight: 3, aliases: [eastern, Byzantine, Constantinople]}
      - {term: west, weight: 2, aliases: [western]}
    referenceSummary: >-
      Rome fell slowly, for several linked reasons, and historians still argue about which mattered
      most. With no clear rule of succession, generals fought repeated civil wars. Paying the army
      meant heavy taxes and debased coins, which brought inflation, while plagues cut the
      population. Meanwhile the long borders came under pressure from Goths, Vandals and other
      so-called barbarians, some fleeing the Huns. Rome was sacked in 410, and each lost province
      meant less money for soldiers, which led to further losses. In 476 a Germanic commander
      deposed the last emperor in the west. But the empire had been governed in two halves, and the
      richer east carried on from Constantinople for almost another thousand years.
    rubric:
      keyPoints:
        - label: Power struggles weakened the state
          wordings:
            - succession crises caused repeated civil wars
            - emperors kept getting murdered
            - generals fought each other for the throne
            - the government was corrupt and unstable
          followUpQuestion: What was wrong at the top?
        - label: Money troubles and plague drained it
          wordings:
            - taxation debasement and epidemics eroded the economy
            - coins lost value and prices soared
            - they couldn't afford to pay the army
            - plagues killed workers and taxpayers
          followUpQuestion: Why did it run short of money?
        - label: Outside peoples broke through the borders
          wordings:
            - Germanic migrations overwhelmed the frontiers
            - barbarians invaded and sacked Rome
            - the Huns pushed the Goths into the empire
            - it was too big to defend
          followUpQuestion: Who attacked, and why then?
        - label: The west ended in 476 but the east survived
          wordings:
            - the last western emperor was deposed in 476
            - only the western half collapsed
            - the empire was split and the east carried on
            - it lived on as the Byzantine Empire
          followUpQuestion: Did all of the empire fall?
      misconceptions:
        - wordings:
            - Rome collapsed overnight
            - one battle destroyed the empire
            - it fell suddenly in a single invasion
            - it was all over in a single day
            - one barbarian attack brought it all down at once
          correction: The western empire broke down over generations, for several reasons.
        - wordings:
            - the entire empire ended in 476
            - both halves fell together
            - nothing of the empire survived
            - the whole empire east and west fell in 476
          correction: The eastern empire lasted until 1453.
        - wordings:
            - lead pipes caused the fall
            - Rome fell because of orgies and decadence
            - lead poisoning drove the Romans mad
          correction: Historians give little weight to lead or loose morals, and stress war, politics and money.
        - wordings:
            - the Huns captured Rome and ended the empire
            - Attila sacked Rome
            - Christianity alone destroyed the empire
          correction: Attila never took Rome, and the West fell from many causes before Odoacer deposed its last emperor.
    searchPhrases: [fall of the Roman Empire, decline of Rome, barbarian invasions, sack of Rome, what happened in 476, why empires collapse]
  - id: t189
    title: The Byzantine Empire
    category: history
    difficulty: 3
    prerequisiteIds: [t188]
    relatedIds: [t194, t198, t240]
    guideQuestions:
      - What did it continue, and where was its capital?
      - Which language and faith shaped it?
      - Who was its best-known ruler, and what did he leave behind?
      - Why did it last so long, and who ended it?
    keywords:
      - {term: Roman, weight: 3, aliases: [Rome]}
      - {term: Constantinople, weight: 3, aliases: [Istanbul, Constantine]}
      - {term: Greek, weight: 2, aliases: [Hellenic]}
      - {term: Orthodox, weight: 3, aliases: [Christian, Christianity]}
      - {term: Justinian, weight: 2, aliases: [Theodora]}
      - {term: law, weight: 1, aliases: [legal code]}
      - {term: Hagia Sophia, weight: 1, aliases: [Aya Sofia, dome]}
      - {term: wall, weight: 2, aliases: [trade, gold]}
      - {term: Ottoman, weight: 3, aliases: [Turk, 1453, Turkish]}
    referenceSummary: >-
      The Byzantine Empire was the eastern half of the Roman Empire, which survived for a thousand
      years after the west fell. Its people called themselves Romans, although they spoke Greek and
      followed what became Orthodox Christianity. Its capital was Constantinople, today's Istanbul.
      In the sixth century, Justinian reconquered Italy and North Africa, built the great church of
      Hagia Sophia, and collected Roman law into a code that still shapes legal systems. Massive
      walls, rich trade and clever diplomacy kept the state alive as it lost land to Arab and
      Turkish armies. It never fully recovered from being sacked by crusaders in 1204, and the
      Ottomans took the city in 1453. By then it had preserved much of ancient Greek literature.
    rubric:
      keyPoints:
        - label: It was the eastern Roman Empire
          wordings:
            - it continued the Roman Empire from Constantinople
            - it was the half of Rome that survived
            - they called themselves Romans
            - the eastern part carried on from what's now Istanbul
          followUpQuestion: How was it related to Rome?
        - label: It was Greek-speaking and Orthodox
          wordings:
            - its culture was Greek and Orthodox Christian
            - people spoke Greek rather than Latin
            - its church split from the pope
            - it was deeply Christian with icons and mosaics
          followUpQuestion: How did it differ from old Rome?
        - label: Justinian left laws and Hagia Sophia
          wordings:
            - Justinian codified Roman law in the sixth century
            - he built the huge domed Hagia Sophia
            - Justinian won back Italy and North Africa
            - his legal code still influences Europe
          followUpQuestion: What did Justinian achieve?
        - label: Walls and wealth kept it alive
          wordings:
            - fortifications commerce and diplomacy sustained it
            - the city had massive walls
            - it got rich on trade between Europe and Asia
            - they paid off enemies with gold
          followUpQuestion: Why did it last so long?
        - label: The Ottomans ended it in 1453
          wordings:
            - Constantinople fell to the Ottomans in 1453
            - the Turks broke in with cannons
            - crusaders weakened it and the Ottomans finished it
            - Sultan Mehmed captured the city
          followUpQuestion: How did it end?
      misconceptions:
        - wordings:
            - they called themselves Byzantines
            - it had nothing to do with Rome
            - it was a brand new empire separate from the Romans
            - it was a separate empire unconnected to Rome
          correction: They called themselves Romans, and historians applied the name Byzantine later.
        - wordings:
            - the Byzantines were Muslim
            - it was the same as the Ottoman Empire
            - they were Catholics led by the pope
            - its church was Roman Catholic under the pope
          correction: It was an Orthodox Christian state, conquered by the Muslim Ottomans.
        - wordings:
            - its capital was Athens
            - the Byzantine capital was Jerusalem
            - they ruled from Alexandria
          correction: Its capital was Constantinople, today's Istanbul.
        - wordings:
            - the Mongols captured Constantinople
            - the Vikings ended the Byzantine Empire
            - Attila conquered Constantinople
          correction: The Ottoman Turks took Constantinople in 1453.
    searchPhrases: [Byzantium, Eastern Roman Empire, fall of Constantinople, Justinian, Hagia Sophia, what happened in 1453]
