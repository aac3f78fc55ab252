/** Each entry is a lemma followed by the inflected forms that suffix rules cannot derive. */
const IRREGULAR_ENTRIES = `
  alga algae, analysis analyses, antenna antennae, appendix appendices, alveolus alveoli,
  atrium atria, axis axes, bacterium bacteria, bronchus bronchi, cactus cacti, calf calves,
  child children, cilium cilia, cortex cortices, crisis crises, criterion criteria,
  curriculum curricula, datum data, diagnosis diagnoses, focus foci, foot feet, formula formulae,
  fungus fungi, ganglion ganglia, genus genera, goose geese, half halves, helix helices,
  hoof hooves, hypothesis hypotheses, index indices, knife knives, larva larvae, leaf leaves,
  life lives, loaf loaves, louse lice, man men, matrix matrices, maximum maxima, medium media,
  millennium millennia, minimum minima, mitochondrion mitochondria, mouse mice, nebula nebulae,
  nucleus nuclei, oasis oases, ovum ova, ox oxen, person people, phenomenon phenomena,
  quantum quanta, radius radii, self selves, shelf shelves, spectrum spectra, stimulus stimuli,
  stoma stomata, stratum strata, supernova supernovae, synthesis syntheses, thesis theses,
  thief thieves, tooth teeth, vertebra vertebrae, vertex vertices, villus villi, wife wives,
  wolf wolves, woman women,
  arise arose arisen, awake awoke awoken, beat beaten, become became, begin began begun,
  bend bent, bind bound, bite bitten, bleed bled, blow blew blown, break broke broken, breed bred,
  bring brought, build built, burn burnt, buy bought, catch caught, choose chose chosen,
  come came, deal dealt, die dying, dig dug, do did done, draw drew drawn, dream dreamt,
  drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen, feed fed, feel felt,
  fight fought, find found, flee fled, fly flew flown, forbid forbade forbidden,
  forget forgot forgotten, forgive forgave forgiven, freeze froze frozen, get got gotten,
  give gave given, go went gone, grow grew grown, hang hung, hear heard, hide hid hidden,
  hold held, keep kept, know knew known, lay laid, lead led, learn learnt, lend lent, lie lying,
  light lit, lose lost, make made, mean meant, meet met, mislead misled, mistake mistook mistaken,
  overcome overcame, overthrow overthrew overthrown, panic panicked panicking, pay paid,
  prove proven, rebuild rebuilt, repay repaid, rewrite rewrote rewritten, ride rode ridden,
  rise rose risen, run ran, say said, see saw seen, seek sought, sell sold, send sent,
  shake shook shaken, shine shone, shoot shot, show shown, shrink shrank shrunk, sing sang sung,
  sink sank sunk, sit sat, sleep slept, slide slid, speak spoke spoken, speed sped, spend spent,
  spin spun, stand stood, steal stole stolen, stick stuck, strike struck, sweep swept,
  swell swollen, swim swam swum, swing swung, take took taken, teach taught, tear tore torn,
  tell told, think thought, throw threw thrown, tie tying, understand understood, wake woke woken,
  wear wore worn, win won, withdraw withdrew withdrawn, write wrote written`;

export const LEMMA_BY_IRREGULAR_FORM: ReadonlyMap<string, string> = new Map(
  IRREGULAR_ENTRIES.split(',').flatMap((entry) => {
    const [lemma = '', ...forms] = entry.trim().split(' ');
    return forms.map((form) => [form, lemma] as const);
  }),
);

/** Words that end like an inflection of an unrelated word, such as "news" and "new". */
export const UNINFLECTED_WORDS: ReadonlySet<string> = new Set(
  `arms bias booking canvas earring economics evening goods herring inning lens means morning
  news odds physics politics pudding series species wedding wicked`.split(/\s+/),
);
