id: critical-thinking
title: Logic and critical thinking
searchPhrases: [logic, critical thinking, how to think clearly, reasoning skills, how to argue well, philosophy of science, rational thinking, debating, scepticism, media literacy]
topics:
  - id: t253
    title: What makes a good argument
    category: philosophy
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t254, t257, t260]
    guideQuestions:
      - What are the two parts of any piece of persuasion that appeals to thought?
      - How must those parts be connected, and what is that quality called?
      - What else must hold for the starting points, and how do you show it?
      - How should you deal with those who disagree?
    keywords:
      - {term: premise, weight: 3, aliases: [reason, assumption]}
      - {term: conclusion, weight: 3, aliases: [claim, conclude]}
      - {term: valid, weight: 3, aliases: [validity, follow, logic, logical, logically]}
      - {term: "true", weight: 2, aliases: [truth, accurate, correct]}
      - {term: sound, weight: 1, aliases: [soundness, cogent]}
      - {term: evidence, weight: 2, aliases: [fact, data, proof]}
      - {term: objection, weight: 2, aliases: [counterargument, other side, opposing view, opponent, counterexample]}
    referenceSummary: >-
      An argument is a set of reasons, called premises, offered to support a conclusion. A good one passes two tests. First, the conclusion has to follow from the premises. When it follows with certainty, the argument is valid, as in all humans are mortal, Socrates is human, so Socrates is mortal. Second, the premises have to be true, which is why they need evidence. All birds fly, penguins are birds, so penguins fly is valid too, but it fails because its first premise is false. An argument that passes both tests is called sound. A good arguer also defines terms clearly and answers the strongest objections fairly. Confidence and clever wording may win over an audience, but they add nothing to the reasoning.
    rubric:
      keyPoints:
        - label: Premises support a conclusion
          wordings:
            - an argument is a set of premises offered to support a conclusion
            - you make a claim and give reasons for it
            - there is the point you want to prove and the statements backing it up
            - it has starting assumptions that lead to a final point
          followUpQuestion: What are the parts of an argument?
        - label: The conclusion must follow
          wordings:
            - the argument is valid when the conclusion follows from the premises
            - the logic has to hold with no gaps
            - the reasons must actually lead to your point
            - if you accept the first steps you have to accept the last
          followUpQuestion: What does valid mean?
        - label: The premises must be true
          wordings:
            - the premises have to be true and need evidence
            - a sound argument is valid and starts from true statements
            - back up your reasons with facts
            - perfect logic from a false starting point proves nothing
          followUpQuestion: Can a valid argument still be bad?
        - label: It answers objections fairly
          wordings:
            - a good arguer answers the strongest objections fairly
            - take the other side seriously
            - deal with counterarguments instead of ignoring them
            - think about how an opponent would reply and respond to that
          followUpQuestion: What should you do with the opposing view?
      misconceptions:
        - wordings:
            - a valid argument always has a true conclusion
            - valid is simply another word for true
            - if the logic works the conclusion must be right whatever the premises
            - if it is valid the conclusion has to be true
          correction: Validity concerns only the link; false premises can lead validly to a false conclusion.
        - wordings:
            - a good argument is whichever one wins
            - the most confident speaker has the best argument
            - if it persuades people it must be good
            - whoever shouts loudest has the better argument
          correction: Bad arguments often persuade; quality depends on true premises and good logic.
        - wordings:
            - a true conclusion makes the argument valid
            - if the conclusion is right the argument must be good
            - true premises are all you need
          correction: The conclusion must also follow from the premises, and it can be true by luck.
        - wordings:
            - valid and sound mean the same thing
            - a sound argument can have false premises
            - sound just means it sounds convincing
            - sound is just another word for valid
          correction: A sound argument is one that is valid and also has true premises.
    searchPhrases: [valid versus sound, premises and conclusions, how to build an argument, how to win a debate, basics of logic, how to evaluate an argument]

  - id: t254
    title: Common logical fallacies
    category: philosophy
    difficulty: 1
    prerequisiteIds: [t253]
    relatedIds: [t255, t067, t143]
    guideQuestions:
      - What is a fallacy, and why does it fool us?
      - Which one targets the speaker, and which one twists what they said?
      - Which one narrows your choices, and which predicts a chain of disasters?
      - What does spotting one tell you, and what doesn't it?
    keywords:
      - {term: reasoning, weight: 2, aliases: [argument, inference]}
      - {term: flaw, weight: 2, aliases: [error, mistake, faulty]}
      - {term: ad hominem, weight: 3, aliases: [attack the person, personal attack, insult, add hominem, ad homonym]}
      - {term: straw man, weight: 3, aliases: [strawman, distort, misrepresent, exaggerate]}
      - {term: false dilemma, weight: 2, aliases: [false dichotomy, two options, either or, black and white]}
      - {term: slippery slope, weight: 2, aliases: [slippery, domino, snowball]}
      - {term: conclusion, weight: 1, aliases: [claim, conclude]}
      - {term: convincing, weight: 1, aliases: [persuasive, persuade, emotion]}
    referenceSummary: >-
      A logical fallacy is a flaw in reasoning that makes a weak argument feel convincing, often because it stirs emotion. An ad hominem attacks the person instead of their point, as in, why listen to her, she never went to university. A straw man distorts someone's view so that it is easier to knock down. A false dilemma offers only two options when there are more, as in, you are either with us or against us. A slippery slope insists, without evidence, that one small step must lead to disaster. Each distracts from the real question, which is whether the reasons support the conclusion. Spotting a fallacy shows only that this argument fails. The claim might still be true for better reasons.
    rubric:
      keyPoints:
        - label: A fallacy is flawed reasoning that seems convincing
          wordings:
            - a fallacy is a flaw in reasoning that makes a weak argument feel convincing
            - it is a mistake in logic that sounds right
            - they are tricks that persuade without proving anything
            - the reasons look good but do not support the point
          followUpQuestion: What do all fallacies have in common?
        - label: Ad hominem attacks the person
          wordings:
            - an ad hominem attacks the person instead of their point
            - you insult the speaker rather than answer them
            - dismissing an idea because of who said it
            - going after someone's character and ignoring their argument
            - ad hominem means insulting the person and a straw man means twisting their argument
          followUpQuestion: What is an ad hominem?
        - label: A straw man distorts the view
          wordings:
            - a straw man distorts someone's view so it is easier to knock down
            - you twist what they said and attack that
            - arguing against an exaggerated version
            - misrepresenting your opponent's position
            - a straw man twists what someone said while ad hominem attacks someone's character
          followUpQuestion: What is a straw man?
        - label: False dilemmas and slippery slopes misstate the options
          wordings:
            - a false dilemma offers only two options when there are more
            - a slippery slope insists one small step must lead to disaster
            - saying you are either with us or against us
            - claiming that if we allow this then terrible things will follow
          followUpQuestion: What is wrong with saying you are with us or against us?
        - label: A fallacy undermines the argument only
          wordings:
            - the argument fails but the claim might still be true
            - someone can argue badly and still be right
            - spotting one does not prove the opposite
            - it just means you need better reasons for the conclusion
          followUpQuestion: Does a fallacy show that the conclusion is false?
      misconceptions:
        - wordings:
            - a fallacy proves the conclusion is false
            - if they use a fallacy their claim must be wrong
            - spotting a fallacy automatically makes you right
            - one fallacy means everything they said is untrue
            - a fallacy automatically makes the conclusion wrong
          correction: A badly argued claim can still be true; assuming otherwise is itself a fallacy.
        - wordings:
            - a fallacy is any false fact
            - fallacy is just another word for a lie
            - fallacies are always deliberate
          correction: A fallacy is a fault in reasoning, and it is often made in good faith.
        - wordings:
            - a straw man means insulting the person
            - a straw man attacks someone's character
            - ad hominem means twisting their argument
            - a straw man is when you attack the person
          correction: An ad hominem attacks the person, whereas a straw man distorts their view.
        - wordings:
            - every insult is an ad hominem fallacy
            - citing an expert is always a fallacy
            - any warning about consequences is a slippery slope
          correction: These are fallacies only when they stand in for relevant reasons or evidence.
    searchPhrases: [straw man, ad hominem, slippery slope, bad arguments, errors in reasoning, debate tricks, false dichotomy]

  - id: t255
    title: How to spot misinformation
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t256, t321, t067, t331]
    guideQuestions:
      - Why do untrue stories spread, and what reaction in yourself is a warning sign?
      - What should you ask about where a story came from?
      - How can you test it against what others report?
      - How can a real picture or quotation mislead, and what should you do before passing it on?
    keywords:
      - {term: source, weight: 3, aliases: [author, who published, who posted, who is behind]}
      - {term: emotion, weight: 3, aliases: [emotional, angry, anger, outrage, fear]}
      - {term: fact-check, weight: 3, aliases: [verify, check, confirm, fact checker, lateral reading]}
      - {term: reliable, weight: 2, aliases: [trusted, credible, reputable, trustworthy, independent]}
      - {term: context, weight: 2, aliases: [date, original, old photo]}
      - {term: reverse image search, weight: 1, aliases: [image search, reverse search]}
      - {term: bias, weight: 1, aliases: [already believe, agenda]}
      - {term: share, weight: 2, aliases: [repost, forward, retweet]}
    referenceSummary: >-
      Misinformation is false or misleading information, and it spreads because it triggers emotion and flatters our biases. So if a post makes you furious or delighted, pause before you share it. First investigate the source. Who is behind it, what do they know, and what do they gain? A polished website proves nothing, so leave the page and see what others say about it. Next, fact-check the claim by looking for reliable, independent outlets that report the same thing. Finally, trace it back to its original context, because much misleading material is real but mislabelled. A reverse image search might show that a photo of today's flood is ten years old. If you still cannot confirm the story, don't pass it on.
    rubric:
      keyPoints:
        - label: Strong emotion is a cue to pause
          wordings:
            - it triggers emotion and flatters our biases so pause before you share
            - if it makes you angry or scared slow down
            - be extra careful when it tells you what you want to hear
            - shocking headlines are designed to get you to click and repost
          followUpQuestion: Which feelings should make you suspicious?
        - label: Investigate the source
          wordings:
            - investigate the source and ask who is behind it
            - check who posted it and whether they are credible
            - look up the author or website
            - ask whether they have expertise or an agenda
          followUpQuestion: What do you need to know about the publisher?
        - label: Look for independent confirmation
          wordings:
            - fact check the claim with reliable independent outlets
            - see if other trusted news sites are reporting it
            - open a new tab and search for the story elsewhere
            - use fact checkers like Snopes or Full Fact
          followUpQuestion: How do you verify a claim?
        - label: Trace it to the original context
          wordings:
            - trace it back to its original context with a reverse image search
            - an old photo can be passed off as new
            - check the date and find the full quote
            - real clips get edited or mislabelled
          followUpQuestion: How can a genuine photo deceive you?
      misconceptions:
        - wordings:
            - if lots of people share it then it is true
            - going viral shows it is reliable
            - many likes mean you can trust it
            - if it is all over social media it must be true
            - something shared by thousands is probably accurate
          correction: Popularity measures appeal, and false stories often spread faster than true ones.
        - wordings:
            - a professional looking website is trustworthy
            - you can tell fake news just by looking at it
            - a photo or video proves it happened
            - a blue tick means it is reliable
            - if the site looks professional you can trust it
          correction: Appearance is easy to fake, so check the source and the claim elsewhere.
        - wordings:
            - only stupid people fall for misinformation
            - educated people are immune to fake news
            - only the other side gets fooled
          correction: Everyone is vulnerable, especially to claims that fit their existing beliefs.
        - wordings:
            - misinformation is always spread on purpose
            - everyone who shares it is lying
            - misinformation is always completely made up
          correction: Much of it is shared in good faith, and much is real material taken out of context.
    searchPhrases: [fake news, how to fact check, is this source reliable, disinformation, media literacy, conspiracy theories online, how to tell if a story is true]

  - id: t256
    title: The scientific method
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t259, t257, t042, t143]
    guideQuestions:
      - Where does an investigation start, and what does the researcher propose?
      - How is that proposal put on trial, and what keeps the trial fair?
      - What is gathered, and what happens if it disagrees with the idea?
      - How do other researchers check the work, and what can a successful idea become?
    keywords:
      - {term: observation, weight: 2, aliases: [observe, notice, question]}
      - {term: hypothesis, weight: 3, aliases: [hypotheses, educated guess, possible explanation]}
      - {term: prediction, weight: 1, aliases: [predict, expect]}
      - {term: experiment, weight: 3, aliases: [test, experimental]}
      - {term: control, weight: 2, aliases: [variable, placebo, comparison group]}
      - {term: data, weight: 3, aliases: [result, evidence, measurement]}
      - {term: replicate, weight: 2, aliases: [repeat, reproduce, replication, peer review]}
      - {term: theory, weight: 1, aliases: [consensus, established explanation]}
    referenceSummary: >-
      The scientific method is a way of checking ideas against reality. It starts with an observation, say that plants by the window grow taller. You propose a hypothesis, that light boosts growth, and draw a prediction from it. Then you run an experiment, changing one variable while a control group stays the same, so that nothing else can explain the difference. You collect data, and if the results contradict your hypothesis, you revise it or drop it. Because anyone can fool themselves, you publish your work so that others can review and replicate it. An explanation that survives many such tests can become a theory. Real research loops back and forth between these steps, and its conclusions always stay open to new evidence.
    rubric:
      keyPoints:
        - label: Observation leads to a testable hypothesis
          wordings:
            - you start with an observation and propose a hypothesis that makes a prediction
            - you notice something and ask why
            - come up with an educated guess you can test
            - a question leads to a possible explanation
          followUpQuestion: How does an investigation begin?
        - label: A controlled experiment tests it
          wordings:
            - you run an experiment changing one variable against a control group
            - test it while keeping everything else the same
            - compare a group that gets the treatment with one that does not
            - set up a fair test to see if the prediction comes true
            - one group gets the treatment and the control group gets a placebo
          followUpQuestion: What makes a test fair?
        - label: The data decide whether to keep or revise it
          wordings:
            - if the data contradict your hypothesis you revise it or drop it
            - you analyse the results and draw a conclusion
            - when the evidence says you are wrong you change your idea
            - measure what happens and see whether it supports the guess
          followUpQuestion: What if the results go against you?
        - label: Others review and repeat the work
          wordings:
            - you publish so that others can review and replicate it
            - other scientists try to get the same result
            - peer review catches mistakes
            - ideas that survive repeated checking become accepted theories
          followUpQuestion: Why isn't one study enough?
      misconceptions:
        - wordings:
            - one experiment proves a hypothesis forever
            - science gives absolute proof
            - once proven it can never change
            - then it is proven true for good
            - a successful experiment proves it true once and for all
          correction: Evidence can support an idea very strongly, but conclusions remain open to revision.
        - wordings:
            - a scientific theory is just a guess
            - a theory becomes a law once it is proven
            - theories are hunches with no evidence
            - a theory is only an opinion
            - with enough evidence a theory gets promoted to a law
          correction: A theory is a well-tested explanation, whereas a law describes a pattern; one does not turn into the other.
        - wordings:
            - the goal is to prove your hypothesis right
            - you ignore results that disagree with you
            - a rejected hypothesis means the experiment failed
          correction: The aim is to test the hypothesis, and a result against it is still useful.
        - wordings:
            - you change all the variables at once
            - the control group gets the treatment
            - you should change lots of things at the same time
          correction: A fair test changes one variable and compares it with an untreated control group.
    searchPhrases: [how science works, what is a hypothesis, designing an experiment, peer review, control groups and variables, why trust science, steps of research]

  - id: t257
    title: Deduction and induction
    category: philosophy
    difficulty: 2
    prerequisiteIds: [t253]
    relatedIds: [t259, t258, t147, t256]
    guideQuestions:
      - In the first kind of reasoning, what do you start from and where do you arrive?
      - What does the second kind start from?
      - How much confidence does each give, and what example shows the risk?
      - How do researchers use the two together?
    keywords:
      - {term: premise, weight: 2, aliases: [assumption, starting statement, syllogism]}
      - {term: conclusion, weight: 2, aliases: [conclude, infer]}
      - {term: general, weight: 3, aliases: [generalise, generalisation, rule, principle]}
      - {term: certain, weight: 3, aliases: [certainty, guarantee, must be true, necessarily]}
      - {term: observation, weight: 3, aliases: [observe, pattern, experience, specific cases]}
      - {term: probable, weight: 3, aliases: [probably, likely, probability, could be wrong]}
      - {term: black swan, weight: 1, aliases: [swan, counterexample, turkey]}
      - {term: hypothesis, weight: 1, aliases: [theory, prediction]}
    referenceSummary: >-
      Deduction and induction are two ways of reasoning. Deduction draws out what is already contained in its premises, often by applying a general rule to a case. All mammals breathe, whales are mammals, so whales breathe. If the premises are true, the conclusion is certain. Induction goes beyond what you know, moving from observations to a pattern. Every swan you have seen is white, so you conclude that all swans are. That is only probable, and a single black swan overturns it. David Hume noted that we cannot even prove the future will resemble the past. Yet induction is how we learn about the world. Science therefore uses both, with induction suggesting a hypothesis and deduction working out predictions to test.
    rubric:
      keyPoints:
        - label: Deduction works out what follows from premises
          wordings:
            - deduction draws a conclusion from premises by applying a general rule to a case
            - it goes top down from the general to the specific
            - all men are mortal and Socrates is a man so he is mortal
            - you start with something known and work out what has to follow
          followUpQuestion: Can you give an example of deduction?
        - label: Induction generalises from observations
          wordings:
            - induction moves from observations to a pattern
            - it goes bottom up from specific examples to a general rule
            - the sun has risen every day so you expect it tomorrow
            - you see something lots of times and assume it always holds
            - induction generalises from examples by spotting a pattern in observations and deduction applies a general rule to a case
          followUpQuestion: Can you give an example of induction?
        - label: Deduction gives certainty and induction probability
          wordings:
            - with true premises deduction is certain while induction is only probable
            - one guarantees the answer and the other just makes it likely
            - a single black swan overturns the rule that all swans are white
            - the next case could always prove your generalisation wrong
          followUpQuestion: Which can be overturned by a new observation?
        - label: Science uses both
          wordings:
            - science uses induction to suggest a hypothesis and deduction to work out predictions
            - researchers spot patterns to build theories and then test what follows
            - we need the two together
            - one gives you the rules and the other applies them
          followUpQuestion: How do the two work together?
      misconceptions:
        - wordings:
            - induction gives certain proof
            - enough examples guarantee the rule
            - inductive conclusions must be true
            - see it enough times and it is definitely true
            - induction guarantees its conclusion
          correction: However many cases agree, an inductive conclusion can still be false.
        - wordings:
            - deduction is always right even with false premises
            - a deduction can never give a false conclusion
            - deductive reasoning needs no true starting point
          correction: Deduction guarantees its conclusion only when the argument is valid and the premises are true.
        - wordings:
            - deduction generalises from examples
            - deduction is spotting a pattern in observations
            - induction applies a general rule to a case
            - deduction goes from specific observations to a general rule
          correction: Induction generalises from cases, and deduction works out what must follow from premises.
        - wordings:
            - induction is useless because it is uncertain
            - science never uses induction
            - scientists rely only on deduction
          correction: Science depends on induction to learn from observations.
    searchPhrases: [deductive versus inductive reasoning, problem of induction, what is a syllogism, black swan example, types of reasoning, David Hume]

  - id: t258
    title: Occam's razor
    category: philosophy
    difficulty: 3
    prerequisiteIds: [t253]
    relatedIds: [t259, t147, t255]
    guideQuestions:
      - What does this principle tell you to prefer, and what exactly gets shaved away?
      - What must be true of the rival ideas before you use it?
      - Why does it tend to work, and what is an everyday example?
      - What are its limits, and who is it named after?
    keywords:
      - {term: simplest, weight: 3, aliases: [simple, simpler, simplicity, parsimony]}
      - {term: explanation, weight: 3, aliases: [explain, hypothesis, theory]}
      - {term: assumption, weight: 3, aliases: [assume, unnecessary, extra parts]}
      - {term: evidence, weight: 2, aliases: [fact, data, equally well]}
      - {term: likely, weight: 2, aliases: [probable, probably, probability, chance]}
      - {term: rule of thumb, weight: 2, aliases: [heuristic, guideline, guide, not a proof, starting point]}
      - {term: William, weight: 1, aliases: [friar, monk, medieval]}
    referenceSummary: >-
      Occam's razor says that when several explanations fit the evidence equally well, you should prefer the simplest, meaning the one with the fewest assumptions. It is named after William of Ockham, a fourteenth-century friar, and it is a razor because it shaves away whatever is unnecessary. Suppose your bin has been knocked over in the night. A fox could have done it, or spies searching for your secrets. The spy story needs many extra things to be true, and each is another chance to be wrong, so the fox is more likely. Simple ideas are also easier to test. But the razor is only a rule of thumb. Reality is sometimes complicated, and when new facts demand a more complex account, the facts win.
    rubric:
      keyPoints:
        - label: Prefer the explanation with the fewest assumptions
          wordings:
            - prefer the simplest explanation, the one with the fewest assumptions
            - cut out anything you do not need to explain it
            - go with the answer that makes you suppose the least
            - William of Ockham said not to multiply entities beyond necessity
          followUpQuestion: What does simplest mean here?
        - label: It applies when rivals fit the evidence equally
          wordings:
            - use it when several explanations fit the evidence equally well
            - it is a tie breaker between competing theories
            - both ideas have to account for all the facts first
            - it holds only when other things are equal
          followUpQuestion: When are you allowed to use the razor?
        - label: Each extra assumption is a chance to be wrong
          wordings:
            - each extra assumption is another chance to be wrong
            - the more things that have to be true the less likely the story
            - if you hear hoofbeats think horses before zebras
            - simple ideas are easier to test
            - more assumptions make a theory less likely so pick the theory with the fewest
          followUpQuestion: Why is the simpler account a better bet?
        - label: It is a guide and proves nothing
          wordings:
            - it is only a rule of thumb because reality is sometimes complicated
            - the simple answer can turn out wrong
            - it is a heuristic that tells you where to start
            - new evidence can force you to accept a more complex theory
          followUpQuestion: When should you give up the simpler account?
      misconceptions:
        - wordings:
            - the simplest explanation is always correct
            - the razor proves which theory is true
            - complicated explanations are always false
            - the simple answer must be the true one
            - the easiest answer is always right
            - the simplest theory is guaranteed to be true
          correction: The razor suggests what to prefer among equally good explanations and proves nothing.
        - wordings:
            - simplest means easiest to understand
            - pick the shortest answer regardless of evidence
            - choose whatever comes to mind first
            - go with whichever is easiest to understand
            - pick the one that is easiest to understand
          correction: Simplest means needing the fewest assumptions while still explaining all the evidence.
        - wordings:
            - the razor favours the most detailed explanation
            - pick the theory with the most assumptions
            - more assumptions make a theory more likely
          correction: Each extra assumption is another chance to be wrong, so the razor favours fewer.
        - wordings:
            - Occam's razor is a law of nature
            - it is a proven scientific law
            - Occam's razor replaces the need for evidence
          correction: It is a rule of thumb, and evidence always overrides it.
    searchPhrases: [Ockham's razor, simplest explanation, principle of parsimony, horses not zebras, mental models, choosing between theories]

  - id: t259
    title: Falsifiability
    category: philosophy
    difficulty: 3
    prerequisiteIds: [t256, t257]
    relatedIds: [t256, t118, t146, t258]
    guideQuestions:
      - Who proposed this idea, and what line was he trying to draw?
      - What must a claim risk in order to be on the right side of it?
      - Why does one contrary case count for more than many agreeing ones?
      - Which examples pass and fail, and where does the idea run into difficulty?
    keywords:
      - {term: Popper, weight: 2, aliases: [Karl Popper, Poppa]}
      - {term: scientific, weight: 3, aliases: [science, scientist]}
      - {term: proved wrong, weight: 3, aliases: [disprove, proven wrong, refute, proven false, shown false, prove it wrong]}
      - {term: test, weight: 3, aliases: [testable, experiment, observation, evidence]}
      - {term: prediction, weight: 2, aliases: [predict, rule out, forbid]}
      - {term: pseudoscience, weight: 2, aliases: [pseudo science, astrology, horoscope, Freud]}
      - {term: black swan, weight: 1, aliases: [swan, counterexample]}
      - {term: Einstein, weight: 1, aliases: [relativity, eclipse]}
    referenceSummary: >-
      Falsifiability is Karl Popper's idea that a claim is scientific only if some possible observation could show it to be false. It has to risk being proved wrong. No number of white swans proves that all swans are white, but one black swan refutes it, so researchers should test their theories by trying to break them. Einstein made a risky prediction, that the Sun would bend starlight by a precise amount, and the 1919 eclipse could have sunk it. A vague horoscope fits whatever happens, so Popper called astrology pseudoscience. A theory that survives is trusted for now, never proved for good. In practice things are messier, because a failed test may be due to faulty equipment or a mistaken background assumption.
    rubric:
      keyPoints:
        - label: A scientific claim must be able to be shown false
          wordings:
            - Popper said a claim is scientific only if some possible observation could show it false
            - there has to be a way to prove it wrong
            - a real theory makes risky predictions that could fail
            - you should be able to say what evidence would disprove it
          followUpQuestion: What makes a claim falsifiable?
        - label: One counterexample outweighs many confirmations
          wordings:
            - no number of white swans proves the rule but one black swan refutes it
            - you can never finally prove a theory, only disprove it
            - a single counterexample is enough to knock it down
            - scientists should try to break their ideas instead of confirming them
            - Popper said science can only prove theories false
          followUpQuestion: Why look for refutations instead of confirmations?
        - label: It separates science from pseudoscience
          wordings:
            - Einstein made a risky prediction while a vague horoscope fits whatever happens
            - astrology can explain away any result so it is pseudoscience
            - a theory that explains everything tells you nothing
            - Freud's ideas could never be tested but relativity could
          followUpQuestion: Why did Popper admire Einstein and distrust astrology?
        - label: Real tests are messier
          wordings:
            - a failed test may be due to faulty equipment or a mistaken background assumption
            - scientists rarely drop a good theory after one bad result
            - you can always tweak the theory to save it
            - critics like Kuhn say real research is not that tidy
          followUpQuestion: Should one failed test always end a theory?
      misconceptions:
        - wordings:
            - falsifiable means the theory is false
            - a falsifiable claim has already been disproved
            - falsifiability means faking the data
            - falsifiable means it is fake
            - a falsifiable theory is one that has been shown to be wrong
          correction: Falsifiable means only that evidence could count against it; our best theories are falsifiable.
        - wordings:
            - an unfalsifiable theory is the strongest kind
            - if nothing could disprove it then it must be true
            - good science is impossible to refute
            - the best theories can never be proven wrong
          correction: A claim that fits every possible result cannot be tested, which is a weakness.
        - wordings:
            - Popper said science proves theories true
            - enough confirmations prove a theory for good
            - Popper told scientists to look for confirming evidence
          correction: Popper held that tests can refute a theory but never finally prove it.
        - wordings:
            - anything unfalsifiable must be false
            - Popper said untestable ideas are meaningless
            - unfalsifiable means proven wrong
          correction: An unfalsifiable claim may be true or meaningful, but Popper would not count it as science.
    searchPhrases: [Karl Popper, science versus pseudoscience, falsification, what makes something scientific, is astrology a science, demarcation problem, unfalsifiable claims]
