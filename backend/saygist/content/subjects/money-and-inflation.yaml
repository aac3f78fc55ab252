id: money-and-inflation
title: Money, banks and inflation
searchPhrases: [money and banking, monetary policy, macroeconomics, central banks, the financial system, how money works, cost of living, understand economic news, the Federal Reserve, banking]
topics:
  - id: t274
    title: What money is
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t275, t276, t336]
    guideQuestions:
      - What would be awkward about trading without it?
      - What three jobs does it do?
      - What forms has it taken, and what form does most of it take now?
      - Why is a banknote worth anything?
    keywords:
      - {term: barter, weight: 2, aliases: [swap, coincidence of wants]}
      - {term: medium of exchange, weight: 3, aliases: [exchange, buy things, pay for, payment]}
      - {term: unit of account, weight: 2, aliases: [price, measure, compare]}
      - {term: store of value, weight: 3, aliases: [save, store, savings]}
      - {term: gold, weight: 2, aliases: [coin, shell, silver]}
      - {term: digital, weight: 1, aliases: [electronic, deposit, bank account]}
      - {term: trust, weight: 3, aliases: [believe, confidence, accept, faith]}
      - {term: government, weight: 1, aliases: [fiat, legal tender, central bank]}
    referenceSummary: >-
      Money is anything that people widely accept as payment. Without it we would rely on favours or barter, and a baker who wanted shoes would have to find a shoemaker who wanted bread. Money does three jobs. It is a medium of exchange, so you can trade with anyone. It is a unit of account, so you can compare prices. And it is a store of value, so you can earn today and spend next year. People have used shells, gold and paper, but most money now is digital, just numbers in bank accounts. Modern currency cannot be cashed in for metal. It works because of trust that others will take it, supported by a government that collects taxes in it. When that trust fails, money can quickly become worthless.
    rubric:
      keyPoints:
        - label: It avoids the problem of barter
          wordings:
            - without it we would need barter and have to find someone who wanted what we have
            - swapping bread for shoes only works if the shoemaker wants bread
            - it solves the double coincidence of wants
            - trading goods directly is really awkward
          followUpQuestion: What is the trouble with barter?
        - label: It is used to pay, to measure and to save
          wordings:
            - it is a medium of exchange, a unit of account and a store of value
            - you can buy things, compare prices and save for later
            - it lets you pay anyone and keep your wealth until you need it
            - it measures what things are worth and can be spent on anything
          followUpQuestion: What are money's three jobs?
        - label: Its form has changed and is now mostly digital
          wordings:
            - people have used shells, gold and paper but most money now is digital
            - it went from coins to notes to numbers on a screen
            - nearly all of it is electronic bank deposits
            - cash is only a small part today
          followUpQuestion: What is most money made of today?
        - label: Its value rests on trust
          wordings:
            - it works because of trust that others will take it
            - a note is just paper but everyone agrees to accept it
            - fiat currency is backed by the government and shared belief
            - if people lose confidence it becomes worthless
          followUpQuestion: Why do people accept a piece of paper?
      misconceptions:
        - wordings:
            - money today is backed by gold
            - you can swap your notes for gold at the central bank
            - every dollar has gold in a vault behind it
            - we are still on the gold standard
            - each note stands for some gold
            - its value comes from the gold held by the central bank
          correction: Major currencies are fiat money and cannot be redeemed for gold.
        - wordings:
            - most money is physical cash
            - all money is notes and coins
            - every pound in an account exists as a banknote
            - nearly all money exists as printed cash
          correction: Most money exists only as bank deposits.
        - wordings:
            - notes are valuable because of the paper
            - money needs intrinsic value to work
            - a coin is worth the metal inside it
            - the paper itself is valuable
          correction: Modern money has value because people trust that others will accept it.
        - wordings:
            - money always keeps its value
            - a pound always buys the same amount
            - money can never become worthless
          correction: Inflation erodes what money buys, and a currency can collapse if trust fails.
    searchPhrases: [why does money have value, functions of money, fiat currency, history of money, barter, is money backed by gold]

  - id: t275
    title: How banks work
    category: economics
    difficulty: 1
    prerequisiteIds: [t274]
    relatedIds: [t277, t280, t286]
    guideQuestions:
      - What two main services does a bank provide, and how does it earn from them?
      - How do banks add to the amount of money in the economy?
      - How much do they keep on hand, and what if everyone wants theirs at once?
      - What safeguards exist?
    keywords:
      - {term: deposit, weight: 3, aliases: [savings, saver, depositor]}
      - {term: loan, weight: 3, aliases: [lend, borrow, borrower, mortgage]}
      - {term: interest, weight: 3, aliases: [rate, spread]}
      - {term: create, weight: 2, aliases: [new money, creation, thin air]}
      - {term: reserve, weight: 2, aliases: [fraction, fractional, small portion]}
      - {term: run, weight: 2, aliases: [panic, withdraw]}
      - {term: insurance, weight: 2, aliases: [insured, guarantee, last resort, regulation, regulator]}
    referenceSummary: >-
      A bank takes deposits, handles payments and makes loans. It earns money by charging borrowers more interest than it pays savers, say six percent against two. Banks also create money, because when one grants a loan, it simply adds a new deposit to the borrower's account, and that money disappears again on repayment. The weakness is timing. Loans last for years, but customers can withdraw today, and the bank holds only a fraction of what it owes as cash and reserves. So if everyone panics at once, a run can topple even a healthy bank. To prevent that, governments provide deposit insurance up to a limit, regulators make banks fund themselves with enough capital to absorb losses, and the central bank lends in emergencies.
    rubric:
      keyPoints:
        - label: Banks take deposits and lend at higher interest
          wordings:
            - a bank takes deposits and makes loans charging borrowers more interest than it pays savers
            - it looks after your money and lends to other people
            - the profit is the gap between the two rates
            - they pay you a little on savings and charge a lot on mortgages
            - banks charge borrowers more than they pay savers so loan rates are higher than savings rates
          followUpQuestion: How does a bank make a profit?
        - label: Lending creates new money
          wordings:
            - banks create money by adding a new deposit when they grant a loan
            - they just type the amount into the borrower's account
            - every loan increases the money supply
            - most money comes from bank lending
          followUpQuestion: Where does the money for a loan come from?
        - label: They hold only a fraction, so runs are possible
          wordings:
            - the bank holds only a fraction as reserves so a run can topple it
            - if everyone withdraws at once there is not enough cash
            - your money is not all sitting in a vault
            - loans are tied up for years while savers can panic today
          followUpQuestion: What is a bank run?
        - label: Insurance, regulation and the central bank protect them
          wordings:
            - deposit insurance, capital rules and the central bank prevent runs
            - the government guarantees your savings up to a limit
            - there is a lender of last resort for emergencies
            - regulators make them keep a safety cushion
          followUpQuestion: What protects your savings if a bank fails?
      misconceptions:
        - wordings:
            - banks keep all your money in a vault
            - your cash just sits there until you want it
            - the bank holds every deposit in full
            - your money is locked in a safe with your name on it
            - your deposits sit in the vault untouched
          correction: Banks hold only a fraction as cash and reserves; most of their assets are loans and securities.
        - wordings:
            - only the government can create money
            - ordinary banks never create money
            - banks can create unlimited money with no constraints
            - banks only lend out money that savers deposited
          correction: Commercial banks create most money by lending, within limits set by capital, regulation and demand for loans.
        - wordings:
            - banks pay savers more than they charge borrowers
            - savings rates are higher than loan rates
            - banks lend money for free
          correction: Banks earn money by charging borrowers a higher rate than they pay savers.
        - wordings:
            - all deposits are insured without limit
            - banks can never go bust
            - the government guarantees any amount
          correction: Banks can fail, and deposit insurance covers savings only up to a limit.
    searchPhrases: [how do banks make money, fractional reserve banking, what is a bank run, how is money created, is my money safe in the bank, deposits and loans]

  - id: t276
    title: Why prices rise
    category: economics
    difficulty: 2
    prerequisiteIds: [t274, t268]
    relatedIds: [t277, t279, t282]
    guideQuestions:
      - What is a general increase called, and what does it do to the cash in your pocket?
      - How can too much spending bring it about?
      - How can trouble on the producers' side bring it about?
      - Why can it keep itself going, and who tries to stop it?
    keywords:
      - {term: inflation, weight: 3, aliases: [inflationary, cost of living]}
      - {term: purchasing power, weight: 2, aliases: [buys less, worth less, buying power, loses value]}
      - {term: demand, weight: 3, aliases: [chasing, want to buy]}
      - {term: money supply, weight: 2, aliases: [print, too much money, more money]}
      - {term: cost, weight: 3, aliases: [supply shock, shortage, energy, oil]}
      - {term: wage, weight: 2, aliases: [pay rise, salary, higher pay]}
      - {term: expectation, weight: 1, aliases: [expect, spiral]}
      - {term: central bank, weight: 2, aliases: [interest rate, Federal Reserve, the Fed, Bank of England]}
    referenceSummary: >-
      A general rise in prices is called inflation, and it shrinks your purchasing power, because the same money buys less. One cause is demand outrunning what the economy can produce, which may happen when borrowing is cheap or the money supply grows too quickly. Too much money chases too few goods. A second cause is rising costs. When energy became scarce in 2022, for example, firms passed their higher bills on to customers. Then expectations can keep it going, since workers ask for higher wages and businesses raise prices again to cover them. A central bank usually aims for about two percent a year, and lifts interest rates to cool spending when inflation runs higher. Even when inflation falls, prices are still climbing, only more slowly.
    rubric:
      keyPoints:
        - label: Inflation erodes what money buys
          wordings:
            - a general rise in prices is inflation and it shrinks purchasing power
            - everything gets dearer so your money buys less
            - cash loses value over time
            - the same basket of shopping costs more each year
            - inflation makes your money worth less
          followUpQuestion: What does inflation do to your money?
        - label: Demand can outrun supply
          wordings:
            - demand outruns what the economy can produce
            - too much money is chasing too few goods
            - people want to buy more than shops have so sellers charge more
            - printing lots of money pushes up spending
          followUpQuestion: How does extra spending raise prices?
        - label: Higher costs get passed on
          wordings:
            - firms pass rising costs on to customers
            - when oil or energy gets expensive everything costs more to make
            - supply shocks like wars and bad harvests cause shortages
            - that is cost push inflation from materials and transport
          followUpQuestion: How can an energy shock raise all prices?
        - label: Expectations keep it going
          wordings:
            - expectations keep it going as workers ask for higher wages and businesses raise prices again
            - you get a wage price spiral
            - if people expect increases they demand more pay
            - it feeds on itself once everyone plans for it
          followUpQuestion: Why is inflation hard to stop once it starts?
        - label: Central banks try to keep it low
          wordings:
            - a central bank aims for two percent and lifts interest rates to cool spending
            - the Fed makes borrowing dearer to slow things down
            - they raise rates to bring inflation back to target
            - the Bank of England tries to keep it low and steady
          followUpQuestion: Who fights inflation, and how?
      misconceptions:
        - wordings:
            - when inflation falls prices go back down
            - lower inflation means things get cheaper
            - falling inflation means falling prices
            - once inflation drops prices return to what they were
            - when inflation comes down prices drop too
          correction: Lower inflation means that prices rise more slowly; falling prices are deflation.
        - wordings:
            - printing money makes everyone richer
            - printing more money has no effect on prices
            - the government could just print its way out of poverty
            - printing money does not affect prices
          correction: More money without more goods mainly raises prices.
        - wordings:
            - central banks aim for zero inflation
            - any inflation at all is a disaster
            - the target is for prices to fall
            - the ideal inflation rate is zero
          correction: Most central banks aim for about two percent, partly because falling prices can deepen a slump.
        - wordings:
            - inflation makes your money worth more
            - inflation increases purchasing power
            - inflation is good for cash savings
          correction: Inflation reduces what each unit of money can buy.
    searchPhrases: [inflation, why is everything so expensive, cost of living crisis, why not just print money, what causes inflation, hyperinflation, why groceries cost more]

  - id: t277
    title: How interest rates steer the economy
    category: economics
    difficulty: 2
    prerequisiteIds: [t275, t276]
    relatedIds: [t279, t278, t297, t286]
    guideQuestions:
      - Who sets the key rate, and with what goal?
      - How do households and firms react when it goes up?
      - When is it cut, and what is meant to follow?
      - Why is it so hard to get right?
    keywords:
      - {term: central bank, weight: 3, aliases: [Federal Reserve, the Fed, Bank of England, ECB]}
      - {term: inflation, weight: 3, aliases: [price, inflationary]}
      - {term: borrowing, weight: 3, aliases: [loan, mortgage, credit]}
      - {term: saving, weight: 1, aliases: [saver, put money aside]}
      - {term: spending, weight: 3, aliases: [demand, invest, investment]}
      - {term: recession, weight: 2, aliases: [downturn, slump, slowdown]}
      - {term: unemployment, weight: 2, aliases: [job, hire, employment]}
      - {term: lag, weight: 1, aliases: [delay, takes time, months]}
    referenceSummary: >-
      An interest rate is the price of borrowing money. The central bank sets a key rate, which feeds through to mortgages, business loans and savings accounts, and it uses this to keep inflation near a target. When prices are rising too fast, it raises the rate. Loans become dearer and saving becomes more rewarding, so households and firms cut their spending, and weaker demand slows price rises. In a recession it does the opposite, cutting the rate so that people borrow, businesses invest and jobs return. It is like using a brake and an accelerator, but with a lag of a year or more. That makes the job hard, because braking too much causes unemployment, while braking too little lets inflation take hold.
    rubric:
      keyPoints:
        - label: The central bank sets the price of borrowing
          wordings:
            - the central bank sets a key rate that feeds through to mortgages and loans
            - the Fed decides how expensive it is to borrow
            - high street banks follow the base rate
            - the Bank of England moves rates to keep inflation near its target
          followUpQuestion: Who sets rates, and how does that reach you?
        - label: Higher rates cool spending and inflation
          wordings:
            - raising the rate makes loans dearer so spending falls and price rises slow
            - when rates go up people borrow less and save more
            - bigger mortgage payments leave less to spend which brings inflation down
            - hiking is the brake on an overheating economy
            - they put rates up to stop people spending and higher rates reward savers
          followUpQuestion: How does a rate rise reduce inflation?
        - label: Lower rates encourage spending and jobs
          wordings:
            - in a recession it cuts the rate so people borrow and businesses invest
            - cheap loans get people spending again
            - low rates boost growth and hiring
            - cutting is the accelerator when things are slow
            - lower rates make borrowing and mortgages cheaper to get people spending
          followUpQuestion: Why cut rates in a downturn?
        - label: Delays make it a balancing act
          wordings:
            - there is a lag of a year or more and braking too much causes unemployment
            - it takes many months to have an effect
            - go too far and you cause a recession
            - they have to balance inflation against jobs
          followUpQuestion: What can go wrong?
      misconceptions:
        - wordings:
            - they cut rates to bring inflation down
            - raising rates encourages more borrowing
            - higher rates are meant to boost spending
            - they put rates up to get people spending
            - lowering rates cools the economy
            - to fight inflation the bank lowers interest rates
          correction: Central banks raise rates to reduce borrowing, spending and inflation.
        - wordings:
            - the president or prime minister sets interest rates
            - politicians vote on the base rate
            - parliament decides the rate
            - the president decides the interest rate
            - the government sets the rate
          correction: In most rich countries an independent central bank sets the rate.
        - wordings:
            - rate changes work immediately
            - inflation drops overnight after a rate rise
            - the effect on prices is instant
          correction: The full effect usually takes one to two years.
        - wordings:
            - higher rates make borrowing cheaper
            - low rates reward savers
            - rate rises make mortgages cheaper
          correction: Higher rates make borrowing dearer and saving more rewarding.
    searchPhrases: [why do central banks raise rates, what does the Fed do, monetary policy, Bank of England base rate, why did my mortgage go up, rate cuts explained]

  - id: t278
    title: Exchange rates
    category: economics
    difficulty: 2
    prerequisiteIds: [t274]
    relatedIds: [t298, t299, t277]
    guideQuestions:
      - What does the number actually tell you?
      - What makes it move from day to day?
      - Who wins and who loses when a country's money falls in value?
      - Do all countries let theirs move freely?
    keywords:
      - {term: currency, weight: 3, aliases: [dollar, pound, euro]}
      - {term: demand, weight: 3, aliases: [supply, want to buy]}
      - {term: interest, weight: 2, aliases: [investor, inflation, confidence]}
      - {term: weaker, weight: 2, aliases: [weak, weaken, depreciate, strong, stronger]}
      - {term: export, weight: 3, aliases: [exporter, sell abroad]}
      - {term: import, weight: 3, aliases: [importer, foreign goods, holiday]}
      - {term: floating, weight: 1, aliases: [set by the market, free float]}
      - {term: peg, weight: 2, aliases: [fixed, tie]}
    referenceSummary: >-
      An exchange rate is the price of one currency in terms of another, such as how many dollars a pound will buy. Most major currencies are floating, which means supply and demand set that price. Demand rises when foreigners want a country's goods, or when higher interest rates attract investors, and it falls with high inflation or political trouble. Every move creates winners and losers. A weaker pound makes British exports cheaper abroad, which helps manufacturers and tourism. But it makes imports and foreign holidays dearer, so it pushes up prices at home. A stronger pound does the reverse. Some places prefer stability and peg their currency to another, as Hong Kong does with the dollar, but they must then hold reserves to defend it.
    rubric:
      keyPoints:
        - label: It is the price of one currency in another
          wordings:
            - it is the price of one currency in terms of another
            - it tells you how many dollars you get for a pound
            - it is what your money is worth abroad
            - the rate at which you swap euros for yen
          followUpQuestion: What does an exchange rate measure?
        - label: Supply and demand move it
          wordings:
            - supply and demand set the price as interest rates and trade attract investors
            - if more people want a currency it goes up
            - high inflation or political trouble makes it drop
            - money flows to countries with better returns
          followUpQuestion: Why does a currency rise or fall?
        - label: A weaker currency helps exports and makes imports dearer
          wordings:
            - a weaker currency makes exports cheaper and imports dearer
            - when the pound falls holidays abroad cost more
            - a strong currency hurts exporters but foreign goods get cheap
            - firms selling overseas win while shoppers at home lose
            - a strong pound makes foreign holidays cheaper and a weak currency makes imports cost more
          followUpQuestion: Who benefits from a weak currency?
        - label: Rates can float or be pegged
          wordings:
            - most currencies are floating but some places peg theirs to another
            - some governments fix the rate to the dollar
            - the central bank uses reserves to hold it steady
            - you can leave it to the market or tie it down
          followUpQuestion: What is a currency peg?
      misconceptions:
        - wordings:
            - a strong currency is always good for everyone
            - a weak currency is always bad
            - a stronger currency boosts exports
            - you always want your currency as strong as possible
            - a strong currency helps exporters sell more
          correction: A strong currency makes imports cheaper but makes exports harder to sell.
        - wordings:
            - the country whose unit is worth more is richer
            - Japan is poor because one yen is worth so little
            - a higher number means a better economy
          correction: The size of a currency unit is arbitrary and says nothing about a country's wealth.
        - wordings:
            - a weak pound makes foreign holidays cheaper
            - a falling currency lowers import prices
            - a strong currency makes imports cost more
            - a weaker currency makes imports cheaper
            - a weak pound makes imports cheaper
          correction: A weaker currency buys less abroad, so imports and foreign holidays cost more.
        - wordings:
            - governments set all exchange rates
            - exchange rates never change
            - exchange rates depend on gold reserves
          correction: Most major currencies float, so supply and demand move them constantly.
    searchPhrases: [why do currencies go up and down, strong dollar, weak pound, foreign exchange, forex basics, currency devaluation, fixed versus floating currency]

  - id: t279
    title: Quantitative easing
    category: economics
    difficulty: 3
    prerequisiteIds: [t277, t290]
    relatedIds: [t280, t290, t300, t276]
    guideQuestions:
      - Who uses this tool, and when has the usual one run out?
      - What is purchased, and with what?
      - How is that supposed to reach households and firms?
      - What do critics worry about?
    keywords:
      - {term: central bank, weight: 3, aliases: [Federal Reserve, the Fed, Bank of England]}
      - {term: interest rate, weight: 3, aliases: [rate, yield]}
      - {term: zero, weight: 1, aliases: [rock bottom, any lower, lower bound]}
      - {term: new money, weight: 3, aliases: [create, print, reserves]}
      - {term: bond, weight: 3, aliases: [gilt, debt, treasuries, financial assets]}
      - {term: borrowing, weight: 2, aliases: [lend, loan, spending, stimulate]}
      - {term: inflation, weight: 2, aliases: [inflationary, rising prices]}
      - {term: inequality, weight: 2, aliases: [rich, wealthy, bubble, asset prices]}
    referenceSummary: >-
      Quantitative easing is what a central bank does when the economy is weak and its main interest rate is already near zero. It creates new money electronically and uses it to buy assets, mostly government bonds, from investors. That extra demand raises bond prices, which lowers their yields, so long-term borrowing gets cheaper for homeowners and companies. The sellers also move their cash into shares and other assets, making people feel wealthier and more willing to spend. It was used on a huge scale after 2008 and during the pandemic. Critics say it increases inequality, because the rich own most assets, and that too much can feed bubbles or inflation. It can be reversed by selling the bonds or letting them mature.
    rubric:
      keyPoints:
        - label: It is used when rates are already near zero
          wordings:
            - a central bank uses it when the economy is weak and its interest rate is near zero
            - they cannot cut rates any further
            - it is an emergency tool used after 2008 and in the pandemic
            - the Fed turns to it when normal policy has run out
          followUpQuestion: When does a central bank turn to it?
        - label: New money is created to buy bonds
          wordings:
            - it creates new money electronically to buy government bonds
            - they basically print money and purchase debt
            - the bank buys financial assets with fresh reserves
            - it pumps cash into the system by buying gilts or treasuries
          followUpQuestion: What does the central bank actually do?
        - label: That lowers long-term rates and lifts spending
          wordings:
            - higher bond prices lower yields so long term borrowing gets cheaper
            - loans and mortgages cost less so people spend and invest
            - investors move into shares and feel wealthier
            - it pushes down interest rates to stimulate the economy
            - quantitative easing lowers interest rates and puts money into the economy
          followUpQuestion: How does buying bonds help the economy?
        - label: It risks inequality, bubbles and inflation
          wordings:
            - critics say it increases inequality and can feed bubbles or inflation
            - it mostly helps rich people who own stocks and houses
            - too much money could push up prices
            - it inflates asset values and is hard to unwind
          followUpQuestion: What are its side effects?
      misconceptions:
        - wordings:
            - the central bank hands out free cash to the public
            - they print banknotes and give them away
            - it is a gift of free money to banks
            - everyone gets sent a cheque
            - it prints cash and hands it straight to people
          correction: The central bank buys assets with electronic money, so the sellers give up bonds in exchange.
        - wordings:
            - quantitative easing always causes hyperinflation
            - it led to runaway prices straight after 2008
            - any money creation ends like Zimbabwe
          correction: Inflation stayed mostly low for a decade after 2008; the effect depends on the state of the economy.
        - wordings:
            - quantitative easing raises interest rates
            - it is meant to slow the economy down
            - quantitative easing takes money out of the economy
            - buying bonds pushes interest rates up
          correction: Quantitative easing adds money to lower long-term rates and support spending.
        - wordings:
            - quantitative easing is paid for with taxes
            - it is a government spending programme
            - quantitative easing means cutting taxes
            - it is paid for with taxpayers' money
          correction: It is a central bank's purchase of assets with newly created money.
    searchPhrases: [what is QE, money printing, central bank bond buying, quantitative tightening, Fed balance sheet, stimulus after 2008]

  - id: t280
    title: The 2008 financial crisis
    category: economics
    difficulty: 3
    prerequisiteIds: [t275, t286]
    relatedIds: [t279, t293, t297, t223]
    guideQuestions:
      - What boom came first, and what kind of lending fed it?
      - How was that risk spread round the world, and why did it look safe?
      - What happened when the boom ended, and which famous firm fell?
      - How did governments respond, and what did it mean for ordinary people?
    keywords:
      - {term: housing bubble, weight: 3, aliases: [house prices, housing, home prices, property]}
      - {term: mortgage, weight: 3, aliases: [subprime, sub prime, home loan]}
      - {term: securities, weight: 2, aliases: [bundle, package, CDO, securitisation]}
      - {term: rating, weight: 1, aliases: [triple A, AAA]}
      - {term: default, weight: 2, aliases: [couldn't pay, could not pay, foreclosure, stopped paying, couldn't afford]}
      - {term: bank, weight: 2, aliases: [Wall Street, lender]}
      - {term: Lehman Brothers, weight: 2, aliases: [Lehman, Layman Brothers, Leeman]}
      - {term: bailout, weight: 2, aliases: [bail out, bailed, rescue]}
      - {term: recession, weight: 2, aliases: [unemployment, lost their jobs, downturn]}
    referenceSummary: >-
      The 2008 crisis began with an American housing bubble. Lenders gave subprime mortgages to people who could barely afford them, assuming that prices would keep rising. Banks bundled these loans into securities, which received top safety ratings and were sold around the world. When house prices fell, borrowers began to default and the securities plunged in value. Because banks had borrowed heavily, even modest losses could wipe them out, and nobody knew who was exposed. After Lehman Brothers collapsed in September 2008, lending froze. Governments responded with huge bailouts, and central banks slashed interest rates. That saved the system, but it could not prevent what was then the worst recession since the 1930s, in which millions lost jobs and homes. Tougher banking rules followed.
    rubric:
      keyPoints:
        - label: Risky mortgages fed a housing bubble
          wordings:
            - lenders gave subprime mortgages during an American housing bubble
            - banks lent to people who could not afford to repay
            - everyone assumed house prices would keep going up
            - easy home loans with few checks drove a property boom
            - subprime loans went to the riskiest borrowers
          followUpQuestion: What was wrong with the lending?
        - label: The loans were packaged and sold as safe
          wordings:
            - banks bundled the loans into securities with top safety ratings
            - bad mortgages were packaged up and sold to investors worldwide
            - rating agencies stamped them triple A
            - Wall Street hid the risk inside complex products like CDOs
          followUpQuestion: How did American mortgages hurt banks elsewhere?
        - label: Defaults toppled indebted banks and credit froze
          wordings:
            - house prices fell, borrowers defaulted and Lehman Brothers collapsed
            - the bubble burst and those investments became worthless
            - banks had borrowed so much that losses wiped them out
            - nobody trusted anybody so lending froze
          followUpQuestion: Why did banks stop lending?
        - label: Bailouts came, but so did a deep recession
          wordings:
            - governments responded with bailouts but could not prevent a deep recession
            - taxpayers rescued the banks
            - millions lost their jobs and homes
            - rates were slashed and tougher rules followed the global downturn
          followUpQuestion: What was the aftermath?
      misconceptions:
        - wordings:
            - Lehman Brothers was bailed out
            - the government rescued Lehman
            - every bank was saved
            - the government stepped in and saved Lehman
            - Lehman got a government bailout
          correction: Lehman was allowed to go bankrupt, which intensified the panic.
        - wordings:
            - poor borrowers alone caused the crisis
            - it was only the fault of homeowners
            - the banks were just innocent victims
          correction: Loose lending, heavy bank borrowing, flawed ratings and weak regulation turned mortgage losses into a crisis.
        - wordings:
            - subprime loans went to the safest borrowers
            - subprime means a low interest rate
            - subprime mortgages were high quality
            - subprime borrowers had excellent credit
          correction: Subprime mortgages went to borrowers with weak credit, who were likelier to default.
        - wordings:
            - the crisis only affected America
            - it started with the dot com crash
            - the crisis began in Greece
          correction: It began in American mortgages and spread through banks around the world.
    searchPhrases: [credit crunch, Great Recession, subprime mortgage crisis, Lehman Brothers collapse, The Big Short explained, bank bailouts, housing crash]
