id: american-history
title: American history
searchPhrases: [US history, history of the United States, history of America, USA history, APUSH, how America was founded, American past, United States history for the citizenship test]
topics:
  - id: t218
    title: Columbus and the colonisation of the Americas
    category: history
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t219, t182, t220]
    guideQuestions:
      - When did he sail, who paid, and where did he think he was going?
      - Where did he land, and who was already there?
      - What did the newcomers want, and what killed most of the inhabitants?
      - What crossed the ocean in each direction?
    keywords:
      - {term: 1492, weight: 2, aliases: [fourteen ninety two]}
      - {term: Spain, weight: 3, aliases: [Spanish, Isabella]}
      - {term: Asia, weight: 3, aliases: [India, Indies, China]}
      - {term: Caribbean, weight: 2, aliases: [Bahamas, Hispaniola, island]}
      - {term: Indigenous, weight: 3, aliases: [native, Taino]}
      - {term: gold, weight: 2, aliases: [silver, riches, wealth]}
      - {term: enslave, weight: 2, aliases: [slave, forced labour, slavery]}
      - {term: disease, weight: 3, aliases: [smallpox, measles, epidemic]}
      - {term: exchange, weight: 2, aliases: [potato, horse, maize, tomato, corn]}
    referenceSummary: >-
      In 1492 Christopher Columbus sailed west, funded by Spain, hoping to reach Asia. He had badly
      underestimated the size of the Earth, and landed in the Caribbean instead. The Americas were
      already home to tens of millions of Indigenous people. The Spanish wanted gold, land and
      converts, and they conquered and enslaved those they met. Portugal, England and France
      followed with colonies of their own. The greatest killer was disease, such as smallpox, to
      which Indigenous people had no immunity. Together with violence and hunger, it cut many
      populations by up to ninety per cent. The voyages also began a vast exchange: potatoes, maize
      and tomatoes went east, while horses, wheat and enslaved Africans were taken west.
    rubric:
      keyPoints:
        - label: He sailed for Asia in 1492
          wordings:
            - Spain sponsored his westward voyage to Asia in 1492
            - he was looking for a shortcut to India
            - the Spanish king and queen paid for three ships
            - he wanted a sea route to the spices
            - he was sailing to find Asia but found a new world
          followUpQuestion: What was he trying to do?
        - label: He reached lands already inhabited
          wordings:
            - he landed in the Caribbean among the Taino
            - millions of native people already lived there
            - he hit the Bahamas and thought it was the Indies
            - the islands were home to Indigenous people
          followUpQuestion: Where did he actually land?
        - label: Conquest and disease devastated native peoples
          wordings:
            - epidemics conquest and forced labour caused demographic collapse
            - smallpox killed most of the population
            - Europeans took land and gold and enslaved people
            - they had no immunity to European germs
          followUpQuestion: What happened to the inhabitants?
        - label: Plants, animals and people crossed the ocean
          wordings:
            - the Columbian Exchange transferred species between hemispheres
            - potatoes and tomatoes came to Europe
            - horses and wheat went to the Americas
            - crops animals and settlers moved both ways
          followUpQuestion: What was exchanged?
      misconceptions:
        - wordings:
            - Columbus proved the Earth was round
            - everyone thought the world was flat
            - sailors feared falling off the edge
            - he wanted to show the world wasn't flat
            - people back then believed in a flat Earth
            - he sailed to prove that the Earth is round
          correction: Educated Europeans knew that the Earth was round, and the dispute was about its size.
        - wordings:
            - Columbus was the first person to find America
            - the land was empty
            - he was the first European to get there
            - nobody was living there yet
          correction: People had lived there for many thousands of years, and Norse sailors came around 1000.
        - wordings:
            - he landed in the mainland United States
            - he came ashore at Plymouth
            - he explored the North American mainland first
            - he landed in Florida
            - he landed on the mainland of the United States
          correction: He landed in the Bahamas and never reached the mainland United States.
        - wordings:
            - Columbus set out to discover a new continent
            - he knew he had found a new world
            - he was sailing to find America
          correction: He was seeking Asia, and insisted until his death that he had reached it.
    searchPhrases: [Christopher Columbus, discovery of America, 1492, Columbian Exchange, age of exploration, what happened to Native Americans, New World]
  - id: t219
    title: The Atlantic slave trade
    category: history
    difficulty: 2
    prerequisiteIds: [t218]
    relatedIds: [t222, t225, t226]
    guideQuestions:
      - Who was taken, from where, and for what work?
      - What shape did the voyages make, and who gained?
      - What was the crossing like, and how many endured it?
      - How did it end, and what did it leave behind?
    keywords:
      - {term: Africa, weight: 3, aliases: [African]}
      - {term: plantation, weight: 3, aliases: [sugar, cotton, tobacco]}
      - {term: triangular, weight: 2, aliases: [triangle, three legs]}
      - {term: Europe, weight: 2, aliases: [European, Britain, Portugal, British]}
      - {term: profit, weight: 2, aliases: [wealth, rich, money]}
      - {term: Middle Passage, weight: 3, aliases: [ship, chain, packed]}
      - {term: twelve million, weight: 2, aliases: [million]}
      - {term: abolition, weight: 2, aliases: [abolish, abolitionist, ban, outlaw]}
      - {term: racism, weight: 2, aliases: [racial, racist, inequality]}
    referenceSummary: >-
      The Atlantic slave trade forced about twelve million Africans onto ships between the sixteenth
      and nineteenth centuries. Colonists wanted labour for plantations growing sugar, tobacco and
      cotton, above all in Brazil and the Caribbean. The trade was often triangular. European
      merchants took cloth and guns to Africa, exchanged them with local rulers and dealers for
      captives, and brought plantation goods home at a profit. On the crossing, called the Middle
      Passage, people were chained in filthy holds, and nearly two million died. Survivors and their
      children were treated as property. Resistance, including Haiti's revolution, and campaigns for
      abolition slowly ended it, with Britain banning the trade in 1807. The racism used to justify
      it still shapes societies today.
    rubric:
      keyPoints:
        - label: Africans were enslaved for plantation labour
          wordings:
            - plantation colonies demanded enslaved African labour
            - people were taken from Africa to grow sugar and cotton
            - they were sold as property in the Americas
            - captives were forced to work the fields
          followUpQuestion: Why were people taken?
        - label: A triangular trade enriched Europe
          wordings:
            - triangular trade linked Europe Africa and the Americas
            - guns and cloth were swapped for people
            - ships went round three legs and brought sugar home
            - European merchants and ports got rich
            - ships carried goods to Africa and then took slaves on the Middle Passage
          followUpQuestion: How did the trade work?
        - label: Millions endured the Middle Passage
          wordings:
            - about 12 million were embarked on the Middle Passage
            - people were chained and packed below deck
            - nearly two million died on the way
            - the crossing was full of disease and cruelty
          followUpQuestion: What was the crossing like?
        - label: Resistance and abolition ended it, but racism lasted
          wordings:
            - revolts and abolitionism ended the trade in the nineteenth century
            - Britain banned it in 1807
            - enslaved people fought back and campaigners spoke out
            - it left racism and inequality that continue today
          followUpQuestion: How did it end?
      misconceptions:
        - wordings:
            - most were taken to the United States
            - the majority went to North America
            - it was mainly a US trade
            - nearly all of them ended up in the southern states
            - the vast majority were shipped to the United States
          correction: Under five per cent went directly to North America, and most went to Brazil and the Caribbean.
        - wordings:
            - slavery ended in 1807
            - banning the trade freed all the slaves
            - everyone was freed when the ships stopped
            - Britain abolished slavery itself in 1807
          correction: Slavery continued until the 1830s in British colonies, 1865 in the United States and 1888 in Brazil.
        - wordings:
            - enslaved people never resisted
            - they just accepted it
            - white campaigners ended it on their own
            - the slaves never fought back
          correction: Enslaved people resisted constantly, through escape, revolt and campaigning.
        - wordings:
            - the Middle Passage carried goods to Europe
            - the Middle Passage was the leg from Europe to Africa
            - the Middle Passage was an escape route
          correction: The Middle Passage was the forced crossing from Africa to the Americas.
    searchPhrases: [history of slavery, transatlantic slavery, Middle Passage, triangular trade, abolition, slave ships]
  - id: t220
    title: The American Revolution
    category: history
    difficulty: 2
    prerequisiteIds: [t218]
    relatedIds: [t221, t201, t200]
    guideQuestions:
      - Who was ruled by whom, and what was the quarrel about?
      - Which protest raised the temperature?
      - What did the rebels announce, and when?
      - Who led their army, who helped, and how did it end?
    keywords:
      - {term: Britain, weight: 3, aliases: [British, England, King George]}
      - {term: colony, weight: 2, aliases: [colonist, thirteen]}
      - {term: tax, weight: 3, aliases: [taxation, Stamp Act]}
      - {term: representation, weight: 2, aliases: [parliament, no say, no vote]}
      - {term: Boston, weight: 2, aliases: [tea]}
      - {term: Declaration of Independence, weight: 3, aliases: [independence, 1776, independent]}
      - {term: Washington, weight: 2, aliases: [Continental Army]}
      - {term: France, weight: 2, aliases: [French]}
      - {term: Yorktown, weight: 1, aliases: [surrender, 1783, Treaty of Paris]}
    referenceSummary: >-
      The American Revolution turned thirteen colonies into a new nation. After an expensive war,
      Britain tried to raise taxes from colonists who had no seats in Parliament. They answered with
      the slogan no taxation without representation. When protesters dumped tea into Boston harbour
      in 1773, Britain cracked down, and fighting began two years later. In July 1776, the
      Declaration of Independence announced that all men are created equal and that governments need
      the consent of the governed. George Washington kept his army alive through many defeats, and
      France supplied money, troops and ships. Together they forced a British surrender at Yorktown
      in 1781, and peace came in 1783. Yet the new liberty excluded enslaved people, Native nations
      and women.
    rubric:
      keyPoints:
        - label: Colonists resented taxes without a voice
          wordings:
            - Parliament taxed the colonies without representation
            - Britain made them pay but gave them no say
            - the thirteen colonies hated the stamp and tea taxes
            - their slogan was no taxation without representation
          followUpQuestion: What was the quarrel about?
        - label: Protest turned into war
          wordings:
            - coercion after the Boston Tea Party led to fighting in 1775
            - they threw tea into the harbour
            - Britain cracked down on Boston
            - the first shots came at Lexington and Concord
            - the Boston Tea Party was about a tax on tea
          followUpQuestion: How did it turn violent?
        - label: They declared independence in 1776
          wordings:
            - Congress adopted the Declaration of Independence in 1776
            - on the fourth of July they broke away
            - Jefferson wrote that all men are created equal
            - they announced they were their own country
          followUpQuestion: What happened in 1776?
        - label: Washington won with French help
          wordings:
            - Franco-American forces won at Yorktown in 1781
            - Washington led the army and France joined in
            - the British surrendered and accepted the new nation
            - French ships and money tipped the balance
          followUpQuestion: How did they beat Britain?
      misconceptions:
        - wordings:
            - the war ended in 1776
            - they won on the fourth of July
            - the Declaration started the fighting
            - the fourth of July is the day Britain surrendered
            - the Declaration of Independence ended the war
          correction: Fighting began in 1775, and Britain recognised independence only in 1783.
        - wordings:
            - every colonist wanted independence
            - all Americans were united against the king
            - nobody supported the British
          correction: Perhaps a fifth stayed loyal to Britain, and many others remained neutral.
        - wordings:
            - the colonists won without any help
            - the militia beat Britain alone
            - France fought for the British
            - the Americans beat the British all by themselves
            - they won entirely on their own with no allies
          correction: French money, troops and ships were crucial to the American victory.
        - wordings:
            - the Tea Party was about a huge tax rise on tea
            - the colonists paid far higher taxes than people in Britain
            - they rebelled because tea got too expensive
          correction: Colonial taxes were low and the Tea Act made tea cheaper, but colonists denied Parliament's right to tax them.
    searchPhrases: [War of Independence, Revolutionary War, Boston Tea Party, 1776, Declaration of Independence, George Washington, fourth of July]
  - id: t221
    title: The US Constitution
    category: history
    difficulty: 3
    prerequisiteIds: [t220]
    relatedIds: [t222, t234, t232]
    guideQuestions:
      - Why was it written, and what did it replace?
      - Into which parts does it divide the government, and how do they restrain each other?
      - How is power shared between the centre and the regions?
      - How can it be changed, and what did the first changes protect?
    keywords:
      - {term: Articles of Confederation, weight: 1, aliases: [1787, Philadelphia, too weak]}
      - {term: branch, weight: 2, aliases: [separation of powers]}
      - {term: Congress, weight: 3, aliases: [legislative, Senate, legislature]}
      - {term: president, weight: 3, aliases: [executive]}
      - {term: Supreme Court, weight: 2, aliases: [judicial, court, judiciary, judge]}
      - {term: checks and balances, weight: 3, aliases: [veto, check, impeach]}
      - {term: federal, weight: 2, aliases: [federalism, national government]}
      - {term: amendment, weight: 3, aliases: [amend]}
      - {term: Bill of Rights, weight: 2, aliases: [free speech, freedom of speech, rights]}
    referenceSummary: >-
      The Constitution is the supreme law of the United States. It was written in 1787 because the
      Articles of Confederation had left the country too weak even to raise taxes. Fearing tyranny,
      the framers created three branches. Congress makes laws, the president carries them out, and
      the Supreme Court interprets them. Checks and balances let each restrain the others, through
      vetoes, impeachment and rulings. It is also federal, sharing power between the nation and the
      states. It rested on compromises, including some that protected slavery. Changing it normally
      takes two thirds of Congress and three quarters of the states, so there are only twenty-seven
      amendments. The first ten, the Bill of Rights, protect freedoms such as speech and religion.
    rubric:
      keyPoints:
        - label: It replaced a weak confederation in 1787
          wordings:
            - the 1787 convention replaced the Articles of Confederation
            - the first government was too weak to raise taxes
            - the founders met in Philadelphia to write new rules
            - they needed a stronger nation without a king
          followUpQuestion: Why was it needed?
        - label: Three branches check each other
          wordings:
            - legislative executive and judicial powers are separated
            - Congress makes laws the president enforces them and courts interpret them
            - checks and balances stop anyone getting too powerful
            - the president can veto and judges can strike down laws
          followUpQuestion: What stops one branch dominating?
        - label: Power is shared with the states
          wordings:
            - federalism divides authority between nation and states
            - states keep their own powers
            - some things are national and others are local
            - each state has two senators and runs its own affairs
          followUpQuestion: What is left to the states?
        - label: Amendments change it and protect rights
          wordings:
            - the Bill of Rights comprises the first ten amendments
            - it can be amended but that's hard
            - it guarantees free speech and religion
            - later changes ended slavery and let women vote
          followUpQuestion: How does it protect individuals?
      misconceptions:
        - wordings:
            - the Constitution was written in 1776
            - it's the same as the Declaration of Independence
            - Jefferson wrote the Constitution
            - the Constitution declared independence from Britain
            - it was signed on the fourth of July 1776
          correction: The Declaration dates from 1776, and the Constitution was drafted in 1787 while Jefferson was in France.
        - wordings:
            - the president can change the Constitution
            - it can never be changed
            - a simple majority can rewrite it
            - the president can amend it by himself
          correction: Amendments need large majorities in Congress and among the states, and the president has no formal role.
        - wordings:
            - it gave everyone the vote from the start
            - the original banned slavery
            - it originally gave women equal rights
            - it guaranteed everybody the right to vote
          correction: The original left voting rules to the states and protected slavery.
        - wordings:
            - the president makes the laws
            - the Supreme Court writes the laws
            - the president is above the other branches
          correction: Congress makes the laws, and each of the three branches can restrain the others.
    searchPhrases: [Bill of Rights, three branches of government, checks and balances, founding fathers, First Amendment, how US government works]
  - id: t222
    title: The American Civil War
    category: history
    difficulty: 2
    prerequisiteIds: [t219, t220]
    relatedIds: [t224, t221, t219]
    guideQuestions:
      - What divided the country?
      - Whose election brought the break, and what did the breakaway states do?
      - How did the aim of the war change, and why did the winner win?
      - What was settled, and what was not?
    keywords:
      - {term: slavery, weight: 3, aliases: [slave, enslaved]}
      - {term: North, weight: 3, aliases: [Union, northern]}
      - {term: South, weight: 3, aliases: [Confederacy, Confederate, southern]}
      - {term: Lincoln, weight: 3, aliases: [Abraham]}
      - {term: secede, weight: 2, aliases: [secession, broke away, succeed from, split off]}
      - {term: Emancipation, weight: 2, aliases: [Thirteenth Amendment, abolish, free, 13th Amendment]}
      - {term: industry, weight: 1, aliases: [factory, railway, railroad]}
      - {term: Gettysburg, weight: 1, aliases: [surrender, Appomattox, 1865]}
      - {term: Reconstruction, weight: 1, aliases: [segregation, Jim Crow, racism]}
    referenceSummary: >-
      The American Civil War, from 1861 to 1865, was fought because of slavery. The cotton economy
      of the South depended on nearly four million enslaved people, and many in the North opposed
      letting the system spread west. After Abraham Lincoln was elected, eleven states seceded and
      formed the Confederacy. Lincoln fought at first to save the Union, but his Emancipation
      Proclamation of 1863 made freedom a war aim, and Black soldiers enlisted in large numbers.
      With more people, industry and railways, the North won at Gettysburg and wore its enemy down.
      Over six hundred thousand soldiers died. The Thirteenth Amendment abolished slavery, but
      Reconstruction was abandoned, and nearly a century of segregation followed.
    rubric:
      keyPoints:
        - label: Slavery divided North and South
          wordings:
            - the sections clashed over the expansion of slavery
            - the South relied on slaves to grow cotton
            - the North didn't want slavery spreading west
            - it was fought over slavery
          followUpQuestion: What was the root cause?
        - label: Southern states seceded after Lincoln's election
          wordings:
            - eleven states seceded after the 1860 election
            - when Lincoln won the South broke away
            - they formed the Confederacy and attacked Fort Sumter
            - southern states left the Union and war began in 1861
            - the Union was the North led by Lincoln and the Confederacy was the southern side
          followUpQuestion: What triggered the break?
        - label: Emancipation became a war aim
          wordings:
            - the Emancipation Proclamation took effect in 1863
            - Lincoln declared slaves in rebel states free
            - it went from saving the Union to ending slavery
            - Black soldiers joined the fight for freedom
            - Lincoln went to war to save the Union and later to free the slaves
          followUpQuestion: How did the war's purpose change?
        - label: The stronger North won in 1865
          wordings:
            - Union manpower and industry forced surrender in 1865
            - the North had more factories and men
            - Gettysburg turned the tide
            - Lee surrendered to Grant
          followUpQuestion: Why did the North win?
        - label: Slavery ended but equality did not follow
          wordings:
            - the Thirteenth Amendment abolished slavery but Reconstruction failed
            - four million were freed but racism continued
            - Jim Crow laws came afterwards
            - the country stayed together and slavery was banned
          followUpQuestion: What was left unsettled?
      misconceptions:
        - wordings:
            - the war wasn't really about slavery
            - it was only about states' rights
            - the South left because of tariffs
            - slavery was just a side issue
            - it was mainly about taxes
            - the real cause was states' rights and tariffs
          correction: The seceding states' own declarations named protecting slavery as their central reason.
        - wordings:
            - the Emancipation Proclamation freed every slave
            - Lincoln ended all slavery at once in 1863
            - the proclamation covered the whole country
            - the proclamation instantly freed all the slaves everywhere
          correction: It applied only to areas in rebellion, and the Thirteenth Amendment ended slavery nationwide.
        - wordings:
            - the Confederacy was the North
            - the Union was the southern side
            - Lincoln led the Confederacy
          correction: Lincoln led the Union of the North, and the Confederacy was the breakaway South.
        - wordings:
            - Lincoln went to war to free the slaves from day one
            - the North fought for racial equality from the start
            - everyone in the North was an abolitionist
          correction: The North's first aim was to preserve the Union, and emancipation became a war aim later.
    searchPhrases: [Abraham Lincoln, Union versus Confederacy, Gettysburg, what caused the Civil War, Emancipation Proclamation, how slavery ended in America]
  - id: t223
    title: The Great Depression
    category: history
    difficulty: 3
    prerequisiteIds: [t289]
    relatedIds: [t297, t280, t207, t293]
    guideQuestions:
      - Which event marked its start, and what had built up before?
      - What turned that into a long slump?
      - What did it mean for ordinary families?
      - Who responded, with what programme, and what finally ended it?
    keywords:
      - {term: stock market, weight: 3, aliases: [Wall Street, crash, 1929]}
      - {term: speculation, weight: 2, aliases: [borrow, bubble, credit, debt]}
      - {term: bank, weight: 3, aliases: [savings]}
      - {term: tariff, weight: 1, aliases: [gold standard, Federal Reserve, deflation]}
      - {term: unemployment, weight: 3, aliases: [job, unemployed, out of work]}
      - {term: poverty, weight: 2, aliases: [homeless, soup kitchen, Dust Bowl, breadline, hungry]}
      - {term: Roosevelt, weight: 2, aliases: [FDR]}
      - {term: New Deal, weight: 3, aliases: [public works, Social Security]}
      - {term: Second World War, weight: 2, aliases: [World War Two, war, WW2]}
    referenceSummary: >-
      The Great Depression was the worst economic slump of modern times. In the 1920s, speculation
      with borrowed money drove share prices up, until the stock market crashed in October 1929.
      What made it a catastrophe was that thousands of banks then failed, wiping out savings.
      Spending and prices fell, so firms cut jobs, which cut spending further. The gold standard and
      new tariffs spread the damage worldwide. By 1933, American unemployment was about twenty-five
      per cent, and poverty filled the soup kitchens. President Roosevelt's New Deal insured
      deposits, funded public works and created Social Security. The economy grew again, unevenly,
      but full employment returned only with spending for the Second World War.
    rubric:
      keyPoints:
        - label: A bubble burst in 1929
          wordings:
            - speculation ended in the Wall Street crash of 1929
            - people bought shares with borrowed money
            - the stock market collapsed
            - the boom of the twenties went bust
          followUpQuestion: How did it start?
        - label: Bank failures and bad policy deepened it
          wordings:
            - banking panics deflation and tariffs contracted demand
            - banks went under and people lost their savings
            - nobody spent so businesses closed
            - tariffs and the gold standard spread it around the world
          followUpQuestion: Why did it get so bad?
        - label: A quarter of workers lost their jobs
          wordings:
            - unemployment reached 25 percent in 1933
            - one in four was out of work
            - families lost homes and queued for soup
            - farmers were ruined in the Dust Bowl
          followUpQuestion: What was it like for families?
        - label: The New Deal and wartime spending brought recovery
          wordings:
            - Roosevelt's New Deal provided relief and financial reform
            - FDR created jobs building roads and dams
            - the government brought in Social Security and protected deposits
            - spending on the Second World War finally ended it
            - Hoover was president during the crash and then Roosevelt brought in the New Deal
            - Franklin Roosevelt became president and launched the New Deal
          followUpQuestion: What ended it?
      misconceptions:
        - wordings:
            - the crash alone caused the Depression
            - the stock market was the only cause
            - everyone was ruined because everyone owned shares
            - the Wall Street crash was the sole cause
            - it was all just down to Wall Street
          correction: Few people owned shares, and bank failures and policy mistakes turned the crash into a depression.
        - wordings:
            - the New Deal ended it straight away
            - Roosevelt fixed it within a year
            - the New Deal restored full employment
            - the New Deal quickly got everyone back to work
            - the New Deal completely ended the Depression
          correction: The New Deal aided recovery, but unemployment stayed high until the war.
        - wordings:
            - prices soared during the Depression
            - America had hyperinflation
            - the dollar became worthless
            - prices went through the roof
          correction: American prices fell by about a quarter, which made debts harder to repay.
        - wordings:
            - Hoover brought in the New Deal
            - Roosevelt was president during the crash
            - Theodore Roosevelt launched the New Deal
          correction: Hoover was president in 1929, and Franklin Roosevelt began the New Deal in 1933.
    searchPhrases: [Wall Street crash, 1929, New Deal, FDR, the 1930s, what caused the Depression, Dust Bowl]
  - id: t224
    title: The civil rights movement
    category: history
    difficulty: 1
    prerequisiteIds: [t222]
    relatedIds: [t222, t221, t227]
    guideQuestions:
      - What did Black Americans face in the South in the 1950s?
      - What did judges decide about schools?
      - Who were the best-known figures, and which methods did they use?
      - Which laws did they win, and what remained undone?
    keywords:
      - {term: segregation, weight: 3, aliases: [Jim Crow, segregate, separate]}
      - {term: discrimination, weight: 2, aliases: [racism, inequality, racist]}
      - {term: Brown, weight: 1, aliases: [Supreme Court, unconstitutional]}
      - {term: Rosa Parks, weight: 2, aliases: [Parks, Montgomery]}
      - {term: boycott, weight: 2, aliases: [bus, sit in]}
      - {term: Martin Luther King, weight: 3, aliases: [King, MLK]}
      - {term: nonviolent, weight: 3, aliases: [non violent, peaceful, nonviolence, civil disobedience]}
      - {term: march, weight: 2, aliases: [dream, Selma, protest]}
      - {term: vote, weight: 3, aliases: [1964, 1965, ballot]}
    referenceSummary: >-
      The civil rights movement was the struggle of Black Americans for equal treatment, at its
      height in the 1950s and 1960s. In the South, segregation laws kept schools, transport and
      restaurants separate, while tests and terror stopped people from voting. In 1954, the Brown
      decision ruled segregated schools unconstitutional. The next year, Rosa Parks refused to give
      up her seat, launching the Montgomery bus boycott, which made Martin Luther King a national
      leader. Thousands joined nonviolent sit-ins and marches, and televised attacks on them shocked
      the country. That pressure won the Civil Rights Act of 1964, which banned discrimination, and
      the Voting Rights Act of 1965. King was murdered in 1968, and deep gaps in wealth, housing and
      policing remain.
    rubric:
      keyPoints:
        - label: Segregation denied Black Americans equality
          wordings:
            - Jim Crow laws enforced segregation and disenfranchisement
            - Black people had separate schools and seats
            - they were stopped from voting
            - racist laws made them second-class citizens
          followUpQuestion: What were they fighting against?
        - label: The courts struck down school segregation
          wordings:
            - Brown versus Board of Education outlawed school segregation in 1954
            - the Supreme Court said separate isn't equal
            - judges ordered schools to integrate
            - lawyers won a case against separate schools
          followUpQuestion: What did the Supreme Court decide?
        - label: Nonviolent protest built pressure
          wordings:
            - activists used nonviolent direct action
            - Rosa Parks kept her seat and people boycotted the buses
            - Martin Luther King led peaceful marches
            - sit-ins and the I have a dream speech won public support
          followUpQuestion: How did they protest?
        - label: New laws came in 1964 and 1965
          wordings:
            - Congress passed the Civil Rights Act and Voting Rights Act
            - segregation was made illegal in 1964
            - a new law protected the right to vote
            - they won legal equality though racism didn't disappear
          followUpQuestion: What did they achieve?
      misconceptions:
        - wordings:
            - Rosa Parks was just tired
            - she was a random old lady with sore feet
            - she had never been an activist
            - she only stayed seated because her feet hurt
            - she was just a tired seamstress who acted on a whim
          correction: Parks was an experienced activist who refused deliberately.
        - wordings:
            - King did it all by himself
            - one speech ended segregation
            - it was a one man movement
            - King single handedly won civil rights
          correction: It depended on thousands of local organisers, students and churchgoers over many years.
        - wordings:
            - the movement ended slavery
            - King freed the slaves
            - they were marching to abolish slavery
          correction: Slavery ended in 1865, and the movement fought the segregation that followed.
        - wordings:
            - the Civil Rights Act ended racism
            - after 1964 everyone was treated equally
            - discrimination disappeared once the laws passed
            - the laws put an end to racial discrimination
          correction: The laws banned segregation, but racism and deep inequalities persisted.
    searchPhrases: [Martin Luther King, Rosa Parks, segregation in America, I have a dream, Jim Crow, Black history, Civil Rights Act]
