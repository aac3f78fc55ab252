id: exercise-and-disease
title: Fitness and long-term health
searchPhrases: [exercise science, get fit, sports science, working out, staying healthy, preventing disease, chronic illness, exercise physiology, physical fitness, preventive medicine]
topics:
  - id: t036
    title: Why exercise is good for you
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t037, t038, t011]
    guideQuestions:
      - Which parts of the body get stronger when you move regularly?
      - Which serious illnesses become less likely?
      - What does it do for how you feel, and for your nights?
      - How much is recommended, and does a little count?
    keywords:
      - {term: heart, weight: 3, aliases: [cardiovascular, circulation, blood pressure, lung]}
      - {term: muscle, weight: 3, aliases: [muscular, strength training]}
      - {term: bone, weight: 2, aliases: [osteoporosis, joint, skeleton]}
      - {term: diabetes, weight: 2, aliases: [blood sugar, insulin, cancer, stroke]}
      - {term: mood, weight: 3, aliases: [endorphin, depression, anxiety, stress, mental health]}
      - {term: sleep, weight: 1, aliases: [insomnia, asleep]}
      - {term: 150 minutes, weight: 2, aliases: ["150", two and a half hours, 30 minutes, half an hour]}
      - {term: walk, weight: 1, aliases: [stroll, cycling, jog]}
    referenceSummary: >-
      Exercise is good for you because the body adapts to whatever you regularly ask of it. Your heart gets stronger and your blood pressure falls. Muscle and bone are built up, which keeps you steady and independent in old age. Working muscles also soak up blood sugar, so your risk of type 2 diabetes drops, along with stroke and several cancers. The brain benefits too. Activity lifts mood, eases anxiety and improves sleep. These gains come even if you lose no weight. Guidelines suggest 150 minutes of moderate activity a week, plus strength work twice a week. But the biggest improvement comes from going from nothing to something, so even a brisk daily walk helps you live longer and better.
    rubric:
      keyPoints:
        - label: It strengthens the heart, muscles and bones
          wordings:
            - training improves cardiovascular fitness and musculoskeletal strength
            - your heart gets stronger and pumps more easily
            - it builds muscle and keeps bones solid
            - the body adapts to the effort and gets fitter
          followUpQuestion: How does your body change when you move regularly?
        - label: It lowers the risk of major diseases
          wordings:
            - activity reduces the risk of heart disease diabetes and some cancers
            - it keeps blood sugar and blood pressure down
            - active people live longer
            - you are less likely to have a stroke or get seriously ill
          followUpQuestion: Which illnesses does it help prevent?
        - label: It helps mood and sleep
          wordings:
            - exercise reduces symptoms of depression and anxiety
            - you feel happier and less stressed afterwards
            - it helps you sleep and think more clearly
            - it releases feel-good chemicals like endorphins
          followUpQuestion: What does it do for your mind?
        - label: Aim for 150 minutes a week, but any amount helps
          wordings:
            - guidelines recommend 150 minutes of moderate activity weekly
            - about half an hour on most days is enough
            - even a short walk counts
            - doing something is far better than nothing
          followUpQuestion: How much do you need to see a benefit?
      misconceptions:
        - wordings: [exercise only counts if it hurts, you need intense workouts to get any benefit, walking is useless, it does nothing unless you are exhausted and sore]
          correction: Moderate activity such as brisk walking brings large benefits.
        - wordings: [it is only useful for losing weight, thin people do not need exercise, it is pointless unless the scales move, the only real benefit is burning calories]
          correction: Exercise improves health at any size, with or without weight loss.
        - wordings: [you sweat out toxins, sweating detoxes the body, sweat is fat melting away, a good sweat flushes out poisons]
          correction: Sweat cools you down, while the liver and kidneys deal with toxins.
        - wordings: [sit ups melt belly fat, crunches flatten a flabby belly, sit ups target stomach fat]
          correction: Exercise draws on fat from the whole body, so working one spot does not slim it.
    searchPhrases: [benefits of exercise, how much exercise do I need, is walking enough, why work out, exercise and mental health, physical activity, is sitting bad for you]
  - id: t037
    title: How muscles grow
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t038, t008, t017]
    guideQuestions:
      - What kind of effort tells a muscle to grow, and which strands feel it?
      - What does the body do afterwards, and from which raw material?
      - When does the growing actually take place?
      - Why does the same workout eventually stop paying off?
    keywords:
      - {term: resistance, weight: 3, aliases: [lift, weights, strength training]}
      - {term: tension, weight: 2, aliases: [strain, stress, tear, damage, load]}
      - {term: fibre, weight: 3, aliases: [cell, myofibril, filament]}
      - {term: protein, weight: 3, aliases: [amino acid]}
      - {term: hypertrophy, weight: 2, aliases: [thicker, bigger, larger, thicken]}
      - {term: recovery, weight: 3, aliases: [rest, sleep, recover, repair]}
      - {term: progressive overload, weight: 2, aliases: [overload, heavier, more reps, gradually increase]}
    referenceSummary: >-
      Muscles grow when they are made to work harder than they are used to. In resistance training, such as lifting weights, each muscle fibre senses high tension and switches on a building programme. Small tears can occur as well, but tension is the main signal. Over the next day or two, the body uses protein from your food to add new material, so the existing fibres get thicker. This is called hypertrophy. It happens during recovery rather than in the gym, which is why sleep and rest days matter. Because the muscle adapts, the same workout soon stops being a challenge. So you need progressive overload, for example adding a little weight or one more repetition. Repeat that for months and the small gains add up.
    rubric:
      keyPoints:
        - label: Hard effort signals the muscle to grow
          wordings:
            - mechanical tension from resistance training stimulates growth
            - lifting heavy things puts stress on the fibres
            - you work the muscle harder than it is used to
            - training strains it and can cause tiny tears
          followUpQuestion: What tells a muscle that it needs to grow?
        - label: Protein makes the fibres thicker
          wordings:
            - protein synthesis exceeds breakdown and causes hypertrophy
            - your body builds the fibres back bigger and stronger
            - you need to eat enough protein as building material
            - amino acids are used to thicken the muscle
          followUpQuestion: What is added to a muscle, and where does it come from?
        - label: Growth happens during rest
          wordings:
            - adaptation occurs during recovery between sessions
            - you grow while you sleep and not in the gym
            - rest days give it time to repair
            - it takes a day or two off to rebuild
          followUpQuestion: Why not train the same muscle hard every day?
        - label: The challenge must keep rising
          wordings:
            - continued gains require progressive overload
            - you keep adding weight or reps over time
            - the muscle gets used to it so you have to go heavier
            - make it gradually harder or you plateau
          followUpQuestion: Why does progress stall with the same weights?
      misconceptions:
        - wordings: [fat turns into muscle, lifting converts your fat to muscle, muscle turns to fat when you stop, your flab gets converted into muscle, training turns your fat cells into muscle]
          correction: Muscle and fat are separate tissues that grow and shrink independently.
        - wordings: [you have to be sore to grow, no pain means no gain, more soreness means more muscle, if you are not sore the workout did nothing, if you are not sore it did not work]
          correction: Soreness is a poor guide, and muscles can grow without it.
        - wordings: [protein shakes alone make you big, eating protein builds muscle without training, the more protein the more muscle]
          correction: Protein supports growth only up to a point, and training supplies the signal.
        - wordings: [muscles grow during the workout itself, rest days are wasted days, lifting creates brand new muscle fibres]
          correction: Existing fibres thicken while you recover between workouts.
    searchPhrases: [build muscle, strength training, weightlifting, hypertrophy, how to get stronger, progressive overload, protein for the gym, bodybuilding]
  - id: t038
    title: How endurance improves
    category: health
    difficulty: 2
    prerequisiteIds: [t036, t015]
    relatedIds: [t047, t015, t037]
    guideQuestions:
      - What must reach your legs for you to keep going for a long time?
      - How do your pump and its delivery network adapt?
      - What changes inside the working tissue, and how is fitness measured?
      - What kind of routine brings these changes about?
    keywords:
      - {term: oxygen, weight: 3, aliases: [aerobic, O2]}
      - {term: heart, weight: 3, aliases: [stroke volume, cardiac, pulse]}
      - {term: capillary, weight: 2, aliases: [blood vessel, blood]}
      - {term: muscle, weight: 2, aliases: [muscular, fibre]}
      - {term: mitochondria, weight: 3, aliases: [mitochondrion, powerhouse, power plant, mitochondrial]}
      - {term: VO2 max, weight: 1, aliases: [V O 2 max, VO2, lactate threshold]}
      - {term: training, weight: 2, aliases: [workout, interval, easy run, cardio]}
      - {term: recovery, weight: 1, aliases: [rest, gradually, recover]}
    referenceSummary: >-
      Endurance is the ability to keep going, and it depends on how much oxygen you can deliver and use. Regular training improves every link in that chain. The heart grows stronger and pumps more with each beat, which is why fit people have a slow resting pulse. You make more blood, and new capillaries carry it deep into each muscle. Inside the muscle, you build more mitochondria, which use oxygen to release energy from fat and sugar. As a result your VO2 max, the most oxygen you can use, rises, and a pace that once left you gasping feels comfortable. Most runners get there with plenty of easy sessions and a few hard ones, building up gradually. Recovery matters, because that is when the body adapts.
    rubric:
      keyPoints:
        - label: Endurance depends on delivering and using oxygen
          wordings:
            - aerobic capacity or VO2 max limits sustained effort
            - it is about getting oxygen to your muscles
            - the more oxygen you can use the longer you can keep going
            - stamina comes from making energy with oxygen
          followUpQuestion: What limits how long you can keep running?
        - label: The heart and vessels deliver more blood
          wordings:
            - stroke volume and capillary density increase
            - your heart pumps more blood with every beat
            - you grow extra tiny blood vessels
            - the heart gets stronger so your resting pulse drops
          followUpQuestion: Why do athletes have a slow pulse?
        - label: Muscles build more mitochondria
          wordings:
            - mitochondrial density rises in trained muscle
            - your cells make more little power plants
            - muscles get better at burning fat and sugar
            - more mitochondria mean you tire later
          followUpQuestion: What changes inside the muscles themselves?
        - label: Steady training and rest drive the change
          wordings:
            - consistent progressive training with recovery produces adaptation
            - do mostly easy runs and a few hard intervals
            - build up the distance gradually over weeks
            - you push a bit and then rest so the body adapts
          followUpQuestion: How would you train for a first long race?
      misconceptions:
        - wordings: [your lungs get much bigger, training grows larger lungs, stamina is mainly lung size, your lungs expand to a bigger size, your lungs physically grow so they hold more air]
          correction: The lungs change little, and the main gains are in the heart, blood and muscles.
        - wordings: [every workout should be all out, easy runs are a waste of time, you only improve by going flat out]
          correction: Most endurance training is done at an easy pace, with a little hard work added.
        - wordings: [lactic acid makes you sore the next day, lactate is just a poison, leftover lactic acid causes the aching, lactic acid builds up and causes soreness for days]
          correction: Lactate is a fuel that clears within about an hour, and later soreness comes from tissue strain.
        - wordings: [training makes your heart shrink, endurance work wears out your limited heartbeats, running weakens the heart]
          correction: Endurance training makes the heart stronger, so that it pumps more with each beat.
    searchPhrases: [build stamina, train for a marathon, VO2 max, get better at running, cardio fitness, zone 2 training, aerobic exercise]
  - id: t039
    title: What blood pressure means
    category: health
    difficulty: 1
    prerequisiteIds: [t015]
    relatedIds: [t040, t014, t018]
    guideQuestions:
      - What is pressing on what?
      - What does each of the two numbers measure, and what is a healthy reading?
      - What is a high reading called, and why is it dangerous?
      - What pushes it up, and what brings it down?
    keywords:
      - {term: artery, weight: 3, aliases: [vessel, arterial, wall]}
      - {term: systolic, weight: 3, aliases: [top number, first number, heart beats, heart contracts, heart squeezes]}
      - {term: diastolic, weight: 3, aliases: [bottom number, second number, between beats, relax]}
      - {term: 120 over 80, weight: 2, aliases: ["120", one twenty, "80"]}
      - {term: hypertension, weight: 2, aliases: [silent killer, too high, hyper tension]}
      - {term: stroke, weight: 2, aliases: [heart attack, heart disease, kidney]}
      - {term: salt, weight: 2, aliases: [sodium, alcohol, diet]}
      - {term: exercise, weight: 1, aliases: [medication, medicine, lose weight]}
    referenceSummary: >-
      Blood pressure is the force with which blood pushes on the walls of your arteries. It is given as two numbers. The top one, systolic, is the peak when the heart squeezes, and the bottom one, diastolic, is the pressure between beats. A healthy reading is a little below 120 over 80. It varies through the day, but if it stays high, that is hypertension. You usually cannot feel it, so it has to be measured. Over years it damages vessels and strains the heart, like a hose under too much pressure, raising the risk of stroke, heart attack and kidney disease. Age, genes, salt, alcohol and extra weight push it up, while exercise, a better diet and medicines bring it down.
    rubric:
      keyPoints:
        - label: It is the push of blood on artery walls
          wordings:
            - blood pressure is the force exerted on arterial walls
            - it is how hard the blood pushes against your vessels
            - it is like water pressure in a hose
            - the heart pumping makes blood press on the arteries
          followUpQuestion: What does the cuff actually measure?
        - label: The two numbers are during and between beats
          wordings:
            - systolic pressure is during contraction and diastolic during relaxation
            - the top number is when the heart beats
            - the bottom one is when it rests between beats
            - normal is around 120 over 80 or a bit less
          followUpQuestion: What does 120 over 80 tell you?
        - label: High pressure does silent damage
          wordings:
            - hypertension is usually asymptomatic and damages the heart and vessels
            - if it stays high it can cause a stroke or heart attack
            - it is called the silent killer because you cannot feel it
            - too much pressure wears out your arteries and kidneys
          followUpQuestion: Why treat it if you feel fine?
        - label: Habits and medicines can lower it
          wordings:
            - sodium restriction physical activity and medication reduce it
            - eat less salt and move more
            - losing weight and drinking less bring it down
            - tablets help when lifestyle is not enough
          followUpQuestion: What can you do about a high reading?
      misconceptions:
        - wordings: [you can always feel high blood pressure, you would know from the headaches, no symptoms means it is fine, you can tell it is high by how you feel, high blood pressure always gives obvious symptoms like headaches]
          correction: High blood pressure usually causes no symptoms.
        - wordings: [blood pressure is how fast your heart beats, it is the same as your pulse, the bottom number is your heart rate, the lower number is your pulse]
          correction: Pulse counts beats, whereas both blood pressure numbers measure force on the arteries.
        - wordings: [diastolic is the top number, systolic is when the heart rests, systolic is the bottom number]
          correction: Systolic is the top number, measured as the heart contracts.
        - wordings: [only the top number matters, you can stop the tablets once your reading is normal, medication cures high blood pressure for good]
          correction: Both numbers matter, and the pressure usually climbs again when treatment stops.
    searchPhrases: [high blood pressure, hypertension, systolic and diastolic, what is 120 over 80, how to lower blood pressure, salt and health]
  - id: t040
    title: Heart attacks and strokes
    category: health
    difficulty: 2
    prerequisiteIds: [t039]
    relatedIds: [t014, t015, t041]
    guideQuestions:
      - What do the two have in common, and which organ does a stroke hit?
      - What builds up over years, and what happens suddenly?
      - Why does tissue start to die?
      - What are the warning signs, and what should you do?
      - What raises the risk?
    keywords:
      - {term: artery, weight: 3, aliases: [blood vessel, coronary, blood flow, blood supply]}
      - {term: brain, weight: 3, aliases: [cerebral]}
      - {term: plaque, weight: 2, aliases: [cholesterol, fatty deposit, atherosclerosis]}
      - {term: clot, weight: 3, aliases: [block, blockage, thrombus]}
      - {term: oxygen, weight: 2, aliases: [starve, O2]}
      - {term: chest pain, weight: 2, aliases: [chest, droop, slurred, speech]}
      - {term: emergency, weight: 2, aliases: [ambulance, hospital, "999", "911"]}
      - {term: smoking, weight: 2, aliases: [blood pressure, diabetes, cigarette]}
    referenceSummary: >-
      Heart attacks and strokes both happen when an organ suddenly loses its blood supply. Over years, fatty plaque builds up inside an artery. If it cracks, a clot forms and blocks the flow, so the tissue beyond is starved of oxygen and begins to die. In an artery feeding the heart muscle, that is a heart attack. In the brain, it is a stroke, although some strokes come from a bleed instead. A heart attack often brings chest pain, sweating and breathlessness. A stroke may cause a drooping face, a weak arm or slurred speech. Either is an emergency, so call an ambulance, because fast treatment saves tissue. Smoking, high blood pressure, high cholesterol and diabetes raise the risk, which means many cases can be prevented.
    rubric:
      keyPoints:
        - label: Plaque and a clot block an artery
          wordings:
            - a ruptured atherosclerotic plaque triggers a thrombus
            - fatty stuff builds up and then a clot blocks the artery
            - a blood vessel gets clogged
            - the blood supply is suddenly cut off
          followUpQuestion: How does an artery become blocked?
        - label: In a heart attack, heart muscle dies
          wordings:
            - coronary occlusion deprives the myocardium of oxygen
            - part of the heart muscle is starved and starts to die
            - a heart attack is a blockage in the vessels feeding the heart
            - the heart itself stops getting oxygen
          followUpQuestion: What is damaged in a heart attack?
        - label: A stroke is a blockage or bleed in the brain
          wordings:
            - strokes are ischaemic or haemorrhagic
            - a stroke is the same thing in the brain
            - brain cells die when blood cannot reach them
            - sometimes a vessel in the head bursts and bleeds
          followUpQuestion: How does a stroke differ?
        - label: Know the signs and call for help at once
          wordings:
            - chest pain or facial weakness needs emergency treatment
            - look for a drooping face a weak arm and slurred speech
            - call an ambulance because every minute counts
            - pressure in the chest and being short of breath mean get to hospital
          followUpQuestion: How would you spot one, and what would you do?
        - label: Much of the risk is preventable
          wordings:
            - risk factors include hypertension smoking cholesterol and diabetes
            - not smoking and staying active lower your chances
            - keep your blood pressure under control
            - a bad diet and no exercise make it more likely
          followUpQuestion: How can you cut your risk?
      misconceptions:
        - wordings: [a heart attack is when the heart stops beating, heart attack and cardiac arrest are the same, your heart just stops in a heart attack, a heart attack means the heart suddenly stops]
          correction: A heart attack is a blocked artery, while cardiac arrest is the heart ceasing to pump.
        - wordings: [a stroke happens in the heart, a stroke is a kind of heart attack, strokes damage the heart muscle, a stroke is a blockage in the heart]
          correction: A stroke happens in the brain.
        - wordings: [there is always crushing chest pain, only old men have heart attacks, you should wait to see if it passes]
          correction: They can strike women and younger people and may feel mild, so call for help at once.
        - wordings: [plaque builds up in your veins, fat clogs the veins, cholesterol blocks your veins]
          correction: Plaque forms in the arteries, which bring blood to the heart and brain.
    searchPhrases: [heart disease, signs of a stroke, blocked arteries, what causes a heart attack, cardiovascular disease, blood clots, coronary artery disease]
  - id: t041
    title: What cancer is
    category: health
    difficulty: 3
    prerequisiteIds: [t043, t044]
    relatedIds: [t046, t042, t021]
    guideQuestions:
      - Which normal process goes wrong, and what does it produce?
      - What has changed inside, and what can cause such changes?
      - What makes a growth dangerous rather than harmless?
      - How is it treated, and why is there no single cure?
    keywords:
      - {term: cell, weight: 3, aliases: [cellular]}
      - {term: divide, weight: 3, aliases: [multiply, division, out of control, uncontrolled, uncontrollably]}
      - {term: mutation, weight: 3, aliases: [DNA, gene, mutate, genetic]}
      - {term: tumour, weight: 3, aliases: [lump, mass]}
      - {term: spread, weight: 2, aliases: [metastasis, metastasise, invade, malignant]}
      - {term: smoking, weight: 2, aliases: [carcinogen, tobacco, sunlight, UV, sun]}
      - {term: chemotherapy, weight: 2, aliases: [chemo, surgery, radiotherapy, immunotherapy]}
    referenceSummary: >-
      Cancer is a group of diseases in which the body's own cells divide out of control. Normally genes tell a cell when to multiply, when to stop and when to die. Mutations can jam the accelerator and break the brakes. It usually takes several, which is why risk rises with age. They come from chance copying errors, from inheritance and from damage, for example by smoking or sunlight. The faulty cells often pile up into a tumour. A benign one stays put, but a malignant one invades nearby tissue and can spread through the blood to other organs, which causes most deaths. Surgery, radiation, chemotherapy and immunotherapy aim to remove or kill these cells. Because each cancer is different, there is no single cure, but finding it early helps.
    rubric:
      keyPoints:
        - label: The body's own cells divide out of control
          wordings:
            - cancer is uncontrolled proliferation of abnormal cells
            - cells keep multiplying when they should stop
            - your own cells go rogue and form a tumour
            - they ignore the signals to die and grow into a lump
          followUpQuestion: What are cancer cells doing that normal ones don't?
        - label: Mutations break the controls
          wordings:
            - accumulated mutations activate oncogenes and disable tumour suppressors
            - damage to the DNA breaks the brakes
            - smoking sunlight or plain bad luck cause faulty genes
            - copying mistakes build up as you get older
          followUpQuestion: Why does a cell lose control?
        - label: Malignant cells invade and spread
          wordings:
            - malignant tumours invade tissue and metastasise
            - bits break off and travel to other organs
            - it spreads through the blood or lymph
            - a benign lump stays put but cancer moves around the body
          followUpQuestion: What separates a malignant tumour from a benign one?
        - label: Treatments remove or kill the cells
          wordings:
            - treatment uses surgery radiotherapy chemotherapy and immunotherapy
            - doctors cut it out or blast it with radiation
            - chemo kills fast-growing cells
            - there are many kinds so each needs its own treatment and catching it early helps
          followUpQuestion: How do doctors fight it?
      misconceptions:
        - wordings: [cancer is one single disease, all cancers are the same, one cure would work for every cancer]
          correction: There are hundreds of cancers, with different mutations and treatments.
        - wordings: [every tumour is cancer, all lumps are malignant, benign tumours spread through the body, any tumour you find is cancerous]
          correction: Benign tumours do not invade or spread and are not cancer.
        - wordings: [cancer is contagious, cancer is a germ that invades you, you can catch cancer from someone]
          correction: Cancer arises from your own cells and is not contagious, although some infections raise the risk.
        - wordings: [cancer is mostly inherited, you only get it if it runs in the family, it always comes from your parents, most cancers are handed down in families, nearly all cancer is inherited from your parents, it is mostly passed down from parents]
          correction: Only about 5 to 10 per cent of cancers are due to an inherited faulty gene.
    searchPhrases: [how cancer starts, tumours, why is cancer hard to cure, how chemotherapy works, oncology, metastasis, what causes cancer]
  - id: t042
    title: How new medicines are tested
    category: health
    difficulty: 3
    prerequisiteIds: [t142, t143, t256]
    relatedIds: [t143, t146, t256]
    guideQuestions:
      - Where is a drug tried before any person takes it?
      - Which stages follow in people, and what does each ask?
      - What is the drug compared with, and how is the comparison kept fair?
      - Who decides that it may be sold, and what is watched for afterwards?
    keywords:
      - {term: laboratory, weight: 2, aliases: [lab, animal, preclinical, mice]}
      - {term: clinical trial, weight: 3, aliases: [trial, phase, volunteer]}
      - {term: safety, weight: 3, aliases: [safe, side effect, dose, toxic]}
      - {term: placebo, weight: 3, aliases: [dummy, sugar pill, control group, fake pill]}
      - {term: random, weight: 2, aliases: [randomised, randomly, by chance, coin]}
      - {term: blind, weight: 2, aliases: [double-blind, nobody knows, neither]}
      - {term: regulator, weight: 2, aliases: [approve, approval, FDA, licence]}
    referenceSummary: >-
      A new medicine must show that it works and that its benefits outweigh its harms. It is first studied in the laboratory and usually in animals. Then come clinical trials in people. Phase one checks safety and dose in a few dozen volunteers. Phase two looks for benefit in a few hundred patients, and phase three confirms it in thousands. Because people often get better anyway, the drug is compared with a placebo or the usual treatment. Patients are assigned at random, so the groups are alike, and the best trials are double blind, so neither patients nor doctors know who got what. About nine in ten candidates fail. A regulator reviews the rest, and monitoring continues after approval to catch rare side effects.
    rubric:
      keyPoints:
        - label: Testing begins in the lab
          wordings:
            - preclinical studies use cell cultures and animals
            - first they try it in a lab
            - it is tested on mice before any humans
            - scientists check in a dish that it is not poisonous
          followUpQuestion: What happens before the first volunteer?
        - label: Human trials grow in phases
          wordings:
            - phase one assesses safety and phases two and three assess efficacy
            - a few volunteers take it to check it is safe
            - then hundreds and thousands of patients try it to see if it works
            - clinical trials get bigger at each stage
          followUpQuestion: What does each phase find out?
        - label: The drug is compared with a control
          wordings:
            - a control group receives a placebo or standard care
            - half get the real thing and half get a dummy pill
            - it has to beat a sugar pill
            - people improve anyway so you need a group to compare with
          followUpQuestion: Why isn't it enough that patients got better?
        - label: Randomising and blinding prevent bias
          wordings:
            - randomised double-blind design removes bias
            - chance decides who goes in which group
            - neither patients nor doctors know who got what
            - people are split at random so the groups are alike
          followUpQuestion: How do researchers avoid fooling themselves?
        - label: Regulators approve it and keep watching
          wordings:
            - regulators review the evidence and surveillance continues after licensing
            - an agency like the FDA has to approve it
            - they keep tracking rare side effects once it is on sale
            - officials decide whether benefits outweigh the risks
          followUpQuestion: What happens once the trials are over?
      misconceptions:
        - wordings: [approved drugs have no side effects, approval means completely safe, testing removes all risk, once approved it is guaranteed to be totally safe]
          correction: Approval means that the benefits outweigh the known risks.
        - wordings: [if patients get better the drug must work, a few success stories prove it, working in mice proves it works in people]
          correction: Only a controlled trial in people can separate a drug's effect from natural recovery and chance.
        - wordings: [patients choose which group they join, doctors pick who gets the real drug, the sickest get the real medicine, the doctors decide which patients get the placebo]
          correction: Groups are assigned at random, because choosing would bias the result.
        - wordings: [in a double blind trial the doctors know who gets the drug, only the patients are kept in the dark in a double blind trial, phase one tests whether the drug works, double blind means testing twice]
          correction: In a double-blind trial neither patients nor doctors know who gets what, and phase one mainly tests safety.
    searchPhrases: [clinical trials, placebo effect, randomised controlled trial, drug development, FDA approval, double blind study, how do we know a drug works]
