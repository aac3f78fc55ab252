id: ethics
title: Ethics and the good life
searchPhrases: [moral philosophy, ethics, morality, right and wrong, how to live well, how to be a good person, ethical theories, practical philosophy, moral dilemmas, philosophy of life]
topics:
  - id: t246
    title: What ethics is
    category: philosophy
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t248, t249, t251, t250]
    guideQuestions:
      - What questions does this branch of philosophy ask?
      - How is it different from what is legal or customary?
      - What three things might you look at when judging an action?
      - How would those three views handle an everyday case, such as a lie?
    keywords:
      - {term: right and wrong, weight: 3, aliases: [right or wrong, right from wrong, good and evil, right thing]}
      - {term: moral, weight: 2, aliases: [morality, morally, immoral]}
      - {term: reason, weight: 1, aliases: [argument, justify]}
      - {term: law, weight: 2, aliases: [illegal, lawful]}
      - {term: consequence, weight: 3, aliases: [outcome, result, utilitarianism, consequentialism]}
      - {term: duty, weight: 3, aliases: [rule, principle, deontology, obligation]}
      - {term: character, weight: 3, aliases: [virtue, virtuous, kind of person]}
    referenceSummary: >-
      Ethics is the branch of philosophy that studies right and wrong and asks how we ought to live. It goes beyond gut feeling, because it demands reasons for our moral beliefs. It also differs from law and custom. Slavery was once legal and widely accepted, yet it was still wrong. There are three main approaches. One judges an action by its consequences, asking what does the most good. Another looks at duty, the rules we should keep whatever happens. A third looks at character, asking what a good person would do. Take lying to spare a friend's feelings. The first view might allow it, the second might forbid it, and the third seeks a reply both honest and kind. Ethics helps us think such choices through.
    rubric:
      keyPoints:
        - label: Ethics reasons about right and wrong
          wordings:
            - ethics studies right and wrong and asks how we ought to live
            - it is about working out what you should do and why
            - it is moral philosophy, giving reasons for what is good or bad
            - it asks how we should treat other people
          followUpQuestion: What does ethics try to work out?
        - label: It differs from law and custom
          wordings:
            - it differs from law and custom since slavery was legal yet wrong
            - something can be legal and still be immoral
            - just because everyone does it does not make it right
            - laws can be unjust so ethics lets us criticise them
          followUpQuestion: Can something be legal but unethical?
        - label: You can judge by consequences, duty or character
          wordings:
            - the three main approaches look at consequences, duty and character
            - you can ask about the results, the rules or what a good person would do
            - there is utilitarianism, deontology and virtue ethics
            - some care about outcomes while others stick to principles
          followUpQuestion: What are the three main approaches?
        - label: The approaches can disagree in real cases
          wordings:
            - one view might allow lying to a friend while another might forbid it
            - a white lie could have good results but break the rule of honesty
            - the theories give different answers to the same dilemma
            - it helps with hard choices when values clash
          followUpQuestion: How would each approach judge a white lie?
      misconceptions:
        - wordings:
            - if it is legal it is ethical
            - ethics just means obeying the law
            - anything the law allows is morally fine
            - right and wrong is just whatever the law says
            - whatever is legal is morally right
          correction: Laws can be unjust, and many wrongs, such as betraying a friend, are legal.
        - wordings:
            - every ethical theory is based on religion
            - ethics is the same as religion
            - atheists cannot have morals
            - you need religion to have morals
          correction: Religions contain ethical teachings, but the main ethical theories can be argued for without them.
        - wordings:
            - ethics is just following your gut
            - ethics is simply doing what feels good
            - ethics needs no reasons
          correction: Ethics tests gut feelings by asking for reasons.
        - wordings:
            - all ethical theories give the same answer
            - philosophers all agree on what is right
            - ethics is one fixed list of rules
          correction: The main approaches can disagree, and philosophers still debate them.
    searchPhrases: [what is morality, right and wrong, introduction to moral philosophy, ethics versus law, main ethical theories, how to make ethical decisions]

  - id: t247
    title: Stoicism
    category: philosophy
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t250, t034, t243, t260]
    guideQuestions:
      - Where did this school begin, and who are its famous teachers?
      - What basic distinction does it ask you to draw?
      - What really upsets us, on this view, and what state can we reach instead?
      - What does it count as the only true good?
    keywords:
      - {term: control, weight: 3, aliases: [up to us, up to you, in your power]}
      - {term: virtue, weight: 3, aliases: [character, virtuous, wisdom, courage]}
      - {term: judgement, weight: 2, aliases: [interpretation, opinion, reaction, react, respond]}
      - {term: emotion, weight: 2, aliases: [feeling, anger, passion, emotional]}
      - {term: accept, weight: 2, aliases: [acceptance, let go, stop worrying, not worry]}
      - {term: calm, weight: 2, aliases: [tranquillity, peace, serenity, resilience]}
      - {term: Marcus Aurelius, weight: 2, aliases: [Seneca, Epictetus, Zeno]}
      - {term: Athens, weight: 1, aliases: [Greek, Greece, Roman, Rome]}
    referenceSummary: >-
      Stoicism is a practical philosophy founded by Zeno in Athens around 300 BC, and later taught by Seneca, Epictetus and the emperor Marcus Aurelius. Its central move is to separate what you can control, your own choices, from what you cannot, such as luck and other people. You work on the first and accept the second. Stoics say that we are upset by our judgements about events, more than by events themselves. If your train is cancelled, the anger comes from deciding that this is terrible, so questioning that thought changes the emotion and brings calm. The only true good is virtue, meaning wisdom, courage, justice and moderation. Because nobody can take that from you, you can live well whatever happens.
    rubric:
      keyPoints:
        - label: It is an ancient Greek and Roman philosophy
          wordings:
            - it was founded by Zeno in Athens and taught by Seneca, Epictetus and Marcus Aurelius
            - it started in ancient Greece and became popular in Rome
            - a Roman emperor and a former slave were famous Stoics
            - it is a two thousand year old guide to living
          followUpQuestion: Who were the Stoics?
        - label: Focus on what you control and accept the rest
          wordings:
            - separate what you can control from what you cannot and accept the second
            - only worry about things that are up to you
            - you cannot choose what happens but you choose your response
            - let go of luck and other people's opinions and focus on your own actions
          followUpQuestion: What is up to you, and what isn't?
        - label: Our judgements cause our distress
          wordings:
            - we are upset by our judgements about events more than by events themselves
            - it is how you think about things that makes you angry
            - question your reaction with reason and you can stay calm
            - the story you tell yourself creates the feeling
          followUpQuestion: Where does distress come from, for a Stoic?
        - label: Virtue is the only true good
          wordings:
            - the only true good is virtue meaning wisdom, courage, justice and moderation
            - being a good person matters more than money or fame
            - your character is all you need to live well
            - wealth and health are indifferent compared with acting rightly
          followUpQuestion: What do you need for a good life, according to the Stoics?
      misconceptions:
        - wordings:
            - Stoicism means having no emotions
            - Stoics bottle up their feelings
            - you should suppress everything you feel
            - you are supposed to feel nothing
            - it is about hiding your emotions
            - the goal is to get rid of all emotion
            - it is about having no emotions at all
          correction: Stoics examine the judgements behind destructive emotions, and they value joy and affection.
        - wordings:
            - Stoics just give up and do nothing
            - it means being passive about injustice
            - a Stoic does not care about anything
            - you just passively accept everything and never act
            - you just accept everything and never try
          correction: Stoics must act justly and do their best; what they accept is the outcome.
        - wordings:
            - Marcus Aurelius founded Stoicism
            - Stoicism started in Rome
            - Seneca invented Stoicism
          correction: Zeno founded it in Athens, centuries before the Roman Stoics.
        - wordings:
            - Stoics say pleasure is the highest good
            - Stoics believe you can control everything
            - Stoics think wealth brings happiness
          correction: Stoics hold that only your own choices are up to you and that virtue is the only good.
    searchPhrases: [Marcus Aurelius Meditations, how to be a stoic, dichotomy of control, Seneca and Epictetus, philosophy for staying calm, stoic philosophy, dealing with setbacks]

  - id: t248
    title: The trolley problem
    category: philosophy
    difficulty: 2
    prerequisiteIds: [t246]
    relatedIds: [t249, t251, t327]
    guideQuestions:
      - What is the situation, and what choice do you face?
      - How does the famous second version differ, and how do answers shift?
      - Which two ways of judging actions does this set against each other?
      - Where does the puzzle come up in real life?
    keywords:
      - {term: lever, weight: 3, aliases: [switch, divert, redirect]}
      - {term: five, weight: 2, aliases: [five people, five workers]}
      - {term: kill, weight: 2, aliases: [die, sacrifice, death]}
      - {term: push, weight: 3, aliases: [bridge, footbridge, shove]}
      - {term: utilitarian, weight: 3, aliases: [utilitarianism, consequence, outcome, greater good, most lives]}
      - {term: duty, weight: 2, aliases: [deontology, deontological, Kant, as a means, rule]}
      - {term: intuition, weight: 1, aliases: [gut, instinct, feels wrong]}
      - {term: self-driving, weight: 1, aliases: [driverless, autonomous, triage]}
    referenceSummary: >-
      The trolley problem is a thought experiment introduced by Philippa Foot and developed by Judith Thomson. A runaway tram is about to kill five people, and you can pull a lever to send it onto a track where it will kill one. Most people say they would. Now suppose you can stop it only if you push a large stranger off a bridge. The numbers are the same, yet most people refuse. Why? A utilitarian counts outcomes, so both cases look alike. An ethics of duty says that using a person as a tool is worse than causing harm as a side effect. The puzzle shows that our moral intuitions follow more than one principle. Similar choices arise when doctors ration treatment and when engineers program self-driving cars.
    rubric:
      keyPoints:
        - label: You can divert a trolley to kill one instead of five
          wordings:
            - a runaway tram will kill five people unless you pull a lever so it kills one
            - you can switch the train to another track where there is just one person
            - do nothing and five die or act and one dies
            - most would divert it and sacrifice one worker to save five
          followUpQuestion: What is the basic choice?
        - label: Most people refuse to push someone, though the numbers match
          wordings:
            - most people refuse to push a stranger off a bridge though the numbers are the same
            - shoving a big man in front of it feels like murder
            - in the footbridge version people change their answer
            - using your own hands seems much worse than flipping a switch
          followUpQuestion: What changes in the bridge version?
        - label: It sets outcomes against duties
          wordings:
            - a utilitarian counts outcomes while an ethics of duty forbids using a person as a tool
            - one view says save the most lives and the other says killing is just wrong
            - it shows a clash between consequences and moral rules
            - there is a difference between killing someone and letting them die
            - a utilitarian would pull the lever and push the man to save five but Kant would refuse
          followUpQuestion: Which two moral views collide here?
        - label: It bears on real decisions
          wordings:
            - similar choices arise when doctors ration treatment and engineers program self driving cars
            - a driverless car might have to choose who to hit
            - hospitals face it in triage
            - it comes up in war when civilians could be harmed
          followUpQuestion: Where do such choices really arise?
      misconceptions:
        - wordings:
            - the trolley problem has one correct answer
            - it proves utilitarianism is right
            - all philosophers agree on the solution
            - philosophers agree the right answer is to pull the lever
            - it proves you should always save the most people
          correction: It is a tool for testing principles, and philosophers still disagree about what it shows.
        - wordings:
            - most people would happily push the man
            - people answer both versions the same way
            - nearly everyone refuses to pull the lever
            - most people say they would shove him off
            - most people are equally willing to push the man
          correction: In surveys most people would pull the lever, and far fewer would push the man.
        - wordings:
            - a utilitarian would refuse to pull the lever
            - utilitarians would let the five die
            - Kant would push the man to save five
          correction: A utilitarian would save the five, while an ethics of duty forbids using someone as a tool.
        - wordings:
            - the trolley problem really happened
            - it is based on a real accident
            - it was a real court case
          correction: It is an imaginary case that Philippa Foot published in 1967.
    searchPhrases: [would you pull the lever, kill one to save five, moral dilemmas, runaway train thought experiment, self-driving car ethics, footbridge dilemma]

  - id: t249
    title: Utilitarianism
    category: philosophy
    difficulty: 2
    prerequisiteIds: [t246]
    relatedIds: [t251, t248, t252, t250]
    guideQuestions:
      - What makes an action right on this view, and what should be as large as possible?
      - Which thinkers developed it?
      - Whose interests count, and by how much?
      - What are the strongest objections?
    keywords:
      - {term: consequence, weight: 3, aliases: [outcome, result, consequentialism, effect]}
      - {term: happiness, weight: 3, aliases: [happy, wellbeing, well being, pleasure]}
      - {term: greatest number, weight: 3, aliases: [greatest good, most people, maximise, greater good, overall]}
      - {term: suffering, weight: 2, aliases: [pain, harm, misery]}
      - {term: Bentham, weight: 2, aliases: [Mill, Singer]}
      - {term: equally, weight: 2, aliases: [equal, impartial, counts the same]}
      - {term: innocent, weight: 2, aliases: [sacrifice, minority, individual rights, unjust]}
      - {term: measure, weight: 1, aliases: [calculate, predict, add up]}
    referenceSummary: >-
      Utilitarianism says that the right action is the one with the best consequences. Jeremy Bentham and John Stuart Mill argued that what ultimately matters is happiness and the absence of suffering, so we should seek the greatest happiness of the greatest number. Everyone counts equally, whether family or stranger, and even animals count because they can suffer. For example, if your money would buy you a small treat or protect a child from malaria, you should give it away. That logic inspired reforms in prisons and public health. But critics say it could justify sacrificing an innocent person, such as killing one patient to save five with their organs. Happiness is also hard to measure, and the theory can demand almost everything of us.
    rubric:
      keyPoints:
        - label: The right act produces the most happiness
          wordings:
            - the right action has the best consequences, the greatest happiness of the greatest number
            - do whatever brings the most good overall
            - you add up the pleasure and subtract the pain
            - only results matter so maximise wellbeing and reduce suffering
          followUpQuestion: How does a utilitarian decide what to do?
        - label: Bentham and Mill developed it
          wordings:
            - Jeremy Bentham and John Stuart Mill argued for it
            - Bentham came up with a way to calculate pleasure
            - Mill added that some pleasures are higher than others
            - it comes from English reformers and today Peter Singer defends it
          followUpQuestion: Who are its best known thinkers?
        - label: Everyone counts equally
          wordings:
            - everyone counts equally whether family or stranger
            - your own happiness is no more important than anybody else's
            - you have to be impartial
            - even animals matter because they can suffer
          followUpQuestion: Whose happiness goes into the sum?
        - label: It may sacrifice individuals and is hard to apply
          wordings:
            - critics say it could justify sacrificing an innocent person
            - a doctor could kill one patient to save five with the organs
            - it can trample the rights of a minority
            - you cannot really measure happiness or predict the results
            - utilitarians put results above individual rights
          followUpQuestion: What is the main worry about it?
      misconceptions:
        - wordings:
            - utilitarianism means doing whatever makes you happiest
            - it is about maximising your own pleasure
            - it is a selfish theory about personal benefit
            - you do whatever is best for yourself
            - do whatever gives you personally the most pleasure
          correction: It counts everyone's happiness equally, so it often demands self-sacrifice.
        - wordings:
            - it just means the majority vote wins
            - whatever most people want is right
            - you only count heads
          correction: It weighs how much each person gains or loses, so great harm to a few can outweigh small gains to many.
        - wordings:
            - utilitarians judge actions by intentions
            - Kant founded utilitarianism
            - it says follow your duty whatever the outcome
            - utilitarians only care about your motives
            - what counts is your intention
          correction: Intention and duty are central for Kant; utilitarians judge actions by their consequences.
        - wordings:
            - utilitarians say rules can never be broken
            - utilitarianism has absolute rules
            - utilitarians put individual rights above results
          correction: For utilitarians, rules and rights matter only because of the good that they do.
    searchPhrases: [greatest good for the greatest number, Bentham and Mill, consequentialism, do the ends justify the means, Peter Singer, effective altruism]

  - id: t250
    title: Aristotle's virtue ethics
    category: philosophy
    difficulty: 2
    prerequisiteIds: [t246]
    relatedIds: [t251, t247, t064, t244]
    guideQuestions:
      - What does this approach focus on instead of rules or results?
      - What is the ultimate aim of a human life?
      - Where does each good trait lie, and what is an example?
      - How do we acquire these traits, and how do we know what a situation calls for?
    keywords:
      - {term: character, weight: 3, aliases: [kind of person, good person, who you are]}
      - {term: flourishing, weight: 3, aliases: [eudaimonia, happiness, living well, thrive, fulfilment]}
      - {term: golden mean, weight: 3, aliases: [middle, balance, moderation, midpoint]}
      - {term: extreme, weight: 2, aliases: [excess, deficiency, too much, vice]}
      - {term: courage, weight: 2, aliases: [brave, bravery, cowardice, generosity]}
      - {term: habit, weight: 3, aliases: [practice, practise, repetition, habituation]}
      - {term: practical wisdom, weight: 2, aliases: [phronesis, judgement, wisdom, experience]}
    referenceSummary: >-
      Aristotle's virtue ethics asks what kind of person you should be, so it focuses on character more than on rules or results. He thought the aim of life is eudaimonia, or flourishing, which means living and reasoning well over a whole lifetime. Virtues are the traits that make this possible. Each one is a golden mean between two extremes. Courage, for example, lies between cowardice and recklessness. Nobody is born virtuous. We build virtue through habit, becoming brave by doing brave things, just as musicians learn by playing. And because the right response depends on the situation, we need practical wisdom, the judgement that comes from experience and good role models. Eventually a virtuous person does the right thing and enjoys doing it.
    rubric:
      keyPoints:
        - label: It focuses on character
          wordings:
            - it focuses on character more than on rules or results
            - the question is what kind of person you should be
            - it is about becoming a good human being
            - who you are matters more than following a checklist
          followUpQuestion: What question does virtue ethics start from?
        - label: The aim of life is flourishing
          wordings:
            - the aim of life is eudaimonia or flourishing
            - the goal is deep happiness from living well
            - we thrive when we fulfil our potential as rational beings
            - everything we do aims at a full and worthwhile life
          followUpQuestion: What is eudaimonia?
        - label: Each virtue lies between two extremes
          wordings:
            - each virtue is a golden mean between two extremes
            - courage lies between cowardice and recklessness
            - you find the balance between too much and too little
            - being generous is in the middle of stingy and wasteful
          followUpQuestion: What is the golden mean?
        - label: Virtue is built by habit
          wordings:
            - we build virtue through habit
            - you become brave by doing brave things
            - it takes practice like learning an instrument
            - repeat good actions and copy role models until it is second nature
          followUpQuestion: How does someone become virtuous?
        - label: Practical wisdom judges each case
          wordings:
            - we need practical wisdom because the right response depends on the situation
            - experience teaches you what each moment calls for
            - there is no formula so you use good judgement
            - phronesis tells you how much is right and when
          followUpQuestion: How do you find the mean in a real situation?
      misconceptions:
        - wordings:
            - the mean is always exactly halfway
            - the golden mean means being average
            - you should do everything a moderate amount even lying
            - the mean is the exact midpoint and the same for everyone
          correction: The mean is what fits the situation, and some acts, such as murder, have no right amount.
        - wordings:
            - people are simply born virtuous
            - virtue is inborn and cannot be learned
            - one good deed makes you virtuous
            - you either have virtue from birth or you don't
            - virtue is something you are born with
          correction: Virtue is a settled trait acquired through long practice.
        - wordings:
            - eudaimonia just means pleasure
            - happiness for Aristotle is a good mood
            - the goal is having as much fun as possible
            - eudaimonia is just feeling good
          correction: Eudaimonia is a whole life of excellent activity, of which pleasure is only a part.
        - wordings:
            - virtue ethics is about following strict rules
            - Aristotle gives a checklist of duties
            - Aristotle judges actions only by consequences
          correction: Aristotle focuses on character and practical wisdom.
    searchPhrases: [Aristotle, golden mean, eudaimonia, Nicomachean Ethics, how to build good character, what is a virtue, human flourishing]

  - id: t251
    title: Kant's ethics of duty
    category: philosophy
    difficulty: 3
    prerequisiteIds: [t246]
    relatedIds: [t252, t249, t248, t200]
    guideQuestions:
      - What gives an action moral worth, and what is beside the point?
      - What is his supreme principle called, and what test does it set?
      - How must we always treat other people, and why?
      - Which famous case makes the theory look too strict?
    keywords:
      - {term: categorical imperative, weight: 3, aliases: [categorical, imperative, moral law]}
      - {term: universal, weight: 3, aliases: [universalise, everyone did, everybody did, everyone could, everyone followed]}
      - {term: intention, weight: 2, aliases: [motive, good will, goodwill, motivation]}
      - {term: consequence, weight: 2, aliases: [outcome, result]}
      - {term: merely as a means, weight: 3, aliases: [as a means, ends in themselves, as an end, tool, use people]}
      - {term: dignity, weight: 1, aliases: [respect, autonomy]}
      - {term: rational, weight: 1, aliases: [reason, rationality]}
      - {term: lie, weight: 2, aliases: [lying, false promise, truth]}
    referenceSummary: >-
      Immanuel Kant argued that an action has moral worth because of its intention, whatever its consequences. A good person does what is right because it is right. His supreme principle is the categorical imperative, a command that binds every rational being. One version says to act only on a rule that you could will to be a universal law. A false promise fails, because if everyone made them, promises would mean nothing. A second version says to treat people as ends in themselves and never merely as a means, since anyone who can choose has dignity. That idea underpins modern human rights. Critics find the theory too rigid, because Kant said you must not lie even to a murderer asking where your friend is hiding.
    rubric:
      keyPoints:
        - label: Moral worth lies in the motive
          wordings:
            - an action has moral worth because of its intention whatever its consequences
            - you do the right thing because it is right
            - what counts is a good will acting from duty
            - why you did it matters more than how it turns out
          followUpQuestion: What makes an action morally good for Kant?
        - label: Act only on rules that could be universal
          wordings:
            - the categorical imperative says act only on a rule you could will to be a universal law
            - ask what would happen if everyone did the same
            - if everybody broke promises then promising would make no sense
            - you cannot make an exception for yourself
          followUpQuestion: How do you test a rule of action?
        - label: Never treat people merely as means
          wordings:
            - treat people as ends in themselves and never merely as a means
            - do not just use someone as a tool
            - every rational person has dignity and deserves respect
            - tricking or exploiting others ignores their ability to choose
          followUpQuestion: What do we owe to every person?
        - label: Critics find it too rigid
          wordings:
            - it seems too rigid because you must not lie even to a murderer
            - you would have to tell a killer at the door the truth
            - the rules allow no exceptions even when the result is a disaster
            - it gives little help when two duties conflict
          followUpQuestion: What is the case of the murderer at the door?
      misconceptions:
        - wordings:
            - Kant judges actions by their results
            - for Kant the ends justify the means
            - Kant says maximise happiness
            - Kant was a utilitarian
            - for Kant only the outcome matters
            - an action is right if it has good consequences
          correction: That is closer to utilitarianism; Kant judges the principle on which you act.
        - wordings:
            - the categorical imperative is just the golden rule
            - it only means treat others how you like to be treated
            - it depends on your personal preferences
            - it is the same as the golden rule
          correction: The golden rule depends on what you happen to want, while Kant asks what any rational being could will.
        - wordings:
            - duty means obeying authority
            - Kant says just follow orders
            - your duty is whatever the government commands
            - duty means obeying whoever is in charge
          correction: For Kant, moral duty comes from your own reason.
        - wordings:
            - Kant allows white lies
            - Kant says lying is fine if it helps someone
            - Kant would lie to the murderer
            - a lie is allowed when it leads to a good outcome
          correction: Kant held that lying is wrong even when it would do good.
    searchPhrases: [categorical imperative, deontology, Immanuel Kant, is lying always wrong, means and ends, Kantian ethics, rule based morality]

  - id: t252
    title: Justice and the veil of ignorance
    category: philosophy
    difficulty: 3
    prerequisiteIds: [t246]
    relatedIds: [t233, t271, t249, t232]
    guideQuestions:
      - Who proposed this thought experiment, and what task does it set you?
      - What is hidden from you, and why does that help?
      - Which two principles did he think you would choose?
      - What do his critics say?
    keywords:
      - {term: Rawls, weight: 2, aliases: [John Rawls, Rawl, Rolls]}
      - {term: society, weight: 2, aliases: [social contract, original position]}
      - {term: rich or poor, weight: 3, aliases: [rich, class, race, gender, talent]}
      - {term: fair, weight: 3, aliases: [fairness, impartial, unbiased, bias, self interest]}
      - {term: liberty, weight: 2, aliases: [freedom, basic rights, equal rights]}
      - {term: inequality, weight: 2, aliases: [unequal, difference principle, earn more]}
      - {term: worst off, weight: 3, aliases: [least advantaged, poorest, the bottom, least well off, disadvantaged]}
      - {term: Nozick, weight: 1, aliases: [libertarian, gamble, redistribution]}
    referenceSummary: >-
      The veil of ignorance is a thought experiment from John Rawls. Imagine designing the rules of a society without knowing who you will be in it, rich or poor, healthy or sick, of any race or sex. Because you cannot tilt things in your own favour, you will choose rules that are fair, like someone who cuts a cake without knowing which slice they will get. Rawls thought you would pick two principles. First, everyone gets equal basic liberties. Second, inequality is allowed only if opportunities are open to all and it benefits the worst off, as higher pay for doctors might. Critics reply that some people would gamble on a less equal world, and Robert Nozick argued that we are entitled to keep what we justly earn.
    rubric:
      keyPoints:
        - label: Design a society without knowing your place in it
          wordings:
            - Rawls asks you to design the rules of a society without knowing who you will be
            - you have no idea whether you will be born rich or poor
            - your race, gender and talents are hidden from you
            - in the original position you could end up as anyone
          followUpQuestion: What don't you know behind the veil?
        - label: Not knowing makes you impartial
          wordings:
            - because you cannot tilt things in your own favour you choose fair rules
            - it removes bias and self interest
            - it is like cutting a cake when you get the last slice
            - you would protect everybody in case you land at the bottom
          followUpQuestion: Why does ignorance produce fairness?
        - label: You would choose equal basic liberties
          wordings:
            - everyone gets equal basic liberties
            - all people have the same rights and freedoms
            - free speech and the vote come first for everybody
            - the first principle is liberty for all
          followUpQuestion: What is Rawls's first principle?
        - label: Inequality must benefit the worst off
          wordings:
            - inequality is allowed only if opportunities are open and it benefits the worst off
            - some can earn more as long as that helps the poorest
            - the difference principle favours the least advantaged
            - you make life at the bottom as good as possible
          followUpQuestion: When is inequality just, for Rawls?
        - label: Critics question the caution and the redistribution
          wordings:
            - Nozick argued that we are entitled to keep what we justly earn
            - some people would gamble on ending up rich
            - libertarians object to redistributing wealth
            - critics say nobody can really forget their identity
          followUpQuestion: What is one objection to Rawls?
      misconceptions:
        - wordings:
            - Rawls wants everyone to have exactly the same income
            - he bans all inequality
            - the veil leads to total equality of wealth
            - Rawls says everybody must be paid the same
            - Rawls concludes that wealth must be shared exactly equally
            - no inequality is allowed at all
          correction: Rawls permits inequalities that improve the position of the least advantaged.
        - wordings:
            - the veil means people are too ignorant to govern
            - it is about ignoring injustice
            - it means the rich are blind to poverty
          correction: The veil is an imaginary device that hides your own identity so that you judge impartially.
        - wordings:
            - behind the veil you know your own position
            - you choose rules knowing how rich you are
            - you get to pick your place in society
          correction: Behind the veil you know nothing of your own class, talents, race or sex.
        - wordings:
            - Rawls was a utilitarian
            - Rawls says maximise average happiness
            - Rawls would sacrifice the poor for the majority
          correction: Rawls rejected utilitarianism and gave priority to liberty and the worst off.
    searchPhrases: [John Rawls, A Theory of Justice, what is a fair society, original position, social justice philosophy, political philosophy, is inequality fair]
