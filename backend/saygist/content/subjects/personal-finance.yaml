id: personal-finance
title: Personal finance
searchPhrases: [managing my money, financial literacy, money basics, get better with money, saving money, getting out of debt, household finances, financial planning, adulting with money, budgeting and saving]
topics:
  - id: t281
    title: How to make a budget
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t282, t283, t267, t064]
    guideQuestions:
      - Which two totals do you need first, and how do you find them?
      - How can you sort where the money goes, and what rule of thumb helps?
      - What should you set aside first, and what for?
      - How do you keep the plan working?
    keywords:
      - {term: income, weight: 3, aliases: [earn, take home pay, salary, coming in, comes in]}
      - {term: spending, weight: 3, aliases: [expense, outgoings, going out, goes out]}
      - {term: track, weight: 2, aliases: [statement, write down, spreadsheet, record]}
      - {term: essentials, weight: 3, aliases: [rent, bills, necessities, needs and wants, fixed costs]}
      - {term: wants, weight: 1, aliases: [fun, luxury, eating out, entertainment]}
      - {term: savings, weight: 3, aliases: [save, pay yourself first]}
      - {term: emergency fund, weight: 2, aliases: [emergency, rainy day, buffer, unexpected]}
      - {term: review, weight: 2, aliases: [adjust, check in, revisit, tweak]}
    referenceSummary: >-
      A budget is a plan for your money, made before you spend it. Start with your monthly income after tax. Then track your real spending from a few months of bank statements, because guesses are usually too low. Sort it into essentials, such as rent and food, and wants, such as takeaways, and include a monthly share of yearly costs like insurance. One rough guide is fifty percent for needs, thirty for wants and twenty for savings or paying off debt. Move the savings automatically on payday, and build an emergency fund first, so that a broken boiler doesn't become a loan. If more goes out than comes in, trim something. Finally, review the plan each month, and leave room for fun so that you stick with it.
    rubric:
      keyPoints:
        - label: Start from real income and spending
          wordings:
            - start with your income after tax and track your real spending
            - work out what comes in and what goes out each month
            - go through your bank statements to see where the money went
            - list your take home pay and all your expenses
          followUpQuestion: Which numbers do you start with?
        - label: Separate needs from wants and set limits
          wordings:
            - sort it into essentials such as rent and wants such as takeaways
            - use the fifty thirty twenty rule
            - cover the bills first and then decide how much is for fun
            - give each category a limit so you spend less than you earn
          followUpQuestion: How do you divide up your spending?
        - label: Save first and build an emergency fund
          wordings:
            - move savings automatically on payday and build an emergency fund
            - pay yourself first
            - put a few months of expenses aside for a rainy day
            - keep a buffer so surprises do not put you in debt
          followUpQuestion: What should your first savings be for?
        - label: Review it and keep it realistic
          wordings:
            - review the plan each month and leave room for fun
            - check how you did and adjust
            - keep it realistic so you stick to it
            - tweak the amounts when life changes
          followUpQuestion: What do you do at the end of the month?
      misconceptions:
        - wordings:
            - a budget means cutting out all fun
            - budgeting is never spending on anything you enjoy
            - the stricter the budget the better
            - you have to give up everything you enjoy
          correction: A budget that allows no enjoyment rarely lasts, so plan for some wants.
        - wordings:
            - base your budget on your salary before tax
            - start from your gross pay
            - use your full pre tax income
            - plan around your gross salary
          correction: Budget from take-home pay, since that is what you can actually spend.
        - wordings:
            - budgets are only for poor people
            - high earners do not need a budget
            - you only budget when you are broke
          correction: Spending can outrun any income, so a plan helps at every level.
        - wordings:
            - savings are whatever is left at the end of the month
            - fifty percent goes on wants
            - you set a budget once and never change it
          correction: Set savings aside first, give needs the largest share, and review the plan regularly.
    searchPhrases: [budgeting, 50 30 20 rule, how to stop overspending, how to save money each month, emergency fund, track my expenses, living paycheck to paycheck]

  - id: t282
    title: Compound interest
    category: economics
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t283, t287, t152, t292]
    guideQuestions:
      - How does it differ from the simple kind?
      - What happens to a sum left alone for decades?
      - Which factors matter most, and what shortcut estimates the effect?
      - When does it work against you?
    keywords:
      - {term: principal, weight: 2, aliases: [original, initial, starting amount, deposit]}
      - {term: reinvest, weight: 3, aliases: [added, on top, already earned, earn]}
      - {term: exponential, weight: 3, aliases: [snowball, faster and faster, accelerate, exponentially, grow]}
      - {term: time, weight: 3, aliases: [early, earlier, longer, years]}
      - {term: rate, weight: 2, aliases: [percent, percentage, return]}
      - {term: rule of 72, weight: 2, aliases: [double, "72"]}
      - {term: debt, weight: 2, aliases: [credit card, loan, owe, borrow]}
    referenceSummary: >-
      Compound interest means earning interest on your interest. Simple interest is paid only on the principal, the sum you started with. With compounding, you reinvest each payment, so the next one is calculated on a bigger balance. Put in a hundred pounds at ten percent, and you have a hundred and ten after one year, then a hundred and twenty-one after two. The growth is exponential, so after thirty years it is over seventeen hundred. What matters most is the rate and the time, which is why starting early is so powerful. The rule of 72 gives a shortcut. Divide 72 by the rate to estimate the years needed to double. The same force works against you with debt, because unpaid charges attract further charges.
    rubric:
      keyPoints:
        - label: You earn interest on earlier interest
          wordings:
            - you earn interest on your interest as well as on the principal
            - each payment gets added so the next is worked out on a bigger balance
            - a hundred becomes a hundred and ten and then a hundred and twenty one
            - your gains start making gains of their own
            - with simple interest you earn the same amount every year in a straight line
          followUpQuestion: What is the second year's interest calculated on?
        - label: Growth speeds up
          wordings:
            - the growth is exponential
            - it snowballs getting bigger and bigger
            - it starts slowly and then takes off
            - the pot grows faster every year
          followUpQuestion: What shape does the growth take?
        - label: Time and rate drive the result
          wordings:
            - the rate and the time matter most so starting early is powerful
            - the longer you leave it the more you get
            - divide 72 by the rate to find the years to double
            - saving in your twenties beats waiting until your forties
          followUpQuestion: Why does starting early matter?
        - label: It also makes debts grow
          wordings:
            - the same force works against you with debt
            - an unpaid credit card balance balloons
            - you end up owing interest on the interest
            - loans can spiral if you leave them
          followUpQuestion: What does compounding do to a debt?
      misconceptions:
        - wordings:
            - compounding earns the same amount every year
            - compound interest is paid only on the original sum
            - the balance grows in a straight line
            - it adds the same fixed amount each year
            - interest is only calculated on your initial deposit
          correction: That describes simple interest; with compounding, each year's gain is larger than the last.
        - wordings:
            - compounding only applies to savings
            - debts do not compound
            - it only works if you start with a lot of money
            - it works on savings and not on debt
          correction: Compounding works on any amount, and on debts as well as savings.
        - wordings:
            - at ten percent it takes ten years to double
            - you multiply the rate by 72
            - divide a hundred by the rate to get the doubling time
          correction: Divide 72 by the rate, so money at ten per cent doubles in about seven years.
        - wordings:
            - it makes no difference when you start
            - starting late works out just the same
            - a small rate is pointless however long you wait
            - it does not matter when you start saving
          correction: Time multiplies the effect, so an early start matters even at a modest rate.
    searchPhrases: [interest on interest, rule of 72, how savings grow, why start saving early, simple versus compound interest, power of compounding]

  - id: t283
    title: Credit cards and credit scores
    category: economics
    difficulty: 2
    prerequisiteIds: [t282]
    relatedIds: [t286, t281, t275]
    guideQuestions:
      - Whose money are you using when you tap the card?
      - How do you avoid being charged, and what is the trap on the monthly statement?
      - What does your score tell others, and what does it affect?
      - Which habits raise it or lower it?
    keywords:
      - {term: borrow, weight: 3, aliases: [loan, debt, bank's money]}
      - {term: interest, weight: 3, aliases: [APR, annual percentage rate]}
      - {term: in full, weight: 3, aliases: [full balance, pay it off, whole balance, pay off]}
      - {term: minimum payment, weight: 2, aliases: [minimum, smallest amount]}
      - {term: lender, weight: 2, aliases: [bank, mortgage]}
      - {term: on time, weight: 3, aliases: [late, missed payment, payment history, miss a payment]}
      - {term: limit, weight: 2, aliases: [utilisation, max out, maxed]}
    referenceSummary: >-
      A credit card lets you borrow from a bank up to a set limit. If you pay the statement in full each month, purchases normally cost nothing extra. If you don't, you are charged interest, often above twenty percent a year. The trap is the minimum payment, because it barely covers that interest, so a small debt can last for many years. How you handle borrowing goes into your credit report, which is summed up as a credit score. A lender uses it to judge how likely you are to repay, so a good score can mean a cheaper mortgage. You build one by paying on time, using only a small part of your limit, and avoiding lots of applications at once. Missed payments stay on record for years.
    rubric:
      keyPoints:
        - label: A card is a loan that is free if cleared monthly
          wordings:
            - you borrow from a bank and if you pay in full each month it costs nothing extra
            - you are spending the bank's money and paying it back later
            - clear the whole balance by the due date and there is no interest
            - it is a short term loan up to a limit
          followUpQuestion: How do you use a card without paying interest?
        - label: Minimum payments lead to expensive debt
          wordings:
            - the minimum payment barely covers the interest so debt can last for years
            - carry a balance and you get charged twenty percent or more
            - paying the smallest amount lets what you owe pile up
            - the APR is very high and it compounds
          followUpQuestion: What happens if you pay only the minimum?
        - label: A score tells lenders how risky you are
          wordings:
            - a lender uses your credit score to judge how likely you are to repay
            - it is a number showing how reliable a borrower you are
            - a good score gets you cheaper loans and mortgages
            - with a bad rating you can be turned down
          followUpQuestion: Who uses your score, and for what?
        - label: Paying on time and using little of your limit build it
          wordings:
            - you build it by paying on time and using a small part of your limit
            - late or missed payments damage it
            - do not max out your cards
            - keep utilisation low and avoid lots of applications
          followUpQuestion: How do you improve a score?
      misconceptions:
        - wordings:
            - you need to carry a balance to build credit
            - paying interest improves your score
            - leaving some debt unpaid helps your rating
            - keeping a balance on the card boosts your score
          correction: Paying in full builds your record just as well and costs no interest.
        - wordings:
            - checking your own score lowers it
            - looking at your credit report hurts your rating
            - you lose points each time you view it
            - checking your own score makes it drop
          correction: Checking your own score has no effect; only applications for credit leave a mark that counts.
        - wordings:
            - paying the minimum avoids interest
            - the minimum payment means no charges
            - there is no interest as long as you pay something
            - pay the minimum and you are not charged interest
          correction: The minimum avoids late fees, but interest is still charged on the rest.
        - wordings:
            - your income is part of your credit score
            - a higher salary raises your score
            - closing old cards always improves your score
          correction: A score reflects how you handle credit and not your income, and closing an old card can lower it.
    searchPhrases: [how to improve my credit score, what is APR, credit card debt, minimum payment trap, building credit, credit rating, how do credit cards work]

  - id: t284
    title: How income tax works
    category: economics
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t287, t300, t233]
    guideQuestions:
      - Who collects it, how, and what does it fund?
      - Which part of your pay is not charged at all?
      - How is the rest sliced up, and why do high earners hand over a bigger share?
      - What happens when a pay rise takes you over a line?
    keywords:
      - {term: government, weight: 2, aliases: [public services, school, hospital, HMRC, IRS]}
      - {term: employer, weight: 1, aliases: [payslip, withhold, PAYE, paycheck]}
      - {term: allowance, weight: 3, aliases: [deduction, tax free, exempt, untaxed]}
      - {term: bracket, weight: 3, aliases: [band, threshold, tier]}
      - {term: progressive, weight: 2, aliases: [more you earn, higher percentage, higher rate]}
      - {term: marginal, weight: 3, aliases: [only the extra, only the part, only the money, only on, above that]}
      - {term: average rate, weight: 1, aliases: [effective rate, overall rate, average]}
    referenceSummary: >-
      Income tax is a share of your earnings that the government collects to fund public services, and your employer usually takes it from each payslip. A first slice is normally free of tax, thanks to an allowance or deduction. The rest is divided into brackets with rising rates, which makes the system progressive. Each rate applies only to the money inside its bracket. Suppose the first ten thousand is free, the next forty thousand is taxed at twenty percent, and anything above at forty. On sixty thousand you pay eight thousand plus four thousand. So your marginal rate, on the next pound you earn, is forty percent, but your average rate is only twenty. That is why entering a higher bracket does not itself cut your take-home pay.
    rubric:
      keyPoints:
        - label: It takes a share of earnings to fund public services
          wordings:
            - the government collects a share of your earnings to fund public services
            - it pays for schools, roads and hospitals
            - your employer takes it out of your wages
            - part of each paycheck goes to the state
          followUpQuestion: How is it collected, and what for?
        - label: Some income is tax-free
          wordings:
            - a first slice is free of tax thanks to an allowance or deduction
            - you pay nothing on the first chunk you earn
            - deductions reduce your taxable income
            - there is a personal allowance before tax starts
          followUpQuestion: Is all of your income taxed?
        - label: Brackets have rising rates
          wordings:
            - income is divided into brackets with rising rates which makes it progressive
            - the more you earn the higher the percentage
            - there are bands like twenty and forty percent
            - your pay fills one bucket after another and each is charged more
          followUpQuestion: What makes a tax progressive?
        - label: A higher rate applies only to the income above the line
          wordings:
            - each rate applies only to the money inside its bracket
            - only the extra above the threshold is taxed more
            - your marginal rate is higher than your average rate
            - a raise into the next band still leaves you with more
          followUpQuestion: What happens to your tax when you cross into a new bracket?
      misconceptions:
        - wordings:
            - a higher bracket taxes all your income at the higher rate
            - a raise into the next bracket leaves you with less money
            - your whole salary is taxed at your top rate
            - crossing into a higher bracket means your entire income is taxed more
            - a pay rise into the next bracket makes you take home less
          correction: The higher rate applies only to the part of your income above the threshold.
        - wordings:
            - a tax refund is a free gift from the government
            - a big refund is bonus money
            - a deduction gives you the whole cost back
          correction: A refund usually returns tax that you overpaid, and a deduction saves only the tax on that amount.
        - wordings:
            - a deduction and a tax credit are the same
            - your marginal rate is what you pay on everything
            - everyone pays the same percentage
          correction: Your marginal rate applies only to the top slice, and a deduction reduces the income that is taxed while a credit reduces the tax itself.
        - wordings:
            - overtime is not worth it because tax takes it all
            - you should refuse a raise to save tax
            - extra earnings all go to the taxman
          correction: Income tax takes only a share of each extra pound, so you keep the rest.
    searchPhrases: [tax brackets explained, marginal tax rate, understanding my payslip, will a raise cost me money, progressive tax, personal allowance, how taxes work]

  - id: t285
    title: How insurance works
    category: economics
    difficulty: 2
    prerequisiteIds: [t142]
    relatedIds: [t291, t142, t286]
    guideQuestions:
      - What do you hand over, and what do you get in return?
      - How can the company afford to cover a disaster?
      - How does it decide what to charge you?
      - Why do you bear part of a loss yourself, and what is worth insuring?
    keywords:
      - {term: premium, weight: 3, aliases: [fee, regular payment, small amount, monthly payment, pay every month]}
      - {term: risk, weight: 3, aliases: [risky, riskier, chance]}
      - {term: pool, weight: 3, aliases: [pot, spread, many people, lots of people]}
      - {term: claim, weight: 3, aliases: [payout, pay out]}
      - {term: probability, weight: 2, aliases: [statistics, likely, actuary, predict, odds]}
      - {term: excess, weight: 2, aliases: [deductible, out of pocket]}
      - {term: policy, weight: 1, aliases: [contract, exclusion]}
    referenceSummary: >-
      Insurance swaps a small, certain cost for protection against a large, uncertain one. You pay a premium, and if something covered by your policy happens, you make a claim. It works because many people pool their risk. If one house in a thousand burns down each year, a small payment from every owner can rebuild it. The insurer uses statistics to estimate the probability of a loss, so riskier customers, such as young drivers, pay more. You usually cover the first part yourself, called the excess or deductible, which discourages carelessness and tiny claims. Because the company must also cover its costs and profit, the average customer pays in more than they get back. So insurance makes most sense for losses you could not afford.
    rubric:
      keyPoints:
        - label: You pay a premium to be covered for a big loss
          wordings:
            - you pay a premium and make a claim if something covered happens
            - a small regular fee protects you from a huge bill
            - if you crash or get ill the company pays out
            - you transfer the risk to the insurer
          followUpQuestion: What do you get for your premium?
        - label: Many people pool their risk
          wordings:
            - it works because many people pool their risk
            - everyone pays into a pot and only a few need it
            - the lucky majority cover the unlucky ones
            - the cost is spread across thousands of customers
          followUpQuestion: Where does the money for a payout come from?
        - label: Prices reflect the odds
          wordings:
            - the insurer uses statistics to estimate probability so riskier customers pay more
            - young drivers are charged more because they crash more
            - actuaries work out how likely you are to claim
            - they predict total losses and charge a bit above that
          followUpQuestion: Why do some people pay more?
        - label: You bear small losses and insure large ones
          wordings:
            - you cover the first part yourself called the excess or deductible
            - paying some out of pocket keeps you careful
            - it makes most sense for losses you could not afford
            - insure the catastrophes and skip the small stuff
          followUpQuestion: What is an excess for?
      misconceptions:
        - wordings:
            - your premiums are saved up in your own account
            - you get your premiums back if you never claim
            - insurance is a personal savings pot
            - the insurer keeps your payments in a pot just for you
          correction: Premiums go into a shared pool that pays other people's claims.
        - wordings:
            - insurance is wasted if you never claim
            - most people get back more than they pay in
            - you should expect to profit from insurance
          correction: Most people pay in more than they receive; what they buy is protection from ruin.
        - wordings:
            - a higher deductible raises your premium
            - a bigger excess makes the policy dearer
            - a low excess is the cheapest policy
            - the higher the deductible the more you pay each month
          correction: A higher excess lowers the premium because you carry more of the risk.
        - wordings:
            - insurance covers absolutely everything
            - a policy pays for any loss whatsoever
            - there are no exclusions once you are insured
          correction: A policy pays only for the risks that it lists, up to its limits.
    searchPhrases: [premiums and deductibles, what insurance do I need, how do insurers make money, car insurance explained, health insurance basics, risk pooling]

  - id: t286
    title: How mortgages work
    category: economics
    difficulty: 3
    prerequisiteIds: [t282]
    relatedIds: [t270, t277, t280]
    guideQuestions:
      - What is a mortgage, and what must you put in at the start?
      - What two parts make up each instalment, and how does the mix change?
      - Which two kinds of deal can you choose, and how does the length matter?
      - What do you build up, and what if you can't keep paying?
    keywords:
      - {term: loan, weight: 3, aliases: [borrow, lend, lender]}
      - {term: deposit, weight: 3, aliases: [down payment, upfront, up front]}
      - {term: interest, weight: 3, aliases: [APR, cost of borrowing]}
      - {term: principal, weight: 2, aliases: [capital, balance, principle, amount you owe]}
      - {term: fixed, weight: 2, aliases: [variable, tracker, adjustable]}
      - {term: term, weight: 1, aliases: [25 years, 30 years, decades]}
      - {term: equity, weight: 1, aliases: [share you own, stake]}
      - {term: repossess, weight: 2, aliases: [foreclose, foreclosure, collateral, take the house, lose your home]}
    referenceSummary: >-
      A mortgage is a loan for buying a home, secured on the home itself. You put down a deposit, often ten or twenty percent, and borrow the rest over a term of around twenty-five or thirty years. Each monthly payment covers interest and repays some of the principal. Early on, much of it goes on interest, because the debt is at its largest, and later most goes on the debt itself. A fixed rate keeps payments steady for an agreed period, while a variable one moves with the market. A longer term lowers the monthly bill but raises the total cost. As you repay, you build equity, the home's value minus what you owe. If you stop paying, the lender can repossess the property and sell it.
    rubric:
      keyPoints:
        - label: You pay a deposit and borrow the rest
          wordings:
            - it is a loan for buying a home where you put down a deposit and borrow the rest
            - the bank lends you most of the price of the house
            - you need a down payment of ten or twenty percent
            - you save some up front and pay back the remainder over decades
          followUpQuestion: How is the purchase paid for?
        - label: Payments shift from interest to principal
          wordings:
            - each monthly payment covers interest and repays some of the principal
            - at the start you are mostly paying interest
            - as the balance shrinks more goes towards the debt itself
            - amortisation gradually clears the capital
          followUpQuestion: Why does the debt fall slowly at first?
        - label: The rate and the term set the cost
          wordings:
            - a fixed rate keeps payments steady while a variable one moves with the market
            - you can lock in your rate or let it go up and down
            - a longer term lowers the monthly bill but raises the total cost
            - stretching it over more years means more interest overall
          followUpQuestion: How do fixed and variable deals differ?
        - label: You build equity, but the home is the security
          wordings:
            - you build equity but if you stop paying the lender can repossess the property
            - the house is collateral so the bank can take it
            - miss too many payments and you face foreclosure
            - over time you own a bigger share of your home
          followUpQuestion: What protects the lender?
      misconceptions:
        - wordings:
            - a longer mortgage is cheaper overall
            - lower monthly payments mean you pay less in total
            - stretching the term saves interest
            - a longer term costs less in total
          correction: A longer term lowers each payment but increases the total interest.
        - wordings:
            - early payments mostly pay off the principal
            - every payment reduces the debt by the same amount
            - halfway through the term you have repaid half
            - at the start most of each payment goes on the principal
          correction: Interest takes its largest share early on, so the debt falls slowly at first.
        - wordings:
            - if house prices fall you owe less
            - the loan shrinks when the home loses value
            - your debt follows the value of the house
          correction: The debt stays the same when prices fall, which can leave you in negative equity.
        - wordings:
            - the bank owns the house until you pay it off
            - a bigger deposit means a higher interest rate
            - a fixed rate moves with the central bank
          correction: You own the home with the loan secured on it, a bigger deposit usually lowers the rate, and a fixed rate stays put.
    searchPhrases: [buying my first home, fixed versus variable rate, home loans explained, down payment, amortisation, what is home equity, getting a mortgage]

  - id: t287
    title: Pensions and saving for retirement
    category: economics
    difficulty: 3
    prerequisiteIds: [t282]
    relatedIds: [t292, t291, t282]
    guideQuestions:
      - Where does your income come from once you stop working?
      - What are the two kinds of scheme you may get through a job, and who bears the risk?
      - What two boosts make these schemes better than an ordinary account?
      - What happens to the money meanwhile, and when should you begin?
    keywords:
      - {term: state, weight: 2, aliases: [government, social security]}
      - {term: employer, weight: 3, aliases: [workplace, match, company, boss]}
      - {term: defined benefit, weight: 1, aliases: [final salary, guaranteed income, promised income]}
      - {term: contribution, weight: 3, aliases: [contribute, pay in, pot, 401k]}
      - {term: tax, weight: 3, aliases: [tax relief, tax break]}
      - {term: invested, weight: 3, aliases: [investment, shares, stock, fund]}
      - {term: compound, weight: 2, aliases: [snowball, grow, growth]}
      - {term: early, weight: 2, aliases: [young, sooner, earlier, twenties]}
    referenceSummary: >-
      A pension turns part of today's pay into income for when you stop working. The state usually provides a basic amount, funded by current taxpayers, but most people need more. Workplace schemes come in two kinds. A defined benefit scheme promises an income based on your salary, so the employer bears the risk. In a defined contribution scheme, now more common, you build your own pot, and the risk is yours. Two boosts make it worthwhile. Your employer often matches what you pay in, and you get tax relief. The money is invested, typically in shares at first and safer assets later, and the returns compound for decades, so starting early matters enormously. At retirement you draw it down gradually or buy a guaranteed income.
    rubric:
      keyPoints:
        - label: The state provides only a base
          wordings:
            - the state provides a basic amount but most people need more
            - the government pension alone is rarely enough
            - social security is a floor that you top up yourself
            - retirement income comes from the state, your job and your own savings
          followUpQuestion: Why not rely on the state alone?
        - label: Schemes promise either a benefit or a pot
          wordings:
            - defined benefit promises an income while in defined contribution you build your own pot
            - old final salary schemes guaranteed what you would get
            - with a 401k the amount depends on how the investments do
            - these days the risk is on you instead of the company
          followUpQuestion: How do the two kinds of workplace pension differ?
        - label: Employer matching and tax relief boost it
          wordings:
            - your employer matches what you pay in and you get tax relief
            - the company adds free money on top
            - contributions come out before tax
            - you get a tax break and your boss chips in
          followUpQuestion: Why is a pension better than a plain savings account?
        - label: Invested money compounds, so start early
          wordings:
            - the money is invested and returns compound for decades so starting early matters
            - begin in your twenties and it has longer to grow
            - it goes into stocks and bonds and snowballs
            - the later you leave it the more you must put away
          followUpQuestion: Why does your starting age matter so much?
      misconceptions:
        - wordings:
            - the state keeps your contributions in a personal pot
            - the government saves your taxes for your own retirement
            - social security is your own account
            - your state pension is your own money saved up for you
          correction: Most state pensions are paid from the contributions of today's workers.
        - wordings:
            - you can wait until fifty and easily catch up
            - it makes no difference when you start
            - young people have no need to save for retirement
          correction: Starting late loses decades of compounding, so you must save far more for the same result.
        - wordings:
            - every pension guarantees a fixed income
            - a pension pot can never lose value
            - the money just sits in cash
            - a defined contribution plan guarantees your income
          correction: A defined contribution pot is invested, so its value can fall as well as rise.
        - wordings:
            - pensions are a scam
            - contributions are wasted
            - a pension is just another tax
          correction: Contributions build your retirement income, and opting out forfeits your employer's share.
    searchPhrases: [retirement planning, what is a 401k, workplace pension, how much do I need to retire, employer match, defined benefit versus defined contribution, state pension]
