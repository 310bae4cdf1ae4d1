const toWordSet = (text) => new Set(text.trim().split(/\s+/));

/** Words that start a description only as an instruction. */
export const VERBS = toWordSet(`
  add adjust aerate amend apply assemble blow build compact construct core create cut deliver demolish dethatch dig
  dispose divide excavate extend fertilize fertilise fix grind haul inspect install lay mow move overseed paint pour
  prepare prune rake rebuild regrade reinstall relay relocate remove renovate replace replant reseed reset restore sow spread
  supply sweep tidy till transplant trim winterize winterise
`);

/** Words that are an instruction on a labor line ("Seed and rake in") and a noun on a materials line ("Seed mix"). */
export const AMBIGUOUS_VERBS = toWordSet(`
  backfill bag check clean clear edge fill grade level mulch pin place plant repair roll run screed seal seed set
  shape spray stake strip test trench wash water weed wire
`);

export const VERB_PARTICLES = toWordSet("away back down in off out up");

/** Words that qualify the action itself: "Core aeration", "fine grade". */
export const MANNER_WORDS = toWordSet("core fine hand power pressure rough");

/** The verb behind a service's noun: "Hedge trimming" is to trim hedges. */
export const VERBS_BY_ACTION_NOUN = new Map(
  Object.entries({
    aeration: "aerate",
    cleaning: "clean",
    clearing: "clear",
    demolition: "demolish",
    dethatching: "dethatch",
    excavation: "excavate",
    grading: "grade",
    grinding: "grind",
    install: "install",
    installation: "install",
    mowing: "mow",
    mulching: "mulch",
    overseeding: "overseed",
    planting: "plant",
    pruning: "prune",
    removal: "remove",
    repair: "repair",
    replacement: "replace",
    sealing: "seal",
    seeding: "seed",
    transplanting: "transplant",
    trimming: "trim",
    washing: "wash",
    weeding: "weed",
  }),
);

/** Last words that make a description the name of a service, whatever it starts with: "Weed control". */
export const SERVICE_NOUNS = toWordSet(`
  application blowout care cleanup consultation control cut delivery design disposal fertilization fertilisation
  haul-away hauling inspection labor labour maintenance pickup plowing prep preparation service spraying startup
  treatment tune-up watering winterization work
`);

/** Last words that name a cost of the job rather than work or a thing to install: "Trip charge". */
export const CHARGE_NOUNS = toWordSet(`
  allowance charge charges fee fees hire materials misc miscellaneous permit permits rental supplies surcharge
`);

/** Last words that name equipment, which is used and taken away again. */
export const EQUIPMENT_NOUNS = toWordSet(`
  aerator auger backhoe bobcat chipper compactor crane digger dingo dumpster excavator forklift grinder loader skip
  steer tractor trailer trencher truck
`);

/** Words that say when a service is done, not what it is done to: "Weekly mowing". */
export const TIMING_WORDS = toWordSet(
  "annual autumn biweekly fall fortnightly monthly seasonal spring summer weekly winter",
);

/** What an instruction without a noun acts on: "Dethatching" is done to the lawn. */
export const IMPLIED_NOUNS_BY_VERB = new Map(
  Object.entries({
    aerate: "lawn",
    dethatch: "lawn",
    edge: "borders",
    excavate: "soil",
    fertilise: "lawn",
    fertilize: "lawn",
    grade: "soil",
    mow: "lawn",
    mulch: "beds",
    overseed: "lawn",
    plant: "beds",
    prune: "shrubs",
    reseed: "lawn",
    seed: "lawn",
    transplant: "plants",
    weed: "beds",
  }),
);

export const UNCOUNTABLE_NOUNS = toWordSet(`
  arborvitae bamboo brush buxus concrete debris drainage edging fabric fence groundcover irrigation ivy lawn mulch sod
  snow soil turf waste
`);

export const IRREGULAR_PLURALS = new Map([
  ["leaf", "leaves"],
  ["foot", "feet"],
]);

/** Words that keep their capital letter inside a sentence. */
export const PROPER_WORDS = toWordSet(`
  African American Australian Bahia Belgian Bermuda Canadian Chinese Christmas Colorado Dutch English French Italian
  Japanese Kentucky Korean Leyland Mexican Norway Russian Spanish
`);
