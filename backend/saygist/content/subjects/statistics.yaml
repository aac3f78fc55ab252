id: statistics
title: Statistics and probability
searchPhrases: [stats, statistics for beginners, data analysis, data literacy, make sense of numbers in the news, probability theory, maths for data science, understand research results, chance and risk]
topics:
  - id: t141
    title: Mean, median and mode
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t145, t144, t142]
    guideQuestions:
      - What are all three trying to tell you?
      - How do you work out each one?
      - What happens to each when a billionaire walks into the room?
      - Which would you choose for pay, and which for favourite colours?
    keywords:
      - {term: average, weight: 2, aliases: [typical, central tendency]}
      - {term: add, weight: 2, aliases: [sum, total]}
      - {term: divide, weight: 2, aliases: [share equally, division]}
      - {term: middle, weight: 3, aliases: [halfway, midpoint, half above]}
      - {term: order, weight: 1, aliases: [sort, line up, smallest to largest, rank]}
      - {term: most common, weight: 3, aliases: [most often, most frequent, most popular, commonest, appears the most]}
      - {term: outlier, weight: 3, aliases: [extreme, skew, drag, distort, shoots up]}
      - {term: category, weight: 1, aliases: [categorical, aren't numbers, not numbers]}
    referenceSummary: >-
      The mean, median and mode are three kinds of average, each summing up data with one typical value. For the mean, you add everything and divide by how many values there are. For the median, you put them in order and take the middle one. The mode is simply the most common. With one, two, two, three and twelve, the mean is four, while the median and mode are both two. The difference matters because an outlier drags the mean. If a billionaire walks into a café, mean wealth soars, but the median barely moves. So the median suits lopsided things like incomes and house prices, the mean suits balanced data, and the mode suits a category such as favourite colour.
    rubric:
      keyPoints:
        - label: The mean is the total divided by the count
          wordings:
            - the mean is the sum of the values divided by their number
            - add them all up and divide by how many there are
            - it is what everyone would get if you shared equally
            - the usual average is the total over the count
            - you add them all up to get the mean which is the total divided by the count
          followUpQuestion: How do you calculate the mean?
        - label: The median is the middle value
          wordings:
            - the median is the central value of the ordered data
            - line them up and pick the middle one
            - half are above it and half below
            - sort from smallest to largest and go halfway
          followUpQuestion: How do you find the median?
        - label: The mode is the most common value
          wordings:
            - the mode is the value with the highest frequency
            - it is whichever comes up most often
            - the most popular answer like a favourite colour
            - the most common one
            - the mode is the most frequent number
          followUpQuestion: What is the mode?
        - label: Outliers pull the mean but not the median
          wordings:
            - the median is robust to outliers and skew
            - one billionaire drags the mean way up
            - for salaries or house prices the median is more typical
            - extreme values hardly move the middle
            - the mean gets dragged by outliers so the median is best for skewed incomes
          followUpQuestion: When does the mean mislead?
      misconceptions:
        - wordings:
            - half of people are always below the mean
            - the mean is always the middle value
            - the mean and median are always the same
          correction: Only the median splits the data in half, and in skewed data most values can lie below the mean.
        - wordings:
            - the mode is the biggest number
            - the median is the most common value
            - the mode is the middle one
            - the mode is the highest value
            - the median is the number that appears most often
          correction: The mode is the most frequent value, and the median is the middle one.
        - wordings:
            - the median is the total divided by the count
            - you add them all up to get the median
            - the mean is the most frequent number
            - for the median you add them up and divide
          correction: Adding and dividing gives the mean, while the median is the middle of the ordered values.
        - wordings:
            - outliers do not affect the mean
            - the median gets dragged by outliers
            - the mean is best for skewed incomes
            - extreme values barely change the mean
          correction: Outliers pull the mean and barely move the median.
    searchPhrases: [types of average, how to calculate an average, mean versus median, measures of central tendency, why averages mislead, descriptive statistics]
  - id: t142
    title: What probability is
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t147, t145, t285]
    guideQuestions:
      - What does it measure, and what do the two ends of its scale stand for?
      - How do you work it out for a fair die?
      - How do you find it for two heads in a row, and does a coin remember?
      - What happens over thousands of tosses?
    keywords:
      - {term: likely, weight: 3, aliases: [chance, likelihood, odds]}
      - {term: impossible, weight: 2, aliases: [zero, never happen]}
      - {term: certain, weight: 2, aliases: [definitely, guaranteed, hundred percent, certainty]}
      - {term: outcome, weight: 3, aliases: [possibility, result, sides, faces]}
      - {term: one in six, weight: 1, aliases: [sixth, one out of six, one over six]}
      - {term: independent, weight: 2, aliases: [no memory, gambler's fallacy, doesn't affect, independence]}
      - {term: multiply, weight: 2, aliases: [quarter, one in four, half times]}
      - {term: long run, weight: 2, aliases: [large numbers, even out, average, many times, settles]}
    referenceSummary: >-
      Probability measures how likely something is, on a scale from zero, meaning impossible, to one, meaning certain. When every outcome has an equal chance, you count the ones that you want and divide by the total, so rolling a four on a fair die is one in six. Events are independent if one doesn't affect the other, and then you multiply. Two heads in a row is a half times a half, or a quarter. A coin has no memory, so after five heads, tails is still only fifty-fifty. Probability can't tell you the next result, but in the long run the proportion of heads settles near a half. That is how casinos and insurers make steady profits from unpredictable events.
    rubric:
      keyPoints:
        - label: It measures likelihood from 0 to 1
          wordings:
            - probability quantifies likelihood between zero and one
            - zero is impossible and one is certain
            - it is a number for the chance something happens
            - it goes from no chance to a hundred percent
          followUpQuestion: What does a probability of 0 or 1 mean?
        - label: Count the favourable share of equal outcomes
          wordings:
            - divide favourable outcomes by all equally likely outcomes
            - a die has six sides so each is one in six
            - count the ways you win over the total possibilities
            - heads is one out of two
          followUpQuestion: How do you find the chance of rolling a four?
        - label: Independent events multiply and have no memory
          wordings:
            - probabilities of independent events multiply
            - two heads is a half times a half which is a quarter
            - the coin does not remember the last flip
            - each toss is still fifty fifty whatever came before
          followUpQuestion: Does one toss affect the next?
        - label: Proportions settle in the long run
          wordings:
            - by the law of large numbers frequencies converge to the probability
            - flip it thousands of times and you get close to half
            - you cannot predict one go but the pattern shows over many
            - that is why the casino wins in the long run
          followUpQuestion: What can probability predict?
      misconceptions:
        - wordings:
            - after lots of heads tails is due
            - a losing streak makes a win more likely
            - the coin has to balance out next time
            - after five heads the next one is probably tails
            - you are due for a win
            - after a run of heads tails becomes more likely
          correction: Independent events have no memory, so the chance is the same on every toss.
        - wordings:
            - anything with two outcomes is fifty fifty
            - it either happens or not so the odds are even
            - one in six guarantees a six in six rolls
            - two possible outcomes always means fifty fifty
          correction: Outcomes needn't be equally likely, and a probability guarantees nothing in a short run.
        - wordings:
            - you add the chances to get both events
            - two heads in a row is fifty percent
            - you add probabilities for independent events
          correction: To find the chance that two independent events both happen, you multiply.
        - wordings:
            - a probability can be greater than one
            - probabilities can be negative
            - a probability of zero means certain
          correction: Probability runs from zero, for impossible, to one, for certain.
    searchPhrases: [how do odds work, coin flips and dice, gambler's fallacy, calculating chances, law of large numbers, odds of winning the lottery]
  - id: t143
    title: Correlation and causation
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t042, t146, t254]
    guideQuestions:
      - What does each of the two words claim?
      - Why do ice cream sales and drownings peak in the same months?
      - In what other ways can a pattern mislead you?
      - How do researchers find out what is really responsible?
    keywords:
      - {term: together, weight: 3, aliases: [linked, associated, relationship, related, association]}
      - {term: produces, weight: 2, aliases: [leads to, makes the other, effect, brings about, directly]}
      - {term: confounder, weight: 3, aliases: [third factor, third variable, confounding, hidden factor, something else, third thing]}
      - {term: weather, weight: 1, aliases: [summer, hot, heat]}
      - {term: reverse, weight: 2, aliases: [backwards, other way round, other way around, direction]}
      - {term: coincidence, weight: 2, aliases: [chance, fluke, spurious, luck]}
      - {term: experiment, weight: 3, aliases: [trial, control group, randomised, randomly]}
    referenceSummary: >-
      Correlation means that two things tend to vary together. Causation means that one actually produces a change in the other, and the first doesn't prove the second. Ice cream sales and drownings rise together, but only because hot weather drives both. A hidden third factor like that is called a confounder. The cause may also run in reverse, as when more firefighters attend the worst fires, or the pattern may be pure coincidence, which is common if you search enough data. The best test is a randomised experiment, where chance decides who gets a treatment, so that the groups are otherwise alike. Where that is impossible, as with smoking, researchers combine many lines of evidence. A correlation is a clue, not a verdict.
    rubric:
      keyPoints:
        - label: Moving together isn't the same as causing
          wordings:
            - correlation is association whereas causation means one variable changes another
            - two things going up together does not prove one causes the other
            - being linked is different from making it happen
            - correlation does not imply causation
          followUpQuestion: How do the two ideas differ?
        - label: A third factor may drive both
          wordings:
            - a confounding variable influences both
            - hot weather boosts ice cream sales and swimming
            - something else is behind the two of them
            - there is a hidden third factor
          followUpQuestion: What links ice cream and drowning?
        - label: It may be backwards, or coincidence
          wordings:
            - reverse causation and chance also produce correlations
            - the cause could run the other way round
            - it might be a total fluke
            - search enough data and you find silly coincidences
          followUpQuestion: What else could explain a correlation?
        - label: Randomised experiments test for cause
          wordings:
            - randomised controlled trials isolate causal effects
            - split people at random and change just one thing
            - run an experiment with a control group
            - compare groups that are otherwise the same
          followUpQuestion: How can you show that one thing causes another?
      misconceptions:
        - wordings:
            - a strong correlation proves causation
            - with enough data a correlation becomes proof
            - if it happened afterwards it was caused by it
            - if they go together one must cause the other
            - a strong enough correlation proves one causes the other
          correction: Even a strong correlation in a huge data set can come from a confounder or reversed cause.
        - wordings:
            - correlations are meaningless
            - correlated things are never causally related
            - a correlation tells you nothing
          correction: A correlation is a useful clue and often does reflect a cause, but needs more evidence.
        - wordings:
            - ice cream really causes drowning
            - eating ice cream makes people drown
            - correlation and causation are the same thing
          correction: Two things can rise together because a third, such as hot weather, drives both.
        - wordings:
            - a negative correlation means no relationship
            - negative correlation means they are unrelated
            - correlation always means both go up
            - a negative correlation means there is no link
          correction: In a negative correlation, one thing tends to fall as the other rises.
    searchPhrases: [correlation does not imply causation, confounding variables, spurious correlations, cause and effect, how to read health studies, causal inference]
  - id: t144
    title: How polls and samples work
    category: other
    difficulty: 2
    prerequisiteIds: [t142]
    relatedIds: [t145, t146, t235]
    guideQuestions:
      - How can a few people stand for a whole country, and how should they be picked?
      - How many do you need, and how precise is the answer?
      - What goes wrong when some kinds of people are missed?
      - How do pollsters correct for that, and what else can sway answers?
    keywords:
      - {term: population, weight: 2, aliases: [everyone, everybody, whole group]}
      - {term: random, weight: 3, aliases: [randomly, equal chance]}
      - {term: representative, weight: 3, aliases: [represent, mirror, reflect, cross section]}
      - {term: thousand, weight: 1, aliases: [1000, sample size]}
      - {term: margin of error, weight: 3, aliases: [margin, plus or minus, confidence interval, give or take]}
      - {term: bias, weight: 3, aliases: [biased, skew, nonresponse, lopsided]}
      - {term: weighting, weight: 2, aliases: [weight, adjust]}
      - {term: wording, weight: 1, aliases: [leading question, phrase, loaded]}
    referenceSummary: >-
      A poll estimates what a whole population thinks by asking a small sample, much as a spoonful tells you about well-stirred soup. The stirring is random selection, which gives everyone a chance of being picked and tends to make the sample representative. About a thousand people gives a margin of error of roughly three points either way, however large the country, and halving that takes four times as many. The bigger danger is bias. If some kinds of people are missed or won't answer, size can't save you. One American poll in 1936 had over two million replies and still picked the wrong winner. Pollsters use weighting to match the real mix of ages and education, but question wording and late changes of mind can still mislead.
    rubric:
      keyPoints:
        - label: A random sample can represent everyone
          wordings:
            - random sampling yields a representative estimate of the population
            - you ask a small group that mirrors the whole country
            - it is like tasting a spoonful of stirred soup
            - everybody should have an equal chance of being picked
          followUpQuestion: Why can a small sample speak for millions?
        - label: Every poll has a margin of error
          wordings:
            - a sample of 1000 has a margin of error near three points
            - the answer is give or take a few percent
            - asking more people narrows the range
            - a small lead could just be noise
            - a bigger sample has a smaller margin of error
          followUpQuestion: How precise is a poll of a thousand people?
        - label: Bias matters more than size
          wordings:
            - selection and nonresponse bias are not cured by a larger sample
            - if you only ask one type of person it gets skewed
            - people who answer differ from those who do not
            - a huge lopsided survey still gets it wrong
          followUpQuestion: How can a huge poll be wrong?
        - label: Weighting helps, but wording can still mislead
          wordings:
            - responses are weighted to match population demographics
            - they count underrepresented groups a bit more
            - they adjust for age and education
            - leading questions can sway the answers
          followUpQuestion: What do pollsters do about an unbalanced sample?
      misconceptions:
        - wordings:
            - a thousand people cannot represent millions
            - you must ask a large percentage of the population
            - bigger countries need far bigger samples
            - you need to survey most of the population
          correction: Precision depends on the sample's size and quality, and hardly at all on the population's size.
        - wordings:
            - a bigger sample removes bias
            - a huge online poll must be accurate
            - the margin of error covers every kind of mistake
            - ask enough people and the bias goes away
            - a large enough sample is accurate however you pick it
          correction: Size and the margin of error concern random variation only, and don't deal with bias.
        - wordings:
            - random means asking whoever is nearby
            - asking your friends is a random sample
            - volunteers make a random sample
          correction: A random sample is drawn by chance from the whole population, with nobody selecting themselves.
        - wordings:
            - doubling the sample halves the margin of error
            - a bigger sample has a bigger margin of error
            - a poll gives the exact result
          correction: Every poll has a margin of error, and halving it takes four times as many people.
    searchPhrases: [opinion polls, why are election polls wrong, margin of error, how surveys work, sampling bias, sample size]
  - id: t145
    title: The normal distribution
    category: other
    difficulty: 2
    prerequisiteIds: [t141, t142]
    relatedIds: [t146, t144, t291]
    guideQuestions:
      - What does its graph look like, and where do most values lie?
      - Which two numbers describe it completely?
      - What share of values falls within one, two and three steps of the centre?
      - What follows it and why, and what doesn't?
    keywords:
      - {term: bell curve, weight: 3, aliases: [bell, Gaussian, hump]}
      - {term: symmetric, weight: 2, aliases: [symmetrical, both sides, either side, mirror]}
      - {term: mean, weight: 3, aliases: [average]}
      - {term: standard deviation, weight: 3, aliases: [spread, sigma, variance]}
      - {term: "68", weight: 2, aliases: [two thirds, "95", "99.7"]}
      - {term: tails, weight: 1, aliases: [extreme, rare, outlier]}
      - {term: height, weight: 2, aliases: [tall, IQ, test scores, measurement error]}
      - {term: central limit theorem, weight: 1, aliases: [many small, lots of small, add up, lots of little]}
    referenceSummary: >-
      The normal distribution is the familiar bell curve. It is symmetric, with most values near the middle and fewer and fewer out in the tails. Two numbers describe it. The mean sets the centre, and the standard deviation sets the spread. About 68 per cent of values lie within one standard deviation of the mean, 95 per cent within two, and 99.7 within three, so you can tell how unusual any value is. It tends to appear when many small, independent influences add up, a result called the central limit theorem. Height among adults of one sex, shaped by many genes and by diet, is a good example. But not everything is normal. Incomes are lopsided, and market crashes happen far more often than the curve would predict.
    rubric:
      keyPoints:
        - label: It is a symmetric bell around the mean
          wordings:
            - it is a symmetric bell shaped curve centred on the mean
            - most values bunch in the middle and extremes are rare
            - it is a hump that tails off equally on both sides
            - most people are near average
          followUpQuestion: What shape is it?
        - label: The mean and standard deviation define it
          wordings:
            - its parameters are the mean and the standard deviation
            - the average sets the centre and the spread sets the width
            - standard deviation tells you how wide it is
            - a small sigma makes it tall and narrow
            - the mean marks the peak and the standard deviation sets the width of the curve
          followUpQuestion: Which two numbers fix the curve?
        - label: About 68% lie within one deviation and 95% within two
          wordings:
            - 68 percent fall within one standard deviation and 95 within two
            - about two thirds are within one step of the average
            - nearly everything is within three
            - it follows the 68 95 99.7 rule
          followUpQuestion: How many values lie close to the mean?
        - label: It arises when many small effects add up
          wordings:
            - by the central limit theorem sums of independent effects approach normality
            - lots of little random factors add together
            - height comes from many genes so it fits
            - small pushes up and down mostly cancel out
          followUpQuestion: Why does it turn up so often?
      misconceptions:
        - wordings:
            - all data follows a bell curve
            - income is normally distributed
            - any big enough data set becomes normal
            - everything in nature is normally distributed
            - every data set forms a bell curve if it is big enough
          correction: Many things, such as income, stay skewed however much data you collect.
        - wordings:
            - 95 percent lie within one standard deviation
            - values beyond three deviations are impossible
            - a bigger standard deviation makes it narrower
            - one standard deviation covers ninety five percent
          correction: About 68% lie within one deviation, a larger one widens the curve, and the tails never quite end.
        - wordings:
            - the bell curve is skewed to one side
            - most values are out in the tails
            - every value is equally likely
          correction: The curve is symmetric, with most values near the middle.
        - wordings:
            - standard deviation is the average value
            - the mean sets the width of the curve
            - the standard deviation marks the peak
          correction: The mean sets the centre, and the standard deviation sets the width.
    searchPhrases: [bell curve, standard deviation, Gaussian distribution, central limit theorem, z-scores, 68 95 99.7 rule]
  - id: t146
    title: What a p-value means
    category: other
    difficulty: 3
    prerequisiteIds: [t142, t144]
    relatedIds: [t147, t042, t256]
    guideQuestions:
      - What do you assume at the start of a test?
      - Which question does the number then answer?
      - What is the usual cut-off, and what is a finding below it called?
      - What does it not tell you, and what goes wrong if you run many tests?
    keywords:
      - {term: null hypothesis, weight: 3, aliases: ["null", no effect, no difference, does nothing, nothing going on]}
      - {term: probability, weight: 2, aliases: [likely, how often, unlikely, odds]}
      - {term: extreme, weight: 2, aliases: [surprising, at least as, unusual, this big]}
      - {term: chance, weight: 2, aliases: [luck, random, fluke, coincidence]}
      - {term: "0.05", weight: 3, aliases: [five percent, five per cent, one in twenty, point oh five, point zero five]}
      - {term: significant, weight: 3, aliases: [significance, reject]}
      - {term: effect size, weight: 1, aliases: [how big, important, how large, importance]}
      - {term: false positive, weight: 1, aliases: [hacking, false alarm, cherry pick, replicate]}
    referenceSummary: >-
      A p-value measures how surprising your data would be if nothing were going on. You start by assuming the null hypothesis, for example that a drug has no effect. The p-value is then the probability of getting a result at least as extreme as yours through chance alone. Ten heads in a row would be very surprising from a fair coin, so you would doubt that it is fair. By convention, a value below 0.05 is called statistically significant. But it isn't the probability that the hypothesis is true, and it doesn't give the effect size, so a significant result may be trivial. Run twenty tests on useless drugs and you should expect one false positive, which is why findings need repeating.
    rubric:
      keyPoints:
        - label: Start by assuming there is no effect
          wordings:
            - the test assumes the null hypothesis
            - you begin by pretending the drug does nothing
            - suppose there is no real difference
            - imagine the coin is fair
          followUpQuestion: What is assumed before the p-value is calculated?
        - label: It is the chance of data this extreme under that assumption
          wordings:
            - it is the probability of data at least as extreme given the null
            - it asks how often luck alone would give a result this big
            - it shows how surprising your data would be if nothing was going on
            - a small value means chance would rarely do this
          followUpQuestion: What exactly is it the probability of?
        - label: Below 0.05 is conventionally called significant
          wordings:
            - below 0.05 the null is rejected and the result is statistically significant
            - the usual cut-off is five percent
            - under one in twenty counts as significant
            - that threshold is only a convention
            - a low p-value means it is significant and below 0.05 you reject the null
          followUpQuestion: When is a result called significant?
        - label: It doesn't show truth or importance
          wordings:
            - significance conveys neither effect size nor the probability of the hypothesis
            - a significant result can still be tiny and unimportant
            - run enough tests and you get false positives
            - it does not prove you are right so it needs repeating
          followUpQuestion: What can't a small p-value tell you?
      misconceptions:
        - wordings:
            - it is the probability that the null hypothesis is true
            - it means you are 95 percent sure the effect is real
            - it is the chance that your theory is wrong
            - it is the chance that your result is a fluke
            - it tells you how likely your hypothesis is
            - there is only a five percent chance the result is due to luck
            - it gives the probability that your hypothesis is correct
          correction: It is the probability of such data assuming the null, not the probability of any hypothesis.
        - wordings:
            - a smaller p-value means a bigger effect
            - significant means large and important
            - a tiny p-value shows the treatment works strongly
          correction: With enough data, even a trivial effect gives a tiny p-value.
        - wordings:
            - a high p-value proves there is no effect
            - not significant means the null is true
            - above the cut-off shows it definitely does nothing
          correction: A large p-value only means that the evidence is weak, perhaps because the study was small.
        - wordings:
            - a high p-value means it is significant
            - you want a big p-value
            - above 0.05 you reject the null
          correction: It is a small p-value, conventionally below 0.05, that counts as significant.
    searchPhrases: [statistical significance, hypothesis testing, null hypothesis, p-hacking, what does p less than 0.05 mean, replication crisis, A/B test results]
  - id: t147
    title: Bayes' theorem
    category: other
    difficulty: 3
    prerequisiteIds: [t142]
    relatedIds: [t146, t067, t324]
    guideQuestions:
      - What is the theorem for?
      - What do you start with, what do you weigh it against, and what do you end with?
      - Why might a worrying result from a good medical test probably be wrong?
      - What do people tend to forget in such cases?
    keywords:
      - {term: update, weight: 3, aliases: [revise, change your mind, adjust]}
      - {term: belief, weight: 2, aliases: [believe, hypothesis, how confident]}
      - {term: evidence, weight: 3, aliases: [new information, data, clue]}
      - {term: prior, weight: 3, aliases: [initial, beforehand, starting guess, starting point]}
      - {term: likelihood, weight: 2, aliases: [how likely, conditional]}
      - {term: posterior, weight: 1, aliases: [new probability, new estimate, final probability]}
      - {term: false positive, weight: 2, aliases: [false alarm, healthy people, wrongly flag]}
      - {term: base rate, weight: 2, aliases: [rare, how common, prevalence]}
    referenceSummary: >-
      Bayes' theorem is a rule for how to update a belief when new evidence arrives. You begin with a prior, how probable the idea was beforehand. Then you weigh the likelihood of the evidence if the idea is true against its likelihood if it is false. Combining them gives the posterior, your new probability. Suppose that one person in a thousand has a disease, and a test catches every case but gives a false positive for one per cent of healthy people. Test a thousand people and you get one true case and about ten false alarms, so a positive result means only about a one in eleven chance of being ill. People get this wrong because they forget the base rate. Evidence should shift what you knew, not replace it.
    rubric:
      keyPoints:
        - label: It updates a belief with evidence
          wordings:
            - the theorem updates the probability of a hypothesis given evidence
            - it tells you how much to change your mind
            - you revise your belief when new information comes in
            - each clue shifts how confident you are
            - the prior is your starting belief and the posterior is the updated probability
          followUpQuestion: What is Bayes' theorem used for?
        - label: You start from a prior
          wordings:
            - the prior is the probability before seeing the data
            - begin with how likely it was in the first place
            - you need the base rate
            - first ask how common the thing is
            - the prior is your starting belief before the evidence
          followUpQuestion: What do you need before looking at the evidence?
        - label: The likelihood turns it into a posterior
          wordings:
            - the posterior is proportional to the prior times the likelihood
            - ask how likely the evidence is if you are right versus wrong
            - multiply your starting guess by how well the clue fits
            - stronger evidence moves you further to a new estimate
            - the posterior is the updated probability after the evidence
          followUpQuestion: What decides how far your belief should move?
        - label: For rare things, most positives can be false
          wordings:
            - with low prevalence false positives outnumber true positives
            - if a disease is rare a positive test may still mean you are fine
            - there are so many healthy people that false alarms swamp real cases
            - only about one in eleven who test positive is actually ill
          followUpQuestion: Why can an accurate test be wrong about most positives?
      misconceptions:
        - wordings:
            - a 99 percent accurate test means a 99 percent chance you are ill
            - the test's accuracy is your chance of having the disease
            - how rare it is makes no difference
            - test positive and you almost certainly have the rare disease
          correction: Your chance also depends on how common the disease is.
        - wordings:
            - the probability of A given B equals B given A
            - you can just swap the conditional round
            - it is the same in both directions
          correction: The two usually differ, and the theorem is how you convert one into the other.
        - wordings:
            - the prior comes after the evidence
            - the posterior is your starting belief
            - the prior is the updated probability
          correction: The prior is your belief before the evidence, and the posterior is the updated one.
        - wordings:
            - new evidence replaces your old belief completely
            - you should ignore the base rate
            - Bayes gives you certainty
            - the prior stops mattering once you have evidence
          correction: Evidence is combined with the prior to give a new probability.
    searchPhrases: [Bayesian thinking, conditional probability, base rate fallacy, false positives in medical tests, updating beliefs, priors and posteriors]
