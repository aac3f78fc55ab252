- id: general-arts
  title: The arts
  category: arts
  isGeneral: true
  searchTerms: [art, artist, artistic, creativity, humanities]
  books:
    - title: The Story of Art
      author: E. H. Gombrich
      note: The classic first book on art, from caves to modernism.
    - title: Ways of Seeing
      author: John Berger
      note: Short essays that change how you look at images.
    - title: Steal Like an Artist
      author: Austin Kleon
      note: Ten quick lessons on learning from work you admire.

- id: music
  title: Music theory
  category: arts
  searchTerms: [music, chord, major scale, minor scale, key signature, time signature, melody, harmony, octave, treble clef, tempo, semitone, cadence]
  books:
    - title: How Music Works
      author: John Powell
      note: The science of notes, scales and harmony, with jokes.
    - title: What to Listen for in Music
      author: Aaron Copland
      note: A composer teaches you to hear rhythm, melody and form.
    - title: The AB Guide to Music Theory
      author: Eric Taylor
      note: A compact guide to notation, keys and chords.

- id: art-history
  title: Art and architecture
  category: arts
  searchTerms: [art history, painting, Impressionism, Cubism, Baroque, fresco, sculpture, Picasso, Monet, Michelangelo, Bauhaus, Surrealism]
  books:
    - title: The Story of Art
      author: E. H. Gombrich
      note: The classic first book on art, from caves to modernism.
    - title: What Are You Looking At?
      author: Will Gompertz
      note: Modern art explained movement by movement.
    - title: Ways of Seeing
      author: John Berger
      note: Short essays that change how you look at images.

- id: literature
  title: Stories and literature
  category: arts
  searchTerms: [literature, English literature, novel, narrator, protagonist, metaphor, symbolism, imagery, foreshadowing, literary, characterisation]
  books:
    - title: How to Read Literature Like a Professor
      author: Thomas C. Foster
      note: The symbols and patterns that practised readers notice.
    - title: How Fiction Works
      author: James Wood
      note: A critic on narration, detail and character.
    - title: Into the Woods
      author: John Yorke
      note: Why stories share the same shape.

- id: photography-and-film
  title: Photography and film
  category: arts
  searchTerms: [photography, aperture, shutter speed, ISO, depth of field, focal length, rule of thirds, filmmaking, cinematography, camera]
  books:
    - title: Understanding Exposure
      author: Bryan Peterson
      note: Aperture, shutter speed and ISO through examples.
    - title: Read This If You Want to Take Great Photographs
      author: Henry Carroll
      note: Composition and light with no jargon.
    - title: Making Movies
      author: Sidney Lumet
      note: A director walks through every stage of a film.

- id: poetry
  title: Poetry
  category: arts
  searchTerms: [poem, poet, stanza, sonnet, iambic pentameter, enjambment, rhyme scheme, caesura, alliteration]
  books:
    - title: The Ode Less Travelled
      author: Stephen Fry
      note: Learn metre and form by writing them.
    - title: A Poetry Handbook
      author: Mary Oliver
      note: A poet's short guide to sound and line.

- id: shakespeare
  title: Shakespeare
  category: arts
  searchTerms: [Macbeth, Hamlet, Romeo, Juliet, Othello, King Lear, soliloquy, Globe Theatre, Banquo]
  books:
    - title: This Is Shakespeare
      author: Emma Smith
      note: Fresh readings of twenty plays.
    - title: "Shakespeare: The World as Stage"
      author: Bill Bryson
      note: The little that we really know about his life.

- id: literary-theory
  title: Literary theory
  category: arts
  searchTerms: [structuralism, deconstruction, postcolonial, new criticism, Derrida, Barthes, intertextuality, literary criticism]
  books:
    - title: "Literary Theory: An Introduction"
      author: Terry Eagleton
      note: A sharp, opinionated tour of the schools.
    - title: Beginning Theory
      author: Peter Barry
      note: Shows what each kind of critic actually does.

- id: creative-writing
  title: Creative writing
  category: arts
  searchTerms: [fiction writing, first draft, short story, screenwriting, screenplay, worldbuilding, manuscript, character arc]
  books:
    - title: On Writing
      author: Stephen King
      note: Half memoir, half toolbox.
    - title: Bird by Bird
      author: Anne Lamott
      note: Funny, kind advice on getting a draft done.
    - title: Story
      author: Robert McKee
      note: The principles of structure for screenwriters.

- id: mythology
  title: Mythology
  category: arts
  searchTerms: [myth, Zeus, Odysseus, Olympian, Odin, Norse, Iliad, Odyssey, Trojan War, folklore]
  books:
    - title: Mythology
      author: Edith Hamilton
      note: The standard retelling of the Greek and Roman myths.
    - title: Mythos
      author: Stephen Fry
      note: The Greek gods retold with relish.
    - title: Norse Mythology
      author: Neil Gaiman
      note: Odin, Thor and Loki from creation to Ragnarok.

- id: theatre
  title: Theatre and drama
  category: arts
  searchTerms: [theatre, drama, Stanislavski, Brecht, playwright, stagecraft, monologue, rehearsal, stage direction]
  books:
    - title: An Actor Prepares
      author: Constantin Stanislavski
      note: The foundation of modern actor training.
    - title: The Empty Space
      author: Peter Brook
      note: A director asks what makes theatre come alive.
    - title: Impro
      author: Keith Johnstone
      note: Status, spontaneity and storytelling on stage.

- id: film-studies
  title: Film studies
  category: arts
  searchTerms: [mise en scène, auteur, film noir, montage, diegetic, cinema, New Wave, Hitchcock]
  books:
    - title: "Film Art: An Introduction"
      author: David Bordwell and Kristin Thompson
      note: The standard guide to analysing form and style.
    - title: In the Blink of an Eye
      author: Walter Murch
      note: An editor on why cuts work.
    - title: The Story of Film
      author: Mark Cousins
      note: World cinema told through its innovators.

- id: music-history
  title: Music history
  category: arts
  searchTerms: [symphony, Beethoven, Mozart, Bach, concerto, opera, sonata form, composer, jazz, musicology]
  books:
    - title: The Story of Music
      author: Howard Goodall
      note: The inventions that changed how music sounds.
    - title: The Rest Is Noise
      author: Alex Ross
      note: The twentieth century heard through its composers.
    - title: The History of Jazz
      author: Ted Gioia
      note: From New Orleans to the present.

- id: music-production
  title: Music production
  category: arts
  searchTerms: [audio engineering, DAW, equaliser, reverb, synthesiser, MIDI, mixdown, sound engineering, songwriting]
  books:
    - title: Mixing Secrets for the Small Studio
      author: Mike Senior
      note: A step-by-step method for better mixes.
    - title: Writing Better Lyrics
      author: Pat Pattison
      note: Exercises in imagery, rhyme and song structure.

- id: drawing
  title: Drawing and painting
  category: arts
  searchTerms: [sketching, shading, figure drawing, watercolour, charcoal, gesture drawing, crosshatching, oil paint]
  books:
    - title: Drawing on the Right Side of the Brain
      author: Betty Edwards
      note: Exercises that teach you to draw what you see.
    - title: Keys to Drawing
      author: Bert Dodson
      note: Practical habits of looking and mark-making.
    - title: Color and Light
      author: James Gurney
      note: A painter's guide to how light behaves.

- id: graphic-design
  title: Graphic design
  category: arts
  searchTerms: [typography, typeface, serif, kerning, logo, visual hierarchy, grid system, CMYK]
  books:
    - title: The Non-Designer's Design Book
      author: Robin Williams
      note: Four principles that improve any page.
    - title: Thinking with Type
      author: Ellen Lupton
      note: How to choose and arrange letters.
    - title: Interaction of Color
      author: Josef Albers
      note: Experiments that show how colours change each other.

- id: architecture
  title: Architecture
  category: arts
  searchTerms: [architect, architectural, facade, floor plan, Le Corbusier, Doric, Corinthian, brutalism, vernacular]
  books:
    - title: "Architecture: Form, Space, and Order"
      author: Francis D. K. Ching
      note: The vocabulary of design in hand drawings.
    - title: 101 Things I Learned in Architecture School
      author: Matthew Frederick
      note: One small lesson a page.
    - title: A Pattern Language
      author: Christopher Alexander, Sara Ishikawa and Murray Silverstein
      note: Recurring solutions for rooms, buildings and towns.

- id: fashion
  title: Fashion and textiles
  category: arts
  searchTerms: [fashion, textile, garment, couture, sewing, pattern cutting, weaving, seam]
  books:
    - title: The Fabric of Civilization
      author: Virginia Postrel
      note: How textiles drove trade and technology.
    - title: Patternmaking for Fashion Design
      author: Helen Joseph-Armstrong
      note: The standard manual for drafting garments.
