id: energy-technology
title: Energy and power
searchPhrases: [energy technology, renewable energy, where electricity comes from, clean energy, green technology, power generation, the energy transition, energy engineering]
topics:
  - id: t155
    title: How power stations make electricity
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t156, t159, t098]
    guideQuestions:
      - What does a typical station start with, and what does it do with it?
      - How does that become movement?
      - What is inside the machine that turns movement into electricity?
      - What escapes along the way?
    keywords:
      - {term: fuel, weight: 3, aliases: [coal, gas, oil]}
      - {term: heat, weight: 2, aliases: [burn, thermal]}
      - {term: steam, weight: 3, aliases: [boil, boiler]}
      - {term: turbine, weight: 3, aliases: [blade, fan]}
      - {term: generator, weight: 3, aliases: [dynamo, alternator]}
      - {term: magnet, weight: 2, aliases: [magnetic, electromagnet, induction]}
      - {term: coil, weight: 2, aliases: [wire, copper]}
      - {term: carbon dioxide, weight: 1, aliases: [CO2, emissions, pollution]}
    referenceSummary: >-
      Most power stations are machines for making something spin. A typical one burns a fuel such as
      coal, and uses the heat to boil water into high-pressure steam. The steam rushes through a
      turbine, pushing its blades round. The turbine drives a generator, where a magnet rotates
      inside coils of wire, and the changing magnetic field pushes a current through them. So energy
      is converted from chemical to thermal to motion to electrical. Much of it, often more than
      half, escapes as waste heat, and burning fossil fuels also releases carbon dioxide. Nuclear
      stations get their heat differently, and dams use falling water instead, but the last step is
      the same.
    rubric:
      keyPoints:
        - label: Fuel heats water into steam
          wordings:
            - combustion heats a boiler to produce high-pressure steam
            - they burn coal or gas to boil water
            - it's basically a giant kettle
            - heat from the fuel makes steam
          followUpQuestion: What is the fuel actually used for?
        - label: Steam spins a turbine
          wordings:
            - expanding steam drives the turbine blades
            - the steam pushes a big fan round
            - pressure makes a shaft spin
            - hot vapour rushes through and turns the turbine
          followUpQuestion: How does heat become movement?
        - label: A generator turns spin into current
          wordings:
            - a rotating magnetic field induces a current in coils
            - a magnet spins inside copper wire
            - the turbine drives a generator that makes electricity
            - moving magnets push electrons along the wires
          followUpQuestion: What happens inside the generator?
        - label: Waste heat and emissions escape
          wordings:
            - much of the energy is lost as waste heat
            - burning fossil fuels gives off carbon dioxide
            - over half goes up the cooling towers
            - pollution comes out of the chimney
          followUpQuestion: What comes out besides electricity?
      misconceptions:
        - wordings:
            - power stations create energy
            - the generator makes energy from nothing
            - new energy is created in the plant
            - the plant creates brand new energy
          correction: A power station only converts energy from one form to another.
        - wordings:
            - cooling towers pour out smoke
            - the white clouds from cooling towers are pollution
            - cooling towers release the carbon dioxide
            - the stuff coming out of the cooling towers is smoke
          correction: Cooling towers release water vapour and droplets, while exhaust gases leave by the chimney.
        - wordings:
            - the smoke turns the turbine
            - flames make the electricity directly
            - the steam itself becomes electricity
            - burning coal gives off electricity directly
          correction: Steam only turns the turbine, and a generator makes the electricity.
        - wordings:
            - nearly all the fuel's energy becomes electricity
            - power stations waste almost no energy
            - efficiency is close to a hundred percent
          correction: A typical fuel-burning station loses about half or more of the energy as heat.
    searchPhrases: [how is electricity generated, coal power plant, gas power station, steam turbines, fossil fuel electricity, how a power plant works]
  - id: t156
    title: How wind turbines work
    category: technology
    difficulty: 1
    prerequisiteIds: [t098]
    relatedIds: [t158, t159, t165]
    guideQuestions:
      - What does the wind carry, and how does the machine catch it?
      - What happens inside the housing at the top?
      - Why are they so big, and where are they best placed?
      - What is their main advantage, and their main drawback?
    keywords:
      - {term: blade, weight: 3, aliases: [rotor, propeller]}
      - {term: kinetic energy, weight: 2, aliases: [moving air, motion, movement]}
      - {term: lift, weight: 1, aliases: [wing, aerofoil]}
      - {term: spin, weight: 3, aliases: [rotate, turn, rotation]}
      - {term: generator, weight: 3, aliases: [magnet, dynamo]}
      - {term: gearbox, weight: 2, aliases: [gear, shaft]}
      - {term: offshore, weight: 2, aliases: [sea, hill, coast]}
      - {term: renewable, weight: 2, aliases: [clean, emissions, no fuel, pollution]}
      - {term: intermittent, weight: 2, aliases: [calm, variable, unreliable, always blow, backup, storage]}
    referenceSummary: >-
      A wind turbine converts the kinetic energy of moving air into electricity. Each blade is
      shaped like an aircraft wing, so air flowing past creates lift and makes the rotor spin. That
      turns a shaft, usually through a gearbox that speeds it up, and drives a generator in the
      housing at the top. Size and position matter enormously. Longer blades sweep more air, and
      doubling the wind speed gives eight times the available power, so turbines are built tall, on
      hills or offshore, where winds are stronger and steadier. The energy is renewable and needs no
      fuel. But it is intermittent, so on calm days the grid has to rely on storage or other
      sources.
    rubric:
      keyPoints:
        - label: Moving air turns wing-shaped blades
          wordings:
            - airflow over the blades generates lift that rotates the rotor
            - the wind makes the blades spin
            - the blades work like aeroplane wings
            - they capture the kinetic energy of moving air
          followUpQuestion: Why do the blades go round?
        - label: The rotor drives a generator
          wordings:
            - a shaft and gearbox drive a generator
            - the spinning turns magnets past coils to make electricity
            - gears speed up the rotation for the generator
            - a dynamo at the top converts the motion to power
          followUpQuestion: What happens behind the blades?
        - label: Size and wind speed set the output
          wordings:
            - power rises with swept area and the cube of wind speed
            - longer blades catch more wind
            - they're tall because it's windier higher up
            - out at sea the wind is stronger and steadier
          followUpQuestion: Why build them tall or out at sea?
        - label: The power is clean but variable
          wordings:
            - wind is renewable but intermittent
            - there's no pollution but the wind doesn't always blow
            - on calm days you need backup or batteries
            - it burns no fuel but depends on the weather
          followUpQuestion: What happens on a still day?
      misconceptions:
        - wordings:
            - friction from the blades makes the electricity
            - the blades rub the air to make static
            - the blades themselves produce the current
            - the wind rubbing on the blades creates electricity
          correction: The blades only supply rotation, and a generator makes the electricity.
        - wordings:
            - turbines work best in violent storms
            - they keep making more power however strong the wind
            - a hurricane gives the most electricity
            - the stronger the storm the more power with no limit
          correction: Output levels off in strong wind, and turbines shut down in severe storms.
        - wordings:
            - a turbine takes more energy to build than it produces
            - they never pay back their energy
            - making them pollutes more than they save
          correction: A turbine typically repays the energy used to build it within about a year.
        - wordings:
            - turbines capture all of the wind's energy
            - doubling the wind speed doubles the power
            - they can be a hundred percent efficient
          correction: Power grows with the cube of the wind speed, and a turbine can capture at most about 59 per cent of it.
    searchPhrases: [wind power, wind farms, windmills for electricity, offshore wind, wind energy, how does wind make electricity]
  - id: t157
    title: How batteries work
    category: technology
    difficulty: 2
    prerequisiteIds: [t092]
    relatedIds: [t164, t092, t124]
    guideQuestions:
      - In what form does a battery hold its energy?
      - What are its three main parts?
      - What moves outside it when you switch on, and what moves inside?
      - Why does it go flat, and how can some be used again?
    keywords:
      - {term: chemical, weight: 3, aliases: [chemistry, reaction]}
      - {term: electron, weight: 3, aliases: [current]}
      - {term: anode, weight: 2, aliases: [negative]}
      - {term: cathode, weight: 2, aliases: [positive]}
      - {term: electrolyte, weight: 2, aliases: [liquid, paste, acid]}
      - {term: ion, weight: 2, aliases: [lithium, charged atom]}
      - {term: circuit, weight: 2, aliases: [wire]}
      - {term: recharge, weight: 2, aliases: [reverse, rechargeable, charger, plug in]}
    referenceSummary: >-
      A battery stores chemical energy and releases it as electricity. It has two electrodes, a
      negative anode and a positive cathode, with a substance called the electrolyte between them. A
      reaction at the anode releases electrons, and a reaction at the cathode takes them in. The
      trick is that electrons cannot cross the electrolyte, so they must travel round the outside
      circuit, powering your torch or phone on the way. Meanwhile, ions move through the electrolyte
      to keep the charge balanced. When the reacting materials are used up, the battery goes flat.
      To recharge one, you push current the other way, which reverses the reaction. In a phone, that
      sends lithium ions back to where they started.
    rubric:
      keyPoints:
        - label: Energy is stored in chemicals
          wordings:
            - a battery converts chemical energy into electrical energy
            - a reaction inside makes the electricity
            - the energy is locked up in chemicals
            - materials inside react to release power
          followUpQuestion: What is actually stored in a battery?
        - label: Two electrodes sit in an electrolyte
          wordings:
            - an anode and a cathode are separated by an electrolyte
            - there's a plus end and a minus end with liquid between
            - two different metals sit in a paste
            - it has positive and negative sides kept apart
          followUpQuestion: What are the parts inside?
        - label: Electrons go round outside while ions move inside
          wordings:
            - electrons flow through the external circuit as ions cross the electrolyte
            - electrons have to go the long way through the wire
            - current runs from one end through your device to the other
            - lithium ions travel across inside to balance the charge
          followUpQuestion: Why must the electrons pass through your device?
        - label: Recharging reverses the reaction
          wordings:
            - an external voltage drives the reaction in reverse
            - it dies when the chemicals are used up and charging resets them
            - plugging in pushes the ions back
            - the charger runs everything backwards
          followUpQuestion: What does a charger do to the chemicals?
      misconceptions:
        - wordings:
            - a battery is a tank full of electricity
            - it goes flat when it runs out of electrons
            - charging fills it with new electrons
            - the electrons get used up until it is empty
            - a battery stores electrons and releases them until none are left
          correction: A flat battery has as many electrons as a full one, but its chemicals have reacted.
        - wordings:
            - electrons flow through the electrolyte
            - electrons swim across the liquid inside
            - ions travel along the wire
          correction: Ions move through the electrolyte, and electrons move through the outside circuit.
        - wordings:
            - you should fully drain a phone battery before charging
            - lithium batteries have a memory effect
            - running it to zero keeps it healthy
            - you should always run it flat before recharging
          correction: Lithium-ion batteries last longer when you avoid draining them completely.
        - wordings:
            - protons flow through the wire
            - neutrons carry the current
            - protons run round the circuit
          correction: Electrons carry the current through the wire.
    searchPhrases: [lithium-ion battery, why do batteries die, rechargeable batteries, what is inside a battery, phone battery, anode and cathode, electrochemistry]
  - id: t158
    title: How solar panels work
    category: technology
    difficulty: 2
    prerequisiteIds: [t092]
    relatedIds: [t159, t172, t095]
    guideQuestions:
      - What is a panel made of?
      - What arrives from the sky, and what does it do inside the material?
      - What makes the flow go one way, and how is it made fit for your home?
      - What limits how much you get?
    keywords:
      - {term: silicon, weight: 3, aliases: [semiconductor]}
      - {term: photon, weight: 3, aliases: [sunlight, light]}
      - {term: electron, weight: 3, aliases: [charge]}
      - {term: cell, weight: 2, aliases: [photovoltaic, PV]}
      - {term: electric field, weight: 2, aliases: [layer, junction, doped]}
      - {term: current, weight: 2, aliases: [DC, circuit]}
      - {term: inverter, weight: 2, aliases: [AC, alternating]}
      - {term: night, weight: 2, aliases: [cloud, cloudy, shade, efficiency, dark]}
    referenceSummary: >-
      A solar panel turns light directly into electricity, with no moving parts. It is made of
      photovoltaic cells, usually thin slices of silicon. Light arrives in packets called photons,
      and when the silicon absorbs one, it can knock an electron loose. Each cell has two layers,
      treated with different impurities, which create an electric field where they meet. That field
      steers the freed electrons one way, so they flow out through wires as direct current. An
      inverter then converts this into the alternating current that your home uses. A typical panel
      captures about a fifth of the energy that hits it. It makes less under cloud and nothing at
      night, so it is often paired with a battery.
    rubric:
      keyPoints:
        - label: Panels are made of silicon cells
          wordings:
            - photovoltaic cells are made from a semiconductor
            - a panel is lots of little silicon squares
            - it uses thin wafers of silicon
            - each cell is the same stuff as computer chips
          followUpQuestion: What is a panel made from?
        - label: Light frees electrons
          wordings:
            - absorbed photons excite electrons in the silicon
            - sunlight knocks electrons loose
            - particles of light hit the atoms and free their charges
            - the sun's rays give electrons enough energy to move
          followUpQuestion: What does light do inside the cell?
        - label: Two layers steer a current
          wordings:
            - the electric field at the junction separates charges
            - positive and negative layers push the electrons one way
            - the electrons are forced out through a wire as current
            - it's a sandwich that only lets charge flow in one direction
          followUpQuestion: Why do the electrons all go one way?
        - label: An inverter makes it usable
          wordings:
            - an inverter converts direct current to alternating current
            - a box changes DC into AC for your house
            - the power goes through an inverter to your sockets
            - it has to be converted to mains electricity
          followUpQuestion: What happens between the roof and the socket?
        - label: Output depends on the light
          wordings:
            - efficiency is about 20 percent and output varies with sunlight
            - they make nothing at night
            - clouds and shade cut the power
            - you need a battery for when it's dark
          followUpQuestion: When do panels fall short?
      misconceptions:
        - wordings:
            - solar panels run on the sun's heat
            - they work better the hotter it gets
            - the panel turns warmth into electricity
            - the panels absorb heat and convert it to electricity
          correction: Panels use light rather than heat, and become slightly less efficient when hot.
        - wordings:
            - panels make nothing on cloudy days
            - they only work in direct sunshine
            - solar is useless in winter
            - they stop working completely when it is cloudy
          correction: Panels still generate from diffuse daylight, though less than in full sun.
        - wordings:
            - the panels store energy for the night
            - a panel charges up and holds the power
            - the cells save sunlight for later
          correction: Panels store nothing, so night-time use needs a battery or the grid.
        - wordings:
            - panels convert nearly all the sunlight
            - solar panels are about ninety percent efficient
            - the panels produce alternating current directly
            - the panels put out alternating current
          correction: A panel turns about a fifth of the light into direct current, which an inverter then converts.
    searchPhrases: [solar power, photovoltaics, solar energy, how does sunlight become electricity, rooftop solar, solar cells]
  - id: t159
    title: How the power grid works
    category: technology
    difficulty: 3
    prerequisiteIds: [t155, t092]
    relatedIds: [t160, t098, t092]
    guideQuestions:
      - Where does electricity start, and what carries it across the country?
      - What is done to it for the long trip, and why?
      - What happens before it enters your home?
      - What must operators keep equal, how can they tell, and what if they fail?
    keywords:
      - {term: station, weight: 2, aliases: [plant, generator, wind farm]}
      - {term: transmission, weight: 2, aliases: [line, cable, pylon, wire]}
      - {term: voltage, weight: 3, aliases: [volt]}
      - {term: transformer, weight: 3, aliases: [substation, step up, step down]}
      - {term: loss, weight: 2, aliases: [lose, lost, waste, resistance]}
      - {term: demand, weight: 3, aliases: [supply, balance, consumption]}
      - {term: frequency, weight: 1, aliases: [hertz]}
      - {term: blackout, weight: 2, aliases: [outage, cut]}
    referenceSummary: >-
      The grid is the network that links every power station to every socket. Transformers first
      raise the electricity to a very high voltage, because that delivers the same power with less
      current, and so cuts the losses from heating the wires. Transmission lines carry it across the
      country, then substations step it down to a level that homes can use. The hard part is that
      the wires store almost nothing, so supply must match demand second by second. Operators watch
      the frequency, fifty or sixty hertz, which falls when people use more than is being generated.
      They respond by calling on extra plants or batteries. If the gap gets too large, equipment
      disconnects to protect itself, and a blackout can spread.
    rubric:
      keyPoints:
        - label: A network links generators to users
          wordings:
            - transmission lines connect generators to consumers
            - pylons and cables carry electricity from power plants
            - it's a huge web of wires joining stations to homes
            - lots of sources feed one shared network
          followUpQuestion: How does electricity cross the country?
        - label: High voltage cuts losses
          wordings:
            - stepping up the voltage reduces current and resistive losses
            - it travels at high voltage so less is wasted as heat
            - transformers boost it for long distances
            - more volts means you lose less on the way
          followUpQuestion: Why use such high voltages?
        - label: Substations step it down
          wordings:
            - distribution transformers lower the voltage for consumers
            - substations bring it down to a safe level
            - near your house it's reduced to 230 or 120 volts
            - it gets stepped down before reaching the socket
          followUpQuestion: What happens just before it reaches you?
        - label: Supply must always match demand
          wordings:
            - operators balance generation and load to hold the frequency steady
            - electricity has to be made the moment it's used
            - when everyone switches on they fire up more plants
            - if it gets out of balance you get blackouts
          followUpQuestion: What happens when everyone switches on at once?
      misconceptions:
        - wordings:
            - the grid stores electricity until you need it
            - spare power waits in the wires
            - the cables hold a reserve of electricity
            - unused electricity is stored in the grid for later
          correction: The wires store almost nothing, so generation must match use at every moment.
        - wordings:
            - high voltage makes electricity travel faster
            - they raise the voltage to speed it up
            - transformers add extra energy
            - high voltage is used so the power arrives quicker
          correction: High voltage lowers the current and so the heat loss, without adding speed or energy.
        - wordings:
            - high voltage means a higher current in the lines
            - they lower the voltage for long distances
            - low voltage loses less energy
          correction: The voltage is raised for long distances so that the current, and so the loss, is lower.
        - wordings:
            - birds are safe because power lines are all insulated
            - overhead lines are wrapped in rubber
            - pylon cables are safe to touch
          correction: Overhead transmission lines are bare metal and deadly to approach.
    searchPhrases: [national grid, how electricity gets to my house, why do blackouts happen, high voltage power lines, electrical transformers, balancing the grid]
  - id: t160
    title: How nuclear reactors work
    category: technology
    difficulty: 3
    prerequisiteIds: [t155, t101]
    relatedIds: [t101, t099, t159]
    guideQuestions:
      - What is the fuel, and what happens to it?
      - Why does the process keep itself going?
      - How is it kept steady?
      - How does that end up as electricity?
      - What are the main benefit and the main worries?
    keywords:
      - {term: uranium, weight: 3, aliases: [plutonium]}
      - {term: fission, weight: 3, aliases: [split, break apart]}
      - {term: neutron, weight: 2, aliases: [particle]}
      - {term: chain reaction, weight: 3, aliases: [domino, cascade]}
      - {term: control rod, weight: 2, aliases: [boron, absorb, moderator]}
      - {term: steam, weight: 2, aliases: [boil, heat]}
      - {term: turbine, weight: 2, aliases: [generator]}
      - {term: radioactive, weight: 2, aliases: [waste, radiation, meltdown]}
      - {term: carbon, weight: 1, aliases: [CO2, emissions, greenhouse]}
    referenceSummary: >-
      A nuclear reactor makes heat by splitting atoms, which is called fission. When a neutron hits
      a uranium nucleus, the nucleus breaks apart, releasing energy and two or three more neutrons.
      Those split further atoms, creating a chain reaction. Water usually slows the neutrons so that
      they work better, while control rods absorb the spare ones: push the rods in and the reaction
      slows or stops. The heat boils water into steam, which spins a turbine and generator. A little
      fuel gives a huge amount of steady power with almost no carbon emissions. However, the spent
      fuel stays radioactive for thousands of years, and the core must be cooled even after
      shutdown, or it can melt, as happened at Fukushima.
    rubric:
      keyPoints:
        - label: Splitting uranium releases heat
          wordings:
            - fission of uranium nuclei releases energy
            - atoms get split and give off loads of heat
            - a neutron hits uranium and breaks it apart
            - the fuel rods get hot as nuclei break in two
          followUpQuestion: Where does the heat come from?
        - label: Neutrons keep a chain reaction going
          wordings:
            - each fission emits neutrons that cause further fissions
            - one split sets off the next like dominoes
            - it's a self-sustaining chain reaction
            - the bits flying out hit more atoms
          followUpQuestion: Why does one split lead to more?
        - label: Control rods regulate it
          wordings:
            - control rods absorb neutrons to regulate the reaction
            - you lower rods in to slow it down
            - boron soaks up the extra neutrons
            - rods act as brakes so it doesn't run away
          followUpQuestion: How do you turn a reactor down?
        - label: Steam drives a turbine
          wordings:
            - the coolant raises steam to drive a turbine generator
            - the heat boils water and spins a turbine
            - it's a fancy kettle turning a generator
            - steam pushes blades round to make electricity
          followUpQuestion: How does the heat become electricity?
        - label: It is low in carbon but leaves radioactive waste
          wordings:
            - it is low carbon but spent fuel remains radioactive
            - there's hardly any CO2 but the waste lasts thousands of years
            - it's clean power with a risk of meltdown
            - the leftovers give off radiation and must be stored safely
          followUpQuestion: What is the trade-off?
      misconceptions:
        - wordings:
            - a reactor can explode like an atomic bomb
            - a meltdown is a nuclear explosion
            - the plant could go off like a nuke
            - it can blow up like Hiroshima
            - if it overheats it goes off like a nuclear bomb
          correction: Reactor fuel cannot detonate like a bomb, and accidents involve overheating, steam or hydrogen.
        - wordings:
            - reactors fuse atoms together
            - nuclear plants run on fusion
            - they burn uranium like coal
            - the reactor joins atoms together by fusion
          correction: Today's power reactors split heavy atoms by fission.
        - wordings:
            - the cooling towers give off radioactive smoke
            - the clouds from the towers are radiation
            - reactors pump out lots of carbon dioxide
          correction: The clouds from cooling towers are ordinary water.
        - wordings:
            - control rods speed up the reaction
            - pushing the rods in makes more power
            - the radiation is turned directly into electricity
          correction: Control rods absorb neutrons to slow the reaction, and its heat makes steam for a turbine.
    searchPhrases: [nuclear power, is nuclear energy safe, atomic energy, nuclear power plant, nuclear waste, what is a meltdown]
  - id: t161
    title: How fridges and heat pumps work
    category: technology
    difficulty: 3
    prerequisiteIds: [t089]
    relatedIds: [t089, t091, t121]
    guideQuestions:
      - What do these machines really do with heat?
      - What flows round the pipes, and what happens to it on the cold side?
      - What happens to it on the hot side, and how does it get cold again?
      - Why does this beat an ordinary electric radiator?
    keywords:
      - {term: move, weight: 3, aliases: [transfer, carry, shift]}
      - {term: refrigerant, weight: 3, aliases: [coolant, fluid, liquid]}
      - {term: evaporate, weight: 3, aliases: [evaporator, boil, vapour, gas]}
      - {term: absorb, weight: 2, aliases: [soak up, pick up, extract]}
      - {term: compressor, weight: 3, aliases: [compress, squeeze, squash]}
      - {term: condense, weight: 2, aliases: [condenser, release, dump]}
      - {term: expand, weight: 2, aliases: [expansion, valve, pressure drop]}
      - {term: efficient, weight: 2, aliases: [efficiency, three times, four times, less electricity]}
    referenceSummary: >-
      Fridges and heat pumps move heat from a cold place to a warmer one. A fluid called a
      refrigerant circulates in a sealed loop. On the cold side it is at low pressure, so it
      evaporates, and absorbs heat as it does. A compressor then squeezes the gas, making it hot. On
      the warm side it condenses back into liquid and releases that heat, which is why the back of a
      fridge feels warm. Finally it expands through a valve, turns cold and starts again. A heat
      pump does the same thing, taking heat from outdoors into your house. Because it moves heat
      rather than making it, it is very efficient, delivering about three units for each unit of
      electricity.
    rubric:
      keyPoints:
        - label: They move heat rather than make cold
          wordings:
            - they use work to transfer heat from cold to warm
            - a fridge takes heat from inside and dumps it in the kitchen
            - a heat pump pulls warmth from outdoors into the house
            - they just shift heat from one place to another
          followUpQuestion: Where does the heat in a fridge go?
        - label: Evaporating refrigerant absorbs heat
          wordings:
            - low-pressure refrigerant evaporates and absorbs heat
            - a special liquid boils and soaks up warmth
            - the fluid turns to gas and cools things like sweat
            - cold coolant in the pipes picks up heat
          followUpQuestion: What happens on the cold side?
        - label: Compressing releases the heat and expanding resets the cycle
          wordings:
            - compressed vapour condenses and then passes through an expansion valve
            - squeezing the gas makes it hot so it gives off heat
            - the compressor raises the pressure and the coils release the warmth
            - it turns back to liquid then expands and goes cold again
          followUpQuestion: What is the compressor for?
        - label: Moving heat takes less energy than making it
          wordings:
            - the coefficient of performance is around three
            - you get three or four times more heat than the electricity you use
            - it's far more efficient than an electric heater
            - carrying heat is cheaper than generating it
          followUpQuestion: How can more heat come out than electricity goes in?
      misconceptions:
        - wordings:
            - a fridge creates cold
            - it pumps coldness into the box
            - the machine generates cold and adds it to the food
            - the fridge manufactures cold
            - the fridge makes cold air and blows it inside
          correction: Cold is not a substance, and a fridge works by removing heat.
        - wordings:
            - heat pumps can't work below freezing
            - there is no heat in cold air
            - they are useless in winter
            - heat pumps do not work when it is freezing
          correction: Freezing air still holds heat, and heat pumps can extract it well below zero.
        - wordings:
            - leaving the fridge door open cools the room
            - an open fridge works as air conditioning
            - the fridge destroys the heat
            - you can cool your kitchen by opening the fridge
          correction: A fridge releases more heat than it removes, so an open one warms the room.
        - wordings:
            - the refrigerant gets used up like fuel
            - a heat pump burns its refrigerant
            - you must refill the coolant every year
          correction: The refrigerant circulates in a sealed loop and is not consumed.
    searchPhrases: [how does a refrigerator work, air conditioning, should I get a heat pump, refrigeration cycle, air source heat pump, why is the back of the fridge warm]
