id: art-history
title: Art and architecture
searchPhrases: [art history, understand art, art appreciation, how to look at paintings, famous art movements, history of architecture, enjoy museums and galleries, drawing and painting theory, design history, fine art]
topics:
  - id: t344
    title: How colour works in art
    category: arts
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t345, t348, t095]
    guideQuestions:
      - Which paints do you start from, what do they make, and how are they arranged in a diagram?
      - What happens when colours from across that diagram sit side by side?
      - Besides its hue, in what two ways can a colour vary?
      - How do reds and blues affect a viewer differently?
    keywords:
      - {term: primary, weight: 3, aliases: [red yellow and blue, red blue and yellow, basic colours]}
      - {term: mix, weight: 2, aliases: [secondary, blend, combine]}
      - {term: wheel, weight: 2, aliases: [circle, ring]}
      - {term: complementary, weight: 3, aliases: [complimentary, opposite, contrast]}
      - {term: value, weight: 1, aliases: [light or dark, lightness, tone, darker, brightness]}
      - {term: saturation, weight: 1, aliases: [intensity, vivid, dull, muted]}
      - {term: warm, weight: 3, aliases: [cool, cold, temperature]}
      - {term: mood, weight: 2, aliases: [emotion, calm, atmosphere, feeling]}
    referenceSummary: >-
      Artists use colour to direct the eye and stir feeling. Painters traditionally start with three
      primary colours, red, yellow and blue, and mix them to get orange, green and purple. Arranged
      on a wheel, neighbours look harmonious, while opposites are called complementary and make each
      other look stronger. That is why Van Gogh's orange and yellow lights blaze against blue skies.
      Each hue can also vary in value, meaning how light or dark it is, and in saturation, meaning
      how vivid or dull. Warm colours such as red seem energetic and come forward, whereas cool blues
      seem calm and recede, so a palette sets both depth and mood, though meanings differ between
      cultures. Above all, no colour works alone, because its surroundings change how it looks.
    rubric:
      keyPoints:
        - label: Primaries mix to make the colour wheel
          wordings:
            - primary colours mix into secondary colours arranged on a wheel
            - you start with red yellow and blue
            - blue and yellow make green and red and yellow make orange
            - three basic paints blend into a circle of others
          followUpQuestion: How does a painter get green or orange?
        - label: Opposites intensify each other
          wordings:
            - complementary colours create contrast and analogous colours create harmony
            - opposites like blue and orange make each other pop
            - red stands out next to green
            - colours across the wheel look brighter side by side
          followUpQuestion: How do you make a colour stand out?
        - label: Colours vary in lightness and intensity
          wordings:
            - colour has hue value and saturation
            - any colour can be lighter or darker
            - it can be really vivid or dull and greyish
            - adding white or black gives tints and shades
          followUpQuestion: How can two blues differ?
        - label: Warm and cool colours set mood and depth
          wordings:
            - warm hues advance and cool hues recede shaping mood
            - reds feel energetic and blues feel calm or sad
            - artists pick colours to make you feel something
            - hot colours jump forward and cold ones seem far away
          followUpQuestion: How does colour change a picture's feeling?
      misconceptions:
        - wordings:
            - complementary colours are next to each other on the wheel
            - complementary means similar matching colours
            - blue and green are complementary
            - complementary colours sit side by side on the wheel
            - complementary just means similar
          correction: Complementary colours lie opposite each other, as blue and orange do.
        - wordings:
            - mixing all the paints makes white
            - paint mixes the same way as light
            - the more paints you mix the brighter it gets
            - mix every colour of paint and you get white
          correction: Pigments absorb light, so mixing many makes a dark, muddy colour.
        - wordings:
            - each colour means the same thing in every culture
            - a colour always looks the same whatever is around it
            - colour meanings are universal
          correction: A colour's look depends on its surroundings, and its meaning depends on culture.
        - wordings:
            - the primary paints are the rainbow's seven colours
            - there are seven primary colours
            - every rainbow colour is a primary
          correction: Painters traditionally use three primaries, which are red, yellow and blue.
    searchPhrases: [colour theory, the colour wheel, complementary colours, mixing paint, warm and cool colours, which colours go together, choosing a palette]

  - id: t345
    title: Perspective in drawing
    category: arts
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t346, t349, t359]
    guideQuestions:
      - What illusion does perspective create, and on what kind of surface?
      - What happens to the size of things as they get further off?
      - What do railway tracks seem to do, at what spot, and on which line does it lie?
      - When do you need more than one such spot, and how else can you suggest distance?
    keywords:
      - {term: depth, weight: 3, aliases: [three dimensional, 3D, three D]}
      - {term: flat, weight: 2, aliases: [two dimensional, 2D, paper, page]}
      - {term: smaller, weight: 3, aliases: [shrink, tiny, bigger, larger]}
      - {term: converge, weight: 2, aliases: [meet, come together, parallel, closer together]}
      - {term: vanishing point, weight: 3, aliases: [vanish, single point, one point]}
      - {term: horizon, weight: 2, aliases: [eye level, eye line]}
      - {term: two point, weight: 1, aliases: [corner, three point]}
      - {term: atmospheric, weight: 1, aliases: [hazy, paler, bluer, overlap, faded, aerial]}
    referenceSummary: >-
      Perspective is a way of creating the illusion of depth on a flat surface. It copies how we
      see, since things look smaller the further away they are. Parallel lines running away from you
      seem to converge, as railway tracks do, and the place where they meet is the vanishing point.
      On level ground it sits on the horizon, which is always at your eye level. So you draw that
      line, mark the point, and run the receding edges towards it. One point suits a view straight
      down a street, while two point perspective suits a building seen from its corner. Artists add
      atmospheric perspective too, making distant hills paler and bluer. Brunelleschi demonstrated
      the geometry in Florence in the early 1400s, and it turned pictures into windows.
    rubric:
      keyPoints:
        - label: It creates depth on a flat surface
          wordings:
            - perspective represents three dimensional space on a two dimensional surface
            - it makes a flat drawing look 3D
            - it tricks your eye into seeing depth on paper
            - the picture feels like a window you could step through
          followUpQuestion: What is perspective for?
        - label: Further things are drawn smaller
          wordings:
            - apparent size diminishes with distance
            - things far away look tiny and close things look big
            - a row of lamp posts shrinks as it goes back
            - you draw nearer objects larger
          followUpQuestion: How do you show that one tree is further away?
        - label: Parallel lines meet at a vanishing point on the horizon
          wordings:
            - receding parallel lines converge at a vanishing point on the horizon line
            - train tracks seem to meet in the distance
            - put a dot at eye level and draw the edges towards it
            - the sides of a road come together at one spot
          followUpQuestion: Where do the edges of a straight road lead?
        - label: Extra points and haze add further depth
          wordings:
            - two point and atmospheric perspective extend the method
            - a building seen from the corner needs two vanishing points
            - distant hills look paler and bluer
            - overlapping and less detail also push things back
          followUpQuestion: What else can make a scene look deep?
      misconceptions:
        - wordings:
            - the horizon is always in the middle of the page
            - the horizon line is wherever the hills meet the sky
            - the horizon has nothing to do with where you stand
            - the horizon must go halfway up the paper
            - the horizon always goes in the centre
          correction: The horizon line is the viewer's eye level and can sit anywhere in the picture.
        - wordings:
            - there can only ever be one vanishing point
            - every line in the picture goes to the same point
            - vertical lines always go to the vanishing point too
          correction: Only parallel lines that recede share a vanishing point, and a scene can have several.
        - wordings:
            - distant things should be darker and sharper
            - far away objects have more detail
            - the background gets the strongest colours
            - things further away look darker and more detailed
          correction: Air makes distant things paler, bluer and less distinct.
        - wordings:
            - Leonardo invented linear perspective
            - parallel lines stay parallel as they recede
            - medieval painters used accurate perspective
          correction: Receding parallel lines converge, as Brunelleschi demonstrated in the early 1400s.
    searchPhrases: [vanishing point, one point perspective, how to draw depth, make drawings look 3D, drawing buildings, linear perspective, learn to draw]

  - id: t346
    title: Renaissance art
    category: arts
    difficulty: 2
    prerequisiteIds: [t345]
    relatedIds: [t198, t347, t348]
    guideQuestions:
      - Where and when did it begin, and who paid for it?
      - Which earlier civilisations and which outlook inspired it?
      - How did it differ from medieval painting, and which techniques made that possible?
      - Who were its greatest artists, and what did they create?
    keywords:
      - {term: Italy, weight: 3, aliases: [Italian, Florence]}
      - {term: patron, weight: 2, aliases: [Medici, pope, church, wealthy families, patronage]}
      - {term: classical, weight: 2, aliases: [Greek, Roman, Greece, Rome, antiquity]}
      - {term: humanism, weight: 1, aliases: [humanist, individual, human potential]}
      - {term: realistic, weight: 3, aliases: [realism, lifelike, naturalism, look real]}
      - {term: perspective, weight: 2, aliases: [depth, vanishing point]}
      - {term: anatomy, weight: 2, aliases: [human body, muscles, dissect]}
      - {term: Leonardo, weight: 2, aliases: [da Vinci, Mona Lisa]}
      - {term: Michelangelo, weight: 2, aliases: [Sistine, David, Raphael]}
    referenceSummary: >-
      Renaissance art began in Italy, above all in Florence, around 1400 and flourished for two
      centuries. Trade had made the cities rich, so a patron such as a Medici banker or a pope could
      pay for masterpieces. Artists looked back to classical Greece and Rome, and humanism taught
      them that individual people and the natural world deserved close study. Where medieval
      pictures were mostly flat and symbolic, theirs became realistic. They used perspective to
      create depth, studied anatomy to get bodies right, and modelled faces with light and shadow.
      Leonardo painted the Mona Lisa, while Michelangelo carved David and painted the Sistine
      ceiling. Most subjects were still religious, but saints now looked like living people, and the
      artist came to be seen as a genius rather than a craftsman.
    rubric:
      keyPoints:
        - label: It began in Italy around 1400, funded by rich patrons
          wordings:
            - it arose in fifteenth century Florence under wealthy patronage
            - it started in Italy in the fourteen hundreds
            - rich families like the Medici paid the artists
            - bankers and popes commissioned works to show off
          followUpQuestion: Where did it start, and who paid?
        - label: It drew on antiquity and humanism
          wordings:
            - it revived classical antiquity under the influence of humanism
            - it was a rebirth of ancient Greek and Roman ideas
            - artists copied old statues and myths
            - there was a new focus on people as individuals
          followUpQuestion: What was being reborn?
        - label: Perspective, anatomy and shading made it lifelike
          wordings:
            - linear perspective anatomy and chiaroscuro produced naturalism
            - paintings looked real instead of flat like medieval ones
            - they studied bodies to get the muscles right
            - light shadow and vanishing points gave pictures depth
          followUpQuestion: How did artists make their work look real?
        - label: Leonardo, Michelangelo and Raphael were its masters
          wordings:
            - the High Renaissance masters were Leonardo Michelangelo and Raphael
            - da Vinci painted the Mona Lisa and the Last Supper
            - Michelangelo made David and the Sistine Chapel ceiling
            - artists like Botticelli and Raphael became famous as geniuses
          followUpQuestion: Can you name two artists and their works?
      misconceptions:
        - wordings:
            - Renaissance artists rejected religion
            - they stopped painting religious subjects
            - the art was against the church
            - they turned their backs on Christianity
            - artists abandoned religious themes
          correction: Most works were religious, and the Church was a leading patron.
        - wordings:
            - Leonardo painted the Sistine Chapel
            - Michelangelo painted the Mona Lisa
            - da Vinci carved the statue of David
            - the Sistine ceiling was painted by da Vinci
          correction: Leonardo painted the Mona Lisa, and Michelangelo made David and the Sistine ceiling.
        - wordings:
            - the Renaissance started in France
            - it began in Paris
            - it started in England
          correction: The name is French, but the movement began in Italy.
        - wordings:
            - Monet was a Renaissance painter
            - Van Gogh was a Renaissance artist
            - Picasso was a Renaissance master
          correction: Monet, Van Gogh and Picasso worked centuries after the Renaissance.
    searchPhrases: [Leonardo da Vinci, Michelangelo, why is the Mona Lisa famous, Italian painting, art in Florence, Sistine Chapel, old masters]

  - id: t347
    title: Gothic cathedrals
    category: arts
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t346, t350, t190, t240]
    guideQuestions:
      - Where and when did the style appear, and what is a famous example?
      - Which three building techniques made it possible?
      - What did they let builders do with the walls, and what filled the gaps?
      - What was a visitor meant to feel and learn?
    keywords:
      - {term: France, weight: 2, aliases: [French, Paris, Notre Dame, Chartres]}
      - {term: medieval, weight: 1, aliases: [Middle Ages, twelfth century, 12th century, 1100s]}
      - {term: pointed arch, weight: 3, aliases: [arch, pointy]}
      - {term: ribbed vault, weight: 2, aliases: [vault, rib]}
      - {term: flying buttress, weight: 3, aliases: [buttress, outside supports, external supports]}
      - {term: tall, weight: 2, aliases: [height, taller, higher, soaring]}
      - {term: stained glass, weight: 3, aliases: [coloured glass, window]}
      - {term: heaven, weight: 2, aliases: [God, divine, awe]}
    referenceSummary: >-
      Gothic cathedrals are the great medieval churches built in a style that began in France around
      1140. Earlier churches needed thick walls and small windows to hold up their stone ceilings.
      Gothic builders combined three ideas instead. The pointed arch sends weight more directly
      downwards. The ribbed vault gathers the ceiling's load onto slim columns. And the flying
      buttress props the building from outside, carrying the sideways push to the ground. Because
      the walls no longer bore so much, they could be thin, tall and filled with stained glass, as at
      Chartres or Notre Dame. The windows and carvings showed Bible stories to people who could not
      read, and the light stood for God. Often taking generations to finish, the whole building was
      meant to feel like heaven on earth.
    rubric:
      keyPoints:
        - label: The style began in twelfth-century France
          wordings:
            - Gothic architecture originated near Paris in the twelfth century
            - they are huge medieval churches like Notre Dame
            - it started in France in the Middle Ages
            - from the eleven hundreds it spread across Europe from places like Chartres
          followUpQuestion: When and where were the first ones built?
        - label: Pointed arches and ribbed vaults channel the weight
          wordings:
            - pointed arches and rib vaults direct loads onto piers
            - pointy arches push the weight down better than round ones
            - stone ribs in the ceiling work like a skeleton
            - the roof rests on columns instead of thick walls
          followUpQuestion: How is the heavy ceiling held up?
        - label: Flying buttresses brace the walls from outside
          wordings:
            - flying buttresses transfer lateral thrust to the ground
            - stone arms on the outside prop up the walls
            - external supports stop the walls being pushed outwards
            - buttresses take the sideways force of the roof
          followUpQuestion: What stops the walls from spreading?
        - label: Walls could be tall and full of stained glass
          wordings:
            - the structure permitted great height and large areas of glazing
            - the walls could be thinner and higher with huge windows
            - coloured light floods in through stained glass
            - they were much taller and brighter than older churches
          followUpQuestion: What did the new engineering make possible?
        - label: Height and light were meant to evoke heaven
          wordings:
            - light and verticality symbolised the divine
            - it was meant to make you look up and feel close to God
            - the windows told Bible stories to people who could not read
            - walking in should fill you with awe like entering heaven
          followUpQuestion: Why did people go to such lengths?
      misconceptions:
        - wordings:
            - they were built by the Goths
            - Gothic tribes invented the style
            - it is named after the people who built it
            - the style was created by the Goths
          correction: Gothic was a later insult from Renaissance writers, and the Goths had nothing to do with it.
        - wordings:
            - they were designed to be dark and gloomy
            - the point was to be spooky
            - Gothic churches have tiny windows and round arches
          correction: They were designed for light and colour; small windows and round arches mark the earlier Romanesque.
        - wordings:
            - flying buttresses are just decoration
            - the buttresses are only there for looks
            - thick walls hold up all the weight
            - the buttresses are purely ornamental
            - the buttresses were added purely for decoration
          correction: Buttresses carry the vault's outward thrust, which is why the walls can be thin.
        - wordings:
            - the cathedrals were built by slaves
            - slave labour put them up
            - enslaved gangs carved the stone
          correction: They were built by paid masons, carpenters and labourers.
    searchPhrases: [Notre Dame, flying buttresses, medieval architecture, stained glass windows, how cathedrals were built, Gothic architecture, old churches of Europe]

  - id: t348
    title: Impressionism
    category: arts
    difficulty: 2
    prerequisiteIds: [t344]
    relatedIds: [t349, t346, t358]
    guideQuestions:
      - Where and when did it arise, and who led it?
      - What were the painters trying to catch, and where did they work?
      - How did they apply paint, and what subjects did they choose?
      - How did the art world react, and how did the movement get its name?
    keywords:
      - {term: France, weight: 2, aliases: [French, Paris]}
      - {term: Monet, weight: 3, aliases: [Renoir, Degas, Morisot, Monay]}
      - {term: light, weight: 3, aliases: [sunlight, daylight]}
      - {term: moment, weight: 2, aliases: [fleeting, instant, glimpse]}
      - {term: outdoors, weight: 2, aliases: [outside, open air, plein air]}
      - {term: brushstroke, weight: 3, aliases: [stroke, dab, brushwork, brush]}
      - {term: everyday, weight: 1, aliases: [ordinary, modern life, daily life, landscape]}
      - {term: critic, weight: 2, aliases: [Salon, rejected, mocked, insult, unfinished]}
    referenceSummary: >-
      Impressionism was a movement in painting that arose in France in the 1860s and 1870s. Monet,
      Renoir, Morisot and their friends wanted to catch how light looked at a passing moment. So
      they often worked outdoors, helped by new portable paint tubes, and they worked fast, leaving
      each brushstroke visible and setting bright colours side by side. Instead of myths and battles
      they chose everyday scenes such as gardens, rivers and cafés. The official Salon preferred
      polished pictures and often rejected theirs, so in 1874 they held their own show. A critic
      mocked Monet's Impression, Sunrise as a mere sketch, and the name stuck. By valuing how the
      artist sees over exact detail, they opened the way to modern art.
    rubric:
      keyPoints:
        - label: It arose in France around the 1870s, led by Monet
          wordings:
            - Impressionism emerged in Paris in the 1860s and 1870s
            - it was French painters like Monet Renoir and Degas
            - it began in France in the late eighteen hundreds
            - think of Monet and his water lilies
          followUpQuestion: Who were the Impressionists?
        - label: They caught fleeting light, often outdoors
          wordings:
            - they painted in the open air to record transient effects of light
            - they wanted to capture how a moment looked
            - they took their easels outside and chased the changing sunlight
            - Monet painted the same haystack at different times of day
          followUpQuestion: What were they trying to capture?
        - label: They painted everyday life in quick, bright strokes
          wordings:
            - broken brushwork and unblended colour depicted modern life
            - they used quick visible dabs of bright paint
            - up close it is blobs but from afar it comes together
            - they painted ordinary gardens and cafes loosely instead of grand myths
          followUpQuestion: How would you recognise one of their pictures?
        - label: Mocked at first, they opened the way to modern art
          wordings:
            - rejected by the Salon they exhibited independently in 1874
            - critics said the pictures looked unfinished
            - the name began as an insult about Impression Sunrise
            - they broke the rules and paved the way for modern art
          followUpQuestion: How was their work first received?
      misconceptions:
        - wordings:
            - it was popular with critics from the start
            - everyone loved the paintings straight away
            - it was the official approved style
            - it was an instant hit with the critics
            - the critics loved it immediately
          correction: Many critics ridiculed the pictures, and the group had to hold its own exhibitions.
        - wordings:
            - they painted blurry because they lacked skill
            - they could not paint realistically
            - the loose style was just laziness
          correction: They were trained painters who chose loose strokes to catch changing light.
        - wordings:
            - Picasso was a leading Impressionist
            - Van Gogh founded Impressionism
            - Impressionists painted dreams and abstract shapes
            - Van Gogh and Picasso led the movement
            - Van Gogh started the movement
          correction: The Impressionists painted what they saw; Van Gogh and Picasso belong to later movements.
        - wordings:
            - Impressionism began in Italy
            - it was an Italian movement
            - it started in Holland
          correction: Impressionism began in France, among painters working in and around Paris.
    searchPhrases: [Claude Monet, water lilies, French painters, Renoir and Degas, plein air painting, nineteenth century art, impressionist paintings]

  - id: t349
    title: Cubism and abstract art
    category: arts
    difficulty: 3
    prerequisiteIds: [t345, t348]
    relatedIds: [t350, t348, t355]
    guideQuestions:
      - Who invented Cubism, and what did it do to an object?
      - Which old convention did it abandon, and what invention had made copying reality less necessary?
      - Who went further and dropped the subject entirely?
      - What is left in such a picture, and what is it meant to do to you?
    keywords:
      - {term: Picasso, weight: 3, aliases: [Braque, Pablo]}
      - {term: viewpoint, weight: 3, aliases: [angle, points of view, several sides, different sides]}
      - {term: geometric, weight: 3, aliases: [shape, fragment, planes, facets]}
      - {term: perspective, weight: 2, aliases: [flat, illusion, depth]}
      - {term: photography, weight: 1, aliases: [camera, photo, photograph]}
      - {term: Kandinsky, weight: 2, aliases: [Mondrian, Malevich, Pollock, Rothko, af Klint]}
      - {term: colour, weight: 2, aliases: [line, hue]}
      - {term: emotion, weight: 2, aliases: [feeling, mood, spiritual, express]}
    referenceSummary: >-
      Cubism and abstract art broke with the idea that a picture should imitate what we see, a job
      that photography could now do. From about 1907 in Paris, Picasso and Braque, inspired by
      Cézanne and African sculpture, gave up traditional perspective. They split objects into
      geometric fragments and showed more than one viewpoint at once, so a face might appear from
      the front and the side together. Yet a Cubist picture still has a subject, such as a guitar.
      Abstract artists took the next step. Kandinsky, af Klint and Mondrian dropped recognisable
      things altogether, believing that colour, line and shape could stir emotion directly, as music
      does without words. So the useful question is no longer what a painting depicts, but what it
      does to you.
    rubric:
      keyPoints:
        - label: Picasso and Braque invented Cubism around 1907
          wordings:
            - Picasso and Braque developed Cubism in Paris from about 1907
            - it started with Picasso in the early nineteen hundreds
            - two painters in Paris came up with it before the First World War
            - Picasso drew on Cezanne and African masks
          followUpQuestion: Who began it, and when?
        - label: It shows many viewpoints in geometric fragments
          wordings:
            - objects are fragmented into planes seen from multiple viewpoints
            - you see a face from the front and the side at once
            - things are smashed into shapes and put back together
            - it shows lots of angles in one picture
          followUpQuestion: What does a Cubist do to a guitar or a face?
        - label: Painting stopped trying to copy appearances
          wordings:
            - artists rejected single point perspective and illusionism
            - cameras could already copy reality so painters tried something else
            - it admits the canvas is flat instead of faking depth
            - art no longer had to look realistic
          followUpQuestion: Why give up realistic painting?
        - label: Abstract art uses colour and form alone
          wordings:
            - Kandinsky and Mondrian made non representational art from colour line and form
            - abstract pictures do not show any real object
            - just colours and shapes make you feel something
            - it works on your emotions the way music does
          followUpQuestion: What can a picture of nothing communicate?
      misconceptions:
        - wordings:
            - Cubism means painting only cubes
            - Cubist pictures have no subject at all
            - Cubism and abstract art are the same thing
            - everything is painted as little cubes
          correction: Cubism breaks real subjects into facets of many shapes, whereas fully abstract art has no recognisable subject.
        - wordings:
            - Picasso could not draw properly
            - they painted like that because they had no skill
            - abstract art is just random mess with no thought
            - they had no talent for proper drawing
            - Picasso was unable to paint realistically
          correction: Most of these artists were highly trained and chose their methods deliberately.
        - wordings:
            - every abstract painting hides a real object to find
            - there is one correct hidden meaning
            - you have to work out what it is a picture of
          correction: Many abstract works depict nothing and act through colour and form themselves.
        - wordings:
            - Cubism shows things from a single viewpoint
            - Picasso invented it all alone
            - Dali founded Cubism
          correction: Picasso and Braque developed Cubism together, showing several viewpoints at once.
    searchPhrases: [Picasso, understand modern art, what is the point of abstract art, Kandinsky and Mondrian, twentieth century painting, why is modern art weird, Guernica]

  - id: t350
    title: The Bauhaus and modern design
    category: arts
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t349, t347, t207, t203]
    guideQuestions:
      - What was the Bauhaus, where was it, and who founded it?
      - What did it try to unite, and how did it want goods to be made?
      - What principle decided how things looked, and with which materials?
      - Who ended it, and where do you see its legacy?
    keywords:
      - {term: school, weight: 2, aliases: [college, academy]}
      - {term: Germany, weight: 2, aliases: [German, Weimar, Dessau]}
      - {term: Gropius, weight: 1, aliases: [Walter, Mies]}
      - {term: craft, weight: 2, aliases: [craftsmanship, workshop, craftsmen]}
      - {term: mass production, weight: 2, aliases: [mass produce, industry, industrial, factory, affordable]}
      - {term: function, weight: 3, aliases: [functional, purpose, practical, useful]}
      - {term: simple, weight: 3, aliases: [simplicity, clean lines, geometric, minimal, ornament, decoration]}
      - {term: steel, weight: 1, aliases: [glass, concrete]}
      - {term: Nazi, weight: 2, aliases: [Hitler, Third Reich]}
    referenceSummary: >-
      The Bauhaus was a school of design founded in Germany in 1919 by the architect Walter Gropius.
      It set out to unite art, craft and later industry, so students learned in workshops, taught by
      painters such as Klee and Kandinsky. The aim was good design for ordinary people through mass
      production. Its guiding idea was that an object's form should come from its function. So it
      dropped ornament in favour of simple geometric shapes and modern materials such as steel,
      glass and concrete. Marcel Breuer, for example, made a chair from bent tubing inspired by his
      bicycle. Nazi pressure closed the school in 1933, but that scattered its teachers abroad and
      spread their ideas. You still see them in office towers, flat-pack furniture and the phone in
      your pocket.
    rubric:
      keyPoints:
        - label: It was a German design school founded in 1919
          wordings:
            - Walter Gropius founded the Bauhaus school in Weimar in 1919
            - it was an art school in Germany between the wars
            - a German college for design and architecture in the twenties
            - an architect set it up just after the First World War
          followUpQuestion: What was the Bauhaus?
        - label: It joined art, craft and industry
          wordings:
            - it sought to unify art craft and industrial production
            - artists and makers learned together in workshops
            - they wanted good design that factories could make cheaply
            - well made everyday things should be affordable for everyone
          followUpQuestion: Whom was its design meant for, and how would it be made?
        - label: Function decided form, without ornament
          wordings:
            - form follows function with geometric shapes and no ornament
            - how a thing looks should come from what it does
            - they liked clean simple lines and no decoration
            - plain practical things in steel glass and concrete
          followUpQuestion: Why do its objects look so plain?
        - label: The Nazis closed it, and its ideas spread worldwide
          wordings:
            - it closed under Nazi pressure in 1933 and its staff emigrated
            - Hitler's government shut it and the teachers took the ideas to America
            - you can see it today in IKEA furniture and iPhones
            - it shaped modern skyscrapers and typefaces around the world
          followUpQuestion: How did a short-lived school become so influential?
      misconceptions:
        - wordings:
            - Bauhaus was a person
            - it was named after an architect called Bauhaus
            - the Bauhaus was a furniture company
            - it was named after its founder
          correction: It was a school, whose name roughly means house of building.
        - wordings:
            - Bauhaus was the Nazis' favourite style
            - the Nazis founded the Bauhaus
            - Hitler supported the school
            - the Nazis made it their official style
          correction: The Nazis denounced the school and forced it to close in 1933.
        - wordings:
            - it was about rich decoration and luxury
            - the Bauhaus was against machines
            - it only dealt with buildings
            - they loved ornament and elaborate decoration
          correction: It embraced industry and plain forms across furniture, textiles, type and architecture.
        - wordings:
            - the Bauhaus was founded in Switzerland
            - it was a Swedish school
            - it started in Austria
          correction: The Bauhaus was founded in Weimar, Germany.
    searchPhrases: [form follows function, modernist architecture, Walter Gropius, minimalist design, history of product design, mid century furniture, why modern buildings look plain]
