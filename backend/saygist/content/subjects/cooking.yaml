id: cooking
title: The science of cooking
searchPhrases: [food science, kitchen chemistry, become a better cook, how cooking works, baking science, culinary basics, learn to cook, why recipes work, molecular gastronomy]
topics:
  - id: t071
    title: How we taste flavour
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t075, t072, t022]
    guideQuestions:
      - What in your mouth does the detecting, and which five basics can it pick up?
      - Why does food seem bland when you have a cold?
      - What else shapes the experience, and why does chilli burn?
      - Where is it all put together?
    keywords:
      - {term: tongue, weight: 3, aliases: [bud, receptor, papillae]}
      - {term: sweet, weight: 2, aliases: [sweetness, sugar]}
      - {term: salty, weight: 2, aliases: [salt, sour, saltiness]}
      - {term: bitter, weight: 2, aliases: [bitterness]}
      - {term: umami, weight: 2, aliases: [savoury, you mommy, glutamate]}
      - {term: smell, weight: 3, aliases: [aroma, nose, olfactory, scent]}
      - {term: texture, weight: 2, aliases: [temperature, crunch, mouthfeel, pain]}
      - {term: brain, weight: 2, aliases: [nerve, cortex]}
    referenceSummary: >-
      Flavour is something the brain builds from several senses. Taste buds all over the tongue detect five basic tastes, which are sweet, salty, sour, bitter and umami, or savoury. They are a rough guide to food, with sweetness signalling energy and bitterness warning of poison. Most of the detail, however, comes from smell. As you chew, aromas rise from the back of your mouth into your nose, and that is how you tell a strawberry from a raspberry. It is also why meals seem bland when you have a cold. Texture, temperature and even colour add more, while chilli triggers heat and pain sensors rather than taste. Good cooks use all of this, for example by brightening a rich stew with lemon.
    rubric:
      keyPoints:
        - label: The tongue detects five basic tastes
          wordings:
            - taste receptors detect sweet sour salty bitter and umami
            - your taste buds pick up five basic tastes
            - the tongue can only tell things like sugar and salt
            - little sensors in your mouth react to chemicals in food
          followUpQuestion: What can your tongue detect by itself?
        - label: Smell supplies most of the detail
          wordings:
            - retronasal olfaction provides most of flavour
            - aromas go up the back of your throat to your nose
            - with a blocked nose food seems bland
            - most of what we call taste is really smell
          followUpQuestion: Why does holding your nose change a sweet?
        - label: Touch, heat and sight contribute
          wordings:
            - texture temperature and chemical irritation affect perception
            - crunch and creaminess matter too
            - chilli sets off pain sensors
            - how it looks changes what you taste
          followUpQuestion: Why does a soggy crisp seem so different?
        - label: The brain combines it all
          wordings:
            - the brain integrates multisensory signals into flavour
            - your brain puts everything together
            - nerves send it to your head where it becomes one experience
            - memory and expectation shape the result
          followUpQuestion: Where is flavour actually created?
      misconceptions:
        - wordings: [each part of the tongue tastes one thing, sweet is at the tip and bitter at the back, the tongue has a map of taste zones, different zones of the tongue handle different tastes, you taste sweet on the tip and sour on the sides]
          correction: The tongue map is a myth, and every region with taste buds detects all five tastes.
        - wordings: [spicy is one of the basic tastes, taste buds detect spiciness, hot chilli is a taste]
          correction: Chilli activates heat and pain sensors rather than taste receptors.
        - wordings: [flavour comes only from the tongue, there are just four tastes, the nose has nothing to do with it, your taste buds do all the work]
          correction: The tongue detects at least five tastes, and smell provides most of a flavour's detail.
        - wordings: [the tongue detects hundreds of different flavours, taste buds recognise strawberry and chocolate, smell plays only a tiny part in flavour]
          correction: The tongue senses only a few basic tastes, and most of a flavour comes from smell.
    searchPhrases: [taste buds, what is umami, five basic tastes, taste and smell, why is chilli hot, how to season food, balancing flavours]
  - id: t072
    title: How heat cooks food
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t075, t074, t089]
    guideQuestions:
      - In which three ways does heat reach food in a pan, an oven and a grill?
      - Which part cooks first, and why does that matter?
      - Why does an egg set while a potato goes tender?
      - Why is cooked food safer?
    keywords:
      - {term: conduction, weight: 3, aliases: [conduct, contact, touching]}
      - {term: convection, weight: 3, aliases: [hot air, circulate, moving air, boiling water]}
      - {term: radiation, weight: 2, aliases: [infrared, radiant, radiate, microwave]}
      - {term: outside, weight: 2, aliases: [surface, inwards, middle, centre]}
      - {term: protein, weight: 3, aliases: [denature, coagulate, collagen]}
      - {term: starch, weight: 2, aliases: [soften, cell wall, swell, gelatinise]}
      - {term: bacteria, weight: 2, aliases: [germ, microbe, salmonella, pathogen]}
    referenceSummary: >-
      Cooking moves heat into food and uses it to change the molecules. Heat arrives in three ways. Conduction is direct contact, as in a frying pan. Convection is hot air or water flowing past, as in an oven or a pot. Radiation is energy beaming from a grill. It reaches the outside first and creeps inwards, which is why a thick piece needs gentler heat, or it burns before the middle is done. As the temperature rises, each protein unfolds and tangles with others, so eggs set and meat firms. Starch swells with water and plant cell walls weaken, so potatoes soften. Above boiling point, dry surfaces brown. Heat also kills bacteria, so cooking makes food safer as well as tastier and easier to digest.
    rubric:
      keyPoints:
        - label: Heat arrives by contact, flow or radiation
          wordings:
            - heat transfers by conduction convection and radiation
            - a pan heats food by touching it
            - hot air or water moves around it
            - a grill beams heat at it
          followUpQuestion: How does a pan differ from an oven or a grill?
        - label: Food cooks from the outside in
          wordings:
            - heat diffuses slowly from the surface to the centre
            - the outside gets hot first
            - too high and it burns while the middle is raw
            - thick pieces take longer to cook through
          followUpQuestion: Why can a sausage be burnt and raw at once?
        - label: Proteins set and starches soften
          wordings:
            - proteins denature and starch gelatinises
            - the proteins unfold and stick together so an egg goes solid
            - rice and potatoes soak up water and go soft
            - meat firms up and vegetables get tender
          followUpQuestion: What changes inside an egg as it cooks?
        - label: Heat makes food safer
          wordings:
            - sufficient temperature destroys pathogens
            - it kills the germs
            - cooking chicken through gets rid of salmonella
            - bacteria die so you do not get food poisoning
          followUpQuestion: Why must chicken be cooked right through?
      misconceptions:
        - wordings: [microwaves cook from the inside out, a microwave heats the centre first, microwaves make food radioactive, the microwave starts cooking in the middle]
          correction: Microwaves heat the outer few centimetres, leave no radioactivity and rely on conduction for the middle.
        - wordings: [a harder boil is hotter, turning up the flame makes boiling water hotter, a rolling boil raises the temperature above 100, the harder water boils the hotter it gets]
          correction: In an open pan, boiling water stays at about 100 degrees Celsius however hard it bubbles.
        - wordings: [searing seals in the juices, a crust locks moisture inside, high heat closes the pores of meat, searing the meat locks the juices in]
          correction: Searing adds flavour but does not seal in moisture.
        - wordings: [salt makes water boil much faster, salting the water lowers its boiling point, a pinch of salt speeds up the boil]
          correction: Salt raises the boiling point very slightly, and cooks add it for flavour.
    searchPhrases: [conduction and convection in cooking, why eggs set, cooking methods, boiling frying and roasting, what happens when you cook meat, cooking temperatures]
  - id: t073
    title: Why bread rises
    category: other
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t076, t075, t047]
    guideQuestions:
      - Which living ingredient does the work, what does it feed on, and what does it give off?
      - What stops that escaping, and how do you develop it?
      - What conditions speed the rise?
      - What happens in the final, hot stage?
    keywords:
      - {term: yeast, weight: 3, aliases: [sourdough, starter, fungus]}
      - {term: sugar, weight: 2, aliases: [starch, glucose]}
      - {term: carbon dioxide, weight: 3, aliases: [CO2, gas]}
      - {term: gluten, weight: 3, aliases: [protein, stretchy, elastic]}
      - {term: knead, weight: 2, aliases: [kneading, fold, work the dough]}
      - {term: bubble, weight: 2, aliases: [pocket, balloon, hole, trap]}
      - {term: warm, weight: 1, aliases: [warmth, temperature, prove, proof]}
      - {term: oven, weight: 2, aliases: [bake, baking]}
    referenceSummary: >-
      Bread rises because gas is made inside the dough and cannot get out. The gas comes from yeast, a living fungus that feeds on sugar released from the flour and gives off carbon dioxide and a little alcohol. The trap is gluten, a stretchy network that forms when wheat proteins meet water, and which you strengthen when you knead. Each tiny bubble inflates like a balloon, so the dough swells, faster in a warm kitchen than in a cold one. In the oven, the gas expands and the loaf springs up one last time. Then the heat kills the yeast and sets the structure, leaving the holes you see in a slice. That is why flour with little gluten, such as rye, makes a denser loaf.
    rubric:
      keyPoints:
        - label: Yeast eats sugar and makes gas
          wordings:
            - yeast ferments sugars into carbon dioxide and ethanol
            - the yeast is alive and feeds on the flour
            - it burps out CO2
            - tiny fungi eat sugar and give off gas
          followUpQuestion: Where does the gas come from?
        - label: Gluten traps the bubbles
          wordings:
            - an elastic gluten network retains the gas
            - kneading makes the dough stretchy so it holds bubbles
            - it blows up like lots of little balloons
            - proteins in flour form a net that catches the gas
          followUpQuestion: Why doesn't the gas just escape?
        - label: Rising takes warmth and time
          wordings:
            - fermentation rate depends on temperature during proving
            - you leave it somewhere warm to double in size
            - cold slows the yeast down
            - it needs an hour or two to puff up
          followUpQuestion: Why leave dough in a warm place?
        - label: Baking expands and sets the loaf
          wordings:
            - oven spring expands the gas before starch and protein set
            - in the oven the bubbles grow and the dough firms up
            - heat kills the yeast and locks in the shape
            - baking leaves the holes fixed in place
          followUpQuestion: Why doesn't a baked loaf collapse?
      misconceptions:
        - wordings: [yeast gives off oxygen, the bubbles are oxygen, yeast pumps air into the dough, yeast breathes out oxygen, the yeast produces oxygen that makes the bubbles]
          correction: The gas that yeast produces is carbon dioxide.
        - wordings: [yeast is a chemical like baking powder, yeast is a kind of bacteria, the yeast itself swells to fill the dough, yeast is bacteria that eat the sugar]
          correction: Yeast is a living fungus, and it is the gas it makes that inflates the dough.
        - wordings: [gluten produces the gas, boiling water wakes the yeast, bread cannot rise without added sugar]
          correction: Yeast makes the gas from sugars in the flour, and very hot water kills it.
        - wordings: [kneading gets rid of the gluten, you knead to destroy the gluten, kneading weakens the dough]
          correction: Kneading develops the gluten network that traps the gas.
    searchPhrases: [how yeast works, baking bread, what is gluten, why knead dough, sourdough, why is my bread dense, proving dough]
  - id: t074
    title: Why food spoils
    category: other
    difficulty: 2
    prerequisiteIds: [t002]
    relatedIds: [t076, t002, t161]
    guideQuestions:
      - What living things attack food, and what conditions suit them?
      - What makes fruit go mushy or oil go off even without them?
      - How do the main ways of keeping food work?
      - Can you always tell when food is unsafe?
    keywords:
      - {term: bacteria, weight: 3, aliases: [microbe, germ, microorganism]}
      - {term: mould, weight: 2, aliases: [fungus, fungi, yeast]}
      - {term: moisture, weight: 2, aliases: [water, damp, moist, wet]}
      - {term: enzyme, weight: 2, aliases: [ripen, overripe]}
      - {term: oxygen, weight: 2, aliases: [oxidation, air, rancid, oxidise]}
      - {term: fridge, weight: 3, aliases: [refrigerate, freeze, cold, refrigerator, freezer]}
      - {term: salt, weight: 2, aliases: [dry, pickle, vinegar, tinned]}
      - {term: poisoning, weight: 1, aliases: [toxin, sick, salmonella, ill]}
    referenceSummary: >-
      Food spoils mainly because other living things start eating it. Bacteria, yeast and mould multiply quickly given warmth and moisture, and their waste makes it sour, slimy or smelly. Chemistry plays a part too. The food's own enzymes keep working, so bananas go mushy, and oxygen turns fats rancid. Every way of preserving food blocks one of these causes. A fridge slows growth and a freezer pauses it. Drying, salt and sugar take away available water, vinegar adds acid, and canning kills microbes and seals out new ones. That is why honey lasts for years but milk only days. However, the germs that cause food poisoning often leave no smell or taste, so follow use-by dates rather than trusting your nose.
    rubric:
      keyPoints:
        - label: Microbes feed on it
          wordings:
            - bacteria yeasts and moulds decompose food
            - germs start eating it and make it smell
            - mould grows fast when it is warm and damp
            - tiny organisms multiply and turn it sour
          followUpQuestion: What makes milk go sour?
        - label: Enzymes and oxygen degrade it
          wordings:
            - enzymatic activity and oxidation cause deterioration
            - air turns fat rancid and apples brown
            - fruit keeps ripening until it is mush
            - its own enzymes break it down
          followUpQuestion: How can food go off with no germs involved?
        - label: Preserving removes what microbes need
          wordings:
            - preservation lowers temperature water activity or pH
            - the fridge slows the bacteria down
            - drying or salting takes away their water
            - canning kills them and keeps new ones out
          followUpQuestion: Why do chilling, drying and pickling all work?
        - label: Unsafe food can seem fine
          wordings:
            - pathogens may be present without signs of spoilage
            - you cannot smell salmonella
            - it can look okay and still give you food poisoning
            - follow the use-by date rather than sniffing it
          followUpQuestion: Is the sniff test reliable?
      misconceptions:
        - wordings: [freezing kills all the bacteria, the fridge kills germs, cold sterilises food, the freezer wipes out the germs, freezing food kills the microbes off]
          correction: Cold slows or pauses microbes, and many resume growing when food warms up.
        - wordings: [if it smells fine it is safe, you can always see when food is bad, your nose detects dangerous germs, food that looks and smells okay is always safe to eat]
          correction: Many dangerous germs do not change how food looks, smells or tastes.
        - wordings: [reheating makes any old food safe, cooking destroys every toxin, you can boil spoiled food and eat it]
          correction: Some bacteria leave toxins that survive reheating.
        - wordings: [the five second rule keeps food safe, germs need five seconds to get on, dropped food is clean if you grab it quickly]
          correction: Bacteria can transfer to food as soon as it touches a surface.
    searchPhrases: [food safety, food preservation, why does food go mouldy, use by and best before, food poisoning, how long do leftovers last, why refrigerate]
  - id: t075
    title: Why food browns
    category: other
    difficulty: 2
    prerequisiteIds: [t072]
    relatedIds: [t077, t071, t124]
    guideQuestions:
      - Which reaction gives toast and steak their crust, and what takes part in it?
      - What does it create besides colour?
      - What conditions does it need, and why does boiled meat stay grey?
      - What different process turns syrup golden?
    keywords:
      - {term: Maillard, weight: 3, aliases: [my yard, mallard, may yard, my ard]}
      - {term: amino acid, weight: 3, aliases: [protein, amino]}
      - {term: sugar, weight: 3, aliases: [glucose, carbohydrate]}
      - {term: flavour, weight: 3, aliases: [aroma, taste, smell, delicious]}
      - {term: heat, weight: 2, aliases: [temperature, hot, degrees]}
      - {term: water, weight: 2, aliases: [dry, moisture, wet, steam]}
      - {term: caramelisation, weight: 2, aliases: [caramel, caramelise]}
    referenceSummary: >-
      Most browning in cooking comes from the Maillard reaction. With enough heat, amino acids from protein react with sugar, creating brown pigments and hundreds of new flavour molecules. It gives us toast, seared steak and roasted coffee. It only runs quickly above about 140 degrees Celsius. Because water boils at 100, a wet surface cannot get that hot, so boiled meat stays grey. That is why cooks pat food dry and avoid crowding the pan. A second process, caramelisation, involves sugar alone breaking down at higher temperatures, giving the nutty taste of caramel. Push either too far and food turns black and bitter. A cut apple browns for a different reason, as its enzymes react with air. In the pan, though, brown means flavour.
    rubric:
      keyPoints:
        - label: Amino acids react with sugars
          wordings:
            - the Maillard reaction occurs between amino acids and reducing sugars
            - proteins and sugars react when heated
            - the crust on steak and toast comes from the Maillard reaction
            - heat makes bits of protein combine with sugar
          followUpQuestion: What is reacting when bread toasts?
        - label: Browning creates new flavours
          wordings:
            - it generates hundreds of aroma compounds and brown pigments
            - that is what makes it smell and taste so good
            - you get rich roasted savoury flavours
            - brown food is tastier than pale food
          followUpQuestion: Why do cooks bother to brown things?
        - label: It needs high heat and a dry surface
          wordings:
            - it proceeds rapidly above about 140 degrees once water has evaporated
            - wet food just steams
            - boiling water is not hot enough
            - pat the meat dry and use a really hot pan
          followUpQuestion: Why doesn't boiled chicken brown?
        - label: Caramelisation is sugar alone
          wordings:
            - caramelisation is the thermal breakdown of sugar without amino acids
            - sugar on its own melts and turns into caramel
            - caramelising needs no protein
            - heated sugar goes golden and nutty
          followUpQuestion: How does caramel differ from a steak's crust?
      misconceptions:
        - wordings: [browning seals in the juices, searing locks in moisture, the crust keeps the juice inside, the sear traps the juices in, searing seals the surface so juices cannot escape]
          correction: The crust is not waterproof, and its value is flavour and texture.
        - wordings: [Maillard and caramelisation are the same, steak browns purely by caramelising, all browning is caramelised sugar, the crust on meat is just caramelised sugar]
          correction: The Maillard reaction needs amino acids as well as sugar, whereas caramelisation needs only sugar.
        - wordings: [browning is just slight burning, the brown is simply charred carbon, blacker always means tastier]
          correction: Browning builds new flavour molecules, while burning destroys them.
        - wordings: [wet food browns better, boiling browns meat just as well, moisture speeds up the browning]
          correction: Water holds the surface near 100 degrees, so food browns well only once it is dry.
    searchPhrases: [Maillard reaction, caramelisation, how to sear a steak, why toast tastes good, getting a good crust, why roast vegetables taste better]
  - id: t076
    title: How fermentation works
    category: other
    difficulty: 3
    prerequisiteIds: [t002]
    relatedIds: [t073, t013, t047]
    guideQuestions:
      - Who does the work, what do they feed on, and what do they manage without?
      - What is produced in beer and wine?
      - What is produced in yoghurt and sauerkraut?
      - Why have people done this for thousands of years, and how do they steer it?
    keywords:
      - {term: bacteria, weight: 3, aliases: [microbe, microorganism, lactobacillus, culture]}
      - {term: yeast, weight: 3, aliases: [fungus, fungi]}
      - {term: sugar, weight: 3, aliases: [glucose, lactose, carbohydrate]}
      - {term: oxygen, weight: 2, aliases: [anaerobic, air]}
      - {term: alcohol, weight: 3, aliases: [ethanol, alcoholic]}
      - {term: carbon dioxide, weight: 1, aliases: [CO2, bubble, fizz, gas]}
      - {term: lactic acid, weight: 3, aliases: [acid, sour, tangy, acidic]}
      - {term: preserve, weight: 2, aliases: [last longer, preservation, spoil, keep longer]}
      - {term: salt, weight: 1, aliases: [brine, temperature]}
    referenceSummary: >-
      Fermentation is what happens when microbes get energy from sugar without using oxygen. They break it down only partly, and their leftovers transform the food. There are two main kinds. Yeast turns sugar into alcohol and carbon dioxide, giving us wine, beer and risen bread. Certain bacteria turn it into lactic acid instead, which makes yoghurt, kimchi and sauerkraut sour. Because most harmful microbes cannot tolerate acid or alcohol, this helps preserve food, which was vital before fridges. It also creates rich flavours. The cook's job is to set conditions that favour the right microbes. Keep cabbage under water with salt, for example, and the useful bacteria already on its leaves take over. In effect, it is spoilage under control.
    rubric:
      keyPoints:
        - label: Microbes break down sugar without oxygen
          wordings:
            - microorganisms metabolise sugars anaerobically
            - yeast or bacteria eat the sugar in food
            - tiny living things get energy with no air
            - friendly germs feed on it and leave waste behind
          followUpQuestion: What are the microbes getting out of it?
        - label: Yeast makes alcohol and gas
          wordings:
            - yeast converts glucose to ethanol and carbon dioxide
            - that is how grape juice becomes wine
            - yeast gives beer its alcohol and bubbles
            - the sugar turns into booze and fizz
          followUpQuestion: How does juice become wine?
        - label: Bacteria make lactic acid
          wordings:
            - lactic acid bacteria acidify milk and vegetables
            - bacteria turn milk into tangy yoghurt
            - the acid makes sauerkraut and kimchi sour
            - they change sugar into lactic acid
          followUpQuestion: Why is yoghurt sour?
        - label: It preserves food and adds flavour
          wordings:
            - acid and alcohol inhibit spoilage organisms
            - it makes food last longer and taste more interesting
            - salt and sourness keep the bad bugs out
            - people used it to store food before fridges
          followUpQuestion: Why does sauerkraut outlast cabbage?
      misconceptions:
        - wordings: [fermentation needs oxygen, the microbes need plenty of air to ferment, oxygen turns the sugar into alcohol, yeast needs lots of oxygen to make alcohol, it only works when there is plenty of air]
          correction: Fermentation releases energy from sugar without using oxygen.
        - wordings: [all fermented food is alcoholic, fermentation always makes alcohol, yoghurt is made by yeast, every kind of fermentation produces alcohol]
          correction: Many foods, including yoghurt, are fermented by bacteria that mainly make lactic acid.
        - wordings: [all fermented foods contain live probiotics, bread and beer are full of live cultures, every pickle is fermented]
          correction: Baking and pasteurising kill the microbes, and many pickles are simply soaked in vinegar.
        - wordings: [viruses do the fermenting, fermentation is caused by viruses, fermenting is purely chemical with nothing alive]
          correction: Living yeasts and bacteria carry out fermentation.
    searchPhrases: [how beer and wine are made, kimchi and sauerkraut, how yoghurt is made, fermented foods, home brewing, kombucha, lacto fermentation]
  - id: t077
    title: Emulsions and sauces
    category: other
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t123, t071, t010]
    guideQuestions:
      - Which two liquids refuse to mix, and how do you force them together?
      - What helper keeps them that way, and how does it work?
      - What is a classic example, and why is it not runny?
      - What can go wrong, and how do you prevent it?
    keywords:
      - {term: oil, weight: 3, aliases: [fat, butter]}
      - {term: water, weight: 3, aliases: [vinegar, lemon juice]}
      - {term: droplet, weight: 3, aliases: [drop, globule, bead, blob]}
      - {term: whisk, weight: 2, aliases: [shake, blend, beat, stir]}
      - {term: emulsifier, weight: 3, aliases: [lecithin, yolk, egg, mustard]}
      - {term: mayonnaise, weight: 2, aliases: [mayo, hollandaise, vinaigrette]}
      - {term: split, weight: 2, aliases: [separate, curdle, merge]}
      - {term: slowly, weight: 1, aliases: [gradually, drizzle, a little at a time]}
    referenceSummary: >-
      An emulsion is a blend of two liquids that normally refuse to mix, usually oil and water. When you whisk them, one breaks into tiny droplets scattered through the other. Left alone, these merge again, which is why salad dressing separates. To stop that you need an emulsifier, a molecule with one end that likes water and another that likes oil. It coats each droplet and keeps it apart from its neighbours. In mayonnaise, for example, egg yolk does this job, and the droplets are packed so tightly that two liquids become a thick cream. The sauce will split if you add oil too fast or overheat it. So pour slowly, and if it fails, whisk it gradually into a fresh yolk.
    rubric:
      keyPoints:
        - label: Whisking scatters one liquid through another
          wordings:
            - an emulsion disperses droplets of one immiscible liquid in another
            - oil and water do not mix on their own
            - whisking breaks the oil into tiny drops
            - you shake it so little beads of fat float in the vinegar
          followUpQuestion: What would you see under a microscope?
        - label: An emulsifier keeps the droplets apart
          wordings:
            - amphiphilic molecules such as lecithin stabilise the interface
            - one end loves water and the other loves oil
            - egg yolk or mustard coats the drops so they cannot join up
            - an emulsifier holds the two together
          followUpQuestion: What does the egg yolk do?
        - label: Crowded droplets make a sauce thick
          wordings:
            - densely packed droplets increase viscosity
            - that is why mayonnaise is thick and creamy
            - the drops are so crowded they cannot flow
            - two runny liquids turn into a rich sauce like hollandaise
          followUpQuestion: Why is mayonnaise thicker than its ingredients?
        - label: Haste or heat splits it
          wordings:
            - excess oil or heat causes droplets to coalesce
            - it breaks if you pour the oil in too fast
            - add it slowly and do not let it get too hot
            - you can rescue a split sauce with a fresh yolk
          followUpQuestion: Why does a sauce split, and can you save it?
      misconceptions:
        - wordings: [the oil dissolves in the water, they react to form a new substance, the oil and vinegar become a solution, the oil melts into the vinegar, the emulsifier makes the oil dissolve, oil and water chemically bond into one liquid]
          correction: The oil stays oil, divided into droplets too small to see.
        - wordings: [shaking alone keeps it mixed forever, whisking hard enough makes it permanent, you never need an emulsifier]
          correction: Without an emulsifier, the droplets soon merge and separate.
        - wordings: [mayonnaise is thick from whipped air, the egg cooks and thickens mayonnaise, mayonnaise is made with cream]
          correction: Mayonnaise is thick because its oil droplets are packed tightly together.
        - wordings: [a split sauce is unfixable, splitting is irreversible, curdled mayonnaise is unsalvageable, once it splits you cannot save it]
          correction: You can usually rescue a split sauce by whisking it slowly into a fresh yolk.
    searchPhrases: [how to make mayonnaise, why oil and water don't mix, why did my sauce split, vinaigrette, hollandaise, what is an emulsifier]
