id: investing
title: Investing
searchPhrases: [how to invest, investing for beginners, stocks and shares, the stock market, growing my money, financial markets, building wealth, trading, Wall Street, building a portfolio]
topics:
  - id: t288
    title: What a share is
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t289, t290, t306, t302]
    guideQuestions:
      - What do you actually have when you hold one?
      - Why are they issued in the first place?
      - In what two ways can you gain, and what say do you get?
      - What is the worst that can happen?
    keywords:
      - {term: ownership, weight: 3, aliases: [own, owner, stake, piece, slice]}
      - {term: company, weight: 3, aliases: [business, firm, corporation]}
      - {term: raise money, weight: 2, aliases: [raise, funding, IPO, expand]}
      - {term: profit, weight: 2, aliases: [earnings, profitable]}
      - {term: dividend, weight: 3, aliases: [payout, paid out]}
      - {term: price, weight: 2, aliases: [capital gain, value, worth more]}
      - {term: vote, weight: 1, aliases: [elect, voting rights]}
      - {term: lose, weight: 2, aliases: [bankrupt, bust, limited liability, risk, worthless]}
    referenceSummary: >-
      A share, also called a stock, is a small unit of ownership in a company. If a firm has a thousand shares and you hold ten, you own one percent of it. Companies issue shares to raise money for growth, and unlike a loan, that money never has to be repaid. You can gain in two ways. The firm may pay out some of its profit as a dividend, and if its prospects improve, the price rises, so you can sell for more than you paid. You usually also get a vote on who the directors are. Nothing is guaranteed, though. If the business fails, lenders are paid first and you may lose everything you put in. Because your liability is limited, you cannot lose more than that.
    rubric:
      keyPoints:
        - label: A share is part ownership of a company
          wordings:
            - a share is a small unit of ownership in a company
            - you own a little piece of the business
            - it is a slice of a firm that usually comes with a vote
            - buying stock makes you a part owner
          followUpQuestion: What do you own when you buy a share?
        - label: Companies issue shares to raise money
          wordings:
            - companies issue shares to raise money for growth
            - the business sells bits of itself to fund expansion
            - it gets cash without taking a loan
            - going public brings in capital from investors
          followUpQuestion: Why would a company sell shares?
        - label: You gain from dividends and price rises
          wordings:
            - the firm may pay profit as a dividend and you can sell if the price rises
            - you get a cut of the earnings
            - if the business does well your stock is worth more
            - returns come from payouts and capital gains
          followUpQuestion: How do shareholders make money?
        - label: You can lose what you put in, but no more
          wordings:
            - if the business fails you may lose everything you put in but liability is limited
            - the price can fall all the way to zero
            - shareholders are last in line if it goes bust
            - you are not on the hook for the company's debts
            - creditors get paid first in a bankruptcy and shareholders get paid last
          followUpQuestion: What happens to you if the company fails?
      misconceptions:
        - wordings:
            - a share is a loan to the company
            - the company has to pay your money back
            - shares pay fixed interest
            - you are lending the company money
            - buying a share is lending money that they must repay
          correction: That describes a bond; a share is ownership, with no promise of repayment.
        - wordings:
            - every share pays a guaranteed dividend
            - companies must pay dividends
            - you always get a yearly payout
            - dividends are guaranteed every year
          correction: Dividends are optional, and many companies reinvest their profits instead.
        - wordings:
            - shareholders must pay the company's debts
            - if it goes bust they can take your house
            - shareholders get paid first in a bankruptcy
          correction: Shareholders are paid last, but they can lose no more than they invested.
        - wordings:
            - a low share price means a bargain
            - share prices only ever go up
            - a higher share price means a bigger company
            - a low share price means it is cheap
          correction: A share's price can fall, and it says little without the number of shares and the profits.
    searchPhrases: [what is a stock, what are dividends, owning part of a company, equities explained, what does a shareholder do, why companies sell shares]

  - id: t289
    title: How the stock market works
    category: economics
    difficulty: 1
    prerequisiteIds: [t288]
    relatedIds: [t291, t292, t293, t268]
    guideQuestions:
      - How does a company first get onto the market?
      - After that, who deals with whom, where, and through whom?
      - What makes the quoted figures move?
      - What does the news mean when it says the market rose?
    keywords:
      - {term: share, weight: 2, aliases: [equity, piece, slice, stake, ownership]}
      - {term: IPO, weight: 2, aliases: [initial public offering, go public, goes public, flotation, listing]}
      - {term: exchange, weight: 2, aliases: [Nasdaq, NYSE, broker]}
      - {term: investor, weight: 2, aliases: [trader, buyer, seller]}
      - {term: price, weight: 3, aliases: [value, valuation, worth]}
      - {term: supply and demand, weight: 2, aliases: [demand, want to buy, bid]}
      - {term: expectation, weight: 2, aliases: [expect, future, profit, earnings]}
      - {term: index, weight: 2, aliases: [S&P, S and P, FTSE, footsie, Dow]}
    referenceSummary: >-
      The stock market is where people buy and sell shares in companies. A firm first sells them to the public in an IPO, which raises money for the business. After that, investors trade with each other on an exchange, usually through a broker, and the company receives nothing from those trades. The price is set by supply and demand, wherever a buyer and a seller agree. It moves with expectations about future profits, so a company can report record earnings and still fall if people had hoped for more. An index, such as the S&P 500, tracks many large companies at once, and that is what the news means by the market. Prices swing unpredictably from day to day, but over decades they have tended to follow growing profits.
    rubric:
      keyPoints:
        - label: Companies list shares to raise money
          wordings:
            - a firm first sells shares to the public in an IPO which raises money
            - a business goes public to get funding
            - companies list pieces of themselves for people to buy
            - the initial offering brings in cash to grow
          followUpQuestion: What happens in an IPO?
        - label: Investors then trade with each other
          wordings:
            - investors trade with each other on an exchange through a broker
            - it is a marketplace matching buyers and sellers
            - you are buying second hand from another person
            - people swap stocks using apps on places like the Nasdaq
          followUpQuestion: Who gets your money when you buy a share?
        - label: Prices follow demand and expectations
          wordings:
            - the price is set by supply and demand and moves with expectations about future profits
            - if more people want to buy it goes up
            - good or bad news changes what people think a company is worth
            - it is a bet on how well the business will do
            - surprisingly good profits usually push the price up
          followUpQuestion: Why do share prices change?
        - label: An index sums up the market
          wordings:
            - an index such as the S&P 500 tracks many large companies at once
            - the Dow or the FTSE shows how things are doing overall
            - the headline number is an average of lots of stocks
            - a basket of big firms stands for the whole market
          followUpQuestion: What is a stock index?
      misconceptions:
        - wordings:
            - the company gets the money every time you buy its shares
            - you always buy directly from the company
            - each trade pays the business
            - whenever you buy a stock your money goes to the company
            - the money you pay goes straight to the company
          correction: The company is paid only when it issues shares; ordinary trades are between investors.
        - wordings:
            - the company sets its own share price each day
            - the exchange decides the prices
            - the government fixes stock prices
            - the boss decides what the stock costs
            - share prices are set by the company
          correction: Prices come from the bids and offers of buyers and sellers.
        - wordings:
            - the stock market is the same as the economy
            - rising stocks mean everyone is better off
            - the index measures the whole economy
          correction: The market reflects the expected profits of listed companies, which can diverge from jobs and wages.
        - wordings:
            - good profits always push the price up
            - stocks are guaranteed to rise
            - past prices tell you where it goes next
          correction: Prices move on news relative to expectations, so no rise is certain.
    searchPhrases: [why do stocks go up and down, what is an IPO, stock exchange explained, what is the S&P 500, how to buy shares, Wall Street basics]

  - id: t290
    title: How bonds work
    category: economics
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t291, t277, t300, t279]
    guideQuestions:
      - What are you doing when you buy one, and who issues them?
      - What do you receive along the way and at the end?
      - What could stop you being paid, and how are you rewarded for that danger?
      - Why might yours fetch more or less if you sell early?
    keywords:
      - {term: loan, weight: 3, aliases: [lend, IOU, borrow, debt]}
      - {term: government, weight: 2, aliases: [company, treasury, gilt, corporate]}
      - {term: coupon, weight: 3, aliases: [interest, regular payment, fixed payment]}
      - {term: maturity, weight: 3, aliases: [mature, face value, money back, principal, repaid]}
      - {term: default, weight: 2, aliases: [bust, bankrupt, credit risk, can't pay]}
      - {term: yield, weight: 1, aliases: [return, junk]}
      - {term: price, weight: 2, aliases: [worth less, discount, market value]}
      - {term: rates rise, weight: 2, aliases: [rates go up, rates fall, opposite direction, inverse, seesaw]}
    referenceSummary: >-
      A bond is a loan that you can buy and sell. A government or company borrows your money and promises regular interest, called the coupon. Then on a set date, known as maturity, it repays the face value. A thousand-pound bond at four percent pays forty pounds a year. The first risk is default, meaning the borrower cannot pay, so shakier issuers must offer a higher yield. The second appears if you sell early. When interest rates rise, new bonds pay more than yours, so its price falls until it is competitive. When rates fall, its price goes up. Bonds are usually steadier than shares, because the payments are fixed and lenders are paid before owners, but they tend to earn less over time.
    rubric:
      keyPoints:
        - label: A bond is a loan to a government or company
          wordings:
            - a bond is a loan where a government or company borrows your money
            - it is basically an IOU
            - you are lending to the issuer
            - it is debt that can be traded
          followUpQuestion: What is your relationship with the issuer?
        - label: It pays interest and then repays the face value
          wordings:
            - it pays a regular coupon and repays the face value at maturity
            - you get interest every year and your money back at the end
            - there are fixed payments until the principal is returned
            - lend a thousand, collect forty a year and then get the thousand back
          followUpQuestion: What payments does a bondholder get?
        - label: Riskier borrowers must pay more
          wordings:
            - the risk is default so shakier issuers must offer a higher yield
            - the company could go bust and not pay you
            - safe government debt pays less than junk bonds
            - a worse credit rating means higher interest
            - junk bonds pay the highest interest and the safest bonds pay lower yields
            - risky borrowers pay more interest
          followUpQuestion: Why do some bonds pay more than others?
        - label: Prices move opposite to interest rates
          wordings:
            - when interest rates rise new bonds pay more so the price of yours falls
            - prices and rates go in opposite directions like a seesaw
            - nobody wants your old low paying bond unless it is discounted
            - if rates drop your bond becomes more valuable
            - when rates go up your bond loses value and when they fall it gains value
          followUpQuestion: What happens to your bond when rates go up?
      misconceptions:
        - wordings:
            - bond prices rise when interest rates rise
            - higher rates make existing bonds worth more
            - prices and yields move together
            - when rates go up your bond gains value
            - rising rates push bond prices up
          correction: When rates rise, existing bonds become less attractive and their prices fall.
        - wordings:
            - bonds are completely risk free
            - you can never lose money on bonds
            - every bond is guaranteed
          correction: Bonds can lose value through default, rising interest rates or inflation.
        - wordings:
            - a bond makes you part owner of the company
            - bondholders get a share of the profits
            - bonds give you voting rights
            - a bond is a piece of the company
            - buying a bond means owning part of the company
          correction: A bondholder is a lender; ownership belongs to shareholders.
        - wordings:
            - the safest bonds pay the highest interest
            - junk bonds pay lower yields
            - risky borrowers pay less interest
          correction: Riskier borrowers must offer higher yields to attract lenders.
    searchPhrases: [bonds versus stocks, what is a bond yield, treasuries and gilts, fixed income, why bond prices fall when rates rise, government bonds]

  - id: t291
    title: Risk and diversification
    category: economics
    difficulty: 2
    prerequisiteIds: [t288]
    relatedIds: [t292, t285, t287]
    guideQuestions:
      - What do investors get for putting up with uncertainty?
      - What is the danger of holding a single company, and what is the cure?
      - Why does the cure work, and across what should you apply it?
      - What danger remains, and how should your age affect your choices?
    keywords:
      - {term: return, weight: 3, aliases: [reward, gain, profit]}
      - {term: volatility, weight: 1, aliases: [volatile, ups and downs, swing]}
      - {term: spread, weight: 3, aliases: [eggs, basket, mix, variety]}
      - {term: portfolio, weight: 2, aliases: [fund, lots of companies, many companies]}
      - {term: correlated, weight: 2, aliases: [correlation, move together, offset, cancel out, balance out]}
      - {term: bond, weight: 2, aliases: [industry, sector, country, asset class]}
      - {term: market, weight: 2, aliases: [crash, systematic, recession]}
      - {term: time horizon, weight: 2, aliases: [young, long term, retirement, younger]}
    referenceSummary: >-
      In investing, risk is the chance that things turn out worse than you expect. Higher expected returns come with more of it, so shares have earned more than cash but with far greater volatility. If you hold just one company, a single scandal can ruin you. Diversification means that you spread your money across a portfolio of many companies, industries and countries, and add other assets such as bonds. It works because they are not perfectly correlated. When airlines suffer from expensive oil, oil producers gain, so the bumps partly cancel out. It cannot remove market risk, since in a crash nearly everything falls together. That is why your time horizon matters. A young saver can wait for a recovery, while someone who needs the money soon should play safer.
    rubric:
      keyPoints:
        - label: Higher expected returns come with higher risk
          wordings:
            - higher expected returns come with more risk and volatility
            - bigger rewards mean a bigger chance of losing
            - stocks earn more than cash but swing up and down
            - safe investments pay less
          followUpQuestion: How are risk and return linked?
        - label: Spreading your money limits any one failure
          wordings:
            - spread your money across a portfolio of many companies, industries and countries
            - do not put all your eggs in one basket
            - if one firm goes bust you only lose a little
            - hold a mix of stocks, bonds and property
          followUpQuestion: What does diversifying involve?
        - label: It works because assets don't move together
          wordings:
            - it works because investments are not perfectly correlated
            - when one goes down another may go up
            - the gains and losses partly cancel out
            - different things react differently so the ride is smoother
            - you want investments that move differently
          followUpQuestion: Why are ten tech shares poor diversification?
        - label: Market risk remains, so time horizon matters
          wordings:
            - it cannot remove market risk since in a crash nearly everything falls together
            - a recession still hits the whole portfolio
            - young people can take more risk because they have time to recover
            - play safer if you need the money soon
          followUpQuestion: Which risk can't be diversified away?
      misconceptions:
        - wordings:
            - diversification removes all risk
            - a diversified portfolio cannot lose money
            - spreading out guarantees a profit
            - spread it around and you can't lose
            - diversifying eliminates risk completely
          correction: It reduces the risk from individual holdings, but the whole market can still fall.
        - wordings:
            - higher risk guarantees higher returns
            - risky investments always pay more
            - take more risk and you will definitely earn more
            - more risk always means more money
            - high risk is guaranteed to pay off
          correction: Risk can raise the expected return, but the actual result may be a large loss.
        - wordings:
            - owning several tech stocks is diversified enough
            - lots of shares in one industry is safe
            - only the number of stocks matters
          correction: Similar companies tend to fall together, so you need holdings that differ.
        - wordings:
            - diversifying means putting everything in your best stock
            - one good company is safer than a mix
            - you want investments that all move together
          correction: Diversification means holding many investments that behave differently.
    searchPhrases: [eggs in one basket, risk and return, asset allocation, how to build a portfolio, how risky is investing, risk tolerance]

  - id: t292
    title: Index funds
    category: economics
    difficulty: 2
    prerequisiteIds: [t289, t291]
    relatedIds: [t287, t293, t282]
    guideQuestions:
      - What does such a fund hold, and what does it try to do?
      - What protection comes from holding so much at once?
      - How does it compare with paying a professional to choose, and why?
      - What won't it protect you from, and how is it best used?
    keywords:
      - {term: track, weight: 3, aliases: [follow, copy, mirror, match, tracker]}
      - {term: market, weight: 2, aliases: [S&P, S and P, FTSE]}
      - {term: diversification, weight: 3, aliases: [diversified, spread, hundreds of companies, basket]}
      - {term: passive, weight: 1, aliases: [passively, automatic, automatically]}
      - {term: fee, weight: 3, aliases: [cheap, low cost, expense ratio, charge]}
      - {term: active, weight: 3, aliases: [manager, stock picker, pick, actively]}
      - {term: beat, weight: 2, aliases: [outperform, underperform, do better, do worse]}
      - {term: long term, weight: 2, aliases: [decades, long run, many years, over time]}
    referenceSummary: >-
      An index fund pools people's money and buys every company on a list, such as the S&P 500, so that it tracks the market. One purchase gives you instant diversification, because no single failure can do much harm. It is passive, with nobody paid to pick winners, so the fees are tiny. That matters more than it sounds. Investors as a group earn the market's return before costs, so after costs most active managers fail to beat a simple tracker, and a one percent annual fee can eat about a quarter of your pot over thirty years. An index fund will still fall in a crash, and it will never outperform its index by much. So it suits people who invest regularly and hold for the long term.
    rubric:
      keyPoints:
        - label: It tracks a whole market
          wordings:
            - it buys every company on a list such as the S&P 500 so it tracks the market
            - it just copies the index instead of choosing stocks
            - you own a little of everything
            - it passively follows the whole market
          followUpQuestion: How does the fund decide what to buy?
        - label: It gives instant diversification
          wordings:
            - one purchase gives instant diversification
            - your money is spread over hundreds of companies
            - one firm failing barely hurts you
            - you get a whole basket so the risk is lower
            - an index fund invests in hundreds of companies
          followUpQuestion: Why is it safer than one share?
        - label: Low fees help it beat most active managers
          wordings:
            - fees are tiny and after costs most active managers fail to beat a tracker
            - it is cheap because nobody is paid to pick stocks
            - most professionals do worse than the index over time
            - high charges compound and eat your returns
            - active funds charge high fees and few active managers beat the index
          followUpQuestion: Why do most professionals lose to it?
        - label: It falls with the market, so hold it long term
          wordings:
            - it will still fall in a crash so it suits holding for the long term
            - when the market drops you drop too
            - keep investing regularly and leave it for decades
            - you need patience to ride out the dips
          followUpQuestion: What happens to it in a crash?
      misconceptions:
        - wordings:
            - index funds cannot lose money
            - they are risk free with guaranteed returns
            - a tracker goes up every year
            - you are guaranteed ten percent every year
            - they are completely safe and never go down
          correction: An index fund falls whenever its market does, sometimes by half.
        - wordings:
            - an expert picks the best stocks for the index fund
            - index funds aim to beat the market
            - higher fees buy better performance
            - a manager chooses the winners for you
            - a fund manager handpicks the stocks to beat the market
          correction: An index fund only matches its market, and higher fees tend to mean lower returns.
        - wordings:
            - an index fund is a single stock
            - an index fund invests in just one company
            - index funds are riskier than a single share
          correction: An index fund holds many companies, which spreads the risk.
        - wordings:
            - index funds charge high fees
            - most active managers beat the index
            - professionals usually outperform trackers
            - its fees are higher than active funds
          correction: Index funds are usually cheap, and most active managers trail them after costs.
    searchPhrases: [passive investing, what is an ETF, tracker funds, S&P 500 fund, active versus passive, Vanguard and Bogle, simplest way to invest]

  - id: t293
    title: Bubbles and crashes
    category: economics
    difficulty: 3
    prerequisiteIds: [t289]
    relatedIds: [t280, t294, t067, t223]
    guideQuestions:
      - What defines a bubble, and what usually starts one?
      - Why do people keep piling in, and what do they buy with?
      - What happens when the mood turns?
      - What are some famous cases, and why is it hard to profit from spotting one?
    keywords:
      - {term: price, weight: 2, aliases: [soar, skyrocket]}
      - {term: value, weight: 3, aliases: [worth, fundamentals, overvalued]}
      - {term: speculation, weight: 2, aliases: [speculator, greater fool, hype, speculate, sell it for more]}
      - {term: herd, weight: 3, aliases: [fear of missing out, FOMO, crowd, greed, everyone else]}
      - {term: borrowed, weight: 2, aliases: [debt, leverage, credit, loan]}
      - {term: panic, weight: 3, aliases: [rush to sell, sell off, everyone sells, confidence]}
      - {term: dot-com, weight: 2, aliases: [dotcom, tulip, "1929", "2008", housing]}
      - {term: timing, weight: 1, aliases: [predict, hindsight, know when]}
    referenceSummary: >-
      A bubble happens when the price of an asset climbs far above any sensible estimate of its value. It often starts with a real story, such as a new technology. Early gains attract speculation, as people buy only because they expect to sell to someone else for more. Herd behaviour and fear of missing out pull in the crowd, and borrowed money pushes things higher still. Eventually new buyers run out. Prices slip, borrowers are forced to sell, and panic turns the fall into a crash. In the dot-com bubble, the Nasdaq lost nearly eighty percent after its peak in 2000, even though the internet really did change the world. Bubbles look obvious afterwards, but timing them is very hard, because they can keep inflating for years.
    rubric:
      keyPoints:
        - label: Prices rise far above real value
          wordings:
            - the price of an asset climbs far above its value
            - things sell for way more than they are really worth
            - excitement about something new detaches prices from fundamentals
            - hype makes stocks or houses wildly overvalued
          followUpQuestion: What makes a boom a bubble?
        - label: Speculation, herding and debt feed the rise
          wordings:
            - speculation, herd behaviour and borrowed money push it higher
            - people buy just because it is going up
            - fear of missing out drags everyone in
            - they count on a greater fool paying more and use cheap credit
          followUpQuestion: Why do people buy at silly prices?
        - label: Panic and forced selling cause the crash
          wordings:
            - new buyers run out, borrowers are forced to sell and panic turns the fall into a crash
            - confidence goes and everyone rushes for the exit
            - the bubble bursts and prices collapse
            - selling triggers more selling
          followUpQuestion: Why is the fall so fast?
        - label: They recur, yet are hard to time
          wordings:
            - bubbles like dot com look obvious afterwards but timing them is very hard
            - it happened with tulips, in 1929 and with housing in 2008
            - nobody can predict when it will pop
            - people always say this time is different
          followUpQuestion: Why can't you simply sell at the top?
      misconceptions:
        - wordings:
            - it is easy to get out just before the crash
            - experts can predict exactly when a bubble bursts
            - smart people never get caught in bubbles
            - you can always see the crash coming
            - it is easy to predict when it will burst
            - only stupid people buy in
          correction: Even professionals rarely time the peak, and many are caught in the fall.
        - wordings:
            - any fast price rise is a bubble
            - a bubble means the technology is worthless
            - bubbles only happen with useless things
            - any time prices rise quickly it is a bubble
          correction: Prices can rise for good reasons, and bubbles often form around real innovations that are simply overpriced.
        - wordings:
            - bubbles are a modern invention
            - the dot com bubble was the first ever
            - we have learned enough to stop bubbles forever
          correction: Bubbles have recurred for centuries, including the South Sea Bubble of 1720.
        - wordings:
            - in a bubble assets are undervalued
            - bubble prices reflect the true value
            - a bubble is when prices are too low
          correction: In a bubble, prices climb far above any sensible estimate of value.
    searchPhrases: [stock market crash, dot-com bubble, tulip mania, why do markets crash, speculation and FOMO, is this a bubble, boom and bust]

  - id: t294
    title: Options and short selling
    category: economics
    difficulty: 3
    prerequisiteIds: [t289]
    relatedIds: [t293, t285, t280]
    guideQuestions:
      - What does an option entitle you to, and what are its two kinds?
      - What does it cost, and what happens if the hoped-for move never comes?
      - What are the steps in shorting a share?
      - How bad can each go, and why would a cautious investor use them?
    keywords:
      - {term: right, weight: 2, aliases: [contract, obligation, choice to buy]}
      - {term: call, weight: 2, aliases: [right to buy, bet on a rise]}
      - {term: put, weight: 2, aliases: [right to sell, bet on a fall]}
      - {term: strike price, weight: 2, aliases: [strike, set price, fixed price, agreed price]}
      - {term: premium, weight: 2, aliases: [fee, expire, worthless]}
      - {term: borrow, weight: 3, aliases: [lender, loan]}
      - {term: buy back, weight: 3, aliases: [buy them back, buy it back, repurchase, bought back]}
      - {term: unlimited, weight: 2, aliases: [no limit, infinite, squeeze, no ceiling]}
      - {term: hedge, weight: 1, aliases: [insurance, protect, protection]}
    referenceSummary: >-
      Options and short selling are ways to bet on price moves or protect against them. An option gives you the right, without the obligation, to trade a share at a fixed strike price until a set date. A call lets you buy, so it gains when the share rises. A put lets you sell, so it gains when the share falls, and it can hedge your holdings like insurance. You pay a premium, which you lose if the option expires worthless. In short selling, you borrow shares, sell them, and hope to buy back more cheaply before returning them. Sell at a hundred, repurchase at seventy, and you keep thirty. But because a price can rise without end, your possible loss is unlimited, as GameStop's short sellers found in 2021.
    rubric:
      keyPoints:
        - label: An option is a right to buy or sell at a set price
          wordings:
            - an option gives the right without the obligation to trade at a fixed strike price
            - a call lets you buy and a put lets you sell
            - it is a contract that locks in a price until a deadline
            - calls bet on a rise and puts bet on a fall
          followUpQuestion: How does a call differ from a put?
        - label: The buyer risks the premium
          wordings:
            - you pay a premium which you lose if the option expires worthless
            - the most a buyer can lose is the upfront fee
            - if the stock does not move your way you just let it lapse
            - a small payment can multiply or go to zero
          followUpQuestion: What can an option buyer lose?
        - label: Shorting sells borrowed shares to buy back cheaper
          wordings:
            - you borrow shares, sell them and hope to buy back more cheaply
            - you profit when the stock goes down
            - sell high first, repurchase low and keep the difference
            - you bet against a company with stock you have to return
          followUpQuestion: How does a short seller make money?
        - label: Short losses are unlimited
          wordings:
            - because a price can rise without end your possible loss is unlimited
            - you can lose far more than you put in
            - a short squeeze like GameStop forces you to buy at any price
            - there is no ceiling on how high the stock can go
          followUpQuestion: Why is shorting riskier than owning?
        - label: They can hedge as well as speculate
          wordings:
            - a put can hedge your holdings like insurance
            - careful investors use them to protect against a fall
            - they can offset losses elsewhere in a portfolio
            - it limits your downside if the market crashes
          followUpQuestion: How can an option reduce risk?
      misconceptions:
        - wordings:
            - an option forces you to buy the shares
            - the option buyer is obliged to trade
            - you must always exercise an option
            - with an option you are obligated to buy
          correction: The buyer may walk away; only the option's seller has an obligation.
        - wordings:
            - when shorting you can only lose what you invested
            - short losses are capped
            - short sellers profit when the price rises
            - shorting is betting the stock goes up
            - shorting is safer than buying
            - the most you can lose shorting is what you put in
          correction: A short seller loses when the price rises, and there is no limit to that loss.
        - wordings:
            - a call is the right to sell
            - a put is the right to buy
            - you buy puts when you expect a rise
          correction: A call is the right to buy, and a put is the right to sell.
        - wordings:
            - you get the premium back if you don't use it
            - options are free to buy
            - options never expire
          correction: The buyer pays a premium that is not refunded, and the option lapses on a set date.
    searchPhrases: [calls and puts, how to short a stock, GameStop short squeeze, options trading basics, derivatives, hedging, betting against a company]
