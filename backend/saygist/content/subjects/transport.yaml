id: transport
title: Engines, flight and spaceflight
searchPhrases: [how machines work, mechanical engineering, how vehicles work, cars and planes, aerospace, aviation, transport technology, how engines work, engineering basics]
topics:
  - id: t162
    title: Levers, gears and simple machines
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t163, t085, t087]
    guideQuestions:
      - What do these devices gain for you, and what do you give up?
      - What does a lever rest on, and where should you press?
      - What happens when a small gear drives a big one?
      - Which other devices use the same trade, and what total never shrinks?
    keywords:
      - {term: force, weight: 3, aliases: [effort, strength, mechanical advantage]}
      - {term: distance, weight: 3, aliases: [further, farther, longer]}
      - {term: pivot, weight: 3, aliases: [fulcrum]}
      - {term: load, weight: 2, aliases: [weight, heavy]}
      - {term: teeth, weight: 2, aliases: [tooth, cog]}
      - {term: speed, weight: 2, aliases: [slower, faster, slowly, torque]}
      - {term: pulley, weight: 2, aliases: [ramp, inclined plane, wedge, screw]}
      - {term: energy, weight: 1, aliases: [work]}
    referenceSummary: >-
      A simple machine lets you trade distance for force. A lever is a bar resting on a pivot. Press
      far from the pivot, with the load close to it, and a gentle push through a long distance lifts
      something heavy a short way. That is how a crowbar works. Gears do the same thing in circles.
      When a gear with ten teeth drives one with thirty, the big one turns at a third of the speed,
      but with three times the turning force, like a bicycle in low gear. A pulley system or a ramp
      makes the same bargain. None of them gives you free energy. You do at least as much work, just
      spread out so that it feels easier.
    rubric:
      keyPoints:
        - label: Machines trade distance for force
          wordings:
            - mechanical advantage multiplies force at the cost of distance
            - you push less hard but move further
            - a small effort over a long way shifts a big weight
            - a ramp or pulley makes it easier but longer
          followUpQuestion: What do you give up for the extra force?
        - label: A lever turns about a pivot
          wordings:
            - effort applied far from the fulcrum lifts a load near it
            - a bar rests on a pivot like a seesaw
            - the longer the handle the easier the lift
            - a crowbar lets you prise up something heavy
          followUpQuestion: Where should you push on a lever?
        - label: Gears swap speed for turning force
          wordings:
            - the gear ratio exchanges rotational speed for torque
            - a small cog driving a big one makes it slower but stronger
            - low gear on a bike makes hills easier
            - the number of teeth sets how fast each wheel turns
          followUpQuestion: What does a low gear do?
        - label: The total work never shrinks
          wordings:
            - energy is conserved so output work cannot exceed input
            - you don't get anything for free
            - you do the same amount of work overall
            - force times distance stays the same
          followUpQuestion: Does a machine save you energy?
      misconceptions:
        - wordings:
            - machines reduce the total work
            - a lever creates extra energy
            - you use less energy with a pulley
            - a lever means you do less work overall
            - the machine gives out more energy than you put in
            - they give you extra energy for free
          correction: Simple machines reduce the force needed, but never the total work.
        - wordings:
            - pushing close to the pivot is easier
            - a shorter handle gives more leverage
            - put the load far from the fulcrum to lift it easily
          correction: You gain force by pushing far from the pivot with the load close to it.
        - wordings:
            - gears increase both speed and force
            - the big gear spins faster than the small one
            - high gear gives more torque and more speed
          correction: Gears raise speed or turning force, always at the expense of the other.
        - wordings:
            - simple machines need an engine
            - a machine has to have a motor
            - a ramp is not a machine
          correction: Ramps, levers and pulleys are machines because they change a force, with no motor needed.
    searchPhrases: [how do gears work, mechanical advantage, how pulleys work, leverage, bike gears, six simple machines]
  - id: t163
    title: How car engines work
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t164, t166, t089]
    guideQuestions:
      - What goes into an engine, and where does it go?
      - Which four steps repeat inside?
      - How does up-and-down movement end up driving the car?
      - Where does most of the energy end up?
    keywords:
      - {term: fuel, weight: 3, aliases: [petrol, gasoline, gas, diesel]}
      - {term: air, weight: 2, aliases: [oxygen]}
      - {term: cylinder, weight: 2, aliases: [chamber]}
      - {term: piston, weight: 3, aliases: [plunger]}
      - {term: compress, weight: 2, aliases: [compression, squeeze, squash]}
      - {term: spark, weight: 3, aliases: [ignite, combustion, explosion, burn]}
      - {term: exhaust, weight: 2, aliases: [fumes, tailpipe]}
      - {term: crankshaft, weight: 2, aliases: [crank, shaft]}
      - {term: heat, weight: 1, aliases: [radiator]}
    referenceSummary: >-
      A car engine turns burning fuel into motion. Inside each cylinder, a piston slides up and down
      in four strokes. First it moves down, drawing in air and petrol. Then it rises to compress the
      mixture. A spark sets it alight, and the hot, expanding gases drive the piston down, which is
      the only stroke that gives power. Finally the piston rises again and pushes out the exhaust.
      Rods connect the pistons to a crankshaft, which changes their up-and-down movement into
      rotation, like legs on bicycle pedals, and gears pass that to the wheels. It all repeats
      thousands of times a minute, yet only about a third of the energy becomes movement. The rest
      is lost as heat.
    rubric:
      keyPoints:
        - label: Fuel and air burn inside cylinders
          wordings:
            - internal combustion burns a fuel and air mixture in cylinders
            - petrol mixes with air and gets set alight
            - it runs on lots of little explosions
            - a spark plug ignites the gas and forces the piston down
          followUpQuestion: What pushes the piston?
        - label: Four strokes repeat
          wordings:
            - the cycle is intake compression power and exhaust
            - suck squeeze bang blow
            - the piston draws it in squashes it fires and pushes the fumes out
            - a four-stroke cycle repeats over and over
          followUpQuestion: What are the four strokes?
        - label: A crankshaft turns the wheels
          wordings:
            - the crankshaft converts reciprocating motion into rotation
            - pistons going up and down spin a shaft
            - it's like legs pushing bike pedals round
            - the turning goes through the gearbox to the wheels
          followUpQuestion: How does a piston turn a wheel?
        - label: Most energy is lost as heat
          wordings:
            - thermal efficiency is only about 30 percent
            - most of the fuel is wasted as heat
            - only a third actually moves the car
            - the radiator and exhaust carry off the rest
          followUpQuestion: How much of the fuel moves the car?
      misconceptions:
        - wordings:
            - every stroke produces power
            - the engine fires on all four strokes
            - each piston movement is an explosion
            - all four strokes deliver power
          correction: Only one of the four strokes delivers power.
        - wordings:
            - diesel engines use spark plugs
            - a spark lights the diesel
            - all engines need a spark
          correction: A diesel engine ignites its fuel with the heat of compressed air.
        - wordings:
            - nearly all the fuel's energy moves the car
            - petrol engines are very efficient
            - hardly any energy is wasted
            - most of the fuel's energy goes into driving the wheels
          correction: About two thirds of the fuel's energy is lost as heat.
        - wordings:
            - the petrol burns without any air
            - the spark fires on the intake stroke
            - the order is intake power compression exhaust
          correction: Fuel burns with air, and the strokes run intake, compression, power, exhaust.
    searchPhrases: [internal combustion engine, four-stroke engine, what do pistons do, under the bonnet, petrol and diesel engines, car mechanics basics]
  - id: t164
    title: How electric cars work
    category: technology
    difficulty: 2
    prerequisiteIds: [t157, t098]
    relatedIds: [t157, t098, t165]
    guideQuestions:
      - Where is the energy kept, and how does it get there?
      - What turns the wheels, and what makes that part go round?
      - What happens when you slow down?
      - How do they compare with petrol cars, for better and worse?
    keywords:
      - {term: battery, weight: 3, aliases: [lithium, cells]}
      - {term: charge, weight: 3, aliases: [plug, recharge, charger]}
      - {term: motor, weight: 3, aliases: [rotor]}
      - {term: magnet, weight: 2, aliases: [magnetic, electromagnet, coil]}
      - {term: inverter, weight: 1, aliases: [controller, alternating current]}
      - {term: regenerative braking, weight: 2, aliases: [regen, brake, regenerative]}
      - {term: efficient, weight: 2, aliases: [efficiency, waste less]}
      - {term: emissions, weight: 2, aliases: [exhaust, tailpipe, pollution, fumes]}
      - {term: range, weight: 1, aliases: [long trip, long journey]}
    referenceSummary: >-
      An electric car replaces the fuel tank with a large lithium-ion battery, which you charge from
      the grid. When you press the pedal, an inverter feeds current to a motor. Its coils create a
      rotating magnetic field that pulls magnets round and turns the wheels. The motor pulls hard
      from a standstill, so one gear is usually enough. When you slow down, regenerative braking
      runs the motor as a generator and puts energy back. The result is about three times as
      efficient as a petrol car, with no exhaust emissions, although making the battery and the
      electricity still has an environmental cost. The main drawbacks are weight, limited range, and
      the time it takes to recharge.
    rubric:
      keyPoints:
        - label: A battery stores energy from the grid
          wordings:
            - a lithium-ion pack stores energy from the grid
            - you plug it in to charge a big battery
            - there's a battery under the floor instead of a tank
            - thousands of cells hold the power
          followUpQuestion: Where does the car keep its energy?
        - label: A motor uses magnetism to turn the wheels
          wordings:
            - an inverter drives a motor with a rotating magnetic field
            - electricity spins a motor that turns the wheels
            - current in coils pushes magnets round
            - the motor gives instant torque without changing gear
          followUpQuestion: What makes the wheels turn?
        - label: Braking recovers energy
          wordings:
            - regenerative braking converts kinetic energy back to electricity
            - slowing down tops up the battery
            - the motor works backwards as a generator
            - you get some power back when you brake
          followUpQuestion: What happens when you lift off the pedal?
        - label: They are efficient and cleaner, but slower to refill
          wordings:
            - they are more efficient with no tailpipe emissions but have limited range
            - there are no fumes and much less wasted energy
            - charging takes longer than filling up
            - how green they are depends on where the electricity comes from
          followUpQuestion: How do they compare with petrol cars?
      misconceptions:
        - wordings:
            - electric cars cause no pollution at all
            - they have zero environmental impact
            - they are completely carbon free
            - they produce no emissions whatsoever even to build
          correction: Manufacturing and power generation cause emissions, though usually far less over the car's life than petrol.
        - wordings:
            - braking fully recharges the battery
            - the car charges itself so you never plug in
            - the wheels generate all the power it needs
            - regenerative braking recovers all of the energy
          correction: Braking recovers only part of the energy already spent.
        - wordings:
            - the battery needs replacing yearly
            - the batteries are disposable
            - you replace the pack annually
          correction: Car batteries lose capacity slowly and usually last well over a decade.
        - wordings:
            - electric cars pollute more than petrol cars overall
            - they are dirtier over their lifetime
            - they catch fire more often than petrol cars
          correction: Over its life an electric car usually emits less than a petrol one, and it catches fire no more often.
    searchPhrases: [EVs, how does a Tesla work, regenerative braking, electric vehicles, electric versus petrol cars, are electric cars greener]
  - id: t165
    title: How planes fly
    category: technology
    difficulty: 2
    prerequisiteIds: [t085]
    relatedIds: [t166, t085, t088]
    guideQuestions:
      - Which four forces act on a plane?
      - What holds it up, and what does that part do to the air?
      - Why must it keep moving, and what keeps it moving?
      - What happens if the nose points too high?
    keywords:
      - {term: lift, weight: 3, aliases: [upward force]}
      - {term: wing, weight: 3, aliases: [aerofoil, airfoil]}
      - {term: weight, weight: 2, aliases: [gravity]}
      - {term: thrust, weight: 3, aliases: [engine, propeller]}
      - {term: drag, weight: 2, aliases: [resistance, friction]}
      - {term: pressure, weight: 2, aliases: [Bernoulli]}
      - {term: deflect, weight: 2, aliases: [downwards, air down, downwash, Newton]}
      - {term: angle of attack, weight: 1, aliases: [angle, tilt]}
      - {term: stall, weight: 1, aliases: [lose lift]}
    referenceSummary: >-
      A plane flies by balancing four forces: lift against weight, and thrust against drag. The
      engines provide thrust, driving the plane forward so that air rushes over the wings. Each wing
      is shaped and tilted to deflect that air downwards, and the air pushes the wing up in return.
      You can describe the same effect through pressure, which is lower above the wing than below
      it. More speed gives more lift, which is why a plane needs a runway. A steeper angle of attack
      gives more lift too, but only up to a point. Tilt too far and the airflow breaks away from the
      top, causing a stall. In steady, level flight, lift exactly equals weight.
    rubric:
      keyPoints:
        - label: Four forces are in balance
          wordings:
            - lift opposes weight and thrust opposes drag
            - the upward push has to match gravity
            - there's lift weight thrust and drag
            - it stays up when lift equals how heavy it is
          followUpQuestion: Which forces act on a plane?
        - label: Wings turn air down and are pushed up
          wordings:
            - the wing deflects airflow downwards and creates a pressure difference
            - wings shove air down so the air shoves them up
            - there's lower pressure on top and higher underneath
            - the curved tilted shape makes lift as air flows past
          followUpQuestion: How does a wing make lift?
        - label: Engines supply the speed
          wordings:
            - thrust overcomes drag and maintains airspeed
            - the engines push it forward so air flows over the wings
            - going faster gives more lift
            - it speeds down the runway until it can take off
          followUpQuestion: Why does a plane need a runway?
        - label: Too steep an angle causes a stall
          wordings:
            - beyond the critical angle of attack the flow separates
            - tilt up too much and you lose lift
            - if the nose is too high the wing stalls
            - the air stops following the wing and the plane drops
          followUpQuestion: What is a stall?
      misconceptions:
        - wordings:
            - air on top has to meet up with the air underneath
            - the air goes faster to catch up at the back
            - both streams must reach the trailing edge at the same time
            - the top air has further to go and must arrive at the same time
          correction: The two streams need not meet, and the upper air actually arrives first.
        - wordings:
            - a stall is when the engine stops
            - planes drop straight down if the engines fail
            - the engines hold the plane up
            - if the engines cut out it falls like a stone
          correction: Wings provide the lift, so a plane glides without engines, and a stall is a loss of smooth airflow.
        - wordings:
            - planes float because they are lighter than air
            - a plane is buoyant like a balloon
            - helium keeps the plane up
          correction: A plane is far denser than air, and stays up only while its wings make lift.
        - wordings:
            - a wing only lifts if its top is curved
            - flat wings cannot make lift
            - planes cannot fly upside down
          correction: Any wing lifts when it is angled to turn air downwards, even flat or upside down.
    searchPhrases: [how do wings work, why do aeroplanes stay up, aerodynamics, lift and drag, physics of flight, airplanes]
  - id: t166
    title: How jet engines work
    category: technology
    difficulty: 3
    prerequisiteIds: [t085]
    relatedIds: [t167, t085, t155]
    guideQuestions:
      - What enters at the front, and what is done to it first?
      - What happens in the middle?
      - What keeps the front parts spinning?
      - Why does the plane move forward?
      - Why are airliner engines so wide?
    keywords:
      - {term: air, weight: 2, aliases: [oxygen]}
      - {term: compressor, weight: 3, aliases: [compress, squeeze, squash]}
      - {term: fuel, weight: 3, aliases: [kerosene]}
      - {term: combustion, weight: 2, aliases: [burn, ignite, combustor]}
      - {term: turbine, weight: 3, aliases: [shaft]}
      - {term: exhaust, weight: 2, aliases: [nozzle, hot gas, out the back]}
      - {term: thrust, weight: 3, aliases: [reaction, third law, Newton]}
      - {term: fan, weight: 2, aliases: [turbofan, bypass]}
    referenceSummary: >-
      A jet engine pushes a plane forward by throwing air backwards. Air enters at the front, where
      a compressor with rows of spinning blades squeezes it to high pressure. Fuel is sprayed in and
      burns continuously in the combustion chamber. The hot gas expands and rushes through a
      turbine, which turns a shaft that drives the compressor, so the engine keeps itself going. The
      exhaust then shoots out of the back, and by Newton's third law the engine is pushed forward.
      That is thrust. On an airliner, the turbine also drives a huge fan that sends most of the air
      around the core. Moving a lot of air gently is quieter and more efficient than moving a little
      very fast.
    rubric:
      keyPoints:
        - label: Air is drawn in and compressed
          wordings:
            - the compressor raises the pressure of incoming air
            - it sucks air in and squeezes it
            - spinning blades squash the air
            - air comes in the front and is packed tight
          followUpQuestion: What happens to the air first?
        - label: Fuel burns continuously
          wordings:
            - fuel is injected and ignited in the combustion chamber
            - kerosene is sprayed in and set alight
            - a constant flame makes the gas expand
            - they add fuel and burn it
          followUpQuestion: Where does the energy come from?
        - label: A turbine drives the compressor
          wordings:
            - the turbine extracts energy to power the compressor
            - hot gas spins blades at the back that turn the front
            - a shaft links the turbine to the fan
            - the exhaust keeps the whole thing spinning
          followUpQuestion: What powers the compressor?
        - label: Gas thrown back gives thrust
          wordings:
            - accelerating gas rearwards produces an equal and opposite reaction
            - it blasts air out the back so the plane goes forward
            - Newton's third law gives the thrust
            - like letting go of a balloon
          followUpQuestion: Why does the engine move forward?
        - label: A big fan does most of the pushing
          wordings:
            - in a turbofan bypass air provides most thrust
            - most of the air goes around the core
            - the giant fan moves lots of air more efficiently
            - wide engines save fuel and are quieter
          followUpQuestion: Why are modern engines so wide?
      misconceptions:
        - wordings:
            - the exhaust pushes against the air behind
            - it needs the atmosphere behind to push off
            - the jet shoves against the sky like a wall
            - it moves by pushing against the air behind it
          correction: Thrust is the reaction to accelerating gas backwards, and needs nothing behind to push on.
        - wordings:
            - jet engines work in space
            - a jet carries its own oxygen
            - jets and rockets are the same
            - a jet would work just as well in a vacuum
          correction: A jet takes its oxygen from the air, so it cannot work in space.
        - wordings:
            - all the air goes through the flame
            - all of an airliner's thrust comes from hot exhaust
            - the fan is only for cooling
          correction: Most air bypasses the core, and the fan gives most of an airliner's thrust.
        - wordings:
            - pistons compress the air in a jet
            - a jet engine has cylinders and pistons
            - jets run on ordinary car petrol
          correction: A jet engine compresses air with spinning blades and burns kerosene continuously.
    searchPhrases: [turbofan, gas turbine, aircraft engines, jet propulsion, suck squeeze bang blow, what is inside a plane engine]
  - id: t167
    title: How rockets work
    category: technology
    difficulty: 2
    prerequisiteIds: [t085]
    relatedIds: [t168, t111, t215]
    guideQuestions:
      - What pushes a rocket forward, and which law explains it?
      - What must it carry that a jet need not, and why?
      - Why do pieces fall away during the climb?
      - What does it take to stay up there?
    keywords:
      - {term: thrust, weight: 3, aliases: [propel, propulsion]}
      - {term: third law, weight: 3, aliases: [Newton, equal and opposite, reaction, momentum]}
      - {term: exhaust, weight: 2, aliases: [gas, nozzle]}
      - {term: fuel, weight: 3, aliases: [propellant]}
      - {term: oxidiser, weight: 2, aliases: [oxygen]}
      - {term: vacuum, weight: 1, aliases: [no air]}
      - {term: stage, weight: 2, aliases: [booster, empty tank]}
      - {term: orbit, weight: 2, aliases: [sideways, orbital]}
    referenceSummary: >-
      A rocket moves by throwing mass backwards very fast. It burns fuel in a chamber and blasts the
      exhaust out through a nozzle. By Newton's third law, the gas pushes the rocket the opposite
      way, and that push is thrust. It needs nothing to push against, and because it carries its own
      oxidiser, it works in a vacuum. The problem is weight. Around ninety per cent of a rocket at
      launch is propellant, so it is built in stages, each dropped when empty to make the rest
      lighter. And getting high is not enough. To stay in orbit, it must tip over and reach about
      twenty-eight thousand kilometres an hour sideways, so that it keeps falling around the Earth.
    rubric:
      keyPoints:
        - label: Exhaust goes back, so the rocket goes forward
          wordings:
            - expelling exhaust produces thrust by Newton's third law
            - hot gas shoots down and pushes the rocket up
            - every action has an equal and opposite reaction
            - it's like a balloon when you let the air out
          followUpQuestion: What does the pushing?
        - label: It carries its own oxygen
          wordings:
            - it carries oxidiser as well as fuel so it works in a vacuum
            - there's no air in space so it brings oxygen
            - tanks of liquid oxygen let the fuel burn
            - unlike a jet it doesn't need to breathe air
          followUpQuestion: How does fuel burn in space?
        - label: Stages shed dead weight
          wordings:
            - staging discards empty mass
            - it drops used tanks to get lighter
            - boosters fall off once they're empty
            - it's mostly fuel so it dumps sections as it goes
          followUpQuestion: Why do rockets come apart?
        - label: Orbit needs sideways speed
          wordings:
            - it must reach orbital velocity of about 28000 kilometres an hour
            - you have to go sideways really fast
            - it keeps falling around the Earth and missing
            - speed matters more than height for staying in orbit
          followUpQuestion: Why does a rocket tip over?
      misconceptions:
        - wordings:
            - rockets push against the ground
            - the exhaust pushes off the air
            - a rocket needs something to push against
            - the flames shove against the launch pad
            - the gases push against the ground and the air to lift it
          correction: A rocket pushes on its own exhaust, so it works even better in a vacuum.
        - wordings:
            - there is no gravity once you reach space
            - rockets go straight up until gravity stops
            - it escapes gravity and just floats
            - once it leaves the atmosphere gravity is gone
          correction: Gravity is still strong in low orbit, and sideways speed keeps a craft from coming down.
        - wordings:
            - rockets take oxygen from the air
            - the engine sucks in air to burn its fuel
            - rockets cannot work in a vacuum
          correction: A rocket carries its own oxidiser, so it works in a vacuum.
        - wordings:
            - orbit needs constant thrust
            - the engines fire nonstop
            - coasting is impossible
          correction: With almost no drag in orbit, a craft coasts with its engines off.
    searchPhrases: [rocket science, how do we get to space, SpaceX launches, rocket propulsion, why rockets have stages, spaceflight]
  - id: t168
    title: How GPS works
    category: technology
    difficulty: 3
    prerequisiteIds: [t111]
    relatedIds: [t111, t118, t151]
    guideQuestions:
      - What is overhead, and what does it send out?
      - How does your phone turn that into a measurement?
      - How many measurements does it need, and how are they combined?
      - Why must the timekeeping be so good, and what must be corrected?
    keywords:
      - {term: satellite, weight: 3, aliases: [spacecraft]}
      - {term: signal, weight: 3, aliases: [radio, broadcast]}
      - {term: atomic clock, weight: 2, aliases: [clock]}
      - {term: distance, weight: 3, aliases: [how far]}
      - {term: speed of light, weight: 2, aliases: [delay, how long, travel time]}
      - {term: trilateration, weight: 2, aliases: [sphere, circle, triangulate, triangulation, intersect, overlap]}
      - {term: four, weight: 2, aliases: [fourth]}
      - {term: relativity, weight: 1, aliases: [Einstein]}
    referenceSummary: >-
      GPS finds your position by timing radio signals from space. About thirty satellites circle the
      Earth, each carrying an atomic clock and constantly broadcasting the time and its own
      location. Your phone only listens. Since the signal travels at the speed of light, the delay
      reveals your distance from that satellite. One distance puts you somewhere on a sphere, and
      several spheres meet at a single point, a method called trilateration. You need at least four
      satellites: three for position, and another to correct your phone's cheap clock. Timing is
      everything, because an error of a millionth of a second means three hundred metres. The system
      even allows for relativity, which makes the orbiting clocks run slightly fast.
    rubric:
      keyPoints:
        - label: Satellites broadcast time and position
          wordings:
            - satellites transmit their position and an atomic clock time
            - about thirty satellites send out signals
            - each one keeps saying where it is and what time it is
            - your phone listens to radio messages from orbit
          followUpQuestion: What does a satellite send?
        - label: The delay gives the distance
          wordings:
            - travel time multiplied by the speed of light gives the range
            - your phone sees how long the signal took
            - a later signal means the satellite is further away
            - it works out how far each one is from the delay
          followUpQuestion: How does time become distance?
        - label: Four distances fix your position
          wordings:
            - trilateration with at least four satellites gives a fix
            - you're where the spheres overlap
            - three give your location and a fourth fixes the clock
            - combining several distances pins down one spot
          followUpQuestion: Why isn't one satellite enough?
        - label: Tiny timing errors matter
          wordings:
            - the clocks are corrected for relativity
            - a microsecond off puts you hundreds of metres out
            - clocks tick faster in orbit as Einstein predicted
            - they need super accurate atomic clocks
          followUpQuestion: Why do the satellites need atomic clocks?
      misconceptions:
        - wordings:
            - your phone sends a signal up to the satellites
            - the satellites track where you are
            - the phone pings the satellite and it replies
            - your phone transmits its location to the satellites
          correction: A GPS receiver only listens, and the satellites know nothing about you.
        - wordings:
            - GPS needs the internet
            - it can't work without mobile data
            - GPS comes from phone masts
            - GPS only works with an internet connection
          correction: GPS works without a network, though a connection speeds up the first fix and loads maps.
        - wordings:
            - one satellite is enough to locate you
            - a single satellite tells you your position
            - the nearest satellite sends your coordinates
          correction: A receiver needs signals from at least four satellites.
        - wordings:
            - GPS measures the angle to each satellite
            - it works from the strength of the signal
            - two satellites are enough for a fix
          correction: A receiver times the signals from at least four satellites to get its distance from each.
    searchPhrases: [sat nav, how does my phone know where I am, satellite navigation, global positioning system, trilateration, blue dot on the map]
