id: forces-and-energy
title: Forces and energy
searchPhrases: [physics, basic physics, classical mechanics, thermodynamics, how things move, Newtonian physics, school physics, laws of physics, force and motion]
topics:
  - id: t085
    title: Newton's laws of motion
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t086, t090, t167]
    guideQuestions:
      - What does an object do if it is left completely alone?
      - Why, then, does a rolling ball stop?
      - Which three quantities does the second law connect?
      - What does the third law say, and how does a rocket show it?
    keywords:
      - {term: force, weight: 3, aliases: [push, pull, shove]}
      - {term: inertia, weight: 2, aliases: [at rest, stays still, stay put]}
      - {term: straight line, weight: 2, aliases: [constant speed, constant velocity, keeps moving, keeps going, same speed]}
      - {term: friction, weight: 2, aliases: [air resistance, drag, rubbing]}
      - {term: mass, weight: 3, aliases: [heavy, heavier, massive]}
      - {term: acceleration, weight: 3, aliases: [accelerate, speed up, speeds up]}
      - {term: equal and opposite, weight: 3, aliases: [reaction, opposite direction, comes in pairs]}
    referenceSummary: >-
      Newton's three laws explain how things move. The first is inertia. An object stays at rest, or keeps going in a straight line at a steady speed, unless an unbalanced force acts on it. A rolling ball stops only because friction is slowing it down. The second law says that force equals mass times acceleration. A harder push changes motion faster, and more mass makes it harder to change, which is why a full shopping trolley is so sluggish. The third law says that forces come in pairs, equal and opposite, acting on two different objects. A rocket pushes gas backwards, so the gas pushes the rocket forwards. Together, these three rules predict everything from a bouncing ball to a planet's path.
    rubric:
      keyPoints:
        - label: Motion stays the same unless a force acts
          wordings:
            - an object remains at rest or at constant velocity unless a net force acts
            - things keep doing what they are doing which is inertia
            - it stays still or keeps moving in a straight line until something pushes it
            - you lurch forward when the bus brakes because your body carries on
          followUpQuestion: What happens to an object when no force acts on it?
        - label: Friction is why everyday things stop
          wordings:
            - friction and air resistance are forces that decelerate moving objects
            - a ball only stops because the ground rubs against it
            - in space with no drag it would coast forever
            - friction slows it down
          followUpQuestion: Why don't things on Earth keep moving for ever?
        - label: Force equals mass times acceleration
          wordings:
            - net force equals mass times acceleration
            - the harder you push the faster it speeds up
            - heavier things need a bigger shove to get going
            - the second law is F equals m a
          followUpQuestion: Why is a full trolley harder to get moving?
        - label: Forces come in equal and opposite pairs
          wordings:
            - every action has an equal and opposite reaction
            - push on something and it pushes back just as hard
            - a rocket throws gas backwards and gets driven forwards
            - forces come in pairs acting on two different objects
          followUpQuestion: What does a wall do when you push it?
      misconceptions:
        - wordings:
            - you need a constant force to keep something moving
            - things stop because the force runs out
            - objects naturally slow down by themselves
            - an object only keeps moving while a force keeps pushing it
          correction: Steady motion needs no force, and things slow only because a force such as friction acts.
        - wordings:
            - action and reaction cancel each other out
            - the pair of forces acts on the same object
            - the bigger object pushes back harder
            - the two forces are equal so they cancel out
          correction: The two forces are equal but act on different objects, so they don't cancel.
        - wordings:
            - force equals mass times speed
            - force is mass times velocity
            - faster objects carry more force
          correction: Force is mass times acceleration, while mass times velocity is momentum.
        - wordings:
            - heavier objects accelerate more from the same force
            - a still object has no forces acting on it
            - inertia is a force that keeps things going
          correction: Forces on a still object balance, inertia is not a force, and more mass means less acceleration.
    searchPhrases: [F equals ma, what is inertia, action and reaction, Isaac Newton, three laws of motion, what is a force, friction]
  - id: t086
    title: How gravity works
    category: science
    difficulty: 1
    prerequisiteIds: [t085]
    relatedIds: [t111, t118, t109]
    guideQuestions:
      - What does it do, and which two things set its strength?
      - What happens if you drop a hammer and a feather where there is no air?
      - Why would bathroom scales read less on the Moon?
      - What keeps the Moon near us, and who explained all this?
    keywords:
      - {term: attraction, weight: 3, aliases: [attract, pull, tug]}
      - {term: mass, weight: 3, aliases: [massive, amount of matter, heavier]}
      - {term: distance, weight: 3, aliases: [further, farther, closer, far apart, inverse square]}
      - {term: same rate, weight: 2, aliases: [same time, same speed, acceleration, accelerate, land together]}
      - {term: weight, weight: 2, aliases: [weigh, lighter]}
      - {term: orbit, weight: 2, aliases: [circling, going around, going round]}
      - {term: Newton, weight: 1, aliases: [Isaac, Newtonian]}
      - {term: Einstein, weight: 1, aliases: [spacetime, space time, relativity]}
    referenceSummary: >-
      Gravity is the attraction between all things that have mass. More mass means a stronger pull, and greater distance means a weaker one, so you notice the Earth's tug but not your neighbour's. Without air resistance, everything falls at the same rate, which is why a hammer and a feather dropped on the Moon landed together. Your weight is simply gravity's pull on you. On the smaller Moon you would weigh a sixth as much, although your mass would be unchanged. Newton realised that the force that drops an apple also holds the Moon in orbit, always falling towards us but moving sideways fast enough to miss. Einstein later went deeper, showing that mass curves space and time, and that falling objects follow the curve.
    rubric:
      keyPoints:
        - label: All masses attract, more when big and close
          wordings:
            - every mass attracts every other with a force that weakens with distance
            - the bigger something is the stronger it pulls
            - the tug gets weaker the further apart things are
            - anything made of matter pulls on everything else
          followUpQuestion: What decides how strong gravity is?
        - label: Everything falls at the same rate without air
          wordings:
            - in a vacuum all objects fall with the same acceleration
            - a hammer and a feather hit the ground together
            - heavy and light things drop equally fast without air resistance
            - everything speeds up at 9.8 metres per second squared
          followUpQuestion: Does a heavy object fall faster than a light one?
        - label: Weight is gravity's pull on your mass
          wordings:
            - weight is the gravitational force on a mass
            - you weigh less on the Moon but your mass stays the same
            - the Moon is smaller so it pulls on you a sixth as hard
            - scales measure how hard the planet tugs you down
          followUpQuestion: What changes about you on the Moon, and what doesn't?
        - label: The same pull holds moons and planets in orbit
          wordings:
            - Newton showed that one universal force governs falling objects and orbits
            - the Moon keeps falling towards Earth but moves sideways and misses
            - it keeps the planets going round the Sun
            - what makes an apple drop also holds the Moon in orbit
          followUpQuestion: What does a falling apple share with the Moon?
      misconceptions:
        - wordings:
            - heavier objects always fall faster
            - the hammer lands first even in a vacuum
            - twice the weight falls twice as fast
            - heavy things fall quicker than light ones
          correction: Without air resistance, all objects fall with the same acceleration.
        - wordings:
            - there is no gravity in space
            - the Moon has no gravity
            - gravity stops outside the atmosphere
            - astronauts float because space has zero gravity
          correction: Gravity reaches throughout space, and astronauts float because they are in free fall.
        - wordings:
            - gravity is caused by the Earth spinning
            - gravity is a kind of magnetism
            - air pressure holds us down
            - it comes from the Earth spinning
          correction: Gravity comes from mass and needs no spin, magnetism or air.
        - wordings:
            - orbit is beyond gravity
            - gravity switches off in orbit
            - astronauts escape gravity
          correction: Gravity at the space station is about nine tenths as strong as on the ground, and astronauts float because they are falling.
    searchPhrases: [why do things fall, Newton's apple, mass versus weight, law of gravitation, what holds us on the ground, free fall]
  - id: t087
    title: What energy is
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t089, t091, t155]
    guideQuestions:
      - How do physicists define it, and in what unit?
      - Which two kinds does a roller coaster swap between?
      - Which kind is in your lunch, and what becomes of it?
      - What rule governs the total, and why is no machine perfect?
    keywords:
      - {term: work, weight: 2, aliases: [make things happen, cause change, make things move]}
      - {term: joule, weight: 1, aliases: [jewel, calorie]}
      - {term: kinetic, weight: 3, aliases: [motion, movement]}
      - {term: potential, weight: 3, aliases: [stored, gravitational]}
      - {term: chemical, weight: 2, aliases: [food, fuel, battery]}
      - {term: convert, weight: 2, aliases: [transform, transfer, turns into, changes form, conversion]}
      - {term: conserved, weight: 3, aliases: [conservation, created or destroyed, destroy, stays the same]}
      - {term: heat, weight: 2, aliases: [thermal, warmth, waste]}
    referenceSummary: >-
      Energy is the capacity to do work, such as lifting, warming or speeding something up, and its unit is the joule. It comes in two broad kinds. Kinetic energy belongs to anything moving, while potential energy is stored. A roller coaster has potential energy at the top of a hill and trades it for speed on the way down. Food and fuel hold chemical energy, which your muscles or an engine convert into motion. Through every such change, energy is conserved. It is never created or destroyed, so the total stays the same. However, friction and other losses always spread some of it out as heat, which is hard to use again. So when we say that we use up energy, we really mean that we make it less useful.
    rubric:
      keyPoints:
        - label: Energy is the capacity to do work
          wordings:
            - energy is the capacity to do work measured in joules
            - it is the ability to make things move or change
            - it is what you need to lift or warm something
            - it makes stuff happen
          followUpQuestion: How would you define energy in one sentence?
        - label: It can be kinetic or stored
          wordings:
            - kinetic energy is due to motion and potential energy is stored
            - a roller coaster at the top trades height for speed
            - moving things have one kind and raised or stretched things have another
            - food and fuel store chemical energy
          followUpQuestion: What kinds of energy does a roller coaster have?
        - label: It changes form, but the total is conserved
          wordings:
            - energy is conserved as it transfers between forms
            - it cannot be created or destroyed only converted
            - the total amount always stays the same
            - it just turns from one type into another
          followUpQuestion: What happens to energy when you use it?
        - label: Some always spreads out as heat
          wordings:
            - real processes dissipate some energy as heat
            - friction wastes a bit as warmth and sound
            - no machine is a hundred percent efficient
            - it spreads into the surroundings and becomes less useful
          followUpQuestion: Why can't a machine run for ever?
      misconceptions:
        - wordings:
            - energy gets used up and disappears
            - friction destroys energy
            - when it stops the energy is gone for good
            - the energy just vanishes
            - once energy is used it is destroyed
          correction: Energy never vanishes, but spreads into the surroundings, mostly as heat.
        - wordings:
            - power stations create energy from nothing
            - engines make brand new energy
            - a machine can give out more energy than it takes in
            - we make new energy when we burn fuel
          correction: Machines only convert energy that already exists.
        - wordings:
            - energy is the same as force
            - only moving things have energy
            - something sitting still has no energy
          correction: Energy differs from force, and a still object can store plenty of it.
        - wordings:
            - energy is measured in watts
            - the unit of energy is the newton
            - energy is counted in volts
          correction: Energy is measured in joules, while a watt is a joule each second.
    searchPhrases: [conservation of energy, kinetic and potential energy, types of energy, first law of thermodynamics, work and power, perpetual motion]
  - id: t088
    title: Why things float
    category: science
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t089, t121, t165]
    guideQuestions:
      - What does water do to an object placed in it, and why?
      - How big is that effect, and who worked it out?
      - Which property decides whether wood or stone stays on top?
      - How can a steel ship do what a steel nail can't?
    keywords:
      - {term: buoyancy, weight: 3, aliases: [buoyant, upthrust, upward force, pushes up, upward push]}
      - {term: pressure, weight: 2, aliases: [presses harder, pushes harder]}
      - {term: displace, weight: 3, aliases: [displacement, pushed aside, out of the way]}
      - {term: weight, weight: 2, aliases: [weigh, gravity]}
      - {term: Archimedes, weight: 2, aliases: [eureka, Archimedean]}
      - {term: density, weight: 3, aliases: [dense, denser, heavy for its size]}
      - {term: sink, weight: 1, aliases: [sank, goes under]}
      - {term: hollow, weight: 2, aliases: [air, hull, shape]}
    referenceSummary: >-
      Things float because a fluid pushes up on them, with a force called buoyancy. It arises because pressure increases with depth, so water presses harder on the bottom of an object than on the top. Archimedes found how strong it is. The upward push equals the weight of the water that the object manages to displace. If that matches the object's own weight, it floats, and otherwise it will sink. So what matters is density, or mass for a given volume. Wood is less dense than water, and stone is denser. A steel nail goes straight down, but a steel ship is hollow and full of air, so its average density is low. The same rule lifts a helium balloon through the air.
    rubric:
      keyPoints:
        - label: Pressure differences push objects up
          wordings:
            - pressure increases with depth and produces an upward buoyant force
            - water presses harder on the bottom than the top
            - the water pushes up against gravity
            - there is an upthrust from the liquid underneath
          followUpQuestion: Where does the upward push come from?
        - label: The push equals the weight of displaced water
          wordings:
            - Archimedes' principle says buoyancy equals the weight of displaced fluid
            - the lift matches how much the water pushed aside weighs
            - it floats once it has moved its own weight of water out of the way
            - the more water you displace the bigger the push
          followUpQuestion: How strong is the upward push?
        - label: Objects less dense than the fluid float
          wordings:
            - an object floats if its density is lower than that of the fluid
            - anything denser than water sinks
            - wood is light for its size and stone is heavy for its size
            - it depends on how much mass is packed into the volume
          followUpQuestion: Why does a log float while a pebble sinks?
        - label: A hollow shape lowers average density
          wordings:
            - a hull encloses air which lowers the average density
            - a ship is hollow and mostly full of air
            - the wide shape moves lots of water aside unlike a solid nail
            - spread the steel into a bowl and it stays up
          followUpQuestion: Why doesn't a steel ship sink?
      misconceptions:
        - wordings:
            - heavy things always sink and light things always float
            - only the weight decides whether it floats
            - big objects sink because they are big
            - anything heavy is bound to sink
            - things sink simply because they are heavy
            - floating depends only on how heavy it is
            - all heavy stuff goes down
          correction: Density decides, so a huge ship floats while a tiny nail sinks.
        - wordings:
            - sinking objects feel no buoyancy
            - water only pushes up on things that float
            - there is no upthrust on a stone
          correction: Every submerged object is pushed up, but a sinking one weighs more than that push.
        - wordings:
            - surface tension holds ships up
            - deeper water makes things float better
            - a bigger lake gives more lift
          correction: A ship's support depends on the water that it displaces, not on surface tension or depth.
        - wordings:
            - steel ships float because steel is light
            - objects float when they are denser than water
            - salt water makes it harder to float
          correction: A thing floats when its average density is below the liquid's, so denser salt water helps.
    searchPhrases: [buoyancy, Archimedes' principle, how do ships stay up, sink or float, what is density, why do balloons rise]
  - id: t089
    title: Heat and temperature
    category: science
    difficulty: 2
    prerequisiteIds: [t087]
    relatedIds: [t091, t121, t161]
    guideQuestions:
      - What does a thermometer really tell you about the inside of a substance?
      - How do the two ideas differ, say for a spark and a bath?
      - What happens when ice meets tea, and when does it stop?
      - In which three ways does warmth travel?
    keywords:
      - {term: particles, weight: 3, aliases: [molecule, atom]}
      - {term: average, weight: 2, aliases: [how fast, kinetic, jiggle, vibrate]}
      - {term: energy, weight: 3, aliases: [joule, energetic]}
      - {term: flow, weight: 2, aliases: [transfer, hot to cold, hotter to colder]}
      - {term: equilibrium, weight: 1, aliases: [even out, equal, balance, equalise]}
      - {term: conduction, weight: 2, aliases: [conduct, conductor, contact, touching]}
      - {term: convection, weight: 2, aliases: [currents, air rises, circulate]}
      - {term: radiation, weight: 2, aliases: [radiate, infrared, rays]}
    referenceSummary: >-
      Heat and temperature are related but different. Everything is made of jiggling particles, and temperature measures their average energy of motion. Heat is energy on the move because of a difference in temperature. The amount of stuff matters, so a spark is far hotter than a bath, yet the bath has much more energy to give. Left alone, heat will always flow from hot to cold until both reach the same temperature, called equilibrium. Ice cools your tea by taking energy from it. Heat travels by conduction through touching materials, by convection as warm air or water rises, and by radiation, as from the Sun. That is why metal feels colder than wood in the same room. It simply conducts heat from your hand faster.
    rubric:
      keyPoints:
        - label: Temperature measures average particle motion
          wordings:
            - temperature measures the average kinetic energy of particles
            - it tells you how fast the molecules are jiggling
            - in hotter things the atoms move faster
            - a thermometer shows how much the particles vibrate
          followUpQuestion: What are the particles doing in something hot?
        - label: Heat is transferred energy, and amount matters
          wordings:
            - heat is energy transferred because of a temperature difference
            - a bath holds more energy than a spark even though it is cooler
            - more stuff has more total energy to give
            - heat is the energy that passes between things
          followUpQuestion: Why does a white-hot spark barely hurt?
        - label: Heat flows from hot to cold until they match
          wordings:
            - heat flows from hotter to colder bodies until thermal equilibrium
            - the tea gives energy to the ice until they even out
            - warmth goes into the cooler thing
            - it stops when both are the same temperature
          followUpQuestion: Which way does heat go, and when does it stop?
        - label: It travels by conduction, convection and radiation
          wordings:
            - heat transfers by conduction convection and radiation
            - it passes by touch or rising currents or rays
            - a spoon warms by contact and hot air rises
            - the Sun warms us with infrared across empty space
          followUpQuestion: How can heat get from one place to another?
      misconceptions:
        - wordings:
            - heat and temperature are the same thing
            - temperature is the total amount of heat
            - a hotter object always holds more energy
            - temperature is just another word for heat
          correction: Temperature reflects average particle energy, while heat is energy transferred.
        - wordings:
            - cold flows out of the ice
            - the cold seeps into warm things
            - coldness is a kind of energy
            - the ice gives its cold to the drink
            - cold moves from the ice into your hand
          correction: Cold doesn't flow; energy leaves the warmer object.
        - wordings:
            - metal is naturally colder than wood
            - metal has a lower temperature than the room
            - blankets produce their own heat
          correction: Metal, wood and blankets make no heat or cold, and differ in how quickly they conduct heat.
        - wordings:
            - heat flows from cold to hot
            - the temperature keeps rising while ice melts
            - a cup of tea holds more heat than an iceberg
          correction: Heat flows from hot to cold, melting holds the temperature steady, and a huge cold object can hold more energy.
    searchPhrases: [heat transfer, conduction convection radiation, thermal energy, why does metal feel cold, what makes things hot, thermal physics]
  - id: t090
    title: Momentum and collisions
    category: science
    difficulty: 3
    prerequisiteIds: [t085]
    relatedIds: [t167, t085, t111]
    guideQuestions:
      - Which two quantities make a lorry hard to stop, and does its heading matter?
      - What is true of the total before and after a crash?
      - How do snooker balls differ from two lumps of clay, and what goes missing?
      - Why does an airbag save you?
    keywords:
      - {term: mass, weight: 3, aliases: [heavy, heavier, massive]}
      - {term: velocity, weight: 3, aliases: [speed, how fast]}
      - {term: direction, weight: 1, aliases: [vector, opposite ways]}
      - {term: conserved, weight: 3, aliases: [conservation, stays the same, constant, unchanged]}
      - {term: elastic, weight: 2, aliases: [bounce, rebound]}
      - {term: inelastic, weight: 2, aliases: [stick together, deform, squash]}
      - {term: kinetic energy, weight: 2, aliases: [energy, heat]}
      - {term: force, weight: 2, aliases: [impulse, impact]}
    referenceSummary: >-
      Momentum is mass times velocity, so a heavy, fast lorry has a lot, and it has a direction as well as a size. In a collision, the objects push on each other equally and oppositely, so whatever one gains the other loses. Unless something outside interferes, total momentum is conserved. In an elastic collision, nearly like snooker balls, the objects bounce apart and kinetic energy is kept too. In an inelastic one, such as two lumps of clay sticking together, some of that energy becomes heat and sound, yet the momentum still adds up. Changing momentum takes a force acting for a time. That is why airbags work. They stretch your stop over a longer time, so the force on you is much smaller.
    rubric:
      keyPoints:
        - label: Momentum is mass times velocity
          wordings:
            - momentum is a vector equal to mass times velocity
            - it is how heavy something is multiplied by how fast it goes
            - a big fast lorry is harder to stop
            - it depends on mass speed and direction
          followUpQuestion: How do you work out an object's momentum?
        - label: The total is conserved in a collision
          wordings:
            - total momentum is conserved when no external force acts
            - it adds up to the same before and after the crash
            - whatever one object loses the other gains
            - one ball passes its momentum to the next
          followUpQuestion: What stays the same through a collision?
        - label: Only elastic collisions keep their kinetic energy
          wordings:
            - kinetic energy is conserved in elastic but not inelastic collisions
            - snooker balls bounce off and keep their energy
            - clay sticks together and energy turns into heat and sound
            - in a squashy crash energy goes into bending things
          followUpQuestion: How do bouncy and sticky collisions differ?
        - label: A longer stop means a smaller force
          wordings:
            - impulse is force times time and equals the change in momentum
            - an airbag spreads the stop over more time so the force is lower
            - crumple zones slow you gradually
            - stopping more slowly softens the impact
          followUpQuestion: What does an airbag change about a crash?
      misconceptions:
        - wordings:
            - momentum is lost when objects stick together
            - momentum is only conserved in elastic collisions
            - momentum turns into heat
            - some momentum is destroyed in the crash
          correction: Total momentum is conserved in every isolated collision, and it is kinetic energy that becomes heat.
        - wordings:
            - the lorry hits the car with more force than it receives
            - the heavier object exerts a bigger force
            - the small car pushes back less
            - the truck exerts a much greater force on the car
          correction: The forces are equal, but the lighter vehicle changes speed more.
        - wordings:
            - momentum is the same as energy
            - momentum is a force
            - momentum is mass times acceleration
            - momentum is just how fast it goes
            - momentum is the same thing as force
          correction: Momentum is mass times velocity, a different quantity from speed, force and energy.
        - wordings:
            - kinetic energy is conserved in every collision
            - airbags reduce your change in momentum
            - a stiffer car is safer in a crash
          correction: Some kinetic energy is usually lost as heat, and airbags and crumple zones cut the force by making the stop last longer.
    searchPhrases: [conservation of momentum, physics of car crashes, Newton's cradle, elastic and inelastic collisions, impulse, how do airbags work]
  - id: t091
    title: Entropy
    category: science
    difficulty: 3
    prerequisiteIds: [t089]
    relatedIds: [t161, t115, t087]
    guideQuestions:
      - What does it measure, loosely and more exactly?
      - Which rule of physics says what it does, and under what condition?
      - Why does coffee cool, and why does milk never unmix?
      - How can a fridge or a living thing seem to defy it?
      - What does it say about past and future?
    keywords:
      - {term: disorder, weight: 3, aliases: [messy, mess, randomness, chaos, disordered]}
      - {term: arrangements, weight: 2, aliases: [microstate, arrange, number of ways, more ways, configuration]}
      - {term: second law, weight: 3, aliases: [thermodynamics, 2nd law]}
      - {term: increase, weight: 2, aliases: [goes up, rise, grow, never decreases]}
      - {term: isolated system, weight: 1, aliases: [closed system, surroundings, elsewhere, universe]}
      - {term: probability, weight: 2, aliases: [likely, unlikely, chance, odds, statistical]}
      - {term: energy, weight: 2, aliases: [heat, warmth]}
      - {term: arrow of time, weight: 2, aliases: [direction, irreversible, backwards, forward]}
    referenceSummary: >-
      Entropy is often called a measure of disorder. More exactly, it counts the microscopic arrangements that would look the same from outside. The second law of thermodynamics says that in an isolated system entropy tends to increase and never falls. The reason is probability. There are vastly more ways for milk to be mixed through coffee than gathered in one spot, so random motion mixes it and never unmixes it. Likewise, energy spreads from the hot cup into the cool room and becomes less useful. A fridge or a living thing can create order locally, but only by raising the entropy of its surroundings even more. This one-way trend gives us the arrow of time, which is why eggs break but never mend.
    rubric:
      keyPoints:
        - label: Entropy counts the ways to arrange a system
          wordings:
            - entropy measures the number of microstates consistent with a state
            - it is a measure of disorder or randomness
            - it tells you how spread out energy is
            - it counts how many ways the particles could be arranged
          followUpQuestion: What does entropy measure?
        - label: In an isolated system it never falls
          wordings:
            - the second law of thermodynamics says entropy of an isolated system never decreases
            - left alone things get more mixed up
            - the total disorder of the universe always goes up
            - it always increases overall
          followUpQuestion: What does the second law say?
        - label: It rises because mixed states are far more likely
          wordings:
            - high entropy states are overwhelmingly more probable
            - there are many more ways to be messy than tidy
            - milk could unmix but the odds are tiny
            - random shuffling almost never lands on order
          followUpQuestion: Why does entropy rise rather than fall?
        - label: Local order costs more disorder elsewhere
          wordings:
            - local decreases require a larger increase in the surroundings
            - a fridge uses energy and dumps heat into the room
            - life stays organised by taking energy from the Sun
            - you can tidy one place only by making more mess elsewhere
          followUpQuestion: Why doesn't a fridge break the second law?
        - label: It gives time a direction
          wordings:
            - irreversible processes define the arrow of time
            - eggs break but never unbreak
            - it is why time only runs forward
            - you can tell when a film is playing backwards
          followUpQuestion: What has entropy to do with time?
      misconceptions:
        - wordings:
            - entropy can never decrease anywhere
            - life violates the second law
            - evolution breaks the law of entropy
            - living things break the second law
          correction: Entropy can fall locally as long as it rises by more elsewhere.
        - wordings:
            - entropy is a force that pushes things to chaos
            - entropy destroys energy
            - entropy is a type of energy
            - energy gets used up and destroyed over time
          correction: Entropy is a statistical property, and energy is conserved as it spreads out.
        - wordings:
            - entropy is measured in degrees
            - entropy is just another word for temperature
            - entropy is the same as heat
          correction: Entropy measures the number of possible arrangements, and differs from both heat and temperature.
        - wordings:
            - entropy decreases over time in a closed system
            - things naturally become more ordered
            - a fridge lowers the total entropy of the universe
          correction: Total entropy never falls, and any local order is paid for by more disorder elsewhere.
    searchPhrases: [second law of thermodynamics, arrow of time, heat death of the universe, why does disorder increase, why can't time go backwards, Boltzmann]
