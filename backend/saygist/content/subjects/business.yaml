id: business
title: Business and startups
searchPhrases: [start a business, entrepreneurship, business basics, run my own company, launch a startup, MBA fundamentals, small business, business studies, become a founder, side hustle]
topics:
  - id: t302
    title: How a business makes a profit
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t303, t307, t268]
    guideQuestions:
      - Which two amounts decide whether there is a profit?
      - What two kinds of outgoing does a café have?
      - How much does each coffee leave over, and when does the café stop losing money?
      - What can an owner adjust to earn more?
    keywords:
      - {term: revenue, weight: 3, aliases: [sales, income, turnover, money coming in, takings]}
      - {term: cost, weight: 3, aliases: [expenses, spending]}
      - {term: fixed, weight: 2, aliases: [overheads, rent]}
      - {term: variable, weight: 2, aliases: [ingredients, materials, beans]}
      - {term: price, weight: 2, aliases: [charge, pricing]}
      - {term: margin, weight: 1, aliases: [markup, mark up, contribution]}
      - {term: break even, weight: 2, aliases: [breakeven, broke even]}
      - {term: customer, weight: 1, aliases: [buyer, client]}
    referenceSummary: >-
      A business makes a profit when its revenue, the money from sales, is greater than the total
      cost of running it. Some costs are fixed, like rent, and must be paid however little you
      sell. Others are variable, like ingredients, and grow with every sale. Imagine a café where
      the price of a coffee is three pounds and the beans, milk and cup take one. That leaves a
      margin of two pounds a cup. If the fixed bills are two thousand pounds a month, it must sell
      a thousand cups to break even, and only after that does it earn anything. So an owner can
      sell more, charge more or spend less, provided each customer still thinks the coffee is
      worth it. Profit is what is left, not what comes in.
    rubric:
      keyPoints:
        - label: Profit is revenue minus costs
          wordings:
            - profit equals total revenue minus total costs
            - it is what is left from sales after paying all the bills
            - you have to bring in more money than you spend
            - take your expenses away from your income
          followUpQuestion: How do you work out a profit?
        - label: Costs are fixed or variable
          wordings:
            - fixed costs stay constant while variable costs rise with output
            - rent has to be paid no matter how much you sell
            - ingredients and materials go up with every item you make
            - there are overheads and there are costs for each unit
          followUpQuestion: Which costs change when you sell more, and which do not?
        - label: Each sale's margin counts towards breaking even
          wordings:
            - break even is reached when the contribution margin covers fixed costs
            - you need to sell enough cups to cover the rent before you earn anything
            - each item sells for more than it costs and that margin pays the overheads
            - at the break even point you make neither a profit nor a loss
          followUpQuestion: When does a business stop making a loss?
        - label: Profit rises with volume, price or lower costs
          wordings:
            - profit can be raised by increasing volume raising prices or reducing costs
            - sell more charge more or spend less
            - attract extra customers or find cheaper suppliers
            - put prices up without driving buyers away
          followUpQuestion: What are an owner's options for earning more?
      misconceptions:
        - wordings:
            - profit is all the money that comes in
            - revenue and profit are the same thing
            - big sales always mean big profit
            - whatever goes in the till is profit
            - profit is the total money you take from sales
            - selling more always makes more profit
          correction: Revenue is what comes in; profit is only what remains after every cost.
        - wordings:
            - raising prices always increases profit
            - just charge more and you are guaranteed to earn more
            - higher prices never lose you customers
          correction: A higher price can drive away enough customers to reduce profit.
        - wordings:
            - rent is a variable cost
            - fixed costs go up with every sale
            - ingredients are a fixed cost
            - fixed costs rise the more you sell
          correction: Fixed costs such as rent stay the same as sales change, while variable costs such as ingredients rise with them.
        - wordings:
            - breaking even means you have gone bankrupt
            - break even is when profit peaks
            - break even is the point of maximum profit
          correction: At break-even, revenue exactly covers costs, so there is neither profit nor loss.
    searchPhrases: [revenue versus profit, how companies make money, break even point, profit margin, fixed and variable costs, how to price a product, business model]

  - id: t303
    title: What marketing is
    category: economics
    difficulty: 1
    prerequisiteIds: [t302]
    relatedIds: [t304, t308, t069]
    guideQuestions:
      - Whom must a firm understand first, and how does it find out about them?
      - Why not try to appeal to everyone?
      - What are the four Ps?
      - What makes people recognise a firm and come back to it?
    keywords:
      - {term: customer, weight: 3, aliases: [consumer, buyer, client]}
      - {term: research, weight: 1, aliases: [survey, interview, focus group]}
      - {term: target, weight: 3, aliases: [audience, segment, niche, specific group]}
      - {term: product, weight: 2, aliases: [service, goods]}
      - {term: price, weight: 2, aliases: [pricing, charge]}
      - {term: place, weight: 1, aliases: [distribution, placement, where to sell]}
      - {term: promotion, weight: 3, aliases: [advertising, advert, ads, promote]}
      - {term: brand, weight: 2, aliases: [reputation, logo, identity]}
    referenceSummary: >-
      Marketing is the work of understanding what a customer needs, offering something that meets
      the need, and letting them know. It begins with research, such as interviews and surveys.
      Because nothing suits everyone, a firm chooses a target group and decides why those people
      should prefer it. Then it sets the four Ps. The product is what it offers, the price is what
      it charges, the place is where it is sold, and promotion is how people hear about it. A shoe
      for serious runners, for example, might be light, expensive, sold in specialist shops and
      shown at marathons. When all four fit and the promise is kept, they build a brand that people
      recognise, trust and return to. So advertising is only the visible part of marketing.
    rubric:
      keyPoints:
        - label: It starts with understanding customers' needs
          wordings:
            - marketing identifies and satisfies customer needs through research
            - first find out what people actually want
            - you use surveys and interviews to understand your buyers
            - it connects a product with the people whose problem it solves
          followUpQuestion: What should a firm learn before it sells anything?
        - label: A firm picks a target audience
          wordings:
            - firms segment the market and position for a target segment
            - you choose a specific group instead of trying to please everyone
            - work out who your audience is and speak to them
            - aim at a niche such as students or runners
          followUpQuestion: Who should the offer be aimed at?
        - label: The mix is product, price, place and promotion
          wordings:
            - the marketing mix consists of product price place and promotion
            - decide what you sell what you charge and where to sell it
            - the four Ps cover the offer its cost its distribution and its advertising
            - ads and social media spread the word but pricing and shops matter too
          followUpQuestion: Which four decisions make up the mix?
        - label: A trusted brand brings people back
          wordings:
            - consistent branding builds recognition and loyalty
            - people come back to a name they know and trust
            - your reputation makes you stand out from rivals
            - keeping your promise turns buyers into repeat customers
          followUpQuestion: Why do people keep choosing the same company?
      misconceptions:
        - wordings:
            - marketing is just advertising
            - marketing only means making ads
            - it is the same thing as selling
            - marketing is nothing but adverts
            - marketing is just another word for advertising
          correction: Advertising is one part; marketing also covers research, the product, its price and its distribution.
        - wordings:
            - good marketing targets absolutely everyone
            - the wider the audience the better
            - your target market should be everybody
            - you should try to appeal to everyone
          correction: A message for everyone persuades few, so marketers choose a specific group.
        - wordings:
            - a brand is just a logo
            - branding is only the name and colours
            - a good product sells itself without marketing
          correction: A brand is what people know and expect of you, and even a good product has to earn that.
        - wordings:
            - marketing is tricking people into buying
            - marketing is basically lying to customers
            - the job is to fool buyers
          correction: Lasting marketing meets a real need, because misled customers do not return.
    searchPhrases: [four Ps of marketing, how to get customers, branding basics, advertising, target audience, promote my business, marketing mix, digital marketing]

  - id: t304
    title: Testing a business idea
    category: economics
    difficulty: 2
    prerequisiteIds: [t302, t303]
    relatedIds: [t306, t305, t256]
    guideQuestions:
      - What is a founder taking on trust at the start?
      - Whom should you approach first, and what should you find out?
      - What is the least you could build to learn something?
      - What counts as real proof, and what do you do with the results?
    keywords:
      - {term: assumption, weight: 2, aliases: [assume, hypothesis, guess]}
      - {term: customer, weight: 3, aliases: [user, buyer, client]}
      - {term: problem, weight: 2, aliases: [pain point, frustration, struggle]}
      - {term: interview, weight: 2, aliases: [talk to, speak to, survey, conversation]}
      - {term: minimum viable product, weight: 3, aliases: [MVP, prototype, landing page, simple version, simplest version, basic version]}
      - {term: pay, weight: 3, aliases: [paid, preorder, pre order, deposit, buy]}
      - {term: feedback, weight: 1, aliases: [evidence, measure, data]}
      - {term: pivot, weight: 2, aliases: [change direction, change course, iterate, adjust, tweak]}
    referenceSummary: >-
      Testing a business idea means finding out cheaply whether anyone wants it before you spend
      your savings. Every idea rests on guesses, so start with the riskiest assumption, usually
      that a certain customer has a problem worth solving. Interview those people about what they
      do now, rather than asking whether they like your plan, because people are polite. Next
      offer a minimum viable product, the simplest thing that can teach you something. For
      example, run a market stall before you lease a restaurant. The strongest proof is that
      strangers pay, or come back for more, since compliments cost nothing. Then use the feedback
      to decide whether to carry on, pivot to a different approach, or stop. Repeating that loop
      makes your mistakes small and early.
    rubric:
      keyPoints:
        - label: Check the riskiest assumption before spending much
          wordings:
            - validate the riskiest assumptions before committing resources
            - your idea is only a guess until you check it
            - find out cheaply if anyone wants it before sinking in your savings
            - many startups fail by building something nobody needs
          followUpQuestion: What might you be wrong about, and when should you find out?
        - label: Talk to customers about their problem
          wordings:
            - customer interviews establish whether the problem is real
            - go and talk to the people who might buy it
            - ask what they struggle with and how they handle it today
            - speak to potential users rather than friends and family
          followUpQuestion: Whom would you talk to, and about what?
        - label: Try the simplest possible version
          wordings:
            - build a minimum viable product to test demand
            - make a rough cheap prototype and put it in front of people
            - set up a landing page or a stall first
            - launch a basic version with only the core feature
          followUpQuestion: What could you offer before building the whole thing?
        - label: Payment is better evidence than praise
          wordings:
            - willingness to pay is the strongest validation
            - see whether people actually hand over money
            - preorders and sign ups count more than compliments
            - watch what they do instead of what they say
          followUpQuestion: How do you tell real interest from politeness?
        - label: Learn, then continue, pivot or stop
          wordings:
            - iterate through build measure learn and pivot if necessary
            - use the feedback to improve it and try again
            - if it is not working change direction or drop it
            - look at the results and tweak the plan
          followUpQuestion: What do you do if the results disappoint?
      misconceptions:
        - wordings:
            - you should perfect the full product before showing anyone
            - build it and they will come
            - finish every feature first and then look for customers
            - build the complete polished product first
          correction: Building everything first risks months of work on something nobody wants.
        - wordings:
            - if friends and family love it the idea is proven
            - people saying they like it proves demand
            - compliments mean it will sell
            - if your mum loves it you have a winner
            - asking friends and family is the best test
          correction: Praise is free and often polite; payment or repeated use is the real evidence.
        - wordings:
            - keep your idea secret so nobody steals it
            - never tell anyone about the idea
            - talking about your idea gets it stolen
          correction: Ideas are rarely stolen, and secrecy costs you the feedback that you need.
        - wordings:
            - an MVP is the finished product
            - the MVP must have every feature
            - an MVP must be polished
          correction: A minimum viable product is the smallest thing that tests your riskiest assumption.
    searchPhrases: [lean startup, minimum viable product, validate my idea, product market fit, will my idea work, customer interviews, market research for a startup]

  - id: t305
    title: How to negotiate
    category: economics
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t306, t273, t069]
    guideQuestions:
      - What should you do beforehand, and what gives you the power to say no?
      - How do you discover what lies behind the other side's demands?
      - What effect does the first number have?
      - How do you give ground, and what does a good result look like?
    keywords:
      - {term: prepare, weight: 3, aliases: [preparation, research, homework]}
      - {term: alternative, weight: 2, aliases: [BATNA, backup, plan B, fallback, other options, another offer]}
      - {term: walk away, weight: 2, aliases: [walkaway, bottom line, limit, reservation price]}
      - {term: listen, weight: 2, aliases: [ask questions, open questions, asking why]}
      - {term: interests, weight: 2, aliases: [priorities, care about, really want, motivation]}
      - {term: anchor, weight: 2, aliases: [opening offer, first offer, aim high, reference point]}
      - {term: trade, weight: 2, aliases: [concession, compromise, in return, in exchange, swap]}
      - {term: both sides, weight: 2, aliases: [win win, mutual, both parties, relationship]}
    referenceSummary: >-
      Negotiating is reaching an agreement with someone who wants something different. First
      prepare, by finding out the going rate and your best alternative if there is no deal. That
      tells you when to walk away, and it is your real source of power. Then ask questions and
      listen, because behind each demand lie interests that might be met another way. The first
      number tends to anchor the discussion, so if you know the market, open with an ambitious
      figure that you can justify. When you move, trade rather than give, offering what is cheap
      for you and valuable to them. For example, if an employer cannot raise your salary, you might
      offer an earlier start for extra holiday. A good deal leaves both sides better off and
      willing to work together again.
    rubric:
      keyPoints:
        - label: Prepare, and know your best alternative
          wordings:
            - research the market and establish your best alternative to a negotiated agreement
            - do your homework and know when you will walk away
            - having a plan B or another offer gives you power
            - decide your goal and your bottom line beforehand
          followUpQuestion: What will you do if there is no deal?
        - label: Listen for the interests behind demands
          wordings:
            - focus on underlying interests rather than positions
            - ask questions and listen to find what they really want
            - understand why they are asking for it
            - work out what the other person cares about most
          followUpQuestion: How do you learn what the other side needs?
        - label: The first number anchors the talks
          wordings:
            - the opening offer acts as an anchor
            - whoever names a figure first sets the range
            - start high but with a number you can justify
            - the final price gets pulled towards the first one mentioned
          followUpQuestion: Why does the opening figure matter?
        - label: Trade concessions so that both sides gain
          wordings:
            - exchange concessions across issues to create mutual gain
            - only give something up if you get something in return
            - look for a win win that keeps the relationship good
            - swap things that are cheap for you but valuable to them
          followUpQuestion: How can you give ground without simply losing?
      misconceptions:
        - wordings:
            - for you to win the other side has to lose
            - negotiation is a battle where the most aggressive person wins
            - be tough and never give an inch
            - you have to crush the other side
            - whatever you gain they have to lose
            - you beat them by being aggressive
          correction: Most deals involve several issues, so cooperation can leave both sides better off.
        - wordings:
            - never make the first offer
            - whoever says a number first always loses
            - going first is always a mistake
            - always let the other side name a number first
          correction: If you are well informed, going first often helps because it anchors the discussion.
        - wordings:
            - any deal is better than no deal
            - you must always reach an agreement
            - walking away means you failed
          correction: A deal worse than your best alternative should be refused.
        - wordings:
            - you should reveal your bottom line at the start
            - open by telling them your lowest price
            - always split the difference
          correction: Keep your walk-away point to yourself, and explore interests before settling for the midpoint.
    searchPhrases: [salary negotiation, ask for a raise, how to haggle, getting to yes, BATNA, bargaining tactics, get a better deal]

  - id: t306
    title: How startups are funded
    category: economics
    difficulty: 2
    prerequisiteIds: [t302, t288]
    relatedIds: [t307, t288, t291]
    guideQuestions:
      - Where does the very first money come from, and who steps in later?
      - What do backers receive, and how is the amount decided?
      - Why is money raised in steps, and what happens to the founders' slice?
      - How do backers get paid when most young firms fail?
    keywords:
      - {term: bootstrapping, weight: 2, aliases: [savings, own money, friends and family, self funded]}
      - {term: angel, weight: 2, aliases: [wealthy individual, rich individual]}
      - {term: venture capital, weight: 3, aliases: [VC, venture capitalist, venture fund]}
      - {term: equity, weight: 3, aliases: [shares, stake, ownership, piece of the company]}
      - {term: valuation, weight: 2, aliases: [valued, worth]}
      - {term: round, weight: 2, aliases: [seed, series A, series B]}
      - {term: dilution, weight: 2, aliases: [diluted, own less, smaller percentage, shrinks]}
      - {term: exit, weight: 2, aliases: [IPO, go public, acquisition, acquired, sold, stock market]}
    referenceSummary: >-
      Startups usually lose money at first and are too risky for bank loans, so they sell part of
      themselves to grow. Many begin by bootstrapping from savings. Next may come an angel, a
      wealthy individual, and then venture capital firms, which invest other people's money. In
      return they get equity, and the valuation decides how much. For example, one million pounds
      into a company worth five million afterwards buys a fifth of it. Money arrives one round at a
      time, from seed to Series A and beyond, as the business proves itself. Each issues new
      shares, causing dilution, so founders own less of something hopefully bigger. Investors are
      paid at an exit, when the company is bought or goes public. Because most startups fail, a few
      huge winners must cover all the losses.
    rubric:
      keyPoints:
        - label: Money comes from founders, then angels and venture funds
          wordings:
            - founders bootstrap and then raise from angel investors and venture capital
            - you start with your own savings or friends and family
            - rich individuals put in early cheques and VC firms come later
            - professional funds invest bigger sums once it shows promise
          followUpQuestion: Who provides money at each stage?
        - label: Investors get equity, priced by a valuation
          wordings:
            - investors receive equity according to the company's valuation
            - you give away a piece of the company in exchange for cash
            - backers buy shares instead of lending
            - the stake they get depends on what the business is worth
          followUpQuestion: What does an investor get for the money?
        - label: Each round dilutes the founders
          wordings:
            - successive seed and series A rounds dilute existing shareholders
            - every time you raise money the founders own a smaller percentage
            - you end up with a thinner slice of a bigger pie
            - funding comes in stages and each one costs some ownership and control
          followUpQuestion: What happens to the founders' share as more is raised?
        - label: A few big exits pay for many failures
          wordings:
            - returns come from an exit by acquisition or initial public offering
            - investors cash out when the company is sold or goes public
            - most bets fail so one huge winner has to pay for the rest
            - backers make money by selling their shares for much more later
          followUpQuestion: How do investors ever get their money back?
      misconceptions:
        - wordings:
            - venture capital is a loan you pay back
            - founders must repay investors with interest
            - if it fails the founder owes the investors their money
            - the startup has to pay the money back with interest
          correction: Equity investors buy ownership and bear the loss if the company fails.
        - wordings:
            - the valuation is cash the company has in the bank
            - raising lots of money means the startup is profitable
            - a high valuation proves the business makes money
            - the valuation is how much money it has
          correction: A valuation is only the price implied by the latest investment, and many highly valued startups make losses.
        - wordings:
            - every business needs venture capital
            - you cannot start a company without investors
            - most new businesses are funded by VCs
          correction: Very few businesses take venture capital; most rely on savings, sales and loans.
        - wordings:
            - founders keep the same percentage after each round
            - new investors never dilute the founders
            - most funded startups succeed
          correction: Each round dilutes the founders' share, and most startups fail.
    searchPhrases: [venture capital, angel investors, raise money for my startup, seed round and series A, equity and dilution, what is an IPO, pitching to investors]

  - id: t307
    title: Reading financial statements
    category: economics
    difficulty: 3
    prerequisiteIds: [t302]
    relatedIds: [t308, t288, t281]
    guideQuestions:
      - What are the three main reports called?
      - Which shows how a year went, and what are its top and bottom lines?
      - Which is a snapshot, and what are its three parts?
      - How can a firm look successful yet be unable to pay its bills, and what should you check?
    keywords:
      - {term: income statement, weight: 3, aliases: [profit and loss, P and L]}
      - {term: balance sheet, weight: 3, aliases: [financial position, balance sheets]}
      - {term: cash flow, weight: 3, aliases: [cashflow, cash]}
      - {term: revenue, weight: 2, aliases: [sales, turnover]}
      - {term: profit, weight: 2, aliases: [earnings, net income, profitable]}
      - {term: assets, weight: 2, aliases: [owns, property]}
      - {term: liabilities, weight: 2, aliases: [owes, debt]}
      - {term: equity, weight: 1, aliases: [net worth, book value, shareholders]}
    referenceSummary: >-
      Financial statements are three reports that show a company's health. The income statement
      covers a period, starting with revenue and subtracting expenses to reach profit. The balance
      sheet is a snapshot of one day. It lists assets, which the company owns, and liabilities,
      which it owes, and the difference is the owners' equity. The cash flow statement tracks money
      really moving in and out through operations, investing and financing. You need it because a
      sale is recorded when it is earned, not when it is paid. For example, a builder can report a
      good year yet run out of money for wages while clients delay payment. So read all three
      together, compare several years, and ask whether margins are holding, debts are affordable and
      earnings are turning into cash.
    rubric:
      keyPoints:
        - label: The income statement shows profit over a period
          wordings:
            - the income statement subtracts expenses from revenue to give net profit
            - the profit and loss shows whether you made money this year
            - sales are at the top then costs come off down to the bottom line
            - one report tells you what was earned and spent over a period
          followUpQuestion: Where would you see whether the year was profitable?
        - label: The balance sheet shows what is owned and owed
          wordings:
            - the balance sheet shows that assets equal liabilities plus equity
            - it is a snapshot of what the company owns and owes
            - take the debts from the assets and the rest belongs to shareholders
            - it gives the firm's net worth on a single day
          followUpQuestion: What does the snapshot list?
        - label: The cash flow statement tracks real money
          wordings:
            - the cash flow statement reports operating investing and financing flows
            - it follows the actual money coming in and going out
            - it shows where the cash came from and where it went
            - the third report explains why the bank balance changed
          followUpQuestion: Which report shows money really moving?
        - label: Profit is not cash, so read all three together
          wordings:
            - accrual accounting means profit differs from cash
            - a profitable firm can go bust if customers have not paid yet
            - look at all three together and compare trends over several years
            - check that earnings turn into real money and debt is manageable
          followUpQuestion: How can a profitable company run out of money?
      misconceptions:
        - wordings:
            - profit is the same as cash in the bank
            - a profitable company can never run out of money
            - cash flow and profit are the same thing
            - if it shows a profit it must have plenty of cash
          correction: Profit counts sales and costs when they arise, so it can differ greatly from cash received.
        - wordings:
            - the balance sheet shows the year's sales and expenses
            - the balance sheet covers a whole year of trading
            - the income statement lists assets and debts
            - the balance sheet shows profit over the year
          correction: The balance sheet lists assets and liabilities on one date; the income statement covers a period's trading.
        - wordings:
            - equity on the balance sheet is the stock market value
            - the balance sheet tells you what the company would sell for
            - book value equals market value
          correction: Book equity rests largely on past costs, whereas market value reflects expected future earnings.
        - wordings:
            - audits guarantee honesty
            - audited accounts are infallible
            - auditors catch every fraud
          correction: An audit gives reasonable assurance, and can miss errors or fraud.
    searchPhrases: [accounting basics, how to read a balance sheet, profit and loss, cash flow statement, annual report, company accounts, assets and liabilities]

  - id: t308
    title: What makes a competitive advantage
    category: economics
    difficulty: 3
    prerequisiteIds: [t302, t303]
    relatedIds: [t269, t307, t288]
    guideQuestions:
      - What does an advantage let a firm achieve, and against whom?
      - What are the two basic ways to win buyers?
      - What decides whether an edge lasts?
      - Which defences keep challengers out, and what can wear them down?
    keywords:
      - {term: rival, weight: 2, aliases: [other companies, other firms, other businesses]}
      - {term: profit, weight: 2, aliases: [margin, profitable, outperform, earn more]}
      - {term: lower cost, weight: 3, aliases: [cheaper, cost leadership, low price, lower price, economies of scale]}
      - {term: differentiation, weight: 3, aliases: [differentiate, unique, better product, quality, premium]}
      - {term: copy, weight: 3, aliases: [imitate, replicate, moat, barrier]}
      - {term: brand, weight: 2, aliases: [reputation, loyalty, patent]}
      - {term: network effect, weight: 1, aliases: [switching cost, lock in, more users]}
      - {term: technology, weight: 1, aliases: [innovation, disruption, changing tastes]}
    referenceSummary: >-
      A competitive advantage is something that lets a firm keep earning more profit than a rival
      can. There are two basic routes. One is lower cost, as when Aldi uses a small range and huge
      orders to undercut other shops. The other is differentiation, offering something distinctive
      that people will pay extra for, as Apple does. But success attracts imitators, so an edge
      lasts only if it is hard to copy. Investors call that a moat. It might be a trusted brand, a
      patent, sheer scale, the trouble of switching supplier, or a network effect, where each new
      user makes the service more useful. Even then, new technology or changing tastes can erode it,
      as Kodak found with digital cameras. So an advantage has to be renewed as well as defended.
    rubric:
      keyPoints:
        - label: It lets a firm keep outperforming rivals
          wordings:
            - a competitive advantage yields sustained profits above those of rivals
            - it is the reason customers pick you over the competition
            - an edge that lets you earn more than other companies
            - something you do better than anyone else in your market
          followUpQuestion: How would you know that a firm had one?
        - label: Firms win by being cheaper or different
          wordings:
            - the generic strategies are cost leadership and differentiation
            - you can make it cheaper than everyone else
            - offer something unique that people pay extra for
            - either low prices like Aldi or a premium product like Apple
          followUpQuestion: What are the two basic ways to beat rivals?
        - label: It lasts only if it is hard to copy
          wordings:
            - an advantage is sustainable only when it is difficult to imitate
            - if others can easily copy it the edge disappears
            - you need a moat around the business
            - high profits attract imitators so there must be a barrier
          followUpQuestion: What happens when rivals notice your success?
        - label: Brands, patents, scale and networks protect it
          wordings:
            - barriers include brands patents economies of scale network effects and switching costs
            - a trusted name keeps people loyal
            - the more users it has the more useful it gets
            - customers stay because moving elsewhere is a hassle
          followUpQuestion: What stops others from doing the same?
        - label: Change can erode any advantage
          wordings:
            - technological disruption erodes advantages over time
            - no edge lasts forever so you have to keep innovating
            - Kodak and Nokia lost their lead when technology moved on
            - tastes shift and patents run out
          followUpQuestion: Why do dominant firms sometimes fall?
      misconceptions:
        - wordings:
            - being first to market guarantees success
            - the first mover always wins
            - having the idea first is enough
            - whoever gets there first is unbeatable
            - the first company into a market always stays on top
          correction: Pioneers are often overtaken unless they build something that followers cannot copy.
        - wordings:
            - just cutting prices is a competitive advantage
            - the cheapest company always wins
            - discounting alone gives a lasting edge
          correction: Anyone can cut prices; the advantage is having lower costs than rivals.
        - wordings:
            - once you have an advantage it lasts forever
            - a big brand can never be beaten
            - a moat is permanent
            - once you have a moat nobody can ever catch you
          correction: Technology, tastes and imitation wear advantages down.
        - wordings:
            - a good product alone is a lasting advantage
            - any feature that rivals can copy is a moat
            - working harder is a competitive advantage
          correction: An advantage lasts only when rivals cannot easily copy it.
    searchPhrases: [business strategy, economic moat, Michael Porter, how to beat competitors, network effects, unique selling point, why some companies dominate]
