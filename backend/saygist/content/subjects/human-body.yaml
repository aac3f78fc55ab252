id: human-body
title: The human body
searchPhrases: [anatomy, physiology, how the body works, human biology, organs and body systems, anatomy and physiology, medicine basics, nursing fundamentals, know my own body]
topics:
  - id: t015
    title: How the heart pumps blood
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t016, t039, t040]
    guideQuestions:
      - What is the heart made of, and how is it divided inside?
      - Where does each side send blood, and what does the blood pick up?
      - Which vessels lead away and which lead back?
      - What stops the flow going backwards, and what sets the rhythm?
    keywords:
      - {term: muscle, weight: 2, aliases: [muscular, contract, squeeze]}
      - {term: chamber, weight: 3, aliases: [atrium, atria, ventricle, compartment]}
      - {term: lung, weight: 3, aliases: [pulmonary]}
      - {term: oxygen, weight: 3, aliases: [oxygenated, deoxygenated, O2]}
      - {term: artery, weight: 2, aliases: [aorta, arterial]}
      - {term: vein, weight: 2, aliases: [vena cava, venous]}
      - {term: valve, weight: 2, aliases: [flap, one-way door]}
      - {term: electrical, weight: 1, aliases: [pacemaker, electric, sinoatrial, SA node]}
    referenceSummary: >-
      The heart is a fist-sized muscle that works as two pumps side by side. It has four chambers, with an atrium on each side to collect blood and a ventricle below to push it out. The right side sends used blood to the lungs, where it drops off carbon dioxide and picks up oxygen. That blood returns to the left side, which is stronger because it must supply the whole body. Blood leaves the heart through arteries and comes back through veins. Valves snap shut after each squeeze so that it flows only one way, and that is the thump you hear. A natural pacemaker sets the rhythm with an electrical signal. When you run, for example, it fires faster, so your muscles get more oxygen.
    rubric:
      keyPoints:
        - label: The heart is a muscle with four chambers
          wordings:
            - the heart is a muscular pump with two atria and two ventricles
            - it has four chambers that squeeze
            - the top parts collect blood and the bottom parts push it out
            - it is a muscle that works like two pumps side by side
            - the heart has two chambers on top and two below
          followUpQuestion: How is the heart laid out inside?
        - label: The right side sends blood to the lungs
          wordings:
            - the right ventricle pumps deoxygenated blood to the lungs
            - used blood goes to the lungs to pick up oxygen
            - the right side sends it off to drop carbon dioxide
            - one loop runs through the lungs and back
            - the right side pumps blood to the lungs and the left side pumps to the whole body
          followUpQuestion: Where does blood go when it returns from the body?
        - label: The left side supplies the body
          wordings:
            - the left ventricle ejects oxygenated blood through the aorta
            - the left side pushes fresh blood all around the body
            - it goes out through arteries and comes back in veins
            - the stronger half delivers oxygen to your organs
            - arteries take the blood out to the body and veins bring it back
          followUpQuestion: How does fresh blood reach your toes and return?
        - label: Valves keep the flow one way
          wordings:
            - valves prevent backflow between beats
            - little flaps stop the blood going backwards
            - one-way doors snap shut and make the heartbeat sound
            - valves keep it moving in one direction
          followUpQuestion: What makes the sound of a heartbeat?
        - label: An electrical signal times each beat
          wordings:
            - the sinoatrial node generates electrical impulses
            - a natural pacemaker sets the rhythm
            - a little spark of electricity tells it when to squeeze
            - special cells fire a signal for every beat
          followUpQuestion: What tells the heart when to beat?
      misconceptions:
        - wordings: [veins carry blood away from the heart, arteries bring blood back to the heart, the heart pumps blood out through the veins, veins take the blood out to the body]
          correction: Arteries carry blood away from the heart and veins bring it back.
        - wordings: [blood without oxygen is blue, the blood in your veins is blue, blue blood turns red in the lungs, blood is blue until it touches oxygen]
          correction: Blood is always red, and only darker when it carries less oxygen.
        - wordings: [the heart makes blood, the heart cleans the blood, the heart itself adds the oxygen, the heart puts oxygen into the blood]
          correction: The heart only pumps, while bone marrow makes blood cells and the lungs add oxygen.
        - wordings: [the left side pumps blood to the lungs, the right side pumps to the whole body, the heart has only two chambers in total, the left side sends it to the lungs]
          correction: Of the four chambers, the right pair sends blood to the lungs and the left pair supplies the body.
    searchPhrases: [circulatory system, how the heart works, chambers of the heart, arteries and veins, what makes a heartbeat, cardiovascular system, blood circulation]
  - id: t016
    title: How we breathe
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t015, t047, t038]
    guideQuestions:
      - What moves to draw air in, and by which route does the air travel?
      - Where does the air end up, and which two gases are swapped there?
      - How does the useful gas reach the rest of you, and what is it for?
      - What makes you pant after a sprint without deciding to?
    keywords:
      - {term: diaphragm, weight: 3, aliases: [diaphram, rib, chest muscle]}
      - {term: lung, weight: 3, aliases: [pulmonary]}
      - {term: windpipe, weight: 1, aliases: [trachea, airway, bronchi, throat]}
      - {term: alveoli, weight: 2, aliases: [air sac, sac, alveolus, air sack]}
      - {term: oxygen, weight: 3, aliases: [O2, oxygenated]}
      - {term: carbon dioxide, weight: 3, aliases: [CO2, C O 2]}
      - {term: blood, weight: 2, aliases: [bloodstream, capillary, haemoglobin]}
      - {term: brain, weight: 1, aliases: [brainstem, medulla, automatic]}
    referenceSummary: >-
      Breathing brings in the oxygen that cells need to release energy from food, and gets rid of their waste gas, carbon dioxide. The lungs cannot move by themselves. Instead, a sheet of muscle called the diaphragm pulls down while the ribs lift. Because the chest gets bigger, the pressure inside drops, and air flows down the windpipe. It ends up in millions of tiny sacs called alveoli. There, oxygen passes through thin walls into the blood, which carries it around the body, and carbon dioxide passes the other way. Then the muscles relax and you breathe out. Your brain runs all this automatically. When you sprint, for example, you make more carbon dioxide, and you breathe harder to clear it.
    rubric:
      keyPoints:
        - label: The diaphragm enlarges the chest and draws air in
          wordings:
            - the diaphragm contracts and lowers pressure in the chest
            - a muscle under your lungs pulls down and sucks air in
            - your ribs lift and the chest expands so air rushes down the windpipe
            - the diaphragm flattens to inhale and relaxes to exhale
          followUpQuestion: What actually makes air flow into you?
        - label: Oxygen enters the blood in tiny air sacs
          wordings:
            - oxygen diffuses from the alveoli into the capillaries
            - in millions of little sacs oxygen passes into your blood
            - red blood cells pick up oxygen in the lungs
            - the gases swap across very thin walls
          followUpQuestion: Where does air meet blood?
        - label: Cells use oxygen and give back carbon dioxide
          wordings:
            - cells consume oxygen in respiration and produce carbon dioxide
            - you breathe out carbon dioxide as waste
            - your body needs oxygen to get energy from food
            - CO2 leaves the blood and gets exhaled
            - we breathe in to get oxygen and carbon dioxide is the waste gas
          followUpQuestion: Why do you need to breathe out as well as in?
        - label: The brain sets the pace automatically
          wordings:
            - the brainstem adjusts ventilation to carbon dioxide levels
            - your brain does it without you thinking
            - when CO2 builds up you breathe faster
            - it speeds up automatically when you exercise
          followUpQuestion: Why can't you hold your breath for ever?
      misconceptions:
        - wordings: [the lungs are muscles, lungs pump the air by themselves, the lungs squeeze on their own, your lungs are a muscle that sucks in air, the lungs inflate themselves with their own muscles]
          correction: The lungs are stretched by the diaphragm and rib muscles and cannot inflate themselves.
        - wordings: [we breathe in pure oxygen, air is mostly oxygen, we breathe out only carbon dioxide, the air you exhale has no oxygen left in it]
          correction: Air is mostly nitrogen, and a breath out still holds about 16 per cent oxygen and only 4 per cent carbon dioxide.
        - wordings: [the diaphragm moves up when you breathe in, the diaphragm relaxes to inhale, the diaphragm contracts to push air out]
          correction: The diaphragm contracts and moves down when you breathe in.
        - wordings: [we inhale to get the carbon dioxide that our cells need, oxygen is the waste gas, the lungs turn oxygen into carbon dioxide]
          correction: The lungs take in oxygen and release carbon dioxide that cells have made.
    searchPhrases: [respiratory system, how lungs work, gas exchange, what does the diaphragm do, why we need oxygen, why do I get out of breath]
  - id: t017
    title: Bones and joints
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t037, t009, t021]
    guideQuestions:
      - What do your bones form together, and which jobs does it do?
      - What makes bone hard, and what goes on inside it?
      - How do the knee and the shoulder move differently?
      - What holds a joint together, what keeps it smooth, and what pulls on it?
    keywords:
      - {term: skeleton, weight: 3, aliases: [skeletal, frame, framework, support]}
      - {term: protect, weight: 2, aliases: [protection, shield, guard]}
      - {term: calcium, weight: 2, aliases: [mineral, collagen]}
      - {term: marrow, weight: 2, aliases: [blood cell]}
      - {term: hinge, weight: 2, aliases: [ball and socket, socket, pivot]}
      - {term: ligament, weight: 2, aliases: [tough band, connective tissue]}
      - {term: cartilage, weight: 3, aliases: [cushion, synovial, cartridge]}
      - {term: muscle, weight: 3, aliases: [tendon]}
    referenceSummary: >-
      An adult's roughly 206 bones form the skeleton, a frame that holds you up and protects soft organs, as the skull does the brain. Bone is living tissue, made of flexible collagen hardened with calcium. It constantly rebuilds itself, which is why a break can heal and why exercise makes it stronger. Inside, marrow makes your blood cells. A joint is where bones meet. The knee is a hinge that bends one way, while the shoulder is a ball and socket that swings all round. Ligaments tie the bones together, and smooth cartilage with a slippery fluid stops their ends grinding. Bones cannot move themselves, so muscles pull on them through tendons. Together they make a set of levers that is strong, light and self-repairing.
    rubric:
      keyPoints:
        - label: The skeleton supports and protects
          wordings:
            - the skeleton provides structural support and protects organs
            - bones are the frame that holds you up
            - your skull guards the brain and ribs shield the heart
            - about 206 bones give the body its shape
          followUpQuestion: What would go wrong without a skeleton?
        - label: Bone is living tissue
          wordings:
            - bone is collagen and calcium mineral that is continually remodelled
            - bones are alive and can heal and rebuild
            - the marrow inside makes blood cells
            - calcium makes them hard and exercise makes them stronger
          followUpQuestion: Why can a broken bone mend?
        - label: Different joints allow different movements
          wordings:
            - hinge and ball and socket joints permit different ranges of motion
            - a joint is where two bones meet so you can bend
            - the knee works like a door hinge
            - your shoulder and hip can swing around in a circle
            - the knee is a hinge joint and the shoulder is a ball and socket joint
          followUpQuestion: Why can't your elbow move like your shoulder?
        - label: Ligaments hold joints and cartilage cushions them
          wordings:
            - ligaments connect bone to bone and cartilage reduces friction
            - a smooth padding stops the ends rubbing
            - tough bands hold the joint together
            - cartilage and fluid keep it gliding
          followUpQuestion: Why don't your bones grind against each other?
        - label: Muscles pull bones through tendons
          wordings:
            - muscles contract and transmit force to bones through tendons
            - your muscles pull on the bones to move them
            - tendons attach muscle to bone
            - bones act as levers when the biceps tightens
          followUpQuestion: What makes a joint move?
      misconceptions:
        - wordings: [bones are dead material, bones never change once you are grown, bone is solid lifeless rock, bones are not alive, bones are just dead scaffolding, bones are just dead stuff]
          correction: Bone is living tissue with a blood supply, and it is rebuilt throughout life.
        - wordings: [ligaments attach muscle to bone, tendons join one bone to another bone, tendons and ligaments are the same, ligaments connect your muscles to your bones]
          correction: Ligaments join bone to bone, and tendons join muscle to bone.
        - wordings: [cracking your knuckles gives you arthritis, knuckle cracking causes arthritis, popping knuckles ruins them]
          correction: The crack comes from a gas bubble in the joint's fluid, and studies have found no link to arthritis.
        - wordings: [the knee is a ball and socket joint, the shoulder is a hinge joint, all joints move the same way]
          correction: The knee is a hinge that bends one way, while the shoulder is a ball and socket.
    searchPhrases: [the skeleton, skeletal system, ligaments and tendons, how knees work, what are bones made of, musculoskeletal system, what is cartilage]
  - id: t018
    title: What the kidneys and liver do
    category: health
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t019, t010, t039]
    guideQuestions:
      - What do both organs work on all day?
      - How does the liver deal with a glass of wine or a painkiller?
      - What does the liver do with a meal, and what does it send to the gut?
      - What do the kidneys remove, how, and in what form does it leave?
      - What else do the kidneys keep steady?
    keywords:
      - {term: blood, weight: 3, aliases: [bloodstream]}
      - {term: toxin, weight: 3, aliases: [alcohol, poison, detoxify, toxic, drug]}
      - {term: nutrient, weight: 2, aliases: [glucose, glycogen, sugar, vitamin]}
      - {term: bile, weight: 2, aliases: [digest fat, gall bladder]}
      - {term: filter, weight: 3, aliases: [filtration, nephron, clean, sieve]}
      - {term: waste, weight: 2, aliases: [urea, ammonia]}
      - {term: urine, weight: 3, aliases: [pee, wee, urinate]}
      - {term: water, weight: 2, aliases: [salt, fluid, electrolyte]}
    referenceSummary: >-
      The liver and kidneys keep your blood fit for use. The liver is a chemical factory. Blood from the gut goes there first, so it can process each nutrient, storing spare sugar and releasing it later. It breaks down toxins such as alcohol, turns poisonous ammonia into safer urea, and makes bile to help digest fat. The two kidneys then filter the blood through about a million tiny units each. They take back what is useful and send waste, including that urea, to the bladder as urine. They also balance water and salt, which helps set blood pressure. On a hot day, for example, they save water, so your urine is darker. In short, the liver transforms chemicals and the kidneys decide what stays.
    rubric:
      keyPoints:
        - label: The liver breaks down harmful substances
          wordings:
            - the liver metabolises drugs and toxins
            - your liver breaks down alcohol
            - it turns poisons into safer stuff you can get rid of
            - the liver detoxifies the blood and converts ammonia to urea
          followUpQuestion: What happens to alcohol after you drink it?
        - label: The liver handles nutrients and makes bile
          wordings:
            - the liver stores glycogen and secretes bile
            - it makes bile to help digest fat
            - it processes what you eat and saves sugar for later
            - the liver is a factory that stores vitamins and builds proteins
          followUpQuestion: What part does the liver play after a meal?
        - label: The kidneys filter waste into urine
          wordings:
            - nephrons filter the blood and excrete urea in urine
            - your kidneys clean the blood and make pee
            - they sieve out waste and keep the useful stuff
            - the waste goes down to the bladder
            - your two kidneys make your pee
          followUpQuestion: Where does urine come from?
        - label: The kidneys balance water and salt
          wordings:
            - the kidneys regulate fluid and electrolyte balance
            - they decide how much water and salt you keep
            - they help control blood pressure
            - when you are dehydrated they hold on to water
          followUpQuestion: Why is your urine darker on a hot day?
      misconceptions:
        - wordings: [the liver makes urine, the kidneys produce bile, the kidneys break down the alcohol, your liver makes your pee, urine is produced in the liver]
          correction: The liver makes bile and breaks down most alcohol, while the kidneys make urine.
        - wordings: [you need a detox to flush them, juice cleanses clean out the liver, toxins pile up in the liver until you detox, you need regular cleanses to flush the toxins out]
          correction: Healthy organs clear waste continuously, and detox diets have not been shown to help.
        - wordings: [drinks go straight from the stomach to the kidneys, the kidneys filter your food, water passes directly to the bladder]
          correction: What you drink is absorbed into the blood first, and the kidneys filter that blood.
        - wordings: [you can live without a liver, you need both kidneys to survive, the liver is a spare organ]
          correction: We have two kidneys and one liver, and while one kidney is enough, the liver is essential.
    searchPhrases: [liver function, how kidneys work, how the body removes toxins, how urine is made, do detoxes work, how alcohol is processed, excretory system]
  - id: t019
    title: How hormones work
    category: health
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t020, t012, t029]
    guideQuestions:
      - What is a hormone, where is it made, and how does it get around?
      - Why do only some parts of the body respond to it?
      - Which well-known ones can you name, and what do they govern?
      - How does the body stop the level going too high or too low?
    keywords:
      - {term: messenger, weight: 3, aliases: [message, signal, chemical]}
      - {term: gland, weight: 3, aliases: [endocrine, pituitary, thyroid, pancreas, adrenal]}
      - {term: bloodstream, weight: 3, aliases: [blood, circulation]}
      - {term: receptor, weight: 3, aliases: [lock, target cell, target organ]}
      - {term: adrenaline, weight: 2, aliases: [insulin, cortisol, testosterone, oestrogen]}
      - {term: growth, weight: 1, aliases: [metabolism, puberty, mood, reproduction]}
      - {term: feedback, weight: 2, aliases: [thermostat, feed back, loop]}
    referenceSummary: >-
      A hormone is a chemical messenger. It is made in a gland, such as the thyroid or the pancreas, and released into the bloodstream, which carries it everywhere. Yet only cells with the matching receptor respond, much as a key opens only one lock. That is how a tiny amount can change what a distant organ does. Adrenaline, for example, speeds up your heart when you are frightened, insulin lowers blood sugar, and other hormones steer growth, sleep and puberty. Levels are held steady by negative feedback. When there is enough, the gland is told to ease off, like a boiler with a thermostat. Compared with nerve signals, hormones are slower but last longer, so they suit changes that involve the whole body.
    rubric:
      keyPoints:
        - label: Glands release chemical messengers into the blood
          wordings:
            - endocrine glands secrete hormones into the bloodstream
            - hormones are chemical messengers that travel in your blood
            - a gland sends out a signal that is carried around the body
            - organs like the thyroid release chemicals to tell other parts what to do
          followUpQuestion: Where does a hormone start, and how does it travel?
        - label: Only cells with the right receptor respond
          wordings:
            - a hormone binds to specific receptors on target cells
            - it fits like a key in a lock
            - cells without the matching receptor ignore it
            - only certain cells can pick up the message
          followUpQuestion: If it goes everywhere, why doesn't everything react?
        - label: They govern growth, energy, stress and reproduction
          wordings:
            - hormones regulate metabolism growth and reproduction
            - adrenaline makes your heart race
            - insulin controls blood sugar
            - testosterone and oestrogen drive puberty
            - insulin lowers blood sugar and glucagon raises blood sugar
          followUpQuestion: Can you name a hormone and its effect?
        - label: Feedback keeps levels steady
          wordings:
            - negative feedback maintains homeostasis
            - when there is enough the gland stops making it
            - it works like a thermostat
            - the brain senses the level and turns production up or down
          followUpQuestion: How does a gland know when to stop?
      misconceptions:
        - wordings: [hormones travel along nerves, hormones are electrical signals, the nerves carry hormones around, hormones are sent down your nerves, glands send hormones through the nervous system]
          correction: Hormones are chemicals carried in the blood, whereas nerves carry electrical impulses.
        - wordings: [hormones are only about sex and puberty, only teenagers have hormones, hormones just affect women, hormones only matter during puberty]
          correction: Everyone relies on dozens of hormones for energy, sleep, growth and water balance.
        - wordings: [only men have testosterone, only women have oestrogen, men make no oestrogen]
          correction: Both sexes make and need both hormones, in different amounts.
        - wordings: [insulin raises blood sugar, adrenaline slows the heart, insulin puts sugar into the blood]
          correction: Insulin lowers blood sugar, and adrenaline speeds up the heart.
    searchPhrases: [endocrine system, what does the thyroid do, hormone imbalance, testosterone and oestrogen, glands, endocrinology, what is adrenaline]
  - id: t020
    title: The menstrual cycle and conception
    category: health
    difficulty: 3
    prerequisiteIds: [t019, t043]
    relatedIds: [t021, t046, t045]
    guideQuestions:
      - How long does a cycle last, and what marks its first day?
      - What ripens in the first half, and what happens around the middle?
      - Which chemicals steer it, and which organ do they prepare?
      - What must meet for a pregnancy to begin, and what follows?
      - What happens if they do not meet?
    keywords:
      - {term: period, weight: 3, aliases: [bleed, shed]}
      - {term: egg, weight: 3, aliases: [ovum, follicle]}
      - {term: ovulation, weight: 3, aliases: [ovulate, ovary]}
      - {term: oestrogen, weight: 2, aliases: [estrogen, progesterone, hormone]}
      - {term: uterus, weight: 3, aliases: [womb, lining, endometrium, uterine]}
      - {term: sperm, weight: 2, aliases: [fertilise, fertilisation]}
      - {term: fallopian tube, weight: 1, aliases: [tube, oviduct, fallopian]}
      - {term: implant, weight: 1, aliases: [implantation, embed, attach, embryo]}
    referenceSummary: >-
      The menstrual cycle prepares the body for pregnancy about once a month. It averages 28 days, though that varies widely, and it starts on the first day of a period. In the first half, an egg ripens in an ovary while oestrogen thickens the lining of the uterus. Then a hormone surge triggers ovulation, the release of the egg, and progesterone keeps the lining ready. The egg lasts about a day, but sperm can survive for five, so the fertile window is roughly six days. If a sperm fertilises the egg in the fallopian tube, the embryo travels down to implant in the lining, and pregnancy begins. If not, hormone levels fall, so the lining is shed as the next period and the cycle restarts.
    rubric:
      keyPoints:
        - label: Hormones prepare the womb about once a month
          wordings:
            - oestrogen and progesterone thicken the endometrium over a cycle of about 28 days
            - every month the womb builds up a lining
            - hormones get the uterus ready for a baby
            - rising oestrogen makes the lining grow while an egg matures
          followUpQuestion: What is the body preparing during the first half?
        - label: An ovary releases an egg mid-cycle
          wordings:
            - a surge of luteinising hormone triggers ovulation
            - around day 14 an egg is released
            - the ovary lets go of an egg about halfway through
            - you ovulate roughly two weeks before the next period
          followUpQuestion: What happens around the middle of the cycle?
        - label: A fertilised egg implants in the lining
          wordings:
            - fertilisation occurs in the fallopian tube and the embryo implants in the uterus
            - if a sperm meets the egg it can settle in the womb
            - sperm and egg join and attach to the lining
            - you can get pregnant in the few fertile days up to ovulation
          followUpQuestion: Where and when does conception happen?
        - label: Otherwise the lining is shed
          wordings:
            - without fertilisation progesterone falls and menstruation begins
            - if there is no pregnancy the lining comes away as a period
            - hormones drop and you bleed
            - the womb sheds and it all starts again
          followUpQuestion: What is a period, and what sets it off?
      misconceptions:
        - wordings: [everyone ovulates exactly on day 14, every cycle is exactly 28 days, you can only get pregnant on one day, ovulation is always on day fourteen, every woman ovulates on day fourteen]
          correction: Cycle length and ovulation vary, and the fertile window lasts about six days.
        - wordings: [the egg is fertilised in the womb, sperm meets the egg in the ovary, fertilisation takes place in the uterus, the sperm fertilises the egg inside the uterus]
          correction: Fertilisation normally happens in a fallopian tube, days before the embryo reaches the uterus.
        - wordings: [the egg is released during the period, ovulation is when you bleed, the period is the egg breaking]
          correction: A period is the shed lining of the uterus, about two weeks after ovulation.
        - wordings: [a period is dirty blood, periods flush out toxins, a period cleans out bad blood]
          correction: A period is the shed lining of the uterus and removes no toxins.
    searchPhrases: [how periods work, ovulation, how pregnancy starts, fertile window, human reproduction, how babies are made, fertility]
  - id: t021
    title: Why we age
    category: health
    difficulty: 3
    prerequisiteIds: [t043, t044]
    relatedIds: [t046, t041, t050]
    guideQuestions:
      - What builds up in us over the decades, and in which parts?
      - Why can't the body keep fixing and replacing them?
      - What happens to the ends of chromosomes, and to worn-out units that linger?
      - Why hasn't nature got rid of ageing?
      - What affects how fast it happens?
    keywords:
      - {term: damage, weight: 3, aliases: [wear and tear, error, free radical]}
      - {term: cell, weight: 3, aliases: [cellular, mitochondria, tissue]}
      - {term: DNA, weight: 2, aliases: [mutation, gene, genetic]}
      - {term: repair, weight: 2, aliases: [maintenance, regenerate, heal, renew]}
      - {term: telomere, weight: 3, aliases: [cap, tell a mere, telomerase, shorten]}
      - {term: senescent, weight: 2, aliases: [senescence, zombie, stop dividing, inflammation]}
      - {term: evolution, weight: 2, aliases: [natural selection, reproduce, reproduction, evolve]}
      - {term: lifestyle, weight: 2, aliases: [exercise, smoking, diet, sleep]}
    referenceSummary: >-
      Ageing is the gradual decline that comes as damage builds up faster than the body can repair it. There is no single cause. Every cell collects errors in its DNA and faulty proteins. Telomeres, the caps on our chromosomes, shorten with each division until the cell can divide no more. Some worn cells become senescent, lingering and causing inflammation, so tissues heal slowly and disease becomes more likely. Why has evolution allowed this? Natural selection is strongest before we reproduce, so harm that appears late in life is barely weeded out. The pace is not fixed, however. Genes play a part, and so does lifestyle. Smoking speeds ageing, for example, while exercise keeps people healthy for longer. Nothing has yet been shown to stop it in humans.
    rubric:
      keyPoints:
        - label: Damage builds up faster than repair
          wordings:
            - molecular damage accumulates in DNA and proteins as repair declines
            - your cells pick up wear and tear over time
            - little errors pile up and the body cannot fix them all
            - we get worse at repairing ourselves
          followUpQuestion: What is going wrong inside an old body?
        - label: Telomeres shorten and cells stop dividing
          wordings:
            - telomere shortening leads to cellular senescence
            - the caps on chromosomes get shorter each time a cell divides
            - old zombie cells hang around and cause inflammation
            - cells can only copy themselves so many times
          followUpQuestion: Why can't cells just keep replacing themselves?
        - label: Evolution barely acts on late life
          wordings:
            - natural selection weakens after reproductive age
            - evolution only cares that you live long enough to have kids
            - genes that hurt you when you are old still get passed on
            - the body invests in reproducing rather than lasting forever
          followUpQuestion: Why didn't we evolve to stay young?
        - label: Genes and lifestyle set the pace
          wordings:
            - genetic and environmental factors influence the rate of ageing
            - exercise and a good diet keep you healthy longer
            - smoking and sun speed it up
            - how you live can slow it down but not stop it
          followUpQuestion: Why do some people age better than others?
      misconceptions:
        - wordings: [telomeres are the only cause of ageing, one single gene controls ageing, telomeres get longer as we age, ageing is caused entirely by telomeres shortening]
          correction: Telomeres shorten with age, and that is only one of several interacting causes.
        - wordings: [we age to make room for the young, we are programmed to die for the good of the species, nature designed death to prevent overpopulation, evolution built in a self destruct timer]
          correction: The leading explanation is that selection is too weak late in life to remove ageing, not that ageing serves a purpose.
        - wordings: [antioxidant pills stop ageing, supplements reverse ageing, scientists already have a cure for ageing, anti ageing creams turn back the clock, taking antioxidants is proven to slow ageing, antioxidant supplements stop ageing]
          correction: No supplement or drug has been shown to stop or reverse human ageing.
        - wordings: [lifespan is entirely genetic, lifestyle makes no difference to ageing, your genes fix exactly when you die]
          correction: Genes play a part, but habits such as smoking and exercise also change the pace of ageing.
    searchPhrases: [longevity, why do we get old, telomeres, can we live forever, how to live longer, biology of ageing, anti-ageing science]
