id: big-questions
title: The big questions of philosophy
searchPhrases: [philosophy, introduction to philosophy, great philosophers, western philosophy, metaphysics, epistemology, history of philosophy, deep questions about life, famous thinkers, philosophy of mind]
topics:
  - id: t260
    title: Socrates and his method
    category: philosophy
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t261, t253, t179, t250]
    guideQuestions:
      - Where did he live, and through whom do we know about him?
      - What did he do in conversation, and what did it expose?
      - In what sense was he wiser than others?
      - How did his life end, and what did he stand for?
    keywords:
      - {term: question, weight: 3, aliases: [ask, dialogue, cross examine]}
      - {term: Athens, weight: 2, aliases: [Athenian, Greek, Greece]}
      - {term: Plato, weight: 2, aliases: [his student, his pupil]}
      - {term: contradiction, weight: 3, aliases: [contradict, inconsistent, assumption, counterexample, flaw]}
      - {term: definition, weight: 1, aliases: [define, justice, courage]}
      - {term: ignorance, weight: 3, aliases: [ignorant, knew nothing, know nothing, didn't know, did not know]}
      - {term: death, weight: 2, aliases: [hemlock, executed, poison, trial]}
      - {term: unexamined life, weight: 1, aliases: [examined life, unexamined, think for yourself]}
    referenceSummary: >-
      Socrates was a philosopher in ancient Athens who wrote nothing, so we know him mainly through his student Plato. Instead of lecturing, he asked questions. He would request a definition of something like courage, then offer cases that didn't fit, until the other person ran into a contradiction. If courage means standing your ground, what about a clever retreat? The aim was to clear away false confidence so that real thinking could begin. He said he was wiser than others only because he recognised his own ignorance. Embarrassing powerful people made him enemies, and in 399 BC he was sentenced to death for impiety and corrupting the young. He drank the hemlock, having told the jury that the unexamined life is not worth living.
    rubric:
      keyPoints:
        - label: He was an Athenian known through Plato
          wordings:
            - he was a philosopher in ancient Athens known through his student Plato
            - he never wrote anything down
            - he was a Greek thinker who talked with people in the marketplace
            - Plato recorded his conversations in dialogues
            - Plato studied under him and wrote his ideas down in his books
          followUpQuestion: How do we know what Socrates said?
        - label: His questions exposed contradictions
          wordings:
            - he asked questions about a definition until the other person ran into a contradiction
            - he kept asking what do you mean until their answer fell apart
            - instead of lecturing he probed people's assumptions
            - he used counterexamples to show holes in their beliefs
          followUpQuestion: How does the Socratic method work?
        - label: Wisdom starts with knowing your ignorance
          wordings:
            - he was wiser only because he recognised his own ignorance
            - he knew that he knew nothing
            - admitting you do not know is the first step to learning
            - others thought they were experts while he was aware of his limits
          followUpQuestion: Why did he count as wise?
        - label: He died for the examined life
          wordings:
            - he was sentenced to death for impiety and corrupting the young
            - the city put him on trial and he drank hemlock
            - he said the unexamined life is not worth living
            - he chose execution rather than stop questioning
            - Socrates could have escaped into exile but he chose to die
          followUpQuestion: Why was he put to death?
      misconceptions:
        - wordings:
            - Socrates wrote many books
            - Socrates wrote the Republic
            - we have his own writings
            - Socrates himself published his philosophy
            - he wrote lots of dialogues himself
          correction: Socrates left no writings; the dialogues are by Plato and others.
        - wordings:
            - Socrates was Plato's student
            - Aristotle taught Socrates
            - Plato was the teacher of Socrates
            - he studied under Plato
            - he was a pupil of Plato
          correction: Socrates taught Plato, who taught Aristotle.
        - wordings:
            - Socrates taught by giving lectures
            - he told his students the right answers
            - he claimed to know everything
          correction: He claimed no expert knowledge and worked by questioning other people.
        - wordings:
            - Socrates fled Athens and lived in exile
            - he died peacefully of old age
            - the Romans executed him
          correction: An Athenian jury condemned him, and he refused to flee and drank hemlock.
    searchPhrases: [Socratic method, who was Socrates, Socratic questioning, the unexamined life, ancient Greek philosophy, trial of Socrates]

  - id: t261
    title: Plato's cave
    category: philosophy
    difficulty: 1
    prerequisiteIds: [t260]
    relatedIds: [t262, t260, t255]
    guideQuestions:
      - Who is inside, and what do they see?
      - What happens to the one who gets out?
      - How is he received afterwards by the others?
      - What does the story stand for?
    keywords:
      - {term: prisoner, weight: 3, aliases: [chained, captive, tied up]}
      - {term: shadow, weight: 3, aliases: [silhouette, shapes on the wall]}
      - {term: fire, weight: 1, aliases: [flame, firelight, puppet]}
      - {term: reality, weight: 3, aliases: [real, truth]}
      - {term: sun, weight: 2, aliases: [sunlight, daylight, light, outside]}
      - {term: return, weight: 2, aliases: [goes back, comes back, go back, went back]}
      - {term: education, weight: 2, aliases: [knowledge, philosopher, enlightenment, learning]}
      - {term: Forms, weight: 1, aliases: [ideal, perfect ideas]}
    referenceSummary: >-
      In the Republic, Plato imagines prisoners chained in a cave since childhood, facing a wall. Behind them a fire casts shadows of passing objects, and because they have seen nothing else, they take the shadows for reality. One is freed and dragged outside. The light hurts at first, but gradually he sees real things, and finally the sun itself. When he returns to tell the others, he stumbles in the dark, so they laugh at him and would kill anyone who tried to release them. The story is an allegory of education. The cave is the world of the senses, while the outside stands for the Forms, the unchanging truths grasped by reason. Learning is painful, and people often prefer familiar illusions.
    rubric:
      keyPoints:
        - label: Prisoners mistake shadows for reality
          wordings:
            - prisoners chained in a cave take the shadows for reality
            - people can only see shapes on a wall cast by a fire
            - they think the shadows are all there is
            - they have been tied up all their lives watching a puppet show
          followUpQuestion: What do the prisoners believe, and why?
        - label: One is freed and painfully sees the real world
          wordings:
            - one is freed and the light hurts but gradually he sees real things and the sun
            - a man escapes and discovers the world outside
            - he is blinded at first and then his eyes adjust
            - he gets out and realises the shadows were just copies
            - once outside he realises the shadows are fake
          followUpQuestion: What is it like to leave the cave?
        - label: The others reject him
          wordings:
            - when he returns to tell the others they laugh at him
            - he goes back and nobody believes him
            - they think he is crazy and would even kill him
            - the rest prefer to stay with what they know
          followUpQuestion: What happens when he goes back?
        - label: It is about moving from appearance to knowledge
          wordings:
            - it is an allegory of education from the world of the senses to the Forms
            - what we see may be only an illusion of a deeper truth
            - the philosopher uses reason to get from ignorance to knowledge
            - learning means questioning what you always took for granted
            - the sun stands for true knowledge and the shadows stand for illusion
            - Plato wrote the allegory of the cave to show how we reach the truth
          followUpQuestion: What do the cave and the outside represent?
      misconceptions:
        - wordings:
            - the other prisoners welcome him and follow him out
            - they thank him for telling the truth
            - everyone happily leaves the cave
            - the others believe him straight away
            - they treat him as a hero
            - the prisoners are grateful and follow him outside
            - when he comes back they all thank him
          correction: They mock him and would kill anyone who tried to free them.
        - wordings:
            - Plato says truth is whatever you perceive
            - the point is that everyone has their own truth
            - the lesson is to trust your senses
          correction: Plato believed in an objective truth that reason reaches and the senses only hint at.
        - wordings:
            - the prisoners know the shadows are fake
            - they realise they are being tricked all along
            - the shadows stand for true knowledge
            - the shadows represent the true reality
          correction: The prisoners take the shadows for reality, and the shadows stand for mere appearance.
        - wordings:
            - Aristotle wrote the allegory of the cave
            - the cave is a true story
            - Plato ran the cave as a real experiment
          correction: It is an imagined story that Plato has Socrates tell in the Republic.
    searchPhrases: [allegory of the cave, Plato's Republic, theory of forms, shadows on the wall, appearance and reality, who was Plato]

  - id: t262
    title: Descartes and radical doubt
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t266, t265, t200, t257]
    guideQuestions:
      - What was he looking for when he questioned all his beliefs?
      - Which three increasingly extreme worries did he raise?
      - What survived them, and in which famous phrase?
      - How did he try to rebuild from there?
    keywords:
      - {term: certain, weight: 3, aliases: [certainty, for sure, indubitable, undeniable]}
      - {term: foundation, weight: 1, aliases: [bedrock, solid base, solid ground]}
      - {term: senses, weight: 2, aliases: [perception, illusion, eyes]}
      - {term: dream, weight: 3, aliases: [asleep, dreamt]}
      - {term: demon, weight: 2, aliases: [evil genius, deceiver, evil spirit]}
      - {term: I think therefore I am, weight: 3, aliases: [cogito, therefore I am, must exist, thinking thing]}
      - {term: God, weight: 1, aliases: [perfect being, creator]}
      - {term: mind, weight: 1, aliases: [dualism, soul]}
    referenceSummary: >-
      René Descartes, writing in the 1600s, wanted a certain foundation for knowledge, so he set aside every belief that could possibly be doubted. His senses sometimes deceived him, so they had to go. He might be dreaming, so even the room around him was uncertain. An evil demon might be fooling him about everything, including arithmetic. Yet one thing survived. Even to be deceived, he had to be thinking, and to think he had to exist. Hence his famous line, I think, therefore I am. From there he tried to rebuild, arguing that a good God would not let his clearest ideas be false, and that the mind is distinct from the body. Many find that rebuilding circular, but his questions launched modern philosophy.
    rubric:
      keyPoints:
        - label: He doubted in order to find certainty
          wordings:
            - he wanted a certain foundation for knowledge so he set aside every belief that could be doubted
            - he threw out everything to see what he could know for sure
            - doubt was a tool for finding something solid
            - he looked for one truth nobody could question
            - he decided to trust only what reason made certain
          followUpQuestion: What was the doubt for?
        - label: Senses, dreams and a demon undermine almost everything
          wordings:
            - his senses deceived him, he might be dreaming and an evil demon might be fooling him
            - your eyes can trick you and you could be asleep right now
            - a powerful deceiver could be faking the whole world
            - it could all be an illusion like the Matrix, even maths
            - Descartes said the senses can't give certain knowledge
          followUpQuestion: What reasons for doubt did he give?
        - label: He could not doubt that he was thinking
          wordings:
            - I think therefore I am
            - even to be deceived he had to exist
            - if you are doubting there must be someone doing the doubting
            - the cogito shows his own mind is certain
          followUpQuestion: What is the one thing he could not doubt?
        - label: He rebuilt knowledge by appeal to God
          wordings:
            - he tried to rebuild by arguing that a good God would not let his clearest ideas be false
            - he said God exists and is no deceiver so the world is real
            - he trusted clear and distinct ideas though critics call that circular
            - he went on to say that mind and body are separate
          followUpQuestion: How did he get back to the outside world?
      misconceptions:
        - wordings:
            - Descartes concluded that nothing is real
            - he decided we can never know anything
            - he really believed a demon controlled him
            - he ended up believing life is all a dream
            - he concluded that nothing can be known
            - he decided that nothing exists
            - he ended up a total sceptic
          correction: The doubt was a method, and he believed that he had overcome it.
        - wordings:
            - the cogito proves that his body exists
            - I think therefore I am means your thoughts create reality
            - it means you become whatever you think
            - thinking proves that his body and the world exist
          correction: It shows only that he exists as a thinking thing while he is thinking.
        - wordings:
            - Descartes said the senses give certain knowledge
            - he decided to trust only his senses
            - he was an empiricist
          correction: He was a rationalist who thought that the senses can deceive and that certainty comes from reason.
        - wordings:
            - Descartes was an atheist
            - he proved that God does not exist
            - he ended up rejecting God
          correction: He argued that God exists and relied on that to rebuild knowledge.
    searchPhrases: [I think therefore I am, cogito ergo sum, how do we know anything, evil demon argument, are we living in a simulation, Cartesian scepticism, Descartes Meditations]

  - id: t263
    title: Existentialism and the meaning of life
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t264, t265, t247]
    guideQuestions:
      - Which thinkers are linked with this movement, and what is its famous slogan?
      - Are we born for anything, and if not, how do we become who we are?
      - Why does that feel like a burden?
      - How do people hide from it, and what is the alternative?
    keywords:
      - {term: Sartre, weight: 2, aliases: [Camus, Beauvoir, Kierkegaard, Sartra]}
      - {term: essence, weight: 2, aliases: [fixed nature, blueprint, script]}
      - {term: purpose, weight: 3, aliases: [destiny, plan, meaningless, absurd]}
      - {term: freedom, weight: 3, aliases: [free, liberty]}
      - {term: choice, weight: 3, aliases: [choose, decision, create your own, create our own]}
      - {term: responsibility, weight: 2, aliases: [responsible, excuse, blame]}
      - {term: anxiety, weight: 1, aliases: [angst, anguish, dread, scary, frightening]}
      - {term: bad faith, weight: 1, aliases: [self deception, lie to ourselves, pretend]}
      - {term: authentic, weight: 2, aliases: [authenticity, authentically, true to yourself]}
    referenceSummary: >-
      Existentialism says that life comes with no built-in purpose, so we must create meaning ourselves. Jean-Paul Sartre, who developed it alongside Simone de Beauvoir, said that existence precedes essence. A knife is designed for a job before it is made, but a person exists first and then defines themselves through their choices. That freedom brings total responsibility, which is why it causes anxiety. We often escape into bad faith, pretending that we have no options, like someone who says they simply must stay in a job they hate. The alternative is to be authentic, owning your decisions and committing to what you value. So although it starts from a bleak thought, the message is hopeful, because your life is yours to shape.
    rubric:
      keyPoints:
        - label: Life has no built-in purpose
          wordings:
            - Sartre said existence precedes essence so life has no built in purpose
            - we are not born with a plan or a destiny
            - the universe does not hand you a meaning
            - unlike a tool a person is not designed for anything
            - Sartre said we are born without a fixed purpose
          followUpQuestion: What does existence precedes essence mean?
        - label: We create meaning through our choices
          wordings:
            - we create meaning and define ourselves through our choices
            - it is up to you to decide what your life is about
            - you become who you are by what you do
            - you are free to make your own purpose
          followUpQuestion: Where does meaning come from, then?
        - label: Freedom brings responsibility and anxiety
          wordings:
            - freedom brings total responsibility which causes anxiety
            - we are condemned to be free
            - it is scary because you have nobody else to blame
            - having so many possibilities fills us with dread
          followUpQuestion: Why is freedom frightening?
        - label: Live authentically and avoid bad faith
          wordings:
            - bad faith is pretending we have no options and the alternative is to be authentic
            - own your decisions instead of making excuses
            - be true to yourself rather than following the crowd
            - people lie to themselves and hide behind their roles
          followUpQuestion: What is bad faith?
      misconceptions:
        - wordings:
            - existentialism says nothing matters so give up
            - it is the same as nihilism
            - existentialists think life is not worth living
            - existentialists think there is no point in doing anything
            - the message is that nothing matters
          correction: Existentialists deny a given meaning but insist that we can create one.
        - wordings:
            - you can do whatever you like with no responsibility
            - freedom means your actions have no consequences
            - it is an excuse to be selfish
          correction: Existentialists hold you fully responsible for your choices and their effect on others.
        - wordings:
            - Sartre said we are born with a fixed purpose
            - your destiny is already set at birth
            - our meaning is handed to us by nature
          correction: Sartre held that we exist first and then define ourselves by choosing.
        - wordings:
            - every existentialist is an atheist
            - existentialists all reject God
            - you cannot be religious and an existentialist
          correction: Sartre was an atheist, but Kierkegaard and Marcel were Christians.
    searchPhrases: [what is the meaning of life, Sartre and Camus, existence precedes essence, finding purpose, existential crisis, living authentically, Simone de Beauvoir]

  - id: t264
    title: Nietzsche and nihilism
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t263, t265, t245, t246]
    guideQuestions:
      - What is nihilism?
      - What famous announcement did he make, and what did he think it put at risk?
      - Did he welcome that outcome, and what ideal figure did he set against it?
      - What test did he propose for loving your life?
    keywords:
      - {term: meaning, weight: 3, aliases: [meaningless, purpose, nothing matters, pointless]}
      - {term: God is dead, weight: 3, aliases: [death of God, God was dead, killed God]}
      - {term: Christian, weight: 2, aliases: [Christianity, religion, religious, faith]}
      - {term: values, weight: 3, aliases: [morality, moral, right and wrong]}
      - {term: overcome, weight: 2, aliases: [create, get beyond, get past, rise above, make your own]}
      - {term: Übermensch, weight: 2, aliases: [Ubermensch, overman, superman, uber mensch]}
      - {term: eternal recurrence, weight: 1, aliases: [eternal return, over and over, again and again, amor fati]}
    referenceSummary: >-
      Nihilism is the view that life has no meaning and nothing really matters. Friedrich Nietzsche, a nineteenth-century German philosopher, saw it coming. When he wrote that God is dead, he meant that modern Europeans could no longer believe the Christian story on which their values rested. Without that foundation, he feared, people would sink into despair or settle for mere comfort. So he was warning about nihilism and wanted to overcome it. His ideal, the Übermensch, creates new values and embraces this world, suffering included, instead of hoping for another. He offered a test called eternal recurrence. Imagine living this exact life again and again, forever. If you could say yes to that with joy, you would have defeated nihilism.
    rubric:
      keyPoints:
        - label: Nihilism says nothing has meaning
          wordings:
            - nihilism is the view that life has no meaning and nothing really matters
            - it is believing everything is pointless
            - there are no real values or purpose
            - a nihilist thinks there is no right or wrong worth living for
          followUpQuestion: What does a nihilist believe?
        - label: The death of God removed the basis of old values
          wordings:
            - God is dead meant Europeans could no longer believe the Christian story their values rested on
            - people were losing faith so morality lost its foundation
            - science had undermined religion and left a void
            - without God the old source of right and wrong collapses
          followUpQuestion: What did he mean by God is dead?
        - label: He wanted to overcome nihilism by creating values
          wordings:
            - he wanted to overcome nihilism and the Übermensch creates new values
            - he saw it as a danger to get past
            - the superman makes his own meaning instead of following the herd
            - we should invent our own ideals and keep surpassing ourselves
          followUpQuestion: What was his answer to nihilism?
        - label: Say yes to life, even if it repeated forever
          wordings:
            - eternal recurrence asks if you could say yes to living this exact life again forever
            - live so that you would gladly repeat it all
            - love your fate including the suffering
            - imagine reliving every moment over and over
          followUpQuestion: What is the test of eternal recurrence?
      misconceptions:
        - wordings:
            - Nietzsche was a nihilist who promoted giving up
            - he wanted everyone to believe nothing matters
            - Nietzsche celebrated nihilism as the final answer
            - Nietzsche founded nihilism
            - his message was that life is pointless
            - he was a nihilist who thought nothing matters
          correction: He diagnosed nihilism as a crisis and sought to overcome it.
        - wordings:
            - Nietzsche was a Nazi
            - the Übermensch is the Aryan master race
            - he supported Hitler
          correction: He died in 1900 and scorned antisemitism and German nationalism; the Nazis later misused his work.
        - wordings:
            - Nietzsche meant that God literally died
            - he thought God once lived and then passed away
            - God is dead was nothing but a boast
            - he meant that people had physically killed God
            - he meant God was literally alive
          correction: He meant that belief in God had lost its hold, and he saw that as a crisis.
        - wordings:
            - the Übermensch is a physically stronger human
            - the superman has superpowers
            - the Übermensch is bred from better genes
          correction: The Übermensch is an ideal of someone who creates values and affirms life.
    searchPhrases: [God is dead, who was Nietzsche, the Ubermensch, does anything matter, eternal return, Thus Spoke Zarathustra, what is nihilism]

  - id: t265
    title: Free will
    category: philosophy
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t266, t263, t237, t024]
    guideQuestions:
      - What do we feel we have when we act, and what picture of nature threatens it?
      - What do those who deny it say, and what do those who reject that picture say?
      - How does a third camp try to keep both?
      - Why does the answer matter for how we treat people?
    keywords:
      - {term: choice, weight: 3, aliases: [choose, decision, decide, done otherwise]}
      - {term: determinism, weight: 3, aliases: [determined, deterministic, determinist, predetermined]}
      - {term: cause, weight: 2, aliases: [laws of physics, causal, domino]}
      - {term: brain, weight: 1, aliases: [gene, neuron, upbringing]}
      - {term: illusion, weight: 2, aliases: [illusory, not really free]}
      - {term: libertarian, weight: 1, aliases: [libertarianism, genuinely open]}
      - {term: compatibilism, weight: 3, aliases: [compatibilist, compatible, own desires, both be true]}
      - {term: responsibility, weight: 3, aliases: [responsible, blame, punish, punishment]}
    referenceSummary: >-
      Free will is the ability to control your own choices. It feels obvious that you could have picked tea instead of coffee. But determinism says that every event has earlier causes, and your brain follows the laws of nature like everything else. There are three main responses. Hard determinists conclude that free will is an illusion. Libertarians argue that some decisions are not determined, although mere randomness would hardly give you control. Compatibilism, the most popular view among philosophers, says that you are free when you act on your own desires and reasons without being forced, even if those have causes. The debate matters because of moral responsibility. If nobody could ever have acted differently, it is hard to see why anyone deserves blame or punishment.
    rubric:
      keyPoints:
        - label: Determinism threatens our sense of choice
          wordings:
            - we feel we control our choices but determinism says every event has earlier causes
            - your decisions might be fixed by genes, upbringing and physics
            - the brain is like a row of dominoes
            - the question is whether you could really have done otherwise
          followUpQuestion: Why might your choices not be free?
        - label: Some deny freedom and others deny determinism
          wordings:
            - hard determinists say free will is an illusion while libertarians say some decisions are not determined
            - one camp thinks we only feel free
            - others believe the future is truly open and we start new chains of events
            - either give up freedom or reject the idea that everything is fixed
            - hard determinists deny free will and compatibilists disagree
          followUpQuestion: How do hard determinists and libertarians differ?
        - label: Compatibilists say we can have both
          wordings:
            - compatibilism says you are free when you act on your own desires without being forced
            - freedom and determinism can both be true
            - it counts as free as long as nobody has a gun to your head
            - what matters is that the action comes from your own reasons
          followUpQuestion: How could a caused choice still be free?
        - label: Moral responsibility is at stake
          wordings:
            - the debate matters because of moral responsibility, blame and punishment
            - can we really blame criminals if they had no choice
            - the justice system assumes people could have acted differently
            - without it nobody would deserve praise or guilt
          followUpQuestion: What hangs on the answer?
      misconceptions:
        - wordings:
            - neuroscience has proved free will does not exist
            - brain scans settled the debate
            - the Libet experiment disproved free will
            - scientists have proven that we have no choice
            - experiments have proven free will is an illusion
          correction: Those experiments concern trivial movements, and their interpretation is disputed.
        - wordings:
            - quantum randomness proves we have free will
            - if events are random then we are free
            - quantum physics solves the problem
          correction: A random event is no more under your control than a determined one.
        - wordings:
            - determinism means your choices make no difference
            - the same thing happens whatever you do
            - determinism is the same as fate
            - if it is all determined there is no point trying
          correction: That is fatalism; under determinism your choices are caused, but they still cause what follows.
        - wordings:
            - compatibilists deny free will
            - compatibilism says free will is an illusion
            - compatibilists say our choices are uncaused
            - compatibilists think determinism is false
          correction: Compatibilists hold that we can be free even if every choice is caused.
    searchPhrases: [do we have free will, determinism, compatibilism, is everything predetermined, are we responsible for our actions, is choice an illusion]

  - id: t266
    title: The hard problem of consciousness
    category: philosophy
    difficulty: 3
    prerequisiteIds: [t262]
    relatedIds: [t265, t024, t323, t022]
    guideQuestions:
      - Who named this puzzle, and what does it ask?
      - Which questions about the mind count as less difficult, and why?
      - Which imagined cases bring out what seems to be missing?
      - What are the main positions on it?
    keywords:
      - {term: experience, weight: 3, aliases: [feel, feeling, what it is like, what it's like]}
      - {term: subjective, weight: 2, aliases: [qualia, inner, first person, from the inside]}
      - {term: brain, weight: 3, aliases: [neuron, neural, nerve cell]}
      - {term: Chalmers, weight: 2, aliases: [David Chalmers, Charmers]}
      - {term: easy, weight: 2, aliases: [function, mechanism, behaviour, process information]}
      - {term: zombie, weight: 2, aliases: [Mary, bat, robot]}
      - {term: physicalism, weight: 2, aliases: [physical, physicalist, materialism, materialist]}
      - {term: dualism, weight: 1, aliases: [dualist, panpsychism, panpsychist, soul]}
    referenceSummary: >-
      The hard problem, named by David Chalmers, asks why activity in the brain is accompanied by subjective experience. Science can in principle explain how we detect light, store memories and control behaviour. He calls those the easy problems, because they only require finding a mechanism. But why does seeing red or feeling pain feel like anything? Imagine a zombie, an exact copy of you that acts just as you do with nothing going on inside. If that is possible, the physical facts leave something out. Physicalism replies that consciousness just is brain activity, and that the gap will close as we learn more. Dualism says the mind is something extra, while panpsychism sees experience as basic to matter. So far, no answer has won agreement.
    rubric:
      keyPoints:
        - label: It asks why brain activity feels like anything
          wordings:
            - Chalmers asks why activity in the brain is accompanied by subjective experience
            - how do neurons firing turn into the feeling of pain or the redness of red
            - why is there something it is like to be you
            - nobody knows how plain matter produces an inner life
          followUpQuestion: What exactly needs explaining?
        - label: The easy problems concern functions
          wordings:
            - the easy problems like memory and behaviour only require finding a mechanism
            - science can explain how the brain processes information
            - we can map which areas handle vision or attention
            - working out what the brain does is the more tractable part
            - the easy problem is explaining memory and attention and how the brain processes information
          followUpQuestion: What makes the other problems easy?
        - label: Thought experiments suggest a gap
          wordings:
            - imagine a zombie copy of you that acts the same with nothing going on inside
            - Mary knows all about colour but learns something when she first sees red
            - you could know everything about a bat and not what being one is like
            - the physical facts seem to leave something out
          followUpQuestion: What is a philosophical zombie meant to show?
        - label: Rival answers remain unsettled
          wordings:
            - physicalism says consciousness just is brain activity while dualism says the mind is something extra
            - some think science will explain it and others think it is beyond the physical
            - panpsychists think all matter has a bit of experience
            - some call it an illusion and there is no agreed answer
          followUpQuestion: How do physicalists and dualists respond?
      misconceptions:
        - wordings:
            - the hard problem is finding which brain region is conscious
            - brain scans have solved the hard problem
            - it is just about locating consciousness in the brain
            - scientists have already figured consciousness out
            - the hard problem is working out which neurons are involved
            - neuroscience has basically solved it
          correction: Finding which activity goes with experience leaves open why it is felt at all.
        - wordings:
            - the hard problem proves we have a soul
            - it shows the brain has nothing to do with consciousness
            - it proves the mind survives death
          correction: It identifies a gap in explanation, and many philosophers expect a physical answer.
        - wordings:
            - the hard problem is explaining memory and attention
            - the hard problem is how the brain processes information
            - the hard problem is building a smart computer
          correction: Explaining such functions is what Chalmers calls the easy problems, and the hard one concerns felt experience.
        - wordings:
            - philosophical zombies eat brains
            - a philosophical zombie behaves differently from us
            - you could easily spot the zombie
            - the zombie acts differently from us
          correction: A philosophical zombie looks and acts exactly like us and lacks only experience.
    searchPhrases: [what is consciousness, mind body problem, qualia, philosophical zombies, David Chalmers, can machines be conscious, how does the brain create the mind]
