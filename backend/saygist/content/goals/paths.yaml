# Programs for goals that are wider than a topic and differ from a subject. Steps are in learning order.
- title: Sleep
  topicIds: [t023, t025, t026, t029, t027]
  cues: [sleep, sleep better, sleep science, insomnia, fall asleep, asleep, sleeping badly, wake night, sleep quality, fix sleep, awake night]
- title: Calculus
  topicIds: [t148, t150, t152, t153, t154]
  cues: [calculus, derivatives integrals]
- title: Cryptocurrency
  topicIds: [t274, t333, t334, t335, t336]
  bookSubjectIds: [security-and-crypto, money-and-inflation]
  cues: [cryptocurrency, ethereum, stablecoin, web3, invest cryptocurrency]
- title: Staying safe online
  topicIds: [t330, t331, t332, t333, t334]
  cues: [cybersecurity, safe online, online security, computer security, information security, internet safety, protect online, infosec]
- title: The First World War
  topicIds: [t204, t205, t211, t206]
  cues: [ww1]
- title: The Second World War
  topicIds: [t206, t207, t208, t209, t210]
  cues: [ww2]
- title: Economics
  topicIds: [t267, t268, t269, t274, t276, t295, t296, t297, t277, t298]
  bookSubjectIds: [general-economics, markets]
  cues: [economics, economy, economic news, economist]
- title: Photography
  topicIds: [t358, t359, t360, t361]
  cues: [photography, photographer, better photos, take photos, take pictures, better pictures, dslr]
- title: Filmmaking
  topicIds: [t351, t362, t363, t361, t364]
  bookSubjectIds: [film-studies, photography-and-film]
  cues: [filmmaking, film making, cinema, film studies, make videos, videography, short film, film analysis, appreciate film, film theory, filmmaker]
- title: Climate change
  topicIds: [t129, t063, t131, t132, t133]
  cues: [climate change, global warming, climate crisis, climate science, climate emergency, net zero, carbon footprint, carbon emissions]
- title: The weather
  topicIds: [t107, t127, t128, t130, t132]
  cues: [weather, meteorology, weather forecast]
- title: Einstein's relativity
  topicIds: [t085, t086, t117, t118, t116]
  cues: [relativity, Einstein, Einstein relativity, spacetime]
- title: World history
  topicIds: [t176, t177, t179, t184, t192, t198, t218, t203, t225, t204, t208, t212]
  bookSubjectIds: [general-history]
  cues: [history, world history, human history]
- title: The big ideas of science
  topicIds: [t256, t120, t085, t087, t043, t044, t050, t136, t115]
  bookSubjectIds: [general-science]
  cues: [science, general science, scientific literacy]
- title: Space and astronomy
  topicIds: [t106, t108, t110, t113, t114, t111, t115, t116]
  bookSubjectIds: [universe, solar-system]
  cues: [space, astronomy, outer space, night sky, stargazing]
- title: Space travel
  topicIds: [t085, t086, t167, t111, t215]
  bookSubjectIds: [transport, solar-system]
  cues: [space travel, spaceflight, space exploration, astronaut, NASA, travel Mars, space station]
- title: Electricity
  topicIds: [t092, t093, t098, t155, t157, t159]
  cues: [electricity, electrical, electromagnetism, electronics]
- title: Biology
  topicIds: [t043, t044, t057, t045, t046, t047, t050, t058, t048]
  bookSubjectIds: [cells-and-genes, evolution]
  cues: [biology, life science]
- title: Genetics
  topicIds: [t043, t044, t045, t046, t048, t049]
  cues: [genetics, genetic, genes, genomics]
- title: Getting fit
  topicIds: [t036, t008, t011, t037, t038]
  cues: [fitness, fitter, workout, gym, exercise science, sports science]
- title: The brain
  topicIds: [t022, t024, t027, t028, t026]
  cues: [brain, neuroscience, human brain]
- title: Ancient Greece
  topicIds: [t179, t354, t260, t261, t180]
  bookSubjectIds: [ancient-world, mythology]
  cues: [ancient Greece, ancient Greeks, Greek history, Greek civilisation]
- title: Ancient philosophy
  topicIds: [t260, t261, t246, t250, t247]
  cues: [Greek philosophy, Greek philosophers, ancient philosophy, ancient Greek philosophy]
- title: The history of China
  topicIds: [t181, t244, t192, t195, t228]
  bookSubjectIds: [chinese-history]
  cues: [Chinese history, China history]
- title: Russia in the modern age
  topicIds: [t211, t212, t214, t217, t231]
  bookSubjectIds: [russian-history]
  cues: [Russian history, Russia history, Soviet history]
- title: Eastern religion and philosophy
  topicIds: [t242, t243, t244, t032]
  bookSubjectIds: [eastern-philosophy, religions]
  cues: [eastern philosophy, eastern religions, Asian philosophy]
- title: Writing stories
  topicIds: [t351, t352, t353, t355]
  bookSubjectIds: [creative-writing, literature]
  cues: [creative writing, write novel, write fiction, write book, write stories, storytelling, screenwriting, screenplay, novelist]
- title: Renewable energy
  topicIds: [t155, t156, t158, t157, t159]
  cues: [renewable, renewable energy, clean energy, green energy]
- title: Thermodynamics
  topicIds: [t085, t087, t089, t091, t161]
  bookSubjectIds: [thermodynamics]
  cues: [thermodynamics]
- title: Light and optics
  topicIds: [t095, t096, t097, t358]
  cues: [optics, physics light]
- title: Computer science
  topicIds: [t169, t170, t309, t310, t311, t312, t171, t316]
  bookSubjectIds: [computers, programming]
  cues: [computer science]
- title: Architecture
  topicIds: [t178, t345, t347, t346, t350]
  bookSubjectIds: [architecture, art-history]
  cues: [architecture history, architectural styles, architecture]
- title: How the law works
  topicIds: [t232, t234, t236, t237]
  bookSubjectIds: [law, government]
  cues: [legal system, law]
- title: How American government works
  topicIds: [t232, t233, t234, t221, t235, t236]
  cues: [American government, American politics, American political system]
- title: Empires and colonialism
  topicIds: [t218, t219, t225, t226, t227]
  bookSubjectIds: [modern-world]
  cues: [colonialism, imperialism, colonisation, decolonisation]
