id: literature
title: Stories and literature
searchPhrases: [creative writing, storytelling, English literature, write a novel, how to analyse books, literary analysis, writing fiction, read the classics, become a better writer, literary devices]
topics:
  - id: t351
    title: How stories are structured
    category: arts
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t352, t353, t362]
    guideQuestions:
      - Into what parts is a story commonly divided, and what does the first establish?
      - What knocks ordinary life off course?
      - What keeps us reading through the long central stretch?
      - What is the peak called, and what follows it?
    keywords:
      - {term: three acts, weight: 2, aliases: [act, beginning, three parts]}
      - {term: setup, weight: 2, aliases: [set up, exposition, introduce, setting]}
      - {term: protagonist, weight: 2, aliases: [hero, character]}
      - {term: inciting incident, weight: 2, aliases: [trigger, something happens, disrupt, call to adventure, exciting incident]}
      - {term: conflict, weight: 3, aliases: [obstacle, problem, struggle, challenge]}
      - {term: stakes, weight: 2, aliases: [tension, rising action, suspense, escalate]}
      - {term: climax, weight: 3, aliases: [showdown, final battle, confrontation]}
      - {term: resolution, weight: 2, aliases: [resolve, denouement, loose ends, wrap up, new normal]}
    referenceSummary: >-
      Structure is the arrangement of events that makes us want to know what happens next. A common
      pattern has three acts. The setup introduces the protagonist and their ordinary world, until
      an inciting incident upsets it and gives them a goal. In the middle they meet conflict, and
      each attempt causes a bigger problem, so the stakes keep rising. That leads to the climax,
      where the main question is decided, and then the resolution shows what has changed. In Jaws,
      for example, a shark kills a swimmer, the police chief's efforts fail as the attacks continue,
      and he finally faces it at sea. Not every tradition uses this shape, but it works because
      events happen because of one another, rather than merely one after another.
    rubric:
      keyPoints:
        - label: The opening sets up a character and a world
          wordings:
            - the first of three acts provides exposition
            - the beginning introduces the hero and their normal life
            - first you meet the characters and learn the setting
            - there is a beginning middle and end starting with the setup
          followUpQuestion: What does the beginning have to do?
        - label: An inciting incident starts the action
          wordings:
            - an inciting incident disrupts the status quo and creates a goal
            - something happens that turns their life upside down
            - a problem arrives and sends them on a quest
            - an event kicks things off like Harry getting his letter
            - the inciting incident comes near the beginning
          followUpQuestion: What gets the story moving?
        - label: Conflict and stakes rise through the middle
          wordings:
            - rising action escalates the conflict through cause and effect
            - they face bigger and bigger obstacles
            - things keep getting worse and the tension builds
            - each attempt fails and there is more to lose
          followUpQuestion: What stops the middle from being dull?
        - label: A climax decides it, and the resolution shows the change
          wordings:
            - the climax settles the central conflict and the denouement follows
            - it all comes to a head in a final showdown
            - loose ends are tied up and the hero has changed
            - after the big moment things settle into a new normal
            - the climax is the final showdown
          followUpQuestion: How does the story pay off?
      misconceptions:
        - wordings:
            - a plot is just a list of things that happen
            - events do not need to be connected
            - a plot is random events with no cause
          correction: A plot links events by cause and effect, usually around a problem that matters.
        - wordings:
            - every story must follow three acts
            - all stories are the hero's journey
            - there is only one correct structure
            - all stories have exactly three acts
            - every good story has to use the same formula
          correction: Three acts is one common pattern among many.
        - wordings:
            - the climax comes at the start
            - the climax is the same as the resolution
            - the climax is simply the last page
            - the climax is the very end of the story
          correction: The climax is the decisive peak, and the resolution shows its aftermath.
        - wordings:
            - the inciting incident ends the story
            - the story closes with the inciting incident
            - the resolution introduces the characters
          correction: The inciting incident starts the action early, and the resolution closes the story.
    searchPhrases: [three act structure, how to plot a novel, hero's journey, story arc, how to tell a good story, beginning middle and end, screenwriting basics]

  - id: t352
    title: What makes a character compelling
    category: arts
    difficulty: 1
    prerequisiteIds: [t351]
    relatedIds: [t353, t357, t351]
    guideQuestions:
      - What drives a character, and what stands in the way?
      - Why is a perfect person dull to read about?
      - How is someone's true nature best revealed?
      - What happens to them between first page and last, and why do we follow even a villain?
    keywords:
      - {term: want, weight: 3, aliases: [goal, desire, motivation, motive]}
      - {term: obstacle, weight: 2, aliases: [conflict, struggle, challenge]}
      - {term: flaw, weight: 3, aliases: [weakness, imperfect, fault, contradiction]}
      - {term: choice, weight: 2, aliases: [decision, choose, action, decide]}
      - {term: pressure, weight: 1, aliases: [stakes, dilemma, crisis]}
      - {term: arc, weight: 3, aliases: [change, grow, transform, ark]}
      - {term: empathy, weight: 2, aliases: [relate, relatable, root for, empathise, care, understand them]}
    referenceSummary: >-
      A compelling character is one whose next move we need to see. First, they want something
      badly, and an obstacle stands in the way, which gives them a reason to act. Second, they have
      a flaw or a contradiction, because perfect people are neither believable nor in any danger. We
      learn who they really are through each choice they make under pressure, far more than through
      description. Over the story those choices usually form an arc, in which they grow or fall.
      Scrooge, for example, clings to money because he fears loss, and must face his past before he
      can become generous. None of this requires being nice. We follow a murderer like Macbeth
      because we understand him, so what a writer needs from the reader is empathy rather than
      approval.
    rubric:
      keyPoints:
        - label: They want something and face obstacles
          wordings:
            - a strong motivation meets opposition
            - they really want something and it is hard to get
            - a clear goal drives them forward
            - something stands between them and their desire
          followUpQuestion: What gets a character moving?
        - label: Flaws make them believable
          wordings:
            - flaws and internal contradictions give a character depth
            - perfect people are boring
            - they have weaknesses and fears like real people
            - they make mistakes and get in their own way
          followUpQuestion: Why give a hero weaknesses?
        - label: Choices under pressure reveal them
          wordings:
            - character is revealed through decisions under pressure
            - you see who they are by what they do
            - hard choices show their true colours
            - show it through actions rather than telling us
          followUpQuestion: How do we learn who they really are?
        - label: They usually change
          wordings:
            - a character arc traces their growth or decline
            - they are a different person by the end
            - they learn something like Scrooge becoming generous
            - what they go through transforms them
          followUpQuestion: How are they different at the end?
        - label: We need to understand them, not like them
          wordings:
            - empathy matters more than likeability
            - even a villain works if we get why they do it
            - we relate to them and care what happens
            - they do not have to be nice just understandable
          followUpQuestion: Why can a bad person be gripping?
      misconceptions:
        - wordings:
            - a good character has to be likeable
            - the main character must be a good person
            - readers only care about nice people
            - you have to like them
            - a character must be likeable for us to care
            - the protagonist is always the good guy
          correction: Readers need to understand a character, and many great ones are unpleasant.
        - wordings:
            - the best heroes are perfect at everything
            - the more powerful they are the more interesting
            - flaws make a character badly written
            - a hero should have no weaknesses
            - the best characters have no flaws
          correction: Weaknesses create the struggle and doubt that hold our interest.
        - wordings:
            - detailed looks make a character deep
            - you just need a long backstory
            - a list of quirks is enough
            - you just need to describe their looks
          correction: Details matter only when they shape what the character wants and chooses.
        - wordings:
            - a good character never has any goals
            - things should just happen to the hero
            - characters are best when they never struggle
          correction: Wanting something and struggling for it is what usually makes a character compelling.
    searchPhrases: [character development, write believable characters, character arcs, how to write a villain, heroes and antiheroes, character motivation, creating a protagonist]

  - id: t353
    title: Point of view in fiction
    category: arts
    difficulty: 2
    prerequisiteIds: [t351, t352]
    relatedIds: [t355, t352, t363]
    guideQuestions:
      - What do we call the voice that tells a story, and what does choosing it control?
      - What is gained and lost by telling it as "I", and can that voice be trusted?
      - What are the two main ways of telling it as "he" or "she"?
      - Which rare form addresses the reader directly?
    keywords:
      - {term: narrator, weight: 3, aliases: [narration, storyteller, narrate]}
      - {term: first person, weight: 3, aliases: [1st person, I voice]}
      - {term: third person, weight: 3, aliases: [3rd person, third]}
      - {term: limited, weight: 2, aliases: [one character, close third, single character]}
      - {term: omniscient, weight: 2, aliases: [all knowing, knows everything, godlike, god like]}
      - {term: thoughts, weight: 2, aliases: [head, mind, intimate, intimacy]}
      - {term: unreliable, weight: 2, aliases: [biased, lying, mislead, lie]}
      - {term: second person, weight: 1, aliases: [2nd person, choose your own adventure]}
    referenceSummary: >-
      Point of view is the position from which a story is told, and it controls what the reader
      knows and whom they feel close to. In first person, the narrator is a character who says I.
      That is intimate, but we get only their version, and they may be unreliable, whether lying or
      simply mistaken. Third person uses he, she or they. It can be limited, staying with one
      character's thoughts, as the Harry Potter books mostly do, or omniscient, moving freely among
      everyone's minds. Second person, which says you, is rare and puts the reader in the role. The
      choice changes the story itself. Sherlock Holmes amazes us because Watson tells the tale, and
      if we were inside Holmes's head there would be no mystery.
    rubric:
      keyPoints:
        - label: Who tells the story controls what we know
          wordings:
            - the narrative perspective governs the reader's information and sympathy
            - it is about who is telling the story
            - whose eyes we see through changes what we find out
            - the choice of narrator decides who we feel close to
          followUpQuestion: Why does it matter who tells it?
        - label: First person is intimate but may be unreliable
          wordings:
            - first person narration offers intimacy but may be unreliable
            - a character says I and you are right inside their head
            - you only get their side and they could be lying
            - it feels personal but you only know what they know
            - first person uses I
          followUpQuestion: What do you gain and lose with "I"?
        - label: Third person can be limited or omniscient
          wordings:
            - third person limited follows one consciousness while omniscient accesses all
            - it uses he or she and sticks with one character
            - an all knowing narrator can see into everyone's mind
            - an outside voice can follow one person or hover over everybody like a god
            - third person uses he and she
          followUpQuestion: How much can an outside narrator know?
        - label: Second person makes the reader the character
          wordings:
            - second person addresses the reader as the protagonist
            - it says you walk into the room
            - choose your own adventure books put you in the story
            - the you form is rare and feels unusual
          followUpQuestion: What is the effect of telling it as "you"?
      misconceptions:
        - wordings:
            - the narrator is always the author
            - I means the writer is talking about themselves
            - the narrator's opinions are the author's own
            - the narrator and the writer are the same person
            - a first person narrator is the author speaking
          correction: The narrator is an invented voice, which may be quite unlike the author.
        - wordings:
            - third person always knows everything
            - third person cannot show anyone's thoughts
            - all third person is omniscient
            - a third person narrator always knows what everyone thinks
          correction: Third person ranges from one character's thoughts to everyone's.
        - wordings:
            - the narrator always tells the truth
            - you can always trust a first person account
            - a narrator cannot be wrong
          correction: Narrators can lie, misunderstand or leave things out.
        - wordings:
            - first person is told by an outside narrator
            - third person speaks to the reader as a character
            - second person means two narrators
          correction: First person says I, second person says you, and third person says he, she or they.
    searchPhrases: [first person versus third person, unreliable narrator, omniscient narrator, narrative voice, which POV should I write in, who tells the story, narrative perspective]

  - id: t354
    title: Greek mythology
    category: arts
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t355, t179, t346, t357]
    guideQuestions:
      - Who ruled the world in these tales, from where, and whom did they overthrow?
      - What were those rulers like?
      - Which mortals had famous adventures, and which poet told of them?
      - What were the tales for, and what failing do they warn against?
    keywords:
      - {term: gods, weight: 3, aliases: [goddess, deity]}
      - {term: Zeus, weight: 3, aliases: [Athena, Poseidon, Hera, Hades]}
      - {term: Olympus, weight: 2, aliases: [Olympian, mountain]}
      - {term: Titans, weight: 1, aliases: [Cronus, Kronos]}
      - {term: jealous, weight: 2, aliases: [flawed, petty, vengeful, like humans, jealousy]}
      - {term: hero, weight: 3, aliases: [Heracles, Hercules, Odysseus, Achilles, Perseus]}
      - {term: Homer, weight: 1, aliases: [Iliad, Odyssey, Trojan War]}
      - {term: explain, weight: 2, aliases: [make sense of, seasons, explanation]}
      - {term: pride, weight: 2, aliases: [hubris, arrogance, Icarus]}
    referenceSummary: >-
      Greek mythology is the body of stories that the ancient Greeks told about their gods and the
      world. Zeus overthrew the Titans and ruled from Mount Olympus, with a family that included
      Poseidon of the sea and wise Athena. They were immortal but very human, often jealous and
      vengeful. Below them came each great hero, such as Heracles with his twelve labours, or
      Achilles and Odysseus, whose stories Homer told in the Iliad and the Odyssey. The myths were
      part of religion and helped to explain nature, so winter comes because Persephone must return
      to the underworld. They also warned against pride, as when Icarus flies too near the sun.
      Passed on in many versions, they still shape our art and language, from the Midas touch to an
      Achilles heel.
    rubric:
      keyPoints:
        - label: Zeus and the Olympians ruled after the Titans
          wordings:
            - the Olympian gods led by Zeus overthrew the Titans
            - Zeus was king of the gods on Mount Olympus
            - each god had a domain like Poseidon with the sea
            - the ancient Greeks told of a big family of gods and goddesses
            - Zeus was god of the sky Poseidon was god of the sea and Hades ruled the underworld
          followUpQuestion: Who were the main gods?
        - label: The gods behaved like flawed humans
          wordings:
            - the deities were anthropomorphic and morally flawed
            - they were jealous petty and always quarrelling
            - they acted like people with superpowers
            - they had affairs took revenge and meddled in human lives
          followUpQuestion: Were the gods good?
        - label: Heroes faced monsters, war and fate
          wordings:
            - heroic legends include Homer's Iliad and Odyssey
            - Hercules had to do twelve labours
            - Odysseus spent ten years getting home from Troy
            - heroes like Perseus and Theseus fought monsters
          followUpQuestion: Can you name a hero and his story?
        - label: Myths explained the world and warned against pride
          wordings:
            - myths accounted for natural phenomena and cautioned against hubris
            - they explained things like thunder and the seasons
            - Icarus flying too close to the sun is a lesson about arrogance
            - the stories taught people how to live and not to defy the gods
          followUpQuestion: What did the myths do for the people who told them?
      misconceptions:
        - wordings:
            - Hades was the devil
            - Hades was the evil god who ruled hell
            - only bad people went to the underworld
            - Hades is basically Satan
            - Hades was evil like the devil
          correction: Hades was the stern ruler of nearly all the dead, not a figure of evil.
        - wordings:
            - the gods were perfect and always good
            - Zeus created the universe
            - Zeus was the first god
            - the gods were morally perfect role models
            - Zeus created the world
          correction: Zeus belonged to a later generation of gods, and like the others he was far from perfect.
        - wordings:
            - there was one official book of myths
            - Homer invented all the myths
            - the Greeks copied their gods from the Romans
            - it was all written in one holy book
          correction: The myths grew by word of mouth in many versions, and the Romans later adopted them.
        - wordings:
            - Zeus was god of the sea
            - Poseidon ruled the underworld
            - Athena was the goddess of love
          correction: Zeus ruled the sky, Poseidon the sea and Hades the underworld, while Athena was goddess of wisdom.
    searchPhrases: [Greek gods, Zeus and the Olympians, the Odyssey and the Iliad, myths and legends, Hercules, Trojan War, classical mythology]

  - id: t355
    title: Metaphor and symbolism
    category: arts
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t356, t357, t261]
    guideQuestions:
      - What does a metaphor do with two unlike things, and should you take it at face value?
      - Which related figure of speech uses "like" or "as"?
      - What is a symbol, and how does it get its significance?
      - Why do writers use these instead of saying things plainly?
    keywords:
      - {term: compare, weight: 3, aliases: [comparison, is another, is something else, liken]}
      - {term: literal, weight: 2, aliases: [literally, figurative]}
      - {term: simile, weight: 2, aliases: [similie, similes]}
      - {term: object, weight: 2, aliases: [concrete, physical thing, item]}
      - {term: represent, weight: 3, aliases: [stand for, stands in for, signify]}
      - {term: abstract, weight: 2, aliases: [idea, concept, theme, deeper meaning]}
      - {term: context, weight: 1, aliases: [culture, repetition, recurring, tradition]}
      - {term: vivid, weight: 2, aliases: [image, picture, emotion, feel it, memorable]}
    referenceSummary: >-
      Metaphor and symbolism both let one thing mean another. A metaphor invites us to compare two
      unlike things by saying that one is the other. Time is a thief is not literal, but it carries
      over the sense of being quietly robbed. A simile does the same openly, using like or as. A
      symbol is an object that really exists in the story and also comes to represent something
      larger. The green light in The Great Gatsby is an actual lamp on a dock, yet it stands for
      Gatsby's hopes. Symbols get their meaning from context, through culture or repetition, so they
      can be read in several ways. Writers use both because they make abstract ideas vivid, packing
      much into few words and letting readers discover the meaning themselves.
    rubric:
      keyPoints:
        - label: A metaphor describes one thing as another
          wordings:
            - a metaphor is a figurative comparison that transfers qualities between things
            - you say one thing is something else
            - time is a thief is not literally true but shows what it is like
            - calling life a journey links two different things
          followUpQuestion: Can you give a metaphor and say what it carries over?
        - label: A simile makes the comparison explicit
          wordings:
            - a simile marks the comparison with like or as
            - brave as a lion is a simile
            - a metaphor says it directly without using like
            - if you say it is like something that is a simile
            - a metaphor says one thing is another and a simile uses like or as
          followUpQuestion: How does a simile differ?
        - label: A symbol is a real thing that stands for an idea
          wordings:
            - a symbol is a concrete object representing an abstract concept in context
            - a dove stands for peace or a rose for love
            - the green light in Gatsby represents his dream
            - something keeps turning up in the story and gains a deeper meaning
          followUpQuestion: How can an ordinary object mean more than itself?
        - label: They make abstract ideas vivid
          wordings:
            - figurative language makes abstractions concrete and layers meaning
            - they paint a picture so you feel it
            - you can say a lot in a few words
            - they help readers grasp hard ideas and work it out for themselves
          followUpQuestion: Why not just say it plainly?
      misconceptions:
        - wordings:
            - a metaphor uses like or as
            - metaphors and similes are exactly the same
            - brave as a lion is a metaphor
            - a simile says one thing is another
            - a metaphor is a comparison using like or as
          correction: A simile uses like or as, whereas a metaphor states that one thing is another.
        - wordings:
            - every symbol has one fixed meaning
            - symbols are a code with a single right answer
            - a symbol means the same in every book
            - a symbol always means the same thing
          correction: A symbol's meaning depends on its context and is often open to several readings.
        - wordings:
            - metaphors are only found in poetry
            - metaphor is just fancy decoration
            - normal speech has no metaphors
          correction: Everyday speech and thought are full of metaphors, such as spending time.
        - wordings:
            - a metaphor is meant literally
            - metaphors are literally true
            - a metaphor is just an exaggeration
          correction: A metaphor is a non-literal comparison between unlike things.
    searchPhrases: [figurative language, metaphor versus simile, symbols in literature, finding hidden meaning in books, imagery, literary devices, what does the green light mean]

  - id: t356
    title: How poetry works
    category: arts
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t357, t337, t355]
    guideQuestions:
      - How does a poem look different from prose, and what does that do to your reading?
      - What gives it a pulse, and how does it play with sound?
      - How does it say so much in so few words, and what does it aim to stir?
      - Which set patterns can it follow, and must it follow any?
    keywords:
      - {term: line, weight: 3, aliases: [stanza, enjambment]}
      - {term: rhythm, weight: 3, aliases: [metre, beat, stressed, iambic, syllable]}
      - {term: rhyme, weight: 3, aliases: [alliteration, assonance, repetition]}
      - {term: imagery, weight: 2, aliases: [image, picture, senses]}
      - {term: metaphor, weight: 2, aliases: [simile, comparison, symbol]}
      - {term: emotion, weight: 2, aliases: [feeling, mood]}
      - {term: sonnet, weight: 2, aliases: [haiku, limerick, ballad]}
      - {term: free verse, weight: 1, aliases: [no rules, unrhymed, free form]}
    referenceSummary: >-
      Poetry is concentrated language in which the sound and shape of words carry meaning too. The
      poet decides where each line breaks, which controls your pace and puts weight on certain
      words. Patterns of stressed syllables create rhythm, like the heartbeat of shall I compare thee
      to a summer's day. Rhyme and other repeated sounds tie ideas together and make them memorable.
      Because space is short, poems rely on imagery and metaphor. When Emily Dickinson calls hope a
      thing with feathers, you sense a small, stubborn bird instead of reading a definition. Some
      poems follow a set form, such as the fourteen-line sonnet, while free verse invents its own
      shape. Either way, the aim is to make you experience an emotion, which is why it helps to read
      aloud.
    rubric:
      keyPoints:
        - label: Line breaks control pace and emphasis
          wordings:
            - lineation and stanzas shape pacing and emphasis
            - the poet chooses where each line ends
            - breaks make you pause and notice certain words
            - it is set out in lines and verses instead of paragraphs
          followUpQuestion: Why doesn't a poem run to the edge of the page?
        - label: Rhythm and repeated sounds make it musical
          wordings:
            - metre rhyme and alliteration pattern the sound
            - stressed and unstressed syllables give it a beat
            - rhymes and repeated sounds stick in your head
            - it works like music when you read it aloud
          followUpQuestion: What do you hear in a poem?
        - label: Images and metaphor compress meaning and feeling
          wordings:
            - imagery and metaphor condense meaning and evoke emotion
            - it paints pictures so you feel something
            - every word counts and can mean several things
            - comparisons say a lot in very little space
          followUpQuestion: How do so few words carry so much?
        - label: It may follow a set form or be free
          wordings:
            - fixed forms such as the sonnet contrast with free verse
            - a sonnet has fourteen lines and a haiku has three
            - some poems follow strict rules and others have none
            - it does not have to rhyme to be a poem
          followUpQuestion: Does a poem have to follow rules?
      misconceptions:
        - wordings:
            - poems always have to rhyme
            - it is only poetry if it rhymes
            - all poems need a regular beat
            - every poem has to rhyme
          correction: Much poetry has no rhyme, and free verse has no regular metre either.
        - wordings:
            - a poem is a riddle with one right answer
            - you must decode the single hidden message
            - the sound is only decoration
            - every poem has one correct hidden meaning
          correction: A poem is an experience of sound and sense that can support several readings.
        - wordings:
            - the speaker is always the poet
            - poems are always true confessions
            - the I in a poem must be the author
          correction: The speaker may be an invented voice, just as a narrator is.
        - wordings:
            - a sonnet has twelve lines
            - a haiku has fourteen lines
            - free verse has a strict rhyme scheme
          correction: A sonnet has fourteen lines and a haiku three, while free verse follows no set pattern.
    searchPhrases: [how to read a poem, write poetry, rhyme and metre, iambic pentameter, sonnets and haiku, analyse a poem, free verse]

  - id: t357
    title: Why Shakespeare matters
    category: arts
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t356, t354, t198]
    guideQuestions:
      - Who was he, and what kinds of work did he write?
      - What was new about the people he put on stage, and how do we hear their minds?
      - What did he give to everyday speech?
      - What are his works about, and why do they keep being remade?
    keywords:
      - {term: play, weight: 3, aliases: [playwright, dramatist, theatre]}
      - {term: tragedy, weight: 2, aliases: [comedy, sonnet]}
      - {term: Hamlet, weight: 2, aliases: [Macbeth, Romeo, Lear, Othello]}
      - {term: character, weight: 3, aliases: [psychology, inner life, complex, psychological]}
      - {term: soliloquy, weight: 1, aliases: [monologue, think aloud, to be or not to be]}
      - {term: language, weight: 3, aliases: [phrase, words, expression, sayings]}
      - {term: universal, weight: 3, aliases: [timeless, theme, human nature, jealousy, ambition]}
      - {term: adaptation, weight: 2, aliases: [adapt, film, retold, West Side Story, Lion King, movie]}
    referenceSummary: >-
      William Shakespeare was an English writer who, around 1600, produced some thirty-eight plays
      and 154 sonnets. He mastered comedy, history and tragedy, and wrote for ordinary crowds as
      well as royalty. He borrowed most of his plots, but gave each major character a conflicted
      inner life. In a soliloquy such as to be or not to be, we hear Hamlet thinking and changing his
      mind. His language was so memorable that we still use phrases he coined or popularised, like
      wild goose chase. And his themes feel universal, including love, jealousy, ambition and grief.
      Because he poses questions rather than preaching answers, each age can make its own
      adaptation, as West Side Story did with Romeo and Juliet. Empire and schooling spread his fame,
      but that openness keeps him alive.
    rubric:
      keyPoints:
        - label: He was an English playwright of great range, around 1600
          wordings:
            - he was an Elizabethan dramatist who wrote tragedies comedies histories and sonnets
            - he wrote nearly forty plays about four hundred years ago
            - he is the English writer behind Hamlet and Romeo and Juliet
            - his shows at the Globe entertained rich and poor alike
          followUpQuestion: What did he write, and when?
        - label: His characters have complex inner lives
          wordings:
            - soliloquies give his characters psychological depth
            - his people feel real with doubts and contradictions
            - we hear Hamlet thinking out loud
            - even the villains are complicated rather than simply bad
          followUpQuestion: What makes his characters feel real?
        - label: He shaped the English language
          wordings:
            - he coined or popularised many words and idioms
            - we still use his phrases like wild goose chase
            - people quote him every day without knowing
            - his poetry showed what English could do
          followUpQuestion: Where do you meet him in everyday speech?
        - label: His themes keep inviting new versions
          wordings:
            - universal themes allow continual reinterpretation and adaptation
            - love power jealousy and ambition still matter to us
            - his stories keep being turned into films like West Side Story
            - every generation and country finds itself in the plays
          followUpQuestion: Why are the plays still performed?
      misconceptions:
        - wordings:
            - Shakespeare wrote in Old English
            - he wrote in medieval English
            - he was a Victorian novelist
            - his plays are in Old English
            - the language he used is Old English
          correction: He wrote plays and poems in Early Modern English, around 1600.
        - wordings:
            - he invented all his plots himself
            - his stories were completely original
            - he made up the story of Romeo and Juliet
            - he came up with every story from scratch
          correction: He borrowed most plots and transformed them through character and language.
        - wordings:
            - he wrote only for the upper classes
            - the plays were meant for scholars to read
            - ordinary people never saw his plays
            - his plays were only for the rich
          correction: His plays were popular entertainment, which anyone could stand and watch for a penny.
        - wordings:
            - Shakespeare wrote novels
            - he only wrote tragedies
            - he never wrote any poems
            - he wrote famous novels
          correction: He wrote comedies, histories, tragedies and poems, but no novels.
    searchPhrases: [William Shakespeare, Hamlet and Macbeth, Romeo and Juliet, understand Shakespeare's plays, why study Shakespeare, Elizabethan theatre, the Bard]
