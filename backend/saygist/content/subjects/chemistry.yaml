id: chemistry
title: Chemistry
searchPhrases: [basic chemistry, general chemistry, school chemistry, atoms and molecules, what matter is made of, chemistry for beginners, elements and compounds, chemicals, GCSE chemistry]
topics:
  - id: t120
    title: What atoms are made of
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t122, t123, t099]
    guideQuestions:
      - Which three particles make up an atom, and where is each?
      - How do they differ electrically, and what holds the atom together?
      - What makes one atom gold and another oxygen?
      - What do you get if the count of the other two particles changes?
    keywords:
      - {term: proton, weight: 3, aliases: [pro ton]}
      - {term: neutron, weight: 3, aliases: [new tron, nutron]}
      - {term: electron, weight: 3, aliases: [elect ron]}
      - {term: nucleus, weight: 3, aliases: [nuclei, core, centre, middle]}
      - {term: charge, weight: 2, aliases: [positive, negative, neutral, positively, negatively]}
      - {term: element, weight: 2, aliases: [atomic number, periodic table]}
      - {term: isotope, weight: 1, aliases: [carbon 14, heavier version]}
      - {term: ion, weight: 1, aliases: [ionised, cation, anion]}
    referenceSummary: >-
      Atoms are the building blocks of ordinary matter, and each is made from three kinds of particle. At the centre is a tiny nucleus, holding protons, which have a positive charge, and neutrons, which have none. Around it is a cloud of much lighter electrons, which are negative and are held by their attraction to the protons. Nearly all the mass is in the nucleus, yet if the atom were a stadium, the nucleus would be a pea. The number of protons decides the element, so one means hydrogen and seventy-nine means gold. Change the number of neutrons and you get a different isotope. Add or remove electrons and you get an ion. Everything you touch is these same three pieces, differently arranged.
    rubric:
      keyPoints:
        - label: Protons and neutrons form a tiny, heavy nucleus
          wordings:
            - the nucleus contains protons and neutrons and nearly all the mass
            - protons and neutrons are packed in the middle
            - there is a tiny heavy core and the rest is mostly empty
            - the centre is like a pea in a stadium
          followUpQuestion: What is at the centre of an atom?
        - label: Negative electrons surround the positive nucleus
          wordings:
            - negative electrons occupy shells around the positive nucleus
            - electrons form a cloud on the outside
            - protons are positive neutrons neutral and electrons negative
            - opposite charges attract and hold it together
            - protons are positive and negative electrons orbit around the outside
          followUpQuestion: Where are the electrons, and what keeps them there?
        - label: The proton count defines the element
          wordings:
            - the atomic number determines the element
            - how many protons it has decides what it is
            - hydrogen has one proton and carbon has six
            - add a proton and it becomes a different element
            - the number of protons decides the element
          followUpQuestion: What makes gold different from oxygen?
        - label: Other changes make isotopes and ions
          wordings:
            - isotopes differ in neutrons and ions differ in electrons
            - extra neutrons give a heavier version of the same element
            - gain or lose an electron and it becomes charged
            - that gives you an isotope or an ion
            - isotopes have different numbers of neutrons
            - adding an electron makes an ion whereas adding a proton makes a new element
          followUpQuestion: What if an atom gains a neutron or loses an electron?
      misconceptions:
        - wordings:
            - electrons circle like planets on neat tracks
            - an atom is exactly a mini solar system
            - electrons follow fixed circular paths
            - electrons go round like planets round the sun
            - electrons orbit in fixed circles like little planets
          correction: Electrons occupy spread-out clouds called orbitals and follow no definite path.
        - wordings:
            - neutrons are negatively charged
            - electrons are positive
            - electrons sit inside the nucleus
            - protons are negative
            - neutrons orbit around the outside
          correction: Positive protons and uncharged neutrons sit in the nucleus, and negative electrons surround it.
        - wordings:
            - atoms cannot be divided
            - an atom is a solid ball
            - nothing is smaller than an atom
          correction: Atoms contain smaller particles and can be split.
        - wordings:
            - the number of neutrons decides the element
            - isotopes have different numbers of protons
            - adding an electron makes a new element
            - the number of electrons determines which element it is
          correction: Protons alone fix the element, while neutrons set the isotope and electrons the charge.
    searchPhrases: [atomic structure, protons neutrons and electrons, what is an atom, isotopes and ions, what is everything made of, subatomic particles]
  - id: t121
    title: Solids, liquids and gases
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t089, t127, t123]
    guideQuestions:
      - What is each made of, and how are the pieces arranged and moving?
      - Why does a brick behave differently from milk or air in a container?
      - What turns ice into water and then steam, and what are the changes called?
      - What are the reverse changes, and does the substance itself alter?
    keywords:
      - {term: particles, weight: 3, aliases: [molecule, atom]}
      - {term: vibrate, weight: 2, aliases: [jiggle, packed, locked, fixed positions]}
      - {term: flow, weight: 2, aliases: [slide, pour, slip past]}
      - {term: far apart, weight: 2, aliases: [spread out, fly, fill, freely]}
      - {term: shape, weight: 2, aliases: [volume, rigid]}
      - {term: heat, weight: 3, aliases: [energy, temperature, warm]}
      - {term: melt, weight: 2, aliases: [freeze, thaw]}
      - {term: boil, weight: 2, aliases: [evaporate, condense, evaporation, condensation]}
    referenceSummary: >-
      Solids, liquids and gases are the same particles behaving in different ways. In a solid, attraction locks them in place and they can only vibrate, so it keeps its shape. In a liquid they are still touching but slide past each other, so it can flow while keeping its volume. In a gas they are far apart and racing about, so it fills any container and is easily squeezed. What decides the state is the contest between attraction and motion. Add heat and the particles move more, so ice will melt and water will boil. Take it away and steam condenses and water freezes. Throughout, the molecules themselves are unchanged, which is why ice, water and steam are all one substance.
    rubric:
      keyPoints:
        - label: In solids, particles vibrate in place
          wordings:
            - solid particles vibrate about fixed positions
            - they are packed tight and locked together
            - a solid holds its own shape
            - the atoms can only jiggle on the spot
          followUpQuestion: Why does a solid keep its shape?
        - label: In liquids, they slide past each other
          wordings:
            - liquids have fixed volume but take the shape of the container
            - the molecules stay close but slide around
            - that is why it flows and pours
            - they are looser and can slip past one another
          followUpQuestion: Why can you pour a liquid?
        - label: In gases, they fly far apart
          wordings:
            - gas particles are widely separated and move rapidly at random
            - they zoom around and fill all the space
            - there are big gaps so you can squash it
            - a gas spreads out with no fixed shape or volume
          followUpQuestion: Why does a gas fill its container?
        - label: Heating and cooling change the state
          wordings:
            - thermal energy overcomes attractions to cause changes of state
            - heat makes them move faster so ice melts and water boils
            - cool it down and it condenses and freezes
            - ice water and steam are the same stuff with different energy
          followUpQuestion: What happens to the particles when ice melts?
      misconceptions:
        - wordings:
            - particles in a solid are completely still
            - atoms in a solid never move at all
            - freezing stops the molecules dead
            - in a solid the particles don't move
            - in a solid the particles are totally motionless
            - the particles in ice are completely still
          correction: Particles in a solid keep vibrating about fixed positions.
        - wordings:
            - the molecules themselves expand when heated
            - each particle gets bigger or melts
            - boiling splits water into hydrogen and oxygen
            - the particles swell up when they get hot
            - heating makes the particles themselves grow bigger
          correction: The molecules stay the same, and only their motion and spacing change.
        - wordings:
            - gases have no mass
            - a gas weighs nothing
            - water vanishes when it evaporates
          correction: A gas is matter and has the same mass as the liquid that it came from.
        - wordings:
            - there is air between the particles
            - the gaps between molecules are filled with air
            - bubbles in boiling water are made of air
          correction: Between particles there is only empty space, and the bubbles in boiling water are water vapour.
    searchPhrases: [states of matter, melting and boiling, particle theory, why does ice melt, phase changes, evaporation and condensation]
  - id: t122
    title: The periodic table
    category: science
    difficulty: 1
    prerequisiteIds: [t120]
    relatedIds: [t123, t114, t099]
    guideQuestions:
      - What does it list, and in what order?
      - How is it laid out, and why do lithium and sodium act alike?
      - What is found on the left, and what at the far right?
      - Who devised it, and what convinced people that he was right?
    keywords:
      - {term: element, weight: 3, aliases: [type of atom, kind of atom]}
      - {term: atomic number, weight: 3, aliases: [proton, proton number]}
      - {term: column, weight: 2, aliases: [group, family]}
      - {term: row, weight: 1, aliases: [horizontal, left to right]}
      - {term: electron, weight: 3, aliases: [outer shell, valence, shell]}
      - {term: metal, weight: 2, aliases: [nonmetal, metallic, alkali]}
      - {term: noble gas, weight: 2, aliases: [inert, unreactive, neon, helium]}
      - {term: Mendeleev, weight: 2, aliases: [Mendeleyev, Dmitri, Mendel live, Russian chemist]}
    referenceSummary: >-
      The periodic table is a map of every chemical element, 118 so far. They are ordered by atomic number, which is how many protons each has, and a new row begins whenever a new shell of electrons starts to fill. That puts elements with the same number of outer electrons in the same column, and because those electrons control chemistry, they behave alike. Lithium and sodium each have one, and both fizz in water. Metals fill the left and middle, non-metals sit on the right, and at the far edge each noble gas has a full shell and barely reacts. Dmitri Mendeleev drew up the table in 1869, leaving gaps for undiscovered elements. When gallium turned up much as he predicted, the pattern proved its worth.
    rubric:
      keyPoints:
        - label: Elements are ordered by their protons
          wordings:
            - elements are arranged by increasing atomic number
            - each one has one more proton than the last
            - it lists every kind of atom starting from hydrogen
            - they go in order of how many protons they have
            - today's table is sorted by atomic number
          followUpQuestion: What decides an element's place?
        - label: Columns behave alike because of outer electrons
          wordings:
            - a group shares its number of valence electrons and so its properties
            - things in the same column react in similar ways
            - they have the same electrons in the outer shell
            - each row adds a shell and the pattern repeats
          followUpQuestion: Why are elements in one column similar?
        - label: Metals are on the left and noble gases on the right
          wordings:
            - metals lie to the left and nonmetals to the right
            - the noble gases at the end have full shells and barely react
            - the first column has very reactive metals
            - neon and helium on the far side are inert
            - alkali metals are highly reactive and noble gases are the most stable elements
          followUpQuestion: What are the main regions of the table?
        - label: Mendeleev used it to predict elements
          wordings:
            - Mendeleev predicted undiscovered elements from his 1869 table
            - he left gaps that were filled in later
            - a Russian chemist guessed what the missing ones would be like
            - gallium was found just as he said
            - Mendeleev arranged all the known elements by weight and left gaps
          followUpQuestion: Why was Mendeleev's version so convincing?
      misconceptions:
        - wordings:
            - the modern table is ordered by weight
            - elements are sorted by number of neutrons
            - it is in order of discovery
            - today's table is sorted by atomic mass
            - the elements go in alphabetical order
            - the elements are arranged by how heavy they are
          correction: The modern table is ordered by number of protons.
        - wordings:
            - elements in the same row have similar properties
            - the rows are called groups
            - the columns are called periods
            - elements in a row all behave alike
          correction: Similar elements share a column, called a group, and the rows are periods.
        - wordings:
            - noble gases are highly reactive
            - the noble gases react with everything
            - noble gases are the most unstable elements
          correction: Noble gases have full outer shells and barely react.
        - wordings:
            - Mendeleev discovered all the elements
            - Mendeleev arranged them by counting protons
            - his table was already complete
          correction: Mendeleev ordered the known elements by atomic weight and behaviour, and left gaps for others.
    searchPhrases: [chemical elements, Mendeleev, groups and periods, how to read the periodic table, noble gases, atomic number]
  - id: t123
    title: Chemical bonds
    category: science
    difficulty: 2
    prerequisiteIds: [t120, t122]
    relatedIds: [t124, t126, t121]
    guideQuestions:
      - Which part of an atom takes part, and why do atoms join at all?
      - What happens between sodium and chlorine, and what is that type called?
      - What happens in water, and what is that type called?
      - What holds copper together, and why does it conduct?
    keywords:
      - {term: electron, weight: 3, aliases: [valence]}
      - {term: stable, weight: 2, aliases: [outer shell, full shell, octet, lower energy, stability]}
      - {term: ionic, weight: 3, aliases: [ion, ironic]}
      - {term: transfer, weight: 1, aliases: [give, donate, steal, hands over]}
      - {term: attract, weight: 2, aliases: [attraction, opposite charges, electrostatic, positive]}
      - {term: covalent, weight: 3, aliases: [co valent, covalently]}
      - {term: share, weight: 2, aliases: [shared pair, in common]}
      - {term: metallic, weight: 2, aliases: [metal, sea, delocalised]}
    referenceSummary: >-
      A chemical bond is an electrical attraction that holds atoms together, and it comes from their outer electrons. Atoms bond when doing so lowers their energy and makes them more stable, often by completing an outer shell. In an ionic bond there is a transfer. Sodium gives an electron to chlorine, and the oppositely charged ions attract, forming salt. In a covalent bond, atoms share pairs of electrons, as hydrogen and oxygen do in a water molecule. In a metallic bond, atoms pool their electrons in a sea that can flow, which is why copper conducts and bends. Making bonds releases energy and breaking them takes energy, and the type of bond explains why salt is brittle while metal can be drawn into wire.
    rubric:
      keyPoints:
        - label: Outer electrons bond atoms into a more stable state
          wordings:
            - valence electrons form bonds that lower the total energy
            - atoms join up to get a full outer shell
            - they are more stable together than apart
            - it is all about the outermost electrons
          followUpQuestion: Why do atoms bond?
        - label: Ionic bonds transfer electrons
          wordings:
            - ionic bonding is the attraction between ions formed by electron transfer
            - sodium gives an electron to chlorine to make salt
            - one goes positive and the other negative so they stick
            - one atom steals an electron from another
            - in an ionic bond one atom steals the electron and in a covalent bond they share it
          followUpQuestion: What holds salt together?
        - label: Covalent bonds share electrons
          wordings:
            - a covalent bond is a shared pair of electrons
            - hydrogen and oxygen share to make water
            - two nonmetals hold on to the same electrons
            - sharing links atoms into molecules
          followUpQuestion: What holds a water molecule together?
        - label: Metals pool their electrons
          wordings:
            - metallic bonding involves delocalised electrons around positive ions
            - metal atoms sit in a sea of electrons
            - the electrons roam freely so it conducts
            - in copper they are pooled among all the atoms
          followUpQuestion: Why do metals conduct?
      misconceptions:
        - wordings:
            - breaking bonds releases energy
            - energy bursts out when a bond snaps
            - forming a bond uses up energy
            - you get energy out by breaking the bond
            - energy is stored in bonds and released when they break
          correction: Breaking a bond takes energy, and forming one releases it.
        - wordings:
            - ionic bonds share electrons
            - covalent bonds transfer electrons
            - salt is covalent
            - in a covalent bond one atom steals the electron
            - in an ionic bond the atoms share their electrons
          correction: Ionic bonds follow a transfer of electrons, and covalent bonds share them.
        - wordings:
            - atoms swap protons to bond
            - the nuclei merge together
            - neutrons form the bond
            - the atoms swap protons
          correction: Bonding involves only electrons and leaves the nuclei unchanged.
        - wordings:
            - the inner electrons do the bonding
            - bonds use the electrons closest to the nucleus
            - the innermost shell forms the bonds
          correction: Bonds involve the outermost electrons.
    searchPhrases: [ionic and covalent bonds, why do atoms stick together, how molecules form, valence electrons, metallic bonding, octet rule]
  - id: t124
    title: Chemical reactions
    category: science
    difficulty: 2
    prerequisiteIds: [t123]
    relatedIds: [t125, t157, t075]
    guideQuestions:
      - What do chemists call the things that you start and end with?
      - What happens on the smallest scale, and what stays the same?
      - Why do some get hot, and why does a fire need a spark?
      - How can you make one go faster?
    keywords:
      - {term: reactant, weight: 2, aliases: [ingredient, starting material, reagent]}
      - {term: product, weight: 2, aliases: [new substance]}
      - {term: bond, weight: 3, aliases: [bonding, links]}
      - {term: atom, weight: 2, aliases: [molecule, rearrange]}
      - {term: conserved, weight: 2, aliases: [mass, conservation, balance, destroyed]}
      - {term: exothermic, weight: 2, aliases: [endothermic, release energy, gives off heat, release heat, gives out heat]}
      - {term: activation energy, weight: 2, aliases: [activation, barrier, kick, get started]}
      - {term: catalyst, weight: 2, aliases: [enzyme, catalyse]}
      - {term: temperature, weight: 1, aliases: [concentration, surface area, collide, collision]}
    referenceSummary: >-
      A chemical reaction turns starting substances, the reactants, into new ones, the products. Old bonds break and new ones form, so the atoms are rearranged, but none is created or destroyed, and mass is conserved. When natural gas burns, its carbon and hydrogen join with oxygen to make carbon dioxide and water. Breaking bonds takes energy and making them releases it. If more comes out than goes in, the reaction is exothermic, like fire, and otherwise it is endothermic, like a cold pack. Most need an initial push, the activation energy, which is what a spark provides. A higher temperature or concentration speeds things up through more forceful or frequent collisions, and a catalyst offers an easier route without being used up.
    rubric:
      keyPoints:
        - label: Bonds break and form to make new substances
          wordings:
            - reactants become products as bonds break and form
            - atoms get rearranged into new substances
            - molecules come apart and join up differently
            - iron and oxygen turn into rust
          followUpQuestion: What happens to the atoms in a reaction?
        - label: Atoms and mass are conserved
          wordings:
            - mass is conserved so equations must balance
            - no atoms are created or destroyed
            - you end up with the same atoms you began with
            - it all weighs the same before and after
          followUpQuestion: What stays the same?
        - label: Energy is released or absorbed
          wordings:
            - exothermic reactions release energy and endothermic ones absorb it
            - some give off heat like fire
            - others take heat in like a cold pack
            - making the new bonds gives out more than breaking the old ones cost
            - exothermic reactions give off heat and endothermic reactions absorb heat and feel cold
          followUpQuestion: Why do some reactions get hot?
        - label: Heat and catalysts help past the starting barrier
          wordings:
            - a catalyst lowers the activation energy and increases the rate
            - it needs a kick like a spark to get going
            - warming it makes particles collide harder and more often
            - enzymes speed it up without being used up
          followUpQuestion: What starts a reaction or speeds it up?
      misconceptions:
        - wordings:
            - burning destroys matter
            - the atoms disappear in a fire
            - atoms turn into different elements
            - mass is lost when something burns
            - reactions create brand new atoms
            - some of the matter is destroyed so the mass disappears
            - the atoms are destroyed when it burns
          correction: The same atoms remain, though some may leave as invisible gases.
        - wordings:
            - melting ice is a chemical reaction
            - boiling water makes a new substance
            - any change of state is a reaction
            - ice melting is an example of a chemical change
          correction: Changes of state are physical, because no new substance forms.
        - wordings:
            - the catalyst gets used up
            - a catalyst supplies the energy
            - the catalyst is consumed like fuel
          correction: A catalyst provides an easier route and is left unchanged.
        - wordings:
            - exothermic reactions absorb heat
            - endothermic reactions give off heat
            - exothermic ones feel cold
          correction: Exothermic reactions release heat, and endothermic ones take it in.
    searchPhrases: [why do things burn, exothermic and endothermic, what is a catalyst, balancing equations, why does iron rust, rates of reaction]
  - id: t125
    title: Acids and bases
    category: science
    difficulty: 3
    prerequisiteIds: [t124]
    relatedIds: [t126, t010, t062]
    guideQuestions:
      - What does an acid release, and what does a base do?
      - Which household examples are there of each?
      - How are they measured, where is the midpoint, and what does one step mean?
      - What happens when you mix them, and what is formed?
    keywords:
      - {term: hydrogen ion, weight: 3, aliases: [proton, hydrogen, H plus, hydronium]}
      - {term: hydroxide, weight: 2, aliases: [accept, alkali, alkaline]}
      - {term: vinegar, weight: 1, aliases: [lemon, sour, stomach]}
      - {term: baking soda, weight: 1, aliases: [bleach, soap, bicarbonate, ammonia]}
      - {term: pH, weight: 3, aliases: [p h, litmus]}
      - {term: seven, weight: 2, aliases: [pure water]}
      - {term: ten times, weight: 1, aliases: [tenfold, logarithmic, factor of ten]}
      - {term: neutralise, weight: 3, aliases: [neutralisation, cancel, neutralize]}
      - {term: salt, weight: 2, aliases: [sodium chloride]}
    referenceSummary: >-
      Acids and bases are chemical opposites. An acid gives away a hydrogen ion, which is just a proton, and a base accepts one, often by supplying hydroxide in water. Vinegar and lemon juice are acidic, while baking soda and bleach are basic. We compare solutions on the pH scale, which usually runs from zero to fourteen. Seven is neutral, lower is acidic and higher is basic, and each step down means ten times as many hydrogen ions. Both extremes can burn you. Mix an acid with a base and they neutralise each other, typically making water and a salt. That is how an indigestion tablet calms your stomach, and why farmers spread lime on acidic soil.
    rubric:
      keyPoints:
        - label: Acids give up hydrogen ions
          wordings:
            - an acid is a proton donor
            - acids release hydrogen ions in water
            - sour things like lemon and vinegar give off H plus
            - the more hydrogen it lets go the more acidic it is
            - acids donate protons and bases release hydroxide
          followUpQuestion: What makes something an acid?
        - label: Bases accept them
          wordings:
            - a base is a proton acceptor
            - alkalis release hydroxide ions
            - things like baking soda and bleach mop up the hydrogen
            - bases grab those ions
          followUpQuestion: What makes something a base?
        - label: The pH scale measures acidity in tenfold steps
          wordings:
            - pH is a logarithmic measure of hydrogen ion concentration
            - the scale goes from zero to fourteen and seven is neutral
            - below seven is acidic and above is alkaline
            - each step is ten times stronger
            - a pH of zero is the most acidic seven is neutral and fourteen is the most basic
          followUpQuestion: What does a pH number tell you?
        - label: Together they neutralise into water and a salt
          wordings:
            - neutralisation produces a salt and water
            - mix them and they cancel each other out
            - antacids calm stomach acid that way
            - the hydrogen and hydroxide join to make water
          followUpQuestion: What happens when an acid meets a base?
      misconceptions:
        - wordings:
            - a higher pH means more acidic
            - acids are above seven
            - a low pH is alkaline
            - the bigger the number the stronger the acid
            - fourteen is the most acidic
            - the higher the pH the more acidic it is
          correction: The lower the pH, the more acidic the solution.
        - wordings:
            - bases are harmless
            - only acids can burn you
            - all acids are dangerous
            - alkalis are always safe and gentle
          correction: Strong bases burn too, and many weak acids are safe to eat.
        - wordings:
            - seven is the most acidic
            - a pH of zero is neutral
            - pure water has a pH of fourteen
          correction: Seven is neutral, like pure water, with acids below it and bases above.
        - wordings:
            - acids release hydroxide
            - bases donate protons
            - acids are proton acceptors
          correction: Acids give away hydrogen ions, and bases accept them.
    searchPhrases: [pH scale, what is an alkali, neutralisation, vinegar and baking soda, why is acid corrosive, how do antacids work]
  - id: t126
    title: Why carbon is the basis of organic chemistry
    category: science
    difficulty: 3
    prerequisiteIds: [t123]
    relatedIds: [t044, t008, t063]
    guideQuestions:
      - How many connections can one atom of it make, and why?
      - What shapes can it build with itself, and how well do they last?
      - Which other atoms join on, and how do they change its behaviour?
      - Where do the results turn up, in your body and in industry?
    keywords:
      - {term: four, weight: 3, aliases: [tetravalent, tetrahedral]}
      - {term: bond, weight: 3, aliases: [covalent, share electrons]}
      - {term: chain, weight: 3, aliases: [backbone, skeleton]}
      - {term: ring, weight: 2, aliases: [branch, loop, benzene]}
      - {term: stable, weight: 2, aliases: [strong, sturdy, stability]}
      - {term: hydrogen, weight: 2, aliases: [hydrocarbon, oxygen, nitrogen]}
      - {term: functional group, weight: 1, aliases: [alcohol, hydroxyl, side group]}
      - {term: protein, weight: 2, aliases: [DNA, sugar, fat, carbohydrate]}
      - {term: plastic, weight: 1, aliases: [fuel, medicine, drug, petrol]}
    referenceSummary: >-
      Organic chemistry is the study of carbon compounds, and carbon earns its own field by being the most versatile of building blocks. It has four outer electrons, so each atom can form four bonds, including double and triple ones. It links readily to itself, making a long chain, a branch or a ring. Those skeletons are stable enough to last, yet can still be rebuilt in reactions. Add only hydrogen and you have fuels like methane. Attach a functional group containing oxygen or nitrogen and the behaviour changes, turning the gas ethane into alcohol, for example. The result is many millions of different molecules, including every protein, sugar and strand of DNA in your body, as well as plastic and most medicines.
    rubric:
      keyPoints:
        - label: Each carbon atom forms four bonds
          wordings:
            - four valence electrons let carbon form four covalent bonds
            - it can hold on to four other atoms at once
            - it is like a Lego brick with four connectors
            - it shares four electrons in single double or triple bonds
            - organic molecules are held together by carbon's four covalent bonds
          followUpQuestion: How many bonds can carbon make?
        - label: It builds stable chains and rings
          wordings:
            - strong carbon carbon bonds allow chains branches and rings
            - it links to itself to make long backbones
            - the skeletons are sturdy but can still be changed
            - you can build endless shapes out of it
          followUpQuestion: What can carbon build with itself?
        - label: Attached groups set each molecule's behaviour
          wordings:
            - functional groups determine the properties of organic molecules
            - hydrogen oxygen and nitrogen attach and change what it does
            - add an OH and you get an alcohol
            - different add-ons give millions of compounds
          followUpQuestion: Why do similar carbon skeletons behave so differently?
        - label: That variety underlies life and many materials
          wordings:
            - proteins lipids carbohydrates and nucleic acids are carbon based
            - all living things are built on it including DNA
            - plastics fuels and medicines are organic compounds
            - life needs big complicated molecules and carbon makes them
          followUpQuestion: Where do you meet organic molecules?
      misconceptions:
        - wordings:
            - organic means natural and pesticide free
            - organic compounds only come from living things
            - synthetic chemicals cannot be organic
            - organic means grown without chemicals
            - organic chemicals can only be made by living things
          correction: In chemistry, organic means carbon-based, which includes plastics and synthetic drugs.
        - wordings:
            - carbon is used because it is the most abundant element
            - carbon is the commonest element on Earth
            - there is simply more carbon than anything else
            - carbon is the most common element in the universe
          correction: Hydrogen is far more common in the universe and oxygen in the Earth's crust, and it is carbon's bonding that makes it special.
        - wordings:
            - carbon can only form two bonds
            - carbon makes six bonds
            - carbon has eight outer electrons
          correction: Carbon has four outer electrons and forms four bonds.
        - wordings:
            - carbon forms mostly ionic bonds
            - carbon gives its electrons away
            - organic molecules are held together by ionic bonds
          correction: Carbon shares its electrons in covalent bonds.
    searchPhrases: [organic chemistry basics, why is life carbon-based, hydrocarbons, functional groups, what are polymers made of, carbon compounds]
