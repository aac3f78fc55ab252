id: mental-health
title: Mental health
searchPhrases: [mental illness, emotional wellbeing, clinical psychology, psychiatry, understand my feelings, therapy and counselling, mental disorders, coping skills, abnormal psychology]
topics:
  - id: t029
    title: What stress does to the body
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t030, t032, t019]
    guideQuestions:
      - What sets the reaction off, and what is it commonly called?
      - Which substances are released, and what do you feel straight away?
      - Which jobs does the body put on hold?
      - What harm follows if it never switches off, and what helps?
    keywords:
      - {term: threat, weight: 2, aliases: [danger, emergency, predator]}
      - {term: fight or flight, weight: 3, aliases: [fight or flee, fight or run, survival mode, sympathetic]}
      - {term: adrenaline, weight: 2, aliases: [epinephrine, adrenalin, adrenal]}
      - {term: cortisol, weight: 3, aliases: [hormone, cortisone]}
      - {term: heart, weight: 3, aliases: [pulse, blood pressure, heartbeat]}
      - {term: immune, weight: 2, aliases: [digestion, immunity, digestive]}
      - {term: chronic, weight: 3, aliases: [long-term, constant, for months, all the time, ongoing]}
      - {term: sleep, weight: 1, aliases: [insomnia, exercise, relax]}
    referenceSummary: >-
      Stress is the body's response to a threat or a heavy demand. The brain sounds an alarm known as fight or flight. Adrenaline makes your heart pound, your breathing quicken and your muscles tense, and then cortisol releases sugar to keep you going. Jobs that can wait, such as digestion, are turned down. In short bursts this is useful, for example when you jump clear of a car. The trouble is that money worries or a bad boss trigger the same response for months. Such chronic stress raises blood pressure, weakens the immune system, disturbs sleep and makes anxiety and depression more likely. Exercise, slow breathing, rest and good company help because they let the body return to normal.
    rubric:
      keyPoints:
        - label: A threat triggers fight or flight
          wordings:
            - a perceived threat activates the sympathetic nervous system
            - your body goes into fight or flight
            - the brain senses danger and sounds the alarm
            - it is a survival response that gets you ready to run
          followUpQuestion: What is the stress response for?
        - label: Hormones ready the body for action
          wordings:
            - the adrenal glands release adrenaline and cortisol
            - your heart races and you breathe faster
            - stress hormones pump sugar into the blood and tense your muscles
            - energy goes to your limbs and digestion is put on hold
            - adrenaline speeds up your heart and slows digestion down
          followUpQuestion: Why does your heart pound before a speech?
        - label: Lasting stress damages health
          wordings:
            - chronic stress raises blood pressure and suppresses immunity
            - if it goes on for months it wears you down
            - you sleep badly and get sick more often
            - being stressed all the time can lead to heart disease and depression
          followUpQuestion: What changes when stress lasts for months?
        - label: Recovery switches it off
          wordings:
            - relaxation engages the parasympathetic system and restores baseline
            - exercise and sleep bring it back down
            - slow breathing calms the body
            - short bursts are fine as long as you get to rest
          followUpQuestion: How can you help your body stand down?
      misconceptions:
        - wordings: [all stress is bad for you, any stress is harmful, cortisol is a toxin you should eliminate, stress is never good for you, stress is always harmful even in short bursts, cortisol is a toxin]
          correction: Brief stress is useful and cortisol is essential, with harm coming mainly from stress that persists.
        - wordings: [stress is only in your head, stress has no physical effects, it is purely mental, stress cannot hurt your body, stress is purely psychological, stress does not affect the body]
          correction: Stress causes measurable changes in hormones, the heart and the immune system.
        - wordings: [stress is the main cause of stomach ulcers, ulcers come from worrying, stress alone gives you ulcers]
          correction: Most ulcers are caused by a bacterium or by anti-inflammatory painkillers.
        - wordings: [stress slows your heart down, adrenaline calms you down, fight or flight speeds up digestion, adrenaline slows your heart]
          correction: The stress response quickens the heart and turns digestion down.
    searchPhrases: [fight or flight, cortisol, how to manage stress, burnout, can stress make you ill, chronic stress, feeling overwhelmed]
  - id: t030
    title: What anxiety is
    category: health
    difficulty: 1
    prerequisiteIds: [t029]
    relatedIds: [t034, t031, t032]
    guideQuestions:
      - What goes through an anxious mind, and what is the feeling meant to protect you from?
      - What happens in the body?
      - When does an ordinary feeling become a medical condition?
      - Which natural reaction keeps it going, and what helps?
    keywords:
      - {term: worry, weight: 3, aliases: [fear, dread, nervous, afraid, scared]}
      - {term: threat, weight: 3, aliases: [danger, dangerous, something bad, go wrong]}
      - {term: fight or flight, weight: 2, aliases: [alarm, adrenaline, amygdala]}
      - {term: heart, weight: 2, aliases: [sweat, tense, breathing, shaking, pulse]}
      - {term: disorder, weight: 3, aliases: [daily life, everyday life, out of proportion, phobia, panic]}
      - {term: avoidance, weight: 2, aliases: [avoid, stay away, escape]}
      - {term: therapy, weight: 2, aliases: [CBT, therapist, exposure, medication, counselling]}
    referenceSummary: >-
      Anxiety is the feeling of worry or dread that comes when you expect a threat. It is a normal alarm that helps you prepare, for example before an exam. It sets off the fight or flight response, so your heart races, your muscles tighten and your thoughts fix on what could go wrong. It becomes a disorder when it is out of proportion, lasts for months and gets in the way of daily life. Genes, life events and ongoing stress all raise the risk. Avoidance keeps it going, because dodging what you fear brings quick relief but stops you learning that you could cope. Fortunately it is very treatable. Therapy that helps you face fears gradually works well, and medication can help too.
    rubric:
      keyPoints:
        - label: It is a normal alarm about possible danger
          wordings:
            - anxiety is apprehension about an anticipated threat
            - it is worrying that something bad will happen
            - everyone feels it and it is meant to keep you safe
            - it is like a smoke alarm warning of danger
          followUpQuestion: Why do we have anxiety at all?
        - label: It is felt in the body
          wordings:
            - autonomic arousal produces physical symptoms
            - your heart races and you sweat
            - fight or flight kicks in with a rush of adrenaline
            - you get a tight chest and a churning stomach
          followUpQuestion: What does anxiety feel like physically?
        - label: It is a disorder when it disrupts life
          wordings:
            - it is a disorder when excessive persistent and impairing
            - it becomes a problem when it gets in the way of daily life
            - the alarm keeps going off when there is no real danger
            - the fear is out of proportion and will not go away
          followUpQuestion: Where is the line between nerves and a disorder?
        - label: Avoiding fears keeps it going
          wordings:
            - avoidance gives short-term relief but reinforces anxiety
            - dodging what scares you makes it worse
            - if you stay away you never learn it was safe
            - running from it feeds the cycle
          followUpQuestion: Why does staying away from a fear backfire?
        - label: It can be treated
          wordings:
            - cognitive behavioural therapy and medication are effective
            - facing your fears a little at a time helps
            - talking to a therapist can make it much better
            - breathing exercises and medicine can calm it
          followUpQuestion: What helps people with an anxiety disorder?
      misconceptions:
        - wordings: [anxiety is just weakness, anxious people should simply calm down, it is a choice you can snap out of, they just need to get over it, it means you are a weak person]
          correction: An anxiety disorder is a health condition and cannot be switched off by will.
        - wordings: [the best cure is avoiding your triggers, staying away from fears makes it go away, avoiding things fixes anxiety, just stay away from whatever scares you, avoiding what makes you anxious is the best treatment]
          correction: Avoidance tends to strengthen anxiety, while gradual exposure reduces it.
        - wordings: [any anxiety is a mental illness, healthy people never feel anxious, anxiety is always harmful, feeling anxious at all means you have a disorder]
          correction: Some anxiety is normal and useful.
        - wordings: [panic attacks usually kill you, a panic attack is a heart attack, panic makes your heart stop, a panic attack can kill you]
          correction: A panic attack is frightening, but it is an alarm response that passes by itself.
    searchPhrases: [why do I worry so much, panic attacks, anxiety disorder, social anxiety, overthinking, phobias, feeling nervous all the time]
  - id: t031
    title: What depression is
    category: health
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t034, t030, t036]
    guideQuestions:
      - Which two signs are at its core, and how long must they last?
      - How does it affect the body and the way people see themselves?
      - What mix of things can bring it on?
      - What kinds of help work?
    keywords:
      - {term: low mood, weight: 3, aliases: [sad, sadness, feel down, empty, mood]}
      - {term: interest, weight: 3, aliases: [pleasure, enjoy, anhedonia, joy]}
      - {term: two weeks, weight: 2, aliases: [week, month, persistent, fortnight]}
      - {term: sleep, weight: 2, aliases: [energy, tired, appetite, fatigue, exhausted]}
      - {term: worthless, weight: 1, aliases: [hopeless, guilt, guilty, suicide, suicidal]}
      - {term: gene, weight: 2, aliases: [genetic, family history, biology, brain chemistry]}
      - {term: stress, weight: 2, aliases: [trauma, life event, loneliness, grief]}
      - {term: therapy, weight: 3, aliases: [CBT, counselling, therapist, psychotherapy]}
      - {term: antidepressant, weight: 2, aliases: [medication, medicine, SSRI]}
    referenceSummary: >-
      Depression is a common illness that goes well beyond ordinary sadness. Its core signs are low mood and a loss of interest in things you used to enjoy, most of the day, for at least two weeks. It also disturbs sleep, appetite, energy and concentration, and people may feel worthless or think about suicide, which calls for urgent help. There is no single cause. Genes, stress, illness and loneliness all contribute, and it is not simply a chemical imbalance. It also feeds itself. Someone who is exhausted stops seeing friends, for example, and so feels worse. The good news is that it is treatable. Talking therapy, an antidepressant or both help many people, as do exercise and support, and most people recover.
    rubric:
      keyPoints:
        - label: It is lasting low mood and loss of interest
          wordings:
            - depression is persistent low mood or anhedonia for at least two weeks
            - you feel down or empty for weeks on end
            - you stop enjoying the things you used to love
            - it is an illness and much more than being sad
          followUpQuestion: How does it differ from a bad few days?
        - label: It affects the body and thinking
          wordings:
            - symptoms include disturbed sleep appetite and concentration
            - you have no energy and struggle to get out of bed
            - people feel worthless and hopeless
            - it can bring guilt and thoughts of suicide
          followUpQuestion: What changes besides mood?
        - label: It has many causes
          wordings:
            - biological psychological and social factors interact
            - it is a mix of genes and life events
            - stress trauma or loneliness can set it off
            - there is no single cause and it can run in families
          followUpQuestion: Why do some people become depressed?
        - label: Treatment works for most people
          wordings:
            - psychotherapy and antidepressants are effective treatments
            - talking therapy and medication can help
            - exercise and support from others make a difference
            - most people get better with the right help
          followUpQuestion: What can someone do about it?
      misconceptions:
        - wordings: [depression is just feeling sad, you can snap out of it, depressed people are lazy or weak, you just need to cheer up, it is only sadness that you can shake off with willpower, you can snap out of it by trying]
          correction: Depression is an illness affecting mood, body and thought, and it is not a failure of will.
        - wordings: [it is simply a lack of serotonin, depression is only a chemical imbalance, low serotonin is the proven cause, it happens because your serotonin is too low, it is caused simply by a shortage of serotonin]
          correction: The evidence does not support a simple serotonin shortage, although antidepressants help many people.
        - wordings: [it always needs a tragic reason, people with good lives cannot be depressed, you only get it after something bad happens, something bad always has to happen]
          correction: Depression can affect anyone and may have no obvious trigger.
        - wordings: [antidepressants work instantly, the pills cure it overnight, antidepressants make you happy right away, antidepressants work straight away]
          correction: Antidepressants usually take weeks to help, and they do not suit everyone.
    searchPhrases: [signs of depression, feeling low, clinical depression, sadness or depression, do antidepressants help, support a depressed friend, mood disorders]
  - id: t032
    title: Mindfulness and meditation
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t034, t243, t247]
    guideQuestions:
      - What is a mindful person doing, and with what attitude?
      - What do you concentrate on in a basic session, and what do you do when you lose track?
      - Which tradition does it come from?
      - What does research say it helps with?
    keywords:
      - {term: attention, weight: 3, aliases: [focus, aware, awareness, notice]}
      - {term: present moment, weight: 3, aliases: [present, right now, here and now, in the moment]}
      - {term: judgement, weight: 2, aliases: [judge, judging, accept, non-judgemental, judgment]}
      - {term: breath, weight: 3, aliases: [breathe, breathing, body scan]}
      - {term: wander, weight: 2, aliases: [drift, distracted, distraction, bring it back]}
      - {term: thought, weight: 2, aliases: [feeling, emotion]}
      - {term: Buddhist, weight: 1, aliases: [Buddhism, Buddha]}
      - {term: stress, weight: 3, aliases: [anxiety, depression, calm, calmer]}
    referenceSummary: >-
      Mindfulness means paying attention to the present moment without judgement, and meditation is the exercise that trains it. It comes from Buddhist practice but is now widely taught without religion. In a basic session, you sit and follow your breath. Soon your mind will wander. You notice that, and gently come back, again and again. That return is the exercise, so getting distracted is not failure. Over time you learn to see a thought as a passing event rather than a fact, which gives you room to choose how to react, for example before answering an angry email. Trials show modest benefits for stress, anxiety and preventing depression from returning. It is a useful skill rather than a cure-all, and it does not suit everyone.
    rubric:
      keyPoints:
        - label: It is attention to the present without judging
          wordings:
            - mindfulness is non-judgemental awareness of the present moment
            - you pay attention to what is happening right now
            - it is being in the here and now and accepting it
            - you notice your experience instead of running on autopilot
          followUpQuestion: What does being mindful mean?
        - label: You focus, drift and return
          wordings:
            - attention is anchored on the breath and redirected when it wanders
            - you sit and follow your breathing
            - when your mind drifts you gently bring it back
            - catching yourself distracted and starting again is the practice
          followUpQuestion: What do you actually do when you meditate?
        - label: You learn to step back from thoughts
          wordings:
            - practice builds distance from thoughts and reduces reactivity
            - you watch thoughts come and go like clouds
            - you get a pause before you react
            - feelings pass without you getting caught up in them
          followUpQuestion: How does it change your relationship with your thoughts?
        - label: It has real but modest benefits
          wordings:
            - trials show moderate reductions in stress anxiety and depression
            - it can make you calmer and less stressed
            - studies say it helps but it is not a cure for everything
            - regular practice improves mood and focus a bit
          followUpQuestion: What does the evidence say it is good for?
      misconceptions:
        - wordings: [the goal is to empty your mind, you have to stop all thoughts, if your mind wanders you have failed, you make your mind go blank, you try to think about nothing, the aim is to clear your head of all thoughts, a wandering mind means you are doing it wrong]
          correction: The aim is to notice thoughts and return, not to stop them.
        - wordings: [you have to be religious to meditate, it only works for Buddhists, meditation requires spiritual beliefs]
          correction: It has Buddhist roots but needs no religious belief.
        - wordings: [meditation cures every illness, it replaces medical treatment, it works for absolutely everyone]
          correction: The benefits are modest, and some people find it unhelpful or distressing.
        - wordings: [mindfulness is escaping from reality, mindfulness means zoning out, you go into a trance]
          correction: Mindfulness is alert attention to what is happening now.
    searchPhrases: [how to meditate, being present, does meditation work, calm my mind, breathing meditation, mindful living]
  - id: t033
    title: What ADHD is
    category: health
    difficulty: 2
    prerequisiteIds: [t022]
    relatedIds: [t065, t030, t022]
    guideQuestions:
      - Which three groups of traits define it?
      - Which everyday mental skills does it make harder, and what lies behind that?
      - When does it begin, and where does it come from?
      - What helps people who have it?
    keywords:
      - {term: attention, weight: 3, aliases: [inattention, focus, distracted, concentrate, inattentive]}
      - {term: hyperactivity, weight: 3, aliases: [hyperactive, restless, fidget, sit still]}
      - {term: impulsivity, weight: 3, aliases: [impulsive, impulse, without thinking, interrupt, blurt]}
      - {term: executive function, weight: 2, aliases: [planning, organise, self-control, working memory, time management]}
      - {term: brain, weight: 2, aliases: [dopamine, neurodevelopmental, prefrontal, neurological]}
      - {term: childhood, weight: 2, aliases: [child, kid, early in life]}
      - {term: genetic, weight: 2, aliases: [gene, inherited, heritable, run in families]}
      - {term: medication, weight: 2, aliases: [stimulant, Ritalin, Adderall, medicine]}
    referenceSummary: >-
      ADHD, or attention deficit hyperactivity disorder, is a condition of brain development. Its traits are inattention, hyperactivity and impulsivity, in a mix that differs from person to person. The underlying difficulty is often with executive function, the ability to plan, start tasks and control yourself. So the problem is steering attention rather than lacking it. Someone may be absorbed in a game for hours, for example, yet unable to begin a simple form. It starts in childhood, often continues into adult life and is strongly genetic. Since everyone gets distracted sometimes, it is diagnosed only when the traits persist and cause real problems in more than one setting. Stimulant medication helps most people, along with routines, coaching and adjustments at school or work.
    rubric:
      keyPoints:
        - label: It involves inattention, hyperactivity and impulsivity
          wordings:
            - ADHD is a persistent pattern of inattention hyperactivity and impulsivity
            - people get distracted easily and feel restless
            - they find it hard to focus or sit still
            - they act without thinking and it causes real problems
          followUpQuestion: What are the main signs?
        - label: The difficulty is in steering attention and action
          wordings:
            - it impairs executive functions such as planning and inhibition
            - it is hard to organise yourself and start boring tasks
            - they can hyperfocus on fun things but cannot choose where attention goes
            - the brain handles dopamine and self-control differently
          followUpQuestion: Why can someone with ADHD focus on a game but not a form?
        - label: It starts in childhood and is largely inherited
          wordings:
            - it is a highly heritable neurodevelopmental condition
            - it runs in families
            - it begins when you are a kid and often lasts into adulthood
            - it is mostly down to genes and how the brain develops
          followUpQuestion: Where does ADHD come from?
        - label: Medication and practical support help
          wordings:
            - stimulant medication and behavioural strategies reduce symptoms
            - drugs like Ritalin help people concentrate
            - routines lists and reminders make life easier
            - coaching or therapy and changes at school help
          followUpQuestion: How is it managed?
      misconceptions:
        - wordings: [ADHD is caused by bad parenting, sugar causes ADHD, it is just laziness and poor discipline, kids get it from too much sugar, it comes from too much screen time and sugar]
          correction: ADHD is strongly genetic and is not caused by sugar, parenting or lack of effort.
        - wordings: [only little boys have ADHD, everyone grows out of it, adults cannot have it, it only affects children, kids always outgrow it by adulthood]
          correction: It affects girls too and often continues into adulthood.
        - wordings: [they can never focus on anything, everyone with ADHD is hyper, if you can focus on games you do not have it]
          correction: Many people with ADHD are not hyperactive, and many focus intensely on what interests them.
        - wordings: [ADHD is made up, ADHD means low intelligence, ADHD is not a real condition]
          correction: ADHD is a well-established developmental condition that occurs at every level of intelligence.
    searchPhrases: [attention deficit disorder, adult ADHD, why can't I focus, executive dysfunction, neurodiversity, hyperactive child, hyperfocus]
  - id: t034
    title: How cognitive behavioural therapy works
    category: health
    difficulty: 3
    prerequisiteIds: [t030, t031]
    relatedIds: [t247, t068, t032]
    guideQuestions:
      - Which things does it say drive one another, and how do people get stuck?
      - What kinds of mental habit do you learn to spot, and what do you do with them?
      - What do you try out in real life, and between appointments?
      - Which conditions is it used for?
    keywords:
      - {term: thought, weight: 3, aliases: [thinking, belief, interpretation]}
      - {term: feeling, weight: 3, aliases: [emotion, feel, mood]}
      - {term: cycle, weight: 2, aliases: [loop, vicious circle, spiral, pattern]}
      - {term: distortion, weight: 2, aliases: [catastrophising, negative, unhelpful, all or nothing, distorted]}
      - {term: evidence, weight: 3, aliases: [challenge, reframe, really true, realistic, balanced]}
      - {term: exposure, weight: 2, aliases: [experiment, face your fear, facing, small steps]}
      - {term: homework, weight: 1, aliases: [practise, practice, diary, worksheet]}
      - {term: anxiety, weight: 2, aliases: [depression, phobia, panic, insomnia]}
    referenceSummary: >-
      Cognitive behavioural therapy, or CBT, is a practical talking treatment built on the idea that thoughts, feelings and actions drive one another. If a friend ignores your message, for example, you might think nobody likes you, feel low and stay home, which feeds the cycle. In CBT you learn to catch such automatic thoughts and spot a distortion, like assuming the worst. Then you weigh the evidence and find a more balanced view. You also change what you do, testing predictions with small experiments or gradual exposure to what you fear. A course is short and structured, with homework between sessions, so that you become your own therapist. It does not suit everyone, but it has strong support for anxiety and depression.
    rubric:
      keyPoints:
        - label: Thoughts, feelings and actions drive each other
          wordings:
            - cognition emotion and behaviour are interconnected
            - how you think about something changes how you feel and act
            - it is your interpretation and not just the event that upsets you
            - negative thoughts trap you in a vicious circle
          followUpQuestion: What is the core idea behind CBT?
        - label: You catch and test unhelpful thoughts
          wordings:
            - cognitive restructuring identifies and challenges distortions
            - you ask what the evidence is for that thought
            - you notice when you are assuming the worst and reframe it
            - you swap it for a more realistic view
          followUpQuestion: What do you do with a thought like "I always fail"?
        - label: You change what you do
          wordings:
            - behavioural experiments and graded exposure test predictions
            - you face what scares you in small steps
            - you try it for real and see that the disaster does not happen
            - you schedule activities instead of avoiding them
          followUpQuestion: What is the behavioural half of CBT?
        - label: It is short, practical and well tested
          wordings:
            - it is a structured time-limited treatment effective for anxiety and depression
            - you get homework to practise between sessions
            - over a few months you learn skills to use on your own
            - lots of studies show it helps with panic and low mood
          followUpQuestion: What is a course like, and whom does it help?
      misconceptions:
        - wordings: [CBT is just positive thinking, you tell yourself everything is great, you replace bad thoughts with happy ones, you just think happy thoughts, you swap every negative thought for a positive one]
          correction: CBT aims for accurate, balanced thinking rather than cheerful thinking.
        - wordings: [it mainly digs into your childhood, the therapist analyses your dreams, it uncovers the unconscious over many years, you lie on a couch and talk about your parents, it focuses on uncovering repressed childhood memories, it takes years and years]
          correction: CBT is usually brief and concentrates on present problems.
        - wordings: [you learn to block out bad thoughts, you push negative thoughts away, it teaches you to suppress feelings]
          correction: You learn to notice and examine thoughts, since suppressing them tends to backfire.
        - wordings: [CBT is a type of medication, the therapist fixes you while you just listen, CBT is just venting about your week]
          correction: CBT is an active talking treatment in which you practise skills between sessions.
    searchPhrases: [CBT, how therapy works, stop negative thinking, cognitive distortions, exposure therapy, talking therapy, reframing thoughts]
  - id: t035
    title: How addiction changes the brain
    category: health
    difficulty: 3
    prerequisiteIds: [t022]
    relatedIds: [t064, t028, t068]
    guideQuestions:
      - Which circuit do drugs and gambling act on, and through which chemical?
      - Why does the same dose do less over time, and how does stopping feel?
      - What do familiar places or people set off, and why is it so hard to say no?
      - Can the changes be undone?
    keywords:
      - {term: reward, weight: 3, aliases: [pleasure, feel good, nucleus accumbens]}
      - {term: dopamine, weight: 3, aliases: [dopa mean, dopamin]}
      - {term: tolerance, weight: 3, aliases: [need more, fewer receptors, less sensitive, desensitised, get used to]}
      - {term: withdrawal, weight: 2, aliases: [dependence, feel normal, dependent]}
      - {term: craving, weight: 2, aliases: [crave, urge, cue, trigger]}
      - {term: self-control, weight: 2, aliases: [prefrontal, willpower, impulse, frontal lobe, decision making]}
      - {term: recovery, weight: 2, aliases: [recover, treatment, heal, relapse, therapy]}
    referenceSummary: >-
      Addiction is compulsive use despite harm, and it grows out of the brain's own learning machinery. The reward system releases dopamine to mark things worth repeating, like food. Drugs trigger far bigger surges, so the brain learns that they matter most. It also adapts by turning down its response. That brings tolerance, where you need more for the same effect and ordinary pleasures feel flat, and withdrawal when you stop. Meanwhile, reminders set off intense craving, as when a former smoker smells a cigarette, and the prefrontal regions behind self-control weaken. So people can want a drug they no longer even enjoy. Genes and hardship raise the risk. Yet the brain can change again, and with treatment, support and time, recovery is common.
    rubric:
      keyPoints:
        - label: Drugs overstimulate the reward system
          wordings:
            - addictive substances cause dopamine surges in the reward pathway
            - drugs flood the brain with dopamine
            - it hijacks the system that makes you repeat good things
            - you get a much bigger hit than from food or friends
          followUpQuestion: Why does the brain treat a drug as so important?
        - label: The brain adapts, causing tolerance and withdrawal
          wordings:
            - receptors are downregulated which produces tolerance and withdrawal
            - you need more and more to get the same high
            - everyday things stop being enjoyable
            - without it you feel awful and use just to feel normal
            - tolerance means you need more of the drug because the brain has fewer dopamine receptors
          followUpQuestion: Why do people need more over time?
        - label: Cravings grow while control weakens
          wordings:
            - conditioned cues provoke craving and prefrontal control is impaired
            - places and people trigger a powerful urge
            - the part of the brain that puts on the brakes gets weaker
            - you keep using even though it is ruining your life
          followUpQuestion: Why is it so hard to just stop?
        - label: Recovery is possible
          wordings:
            - the brain can substantially recover with abstinence and treatment
            - it can heal over time
            - therapy medication and support help people quit
            - relapse is common but many get better
          followUpQuestion: Are the changes permanent?
      misconceptions:
        - wordings: [addiction is just weak willpower, addicts could stop any time they wanted, it is simply a moral failing, addicts just lack self discipline, it is purely a lack of willpower]
          correction: Addiction changes the circuits for motivation and control, which makes stopping very hard.
        - wordings: [the brain never recovers, the damage is always permanent, relapse means treatment is useless, your brain is ruined forever, the changes to the brain can never be reversed]
          correction: Many changes ease with time, and many people recover, often after relapses.
        - wordings: [addiction ends once withdrawal is over, detox cures addiction, it is only physical dependence, after withdrawal you are cured]
          correction: Learned cravings can last long after withdrawal has passed.
        - wordings: [tolerance means you need less of the drug, the high gets stronger every time, the brain grows more dopamine receptors]
          correction: With tolerance the brain turns down its response, so the same dose does less.
    searchPhrases: [dopamine and addiction, why is it hard to quit smoking, drug addiction, alcoholism, gambling addiction, cravings and withdrawal, reward system]
