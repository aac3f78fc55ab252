id: weather-and-climate
title: Weather and climate
searchPhrases: [meteorology, climate science, how weather works, the atmosphere, climate change and global warming, environmental science, storms and forecasts, the climate crisis, extreme weather]
topics:
  - id: t127
    title: The water cycle, clouds and rain
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t128, t121, t130]
    guideQuestions:
      - How does water get into the air, in what form, and what powers that?
      - What happens to moist air as it climbs?
      - What is a cloud made of, and when does it let go?
      - Where does the water go after it lands?
    keywords:
      - {term: Sun, weight: 2, aliases: [sunlight, solar, sunshine]}
      - {term: evaporate, weight: 3, aliases: [evaporation, transpiration]}
      - {term: vapour, weight: 2, aliases: [gas, steam]}
      - {term: cool, weight: 2, aliases: [cold, colder, chill]}
      - {term: condense, weight: 3, aliases: [condensation, back into liquid]}
      - {term: droplet, weight: 2, aliases: [drop, ice crystal]}
      - {term: precipitation, weight: 2, aliases: [snow, hail, fall]}
      - {term: river, weight: 2, aliases: [runoff, run off, groundwater, stream, soak]}
    referenceSummary: >-
      The water cycle is the endless movement of water between sea, sky and land, powered by the Sun. Its warmth makes water evaporate from oceans, lakes and leaves, becoming an invisible vapour and leaving any salt behind. As moist air rises it expands and cools, so the vapour starts to condense on specks of dust. Each forms a tiny droplet or ice crystal, and billions together make a cloud. When they merge and grow too heavy for the rising air to hold, they fall as precipitation, meaning rain, snow or hail. Some soaks into the ground, and some runs down a river back to the sea. The same water keeps going round, so your drink may once have rained on dinosaurs.
    rubric:
      keyPoints:
        - label: The Sun evaporates water
          wordings:
            - solar energy drives evaporation and transpiration
            - the Sun heats the sea and turns water into vapour
            - puddles and lakes dry up into the air
            - water becomes an invisible gas and rises
            - evaporation is liquid turning into gas
          followUpQuestion: How does water get into the air?
        - label: Rising air cools and vapour condenses into clouds
          wordings:
            - rising air cools and vapour condenses on nuclei
            - it is colder up high so it turns back into tiny droplets
            - little drops gather on dust and make clouds
            - condensation forms the clouds
            - condensation is gas turning into liquid
          followUpQuestion: How does a cloud form?
        - label: Droplets grow until they fall
          wordings:
            - droplets coalesce and fall as precipitation
            - the drops join up and get too heavy
            - it comes down as rain snow or hail
            - they grow until the air cannot hold them up
          followUpQuestion: Why does a cloud start to rain?
        - label: Water returns to the sea and goes round again
          wordings:
            - runoff and groundwater return it to the oceans
            - it flows down rivers back to the sea
            - some soaks into the ground
            - it collects in lakes and the whole thing starts again
          followUpQuestion: What happens to rain after it lands?
      misconceptions:
        - wordings:
            - clouds are made of water vapour
            - clouds are a gas like smoke
            - the white stuff you see is vapour
            - clouds are just gas
            - the clouds you see are water vapour
          correction: Vapour is invisible, and clouds are tiny liquid droplets or ice crystals.
        - wordings:
            - water has to boil to evaporate
            - the Sun boils the ocean
            - evaporation only happens at a hundred degrees
            - water only evaporates when it reaches boiling point
            - the water has to boil before it rises
          correction: Water evaporates from its surface at ordinary temperatures.
        - wordings:
            - condensation is liquid turning into gas
            - evaporation is gas turning into liquid
            - vapour condenses when it warms up
          correction: Evaporation turns liquid into vapour, and cooling condenses it back into droplets.
        - wordings:
            - the salt evaporates with the water
            - rain from the sea is salty
            - clouds create brand new water
          correction: The same water circulates, and it leaves its salt behind when it evaporates.
    searchPhrases: [why does it rain, how do clouds form, evaporation and condensation, hydrological cycle, where does rain come from, how does snow form]
  - id: t128
    title: What makes wind and weather
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t130, t132, t089]
    guideQuestions:
      - What powers it all, and why do places differ in temperature?
      - What does heated air do, and what makes air move sideways?
      - Why don't winds blow straight across the globe?
      - What happens where two bodies of air meet, and what brings clear skies?
    keywords:
      - {term: Sun, weight: 3, aliases: [solar, sunlight, sunshine]}
      - {term: uneven, weight: 2, aliases: [unevenly, equator, poles, tropics]}
      - {term: rise, weight: 3, aliases: [convection, goes up, lift]}
      - {term: pressure, weight: 3, aliases: [high to low, highs and lows, anticyclone]}
      - {term: Coriolis, weight: 2, aliases: [spin, rotation, rotate]}
      - {term: front, weight: 2, aliases: [air mass, collide]}
      - {term: cloud, weight: 2, aliases: [rain, storm]}
    referenceSummary: >-
      Weather is the atmosphere moving heat around. The Sun warms the Earth in an uneven way, heating the equator more than the poles, and land faster than sea. Warm air tends to rise, leaving low pressure below, while sinking air makes high pressure. Wind is simply air flowing from high towards low, and the bigger the difference, the harder it blows. You feel this as a sea breeze on a hot day. Over long distances the Earth's spin bends the flow, which is the Coriolis effect, so weather systems swirl. Where warm and cold air masses meet at a front, the warm air is lifted and cools, bringing cloud and rain. That is why lows tend to be stormy, while highs are usually calm and dry.
    rubric:
      keyPoints:
        - label: The Sun heats the Earth unevenly
          wordings:
            - uneven solar heating drives atmospheric circulation
            - the equator gets more sun than the poles
            - land warms up faster than the sea
            - some places get hotter than others
          followUpQuestion: Where does the energy for weather come from?
        - label: Air flows from high to low pressure
          wordings:
            - pressure gradients drive air from high to low pressure
            - warm air rises and cooler air rushes in to replace it
            - wind is air moving to even out the pressure
            - a bigger difference makes it blow harder
            - warm air rises and cold air sinks because cold air is heavier
          followUpQuestion: What makes air move?
        - label: The Earth's spin bends the winds
          wordings:
            - the Coriolis effect deflects moving air
            - the planet is turning so winds curve
            - rotation makes weather systems swirl
            - the spin steers them right in the north and left in the south
          followUpQuestion: Why do weather systems swirl?
        - label: Fronts and lows bring rain, and highs bring calm
          wordings:
            - air masses meet at fronts where uplift produces precipitation
            - when warm and cold air collide you get clouds and storms
            - low pressure means rain and high pressure means clear skies
            - sinking air keeps it dry and settled
          followUpQuestion: Why is low pressure usually wet?
      misconceptions:
        - wordings:
            - wind blows from low to high pressure
            - high pressure brings storms
            - low pressure means sunny weather
            - air gets sucked into the high pressure
            - air flows from low pressure towards high pressure
          correction: Air moves from high towards low pressure, and it is lows that bring storms.
        - wordings:
            - wind is caused only by the Earth spinning
            - the ground turns underneath still air to make wind
            - clouds push the air along
            - the Earth's rotation is what creates the wind
          correction: Uneven heating drives the wind, and the Earth's spin only steers it.
        - wordings:
            - cold air rises
            - warm air sinks
            - hot air is heavier than cold air
          correction: Warm air is less dense, so it rises while cold air sinks.
        - wordings:
            - the Sun heats the whole Earth evenly
            - the poles get as much sun as the equator
            - the sea heats up faster than land
          correction: The equator is heated more than the poles, and land warms faster than sea.
    searchPhrases: [why does the wind blow, high and low pressure, cold and warm fronts, read a weather map, Coriolis effect, sea breeze]
  - id: t129
    title: The greenhouse effect
    category: science
    difficulty: 1
    prerequisiteIds: [t095]
    relatedIds: [t131, t095, t063]
    guideQuestions:
      - How does energy reach the ground, and in what form does it leave?
      - Which gases get in the way, and what do they do?
      - What would the Earth be like without them?
      - What are people doing to the balance?
    keywords:
      - {term: sunlight, weight: 2, aliases: [sun, solar, sunshine]}
      - {term: infrared, weight: 3, aliases: [infra red, heat, thermal radiation]}
      - {term: atmosphere, weight: 2, aliases: [air, atmospheric]}
      - {term: carbon dioxide, weight: 3, aliases: [CO2, c o two, carbon]}
      - {term: methane, weight: 2, aliases: [water vapour, nitrous oxide]}
      - {term: absorb, weight: 3, aliases: [trap, blanket, hold in]}
      - {term: frozen, weight: 2, aliases: [cold, colder, freezing, minus eighteen, ice]}
      - {term: fossil fuel, weight: 2, aliases: [coal, oil, emission, burning]}
    referenceSummary: >-
      The greenhouse effect is the way that certain gases keep a planet warm. Sunlight passes easily through the atmosphere and heats the ground, which gives that energy off again as invisible infrared. Nitrogen and oxygen let it through, but carbon dioxide, methane and water vapour absorb it and radiate it in all directions, including back down. Like a blanket, they slow the loss of heat to space, so the surface is warmer. This is natural and essential. Without it the Earth would be frozen, averaging about minus eighteen degrees Celsius instead of plus fifteen. The trouble is that burning fossil fuel adds more of these gases, thickening the blanket, so the planet must warm until energy out matches energy in again.
    rubric:
      keyPoints:
        - label: Sunlight comes in and leaves as infrared
          wordings:
            - the surface absorbs sunlight and emits infrared radiation
            - light passes through the air and warms the ground
            - the Earth gives the energy back off as heat
            - it arrives as visible light and leaves as infrared
          followUpQuestion: How does energy arrive, and how does it leave?
        - label: Certain gases absorb it and send some back
          wordings:
            - greenhouse gases absorb and re-emit infrared
            - carbon dioxide methane and water vapour trap the heat
            - they act like a blanket round the planet
            - some warmth gets sent back down instead of escaping to space
            - the main greenhouse gases let incoming sunlight through and trap the heat
          followUpQuestion: What do greenhouse gases do?
        - label: The natural effect keeps the Earth habitable
          wordings:
            - the natural effect raises surface temperature by about 33 degrees
            - without it the planet would be frozen
            - we need it to stay warm enough for life
            - otherwise it would be about minus eighteen
          followUpQuestion: What would happen with no greenhouse effect?
        - label: Our emissions are strengthening it
          wordings:
            - human emissions enhance the effect and cause global warming
            - burning fossil fuels adds more carbon dioxide
            - we are making the blanket thicker
            - extra gas from cars and factories heats the planet up
          followUpQuestion: How are people changing it?
      misconceptions:
        - wordings:
            - the ozone hole lets extra heat in
            - the ozone layer causes the greenhouse effect
            - the gases trap ultraviolet rays
            - it is caused by the hole in the ozone layer
            - heat gets in through the hole in the ozone
            - it happens because we damaged the ozone
          correction: The effect involves outgoing infrared and is separate from the ozone hole.
        - wordings:
            - the greenhouse effect is entirely man made
            - it is purely harmful and we should get rid of it
            - it did not exist before pollution
            - the greenhouse effect is unnatural and entirely bad
          correction: The effect is natural and essential, and the problem is that we are strengthening it.
        - wordings:
            - oxygen is the main greenhouse gas
            - nitrogen traps most of the heat
            - all gases trap heat equally
          correction: Nitrogen and oxygen let infrared through, while water vapour, carbon dioxide and methane absorb it.
        - wordings:
            - greenhouse gases trap the incoming sunlight
            - carbon dioxide magnifies the Sun's rays
            - the gases form a solid lid
          correction: The gases are mixed through the air, let sunlight pass and absorb outgoing infrared.
    searchPhrases: [greenhouse gases, how does CO2 trap heat, why does carbon dioxide warm the planet, methane and warming, why is Venus so hot, Earth's energy balance]
  - id: t130
    title: How hurricanes form
    category: science
    difficulty: 2
    prerequisiteIds: [t127, t128]
    relatedIds: [t132, t131, t128]
    guideQuestions:
      - Where do they start, and what conditions do they need?
      - How does the storm feed itself and draw in more wind?
      - Why does it swirl, and what lies at its centre?
      - What does the most harm, and what finally kills it?
    keywords:
      - {term: warm ocean, weight: 3, aliases: [warm water, warm sea, tropical, ocean, tropics]}
      - {term: moist, weight: 2, aliases: [evaporate, moisture, humid, vapour, evaporation]}
      - {term: rise, weight: 2, aliases: [updraft, goes up, convection]}
      - {term: condense, weight: 2, aliases: [condensation, latent heat, releases heat, cloud]}
      - {term: low pressure, weight: 2, aliases: [pressure, suck]}
      - {term: Coriolis, weight: 2, aliases: [rotation, spin, rotate]}
      - {term: eye, weight: 3, aliases: [eyewall, calm]}
      - {term: surge, weight: 1, aliases: [flood, flooding]}
      - {term: land, weight: 2, aliases: [landfall, ashore, inland]}
    referenceSummary: >-
      A hurricane is a giant heat engine that runs on warm ocean water, at least about twenty-six degrees Celsius. Moist air begins to rise in a cluster of thunderstorms, and as its vapour condenses it releases heat, making the air climb even faster. That leaves low pressure below, which draws in more damp air, so the storm feeds itself, provided that winds aloft don't tear it apart. The Earth's rotation, through the Coriolis effect, sets it spinning, which is why hurricanes don't form on the equator. At the centre is a calm eye, ringed by the fiercest winds. The worst killer is usually water, from the storm surge and heavy rain. Over land or cold sea, it loses its fuel and dies.
    rubric:
      keyPoints:
        - label: Warm seas supply the fuel
          wordings:
            - tropical cyclones need sea surface temperatures above 26 degrees
            - they start over warm ocean water
            - hot seas evaporate loads of moisture
            - the energy comes from tropical water
          followUpQuestion: Where does a hurricane get its energy?
        - label: Rising, condensing air feeds the storm
          wordings:
            - condensation releases latent heat which lowers the surface pressure
            - damp air rises and more rushes in underneath
            - forming clouds gives off heat so it climbs faster
            - the low pressure sucks in more air and it keeps growing
          followUpQuestion: How does the storm strengthen itself?
        - label: The Earth's rotation spins it round an eye
          wordings:
            - the Coriolis effect organises rotation around the eye
            - the Earth's spin makes the winds spiral
            - there is a calm eye in the middle
            - the strongest winds whirl in a wall around the centre
          followUpQuestion: Why does it spin, and what is in the middle?
        - label: It floods coasts, then dies over land
          wordings:
            - landfall brings storm surge and cuts off the energy supply
            - it weakens over land with no warm water to feed on
            - it pushes the sea ashore and causes flooding
            - cold water starves it
          followUpQuestion: What happens when it reaches the coast?
      misconceptions:
        - wordings:
            - the eye is the most violent part
            - winds are strongest inside the eye
            - the very centre has the worst weather
            - the eye is the most dangerous bit
            - the strongest winds are right in the eye
          correction: The eye is calm, and the strongest winds are in the wall around it.
        - wordings:
            - hurricanes form when hot and cold fronts collide
            - they are just big tornadoes
            - they gain strength over land
            - they get stronger once they hit land
          correction: Hurricanes grow from warm seas, without fronts, and usually weaken over land.
        - wordings:
            - hurricanes form over cold water
            - hurricanes have high pressure at the centre
            - they feed on cold dry air
          correction: Hurricanes are low-pressure storms that feed on warm, moist ocean air.
        - wordings:
            - hurricanes form right on the equator
            - the Coriolis effect is strongest at the equator
            - they all spin the same way in both hemispheres
          correction: The Coriolis effect vanishes at the equator and turns storms in opposite directions on either side.
    searchPhrases: [typhoons and cyclones, tropical storms, eye of the storm, what causes a hurricane, storm surge, why do hurricanes spin]
  - id: t131
    title: Why the climate is changing
    category: science
    difficulty: 2
    prerequisiteIds: [t129]
    relatedIds: [t133, t063, t158]
    guideQuestions:
      - Which human activities are responsible, and what do they release?
      - How does that affect the planet, and by how much so far?
      - How do we know that nature isn't the cause?
      - What effects can we already see, and what would stop it?
    keywords:
      - {term: fossil fuel, weight: 3, aliases: [coal, oil, petrol]}
      - {term: deforestation, weight: 1, aliases: [forest, farming, agriculture, cattle, trees]}
      - {term: carbon dioxide, weight: 3, aliases: [CO2, c o two, carbon, methane]}
      - {term: greenhouse, weight: 3, aliases: [trap, blanket, green house]}
      - {term: warming, weight: 2, aliases: [temperature, degree, hotter]}
      - {term: Sun, weight: 1, aliases: [solar, volcano, ice core]}
      - {term: sea level, weight: 2, aliases: [melt, heatwave, heat wave, drought, flood]}
      - {term: emissions, weight: 2, aliases: [net zero, renewable, clean energy, emit]}
    referenceSummary: >-
      The climate is changing mainly because people burn fossil fuel. Coal, oil and gas, along with deforestation and farming, have raised the carbon dioxide in the air by about half since the Industrial Revolution. It is a greenhouse gas, so it slows the escape of heat, and the result is well over one degree Celsius of warming so far. Climate has changed naturally before, but natural causes don't fit this time. The Sun hasn't brightened in recent decades, and the extra carbon carries the chemical fingerprint of fossil sources. We already see fiercer heatwaves, heavier downpours, shrinking ice and a rising sea level. Because the gas lingers for centuries, temperatures will keep climbing until our emissions fall to net zero.
    rubric:
      keyPoints:
        - label: Burning fossil fuels adds carbon dioxide
          wordings:
            - fossil fuel combustion and deforestation have raised carbon dioxide by half
            - we burn coal oil and gas
            - cars factories and farms pump out CO2 and methane
            - since the Industrial Revolution we have been putting carbon in the air
          followUpQuestion: What are people doing that changes the climate?
        - label: The extra gas has warmed the planet by over a degree
          wordings:
            - an enhanced greenhouse effect has raised global temperature by more than one degree
            - the gases trap heat like a thicker blanket
            - the world is about 1.3 degrees hotter
            - less warmth escapes to space so it builds up
          followUpQuestion: How does the gas change the temperature?
        - label: Natural causes don't explain it
          wordings:
            - solar and volcanic activity cannot account for the observed trend
            - the Sun has not got brighter
            - ice cores show this is far faster than natural cycles
            - the carbon has a fingerprint that points to us
          followUpQuestion: How do we know that it isn't the Sun?
        - label: Effects are here and grow until emissions stop
          wordings:
            - impacts include sea level rise and more extreme heat
            - ice is melting and there are more floods and droughts
            - warming continues until we reach net zero
            - we need to cut emissions and switch to clean energy
          followUpQuestion: What is it doing, and what would halt it?
      misconceptions:
        - wordings:
            - it is simply part of a natural cycle
            - the Sun is causing the current warming
            - volcanoes emit more carbon than humans
            - the warming is all natural
            - the Sun is just getting hotter
            - today's warming is mostly down to the Sun
          correction: Natural factors can't explain recent warming, and people emit far more carbon dioxide than volcanoes do.
        - wordings:
            - the hole in the ozone layer causes global warming
            - plastic litter is heating the planet
            - heat comes in through the ozone hole
            - the ozone hole is letting more heat in
          correction: The warming is driven by greenhouse gases, and the ozone hole and plastic litter are separate problems.
        - wordings:
            - cold winters disprove global warming
            - it snowed so the planet is not warming
            - weather and climate are the same
          correction: Climate is the long-term average, and cold spells still occur as it rises.
        - wordings:
            - scientists are evenly split on the cause
            - there is no scientific consensus
            - half of climate scientists disagree
            - scientists are still split on whether it is us
          correction: Nearly all climate scientists agree that human emissions cause the current warming.
    searchPhrases: [global warming, what causes climate change, is climate change man-made, carbon emissions, net zero, rising sea levels]
  - id: t132
    title: Ocean currents and El Niño
    category: science
    difficulty: 3
    prerequisiteIds: [t128]
    relatedIds: [t133, t062, t130]
    guideQuestions:
      - What drives the flows at the surface, and what drives the deep ones?
      - What do they carry, and why is Britain so mild?
      - Where does El Niño happen, and what changes from a normal year?
      - What does it do to fishing and to weather worldwide?
    keywords:
      - {term: wind, weight: 3, aliases: [trade winds, trades]}
      - {term: salty, weight: 2, aliases: [salt, salinity, dense, density, thermohaline]}
      - {term: heat, weight: 2, aliases: [warm water, warmth]}
      - {term: Gulf Stream, weight: 2, aliases: [conveyor, North Atlantic Drift, gulfstream]}
      - {term: Pacific, weight: 3, aliases: [Peru, South America]}
      - {term: weaken, weight: 2, aliases: [slacken, die down, reverse, weaker]}
      - {term: upwelling, weight: 1, aliases: [nutrient, wells up]}
      - {term: drought, weight: 2, aliases: [flood, rain, rainfall]}
    referenceSummary: >-
      Ocean currents are great flows of seawater that move heat around the planet. At the surface they are driven by wind and steered by the Earth's spin, like the Gulf Stream, which helps to keep Britain mild. Deep currents begin where cold, salty water sinks near the poles. El Niño is a natural disruption in the tropical Pacific. Normally the trade winds push warm water west towards Indonesia, and cold, nutrient-rich water rises off Peru, which is called upwelling. Every two to seven years those winds weaken, and the warm water spreads back east, taking the rain with it. Fish catches collapse, Peru floods, Australia and Indonesia face drought, and the whole world runs slightly hotter. The opposite phase is La Niña.
    rubric:
      keyPoints:
        - label: Wind and density drive the currents
          wordings:
            - surface currents are wind driven and deep circulation is density driven
            - the wind drags the top layer along
            - cold salty water sinks near the poles
            - differences in temperature and salt run a giant conveyor belt
          followUpQuestion: What sets seawater moving?
        - label: Currents carry heat around the globe
          wordings:
            - currents redistribute heat from the equator towards the poles
            - the Gulf Stream keeps Britain mild
            - they bring tropical warmth to colder places
            - they even out the planet's temperature
          followUpQuestion: How do currents affect climate?
        - label: In El Niño, trade winds weaken and warm water moves east
          wordings:
            - weakened trade winds warm the eastern tropical Pacific
            - the winds die down and warm water sloshes back to South America
            - normally it is piled up near Indonesia but every few years it shifts
            - the cold water stops welling up off Peru
            - El Niño is the warm phase and La Niña is the cold phase
          followUpQuestion: What changes in the Pacific during El Niño?
        - label: It shifts rain and temperature worldwide
          wordings:
            - El Niño alters global rainfall and raises mean temperature
            - Peru gets floods while Australia gets drought
            - the fish disappear without the nutrients
            - it messes up weather all over the world
          followUpQuestion: Who feels its effects, and how?
      misconceptions:
        - wordings:
            - El Niño is a big storm
            - El Niño is caused by global warming
            - it is a new man made phenomenon
            - El Niño is a kind of hurricane
          correction: El Niño is a natural ocean pattern that has recurred for thousands of years.
        - wordings:
            - El Niño happens when trade winds get stronger
            - El Niño cools the eastern Pacific
            - it happens every year
            - El Niño comes round every single year
            - the trade winds strengthen during El Niño
            - during El Niño the Pacific gets colder
          correction: It comes every two to seven years, when the trade winds weaken and the eastern Pacific warms.
        - wordings:
            - La Niña is the warm phase
            - El Niño is the cold phase
            - El Niño and La Niña are the same
          correction: El Niño warms the eastern tropical Pacific, and La Niña cools it.
        - wordings:
            - El Niño happens in the Atlantic
            - El Niño is part of the Gulf Stream
            - El Niño starts in the Arctic
          correction: El Niño arises in the tropical Pacific.
    searchPhrases: [El Nino and La Nina, Gulf Stream, ocean conveyor belt, thermohaline circulation, ENSO, how oceans affect weather]
  - id: t133
    title: Climate feedbacks and tipping points
    category: science
    difficulty: 3
    prerequisiteIds: [t131]
    relatedIds: [t139, t132, t063]
    guideQuestions:
      - What can a feedback do to an initial warming?
      - What happens as the white Arctic turns into dark sea?
      - What is hidden in Siberia's ground, and why does it matter?
      - What makes something a tipping point, and which systems are at risk?
    keywords:
      - {term: amplify, weight: 3, aliases: [loop, vicious circle, vicious cycle, reinforce, more warming]}
      - {term: ice, weight: 2, aliases: [snow, melt]}
      - {term: reflect, weight: 2, aliases: [albedo, absorb, bounce]}
      - {term: permafrost, weight: 2, aliases: [perma frost, frozen ground, frozen soil, tundra, thaw]}
      - {term: methane, weight: 2, aliases: [carbon, CO2, greenhouse gas]}
      - {term: threshold, weight: 2, aliases: [critical level, limit, point of no return]}
      - {term: irreversible, weight: 2, aliases: [reverse, undo, go back, permanent, self sustaining]}
      - {term: Greenland, weight: 2, aliases: [Amazon, Antarctica, rainforest, Atlantic]}
    referenceSummary: >-
      A climate feedback is a knock-on effect that can amplify or dampen a change. Bright ice, for instance, reflects sunlight. When it melts, the dark sea absorbs more heat, which melts more ice. Warmer air also holds more water vapour, and thawing permafrost releases methane and carbon dioxide, all adding to the warming. Other feedbacks steady things, chiefly that a hotter planet radiates more heat. A tipping point is a threshold beyond which a change keeps itself going and is effectively irreversible, like a chair leaning too far. The Greenland ice sheet, the Amazon rainforest and the Atlantic currents may each have one. Nobody knows exactly where they lie, and some would unfold over centuries, but every fraction of a degree raises the risk.
    rubric:
      keyPoints:
        - label: Feedbacks amplify or dampen a change
          wordings:
            - positive feedbacks amplify warming and negative feedbacks dampen it
            - warming triggers something that causes more warming
            - it is a vicious circle
            - a knock-on effect loops back on the original change
          followUpQuestion: What is a feedback?
        - label: Lost ice means more absorbed sunlight
          wordings:
            - melting ice lowers the albedo
            - white ice reflects sunlight but dark water soaks it up
            - less ice means more heat which melts more ice
            - the Arctic loses its mirror
            - the sea absorbs more sunlight than ice because ice reflects more light
          followUpQuestion: Why does melting ice cause more melting?
        - label: Thawing ground releases greenhouse gases
          wordings:
            - thawing permafrost emits methane and carbon dioxide
            - frozen soil melts and lets out trapped gas
            - old plants in the tundra start to rot
            - Siberia's stored carbon gets into the air
          followUpQuestion: Why does permafrost matter?
        - label: Past a threshold, change sustains itself
          wordings:
            - a tipping point is a threshold for self sustaining irreversible change
            - beyond it there is no going back even if we stop
            - Greenland could keep melting or the Amazon could turn to savannah
            - push it too far and it flips into a new state
          followUpQuestion: How does a tipping point differ from gradual change?
      misconceptions:
        - wordings:
            - positive feedback is good for the climate
            - negative feedback makes warming worse
            - positive means beneficial
            - positive feedback helps cool things down
            - a positive feedback is a good one that stabilises the climate
            - positive feedback means it is good for the planet
            - a positive feedback cools things back down
          correction: Positive means that it amplifies a change, and negative that it dampens one.
        - wordings:
            - at exactly 1.5 degrees everything collapses overnight
            - after one tipping point cutting emissions is pointless
            - the Earth will turn into Venus
          correction: There are several uncertain thresholds, and every bit of avoided warming still limits the harm.
        - wordings:
            - ice absorbs more sunlight than the sea
            - dark water reflects more light
            - losing sea ice cools the planet
          correction: Ice reflects sunlight and dark water absorbs it, so losing ice adds warming.
        - wordings:
            - tipping points are easy to reverse
            - it bounces straight back once we stop
            - we know exactly where each tipping point is
            - cut emissions and it all goes straight back to normal
          correction: The thresholds are uncertain, and a change beyond one is effectively irreversible.
    searchPhrases: [climate point of no return, melting permafrost, ice albedo, runaway warming, Amazon dieback, why 1.5 degrees matters]
