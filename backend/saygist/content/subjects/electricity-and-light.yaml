id: electricity-and-light
title: Electricity, light and sound
searchPhrases: [electromagnetism, electricity and magnetism, waves, optics, basic electronics, physics of light, how electricity works, acoustics, electrical engineering basics]
topics:
  - id: t092
    title: How electric circuits work
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t093, t157, t172]
    guideQuestions:
      - What actually moves in the wire, and what is that movement called?
      - What drives it, and what holds it back?
      - Why does opening a switch turn a lamp off?
      - In which two ways can you connect several bulbs?
    keywords:
      - {term: electrons, weight: 3, aliases: [charge, charged particles]}
      - {term: current, weight: 3, aliases: [amp, ampere, currant]}
      - {term: voltage, weight: 3, aliases: [volt, potential difference]}
      - {term: battery, weight: 2, aliases: [power source, power supply, cell]}
      - {term: resistance, weight: 3, aliases: [resist, resistor, ohm]}
      - {term: loop, weight: 2, aliases: [closed path, complete path, unbroken, circle]}
      - {term: series, weight: 1, aliases: [one after another, in a row]}
      - {term: parallel, weight: 1, aliases: [branch, separate paths, side by side]}
    referenceSummary: >-
      A circuit is a closed loop that carries energy from a source to a device. Metal wires are full of loose electrons, and their flow is called current. A battery supplies the push, or voltage, much as a pump drives water round pipes. Parts such as bulbs oppose the flow with resistance, turning electrical energy into light and heat. Ohm's law ties these together, so more voltage gives more current and more resistance gives less. Opening a switch breaks the loop, and the flow stops everywhere. Bulbs in series share a single path, so if one fails they all go out. In parallel each has its own branch, which is why you can turn off one lamp without darkening the house.
    rubric:
      keyPoints:
        - label: Current is a flow of charge
          wordings:
            - current is the rate of flow of electric charge
            - electrons drift along the metal wire
            - tiny charged particles move like water in a pipe
            - amps tell you how much electricity is flowing
          followUpQuestion: What is moving inside a wire?
        - label: Voltage drives it and resistance limits it
          wordings:
            - by Ohm's law current equals voltage divided by resistance
            - the battery gives the push and the bulb resists it
            - voltage is like pressure and resistance is like a narrow pipe
            - more volts means more flow and more resistance means less
          followUpQuestion: What decides how much current flows?
        - label: The loop must be complete
          wordings:
            - current flows only in a closed conducting loop
            - a switch opens a gap and everything stops
            - it needs an unbroken path out of the battery and back
            - break the circle and the light goes off
          followUpQuestion: What does a switch do?
        - label: Parts can be in series or in parallel
          wordings:
            - series components share one path while parallel components have separate branches
            - in series if one bulb blows they all go out
            - house lights are in parallel so each works by itself
            - you can wire them one after another or side by side
          followUpQuestion: Why doesn't one dead bulb darken your house?
      misconceptions:
        - wordings:
            - the bulb uses up the current
            - electrons get consumed by the device
            - less current comes back to the battery
            - the lamp eats up the electrons
            - the current gets used up as it goes round
            - there is less current after the bulb
          correction: The same current returns to the battery, and it is energy that the bulb takes.
        - wordings:
            - the battery creates electrons
            - the wires are empty until the battery fills them
            - a flat battery has run out of electrons
            - the battery pours electrons into the empty wire
          correction: The electrons are already in the wires, and the battery only pushes them.
        - wordings:
            - voltage flows through the wire
            - voltage and current are the same thing
            - voltage is the speed of the electrons
          correction: Current is the flow, and voltage is the push between two points.
        - wordings:
            - electrons race round the wire at the speed of light
            - each electron zooms from the switch to the bulb instantly
            - more resistance gives more current
          correction: Electrons drift slowly although the push spreads fast, and more resistance means less current.
    searchPhrases: [volts amps and ohms, Ohm's law, what is electricity, series and parallel, how does a light switch work, voltage versus current]
  - id: t093
    title: How magnets work
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t098, t134, t120]
    guideQuestions:
      - What are the two ends called, and how do they treat each other?
      - What surrounds a magnet and lets it act without touching?
      - What is going on inside, and why only in certain materials?
      - How can you make one that switches on and off?
    keywords:
      - {term: pole, weight: 3, aliases: [north, south, poll]}
      - {term: attract, weight: 2, aliases: [attraction, pull, stick]}
      - {term: repel, weight: 2, aliases: [repulsion, push apart, push away]}
      - {term: field, weight: 3, aliases: [lines of force, invisible force]}
      - {term: electron, weight: 2, aliases: [spin, atom]}
      - {term: line up, weight: 2, aliases: [align, alignment, domain, same direction, same way]}
      - {term: iron, weight: 2, aliases: [steel, nickel, cobalt, ferromagnetic]}
      - {term: electromagnet, weight: 2, aliases: [current, coil, electricity]}
    referenceSummary: >-
      Every magnet has a north pole and a south pole. Opposite poles attract and like poles repel, acting through an invisible field that fills the space around them. The source lies inside atoms, where each electron behaves like a tiny magnet. In most materials these point every which way and cancel out. But in iron, nickel and cobalt they line up in patches called domains, and when the domains agree, their effects add up. That is why cutting a magnet in half just gives you two smaller ones. Moving charge makes a field too, so a current in a coil of wire becomes an electromagnet that you can switch off. Currents in the Earth's core do the same, which is what turns a compass needle.
    rubric:
      keyPoints:
        - label: Opposite poles attract and like poles repel
          wordings:
            - opposite poles attract and like poles repel
            - every magnet has a north and a south end
            - north sticks to south but two norths push apart
            - matching ends shove each other away
          followUpQuestion: What happens when two magnets meet?
        - label: A field carries the force
          wordings:
            - a magnetic field exerts force at a distance
            - there is an invisible region of force around it
            - iron filings show lines looping from one end to the other
            - the field reaches out so they need not touch
          followUpQuestion: How does a magnet act across a gap?
        - label: Tiny atomic magnets line up
          wordings:
            - electron spins align in domains in ferromagnetic materials
            - in iron the atoms all point the same way
            - each electron is a mini magnet and they add up
            - in most materials they point randomly and cancel out
          followUpQuestion: What is different inside magnetised iron?
        - label: Electric current makes magnetism too
          wordings:
            - moving charge produces a magnetic field
            - run current through a coil and you get an electromagnet
            - wrap wire round a nail and connect a battery
            - electricity makes a magnet you can turn on and off
          followUpQuestion: How does a scrapyard crane let go of a car?
      misconceptions:
        - wordings:
            - magnets attract all metals
            - any metal sticks to a magnet
            - copper and aluminium are pulled just like iron
            - magnets stick to every kind of metal
          correction: Only a few metals, chiefly iron, nickel and cobalt, are strongly attracted.
        - wordings:
            - cutting a magnet leaves one pole on each piece
            - you can separate north from south by breaking it
            - half a magnet has only a single pole
            - cut it in half and you get a separate north and south
          correction: Each piece becomes a complete magnet with both poles.
        - wordings:
            - one end is positively charged and the other negatively charged
            - the electrons all gather at one end
            - poles are made of static charge
          correction: A magnet has no charged ends, and its poles come from aligned electron spins.
        - wordings:
            - matching poles attract each other
            - two north poles pull together
            - opposite poles repel
          correction: Like poles repel and opposite poles attract.
    searchPhrases: [magnetism, magnetic fields, how does a compass work, electromagnets, why is iron magnetic, fridge magnets]
  - id: t094
    title: What sound is
    category: science
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t095, t338, t121]
    guideQuestions:
      - What is a guitar string doing when it makes a note?
      - How does that reach you, and why is space silent?
      - What makes a note high or low, and a whisper different from a shout?
      - What happens when it arrives at your head?
    keywords:
      - {term: vibration, weight: 3, aliases: [vibrate, shake, wobble, back and forth]}
      - {term: wave, weight: 3, aliases: [ripple, compression, soundwave]}
      - {term: medium, weight: 2, aliases: [air, molecule, particle]}
      - {term: vacuum, weight: 1, aliases: [nothing to carry, nothing to travel, empty]}
      - {term: frequency, weight: 2, aliases: [hertz, per second, faster]}
      - {term: pitch, weight: 2, aliases: [pitched, treble]}
      - {term: amplitude, weight: 2, aliases: [loud, louder, loudness, volume, decibel]}
      - {term: eardrum, weight: 2, aliases: [ear, ear drum, cochlea]}
    referenceSummary: >-
      Sound is a vibration travelling through matter. When a guitar string shakes, it squeezes and stretches the air beside it, and each molecule nudges the next, so a pressure wave spreads outwards at about 340 metres a second. The air itself only moves back and forth. Sound needs a medium, whether gas, liquid or solid, which is why the vacuum of space is silent. The number of vibrations each second is the frequency, and we hear it as pitch, so faster means higher. The size of the vibration is its amplitude, which we hear as loudness. When the wave reaches you it shakes your eardrum, and the inner ear turns that movement into nerve signals, which your brain experiences as music or speech.
    rubric:
      keyPoints:
        - label: Vibrations spread as a pressure wave
          wordings:
            - a vibrating source creates a longitudinal wave of compressions and rarefactions
            - something shakes and pushes on the air around it
            - molecules bump their neighbours and pass it along
            - ripples of pressure spread outwards
          followUpQuestion: How does a string's movement cross a room?
        - label: It needs matter to travel through
          wordings:
            - sound requires a medium and cannot cross a vacuum
            - space is silent because there is nothing to carry it
            - it travels through air water or solids
            - no particles means no noise
          followUpQuestion: Why is there no sound in space?
        - label: Frequency sets pitch and amplitude sets loudness
          wordings:
            - frequency determines pitch and amplitude determines loudness
            - faster vibrations make a higher note
            - bigger waves are louder
            - pitch is measured in hertz and volume in decibels
          followUpQuestion: What makes a sound higher, and what makes it louder?
        - label: The ear turns vibration into nerve signals
          wordings:
            - the eardrum and cochlea convert vibrations into nerve impulses
            - it shakes your eardrum and your brain hears it
            - tiny hairs in the inner ear send signals
            - your ear picks up the wobble and tells the brain
          followUpQuestion: How do you hear the wave?
      misconceptions:
        - wordings:
            - sound travels fine through a vacuum
            - you could hear explosions in space
            - sound is an electromagnetic wave
            - sound can travel through empty space
          correction: Sound is a vibration of matter, so it can't cross a vacuum.
        - wordings:
            - the air itself flies from the speaker to your ear
            - the same molecules travel the whole way
            - sound particles shoot across the room
          correction: The molecules only jiggle in place while the disturbance travels.
        - wordings:
            - sound is fastest in air
            - water and solids slow sound down
            - higher notes travel faster than low ones
            - sound moves faster through air than through water
          correction: Sound is faster in water and most solids than in air, and pitch barely affects its speed.
        - wordings:
            - louder sounds travel faster
            - a bigger amplitude gives a higher pitch
            - frequency decides how loud it is
          correction: Amplitude sets loudness and frequency sets pitch, and neither changes the speed.
    searchPhrases: [sound waves, how do we hear, speed of sound, pitch and frequency, why is space silent, acoustics]
  - id: t095
    title: Light and the electromagnetic spectrum
    category: science
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t096, t097, t100]
    guideQuestions:
      - What is light made of, and how fast does it cross empty space?
      - Which property separates one kind from another?
      - What lies on either side of the part that our eyes detect?
      - Why is one end more dangerous than the other?
    keywords:
      - {term: wave, weight: 2, aliases: [ripple, fields, photon]}
      - {term: wavelength, weight: 3, aliases: [wave length, frequency]}
      - {term: visible, weight: 3, aliases: [colour, rainbow, we can see]}
      - {term: radio, weight: 2, aliases: [microwave, wifi]}
      - {term: infrared, weight: 2, aliases: [infra red, thermal]}
      - {term: ultraviolet, weight: 2, aliases: [UV, ultra violet]}
      - {term: X-ray, weight: 2, aliases: [gamma, xray, ex ray]}
      - {term: energy, weight: 2, aliases: [energetic, ionising]}
    referenceSummary: >-
      Light is a wave of electric and magnetic fields that can cross empty space at about three hundred thousand kilometres a second. It belongs to a whole family, the electromagnetic spectrum, whose members differ only in wavelength. The longest are radio waves, then microwaves, then infrared, which we feel as warmth. Next comes the thin visible band, running from red to violet. Shorter still are ultraviolet, X-rays and gamma rays. The shorter the wave, the higher its frequency and the more energy each photon carries. That is why radio passes by harmlessly, while ultraviolet burns your skin and X-rays can damage DNA. So your phone signal, your toaster's glow and a hospital scan are all light, and we see only a sliver.
    rubric:
      keyPoints:
        - label: Light is a wave of electric and magnetic fields
          wordings:
            - light is oscillating electric and magnetic fields propagating through a vacuum
            - it is a wave that needs nothing to travel through
            - it crosses space at three hundred thousand kilometres a second
            - all these waves move at the speed of light
          followUpQuestion: What is waving in a light wave?
        - label: The kinds differ only in wavelength
          wordings:
            - the spectrum is ordered by wavelength and frequency
            - it runs from long radio waves to short gamma rays
            - microwaves infrared ultraviolet and X-rays are all the same kind of thing
            - the only difference is how stretched out the waves are
          followUpQuestion: How does a radio wave differ from an X-ray?
        - label: We see only a narrow band
          wordings:
            - visible light is a narrow band between infrared and ultraviolet
            - our eyes pick up just a tiny slice
            - the colours from red to violet sit in the middle
            - most of it is invisible to us
          followUpQuestion: How much of the spectrum can you see?
        - label: Shorter waves carry more energy
          wordings:
            - higher frequency photons carry more energy and can ionise atoms
            - short waves pack more punch and damage cells
            - UV gives you sunburn and X-rays can harm DNA
            - long radio waves are low energy and safe
          followUpQuestion: Why does ultraviolet harm you when radio doesn't?
      misconceptions:
        - wordings:
            - radio waves are sound waves
            - sound is part of the electromagnetic spectrum
            - radio travels at the speed of sound
            - radio waves are a kind of sound
          correction: Radio waves are a form of light, while sound is a vibration of matter.
        - wordings:
            - gamma rays travel faster than radio waves
            - higher frequency light moves faster
            - each kind has its own speed in a vacuum
            - X rays move faster than visible light
          correction: All electromagnetic waves travel at the same speed in a vacuum.
        - wordings:
            - longer wavelengths have more energy
            - red light is more energetic than blue
            - radio waves have the highest frequency
          correction: Shorter wavelengths have the higher frequency and the more energetic photons.
        - wordings:
            - microwaves are radioactive
            - wifi is radioactive
            - radio waves are ionising
          correction: Radio waves and microwaves have too little energy to ionise atoms or make anything radioactive.
    searchPhrases: [what is light, radio waves and microwaves, UV and infrared, how do X-rays differ from light, EM radiation, wavelength and colour]
  - id: t096
    title: Why the sky is blue
    category: science
    difficulty: 2
    prerequisiteIds: [t095]
    relatedIds: [t097, t129, t344]
    guideQuestions:
      - What is daylight a mixture of?
      - What does it run into on the way down, and what happens then?
      - Why is blue affected most, and why don't we see purple?
      - What changes in the evening?
    keywords:
      - {term: sunlight, weight: 2, aliases: [sun, white light]}
      - {term: colours, weight: 2, aliases: [rainbow, spectrum]}
      - {term: atmosphere, weight: 2, aliases: [air, atmospheric]}
      - {term: molecule, weight: 2, aliases: [nitrogen, oxygen, particle, gas]}
      - {term: scatter, weight: 3, aliases: [Rayleigh, bounce, deflect]}
      - {term: wavelength, weight: 3, aliases: [wave length, short waves, shorter, frequency]}
      - {term: violet, weight: 1, aliases: [sensitive, indigo]}
      - {term: sunset, weight: 2, aliases: [sunrise, dusk, orange, horizon]}
    referenceSummary: >-
      The sky is blue because air redirects blue light more than red. Sunlight looks white but is a mixture of all the colours. As it enters the atmosphere, each tiny molecule of nitrogen or oxygen can scatter it in a new direction. This effect, Rayleigh scattering, is far stronger for a short wavelength, so blue is thrown around several times more than red and reaches you from every part of the sky. Violet scatters even more, but sunlight contains less of it and our eyes are less sensitive to it. At sunset the light crosses much more air, so most of the blue is lost on the way, leaving red and orange. On the airless Moon, the sky is black even by day.
    rubric:
      keyPoints:
        - label: Sunlight contains every colour
          wordings:
            - white sunlight is a mixture of all visible wavelengths
            - light from the Sun has every colour of the rainbow in it
            - it looks white but is really all the colours mixed
            - daylight contains the whole spectrum
          followUpQuestion: What colours are in sunlight?
        - label: Air molecules scatter short waves most
          wordings:
            - Rayleigh scattering by air molecules is strongest at short wavelengths
            - blue bounces off the gas much more than red
            - blue has shorter waves so it gets knocked all over the sky
            - nitrogen and oxygen send blue light in every direction
          followUpQuestion: What does air do to blue light?
        - label: We see blue rather than violet
          wordings:
            - the eye is less sensitive to violet and sunlight contains less of it
            - our eyes pick up blue better than purple
            - violet scatters more but we barely see it
            - the Sun gives out less violet
          followUpQuestion: Why isn't the sky violet?
        - label: A longer path turns sunsets red
          wordings:
            - at sunset the longer atmospheric path removes the blue
            - when the Sun is low light goes through more air
            - only red and orange are left in the evening
            - the blue is scattered away before it gets to you
          followUpQuestion: Why are sunsets red?
      misconceptions:
        - wordings:
            - the sky reflects the ocean
            - it is a reflection of the sea
            - water vapour makes it blue
            - the sky mirrors the colour of the sea
            - it is blue because it reflects the water
            - the blue comes from the ocean
          correction: The colour comes from scattering by air molecules, even over dry deserts.
        - wordings:
            - the air absorbs all the other colours
            - the atmosphere refracts light like a prism
            - oxygen is a blue gas that tints the sky
          correction: The cause is scattering, not absorption or refraction.
        - wordings:
            - blue has the longest wavelength
            - red scatters more than blue
            - long waves scatter the most
            - blue light has a longer wavelength so it scatters
          correction: Blue has a shorter wavelength than red, and short waves scatter most.
        - wordings:
            - ozone makes it blue
            - the blue comes from ozone
            - it is the ozone layer
          correction: The daytime blue comes from scattering by nitrogen and oxygen molecules.
    searchPhrases: [Rayleigh scattering, why are sunsets red, colour of the sky, why isn't the sky violet, scattering of light, why is the sky black on the Moon]
  - id: t097
    title: How lenses and rainbows bend light
    category: science
    difficulty: 3
    prerequisiteIds: [t095]
    relatedIds: [t358, t096, t102]
    guideQuestions:
      - What happens to a ray that enters glass, why, and what is that called?
      - How does the shape of a magnifying glass form an image?
      - Why does sunshine fan out into bands?
      - What path does a ray take after a shower, and where must you stand?
    keywords:
      - {term: refraction, weight: 3, aliases: [refract, refractive, changes direction]}
      - {term: slow, weight: 3, aliases: [speed, slower]}
      - {term: curved, weight: 2, aliases: [convex, concave, bulge, thicker in the middle]}
      - {term: focus, weight: 3, aliases: [focal, converge, one point, single point]}
      - {term: colour, weight: 2, aliases: [wavelength, spectrum, violet]}
      - {term: dispersion, weight: 2, aliases: [disperse, split, prism, separate]}
      - {term: raindrop, weight: 2, aliases: [droplet, drop]}
      - {term: reflect, weight: 2, aliases: [reflection, bounce]}
    referenceSummary: >-
      Lenses and rainbows both depend on refraction. Light slows down in glass or water, so a ray arriving at an angle swerves, like a trolley with one wheel in sand. A lens has curved surfaces that bend each ray by a different amount. One that bulges in the middle brings them to a focus, forming an image in a camera or your eye. Each colour slows slightly differently, with violet bending more than red, so white light fans out. That is called dispersion. In a rainbow, sunlight enters a raindrop, bends, reflects off the back and bends again as it leaves, at about forty-two degrees from the way it came. That is why you see an arc only with the Sun behind you.
    rubric:
      keyPoints:
        - label: Light bends because its speed changes
          wordings:
            - refraction occurs when light changes speed at a boundary
            - light slows down in glass or water and swerves
            - one side of the beam hits first so it turns
            - that is why a straw looks broken in a drink
          followUpQuestion: Why does light change direction in glass?
        - label: A curved lens brings rays to a focus
          wordings:
            - a convex lens converges rays at a focal point
            - the curved glass steers the light to one spot
            - your eye or a camera focuses rays into an image
            - a bulging lens gathers light and a hollow one spreads it
          followUpQuestion: What does a lens's shape do?
        - label: Each colour bends by a different amount
          wordings:
            - dispersion separates wavelengths because the refractive index varies
            - violet bends more than red
            - white light splits into colours like in a prism
            - each colour turns at a slightly different angle
          followUpQuestion: Why do the colours separate?
        - label: Raindrops refract and reflect sunlight back to you
          wordings:
            - sunlight refracts into a droplet reflects internally and exits at 42 degrees
            - light goes into the raindrop and bounces off the back
            - every drop acts like a tiny prism and mirror
            - you need the Sun behind you and the rain in front
          followUpQuestion: What happens inside a raindrop?
      misconceptions:
        - wordings:
            - light speeds up in glass
            - light travels faster in water than air
            - denser materials make light go quicker
            - light accelerates when it enters the glass
          correction: Light travels more slowly in glass and water than in air.
        - wordings:
            - the raindrops add colour to the light
            - a prism creates new colours
            - the glass dyes the light
            - the water paints the light different colours
            - the prism adds the colours to white light
          correction: The colours are already in white light and are only separated.
        - wordings:
            - red bends the most
            - violet is refracted least
            - longer wavelengths bend more
          correction: Violet is refracted most and red least.
        - wordings:
            - you can walk to the end of a rainbow
            - a rainbow is an object in a fixed place
            - the rainbow touches the ground at one spot
          correction: A rainbow appears at a fixed angle from your eye, so it moves as you do.
    searchPhrases: [refraction, how do rainbows form, how do glasses work, prisms, how does a magnifying glass work, optics, Snell's law]
  - id: t098
    title: How generators and motors work
    category: science
    difficulty: 3
    prerequisiteIds: [t092, t093]
    relatedIds: [t155, t164, t159]
    guideQuestions:
      - Which two main parts do both machines share?
      - What happens when you turn one by hand, and who discovered it?
      - What happens when you connect a battery instead, and what keeps it going?
      - What is converted into what, and what drives the big ones in power stations?
    keywords:
      - {term: magnet, weight: 3, aliases: [magnetic, magnetism, electromagnet]}
      - {term: coil, weight: 3, aliases: [wire, winding, copper]}
      - {term: current, weight: 3, aliases: [electricity, voltage, electrons]}
      - {term: induction, weight: 2, aliases: [induce, Faraday]}
      - {term: spin, weight: 2, aliases: [rotate, rotation, rotor]}
      - {term: force, weight: 2, aliases: [push, repel, torque]}
      - {term: reverse, weight: 2, aliases: [commutator, flip, alternating, opposite, backwards]}
      - {term: turbine, weight: 1, aliases: [steam, wind, dam]}
    referenceSummary: >-
      A generator and a motor are really the same machine, a coil of wire and a magnet, run in opposite directions. In a generator, you spin one past the other. The changing magnetic field drives a current through the wire, an effect called induction, which Michael Faraday discovered in 1831. In a power station, a turbine driven by steam, water or wind does the turning. In a motor, you feed current in. The coil becomes an electromagnet and feels a force from the magnet, which twists it round. The current must reverse every half turn to keep it going. So a generator converts motion into electrical energy and a motor converts it back, which is how an electric car recharges as it brakes.
    rubric:
      keyPoints:
        - label: A changing magnetic field induces a current
          wordings:
            - a changing magnetic field induces a voltage in a conductor
            - spin a magnet near a coil of wire and electricity flows
            - Faraday found that moving a magnet pushes electrons along
            - a turbine turns coils inside magnets to make current
          followUpQuestion: How does turning something produce electricity?
        - label: A current in a magnetic field feels a force
          wordings:
            - a current carrying coil in a magnetic field experiences a torque
            - the coil becomes an electromagnet and gets pushed round
            - send electricity through the wire and the magnets make it spin
            - the two fields attract and repel to turn the shaft
          followUpQuestion: What makes a motor turn?
        - label: The current keeps reversing to sustain the spin
          wordings:
            - a commutator reverses the current every half turn
            - the direction keeps flipping so it carries on spinning
            - alternating current swaps the poles over and over
            - switching the flow stops it getting stuck
          followUpQuestion: Why doesn't the coil stop after half a turn?
        - label: They are one machine run both ways
          wordings:
            - generators convert mechanical to electrical energy and motors do the reverse
            - a motor is just a generator running backwards
            - one turns movement into electricity and the other electricity into movement
            - an electric car uses its motor to recharge when braking
          followUpQuestion: How are the two machines related?
      misconceptions:
        - wordings:
            - a stationary magnet next to a wire makes current
            - the energy comes out of the magnets
            - the magnet gets used up to make electricity
            - a magnet just sitting in a coil produces a steady current
          correction: Only a changing field induces current, and the energy comes from whatever does the turning.
        - wordings:
            - a motor can drive a generator to power itself forever
            - generators create free energy from nothing
            - connect the two and you get perpetual motion
            - the generator creates energy out of nothing
            - the motor and generator would run forever
          correction: Both machines only convert energy, and each loses some as heat.
        - wordings:
            - friction in the generator makes the electricity
            - rubbing the magnet on the wire builds up charge
            - the generator manufactures new electrons
          correction: A changing magnetic field pushes electrons already in the wire, with no rubbing needed.
        - wordings:
            - Edison discovered induction
            - Einstein invented the generator
            - Newton discovered induction
          correction: Michael Faraday demonstrated induction in 1831.
    searchPhrases: [electromagnetic induction, Faraday's law, how does a dynamo work, electric motor, alternator, how do magnets make electricity]
