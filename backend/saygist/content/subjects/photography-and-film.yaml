id: photography-and-film
title: Photography and film
searchPhrases: [learn photography, take better photos, filmmaking, how movies are made, cinematography, film studies, use my camera, make videos, appreciate cinema, videography]
topics:
  - id: t358
    title: How a camera works
    category: arts
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t359, t360, t097]
    guideQuestions:
      - What does a camera collect, and which part makes the picture sharp?
      - Which two parts control how much gets in?
      - What does it land on, and what is that surface divided into?
      - How does the result become a colour photo?
    keywords:
      - {term: light, weight: 3, aliases: [photon, rays]}
      - {term: lens, weight: 3, aliases: [curved glass, optics]}
      - {term: focus, weight: 2, aliases: [bend, refract]}
      - {term: aperture, weight: 2, aliases: [hole, opening, iris]}
      - {term: shutter, weight: 2, aliases: [curtain, exposure time, shudder]}
      - {term: sensor, weight: 3, aliases: [film, censor, chip]}
      - {term: pixel, weight: 2, aliases: [megapixel, photosite, tiny dots, tiny squares]}
      - {term: processor, weight: 1, aliases: [process, software, electrical signal, digital, numbers]}
    referenceSummary: >-
      A camera is a dark box that records light. Light bounces off a scene and enters the lens,
      which bends the rays to focus a sharp, upside-down image at the back. Two parts control how
      much arrives. The aperture is an adjustable hole, like the pupil of your eye, and the shutter
      decides for how long the light is collected, often a tiny fraction of a second. The image once
      fell on chemical film, but today it lands on a sensor divided into millions of cells. Each
      pixel turns the light that hits it into an electrical signal, measured through a red, green or
      blue filter. A processor then combines those readings into a colour picture and saves it. Your
      phone works in the same way, only smaller.
    rubric:
      keyPoints:
        - label: A lens focuses light from the scene
          wordings:
            - the lens refracts light to form a focused image
            - light bounces off things and comes in through the lens
            - curved glass bends the rays to make a sharp picture
            - like an eye it gathers light and focuses it at the back
          followUpQuestion: What does the lens do?
        - label: Aperture and shutter control how much light enters
          wordings:
            - the aperture and shutter regulate the amount and duration of light
            - a hole gets bigger or smaller like your pupil
            - the shutter opens for a split second
            - how wide and how long it opens sets the brightness
            - the shutter controls how long light comes in and the aperture is the size of the hole
          followUpQuestion: How does it avoid too much or too little light?
        - label: A sensor or film records the light
          wordings:
            - photosites on the sensor convert photons into electric charge
            - it lands on a chip with millions of pixels
            - old cameras used film that reacts to light
            - each tiny square measures how bright it is
          followUpQuestion: What is at the back of the camera?
        - label: A processor turns the readings into a picture
          wordings:
            - the processor reconstructs colour from red green and blue filtered readings
            - the signals become numbers saved as a file
            - software puts the dots together into a photo
            - red green and blue measurements are combined into full colour
          followUpQuestion: How do the measurements become a colour image?
      misconceptions:
        - wordings:
            - more megapixels always means better photos
            - quality depends only on the megapixels
            - the pixel count is all that matters
            - more pixels guarantee a sharper photo
            - megapixels are what decides picture quality
          correction: The lens, sensor size and lighting usually matter more than the pixel count.
        - wordings:
            - the camera sends out rays to capture the scene
            - it shoots a beam to scan things
            - a camera works without any light
          correction: A camera only collects light that comes from the scene.
        - wordings:
            - the lens records the picture
            - the image is stored in the lens
            - the shutter does the focusing
          correction: The lens focuses, the shutter times the exposure, and the sensor records.
        - wordings:
            - the aperture controls how long light comes in
            - the shutter is the size of the hole
            - a smaller aperture lets in more light
            - the aperture sets how long the sensor is exposed
          correction: The aperture sets the size of the opening, and the shutter sets the time.
    searchPhrases: [parts of a camera, digital camera sensor, how phone cameras work, what are megapixels, camera lenses, how photos are captured, film versus digital]

  - id: t359
    title: Composing a photograph
    category: arts
    difficulty: 1
    prerequisiteIds: [t358]
    relatedIds: [t360, t363, t345]
    guideQuestions:
      - What should you decide first, and what should you leave out?
      - Which well-known guideline says where to place it?
      - How can a road or a doorway steer the viewer?
      - How do you add a sense of distance or find a fresher view?
    keywords:
      - {term: subject, weight: 3, aliases: [focal point, main thing, point of interest]}
      - {term: background, weight: 2, aliases: [clutter, distraction, distracting, simplify]}
      - {term: rule of thirds, weight: 3, aliases: [thirds, grid, off centre]}
      - {term: leading lines, weight: 3, aliases: [line, lead the eye, draw the eye, guide the eye]}
      - {term: frame, weight: 2, aliases: [crop, border]}
      - {term: foreground, weight: 2, aliases: [depth, layers]}
      - {term: angle, weight: 2, aliases: [viewpoint, get low, crouch, perspective]}
      - {term: balance, weight: 1, aliases: [symmetry, negative space, empty space]}
    referenceSummary: >-
      Composition is arranging what is in a picture so that the viewer looks where you intend. Start
      by choosing one clear subject, then move closer or sideways to clear distractions from the
      background. The rule of thirds suggests imagining a three by three grid and placing the
      subject where the lines cross, which often gives a livelier balance than the centre. Leading
      lines, such as a road or a fence, pull the eye towards it, and a doorway or branches can frame
      it. Something in the foreground adds depth, and changing your angle changes the feeling.
      Crouch to a child's height, for example, and the picture enters their world. These are
      guidelines rather than laws, so break them when symmetry or empty space says it better.
    rubric:
      keyPoints:
        - label: Choose one subject and remove distractions
          wordings:
            - establish a clear focal point and simplify the background
            - decide what the photo is about
            - get closer and cut out the clutter
            - make sure nothing behind steals attention from the main thing
          followUpQuestion: What should the viewer notice first?
        - label: The rule of thirds guides placement
          wordings:
            - the rule of thirds places subjects on the intersections of a grid
            - put the person a bit off centre
            - imagine a noughts and crosses grid over the picture
            - keep the horizon a third of the way up for balance
          followUpQuestion: Where in the picture would you put the subject?
        - label: Lines and frames lead the eye
          wordings:
            - leading lines and natural framing direct attention
            - a road or fence pulls your eye into the shot
            - shoot through a doorway or window to frame it
            - use paths and edges that point at the subject
          followUpQuestion: How can the surroundings point at your subject?
        - label: Foreground and viewpoint add depth and interest
          wordings:
            - foreground layers and vantage point create depth
            - put something close in front so it feels three dimensional
            - crouch down or climb up for a different angle
            - move around instead of always shooting from eye level
          followUpQuestion: How do you stop a picture from looking flat and ordinary?
      misconceptions:
        - wordings:
            - the subject must always be in the centre
            - you must always obey the rule of thirds
            - breaking the rules always ruins a photo
            - always put the person dead centre
            - the subject should always go right in the middle
            - the main thing has to be dead centre
            - you must never break the rule of thirds
          correction: Placement is a choice, and both centred and off-centre pictures can work.
        - wordings:
            - an expensive camera gives you good composition
            - you need better gear to take good photos
            - the camera composes the shot for you
          correction: Composition depends on where you stand and what you include, with any camera.
        - wordings:
            - fit as much as possible into the picture
            - the more things in the shot the better
            - the background does not matter
            - cram everything into the frame
          correction: Extra elements compete with the subject, so leaving things out usually helps.
        - wordings:
            - the rule of thirds means centring the subject
            - the rule of thirds means three subjects
            - the subject should fill exactly a third
            - the rule of thirds puts the subject in the middle square
          correction: The rule of thirds places the subject off centre, on the lines of a three by three grid.
    searchPhrases: [rule of thirds, photo composition, take better pictures on my phone, leading lines, framing a shot, why my photos look boring, travel photography tips]

  - id: t360
    title: Getting the exposure right
    category: arts
    difficulty: 2
    prerequisiteIds: [t358]
    relatedIds: [t361, t359, t358]
    guideQuestions:
      - What is exposure, and how does a picture look when it is wrong?
      - Which three settings control it?
      - What side effect does each have on the picture?
      - If you change one, what must you do with the others?
    keywords:
      - {term: light, weight: 2, aliases: [bright, brightness, dark]}
      - {term: aperture, weight: 3, aliases: [f stop, f number, opening]}
      - {term: shutter speed, weight: 3, aliases: [shutter, shudder speed]}
      - {term: ISO, weight: 3, aliases: [I S O, sensitivity, sensitive, eye so]}
      - {term: depth of field, weight: 2, aliases: [background, in focus, bokeh]}
      - {term: motion, weight: 2, aliases: [movement, freeze, shake, moving]}
      - {term: noise, weight: 2, aliases: [grain, grainy, noisy, speckle]}
      - {term: balance, weight: 2, aliases: [triangle, trade off, compensate, make up for]}
    referenceSummary: >-
      Exposure is how much light a photograph gets. Too much washes out the highlights, and too
      little buries the shadows. Three settings decide how bright it looks, and each has a side
      effect. The aperture is the size of the lens opening. A wide one, with a low f-number, admits
      more light and gives a shallow depth of field, blurring the background. Shutter speed is how
      long the light comes in, so a fast one freezes motion and a slow one smears it. ISO brightens
      the signal, but high values show more noise. You have to balance the three. For indoor sport,
      for example, you need a fast shutter, so you open the aperture and raise the ISO to
      compensate. Choose the effect you want first, then adjust the rest.
    rubric:
      keyPoints:
        - label: Exposure is how much light is captured
          wordings:
            - exposure is the amount of light reaching the sensor
            - it is how bright or dark the photo comes out
            - too much and it is washed out too little and it is murky
            - overexposed or underexposed shots lose detail
          followUpQuestion: What does a badly exposed photo look like?
        - label: Aperture sets light and depth of field
          wordings:
            - a wider aperture admits more light and reduces depth of field
            - a big opening blurs the background
            - a low f number lets in more light
            - a small hole keeps everything in focus
            - a small aperture keeps everything sharp and a wide aperture blurs the background
          followUpQuestion: How do you blur a background?
        - label: Shutter speed sets light and motion blur
          wordings:
            - shutter speed determines exposure time and motion blur
            - a fast shutter freezes action
            - leaving it open longer is brighter but smears movement
            - slow speeds show camera shake
            - a long exposure makes the picture brighter
          followUpQuestion: How do you freeze a runner?
        - label: Higher ISO brightens but shows more noise
          wordings:
            - raising ISO amplifies the signal and visible noise
            - turn up the ISO in the dark but it gets grainy
            - ISO is like the sensitivity of the sensor
            - keep it low for a clean picture
            - high ISO makes it more grainy
          followUpQuestion: What is the price of a high ISO?
        - label: The three settings trade off
          wordings:
            - the exposure triangle means a change in one must be offset by another
            - you have to balance all three
            - if you speed up the shutter open the lens wider to make up for it
            - pick the setting that matters most and adjust the other two
          followUpQuestion: What must you do after changing one setting?
      misconceptions:
        - wordings:
            - a bigger f number means a bigger opening
            - a high f stop lets in more light
            - f sixteen is wider than f two
            - the higher the f number the wider the aperture
            - a bigger f number lets in more light
          correction: A lower f-number means a wider opening and more light.
        - wordings:
            - a faster shutter lets in more light
            - a fast shutter makes the photo brighter
            - a slow shutter freezes motion
            - a long exposure makes the picture darker
          correction: A faster shutter admits less light and freezes motion.
        - wordings:
            - higher ISO gives better quality
            - raising the ISO has no downside
            - ISO lets more light into the camera
            - high ISO makes it less grainy
            - you can raise the ISO without losing quality
          correction: ISO only brightens what was captured, so high values show more noise.
        - wordings:
            - a wide aperture keeps everything sharp
            - a small aperture blurs the background
            - a low f number gives deep focus
            - a wide aperture keeps everything in focus
          correction: A wide aperture gives a shallow depth of field, and a narrow one keeps more in focus.
    searchPhrases: [exposure triangle, aperture shutter speed and ISO, shoot in manual mode, why are my photos dark, blurry background, what is an f stop, camera settings]

  - id: t361
    title: Lighting for photos and film
    category: arts
    difficulty: 2
    prerequisiteIds: [t358]
    relatedIds: [t363, t344, t362]
    guideQuestions:
      - What two qualities can light have, and how can you tell them apart on a face?
      - How does the position of the source change what you see?
      - Which three lamps make up the classic set-up?
      - How do the tint and contrast affect the viewer?
    keywords:
      - {term: soft, weight: 3, aliases: [diffused, softer, gentle, softbox]}
      - {term: hard, weight: 2, aliases: [harsh, direct sun]}
      - {term: shadow, weight: 3, aliases: [shade, shading]}
      - {term: direction, weight: 2, aliases: [side, angle, front]}
      - {term: key, weight: 2, aliases: [main light, three point]}
      - {term: fill, weight: 2, aliases: [reflector, bounce]}
      - {term: backlight, weight: 2, aliases: [back light, rim, behind]}
      - {term: warm, weight: 1, aliases: [colour temperature, golden hour, white balance, cool]}
      - {term: mood, weight: 2, aliases: [dramatic, atmosphere, emotion, drama]}
    referenceSummary: >-
      Lighting shapes a subject and tells us how to feel about it. A small source, like the midday
      sun, gives hard light with a crisp shadow. A large one, like a window or a cloudy sky, gives
      soft light that flatters faces. Direction matters too, because light from the front flattens,
      while light from the side reveals shape and texture. The classic arrangement uses three lamps.
      The key is the main source, the fill lifts the shadows that it casts, and the backlight
      separates the person from the background. Colour and contrast then set the mood. Warm evening
      light feels inviting, and a comedy is usually bright and even, whereas a thriller leaves half
      the face in darkness. So good lighting is about control rather than quantity.
    rubric:
      keyPoints:
        - label: Light is hard or soft, depending on the source's size
          wordings:
            - small sources give hard light and large diffused sources give soft light
            - midday sun makes harsh sharp shadows
            - a window or cloudy day is gentle and flattering
            - spreading the light out softens the shadows
            - a big source gives soft light and small lights make harsh shadows
          followUpQuestion: Why is a cloudy day good for portraits?
        - label: Direction reveals or flattens shape
          wordings:
            - the direction of light determines modelling and texture
            - light from the side gives a face depth
            - straight from the front looks flat
            - from behind you get a silhouette and from below it looks creepy
          followUpQuestion: What changes when you move the light to the side?
        - label: Three-point lighting uses key, fill and backlight
          wordings:
            - three point lighting combines a key a fill and a backlight
            - one main lamp does the work and a weaker one lifts the shadows
            - a light behind separates the person from the background
            - you use a main light a reflector and a rim light
          followUpQuestion: What does each of the three lamps do?
        - label: Colour and contrast set the mood
          wordings:
            - colour temperature and contrast establish mood
            - warm golden light feels cosy and blue feels cold
            - deep shadows make it dramatic or scary
            - comedies are bright and even while thrillers are dark
          followUpQuestion: How would you light a frightening scene?
      misconceptions:
        - wordings:
            - more light is always better
            - bright midday sun is best for portraits
            - good lighting removes every shadow
            - just make it as bright as possible
            - harsh noon sunlight is the most flattering
            - you should get rid of all shadows
            - the brighter the better
          correction: Quality and direction matter more than quantity, and shadows give shape.
        - wordings:
            - soft light just means dim light
            - turning a lamp down makes it softer
            - moving the light further away softens it
            - the further away the light the softer it gets
          correction: Softness comes from a source that is large relative to the subject, so closer is softer.
        - wordings:
            - the fill is the brightest light
            - the key light goes behind the subject to fill shadows
            - all three lights should be equally bright
          correction: The key is the main light, and the fill is weaker so that some shadow remains.
        - wordings:
            - a small source gives soft light
            - big lights make harsh shadows
            - cloudy days give hard light
            - a small light gives soft shadows
          correction: Small sources give hard light, and large ones such as a cloudy sky give soft light.
    searchPhrases: [three point lighting, portrait lighting, hard and soft light, golden hour, lighting for video, natural light photography, cinematic lighting]

  - id: t362
    title: How a film gets made
    category: arts
    difficulty: 2
    prerequisiteIds: [t351]
    relatedIds: [t363, t364, t351]
    guideQuestions:
      - What must exist first, and who finds the money?
      - What is arranged before the cameras roll?
      - Who leads the work on set, and how are the scenes captured?
      - What happens to the footage afterwards, and how does it reach an audience?
    keywords:
      - {term: script, weight: 3, aliases: [screenplay, screenwriter]}
      - {term: producer, weight: 2, aliases: [studio, budget, funding, financing, investor]}
      - {term: casting, weight: 2, aliases: [actor, audition]}
      - {term: pre-production, weight: 2, aliases: [preproduction, storyboard, location, planning, schedule]}
      - {term: director, weight: 2, aliases: [directing, crew]}
      - {term: shoot, weight: 2, aliases: [shot, principal photography, out of order]}
      - {term: editing, weight: 3, aliases: [editor, post production, cut]}
      - {term: sound, weight: 1, aliases: [music, effects, score]}
      - {term: distribution, weight: 2, aliases: [release, cinema, streaming, marketing, distributor]}
    referenceSummary: >-
      A film is made in five stages, often over several years. In development, an idea becomes a
      script, and a producer raises the money. Next comes pre-production, which covers casting,
      hiring the crew, finding locations and planning every day, because time on set is very
      expensive. Then comes the shoot, where the director guides the actors and camera team through
      many takes. Scenes are usually filmed out of order, so everything in one kitchen might be done
      together, even the ending. In post-production, editing turns hours of footage into a story,
      and sound, music and visual effects are added. Finally, distribution and marketing bring it to
      cinemas or streaming services. So the filming is often the shortest part, and the result is
      the work of hundreds of people.
    rubric:
      keyPoints:
        - label: Development produces a script and the money
          wordings:
            - in development a screenplay is written and the producer secures financing
            - it starts with an idea that becomes a script
            - someone has to persuade a studio to pay for it
            - a writer drafts the story and producers raise the budget
          followUpQuestion: What is needed before anyone is hired?
        - label: Pre-production plans everything
          wordings:
            - pre production covers casting locations design and scheduling
            - they pick the actors and hire the crew
            - shots are storyboarded and sets and costumes are made
            - everything is planned because filming days are expensive
            - casting happens in pre production
          followUpQuestion: What happens between the go-ahead and the first day on set?
        - label: The director leads the shoot, usually out of order
          wordings:
            - during principal photography the director shoots scenes out of sequence
            - then they film it with lots of takes
            - the director guides the actors and camera crew on set
            - all the scenes in one place are shot together
          followUpQuestion: How is the filming organised?
        - label: Post-production assembles picture and sound
          wordings:
            - post production comprises editing sound design scoring and visual effects
            - an editor cuts the footage together
            - music and special effects get added afterwards
            - months are spent piecing the best takes into a story
            - editing happens in post production after filming
          followUpQuestion: What turns raw footage into a film?
        - label: Distribution brings it to audiences
          wordings:
            - a distributor markets and releases the film
            - finally it goes to cinemas or streaming
            - trailers and posters get people to come
            - it may be shown at festivals and sold
          followUpQuestion: How does anyone get to see it?
      misconceptions:
        - wordings:
            - films are shot in story order
            - they film from the first scene to the last
            - each scene is filmed just once
            - they shoot it from start to finish in order
            - scenes are filmed in the order they appear
          correction: Scenes are usually shot out of order, in many takes, to suit locations and schedules.
        - wordings:
            - the producer and director do the same job
            - the director raises the money and does everything
            - the producer tells the actors how to act
            - the director is the one who raises the money
          correction: The producer runs the money and organisation, while the director leads the creative work.
        - wordings:
            - the movie is finished when filming ends
            - shooting takes up nearly all the time
            - all the sound is recorded on set
            - once shooting wraps the film is basically done
          correction: Post-production often takes longer than the shoot and creates much of the sound.
        - wordings:
            - editing happens in pre production
            - casting happens in post production
            - the script is written after filming
          correction: The script and casting come before the shoot, and editing belongs to post-production.
    searchPhrases: [how movies are made, stages of film production, what does a director do, what does a producer do, make a short film, behind the scenes in Hollywood, from script to screen]

  - id: t363
    title: Camera shots and movement
    category: arts
    difficulty: 3
    prerequisiteIds: [t359, t362]
    relatedIds: [t364, t361, t353]
    guideQuestions:
      - What are the three basic shot sizes, and what is each good for?
      - How does looking up or down at someone change how they seem?
      - What are the moves called when the camera swivels, and when it travels?
      - What does an unsteady picture do to the audience?
    keywords:
      - {term: wide, weight: 3, aliases: [long shot, establishing]}
      - {term: medium, weight: 1, aliases: [mid shot, waist up]}
      - {term: close up, weight: 3, aliases: [closeup, tight shot]}
      - {term: emotion, weight: 2, aliases: [feeling, expression, intimate]}
      - {term: angle, weight: 2, aliases: [from below, from above]}
      - {term: power, weight: 2, aliases: [powerful, dominant, vulnerable, weak]}
      - {term: pan, weight: 2, aliases: [tilt, pivot]}
      - {term: tracking, weight: 2, aliases: [dolly, follow, Steadicam, push in]}
      - {term: handheld, weight: 2, aliases: [hand held, shaky]}
    referenceSummary: >-
      Where a camera stands and how it moves tell the audience what to notice and feel. A wide shot
      shows the setting and can make a person look lost in it. A medium shot, from the waist up,
      suits conversation, and a close up fills the screen with a face to reveal emotion. The angle
      suggests power, because someone seen from below looms, while someone seen from above looks
      vulnerable. The camera can also pan sideways or tilt up and down from one spot to reveal
      something new. In a tracking shot it travels, so we move with the character, and a slow push
      inwards builds intensity. Handheld footage feels urgent and real, as on the beach in Saving
      Private Ryan. Good directors choose each one for a reason in the story.
    rubric:
      keyPoints:
        - label: Wide shots show place, and close-ups show feeling
          wordings:
            - shot size ranges from establishing wides through mediums to close ups
            - a wide shot shows where we are
            - getting close to a face shows emotion
            - the nearer the camera the more intimate it feels
            - a wide shot establishes the location and a close up is best for facial expressions
          followUpQuestion: When would you use a wide shot, and when a close-up?
        - label: Angle suggests power
          wordings:
            - low angles convey dominance and high angles convey vulnerability
            - looking up at someone makes them seem powerful
            - filming from above makes a person look small and weak
            - eye level feels neutral and equal
          followUpQuestion: How would you make a character look threatening?
        - label: Pans and tilts turn, while tracking shots travel
          wordings:
            - pans and tilts rotate the camera while dolly shots move it through space
            - a pan swings sideways and a tilt goes up or down
            - a tracking shot follows along with the character
            - slowly pushing in draws us into the moment
          followUpQuestion: In what ways can a camera move?
        - label: Steady or shaky movement changes the feeling
          wordings:
            - handheld camerawork creates immediacy while stabilised movement feels controlled
            - shaky footage feels chaotic and real
            - smooth gliding feels calm or dreamlike
            - a wobbly camera puts you in the action like a documentary
          followUpQuestion: Why would a director let the picture shake?
      misconceptions:
        - wordings:
            - zooming is the same as moving the camera closer
            - a zoom and a dolly look identical
            - a zoom physically moves the camera
            - a zoom and a dolly are the same thing
          correction: A zoom only magnifies, whereas moving the camera changes the perspective.
        - wordings:
            - a pan moves up and down
            - panning means the camera travels along
            - a tilt goes side to side
            - panning is moving the whole camera sideways
          correction: A pan turns sideways and a tilt turns up or down, both from a fixed spot.
        - wordings:
            - a low angle makes someone look weak
            - a high angle makes a character look powerful
            - filming from above makes people dominant
            - shooting from below makes them seem small
            - filming from below makes someone look weak
          correction: Looking up at someone usually suggests power, and looking down suggests weakness.
        - wordings:
            - a close up establishes the location
            - a wide shot is best for facial expressions
            - an establishing shot is a tight shot of a face
          correction: Wide shots establish the setting, and close-ups reveal emotion.
    searchPhrases: [types of camera shots, camera angles, cinematography basics, pan tilt and dolly, close up and wide shot, visual storytelling, film language]

  - id: t364
    title: How film editing creates meaning
    category: arts
    difficulty: 3
    prerequisiteIds: [t362, t363]
    relatedIds: [t363, t351, t355]
    guideQuestions:
      - What does an editor choose and arrange?
      - Which famous experiment showed that one image changes how we read the next?
      - How are joins hidden, and how does their speed affect us?
      - How can an editor squeeze months into a minute, or link two places?
    keywords:
      - {term: shot, weight: 3, aliases: [clip, footage]}
      - {term: cut, weight: 3, aliases: [splice, transition]}
      - {term: juxtaposition, weight: 2, aliases: [next to, side by side, order, sequence, followed by]}
      - {term: Kuleshov, weight: 2, aliases: [cool a shove, soup, same face, blank face, neutral face]}
      - {term: continuity, weight: 1, aliases: [invisible, seamless, eyeline, smooth]}
      - {term: pace, weight: 2, aliases: [rhythm, fast, quick, tempo]}
      - {term: tension, weight: 2, aliases: [suspense, excitement, urgency, exciting]}
      - {term: montage, weight: 2, aliases: [compress time, skip time, condense]}
    referenceSummary: >-
      Editing is choosing which shot we see, in what order and for how long. Its power comes from
      juxtaposition, because viewers assume that neighbouring images are connected. The Soviet
      director Kuleshov reportedly showed the same blank face beside soup and then a coffin, and
      audiences saw hunger and then grief. The meaning lay in neither image, but in the cut. Most
      films use continuity editing, matching movements and glances so that we never notice the
      joins. Pace shapes feeling, since rapid cutting excites and a long take lets unease or sadness
      grow. Editing also bends time and space. A montage squeezes months of training into a minute,
      and switching between a victim and a rescuer builds tension. So the same footage can tell
      quite different stories.
    rubric:
      keyPoints:
        - label: Editors choose the shots, their order and their length
          wordings:
            - editing selects orders and times shots to construct the story
            - the editor decides what you see and when
            - clips are picked and cut together
            - the same footage can be arranged into different stories
          followUpQuestion: What decisions does an editor make?
        - label: Neighbouring shots change each other's meaning
          wordings:
            - the Kuleshov effect shows that juxtaposition creates meaning
            - the same face looks hungry next to soup and sad next to a coffin
            - your brain connects two images shown one after the other
            - two shots together say something neither says alone
          followUpQuestion: How can a blank face seem to show grief?
        - label: Continuity hides the joins
          wordings:
            - continuity editing uses eyeline matches and cutting on action
            - good cuts feel invisible
            - matching movement makes separate takes flow as one scene
            - someone looks and then we see what they see so it feels seamless
            - continuity editing is meant to be invisible
          followUpQuestion: Why don't we notice most cuts?
        - label: Pace shapes emotion
          wordings:
            - the rhythm of cutting modulates tension
            - quick cuts feel exciting or frantic
            - holding a shot for a long time feels calm or uneasy
            - the speed of the edits sets the mood
          followUpQuestion: How does a chase differ from a sad scene in its cutting?
        - label: Montage and cross-cutting bend time and space
          wordings:
            - montage compresses time and cross cutting implies simultaneous action
            - months of training pass in a minute like in Rocky
            - switching between two places builds suspense
            - a cut can jump years ahead or flash back
          followUpQuestion: How can editing play with time?
      misconceptions:
        - wordings:
            - editing is just removing the mistakes
            - the editor only trims the bad bits
            - editing cannot change the story
            - editors just chop out the bloopers
            - editing is only cutting out the bad takes
          correction: Editing builds the story, the performances and their meaning from the footage.
        - wordings:
            - the actor changed his expression in the Kuleshov experiment
            - a shot means the same whatever comes next
            - the order of shots makes no difference
            - the actor gave a different performance each time
          correction: The face was the same each time, and the neighbouring image changed how viewers read it.
        - wordings:
            - quick cuts are calming
            - fast cutting is relaxing
            - rapid cuts are soothing
          correction: Quick cuts usually build excitement or tension, while long takes feel calmer.
        - wordings:
            - continuity editing is meant to be noticed
            - a jump cut hides the join
            - a montage shows events in real time
          correction: Continuity editing hides the joins, while jump cuts and montages visibly skip time.
    searchPhrases: [Kuleshov effect, what is a montage, video editing principles, types of cuts, what does a film editor do, cross cutting, pacing in movies]
