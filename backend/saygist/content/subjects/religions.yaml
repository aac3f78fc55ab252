id: religions
title: World religions
searchPhrases: [religion, comparative religion, religious studies, major faiths, theology, what different religions believe, spirituality, eastern religions, Abrahamic religions, belief systems]
topics:
  - id: t239
    title: Judaism
    category: philosophy
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t240, t241, t209, t230]
    guideQuestions:
      - What is its central belief, and what special bond does it describe?
      - Which founding figures and stories matter most?
      - What is its holiest text, and what does that text ask of people?
      - How is it lived each week, at the table and in worship?
    keywords:
      - {term: one God, weight: 3, aliases: [monotheism, monotheistic, single God]}
      - {term: covenant, weight: 2, aliases: [promise, agreement, chosen people, pact]}
      - {term: Torah, weight: 3, aliases: [Hebrew Bible, Tanakh, Old Testament]}
      - {term: Moses, weight: 2, aliases: [Exodus, Sinai, Egypt]}
      - {term: Abraham, weight: 2, aliases: [patriarch, Abrahamic]}
      - {term: commandment, weight: 2, aliases: [law, mitzvah, mitzvot, rules]}
      - {term: Sabbath, weight: 2, aliases: [Shabbat, day of rest, Saturday]}
      - {term: kosher, weight: 1, aliases: [dietary, pork]}
      - {term: synagogue, weight: 1, aliases: [rabbi, shul]}
    referenceSummary: >-
      Judaism is the religion and way of life of the Jewish people, with roots going back about three thousand years. It teaches that there is one God, who made a covenant with Abraham and his descendants. In its central story, Moses leads the Israelites out of slavery in Egypt and receives the Torah at Mount Sinai. The Torah contains the commandments, which cover everything from justice to food, so daily practice matters as much as belief. Observant Jews eat kosher, rest on the Sabbath from Friday evening to Saturday night, and pray at the synagogue, while festivals such as Passover retell their history. Orthodox and Reform communities interpret the law differently, and because Jews are a people as well as a faith, many are not religious at all.
    rubric:
      keyPoints:
        - label: One God made a covenant with the Jewish people
          wordings:
            - there is one God who made a covenant with Abraham and his descendants
            - Jews believe in a single God who has a special agreement with them
            - it is one of the oldest monotheistic religions
            - God promised to look after them if they kept his ways
          followUpQuestion: What is the covenant?
        - label: Moses and the Exodus are its central story
          wordings:
            - Moses leads the Israelites out of slavery in Egypt
            - God gave Moses the law on Mount Sinai
            - Passover remembers the escape from Pharaoh
            - the Exodus tells how the Hebrew slaves were freed
          followUpQuestion: Why does Moses matter so much?
        - label: The Torah gives commandments for life
          wordings:
            - the Torah contains the commandments that guide daily practice
            - their holy book sets out laws for how to live
            - the first five books of the Hebrew Bible hold 613 rules
            - rabbis study the scriptures and the Talmud to work out what God asks
          followUpQuestion: What is in the Torah?
        - label: It is lived through Sabbath, food and worship
          wordings:
            - observant Jews eat kosher, rest on the Sabbath and pray at the synagogue
            - they stop work from Friday evening to Saturday night
            - there are food rules like avoiding pork
            - families share a Shabbat meal and keep festivals like Yom Kippur
          followUpQuestion: What does an observant Jew do each week?
      misconceptions:
        - wordings:
            - Jews worship Jesus as the Messiah
            - Judaism follows the New Testament
            - Jewish people believe Jesus is the son of God
            - Jews think Jesus was the Messiah
            - they accept Jesus as the Messiah
          correction: Judaism does not regard Jesus as the Messiah or as divine, and the New Testament is not its scripture.
        - wordings:
            - the Jewish Sabbath is on Sunday
            - Jews rest every Sunday
            - Shabbat falls on a Sunday
            - their day of rest is Sunday
          correction: The Sabbath runs from sunset on Friday to nightfall on Saturday.
        - wordings:
            - Hanukkah is the holiest Jewish festival
            - Hanukkah is the Jewish Christmas
            - their most important holiday is Hanukkah
            - Hanukkah is the most important holy day
          correction: Hanukkah is a minor festival; Yom Kippur is the holiest day of the year.
        - wordings:
            - Jews worship many gods
            - Jews worship Moses
            - the Jewish holy book is the Quran
          correction: Jews worship one God, and their central scripture is the Torah.
    searchPhrases: [what do Jews believe, Jewish religion, the Torah, what is kosher, Passover and the Sabbath, Moses and the Ten Commandments, Jewish traditions]

  - id: t240
    title: Christianity
    category: philosophy
    difficulty: 1
    prerequisiteIds: [t239]
    relatedIds: [t241, t199, t245, t188]
    guideQuestions:
      - On whom is the faith centred, and who do believers say he is?
      - What did he teach, and where is it written down?
      - How did his life end, what followed, and why does that matter to believers?
      - What are the main branches today?
    keywords:
      - {term: Jesus, weight: 3, aliases: [Christ, Messiah]}
      - {term: Son of God, weight: 2, aliases: [God's son, Trinity, divine, God in human form]}
      - {term: love, weight: 2, aliases: [forgiveness, forgive, compassion]}
      - {term: Bible, weight: 2, aliases: [Gospel, New Testament, scripture]}
      - {term: crucified, weight: 3, aliases: [crucifixion, cross, executed]}
      - {term: resurrection, weight: 3, aliases: [resurrected, rose from the dead, rose again, back to life, Easter]}
      - {term: sin, weight: 2, aliases: [salvation, saviour, eternal life, heaven]}
      - {term: Catholic, weight: 2, aliases: [Protestant, Orthodox, Catholicism]}
    referenceSummary: >-
      Christianity is the world's largest religion, centred on Jesus, a Jewish teacher who lived two thousand years ago. Christians believe he is the Son of God, and most describe one God as a Trinity of Father, Son and Holy Spirit. His life is told in the Gospels, part of the Bible, where he teaches people to love God, love their neighbour and forgive their enemies. The Romans crucified him, but believers hold that he rose on the third day. That resurrection, celebrated at Easter, is the heart of the faith, because it means that sin can be forgiven and eternal life is offered to all. His followers spread the message across the Roman Empire, and today the main branches are Catholic, Orthodox and Protestant.
    rubric:
      keyPoints:
        - label: Christians believe Jesus is the Son of God
          wordings:
            - it is centred on Jesus whom Christians believe is the Son of God
            - they think God became a human being in Christ
            - Jesus was a Jewish teacher his followers saw as the Messiah
            - one God is a Trinity of Father, Son and Holy Spirit
          followUpQuestion: Who do Christians say Jesus is?
        - label: The Bible records his teaching of love and forgiveness
          wordings:
            - in the Gospels he teaches people to love God and their neighbour
            - he told people to forgive their enemies and care for the poor
            - his message of love is written in the New Testament
            - the Bible says to treat others as you want to be treated
          followUpQuestion: What did Jesus teach?
        - label: He was crucified and is believed to have risen
          wordings:
            - the Romans crucified him and believers hold that he rose on the third day
            - he died on the cross and came back to life
            - Easter celebrates the resurrection
            - he was executed and they say his tomb was found empty
            - Christmas celebrates the birth of Jesus and Easter marks the resurrection
          followUpQuestion: What do Christians remember at Easter?
        - label: His death and rising offer salvation
          wordings:
            - sin can be forgiven and eternal life is offered to all
            - he died for people's sins
            - believers are saved and can go to heaven
            - his sacrifice mends the relationship between humans and God
          followUpQuestion: Why does his death matter to believers?
        - label: It has three main branches
          wordings:
            - the main branches are Catholic, Orthodox and Protestant
            - the church split into many denominations
            - Catholics follow the Pope while Protestants broke away
            - it spread worldwide and divided into eastern and western churches
          followUpQuestion: What are the main kinds of Christian?
      misconceptions:
        - wordings:
            - Christians worship three separate gods
            - the Trinity means three gods
            - Jesus is a second god
            - the Father Son and Spirit are three different gods
            - they believe in three different gods
          correction: The Trinity is the belief in one God in three persons.
        - wordings:
            - Jesus wrote the Bible
            - Jesus wrote the Gospels himself
            - the New Testament was written during his lifetime
            - the Gospels were written by Jesus
          correction: Jesus left no writings; the New Testament was written by followers in the decades after his death.
        - wordings:
            - Catholics are not Christians
            - Catholicism is a separate religion from Christianity
            - the Pope leads all Christians
          correction: Catholics are the largest branch of Christianity, and the Pope leads that branch only.
        - wordings:
            - Easter celebrates the birth of Jesus
            - Christmas marks the resurrection
            - Jesus was born at Easter
            - at Easter they celebrate his birth
          correction: Christmas celebrates the birth of Jesus, and Easter his resurrection.
    searchPhrases: [what do Christians believe, who was Jesus, the Bible explained, meaning of Easter, Catholic versus Protestant, the Trinity, Christian faith]

  - id: t241
    title: Islam
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t242, t193, t240, t229]
    guideQuestions:
      - What is its central belief?
      - Who brought its message, where, and in which book is it recorded?
      - What duties shape a believer's day, year and life?
      - What are its two main branches, and why did they split?
    keywords:
      - {term: Allah, weight: 3, aliases: [one God, monotheism, monotheistic, single God]}
      - {term: Muhammad, weight: 3, aliases: [Mohammed, Mohammad, Muhammed, prophet]}
      - {term: Quran, weight: 3, aliases: [Koran, Qur'an]}
      - {term: Five Pillars, weight: 2, aliases: [pillar, five duties]}
      - {term: prayer, weight: 2, aliases: [pray, salat, mosque]}
      - {term: Ramadan, weight: 2, aliases: [fasting, Ramadhan]}
      - {term: Mecca, weight: 2, aliases: [Makkah, pilgrimage, hajj]}
      - {term: Sunni, weight: 1, aliases: [Shia, Shiite]}
    referenceSummary: >-
      Islam means submission to God, and it is the faith of about two billion Muslims. Its central belief is that there is only one God, called Allah in Arabic. Muslims believe that in seventh-century Arabia, God revealed the Quran to Muhammad, the last in a line of prophets that includes Abraham, Moses and Jesus. Life is organised around the Five Pillars. These are declaring the faith, prayer five times a day, giving to the poor, fasting during Ramadan, and making a pilgrimage to Mecca once if you are able. After Muhammad died, his followers disagreed about who should lead them, and as a result they divided into the Sunni majority and the Shia minority. Both share the same scripture and expect a final day of judgement.
    rubric:
      keyPoints:
        - label: Muslims submit to one God
          wordings:
            - Islam means submission to the one God called Allah
            - Muslims believe there is only a single God
            - it is a strictly monotheistic faith
            - they worship Allah, the God of Abraham
            - Muslims pray to Allah alone and follow Muhammad
          followUpQuestion: What is the most basic belief in Islam?
        - label: The Quran was revealed to Muhammad
          wordings:
            - Muslims believe God revealed the Quran to Muhammad in seventh century Arabia
            - Muhammad is the final prophet
            - the angel Gabriel gave him the words of their holy book
            - the Koran is seen as the direct word of God
          followUpQuestion: Where do Muslims believe the Quran came from?
        - label: The Five Pillars shape life
          wordings:
            - the Five Pillars are faith, prayer, giving to the poor, fasting and pilgrimage
            - they pray five times a day and give to charity
            - believers fast in Ramadan and try to visit Mecca once
            - there are five duties including the hajj and zakat
          followUpQuestion: What are the Five Pillars?
        - label: Sunni and Shia split over leadership
          wordings:
            - followers disagreed about who should lead and divided into Sunni and Shia
            - there was an argument over the Prophet's successor
            - Shia backed his cousin Ali while Sunnis accepted Abu Bakr
            - the two main branches are the Sunni majority and the Shia minority
            - most Muslims are Sunni and Shia are the minority
          followUpQuestion: Why are there Sunni and Shia Muslims?
      misconceptions:
        - wordings:
            - Muslims worship Muhammad
            - Muhammad is their god
            - Muhammad is the son of God
            - Muslims pray to Muhammad
            - they worship Muhammad as divine
          correction: Muslims honour Muhammad as a human prophet and worship God alone.
        - wordings:
            - most Muslims are Arabs
            - all Muslims live in the Middle East
            - Arab and Muslim mean the same thing
            - nearly all Muslims are Arab
          correction: Only about a fifth of Muslims are Arab; the largest populations are in Indonesia, Pakistan and India.
        - wordings:
            - Muslims reject Jesus completely
            - Jesus has no place in Islam
            - Islam has nothing in common with Judaism or Christianity
            - Allah is a different god from the Bible's
          correction: Muslims worship the God of Abraham and honour Jesus and Moses as prophets, though they do not consider Jesus divine.
        - wordings:
            - most Muslims are Shia
            - Sunnis are the minority
            - Sunni and Shia have different holy books
          correction: Most Muslims are Sunni, and both branches share the Quran.
    searchPhrases: [what do Muslims believe, five pillars, Prophet Muhammad, the Quran, Sunni versus Shia, what is Ramadan, Muslim faith]

  - id: t242
    title: Hinduism
    category: philosophy
    difficulty: 2
    prerequisiteIds: []
    relatedIds: [t243, t227, t244]
    guideQuestions:
      - Where did it arise, and what are its oldest texts?
      - Whom do its followers worship, and what lies behind all those forms?
      - What happens after death, and what decides it?
      - How should a person live, and what is the final goal?
    keywords:
      - {term: India, weight: 2, aliases: [Indian, South Asia]}
      - {term: Vedas, weight: 2, aliases: [Vedic, Upanishads, Gita]}
      - {term: god, weight: 3, aliases: [deity, goddess, Vishnu, Shiva]}
      - {term: Brahman, weight: 2, aliases: [ultimate reality, universal spirit, supreme reality, Brahmin]}
      - {term: reincarnation, weight: 3, aliases: [reborn, rebirth, samsara, reincarnated]}
      - {term: karma, weight: 3, aliases: [karmic, your deeds]}
      - {term: dharma, weight: 2, aliases: [duty, darma]}
      - {term: moksha, weight: 2, aliases: [liberation, release, escape the cycle, break free]}
    referenceSummary: >-
      Hinduism is a family of traditions that grew up in India over more than three thousand years. It has no single founder, and its oldest scriptures are the Vedas. Hindus worship many gods, such as Vishnu, Shiva and the Goddess, but many see them as forms of one ultimate reality, called Brahman. Each living being has an eternal soul that passes through reincarnation, life after life. What shapes the next life is karma, the principle that your actions have consequences. So a person should follow their dharma, meaning their duty and the right way to live. The final goal is moksha, liberation from the whole cycle of rebirth. There are several paths to it, including devotion, knowledge and selfless action, which is why practice varies so widely.
    rubric:
      keyPoints:
        - label: It is an ancient, varied Indian tradition
          wordings:
            - it is a family of traditions from India with no single founder
            - it is one of the oldest religions and its first texts are the Vedas
            - it grew over thousands of years in South Asia
            - there are many holy books like the Vedas and the Bhagavad Gita
          followUpQuestion: How did Hinduism begin?
        - label: Many gods can express one reality
          wordings:
            - many gods are seen as forms of one ultimate reality called Brahman
            - Vishnu and Shiva are different faces of the same divine spirit
            - there are lots of deities but one universal power behind them
            - people worship the one supreme being in many forms
          followUpQuestion: How do the many gods relate to Brahman?
        - label: Karma shapes each rebirth
          wordings:
            - the soul passes through reincarnation and karma shapes the next life
            - when you die you are born again in another body
            - good and bad deeds decide what you come back as
            - your actions have consequences across the cycle of samsara
          followUpQuestion: What decides your next life?
        - label: Dharma is the right way to live
          wordings:
            - a person should follow their dharma meaning their duty
            - you should do what is right for your role in life
            - everyone has moral responsibilities to fulfil
            - living well means carrying out your duties to family and society
          followUpQuestion: What does dharma mean?
        - label: The goal is liberation, or moksha
          wordings:
            - the final goal is moksha, liberation from the cycle of rebirth
            - the aim is to stop being reborn
            - in the end the soul breaks free and joins the divine
            - devotion, knowledge and yoga are paths to release
          followUpQuestion: What is the ultimate goal?
      misconceptions:
        - wordings:
            - the goal is to keep being reincarnated forever
            - the final aim is to be reborn rich
            - Hindus hope for endless rebirth
            - the whole point is to come back as something better
            - the ultimate goal is being reborn again and again
            - the goal is to keep being reborn forever
          correction: The highest goal is moksha, release from rebirth altogether.
        - wordings:
            - Hinduism was founded by one prophet
            - Krishna or Buddha founded Hinduism
            - it has a single holy book
            - it has a single founder and one holy book
            - it was started by one prophet
            - the Buddha founded it
          correction: Hinduism has no single founder and many scriptures.
        - wordings:
            - Hindus think cows are their main god
            - the cow is the supreme god
            - the religion is mainly cow worship
          correction: Cows are revered as sacred givers of life, but worship centres on deities such as Vishnu, Shiva and the Goddess.
        - wordings:
            - karma is instant punishment
            - karma is just random luck
            - karma means fate that you cannot change
          correction: Karma is the effect of your own actions, which may unfold over many lives.
    searchPhrases: [what do Hindus believe, karma and reincarnation, Hindu gods, Bhagavad Gita, Vishnu and Shiva, religion of India, what is dharma]

  - id: t243
    title: Buddhism
    category: philosophy
    difficulty: 2
    prerequisiteIds: [t242]
    relatedIds: [t244, t032, t247, t242]
    guideQuestions:
      - Who founded it, and what happened to him?
      - What problem does its core teaching address, and what causes that problem?
      - What practical route does it lay out?
      - What is the final goal?
    keywords:
      - {term: Buddha, weight: 3, aliases: [Siddhartha, Gautama, prince]}
      - {term: suffering, weight: 3, aliases: [dukkha, dissatisfaction, pain]}
      - {term: craving, weight: 3, aliases: [desire, attachment, clinging, grasping]}
      - {term: Four Noble Truths, weight: 2, aliases: [noble truth, four truths]}
      - {term: Eightfold Path, weight: 2, aliases: [eight fold path, middle way, eight steps]}
      - {term: meditation, weight: 2, aliases: [meditate, mindfulness]}
      - {term: nirvana, weight: 3, aliases: [enlightenment, enlightened, awakening, nibbana]}
      - {term: impermanent, weight: 1, aliases: [impermanence, nothing lasts, everything changes]}
    referenceSummary: >-
      Buddhism began in India about two and a half thousand years ago. Tradition says that a prince named Siddhartha Gautama saw old age, sickness and death, left his palace, and after deep meditation became the Buddha, the awakened one. His core teaching is the Four Noble Truths. Life involves suffering. Suffering comes from craving, because we cling to things that are impermanent. It can end if craving ends. And the way to end it is the Eightfold Path, a middle way that combines ethical conduct, mental training and wisdom. A Buddhist might, for example, watch anger arise and pass without acting on it. The goal is nirvana, freedom from craving and from the cycle of rebirth. It depends on practice and needs no creator god.
    rubric:
      keyPoints:
        - label: Siddhartha Gautama became the Buddha
          wordings:
            - a prince named Siddhartha Gautama left his palace and became the Buddha
            - a rich young man in India saw sickness and death and went looking for answers
            - he meditated under a tree until he was enlightened
            - it was founded by the Buddha about 2500 years ago
          followUpQuestion: Who was the Buddha?
        - label: Suffering comes from craving
          wordings:
            - the Four Noble Truths say life involves suffering that comes from craving
            - we are unhappy because we always want more
            - we cling to things that never last
            - desire and attachment cause our pain
          followUpQuestion: Why do we suffer, according to the Buddha?
        - label: The Eightfold Path is the remedy
          wordings:
            - the Eightfold Path combines ethical conduct, mental training and wisdom
            - you meditate and live kindly to learn to let go
            - follow the middle way with right speech, right action and mindfulness
            - there are eight steps for training your mind and behaviour
            - the Buddha rejected extreme self punishment for a middle way
          followUpQuestion: What does a Buddhist actually practise?
        - label: The goal is nirvana
          wordings:
            - the goal is nirvana, freedom from craving and the cycle of rebirth
            - when you let go of desire the suffering ends
            - you reach enlightenment and are no longer reborn
            - the aim is a state of complete peace and awakening
          followUpQuestion: What is nirvana?
      misconceptions:
        - wordings:
            - Buddha is the god who created the world
            - Buddhists believe Buddha is God
            - Buddha was a prophet sent by God
            - they worship Buddha as their creator
            - Buddhists worship the Buddha as a god
          correction: The Buddha was a human teacher who awakened, and Buddhism has no creator god.
        - wordings:
            - nirvana is the Buddhist heaven
            - nirvana is a paradise you go to
            - nirvana is a place in the afterlife
            - nirvana is basically heaven
            - nirvana is a heaven you go to when you die
          correction: Nirvana is the ending of craving and suffering, which can be reached in this life.
        - wordings:
            - Buddhism started in China
            - the Buddha was Chinese
            - it began in Tibet or Japan
          correction: It began in the region of northern India and Nepal and spread east later.
        - wordings:
            - the Buddha taught extreme self punishment
            - Buddhism says starve yourself
            - Buddhists seek out suffering
          correction: The Buddha taught a middle way between indulgence and self-denial, in order to end suffering.
    searchPhrases: [what do Buddhists believe, who was the Buddha, four noble truths, what is nirvana, Zen and enlightenment, eightfold path, Buddhist philosophy]

  - id: t244
    title: Confucianism and Taoism
    category: philosophy
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t181, t250, t243]
    guideQuestions:
      - Where did the two traditions arise, and what did both seek?
      - What did the first teach about how to treat others and how to govern?
      - Who is linked with the second, and what does it tell us to follow?
      - What does the second say about striving, and can one person follow both?
    keywords:
      - {term: China, weight: 2, aliases: [Chinese, East Asia]}
      - {term: harmony, weight: 3, aliases: [harmonious, order, balance]}
      - {term: family, weight: 3, aliases: [filial piety, parent, elder, relationship]}
      - {term: ritual, weight: 2, aliases: [ceremony, manners, respect, duty]}
      - {term: virtue, weight: 2, aliases: [benevolence, moral example, virtuous, kindness, humaneness]}
      - {term: Laozi, weight: 2, aliases: [Lao Tzu, Lao Tse, Lao Zi, Tao Te Ching]}
      - {term: nature, weight: 3, aliases: [natural, naturally, the Dao]}
      - {term: wu wei, weight: 2, aliases: [effortless, go with the flow, without forcing, non action, woo way]}
    referenceSummary: >-
      Confucianism and Taoism arose in ancient China during centuries of war, and they offer different routes to harmony. Confucius taught that a good society starts with good relationships, above all in the family, where children honour their parents. Through learning and ritual, people develop virtue, and a ruler should lead by moral example instead of fear. Taoism, linked with the legendary sage Laozi, distrusts all those rules. It says we should live simply and follow the Tao, the way of nature. Its key idea is wu wei, acting without forcing, like water that flows around a rock yet wears it down. So one stresses social duty and the other spontaneity. Many people have followed both, being Confucian in public life and Taoist in private.
    rubric:
      keyPoints:
        - label: Both are ancient Chinese routes to harmony
          wordings:
            - both arose in ancient China and offer different routes to harmony
            - they are two Chinese philosophies about how to live in balance
            - they began about 2500 years ago in a time of war and chaos
            - each was an answer to disorder in China
            - in ancient China Confucius founded Confucianism and Laozi is said to have founded Taoism
          followUpQuestion: What problem were both trying to solve?
        - label: Confucius stressed relationships, ritual and virtue
          wordings:
            - Confucius taught that society starts with family relationships, ritual and virtue
            - respect your parents and elders and do your duty
            - a ruler should lead by moral example
            - everyone plays their role properly with education and filial piety
          followUpQuestion: What holds society together for Confucius?
        - label: Taoism follows the way of nature
          wordings:
            - Laozi says we should live simply and follow the Tao, the way of nature
            - Taoists try to fit in with the natural order of the universe
            - wu wei means acting without forcing
            - go with the flow like water instead of struggling
          followUpQuestion: What is wu wei?
        - label: They contrast, yet many follow both
          wordings:
            - one stresses social duty and the other spontaneity and many people have followed both
            - you could be Confucian at work and Taoist at home
            - they complement each other like yin and yang
            - one is about rules and society while the other is about letting go
            - Confucianism is about rules and hierarchy while Taoism is about nature
          followUpQuestion: How can the two fit together?
      misconceptions:
        - wordings:
            - wu wei means being lazy
            - Taoism says do absolutely nothing
            - Taoists believe you should never act
            - wu wei means sitting around doing nothing
          correction: Wu wei is skilful action that does not force things.
        - wordings:
            - Confucius is the god of Confucianism
            - Confucius claimed to be divine
            - Confucius was a prophet who spoke for God
            - Confucius claimed to be a god
          correction: Confucius saw himself as a teacher passing on ancient wisdom.
        - wordings:
            - yin is evil and yang is good
            - yin and yang are good fighting evil
            - yang must defeat yin
            - yin and yang stand for evil and good
          correction: Yin and yang are complementary opposites, and each needs the other.
        - wordings:
            - Confucius founded Taoism
            - Laozi founded Confucianism
            - Taoism is about strict rules and hierarchy
          correction: Confucius stressed social roles and ritual, while Taoism, linked with Laozi, stresses naturalness.
    searchPhrases: [Chinese philosophy, who was Confucius, Daoism, Tao Te Ching, Lao Tzu, yin and yang, eastern philosophy, filial piety]

  - id: t245
    title: Arguments for and against the existence of God
    category: philosophy
    difficulty: 3
    prerequisiteIds: []
    relatedIds: [t265, t258, t263, t115]
    guideQuestions:
      - What do believers infer from the fact that anything exists at all, and what is the reply?
      - What do they infer from the order in living things and physics, and what is the reply?
      - What is the strongest objection to a good, all-powerful being, and how is it answered?
      - Why does the debate remain unsettled?
    keywords:
      - {term: first cause, weight: 3, aliases: [cause, cosmological, unmoved mover, prime mover]}
      - {term: universe, weight: 2, aliases: [cosmos, Big Bang]}
      - {term: design, weight: 3, aliases: [designer, watchmaker, teleological]}
      - {term: fine-tuned, weight: 1, aliases: [fine tuning, finely tuned, just right]}
      - {term: evolution, weight: 2, aliases: [natural selection, Darwin, evolve]}
      - {term: evil, weight: 3, aliases: [suffering, pain, bad things happen]}
      - {term: free will, weight: 2, aliases: [freedom, free choice, theodicy]}
      - {term: evidence, weight: 2, aliases: [proof, prove, faith]}
    referenceSummary: >-
      Philosophers have long asked whether reason can show that God exists. The cosmological argument says that the universe depends on something else, so there must be a first cause. Critics ask why the universe cannot simply exist by itself. The design argument says that nature's order points to a designer, as a watch points to a watchmaker. Evolution explains living things without one, though believers reply that physics still looks fine-tuned for life. The best-known argument against is the problem of evil. If God is all-powerful and perfectly good, why do innocent people suffer? Believers answer that free will makes wrongdoing possible, though critics say that this leaves earthquakes unexplained. No argument convinces everyone, because people weigh the evidence differently, and so theists, atheists and agnostics still disagree.
    rubric:
      keyPoints:
        - label: The cosmological argument seeks a first cause
          wordings:
            - the cosmological argument says the universe needs a first cause
            - something must have started everything
            - you cannot get something from nothing so there has to be a creator
            - Aquinas said the chain of causes must end in God
            - the cosmological argument is about a first cause
          followUpQuestion: How does the first cause argument go?
        - label: The design argument points to order
          wordings:
            - the design argument says nature's order points to a designer
            - if you found a watch you would assume a watchmaker
            - the laws of physics look fine tuned for life
            - the world seems too complex to be an accident
          followUpQuestion: What is the watchmaker meant to show?
        - label: Sceptics offer natural explanations
          wordings:
            - evolution explains living things without a designer
            - critics ask what caused God then
            - the universe could simply exist by itself
            - natural selection or a multiverse could produce the look of design
          followUpQuestion: How do sceptics answer those arguments?
        - label: Evil is the best-known objection
          wordings:
            - the problem of evil asks why an all powerful good God lets innocent people suffer
            - a loving God would not allow so much pain
            - believers answer that evil comes from free will
            - terrible things like child cancer count against a caring creator
            - the problem of evil is an argument against God about suffering
          followUpQuestion: What is the problem of evil, and how do believers respond?
        - label: No argument settles the matter
          wordings:
            - no argument convinces everyone because people weigh the evidence differently
            - neither side can prove it
            - in the end it comes down to faith or judgement
            - theists, atheists and agnostics still disagree
          followUpQuestion: Why do thoughtful people still disagree?
      misconceptions:
        - wordings:
            - science has proved there is no God
            - evolution disproves God
            - the Big Bang proves God exists
            - scientists have shown God is not real
            - science has definitively disproved God
            - evolution proves that God does not exist
          correction: Science bears on particular arguments but has neither proved nor disproved God's existence.
        - wordings:
            - if you cannot disprove God then he must exist
            - the lack of disproof proves God is real
            - God exists because nobody has shown otherwise
          correction: That a claim has not been disproved does not show that it is true.
        - wordings:
            - the problem of evil supports belief in God
            - the design argument is about a first cause
            - the cosmological argument is about suffering
            - the problem of evil is used to prove God exists
          correction: The cosmological argument seeks a first cause, the design argument points to order, and the problem of evil argues against God.
        - wordings:
            - agnostics are certain there is no God
            - agnostic means the same as atheist
            - atheists worship the devil
          correction: Atheists do not believe in any god, while agnostics say that we do not or cannot know.
    searchPhrases: [does God exist, problem of evil, atheism versus theism, cosmological argument, philosophy of religion, watchmaker argument, can you prove God]
