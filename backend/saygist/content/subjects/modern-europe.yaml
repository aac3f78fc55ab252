id: modern-europe
title: From the Renaissance to the Industrial Revolution
searchPhrases: [European history, early modern history, modern European history, history of Europe, age of revolutions, how the modern world began, western civilisation, Europe from 1450 to 1850]
topics:
  - id: t197
    title: The printing press
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t198, t199, t255]
    guideQuestions:
      - How were texts made before it?
      - Who built Europe's first one, and what was clever about his method?
      - What happened to the cost and number of texts, and to who could use them?
      - Which great movements did it feed?
    keywords:
      - {term: by hand, weight: 2, aliases: [scribe, monk, handwritten, manuscript]}
      - {term: Gutenberg, weight: 3, aliases: [Guttenberg, Gutenburg]}
      - {term: movable type, weight: 3, aliases: [moveable type, metal letters, metal type, individual letters, rearrange]}
      - {term: ink, weight: 1, aliases: [paper]}
      - {term: book, weight: 3, aliases: [Bible, pamphlet]}
      - {term: cheap, weight: 2, aliases: [affordable, cheaper, less expensive]}
      - {term: literacy, weight: 2, aliases: [read, literate]}
      - {term: Reformation, weight: 2, aliases: [Luther, Protestant]}
      - {term: science, weight: 2, aliases: [scientific, Renaissance, knowledge]}
    referenceSummary: >-
      Before the printing press, European books were copied by hand, so each took months and cost a
      fortune. Around 1450, Johannes Gutenberg, in Germany, combined movable type cast in metal, an
      oil-based ink and a screw press. Letters could be arranged into a page, printed hundreds of
      times, then reused. Printing already existed in China and Korea, but his system suited an
      alphabet and spread rapidly. By 1500, millions of books had been made. As they became cheap,
      literacy grew, and rulers found ideas much harder to control. Luther's pamphlets drove the
      Reformation, and science advanced because distant scholars could check identical texts and
      diagrams. Rumours and propaganda spread faster too.
    rubric:
      keyPoints:
        - label: Books used to be copied by hand
          wordings:
            - manuscripts were laboriously copied by scribes
            - monks wrote out every book
            - one copy took months to make
            - books were handwritten and only the rich had them
          followUpQuestion: How were books made before?
        - label: Gutenberg used reusable metal letters
          wordings:
            - Gutenberg developed movable metal type around 1450
            - you arranged little letters inked them and pressed the paper
            - a German goldsmith made letters you could reuse
            - he set up a page once and ran off hundreds of Bibles
          followUpQuestion: What was Gutenberg's method?
        - label: Cheap books spread reading
          wordings:
            - mass production lowered prices and increased literacy
            - books got cheap so more people learned to read
            - suddenly there were millions of copies
            - ordinary people could afford them
          followUpQuestion: What happened to the price of books?
        - label: Ideas spread beyond control
          wordings:
            - print accelerated the Reformation and the Scientific Revolution
            - Luther's pamphlets went all over Europe
            - scientists could share their discoveries
            - the church couldn't control information any more
          followUpQuestion: Which movements did it drive?
      misconceptions:
        - wordings:
            - Gutenberg was the first person ever to print
            - printing was first invented in Europe
            - nobody had movable type before Gutenberg
            - nobody anywhere had printed before him
            - Gutenberg invented printing itself
            - it was the first time anyone in the world had printed
          correction: China and Korea had printing and movable type well before Gutenberg.
        - wordings:
            - everyone could read straight away
            - it made everybody literate overnight
            - all peasants immediately owned books
          correction: Literacy rose gradually over several centuries.
        - wordings:
            - Gutenberg invented papermaking
            - he invented the alphabet
            - he invented the typewriter
          correction: Gutenberg's contribution was a system for printing with cast metal type.
        - wordings:
            - the first book he printed was Luther's theses
            - Gutenberg carved each page from a block of wood
            - the press made Gutenberg rich
          correction: Gutenberg cast reusable metal type, printed a Bible, and lost his workshop to his lender.
    searchPhrases: [Gutenberg, invention of printing, movable type, Gutenberg Bible, history of books, how printing changed the world]
  - id: t198
    title: The Renaissance
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t199, t346, t345, t193]
    guideQuestions:
      - What does the word mean, and what did people look back to?
      - Where did it start, and who paid for it?
      - What new outlook did thinkers have?
      - Who were its famous figures, and what was new in their work?
      - How did it spread?
    keywords:
      - {term: rebirth, weight: 2, aliases: [revival, reborn, rediscover]}
      - {term: classical, weight: 3, aliases: [Greek, Roman, ancient, antiquity]}
      - {term: Italy, weight: 3, aliases: [Florence, Italian, Venice]}
      - {term: Medici, weight: 2, aliases: [patron, banker, merchant, wealthy]}
      - {term: humanism, weight: 2, aliases: [humanist, human potential, individual]}
      - {term: Leonardo, weight: 3, aliases: [Michelangelo, da Vinci, Raphael]}
      - {term: perspective, weight: 2, aliases: [realistic, anatomy, lifelike, realism]}
      - {term: printing, weight: 1, aliases: [press]}
    referenceSummary: >-
      Renaissance means rebirth, and it describes a revival of classical Greek and Roman culture
      from about the fourteenth century to the sixteenth. It began in Italy, in cities such as
      Florence, where trade made families like the Medici rich enough to sponsor artists and
      scholars. Its central idea was humanism: studying ancient literature and history to develop
      human abilities, and valuing life in this world as well as the next. Artists observed nature
      closely, using perspective and anatomy to make their work lifelike. Leonardo painted the Mona
      Lisa and dissected bodies, while Michelangelo carved David. Printing carried these ideas
      across Europe, encouraging a habit of going back to the evidence that later helped both
      religious reform and science.
    rubric:
      keyPoints:
        - label: It revived ancient Greece and Rome
          wordings:
            - it was a rebirth of classical learning
            - people rediscovered Greek and Roman ideas
            - they looked back to the ancient world
            - old texts and statues inspired a revival
          followUpQuestion: What was being reborn?
        - label: It began in rich Italian cities
          wordings:
            - mercantile patrons in Italian city states funded it
            - it started in Florence around the 1400s
            - the Medici paid for artists
            - wealthy bankers in Italy sponsored the work
          followUpQuestion: Why did it start in Italy?
        - label: Humanism valued human ability
          wordings:
            - humanism stressed education and human potential
            - they focused more on people and this life
            - individuals could achieve great things
            - thinkers got curious and questioned things
          followUpQuestion: What was humanism?
        - label: Art became lifelike
          wordings:
            - artists used linear perspective and anatomical study
            - Leonardo and Michelangelo made realistic art
            - paintings got depth and real-looking bodies
            - works like the Mona Lisa came from studying nature
          followUpQuestion: What changed in art?
        - label: Print spread it across Europe
          wordings:
            - printing diffused these ideas northwards
            - the press carried it around Europe
            - books took the new thinking to other countries
            - it spread north and paved the way for science
          followUpQuestion: How did it travel beyond Italy?
      misconceptions:
        - wordings:
            - the Renaissance began in France
            - it started in Paris
            - it came from England first
          correction: The word is French, but the movement began in Italy.
        - wordings:
            - Renaissance thinkers rejected religion
            - humanists were atheists
            - people stopped believing in God
            - they turned against religion and became atheists
          correction: Most were Christians, and the church was a leading patron.
        - wordings:
            - there was no learning in the Middle Ages
            - nothing was invented before the Renaissance
            - medieval people were totally ignorant
            - the Middle Ages had no science or learning at all
            - in the dark ages nobody learned anything
          correction: The Renaissance built on medieval universities, inventions and scholarship.
        - wordings:
            - Michelangelo painted the Mona Lisa
            - Leonardo painted the Sistine Chapel
            - da Vinci did the Sistine ceiling
          correction: Leonardo painted the Mona Lisa, and Michelangelo the Sistine Chapel ceiling.
    searchPhrases: [Italian Renaissance, Leonardo da Vinci, the Medici, humanism, Florence history, what was the Renaissance]
  - id: t199
    title: The Reformation
    category: history
    difficulty: 2
    prerequisiteIds: [t197]
    relatedIds: [t200, t240, t198]
    guideQuestions:
      - Who began it, with what document, and against which institution and practice?
      - What did he teach instead?
      - Why did his message travel so fast?
      - What new groups and conflicts resulted?
    keywords:
      - {term: Luther, weight: 3, aliases: [Martin Luther]}
      - {term: Catholic, weight: 3, aliases: [pope, Rome]}
      - {term: indulgence, weight: 3, aliases: [selling forgiveness, corruption, pay for forgiveness, corrupt]}
      - {term: theses, weight: 2, aliases: [95, 1517, thesis]}
      - {term: faith, weight: 2, aliases: [grace, belief]}
      - {term: Bible, weight: 2, aliases: [scripture]}
      - {term: printing, weight: 2, aliases: [press, pamphlet]}
      - {term: Protestant, weight: 3, aliases: [Protestantism, Lutheran, Calvin, Anglican]}
      - {term: war, weight: 1, aliases: [persecution, bloodshed]}
    referenceSummary: >-
      The Reformation was the movement that split western Christianity. In 1517 a German monk,
      Martin Luther, wrote ninety-five theses attacking indulgences, which the Catholic Church sold
      with the promise of less punishment for sins. He came to teach that people are saved by faith
      alone, and that the Bible, not the pope, is the final authority. He translated it into German,
      printing spread his pamphlets, and princes who wanted independence protected him. Protestant
      churches multiplied, with Calvin in Geneva, while Henry the Eighth broke with Rome to end his
      marriage. Catholics answered with reforms of their own. Over a century of persecution and war
      followed, leaving Europe permanently divided in religion.
    rubric:
      keyPoints:
        - label: Luther attacked indulgences in 1517
          wordings:
            - Luther's Ninety-five Theses of 1517 challenged indulgences
            - a German monk protested against selling forgiveness
            - he was angry at corruption in the Catholic Church
            - people were paying to get out of purgatory and he objected
          followUpQuestion: What was Luther protesting about?
        - label: He put faith and the Bible first
          wordings:
            - he taught justification by faith and the authority of scripture
            - you're saved by believing rather than by paying
            - the Bible matters more than the pope
            - everyone should read scripture in their own language
          followUpQuestion: What did he teach instead?
        - label: Print and princes spread it
          wordings:
            - printing and princely support sustained the movement
            - the printing press spread his ideas quickly
            - pamphlets went all over Germany
            - rulers backed him to get free of Rome
          followUpQuestion: Why wasn't he silenced?
        - label: The church split and wars followed
          wordings:
            - Christendom divided into Catholic and Protestant confessions
            - new Protestant churches broke away
            - Henry the Eighth set up the Church of England
            - it led to long religious wars
          followUpQuestion: What were the results?
      misconceptions:
        - wordings:
            - Luther set out to found a new church
            - he planned to split the church from the start
            - his goal was a new religion
            - Luther always intended to start his own church
          correction: Luther first wanted to reform the Catholic Church from within.
        - wordings:
            - Henry the Eighth started the Reformation
            - it all began with Henry's divorce
            - Henry was a follower of Luther
            - it was started by Henry the Eighth
          correction: It began in Germany, and Henry, who opposed Luther, broke with Rome later.
        - wordings:
            - Martin Luther King started it
            - Martin Luther King wrote the theses
            - it was led by Doctor King
          correction: Martin Luther was a sixteenth-century German monk, not the American civil rights leader.
        - wordings:
            - Luther was burned at the stake
            - the pope had Luther executed
            - Luther died a martyr
          correction: Luther was excommunicated and outlawed, but died naturally in 1546.
    searchPhrases: [Martin Luther, Protestants and Catholics, 95 theses, Protestant Reformation, why the church split, indulgences]
  - id: t200
    title: The Enlightenment
    category: history
    difficulty: 2
    prerequisiteIds: [t198]
    relatedIds: [t201, t220, t234, t256]
    guideQuestions:
      - What did its thinkers trust, and what inspired that trust?
      - What did they challenge?
      - Who were they, and what did they say about people and how they should be ruled?
      - Which upheavals did their ideas feed, and who was left out?
    keywords:
      - {term: reason, weight: 3, aliases: [rational, logic, rationality]}
      - {term: science, weight: 2, aliases: [Newton, scientific, evidence]}
      - {term: church, weight: 2, aliases: [superstition, tradition, religion]}
      - {term: monarchy, weight: 2, aliases: [king, divine right, monarch]}
      - {term: Locke, weight: 2, aliases: [Voltaire, Rousseau, Montesquieu, Kant]}
      - {term: rights, weight: 3, aliases: [liberty, freedom, equality]}
      - {term: social contract, weight: 2, aliases: [consent, separation of powers, democracy]}
      - {term: revolution, weight: 3, aliases: [independence, constitution]}
      - {term: slavery, weight: 1, aliases: [women, slave]}
    referenceSummary: >-
      The Enlightenment was a movement of the late seventeenth and eighteenth centuries which held
      that reason could improve human life. Science had shown that nature follows laws, so thinkers
      began to test society in the same way, questioning the church and the divine right of
      monarchy. Locke argued that people have natural rights, and that government rests on a social
      contract which rulers can forfeit. Voltaire defended tolerance and free expression, and
      Montesquieu wanted power divided so that nobody could abuse it. Spread through books, salons
      and coffee houses, these ideas inspired the American and French revolutions. Many of the
      thinkers ignored women or accepted slavery, but later campaigners used the same principles
      against those injustices.
    rubric:
      keyPoints:
        - label: It put reason and evidence first
          wordings:
            - eighteenth-century thinkers applied reason and scientific method to society
            - it was the age of reason
            - people should think for themselves
            - Newton's science showed that logic could explain the world
          followUpQuestion: What did its thinkers trust?
        - label: It questioned church and crown
          wordings:
            - it challenged religious dogma and absolute monarchy
            - they stopped just accepting what priests said
            - they rejected the divine right of kings
            - Voltaire attacked superstition and intolerance
          followUpQuestion: What did they challenge?
        - label: Government should protect rights and rest on consent
          wordings:
            - Locke argued for natural rights and a social contract
            - everyone is born free and equal
            - rulers only govern because the people agree
            - Montesquieu said power should be split up
          followUpQuestion: What makes a government legitimate?
        - label: It inspired revolutions, though not for everyone
          wordings:
            - its principles informed the American and French revolutions
            - the ideas ended up in the US Constitution
            - it laid the ground for modern democracy
            - people rose up for liberty though women and slaves were left out
          followUpQuestion: What came of these ideas?
      misconceptions:
        - wordings:
            - Enlightenment thinkers were all atheists
            - they all wanted to abolish religion
            - none of them believed in God
            - the philosophers were atheists who rejected God
          correction: Most believed in a God, while opposing intolerance and church power.
        - wordings:
            - they all wanted democracy for everyone
            - they all supported votes for women
            - every one of them opposed kings
            - they believed everybody should have the vote
          correction: Many preferred reforming monarchs, and few wanted universal voting.
        - wordings:
            - the Enlightenment came before the Renaissance
            - it's the same thing as the Renaissance
            - it happened in the Middle Ages
          correction: It came after the Renaissance and peaked in the eighteenth century.
        - wordings:
            - the Enlightenment was a Buddhist awakening
            - it was about meditation and nirvana
            - it was a mystical spiritual revival
            - it was a spiritual awakening
          correction: The European Enlightenment was a movement for reason, science and reform.
    searchPhrases: [Age of Reason, Voltaire and Rousseau, John Locke, natural rights, social contract, where liberal ideas came from]
  - id: t201
    title: The French Revolution
    category: history
    difficulty: 2
    prerequisiteIds: [t200]
    relatedIds: [t202, t220, t233]
    guideQuestions:
      - What was unfair about French society, and what brought on the crisis?
      - What happened in the first summer, and what was proclaimed?
      - What became of the ruler, and what bloody phase followed?
      - Who took over in the end?
    keywords:
      - {term: estate, weight: 2, aliases: [noble, aristocrat, clergy, aristocracy]}
      - {term: tax, weight: 2, aliases: [debt, bankrupt, broke]}
      - {term: bread, weight: 2, aliases: [hunger, harvest, starve, hungry]}
      - {term: Bastille, weight: 3, aliases: [1789, prison]}
      - {term: rights, weight: 2, aliases: [liberty, equality]}
      - {term: king, weight: 3, aliases: [Louis, monarchy]}
      - {term: guillotine, weight: 2, aliases: [execute, behead, execution]}
      - {term: Terror, weight: 3, aliases: [Robespierre]}
      - {term: Napoleon, weight: 2, aliases: [Bonaparte]}
    referenceSummary: >-
      The French Revolution overthrew a society built on privilege. Nobles and clergy escaped many
      taxes, while the Third Estate, nearly everyone else, carried the burden. By 1789 wars had left
      the state deep in debt, and a bad harvest had sent bread prices soaring. When King Louis the
      Sixteenth summoned the estates, the commoners declared themselves a National Assembly. Crowds
      stormed the Bastille, and the Assembly proclaimed the rights of man. Amid war and fear of
      betrayal, France became a republic, and in 1793 the king went to the guillotine. Robespierre's
      Terror then killed thousands, until he was executed himself. Napoleon seized power in 1799,
      but the ideals of liberty and equality spread across the world.
    rubric:
      keyPoints:
        - label: Inequality, debt and hunger caused it
          wordings:
            - fiscal crisis and the privileges of the estates provoked revolt
            - the poor paid the taxes while nobles didn't
            - France was broke and bread was too expensive
            - starving people resented the rich
          followUpQuestion: Why were people so angry?
        - label: In 1789 the people claimed power and rights
          wordings:
            - the National Assembly issued the Declaration of the Rights of Man in 1789
            - a crowd stormed the Bastille
            - the commoners formed their own assembly
            - they demanded liberty equality and fraternity
          followUpQuestion: What happened in 1789?
        - label: The king was executed and the Terror followed
          wordings:
            - the republic executed Louis XVI and began the Terror in 1793
            - they chopped off the king's head
            - Robespierre sent thousands to the guillotine
            - anyone suspected of being an enemy was killed
          followUpQuestion: How did it turn violent?
        - label: Napoleon took over, but the ideas lasted
          wordings:
            - Bonaparte's coup of 1799 ended the revolution
            - Napoleon seized power in the chaos
            - a general ended up in charge
            - the ideals of equal rights spread anyway
          followUpQuestion: How did it end?
      misconceptions:
        - wordings:
            - Marie Antoinette said let them eat cake
            - the queen told the poor to eat cake
            - her cake remark started it
            - the queen famously said let them eat cake
          correction: There is no evidence that she ever said it.
        - wordings:
            - only aristocrats were guillotined
            - most victims of the Terror were nobles
            - the Terror just killed the rich
            - it was mainly aristocrats who lost their heads
            - nearly everyone executed was a noble
            - the guillotine was mostly for nobles
          correction: Most victims of the Terror were commoners.
        - wordings:
            - Napoleon started the revolution
            - Napoleon overthrew King Louis
            - Napoleon led the storming of the Bastille
          correction: Napoleon was an obscure officer in 1789 and took power ten years later.
        - wordings:
            - the Bastille was packed with political prisoners
            - they freed hundreds of prisoners from the Bastille
            - the revolution gave France a lasting democracy
          correction: The Bastille held only seven prisoners, and the revolution ended in Napoleon's rule.
    searchPhrases: [storming of the Bastille, Reign of Terror, Marie Antoinette, Robespierre, 1789, why France killed its king, the guillotine]
  - id: t202
    title: Napoleon's rise and fall
    category: history
    difficulty: 3
    prerequisiteIds: [t201]
    relatedIds: [t203, t186, t204]
    guideQuestions:
      - What gave an outsider his chance, and how did he take power?
      - What title did he take, and what did he reform?
      - How far did his control reach, and which campaign ruined him?
      - How did it finally end?
    keywords:
      - {term: revolution, weight: 2, aliases: [revolutionary]}
      - {term: general, weight: 2, aliases: [officer, artillery, commander]}
      - {term: coup, weight: 2, aliases: [seize, consul, coo]}
      - {term: emperor, weight: 3, aliases: [crown]}
      - {term: code, weight: 2, aliases: [law, legal]}
      - {term: conquer, weight: 2, aliases: [Austerlitz, Europe]}
      - {term: Russia, weight: 3, aliases: [Moscow, Russian]}
      - {term: exile, weight: 2, aliases: [Elba, Saint Helena, St Helena, banish]}
      - {term: Waterloo, weight: 3, aliases: [Wellington]}
    referenceSummary: >-
      Napoleon was a Corsican artillery officer who rose because the French Revolution opened
      careers to talent. Victories in Italy made him a famous general, and in 1799 he seized power
      in a coup. Five years later he crowned himself emperor. His legal code confirmed equality
      before the law for men, though he also censored the press and restored colonial slavery. With
      brilliant victories such as Austerlitz, he conquered much of Europe. Then he overreached.
      Spain drained his forces, and in 1812 he invaded Russia, losing most of his army to disease,
      hunger and cold. Defeated and exiled to Elba, he escaped, only to lose at Waterloo in 1815. He
      died a prisoner on Saint Helena.
    rubric:
      keyPoints:
        - label: The Revolution let a young general seize power
          wordings:
            - military success enabled his coup of 1799
            - he was a Corsican officer who rose during the revolution
            - winning battles made him a hero and he took over
            - he grabbed power in the chaos
          followUpQuestion: How did he get to the top?
        - label: As emperor he reformed France
          wordings:
            - he became emperor in 1804 and issued the Civil Code
            - he crowned himself emperor
            - the Napoleonic Code gave France one set of laws
            - he modernised schools and government
          followUpQuestion: What did he change at home?
        - label: He dominated Europe until he invaded Russia
          wordings:
            - his continental dominance collapsed after the Russian campaign of 1812
            - he conquered most of Europe but went too far
            - his army froze and starved retreating from Moscow
            - invading Russia was a disaster
          followUpQuestion: What was his great mistake?
        - label: Waterloo ended his comeback
          wordings:
            - he returned from Elba and was defeated at Waterloo in 1815
            - he was exiled came back and lost again
            - the British and Prussians finally beat him
            - he died on the island of Saint Helena
          followUpQuestion: How did it end?
      misconceptions:
        - wordings:
            - Napoleon was extremely short
            - he was a tiny man
            - he conquered to make up for his height
            - he was famously tiny
            - he was unusually short at about five foot two
          correction: He was of about average height for his time.
        - wordings:
            - he died at Waterloo
            - he was killed in battle
            - he was executed by guillotine
            - he was killed at Waterloo
          correction: He died in exile on Saint Helena in 1821.
        - wordings:
            - he conquered Britain
            - he successfully invaded England
            - he won the war in Russia
          correction: He never invaded Britain, and his Russian campaign destroyed his army.
        - wordings:
            - he inherited the throne
            - Napoleon was a prince
            - he was a Bourbon
            - he was born royal
          correction: He was born into minor Corsican nobility and seized power in a coup.
    searchPhrases: [Napoleon Bonaparte, Napoleonic Wars, Battle of Waterloo, invasion of Russia 1812, Napoleonic Code, who was Napoleon]
  - id: t203
    title: The Industrial Revolution
    category: history
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t204, t271, t225, t131]
    guideQuestions:
      - Where did it begin, and what advantages did that place have?
      - What new source of power appeared, and which trade changed first?
      - How did the making and moving of goods change?
      - Where did people end up living, and what was it like for them?
    keywords:
      - {term: Britain, weight: 3, aliases: [England, British, UK]}
      - {term: coal, weight: 2, aliases: [iron]}
      - {term: steam, weight: 3, aliases: [Watt]}
      - {term: textile, weight: 2, aliases: [cotton, spinning, cloth, loom]}
      - {term: factory, weight: 3, aliases: [mill, mass production]}
      - {term: machine, weight: 2, aliases: [machinery, mechanise]}
      - {term: railway, weight: 2, aliases: [train, canal, railroad]}
      - {term: city, weight: 2, aliases: [urbanisation, town, slum]}
      - {term: child labour, weight: 2, aliases: [children, long hours, conditions, pollution]}
    referenceSummary: >-
      The Industrial Revolution was the shift from making things by hand to making them with
      machines. It began in Britain around 1760, helped by cheap coal, high wages, money to invest
      and colonial trade, including cotton grown by enslaved people. Textiles changed first, as
      spinning moved from cottages into factories. The steam engine, improved by James Watt, freed
      production from muscle and water power, and railways later moved goods cheaply. People poured
      into cities such as Manchester, where they faced slums, smoke, long hours and child labour.
      Unions and laws slowly improved conditions, and in the long run living standards rose as never
      before. It also began our dependence on fossil fuels.
    rubric:
      keyPoints:
        - label: It began in Britain, with coal and capital
          wordings:
            - Britain industrialised from about 1760 thanks to coal capital and markets
            - it started in England in the 1700s
            - Britain had lots of coal and iron
            - money from trade and colonies paid for inventions
          followUpQuestion: Why Britain?
        - label: Steam and machines replaced muscle
          wordings:
            - steam power and mechanised spinning raised productivity
            - James Watt improved the steam engine
            - machines made cloth far faster than by hand
            - burning coal did the work of people and horses
          followUpQuestion: What powered it?
        - label: Factories and railways transformed production
          wordings:
            - the factory system and railways enabled mass production
            - work moved from homes into mills
            - goods got cheap and plentiful
            - trains and canals carried everything
          followUpQuestion: How did work and transport change?
        - label: Cities grew, with misery first and gains later
          wordings:
            - rapid urbanisation brought harsh conditions before living standards rose
            - people left farms for crowded dirty cities
            - children worked long dangerous hours
            - unions and laws eventually made life better
          followUpQuestion: What was it like for workers?
      misconceptions:
        - wordings:
            - James Watt invented the first steam engine
            - there were no steam engines before Watt
            - Watt came up with steam power
            - Watt was the inventor of the steam engine
            - the steam engine was invented by James Watt
          correction: Newcomen's engine came in 1712, and Watt made it much more efficient.
        - wordings:
            - workers' lives improved immediately
            - everyone got richer straight away
            - early factories were comfortable
            - living standards shot up right away for workers
          correction: Wages rose slowly at first, and the early industrial cities were deadly.
        - wordings:
            - it began in America
            - it started with Henry Ford
            - the first factories ran on electricity
          correction: It began in eighteenth-century Britain, with water and steam power.
        - wordings:
            - child labour was invented by the factories
            - children never worked before industry
            - farm life before was easy and idyllic
          correction: Children had long worked on farms and at home, though factories brought new dangers.
    searchPhrases: [industrialisation, steam engine, Victorian factories, why Britain industrialised first, child labour in mills, the machine age]
