id: modern-world
title: Empires and today's conflicts
searchPhrases: [geopolitics, modern world history, colonialism, imperialism, understand the news, current affairs, international conflicts, decolonisation, why the world looks the way it does, world politics]
topics:
  - id: t225
    title: The British Empire
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t226, t227, t219, t220]
    guideQuestions:
      - How big did it get, and what kinds of places did it include?
      - What drove it to expand, and what let a small island reach so far?
      - Which possession mattered most, and what was the human cost?
      - When and why did it end, and what did it leave behind?
    keywords:
      - {term: colony, weight: 3, aliases: [colonial, colonise, colonisation, territory]}
      - {term: trade, weight: 3, aliases: [trader, profit, raw materials, resources, commerce]}
      - {term: navy, weight: 2, aliases: [naval, ship, fleet, sea power]}
      - {term: India, weight: 3, aliases: [Indian, Raj]}
      - {term: slavery, weight: 2, aliases: [slave, enslaved, forced labour]}
      - {term: independence, weight: 3, aliases: [independent, decolonisation, self rule, broke away]}
      - {term: quarter, weight: 1, aliases: [25 percent, one in four]}
      - {term: Commonwealth, weight: 1, aliases: [common wealth, family of nations]}
    referenceSummary: >-
      The British Empire was the largest in history, a network of colonies that by about 1920 covered nearly a quarter of the world's land. It grew from around 1600, driven by trade in sugar, tea and cotton, and a powerful navy protected its sea routes. India was the greatest prize, run first by the East India Company and from 1858 by the Crown. The wealth came at a terrible cost, because Caribbean plantations relied on slavery, indigenous peoples lost their land, and revolts were crushed. The Second World War left Britain nearly bankrupt just as nationalist movements grew stronger, so India won independence in 1947 and most of Africa followed in the 1960s. The empire left behind the English language, common law, disputed borders and the voluntary Commonwealth.
    rubric:
      keyPoints:
        - label: It was the largest empire in history
          wordings:
            - at its peak around 1920 its colonies covered a quarter of the world's land
            - it was the biggest empire ever and ruled hundreds of millions of people
            - Britain had territory on every continent so the sun never set on it
            - they controlled Canada, Australia, India and huge parts of Africa
          followUpQuestion: How much of the world did Britain rule at the peak?
        - label: Trade drove it and sea power protected it
          wordings:
            - expansion was driven by trade and secured by the Royal Navy
            - they wanted profit from sugar, tea and cotton and had the strongest ships
            - colonies supplied raw materials and bought British goods
            - merchants like the East India Company went after money with a powerful fleet behind them
          followUpQuestion: Why did Britain want colonies, and how did it hold them?
        - label: Its wealth rested on slavery and conquest
          wordings:
            - plantations relied on slavery and indigenous peoples lost their land
            - millions of Africans were enslaved and shipped to the Caribbean
            - local people were exploited and rebellions were violently crushed
            - the people it ruled suffered famines, massacres and racism
          followUpQuestion: What did the empire cost the people it ruled?
        - label: It broke up after the Second World War
          wordings:
            - the Second World War left Britain nearly bankrupt as nationalist movements won independence
            - after the war they could not afford it and the colonies demanded freedom
            - India became independent in 1947 and African countries followed
            - one country after another broke away until Hong Kong was handed back in 1997
          followUpQuestion: Why did Britain lose its colonies?
        - label: Its legacy is still everywhere
          wordings:
            - it left the English language, common law and the Commonwealth
            - that is why so much of the world speaks English
            - many borders and conflicts today go back to British rule
            - former colonies still have its parliaments, railways and cricket
          followUpQuestion: What traces of the empire remain today?
      misconceptions:
        - wordings:
            - the empire ended peacefully everywhere
            - Britain freely gave all its colonies back without any violence
            - decolonisation was bloodless
            - Britain let its colonies go without bloodshed
            - independence was granted peacefully in every colony
          correction: Some handovers were peaceful, but Kenya, Malaya, Ireland and the partition of India saw great violence.
        - wordings:
            - Britain still rules the Commonwealth countries
            - Canada and Australia are still British colonies
            - London governs the Commonwealth today
            - Commonwealth members are still governed from London
          correction: Commonwealth members are independent states that belong by choice.
        - wordings:
            - Britain ruled half the world
            - the empire covered most of the planet's land
            - three quarters of the world was British
            - it covered half the world
          correction: At its peak it held a little under a quarter of the world's land.
        - wordings:
            - the empire was run for the benefit of the colonies
            - Britain ruled India purely to help Indians
            - the government planned the whole empire from the start
          correction: The empire grew piecemeal, often through trading companies, and mainly served British interests.
    searchPhrases: [British colonialism, the sun never sets, East India Company, why does everyone speak English, Victorian empire, what is the Commonwealth, how did Britain rule the world]

  - id: t226
    title: The Scramble for Africa
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t227, t219, t203, t301]
    guideQuestions:
      - Who seized the continent, when, and what were they after?
      - Which meeting set the rules, and who was left out of it?
      - Which inventions made the takeover so fast?
      - What did it mean for the people living there, then and now?
    keywords:
      - {term: European, weight: 3, aliases: [Europe, Britain, France]}
      - {term: colony, weight: 3, aliases: [colonise, colonial, colonisation, empire, imperialism]}
      - {term: raw materials, weight: 3, aliases: [resources, rubber, gold, diamond, mineral]}
      - {term: Berlin Conference, weight: 2, aliases: [Berlin, "1884"]}
      - {term: border, weight: 3, aliases: [boundary, lines on a map, straight line, drew lines]}
      - {term: machine gun, weight: 1, aliases: [Maxim gun, weapon, rifle]}
      - {term: quinine, weight: 1, aliases: [malaria, medicine]}
      - {term: forced labour, weight: 2, aliases: [forced to work, exploited, exploitation, brutal, atrocity]}
    referenceSummary: >-
      The Scramble for Africa was the rush by European powers to turn a continent into colonies. In 1870 they held about a tenth of it, and by 1914 about nine tenths, leaving only Ethiopia and Liberia independent. Their factories needed raw materials such as rubber and copper, and rival governments wanted prestige. At the Berlin Conference of 1884 they agreed rules for claiming land, with no Africans present. Conquest was quick because steamships carried troops upriver, quinine protected them from malaria, and the machine gun overwhelmed fierce resistance. Rule was often brutal. In King Leopold's Congo, forced labour and disease killed millions. The new borders split some peoples and pushed rivals together, and since most of those lines survive, they still shape African politics today.
    rubric:
      keyPoints:
        - label: European powers seized nearly all of Africa by 1914
          wordings:
            - between 1870 and 1914 European powers colonised nine tenths of the continent
            - Britain, France, Germany and others raced to grab African land
            - in the late 1800s Europe carved up almost the whole place
            - only Ethiopia and Liberia stayed independent
          followUpQuestion: Who took over Africa, and how much of it?
        - label: They wanted resources and prestige
          wordings:
            - industry needed raw materials and rival governments wanted prestige
            - they were after rubber, gold and diamonds
            - each country wanted resources and markets before its rivals got them
            - it was about getting rich and looking powerful
          followUpQuestion: What did the European powers hope to gain?
        - label: The Berlin Conference set the rules without Africans
          wordings:
            - the Berlin Conference of 1884 agreed rules for claiming land with no Africans present
            - they met in Berlin to decide how to share it out
            - not one African leader was invited to the meeting
            - Bismarck hosted talks so that Europeans would avoid fighting over their claims
          followUpQuestion: What happened in Berlin in 1884?
        - label: New technology made conquest fast
          wordings:
            - steamships, quinine and the machine gun overwhelmed resistance
            - they had far better weapons than the people fighting back
            - malaria medicine let soldiers survive inland
            - Maxim guns, railways and the telegraph gave small armies a huge edge
          followUpQuestion: How did small European forces conquer so much?
        - label: It brought brutality and lasting artificial borders
          wordings:
            - colonial borders split peoples and pushed rivals together
            - lines drawn on a map ignored ethnic groups and still cause conflict
            - forced labour in Leopold's Congo killed millions
            - people lost their land and were brutally exploited
          followUpQuestion: What damage did colonial rule do?
      misconceptions:
        - wordings:
            - Africa had no states or civilisations before Europeans came
            - the land was empty and unclaimed
            - there were only primitive tribes with no government
            - Africa had no kingdoms or governments of its own
          correction: Africa had many kingdoms and states, including Asante, Benin, Sokoto and Ethiopia.
        - wordings:
            - Africans never fought back
            - there was no resistance to the takeover
            - African leaders agreed to it at the Berlin Conference
            - African rulers attended the conference and signed the land over
          correction: No Africans took part at Berlin, and many resisted, with Ethiopia defeating Italy at Adwa in 1896.
        - wordings:
            - the scramble was about capturing slaves for America
            - they colonised Africa to start the Atlantic slave trade
            - Europeans divided it up to ship slaves overseas
          correction: The Atlantic slave trade had ended by then; the scramble was for land, resources and status.
        - wordings:
            - the borders followed ethnic lines
            - the borders respected existing tribes
            - every part of Africa including Ethiopia was colonised
          correction: The borders largely ignored local peoples, and Ethiopia and Liberia stayed independent in the scramble.
    searchPhrases: [colonisation of Africa, Berlin Conference, why are African borders straight, King Leopold and the Congo, new imperialism, African colonial history, partition of Africa]

  - id: t227
    title: The independence and partition of India
    category: history
    difficulty: 2
    prerequisiteIds: [t225]
    relatedIds: [t228, t229, t242, t224]
    guideQuestions:
      - Who ruled before, and when and why did they leave?
      - Who led the freedom movement, and by what methods?
      - Which communities were divided, and what new country was demanded?
      - What happened once the line was drawn, and what dispute remains?
    keywords:
      - {term: British, weight: 3, aliases: [Britain, Raj, colonial rule]}
      - {term: Gandhi, weight: 3, aliases: [Ghandi, Mahatma, Nehru]}
      - {term: nonviolent, weight: 2, aliases: [non violent, nonviolence, peaceful, civil disobedience, boycott]}
      - {term: Muslim, weight: 3, aliases: [Islam, Islamic]}
      - {term: Hindu, weight: 2, aliases: [Hinduism, Hindu majority]}
      - {term: Pakistan, weight: 3, aliases: [Pakistani, separate homeland]}
      - {term: "1947", weight: 1, aliases: [after the Second World War, after World War Two]}
      - {term: refugee, weight: 2, aliases: [fled, flee, migration, displaced, uprooted]}
      - {term: Kashmir, weight: 1, aliases: [cashmere, Kashmiri]}
    referenceSummary: >-
      In August 1947, British rule in India ended and the land was split into two states. For decades Gandhi and the Congress party had led a mass nonviolent campaign of boycotts and marches, and the Second World War left Britain too exhausted to hold on. But Jinnah's Muslim League feared being outvoted by the Hindu majority, so it demanded a separate homeland, Pakistan. A British lawyer drew the border in about five weeks, cutting through Punjab and Bengal. Millions found themselves on the wrong side, and as a result around fifteen million people became refugees, while perhaps a million died in communal massacres. The two countries quickly went to war over Kashmir, which they still dispute, and East Pakistan broke away as Bangladesh in 1971.
    rubric:
      keyPoints:
        - label: British rule ended in 1947
          wordings:
            - British rule ended in August 1947 after the war exhausted Britain
            - the British were broke after World War Two and pulled out
            - India won its freedom from the Raj in 1947
            - Britain could no longer afford to hold its colony
          followUpQuestion: When did the British leave, and why then?
        - label: Gandhi led a mass nonviolent campaign
          wordings:
            - Gandhi and Congress led nonviolent civil disobedience
            - people protested peacefully with boycotts and the Salt March
            - Gandhi got millions to stop cooperating with the rulers
            - Nehru and Gandhi built a huge movement of strikes and marches
          followUpQuestion: How did Indians put pressure on Britain?
        - label: The Muslim League demanded Pakistan
          wordings:
            - Jinnah's Muslim League feared a Hindu majority and demanded a separate homeland
            - Muslims wanted their own country, which became Pakistan
            - the land was split by religion into India and Pakistan
            - Hindu and Muslim leaders could not agree how to share power
          followUpQuestion: Why were two countries created?
        - label: A rushed border caused flight and massacres
          wordings:
            - a hastily drawn border made fifteen million refugees and perhaps a million died
            - millions fled their homes and there was terrible killing
            - the line cut through Punjab and Bengal and set off riots
            - families ended up on the wrong side and were attacked as they migrated
          followUpQuestion: What happened to people near the new border?
        - label: The rivalry continues over Kashmir
          wordings:
            - the two countries went to war over Kashmir and still dispute it
            - both still claim Kashmir
            - India and Pakistan remain nuclear armed rivals
            - the neighbours have fought several wars since
          followUpQuestion: Which quarrel from 1947 is still unsettled?
      misconceptions:
        - wordings:
            - Gandhi wanted partition
            - splitting the country was Gandhi's idea
            - Gandhi demanded a separate Pakistan
            - Gandhi pushed for the country to be divided
          correction: Gandhi opposed partition; the demand came from Jinnah and the Muslim League.
        - wordings:
            - Gandhi became the first prime minister
            - Gandhi was elected president of India
            - Gandhi ran the new government
            - India's first prime minister was Gandhi
          correction: Nehru was the first prime minister, and Gandhi never held government office.
        - wordings:
            - all the Muslims left India
            - every Muslim moved to Pakistan
            - no Muslims stayed in India
          correction: Tens of millions stayed, and India has one of the world's largest Muslim populations.
        - wordings:
            - partition was peaceful
            - the split was calm and orderly
            - hardly anyone died in partition
          correction: Partition uprooted about fifteen million people and killed perhaps a million.
    searchPhrases: [Gandhi, why India and Pakistan split, British Raj, Kashmir conflict, Indian freedom struggle, Jinnah and Nehru, history of modern India]

  - id: t228
    title: China from Mao to superpower
    category: history
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t229, t181, t271, t212]
    guideQuestions:
      - Who took power in 1949, and what system did they build?
      - Which two campaigns ended in disaster, and how?
      - Who changed course after 1978, and what did he do?
      - How did the country get rich, and what stayed the same politically?
    keywords:
      - {term: Communist, weight: 3, aliases: [communism, CCP, one party]}
      - {term: Great Leap Forward, weight: 2, aliases: [great leap, collective farm, commune]}
      - {term: famine, weight: 2, aliases: [starve, starvation, hunger]}
      - {term: Cultural Revolution, weight: 2, aliases: [Red Guards, purge]}
      - {term: Deng Xiaoping, weight: 2, aliases: [Deng, Dung, Xiaoping]}
      - {term: market, weight: 3, aliases: [reform, private business, capitalism, opened up, foreign investment]}
      - {term: export, weight: 3, aliases: [factory, manufacturing, trade]}
      - {term: Tiananmen, weight: 1, aliases: [Tiananmen Square, crackdown, censorship]}
    referenceSummary: >-
      Communist China began in 1949, when Mao's Communist Party won the civil war and put the economy under state control. His Great Leap Forward forced peasants into communes and caused a famine that killed tens of millions. Then, from 1966, the Cultural Revolution turned young Red Guards against teachers and officials, bringing a decade of chaos. After Mao died, Deng Xiaoping changed course in 1978. He allowed markets, private business and foreign investment, so coastal cities like Shenzhen filled with factories making exports. Hundreds of millions escaped poverty, and by 2010 China had the world's second largest economy. Yet political freedom never followed. The army crushed the Tiananmen protests in 1989, and under Xi Jinping the party has tightened its grip.
    rubric:
      keyPoints:
        - label: Mao's Communists took power in 1949
          wordings:
            - the Communist Party won the civil war in 1949 and put the economy under state control
            - Mao founded the People's Republic
            - the communists beat the Nationalists and took over
            - Mao set up a communist dictatorship where the state owned everything
          followUpQuestion: How did Mao come to rule China?
        - label: Mao's campaigns brought famine and chaos
          wordings:
            - the Great Leap Forward caused a famine that killed tens of millions
            - forcing farmers into communes made millions starve
            - in the Cultural Revolution Red Guards persecuted teachers and officials
            - his big campaigns were disasters of hunger and purges
          followUpQuestion: What were the Great Leap Forward and the Cultural Revolution?
        - label: Deng opened the economy from 1978
          wordings:
            - Deng Xiaoping allowed markets, private business and foreign investment from 1978
            - after Mao died the new leader opened the country up
            - reforms let in a bit of capitalism through special economic zones
            - farmers could sell their crops and people could start companies
          followUpQuestion: What changed after Mao died?
        - label: Factories and exports made it an economic giant
          wordings:
            - manufacturing exports made it the second largest economy
            - it became the factory of the world
            - hundreds of millions escaped poverty
            - cheap workers made goods for everyone and growth took off
          followUpQuestion: Where did China's new wealth come from?
        - label: The party kept political control
          wordings:
            - the army crushed the Tiananmen protests in 1989 and one party rule continued
            - it got rich but never became a democracy
            - the Communist Party still controls politics and censors critics
            - Xi Jinping has tightened the party's grip
          followUpQuestion: Did political freedom follow economic freedom?
      misconceptions:
        - wordings:
            - Mao made China rich
            - Mao brought in the market reforms
            - the Great Leap Forward was a success that modernised the economy
            - Mao opened up the economy to markets
            - the Great Leap Forward worked and industrialised China
          correction: China was still very poor when Mao died; the boom followed Deng's reforms from 1978.
        - wordings:
            - China became a democracy when it opened up
            - the Communist Party gave up power
            - the reforms brought free elections
            - after Mao it became a democracy
          correction: The reforms were economic, and China remains a one-party state.
        - wordings:
            - the Cultural Revolution was a festival
            - it was an artistic flowering
            - it was a cultural renaissance
            - it was a flowering of the arts
          correction: The Cultural Revolution was a violent purge that destroyed much of China's heritage.
        - wordings:
            - Mao was an emperor
            - Mao was crowned
            - Mao founded a dynasty
          correction: Mao ruled as chairman of the Communist Party, and China's last emperor abdicated in 1912.
    searchPhrases: [rise of China, Mao Zedong, Cultural Revolution, how did China get so rich, Deng Xiaoping reforms, Chinese Communist Party, modern Chinese history]

  - id: t229
    title: How the modern Middle East was drawn
    category: history
    difficulty: 2
    prerequisiteIds: [t204]
    relatedIds: [t230, t206, t226, t241]
    guideQuestions:
      - Who ruled the region for centuries, and what ended that rule?
      - Which outside powers stepped in, and what did they pledge to whom?
      - Which new countries appeared, and what did the outsiders want there?
      - Why have the results caused trouble ever since?
    keywords:
      - {term: Ottoman, weight: 3, aliases: [Turks, Turkish empire]}
      - {term: First World War, weight: 2, aliases: [World War One, World War I, WWI, Great War]}
      - {term: Britain, weight: 3, aliases: [British, England]}
      - {term: France, weight: 2, aliases: [French, Paris]}
      - {term: Sykes-Picot, weight: 2, aliases: [Sykes, Picot, secret deal, secret agreement]}
      - {term: Arab, weight: 2, aliases: [Arab revolt, Sharif Hussein]}
      - {term: mandate, weight: 2, aliases: [Iraq, Syria, Lebanon]}
      - {term: border, weight: 3, aliases: [boundary, straight line, lines on a map]}
      - {term: oil, weight: 1, aliases: [petroleum, Suez]}
    referenceSummary: >-
      Much of today's Middle East was mapped out after the First World War, when the defeated Ottoman Empire collapsed after four centuries of rule. During the fighting, Britain made conflicting promises. It offered Arab leaders independence if they revolted, secretly agreed to share the region with France in the Sykes-Picot deal of 1916, and backed a Jewish national home in Palestine in 1917. Afterwards the land became League of Nations mandates. France took Syria and Lebanon, while Britain took Iraq, Palestine and Jordan, because it wanted oil and a safe route to India. The borders often ignored local wishes, joining Sunni and Shia communities under imposed rulers and leaving the Kurds without a state. That bred lasting resentment, although later dictators and interventions also drove today's conflicts.
    rubric:
      keyPoints:
        - label: The Ottoman Empire fell after the First World War
          wordings:
            - the defeated Ottoman Empire collapsed after the First World War
            - the Turks ruled the area for centuries until they lost the war
            - the Ottomans sided with Germany and their empire was broken up
            - after World War One the old Ottoman lands were up for grabs
          followUpQuestion: Whose empire was divided, and why?
        - label: Britain made conflicting promises
          wordings:
            - Britain promised Arab independence while secretly agreeing Sykes-Picot with France
            - the British promised the same land to different people
            - Arabs were told they would get their own state if they revolted and felt betrayed
            - the Balfour Declaration backed a Jewish national home despite pledges to the Arabs
          followUpQuestion: What did Britain promise, and to whom?
        - label: Britain and France shared out the region for their own interests
          wordings:
            - France took mandates over Syria and Lebanon and Britain took Iraq, Palestine and Jordan
            - the British and French carved it up between them
            - the Europeans wanted oil and the route to India
            - two diplomats split the map into British and French zones
          followUpQuestion: Who got which lands, and why did they want them?
        - label: The borders ignored local wishes and left grievances
          wordings:
            - the borders ignored local wishes and bred lasting resentment
            - they drew straight lines through tribes and religious groups
            - Sunni and Shia were lumped together and the Kurds got no state
            - artificial countries with imposed kings stayed unstable
          followUpQuestion: Why did the new borders cause problems?
      misconceptions:
        - wordings:
            - the Ottoman Empire fell after the Second World War
            - Sykes-Picot was signed after World War Two
            - the Ottomans lost World War Two
            - it was carved up after the Second World War
          correction: Sykes-Picot dates from 1916, and the empire was divided after the First World War.
        - wordings:
            - Sykes-Picot drew all of today's exact borders
            - one secret map alone caused every conflict in the region
            - Britain and France created Iran and Saudi Arabia
            - Sykes-Picot fixed the exact borders we have now
          correction: Sykes-Picot only sketched zones; later treaties, wars and local rulers set the borders, and Iran was never part of it.
        - wordings:
            - America drew the borders
            - the United States ran the mandates
            - Sykes-Picot was an American plan
            - the Americans drew the borders
          correction: Britain and France made the deal and held the mandates.
        - wordings:
            - the borders were chosen by referendum
            - the locals voted on them
            - the borders were democratic
          correction: The victors imposed the borders without a vote.
    searchPhrases: [Sykes-Picot agreement, fall of the Ottoman Empire, why is the Middle East unstable, Lawrence of Arabia, how Iraq and Syria were created, Middle East history, why the Kurds have no state]

  - id: t230
    title: The roots of the Israeli-Palestinian conflict
    category: history
    difficulty: 3
    prerequisiteIds: [t229]
    relatedIds: [t231, t209, t239, t238]
    guideQuestions:
      - Which two peoples are involved, and what do both claim?
      - What movement brought newcomers, why, and who governed at the time?
      - What happened when a new state was declared, and how does each side remember it?
      - What changed in 1967, and which questions are still unresolved?
    keywords:
      - {term: Jewish, weight: 3, aliases: [Jew, Judaism]}
      - {term: Arab, weight: 2, aliases: [Arabic, Arab states]}
      - {term: land, weight: 3, aliases: [homeland, territory]}
      - {term: Zionism, weight: 2, aliases: [Zionist, Herzl]}
      - {term: British, weight: 2, aliases: [Britain, Balfour, mandate]}
      - {term: "1948", weight: 2, aliases: [partition, "1947", war of independence]}
      - {term: refugee, weight: 2, aliases: [Nakba, displaced, expelled, fled]}
      - {term: West Bank, weight: 3, aliases: [Gaza, occupation, occupied, settlement]}
      - {term: Jerusalem, weight: 1, aliases: [holy city, holy sites]}
    referenceSummary: >-
      At its heart, this conflict is two peoples claiming the same land. In the late 1800s, persecution in Europe gave rise to Zionism, the movement for a Jewish state in the ancient Jewish homeland, where most inhabitants were then Arab. Under British rule immigration grew, and so did violence. After the Holocaust, the United Nations proposed partition, which Jewish leaders accepted and Arab leaders rejected. In 1948 Israel declared independence and survived an invasion by neighbouring states, while about seven hundred thousand Palestinians fled or were expelled, becoming refugees in what they call the Nakba. In 1967 Israel captured the West Bank, Gaza and East Jerusalem. Peace talks have repeatedly failed because borders, settlements, security, the refugees and Jerusalem all remain disputed.
    rubric:
      keyPoints:
        - label: Two peoples claim the same land
          wordings:
            - two national movements claim the same land
            - Jews and Palestinian Arabs both see it as their homeland
            - both sides have deep ties to one small territory
            - each people wants its own state in the same place
          followUpQuestion: What is the basic thing both sides want?
        - label: Zionism and British rule raised tensions
          wordings:
            - persecution in Europe gave rise to Zionism and immigration grew under British rule
            - Jews escaping antisemitism moved there to build a safe country
            - Britain backed a Jewish home in the Balfour Declaration while Arabs were the majority
            - more Jewish people arrived around the Holocaust and local Arabs feared losing their home
          followUpQuestion: Why did Jewish immigration grow, and how was it received?
        - label: 1948 brought Israel's founding and Palestinian displacement
          wordings:
            - in 1948 Israel declared independence and seven hundred thousand Palestinians fled or were expelled
            - the UN plan to split the land was followed by war with Arab neighbours
            - Israelis celebrate independence while Palestinians mourn the Nakba
            - when Israel was created many Palestinians lost their homes and became refugees
          followUpQuestion: What does 1948 mean to each side?
        - label: Israel captured the West Bank and Gaza in 1967
          wordings:
            - in 1967 Israel captured the West Bank, Gaza and East Jerusalem
            - the Six Day War began the occupation
            - Israel took more territory and built settlements there
            - millions of Palestinians came under Israeli military control
          followUpQuestion: What did the 1967 war change?
        - label: The core questions remain unresolved
          wordings:
            - borders, settlements, security, refugees and Jerusalem remain disputed
            - peace talks like Oslo have failed
            - they have never agreed on a two state solution
            - both want Jerusalem as a capital and the violence keeps returning
          followUpQuestion: Which issues have peace talks failed to settle?
      misconceptions:
        - wordings:
            - they have been fighting for thousands of years
            - it is purely an ancient religious war
            - Jews and Muslims have always been at war
            - this feud has raged since biblical times
            - it is a religious feud going back thousands of years
            - it is purely about religion
          correction: Religion matters, but this is a modern dispute over land and nationhood that began in the late 1800s.
        - wordings:
            - the land was empty before the Zionists came
            - nobody lived there before Israel
            - Palestine was an uninhabited desert
            - the land was basically uninhabited
            - the land was empty
          correction: About half a million people, mostly Arabs, lived there when Zionist immigration began.
        - wordings:
            - Jews had no connection to the land
            - no Jews lived there before 1948
            - Jewish people first arrived after the Holocaust
          correction: Jewish ties go back about three thousand years, and Jewish communities lived there long before 1948.
        - wordings:
            - all Palestinians are Muslim
            - every Israeli is Jewish
            - there are no Arab citizens of Israel
          correction: Some Palestinians are Christian, and about a fifth of Israel's citizens are Arab.
    searchPhrases: [Israel and Palestine explained, Gaza war background, what is Zionism, two state solution, the Nakba, West Bank settlements, Arab-Israeli conflict]

  - id: t231
    title: The roots of the war in Ukraine
    category: history
    difficulty: 3
    prerequisiteIds: [t217]
    relatedIds: [t217, t238, t212, t230]
    guideQuestions:
      - What did the country belong to before 1991, and what happened that year?
      - Which way has it leaned since, and what happened in its capital in 2014?
      - Which regions did its neighbour move into next?
      - Who ordered the 2022 attack, what reasons did he give, and how are they judged?
    keywords:
      - {term: Russia, weight: 3, aliases: [Russian, Moscow, Kremlin]}
      - {term: Soviet Union, weight: 3, aliases: [Soviet, USSR]}
      - {term: independence, weight: 2, aliases: [independent, sovereign, sovereignty, own nation]}
      - {term: European Union, weight: 2, aliases: [EU, Europe, the West]}
      - {term: Maidan, weight: 1, aliases: [protest, Euromaidan, uprising, revolution]}
      - {term: Crimea, weight: 3, aliases: [Crimean, annex, annexation]}
      - {term: Donbas, weight: 1, aliases: [Donbass, separatist, Donetsk]}
      - {term: Putin, weight: 3, aliases: [Vladimir, Russian president]}
      - {term: NATO, weight: 2, aliases: [western alliance, military alliance]}
    referenceSummary: >-
      The war grew from a struggle over whether Ukraine may choose its own path. Long ruled mostly from Russia, it voted overwhelmingly for independence when the Soviet Union collapsed in 1991, and later gave up nuclear weapons in return for assurances about its borders. Many Ukrainians wanted closer ties with the European Union, so when their president dropped an agreement with it, the Maidan protests drove him out in 2014. Russia responded by annexing Crimea and backing armed separatists in the Donbas. Ceasefires failed, and in February 2022 Vladimir Putin launched a full invasion. He blames NATO expansion and claims that Russians and Ukrainians are one people. Ukraine and most United Nations members reject those justifications and call it illegal aggression against a sovereign country.
    rubric:
      keyPoints:
        - label: Ukraine became independent in 1991
          wordings:
            - Ukraine voted for independence when the Soviet Union collapsed in 1991
            - it used to be part of the USSR and then became its own country
            - after centuries of rule from Moscow it broke away
            - the new state gave up Soviet nuclear weapons for promises about its borders
          followUpQuestion: How did Ukraine become a separate state?
        - label: It turned towards Europe in 2014
          wordings:
            - the Maidan protests drove out a president who dropped a European Union agreement
            - many Ukrainians wanted to be closer to the West
            - huge crowds in Kyiv toppled the pro Russian leader in 2014
            - the country was pulled between Europe and Russia and chose Europe
          followUpQuestion: What were the Maidan protests about?
        - label: Russia seized Crimea and backed separatists
          wordings:
            - Russia annexed Crimea and backed armed separatists in the Donbas
            - Moscow grabbed Crimea in 2014
            - Russian backed rebels started fighting in the east
            - troops took the peninsula and stirred up war in Donetsk and Luhansk
          followUpQuestion: How did Russia respond in 2014?
        - label: Putin invaded in 2022, citing NATO and history
          wordings:
            - Putin launched a full invasion in February 2022 and blames NATO expansion
            - he says the western alliance coming closer is a threat
            - Putin claims Russians and Ukrainians are one people
            - he attacked to pull Ukraine back into Russia's sphere of influence
          followUpQuestion: What reasons did Putin give for invading?
        - label: Most countries call the invasion illegal
          wordings:
            - most United Nations members call it illegal aggression against a sovereign country
            - Ukraine says it has the right to choose its own alliances
            - most of the world condemned the attack
            - critics reject his excuses and see an imperial land grab
          followUpQuestion: How do Ukraine and other countries answer those reasons?
      misconceptions:
        - wordings:
            - Ukraine was a member of NATO
            - Russia invaded after Ukraine joined NATO
            - Ukraine was already in the NATO alliance
            - Ukraine had just joined NATO
          correction: Ukraine sought membership but was not in NATO when Russia invaded.
        - wordings:
            - the conflict came out of nowhere in 2022
            - there was no fighting before 2022
            - Russia first took Crimea in 2022
            - it all started in 2022
          correction: Russia seized Crimea and the Donbas war began in 2014; 2022 was a huge escalation.
        - wordings:
            - all Russian speakers in Ukraine wanted to join Russia
            - everyone in the east supported the invasion
            - speaking Russian means they are loyal to Moscow
          correction: Most Russian-speaking Ukrainians identify as Ukrainian and opposed the invasion.
        - wordings:
            - Crimea left legally
            - the annexation was lawful
            - the Crimean referendum was fair
          correction: The vote was held under Russian occupation, and the UN General Assembly declared it invalid.
    searchPhrases: [why did Russia invade Ukraine, Putin and NATO, annexation of Crimea, Maidan revolution, Russia Ukraine war explained, Donbas conflict, Ukrainian history]
