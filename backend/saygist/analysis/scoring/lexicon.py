"""General synonyms and opposites. Topic-specific vocabulary comes from rubrics and keywords."""

from saygist.analysis.text.stems import stem_word

# The words of a group share one concept, which is the stem of the first word.
_SYNONYM_GROUPS = """
    increase rise raise more high boost climb soar gain extra,
    decrease fall drop reduce low less few shrink decline lessen,
    big large huge enormous giant vast, small tiny little miniature,
    fast quick quickly rapid faster speedy swift, slow slowly gradual,
    hot warm heat, cold cool chilly chill, strong powerful strengthen, weak weaken feeble,
    rich wealthy wealth, poor poverty, expensive pricey, cheap inexpensive,
    hard difficult tough, easy easily, good beneficial better best, bad harmful worse worst harm,
    dangerous unsafe risky danger, safe harmless safely,
    all every always everything everyone everybody everywhere whole entire completely totally,
    only purely solely merely, same identical equal alike equally, different differ vary,
    most mostly mainly majority, forever permanent eternal, temporary briefly,
    instant immediate overnight straightaway, sudden abrupt, constant steady unchanged,
    begin start, end finish, stop halt prevent block, allow let enable permit,
    make produce create, build construct, destroy kill wipe, die death dead,
    damage injure hurt, fix repair mend heal, change alter modify, turn convert transform,
    cause trigger, need require, help assist aid, keep retain maintain,
    stay remain, give provide deliver, send transmit, carry transport, move travel motion movement,
    show reveal demonstrate indicate, prove proof, find discover discovery, invent invention,
    choose pick select choice, decide decision determine, think believe belief reckon,
    say claim argue, know knowledge, remember recall memory, try attempt, buy purchase,
    sell sale, money cash, job employment, company firm business corporation,
    customer consumer buyer shopper, worker employee labourer, wage salary,
    country nation, king monarch queen monarchy, ruler leader, army troop soldier military,
    war warfare, attack invade invasion, defeat beat conquer conquest,
    revolt rebellion uprising rebel,
    collapse crumble, ban forbid prohibit outlaw, law legislation, slave slavery enslave,
    religion religious, people person human humanity, child kid, ill sick illness disease sickness,
    medicine drug medication pill, cure treat treatment, protect defend defence shield guard,
    join connect link attach, split divide separate, mix mixture blend, stick cling,
    attract pull attraction, repel repulsion, spin rotate rotation, bounce reflect,
    absorb soak, release emit, squeeze compress squash, shake vibrate vibration wobble,
    expand expansion swell, disappear vanish, copy duplicate replicate, store storage,
    piece part bit fragment portion chunk, type variety, amount quantity, middle centre central,
    near close nearby, far distant further farther, top above, bottom below beneath underneath,
    ocean sea, earth globe, rock stone, soil dirt,
    sun sunlight sunshine solar, electricity electric electrical, picture image photo,
    sound noise, path route pathway, idea concept notion, option alternative,
    explode explosion blast, goal aim purpose,
    mistake error, wrong incorrect false, true truth correct, real genuine, crucial vital essential,
    happy happiness, sad sadness unhappy, fear afraid scared frightened, feel emotion,
    random chance luck, probable probability, guarantee certain definitely,
    deliberate intentional, information data info, test check, object item
"""

_OPPOSITE_PAIRS = """
    increase decrease, big small, fast slow, hot cold, strong weak, rich poor, expensive cheap,
    hard easy, good bad, dangerous safe, same different, forever temporary, attract repel,
    absorb release, near far, top bottom, inside outside, long short, thick thin, wide narrow,
    loud quiet, bright dim, positive negative, north south, east west, left right, before after,
    win lose, import export, supply demand, surplus deficit,
    inflation deflation, expand contract, melt freeze, evaporate condense, acid alkali,
    dominant recessive, artery vein, old young, early late, success failure, major minor,
    tight loose, deep shallow, wet dry, public private, help damage, allow stop, accept reject,
    conductor insulator, fusion fission, directly inversely
"""

CONCEPTS_BY_STEM = {
    stem_word(word): stem_word(group.split()[0])
    for group in _SYNONYM_GROUPS.split(",")
    for word in group.split()
}
INCREASE = stem_word("increase")
DECREASE = stem_word("decrease")


def get_concept(stem: str) -> str:
    return CONCEPTS_BY_STEM.get(stem, stem)


OPPOSITES = {
    get_concept(stem_word(word)): get_concept(stem_word(opposite))
    for pair in map(str.split, _OPPOSITE_PAIRS.split(","))
    for word, opposite in (pair, pair[::-1])
}
