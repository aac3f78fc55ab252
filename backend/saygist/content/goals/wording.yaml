# Dropped from goals and from search phrases.
ignoredWords: >-
  understand understanding explain explained explanation basic basics beginner beginners intro
  introduction fundamentals overview guide 101 work works working want wanna need know please
  actually exactly simple simply curious wonder wondering finally properly tell happen happens
  happening idea ideas clue topic subject dummies eli5 im ive id whats hows whys u ur pls plz
  vs versus difference differences behind deal point whole bit little fully truly grasp
  interested interesting important matter matters mattered anyway tldr

# Matched like any word, but a topic need not account for them: they describe the learner.
contextWords: >-
  learn study teach figure find make made take took give keep come use try start stop help
  good better best bad worse great new big real right wrong hard easy quick enough able sure
  always never often sometimes already recently soon today tomorrow tonight next last first
  day days week weeks month months year years time times ago currently nowadays
  people person everyone friend friends kid kids child son daughter mum mom dad mother father
  parent wife husband partner boyfriend girlfriend sister brother uncle aunt grandma grandpa
  grandson granddaughter family niece nephew teenager coworker colleague boss teacher doctor
  school class course exam test quiz homework assignment gcse level ap college uni university
  student degree job interview career retired adult old young
  ask asked answer question say said talk talking hear heard read reading see saw watch watched
  watching look think thought feel seem sound follow remember forgot love hate enjoy hope wish
  confused confusing confuse clueless stupid dumb smart embarrassed lost sense nod pretend
  scared worried fascinated obsessed documentary podcast news party dinner
  cause causes caused reason reasons affect affects effect effects impact change changes role
  main key different type types part parts story science theory concept concepts term terms
  plain detail depth deep general modern everyday life world true truth worth possible
  put turn become happened going trip visit visiting vacation diagnosed dose brush refresh
  avoid improve increase reduce prevent decide choose compare calculate calculated form formed
  lead led end begin began exist supposed apparently honestly maybe probably kinda whether safe
  famous tick click believe differ anymore instead normal stay sit cover involve relate finish

# Words that share a stem with a word of another meaning. Words in -ism and -ist need no entry.
unstemmedWords: >-
  organic organization organisation organize organise university universal community communication
  communicate animation generator generative generation relativity experience conservative
  conservatory integral integrity derivative positive negative operating operation conditioning
  conditioner marketing accounting accountant parenting engineering engineer training trainer
  interest physical physically mechanic mechanical politeness polite police policy production
  productivity personality authority authorities gravy irony universe revolutionary
  imaginary critical currently currency consumer reformer computation plantation commute
  probability probabilities relation relative relatives secure secured securities exposure
  radioactive activity objective planning fishing boxing skiing rowing bowling
  gaming banking bonding opera seasoning housing mindful mindfulness browning shorting pricing
  productive protestant refinance reformation recession renewable compass compounding customer
  avoidant attachment aws bayes business busy colon deductible electron electronic externalities
  fertility fitness forgetful globalisation industrialisation imperial motive operant radiator
  sunni apy titanic inflatable memorial morale inheritance elastic composer glasses winding
  sharing surveying appease endurance enlightenment conformity immunisation drawing
  lighting fasting

# Each key replaces the wordings in its list, in goals and in the library alike.
synonyms:
  ww1: [world war 1, world war i, first world war, 1st world war, great war, wwi, ww 1]
  ww2: [world war 2, world war ii, second world war, 2nd world war, wwii, ww 2]
  parent: [father in law, mother in law, in laws]
  collapse: [break up, broke up, breakup, fall apart, fell apart]
  great depression: [the new deal]
  descartes: [i think therefore i am]
  freewill: [free will]
  darkmatter: [dark matter]
  breakeven: [break even]
  burnout: [burnt out, burned out, burn out, burning out]
  procrastinate: [put things off, putting things off, put off, putting off, put everything off, putting everything off]
  mortgage deposit: [down payment]
  ageing: [we age, get older, get old, grow old, getting older, growing old, getting old]
  fitness: [get fit, getting fit, in shape, stay fit, keep fit]
  galaxy: [milky way]
  solids liquids gases: [states of matter]
  business venture: [business idea, business ideas, startup idea]
  engine: [under the hood of my car, under the bonnet]
  house: [home, homes]
  workout: [working out, work outs]
  exercise: [work out more, to work out at, work out at]
  wifi: [wi fi]
  bitcoin: [bit coin, btc]
  blockchain: [block chain]
  chatgpt: [chat gpt, gpt, openai]
  ai: [artificial intelligence, a i]
  startup: [start up, start ups]
  dday: [d day]
  401k: [401 k]
  american: [the us, usa, united states, america, u s]
  american history: [us history]
  american government: [us government]
  american politics: [us politics]
  american constitution: [us constitution]
  american civil war: [us civil war]
  american election: [us election, us elections]
  british: [uk, britain, united kingdom]
  eu: [european union]
  soviet union: [ussr]
  federal reserve: [the fed]
  maths: [math, mathematics]
  statistics: [stats]
  biology: [bio]
  chemistry: [chem]
  economics: [econ]
  psychology: [psych]
  calculus: [calc]
  cryptocurrency: [crypto, cryptos, crypto currency]
  cybersecurity: [cyber security]
  expensive: [pricey, pricy, costly, unaffordable, overpriced, dearer, costs so much, cost so much, cost more, costs more]
  rise: [go up, goes up, going up, gone up, went up, skyrocket, skyrocketing, soaring]
  extinct: [die out, died out, dying out, wiped out]
  plane: [airplane, airplanes, aeroplane, aeroplanes, aircraft, airliner]
  film: [movie, movies]
  photo: [photograph, photographs, pics]
  phone: [smartphone, smartphones, iphone, cellphone, cell phone, cell phones]
  fridge: [refrigerator, refrigerators]
  petrol: [gasoline]
  sick: [ill, unwell]
  vaccine: [vaccination, vaccinations, vaccinated, vax, jab, jabs]
  covid: [coronavirus]
  medicine: [meds, medication, medications]
  moon: [lunar]
  website: [web site, webpage, web page, web pages, websites]
  binary: [1s and 0s, 0s and 1s, ones and zeros, ones and zeroes, zeros and ones]
  understand: [get my head around, wrap my head around, get my head round, get to grips with, catch up on, make sense of, figure out, work out how, work out why, work out what, get a handle on, get the hang of, from scratch, once and for all, on earth do, on earth does, on earth is, the heck, the hell]
