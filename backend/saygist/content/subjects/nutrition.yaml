id: nutrition
title: Nutrition
searchPhrases: [healthy eating, diet and health, what should I eat, nutrition science, how food affects the body, dietetics, eat better, balanced diet, metabolism and food]
topics:
  - id: t008
    title: Carbohydrates, fats and proteins
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t009, t010, t011]
    guideQuestions:
      - What are these three called as a group, and what do they all supply?
      - What does the body turn bread and rice into, and what for?
      - What are proteins made of, and what does the body do with them?
      - Why do we need fat, and how does it compare gram for gram?
    keywords:
      - {term: macronutrient, weight: 2, aliases: [macro, nutrient]}
      - {term: energy, weight: 3, aliases: [fuel]}
      - {term: glucose, weight: 3, aliases: [sugar, starch]}
      - {term: amino acid, weight: 2, aliases: [building block, amino]}
      - {term: muscle, weight: 3, aliases: [repair, tissue, growth]}
      - {term: store, weight: 2, aliases: [storage, reserve]}
      - {term: hormone, weight: 1, aliases: [cell membrane, vitamin, insulation]}
      - {term: calorie, weight: 2, aliases: [kilocalorie, kcal]}
    referenceSummary: >-
      Carbohydrates, fats and proteins are the three macronutrients, the parts of food that we need in large amounts, and all of them supply energy. Carbohydrates, found in bread, rice and fruit, are broken down into glucose, the body's quickest fuel. Proteins, from meat, eggs and beans, are digested into amino acids, which the body uses to build and repair muscle and other tissue. Fats, from oil, nuts and butter, are our long-term store. We also need them to build cell membranes, make certain hormones and absorb some vitamins. Fat is the richest of the three, with nine calories in a gram, against four for the others. Because each does a different job, a healthy diet includes all three, mostly from whole foods.
    rubric:
      keyPoints:
        - label: They are the three macronutrients, and we need all of them
          wordings:
            - macronutrients are required in large amounts and provide energy
            - these are the three main nutrients that give us calories
            - a balanced diet needs all three
            - they are the macros and each has its own job
          followUpQuestion: What do the three have in common?
        - label: Carbohydrates are quick fuel
          wordings:
            - carbohydrates are broken down into glucose for energy
            - carbs like bread and pasta turn into sugar
            - starchy foods are the body's main fuel
            - carbs give you fast energy for your brain and muscles
          followUpQuestion: What happens to a slice of bread after you eat it?
        - label: Protein builds and repairs
          wordings:
            - proteins supply amino acids for growth and tissue repair
            - protein builds your muscles
            - meat eggs and beans give you the building blocks of the body
            - you need protein to fix cells and make enzymes
          followUpQuestion: What does your body use protein for?
        - label: Fat is a dense store with other vital jobs
          wordings:
            - fat provides nine calories per gram and stores energy
            - fat has twice the calories of the other two
            - you need fats for hormones and cell membranes and absorbing vitamins
            - fat is the long-term reserve for later
          followUpQuestion: Why can't you do without fat?
      misconceptions:
        - wordings: [all fat is bad for you, you should cut out fat completely, the body has no need for fat, every kind of fat is unhealthy, a healthy diet has no fat at all]
          correction: Some fats are essential for cells, hormones and absorbing vitamins.
        - wordings: [all carbs are unhealthy, carbs automatically make you fat, carbohydrates are just junk, you should avoid carbs entirely]
          correction: Whole grains, beans and fruit are healthy carbohydrates, and weight gain depends on total energy.
        - wordings: [protein only comes from meat, plants have no protein, vegetarians cannot get enough protein]
          correction: Beans, lentils, soya, nuts and grains can together supply all the amino acids you need.
        - wordings: [fat and carbs have the same calories per gram, protein has the most calories per gram, protein is the body's main fuel]
          correction: Fat has about nine calories a gram against four for the other two, and carbohydrate is the main fuel.
    searchPhrases: [what are macros, macronutrients, are carbs bad, why do I need protein, food groups, what makes a balanced meal, counting macros]
  - id: t009
    title: Vitamins and minerals
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t010, t017, t008]
    guideQuestions:
      - How much of them do we need, and where do we get them?
      - What do one or two well-known minerals do for you?
      - What happens when you go short, as sailors once did?
      - Which vitamin can you make outdoors?
      - Do most people need to buy extra, and is more always better?
    keywords:
      - {term: micronutrient, weight: 2, aliases: [small amount, tiny amount, small quantity, trace]}
      - {term: diet, weight: 3, aliases: [food, fruit, vegetable]}
      - {term: calcium, weight: 2, aliases: [bone, teeth]}
      - {term: iron, weight: 2, aliases: [haemoglobin, oxygen, red blood cell]}
      - {term: deficiency, weight: 3, aliases: [deficient, scurvy, rickets, anaemia, lack]}
      - {term: sunlight, weight: 2, aliases: [sun, sunshine]}
      - {term: supplement, weight: 2, aliases: [pill, tablet, multivitamin]}
      - {term: toxic, weight: 1, aliases: [harmful, overdose, poisonous, build up, too much]}
    referenceSummary: >-
      Vitamins and minerals are micronutrients, substances we need in tiny amounts to keep the body running. They supply no energy, and because we cannot make most of them, they must come from our diet. Vitamins are made by living things, while minerals are elements from soil and water. Each has its own job. Calcium builds bones, for example, and iron lets blood carry oxygen. Going short causes a deficiency disease, which is why sailors without vitamin C got scurvy. Vitamin D is unusual, since skin makes it in sunlight. Varied food gives most people nearly all they need, although a supplement helps in some cases, such as pregnancy or dark winters. More is not better, because some, like vitamin A, build up and become toxic.
    rubric:
      keyPoints:
        - label: We need tiny amounts, mostly from food
          wordings:
            - they are essential micronutrients obtained from the diet
            - you only need a little but your body cannot make most of them
            - we get them in small amounts from fruit and vegetables
            - they give no energy but keep the body working
          followUpQuestion: Why do they have to be in your food?
        - label: Each has a specific job
          wordings:
            - calcium builds bone and iron transports oxygen
            - you need iron for your blood
            - vitamin D from sunshine keeps bones strong
            - vitamin C helps wounds heal and vitamin A helps you see
          followUpQuestion: Can you name one and say what it does?
        - label: Going short causes disease
          wordings:
            - deficiencies cause diseases such as scurvy rickets and anaemia
            - sailors got scurvy without vitamin C
            - low iron leaves you tired and anaemic
            - if you lack one you get ill
          followUpQuestion: What happens if you go without one for months?
        - label: More is not always better
          wordings:
            - excess fat-soluble vitamins accumulate and can be toxic
            - most people who eat a varied diet do not need supplements
            - taking too much can harm you or you just pee it out
            - pills mainly help if you are deficient or pregnant
          followUpQuestion: Should everyone take high-dose tablets?
      misconceptions:
        - wordings: [more vitamins are always better, you can never take too many vitamins, big doses are completely harmless, you can't overdose because you just pee out any extra]
          correction: Extra rarely helps, and high doses of vitamin A, vitamin D or iron can be toxic.
        - wordings: [vitamins are fuel for the body, vitamins contain calories, we burn vitamins for energy, vitamins give you energy like calories do, they give you energy as a fuel]
          correction: Vitamins and minerals contain no usable energy, although some help release it from food.
        - wordings: [vitamin C cures colds, vitamin C stops you catching a cold, orange juice gets rid of flu]
          correction: Vitamin C does not prevent colds in most people and at best shortens them slightly.
        - wordings: [multivitamins replace food, pills cancel out junk, supplements replace meals]
          correction: Food supplies fibre and many other substances that pills lack.
    searchPhrases: [do I need supplements, vitamin D, iron deficiency, micronutrients, are multivitamins worth it, what is scurvy, why eat fruit and vegetables]
  - id: t010
    title: How digestion works
    category: health
    difficulty: 1
    prerequisiteIds: [t008]
    relatedIds: [t013, t012, t018]
    guideQuestions:
      - What happens to a bite of food before you swallow, and where does it go next?
      - Which chemicals take it apart, and which organs supply them?
      - Where and how does the useful part get into the rest of you?
      - What happens to whatever is left?
    keywords:
      - {term: mouth, weight: 2, aliases: [chew, teeth, saliva]}
      - {term: stomach, weight: 3, aliases: [gastric, tummy]}
      - {term: acid, weight: 2, aliases: [acidic, hydrochloric]}
      - {term: enzyme, weight: 2, aliases: [amylase, pepsin, digestive juice]}
      - {term: small intestine, weight: 3, aliases: [small bowel, duodenum, villi]}
      - {term: bile, weight: 1, aliases: [liver, pancreas, gall bladder]}
      - {term: absorb, weight: 3, aliases: [absorption, bloodstream, blood, soak up]}
      - {term: large intestine, weight: 2, aliases: [colon, large bowel, faeces, poo, waste]}
    referenceSummary: >-
      Digestion breaks food into molecules small enough for the body to use. It starts in the mouth, where teeth grind each bite and saliva begins on the starch. Muscles then squeeze the food down to the stomach, which churns it with acid and starts on the protein. Most of the work happens next, in the small intestine. There, enzymes from the pancreas cut food into sugars, amino acids and fatty acids, while bile from the liver splits fat into droplets. The lining is covered in tiny folds, so it has a huge surface to absorb these nutrients into the blood. What remains enters the large intestine, where water is taken back and bacteria feed on fibre. Finally, the leftovers leave as faeces.
    rubric:
      keyPoints:
        - label: It starts in the mouth
          wordings:
            - chewing and salivary enzymes begin digestion
            - your teeth grind the food and mix it with spit
            - you chew it up and swallow it down the oesophagus
            - saliva in the mouth starts breaking down starch
          followUpQuestion: What has already happened before you swallow?
        - label: The stomach churns food with acid
          wordings:
            - gastric acid and pepsin begin to digest protein
            - the stomach mixes it with acid
            - it gets churned into a soupy mush
            - strong juices in your tummy break it down and kill germs
          followUpQuestion: What does the stomach do?
        - label: Enzymes and bile break it into small molecules
          wordings:
            - pancreatic enzymes split food into sugars amino acids and fatty acids
            - bile from the liver breaks up fat
            - enzymes chop big molecules into tiny ones
            - juices from the pancreas finish the job
          followUpQuestion: What makes food small enough to enter the blood?
        - label: The small intestine absorbs nutrients
          wordings:
            - nutrients are absorbed through the villi of the small intestine
            - the goodness passes through the gut wall into your blood
            - the small intestine soaks up what you need
            - tiny fingers in the lining take food into the bloodstream
          followUpQuestion: Where do nutrients enter the body?
        - label: The large intestine recovers water and forms waste
          wordings:
            - the colon reabsorbs water and forms faeces
            - the large intestine takes out the water
            - whatever is left comes out as poo
            - bacteria work on the leftovers before you get rid of the waste
          followUpQuestion: What becomes of the part you cannot digest?
      misconceptions:
        - wordings: [most nutrients are absorbed in the stomach, the stomach does all the digestion, food goes from the stomach straight into the blood, the stomach soaks up the nutrients, the stomach is where nutrients pass into the blood]
          correction: Most digestion and nearly all absorption of nutrients happen in the small intestine.
        - wordings: [digestion starts in the stomach, nothing is digested until the stomach, the stomach is the first step, digestion only begins once food reaches the stomach, it all starts when food reaches the stomach]
          correction: Digestion starts in the mouth, with chewing and an enzyme in saliva.
        - wordings: [food falls down by gravity, gravity pulls food through the gut, food just drops into the stomach]
          correction: Waves of muscle contraction push food along, even when you are upside down.
        - wordings: [swallowed gum stays inside for seven years, chewing gum sticks in your stomach for years, meat rots in your gut for weeks]
          correction: Food, and even gum, normally passes through within a few days.
    searchPhrases: [digestive system, what happens to food after you eat it, what does the stomach do, intestines, digestive enzymes, how nutrients are absorbed]
  - id: t011
    title: Why we gain and lose weight
    category: health
    difficulty: 2
    prerequisiteIds: [t008]
    relatedIds: [t012, t036, t064]
    guideQuestions:
      - Which two amounts decide whether the scales go up or down, and in what unit?
      - What does the body do when it gets more than it uses, or less?
      - What uses most of your daily intake, and what else adds to it?
      - Why is it so hard to keep weight off, and why do people differ?
    keywords:
      - {term: calorie, weight: 3, aliases: [energy, kilojoule]}
      - {term: burn, weight: 2, aliases: [expend, expenditure, spend]}
      - {term: fat, weight: 3, aliases: [adipose, reserves]}
      - {term: deficit, weight: 2, aliases: [surplus, eat less, eat more, excess, balance]}
      - {term: metabolism, weight: 3, aliases: [metabolic, at rest, basal, staying alive]}
      - {term: exercise, weight: 2, aliases: [activity, movement, workout, active]}
      - {term: appetite, weight: 2, aliases: [hunger, hungry, hungrier, craving, leptin]}
      - {term: gene, weight: 1, aliases: [genetic, sleep, environment]}
    referenceSummary: >-
      Body weight follows the balance between the energy you eat and the energy you use, both measured in calories. Take in more than you burn, and the surplus is stored, mostly as fat. Run a deficit, and the body draws on that store, so you lose weight. Most of your daily energy goes on resting metabolism, which simply keeps you alive, while exercise and everyday movement add a smaller share. The rule is simple but living by it is hard, because the body defends its weight. As you slim, for example, you need less energy and your appetite rises. Genes, sleep, medicines and easy access to rich food also affect how much people eat. That is why small, lasting changes usually beat crash diets.
    rubric:
      keyPoints:
        - label: Weight follows energy in and energy out
          wordings:
            - weight change depends on the balance of energy intake and expenditure
            - it is calories in versus calories out
            - it comes down to how much you eat compared with what you burn
            - food gives you energy and your body spends it
          followUpQuestion: What basic balance sets your weight?
        - label: A surplus is stored and a deficit draws on it
          wordings:
            - surplus energy is stored as fat and a deficit mobilises it
            - eat more than you need and the extra becomes fat
            - if you eat less your body burns its reserves
            - you slim down by being in a calorie deficit
          followUpQuestion: Where does spare energy go?
        - label: Staying alive uses most of the energy
          wordings:
            - basal metabolic rate accounts for most daily expenditure
            - you burn most calories at rest just keeping your organs going
            - exercise is a smaller part than people think
            - your metabolism uses the bulk and moving adds the rest
          followUpQuestion: What uses energy when you lie still all day?
        - label: Biology and surroundings push back
          wordings:
            - appetite hormones and metabolic adaptation resist weight loss
            - when you diet you get hungrier and burn less
            - genes sleep and processed food affect how much you eat
            - your body fights to put the weight back on
          followUpQuestion: Why do so many people regain lost weight?
      misconceptions:
        - wordings: [fat turns into muscle when you exercise, muscle turns into fat if you stop, training converts fat to muscle, the fat you lose gets converted into muscle]
          correction: Fat and muscle are different tissues, and neither turns into the other.
        - wordings: [sit ups burn belly fat, you can target fat in one area, exercising a body part slims that spot, crunches get rid of tummy fat, you can choose where the fat comes off]
          correction: The body draws fat from all over, whichever muscles you work.
        - wordings: [weight is only about willpower, overweight people are just lazy, it is purely a lack of discipline]
          correction: Genes, hormones, sleep, medicines and surroundings strongly affect appetite and energy use.
        - wordings: [exercise burns most of your daily calories, workouts use more energy than anything else, most calories are burned through exercise]
          correction: Most of your energy goes on simply staying alive, and exercise is usually a small share.
    searchPhrases: [how to lose weight, calorie deficit, why diets fail, what causes obesity, slow metabolism, burn fat, calories in calories out]
  - id: t012
    title: How the body controls blood sugar
    category: health
    difficulty: 2
    prerequisiteIds: [t010]
    relatedIds: [t019, t011, t047]
    guideQuestions:
      - What enters the blood after a meal, and which organ notices?
      - Which signal brings the level down, and where does the sugar go?
      - What brings it back up between meals?
      - What goes wrong in the two main forms of the disease?
    keywords:
      - {term: glucose, weight: 2, aliases: [carbohydrate, carb]}
      - {term: pancreas, weight: 3, aliases: [pancreatic, beta cell]}
      - {term: insulin, weight: 3, aliases: [insuline, in sulin]}
      - {term: cell, weight: 2, aliases: [muscle, tissue]}
      - {term: liver, weight: 2, aliases: [glycogen, store]}
      - {term: glucagon, weight: 2, aliases: [gluca gone, glucogon, another hormone, second hormone]}
      - {term: diabetes, weight: 3, aliases: [diabetic, type 1, type 2]}
      - {term: resistance, weight: 1, aliases: [resistant, stop responding, less sensitive, ignore]}
    referenceSummary: >-
      Your body keeps blood sugar within a narrow range, because too little starves the brain and too much damages blood vessels. After a meal, carbohydrates are digested into glucose and the level rises. The pancreas senses this and releases insulin, a hormone that tells cells to take glucose in and tells the liver to store it as glycogen. So the level falls. Between meals, the pancreas releases glucagon instead, which makes the liver put glucose back into the blood. It works like a thermostat. In diabetes, this control fails. In type 1, the immune system destroys the cells that make insulin. In type 2, the body develops resistance to insulin and the pancreas cannot keep up. Either way, sugar stays too high without treatment.
    rubric:
      keyPoints:
        - label: A meal raises glucose and the pancreas releases insulin
          wordings:
            - the pancreas secretes insulin when blood glucose rises
            - after you eat your sugar goes up and insulin comes out
            - carbs become glucose and the pancreas notices
            - a spike in sugar triggers the hormone insulin
          followUpQuestion: What happens just after you eat a bowl of rice?
        - label: Insulin moves sugar into cells and storage
          wordings:
            - insulin promotes glucose uptake and storage as glycogen
            - it is a key that lets sugar into your cells
            - muscles and the liver soak up the extra so the level drops
            - insulin takes sugar out of the blood to be used or saved
          followUpQuestion: How does insulin lower the level?
        - label: Glucagon raises it again
          wordings:
            - glucagon stimulates the liver to release glucose
            - when sugar gets low the liver lets some out
            - a second hormone does the opposite between meals
            - stored glycogen is turned back into sugar when you fast
          followUpQuestion: Why doesn't your blood sugar crash overnight?
        - label: Diabetes is a failure of this control
          wordings:
            - type 1 diabetes is insulin deficiency and type 2 involves insulin resistance
            - in type 1 you cannot make insulin
            - in type 2 your cells stop responding to it
            - with diabetes the sugar stays too high and does damage
          followUpQuestion: How do the two types of diabetes differ?
      misconceptions:
        - wordings: [insulin raises blood sugar, insulin is released when sugar is low, glucagon lowers blood sugar, insulin pushes your glucose level up]
          correction: Insulin lowers blood sugar and glucagon raises it.
        - wordings: [the liver makes insulin, insulin comes from the kidneys, the stomach produces insulin, insulin is produced by the liver, the liver pumps out insulin]
          correction: Insulin is made by the pancreas.
        - wordings: [type 1 diabetes comes from eating too much sugar, sweets cause type 1, type 1 is caused by a bad lifestyle]
          correction: Type 1 diabetes is an autoimmune disease and is not caused by eating sugar.
        - wordings: [insulin is a type of sugar, insulin is an enzyme that digests sugar, insulin is a vitamin, insulin breaks down the sugar]
          correction: Insulin is a hormone that signals cells to take in glucose.
    searchPhrases: [what is diabetes, how insulin works, glucose spikes, insulin resistance, type 1 and type 2, what does the pancreas do, prediabetes]
  - id: t013
    title: The gut microbiome
    category: health
    difficulty: 3
    prerequisiteIds: [t010, t002]
    relatedIds: [t076, t005, t007]
    guideQuestions:
      - What lives inside you, where, and in what numbers?
      - What do these residents feed on, and what do they make in return?
      - Which other parts of the body do they influence, and how sure are we?
      - What harms the community, and what keeps it thriving?
    keywords:
      - {term: bacteria, weight: 3, aliases: [microbe, microorganism, bug, bacterium]}
      - {term: intestine, weight: 2, aliases: [colon, bowel, digestive tract, digestive system]}
      - {term: trillion, weight: 1, aliases: [billion]}
      - {term: fibre, weight: 3, aliases: [prebiotic, roughage, vegetable, whole grain, plant]}
      - {term: fatty acid, weight: 2, aliases: [vitamin, butyrate]}
      - {term: immune system, weight: 3, aliases: [immune, immunity, inflammation]}
      - {term: brain, weight: 1, aliases: [mood, mental health]}
      - {term: antibiotic, weight: 2, aliases: [anti biotic, processed food, junk food]}
      - {term: diversity, weight: 2, aliases: [diverse, variety, varied, balance]}
    referenceSummary: >-
      The gut microbiome is the community of trillions of bacteria and other microbes that live inside you, mostly in the large intestine. They earn their keep. They ferment fibre that you cannot digest, producing short-chain fatty acids that feed the gut lining, along with some vitamins. They also crowd out harmful germs and train the immune system. They even exchange signals with the brain, although many claims about mood and weight rest on mouse studies or on correlations. Everyone's mix is different, and it changes with how we live. An antibiotic, for example, kills helpful species along with harmful ones, so a dangerous germ can move in. Eating many kinds of plants and some fermented foods supports diversity, which generally goes with good health.
    rubric:
      keyPoints:
        - label: Trillions of microbes live in the gut
          wordings:
            - it is the community of microorganisms in the large intestine
            - you have trillions of bacteria living in your gut
            - your bowel is home to a whole ecosystem of tiny bugs
            - loads of mostly friendly microbes live inside us
          followUpQuestion: What is the microbiome, and where is most of it?
        - label: They turn fibre into useful substances
          wordings:
            - they ferment fibre into short-chain fatty acids
            - they break down food we cannot digest ourselves
            - they make vitamins for us
            - the bacteria eat roughage and feed the gut lining
          followUpQuestion: What do gut bacteria do with your leftovers?
        - label: They shape immunity and may affect the brain
          wordings:
            - they train the immune system and exclude pathogens
            - good bacteria keep the bad ones out
            - the gut talks to the brain and may affect mood
            - they help control inflammation and fight infection
          followUpQuestion: What do they do beyond digestion?
        - label: Diet and antibiotics change the mix
          wordings:
            - a varied high-fibre diet supports diversity while antibiotics disrupt it
            - antibiotics wipe out the good ones too
            - eating lots of different plants and fermented foods keeps them healthy
            - junk food throws off the balance
          followUpQuestion: How can you look after yours?
      misconceptions:
        - wordings: [all gut bacteria are harmful, a healthy gut has no bacteria, you should cleanse the bacteria out, all those bacteria are bad and should be killed off, you want to get rid of all the bacteria]
          correction: Most gut microbes are harmless or helpful, and losing them can make you ill.
        - wordings: [most of them live in the stomach, the microbiome is in your stomach, the stomach is full of these bacteria]
          correction: The stomach is too acidic for most microbes, and the great majority live in the large intestine.
        - wordings: [everyone needs probiotic pills, probiotics permanently fix your gut, probiotics are proven to cure depression]
          correction: Probiotics help in a few specific conditions, and most strains pass through without settling.
        - wordings: [everyone has an identical microbiome, your gut bacteria are fixed for life, nothing can alter your microbiome, your microbiome is set at birth and diet cannot change it, we all have the same bacteria]
          correction: The mix differs between people and shifts with diet, medicines and age.
    searchPhrases: [gut health, good bacteria, do probiotics work, gut brain connection, why fibre matters, gut flora, prebiotics]
  - id: t014
    title: Cholesterol and dietary fat
    category: health
    difficulty: 3
    prerequisiteIds: [t008, t015]
    relatedIds: [t040, t039, t018]
    guideQuestions:
      - Why does the body need cholesterol, and where is most of it made?
      - Which two carriers show up on a blood test, and how do they differ?
      - What damage does a high level do over the years, and where?
      - Which kinds of fat push it up or down, and what else lowers it?
    keywords:
      - {term: liver, weight: 2, aliases: [hepatic, body makes]}
      - {term: cell membrane, weight: 1, aliases: [hormone, cell, vitamin D]}
      - {term: LDL, weight: 3, aliases: [L D L, low density, bad cholesterol, bad kind, bad one]}
      - {term: HDL, weight: 3, aliases: [H D L, high density, good cholesterol, good kind, good one]}
      - {term: artery, weight: 3, aliases: [blood vessel, plaque, atherosclerosis, clog]}
      - {term: heart attack, weight: 2, aliases: [heart disease, stroke, cardiovascular]}
      - {term: saturated, weight: 3, aliases: [trans fat, butter, red meat]}
      - {term: unsaturated, weight: 2, aliases: [olive oil, polyunsaturated, monounsaturated, nut, oily fish]}
      - {term: statin, weight: 1, aliases: [medication, medicine, drug]}
    referenceSummary: >-
      Cholesterol is a waxy substance that the body needs for every cell membrane and for some hormones. Most of it is made by your liver rather than eaten. Because it does not dissolve in blood, it travels in carriers. LDL delivers it around the body, while HDL takes the excess back to the liver. When LDL stays high, cholesterol lodges in the artery walls and forms plaque, which over years can cause a heart attack or stroke. The kind of fat you eat matters more than the cholesterol in food. Saturated fat, in butter and fatty meat, raises LDL, whereas swapping it for unsaturated fat, such as olive oil, lowers it. Genes matter too, so some people need a statin as well as a good diet.
    rubric:
      keyPoints:
        - label: The body needs cholesterol and makes most of it
          wordings:
            - the liver synthesises cholesterol for membranes and hormones
            - you need some to build cells
            - most of it is made by your own body rather than eaten
            - it is a waxy stuff used to make hormones and vitamin D
          followUpQuestion: Why would your body make cholesterol at all?
        - label: LDL delivers it and HDL takes it back
          wordings:
            - LDL transports cholesterol to tissues and HDL returns it to the liver
            - LDL is the bad kind and HDL is the good kind
            - one carrier drops it off and the other clears it away
            - it rides in the blood in low density and high density lipoproteins
          followUpQuestion: What do people mean by good and bad cholesterol?
        - label: High LDL builds plaque in arteries
          wordings:
            - excess LDL causes atherosclerosis and cardiovascular disease
            - it builds up and clogs your arteries
            - plaque narrows blood vessels and leads to heart attacks
            - too much of the bad kind raises your risk of stroke
          followUpQuestion: Why is a high level dangerous?
        - label: The type of fat you eat shifts the level
          wordings:
            - saturated and trans fats raise LDL while unsaturated fats lower it
            - butter and fatty meat push it up
            - swapping to olive oil and nuts is better for your heart
            - healthier fats and fibre or statins bring it down
          followUpQuestion: Which swap in your kitchen would lower it?
      misconceptions:
        - wordings: [HDL is the bad cholesterol, LDL is the good cholesterol, HDL clogs the arteries, you want high LDL and low HDL]
          correction: LDL is the carrier that drives plaque, while HDL takes cholesterol back to the liver.
        - wordings: [all your cholesterol comes from food, eggs are the main cause of high cholesterol, you only get cholesterol by eating it, your body makes no cholesterol of its own]
          correction: Your liver makes most of it, and saturated fat usually raises it more than cholesterol in food does.
        - wordings: [thin people cannot have high cholesterol, only overweight people get it, you can feel when your cholesterol is high]
          correction: High cholesterol can affect anyone and usually has no symptoms, so it takes a blood test to find.
        - wordings: [the body has no use for cholesterol, cholesterol is purely a poison, your cholesterol should be zero, you want zero cholesterol]
          correction: The body needs cholesterol for cell membranes and some hormones.
    searchPhrases: [good and bad cholesterol, LDL and HDL, is saturated fat bad, are eggs healthy, how to lower cholesterol, statins, healthy fats]
