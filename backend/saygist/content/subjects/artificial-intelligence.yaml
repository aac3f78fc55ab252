id: artificial-intelligence
title: Artificial intelligence
searchPhrases: [understand AI, machine learning, how AI works, deep learning, generative AI, AI for beginners, large language models, data science and AI, AI literacy, the technology behind ChatGPT]
topics:
  - id: t323
    title: What artificial intelligence is
    category: technology
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t324, t326, t266]
    guideQuestions:
      - What kinds of job does AI do, and whose abilities does it imitate?
      - How were early systems built, and how do modern ones get their skill?
      - Where do you meet it in daily life?
      - How does today's AI differ from the all-round minds of science fiction?
    keywords:
      - {term: computer, weight: 2, aliases: [software, program]}
      - {term: human, weight: 3, aliases: [brain, humanlike, like a person]}
      - {term: rules, weight: 2, aliases: [instructions, hand coded, expert system]}
      - {term: machine learning, weight: 3, aliases: [learn, train]}
      - {term: data, weight: 3, aliases: [of examples, dataset]}
      - {term: pattern, weight: 2, aliases: [statistics, statistical, regularity]}
      - {term: chatbot, weight: 2, aliases: [ChatGPT, chat GPT, assistant, recommendation, spam filter, face recognition]}
      - {term: general, weight: 1, aliases: [narrow, AGI, specific task]}
    referenceSummary: >-
      Artificial intelligence means getting a computer to do things that normally need human
      thinking, such as recognising faces, using language or making decisions. Early systems
      followed rules written by hand, which worked for chess but struggled with the messy real
      world. Most modern AI uses machine learning instead. It is shown a huge amount of data, finds
      a pattern, and applies it to new cases. That is how a spam filter sorts your mail, a
      streaming service suggests films and a chatbot answers questions. Many systems are narrow,
      good at only one job. Even the versatile ones make odd mistakes, and sounding clever is not
      evidence of having feelings. Whether and when we will build a general intelligence that
      matches people at everything is still debated.
    rubric:
      keyPoints:
        - label: AI is computers doing tasks that need human thinking
          wordings:
            - AI is software that performs tasks normally requiring human intelligence
            - it is getting machines to do things that take brains
            - computers that recognise speech solve problems and make decisions
            - programs that imitate how people think
          followUpQuestion: What makes a program count as AI?
        - label: Modern AI learns from data rather than written rules
          wordings:
            - machine learning finds patterns in data instead of following hand coded rules
            - it gets good by seeing loads of examples
            - old systems were told every rule but new ones are trained
            - it picks up patterns and uses them to make predictions
          followUpQuestion: Where does its skill come from?
        - label: It is already in everyday tools
          wordings:
            - applications include recommendation translation and image recognition
            - it is behind chatbots and voice assistants
            - Netflix suggestions and spam filters use it
            - your phone uses it to unlock with your face
          followUpQuestion: Where did you use AI this week?
        - label: It is not yet an all-round mind
          wordings:
            - narrow AI differs from artificial general intelligence
            - most systems are only good at specific tasks
            - it still makes silly mistakes and lacks common sense
            - it is not the conscious robot from the films
          followUpQuestion: What can today's AI not do?
      misconceptions:
        - wordings:
            - AI is conscious and has feelings
            - it thinks exactly like a human
            - today's AI is alive and self aware
            - the machine really feels emotions
            - it understands and thinks just like a person
          correction: Fluent behaviour comes from learned patterns and is not good evidence of feelings or awareness.
        - wordings:
            - AI means robots
            - AI needs a robot body
            - artificial intelligence is the same as robotics
          correction: Most AI is software with no body, and many robots use no AI.
        - wordings:
            - AI is always right
            - computers cannot make mistakes so AI is reliable
            - AI knows everything
            - AI is objective and never wrong
            - a computer never makes mistakes
          correction: AI makes predictions from imperfect data and can be confidently wrong.
        - wordings:
            - today's AI has general intelligence
            - one AI can already do anything a human can
            - every response is programmed in by hand
            - programmers script every single answer
          correction: Today's AI learns patterns from data, and still falls short of a person's general ability.
    searchPhrases: [what is AI, AI explained simply, can machines think, narrow versus general AI, what is AGI, examples of AI, introduction to AI]

  - id: t324
    title: How machines learn from data
    category: technology
    difficulty: 1
    prerequisiteIds: [t323]
    relatedIds: [t325, t327, t143]
    guideQuestions:
      - What do you give a system so that it can tell cats from dogs?
      - What does it do with each one, and what happens when it is wrong?
      - What has it picked up by the end?
      - How do you check that it has not simply learned the answers by heart?
    keywords:
      - {term: example, weight: 3, aliases: [photos, pictures, samples, images]}
      - {term: label, weight: 2, aliases: [right answer, correct answer, tagged, supervised]}
      - {term: training, weight: 3, aliases: [trained, practice]}
      - {term: model, weight: 1, aliases: [algorithm, neural network]}
      - {term: prediction, weight: 3, aliases: [predict, guess]}
      - {term: adjust, weight: 2, aliases: [tweak, nudge, update, tune]}
      - {term: pattern, weight: 2, aliases: [feature, regularity]}
      - {term: test, weight: 2, aliases: [unseen, never seen, hasn't seen, overfitting, generalise]}
    referenceSummary: >-
      Machine learning lets a computer work out a task from examples instead of being given rules.
      To tell cats from dogs, you collect thousands of photos, each with a label giving the right
      answer. During training, a model makes a prediction for each photo, measures how wrong it
      was, and uses the error to adjust its internal numbers slightly. After many rounds it has
      captured a pattern, perhaps in the shapes of ears and noses, that nobody spelled out. Then you
      test it on photos that it has never seen, because it might only have memorised the old ones,
      which is called overfitting. It can only be as good as its data, so if every dog was pictured
      on grass, it may really have learned to spot lawns.
    rubric:
      keyPoints:
        - label: It starts from many labelled examples
          wordings:
            - supervised learning uses a training set of labelled examples
            - you show it thousands of pictures with the right answers
            - instead of writing rules you feed it lots of data
            - give it photos tagged as cat or dog
          followUpQuestion: What does the system need to begin with?
        - label: It guesses and adjusts to reduce its errors
          wordings:
            - the model's parameters are updated to minimise prediction error
            - it makes a guess and tweaks itself when it is wrong
            - each mistake nudges its settings a little
            - over many rounds of trial and error it gets better
          followUpQuestion: What happens after a wrong guess?
        - label: It ends up with patterns that apply to new cases
          wordings:
            - it learns statistical patterns that generalise to new inputs
            - it figures out for itself what cats have in common
            - it picks up features like ears and whiskers
            - then it can recognise a fresh picture
          followUpQuestion: What has it actually learned?
        - label: Testing on unseen data reveals memorising and bad data
          wordings:
            - a held out test set detects overfitting
            - you check it on examples it has never seen
            - it might just memorise the answers so you keep some back
            - poor or biased data gives poor results in the real world
          followUpQuestion: How do you know that it really works?
      misconceptions:
        - wordings:
            - programmers write a rule for every case
            - someone tells it exactly which features make a cat
            - all the answers are coded by hand
            - the programmers code in all the rules by hand
            - the programmer tells it the rules
            - someone codes in the whiskers
          correction: People supply the data and the method, and the model finds the rules itself.
        - wordings:
            - it stores every example and looks up the answer
            - the goal is to memorise the training data
            - a perfect training score proves it works
            - it just saves all the pictures
          correction: The aim is to generalise, which only a test on unseen data can show.
        - wordings:
            - more data always fixes everything
            - the quality of the data does not matter
            - any data will do if there is enough
          correction: Wrong or unrepresentative data teaches the wrong patterns however much there is.
        - wordings:
            - you test it on the same data it trained on
            - overfitting means the model is really good
            - high accuracy on the training set is all you need
          correction: A model must be tested on data that it has not seen, since it can overfit its training set.
    searchPhrases: [machine learning basics, how is AI trained, supervised learning, training data, overfitting, what is a model in AI, how computers recognise cats]

  - id: t325
    title: How neural networks work
    category: technology
    difficulty: 2
    prerequisiteIds: [t324]
    relatedIds: [t326, t328, t024]
    guideQuestions:
      - What are the basic units, and how are they arranged?
      - What goes in at one end and comes out at the other?
      - What decides how strongly one unit affects the next?
      - How does the network improve, and what does depth add?
    keywords:
      - {term: neuron, weight: 3, aliases: [node, brain cell]}
      - {term: layer, weight: 3, aliases: [hidden layer, tiers]}
      - {term: input, weight: 2, aliases: [pixel, feed in]}
      - {term: output, weight: 2, aliases: [prediction, answer, guess]}
      - {term: weight, weight: 3, aliases: [strength, parameter, dial, knob]}
      - {term: training, weight: 2, aliases: [learn, examples]}
      - {term: backpropagation, weight: 2, aliases: [back propagation, gradient descent, adjust, tweak, nudge]}
      - {term: feature, weight: 1, aliases: [edges, shapes, pattern]}
    referenceSummary: >-
      A neural network is a program made of many simple units, loosely inspired by the brain. Each
      unit, or neuron, sits in a layer and passes numbers to the next. The input might be the
      pixels of a handwritten digit, and the output says which digit it is. Every connection has a
      weight. A neuron multiplies its incoming numbers by their weights, adds them up, and passes on
      a signal if the total is big enough. At first the weights are random, so the answers are
      nonsense. During training, backpropagation traces each error backwards to work out how every
      weight should be nudged. Gradually, early layers come to detect a simple feature such as an
      edge, and later ones combine those into shapes. All its knowledge lies in those weights.
    rubric:
      keyPoints:
        - label: Simple neurons are connected in layers
          wordings:
            - artificial neurons are arranged in input hidden and output layers
            - it is lots of little nodes linked together loosely like a brain
            - numbers go in one side pass through layers and an answer comes out
            - rows of simple units each feed the next row
          followUpQuestion: What is the network built from?
        - label: Weights set each connection's influence
          wordings:
            - each neuron applies an activation function to a weighted sum of its inputs
            - every connection has a strength that says how much it matters
            - a node adds up its signals and fires if the total is big enough
            - the numbers get multiplied by weights and passed on
          followUpQuestion: What does a single neuron do?
        - label: Training adjusts the weights to reduce error
          wordings:
            - backpropagation and gradient descent update weights to minimise loss
            - when it gets one wrong the connections are tweaked
            - it starts random and improves over thousands of examples
            - the error is sent backwards to nudge all the dials
          followUpQuestion: What changes when the network learns?
        - label: Deeper layers build more complex features
          wordings:
            - successive layers learn increasingly abstract features
            - early layers spot edges and later ones spot faces
            - simple patterns get combined into complicated ones
            - deep learning stacks many layers to go from lines to shapes to objects
          followUpQuestion: Why have many layers?
      misconceptions:
        - wordings:
            - it works exactly like a human brain
            - it is made of real brain cells
            - a neural network is a digital copy of the brain
            - it is a perfect replica of the brain
            - the artificial neurons work just like real ones
          correction: It is arithmetic that was only loosely inspired by biological neurons.
        - wordings:
            - programmers set each weight by hand
            - engineers tell every neuron what to look for
            - each node is given its job by a person
            - engineers choose the weights manually
          correction: The weights start random and are learned automatically from data.
        - wordings:
            - it learns by growing new neurons
            - it rewrites its own code to learn
            - learning adds more layers
          correction: In ordinary training the structure stays fixed and only the weights change.
        - wordings:
            - each neuron memorises a fact
            - it archives the photos
            - it is a lookup table
            - each neuron stores one fact
          correction: What a network learns is spread across many weights, not filed as separate records.
    searchPhrases: [deep learning, artificial neurons, backpropagation, weights and layers, gradient descent, how image recognition works, neural nets explained]

  - id: t326
    title: How chatbots and language models work
    category: technology
    difficulty: 2
    prerequisiteIds: [t324, t325]
    relatedIds: [t329, t327, t328]
    guideQuestions:
      - What single task does the model perform over and over to write a reply?
      - How did it acquire that skill, from what material, and what holds the knowledge?
      - How is the raw model turned into a helpful assistant?
      - Why can it be confidently wrong?
    keywords:
      - {term: predict, weight: 3, aliases: [prediction, guess, autocomplete]}
      - {term: next word, weight: 3, aliases: [token, comes next, word at a time, word by word]}
      - {term: training, weight: 3, aliases: [pretraining, learned, learnt]}
      - {term: text, weight: 2, aliases: [books, websites, internet]}
      - {term: neural network, weight: 1, aliases: [transformer, parameters, weights]}
      - {term: pattern, weight: 2, aliases: [probability, likely, statistical]}
      - {term: feedback, weight: 2, aliases: [fine tuning, rate answers, ratings, reinforcement]}
      - {term: hallucination, weight: 2, aliases: [hallucinate, make things up, made up, invent, make stuff up]}
    referenceSummary: >-
      A chatbot runs on a language model, a huge neural network built to predict the next word, or
      piece of a word. During training it reads an enormous amount of text, guesses what follows,
      and has billions of internal numbers adjusted to improve those guesses. Doing that well forces
      it to absorb pattern after pattern of grammar, facts and reasoning. When you ask something, it
      picks a likely word, adds it to the conversation, and repeats until the reply is complete.
      Further tuning with human feedback teaches it to follow instructions and be helpful. But it
      produces what sounds plausible rather than looking up checked facts, so it can offer a
      hallucination, such as a convincing book title that does not exist. That is why important
      answers need checking.
    rubric:
      keyPoints:
        - label: It writes by predicting the next word
          wordings:
            - the model generates text by repeatedly predicting the next token
            - it guesses what word comes next over and over
            - it is like a very powerful autocomplete
            - the reply is built one likely word at a time
          followUpQuestion: How is a reply produced?
        - label: It learned patterns from a vast amount of text
          wordings:
            - a neural network with billions of parameters is pretrained on a large corpus
            - it has read a huge chunk of the internet and books
            - it picked up patterns of grammar and facts from loads of writing
            - training on masses of text taught it which words go together
          followUpQuestion: Where did its ability come from?
        - label: Human feedback shapes it into an assistant
          wordings:
            - fine tuning and reinforcement learning from human feedback align its behaviour
            - people rate its answers so it learns to be helpful
            - extra training teaches it to follow instructions
            - it is shown good conversations to make it polite and safe
          followUpQuestion: Why does it answer you rather than just continue your sentence?
        - label: Plausible is not the same as true
          wordings:
            - models hallucinate fluent but false statements
            - it can make things up and sound confident
            - it goes for what sounds right rather than checking facts
            - it may invent sources so you should double check
          followUpQuestion: Why does it sometimes invent things?
      misconceptions:
        - wordings:
            - it looks up answers in a big database
            - it copies and pastes from websites
            - it always searches the internet for the answer
            - it retrieves the answer from a stored database of facts
            - it googles your question
          correction: The model generates text from learned patterns, and searches only when it is given a search tool.
        - wordings:
            - if it sounds confident it must be right
            - it only says things that are true
            - it fact checks every answer
          correction: Fluency is no guide to accuracy, because it can generate plausible falsehoods.
        - wordings:
            - it retrains itself instantly as you chat
            - every message permanently updates the model
            - it rewires its brain during the conversation
            - it learns from every conversation in real time
            - it retrains itself while you chat
          correction: Its weights stay fixed during a chat; it only uses the conversation as context.
        - wordings:
            - it understands the meaning just like a human
            - it thinks and has its own opinions
            - it knows when it is wrong
            - it really understands what it is saying
          correction: It predicts likely text from patterns, and it can be wrong without any sign.
    searchPhrases: [how ChatGPT works, what is an LLM, large language models, why AI hallucinates, next word prediction, AI assistants, how does AI write]

  - id: t327
    title: Bias and risk in AI
    category: technology
    difficulty: 2
    prerequisiteIds: [t324]
    relatedIds: [t328, t255, t067, t332]
    guideQuestions:
      - Where does an AI system's bias come from, and what real decisions has it affected?
      - Why is it hard to challenge such a decision?
      - What other harms worry people, now and in the future?
      - What can be done about them?
    keywords:
      - {term: training data, weight: 3, aliases: [data, dataset, trained on]}
      - {term: discrimination, weight: 3, aliases: [discriminate, unfair, prejudice, racist, sexist, stereotype]}
      - {term: hiring, weight: 2, aliases: [recruitment, CV, loan, facial recognition, face recognition]}
      - {term: black box, weight: 2, aliases: [opaque, transparency, explain, transparent]}
      - {term: deepfake, weight: 2, aliases: [fake, misinformation, disinformation, scam]}
      - {term: jobs, weight: 1, aliases: [unemployment, automation, replace workers]}
      - {term: control, weight: 1, aliases: [alignment, misaligned, wrong goal]}
      - {term: oversight, weight: 3, aliases: [regulation, audit, testing, laws, human in the loop, human review]}
    referenceSummary: >-
      AI learns from the past, so it can inherit the past's unfairness. If its training data
      reflects prejudice or leaves some groups out, the result can be discrimination on a huge
      scale. For example, an experimental hiring tool at Amazon marked women down because it had
      learned from mostly male applications. Such faults are hard to challenge, since a model is
      often a black box that cannot show its reasons. There are other risks too. A deepfake can
      spread lies or defraud people, automation may displace jobs, and some researchers fear losing
      control of more powerful systems, though experts disagree about how likely that is. The
      remedies include more representative data, testing results for different groups, regulation
      and human oversight. A decision is not neutral just because a computer made it.
    rubric:
      keyPoints:
        - label: AI inherits bias from its data
          wordings:
            - models reproduce historical bias and gaps in their training data
            - it learns our prejudices from the examples we give it
            - if the data is skewed the results will be too
            - some groups are missing from what it was trained on
          followUpQuestion: How does a machine come to be prejudiced?
        - label: That leads to unfair decisions at scale
          wordings:
            - biased systems discriminate in hiring lending and policing
            - a recruiting tool favoured men over women
            - face recognition makes more mistakes on darker skin
            - people get unfairly turned down for jobs or loans
          followUpQuestion: Can you give a case where people were harmed?
        - label: Its decisions are hard to explain
          wordings:
            - opaque models undermine transparency and accountability
            - it is a black box so nobody can see why it decided
            - even the makers cannot explain the answer
            - it is hard to appeal or know who to blame
          followUpQuestion: Why is it hard to appeal against an AI decision?
        - label: Other risks are misuse, job losses and loss of control
          wordings:
            - further risks include misinformation labour displacement and misalignment
            - deepfakes can be used for scams and lies
            - it could put people out of work
            - some fear very powerful systems we cannot control
          followUpQuestion: What worries people besides bias?
        - label: Testing, rules and human oversight reduce the harm
          wordings:
            - mitigations include audits representative data and regulation
            - keep a human checking the important decisions
            - test it on different groups and use more diverse data
            - governments are bringing in laws to hold companies responsible
          followUpQuestion: How can these risks be reduced?
      misconceptions:
        - wordings:
            - AI is neutral because it is just maths
            - computers are always objective
            - a machine cannot be biased
            - algorithms are impartial by nature
          correction: A model reflects its data and design choices, including their biases.
        - wordings:
            - bias only happens when programmers put it in on purpose
            - the AI deliberately hates certain people
            - biased AI means the developers are racist
            - bias only comes from prejudiced programmers
          correction: Most bias is unintended and comes from data or poorly chosen goals.
        - wordings:
            - deleting race and gender from the data removes all bias
            - if it cannot see gender it cannot discriminate
            - just hide the sensitive fields and it is fair
            - remove race and gender and the bias disappears
          correction: Other details, such as postcodes or hobbies, can stand in for the removed ones.
        - wordings:
            - the only risk is killer robots
            - the dangers are all science fiction
            - AI has never harmed anyone yet
          correction: Unfair decisions, scams and deepfakes already cause harm.
    searchPhrases: [AI ethics, is AI dangerous, algorithmic bias, AI safety, deepfakes, will AI take my job, AI regulation, alignment problem]

  - id: t328
    title: How AI generates images
    category: technology
    difficulty: 3
    prerequisiteIds: [t325]
    relatedIds: [t329, t327, t358]
    guideQuestions:
      - What does the system study beforehand, and what is it taught to undo?
      - What does a new picture start as, and how does it take shape?
      - How do your words affect the result?
      - Why are the results flawed or controversial?
    keywords:
      - {term: diffusion, weight: 2, aliases: [defusion, diffuse]}
      - {term: training, weight: 3, aliases: [learn, learnt]}
      - {term: caption, weight: 2, aliases: [label, description, tagged]}
      - {term: noise, weight: 3, aliases: [static, random dots, random pixels, fuzz]}
      - {term: step, weight: 2, aliases: [gradually, bit by bit, little by little, repeatedly]}
      - {term: remove, weight: 2, aliases: [denoise, clean, reverse, refine]}
      - {term: prompt, weight: 3, aliases: [text, what you type, guide, steer]}
      - {term: copyright, weight: 1, aliases: [artists, consent, permission, deepfake]}
    referenceSummary: >-
      Many image generators use a method called diffusion. In training, a neural network sees
      millions of pictures, each with a caption. The pictures are spoiled with random noise, like
      television static, and the network learns to remove it. In doing so it picks up what things
      look like and which words go with them. To make something new, it starts from pure static and
      cleans it up one step at a time, while your prompt steers each step towards a match. Ask for
      a fox in a spacesuit, and rough shapes appear first, then fur and reflections. Different
      starting static gives a different picture. Because it learns appearances, it can get details
      such as fingers wrong, and because it learned from artists' work, often without permission,
      it raises disputes about copyright.
    rubric:
      keyPoints:
        - label: It learns from millions of captioned pictures
          wordings:
            - the model is trained on a large dataset of image and caption pairs
            - it has studied millions of pictures with descriptions
            - it learns which words go with which shapes and styles
            - seeing loads of labelled photos teaches it what things look like
          followUpQuestion: How does it know what a fox looks like?
        - label: It is trained to remove added noise
          wordings:
            - a diffusion model learns to reverse the addition of noise
            - you add static to photos and it practises undoing that
            - pictures are made fuzzy and it learns to restore them
            - its job in training is to spot the noise and take it away
          followUpQuestion: What task does it practise?
        - label: A new image emerges step by step from static
          wordings:
            - generation iteratively denoises a random sample
            - it starts with pure static and cleans it up bit by bit
            - random dots gradually turn into a picture
            - rough shapes appear first and get sharper each step
          followUpQuestion: What is on the canvas at the start?
        - label: The prompt steers each step
          wordings:
            - a text embedding conditions the denoising process
            - what you type guides it towards a matching picture
            - your prompt is turned into numbers that steer it
            - it keeps nudging the image to fit your description
          followUpQuestion: How do your words influence the picture?
        - label: It makes errors and raises disputes
          wordings:
            - outputs contain artefacts and raise copyright and misuse concerns
            - it can get hands and lettering wrong
            - artists object that their work was used without permission
            - it can be used for fake photos and repeats stereotypes
          followUpQuestion: What problems come with it?
      misconceptions:
        - wordings:
            - it cuts and pastes bits of existing pictures
            - it makes a collage from stored photos
            - it searches the internet for a matching image
            - it stitches together pieces of other people's photos
            - it finds existing images and pastes them together
          correction: It generates pixels from learned patterns, though it can occasionally reproduce a training picture closely.
        - wordings:
            - it draws stroke by stroke like a person
            - it starts with a blank white canvas
            - it sketches outlines with a virtual pen and colours them in
            - it paints the picture one line at a time
          correction: A diffusion model starts from random noise and refines the whole image at once.
        - wordings:
            - the same prompt always gives the same picture
            - there is one fixed image for each prompt
            - nothing random is involved
          correction: Each run normally starts from different random noise, so the results vary.
        - wordings:
            - it sees and imagines like a human artist
            - it starts from a clear image and adds noise to make the picture
            - it keeps a copy of every training image
          correction: It generates by removing noise step by step, using learned patterns and no store of pictures.
    searchPhrases: [AI art, diffusion models, Midjourney and DALL-E, Stable Diffusion, text to image, how AI makes pictures, image generators]

  - id: t329
    title: Transformers and attention
    category: technology
    difficulty: 3
    prerequisiteIds: [t325, t326]
    relatedIds: [t326, t328, t174]
    guideQuestions:
      - How is a sentence split up and represented inside the model?
      - How does the model work out which sense of "bank" is meant?
      - What is repeated many times, and how is word sequence kept?
      - Why did this design beat earlier ones, and what was built on it?
    keywords:
      - {term: token, weight: 2, aliases: [pieces, chunks]}
      - {term: vector, weight: 2, aliases: [embedding, numbers]}
      - {term: context, weight: 3, aliases: [other words, surrounding words, every other word, words around]}
      - {term: relevant, weight: 3, aliases: [relevance, weight, score, important, matter, related]}
      - {term: layer, weight: 2, aliases: [stacked, heads]}
      - {term: position, weight: 1, aliases: [positional, order]}
      - {term: parallel, weight: 3, aliases: [at once, same time, simultaneously]}
      - {term: GPT, weight: 1, aliases: [ChatGPT, chatbot, language model, LLM]}
    referenceSummary: >-
      The transformer is a neural network design, introduced in 2017, that underlies models such as
      GPT. Text is split into pieces, and each token becomes a vector, a list of numbers, with
      information about its position. Then attention lets each token look at the others, score how
      relevant they are, and blend in information from the best matches. That gives it context. In
      the phrase the river bank, for example, bank draws on river and shifts towards the right
      meaning. This is repeated in layer after layer, with several attention heads tracking
      different relationships. Older networks read one word at a time and tended to forget distant
      ones. A transformer handles a whole passage in parallel, so it trains quickly on vast amounts
      of text, which made today's chatbots possible.
    rubric:
      keyPoints:
        - label: Text becomes tokens, represented as vectors
          wordings:
            - tokens are mapped to embedding vectors with positional information
            - each word is turned into a list of numbers
            - the sentence is chopped into pieces and tagged with their order
            - numbers stand for each chunk's meaning and position
          followUpQuestion: What form do words take inside the model?
        - label: Attention weighs which other words matter
          wordings:
            - self attention compares queries with keys to weight the values
            - every word looks at the other words to see which are relevant
            - it scores how much each word matters to each other one
            - the model focuses on the important parts of the sentence
          followUpQuestion: What does attention calculate?
        - label: Layers refine each word's meaning in context
          wordings:
            - stacked multi head layers build contextual representations
            - river nearby tells it which kind of bank is meant
            - it works out what the word it refers to from context
            - this repeats through many layers for a richer meaning
          followUpQuestion: How does a word's meaning change as it passes through?
        - label: Parallel processing made huge models possible
          wordings:
            - unlike recurrent networks transformers process sequences in parallel and scale well
            - it reads the whole sentence at once rather than word by word
            - older models were slow and forgot the start of long passages
            - it trains fast on graphics chips which led to ChatGPT
          followUpQuestion: Why was it such an advance?
      misconceptions:
        - wordings:
            - transformers read the input strictly one word at a time
            - it forgets everything but the latest word
            - it can only see neighbouring words
            - it processes the words one by one in sequence
          correction: Attention links tokens across the whole context in parallel, although replies are generated token by token.
        - wordings:
            - attention means the model is consciously concentrating
            - it is aware of what it focuses on
            - it pays attention exactly as a person does
            - attention means it is consciously focusing
          correction: Attention is a calculation of weighted averages, named by analogy.
        - wordings:
            - engineers write grammar rules for which words to attend to
            - the attention scores are set by hand
            - each word has one fixed meaning whatever the sentence
            - programmers hand code which words matter
          correction: The model learns how to score attention, and a word's representation changes with its context.
        - wordings:
            - each word only attends to the word before it
            - every word gets equal attention
            - transformers are a kind of recurrent network
          correction: Attention weighs all the words in the context by relevance, with no recurrence.
    searchPhrases: [attention is all you need, transformer architecture, self attention, what does GPT stand for, tokens and embeddings, inside a language model, context window]
