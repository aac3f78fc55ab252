id: markets
title: How markets work
searchPhrases: [economics, microeconomics, basic economics, econ 101, how prices are set, think like an economist, free markets, how the economy works, market economy, introduction to economics]
topics:
  - id: t267
    title: Opportunity cost
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t268, t298, t281]
    guideQuestions:
      - Why can't we have everything we want?
      - What exactly does an economist count as the true price of doing something?
      - What does an example such as going to university include besides the fees?
      - How does the idea help people and governments?
    keywords:
      - {term: scarce, weight: 2, aliases: [scarcity, limited, finite, only so much]}
      - {term: choice, weight: 3, aliases: [choose, decision, decide, pick]}
      - {term: give up, weight: 3, aliases: [gave up, given up, forgo, sacrifice, miss out]}
      - {term: next best, weight: 3, aliases: [alternative, second best, other option]}
      - {term: time, weight: 2, aliases: [hour, evening]}
      - {term: money, weight: 2, aliases: [wage, salary, income, earn]}
      - {term: trade-off, weight: 1, aliases: [tradeoff, compare, weigh]}
    referenceSummary: >-
      Opportunity cost is the value of the next best alternative that you give up when you make a choice. It exists because time, money and other resources are scarce, so using them for one thing means not using them for another. The true cost of university, for example, includes the fees and also the wages you could have earned during those years. Even a free concert costs you whatever else you would have done that evening. Only the best option you passed over counts, since you could never have done them all. Governments face the same trade-off, because a billion spent on roads cannot be spent on hospitals. So before deciding whether something is worth doing, an economist always asks, compared with what?
    rubric:
      keyPoints:
        - label: Scarcity forces choices
          wordings:
            - time and money are scarce so using them for one thing means not using them for another
            - you cannot have everything so you have to choose
            - resources are limited
            - there are only so many hours in the day
          followUpQuestion: Why does every choice have a cost?
        - label: The cost is the next best alternative given up
          wordings:
            - it is the value of the next best alternative that you give up
            - it is what you miss out on by picking one option
            - the real price is the best thing you could have done instead
            - you sacrifice your second choice
          followUpQuestion: Which alternative counts as the cost?
        - label: It includes more than money paid
          wordings:
            - the true cost of university includes the wages you could have earned
            - even free things use up your time
            - while you study you lose the salary from a job
            - there are hidden costs beyond the price tag
          followUpQuestion: How can something free still have a cost?
        - label: Comparing alternatives improves decisions
          wordings:
            - governments face the same trade off since money spent on roads cannot go to hospitals
            - always ask compared with what before deciding
            - weighing your options helps you make better decisions
            - a business should check whether its cash would earn more elsewhere
          followUpQuestion: How would you use the idea in a real decision?
      misconceptions:
        - wordings:
            - opportunity cost is all the alternatives added together
            - you add up every option you did not pick
            - it is the sum of everything you missed
            - you total up all the other options
            - it is the combined value of all the things you gave up
            - you add up all the other things
          correction: Only the single best alternative counts, because you could not have had them all.
        - wordings:
            - opportunity cost is just the price you pay
            - free things have no opportunity cost
            - it is only about cash spent
            - it is simply the money you spend on it
          correction: It is whatever you forgo, including time and enjoyment.
        - wordings:
            - opportunity cost is money you already spent
            - it is the same as a sunk cost
            - it is what you wasted in the past
          correction: A sunk cost is already gone, whereas opportunity cost is what a choice makes you forgo.
        - wordings:
            - rich people have no opportunity costs
            - billionaires never face trade offs
            - with enough money nothing is sacrificed
          correction: Everyone's time is limited, so every choice rules out something else.
    searchPhrases: [trade-offs, scarcity and choice, no such thing as a free lunch, hidden cost of decisions, next best alternative, is it worth my time]

  - id: t268
    title: Supply and demand
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t269, t270, t276]
    guideQuestions:
      - How do shoppers react when something gets dearer?
      - How do the businesses offering it react?
      - Where do things settle, and what happens above or below that point?
      - What follows a bad harvest or a sudden craze?
    keywords:
      - {term: price, weight: 3, aliases: [expensive, cheap, cheaper]}
      - {term: buyer, weight: 3, aliases: [buy, consumer, customer]}
      - {term: seller, weight: 3, aliases: [sell, producer, produce]}
      - {term: equilibrium, weight: 3, aliases: [balance, meet, market clearing, curves cross]}
      - {term: shortage, weight: 2, aliases: [not enough, scarce, run out]}
      - {term: surplus, weight: 2, aliases: [unsold, glut, left over, too much]}
      - {term: shift, weight: 1, aliases: [curve, shock]}
    referenceSummary: >-
      Supply and demand explain how a market sets prices. Demand is how much buyers want at each price, and they want less as it rises. Supply is how much sellers offer, and they offer more as it rises, because producing becomes more profitable. The market moves towards equilibrium, where the two amounts match. If the price is too high, there is a surplus, so sellers cut it. If it is too low, there is a shortage, so it gets bid up. Outside events shift the balance. When frost destroys coffee crops, supply falls and coffee gets dearer. When a toy becomes a craze, demand jumps and so does its price. In this way prices act as signals, telling people what to use sparingly and what to make more of.
    rubric:
      keyPoints:
        - label: Buyers want less at higher prices
          wordings:
            - buyers want less as the price rises
            - when something is cheap people buy more of it
            - the demand curve slopes down
            - customers cut back if it gets expensive
          followUpQuestion: How does price affect what people buy?
        - label: Sellers offer more at higher prices
          wordings:
            - sellers offer more as the price rises because it is more profitable
            - businesses make more when they can charge more
            - the supply curve slopes up
            - low prices put producers off
          followUpQuestion: How does price affect what firms produce?
        - label: Shortages and surpluses push the price to equilibrium
          wordings:
            - the market moves towards equilibrium where the two amounts match
            - the price settles where the curves meet
            - a surplus pushes the price down and a shortage pushes it up
            - unsold stock gets discounted until things balance
          followUpQuestion: What happens if the price is too high?
        - label: Shifts in either side change the price
          wordings:
            - when frost destroys crops supply falls and the price goes up
            - if everyone suddenly wants something it gets more expensive
            - a bad harvest makes food cost more
            - changes in tastes or costs shift the curves to a new price
          followUpQuestion: What does a bad harvest do to the market?
      misconceptions:
        - wordings:
            - more supply pushes the price up
            - a surplus makes things more expensive
            - a shortage makes prices fall
            - when supply increases the price rises
          correction: Other things being equal, more supply lowers the price and a shortage raises it.
        - wordings:
            - sellers can charge whatever they like without losing sales
            - price depends only on production cost
            - buyers have no effect on price
            - sellers alone decide the price
          correction: Prices depend on both sellers' costs and what buyers are willing to pay.
        - wordings:
            - a price below equilibrium causes a surplus
            - a price above equilibrium causes a shortage
            - a price cap creates a glut
          correction: A price below equilibrium causes a shortage, and one above it a surplus.
        - wordings:
            - higher prices make people buy more
            - falling demand pushes the price up
            - sellers supply less when the price rises
          correction: A higher price makes buyers want less and sellers offer more, and falling demand lowers the price.
    searchPhrases: [how are prices set, market equilibrium, demand curve, why do shortages happen, law of supply, why do prices go up and down, surge pricing]

  - id: t269
    title: Competition and monopoly
    category: economics
    difficulty: 2
    prerequisiteIds: [t268]
    relatedIds: [t271, t308, t273]
    guideQuestions:
      - What must firms do when they have many rivals, and who gains?
      - What is a monopoly, and how does it behave?
      - What keeps challengers out?
      - What can be done about it?
    keywords:
      - {term: price, weight: 3, aliases: [charge, cheaper, overcharge]}
      - {term: consumer, weight: 2, aliases: [customer, buyer, shopper]}
      - {term: innovation, weight: 2, aliases: [innovate, quality, improve, better product]}
      - {term: single seller, weight: 3, aliases: [one company, one firm, one seller, dominate, market power]}
      - {term: barriers to entry, weight: 2, aliases: [barrier, patent, network effect, hard to enter, startup cost]}
      - {term: profit, weight: 1, aliases: [margin, profitable]}
      - {term: regulator, weight: 3, aliases: [regulate, regulation, antitrust, break up, government]}
    referenceSummary: >-
      Competition means that many firms chase the same customers. Because consumers can switch, each firm has to keep prices low and pursue innovation. A monopoly is the opposite, a single seller with no close substitute. It can earn extra profit by producing less and charging more, and it has less reason to improve. High profits would normally attract rivals, so a monopoly lasts only when there are barriers to entry, such as patents, huge setup costs or a network that everyone already uses. Sometimes one supplier really is cheapest, as with water pipes, which is called a natural monopoly. That is why regulators step in. They can cap prices, block mergers, punish firms that collude, or break up a giant, as America did with Standard Oil.
    rubric:
      keyPoints:
        - label: Competition lowers prices and improves products
          wordings:
            - because consumers can switch firms keep prices low and pursue innovation
            - rivals fight for customers by being cheaper or better
            - if one shop overcharges you go next door
            - lots of sellers means more choice and higher quality
          followUpQuestion: Why is competition good for customers?
        - label: A monopoly can charge more and offer less
          wordings:
            - a single seller can earn extra profit by producing less and charging more
            - one company controls the market and puts prices up
            - customers have nowhere else to go
            - with no rivals there is little reason to improve
          followUpQuestion: How does a monopoly behave?
        - label: Barriers to entry protect it
          wordings:
            - a monopoly lasts when there are barriers to entry such as patents or huge setup costs
            - it is too expensive for newcomers to get started
            - network effects lock everyone in
            - nobody would build a second set of water pipes
          followUpQuestion: Why don't rivals just move in?
        - label: Governments police market power
          wordings:
            - regulators can cap prices, block mergers or break up a giant
            - antitrust laws stop firms abusing their position
            - the government can split the company up
            - watchdogs fine businesses for price fixing
          followUpQuestion: What can regulators do?
      misconceptions:
        - wordings:
            - a monopoly can charge any price and lose no sales
            - people buy the same amount whatever a monopoly charges
            - there is no limit to a monopolist's price
            - a monopolist can charge whatever it likes and people still buy just as much
          correction: Even a monopolist sells less as its price rises.
        - wordings:
            - all monopolies are illegal
            - any big company is a monopoly
            - being the only seller is always a crime
            - being a monopoly is against the law
          correction: Size alone is not monopoly, and the law targets abuse of dominance; patents even create legal monopolies.
        - wordings:
            - competition hurts consumers
            - shoppers are worse off with more rivals
            - monopolies always give shoppers the best deal
          correction: Competition usually brings consumers lower prices and more choice.
        - wordings:
            - a monopoly produces more than a competitive market
            - monopolies lower prices and raise output
            - in perfect competition each firm sets its own price
          correction: A monopoly tends to sell less at a higher price, while competing firms must take the market price.
    searchPhrases: [why are monopolies bad, antitrust, market power, breaking up big tech, barriers to entry, market structures, natural monopoly]

  - id: t270
    title: Why housing is expensive
    category: economics
    difficulty: 2
    prerequisiteIds: [t268]
    relatedIds: [t286, t277, t293]
    guideQuestions:
      - What basic imbalance lies behind high prices?
      - Why do more and more people want homes in the same places?
      - What stops new homes from appearing there?
      - How does the cost of borrowing play a part, and what would help?
    keywords:
      - {term: supply, weight: 3, aliases: [shortage, not enough, too few]}
      - {term: demand, weight: 3, aliases: [population, compete, bid up]}
      - {term: city, weight: 2, aliases: [job, urban, London]}
      - {term: land, weight: 2, aliases: [space, plot]}
      - {term: planning, weight: 3, aliases: [zoning, permit, permission, regulation, nimby]}
      - {term: build, weight: 2, aliases: [built, construction, developer]}
      - {term: interest rate, weight: 2, aliases: [mortgage, cheap credit, loan]}
      - {term: investment, weight: 1, aliases: [investor, landlord, speculation]}
    referenceSummary: >-
      Housing is expensive mainly because demand has grown faster than supply in the places where people want to live. Good jobs cluster in cities, populations and incomes rise, and households get smaller, so more people compete for each home. Normally high prices would bring more production. But central land is limited, and planning rules and local objections make it slow or illegal to build more densely. Finance adds fuel. When interest rates are low, buyers can afford bigger mortgages, so they bid prices up, and rising values attract people buying as an investment. Owners gain while renters and the young lose out. Subsidising buyers tends to push prices higher still, which is why most economists say the lasting remedy is more homes where they are wanted.
    rubric:
      keyPoints:
        - label: Demand has outgrown supply
          wordings:
            - demand has grown faster than supply
            - there are not enough homes for the people who want them
            - too many buyers are chasing too few houses
            - a shortage means people bid against each other
          followUpQuestion: What is the basic cause?
        - label: Jobs and population concentrate demand
          wordings:
            - good jobs cluster in cities while populations and incomes rise
            - everyone wants to live near work
            - more people are moving to the big cities
            - households are smaller so we need more homes
          followUpQuestion: Why is demand so strong in some places?
        - label: Land and planning rules limit building
          wordings:
            - land is limited and planning rules make it slow or illegal to build
            - zoning laws block new flats
            - neighbours object to new developments
            - construction is costly and permission takes years
          followUpQuestion: Why don't builders just add more homes?
        - label: Cheap credit and investors add fuel
          wordings:
            - low interest rates let buyers afford bigger mortgages and bid prices up
            - cheap loans mean people can pay more
            - investors and landlords buy property to make money
            - easy borrowing pours money into the same houses
          followUpQuestion: How do interest rates affect house prices?
        - label: The lasting remedy is more homes
          wordings:
            - the lasting remedy is more homes where they are wanted
            - we need to build a lot more
            - loosen the rules to allow denser housing
            - increase supply including social housing
          followUpQuestion: What would bring costs down?
      misconceptions:
        - wordings:
            - giving buyers subsidies makes houses cheaper
            - bigger loans bring house prices down
            - low interest rates lower house prices
            - cheaper mortgages make houses more affordable for everyone
          correction: When supply is tight, extra buying power mostly raises prices.
        - wordings:
            - it is all because of empty homes and foreign buyers
            - greedy landlords are the only cause
            - building more makes no difference to prices
            - building more homes does nothing to prices
            - we have simply run out of land
          correction: Land, empty homes, foreign buyers and landlords matter in places, but the evidence points mainly to too few homes, and more building eases prices.
        - wordings:
            - house prices can never fall
            - property always goes up
            - housing is a guaranteed investment
          correction: House prices can fall sharply, as they did after 2007.
        - wordings:
            - rent control solves the shortage
            - capping rents creates more homes
            - a rent freeze increases supply
          correction: Rent controls help sitting tenants but add no homes, and can reduce the number for rent.
    searchPhrases: [housing crisis, why is rent so high, why can't I afford a house, house prices, zoning and nimbys, housing shortage, property market]

  - id: t271
    title: Capitalism and socialism
    category: economics
    difficulty: 2
    prerequisiteIds: [t268]
    relatedIds: [t272, t233, t211, t301]
    guideQuestions:
      - Under the first system, whose are the businesses, and what guides them?
      - Whose are they under the second, and what is the aim?
      - What is each system's strength and typical failing?
      - What do most countries actually do?
    keywords:
      - {term: private, weight: 3, aliases: [privately, individuals own, entrepreneur]}
      - {term: profit, weight: 3, aliases: [make money, get rich]}
      - {term: market, weight: 2, aliases: [competition, supply and demand, compete]}
      - {term: state, weight: 3, aliases: [government, collective, collectively, public ownership, workers own]}
      - {term: inequality, weight: 3, aliases: [equality, equal, rich and poor, unequal]}
      - {term: incentive, weight: 2, aliases: [innovation, motivation, innovate, reward]}
      - {term: planning, weight: 1, aliases: [command economy, shortage, Soviet]}
      - {term: mixed economy, weight: 2, aliases: [mix, mixture, combine, blend, Nordic]}
    referenceSummary: >-
      Capitalism and socialism give different answers to who should own the economy. Under capitalism, businesses are private property, run for profit, and market prices decide what gets made. That creates a strong incentive to work and innovate, and it has produced enormous growth. But it also brings inequality and periodic crises. Under socialism, major industries belong to the state or to their workers, with the aim of meeting needs and sharing wealth more evenly. It can provide security, but where it relied on central planning, as in the Soviet Union, it led to shortages and concentrated political power. In practice most countries run a mixed economy. Sweden, for example, combines private companies with high taxes and generous welfare. So the live argument is mostly about the balance.
    rubric:
      keyPoints:
        - label: Capitalism means private ownership and markets
          wordings:
            - under capitalism businesses are private property run for profit with market prices
            - individuals own companies and compete to make money
            - supply and demand decide what gets produced
            - anyone can start a firm and keep the profits
          followUpQuestion: Who owns businesses under capitalism?
        - label: Socialism means shared ownership for shared benefit
          wordings:
            - under socialism major industries belong to the state or to their workers
            - the means of production are owned collectively
            - the government runs things and shares out wealth more equally
            - the economy is meant to serve everyone's needs
          followUpQuestion: Who owns them under socialism?
        - label: Capitalism brings growth but inequality
          wordings:
            - it creates an incentive to innovate but also brings inequality and crises
            - markets make lots of wealth but leave some people behind
            - you get growth and choice along with a gap between rich and poor
            - competition drives progress though workers can be exploited
          followUpQuestion: What is capitalism's strength, and its weakness?
        - label: Socialism offers security, but central planning has struggled
          wordings:
            - it can provide security but central planning led to shortages
            - it is more equal but people have less incentive to work hard
            - Soviet planners could not tell what people needed
            - state control tends to be inefficient and concentrates power
          followUpQuestion: What went wrong in planned economies?
        - label: Most economies are mixed
          wordings:
            - most countries run a mixed economy
            - in reality nearly everywhere uses a bit of both
            - Sweden combines private companies with high taxes and welfare
            - free markets sit alongside public schools and healthcare
          followUpQuestion: Which system do real countries use?
      misconceptions:
        - wordings:
            - Sweden and Denmark are fully socialist economies
            - any government programme is socialism
            - Nordic countries abolished capitalism
            - Scandinavia has a socialist economy
            - countries like Sweden are socialist
          correction: The Nordic countries are market economies with private firms and large welfare states.
        - wordings:
            - socialism means everyone is paid exactly the same
            - under socialism you cannot own any personal belongings
            - socialists share even their clothes
            - socialism bans all personal property
          correction: Socialism concerns ownership of productive assets, and it allows personal possessions and differences in pay.
        - wordings:
            - capitalism has no government at all
            - America is a pure free market
            - capitalist countries have no regulation
          correction: Every capitalist economy relies on the state for law, regulation and public services.
        - wordings:
            - socialism is the same as communism
            - socialism is just another word for communism
            - all socialists are communists
          correction: Communism is one radical branch of socialism, and many socialists support elections and mixed economies.
    searchPhrases: [capitalism versus socialism, what is communism, Karl Marx and Adam Smith, economic systems, mixed economy, free market versus planned economy, Nordic model]

  - id: t272
    title: Externalities
    category: economics
    difficulty: 3
    prerequisiteIds: [t268]
    relatedIds: [t273, t131, t006, t271]
    guideQuestions:
      - Who can be affected by a deal besides the buyer and the seller?
      - What are examples of a harmful and a helpful case?
      - Why does the amount produced end up wrong?
      - What can governments do to correct it?
    keywords:
      - {term: third party, weight: 3, aliases: [bystander, other people, someone else, neighbour, society]}
      - {term: cost, weight: 2, aliases: [damage, negative]}
      - {term: benefit, weight: 2, aliases: [positive, vaccination, vaccine, education]}
      - {term: pollution, weight: 3, aliases: [pollute, smoke, emission, polluter]}
      - {term: price, weight: 2, aliases: [too cheap, doesn't pay, does not pay]}
      - {term: market failure, weight: 1, aliases: [overproduce, too much, too little]}
      - {term: tax, weight: 3, aliases: [Pigouvian, regulation, regulate, permit, cap and trade]}
      - {term: subsidy, weight: 2, aliases: [subsidise, grant]}
    referenceSummary: >-
      An externality is a cost or benefit that falls on a third party who had no say in a deal. Pollution is the classic negative case. A factory and its customers both gain, while the neighbours breathe the smoke. Vaccination is a positive case, because your jab also protects people around you. These effects are missing from the price, so people ignore them when deciding. As a result we get too much of the harmful activity and too little of the helpful one, which economists call market failure. The remedy is to make the decision maker feel the full effect. A government can tax the harm, as with a carbon tax, limit it through rules or tradable permits, and offer a subsidy for things that help others.
    rubric:
      keyPoints:
        - label: They are effects on third parties
          wordings:
            - an externality is a cost or benefit that falls on a third party
            - it is a side effect on people who were not part of the deal
            - what you do spills over onto bystanders
            - someone else pays for your choice
          followUpQuestion: Who bears an externality?
        - label: They can be negative or positive
          wordings:
            - pollution is a negative case and vaccination is a positive case
            - a factory's smoke harms the neighbours
            - your jab or your education helps everyone around you
            - some are bad like traffic noise and some good like bees pollinating
          followUpQuestion: Can you give a harmful and a helpful example?
        - label: Prices miss them, so markets get the amount wrong
          wordings:
            - the effects are missing from the price so we get too much harm and too little of the helpful activity
            - the polluter does not pay so it overproduces
            - the product is cheaper than its true cost to society
            - it is a market failure because private and social costs differ
          followUpQuestion: Why doesn't the market sort it out?
        - label: Taxes, rules and subsidies can correct them
          wordings:
            - a government can tax the harm, limit it with permits and offer a subsidy for things that help
            - make the polluter pay with a carbon tax
            - regulate the bad stuff and fund the good stuff
            - internalise the cost by building it into the price
          followUpQuestion: How can policy fix an externality?
      misconceptions:
        - wordings:
            - externalities are always negative
            - an externality only means pollution
            - there are no good externalities
            - an externality is harmful by definition
            - externalities are always bad
          correction: Externalities can be positive too, as with vaccination and research.
        - wordings:
            - an externality is an outside event that hits a business
            - it is any cost the company pays to suppliers
            - externalities are already included in the price
            - the cost is paid by the buyer and seller themselves
          correction: An externality is an unpriced effect that an activity has on other people.
        - wordings:
            - externalities are imports and exports
            - an externality is foreign trade
            - externality means outsourcing
          correction: An externality is an unpriced effect on people outside a transaction.
        - wordings:
            - markets always fix externalities by themselves
            - polluters automatically pay for the damage
            - the invisible hand takes care of pollution
            - the market sorts it out by itself
          correction: Unless rules, taxes or bargaining put a price on the harm, polluters have little reason to count it.
    searchPhrases: [market failure, why tax carbon, economics of pollution, spillover effects, Pigouvian tax, who pays for environmental damage, social cost]

  - id: t273
    title: Game theory and the prisoner's dilemma
    category: economics
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t269, t272, t214, t305]
    guideQuestions:
      - What kind of decisions does this field study?
      - What deal is each suspect offered?
      - What does each one do, why, and where does that leave them?
      - Where does the pattern appear in life, and what can break it?
    keywords:
      - {term: strategy, weight: 2, aliases: [strategic, best move, depends on]}
      - {term: betray, weight: 3, aliases: [confess, defect, snitch, rat, testify]}
      - {term: silent, weight: 3, aliases: [quiet, silence, say nothing]}
      - {term: sentence, weight: 2, aliases: [jail, years, go free]}
      - {term: self-interest, weight: 2, aliases: [selfish, rational, own interest]}
      - {term: Nash equilibrium, weight: 1, aliases: [Nash, equilibrium]}
      - {term: cooperate, weight: 3, aliases: [cooperation, trust, work together]}
      - {term: repeated, weight: 2, aliases: [tit for tat, again and again, reputation, over and over]}
    referenceSummary: >-
      Game theory studies situations where your best strategy depends on what others do. In the prisoner's dilemma, two suspects are questioned separately. If both stay silent, each gets a one-year sentence. If one betrays the other, he goes free while his partner gets ten years. If both betray, each gets five. Whatever your partner does, you do better by betraying, so self-interest leads both to five years when they could have had one. That outcome is a Nash equilibrium, because neither gains by changing alone. The same trap appears in arms races, price wars and climate talks. But when the game is repeated, people can learn to cooperate, since a strategy like tit for tat rewards loyalty and punishes cheating. Enforceable agreements help too.
    rubric:
      keyPoints:
        - label: Game theory studies interdependent choices
          wordings:
            - it studies situations where your best strategy depends on what others do
            - it is the maths of strategic decisions
            - you have to think about the other player's move
            - the outcome rests on everyone's choices together
          followUpQuestion: What makes a situation a game?
        - label: Each suspect can stay silent or betray
          wordings:
            - two suspects are questioned separately and can stay silent or betray
            - if you confess and your partner keeps quiet you go free
            - both keeping their mouths shut means a light sentence
            - the police offer each a deal to snitch on the other
          followUpQuestion: What are the possible outcomes for the suspects?
        - label: Self-interest leaves both worse off
          wordings:
            - whatever your partner does you do better by betraying so both end up worse off
            - they both confess and get longer than if they had cooperated
            - defecting is the dominant strategy and the Nash equilibrium
            - what is rational for each is bad for the pair
          followUpQuestion: Why do both betray?
        - label: The trap is common, and repetition can break it
          wordings:
            - the same trap appears in arms races, price wars and climate talks
            - when the game is repeated people can learn to cooperate
            - tit for tat rewards loyalty and punishes cheating
            - trust, reputation or binding agreements get you out of it
          followUpQuestion: How can players reach cooperation?
      misconceptions:
        - wordings:
            - the Nash equilibrium is the best outcome for everyone
            - both confessing gives the lightest sentence
            - selfish choices give the best group result
            - the equilibrium gives both players the best possible result
          correction: Mutual betrayal is stable, but both would be better off if both stayed silent.
        - wordings:
            - if your partner stays silent you do best by staying silent
            - keeping quiet is the dominant strategy
            - silence always gives you the shortest sentence
            - the rational selfish choice is to stay silent
          correction: In a single round, betraying gives you a shorter sentence whatever your partner does.
        - wordings:
            - game theory is about video games
            - it is the study of designing board games
            - game theory only applies to gambling
          correction: Game theory studies any decision whose result depends on what others choose.
        - wordings:
            - the prisoners confer
            - they negotiate beforehand
            - they sign a contract
            - they talk to each other and agree
          correction: Each chooses without knowing the other's choice and cannot enforce a promise.
    searchPhrases: [Nash equilibrium, tit for tat, why is cooperation hard, strategic thinking, John Nash, arms race logic, what is game theory]
