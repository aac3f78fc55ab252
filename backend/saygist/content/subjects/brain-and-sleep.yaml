id: brain-and-sleep
title: The brain and sleep
searchPhrases: [neuroscience, how the brain works, sleep science, the nervous system, brain science, neurobiology, how to sleep better, understand my brain, cognitive neuroscience]
topics:
  - id: t022
    title: The main parts of the brain
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t024, t027, t028]
    guideQuestions:
      - What is the big wrinkled part called, and how is it divided?
      - Which area plans and decides, and which areas handle the senses?
      - What does the small part at the back do?
      - Which part keeps you alive without your noticing?
      - What do the structures deep inside look after?
    keywords:
      - {term: cerebrum, weight: 3, aliases: [cortex, cerebral]}
      - {term: hemisphere, weight: 1, aliases: [two halves, left and right, two sides]}
      - {term: frontal lobe, weight: 2, aliases: [lobe, frontal, prefrontal, occipital]}
      - {term: cerebellum, weight: 3, aliases: [little brain, sara bellum]}
      - {term: balance, weight: 2, aliases: [coordination, coordinate, movement]}
      - {term: brainstem, weight: 3, aliases: [brain stem, medulla, stem]}
      - {term: breathing, weight: 2, aliases: [heartbeat, heart rate]}
      - {term: emotion, weight: 2, aliases: [amygdala, limbic, fear, feelings]}
      - {term: memory, weight: 1, aliases: [hippocampus, remember]}
    referenceSummary: >-
      The brain has three main parts. The largest is the wrinkled cerebrum, which handles thought, language and the senses. It is split into two hemispheres, each controlling the opposite side of the body, and each has four lobes. The frontal lobe plans and decides, while those further back deal with touch, hearing and sight. Tucked underneath at the back is the cerebellum, which looks after balance and smooth movement. The brainstem joins the brain to the spinal cord and runs breathing and heartbeat, so damage there is often fatal. Deep inside, the amygdala helps with emotion and the hippocampus with memory. No part works alone. Catching a ball, for example, needs sight, planning and coordination all at once.
    rubric:
      keyPoints:
        - label: The cerebrum handles thought and the senses
          wordings:
            - the cerebral cortex is responsible for perception language and reasoning
            - the big wrinkly part does your thinking
            - the cerebrum has two halves and four lobes
            - the frontal lobe makes decisions and the back handles vision
            - in the cerebrum the left brain moves the right hand and the right hemisphere controls the left side of the body
          followUpQuestion: Which part do you think and see with?
        - label: The cerebellum coordinates movement
          wordings:
            - the cerebellum controls balance and motor coordination
            - the little brain at the back keeps movements smooth
            - it stops you falling over
            - the cerebellum fine-tunes things like riding a bike
          followUpQuestion: Which part keeps you steady on a bike?
        - label: The brainstem runs vital functions
          wordings:
            - the brainstem regulates respiration and heart rate
            - the stem keeps you breathing without thinking
            - it links to the spinal cord and does the automatic stuff
            - the bit at the bottom keeps you alive
          followUpQuestion: What keeps you breathing while you sleep?
        - label: Deep structures serve emotion and memory
          wordings:
            - the limbic system supports emotion and memory
            - the amygdala deals with fear
            - the hippocampus helps you form memories
            - parts deep in the middle handle feelings
          followUpQuestion: What do the amygdala and hippocampus do?
      misconceptions:
        - wordings: [we only use ten percent of the brain, most of the brain is unused, ninety percent of it sits idle, we use just a tiny fraction of our brains, ninety percent of the brain is never used]
          correction: Scans show that we use virtually all of the brain.
        - wordings: [people are either left-brained or right-brained, creative people use the right brain, logical people use only the left side, the right side is creative and the left side is logical, your personality depends on which hemisphere is dominant]
          correction: Some tasks lean on one hemisphere, but everyone uses both and personality does not follow a side.
        - wordings: [the cerebellum does the thinking and decisions, the cerebellum is the biggest part, the cerebellum controls breathing and heartbeat]
          correction: The cerebellum is the smaller part at the back, best known for balance and coordination.
        - wordings: [each half controls its own side of the body, the left brain moves the left hand, the right hemisphere controls the right side]
          correction: Each hemisphere controls the opposite side of the body.
    searchPhrases: [brain anatomy, lobes of the brain, what does the frontal lobe do, left brain right brain, amygdala and hippocampus, brain regions, cerebellum]
  - id: t023
    title: Why we sleep
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t025, t026, t027]
    guideQuestions:
      - What does a night's sleep do for what you studied that day?
      - What housekeeping may go on inside your head?
      - What does the rest of the body gain?
      - How much do adults need, and what suffers when they get less?
    keywords:
      - {term: brain, weight: 2, aliases: [neuron, neural, nervous system]}
      - {term: memory, weight: 3, aliases: [remember, consolidate, learning]}
      - {term: waste, weight: 2, aliases: [toxin, clean, flush, glymphatic, clear out]}
      - {term: repair, weight: 3, aliases: [restore, recover, heal, recharge, recovery]}
      - {term: immune system, weight: 2, aliases: [immune, immunity, infection]}
      - {term: seven to nine hours, weight: 2, aliases: [eight hours, seven hours, nine hours]}
      - {term: mood, weight: 2, aliases: [emotion, irritable, grumpy, emotional]}
      - {term: concentration, weight: 2, aliases: [focus, attention, concentrate, reaction]}
    referenceSummary: >-
      Sleep is an active state in which the brain and body do work that is hard to do while awake. Scientists still debate its main purpose, but several jobs stand out. The brain replays the day and strengthens each important memory, which is why sleeping after study beats staying up all night. It may also clear away waste that builds up during waking. Meanwhile the body releases growth hormone to repair tissue, and the immune system is strengthened. Most adults need seven to nine hours. After even one short night, concentration and mood suffer, so tired drivers crash more often. Over years, too little sleep is linked to obesity, heart disease and depression. Sleep is essential maintenance rather than lost time.
    rubric:
      keyPoints:
        - label: Sleep strengthens memories
          wordings:
            - sleep consolidates memory and supports learning
            - your brain sorts and files what happened that day
            - what you studied sticks better after a night's rest
            - it replays things and moves them into long-term storage
          followUpQuestion: Why is an all-nighter a poor way to revise?
        - label: The brain does its housekeeping
          wordings:
            - the glymphatic system may clear metabolic waste during sleep
            - your brain flushes out toxins
            - it cleans up the junk that builds up in the day
            - the brain resets its connections overnight
          followUpQuestion: What upkeep does the brain seem to do at night?
        - label: The body repairs and defends itself
          wordings:
            - growth hormone promotes tissue repair and immune function is supported
            - your muscles heal and recover
            - it helps you fight off illness
            - the body recharges and fixes itself
          followUpQuestion: What does sleep do below the neck?
        - label: Too little harms thinking, mood and health
          wordings:
            - sleep deprivation impairs attention and mood and raises disease risk
            - without enough you get grumpy and cannot focus
            - adults need seven to nine hours to function well
            - years of short nights are linked to heart problems and weight gain
          followUpQuestion: What happens if you keep cutting sleep short?
      misconceptions:
        - wordings: [the brain shuts off during sleep, your brain does nothing at night, everything just switches off, your brain powers down like a computer, the brain shuts down completely and just rests]
          correction: The brain stays highly active during sleep.
        - wordings: [you can train yourself to need four hours, five hours is plenty for most people, your body adapts to less sleep, you can get used to hardly sleeping]
          correction: People get used to feeling tired, but almost everyone's performance keeps suffering.
        - wordings: [a weekend lie in fully makes up for it, you can catch up all lost sleep in one night, you can bank a week of sleep on Sunday, you can repay all your sleep debt at the weekend]
          correction: Catching up helps a little but does not undo the effects of regular short sleep.
        - wordings: [cramming all night beats sleeping, sleep wipes out what you learned, sleep has nothing to do with memory]
          correction: Sleep strengthens memories, so sleeping after study helps you learn.
    searchPhrases: [why is sleep important, how much sleep do I need, sleep deprivation, benefits of sleep, why am I always tired, what happens if you don't sleep]
  - id: t024
    title: How neurons communicate
    category: health
    difficulty: 2
    prerequisiteIds: [t022]
    relatedIds: [t027, t028, t325]
    guideQuestions:
      - Which parts of a neuron receive and send?
      - What kind of message runs along it, and what moves to create that?
      - What lies between one neuron and the next, and how does the message cross?
      - How does the next one pick it up and decide whether to pass it on?
    keywords:
      - {term: dendrite, weight: 2, aliases: [branch, dendritic]}
      - {term: axon, weight: 2, aliases: [long fibre, axin, long tail, cable]}
      - {term: electrical, weight: 3, aliases: [action potential, impulse, electric, electricity, spike]}
      - {term: ion, weight: 1, aliases: [sodium, potassium, charged particle]}
      - {term: synapse, weight: 3, aliases: [gap, synaptic, junction]}
      - {term: neurotransmitter, weight: 3, aliases: [chemical, dopamine, serotonin, transmitter]}
      - {term: receptor, weight: 2, aliases: [bind, dock, lock]}
      - {term: threshold, weight: 1, aliases: [excite, inhibit, strong enough, all or nothing, add up]}
    referenceSummary: >-
      Neurons are nerve cells that pass messages using both electricity and chemistry. Each one collects inputs through branches called dendrites. If those inputs add up past a threshold, it fires. Charged ions rush across its membrane, sending an electrical pulse down a long fibre, the axon. The pulse is all or nothing, so a stronger message means more pulses rather than bigger ones. At the end is a tiny gap, the synapse. There the neuron releases a neurotransmitter, such as dopamine, which drifts across and fits a receptor on the next cell. That makes the next neuron either more or less likely to fire. Touch a hot pan, for example, and this relay pulls your hand away in a fraction of a second.
    rubric:
      keyPoints:
        - label: Dendrites receive and the axon sends
          wordings:
            - dendrites receive input and the axon carries output
            - messages come in through the branches and leave down a long tail
            - a nerve cell listens at one end and sends along a fibre
            - the signal goes from dendrites through the cell body to the axon
            - dendrites receive the incoming messages and the axon sends the signal out
          followUpQuestion: Which way does a message pass through one neuron?
        - label: An electrical pulse runs along the cell
          wordings:
            - ion flow across the membrane generates an action potential
            - the neuron fires an electrical signal
            - a little spike of electricity shoots down it
            - sodium rushes in and the impulse travels along
          followUpQuestion: What does it mean for a neuron to fire?
        - label: Chemicals carry it across the synapse
          wordings:
            - neurotransmitters are released into the synaptic cleft
            - chemicals float across a tiny gap to the next cell
            - at the synapse it squirts out dopamine or serotonin
            - the electric signal turns into a chemical one
          followUpQuestion: How does the message get over the gap?
        - label: Receptors push the next cell towards or away from firing
          wordings:
            - transmitters bind receptors and excite or inhibit the next neuron
            - they lock on to the next cell and can set it off
            - if the inputs add up past a threshold it fires too
            - some messages say go and others say stop
          followUpQuestion: What decides whether the next neuron fires?
      misconceptions:
        - wordings: [a spark jumps across the gap, neurons are all joined like wires, the electricity leaps over the synapse, neurons touch each other directly, the electrical signal jumps straight across the synapse, the neurons touch so the current goes straight through, electricity jumps like a spark]
          correction: At most synapses the cells do not touch, and a chemical carries the message across.
        - wordings: [a stronger stimulus makes a bigger spike, neurons fire harder for more pain, the pulse gets larger with a stronger signal, a stronger stimulus gives a larger action potential]
          correction: Spikes are all or nothing, so strength is signalled by how often and how many neurons fire.
        - wordings: [nerve signals travel at the speed of light, electrons flow down the axon like in a wire, the signal is instant]
          correction: The pulse is made by moving ions and travels at up to about 120 metres a second.
        - wordings: [dendrites send the signal out, the axon receives the incoming messages, signals leave through the dendrites]
          correction: Dendrites mainly receive signals, and the axon carries them away.
    searchPhrases: [nerve cells, synapses, neurotransmitters, action potential, how brain cells send signals, dopamine and serotonin, nerve impulses]
  - id: t025
    title: The body clock
    category: health
    difficulty: 2
    prerequisiteIds: [t023]
    relatedIds: [t026, t019, t023]
    guideQuestions:
      - What do scientists call the daily cycle, and how long is it?
      - Where is the master timer, and what sets it each morning?
      - Which substance rises in the evening, and what else changes through the day?
      - What throws the clock off, and how does that feel?
    keywords:
      - {term: circadian rhythm, weight: 3, aliases: [circadian, sir cadian, daily rhythm]}
      - {term: 24 hours, weight: 2, aliases: [24-hour, about a day]}
      - {term: brain, weight: 2, aliases: [hypothalamus, suprachiasmatic, SCN]}
      - {term: light, weight: 3, aliases: [daylight, sunlight, dark, darkness, sun]}
      - {term: melatonin, weight: 3, aliases: [sleep hormone, mela tonin]}
      - {term: temperature, weight: 1, aliases: [cortisol, hunger, digestion, alertness]}
      - {term: jet lag, weight: 2, aliases: [jetlag, time zone, shift work, night shift]}
    referenceSummary: >-
      The body clock is an inner timer that runs on a cycle of about 24 hours, called the circadian rhythm. It keeps going even in a dark cave. A master clock in the brain keeps the rest of the body in step, and because it is not exact, it is reset every day by light reaching the eyes. As evening darkens, it triggers the release of melatonin, a hormone that signals time for sleep. It also schedules temperature, hunger and alertness. Trouble comes when the clock and the world disagree. In jet lag, for example, your body is still on home time, and night shifts or bright evenings have a similar effect. That is why morning daylight and regular hours help you sleep well.
    rubric:
      keyPoints:
        - label: An inner timer runs on about 24 hours
          wordings:
            - the circadian rhythm is an internal cycle of roughly 24 hours
            - your body has a built-in daily timer
            - a master clock in the brain tells you when to sleep and wake
            - it keeps ticking even without a watch or the sun
          followUpQuestion: What would happen to your days if you lived in a cave?
        - label: Light resets it each day
          wordings:
            - light detected by the retina entrains the suprachiasmatic nucleus
            - morning sunlight sets the clock
            - your eyes tell the brain whether it is day or night
            - daylight keeps it in sync
          followUpQuestion: How does the clock stay matched to the outside world?
        - label: It times melatonin and other daily changes
          wordings:
            - the pineal gland secretes melatonin in darkness
            - when it gets dark melatonin makes you sleepy
            - it controls temperature hunger and hormones through the day
            - cortisol rises in the morning to wake you up
          followUpQuestion: Why do you get sleepy at about the same time each night?
        - label: Travel, shifts and late light disrupt it
          wordings:
            - circadian misalignment causes jet lag and harms shift workers
            - flying across time zones leaves your body on home time
            - bright screens at night push it later
            - working nights messes up your sleep and health
          followUpQuestion: What is jet lag?
      misconceptions:
        - wordings: [light makes you produce melatonin, melatonin wakes you up, melatonin peaks in the daytime, sunlight boosts your melatonin, blue light makes you sleepy, melatonin keeps you awake and alert]
          correction: Melatonin rises in darkness and prepares you for sleep, and light suppresses it.
        - wordings: [the body clock is just a habit, without sunlight the rhythm disappears, night owls are simply lazy]
          correction: The clock is built into our cells, runs without daylight and varies with genes and age.
        - wordings: [the clock resets instantly, jet lag is only tiredness from the flight, one night adjusts you to any time zone, your clock resets straight away]
          correction: The clock shifts by only about one time zone a day.
        - wordings: [the body clock runs on a twelve hour cycle, the circadian rhythm lasts ninety minutes, the circadian cycle takes a week]
          correction: The circadian rhythm repeats about every 24 hours.
    searchPhrases: [circadian rhythm, jet lag, melatonin, blue light and sleep, night owls and early birds, fix my sleep schedule, shift work]
  - id: t026
    title: Sleep stages and dreams
    category: health
    difficulty: 2
    prerequisiteIds: [t023]
    relatedIds: [t027, t025, t023]
    guideQuestions:
      - What pattern does a night follow, and how long is each round?
      - Which stages come first, and what is the heaviest one good for?
      - In which stage are dreams most vivid, and what are your head and limbs doing?
      - What might dreams be for?
    keywords:
      - {term: cycle, weight: 3, aliases: [repeat, loop]}
      - {term: 90 minutes, weight: 2, aliases: [hour and a half, "90"]}
      - {term: light sleep, weight: 2, aliases: [light, doze, drift off]}
      - {term: deep sleep, weight: 3, aliases: [deep, slow wave]}
      - {term: REM, weight: 3, aliases: [rapid eye movement, R E M]}
      - {term: repair, weight: 1, aliases: [restore, recover, restorative, heal]}
      - {term: paralysed, weight: 2, aliases: [paralysis, can't move, cannot move, limp, atonia]}
      - {term: memory, weight: 2, aliases: [emotion, feelings, learning]}
    referenceSummary: >-
      Sleep is not one steady state. It moves through a cycle of about 90 minutes, four to six times a night. You begin in light sleep, as your heart slows, and then sink into deep sleep, when brain waves are slow, you are hard to wake and the body does much of its repair. Next comes REM, or rapid eye movement sleep. The brain is almost as active as when awake and dreams are most vivid, but your muscles are paralysed, so you don't act them out. Deep sleep dominates early and REM later, which is why an early alarm cuts mostly into dreaming. Nobody knows for sure why we dream. Leading ideas are that dreams help sort memory and emotion, or are a by-product of that work.
    rubric:
      keyPoints:
        - label: Sleep repeats in cycles of about 90 minutes
          wordings:
            - non-REM and REM sleep alternate in cycles of about 90 minutes
            - you go round the stages four to six times a night
            - each loop takes about an hour and a half
            - the pattern repeats with more dreaming towards morning
          followUpQuestion: How is a night of sleep organised?
        - label: Light sleep gives way to restoring deep sleep
          wordings:
            - slow wave sleep follows the lighter stages and is physically restorative
            - you drift off lightly and then sink into deep sleep
            - in deep sleep the body repairs itself
            - your brain waves slow down and you are hard to wake
          followUpQuestion: What happens in the first hour after you nod off?
        - label: REM brings vivid dreams and still muscles
          wordings:
            - REM sleep combines high brain activity with muscle atonia
            - most vivid dreams happen in rapid eye movement sleep
            - your body is paralysed so you do not act out dreams
            - your eyes dart about and the brain looks awake
          followUpQuestion: What is unusual about REM sleep?
        - label: Dreams may help with memory and emotion
          wordings:
            - dreaming may support memory consolidation and emotional processing
            - nobody really knows why we dream
            - dreams could be the brain working through feelings
            - they might be a side effect of sorting the day's memories
          followUpQuestion: What are the main ideas about why we dream?
      misconceptions:
        - wordings: [REM is the deepest sleep, deep sleep and REM are the same, the brain is quietest in REM, REM is when you are in your deepest sleep, REM is the deep stage when the brain is least active]
          correction: Deep sleep is a non-REM stage, and the brain is very active in REM.
        - wordings: [we only ever dream in REM, most people never dream at all, dreams last just a second, dreams happen only during REM]
          correction: Almost everyone dreams for minutes at a time, in other stages as well as REM, and forgets most of it.
        - wordings: [you go through the stages once a night, sleep gets steadily deeper until morning, you stay in one stage all night]
          correction: The stages repeat several times, and deep sleep comes mostly early in the night.
        - wordings: [you move around most during REM, your muscles are most active while dreaming, sleepwalking happens in REM]
          correction: Muscles are paralysed during REM, and sleepwalking arises from deep non-REM sleep.
    searchPhrases: [why do we dream, REM sleep, deep sleep, sleep cycles, what my sleep tracker means, sleep paralysis, what are dreams]
  - id: t027
    title: How memories form
    category: health
    difficulty: 3
    prerequisiteIds: [t024]
    relatedIds: [t028, t066, t023]
    guideQuestions:
      - What decides whether an experience is taken in at all, and where is it held at first?
      - What physically changes in the brain, and which region ties it together?
      - What helps it become lasting?
      - What happens when you bring it back to mind?
    keywords:
      - {term: attention, weight: 2, aliases: [encode, encoding, focus, notice]}
      - {term: short-term, weight: 2, aliases: [temporary, briefly, few seconds]}
      - {term: long-term, weight: 2, aliases: [permanent, consolidation, consolidate]}
      - {term: neuron, weight: 3, aliases: [brain cell, nerve cell, neural]}
      - {term: connection, weight: 3, aliases: [synapse, pathway, wire together, link]}
      - {term: hippocampus, weight: 3, aliases: [hippo campus, hippocampal]}
      - {term: sleep, weight: 2, aliases: [repetition, repeat, rehearse, replay]}
      - {term: recall, weight: 2, aliases: [retrieve, retrieval, reconstruct, rebuild]}
    referenceSummary: >-
      A memory is a pattern of brain activity that can be switched on again. It starts with attention, because what you never notice is rarely recorded. The information is held for seconds in short-term memory. When a group of neurons fires together, the connections between them strengthen, so the same pattern is easier to trigger later. The hippocampus ties together the sights, sounds and feelings of an event, and replays them during sleep, gradually building a long-term memory across the cortex. Repetition and strong emotion help, which is why you remember your wedding but not last Tuesday's lunch. Finally, recall is not like playing a video. You rebuild the memory each time, which strengthens it but can also change it.
    rubric:
      keyPoints:
        - label: Attention brings information into short-term memory
          wordings:
            - attended information is encoded and held in working memory
            - you have to pay attention for it to go in
            - it sits in short-term memory for a few seconds
            - your senses take it in and most is dropped right away
          followUpQuestion: Why do you forget a name moments after hearing it?
        - label: Connections between neurons strengthen
          wordings:
            - long-term potentiation strengthens synapses between co-active neurons
            - neurons that fire together wire together
            - the links between brain cells get stronger
            - a memory is a pathway that gets easier to use
          followUpQuestion: What physically changes when you learn something?
        - label: The hippocampus and sleep make it last
          wordings:
            - the hippocampus consolidates memories into the cortex
            - during sleep the brain replays it and stores it long term
            - the hippocampus ties the pieces together
            - repeating it or feeling strong emotion makes it stick
          followUpQuestion: How does a fresh memory become a lasting one?
        - label: Recall rebuilds the memory
          wordings:
            - retrieval is reconstructive and can alter the memory
            - every time you remember you piece it back together
            - it is not a recording so details can change
            - recalling it fires the same pattern again and strengthens it
          followUpQuestion: Why can a vivid memory be wrong?
      misconceptions:
        - wordings: [memory works like a video camera, memories are exact recordings, once stored a memory never changes, remembering is like replaying a tape, the brain records everything like a video and plays it back exactly, you play back an exact copy]
          correction: Memories are rebuilt at each recall and can be distorted.
        - wordings: [each memory is kept in a single cell, all memories stay in one spot, the hippocampus stores everything forever]
          correction: A memory is spread across networks of neurons in many regions.
        - wordings: [the brain saves everything you ever experience, nothing is really forgotten, every moment is in there somewhere, every memory is stored perfectly forever]
          correction: Most experience is never stored, and much of what is stored fades.
        - wordings: [short term memory lasts for weeks, short term memory holds unlimited information, short term memory lasts several days]
          correction: Short-term memory holds only a few items for seconds.
    searchPhrases: [how memory works, why we forget, short-term and long-term memory, hippocampus, false memories, how the brain stores information]
  - id: t028
    title: Neuroplasticity
    category: health
    difficulty: 3
    prerequisiteIds: [t024]
    relatedIds: [t066, t064, t035]
    guideQuestions:
      - What ability does the word describe, and what drives it?
      - What happens at the smallest scale to routes you use a lot, and to those you neglect?
      - What real cases show it, in experts or in patients?
      - When in life is it greatest, and what are its limits?
    keywords:
      - {term: brain, weight: 2, aliases: [cortex, nervous system]}
      - {term: rewire, weight: 3, aliases: [reorganise, reshape, adapt, remodel, change itself]}
      - {term: neuron, weight: 2, aliases: [nerve cell, neural]}
      - {term: connection, weight: 3, aliases: [synapse, pathway, circuit]}
      - {term: practice, weight: 3, aliases: [practise, repetition, repeat, learning, experience]}
      - {term: prune, weight: 2, aliases: [weaken, use it or lose it, fade, weaker]}
      - {term: stroke, weight: 2, aliases: [injury, damage, rehabilitation, blind]}
      - {term: childhood, weight: 2, aliases: [child, young, kid, critical period]}
    referenceSummary: >-
      Neuroplasticity is the ability of the brain to rewire itself in response to experience. When neurons are active together again and again, the connection between them grows stronger, while links that go unused weaken and are pruned. That is why practice makes a skill feel automatic. London taxi drivers who memorise the city's streets, for example, enlarge part of the hippocampus. After a stroke, healthy areas can sometimes take over lost jobs, which is what rehabilitation relies on. Plasticity is greatest in childhood but continues throughout life. It has limits, since change takes sustained effort and severe damage may never be made good. It is not always helpful either, because the same process entrenches bad habits. The brain becomes better at whatever it does often.
    rubric:
      keyPoints:
        - label: The brain rewires itself with experience
          wordings:
            - the nervous system reorganises its structure and function through experience
            - your brain can change and rewire itself
            - it is not fixed and what you do reshapes it
            - learning physically alters the brain
          followUpQuestion: What does plastic mean here?
        - label: Used connections strengthen and unused ones fade
          wordings:
            - repeated activity strengthens synapses while inactive ones are pruned
            - the more you practise the stronger the pathway gets
            - use it or lose it
            - cells that fire together wire together like a path worn through grass
          followUpQuestion: What does practice do to your neurons?
        - label: It shows in skill and in recovery
          wordings:
            - intact regions can assume functions lost to injury
            - after a stroke other parts can take over
            - taxi drivers grow a bigger hippocampus
            - musicians and blind people remap areas of the brain
          followUpQuestion: What evidence shows that adult brains change?
        - label: It is greatest in childhood, lifelong and limited
          wordings:
            - plasticity peaks in early development but persists in adulthood
            - kids' brains change most easily
            - older people can still learn but it takes more effort
            - it has limits and can lock in bad habits too
          followUpQuestion: Does it stop when you grow up?
      misconceptions:
        - wordings: [the brain is fixed after childhood, adults cannot rewire their brains, it stops completely at 25, only children's brains can change, once you are an adult it is set in stone, after twenty five the brain is fixed and stops changing]
          correction: Plasticity declines with age but continues throughout life.
        - wordings: [learning grows a new brain cell for each fact, it is mainly about growing new neurons, dead neurons simply grow back, every time you learn something you grow new neurons]
          correction: Plasticity mostly changes the connections between existing neurons.
        - wordings: [the brain can recover from any damage, you can rewire anything overnight, plasticity is always good for you]
          correction: Change is gradual and limited, and it also underlies addiction and chronic pain.
        - wordings: [unused connections get stronger, pathways never fade once formed, practice weakens the connections]
          correction: Connections strengthen with use and weaken without it.
    searchPhrases: [rewire your brain, brain plasticity, can adults change their brain, stroke recovery, how practice changes the brain, use it or lose it]
  - id: t366
    title: Dementia and Alzheimer's
    category: health
    difficulty: 3
    prerequisiteIds: [t022, t027]
    relatedIds: [t027, t021, t028, t040]
    guideQuestions:
      - How do the two terms differ, and what do families notice first?
      - What builds up inside the head, and what damage follows?
      - What happens as the years pass?
      - Who is most likely to get it, and what can doctors offer?
    keywords:
      - {term: memory, weight: 3, aliases: [forget, forgetful, remember]}
      - {term: neuron, weight: 3, aliases: [brain cell, nerve cell, synapse]}
      - {term: protein, weight: 2, aliases: [amyloid, tau]}
      - {term: plaque, weight: 2, aliases: [tangle, clump, plack]}
      - {term: progressive, weight: 2, aliases: [worse, worsen, gradually, decline, spread]}
      - {term: age, weight: 2, aliases: [older, elderly, old people]}
      - {term: gene, weight: 1, aliases: [genetic, inherit, family history]}
      - {term: cure, weight: 2, aliases: [incurable, treatment, drug, medicine, medication]}
    referenceSummary: >-
      Dementia is a loss of memory and thinking severe enough to disrupt daily life. Several diseases cause it, and Alzheimer's is the most common. In Alzheimer's, a protein called amyloid forms plaques between neurons, while another, tau, forms tangles inside them. The cells lose their connections and die, so the brain shrinks. Damage begins near the hippocampus, which is why someone may forget breakfast yet recall their childhood. It is progressive, spreading over years to language, judgement and personality, until the person needs full-time care. Age is the biggest risk, though dementia is not a normal part of growing old. Genes matter too, as do smoking, inactivity and high blood pressure. There is no cure yet, but medicines can ease symptoms or modestly slow the decline, and good support helps people live well for longer.
    rubric:
      keyPoints:
        - label: Dementia is the umbrella term, and Alzheimer's its commonest cause
          wordings:
            - dementia is a loss of memory and thinking and Alzheimer's is its most common cause
            - dementia is an umbrella term and Alzheimer's is one type
            - one is the set of symptoms and the other is a specific disease
            - there are several kinds such as vascular but most cases are Alzheimer's
          followUpQuestion: How does dementia differ from Alzheimer's?
        - label: Proteins build up and brain cells die
          wordings:
            - amyloid plaques form between neurons and tau tangles form inside them
            - sticky clumps of protein clog up the brain
            - nerve cells lose their connections and die
            - the brain shrinks as its cells are damaged
          followUpQuestion: What happens inside the brain?
        - label: Recent memory goes first, then other abilities
          wordings:
            - damage begins near the hippocampus and spreads to language judgement and personality
            - people first forget recent things and repeat questions
            - it gets gradually worse until they need full time care
            - later they get confused and cannot recognise their family
          followUpQuestion: What are the first signs, and what follows?
        - label: Age, genes and lifestyle affect the risk
          wordings:
            - age is the biggest risk and genes matter too
            - it mostly affects older people over 65
            - smoking inactivity and high blood pressure make it more likely
            - a family history raises your chances and exercise lowers them
          followUpQuestion: What makes it more likely?
        - label: There is no cure, but treatment and support help
          wordings:
            - there is no cure but medicines ease symptoms or modestly slow the decline
            - drugs can only slow it down a bit
            - doctors cannot reverse it so care and support matter most
            - treatment manages the symptoms without stopping the disease
          followUpQuestion: What can treatment do?
      misconceptions:
        - wordings:
            - dementia is a normal part of ageing
            - everyone gets it when they are old enough
            - it is just natural old age forgetfulness
            - it is just what happens when you get old
            - it is an inevitable part of getting older
          correction: Dementia is caused by disease, and most older people do not have it.
        - wordings:
            - dementia and Alzheimer's are the same thing
            - they are two names for the same illness
            - dementia is a mild type of Alzheimer's
            - Alzheimer's is just another word for dementia
            - Alzheimer's and dementia mean the same
          correction: Dementia is the set of symptoms, and Alzheimer's is one of several diseases that cause it.
        - wordings:
            - if your parent had it you will definitely get it
            - it is always inherited from your parents
            - it is purely genetic so lifestyle makes no difference
          correction: Only rare forms are directly inherited; for most people, genes just shift the odds.
        - wordings:
            - there is a cure for Alzheimer's
            - medication reverses dementia
            - crosswords can cure it
          correction: No treatment cures Alzheimer's, although some ease symptoms or modestly slow it.
    searchPhrases: [Alzheimer's disease, what causes dementia, memory loss in old age, cognitive decline, amyloid plaques, early signs of dementia, vascular dementia]
