id: music
title: Music theory
searchPhrases: [understand music, how music works, learn to read music, music appreciation, theory for piano, theory for guitar, songwriting basics, music history, musicianship, composing music]
topics:
  - id: t337
    title: Rhythm and metre
    category: arts
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t338, t339, t356]
    guideQuestions:
      - What do you tap your foot to, and what is the word for how quickly it goes?
      - How does rhythm differ from that steady tapping?
      - How are the taps grouped, how is that written, and which dance counts in threes?
      - What happens when the weight lands where you don't expect it?
    keywords:
      - {term: beat, weight: 3, aliases: [pulse, heartbeat]}
      - {term: tempo, weight: 2, aliases: [speed, BPM, how fast]}
      - {term: pattern, weight: 3, aliases: [long and short, short and long, duration, note lengths]}
      - {term: bar, weight: 2, aliases: [measure, groups of]}
      - {term: accent, weight: 2, aliases: [stress, strong, emphasis, downbeat]}
      - {term: time signature, weight: 2, aliases: [four four, three four, common time]}
      - {term: waltz, weight: 1, aliases: [walts, minuet]}
      - {term: syncopation, weight: 2, aliases: [syncopated, offbeat]}
    referenceSummary: >-
      Rhythm and metre are how music organises time. Underneath most music is the beat, the steady
      pulse that you tap your foot to, and its speed is the tempo. Rhythm is the pattern of long and
      short sounds and silences laid over that pulse. Clap the words of Happy Birthday and you are
      clapping its rhythm. Metre is the way the beats fall into repeating groups, because the first
      of each carries an accent. One group is a bar, and the time signature says how it is counted.
      Most pop has four beats to the bar, while a waltz has three. Since metre makes you expect the
      stress in certain places, musicians can surprise you by putting it elsewhere. That is
      syncopation, and it gives funk and jazz their bounce.
    rubric:
      keyPoints:
        - label: The beat is a steady pulse, and tempo is its speed
          wordings:
            - the beat is the regular pulse and tempo is its rate in beats per minute
            - it is the steady thing you tap your foot to
            - tempo is how fast or slow the song goes
            - music has a heartbeat ticking along underneath
          followUpQuestion: What stays steady underneath a song?
        - label: Rhythm is the pattern of long and short sounds
          wordings:
            - rhythm is the arrangement of durations and rests over the pulse
            - it is the mix of long and short notes on top of the beat
            - what you get when you clap the words of a song
            - the pattern of sounds and silences in time
          followUpQuestion: How is rhythm different from the beat?
        - label: Metre groups beats into bars
          wordings:
            - metre organises strong and weak beats into bars shown by the time signature
            - most pop counts in fours and a waltz counts in threes
            - beats come in repeating groups with the first one stressed
            - four four means four beats in each measure
            - a waltz has three beats in a bar and four four means four beats per bar
          followUpQuestion: Why does a waltz feel different from a march?
        - label: Syncopation stresses the unexpected
          wordings:
            - syncopation accents weak beats or offbeats
            - putting the emphasis where you do not expect it makes it groove
            - funk and jazz hit in between the beats
            - playing against the pulse makes you want to dance
          followUpQuestion: What makes a rhythm feel funky?
      misconceptions:
        - wordings:
            - rhythm and beat are the same thing
            - rhythm is just the steady pulse
            - rhythm means how fast the music is
            - rhythm is just another word for tempo
            - rhythm and tempo are the same
            - tempo is how loud it is
          correction: The beat is the steady pulse, tempo is its speed, and rhythm is the varying pattern over it.
        - wordings:
            - the time signature tells you the speed
            - three four is slower than four four
            - metre is how fast you play
            - the time signature sets how fast the piece goes
          correction: A time signature shows how beats are grouped, and any metre can be fast or slow.
        - wordings:
            - syncopation means playing out of time
            - syncopation is speeding up
            - offbeat notes are mistakes
          correction: Syncopation deliberately stresses weak positions while the pulse stays steady.
        - wordings:
            - a waltz has four beats in a bar
            - all music is in four four
            - three four means four beats per bar
          correction: The top number of a simple time signature counts the beats, so a waltz in three four has three.
    searchPhrases: [time signatures, beat and tempo, how to count music, what is syncopation, keeping time, what does four four mean, drumming basics]

  - id: t338
    title: Notes and scales
    category: arts
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t339, t340, t094]
    guideQuestions:
      - What physically makes one note higher than another?
      - How are notes named, and what is the distance to the next one of the same name?
      - What is the smallest gap on a piano, and what are the black keys called?
      - What defines a scale, and which two kinds sound bright and dark?
    keywords:
      - {term: pitch, weight: 3, aliases: [frequency, vibration, vibrate]}
      - {term: letter, weight: 2, aliases: [A to G, A through G, alphabet]}
      - {term: octave, weight: 3, aliases: [double, twice as fast]}
      - {term: semitone, weight: 2, aliases: [half step, semi tone, half tone]}
      - {term: sharp, weight: 2, aliases: [flat, accidental]}
      - {term: pattern, weight: 2, aliases: [sequence, formula, interval, ladder]}
      - {term: major, weight: 3, aliases: [do re mi, Ionian]}
      - {term: minor, weight: 2, aliases: [miner, Aeolian]}
    referenceSummary: >-
      A note is a sound with a definite pitch, and the faster something vibrates, the higher that
      pitch is. Each note takes a letter from A to G. Double the frequency and you reach the same
      letter an octave higher. Western music divides that distance into twelve small steps, each a
      semitone, and the black piano keys between the letters are called sharp or flat. A scale picks
      some of those twelve, usually seven, following a pattern of whole and half steps from a home
      note. Play the white keys from C to C and you hear a major scale, which tends to sound bright.
      Start from A instead and the steps fall differently, giving the darker minor scale. Scales
      matter because they supply the notes from which melodies and chords are made.
    rubric:
      keyPoints:
        - label: A note's pitch depends on its frequency
          wordings:
            - pitch corresponds to the frequency of vibration
            - faster vibrations make a higher note
            - a note is a sound that is a certain amount high or low
            - a string that wobbles slowly sounds deep
          followUpQuestion: Why is one note higher than another?
        - label: Letter names repeat at each octave
          wordings:
            - notes are named A to G and repeat at the octave where frequency doubles
            - after G you start again at A
            - an octave up is the same note only higher
            - there are seven letters that go round and round
          followUpQuestion: What happens after G?
        - label: The octave has twelve semitones
          wordings:
            - the octave is divided into twelve semitones including sharps and flats
            - the smallest move on a piano is a half step
            - the black keys are the sharps and flats in between
            - there are twelve different notes altogether
            - a sharp raises the pitch a semitone and a flat lowers the note
          followUpQuestion: How many different notes lie within an octave?
        - label: A scale is a pattern of steps, such as major or minor
          wordings:
            - a scale is an ordered pattern of tones and semitones from a tonic
            - you pick seven notes like do re mi to build tunes from
            - major sounds happy and minor sounds sad because the steps differ
            - the white keys from C to C make a major scale
          followUpQuestion: What makes major and minor sound different?
      misconceptions:
        - wordings:
            - a higher note is a louder note
            - pitch is how loud the sound is
            - bigger vibrations make the pitch higher
            - a stronger vibration gives a higher note
            - higher notes vibrate more slowly
          correction: Pitch depends on how fast something vibrates, and loudness on how strongly.
        - wordings:
            - all the steps in a major scale are the same size
            - there is a black key between every white key
            - there are only seven notes in total
            - every step is a whole tone
            - the notes of a major scale are evenly spaced
            - there are only eight notes altogether
          correction: There are twelve notes, and a major scale picks seven using a mix of whole and half steps.
        - wordings:
            - minor scales are the black keys
            - major means high notes and minor means low notes
            - minor just means playing slower
          correction: Major and minor differ in their pattern of steps, and either can start on any note.
        - wordings:
            - a sharp lowers the note
            - a flat raises the pitch
            - sharp means a semitone down
          correction: A sharp raises a note by a semitone, and a flat lowers it.
    searchPhrases: [major and minor scales, what is an octave, sharps and flats, notes on a piano, do re mi, tones and semitones, what is pitch]

  - id: t339
    title: How to read sheet music
    category: arts
    difficulty: 2
    prerequisiteIds: [t337, t338]
    relatedIds: [t340, t343, t337]
    guideQuestions:
      - What are notes written on, and what does their height tell you?
      - What is the curly symbol at the start, and what else appears beside it?
      - How do you know how long to hold a note, or to stay silent?
      - How does the page tell you how forcefully to play?
    keywords:
      - {term: stave, weight: 3, aliases: [staff, five lines, lines and spaces]}
      - {term: pitch, weight: 3, aliases: [higher, high or low]}
      - {term: clef, weight: 3, aliases: [treble, bass, cleft]}
      - {term: key signature, weight: 2, aliases: [sharps, flats]}
      - {term: time signature, weight: 2, aliases: [four four, bar, measure]}
      - {term: duration, weight: 2, aliases: [crotchet, quarter note, minim, whole note, shape, length]}
      - {term: rest, weight: 1, aliases: [pause, squiggle]}
      - {term: dynamics, weight: 1, aliases: [loud, soft, forte, quiet]}
    referenceSummary: >-
      Sheet music is like a graph of sound, read from left to right. Notes sit on a stave of five
      lines, and the higher a note is placed, the higher its pitch. The clef at the start fixes
      which line means which note, with treble for high parts and bass for low ones. In the treble,
      for example, the spaces spell FACE. Next comes the key signature, showing which notes are
      sharp or flat throughout, and the time signature, showing the beats in each bar. A note's
      shape gives its duration, so a filled crotchet usually lasts one beat and a hollow minim two,
      while a rest marks silence. Finally, dynamics such as piano and forte say how soft or loud to
      play. Together they tell you what to play, when and how.
    rubric:
      keyPoints:
        - label: Height on the stave shows pitch
          wordings:
            - vertical position on the five line staff indicates pitch
            - the higher the dot the higher the sound
            - each line and space stands for a letter
            - notes sit on five lines that you read left to right
          followUpQuestion: How do you know which note to play?
        - label: The clef fixes which notes the lines mean
          wordings:
            - the clef assigns pitches to the lines
            - treble is for high notes and bass is for low ones
            - the curly sign at the start tells you which line is G
            - on piano the right hand reads treble and the left reads bass
          followUpQuestion: What is the first symbol for?
        - label: Signatures give the key and the beats in a bar
          wordings:
            - the key signature lists sharps or flats and the time signature gives the metre
            - two numbers at the start say how many beats are in each bar
            - sharps and flats at the beginning apply all the way through
            - four four means count four in every measure
          followUpQuestion: What do the signs and numbers after the clef mean?
        - label: Shapes show how long notes and rests last
          wordings:
            - note values and rests indicate duration
            - hollow notes last longer than filled in ones
            - a quarter note is one beat and a whole note is four
            - the shape tells you how long to hold it and rests mean silence
          followUpQuestion: How is rhythm written down?
        - label: Markings add loudness and expression
          wordings:
            - dynamic and tempo markings indicate expression
            - f means loud and p means soft
            - Italian words tell you how fast and with what feeling
            - extra signs say when to get louder or quieter
            - forte means loud and piano means soft
          followUpQuestion: How do you know how loudly to play?
      misconceptions:
        - wordings:
            - the lines mean the same notes in every clef
            - treble and bass are read exactly the same
            - the clef is only decoration
            - the notes sit in the same place whatever the clef
          correction: The same line stands for a different note in each clef.
        - wordings:
            - the shape of a note tells you its pitch
            - black notes mean the black keys
            - higher on the stave means louder
            - the note's shape tells you which key to press
            - the note's shape shows how high it is
          correction: Position shows pitch, shape shows duration, and separate marks show loudness.
        - wordings:
            - the time signature tells you how fast to play
            - the two numbers give the speed
            - the key signature sets the tempo
          correction: Speed comes from the tempo marking; the signatures give the metre and the key.
        - wordings:
            - forte means soft
            - piano means loud
            - the bass clef is for high notes
          correction: Forte means loud and piano soft, and the bass clef is for low notes.
    searchPhrases: [read music notation, treble and bass clef, sight reading, what do music symbols mean, notes on the staff, crotchets and quavers, read piano music]

  - id: t340
    title: Chords and harmony
    category: arts
    difficulty: 2
    prerequisiteIds: [t338]
    relatedIds: [t341, t343, t094]
    guideQuestions:
      - What is a chord, and how is the commonest kind built?
      - Which two types sound bright and dark, and what separates them?
      - What is a series of chords called, and what does it support?
      - Why do some chords feel restless and others settled?
    keywords:
      - {term: together, weight: 3, aliases: [same time, at once, simultaneously]}
      - {term: triad, weight: 2, aliases: [three notes, three or more, root, fifth]}
      - {term: major, weight: 3, aliases: [happy, cheerful]}
      - {term: minor, weight: 2, aliases: [miner, sad]}
      - {term: progression, weight: 2, aliases: [sequence, four chords, chord changes]}
      - {term: melody, weight: 2, aliases: [tune, singer]}
      - {term: tension, weight: 2, aliases: [dissonance, dissonant, clash, tense, unstable]}
      - {term: resolve, weight: 2, aliases: [resolution, release, home, tonic]}
    referenceSummary: >-
      A chord is several notes sounded together, and harmony is how chords are combined and move.
      The commonest chord is a triad, built from a root note plus the third and fifth above it. C, E
      and G make C major, which sounds bright. Lower the middle note by a semitone and it becomes C
      minor, which sounds darker. Chords follow one another in a progression that supports the
      melody, so the same tune can feel quite different over new chords. Many pop songs use just
      four. What drives the music is tension. Some chords clash or feel unfinished, especially the
      one on the fifth note of the scale, and we want them to resolve to the home chord. That cycle
      of leaving and returning gives music much of its emotion.
    rubric:
      keyPoints:
        - label: A chord is notes sounded together, usually a triad
          wordings:
            - a triad consists of a root a third and a fifth sounded simultaneously
            - a chord is three or more notes played at the same time
            - press C E and G together on a piano
            - you stack every other note of the scale
          followUpQuestion: How do you build a basic chord?
        - label: The middle note makes it major or minor
          wordings:
            - the quality of the third distinguishes major from minor
            - major chords sound happy and minor ones sound sad
            - drop the middle note a half step and it turns darker
            - changing one note flips the mood from bright to gloomy
          followUpQuestion: What turns a bright chord into a dark one?
        - label: Progressions support the melody
          wordings:
            - harmony is the progression of chords accompanying a melody
            - chords follow each other underneath the tune
            - loads of pop songs use the same four chords
            - the sequence behind the singer sets the feeling
          followUpQuestion: What do chords do for a tune?
        - label: Harmony moves through tension and release
          wordings:
            - dissonance and the dominant resolve to the tonic
            - some chords feel tense and want to go back home
            - clashing notes build suspense and then relax
            - it is a journey away from the home chord and back
          followUpQuestion: Why does a song's last chord feel final?
      misconceptions:
        - wordings:
            - harmony is the main tune
            - harmony and melody are the same thing
            - a chord is a single note
            - the harmony is the tune you sing along to
          correction: Melody is notes in succession, while chords and harmony are notes combined.
        - wordings:
            - dissonance is always a mistake
            - good harmony never clashes
            - clashing notes are just wrong notes
            - dissonance should always be avoided
          correction: Dissonance is used deliberately to create tension that makes resolution satisfying.
        - wordings:
            - minor chords have fewer notes
            - minor chords are just played lower or quieter
            - major chords are the more important ones
            - a minor chord is just a quieter version
          correction: Major and minor triads both have three notes and differ only by a semitone in the third.
        - wordings:
            - a triad has four notes
            - a triad is three neighbouring notes
            - any three notes make a major chord
          correction: A triad has three notes, a root with the third and fifth above it.
    searchPhrases: [chord progressions, major and minor chords, what is a triad, guitar chords explained, why songs sound sad, four chord songs, how to harmonise]

  - id: t341
    title: Blues and jazz
    category: arts
    difficulty: 2
    prerequisiteIds: [t337, t340]
    relatedIds: [t342, t224, t219]
    guideQuestions:
      - Who created the blues, and out of what earlier singing?
      - What form and what kind of pitches give the blues its sound?
      - In which city did jazz grow up, and who was its first great star?
      - What do jazz players do in a solo, and what is special about their rhythm?
      - What later music grew from the two?
    keywords:
      - {term: African American, weight: 3, aliases: [black, enslaved, slavery, slaves]}
      - {term: work songs, weight: 2, aliases: [spirituals, field hollers, gospel]}
      - {term: twelve bar, weight: 2, aliases: [three chords, call and response]}
      - {term: bent notes, weight: 1, aliases: [bend, flattened, slide]}
      - {term: New Orleans, weight: 2, aliases: [Louisiana, Orleans]}
      - {term: improvisation, weight: 3, aliases: [improvise, on the spot, make it up]}
      - {term: swing, weight: 2, aliases: [syncopation, syncopated, offbeat, swung]}
      - {term: Armstrong, weight: 1, aliases: [Satchmo, Louis]}
      - {term: rock, weight: 1, aliases: [soul, hip hop, R and B]}
    referenceSummary: >-
      Blues and jazz are styles created by African American musicians in the southern United States
      around 1900. The blues grew from work songs and spirituals after slavery, and gave voice to
      hardship, love and humour. It typically repeats a twelve bar pattern of three chords, with
      bent notes that slide between the usual pitches. Jazz arose in New Orleans, where the blues
      met ragtime and brass bands. Its heart is improvisation, which means that players state a tune
      and then invent solos over its chords, and its rhythm has a lilting feel called swing. Louis
      Armstrong made the soloist the star, and big bands and bebop followed. Because both styles
      were so expressive and adaptable, they became the roots of rock, soul and much modern pop.
    rubric:
      keyPoints:
        - label: The blues grew from African American song in the South
          wordings:
            - the blues developed from African American spirituals and work songs
            - black communities in the Deep South sang about hard times
            - it came out of slavery and singing in the fields
            - it began around the Mississippi in the late eighteen hundreds
          followUpQuestion: Where did the blues come from?
        - label: Blues uses a twelve-bar form and bent notes
          wordings:
            - it features a twelve bar progression blue notes and call and response
            - the same three chords go round and round
            - singers and guitarists bend notes for a crying sound
            - a line is sung repeated and then answered
          followUpQuestion: How would you recognise a blues?
        - label: Jazz arose in New Orleans
          wordings:
            - jazz emerged in New Orleans from blues ragtime and brass bands
            - it started in New Orleans in the early nineteen hundreds
            - African rhythms mixed with European instruments and harmony
            - Louis Armstrong took it from Louisiana to the world
            - jazz began in New Orleans and spread to Chicago and New York
          followUpQuestion: Where and from what did jazz form?
        - label: Jazz is built on improvisation and swing
          wordings:
            - musicians improvise over chord changes with a swung syncopated rhythm
            - players make up their solos on the spot
            - no two performances are the same
            - it has a bouncy offbeat feel and people take turns to solo
          followUpQuestion: What is a jazz soloist doing?
        - label: They shaped most later popular music
          wordings:
            - they influenced rhythm and blues rock soul and hip hop
            - rock and roll came straight out of the blues
            - most modern pop has its roots there
            - bands like the Rolling Stones copied blues players
          followUpQuestion: Where can you hear their influence today?
      misconceptions:
        - wordings:
            - jazz is just playing random notes
            - improvising has no rules or structure
            - jazz musicians play whatever with no practice
            - in jazz they just play anything
            - improvising means making it all up with no structure
          correction: Most improvisation follows a tune's chords and form and takes years of practice.
        - wordings:
            - the blues came from jazz
            - the blues grew out of rock
            - jazz was invented in Europe
            - blues developed out of jazz
          correction: Both are African American in origin, and the blues fed into jazz and later into rock.
        - wordings:
            - blues is always slow and sad
            - any sad song is the blues
            - blues is only about being miserable
          correction: The blues is a musical form and style, and it includes fast, funny dance music.
        - wordings:
            - jazz began in New York
            - jazz started in Chicago
            - the blues started in Britain
          correction: Jazz arose in New Orleans and the blues in the American South.
    searchPhrases: [history of jazz, twelve bar blues, how jazz improvisation works, Louis Armstrong, origins of rock and roll, how to listen to jazz, swing and bebop]

  - id: t342
    title: The eras of classical music
    category: arts
    difficulty: 3
    prerequisiteIds: [t340]
    relatedIds: [t343, t341, t200, t348]
    guideQuestions:
      - Which ornate era ran from about 1600 to 1750, and who was its master?
      - What did the next era prize, and who wrote in it?
      - Who bridged the way to the nineteenth century, and what did that era seek?
      - What happened to the old rules after 1900?
    keywords:
      - {term: Baroque, weight: 3, aliases: [barock, ba rock]}
      - {term: Bach, weight: 2, aliases: [Handel, Vivaldi, Bark]}
      - {term: balance, weight: 2, aliases: [clarity, elegant, elegance, clear, structure]}
      - {term: Mozart, weight: 2, aliases: [Haydn, Amadeus]}
      - {term: Beethoven, weight: 2, aliases: [Ludwig, Bethoven]}
      - {term: Romantic, weight: 3, aliases: [Romanticism, Chopin, Tchaikovsky, Wagner]}
      - {term: emotion, weight: 2, aliases: [emotional, feeling, passion, drama]}
      - {term: modern, weight: 2, aliases: [modernism, Stravinsky, Schoenberg, atonal, experiment]}
    referenceSummary: >-
      After medieval chant and Renaissance choral writing, Western classical music is usually
      divided into four eras. The Baroque, from about 1600 to 1750, was ornate, with several
      melodies woven together, as in the fugues of Bach. The Classical era, to about 1820, reacted
      by prizing balance and clear tunes, and Haydn and Mozart perfected the symphony. Beethoven
      stretched those forms so far that he opened the way to the Romantic era of the nineteenth
      century. Composers such as Chopin and Tchaikovsky put personal emotion first, and orchestras
      grew huge. After 1900, modern composers broke the rules, Stravinsky with violent rhythms and
      Schoenberg by abandoning keys altogether. The dates overlap, but the story is that each
      generation built on the last while rebelling against it.
    rubric:
      keyPoints:
        - label: The Baroque, 1600 to 1750, was ornate and interwoven
          wordings:
            - Baroque music from 1600 to 1750 used counterpoint and ornament
            - Bach wove several melodies together
            - first came the fancy decorated style with harpsichords
            - Vivaldi and Handel wrote busy intricate pieces
          followUpQuestion: What does Bach's era sound like?
        - label: The Classical era prized clarity and balance
          wordings:
            - the Classical period from 1750 to 1820 favoured balance and clear form
            - Mozart and Haydn wrote elegant tidy tunes
            - music got simpler with one clear melody
            - the symphony and sonata took shape
            - the Baroque came before the Classical era and then came the Romantic era
          followUpQuestion: How did Mozart's generation differ from Bach's?
        - label: Beethoven led into the emotional Romantic era
          wordings:
            - Beethoven bridged to Romanticism which emphasised individual expression
            - the eighteen hundreds were all about big feelings and drama
            - Chopin and Tchaikovsky wrote passionate music
            - orchestras got huge and pieces told stories
          followUpQuestion: What mattered most to nineteenth-century composers?
        - label: Modern composers broke the rules
          wordings:
            - twentieth century modernism explored atonality and irregular rhythm
            - after 1900 composers experimented and threw out the rules
            - Stravinsky shocked audiences with harsh clashing sounds
            - Schoenberg gave up on keys and later came minimalism
          followUpQuestion: What changed in the twentieth century?
      misconceptions:
        - wordings:
            - Mozart was a Baroque composer
            - Bach was a Romantic composer
            - Bach came after Beethoven
            - Beethoven was a Baroque composer
            - Mozart belongs to the Baroque period
          correction: Bach was Baroque, Mozart was Classical, and Beethoven came next, leading into Romanticism.
        - wordings:
            - Romantic music means love songs
            - the Romantic era was all about romance and dating
            - it is called Romantic because it is for lovers
            - Romantic music is all about love
          correction: Romantic names a movement that valued emotion, nature and individuality of every kind.
        - wordings:
            - classical music all comes from one period
            - nobody writes classical music any more
            - it all ended in the nineteenth century
          correction: The tradition spans about a thousand years and continues today.
        - wordings:
            - the Romantic era came before the Baroque
            - the Classical era came before the Baroque
            - Baroque was the last era
          correction: The order is Baroque, Classical, Romantic and then modern.
    searchPhrases: [history of classical music, Baroque Classical Romantic, Bach Mozart and Beethoven, great composers, get into classical music, musical periods, history of the symphony]

  - id: t343
    title: Keys and the circle of fifths
    category: arts
    difficulty: 3
    prerequisiteIds: [t338, t340]
    relatedIds: [t340, t339, t342]
    guideQuestions:
      - What does it mean for a piece to be in a key?
      - How is the diagram laid out, and what is added with each step in either direction?
      - What do keys that sit side by side have in common, and what is on the inner ring?
      - What do musicians use it for?
    keywords:
      - {term: tonic, weight: 2, aliases: [home, root, centre]}
      - {term: scale, weight: 2, aliases: [set of notes, group of notes, seven notes, family of notes]}
      - {term: clockwise, weight: 2, aliases: [clock, anticlockwise, counterclockwise, wheel]}
      - {term: sharp, weight: 3, aliases: [signature, accidental]}
      - {term: flat, weight: 2, aliases: [flattened, lowered note]}
      - {term: neighbour, weight: 2, aliases: [next to each other, adjacent, closely related, nearby, share]}
      - {term: relative minor, weight: 1, aliases: [minor, miner]}
      - {term: modulate, weight: 2, aliases: [modulation, change key, key change, transpose, progression]}
    referenceSummary: >-
      A key is the scale that a piece mostly uses, together with its home note, the tonic. The
      circle of fifths arranges all twelve major keys like a clock face. C is at the top, with no
      sharps or flats. Each step clockwise goes up a fifth, to G, then D, then A, and adds one
      sharp. Each step the other way, to F and onwards, adds one flat. After twelve steps you are
      back at the start. Every key shares six of its seven notes with each neighbour, so they sound
      closely related, and an inner ring shows the relative minor, which uses the same notes with a
      different home. Musicians use the circle to remember key signatures, find chords that fit,
      such as F and G with C, and modulate smoothly.
    rubric:
      keyPoints:
        - label: A key is a scale with a home note
          wordings:
            - a key is defined by a tonic and its scale
            - it is the family of notes a song uses
            - one note feels like home
            - a song in C keeps wanting to come back to C
          followUpQuestion: What does "in the key of C" mean?
        - label: The circle orders twelve keys a fifth apart
          wordings:
            - the twelve keys are arranged by ascending perfect fifths
            - it is like a clock with C at the top then G then D
            - go up five notes each time and you end up back at the start
            - a wheel that maps out all the keys
          followUpQuestion: How do you get from one key to the next?
        - label: Each step adds a sharp or a flat
          wordings:
            - each clockwise step adds a sharp and each anticlockwise step adds a flat
            - C has none G has one sharp and D has two
            - going the other way you pick up flats
            - it tells you the key signature
            - G major has one sharp and C major has none
          followUpQuestion: What changes with each step round?
        - label: Nearby keys and relative minors share notes
          wordings:
            - adjacent keys differ by one note and each has a relative minor
            - keys next to each other share almost all their notes
            - A minor uses the same notes as C major
            - neighbours sound related and opposite ones sound far apart
          followUpQuestion: Why do neighbouring keys sound related?
        - label: It helps with choosing chords and changing key
          wordings:
            - it guides modulation transposition and chord progressions
            - you can see which chords go well together
            - it helps you change key smoothly
            - songwriters use it to move a song to suit a singer
          followUpQuestion: How would a songwriter use it?
      misconceptions:
        - wordings:
            - the circle goes in alphabetical order
            - each step round is one semitone
            - neighbours on the circle are next to each other on the piano
            - it goes A B C D round the circle
            - each step clockwise goes up a semitone
          correction: Each step is a fifth, seven semitones, so the order runs C, G, D, A.
        - wordings:
            - going clockwise adds flats
            - going anticlockwise adds sharps
            - each step adds five sharps
          correction: Each clockwise step adds one sharp, and each anticlockwise step adds one flat.
        - wordings:
            - the relative minor of C major is C minor
            - C major and C minor use the same notes
            - a relative minor starts on the same note
            - the relative minor has the same root note
          correction: The relative minor shares the notes but has a different tonic, so C major pairs with A minor.
        - wordings:
            - the circle has only five keys
            - C major has one sharp
            - there are seven keys on the circle
          correction: The circle has twelve major keys, starting from C, which has no sharps or flats.
    searchPhrases: [key signatures, what key is a song in, changing key, relative minor, how to transpose, modulation in music, which chords go together]
