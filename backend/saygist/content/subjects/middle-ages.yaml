id: middle-ages
title: The Middle Ages
searchPhrases: [medieval history, medieval times, the Dark Ages, medieval Europe, knights and castles, the medieval world, middle ages history, life in medieval times]
topics:
  - id: t190
    title: Feudalism
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t191, t196, t188]
    guideQuestions:
      - Who stood at the top, and what did he hand out to whom?
      - What did he get back, and who did the fighting?
      - Who grew the food, and on what terms?
      - What need did the arrangement meet, and why did it fade?
    keywords:
      - {term: king, weight: 3, aliases: [monarch, crown]}
      - {term: land, weight: 3, aliases: [fief, estate, manor]}
      - {term: lord, weight: 3, aliases: [noble, baron, vassal]}
      - {term: loyalty, weight: 2, aliases: [oath, allegiance, loyal, homage]}
      - {term: knight, weight: 2, aliases: [military service, soldier]}
      - {term: peasant, weight: 3, aliases: [serf, serfdom]}
      - {term: protection, weight: 2, aliases: [protect, safety, security]}
      - {term: Black Death, weight: 1, aliases: [plague, wages, town]}
    referenceSummary: >-
      Feudalism is the name historians give to the way much of medieval Europe exchanged land for
      service. A king had little cash and could not govern everywhere, so he granted land to great
      lords. In return they swore an oath of loyalty and supplied fighters. The lords passed smaller
      estates to knights on similar terms. Beneath them were the peasants, the great majority. Many
      were serfs, who could not leave without permission, and who owed labour and crops in exchange
      for a plot and protection. In practice it was much messier than a neat pyramid. It faded as
      towns and trade grew, rulers hired paid armies, and the Black Death made workers scarce enough
      to demand wages.
    rubric:
      keyPoints:
        - label: Kings granted land to lords
          wordings:
            - the monarch granted fiefs to vassals
            - the king handed out land to nobles
            - barons got big estates from the crown
            - it was like a pyramid with the king giving land downwards
          followUpQuestion: What did the king give away?
        - label: Lords and knights owed loyalty and fighting
          wordings:
            - vassals owed homage and military service
            - in return they swore to fight for him
            - lords had to provide knights for the army
            - you promised loyalty to the person above you
          followUpQuestion: What did the king get back?
        - label: Peasants worked in return for protection
          wordings:
            - serfs were bound to the manor and owed labour
            - peasants farmed and handed over some of their crops
            - the poor worked the fields and got protection
            - serfs couldn't leave without permission
            - lords owned the land and peasants farmed it
          followUpQuestion: What was the deal for a peasant?
        - label: Money, towns and plague wore it away
          wordings:
            - commerce paid armies and labour shortages undermined it
            - after the Black Death workers could demand wages
            - people moved to towns and used money
            - kings started hiring soldiers instead
          followUpQuestion: Why did it fade?
      misconceptions:
        - wordings:
            - serfs were exactly the same as slaves
            - peasants had no rights whatsoever
            - all peasants were slaves
            - serfs were slaves who could be bought and sold
          correction: Serfs were unfree but had customary rights to land, and many peasants were free.
        - wordings:
            - the king had absolute power
            - medieval kings controlled everything directly
            - nobles could never challenge the king
            - the king could do whatever he wanted
            - the king had total control over everyone
          correction: Kings depended on powerful lords, who often bargained with them or rebelled.
        - wordings:
            - it was the same system everywhere
            - all of Europe followed identical rules
            - feudalism was one official system
          correction: Arrangements varied widely, and the word was coined much later.
        - wordings:
            - serfs owned the land they farmed
            - serfs could leave whenever they liked
            - serfs were paid a salary
            - peasants owned their land
            - serfs were free to leave
          correction: Serfs held land from a lord in return for labour and dues, and needed permission to leave.
    searchPhrases: [feudal system, lords and peasants, medieval society, serfs, knights and vassals, life on a manor]
  - id: t191
    title: The Vikings
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t192, t190, t218]
    guideQuestions:
      - Where did they come from, and what let them travel so far?
      - What made them feared, and which places did they pick on?
      - What else did they do, at home and abroad, and how far did they get?
      - What did they believe, and how did their age end?
    keywords:
      - {term: Scandinavia, weight: 3, aliases: [Norway, Denmark, Sweden, Scandinavian]}
      - {term: longship, weight: 3, aliases: [ship, boat, longboat]}
      - {term: raid, weight: 3, aliases: [raider, plunder, pillage, loot]}
      - {term: monastery, weight: 2, aliases: [Lindisfarne, monk, abbey]}
      - {term: trade, weight: 2, aliases: [trader, merchant]}
      - {term: settle, weight: 2, aliases: [settler, farm, farmer, settlement]}
      - {term: North America, weight: 2, aliases: [Iceland, Greenland, Newfoundland, America, Canada]}
      - {term: Odin, weight: 1, aliases: [Thor, pagan, Norse gods]}
      - {term: Christianity, weight: 2, aliases: [Christian, convert]}
    referenceSummary: >-
      The Vikings were seafarers from Scandinavia, active from about 793 to 1066. Their advantage
      was the longship, strong enough for the open sea but shallow enough for rivers and beaches.
      That let them raid without warning, especially rich, undefended monasteries such as
      Lindisfarne, carrying off silver and captives. Yet most were farmers, and many travelled to
      trade, following Russian rivers as far as Constantinople. Others settled in England, Ireland
      and Normandy, or crossed the Atlantic to Iceland and Greenland. Around the year 1000 they even
      reached North America. They worshipped gods such as Odin and Thor, but gradually adopted
      Christianity, formed kingdoms and blended in with their neighbours, which brought the Viking
      Age to an end.
    rubric:
      keyPoints:
        - label: They were Scandinavian seafarers with longships
          wordings:
            - Norse seafarers sailed shallow longships from Scandinavia
            - they came from Norway Sweden and Denmark
            - their boats could cross oceans and go up rivers
            - fast light ships took them everywhere
          followUpQuestion: What let them travel so far?
        - label: They raided rich, undefended places
          wordings:
            - raids began with monasteries such as Lindisfarne in 793
            - they attacked monks and stole their treasure
            - they hit the coast by surprise and left
            - they plundered villages and took slaves
          followUpQuestion: Why did they target monasteries?
        - label: They also traded, settled and explored
          wordings:
            - they built trade networks and colonised the North Atlantic
            - most were really farmers and traders
            - they settled in England Iceland and Greenland
            - they reached America five hundred years before Columbus
            - the Vikings got to America before Columbus
          followUpQuestion: What did they do besides raid?
        - label: They became Christian and blended in
          wordings:
            - conversion and new kingdoms ended the Viking Age around 1066
            - they gave up Odin and Thor for Christianity
            - they mixed in with the local people
            - the raids died out once they converted
          followUpQuestion: How did the Viking Age end?
      misconceptions:
        - wordings:
            - Vikings wore horned helmets
            - they had horns on their helmets
            - they charged into battle wearing horns
            - big men in horned helmets
            - they were famous for their helmets with horns
          correction: Horned Viking helmets were popularised by nineteenth-century art and opera.
        - wordings:
            - they were nothing but raiders
            - all Vikings were savage warriors
            - they only ever pillaged
            - all they did was raid and kill
            - they did nothing except raid and plunder
          correction: Most Norse people farmed, and many traded or settled.
        - wordings:
            - they were one united nation
            - a single king ruled all the Vikings
            - there was one Viking empire throughout
          correction: They followed many rival chiefs and kings.
        - wordings:
            - the Vikings never reached America
            - Columbus got to America before the Vikings
            - Vikings never left Europe
          correction: Norse sailors reached North America around 1000, five centuries before Columbus.
    searchPhrases: [Norsemen, Viking Age, longships, did Vikings reach America, Viking raids, Leif Erikson, Norse history]
  - id: t192
    title: The Silk Road
    category: history
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t193, t195, t181, t298]
    guideQuestions:
      - What was it really, and which regions did it join?
      - What else was bought and sold along it?
      - Who carried things, and how?
      - What travelled that nobody was selling?
      - Why did it decline?
    keywords:
      - {term: network, weight: 3, aliases: [route, path]}
      - {term: China, weight: 3, aliases: [Chinese]}
      - {term: Europe, weight: 2, aliases: [Mediterranean, Rome, Middle East]}
      - {term: spice, weight: 2, aliases: [porcelain, horse, glass, tea]}
      - {term: merchant, weight: 2, aliases: [trader, middleman, middlemen]}
      - {term: caravan, weight: 2, aliases: [camel, oasis]}
      - {term: religion, weight: 3, aliases: [Buddhism, idea, Islam, culture]}
      - {term: disease, weight: 2, aliases: [plague, Black Death]}
      - {term: sea, weight: 1, aliases: [ship, maritime, ocean]}
    referenceSummary: >-
      The Silk Road was a network of trade routes linking China with Central Asia, India and the
      Mediterranean, from about the second century BC. Silk and porcelain went west, while horses,
      glass and silver went east, and spices came from India. Few people made the whole journey.
      Instead, merchants led camel caravans from one oasis town to the next, selling goods on, so
      that the price rose at every stage. The most important cargo was often invisible. Religions
      such as Buddhism and Islam spread along it, as did the knowledge of papermaking, and also
      diseases like plague. It declined after the Mongol Empire broke up and more trade went by sea,
      which was cheaper, but it had connected Eurasia for fifteen centuries.
    rubric:
      keyPoints:
        - label: It was a network from China to the Mediterranean
          wordings:
            - a network of overland routes connected East Asia and the Mediterranean
            - it was lots of paths linking China and Europe
            - trade routes ran right across Asia
            - it joined the East with the West
          followUpQuestion: Was it really one road?
        - label: Luxury goods passed between middlemen
          wordings:
            - caravans relayed high-value goods through intermediaries
            - silk and spices went west and horses went east
            - merchants on camels each did one stretch
            - things changed hands from town to town
            - silk went from China to Europe and was sold to the Romans
          followUpQuestion: How did silk get to Rome?
        - label: Ideas and diseases travelled too
          wordings:
            - it transmitted religions technologies and epidemics
            - Buddhism spread to China along it
            - inventions like paper moved west
            - it also carried the plague
            - paper spread from China to Europe
          followUpQuestion: What spread besides goods?
        - label: Sea trade overtook it
          wordings:
            - maritime routes and political fragmentation caused its decline
            - ships became cheaper than camels
            - Europeans found a way to Asia by sea
            - it got unsafe after the Mongols fell
          followUpQuestion: Why did it decline?
      misconceptions:
        - wordings:
            - it was one single road
            - it was a paved highway
            - China built one long road to Rome
            - it was one long road
            - it was a single road running from China to Rome
          correction: It was a shifting network of tracks and routes.
        - wordings:
            - merchants usually travelled the whole way
            - each trader went from China to Europe
            - one caravan did the entire journey
            - traders carried their goods the entire way themselves
          correction: Goods usually passed through many traders, each covering one stretch.
        - wordings:
            - only silk was traded
            - it carried nothing but silk
            - Marco Polo opened the route
            - Marco Polo discovered it
          correction: Many goods and ideas moved along it, for over a thousand years before Marco Polo.
        - wordings:
            - silk went from Europe to China
            - the Romans sold silk to China
            - paper spread from Europe to China
          correction: Silk and papermaking came from China and travelled west.
    searchPhrases: [silk route, ancient trade routes, trade between China and Europe, camel caravans, spice trade, how Buddhism reached China]
  - id: t193
    title: The Islamic Golden Age
    category: history
    difficulty: 3
    prerequisiteIds: [t241]
    relatedIds: [t194, t241, t148, t198]
    guideQuestions:
      - When was it, which city was its centre, and who paid for it?
      - What did scholars do with older knowledge, and what made books cheap?
      - In which fields did they break new ground?
      - Who learned from them afterwards?
    keywords:
      - {term: Baghdad, weight: 3, aliases: [House of Wisdom]}
      - {term: Abbasid, weight: 2, aliases: [caliph, caliphate]}
      - {term: translate, weight: 3, aliases: [translation, translator]}
      - {term: Greek, weight: 2, aliases: [Aristotle, Persian, Indian]}
      - {term: paper, weight: 1, aliases: [papermaking]}
      - {term: algebra, weight: 3, aliases: [mathematics, maths, Khwarizmi, math]}
      - {term: medicine, weight: 2, aliases: [hospital, Avicenna, Ibn Sina, medical]}
      - {term: astronomy, weight: 2, aliases: [optics, stars, astronomer]}
      - {term: Europe, weight: 2, aliases: [Renaissance, European, Latin]}
    referenceSummary: >-
      The Islamic Golden Age was a flowering of learning from roughly the eighth century to the
      thirteenth. The Abbasid caliphs, rich from trade, made Baghdad its centre. They paid Muslim,
      Christian and Jewish scholars to translate Greek, Persian and Indian works into Arabic, and
      paper, learned from China, made books affordable. Those scholars then went much further.
      Al-Khwarizmi developed algebra and spread Indian numerals. Ibn Sina wrote an encyclopedia of
      medicine used for centuries, and others advanced astronomy and tested theories of light by
      experiment. The Mongol sack of Baghdad in 1258 is the traditional end, although science
      continued elsewhere. Through Spain and Sicily, this knowledge reached Europe, where it shaped
      the first universities.
    rubric:
      keyPoints:
        - label: The Abbasids made Baghdad a centre of learning
          wordings:
            - Abbasid patronage supported scholarship from the eighth to the thirteenth century
            - the caliphs paid scholars in Baghdad
            - the House of Wisdom was a great library
            - rich Muslim rulers gathered thinkers of many faiths
          followUpQuestion: Where was it centred, and who paid?
        - label: Older knowledge was translated into Arabic
          wordings:
            - Greek Persian and Indian texts were translated into Arabic
            - they collected ancient books like Aristotle's
            - they gathered knowledge from everywhere and copied it on paper
            - translators preserved the old Greek works
          followUpQuestion: What did they start from?
        - label: Scholars made original discoveries
          wordings:
            - they advanced algebra medicine optics and astronomy
            - al-Khwarizmi developed algebra
            - Avicenna wrote a great medical textbook
            - they ran hospitals and mapped the stars
          followUpQuestion: What did they add?
        - label: Their work passed to Europe
          wordings:
            - Latin translations transmitted this learning to Europe
            - it helped spark the Renaissance
            - Europeans learned it through Spain
            - that's how we got our numerals and words like algorithm
          followUpQuestion: How did it influence later science?
      misconceptions:
        - wordings:
            - they only copied the Greeks
            - they just preserved old books
            - they discovered nothing new
            - all they did was translate
            - they merely translated Greek works and added nothing
          correction: Scholars criticised earlier work and made major discoveries of their own.
        - wordings:
            - all the scholars were Arab Muslims
            - only Arabs took part
            - other religions were shut out
          correction: Many were Persian or Central Asian, and Christians and Jews also contributed.
        - wordings:
            - the Arabs invented zero
            - our numerals were first invented in Baghdad
            - Muslims came up with the number zero
            - they invented zero and our digits from scratch
          correction: The numerals and zero came from India, and Islamic scholars developed and spread them.
        - wordings:
            - the Golden Age was centred on Mecca
            - the House of Wisdom was in Istanbul
            - the Ottomans started the Golden Age
          correction: Its main centre was Abbasid Baghdad, centuries before the Ottomans.
    searchPhrases: [House of Wisdom, Muslim scientists, Abbasid caliphate, who invented algebra, Avicenna, medieval Islamic science]
  - id: t194
    title: The Crusades
    category: history
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t195, t189, t241]
    guideQuestions:
      - Who called for them, at whose request, and to take what from whom?
      - Why did people go?
      - How did the first one end, and who reversed it?
      - What did they leave behind?
    keywords:
      - {term: pope, weight: 3, aliases: [Urban, papacy]}
      - {term: Jerusalem, weight: 3, aliases: [Holy Land, holy city]}
      - {term: Muslim, weight: 3, aliases: [Islam, Turk, Islamic]}
      - {term: Christian, weight: 2, aliases: [Catholic, Christianity]}
      - {term: Byzantine, weight: 1, aliases: [Constantinople]}
      - {term: sin, weight: 2, aliases: [forgiveness, heaven, salvation, faith]}
      - {term: Saladin, weight: 2, aliases: [Salah ad-Din, recapture, retake, took it back]}
      - {term: massacre, weight: 1, aliases: [slaughter, mistrust, bitterness]}
      - {term: trade, weight: 2, aliases: [spice, commerce]}
    referenceSummary: >-
      The Crusades were religious wars launched by western Christians, above all to take Jerusalem
      from Muslim rule. In 1095, after the Byzantine emperor asked for help against the Turks, Pope
      Urban the Second called for an expedition and promised forgiveness of sins. People went out of
      faith, and also for land and glory. The First Crusade captured the city in 1099, massacring
      Muslims and Jews, and set up small states. Saladin retook it in 1187, and later crusades
      mostly failed. The fourth even sacked Christian Constantinople. The last major stronghold,
      Acre, fell in 1291. The wars increased Mediterranean trade and contact, but left lasting
      bitterness between faiths, and between the eastern and western churches.
    rubric:
      keyPoints:
        - label: The pope called Christians to take Jerusalem
          wordings:
            - Urban II launched the First Crusade in 1095
            - the pope told knights to take the Holy Land from the Muslims
            - they were holy wars over Jerusalem
            - the Byzantine emperor asked the West for help against the Turks
          followUpQuestion: How did they begin?
        - label: People went for salvation and gain
          wordings:
            - crusaders sought remission of sins as well as land and status
            - they were promised their sins would be forgiven
            - they thought it would get them into heaven
            - some wanted riches and adventure
          followUpQuestion: Why would anyone go?
        - label: Early success was reversed
          wordings:
            - Jerusalem was captured in 1099 and lost to Saladin in 1187
            - the first one took the city with a massacre
            - Saladin won it back
            - later ones failed and the crusaders were driven out
            - Richard the Lionheart led the Third Crusade against Saladin
          followUpQuestion: Who held Jerusalem in the end?
        - label: They left more trade and more mistrust
          wordings:
            - they expanded commerce and deepened religious hostility
            - spices and new ideas came back to Europe
            - they left lasting bitterness between the religions
            - sacking Constantinople weakened the Byzantines
          followUpQuestion: What were the lasting effects?
      misconceptions:
        - wordings:
            - the Christians won and kept Jerusalem
            - the crusaders permanently conquered the Holy Land
            - the Crusades succeeded in the end
            - the crusaders won in the end
            - the Christians held Jerusalem for good
          correction: The crusader states were all lost by 1291.
        - wordings:
            - there was only one crusade
            - it was a single short war
            - it was over in a few years
            - the Crusades were one long single war
          correction: There were many expeditions over about two centuries.
        - wordings:
            - crusaders only fought Muslims
            - they never attacked other Christians
            - Jews were left alone
          correction: Crusaders also massacred Jews and sacked Christian Constantinople.
        - wordings:
            - a king launched the First Crusade
            - Richard the Lionheart led the First Crusade
            - Saladin was a crusader
          correction: Pope Urban II launched the First Crusade, and Richard fought the Muslim leader Saladin in the Third.
    searchPhrases: [holy wars, First Crusade, Saladin, crusaders, medieval wars over Jerusalem, why did the Crusades happen]
  - id: t195
    title: The Mongol Empire
    category: history
    difficulty: 2
    prerequisiteIds: [t192]
    relatedIds: [t196, t192, t181]
    guideQuestions:
      - Who founded it, and from what kind of people?
      - Why did their armies keep winning?
      - How far did it reach, and what flourished under it?
      - Why did it come apart?
    keywords:
      - {term: Genghis Khan, weight: 3, aliases: [Genghis, Chinggis, Temujin]}
      - {term: nomad, weight: 2, aliases: [tribe, steppe, nomadic]}
      - {term: horse, weight: 3, aliases: [horseback, cavalry, horsemen, mounted]}
      - {term: archer, weight: 2, aliases: [bow, arrow, archery]}
      - {term: terror, weight: 2, aliases: [massacre, brutal, fear, slaughter]}
      - {term: China, weight: 2, aliases: [Europe, Persia, Russia]}
      - {term: trade, weight: 3, aliases: [Silk Road, merchant]}
      - {term: khanate, weight: 2, aliases: [split, succession, divided, broke up]}
    referenceSummary: >-
      The Mongol Empire was the largest continuous land empire in history. In 1206 Genghis Khan
      united the nomads of the steppe, promoting men for ability and loyalty. His soldiers were
      archers on horses, fast and disciplined, who faked retreats and borrowed siege engineers from
      the peoples they beat. They also used terror: cities that surrendered were usually spared,
      while those that resisted were massacred. Under his heirs, the empire stretched from China to
      eastern Europe. The Mongols tolerated different religions, ran a relay postal service and
      protected trade, so goods and ideas crossed Asia more easily than before. But it was too big
      to rule, and quarrels over the succession split it into four khanates, which gradually fell.
    rubric:
      keyPoints:
        - label: Genghis Khan united the steppe tribes
          wordings:
            - Temujin unified the Mongol nomads in 1206
            - Genghis Khan brought the tribes together
            - it began with herders on the grasslands
            - one leader turned feuding clans into an army
          followUpQuestion: How did it begin?
        - label: Mounted archers and terror won wars
          wordings:
            - mobile horse archers used feigned retreats and intimidation
            - they shot arrows from horseback and moved very fast
            - cities that resisted were wiped out
            - they were disciplined riders who scared enemies into surrender
          followUpQuestion: Why did they keep winning?
        - label: A vast empire protected trade
          wordings:
            - the Pax Mongolica secured exchange across Eurasia
            - it was the biggest land empire from China to Europe
            - they made the Silk Road safe for merchants
            - they allowed all religions and ran a postal system
          followUpQuestion: What was Mongol rule like?
        - label: It split among his heirs
          wordings:
            - succession disputes divided it into four khanates
            - his grandsons fought and broke it up
            - it was too big to hold together
            - the family split it into pieces
          followUpQuestion: Why did it break apart?
      misconceptions:
        - wordings:
            - the Mongols won through sheer numbers
            - they were a disorganised horde
            - they just swarmed enemies without tactics
            - they won just because there were so many of them
            - they simply overwhelmed enemies with huge numbers
          correction: They were often outnumbered, and won by planning, speed and discipline.
        - wordings:
            - the empire collapsed as soon as Genghis died
            - Genghis conquered all of it himself
            - it ended with his death
          correction: It reached its greatest size under his sons and grandsons.
        - wordings:
            - the Mongols conquered Japan
            - they took over western Europe
            - they were never defeated
            - they successfully invaded Japan
          correction: Their invasions of Japan failed, and they never conquered western Europe.
        - wordings:
            - the Mongols forced everyone to convert
            - the Mongols banned other religions
            - they imposed one religion on the empire
            - they forced everybody to follow their religion
          correction: The Mongols generally tolerated many faiths.
    searchPhrases: [Genghis Khan, the Mongols, largest land empire, Kublai Khan, Mongol conquests, Pax Mongolica]
  - id: t196
    title: The Black Death and what it changed
    category: history
    difficulty: 3
    prerequisiteIds: [t190]
    relatedIds: [t198, t003, t197]
    guideQuestions:
      - What caused it, and how did it reach Europe?
      - How many died?
      - How did people explain it, and whom did they turn on?
      - How did life alter for the survivors who farmed the land?
    keywords:
      - {term: plague, weight: 3, aliases: [bubonic, bacteria, Yersinia, bacterium]}
      - {term: flea, weight: 3, aliases: [rat, rodent, lice]}
      - {term: trade, weight: 2, aliases: [ship, Silk Road, Asia]}
      - {term: third, weight: 3, aliases: [half, million, percent]}
      - {term: God, weight: 2, aliases: [church, punishment, sin]}
      - {term: Jew, weight: 1, aliases: [Jewish, scapegoat]}
      - {term: labour shortage, weight: 2, aliases: [shortage, fewer workers, scarce, not enough workers]}
      - {term: wage, weight: 3, aliases: [pay, paid]}
      - {term: serfdom, weight: 2, aliases: [feudalism, feudal, serf, peasant]}
    referenceSummary: >-
      The Black Death was a pandemic of plague, caused by bacteria carried by fleas and rats. It
      spread from Central Asia along trade routes, reaching Sicily by ship in 1347. Within about
      five years it killed between a third and a half of Europe's people. Nobody knew about germs,
      so many blamed bad air or saw a punishment from God, and mobs murdered Jews who were falsely
      accused of poisoning wells. For survivors, though, the labour shortage changed everything.
      Workers could demand higher wages or move to a better lord. Rulers tried to freeze pay, which
      fed revolts, and serfdom withered in western Europe. The church's helplessness also shook its
      authority, and later outbreaks led cities to introduce quarantine.
    rubric:
      keyPoints:
        - label: Plague bacteria spread along trade routes
          wordings:
            - Yersinia pestis reached Europe through trade in 1347
            - fleas on rats carried the disease
            - it came on ships from Asia
            - it was bubonic plague spread by flea bites
          followUpQuestion: What caused it, and how did it travel?
        - label: It killed a third to a half of Europe
          wordings:
            - mortality was between 30 and 60 percent
            - about half the population died
            - tens of millions were dead in a few years
            - it wiped out at least a third of Europe
            - the plague killed up to fifty percent of Europe
          followUpQuestion: How deadly was it?
        - label: People blamed sin and scapegoats
          wordings:
            - it was attributed to divine punishment or miasma
            - they thought God was angry
            - Jews were falsely blamed and killed
            - people lost trust in a church that couldn't help
          followUpQuestion: How did people explain it?
        - label: Scarce workers gained pay and freedom
          wordings:
            - labour shortages raised wages and undermined serfdom
            - with fewer workers peasants could ask for more
            - survivors could leave for a better deal
            - it helped bring down the feudal system
          followUpQuestion: Why were survivors better off?
      misconceptions:
        - wordings:
            - the Black Death was a virus
            - it was a viral infection like flu
            - it was caused by bad air
            - a virus carried by rats
            - the plague was caused by a virus
            - it was spread by bad smells
          correction: Plague is caused by the bacterium Yersinia pestis.
        - wordings:
            - doctors wore beak masks during the Black Death
            - medieval plague doctors had bird masks
            - the beaked costume was used in the 1340s
          correction: The beaked costume dates from the seventeenth century.
        - wordings:
            - wages fell after the plague
            - surviving peasants ended up poorer
            - there were too few jobs afterwards
            - peasants were worse off and wages dropped
          correction: Workers became scarce, so wages and living standards eventually rose.
        - wordings:
            - the plague killed ninety percent of Europe
            - it only killed a few thousand people
            - it only affected England
          correction: It killed roughly a third to a half of Europe's people and struck Asia and North Africa too.
    searchPhrases: [bubonic plague, medieval pandemic, the plague, deadliest pandemic in history, rats and fleas, why serfdom ended]
