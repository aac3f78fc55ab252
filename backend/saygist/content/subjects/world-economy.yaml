id: world-economy
title: The world economy
searchPhrases: [macroeconomics, the global economy, how the economy works, international economics, understand economic news, world trade, globalisation, economic policy, development economics]
topics:
  - id: t295
    title: What GDP measures
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t297, t301, t276]
    guideQuestions:
      - What do the three letters stand for, and what is being added up?
      - Whose purchases go into the total?
      - How is it adjusted to compare different years and different countries?
      - What does a rising figure signal, and what does it leave out?
    keywords:
      - {term: gross domestic product, weight: 3, aliases: [domestic product, national output, national income]}
      - {term: goods and services, weight: 3, aliases: [goods, services, produce, production, output]}
      - {term: spending, weight: 2, aliases: [consumption, consumer, expenditure, investment]}
      - {term: inflation, weight: 2, aliases: [rising prices, price rises, price changes, real terms]}
      - {term: per person, weight: 2, aliases: [per capita, per head, population, number of people]}
      - {term: growth, weight: 2, aliases: [growing, expanding, size of the economy]}
      - {term: unpaid work, weight: 1, aliases: [unpaid, housework, childcare, volunteering]}
      - {term: wellbeing, weight: 2, aliases: [well being, happiness, happy, quality of life, inequality]}
    referenceSummary: >-
      GDP, or gross domestic product, is the value of all the final goods and services produced
      in a country in a year. Only finished items count, so a loaf is included but its flour is
      not counted twice. One way to find it is to add up spending by households, businesses and
      government, plus exports, minus imports. Because higher prices can swell the total,
      economists remove inflation to get real GDP, and to compare countries they look at the
      amount per person. When real GDP rises we call it growth, which usually brings jobs and
      higher incomes. However, it leaves out unpaid work and damage to nature, and says nothing
      about who gets the money. So it measures the size of an economy, not people's wellbeing.
    rubric:
      keyPoints:
        - label: It is the value of everything a country produces in a period
          wordings:
            - gross domestic product is the market value of all final goods and services produced in a country in a year
            - it adds up what everything a nation makes and sells is worth
            - it is one number for the size of the whole economy
            - the total output of a country over a quarter or a year
          followUpQuestion: What exactly is added up, and over what period?
        - label: It can be found by adding up spending
          wordings:
            - it equals consumption plus investment plus government spending plus net exports
            - you add what households businesses and the government spend
            - count what shoppers firms and the state buy and add exports minus imports
            - people's purchases company investment public spending and sales abroad all go in
          followUpQuestion: Whose spending makes up the total?
        - label: Fair comparisons adjust for prices and population
          wordings:
            - real GDP is adjusted for inflation and GDP per capita divides by population
            - you strip out rising prices to compare one year with another
            - divide by the number of people to compare big and small countries
            - the amount per head gives a rough idea of living standards
          followUpQuestion: How would you compare two years, or a big country with a small one?
        - label: Its rise or fall shows how the economy is doing
          wordings:
            - an increase in real GDP is economic growth and a sustained fall is a recession
            - when it goes up the economy is growing with more jobs and income
            - if the number drops the economy is shrinking
            - governments watch it to see whether the economy is healthy
          followUpQuestion: What does it tell you when the figure rises or falls?
        - label: It misses unpaid work, inequality and wellbeing
          wordings:
            - it excludes unpaid work and environmental damage and ignores distribution
            - housework and caring for your own children are left out
            - it does not tell you how happy people are
            - it hides inequality and ignores pollution
          followUpQuestion: What matters in life that this number does not capture?
      misconceptions:
        - wordings:
            - GDP is how much money the government has
            - it is the tax revenue the government collects
            - GDP is all the wealth and savings a country owns
            - GDP is the government's bank balance
            - GDP is the total wealth a country has built up
            - it adds up all the wealth a country owns
          correction: GDP is a flow of production over a period, not the government's income or the nation's stock of wealth.
        - wordings:
            - GDP measures how happy people are
            - a higher GDP means everyone is better off
            - it shows the quality of life of every citizen
          correction: GDP can rise while many people gain nothing, because it ignores distribution, health and leisure.
        - wordings:
            - second hand sales count towards GDP
            - buying shares adds to GDP
            - it counts every transaction including used goods
          correction: Only newly produced final goods and services count, so resales and share trades are excluded.
        - wordings:
            - GDP includes unpaid housework
            - volunteering counts in GDP
            - GDP subtracts environmental damage
            - it counts unpaid work like childcare at home
            - the total includes housework
          correction: GDP leaves out unpaid work and makes no deduction for damage to nature.
    searchPhrases: [gross domestic product, what is economic growth, how big is an economy, GDP per capita, real versus nominal GDP, how is the economy measured, national income]

  - id: t296
    title: Unemployment
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t297, t277, t223]
    guideQuestions:
      - Who counts as unemployed, and how is the headline figure calculated?
      - What are the three main kinds, and what causes each?
      - What does it cost the people affected?
      - What can a government do about it?
    keywords:
      - {term: looking for work, weight: 3, aliases: [looking for a job, actively looking, seeking, searching, looking for one]}
      - {term: labour force, weight: 2, aliases: [workforce, work force, working population]}
      - {term: rate, weight: 2, aliases: [percentage, per cent, proportion]}
      - {term: frictional, weight: 2, aliases: [between jobs, changing jobs, switching jobs]}
      - {term: structural, weight: 2, aliases: [mismatch, automation, technology, wrong skills]}
      - {term: recession, weight: 3, aliases: [cyclical, downturn, slump, weak demand]}
      - {term: income, weight: 1, aliases: [poverty, wages, earnings]}
      - {term: training, weight: 2, aliases: [retraining, education, apprenticeship]}
    referenceSummary: >-
      Unemployment means being without a job while available and looking for work. The rate is
      the share of the labour force in that position, so retired people and others who are not
      searching are left out. There are three main kinds. Frictional unemployment is the short
      gap between jobs, which is why the figure never reaches zero. Structural unemployment
      comes when people's skills no longer match the vacancies, for example after a mine closes.
      Cyclical unemployment comes in a recession, because spending falls and firms lay people
      off. Losing a job cuts income and harms health, and long spells make it harder to get hired
      again. So governments pay benefits, fund training and support spending in bad times,
      matching the remedy to the cause.
    rubric:
      keyPoints:
        - label: The unemployed have no job but are seeking one
          wordings:
            - a person is unemployed if jobless available and actively seeking work
            - you only count if you are looking for a job and cannot find one
            - people who want to work but have not been hired
            - retirees and those who stopped searching are left out
          followUpQuestion: Does everyone without a job count?
        - label: The rate is a share of the labour force
          wordings:
            - the unemployment rate is the unemployed divided by the labour force
            - it is the percentage of the workforce without a job
            - five per cent means five in every hundred would-be workers are out of work
            - divide job seekers by everyone working or looking
          followUpQuestion: The headline figure is a percentage of what?
        - label: It can be frictional, structural or cyclical
          wordings:
            - the main types are frictional structural and cyclical
            - some people are between jobs while others have skills nobody needs any more
            - firms lay people off in a recession because demand drops
            - machines replace workers or whole industries close down
            - cyclical unemployment is caused by recessions frictional unemployment is just being between jobs and structural unemployment is about outdated skills
          followUpQuestion: What different reasons leave people out of work?
        - label: It costs income, health and skills
          wordings:
            - joblessness reduces income and output and erodes skills
            - families lose their wages and struggle to pay bills
            - being out of work brings stress and hurts mental health
            - the longer it lasts the harder it is to get hired again
          followUpQuestion: What happens to someone who is out of work for a long time?
        - label: Governments respond with training, benefits and stimulus
          wordings:
            - policy responses include retraining benefits and demand stimulus
            - the government can help people learn new skills
            - cutting interest rates or spending more creates jobs
            - the state pays support while people search
          followUpQuestion: How can a government bring it down?
      misconceptions:
        - wordings:
            - everyone without a job counts as unemployed
            - retired people and children are included in the unemployed
            - the rate is the share of the whole population not working
            - anyone who is not working is unemployed
            - it counts everybody without a job including students and retirees
          correction: Only people who are available and seeking work count, as a share of the labour force.
        - wordings:
            - a healthy economy has zero unemployment
            - full employment means nobody is unemployed
            - the goal is a rate of zero per cent
            - full employment means zero unemployment
          correction: Some people are always between jobs, so even a strong economy has a few per cent unemployed.
        - wordings:
            - the rate just counts people claiming benefits
            - you are only unemployed if you get the dole
            - the figure comes from counting welfare cheques
          correction: The official rate comes from household surveys and includes job seekers who claim nothing.
        - wordings:
            - frictional unemployment is caused by recessions
            - structural unemployment is just being between jobs
            - cyclical unemployment is about outdated skills
          correction: Frictional means between jobs, structural means mismatched skills, and cyclical comes from recessions.
    searchPhrases: [jobless rate, why people lose their jobs, labour market, types of unemployment, what is full employment, jobs report, why is it hard to find work]

  - id: t297
    title: Why recessions happen
    category: economics
    difficulty: 2
    prerequisiteIds: [t295, t296]
    relatedIds: [t300, t280, t277, t223]
    guideQuestions:
      - How is a recession usually defined?
      - What sorts of event can set one off?
      - How do households and firms react, and why does that make it worse?
      - What can central banks and governments do to end it?
    keywords:
      - {term: GDP, weight: 2, aliases: [gross domestic product, output, economy shrinks, shrinking, contraction]}
      - {term: two quarters, weight: 1, aliases: [six months, consecutive quarters, quarters in a row]}
      - {term: shock, weight: 3, aliases: [crisis, pandemic, crash, bubble, oil price]}
      - {term: spending, weight: 3, aliases: [demand, buy less, stop buying, consumption]}
      - {term: confidence, weight: 2, aliases: [fear, worried, scared, nervous, panic]}
      - {term: unemployment, weight: 3, aliases: [layoffs, lay off, laid off, job losses, lose their jobs, cut jobs]}
      - {term: interest rates, weight: 2, aliases: [cut rates, lower rates, cheaper borrowing]}
      - {term: stimulus, weight: 1, aliases: [stimulate, tax cuts, cut taxes, public works]}
    referenceSummary: >-
      A recession is a broad fall in economic activity, often defined as GDP shrinking for two
      quarters in a row. It usually starts with a shock, such as a housing crash, a pandemic, a
      jump in oil prices or a sharp rise in borrowing costs. People lose confidence, so they cut
      their spending and firms delay investment. But one person's purchase is another person's
      income. When sales drop, businesses lay off workers, unemployment rises, and those families
      buy even less, so the downturn feeds itself. That is what happened after the banking crisis
      of 2008. To break the spiral, central banks cut interest rates and governments provide
      stimulus through tax cuts or public projects. In time demand returns, firms hire again and
      the economy recovers.
    rubric:
      keyPoints:
        - label: A recession is a sustained fall in output
          wordings:
            - a recession is commonly defined as two consecutive quarters of falling GDP
            - the economy shrinks for six months or more
            - the country produces less instead of growing
            - a broad decline in economic activity that lasts for months
          followUpQuestion: How do we know that an economy is in recession?
        - label: A shock usually sets it off
          wordings:
            - triggers include financial crises supply shocks and tight monetary policy
            - a bubble bursts or banks get into trouble
            - something like a pandemic or an oil price spike hits
            - interest rates go up too fast and borrowing dries up
          followUpQuestion: What kinds of event start one?
        - label: Confidence and spending fall
          wordings:
            - falling confidence reduces consumption and investment
            - people get scared and stop buying things
            - worried families save their money and firms put plans on hold
            - demand drops as everyone tightens their belt
          followUpQuestion: How do people behave when they fear bad times?
        - label: Job losses cut spending further, in a spiral
          wordings:
            - lower demand raises unemployment which lowers demand further
            - businesses sell less so they lay people off and those people spend even less
            - it becomes a vicious circle of lost jobs and lost sales
            - my spending is your income so the cutbacks snowball
          followUpQuestion: Why does a downturn feed on itself?
        - label: Rate cuts and stimulus help recovery
          wordings:
            - monetary easing and fiscal stimulus restore demand
            - the central bank lowers interest rates to make borrowing cheap
            - the government spends more or cuts taxes to get things moving
            - the state pumps money in until firms start hiring again
          followUpQuestion: What can be done to break the spiral?
      misconceptions:
        - wordings:
            - a recession is when the stock market falls
            - recession just means share prices going down
            - every stock market drop is a recession
            - it means the stock market crashed
            - a recession is defined by a stock market crash
          correction: A recession is a fall in production and jobs; share prices can fall without one.
        - wordings:
            - a recession is when prices go up
            - recession is the same as inflation
            - recession means everything gets more expensive
            - a recession is when prices keep going up
          correction: Rising prices are inflation; a recession is shrinking output, and it often slows inflation.
        - wordings:
            - central banks raise interest rates to end a recession
            - higher rates get the economy growing again
            - you fix a recession by making borrowing more expensive
            - the central bank raises rates to boost spending
          correction: Central banks normally cut rates in a recession to encourage borrowing and spending.
        - wordings:
            - one bad month makes a recession
            - a recession is just slower growth
            - recessions never end
          correction: A recession is a fall in activity that lasts for months, and economies recover from it.
    searchPhrases: [what is a recession, economic downturn, business cycle, boom and bust, why does the economy crash, Keynes and stimulus, is a recession coming]

  - id: t298
    title: Why countries trade
    category: economics
    difficulty: 2
    prerequisiteIds: [t267]
    relatedIds: [t299, t278, t301]
    guideQuestions:
      - What do we call selling abroad and buying from abroad, and why can't each nation make everything?
      - Why does trade pay even if one nation is better at everything?
      - What do shoppers gain?
      - Who can lose out?
    keywords:
      - {term: export, weight: 2, aliases: [exporter, sell overseas]}
      - {term: import, weight: 2, aliases: [importer, buy overseas]}
      - {term: resources, weight: 2, aliases: [climate, raw materials, oil, skills]}
      - {term: specialise, weight: 3, aliases: [specialisation, focus on, concentrate on, best at]}
      - {term: comparative advantage, weight: 3, aliases: [relative advantage, relatively better, relatively good, Ricardo]}
      - {term: opportunity cost, weight: 1, aliases: [give up, sacrifice]}
      - {term: lower prices, weight: 2, aliases: [cheaper, cheaply, more choice, variety]}
      - {term: jobs, weight: 2, aliases: [workers, unemployment, factories close]}
    referenceSummary: >-
      Countries trade because they differ in climate, skills and resources, so each can make some
      things more easily than others. They export those things and import the rest. The key idea
      is comparative advantage. Even if one country is better at everything, its time and people
      are limited, so it pays to specialise where its opportunity cost is lowest, meaning where
      it gives up least. For example, if Portugal is far better than England at wine and only a
      little better at cloth, it should make wine and buy cloth. Total production rises, so both
      sides gain, and shoppers enjoy lower prices and more choice. But the gains are uneven,
      because industries facing foreign rivals can shrink and shed jobs. Trade enriches a country
      overall without enriching everyone in it.
    rubric:
      keyPoints:
        - label: Countries differ in what they can produce
          wordings:
            - nations have different endowments of resources climate and skills
            - no country can make everything it needs
            - some places have oil and others can grow coffee or bananas
            - they export what they have plenty of and import what they lack
          followUpQuestion: Why doesn't each country make everything itself?
        - label: Each specialises where it gives up least
          wordings:
            - comparative advantage means specialising in goods with the lowest opportunity cost
            - each country focuses on what it is relatively best at
            - even if you are better at everything it pays to concentrate on your biggest edge
            - make the thing where you sacrifice least and buy the rest
          followUpQuestion: Why trade with a country that is worse at making everything?
        - label: Total output rises and both sides gain
          wordings:
            - specialisation and exchange raise total production so both partners benefit
            - there is more to go round for everyone
            - swapping leaves both countries better off
            - it is a win win that makes the pie bigger
          followUpQuestion: Does one side have to lose for the other to gain?
        - label: Shoppers get lower prices and more choice
          wordings:
            - consumers benefit from lower prices and greater variety
            - things in the shops get cheaper
            - we can choose from products from all over the world
            - foreign competition keeps prices down
          followUpQuestion: What does trade do for an ordinary shopper?
        - label: Some workers and industries lose
          wordings:
            - import competition displaces workers in some industries
            - local factories close and people lose their jobs
            - some towns suffer when work moves abroad
            - the gains are not shared evenly so there are losers too
          followUpQuestion: Who is hurt when trade opens up?
      misconceptions:
        - wordings:
            - trade is zero sum so one country wins and the other loses
            - exports are winning and imports are losing
            - one country only gains at the other's expense
            - in every trade there is a winner and a loser
            - one side's gain is the other side's loss
          correction: Both sides of a voluntary trade can gain, and imports are the benefit that exports pay for.
        - wordings:
            - a country that is best at everything has no reason to trade
            - comparative advantage means being the best in the world at something
            - a less productive country has nothing to offer
            - a country better at everything gains nothing from trade
            - if you are better at everything there is no point trading
          correction: What matters is relative cost, so every country has a comparative advantage in something.
        - wordings:
            - free trade makes every single person better off
            - nobody loses from trade
            - all workers always benefit from imports
          correction: The gains exceed the losses overall, but some workers and regions suffer lasting harm.
        - wordings:
            - countries are richest when they make everything themselves
            - self sufficiency makes a country richer
            - imports make a country poorer
          correction: Specialising and trading lets a country consume more than it could make alone.
    searchPhrases: [comparative advantage, free trade, imports and exports, international trade, is globalisation good, David Ricardo, why is everything made abroad]

  - id: t299
    title: Tariffs and trade wars
    category: economics
    difficulty: 2
    prerequisiteIds: [t298]
    relatedIds: [t300, t278, t223]
    guideQuestions:
      - What is a tariff, and why would a government set one?
      - Who hands over the money, and who bears it in the end?
      - How do other countries respond, and who is hurt by that?
      - What is a well-known case?
    keywords:
      - {term: tax, weight: 3, aliases: [duty, levy, fee]}
      - {term: import, weight: 3, aliases: [importer, foreign goods, goods from abroad, foreign products]}
      - {term: protect, weight: 3, aliases: [protection, protectionism, shield, domestic industry, local producers]}
      - {term: higher prices, weight: 3, aliases: [more expensive, raise prices, prices rise, prices go up, pay more, cost more]}
      - {term: consumer, weight: 2, aliases: [shopper, customer, buyer]}
      - {term: retaliate, weight: 3, aliases: [retaliation, hit back, tit for tat, strike back, fight back]}
      - {term: exporter, weight: 1, aliases: [exports, farmers]}
      - {term: China, weight: 1, aliases: [Chinese, Smoot Hawley, Trump]}
    referenceSummary: >-
      A tariff is a tax on an import. Governments use tariffs to protect home industries and jobs,
      to raise revenue, or to put pressure on another country. The company bringing the goods in
      pays at the border and usually passes much of the cost on, so the consumer faces higher
      prices. A steel tariff, for example, helps local steelmakers but hurts car factories that
      buy steel. Other countries often retaliate with tariffs of their own, which harms every
      exporter they target, and as each side answers the other it becomes a trade war. When the
      United States taxed goods from China in 2018, China hit back at American soya beans. Some
      industries gain, and there can be security reasons, but most economists find that both
      sides end up poorer overall.
    rubric:
      keyPoints:
        - label: A tariff is a tax on imports
          wordings:
            - a tariff is a duty levied on imported goods
            - it is a tax on things coming in from abroad
            - the government charges a fee on foreign products at the border
            - an extra percentage is added to stuff bought from other countries
          followUpQuestion: What is a tariff charged on?
        - label: It aims to protect home industries or gain leverage
          wordings:
            - tariffs protect domestic producers raise revenue and provide bargaining leverage
            - the idea is to get people buying local and save jobs
            - it shields home factories from cheap foreign competition
            - governments use them to put pressure on another country
          followUpQuestion: Why would a government want one?
        - label: Importers pay, and buyers face higher prices
          wordings:
            - the importer pays the duty and passes the cost on to consumers
            - shoppers at home end up paying more
            - prices go up for customers and for firms that use foreign parts
            - the company bringing it in pays and makes the product more expensive
          followUpQuestion: Who really pays?
        - label: Retaliation escalates into a trade war
          wordings:
            - trading partners retaliate with tariffs of their own
            - the other country hits back and it keeps escalating
            - it turns into tit for tat as between America and China
            - each side answers by taxing the other's goods
          followUpQuestion: How does one tariff become a trade war?
        - label: A few gain, but both economies usually lose
          wordings:
            - trade volumes and overall welfare fall in both countries
            - exporters and farmers lose sales abroad
            - both sides end up poorer with slower growth
            - a few industries win while everyone else is worse off
          followUpQuestion: Who comes out ahead in the end?
      misconceptions:
        - wordings:
            - the foreign country pays the tariff
            - China pays the tariffs to our government
            - the exporting government gets the bill
            - the other country has to pay the tax
            - tariffs are paid by the exporting country
          correction: The importing business pays the tariff, and much of the cost usually reaches buyers at home.
        - wordings:
            - tariffs make goods cheaper at home
            - tariffs bring prices down for shoppers
            - local products get cheaper because of tariffs
            - a tariff lowers prices for consumers
          correction: Tariffs raise import prices, and sheltered home producers often raise theirs too.
        - wordings:
            - a tariff is a ban on foreign goods
            - a tariff is a limit on the quantity that can be imported
            - tariffs forbid imports completely
          correction: A tariff is a tax; a limit on quantity is a quota and a ban is an embargo.
        - wordings:
            - trade wars are easy to win
            - other countries never retaliate
            - tariffs help every industry at home
          correction: Partners often retaliate, and tariffs hurt exporters and firms that use imported parts.
    searchPhrases: [who pays for tariffs, protectionism, import taxes, US China trade war, Trump tariffs, customs duties, do tariffs save jobs]

  - id: t300
    title: Government debt and deficits
    category: economics
    difficulty: 3
    prerequisiteIds: [t295]
    relatedIds: [t301, t290, t279, t284]
    guideQuestions:
      - What makes a deficit, and how does it differ from the debt?
      - How does a state cover the gap, and when is that sensible?
      - What is the debt compared with to judge its size?
      - What does carrying it cost, and what can go wrong?
    keywords:
      - {term: spending, weight: 3, aliases: [spent, expenditure, outgoings]}
      - {term: tax, weight: 3, aliases: [taxation, revenue, takes in]}
      - {term: borrow, weight: 3, aliases: [loan, lend, lender]}
      - {term: bond, weight: 2, aliases: [gilt, treasuries, IOU]}
      - {term: accumulated, weight: 2, aliases: [total, piles up, adds up, builds up]}
      - {term: interest, weight: 3, aliases: [yield, servicing]}
      - {term: GDP, weight: 2, aliases: [size of the economy, gross domestic product, national income]}
      - {term: default, weight: 1, aliases: [crisis, inflation, lose confidence, bankrupt]}
    referenceSummary: >-
      A deficit is the gap in a single year when government spending exceeds tax revenue. The debt
      is the accumulated total of past deficits still owed, so a smaller deficit still adds to it.
      To cover the gap, governments borrow by selling a bond to investors such as pension funds.
      That can be sensible, for example to support people in a recession or to build railways.
      Economists compare the debt with GDP, because a bigger economy can carry more, and growth
      shrinks the burden. Unlike a household, a state can keep replacing old loans with new ones.
      But interest takes money from public services, and if lenders lose trust they charge more.
      That can end in inflation or default, as in Greece in 2012. What matters is whether the
      debt stays affordable.
    rubric:
      keyPoints:
        - label: A deficit is one year's shortfall
          wordings:
            - a budget deficit occurs when annual spending exceeds tax revenue
            - the government spends more than it takes in that year
            - taxes do not cover the bills so there is a gap
            - it is the yearly shortfall between money in and money out
            - a deficit means spending exceeds taxes
          followUpQuestion: What has to happen in a year for there to be a deficit?
        - label: The debt is past deficits added up
          wordings:
            - the national debt is the accumulated stock of past deficits
            - debt is the total the government owes
            - each year's gap piles on top of the last
            - all the borrowing built up over the years
          followUpQuestion: How is the debt different from the deficit?
        - label: Governments borrow with bonds, often for good reasons
          wordings:
            - deficits are financed by issuing bonds to investors
            - the state borrows from pension funds and banks by selling IOUs
            - borrowing helps get through a recession or a war
            - loans can pay for roads and schools that help the economy grow
          followUpQuestion: Where does the money come from, and when is borrowing wise?
        - label: Debt is judged against the size of the economy
          wordings:
            - sustainability is assessed with the debt to GDP ratio
            - you compare what is owed with the size of the economy
            - if the economy grows faster than the debt the burden shrinks
            - it is measured as a percentage of national income
          followUpQuestion: How can you tell whether a debt is large?
        - label: Interest and lost trust are the dangers
          wordings:
            - interest costs crowd out other spending and raise the risk of default
            - paying interest leaves less for hospitals and schools
            - if lenders get nervous they demand higher rates
            - too much can end in a crisis like Greece or in inflation
          followUpQuestion: What goes wrong when the debt gets too high?
      misconceptions:
        - wordings:
            - debt and deficit are the same thing
            - cutting the deficit means the debt goes down
            - the deficit is the total amount the country owes
            - deficit is just another word for the debt
            - if the deficit shrinks the debt shrinks too
          correction: The deficit is one year's shortfall and the debt is the running total, which grows even when the deficit shrinks.
        - wordings:
            - a government is just like a household and must pay it all off
            - the national debt has to be repaid down to zero
            - any deficit means the country is going bankrupt
            - like a family it has to pay off all its debt
            - all the debt has to be cleared one day
          correction: States can refinance indefinitely so long as the debt stays manageable relative to the economy.
        - wordings:
            - the government can just print money with no consequences
            - debt never matters because we can print more
            - a country can borrow unlimited amounts for free
          correction: Creating money to cover large deficits risks inflation and a falling currency.
        - wordings:
            - a budget deficit is when imports exceed exports
            - a deficit means taxes exceed spending
            - the budget deficit is the trade deficit
          correction: A budget deficit is government spending above revenue, which is separate from the trade balance.
    searchPhrases: [national debt, budget deficit, who does the government owe, fiscal policy, austerity, can a country go bankrupt, debt ceiling, public borrowing]

  - id: t301
    title: Why some countries are rich and others poor
    category: economics
    difficulty: 3
    prerequisiteIds: [t295]
    relatedIds: [t203, t226, t228, t271]
    guideQuestions:
      - Why does an hour of work yield so much more in some places?
      - What must a nation build up, in equipment and in its people?
      - How does the quality of a state's rules help or hinder?
      - What parts do the map and the past play?
      - How have some nations caught up?
    keywords:
      - {term: productivity, weight: 2, aliases: [productive, produce more, output per worker]}
      - {term: technology, weight: 2, aliases: [machines, innovation, industrialisation, tools]}
      - {term: education, weight: 3, aliases: [school, skills, human capital, educated]}
      - {term: investment, weight: 2, aliases: [invest, infrastructure, roads]}
      - {term: institutions, weight: 3, aliases: [rule of law, property rights, corruption, courts, stable government]}
      - {term: geography, weight: 2, aliases: [landlocked, climate, natural resources, location, disease]}
      - {term: colonialism, weight: 2, aliases: [colonial, colonisation, colony, slavery, empire]}
      - {term: trade, weight: 1, aliases: [export, open markets]}
    referenceSummary: >-
      Rich countries are rich mainly because of productivity, meaning that each worker produces far
      more in an hour. That comes from technology, from investment in machines and roads, and from
      health and education. The deeper question is why some places build these up. Many economists
      point to institutions. Where property is secure, courts are fair and corruption is low, people
      dare to start businesses. North and South Korea share a culture, for example, yet under
      different systems the South became many times richer. Geography matters too, since disease or
      having no coast raises costs, and colonialism often left states designed to extract wealth.
      Scholars dispute the weight of each cause. But poverty is not destiny, because several Asian
      economies caught up through schooling, borrowed ideas and trade.
    rubric:
      keyPoints:
        - label: Wealth comes from productivity
          wordings:
            - income differences mainly reflect output per worker
            - people in rich countries produce more in each hour
            - it comes down to how productive workers are
            - a farmer with a tractor grows far more than one with a hoe
          followUpQuestion: Why does the same hour of work earn more in one country?
        - label: Technology, investment and education raise it
          wordings:
            - physical capital human capital and technology drive growth
            - you need machines roads and electricity
            - good schools and healthcare give people skills
            - countries get ahead by investing in infrastructure and new inventions
          followUpQuestion: What makes workers able to produce more?
        - label: Good institutions reward effort and investment
          wordings:
            - inclusive institutions secure property rights and the rule of law
            - corruption and unstable government scare off business
            - people invest when courts are fair and nobody can seize what they build
            - North and South Korea show how much the political system matters
          followUpQuestion: How do laws and government affect whether people invest?
        - label: Geography and history also matter
          wordings:
            - geography and colonial legacies shape development
            - being landlocked or having tropical diseases holds places back
            - empires took resources and left weak states behind
            - war slavery and a harsh climate keep countries poor
          followUpQuestion: What disadvantages did some countries inherit?
        - label: Poor countries can catch up
          wordings:
            - convergence is possible through trade and adopting technology
            - South Korea and China grew fast by exporting
            - poor nations can copy ideas and open up to world markets
            - places like Singapore went from poor to wealthy in a few generations
          followUpQuestion: How has any poor country become rich?
      misconceptions:
        - wordings:
            - poor countries are poor because people are lazy
            - people in rich countries just work harder
            - rich nations have naturally smarter people
            - poor nations just don't work hard enough
            - people in poor countries simply work less hard
          correction: People in poorer countries often work longer hours; the gap lies in tools, opportunities and institutions.
        - wordings:
            - natural resources guarantee that a country is rich
            - having oil or gold always makes a nation wealthy
            - a country without resources can never be rich
            - it mostly comes down to having natural resources
          correction: Japan and Singapore prospered with few resources, while many resource-rich countries remain poor.
        - wordings:
            - there is a fixed amount of wealth in the world
            - one country can only get rich by making another poor
            - wealth cannot be created only moved around
          correction: Exploitation has been real, but rising productivity creates new wealth, so countries can grow together.
        - wordings:
            - poor countries can never catch up
            - geography alone decides who is rich
            - a poor country stays poor forever
          correction: Several poor countries, such as South Korea, became rich within a few generations.
    searchPhrases: [why nations fail, global poverty, economic development, global inequality, how countries get rich, developing countries, resource curse, how did South Korea grow]
