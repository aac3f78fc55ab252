id: government
title: Government and law
searchPhrases: [politics, political science, civics, how government works, law, the legal system, understand elections, citizenship, how countries are run, political systems]
topics:
  - id: t232
    title: What democracy is
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t233, t234, t235, t179]
    guideQuestions:
      - Who holds power in this system, and how do they use it?
      - How did the ancient form differ from the usual one today?
      - What else must be in place for the choice to be genuine?
      - What protects those on the losing side, and what happens when leaders lose?
    keywords:
      - {term: citizen, weight: 3, aliases: [rule by the people, the public, voter, ordinary people]}
      - {term: vote, weight: 3, aliases: [ballot, suffrage]}
      - {term: election, weight: 3, aliases: [elect, electoral]}
      - {term: representative, weight: 2, aliases: [represent, parliament, politician, MP]}
      - {term: direct, weight: 1, aliases: [directly, Athens, referendum]}
      - {term: free speech, weight: 2, aliases: [free press, freedom, free media, speak freely]}
      - {term: rule of law, weight: 1, aliases: [court, constitution, above the law]}
      - {term: minority, weight: 2, aliases: [rights, tyranny of the majority]}
    referenceSummary: >-
      Democracy means rule by the people. Power belongs to citizens, and each has an equal vote. In ancient Athens it was direct, with male citizens deciding laws in person. Modern countries are too big for that, so we choose representatives in regular elections and they govern on our behalf. But voting alone is not enough, because dictators hold elections too. The choice is real only when opposition parties can compete and there is free speech, including a press that can criticise those in charge. The rule of law binds leaders like everyone else, and basic rights protect a minority from the majority. The final test comes when a government loses and hands over power peacefully. That ability to remove leaders keeps them accountable.
    rubric:
      keyPoints:
        - label: Power belongs to the people
          wordings:
            - democracy means rule by the people and each citizen has an equal vote
            - everyone gets a say in who runs the country
            - the government gets its authority from the public
            - ordinary people choose their leaders by voting
          followUpQuestion: Where does a democratic government get its authority?
        - label: It can be direct or representative
          wordings:
            - Athens was direct while modern countries choose representatives in elections
            - we elect politicians to decide things on our behalf
            - in ancient Greece citizens voted on every law themselves
            - you either decide in a referendum or send someone to parliament for you
          followUpQuestion: How does today's democracy differ from that of Athens?
        - label: Elections need freedom and real competition
          wordings:
            - opposition parties must compete with free speech and a free press
            - elections have to be free and fair
            - you must be able to criticise the government without being jailed
            - there has to be a real choice of candidates and honest counting
          followUpQuestion: Why is holding an election not enough?
        - label: Law and rights limit the majority
          wordings:
            - the rule of law binds leaders and rights protect a minority from the majority
            - the winners cannot just do whatever they like
            - courts and a constitution guard everybody's basic rights
            - nobody is above the law
          followUpQuestion: What stops a majority from mistreating everyone else?
        - label: Leaders can be removed peacefully
          wordings:
            - a government that loses hands over power peacefully
            - you can kick bad leaders out at the next election
            - losers accept the result and step down
            - the threat of being voted out keeps politicians accountable
          followUpQuestion: What happens when a government loses?
      misconceptions:
        - wordings:
            - democracy means the majority can do anything it wants
            - whoever wins has unlimited power
            - the majority always gets its way whatever the law says
            - fifty one percent can do whatever they like
            - the majority gets whatever it wants with no limits
          correction: Modern democracies limit the majority through rights, courts and the rule of law.
        - wordings:
            - any country that holds elections is a democracy
            - voting is all you need for democracy
            - one election makes a country democratic
            - as long as there is a vote it is a democracy
            - holding elections is all it takes
          correction: Many dictatorships hold elections; they must also be free, fair and competitive.
        - wordings:
            - everyone could vote in ancient Athens
            - Greek women and slaves had the vote
            - all Athenians had an equal say
          correction: Only adult male citizens could vote in Athens, a minority of its population.
        - wordings:
            - the Romans invented democracy
            - democracy was invented in America
            - ancient Athenians elected a parliament
            - it was invented by the Americans
          correction: Democracy is usually traced to Athens, where citizens voted on laws in person.
    searchPhrases: [how democracy works, democracy versus dictatorship, why voting matters, direct and representative democracy, free and fair elections, liberal democracy, types of government]

  - id: t233
    title: Left and right in politics
    category: other
    difficulty: 1
    prerequisiteIds: [t232]
    relatedIds: [t234, t271, t201, t252]
    guideQuestions:
      - Where do the two labels come from?
      - What does each side value most?
      - How do they differ on the economy, and on how fast society should change?
      - Why is a single line too simple a picture?
    keywords:
      - {term: equality, weight: 3, aliases: [equal, inequality, social justice, redistribution]}
      - {term: tradition, weight: 3, aliases: [traditional, conservative, conservatism]}
      - {term: tax, weight: 3, aliases: [taxation, public spending]}
      - {term: free market, weight: 2, aliases: [market, business, capitalism, private enterprise]}
      - {term: welfare, weight: 2, aliases: [public services, safety net, healthcare, bigger government]}
      - {term: progressive, weight: 1, aliases: [liberal, reform]}
      - {term: French Revolution, weight: 2, aliases: [France, French, "1789"]}
      - {term: spectrum, weight: 1, aliases: [centre, centrist, compass, moderate]}
    referenceSummary: >-
      Left and right are shorthand for two broad political outlooks. The labels come from the French Revolution, when supporters of the king sat on the right of the assembly and his critics on the left. The left puts equality first, so it tends to favour higher taxes on the rich, stronger welfare and progressive social change. The right values tradition, order and personal responsibility, so it tends to favour lower taxes, the free market and gradual change. On healthcare, for example, the left leans towards public provision and the right towards private choice. It is a spectrum, with many people near the centre. One line is also too simple, because someone can be economically left but socially conservative, and the meanings shift between countries.
    rubric:
      keyPoints:
        - label: The labels come from the French Revolution
          wordings:
            - in the French Revolution the king's supporters sat on the right and his critics on the left
            - it comes from where people sat in the French assembly
            - the names go back to seating in France in 1789
            - royalists took one side of the room and revolutionaries the other
          followUpQuestion: Why do we say left and right at all?
        - label: The left stresses equality and reform
          wordings:
            - the left puts equality first and favours welfare and progressive change
            - left wingers want to tax the rich to pay for public services
            - the left wants government to do more for poorer people
            - socialists and progressives push for workers and minority rights
            - left wingers want to redistribute wealth and right wingers want less welfare
          followUpQuestion: What does the left care about most?
        - label: The right stresses tradition and markets
          wordings:
            - the right values tradition, order and the free market
            - conservatives want lower taxes and smaller government
            - right wingers believe in personal responsibility and private business
            - the right prefers to keep family, nation and religion and change slowly
          followUpQuestion: What does the right care about most?
        - label: It is a spectrum with more than one dimension
          wordings:
            - it is a spectrum and someone can be economically left but socially conservative
            - most people hold a mix of views or sit in the middle
            - the political compass adds authoritarian versus libertarian
            - what counts as left or right depends on the country
          followUpQuestion: Which views don't fit on one line?
      misconceptions:
        - wordings:
            - everyone on the left is a communist
            - everyone on the right is a fascist
            - left just means communism and right means fascism
            - being right wing makes you a Nazi
            - the left are all communists and the right all fascists
          correction: Communism and fascism are extremes; most of the left and the right support democracy.
        - wordings:
            - left and right mean the same in every country
            - the labels have never changed their meaning
            - the centre is the same everywhere
          correction: The labels are relative, so a policy that is left-wing in one country can be mainstream conservative in another.
        - wordings:
            - left wingers want less welfare
            - right wingers want to redistribute wealth
            - conservatives are left wing
          correction: The left generally favours redistribution and welfare, and the right lower taxes and tradition.
        - wordings:
            - the labels come from American politics
            - the terms were coined in Britain
            - it is named after being left or right handed
            - the names come from the US Congress
            - the names come from your writing hand
          correction: The labels come from seating in the French assembly of 1789.
    searchPhrases: [left wing versus right wing, liberal versus conservative, political spectrum, political ideologies, what do conservatives believe, political compass, what is a progressive]

  - id: t234
    title: The separation of powers
    category: other
    difficulty: 2
    prerequisiteIds: [t232]
    relatedIds: [t236, t221, t237, t200]
    guideQuestions:
      - What danger is this arrangement meant to prevent, and who argued for it?
      - Into which three parts is the state divided, and what does each do?
      - How can each part restrain the others?
      - How does it differ between the United States and Britain?
    keywords:
      - {term: branch, weight: 2, aliases: [arms of government, three bodies]}
      - {term: legislature, weight: 3, aliases: [legislative, parliament, congress, lawmaker]}
      - {term: executive, weight: 3, aliases: [president, prime minister, cabinet]}
      - {term: judiciary, weight: 3, aliases: [judicial, court, judge]}
      - {term: checks and balances, weight: 3, aliases: [check, balance, hold to account]}
      - {term: tyranny, weight: 2, aliases: [tyrant, dictator, dictatorship, abuse, too much power]}
      - {term: veto, weight: 1, aliases: [impeach, strike down, unconstitutional]}
      - {term: Montesquieu, weight: 1, aliases: [Montesque, French philosopher]}
    referenceSummary: >-
      The separation of powers divides government so that nobody controls all of it. Montesquieu argued in 1748 that when the same hands write, enforce and judge the law, the result is tyranny. So the work is split among three branches. The legislature makes laws, the executive carries them out, and the judiciary interprets them and settles disputes. Each can also restrain the others through checks and balances. In the United States, for example, the president can veto a bill, Congress controls the money and can remove the president, and courts can strike down unconstitutional laws. In Britain the split is looser, because ministers sit in Parliament, though judges remain independent. The system can be slow, but that friction is meant to protect liberty.
    rubric:
      keyPoints:
        - label: Dividing power prevents tyranny
          wordings:
            - Montesquieu argued that power in the same hands leads to tyranny
            - you split up government so nobody controls all of it
            - it stops one person becoming a dictator
            - the point is to keep anyone from getting too much power and abusing it
          followUpQuestion: Why not let one body do everything?
        - label: Three branches make, enforce and interpret law
          wordings:
            - the legislature makes laws, the executive carries them out and the judiciary interprets them
            - parliament writes the rules, the government runs things and judges settle disputes
            - there is Congress, the president and the courts
            - the three branches are legislative, executive and judicial
            - the legislature writes the laws the judiciary interprets the laws and the president is the executive branch
          followUpQuestion: What are the three branches and their jobs?
        - label: Each branch checks the others
          wordings:
            - checks and balances let each branch restrain the others
            - the president can veto a bill and Congress can impeach
            - courts can strike down unconstitutional laws
            - each part can block the others if they go too far
            - the president appoints Supreme Court judges and the Senate confirms them
          followUpQuestion: How can one branch stop another?
        - label: Countries separate powers to different degrees
          wordings:
            - in Britain the split is looser because ministers sit in Parliament
            - America keeps them strictly apart while the UK mixes them
            - in parliamentary systems the executive and legislature overlap
            - a prime minister comes from parliament but a president is elected separately
          followUpQuestion: How is a parliamentary system different?
      misconceptions:
        - wordings:
            - the president makes the laws
            - the executive passes the legislation
            - the president can overrule the courts
            - the president writes and passes laws himself
            - the president writes the laws
          correction: The legislature passes laws, and the executive carries them out subject to the courts.
        - wordings:
            - the branches never interfere with each other
            - each branch has no say over the others
            - the three parts work in total isolation
            - the branches are totally separate and cannot check each other
          correction: Their powers overlap on purpose so that each can check the others.
        - wordings:
            - the judiciary writes the laws
            - the legislature interprets the laws
            - Congress is the executive branch
            - judges write the laws
            - the executive interprets the law
          correction: The legislature, such as Congress, makes laws, and the judiciary interprets them.
        - wordings:
            - the president is the boss of the other branches
            - the president can fire Supreme Court judges
            - the executive outranks the courts
          correction: No branch commands the others, and judges are protected from dismissal.
    searchPhrases: [three branches of government, checks and balances, Montesquieu, executive legislative judicial, what limits a president, why judges are independent]

  - id: t235
    title: How voting systems differ
    category: other
    difficulty: 3
    prerequisiteIds: [t232]
    relatedIds: [t236, t233, t144]
    guideQuestions:
      - How is a winner picked in Britain or the United States, and with what side effects?
      - How do many European countries share out places in parliament instead?
      - What kind of government does each method tend to produce?
      - What changes if you can number the names on the ballot?
    keywords:
      - {term: first past the post, weight: 3, aliases: [winner takes all, plurality, most votes wins, first passed the post]}
      - {term: proportional representation, weight: 3, aliases: [proportional, proportion, PR, share of the vote]}
      - {term: seat, weight: 3, aliases: [MP, representative]}
      - {term: party, weight: 2, aliases: [two party, party list]}
      - {term: constituency, weight: 2, aliases: [district, local area, riding]}
      - {term: coalition, weight: 2, aliases: [share power, team up, govern together]}
      - {term: ranked, weight: 2, aliases: [preference, instant runoff, second choice, alternative vote]}
      - {term: wasted, weight: 1, aliases: [tactical, tactically, spoiler, split the vote]}
    referenceSummary: >-
      A voting system is the rule that turns votes into seats, and different rules give different winners. Under first past the post, each constituency elects whoever gets the most votes, even without a majority. That gives you a local representative and often a single governing party, but it squeezes small parties, so many votes feel wasted and people vote tactically. Under proportional representation, a party with twenty percent of the votes gets about twenty percent of the seats. More views are heard, but governing usually takes a coalition. In ranked voting, used in Australia, you number the candidates, and the last one is eliminated and their votes transferred until somebody has a majority. No system is perfect, because each trades off fairness, simplicity and stability.
    rubric:
      keyPoints:
        - label: First past the post elects the top candidate in each area
          wordings:
            - under first past the post each constituency elects whoever gets the most votes
            - the top candidate in your district takes the seat
            - it is winner takes all even with less than half
            - you pick one local person and the highest count wins
          followUpQuestion: How do you win under first past the post?
        - label: It favours big parties and wastes votes
          wordings:
            - it squeezes small parties so votes are wasted and people vote tactically
            - you tend to end up with two big parties
            - a party can get millions of votes and hardly any seats
            - similar candidates split the vote and act as spoilers
          followUpQuestion: What does that system do to small parties?
        - label: Proportional systems match seats to votes and bring coalitions
          wordings:
            - proportional representation gives seats by vote share and usually needs a coalition
            - twenty percent of the votes gets twenty percent of the seats
            - smaller parties get in so they have to team up to govern
            - parliament mirrors how the whole country voted
            - first past the post is winner takes all and proportional representation helps small parties get their fair share
          followUpQuestion: How does proportional representation work?
        - label: Ranked voting transfers preferences
          wordings:
            - in ranked voting the last candidate is eliminated and votes are transferred until somebody has a majority
            - you put the candidates in order of preference
            - if your favourite is knocked out your second choice counts
            - an instant runoff lets you number the names one, two, three
          followUpQuestion: What happens to a ranked ballot if its first choice loses?
        - label: Every system is a trade-off
          wordings:
            - no system is perfect because each trades off fairness, simplicity and stability
            - you choose between strong government and fair results
            - the same votes can give different winners under different rules
            - each method has pros and cons
          followUpQuestion: Why is there no single best system?
      misconceptions:
        - wordings:
            - you need over half the votes to win first past the post
            - first past the post requires fifty percent
            - the winner always has the support of most voters
            - first past the post means first to reach half the votes
            - the winner must get more than fifty percent
            - the most votes nationally always wins
          correction: The winner of a seat needs only more votes than any rival, which can be far below half, and the national total decides nothing.
        - wordings:
            - ranked voting lets some people vote twice
            - your second choice counts as an extra vote
            - ranking gives you several votes at once
          correction: A ranked ballot counts for only one candidate in each round.
        - wordings:
            - first past the post helps small parties
            - first past the post gives proportional results
            - under first past the post every party gets its fair share
            - seats match each party's share under first past the post
            - first past the post is good for small parties
          correction: First past the post tends to favour big parties, so seats can differ greatly from vote shares.
        - wordings:
            - proportional representation is winner takes all
            - proportional systems shut out small parties
            - proportional representation usually gives one party a majority
          correction: Proportional systems share seats by votes, which helps smaller parties and often brings coalitions.
    searchPhrases: [first past the post, proportional representation, ranked choice voting, electoral systems, why only two parties, how elections work, electoral reform]

  - id: t236
    title: How a law is made
    category: other
    difficulty: 2
    prerequisiteIds: [t234]
    relatedIds: [t237, t234, t221]
    guideQuestions:
      - What is a proposal called, and where is it introduced?
      - Who examines it in detail, and how can it be altered?
      - Whose agreement does it need, and how is that shown?
      - What is the last step, and can it still be stopped there?
    keywords:
      - {term: bill, weight: 3, aliases: [draft, draught legislation]}
      - {term: parliament, weight: 3, aliases: [congress, legislature, MP, lawmaker]}
      - {term: debate, weight: 2, aliases: [discuss, argue, second reading]}
      - {term: committee, weight: 2, aliases: [small group, scrutiny, scrutinise]}
      - {term: amendment, weight: 2, aliases: [amend, revise, suggest changes, tweak]}
      - {term: vote, weight: 3, aliases: [majority, division lobby]}
      - {term: chamber, weight: 2, aliases: [house, senate, Lords, Commons]}
      - {term: sign, weight: 2, aliases: [signature, royal assent, assent, veto]}
    referenceSummary: >-
      A law starts life as a bill, a written proposal introduced in a parliament or congress. The idea may come from the government, a single member or public pressure. Members first debate its general purpose. Then a committee examines it line by line, hears from experts and suggests amendments, because small flaws in wording can have large effects. Next the whole chamber takes a vote. If a majority agrees, the bill usually goes to a second chamber, such as the Senate or the Lords, and the two must normally settle on the same text. Finally the head of state signs it. In Britain royal assent is a formality, whereas an American president can veto it, unless two thirds of both houses override. Many bills fail along the way.
    rubric:
      keyPoints:
        - label: It starts as a bill
          wordings:
            - a written proposal called a bill is introduced in parliament
            - someone has an idea and a politician drafts it
            - a member of Congress sponsors a bill
            - the government puts forward a draft
          followUpQuestion: What is a law before it is a law?
        - label: It is debated, examined and amended
          wordings:
            - members debate it and a committee examines it and suggests amendments
            - a small group goes through it line by line
            - they argue about it and make changes
            - experts give evidence at hearings and the wording gets revised
          followUpQuestion: How is a bill improved?
        - label: It must win votes, usually in two chambers
          wordings:
            - a majority votes for it and a second chamber must settle on the same text
            - both the House and the Senate have to pass it
            - it goes back and forth between the Commons and the Lords
            - if enough members vote yes it moves to the other house
          followUpQuestion: Who has to approve a bill?
        - label: The head of state gives final approval
          wordings:
            - the head of state signs it into law
            - the president can sign it or veto it
            - the king gives royal assent and it becomes an act
            - it needs a final signature before it takes effect
          followUpQuestion: What is the final step?
      misconceptions:
        - wordings:
            - the president or prime minister passes laws alone
            - the leader simply announces a new law
            - a bill is law as soon as it is proposed
            - the president just writes a law and signs it
          correction: A bill becomes law only after the legislature votes for it.
        - wordings:
            - a veto can never be overridden
            - the president's veto is always final
            - nothing can save a vetoed bill
            - once it is vetoed it is dead for good
            - a veto is final and Congress can do nothing
          correction: The US Congress can override a veto with two thirds of both houses.
        - wordings:
            - the Supreme Court must approve every bill first
            - judges sign off each new law
            - the courts vote on bills before they pass
            - the Supreme Court has to approve it before it takes effect
          correction: In Britain and the United States, courts consider a law only when a case is brought after it passes.
        - wordings:
            - most bills become law
            - every bill gets passed in the end
            - every bill needs a referendum
          correction: Legislators vote on bills, and many never pass.
    searchPhrases: [how a bill becomes law, legislative process, how parliament works, how Congress passes laws, royal assent, presidential veto, what do MPs do]

  - id: t237
    title: How courts and trials work
    category: other
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t238, t234, t253]
    guideQuestions:
      - What are the two main kinds of case?
      - Who are the two sides, and what do they put forward?
      - Who runs the hearing, and who decides the facts?
      - What is assumed about the accused, and how sure must the decision be?
      - What can happen after the decision?
    keywords:
      - {term: judge, weight: 3, aliases: [magistrate, the bench]}
      - {term: jury, weight: 3, aliases: [juror, twelve citizens]}
      - {term: evidence, weight: 3, aliases: [witness, testimony]}
      - {term: prosecution, weight: 2, aliases: [prosecutor, prosecute, plaintiff, claimant]}
      - {term: defence, weight: 2, aliases: [defendant, defend, lawyer]}
      - {term: civil, weight: 1, aliases: [sue, lawsuit]}
      - {term: innocent, weight: 2, aliases: [innocence, burden of proof]}
      - {term: reasonable doubt, weight: 2, aliases: [beyond doubt, standard of proof]}
      - {term: appeal, weight: 1, aliases: [higher court, overturn]}
    referenceSummary: >-
      Courts settle disputes by applying the law to facts. Criminal cases are brought by the state to punish offences, while civil cases settle private quarrels, usually with compensation. In a British or American criminal trial, the prosecution and the defence each present evidence and question the other side's witnesses. A judge acts as referee and explains the law, and in serious cases a jury of ordinary citizens decides the verdict. The accused is presumed innocent, so the prosecution must prove guilt beyond reasonable doubt. Civil claims need only be more likely than not. If the verdict is guilty, the judge passes sentence. Because mistakes happen, the convicted person can appeal to a higher court, which checks whether the law was applied fairly.
    rubric:
      keyPoints:
        - label: Cases are criminal or civil
          wordings:
            - criminal cases punish offences while civil cases settle private disputes
            - either the state charges you with a crime or somebody sues you
            - one kind can end in prison and the other in compensation
            - there are criminal trials and civil lawsuits
            - you can go to prison if you lose a criminal case and pay damages in a civil case
          followUpQuestion: How does a criminal case differ from a civil one?
        - label: Two sides test the evidence
          wordings:
            - the prosecution and the defence present evidence and question witnesses
            - lawyers for each side argue their case
            - witnesses testify and get cross examined
            - both sides tell their story and pick holes in the other
          followUpQuestion: What do the two sides do in a trial?
        - label: The judge applies the law and the jury decides the facts
          wordings:
            - a judge acts as referee and a jury decides the verdict
            - twelve ordinary people say guilty or not guilty
            - the judge keeps things fair and explains the law
            - jurors listen and work out what really happened
          followUpQuestion: How do the judge's and the jury's jobs differ?
        - label: Guilt must be proved beyond reasonable doubt
          wordings:
            - the accused is presumed innocent and guilt must be proved beyond reasonable doubt
            - you are innocent until proven guilty
            - the burden of proof is on the prosecutor
            - they have to be really sure before convicting
            - criminal cases need proof beyond reasonable doubt
          followUpQuestion: Who has to prove what?
        - label: Sentence and appeal follow the verdict
          wordings:
            - the judge passes sentence and the convicted person can appeal to a higher court
            - if you are guilty you get a punishment like a fine or prison
            - the loser can ask a higher court to look again
            - a wrong decision can be overturned on appeal
          followUpQuestion: What can follow a guilty verdict?
      misconceptions:
        - wordings:
            - the defendant has to prove their innocence
            - you are guilty until proven innocent
            - the defence must prove who really did it
            - it is up to you to show you didn't do it
            - the accused must prove they are innocent
          correction: The prosecution carries the burden of proof, and the accused is presumed innocent.
        - wordings:
            - every case has a jury
            - all trials are decided by juries
            - the jury always chooses the sentence
            - the jury decides how long you go to prison
            - the jury decides the sentence
          correction: Most cases end in a plea, a settlement or a judge's decision, and judges normally set the sentence.
        - wordings:
            - not guilty means proven innocent
            - an acquittal proves you did not do it
            - guilt must be proved with absolute certainty
            - a not guilty verdict means they were shown to be innocent
          correction: The test is proof beyond reasonable doubt, and an acquittal means only that it was not met.
        - wordings:
            - you go to prison if you lose a civil case
            - civil cases need proof beyond reasonable doubt
            - the victim prosecutes in every criminal trial
          correction: The state prosecutes crimes, while civil cases use a lower standard of proof and usually end in compensation.
    searchPhrases: [criminal justice system, what does a jury do, civil versus criminal law, innocent until proven guilty, what happens in court, jury duty, how appeals work]

  - id: t238
    title: The UN, NATO and the EU
    category: other
    difficulty: 3
    prerequisiteIds: [t212]
    relatedIds: [t231, t212, t298, t210]
    guideQuestions:
      - After which event did all three arise, and with what shared aim?
      - Who belongs to the global body, and why is it often deadlocked?
      - What kind of organisation is NATO, and what do its members promise?
      - What do EU countries share, and what do they give up?
    keywords:
      - {term: peace, weight: 3, aliases: [peacekeeping, peacekeeper, prevent war, stop wars]}
      - {term: Second World War, weight: 2, aliases: [World War Two, World War II, WWII, "1945"]}
      - {term: Security Council, weight: 2, aliases: [permanent members, security counsel]}
      - {term: veto, weight: 2, aliases: [block, single no vote]}
      - {term: military alliance, weight: 3, aliases: [military, alliance, defence pact]}
      - {term: attack, weight: 2, aliases: [Article 5, collective defence, defend each other]}
      - {term: single market, weight: 3, aliases: [trade, common market, free movement, economic union, euro]}
      - {term: sovereignty, weight: 1, aliases: [common laws, shared laws, common rules, shared rules]}
    referenceSummary: >-
      All three organisations grew out of the Second World War and the wish to keep the peace, but they do different jobs. The United Nations, founded in 1945, is a forum for almost every country and runs aid and peacekeeping missions. Its Security Council can authorise sanctions or force, but five permanent members each hold a veto, so it is often deadlocked. NATO is a military alliance of North American and European states, formed in 1949 to deter the Soviet Union. Its members treat an attack on one as an attack on all. The European Union joins twenty-seven countries in a single market where goods, money and people move freely. In return they pool some sovereignty and obey common laws. Membership differs, so Britain is in NATO but outside the EU.
    rubric:
      keyPoints:
        - label: All three grew out of the Second World War
          wordings:
            - they grew out of the Second World War to keep the peace
            - after World War Two countries wanted to prevent another war
            - they were set up after 1945 so nations would cooperate
            - the idea was to stop Europe and the world fighting again
          followUpQuestion: Why were these bodies created?
        - label: The UN is a global forum limited by the veto
          wordings:
            - the United Nations includes almost every country and five permanent members hold a veto
            - the UN is where the whole world talks and organises aid and peacekeepers
            - any of the big five can block the Security Council
            - it has 193 members but little power to enforce decisions
          followUpQuestion: What can the UN do, and what holds it back?
        - label: NATO is a mutual defence alliance
          wordings:
            - NATO is a military alliance where an attack on one is an attack on all
            - its members promise to defend each other
            - America and Europe teamed up in 1949 to deter the Soviet Union
            - Article 5 commits the allies to collective defence
          followUpQuestion: What do NATO members promise one another?
        - label: The EU shares a market and laws
          wordings:
            - the European Union is a single market whose members pool sovereignty and obey common laws
            - goods and people move freely between twenty-seven countries
            - it is an economic and political club and many members use the euro
            - countries give up some control in return for free trade
            - the EU is a trade bloc
          followUpQuestion: What makes the EU deeper than a trade deal?
      misconceptions:
        - wordings:
            - the UN is a world government
            - the United Nations has its own standing army
            - the UN makes laws for every country
            - the UN can order any country around
            - the UN can force countries to obey its laws
          correction: The UN is an association of sovereign states and borrows its peacekeepers from them.
        - wordings:
            - NATO is the army of the EU
            - NATO and the EU have the same members
            - Britain left NATO with Brexit
          correction: They are separate bodies; the United States, Britain and Turkey are in NATO but not the EU.
        - wordings:
            - every EU country uses the euro
            - all of Europe is in the EU
            - all members share one currency
            - Britain is still in the EU
            - America is in the EU
          correction: Britain left the EU in 2020; America, Norway and Switzerland have never been members, and several members keep their own currency.
        - wordings:
            - NATO is a trade bloc
            - NATO is part of the United Nations
            - Russia is a member of NATO
            - NATO is the military arm of the UN
          correction: NATO is an independent military alliance, formed to deter the Soviet Union.
    searchPhrases: [what does the United Nations do, what is NATO, how the European Union works, Article 5, Security Council veto, international organisations, international relations]
  - id: t367
    title: What human rights are
    category: other
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t238, t237, t224, t252]
    guideQuestions:
      - Who has them and why, and what are some examples?
      - Which events led to the famous document of 1948, and who adopted it?
      - Who has the duty to respect them, and can they ever be limited?
      - Where can a victim turn, and why does that often fail?
    keywords:
      - {term: universal, weight: 3, aliases: [everyone, everybody, every person, all people]}
      - {term: freedom, weight: 3, aliases: [liberty, free speech, free expression]}
      - {term: torture, weight: 1, aliases: [slavery, fair trial]}
      - {term: Second World War, weight: 2, aliases: [World War Two, World War II, Holocaust, Nazi]}
      - {term: United Nations, weight: 3, aliases: [UN, General Assembly]}
      - {term: declaration, weight: 2, aliases: [UDHR, treaty, convention, covenant]}
      - {term: government, weight: 2, aliases: [the state, authorities, regime]}
      - {term: court, weight: 2, aliases: [judge, tribunal, enforce, enforcement]}
    referenceSummary: >-
      Human rights are the basic protections that you have simply because you are human. They are universal, so they do not depend on nationality or good behaviour. They include life, freedom of speech and religion, protection from torture, and education. After the horrors of the Second World War, the United Nations adopted the Universal Declaration in 1948. It was not binding, so later treaties turned it into law. The main duty falls on governments, which must respect these rights and protect people from abuse. Most can be limited for good reason, as when a criminal is imprisoned, but a few, like the ban on torture, are absolute. Victims can go to a national court, and sometimes a regional one. Because there is no world police force, however, enforcement often depends on publicity and pressure.
    rubric:
      keyPoints:
        - label: They belong to everyone, simply for being human
          wordings:
            - they are universal protections that you have simply because you are human
            - every person is born with them regardless of nationality race or religion
            - you do not have to earn them
            - everybody has the same dignity wherever they live
          followUpQuestion: Who has human rights, and why?
        - label: They cover life, freedoms and basic needs
          wordings:
            - they include life freedom of speech and religion protection from torture and education
            - you cannot be enslaved or locked up without a fair trial
            - you can say and believe what you like
            - they cover needs like food health and schooling
          followUpQuestion: Which rights can you name?
        - label: The UN declared them in 1948, after the war
          wordings:
            - the United Nations adopted the Universal Declaration in 1948 after the Second World War
            - after the Holocaust countries agreed on a list of thirty articles
            - the UN wrote them down so that those atrocities would not be repeated
            - later treaties made those rights legally binding
          followUpQuestion: When and why were they written down?
        - label: Governments must respect them, and may limit only some
          wordings:
            - governments have the duty to respect them and protect people from abuse
            - they set limits on what the state can do to you
            - most can be restricted for good reason but the ban on torture is absolute
            - your freedom can be limited to protect other people
          followUpQuestion: When may a government limit a right?
        - label: Courts enforce them, but unevenly
          wordings:
            - victims can go to a national court and sometimes a regional one
            - there is no world police force so enforcement depends on publicity and pressure
            - powerful countries often ignore them and get away with it
            - groups like Amnesty expose abuses and other states can impose sanctions
          followUpQuestion: Who enforces human rights?
      misconceptions:
        - wordings:
            - the 1948 declaration is a binding law that the UN police enforce
            - the UN can arrest any leader who breaks them
            - the UN forces every country to obey
            - the declaration is legally binding on every country
          correction: The Declaration itself is not binding, and the UN relies on states to honour the treaties that followed it.
        - wordings:
            - only citizens have human rights
            - criminals lose all their human rights
            - you have to earn them by behaving well
            - prisoners have no rights at all
            - immigrants do not get human rights
            - you only have them if you are a citizen
          correction: They belong to every person, including foreigners and prisoners.
        - wordings:
            - all human rights are absolute with no exceptions
            - free speech means you can say anything at all
            - no right can ever be restricted
            - they are all absolute
          correction: A few rights are absolute, but most can be limited by law where that is necessary and proportionate.
        - wordings:
            - the Universal Declaration came after the First World War
            - the League of Nations wrote the declaration
            - the EU created human rights
          correction: The United Nations adopted the Declaration in 1948, after the Second World War.
    searchPhrases: [Universal Declaration of Human Rights, who enforces human rights, civil liberties, freedom of speech, international human rights law, Amnesty International]
