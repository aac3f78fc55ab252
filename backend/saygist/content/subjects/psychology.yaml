id: psychology
title: Psychology and habits
searchPhrases: [psychology, human behaviour, why people do what they do, self improvement, behavioural science, how the mind works, intro to psychology, productivity and motivation, personal development]
topics:
  - id: t064
    title: How habits form
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t065, t068, t028]
    guideQuestions:
      - What makes a habit different from a decision?
      - Which three steps does one run through?
      - What makes it stick, in which organ, and how long does that take?
      - How can you use this to start one or break one?
    keywords:
      - {term: automatic, weight: 3, aliases: [autopilot, without thinking, automatically, second nature]}
      - {term: cue, weight: 3, aliases: [trigger, queue, prompt]}
      - {term: routine, weight: 2, aliases: [behaviour, action]}
      - {term: reward, weight: 3, aliases: [payoff, dopamine, feels good, pleasure]}
      - {term: repetition, weight: 3, aliases: [repeat, over and over, again and again, consistent]}
      - {term: brain, weight: 2, aliases: [basal ganglia, neural, pathway]}
      - {term: environment, weight: 2, aliases: [surroundings, context, friction, make it easy, out of sight]}
    referenceSummary: >-
      A habit is a behaviour that has become automatic, so you do it without deciding. It follows a loop. A cue, such as a time, place or feeling, sets off a routine, which brings a reward. You feel bored, for example, pick up your phone and get a little hit of novelty. With repetition in the same setting, the brain links the cue directly to the action, which saves effort. That takes about two months on average, though it varies enormously. Because habits run on cues, changing your environment works better than willpower. To build one, start small and attach it to something you already do. To break one, remove the cue or swap in a different routine that gives a similar reward.
    rubric:
      keyPoints:
        - label: A habit is behaviour on autopilot
          wordings:
            - a habit is an automatic response to a context
            - you do it without thinking
            - the brain goes on autopilot to save effort
            - it becomes second nature
          followUpQuestion: How does a habit differ from a choice?
        - label: A cue triggers a routine that brings a reward
          wordings:
            - the habit loop consists of cue routine and reward
            - something triggers you and you do it and it feels good
            - you get bored and grab your phone for a little hit
            - the payoff teaches your brain to do it again
          followUpQuestion: What are the steps of the loop?
        - label: Repetition makes it stick
          wordings:
            - repetition in a stable context strengthens the association
            - doing it over and over wires it in
            - it takes around two months on average
            - every time you repeat it the pathway gets stronger
          followUpQuestion: How long does it take, and what is changing?
        - label: Change the cues to change the habit
          wordings:
            - altering the environment is more effective than willpower
            - start small and attach it to something you already do
            - remove the trigger or make it harder
            - swap the bad routine for a better one
          followUpQuestion: How would you break a snacking habit?
      misconceptions:
        - wordings: [it takes exactly 21 days, any habit forms in three weeks, 21 days is all you need, a habit takes twenty one days to form, science shows three weeks makes it automatic]
          correction: One well-known study found a typical time of about 66 days, with a very wide range.
        - wordings: [missing one day ruins it, skip once and you start from zero, you must never break the streak, a single missed day resets all your progress]
          correction: An occasional missed day makes little difference.
        - wordings: [it is all about willpower, you just need more discipline, motivation alone keeps habits going]
          correction: Lasting habits depend more on cues and surroundings than on willpower.
        - wordings: [a broken habit is erased from the brain, old habits get deleted completely, once you quit the pathway is wiped]
          correction: An old habit's pathway lingers, so replacing the routine works better than trying to erase it.
    searchPhrases: [build good habits, break a bad habit, habit loop, stick to a routine, atomic habits, stop checking my phone, behaviour change]
  - id: t065
    title: Why we procrastinate
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t066, t067, t033]
    guideQuestions:
      - What are we really escaping when we put a job off?
      - What do we gain right away, and why does that outweigh what comes later?
      - How do we end up afterwards, and why does that keep it going?
      - Which tactics actually help?
    keywords:
      - {term: avoid, weight: 2, aliases: [delay, avoidance, postpone, dodge]}
      - {term: emotion, weight: 3, aliases: [feeling, mood, discomfort, uncomfortable]}
      - {term: anxiety, weight: 2, aliases: [fear, boredom, boring, overwhelmed, perfectionism]}
      - {term: relief, weight: 3, aliases: [feel better, reward, gratification, pleasure]}
      - {term: future, weight: 2, aliases: [present bias, long-term, short-term, tomorrow]}
      - {term: guilt, weight: 2, aliases: [stress, shame, guilty, panic]}
      - {term: small step, weight: 3, aliases: [break it down, five minutes, just start, chunk, start small, smaller, tiny]}
      - {term: distraction, weight: 1, aliases: [phone, deadline, timer]}
    referenceSummary: >-
      Procrastination is putting something off even though you know you will be worse off. It is less about laziness than about emotion. A task stirs up boredom, anxiety or self-doubt, so we avoid it and get instant relief. That relief wins because the mind values the present more than the future, and it teaches us to dodge again. But the task remains, now with added guilt, which makes it even harder to face. A student afraid of writing a bad essay, for example, suddenly cleans the kitchen. The way out is to make starting less painful. Choose one small step, promise just five minutes, and put each distraction out of reach. Forgiving yourself helps too, because motivation usually follows action.
    rubric:
      keyPoints:
        - label: We are avoiding unpleasant feelings
          wordings:
            - procrastination is a problem of emotion regulation
            - the task makes you anxious or bored so you dodge it
            - you are scared of failing rather than lazy
            - we put it off because it feels uncomfortable
          followUpQuestion: What are you escaping when you delay?
        - label: Relief now beats benefits later
          wordings:
            - present bias discounts future rewards
            - you feel better right away when you put it off
            - the brain prefers instant gratification
            - you leave the problem for future you
          followUpQuestion: Why do we delay when we know it will cost us?
        - label: Guilt feeds a cycle
          wordings:
            - avoidance is reinforced and increases later stress
            - then you feel guilty and avoid it even more
            - it turns into a vicious circle
            - the deadline gets closer and the dread grows
          followUpQuestion: Why does it get harder the longer you wait?
        - label: Make starting easy
          wordings:
            - reducing task aversiveness and temptation helps initiation
            - break it into tiny steps
            - just do five minutes with your phone away
            - forgive yourself and set a specific time to begin
          followUpQuestion: What would you tell a friend who cannot get started?
      misconceptions:
        - wordings: [procrastinators are just lazy, it is only bad time management, they simply do not care, it comes down to pure laziness, it is simply laziness and a lack of willpower, it is purely a time management problem]
          correction: It is mainly a way of escaping unpleasant feelings, often about things we care about a lot.
        - wordings: [people do their best work at the last minute, leaving it late improves the result, I work better under pressure]
          correction: On average, procrastinators do worse work and suffer more stress.
        - wordings: [you should wait until you feel motivated, being harsh on yourself fixes it, you need to be in the mood first]
          correction: Motivation tends to follow starting, and self-forgiveness helps more than self-criticism.
        - wordings: [procrastination is genetic so nothing helps, procrastinators can never change, it is an incurable personality flaw]
          correction: Procrastination responds to small steps, fewer distractions and therapy.
    searchPhrases: [stop procrastinating, why do I put things off, can't get started, lack of motivation, get things done, leaving it to the last minute, am I lazy]
  - id: t066
    title: How to study so that it sticks
    category: other
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t027, t023, t065]
    guideQuestions:
      - What happens to new knowledge if you leave it alone?
      - Which popular methods feel good but do little, and what beats them?
      - How should sessions be timed, and what should happen overnight?
      - How else can you deepen your understanding?
    keywords:
      - {term: forget, weight: 2, aliases: [forgetting curve, fade, forgot]}
      - {term: rereading, weight: 2, aliases: [re-read, highlight, passive, read again]}
      - {term: retrieval, weight: 3, aliases: [recall, test yourself, quiz, flashcard, testing]}
      - {term: spacing, weight: 3, aliases: [spaced, spread out, interval, space out]}
      - {term: cramming, weight: 2, aliases: [cram, all-nighter, night before]}
      - {term: explain, weight: 2, aliases: [own words, teach, Feynman, elaborate]}
      - {term: interleaving, weight: 1, aliases: [mix, interleave, shuffle]}
      - {term: sleep, weight: 2, aliases: [asleep, nap]}
    referenceSummary: >-
      We forget most new material quickly unless we use it, so good study is about making memory work. Rereading and highlighting feel productive, but they mainly create familiarity. Retrieval works far better. Close the book and pull the answer from memory, for example with flashcards, then check it. The second key is spacing. Three short sessions days apart beat one night of cramming, because recalling something half forgotten strengthens it most. It also helps to explain ideas in your own words, which exposes gaps, and to try interleaving, or mixing different kinds of problem. Then get some sleep, when the brain makes learning last. These methods feel harder than reading, and that effort is exactly why they work.
    rubric:
      keyPoints:
        - label: Rereading feels good but fades
          wordings:
            - passive review creates an illusion of competence
            - just reading your notes again does not do much
            - highlighting only makes it look familiar
            - you forget most of it within days
          followUpQuestion: Why can you know a page well and still fail the exam?
        - label: Test yourself
          wordings:
            - retrieval practice strengthens long-term retention
            - close the book and try to remember it
            - use flashcards or quiz yourself
            - active recall works because it takes effort
          followUpQuestion: What should you do instead of rereading?
        - label: Space it out and sleep between
          wordings:
            - distributed practice outperforms massed practice
            - spread it over days instead of cramming
            - come back to it just as you start to forget
            - short sessions with a night's sleep in between
          followUpQuestion: How would you divide six hours of revision?
        - label: Explain, connect and mix
          wordings:
            - elaboration and interleaving deepen understanding
            - put it in your own words or teach someone
            - link it to things you already know
            - mix up different types of problem
          followUpQuestion: How do you get beyond memorising?
      misconceptions:
        - wordings: [match your learning style, visual learners should only use pictures, everyone learns best in their own style, find out if you are a visual or auditory learner, studying in your own learning style is proven to work best]
          correction: Experiments find no reliable benefit from matching teaching to a preferred learning style.
        - wordings: [rereading is the best way to learn, highlighting makes it stick, if it feels easy you have learned it, reading your notes over and over is most effective]
          correction: Ease reflects familiarity, and effortful recall produces more lasting learning.
        - wordings: [cramming works just as well, one long session is best, an all-nighter makes it last]
          correction: Cramming can get you through tomorrow, but spaced study lasts far longer.
        - wordings: [testing yourself only measures what you know, quizzing does nothing for learning, self testing is a waste of study time]
          correction: Retrieving something strengthens the memory, so testing yourself is one of the best ways to learn.
    searchPhrases: [how to learn faster, study techniques, spaced repetition, active recall, revise for exams, remember what I read, learning how to learn, Feynman technique]
  - id: t067
    title: Cognitive biases
    category: other
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t069, t254, t255]
    guideQuestions:
      - What is a bias, and why does the mind have them?
      - How do we treat facts that clash with what we already think?
      - Why do plane crashes seem common, and why does a first price sway us?
      - What can you do to counter them?
    keywords:
      - {term: shortcut, weight: 3, aliases: [heuristic, rule of thumb, short cut]}
      - {term: error, weight: 2, aliases: [mistake, systematic, irrational, predictable, flaw]}
      - {term: decision, weight: 2, aliases: [judgement, decide, choice]}
      - {term: confirmation, weight: 3, aliases: [confirm, already believe, agree with, existing belief]}
      - {term: availability, weight: 2, aliases: [comes to mind, vivid, memorable, easy to remember]}
      - {term: anchoring, weight: 2, aliases: [anchor, first number]}
      - {term: evidence, weight: 2, aliases: [data, statistics, opposite, other side]}
      - {term: slow down, weight: 1, aliases: [pause, checklist, second opinion, aware]}
    referenceSummary: >-
      A cognitive bias is a predictable error in how we think. Because we cannot weigh everything, the mind makes each decision with a shortcut. That usually works, but it misleads us in consistent ways. With confirmation bias, we seek out what supports our beliefs and explain away the rest. With availability bias, we judge risk by what comes easily to mind, so vivid plane crashes make flying seem more dangerous than driving. With anchoring, the first number we see drags our estimate, which is why shops display the old price. Everyone has these biases, however clever, and knowing about them is not enough. It helps to slow down on important choices, look for evidence that you are wrong and invite others to disagree.
    rubric:
      keyPoints:
        - label: Mental shortcuts cause predictable errors
          wordings:
            - heuristics produce systematic errors of judgement
            - the brain takes shortcuts to decide quickly
            - they are thinking mistakes we all make in the same way
            - rules of thumb save effort but sometimes fool us
          followUpQuestion: Why would a mind have biases at all?
        - label: We favour what we already believe
          wordings:
            - confirmation bias filters evidence to fit prior beliefs
            - you look for things that prove you right
            - we ignore facts we do not like
            - people only read news they agree with
          followUpQuestion: What is confirmation bias?
        - label: Vivid examples and first numbers sway us
          wordings:
            - availability and anchoring distort estimates
            - whatever comes to mind easily seems more likely
            - the first price you hear sticks
            - plane crashes are memorable so flying feels risky
          followUpQuestion: Can you give another bias, with an example?
        - label: Deliberate checks reduce them
          wordings:
            - considering the opposite and using data mitigate bias
            - slow down and ask how you could be wrong
            - get a second opinion from someone who disagrees
            - look at the actual numbers instead of trusting your gut
          followUpQuestion: How can you guard against them?
      misconceptions:
        - wordings: [smart people are not biased, only stupid people have biases, experts are immune to bias, clever people do not fall for them, intelligent educated people are immune to them]
          correction: Biases affect everyone, including experts.
        - wordings: [knowing about a bias makes it go away, awareness is enough to remove them, you can get rid of them completely, once you know about a bias you stop falling for it]
          correction: Awareness alone does little, so checks and outside views are needed.
        - wordings: [cognitive bias just means prejudice, biases are deliberate, mental shortcuts are always bad]
          correction: Cognitive biases are unintended side effects of shortcuts that usually serve us well.
        - wordings: [cognitive biases are a mental illness, a bias is a brain disorder, biases are rare and abnormal]
          correction: Cognitive biases are a normal feature of everyone's thinking.
    searchPhrases: [confirmation bias, thinking fast and slow, why people are irrational, make better decisions, anchoring effect, heuristics, behavioural economics, Kahneman]
  - id: t068
    title: Classical and operant conditioning
    category: other
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t069, t035, t034]
    guideQuestions:
      - Which famous experiment showed the first kind, and what did the animals learn?
      - Who studied the second kind, and what drives it?
      - What makes an action more likely, or less?
      - What is the key difference between the two kinds?
    keywords:
      - {term: Pavlov, weight: 3, aliases: [Pavlovian, dog, pav love]}
      - {term: association, weight: 3, aliases: [associate, pair, link, connect]}
      - {term: stimulus, weight: 2, aliases: [bell, stimuli, signal, cue]}
      - {term: reflex, weight: 2, aliases: [involuntary, automatic, salivate, drool]}
      - {term: Skinner, weight: 2, aliases: [rat, pigeon, lever]}
      - {term: consequence, weight: 2, aliases: [outcome, voluntary]}
      - {term: reinforcement, weight: 3, aliases: [reward, reinforce, treat]}
      - {term: punishment, weight: 2, aliases: [punish, penalty, shock]}
    referenceSummary: >-
      Conditioning is learning from experience, and it comes in two kinds. Classical conditioning is learning an association between two events. Ivan Pavlov made a sound just before feeding dogs, and soon that stimulus alone made them drool. An existing reflex had gained a new trigger. Operant conditioning, studied by B. F. Skinner, is learning from the consequence of your own action. Reinforcement makes a behaviour more likely, either by adding something pleasant or removing something unpleasant, while punishment makes it less likely. A rat, for example, learns to press a lever for food. Unpredictable rewards make behaviour especially persistent, which is how slot machines hook people. So classical conditioning shapes involuntary reactions, and operant conditioning shapes what you choose to do.
    rubric:
      keyPoints:
        - label: Classical conditioning links two events
          wordings:
            - a neutral stimulus paired with an unconditioned stimulus elicits a conditioned response
            - Pavlov's dogs drooled at the bell because it meant food
            - you learn that one thing predicts another
            - two things come together so often that you react to the first
            - Pavlov discovered classical conditioning
          followUpQuestion: What did Pavlov's dogs learn?
        - label: Operant conditioning is learning from consequences
          wordings:
            - behaviour is shaped by its consequences
            - Skinner's rats learned to press a lever for food
            - what happens after you act changes whether you do it again
            - a dog sits because sitting earns a treat
          followUpQuestion: How does a rat learn to press a lever?
        - label: Reinforcement strengthens and punishment weakens
          wordings:
            - reinforcement increases a behaviour and punishment decreases it
            - rewards make you do it more
            - getting told off makes you do it less
            - taking away something unpleasant also encourages it
          followUpQuestion: What makes a behaviour more or less frequent?
        - label: One shapes reflexes and the other choices
          wordings:
            - classical responses are involuntary whereas operant behaviour is voluntary
            - one is an automatic reaction and the other is something you choose
            - in classical the signal comes before and in operant the result comes after
            - the first happens to you and the second depends on what you do
          followUpQuestion: How would you tell the two apart?
      misconceptions:
        - wordings: [negative reinforcement is punishment, negative reinforcement reduces a behaviour, scolding is negative reinforcement, negative reinforcement means punishing bad behaviour]
          correction: Negative reinforcement strengthens a behaviour by removing something unpleasant.
        - wordings: [Pavlov discovered operant conditioning, Skinner rang the bell for dogs, classical conditioning uses rewards and punishments, Pavlov's dogs are an example of operant conditioning, Skinner made the dogs drool, Pavlov trained rats to press a lever, classical conditioning is learning from rewards]
          correction: Pavlov studied classical conditioning of reflexes, and Skinner studied operant learning from consequences.
        - wordings: [conditioning only works on animals, humans cannot be conditioned, once conditioned it lasts forever]
          correction: Conditioning shapes people too, and learned responses fade when the pairing or reward stops.
        - wordings: [Freud discovered conditioning, Freud did the dog experiments, conditioning was Freud's theory]
          correction: Pavlov and Skinner were the leading researchers of conditioning.
    searchPhrases: [Pavlov's dogs, Skinner box, positive and negative reinforcement, behaviourism, rewards and punishment, how dog training works, learning theory]
  - id: t069
    title: Conformity and persuasion
    category: other
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t070, t303, t255]
    guideQuestions:
      - What is conformity, and for which two reasons do we do it?
      - Which classic study showed it, and what weakened the effect?
      - Which levers do advertisers and salespeople pull?
      - How can you hold your ground?
    keywords:
      - {term: group, weight: 3, aliases: [crowd, majority, everyone else, peer]}
      - {term: fit in, weight: 3, aliases: [belong, accepted, stand out, rejection, social pressure]}
      - {term: Asch, weight: 2, aliases: [Ash, line, wrong answer]}
      - {term: ally, weight: 1, aliases: [dissent, disagree, speak up, dissenter]}
      - {term: social proof, weight: 2, aliases: [review, popular, bestseller, know better, know something]}
      - {term: authority, weight: 2, aliases: [expert, Milgram, doctor, obey]}
      - {term: scarcity, weight: 2, aliases: [limited, scarce, urgency, running out]}
      - {term: reciprocity, weight: 1, aliases: [favour, free sample, gift, owe]}
    referenceSummary: >-
      Conformity is changing what you do or say to match a group. We do it because we want to fit in, and because we assume others know something we don't. In the 1950s, Solomon Asch asked people to compare the lengths of lines. When actors all gave an obviously wrong answer, about three quarters of participants went along at least once. Yet a single ally cut conformity sharply. Persuasion is the deliberate attempt to change minds, and it often uses similar instincts. Five-star reviews offer social proof, a white coat signals authority, a free sample invites reciprocity, and a ticking countdown suggests scarcity. These cues work best when we are hurried. So pause and ask whether the argument would convince you on its own.
    rubric:
      keyPoints:
        - label: We follow others to belong and to be right
          wordings:
            - conformity arises from normative and informational influence
            - we go along with the crowd to fit in
            - you assume everyone else knows better
            - nobody wants to be the odd one out
          followUpQuestion: Why do people go along with a group?
        - label: Asch showed how strong the pull is
          wordings:
            - participants in Asch's line study conformed to a unanimous majority
            - people gave an obviously wrong answer because the others did
            - actors picked the wrong line and many copied them
            - three quarters went along at least once in the experiment
          followUpQuestion: What happened in the line experiment?
        - label: Persuaders use predictable levers
          wordings:
            - persuasion exploits social proof authority scarcity and reciprocity
            - adverts say everyone is buying it or only two are left
            - we trust experts and people we like
            - a free gift makes you feel you owe something
          followUpQuestion: Which tricks do sellers use?
        - label: An ally or a pause helps you resist
          wordings:
            - a single dissenter sharply reduces conformity
            - if one person speaks up others dare to as well
            - take time and judge the argument itself
            - spotting the tactic makes it easier to say no
          followUpQuestion: What makes it easier to resist?
      misconceptions:
        - wordings: [only weak people conform, adverts only work on gullible people, intelligent people are immune to pressure, only weak minded or gullible people go along]
          correction: Social influence affects nearly everyone, usually more than they realise.
        - wordings: [everyone in Asch's study always conformed, nobody resisted the group, people gave in every single time, every participant gave the wrong answer every time, everyone went along every time]
          correction: About a third of answers conformed, and a quarter of participants never did.
        - wordings: [conformity is always bad, all persuasion is manipulation, following others is never sensible]
          correction: Following others is often sensible, and persuasion can rest on honest reasons.
        - wordings: [the lines were really hard to tell apart, the task was so difficult that people were unsure, they conformed because the answer was unclear]
          correction: In Asch's study the right answer was obvious, and people alone almost never got it wrong.
    searchPhrases: [peer pressure, social psychology, how to influence people, Asch experiment, herd mentality, Cialdini, why we follow the crowd, sales tactics]
  - id: t070
    title: Attachment theory
    category: other
    difficulty: 3
    prerequisiteIds: [t029]
    relatedIds: [t030, t034, t069]
    guideQuestions:
      - What does the theory say we need at the start of life, from whom, and who proposed it?
      - How was it tested, and which patterns appeared?
      - What kind of early treatment goes with each pattern?
      - How does it show up in later life, and is it fixed?
    keywords:
      - {term: bond, weight: 2, aliases: [connection, closeness, comfort]}
      - {term: caregiver, weight: 3, aliases: [parent, mother, carer, mum]}
      - {term: baby, weight: 2, aliases: [infant, child, toddler, childhood]}
      - {term: Bowlby, weight: 1, aliases: [Ainsworth, strange situation, bowl bee]}
      - {term: secure, weight: 3, aliases: [safe base, security, securely]}
      - {term: anxious, weight: 3, aliases: [clingy, ambivalent, abandonment]}
      - {term: avoidant, weight: 3, aliases: [distant, dismissive, pull away]}
      - {term: responsive, weight: 1, aliases: [consistent, reliable, inconsistent, sensitive]}
      - {term: relationship, weight: 2, aliases: [partner, romantic, dating]}
    referenceSummary: >-
      Attachment theory, developed by John Bowlby, says that a baby needs a close bond with a caregiver, who serves as a safe base for exploring. Mary Ainsworth tested it by watching toddlers when a parent left and returned. Secure children were quickly comforted. Anxious ones clung but were hard to soothe, and avoidant ones seemed to ignore the parent. A disorganised pattern was added later. Responsive care makes security more likely, because the child learns that others can be relied on. Such expectations can carry into an adult relationship. An anxious partner may seek constant reassurance, for example, while an avoidant one pulls away. But the link with infancy is modest, temperament matters too, and good relationships or therapy can change the pattern.
    rubric:
      keyPoints:
        - label: Babies need a bond that makes them feel safe
          wordings:
            - Bowlby argued that infants attach to a caregiver as a secure base
            - babies are wired to stay close to a parent
            - a child needs someone to run back to for comfort
            - the first bond with your mum or dad lets you explore
          followUpQuestion: What does an infant need besides food?
        - label: Children show secure and insecure patterns
          wordings:
            - the strange situation revealed secure anxious and avoidant attachment
            - they watched how toddlers reacted when the mother left and came back
            - some calm down and some cling and some act as if they do not care
            - the styles are secure anxious avoidant and disorganised
          followUpQuestion: What are the main attachment styles?
        - label: Early care shapes expectations
          wordings:
            - sensitive caregiving builds a secure internal working model
            - if parents respond reliably you learn to trust people
            - unpredictable care can make you clingy
            - being brushed off teaches you to hide your needs
          followUpQuestion: Where do the patterns come from?
        - label: Patterns can reach adulthood but can change
          wordings:
            - attachment influences adult relationships but is not deterministic
            - it affects how you act with a partner
            - anxious adults fear being left and avoidant ones pull away
            - therapy or a good relationship can make you more secure
          followUpQuestion: Are you stuck with your style?
      misconceptions:
        - wordings: [your attachment style is fixed for life, you can never change your style, infancy decides all your relationships, your style is set in stone as a baby, whatever style you get as a baby you are stuck with forever, you are stuck with it and it never changes]
          correction: Early attachment predicts adult patterns only modestly, and they can change.
        - wordings: [only the mother matters, babies can attach to just one person, it is all the mother's fault]
          correction: Children attach to several caregivers, and temperament and circumstances matter too.
        - wordings: [parents have to be perfect, comforting a baby spoils it, secure children never get upset, picking up a crying baby makes it clingy, picking them up spoils them]
          correction: Good enough, responsive care builds security, and secure children do get upset but are readily comforted.
        - wordings: [Freud created attachment theory, attachment theory comes from Piaget, Skinner ran the strange situation, Freud came up with it]
          correction: John Bowlby developed the theory, and Mary Ainsworth devised the strange situation.
    searchPhrases: [attachment styles, anxious and avoidant, why am I clingy, Bowlby and Ainsworth, how childhood affects relationships, child development, secure attachment]
  - id: t365
    title: How to speak well in public
    category: other
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t069, t351, t029, t253]
    guideQuestions:
      - Who and what should you think about before you write anything?
      - How should you arrange your material, and what makes it stick?
      - How should you look and sound while you are up there?
      - How do you get ready, and what can you do about a racing heart?
    keywords:
      - {term: audience, weight: 3, aliases: [listener, crowd, people listening]}
      - {term: message, weight: 2, aliases: [main point, key point, main idea, one idea, big idea, takeaway]}
      - {term: structure, weight: 2, aliases: [opening, introduction, conclusion, beginning, outline, hook]}
      - {term: story, weight: 2, aliases: [anecdote, storytelling, examples]}
      - {term: eye contact, weight: 2, aliases: [body language, gesture, posture, stand tall]}
      - {term: pause, weight: 2, aliases: [slow down, slowly, pace, voice]}
      - {term: rehearse, weight: 3, aliases: [practise, rehearsal, run through]}
      - {term: nerves, weight: 3, aliases: [nervous, anxiety, anxious, stage fright, fear, adrenaline]}
    referenceSummary: >-
      Good public speaking means getting one idea into other people's heads. Start with the audience, asking what they know and care about, and reduce your message to a single sentence. Give it a simple structure, with an opening that earns attention, a few supporting points and a clear ending, because listeners cannot turn back a page. Use a story, since one real patient is remembered longer than a table of figures. On the day, make eye contact instead of reading your slides, slow down, and pause after anything important. Rehearse aloud several times, learning the route rather than every word. Finally, expect nerves. Even experienced speakers feel them, and they show less than you think. Breathe out slowly and treat the rush as energy. Confidence follows practice, so this is a skill anyone can learn.
    rubric:
      keyPoints:
        - label: Choose one message for this audience
          wordings:
            - work out what the audience knows and cares about and reduce your message to one sentence
            - think about who is listening and what you want them to take away
            - pick a single main point instead of cramming everything in
            - tailor the talk to the people in the room
          followUpQuestion: What should you decide before you write the talk?
        - label: A simple structure and stories make it stick
          wordings:
            - use a strong opening then a few supporting points and a clear ending
            - give it a beginning a middle and an end so that it is easy to follow
            - a story or a concrete example is remembered better than figures
            - start with a hook and tell an anecdote rather than listing facts
          followUpQuestion: What helps listeners to follow and remember a talk?
        - label: Look at people, slow down and pause
          wordings:
            - make eye contact instead of reading the slides and pause after important points
            - talk slowly and clearly and vary your voice
            - stand tall with open body language and look at the crowd
            - do not rush or stare at your notes
          followUpQuestion: What should your eyes and your voice do?
        - label: Rehearse aloud
          wordings:
            - rehearse aloud several times and learn the outline rather than every word
            - practise in front of a friend or record yourself
            - run through it until you know the material well
            - the more you practise the more confident you get
          followUpQuestion: What is the best way to prepare?
        - label: Nerves are normal and can be managed
          wordings:
            - even experienced speakers feel nerves and they show less than you think
            - take slow deep breaths to calm yourself down
            - treat the adrenaline as excitement instead of fear
            - everybody gets stage fright and it fades once you start
          followUpQuestion: What can you do about stage fright?
      misconceptions:
        - wordings:
            - good speakers are born with a natural talent that cannot be learned
            - you either have the gift or you do not
            - only extroverts can be good speakers
            - good speakers are just born that way
          correction: Speaking is a skill that improves with practice and feedback, whatever your personality.
        - wordings:
            - 93 percent of communication is nonverbal
            - your words count for only 7 percent of the message
            - what you say hardly matters compared with body language
            - only seven percent of the message is the words
          correction: Those figures come from narrow experiments on single words and feelings; in a talk, the content matters greatly.
        - wordings:
            - you should memorise the whole speech word for word
            - write out a full script and read it exactly
            - put all your text on the slides and read it out
            - learn the entire script by heart
          correction: Reciting or reading tends to sound flat, so most speakers do better by rehearsing from an outline.
        - wordings:
            - picture the audience naked
            - imagine everyone in their underwear
            - have a drink of alcohol to calm your nerves
          correction: Such tricks distract you, while rehearsal and slow breathing help.
    searchPhrases: [public speaking, give a presentation, stage fright, give a good speech, presentation skills, fear of speaking in front of people, wedding toast]
