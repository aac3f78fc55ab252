id: world-wars
title: The world wars
searchPhrases: [World War One and Two, WW1, WW2, WWII, World War II, First World War, Second World War, twentieth-century history, military history, the Great War]
topics:
  - id: t204
    title: Why the First World War began
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t205, t206, t226]
    guideQuestions:
      - Which long-running tensions had built up in Europe?
      - How were the great powers tied to one another?
      - Which event was the spark?
      - How did a local quarrel pull in one country after another?
    keywords:
      - {term: alliance, weight: 3, aliases: [ally, Entente]}
      - {term: nationalism, weight: 2, aliases: [nationalist, national pride]}
      - {term: militarism, weight: 2, aliases: [arms race, navy, military]}
      - {term: imperialism, weight: 2, aliases: [empire, colony]}
      - {term: Franz Ferdinand, weight: 3, aliases: [archduke, assassination, assassinate, Sarajevo]}
      - {term: Serbia, weight: 2, aliases: [Serbian, Serb]}
      - {term: Austria, weight: 2, aliases: [Austrian, Austro Hungarian]}
      - {term: Germany, weight: 2, aliases: [German, Russia]}
      - {term: Belgium, weight: 1, aliases: [Belgian]}
    referenceSummary: >-
      The First World War began when a local crisis set off years of tension. Imperialism had made
      the great powers rivals, militarism had fuelled an arms race, and nationalism was boiling in
      the Balkans. Europe was also split into two alliances: Germany with Austria-Hungary, and
      France with Russia, loosely joined by Britain. In June 1914, a Bosnian Serb shot Archduke
      Franz Ferdinand, heir to the Austrian throne, in Sarajevo. With German backing, Austria
      declared war on Serbia. Russia mobilised to protect the Serbs, so Germany declared war on
      Russia and France, and invaded neutral Belgium, which brought in Britain. Historians still
      dispute the blame, but at each step leaders chose to risk war rather than back down.
    rubric:
      keyPoints:
        - label: Rivalries had built up for years
          wordings:
            - militarism imperialism and nationalism heightened tensions
            - countries were competing for colonies
            - there was an arms race with bigger armies and navies
            - national pride made Europe a powder keg
          followUpQuestion: Why was Europe so tense?
        - label: Europe was split into two alliances
          wordings:
            - the Triple Entente faced the Triple Alliance
            - countries had promised to defend each other
            - Germany and Austria were against France Russia and Britain
            - a web of treaties made two camps
          followUpQuestion: How were the powers tied together?
        - label: An assassination in 1914 was the spark
          wordings:
            - Archduke Franz Ferdinand was assassinated at Sarajevo in June 1914
            - a Serb nationalist shot the Austrian heir
            - Princip killed the archduke
            - a murder in Bosnia triggered it
          followUpQuestion: What was the trigger?
        - label: Each move drew in another power
          wordings:
            - Austria's attack on Serbia prompted Russian and German mobilisation
            - Russia backed Serbia and Germany backed Austria
            - they declared war one after another like dominoes
            - Britain joined when Germany invaded Belgium
          followUpQuestion: How did it spread?
      misconceptions:
        - wordings:
            - the assassination was the only cause
            - one murder alone caused the war
            - Europe had no tensions before the shooting
            - the shooting was the one and only reason
          correction: The assassination was a trigger for rivalries that had built up over decades.
        - wordings:
            - Hitler started the First World War
            - the Nazis caused it
            - it began when Germany invaded Poland
            - the war was started by Hitler
          correction: The Nazis and the invasion of Poland belong to the Second World War.
        - wordings:
            - America was in it from the start
            - the United States joined in 1914
            - America declared war straight away
          correction: The United States entered the war in 1917.
        - wordings:
            - Franz Ferdinand was a German leader
            - the archduke was shot by a German
            - the sinking of the Lusitania started the war
          correction: The war followed the shooting of Austria-Hungary's heir by a Bosnian Serb in 1914.
    searchPhrases: [causes of WW1, Franz Ferdinand, why did World War One start, July Crisis, 1914, origins of the Great War]
  - id: t205
    title: Life and death in the trenches
    category: history
    difficulty: 1
    prerequisiteIds: [t204]
    relatedIds: [t206, t204, t029]
    guideQuestions:
      - Why did the armies dig in?
      - What was an ordinary day like, and what made men ill?
      - What happened in an attack, and what lay between the two sides?
      - Which new weapons appeared, and what did it all do to men's minds?
    keywords:
      - {term: machine gun, weight: 3, aliases: [rifle, gunfire]}
      - {term: artillery, weight: 2, aliases: [shelling, bombardment, bomb]}
      - {term: stalemate, weight: 2, aliases: [deadlock, stuck, Western Front]}
      - {term: mud, weight: 3, aliases: [muddy, wet, flooded]}
      - {term: rat, weight: 2, aliases: [lice, foot, disease]}
      - {term: no man's land, weight: 3, aliases: [no mans land, over the top]}
      - {term: barbed wire, weight: 2, aliases: [wire]}
      - {term: gas, weight: 2, aliases: [tank, mustard]}
      - {term: shell shock, weight: 2, aliases: [trauma, PTSD, shellshock]}
    referenceSummary: >-
      In the First World War, machine guns and artillery made open ground so deadly that armies dug
      in, creating a stalemate from the Belgian coast to Switzerland. Soldiers rotated through the
      front line, usually for several days at a time. Mostly they faced boredom, night work and mud,
      along with rats, lice and rotting feet. An attack meant climbing out and crossing no man's
      land, through barbed wire and gunfire. On the first day of the Somme, in 1916, nearly twenty
      thousand British soldiers died. Poison gas and tanks were introduced to break the deadlock,
      but shelling remained the biggest killer. Many survivors came home with shell shock, which we
      would now recognise as trauma.
    rubric:
      keyPoints:
        - label: Firepower forced a stalemate
          wordings:
            - machine guns and artillery favoured defence and produced deadlock
            - they dug in to shelter from the bullets
            - neither side could advance
            - the Western Front barely moved for years
          followUpQuestion: Why did they dig trenches?
        - label: Daily life was filthy and dull
          wordings:
            - insanitary conditions caused disease
            - they lived in mud with rats and lice
            - standing in water gave them trench foot
            - it was mostly cold boring waiting
          followUpQuestion: What was an ordinary day like?
        - label: Attacks cost huge numbers of lives
          wordings:
            - assaults across no man's land caused mass casualties
            - men went over the top and were mown down
            - they got caught in barbed wire
            - thousands died at the Somme for a little ground
          followUpQuestion: What happened in an attack?
        - label: Shells and gas scarred bodies and minds
          wordings:
            - bombardment and chemical weapons caused physical and psychological trauma
            - poison gas burned their lungs
            - constant explosions gave men shell shock
            - many came home with PTSD
          followUpQuestion: What did it do to survivors?
      misconceptions:
        - wordings:
            - soldiers stayed in the front line for years without a break
            - men never left the trenches
            - they were fighting every single day
            - men spent the entire war in the front trench
          correction: Units rotated, and spent most of their time behind the front line.
        - wordings:
            - gas was the biggest killer
            - most soldiers died from gas
            - bayonets caused most deaths
            - gas killed more men than anything else
            - poison gas caused most of the deaths
          correction: Artillery caused the most battle deaths, and gas only a small share.
        - wordings:
            - nearly every soldier died
            - almost nobody came back
            - most men in the trenches were killed
            - almost everyone who went there died
          correction: Losses were terrible, but most survived, including nearly nine in ten British soldiers.
        - wordings:
            - the front line moved quickly back and forth
            - attacks usually gained many miles
            - machine guns killed more men than artillery
          correction: The front barely moved for years, and artillery was the biggest killer.
    searchPhrases: [trench warfare, Western Front, Battle of the Somme, what was WW1 like for soldiers, shell shock, no man's land]
  - id: t206
    title: The Treaty of Versailles
    category: history
    difficulty: 2
    prerequisiteIds: [t204]
    relatedIds: [t207, t208, t229]
    guideQuestions:
      - Who drew it up, and how did their aims differ?
      - What did the loser have to accept, hand over and give up?
      - Which new body was meant to keep the peace?
      - How did people in the losing country feel, and who exploited that?
    keywords:
      - {term: Germany, weight: 3, aliases: [German]}
      - {term: France, weight: 2, aliases: [Wilson, Britain, Clemenceau, Allies]}
      - {term: war guilt, weight: 2, aliases: [blame, guilt, responsibility]}
      - {term: reparations, weight: 3, aliases: [pay, compensation, payment]}
      - {term: territory, weight: 2, aliases: [land, colony, Alsace]}
      - {term: army, weight: 2, aliases: [military, disarm, troops]}
      - {term: League of Nations, weight: 2, aliases: [league]}
      - {term: humiliate, weight: 2, aliases: [resentment, humiliation, resent, angry, bitter]}
      - {term: Hitler, weight: 3, aliases: [Nazi, Nazis]}
    referenceSummary: >-
      The Treaty of Versailles, signed in 1919, set the peace terms for Germany after the First
      World War. France wanted security and compensation, America's President Wilson wanted a fair
      new order, and Britain stood in between. The Germans were not allowed to negotiate. They had
      to accept responsibility for the damage, in the so-called war guilt clause, and pay huge
      reparations. They lost about an eighth of their territory and all their colonies, and their
      army was limited to a hundred thousand men. The treaty also created the League of Nations,
      which America never joined. Historians debate how harsh it really was, but Germans felt
      humiliated, and Hitler later won support by promising to tear it up.
    rubric:
      keyPoints:
        - label: The victors dictated it in 1919
          wordings:
            - the Allied powers imposed terms in 1919
            - Britain France and America decided the peace
            - France wanted revenge while Wilson wanted fairness
            - the winners wrote it and Germany had no say
          followUpQuestion: Who wrote it?
        - label: Germany took the blame and the bill
          wordings:
            - the war guilt clause justified reparations
            - Germany had to accept it was their fault
            - they had to pay huge sums for the damage
            - they were blamed and owed billions
          followUpQuestion: What did Germany have to pay for?
        - label: Germany lost land and arms
          wordings:
            - it imposed territorial losses and disarmament
            - their army was cut to a hundred thousand
            - they gave up land and all their colonies
            - they weren't allowed tanks or an air force
          followUpQuestion: What did Germany lose?
        - label: It founded a weak League of Nations
          wordings:
            - it established the League of Nations
            - a league was set up to prevent wars
            - America never joined the new organisation
            - countries were meant to talk out their disputes
          followUpQuestion: How was peace meant to be kept?
        - label: Resentment helped Hitler
          wordings:
            - nationalists exploited resentment of the settlement
            - Germans felt humiliated
            - Hitler promised to rip it up
            - the anger helped the Nazis rise
          followUpQuestion: How did Germans react?
      misconceptions:
        - wordings:
            - the treaty ended the Second World War
            - it was signed in 1945
            - it punished the Nazis
          correction: It was signed in 1919, after the First World War.
        - wordings:
            - the treaty alone caused the next war
            - Versailles made Hitler inevitable
            - it was the only reason the Nazis rose
            - the treaty was the sole cause of the Second World War
          correction: It fed resentment, but the Depression and later political choices were also decisive.
        - wordings:
            - America joined the League of Nations
            - the United States led the League
            - the Senate approved the treaty
            - the United States was a leading member of the League
          correction: The US Senate rejected the treaty, and America never joined the League.
        - wordings:
            - Hitler signed the treaty
            - Hitler negotiated at Versailles
            - Stalin helped write the treaty
          correction: Ministers of Germany's new republic signed it, and neither Hitler nor Stalin took part.
    searchPhrases: [how WW1 ended, German reparations, Paris Peace Conference, war guilt clause, League of Nations, 1919 peace treaty]
  - id: t207
    title: How Hitler came to power
    category: history
    difficulty: 3
    prerequisiteIds: [t206]
    relatedIds: [t208, t209, t223]
    guideQuestions:
      - Which grievances weakened Germany's government after 1918?
      - Which crisis turned a fringe party into the largest, and how did it win support?
      - What job was Hitler given, and by whom?
      - How did he turn that into total control?
    keywords:
      - {term: Versailles, weight: 2, aliases: [treaty, reparations]}
      - {term: Weimar, weight: 1, aliases: [republic]}
      - {term: Depression, weight: 3, aliases: [unemployment, crash, economic crisis, economy]}
      - {term: Nazi, weight: 3, aliases: [Nazis, National Socialist]}
      - {term: propaganda, weight: 2, aliases: [speech, rally]}
      - {term: Jew, weight: 2, aliases: [scapegoat, communist, Jewish, antisemitism]}
      - {term: chancellor, weight: 3, aliases: [Hindenburg, appoint]}
      - {term: Reichstag fire, weight: 2, aliases: [fire, Reichstag]}
      - {term: Enabling Act, weight: 2, aliases: [emergency, dictator, dictatorship, decree]}
    referenceSummary: >-
      Hitler came to power through crisis, votes and a deal. Many Germans blamed the democratic
      Weimar Republic for defeat and the Treaty of Versailles. Even so, his 1923 coup failed, and
      the Nazis stayed marginal until the Depression put six million people out of work. Their
      propaganda promised jobs and national pride, and blamed Jews and communists, while
      stormtroopers attacked opponents. In 1932 they became the largest party, though without a
      majority. Conservatives who thought they could control him persuaded President Hindenburg to
      appoint him chancellor in January 1933. After the Reichstag fire he suspended civil liberties,
      and the Enabling Act let him make laws without parliament. Within months, every other party
      was gone.
    rubric:
      keyPoints:
        - label: Defeat left democracy fragile
          wordings:
            - Versailles and hyperinflation discredited the Weimar Republic
            - Germans felt humiliated after the First World War
            - people blamed the new government for the treaty
            - the young democracy was weak and unpopular
          followUpQuestion: Why was German democracy so weak?
        - label: The Depression brought the Nazis votes
          wordings:
            - mass unemployment after 1929 made the Nazis the largest party
            - the economy crashed and people were desperate
            - he promised jobs and blamed the Jews
            - speeches and propaganda won over millions
          followUpQuestion: Why did people vote for him?
        - label: He was appointed chancellor in 1933
          wordings:
            - Hindenburg appointed him chancellor in January 1933
            - conservatives thought they could control him
            - he got the job through a backroom deal
            - the president handed him the government
          followUpQuestion: How did he get into office?
        - label: Emergency powers made him dictator
          wordings:
            - the Reichstag Fire Decree and Enabling Act dismantled democracy
            - he used the parliament fire to take away freedoms
            - a new law let him rule on his own
            - he banned other parties and locked up opponents
          followUpQuestion: How did he become a dictator?
      misconceptions:
        - wordings:
            - a majority of Germans elected Hitler
            - he won the election by a landslide
            - he was voted in as president
            - most Germans voted for him
            - he won an outright majority of the vote
          correction: The Nazis peaked at 37 per cent in free national elections, and he was appointed chancellor.
        - wordings:
            - he took power in a military coup
            - the Beer Hall Putsch put him in charge
            - he overthrew the government with the army
            - he seized power by force in a coup
          correction: His 1923 coup failed, and he was legally appointed ten years later.
        - wordings:
            - hyperinflation put him straight into power
            - money was worthless when he took over
            - hyperinflation hit in the 1930s
          correction: Hyperinflation was in 1923, and the Nazi surge came with mass unemployment after 1929.
        - wordings:
            - Hitler was a Marxist
            - the Nazis were Marxists
            - the Nazis were left wing
          correction: The Nazis were far-right nationalists who persecuted communists and socialists.
    searchPhrases: [rise of the Nazis, Weimar Republic, why did Germans vote for Hitler, Nazi Germany, Reichstag fire, how democracies die, rise of fascism]
  - id: t208
    title: Why the Second World War began
    category: history
    difficulty: 2
    prerequisiteIds: [t206]
    relatedIds: [t210, t207, t209]
    guideQuestions:
      - Who wanted to overturn the last peace, and what else did he want?
      - What did he take first, and how did other powers respond?
      - Which surprising deal came next, and which attack was the last straw?
      - What was happening in Asia?
    keywords:
      - {term: Hitler, weight: 3, aliases: [Nazi, Nazis]}
      - {term: Versailles, weight: 2, aliases: [treaty]}
      - {term: living space, weight: 2, aliases: [Lebensraum, expand, territory, expansion]}
      - {term: Czechoslovakia, weight: 2, aliases: [Austria, Sudetenland, Rhineland]}
      - {term: appeasement, weight: 3, aliases: [appease, Munich, Chamberlain, gave in]}
      - {term: Soviet, weight: 2, aliases: [Stalin, pact, USSR]}
      - {term: Poland, weight: 3, aliases: [1939, Polish]}
      - {term: Britain, weight: 2, aliases: [France, British]}
      - {term: Japan, weight: 2, aliases: [Japanese, Pearl Harbor, China]}
    referenceSummary: >-
      The Second World War began because aggressive dictatorships set out to build empires. Hitler
      wanted to overturn the Treaty of Versailles and conquer living space in the east. He rearmed
      Germany, sent troops into the Rhineland and annexed Austria. Britain and France, dreading
      another war, chose appeasement, and at Munich in 1938 let him take part of Czechoslovakia.
      That only encouraged him, and he soon seized Prague. In August 1939 he made a pact with the
      Soviet Union, secretly dividing eastern Europe. On the first of September he invaded Poland,
      and two days later Britain and France declared war. In Asia, Japan had already invaded China,
      and its attack on Pearl Harbor in 1941 made the conflict global.
    rubric:
      keyPoints:
        - label: Hitler wanted revenge and land
          wordings:
            - Hitler sought to overturn Versailles and gain Lebensraum
            - Germany was bitter about the last war
            - the Nazis wanted more territory
            - he rebuilt the army to make a German empire
          followUpQuestion: What did Hitler want?
        - label: Appeasement failed to stop him
          wordings:
            - Britain and France appeased him at Munich in 1938
            - they let him take Austria and part of Czechoslovakia
            - everyone kept giving in to avoid a war
            - Chamberlain believed his promises
          followUpQuestion: Why did nobody stop him earlier?
        - label: Invading Poland in 1939 began the war
          wordings:
            - after the Nazi-Soviet pact Germany invaded Poland in September 1939
            - he made a deal with Stalin and attacked Poland
            - Britain and France declared war over Poland
            - marching into Poland was the last straw
          followUpQuestion: What was the final trigger?
        - label: Japan was expanding in Asia
          wordings:
            - Japanese expansion brought war with China in 1937
            - Japan invaded China for resources
            - Pearl Harbor pulled America in
            - Japan was building its own empire in the Pacific
          followUpQuestion: How did it become a global war?
      misconceptions:
        - wordings:
            - the war began with Pearl Harbor
            - it started in 1941
            - America was fighting from the beginning
            - it kicked off when Japan attacked Pearl Harbor
          correction: War began in Europe in 1939, and in China earlier, before America joined in 1941.
        - wordings:
            - Britain declared war to stop the Holocaust
            - the Allies went to war to save the Jews
            - the death camps were why the war started
            - Britain went to war because of the Holocaust
          correction: Britain and France declared war over Poland, before the systematic extermination began.
        - wordings:
            - the Soviets fought Hitler from the start
            - Stalin defended Poland in 1939
            - Russia was always on the Allied side
          correction: The Soviet Union invaded Poland too, and fought Germany only after being attacked in 1941.
        - wordings:
            - Hitler was defending himself
            - Germany acted in self defence
            - Poland was the aggressor
          correction: Germany invaded Poland, using a staged border attack as its excuse.
    searchPhrases: [causes of WW2, appeasement, invasion of Poland, why did World War Two start, Munich Agreement, Nazi-Soviet pact]
  - id: t209
    title: The Holocaust
    category: history
    difficulty: 3
    prerequisiteIds: [t207, t208]
    relatedIds: [t210, t207, t239]
    guideQuestions:
      - Who carried it out, against whom, and on what beliefs?
      - Through which stages did persecution grow?
      - How and where were people killed, and how many?
      - Who else was targeted?
      - How did the world respond afterwards?
    keywords:
      - {term: Nazi, weight: 3, aliases: [Nazis, Hitler, SS]}
      - {term: Jew, weight: 3, aliases: [Jewish]}
      - {term: antisemitism, weight: 2, aliases: [anti semitism, racist, race, hatred, inferior]}
      - {term: Nuremberg, weight: 2, aliases: [rights, law, trial]}
      - {term: ghetto, weight: 2, aliases: [deport, rounded up]}
      - {term: camp, weight: 3, aliases: [Auschwitz, Treblinka]}
      - {term: gas, weight: 2, aliases: [shooting, shot]}
      - {term: six million, weight: 3, aliases: [6000000]}
      - {term: Roma, weight: 1, aliases: [disabled, Romani]}
      - {term: genocide, weight: 1, aliases: [Final Solution, extermination]}
    referenceSummary: >-
      The Holocaust was the genocide of six million Jews by Nazi Germany and its collaborators. It
      grew from centuries of antisemitism, which the Nazis turned into a racial ideology.
      Persecution advanced in stages. The Nuremberg Laws of 1935 stripped Jews of citizenship, and
      violence and robbery followed. During the war, they were forced into starving ghettos. From
      1941, mobile units shot whole communities in eastern Europe, and trains carried millions to
      death camps such as Auschwitz and Treblinka, where most were killed with gas. The Nazis also
      murdered Roma, disabled people, Poles and Soviet prisoners. It depended on countless ordinary
      people taking part or looking away. Afterwards, leaders were put on trial, and genocide became
      an international crime.
    rubric:
      keyPoints:
        - label: The Nazis murdered six million Jews
          wordings:
            - it was the state-organised genocide of six million European Jews
            - Hitler's regime tried to wipe out the Jewish people
            - six million were killed out of racist hatred
            - the Nazis saw Jews as an enemy race and murdered them
          followUpQuestion: Who were the victims, and why?
        - label: Persecution grew in stages
          wordings:
            - legal exclusion escalated to ghettos and deportation
            - first laws took away their rights
            - they had to wear stars and live in ghettos
            - it built up from propaganda to violence like Kristallnacht
          followUpQuestion: How did it begin?
        - label: Killing was by shooting and in death camps
          wordings:
            - the Final Solution used mass shootings and extermination camps
            - trains took people to gas chambers at Auschwitz
            - death squads shot whole villages
            - people were gassed starved or worked to death
          followUpQuestion: How was it carried out?
        - label: Other groups were murdered too
          wordings:
            - Roma disabled people and Soviet prisoners were also targeted
            - they also killed disabled people and Roma
            - gay men and political opponents were sent to camps
            - millions of Poles and other Slavs died too
          followUpQuestion: Who else was persecuted?
        - label: Trials and new laws followed
          wordings:
            - the Nuremberg trials and Genocide Convention followed
            - Nazi leaders were put on trial
            - the world made genocide a crime
            - it led to human rights laws and the promise never again
          followUpQuestion: What happened afterwards?
      misconceptions:
        - wordings:
            - all the victims died in gas chambers
            - everyone was killed in the camps
            - it all happened at Auschwitz
          correction: About two million Jews were shot, and many others died in ghettos.
        - wordings:
            - most victims were German Jews
            - it only happened inside Germany
            - the main death camps were in Germany
            - most of those killed came from Germany itself
          correction: Most victims came from Poland and eastern Europe, and Germany built the main death camps in occupied Poland.
        - wordings:
            - only Hitler and a few leaders were involved
            - no ordinary people knew anything
            - a handful of men did it all
            - ordinary Germans had no idea it was happening
          correction: It relied on hundreds of thousands of participants, and many more knew about it.
        - wordings:
            - Jews never resisted
            - nobody fought back
            - the victims all went passively
          correction: Jews resisted in many ways, including the Warsaw Ghetto uprising and revolts at Treblinka and Sobibor.
    searchPhrases: [the Shoah, Auschwitz, concentration camps, Final Solution, Nazi persecution of Jews, how did the Holocaust happen]
  - id: t210
    title: How the Allies won the Second World War
    category: history
    difficulty: 3
    prerequisiteIds: [t208]
    relatedIds: [t212, t209, t238, t101]
    guideQuestions:
      - Who were the main partners, and what could they make more of than their enemies?
      - Where was most of Hitler's army destroyed?
      - How did the western powers gain an edge and get back into Europe?
      - How did the fighting in the Pacific end?
    keywords:
      - {term: Soviet, weight: 3, aliases: [Russia, USSR, Red Army, Russian]}
      - {term: America, weight: 3, aliases: [United States, American, USA]}
      - {term: Britain, weight: 2, aliases: [British, Churchill]}
      - {term: industry, weight: 3, aliases: [production, factory, resources, industrial, oil]}
      - {term: Stalingrad, weight: 2, aliases: [Eastern Front, Kursk]}
      - {term: D Day, weight: 3, aliases: [Normandy, dee day]}
      - {term: Enigma, weight: 1, aliases: [codebreaking, code, radar, intelligence]}
      - {term: Japan, weight: 2, aliases: [Japanese, Midway]}
      - {term: atomic bomb, weight: 2, aliases: [Hiroshima, Nagasaki, nuclear, atom bomb]}
    referenceSummary: >-
      The Allies won by combining far greater resources. Britain held out in 1940, and in 1941 Axis
      attacks brought in the Soviet Union and America. Together their industry produced several
      times as many tanks, ships and planes, while their enemies ran short of oil. Most of the
      German army was destroyed on the Eastern Front, where Stalingrad turned the tide, at a cost of
      some twenty-seven million Soviet lives overall. Breaking the Enigma code helped secure the
      Atlantic, bombing wore down German defences, and D-Day in June 1944 opened a front in France.
      Squeezed from both sides, Germany surrendered in May 1945. Japan, driven back across the
      Pacific, gave up in August after two atomic bombs and a Soviet invasion of Manchuria.
    rubric:
      keyPoints:
        - label: A coalition outproduced the Axis
          wordings:
            - Britain America and the Soviet Union had overwhelming industrial superiority
            - American factories built far more tanks and planes
            - they had more people and more oil
            - the three big powers pooled their resources
          followUpQuestion: Why did production matter so much?
        - label: The Soviets broke the German army
          wordings:
            - the Eastern Front inflicted most German losses
            - Stalingrad was the turning point
            - invading Russia was Hitler's big mistake
            - the Red Army pushed all the way to Berlin
          followUpQuestion: Where did Germany lose most of its soldiers?
        - label: Sea, air and D-Day opened the west
          wordings:
            - naval air and intelligence superiority enabled the Normandy landings in 1944
            - D-Day made Germany fight on two fronts
            - cracking Enigma helped beat the submarines
            - they landed in France and squeezed Germany until it surrendered
          followUpQuestion: How did the western Allies get back into Europe?
        - label: Japan surrendered in 1945
          wordings:
            - Japan capitulated after blockade atomic bombing and Soviet entry
            - America dropped atomic bombs on Hiroshima and Nagasaki
            - after Midway they went island by island
            - the nuclear attacks were followed by Japan giving up
          followUpQuestion: How did the Pacific war end?
      misconceptions:
        - wordings:
            - America won the war single-handedly
            - D-Day alone defeated Germany
            - the western Allies did most of the fighting against Germany
            - the Americans won it on their own
            - it was mainly the Americans who defeated Germany
          correction: It was a joint victory, and most German military losses came against the Soviet Union.
        - wordings:
            - atomic bombs were dropped on Germany
            - the atom bomb made Hitler surrender
            - Japan surrendered before Germany
          correction: Germany surrendered in May 1945, before the bombs were dropped on Japan in August.
        - wordings:
            - only the winter beat the Germans in Russia
            - the cold alone stopped Hitler
            - the Soviets just got lucky with the weather
            - it was just the Russian winter that defeated them
          correction: Winter hurt, but Soviet resistance, production and German supply failures were decisive.
        - wordings:
            - Hitler was captured and executed
            - the Allies hanged Hitler
            - Hitler escaped to Argentina
          correction: Hitler killed himself in Berlin in April 1945.
    searchPhrases: [how WW2 ended, D-Day, Battle of Stalingrad, why Germany lost, Hiroshima, turning points of World War Two, Enigma]
