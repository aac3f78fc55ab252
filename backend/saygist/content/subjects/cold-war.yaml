id: cold-war
title: The Cold War
searchPhrases: [cold war history, USA versus USSR, Soviet Union, Soviet history, communism versus capitalism, postwar history, the superpowers, history of communism, East versus West]
topics:
  - id: t212
    title: How the Cold War began
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t213, t214, t210, t211]
    guideQuestions:
      - Which two powers were left on top in 1945, and how did their systems differ?
      - What happened to the lands that Stalin's army occupied?
      - How did the West respond, with policy, money and pacts?
      - Why did they never fight each other directly?
    keywords:
      - {term: Soviet, weight: 3, aliases: [USSR, Russia]}
      - {term: United States, weight: 3, aliases: [America, USA, American]}
      - {term: communism, weight: 3, aliases: [communist]}
      - {term: capitalism, weight: 2, aliases: [capitalist, democracy, free market]}
      - {term: Iron Curtain, weight: 2, aliases: [Eastern Europe, satellite, buffer, Poland]}
      - {term: containment, weight: 2, aliases: [Truman, contain, stop the spread]}
      - {term: Marshall Plan, weight: 2, aliases: [Marshall, aid]}
      - {term: NATO, weight: 1, aliases: [Warsaw Pact]}
      - {term: nuclear, weight: 3, aliases: [atomic, atom bomb, nuke]}
    referenceSummary: >-
      The Cold War grew out of victory in 1945. The United States and the Soviet Union had been
      allies against Hitler, but one stood for capitalism and elections, the other for one-party
      communism, and each feared the other. Stalin wanted a buffer against invasion, so he imposed
      obedient governments on eastern Europe, behind what Churchill called an Iron Curtain. America
      saw expansion, and answered in 1947 with containment, then the Marshall Plan to rebuild
      western Europe. Stalin's blockade of Berlin was beaten by an airlift, and NATO was formed in
      1949. That year the Soviets tested their own nuclear bomb. Direct war became too dangerous, so
      they competed through arms, spies and other countries' wars.
    rubric:
      keyPoints:
        - label: Wartime allies had opposing systems
          wordings:
            - the superpowers were divided by capitalist and communist ideology
            - America and the Soviets fell out once Hitler was beaten
            - one was capitalist and the other communist
            - the two winners didn't trust each other
          followUpQuestion: Why did the allies fall out?
        - label: Stalin took control of eastern Europe
          wordings:
            - Stalin installed satellite regimes as a buffer
            - an Iron Curtain split Europe
            - the Soviets put communist governments in places like Poland
            - he broke his promise of free elections
          followUpQuestion: What happened in eastern Europe?
        - label: The West chose containment
          wordings:
            - the Truman Doctrine Marshall Plan and NATO aimed at containment
            - America tried to stop communism spreading
            - they sent money to rebuild western Europe
            - the West flew supplies into Berlin and formed an alliance
          followUpQuestion: How did America respond?
        - label: Nuclear weapons kept it cold
          wordings:
            - nuclear deterrence diverted the rivalry into proxy wars
            - both had the bomb so they didn't dare fight
            - they competed with spies and an arms race
            - they backed opposite sides in other countries
          followUpQuestion: Why is it called cold?
      misconceptions:
        - wordings:
            - America and the Soviets declared war on each other
            - their armies fought head on
            - it was a direct shooting war between the superpowers
            - America and Russia fought each other on the battlefield
            - American and Soviet troops fought each other directly
            - they fired nuclear bombs at each other
          correction: They never declared war on each other, and competed mainly through allies and proxies.
        - wordings:
            - nobody died in the Cold War
            - there was no fighting anywhere
            - it was completely bloodless
          correction: Millions died in related wars, such as those in Korea and Vietnam.
        - wordings:
            - America fought Russia in World War Two
            - they had never been allies
            - they had always been enemies
          correction: They were allies against Nazi Germany from 1941 to 1945.
        - wordings:
            - the Iron Curtain was an actual curtain of metal
            - the Iron Curtain was just the Berlin Wall
            - the Iron Curtain was made of iron
            - the Iron Curtain was one continuous wall across Europe
          correction: The Iron Curtain was a metaphor, popularised by Churchill, for the division of Europe.
    searchPhrases: [origins of the Cold War, Iron Curtain, Truman Doctrine, Marshall Plan, Berlin airlift, why were America and Russia enemies]
  - id: t213
    title: The Berlin Wall
    category: history
    difficulty: 1
    prerequisiteIds: [t212]
    relatedIds: [t214, t217, t212]
    guideQuestions:
      - How were Germany and its capital arranged after 1945?
      - Who built the wall, when, and to stop what?
      - What did it mean for people on either side?
      - How did it come down, and what followed?
    keywords:
      - {term: East Germany, weight: 3, aliases: [east, GDR]}
      - {term: west, weight: 2, aliases: [western]}
      - {term: communist, weight: 3, aliases: [Soviet, communism]}
      - {term: divide, weight: 2, aliases: [split, zone, sector]}
      - {term: escape, weight: 3, aliases: [flee, leave, fled, defect]}
      - {term: 1961, weight: 2, aliases: [overnight]}
      - {term: guard, weight: 2, aliases: [shot, death strip, watchtower, barbed wire]}
      - {term: 1989, weight: 3, aliases: [eighty nine, protest, crowd]}
      - {term: reunification, weight: 2, aliases: [reunite, reunify, unite]}
    referenceSummary: >-
      After the Second World War, Germany was divided, and so was Berlin, which lay deep inside
      communist East Germany. The western half of the city offered an easy way out, and nearly three
      million people escaped to freedom and better pay in the West. To stop the drain, the East
      German government sealed the border overnight in August 1961. Barbed wire became concrete,
      with a death strip watched by armed guards. Families were separated, and at least a hundred
      and forty people died there. In November 1989, after huge protests, an official mistakenly
      announced that the border was open immediately. Crowds poured through, and reunification
      followed within a year. Its fall became the symbol of the Cold War's end.
    rubric:
      keyPoints:
        - label: Germany and Berlin were divided
          wordings:
            - the victors partitioned Germany and Berlin after 1945
            - the east was communist and the west capitalist
            - the city was split in two after the war
            - West Berlin was an island inside East Germany
            - East Berlin was the communist side and West Berlin was capitalist
          followUpQuestion: Why was Berlin split?
        - label: It was built in 1961 to stop people leaving
          wordings:
            - East Germany built it in 1961 to halt emigration
            - too many people were fleeing to the West
            - it went up overnight to keep their own people in
            - the communists were losing their skilled workers
            - people were fleeing from communist East Germany into West Berlin which was capitalist
          followUpQuestion: What was it for?
        - label: It split families and cost lives
          wordings:
            - guards had orders to shoot escapees
            - families were cut off from each other
            - people died trying to get across
            - there were watchtowers and a death strip
          followUpQuestion: What happened to those who tried to cross?
        - label: It fell in 1989 and Germany reunited
          wordings:
            - it opened on 9 November 1989 and reunification followed
            - protests and a bungled announcement opened the gates
            - crowds climbed it and smashed it with hammers
            - it came down and Germany became one country again
          followUpQuestion: How did it fall?
      misconceptions:
        - wordings:
            - the West built the wall
            - it was built to keep Westerners out
            - West Germany put it up
            - the Americans put the wall up
            - it was meant to stop West Germans getting in
          correction: East Germany built it to keep its own people from leaving.
        - wordings:
            - the wall ran across the whole of Germany
            - Berlin sat on the border between the two countries
            - it cut the entire country in half
            - the wall ran along the whole border between East and West Germany
          correction: It encircled West Berlin, which lay deep inside East Germany.
        - wordings:
            - it was built in 1945
            - it went up right after the war
            - Hitler built the wall
            - the Nazis built it
          correction: It was built in 1961, sixteen years after the war.
        - wordings:
            - people were fleeing into East Germany
            - West Berlin was the communist side
            - East Berlin was capitalist
          correction: The East was communist, and people fled from it to the capitalist West.
    searchPhrases: [fall of the Berlin Wall, East and West Germany, why was the wall built, German reunification, divided Berlin, 1989]
  - id: t214
    title: The Cuban Missile Crisis
    category: history
    difficulty: 2
    prerequisiteIds: [t212]
    relatedIds: [t215, t216, t273]
    guideQuestions:
      - Who placed what on the island, and why?
      - How was it discovered, and who had to respond?
      - Which option did he choose?
      - What bargain ended it, and what changed afterwards?
    keywords:
      - {term: Soviet, weight: 3, aliases: [Khrushchev, USSR, Russia, Russian]}
      - {term: nuclear, weight: 3, aliases: [warhead, nuke, atomic]}
      - {term: Castro, weight: 1, aliases: [Bay of Pigs]}
      - {term: spy plane, weight: 2, aliases: [U2, photograph, photo, reconnaissance]}
      - {term: Kennedy, weight: 3, aliases: [JFK]}
      - {term: blockade, weight: 3, aliases: [quarantine, block, navy]}
      - {term: Turkey, weight: 2, aliases: [Jupiter]}
      - {term: remove, weight: 2, aliases: [withdraw, pull out, back down]}
      - {term: hotline, weight: 1, aliases: [hot line, test ban, direct line]}
    referenceSummary: >-
      The Cuban Missile Crisis, in October 1962, was probably the closest the world has come to
      nuclear war. America had backed a failed invasion against Fidel Castro, and had missiles in
      Turkey, so the Soviet leader, Khrushchev, secretly placed his own in Cuba. An American spy
      plane photographed the sites. President Kennedy's generals urged an attack, but he chose a
      naval blockade, which left time to talk. After thirteen tense days, they struck a deal. The
      Soviets would remove their missiles, and America promised not to invade Cuba, while secretly
      agreeing to withdraw its own from Turkey. Shaken by how near they had come, both sides set up
      a hotline and signed a partial test ban.
    rubric:
      keyPoints:
        - label: The Soviets put nuclear missiles in Cuba
          wordings:
            - Khrushchev deployed nuclear missiles to Cuba in 1962
            - Russia secretly put nukes ninety miles from Florida
            - they wanted to protect Castro after the Bay of Pigs
            - it was an answer to American missiles near the USSR
            - the Soviets put the missiles in Cuba partly because America put missiles in Turkey
          followUpQuestion: Why were the missiles there?
        - label: Kennedy found them and chose a blockade
          wordings:
            - after U2 reconnaissance Kennedy imposed a naval quarantine
            - a spy plane spotted the launch sites
            - JFK surrounded the island with ships instead of bombing
            - the navy blocked Soviet ships during a thirteen day standoff
          followUpQuestion: What did Kennedy decide?
        - label: A compromise ended it
          wordings:
            - the Soviets withdrew in exchange for a non-invasion pledge
            - America secretly agreed to take its missiles out of Turkey
            - Khrushchev pulled them out and Kennedy promised not to invade
            - both sides made a deal
          followUpQuestion: What did each side give?
        - label: The scare led to safeguards
          wordings:
            - a hotline and a test ban treaty followed
            - they set up a direct line between the leaders
            - coming so close to nuclear war made them more careful
            - it pushed both towards arms control
          followUpQuestion: What changed afterwards?
      misconceptions:
        - wordings:
            - the Soviets backed down and got nothing
            - Kennedy made no concessions
            - America gave up nothing
            - the Russians just caved with nothing in return
            - Khrushchev gave in without getting anything back
            - Kennedy gave up nothing at all
          correction: America pledged not to invade and secretly agreed to remove its missiles from Turkey.
        - wordings:
            - America invaded Cuba during the crisis
            - Kennedy bombed the missile sites
            - the US destroyed the missiles with air strikes
            - Kennedy ordered an invasion of Cuba to remove them
          correction: Kennedy chose a blockade, and the Bay of Pigs invasion was the year before.
        - wordings:
            - Cuba built the missiles
            - they were Castro's own nuclear weapons
            - Cuba developed the bomb
            - the Cubans built the missiles themselves
          correction: The missiles were Soviet and stayed under Soviet control.
        - wordings:
            - America put the missiles in Cuba
            - Stalin sent the missiles
            - Gorbachev sent the missiles
          correction: The Soviet leader Khrushchev placed the missiles in Cuba in 1962.
    searchPhrases: [closest we came to nuclear war, Kennedy and Khrushchev, thirteen days, Cuba 1962, nuclear brinkmanship, Bay of Pigs]
  - id: t215
    title: The Space Race
    category: history
    difficulty: 1
    prerequisiteIds: [t212]
    relatedIds: [t216, t167, t111]
    guideQuestions:
      - Who was competing, and what were they trying to prove?
      - Which early firsts shocked the world?
      - How did the other side answer, and what goal was set?
      - Who reached it, and what did the contest leave us?
    keywords:
      - {term: Soviet, weight: 3, aliases: [USSR, Russia, Russian]}
      - {term: United States, weight: 2, aliases: [America, American, USA]}
      - {term: Cold War, weight: 2, aliases: [superpower, communism, prestige]}
      - {term: rocket, weight: 2, aliases: [missile]}
      - {term: Sputnik, weight: 3, aliases: [satellite]}
      - {term: Gagarin, weight: 2, aliases: [Yuri, first man, first human, first person]}
      - {term: Kennedy, weight: 2, aliases: [NASA, JFK]}
      - {term: Moon, weight: 3, aliases: [lunar]}
      - {term: Apollo, weight: 3, aliases: [Armstrong, 1969]}
    referenceSummary: >-
      The Space Race was a Cold War contest between the United States and the Soviet Union. Each
      wanted to prove that its system was better, and a rocket that could reach orbit could also
      deliver a nuclear bomb. The Soviets led at first. In 1957 they launched Sputnik, the first
      artificial satellite, and in 1961 Yuri Gagarin became the first person in space. America had
      created NASA after Sputnik, and now President Kennedy promised a landing on the Moon before the decade
      was out. After enormous spending, Apollo 11 got there in July 1969, and Neil Armstrong stepped
      out. The rivalry cooled into a joint mission in 1975, leaving us weather forecasts from orbit,
      global communications and better computers.
    rubric:
      keyPoints:
        - label: It was a Cold War contest
          wordings:
            - the superpowers competed for prestige and missile capability
            - America and the Soviets wanted to show who was best
            - it was capitalism against communism
            - the same rockets could carry nuclear bombs
          followUpQuestion: Why did they race?
        - label: The Soviets led with Sputnik and Gagarin
          wordings:
            - the USSR launched Sputnik in 1957 and Gagarin in 1961
            - the Russians put up the first satellite
            - Yuri Gagarin was the first man in space
            - the Soviets were ahead at the start
            - the Soviets launched Sputnik and got to space first
          followUpQuestion: Who led at first?
        - label: America reached the Moon in 1969
          wordings:
            - Apollo 11 fulfilled Kennedy's goal in 1969
            - Neil Armstrong walked on the Moon
            - Kennedy promised a Moon landing and NASA did it
            - the Americans poured in money and landed first
          followUpQuestion: How did America catch up?
        - label: It left technology and cooperation
          wordings:
            - it accelerated satellite and computing technology
            - we got weather and communication satellites
            - it boosted science and computers
            - the rivals ended up working together in orbit
          followUpQuestion: What did it leave behind?
      misconceptions:
        - wordings:
            - an American was first in space
            - Armstrong was the first man in space
            - America launched the first satellite
            - the Americans got to space first
            - the United States put the first person in orbit
          correction: The Soviets launched both the first satellite and the first person.
        - wordings:
            - the Moon landing was faked
            - it was filmed in a studio
            - nobody really went to the Moon
          correction: Six crews landed, leaving reflectors and returning rocks studied worldwide.
        - wordings:
            - Soviet cosmonauts walked on the Moon
            - the Russians landed men there too
            - Gagarin went to the Moon
          correction: Soviet robots reached the Moon, but no cosmonaut did.
        - wordings:
            - Sputnik was American
            - Sputnik carried the first person
            - NASA launched Sputnik
            - the Americans launched Sputnik
          correction: Sputnik was an uncrewed Soviet satellite.
    searchPhrases: [Moon landing, Apollo 11, Sputnik, Yuri Gagarin, race to the Moon, history of NASA, Neil Armstrong]
  - id: t216
    title: The Vietnam War
    category: history
    difficulty: 2
    prerequisiteIds: [t212]
    relatedIds: [t217, t224, t228]
    guideQuestions:
      - How was the country divided after colonial rule, and who led each part?
      - Why did a distant superpower step in?
      - Why was its firepower not enough?
      - What happened at home, and how did it all end?
    keywords:
      - {term: north, weight: 3, aliases: [Ho Chi Minh, Hanoi]}
      - {term: south, weight: 2, aliases: [Saigon]}
      - {term: communist, weight: 3, aliases: [communism]}
      - {term: France, weight: 1, aliases: [French]}
      - {term: America, weight: 3, aliases: [United States, American, USA]}
      - {term: domino, weight: 2, aliases: [containment, spread]}
      - {term: guerrilla, weight: 3, aliases: [Viet Cong, gorilla, jungle, tunnel, Vietcong]}
      - {term: protest, weight: 2, aliases: [public opinion, unpopular, draft]}
      - {term: withdraw, weight: 2, aliases: [pull out, 1975, withdrawal]}
    referenceSummary: >-
      The Vietnam War was both a struggle over independence and a Cold War conflict. After France
      was defeated in 1954, the country was split into a communist north, under Ho Chi Minh, and an
      anti-communist south. America feared that if the south fell, its neighbours would topple like
      dominoes, so from 1965 it sent combat troops, eventually over half a million. But massive
      bombing could not defeat northern forces and Viet Cong guerrillas, who hid among villagers and
      accepted terrible losses. The Tet Offensive of 1968, television coverage and the draft fuelled
      protests at home. America withdrew in 1973, and Saigon fell in 1975. Perhaps two to three
      million Vietnamese died, along with fifty-eight thousand Americans.
    rubric:
      keyPoints:
        - label: Vietnam was split into north and south
          wordings:
            - French defeat in 1954 led to partition
            - the north was communist and the south wasn't
            - Ho Chi Minh wanted to unite the country
            - after the French left it was cut in two
          followUpQuestion: How was the country divided?
        - label: America fought to contain communism
          wordings:
            - the domino theory motivated American intervention
            - the US feared communism would spread across Asia
            - they sent troops to prop up the south
            - if one country fell the rest would follow
          followUpQuestion: Why did America get involved?
        - label: Guerrilla war blunted American power
          wordings:
            - insurgent tactics offset superior firepower
            - the Viet Cong used tunnels and jungle ambushes
            - soldiers couldn't tell fighters from villagers
            - bombing and napalm didn't break them
          followUpQuestion: Why wasn't firepower enough?
        - label: Americans turned against the war
          wordings:
            - the Tet Offensive and casualties eroded public support
            - people saw the horror on television
            - students protested against the draft
            - the war became hugely unpopular at home
            - the Tet Offensive was a communist attack that damaged American support for the war
          followUpQuestion: What happened inside America?
        - label: The north won in 1975
          wordings:
            - America withdrew in 1973 and Saigon fell in 1975
            - the US pulled out and the north took over
            - the country was reunited under communism
            - the communists won after millions had died
          followUpQuestion: How did it end?
      misconceptions:
        - wordings:
            - America won the war
            - the US defeated North Vietnam
            - Vietnam is still divided today
            - the Americans beat the communists in the end
            - it ended in an American victory
          correction: North Vietnam won in 1975 and reunited the country.
        - wordings:
            - America fought on the side of the north
            - the south was the communist side
            - the Viet Cong were American allies
            - the US backed the North
          correction: America backed the south against the communist north and the Viet Cong.
        - wordings:
            - the war began with the Americans arriving
            - America colonised Vietnam
            - Vietnam was a British colony
          correction: Vietnam was a French colony, and the fighting began long before American combat troops arrived.
        - wordings:
            - the Tet Offensive was an American attack
            - Tet was a communist military victory
            - Tet boosted American support for the war
          correction: Tet was a communist offensive that failed militarily but weakened American support for the war.
    searchPhrases: [why did America lose in Vietnam, Viet Cong, domino theory, fall of Saigon, Tet Offensive, Ho Chi Minh, anti-war movement]
  - id: t211
    title: The Russian Revolution
    category: history
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t212, t271, t204]
    guideQuestions:
      - Who ruled Russia before, and why were people so unhappy?
      - What happened early in the year, and why did the new leaders fail?
      - Who seized power that autumn, and what did they promise?
      - What struggle followed, and what state came out of it?
    keywords:
      - {term: tsar, weight: 3, aliases: [czar, Nicholas, Romanov, emperor]}
      - {term: peasant, weight: 2, aliases: [worker]}
      - {term: First World War, weight: 2, aliases: [World War One, Great War, WW1, world war]}
      - {term: bread, weight: 2, aliases: [hunger, shortage, starve, hungry]}
      - {term: Provisional Government, weight: 2, aliases: [temporary government, abdicate, Kerensky]}
      - {term: Lenin, weight: 3, aliases: [Lennon]}
      - {term: Bolshevik, weight: 3, aliases: [communist, Marxist, communism]}
      - {term: civil war, weight: 2, aliases: [Red Army, Whites]}
      - {term: Soviet Union, weight: 2, aliases: [USSR]}
    referenceSummary: >-
      The Russian Revolution was really two revolutions in 1917. Tsar Nicholas the Second held
      almost total power over poor peasants and workers, and the First World War brought millions of
      casualties and shortages of bread. In February, strikes and mutinies in the capital forced him
      to abdicate. A Provisional Government took over, but it kept fighting the war and delayed land
      reform. Lenin and his Bolsheviks promised peace, land and bread, and in October they seized
      power. They left the war, shut down the elected assembly and shot the royal family. After
      winning a brutal civil war, they founded the Soviet Union in 1922, a one-party communist state
      that would shape the whole century.
    rubric:
      keyPoints:
        - label: Poverty and war undermined the tsar
          wordings:
            - autocracy and wartime losses caused mass discontent
            - peasants and workers were poor and hungry
            - the First World War was going terribly
            - people were fed up with Tsar Nicholas
          followUpQuestion: Why did people turn on the tsar?
        - label: The tsar fell in February 1917
          wordings:
            - the February Revolution installed a Provisional Government
            - strikes and mutinies made the tsar step down
            - a temporary government took over but stayed in the war
            - soldiers joined the bread protests and he abdicated
          followUpQuestion: What happened in February?
        - label: Lenin's Bolsheviks seized power in October
          wordings:
            - the Bolsheviks overthrew the Provisional Government in October 1917
            - Lenin promised peace land and bread
            - the communists took the Winter Palace
            - Lenin's party grabbed control in a second revolution
          followUpQuestion: How did Lenin win support?
        - label: Civil war produced the Soviet Union
          wordings:
            - victory in the civil war led to the USSR in 1922
            - the Reds beat the Whites
            - Russia became the first communist state
            - they killed the royal family and set up one-party rule
          followUpQuestion: What came out of it?
      misconceptions:
        - wordings:
            - Lenin overthrew the tsar
            - the Bolsheviks toppled the tsar in October
            - the tsar was still ruling when Lenin struck
            - the communists kicked the tsar off the throne
            - Lenin and the Bolsheviks forced the tsar to abdicate
            - the Bolsheviks overthrew the tsar
          correction: The tsar fell months earlier, and the Bolsheviks overthrew the Provisional Government.
        - wordings:
            - Stalin led the revolution
            - Karl Marx led the uprising
            - Stalin took charge in 1917
            - the Bolsheviks were led by Stalin
          correction: Lenin and Trotsky led it, Marx was long dead, and Stalin rose in the 1920s.
        - wordings:
            - the Bolsheviks were elected by a majority
            - most Russians voted for Lenin
            - the communists won a free election
          correction: They won about a quarter of the vote and then closed the elected assembly.
        - wordings:
            - the revolution happened in the Second World War
            - the revolution was in the 1940s
            - the tsar fell after World War Two
          correction: Both revolutions took place in 1917, during the First World War.
    searchPhrases: [Lenin, Bolsheviks, October Revolution, 1917, fall of the Romanovs, how Russia became communist, last tsar]
  - id: t217
    title: Why the Soviet Union collapsed
    category: history
    difficulty: 3
    prerequisiteIds: [t211, t212]
    relatedIds: [t231, t213, t271]
    guideQuestions:
      - What was going wrong in shops and factories, and what drained the budget?
      - Who tried to fix it, with which two policies, and why did they backfire?
      - What happened in the neighbouring countries, and among the union's own peoples?
      - Which events finished it?
    keywords:
      - {term: economy, weight: 3, aliases: [stagnation, shortage, central planning, economic]}
      - {term: arms race, weight: 2, aliases: [military, Afghanistan, defence]}
      - {term: Gorbachev, weight: 3, aliases: [Gorbachov]}
      - {term: glasnost, weight: 2, aliases: [openness, free speech, criticise]}
      - {term: perestroika, weight: 2, aliases: [restructuring, reform]}
      - {term: Berlin Wall, weight: 2, aliases: [Eastern Europe, Poland, 1989]}
      - {term: independence, weight: 3, aliases: [nationalism, republic, Baltic, break away]}
      - {term: coup, weight: 2, aliases: [Yeltsin, hardliner, coo]}
      - {term: 1991, weight: 2, aliases: [ninety one]}
    referenceSummary: >-
      The Soviet Union collapsed because attempts to repair it loosened the controls that held it
      together. By the 1980s its planned economy was stagnant, with constant shortages, while the
      arms race, war in Afghanistan and falling oil prices drained it. From 1985, Gorbachev tried
      perestroika, or restructuring, which disrupted the old system without building a working
      market. His glasnost, or openness, let people expose the state's failures and crimes. In 1989
      he declined to send tanks into eastern Europe, and the Berlin Wall fell. Soviet republics, led
      by the Baltic states, then demanded independence. A failed coup by hardliners in August 1991
      handed the initiative to Boris Yeltsin, and by the end of December the union had become
      fifteen countries.
    rubric:
      keyPoints:
        - label: The economy stagnated under heavy costs
          wordings:
            - central planning stagnated under military spending
            - shops were empty and people queued
            - they couldn't afford the arms race
            - Afghanistan and cheap oil drained the money
          followUpQuestion: What was wrong with the economy?
        - label: Gorbachev's reforms backfired
          wordings:
            - glasnost and perestroika undermined party authority
            - Gorbachev let people speak and they criticised everything
            - his reforms made the shortages worse
            - opening up a little made him lose control
            - perestroika was the economic reform and glasnost meant free speech
          followUpQuestion: Why did reform weaken it?
        - label: Satellites and republics broke away
          wordings:
            - the revolutions of 1989 encouraged nationalism in the republics
            - the Berlin Wall fell and he didn't send tanks
            - the Baltics and Ukraine wanted independence
            - eastern Europe threw out its communists
          followUpQuestion: Who wanted to leave?
        - label: A failed coup finished it in 1991
          wordings:
            - the failed August coup led to dissolution in December 1991
            - hardliners tried to take over and Yeltsin stopped them
            - it split into fifteen countries
            - Gorbachev resigned and the flag came down
          followUpQuestion: What was the final blow?
      misconceptions:
        - wordings:
            - Gorbachev wanted to destroy the Soviet Union
            - he planned to break it up
            - his goal was to end communism
            - Gorbachev set out to get rid of communism
            - Gorbachev deliberately dismantled the union
            - his plan all along was to end the union
          correction: Gorbachev was trying to save the union by reforming it.
        - wordings:
            - it collapsed in 1989
            - the USSR ended the day the Berlin Wall fell
            - the Soviet Union was gone by 1990
            - it broke up in 1989 when the wall came down
          correction: The Wall fell in 1989, and the Soviet Union lasted until December 1991.
        - wordings:
            - America defeated it in a war
            - Reagan single-handedly brought it down
            - NATO invaded and ended it
          correction: Outside pressure mattered, but it broke up mainly from internal economic and political crises.
        - wordings:
            - glasnost was the economic reform
            - perestroika meant free speech
            - glasnost meant tighter censorship
          correction: Glasnost meant openness, and perestroika meant restructuring.
    searchPhrases: [fall of the USSR, end of the Cold War, Gorbachev, glasnost and perestroika, why communism failed, 1991 breakup]
