id: immunity
title: Germs and immunity
searchPhrases: [immunology, infectious diseases, why we get sick, microbiology, how the body fights illness, germs and disease, epidemiology, pandemics and public health, virology]
topics:
  - id: t002
    title: Bacteria and viruses
    category: health
    difficulty: 1
    prerequisiteIds: []
    relatedIds: [t003, t005, t043]
    guideQuestions:
      - What is each one made of, and which is bigger?
      - How does each make more of itself, and what does it depend on to do so?
      - Are they all bad for us?
      - Which medicine treats one but not the other?
    keywords:
      - {term: cell, weight: 3, aliases: [single-celled, cellular, unicellular]}
      - {term: living, weight: 2, aliases: [alive, organism, life form]}
      - {term: genetic material, weight: 2, aliases: [DNA, RNA, gene, genetic code]}
      - {term: protein coat, weight: 1, aliases: [capsid, shell, protein, coat]}
      - {term: smaller, weight: 2, aliases: [tiny, tinier, microscopic, larger]}
      - {term: reproduce, weight: 3, aliases: [multiply, replicate, copy, divide, split]}
      - {term: host, weight: 2, aliases: [hijack, invade, take over]}
      - {term: antibiotic, weight: 3, aliases: [penicillin, anti biotic]}
    referenceSummary: >-
      Bacteria and viruses can both make us ill, but they are very different. A bacterium is a living thing made of a single cell. It feeds, grows and can reproduce on its own by splitting in two. A virus is far smaller and is not a cell at all, just genetic material wrapped in a protein coat. Because it has no machinery of its own, it must enter a host cell and force it to build new copies. Most bacteria are harmless, and those in your gut help you digest food. The difference matters for treatment. An antibiotic attacks parts that only bacteria have, so it can cure strep throat, for example, but does nothing for a cold or flu. Against viruses we rely on vaccines, antivirals and our own defences.
    rubric:
      keyPoints:
        - label: Bacteria are living cells that reproduce alone
          wordings:
            - bacteria are single-celled organisms that reproduce by binary fission
            - a bacterium is alive and can multiply by itself
            - bacteria are one cell that splits in two
            - they eat and grow and divide without any help
          followUpQuestion: What kind of thing is a bacterium, and how does it multiply?
        - label: A virus is just genes in a tiny coat
          wordings:
            - a virus is genetic material enclosed in a protein coat
            - viruses are much smaller and are not cells
            - it is only a bit of DNA or RNA inside a shell
            - a virus is a tiny packet of instructions that is not really alive
          followUpQuestion: What is a virus made of?
        - label: Viruses need a host cell to multiply
          wordings:
            - viruses replicate only inside a host cell
            - the virus hijacks your cells to make copies of itself
            - it gets into a cell and turns it into a virus factory
            - they cannot reproduce on their own so they borrow our machinery
          followUpQuestion: How does one virus become many?
        - label: Most bacteria are harmless or useful
          wordings:
            - only a minority of bacterial species cause disease
            - good bacteria in your gut help digest food
            - lots of them are friendly and we need them
            - helpful bacteria make yoghurt and cheese
          followUpQuestion: Would we be better off with no bacteria at all?
        - label: Antibiotics work only on bacteria
          wordings:
            - antibiotics treat bacterial infections but not viral ones
            - penicillin kills bacteria and is useless for a cold or flu
            - antibiotics do nothing against a virus
            - for viruses you need vaccines or antivirals instead
          followUpQuestion: Why won't a doctor give you penicillin for a cold?
      misconceptions:
        - wordings: [antibiotics kill viruses, you take antibiotics to cure a cold or flu, antibiotics work equally well against viruses, antibiotics clear up viral infections too]
          correction: Antibiotics attack structures that only bacteria have, so they do nothing against viruses.
        - wordings: [all bacteria are harmful, bacteria always make you sick, every kind of bacteria causes disease]
          correction: Most bacteria are harmless, and many are essential to our health.
        - wordings: [viruses are bigger than bacteria, a virus is a type of bacteria, viruses are living cells that divide by themselves, viruses reproduce on their own without a host]
          correction: Viruses are not cells, are usually far smaller than bacteria and multiply only inside a host cell.
        - wordings: [green snot proves it is bacterial, yellow mucus means you need antibiotics, coloured phlegm shows it is bacteria]
          correction: Viral infections colour mucus too, so its colour does not show the cause.
    searchPhrases: [what are germs, is a virus alive, viral or bacterial infection, what causes colds and flu, microbes, how viruses replicate, microorganisms]
  - id: t003
    title: How infections spread
    category: health
    difficulty: 1
    prerequisiteIds: [t002]
    relatedIds: [t004, t006, t196]
    guideQuestions:
      - What has to travel from one person to the next?
      - How can you catch something just by sharing a room, or a door handle?
      - Which other routes do cholera, malaria and HIV take?
      - Can someone who feels fine pass it on?
      - Which everyday measures break the chain?
    keywords:
      - {term: pathogen, weight: 3, aliases: [germ, virus, bacteria, microbe, bug]}
      - {term: droplet, weight: 3, aliases: [cough, sneeze, aerosol, airborne, air]}
      - {term: contact, weight: 3, aliases: [touch, surface, shake hands]}
      - {term: contaminated, weight: 2, aliases: [water, food, sewage, contamination]}
      - {term: mosquito, weight: 2, aliases: [vector, insect, tick, bite]}
      - {term: blood, weight: 1, aliases: [body fluid, bodily fluid, sex, needle]}
      - {term: symptom, weight: 2, aliases: [asymptomatic, incubation, carrier]}
      - {term: handwashing, weight: 2, aliases: [wash, hygiene, soap, mask, sanitiser]}
    referenceSummary: >-
      An infection spreads when a pathogen, such as a virus or bacterium, leaves one host and gets into another. Each has its favourite route. Flu and covid travel in droplets and finer particles that we release when we cough, talk or breathe. Other germs pass by contact, when you touch a person or a surface and then your face. Cholera arrives in contaminated water, malaria is carried by a mosquito, and HIV passes through blood and sex. People can often be contagious before any symptom appears, so an outbreak can grow unnoticed. Because every route is a chain, breaking one link stops it. Handwashing, fresh air, clean water, vaccination and staying home when ill all work by denying the germ its next host.
    rubric:
      keyPoints:
        - label: A germ must move from one host to another
          wordings:
            - infection is transmitted when a pathogen passes to a new host
            - germs get from a sick person into someone else
            - a virus or bacteria has to find a way into your body
            - the bug jumps from person to person
          followUpQuestion: What is actually passed on when you catch an illness?
        - label: Many travel by air or touch
          wordings:
            - respiratory droplets and direct contact transmit many diseases
            - someone coughs or sneezes and you breathe it in
            - you touch a dirty surface and then your mouth or eyes
            - tiny particles hang in the air of a room
          followUpQuestion: How does a cold get across an office?
        - label: Others use water, food, insects or body fluids
          wordings:
            - contaminated food and water or vectors carry other pathogens
            - mosquitoes give you malaria when they bite
            - you get cholera from drinking dirty water
            - some pass through blood or sex
          followUpQuestion: How do diseases spread without coughs or handshakes?
        - label: People can be contagious while feeling well
          wordings:
            - transmission can occur before symptoms appear
            - you can pass it on without knowing you are ill
            - some carriers never feel sick but still infect others
            - people are contagious during the incubation period
          followUpQuestion: Why isn't it enough to avoid people who look ill?
        - label: Blocking the route stops the spread
          wordings:
            - hygiene sanitation and isolation break the chain of transmission
            - washing your hands with soap stops germs
            - wear a mask or open a window or stay home when sick
            - clean water and vaccines prevent outbreaks
          followUpQuestion: What can you do to avoid passing an illness on?
      misconceptions:
        - wordings: [cold weather itself gives you a cold, you catch a cold from wet hair, getting chilly causes the infection, going out without a coat gives you a cold, being cold and wet makes you catch a cold, being out in the cold gives you a cold]
          correction: Colds are caused by viruses, so cold weather can favour their spread but cannot infect you by itself.
        - wordings: [you are only contagious when you have symptoms, people who feel fine cannot spread it, you have to look sick to pass it on, you can only spread it once you feel ill, you only pass it on with symptoms]
          correction: Many infections spread before symptoms start, or from people who never have any.
        - wordings: [mosquitoes spread HIV, you catch HIV from touching someone, malaria spreads by coughing]
          correction: Each germ has its own routes, with malaria carried by mosquitoes and HIV by blood, sex, birth or breast milk.
        - wordings: [bad smells cause disease, foul odours infect you, germs appear spontaneously from dirt]
          correction: Germs come from other germs, and a smell by itself cannot infect you.
    searchPhrases: [how do you catch a cold, disease transmission, why wash your hands, how covid spreads, contagious diseases, how epidemics start, do masks work]
  - id: t004
    title: The immune system
    category: health
    difficulty: 2
    prerequisiteIds: [t002]
    relatedIds: [t001, t007, t013]
    guideQuestions:
      - What does it protect you from, and what keeps most threats out in the first place?
      - What happens in the first hours after something gets in, and who does the fighting?
      - How does the slower response pick out and tackle one particular enemy?
      - Why do you rarely get chickenpox twice?
    keywords:
      - {term: pathogen, weight: 3, aliases: [germ, virus, bacteria, invader, microbe]}
      - {term: skin, weight: 2, aliases: [barrier, mucus, stomach acid]}
      - {term: white blood cell, weight: 3, aliases: [white cell, phagocyte, macrophage, neutrophil, leukocyte]}
      - {term: inflammation, weight: 2, aliases: [swelling, fever, inflamed, innate]}
      - {term: antibody, weight: 3, aliases: [anti body, immunoglobulin]}
      - {term: T cell, weight: 2, aliases: [tea cell, B cell, lymphocyte, adaptive]}
      - {term: antigen, weight: 1, aliases: [marker, surface protein, recognise]}
      - {term: memory, weight: 3, aliases: [remember, memorise]}
    referenceSummary: >-
      The immune system is the body's defence against any pathogen, such as a virus or bacterium, and it works in layers. First, skin and mucus keep most invaders out. If one gets in, a fast, general response begins. Inflammation brings extra blood to the spot, and white blood cells swallow the intruders, which is why a cut turns red and swollen. Meanwhile a slower, targeted response builds over days. It recognises an antigen, a marker on that particular germ. B cells make an antibody that sticks to the marker, while killer T cells destroy cells that are already infected. Afterwards, memory cells remain, so the same germ is beaten much faster next time. That is why most people get chickenpox only once.
    rubric:
      keyPoints:
        - label: Barriers keep most germs out
          wordings:
            - skin and mucous membranes are the first line of defence against pathogens
            - your skin is a wall that stops germs getting in
            - snot and tears and stomach acid trap or kill bugs
            - physical barriers block most invaders
          followUpQuestion: What stops germs before any fighting starts?
        - label: A fast, general response attacks first
          wordings:
            - the innate response uses inflammation and phagocytes
            - white blood cells rush in and eat the germs
            - you get swelling or a fever as the body attacks anything foreign
            - the first responders quickly swallow whatever should not be there
          followUpQuestion: Why does an infected cut turn red and swell?
        - label: A slower response targets the specific germ
          wordings:
            - in the adaptive response B cells produce antibodies specific to an antigen
            - your body makes antibodies that stick to that exact bug
            - T cells find and kill infected cells
            - over a few days it builds a weapon tailored to the invader
          followUpQuestion: How does the body deal with one particular germ?
        - label: Memory makes the next response faster
          wordings:
            - memory cells provide long-lasting immunity
            - your body remembers the germ and beats it quicker next time
            - once you have had it you are ready if it comes back
            - some cells stay around so you do not get sick again
          followUpQuestion: What is different the second time you meet a germ?
      misconceptions:
        - wordings: [red blood cells fight infection, red blood cells attack the germs, red cells make antibodies, red cells hunt down and swallow invaders, red blood cells fight off germs]
          correction: White blood cells fight infection, while red blood cells carry oxygen.
        - wordings: [the body makes antibiotics, white blood cells release antibiotics, antibodies and antibiotics are the same, antibodies eat germs]
          correction: Antibodies are proteins your body makes to tag germs for its white cells, whereas antibiotics are medicines against bacteria.
        - wordings: [one antibody works against every germ, the same antibodies attack all diseases, after one infection you are immune to everything, one antibody protects you against any infection]
          correction: Each antibody fits a particular antigen, so immunity to one germ rarely protects against unrelated ones.
        - wordings: [megadoses of vitamins supercharge your immunity, supplements make you immune to infection, vitamin pills stop you ever getting sick]
          correction: Supplements help if you are deficient, but extra does not make you immune.
    searchPhrases: [how the body fights infection, white blood cells, what are antibodies, why do we get a fever, innate and adaptive immunity, T cells and B cells, natural defences]
  - id: t001
    title: How vaccines work
    category: health
    difficulty: 2
    prerequisiteIds: [t004]
    relatedIds: [t006, t005, t042]
    guideQuestions:
      - What does a vaccine put into the body, and why doesn't it give you the illness?
      - Which part of you responds, and what does it produce?
      - What stays behind afterwards, and what happens when the real thing arrives?
      - Why do some vaccines have to be given again?
    keywords:
      - {term: immune system, weight: 3, aliases: [immune response, immune cell, body's defences, white blood cell, immunity]}
      - {term: antibody, weight: 3, aliases: [anti body, immunoglobulin]}
      - {term: pathogen, weight: 2, aliases: [germ, virus, bacteria, microbe, bug]}
      - {term: weakened, weight: 2, aliases: [harmless, inactivated, dead, weak, killed]}
      - {term: antigen, weight: 2, aliases: [protein, spike, piece, fragment]}
      - {term: memory cell, weight: 3, aliases: [remember, memory, recognise]}
      - {term: mRNA, weight: 1, aliases: [messenger RNA, RNA, instructions]}
      - {term: booster, weight: 1, aliases: [top up, another dose, second dose, wear off, fade]}
    referenceSummary: >-
      A vaccine trains your immune system to fight a disease before you ever catch it. It contains a weakened or dead pathogen, or just one recognisable piece of it, called an antigen. An mRNA vaccine instead gives your cells instructions to make that piece for a short while. Either way, your body treats it as an invader and produces an antibody that fits it, without your having to suffer the illness. Afterwards, memory cells stay behind. So when the real germ arrives, they respond so quickly that you either stay well or are far less ill. Protection can fade, and some germs change, which is why you may need a booster or a new flu jab each year. In short, a vaccine is a safe rehearsal.
    rubric:
      keyPoints:
        - label: A harmless piece of the germ trains the body
          wordings:
            - a vaccine contains a weakened or inactivated pathogen or just one of its antigens
            - the shot gives you a dead or harmless bit of the virus so your body can practise
            - mRNA vaccines give cells instructions to make one protein from the germ
            - it shows your defences what the bug looks like without making you sick
          followUpQuestion: What exactly is inside a vaccine, and why is it safe?
        - label: The immune system makes antibodies
          wordings:
            - the immune system responds by producing specific antibodies
            - white blood cells treat it as an invader and attack it
            - your body learns to make antibodies that fit the germ
            - your defences build proteins that stick to it
          followUpQuestion: What does your body do in the days after the injection?
        - label: Memory cells beat the real germ quickly
          wordings:
            - memory cells mount a faster and stronger response on later exposure
            - your body remembers it and fights off the real virus straight away
            - when you meet the actual disease you recognise it and are ready
            - next time it gets wiped out before you become seriously ill
          followUpQuestion: Why are you still protected years later?
        - label: Boosters renew protection
          wordings:
            - booster doses are needed when immunity wanes or the pathogen mutates
            - protection wears off so you need a top up
            - flu keeps changing so there is a new jab every year
            - another dose reminds your body
          followUpQuestion: Why is there a new flu jab every year?
      misconceptions:
        - wordings: [the vaccine kills the virus when it arrives, the vaccine stays in your blood and attacks the germs itself, vaccines are a medicine that destroys the infection directly, the vaccine itself hunts down and fights off the germs, they inject you with antibodies]
          correction: A vaccine only trains your own immune system, which makes the antibodies and does the work.
        - wordings: [the vaccine gives you the disease, the flu jab can give you flu, you are injected with the full strength live disease, you catch the illness from the shot]
          correction: A vaccine holds only a weakened or dead germ, a piece of it or instructions for a piece, which trains your defences without the disease itself.
        - wordings: [mRNA vaccines change your DNA, the vaccine rewrites your genes, the mRNA stays in your cells forever]
          correction: Vaccine mRNA does not alter your DNA, and the body soon breaks it down.
        - wordings: [vaccines cause autism, the MMR jab makes children autistic, autism is a side effect of vaccination, vaccines can cause autism]
          correction: Studies of millions of children have found no link between vaccines and autism.
    searchPhrases: [vaccination, how do jabs protect you, what is in a flu shot, mRNA vaccines, covid vaccine, immunisation, why do we need boosters]
  - id: t005
    title: How antibiotics work and stop working
    category: health
    difficulty: 2
    prerequisiteIds: [t002]
    relatedIds: [t050, t013, t042]
    guideQuestions:
      - What do these drugs act on, and how do they harm it without harming you?
      - Why are they useless for a cold?
      - Why do a few of their targets pull through, and what do those do next?
      - Which human habits speed the problem up, and what slows it?
    keywords:
      - {term: bacteria, weight: 3, aliases: [bacterium, bacterial]}
      - {term: cell wall, weight: 2, aliases: [wall, ribosome, membrane]}
      - {term: virus, weight: 2, aliases: [viral]}
      - {term: resistance, weight: 3, aliases: [resistant, resist, superbug, MRSA]}
      - {term: mutation, weight: 2, aliases: [mutate, gene, evolve, evolution, natural selection]}
      - {term: survive, weight: 2, aliases: [survivor, survival, left alive]}
      - {term: multiply, weight: 2, aliases: [reproduce, divide, breed, pass on]}
      - {term: overuse, weight: 2, aliases: [misuse, overprescribe, too often, unnecessary, too much]}
    referenceSummary: >-
      Antibiotics are medicines that kill bacteria or stop them growing. They attack parts that our own cells lack. Penicillin, for example, wrecks the bacterial cell wall, so the germ bursts. A virus has no such parts, which is why antibiotics cannot cure a cold. They stop working because of evolution. Among billions of bacteria, a few carry a chance mutation that protects them. The drug kills the rest, while those few survive and multiply, and they can even hand their genes to other bacteria. The result is resistance, as in the superbug MRSA. Overuse in people and farm animals speeds this up, because every dose favours the tough strains. So we keep antibiotics useful by taking them only when needed, exactly as prescribed.
    rubric:
      keyPoints:
        - label: They attack parts that only bacteria have
          wordings:
            - antibiotics target bacterial cell walls or protein synthesis
            - penicillin breaks the wall so the bacteria burst
            - they kill bacteria or stop them growing but leave our cells alone
            - the drug hits something germs have and humans lack
          followUpQuestion: How can a drug kill bacteria without killing your cells?
        - label: They do nothing against viruses
          wordings:
            - antibiotics are ineffective against viral infections
            - they will not help with a cold or flu
            - a virus has no cell wall for them to attack
            - they only treat bacteria and not viruses
          followUpQuestion: Why don't antibiotics cure flu?
        - label: Resistant bacteria survive and multiply
          wordings:
            - natural selection favours bacteria with resistance mutations
            - the weak ones die and the tough ones survive and reproduce
            - a few happen to have a gene that protects them and they pass it on
            - the survivors take over and you end up with superbugs
          followUpQuestion: Where do resistant bacteria come from?
        - label: Overuse speeds up resistance
          wordings:
            - overuse and misuse in medicine and farming accelerate resistance
            - the more we take them the faster they fail
            - we should only use them when really needed and as prescribed
            - doctors hand out too many and farmers feed them to animals
          followUpQuestion: What can we do to keep antibiotics working?
      misconceptions:
        - wordings: [your body becomes resistant to antibiotics, people get immune to the medicine, your body gets used to the drug, you build up a tolerance to the pills, your own body builds up resistance so the drug stops working on you]
          correction: It is the bacteria that become resistant, not the person.
        - wordings: [antibiotics kill viruses, antibiotics cure colds and flu, the viruses become resistant to antibiotics]
          correction: Antibiotics act on bacteria and have never worked on viruses.
        - wordings: [bacteria learn to fight the drug, bacteria mutate on purpose to survive, the germs figure out how to beat it, the bacteria deliberately adapt because they need to]
          correction: Resistance arises by chance mutation or gene swapping, and the drug simply selects the bacteria that have it.
        - wordings: [stronger antibiotics are always better, it is fine to take leftover antibiotics, take antibiotics just in case whenever you feel ill]
          correction: Unneeded or unsuitable antibiotics cause side effects and encourage resistance.
    searchPhrases: [antibiotic resistance, superbugs, penicillin, what is MRSA, why no antibiotics for a cold, antimicrobial resistance, drug resistant bacteria]
  - id: t006
    title: Herd immunity
    category: health
    difficulty: 3
    prerequisiteIds: [t003, t001]
    relatedIds: [t007, t152, t272]
    guideQuestions:
      - What happens to a disease when most people it meets cannot catch it?
      - In which two ways can a community get there?
      - Who benefits most, and why do they depend on others?
      - How many people does it take, and why is measles so demanding?
      - What happens when coverage falls?
    keywords:
      - {term: spread, weight: 3, aliases: [transmission, transmit, pass on, chain]}
      - {term: vaccination, weight: 3, aliases: [vaccine, vaccinated, jab, immunisation]}
      - {term: infection, weight: 2, aliases: [infect, recover, already had]}
      - {term: vulnerable, weight: 3, aliases: [baby, newborn, immunocompromised, elderly, chemotherapy, too young]}
      - {term: threshold, weight: 2, aliases: [percent, percentage, proportion, "95"]}
      - {term: contagious, weight: 2, aliases: [infectious, reproduction number, R number, R naught, transmissible]}
      - {term: outbreak, weight: 2, aliases: [epidemic, come back, resurgence, flare up]}
    referenceSummary: >-
      Herd immunity is the protection a community gains when so many people are immune that a disease can no longer spread easily. If each case leads to fewer than one new case, the chain dies out. People become immune through vaccination or through past infection, but vaccination gets there with far less illness and death. This shields vulnerable people, such as newborn babies and cancer patients, because the germ rarely reaches them. The threshold depends on how contagious the disease is. One person with measles can infect about fifteen others, so roughly 95 per cent must be immune. The protection is not permanent. If coverage drops, immunity fades or the germ changes, an outbreak can return. So your own immunity also protects your neighbours.
    rubric:
      keyPoints:
        - label: Enough immune people break the chain
          wordings:
            - when enough of a population is immune transmission cannot be sustained
            - the disease runs out of people to infect and dies out
            - most people are protected so the germ hits dead ends
            - each case infects fewer than one other person
          followUpQuestion: Why does a disease fizzle out before everyone is immune?
        - label: It comes from vaccination or past infection
          wordings:
            - immunity is acquired through vaccination or prior infection
            - people either get the jab or catch it and recover
            - vaccines get you there without lots of deaths
            - you are immune because you had the shot or already had the illness
          followUpQuestion: What is the safest way for a population to become immune?
        - label: It shields those who cannot be immunised
          wordings:
            - it indirectly protects vulnerable and immunocompromised people
            - babies too young for the vaccine are kept safe
            - people on chemotherapy rely on everyone around them
            - even those who cannot get the shot are unlikely to meet the germ
          followUpQuestion: Who relies on other people's immunity?
        - label: More contagious diseases need a higher share
          wordings:
            - the threshold rises with the reproduction number
            - measles needs about 95 percent to be immune
            - the more easily it spreads the more people have to be vaccinated
            - the percentage depends on how contagious it is
          followUpQuestion: Why is the target different for each disease?
        - label: The protection can be lost
          wordings:
            - outbreaks return when coverage falls or immunity wanes
            - if people stop vaccinating the disease comes back
            - a new variant can get around the protection
            - pockets of unvaccinated people let it flare up again
          followUpQuestion: Why does measles return in some towns?
      misconceptions:
        - wordings: [every single person has to be immune, you need 100 percent vaccinated, it only works if absolutely everyone gets the jab, everybody without exception must be vaccinated]
          correction: Only enough people need to be immune for each case to cause fewer than one more.
        - wordings: [the threshold is the same for every disease, half the population is always enough, it is always 70 percent, the same percentage works for every disease]
          correction: The threshold depends on how contagious the disease is, reaching about 95 per cent for measles.
        - wordings: [unvaccinated people become immune too, immunity rubs off on the people around you, with herd immunity nobody can ever catch it, immunity spreads from vaccinated people]
          correction: Unvaccinated people can still catch the disease and are only less likely to meet it.
        - wordings: [herd immunity lasts forever, once you reach it you can stop vaccinating for good, the protection is permanent]
          correction: New births, fading immunity and new variants can all bring a disease back.
    searchPhrases: [community immunity, why everyone should get vaccinated, what is the R number, measles outbreaks, how pandemics end, vaccination rates, population immunity]
  - id: t007
    title: Allergies and autoimmune disease
    category: health
    difficulty: 3
    prerequisiteIds: [t004]
    relatedIds: [t013, t012, t004]
    guideQuestions:
      - Which part of us is at fault in both, and what kind of error does it make?
      - What sets off hay fever, and which substances bring on the sneezing and itching?
      - What is the target in autoimmune disease, and what are some examples?
      - Why do some people get these conditions, and how are they treated?
    keywords:
      - {term: immune system, weight: 3, aliases: [immune response, immune cell, body's defences, white blood cell]}
      - {term: harmless, weight: 2, aliases: [overreact, overreaction, not dangerous, false alarm, mistake]}
      - {term: allergen, weight: 3, aliases: [pollen, peanut, dust, nut]}
      - {term: histamine, weight: 2, aliases: [antihistamine, mast cell]}
      - {term: antibody, weight: 1, aliases: [IgE, anti body, autoantibody]}
      - {term: own tissue, weight: 3, aliases: [own cell, own body, healthy cell, healthy tissue, attack itself]}
      - {term: type 1 diabetes, weight: 2, aliases: [diabetes, arthritis, lupus, multiple sclerosis, coeliac]}
      - {term: gene, weight: 1, aliases: [genetic, inherited, run in families]}
      - {term: suppress, weight: 1, aliases: [immunosuppressant, steroid, dampen, calm]}
    referenceSummary: >-
      Allergies and autoimmune diseases both happen when the immune system attacks the wrong target. In an allergy, it treats something harmless from outside, an allergen such as pollen or peanut, as a threat. It makes an antibody against it, and on the next contact cells release histamine, which causes sneezing, itching and swelling. A severe reaction, anaphylaxis, can kill. In autoimmune disease, the target is your own tissue. In type 1 diabetes, for example, the cells that make insulin are destroyed, while in rheumatoid arthritis the joints are attacked. Both kinds arise from a mix of genes and environment. Allergies are managed with avoidance, antihistamines and emergency adrenaline, and autoimmune diseases often with drugs that suppress the attack. The defences are misdirected rather than weak.
    rubric:
      keyPoints:
        - label: An allergy is an attack on something harmless
          wordings:
            - the immune system overreacts to a harmless allergen
            - your body mistakes pollen or peanuts for a threat
            - it is a false alarm over something that cannot hurt you
            - your defences treat dust or food like a dangerous germ
          followUpQuestion: Why does pollen bother some people when it does no damage?
        - label: Histamine produces the symptoms
          wordings:
            - IgE antibodies trigger mast cells to release histamine
            - histamine makes you sneeze and itch and swell
            - your cells dump chemicals that cause a rash and runny nose
            - a massive release can close your throat in anaphylaxis
          followUpQuestion: What makes your nose run during an allergic reaction?
        - label: Autoimmunity attacks the body itself
          wordings:
            - the immune system fails to tell self from non-self and damages healthy tissue
            - your body attacks its own cells
            - in type 1 diabetes it destroys the cells that make insulin
            - it is friendly fire on your joints or nerves
          followUpQuestion: How does autoimmune disease differ from an allergy?
        - label: Genes and environment both play a part
          wordings:
            - risk depends on genetic and environmental factors
            - it runs in families but needs a trigger
            - growing up with fewer microbes may make it more likely
            - it is partly your genes and partly what you are exposed to
          followUpQuestion: Why do only some people develop these conditions?
        - label: Treatment avoids triggers or calms the response
          wordings:
            - antihistamines and immunosuppressants control the reaction
            - you stay away from the trigger and carry an adrenaline pen
            - steroids calm the immune system down
            - medicine dampens the attack but usually cannot cure it
          followUpQuestion: How do doctors manage each kind?
      misconceptions:
        - wordings: [allergies come from a weak immune system, autoimmune disease means your immune system is too weak, your defences are not strong enough, allergic people have feeble immunity, allergies happen because your immune system is underactive]
          correction: In both, the immune system is active but aimed at the wrong target.
        - wordings: [lactose intolerance is an allergy, an intolerance and an allergy are the same, any food that upsets your stomach is an allergy]
          correction: An intolerance is usually a digestive problem, whereas an allergy is an immune reaction.
        - wordings: [autoimmune diseases are contagious, AIDS is an autoimmune disease, you catch autoimmune disease from other people, you can catch it from someone who has it, you can catch an autoimmune disease]
          correction: Autoimmune diseases cannot be caught, and AIDS is an immune deficiency caused by a virus.
        - wordings: [antibiotics cure allergies, antihistamines cure the allergy for good, you treat hay fever with antibiotics]
          correction: Antihistamines only ease the symptoms, and antibiotics do nothing for an allergy.
    searchPhrases: [why do I get hay fever, peanut allergy, why the body attacks itself, what is anaphylaxis, lupus and rheumatoid arthritis, how antihistamines work, autoimmunity]
