- id: general-economics
  title: General economics
  category: economics
  isGeneral: true
  searchTerms: [economics, economy, economist, economic]
  books:
    - title: Naked Economics
      author: Charles Wheelan
      note: The main ideas of economics with no graphs or equations.
    - title: "Economics: The User's Guide"
      author: Ha-Joon Chang
      note: Sets the rival schools of thought side by side.
    - title: A Little History of Economics
      author: Niall Kishtainy
      note: Short chapters on the thinkers and the problems they faced.

- id: markets
  title: How markets work
  category: economics
  searchTerms: [microeconomics, supply and demand, demand curve, supply curve, elasticity, opportunity cost, monopoly, externality, marginal cost, market failure, consumer surplus, oligopoly]
  books:
    - title: The Undercover Economist
      author: Tim Harford
      note: The economics behind coffee, rents and traffic.
    - title: Naked Economics
      author: Charles Wheelan
      note: The main ideas of economics with no graphs or equations.
    - title: The Worldly Philosophers
      author: Robert L. Heilbroner
      note: The lives and ideas of the great economists.

- id: money-and-inflation
  title: Money, banks and inflation
  category: economics
  searchTerms: [inflation, central bank, monetary policy, interest rate, money supply, exchange rate, quantitative easing, Federal Reserve, banking, deflation]
  books:
    - title: "Money: The True Story of a Made-Up Thing"
      author: Jacob Goldstein
      note: Where money came from and why it keeps changing.
    - title: Naked Money
      author: Charles Wheelan
      note: Inflation, central banks and currencies in plain words.
    - title: The Big Short
      author: Michael Lewis
      note: The 2008 crash through the few who saw it coming.

- id: personal-finance
  title: Personal finance
  category: economics
  searchTerms: [budgeting, credit score, credit card, mortgage, pension, compound interest, emergency fund, savings account, retirement, financial literacy]
  books:
    - title: The Psychology of Money
      author: Morgan Housel
      note: Why behaviour matters more than cleverness with money.
    - title: Your Money or Your Life
      author: Vicki Robin and Joe Dominguez
      note: Rethinks spending as hours of your life.
    - title: I Will Teach You to Be Rich
      author: Ramit Sethi
      note: A six-week routine for accounts, debt and saving.

- id: investing
  title: Investing
  category: economics
  searchTerms: [stock market, investor, index fund, dividend, portfolio, diversification, ETF, bond yield, shareholder, short selling]
  books:
    - title: A Random Walk Down Wall Street
      author: Burton G. Malkiel
      note: Why beating the market is so hard.
    - title: The Little Book of Common Sense Investing
      author: John C. Bogle
      note: The case for low-cost index funds from their pioneer.
    - title: The Intelligent Investor
      author: Benjamin Graham
      note: The classic on value and a margin of safety.

- id: world-economy
  title: The world economy
  category: economics
  searchTerms: [macroeconomics, GDP, unemployment, recession, fiscal policy, aggregate demand, tariff, comparative advantage, economic growth, balance of payments, international trade, Keynesian]
  books:
    - title: The Undercover Economist Strikes Back
      author: Tim Harford
      note: Macroeconomics as a conversation.
    - title: Why Nations Fail
      author: Daron Acemoglu and James A. Robinson
      note: Argues that institutions decide which countries prosper.
    - title: Good Economics for Hard Times
      author: Abhijit V. Banerjee and Esther Duflo
      note: What the evidence says about trade, growth and migration.

- id: business
  title: Business and startups
  category: economics
  searchTerms: [business studies, entrepreneurship, entrepreneur, startup, business plan, business model, venture capital, breakeven, sole trader, competitive advantage]
  books:
    - title: The Personal MBA
      author: Josh Kaufman
      note: The core ideas of business in short entries.
    - title: The Lean Startup
      author: Eric Ries
      note: Test an idea cheaply before you build it.
    - title: Getting to Yes
      author: Roger Fisher and William Ury
      note: Negotiate over interests instead of positions.

- id: accounting
  title: Accounting
  category: economics
  searchTerms: [bookkeeping, debit, ledger, balance sheet, trial balance, depreciation, accrual, double entry, accounts receivable, accounts payable, journal entry, income statement, audit]
  books:
    - title: Accounting Made Simple
      author: Mike Piper
      note: The basics in about a hundred pages.
    - title: The Accounting Game
      author: Darrell Mullis and Judith Orloff
      note: Learn the statements by running a lemonade stand.
    - title: Financial Intelligence
      author: Karen Berman and Joe Knight
      note: What the numbers mean and where judgement enters them.

- id: corporate-finance
  title: Corporate finance
  category: economics
  searchTerms: [net present value, NPV, WACC, discounted cash flow, capital structure, CAPM, cost of capital, valuation, IRR, capital budgeting]
  books:
    - title: Principles of Corporate Finance
      author: Richard A. Brealey, Stewart C. Myers and Franklin Allen
      note: The standard text on investment and financing decisions.
    - title: The Little Book of Valuation
      author: Aswath Damodaran
      note: How to estimate what a company is worth.

- id: marketing
  title: Marketing
  category: economics
  searchTerms: [marketing mix, segmentation, branding, brand, target market, advertising, market research, consumer behaviour, SEO, positioning]
  books:
    - title: Principles of Marketing
      author: Philip Kotler and Gary Armstrong
      note: The standard first course.
    - title: How Brands Grow
      author: Byron Sharp
      note: Tests marketing beliefs against buying data.
    - title: Positioning
      author: Al Ries and Jack Trout
      note: How a product earns a place in the customer's mind.

- id: management
  title: Management and leadership
  category: economics
  searchTerms: [leadership, management style, organisational behaviour, delegation, organisational culture, Herzberg, line manager, change management, span of control]
  books:
    - title: High Output Management
      author: Andrew S. Grove
      note: A practical account of what managers actually do.
    - title: The Effective Executive
      author: Peter F. Drucker
      note: Habits for spending time on what matters.
    - title: The Making of a Manager
      author: Julie Zhuo
      note: A guide to the first years of leading a team.

- id: business-strategy
  title: Business strategy
  category: economics
  searchTerms: [strategic management, SWOT, five forces, PESTLE, value chain, core competence, Ansoff, disruptive innovation]
  books:
    - title: Good Strategy Bad Strategy
      author: Richard Rumelt
      note: Tells real strategy from slogans and goals.
    - title: Competitive Strategy
      author: Michael E. Porter
      note: The source of the five forces framework.
    - title: The Innovator's Dilemma
      author: Clayton M. Christensen
      note: Why well-run firms lose to newcomers.

- id: project-management
  title: Project management
  category: economics
  searchTerms: [Gantt chart, critical path, scrum, agile, project scope, deliverable, kanban, risk register, PMP, sprint backlog]
  books:
    - title: How Big Things Get Done
      author: Bent Flyvbjerg and Dan Gardner
      note: Why projects overrun and how a few succeed.
    - title: Making Things Happen
      author: Scott Berkun
      note: Down-to-earth advice on plans, decisions and people.
    - title: "Scrum: The Art of Doing Twice the Work in Half the Time"
      author: Jeff Sutherland
      note: The method explained by one of its creators.

- id: operations
  title: Operations and supply chains
  category: economics
  searchTerms: [operations management, supply chain, logistics, inventory, lean manufacturing, Six Sigma, procurement, bottleneck, kaizen]
  books:
    - title: The Goal
      author: Eliyahu M. Goldratt and Jeff Cox
      note: A novel that teaches you to manage bottlenecks.
    - title: The Toyota Way
      author: Jeffrey K. Liker
      note: The principles behind lean production.
    - title: The Box
      author: Marc Levinson
      note: How the shipping container changed world trade.

- id: human-resources
  title: Human resources
  category: economics
  searchTerms: [HR, recruitment, onboarding, performance appraisal, employee engagement, job description, staff turnover, employee relations]
  books:
    - title: Work Rules!
      author: Laszlo Bock
      note: Hiring and managing people with evidence.
    - title: Drive
      author: Daniel H. Pink
      note: Why autonomy, mastery and purpose motivate.

- id: sales
  title: Sales
  category: economics
  searchTerms: [salesperson, prospecting, cold call, sales funnel, sales pipeline, objection handling, CRM, upselling]
  books:
    - title: SPIN Selling
      author: Neil Rackham
      note: The questions that win large sales, based on field research.
    - title: To Sell Is Human
      author: Daniel H. Pink
      note: Selling as a skill that everyone uses.

- id: econometrics
  title: Econometrics
  category: economics
  searchTerms: [OLS, heteroskedasticity, instrumental variable, panel data, endogeneity, multicollinearity, least squares, autocorrelation, fixed effects]
  books:
    - title: Introductory Econometrics
      author: Jeffrey M. Wooldridge
      note: The standard undergraduate text.
    - title: Mastering 'Metrics
      author: Joshua D. Angrist and Jörn-Steffen Pischke
      note: Five tools for getting from data to causes.

- id: behavioural-economics
  title: Behavioural economics
  category: economics
  searchTerms: [nudge, prospect theory, loss aversion, bounded rationality, mental accounting, endowment effect, choice architecture]
  books:
    - title: Misbehaving
      author: Richard H. Thaler
      note: How the field began, told by one of its founders.
    - title: Nudge
      author: Richard H. Thaler and Cass R. Sunstein
      note: How the design of choices steers decisions.

- id: game-theory
  title: Game theory
  category: economics
  searchTerms: [Nash equilibrium, dominant strategy, payoff matrix, prisoner's dilemma, zero sum, mixed strategy, backward induction]
  books:
    - title: The Art of Strategy
      author: Avinash K. Dixit and Barry J. Nalebuff
      note: Strategic thinking through everyday examples.
    - title: The Evolution of Cooperation
      author: Robert Axelrod
      note: How cooperation can emerge among the self-interested.

- id: development-economics
  title: Development economics
  category: economics
  searchTerms: [poverty trap, microfinance, foreign aid, developing country, Human Development Index, Gini coefficient, extreme poverty]
  books:
    - title: Poor Economics
      author: Abhijit V. Banerjee and Esther Duflo
      note: What field experiments show about fighting poverty.
    - title: Development as Freedom
      author: Amartya Sen
      note: Measures progress by what people are able to do.
    - title: The Bottom Billion
      author: Paul Collier
      note: The traps that hold the poorest countries back.

- id: hospitality
  title: Hospitality and tourism
  category: economics
  searchTerms: [hospitality, tourism, hotel, front office, housekeeping, tourist, occupancy rate, customer service]
  books:
    - title: Setting the Table
      author: Danny Meyer
      note: A restaurateur's philosophy of looking after people.
    - title: Overbooked
      author: Elizabeth Becker
      note: How tourism became a giant global industry.
