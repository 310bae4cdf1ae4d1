// A step marks the label of a control with asterisks, and HelpTopic draws it in bold.

const MEASURE_TOPICS = [
  {
    title: "Start an estimate",
    icon: "document-text-outline",
    steps: [
      "On *Estimates*, tap *New estimate*.",
      "Pick a customer, or type a new name and tap *Save customer*.",
      "Work through the tabs. Every edit is saved as you make it.",
    ],
  },
  {
    title: "Measure a bed or lawn",
    icon: "shapes-outline",
    steps: [
      "On the *Measure* tab, tap *Shape*, or *Known area* if you have the figure.",
      "Choose the shape and type its sides.",
      "For a pool, drive or shed, switch on *Cut out of another area*.",
      "Tap *Save area*.",
    ],
  },
  {
    title: "Walk the edge",
    icon: "walk-outline",
    steps: [
      "On the *Measure* tab, tap *Walk* and allow location.",
      "Wait for a good signal, then tap *Start*.",
      "Walk the edge back to where you began, and tap *Stop*.",
      "Check the ± figure and tap *Save area*. A walk is an estimate, not a survey: use a tape for small beds.",
    ],
  },
  {
    title: "Work out materials",
    icon: "calculator-outline",
    steps: [
      "On the *Measure* tab, tap *Calculator*.",
      "Pick the areas and the material, then set the depth or spacing.",
      "Check the working and tap *Add as line*.",
    ],
  },
  {
    title: "Price a job from a template",
    icon: "layers-outline",
    steps: [
      "Measure first, then tap *Use template*.",
      "Choose the kind of job and the areas it covers.",
      "Fill in any missing prices, then add the lines. Your library keeps those prices.",
    ],
  },
  {
    title: "Add lines, options and fees",
    icon: "list-outline",
    steps: [
      "On the *Lines* tab, tap *Add line*. Pick from your library or tap *Custom line*.",
      "For an item with no price, tap *Set price*. Your library keeps it.",
      "To let the customer choose, open a line and switch on *Optional*.",
      "Fees, fuel and discounts are on the *Extras* tab.",
    ],
  },
];

const SELL_TOPICS = [
  {
    title: "Get a signature",
    icon: "create-outline",
    steps: [
      "Tap *Present* and hand the phone over. Your costs never show there.",
      "The customer ticks their options and taps *Accept and sign*.",
      "They sign, check their name and tap *Accept*. The estimate is now locked.",
    ],
  },
  {
    title: "Send a PDF",
    icon: "share-outline",
    steps: [
      "In the estimate, tap *•••* and then *Preview and share*.",
      "Tap *Share* or *Email*.",
      "Once it has gone, tap *Mark sent*.",
      "If they say yes by phone, open the estimate and tap *Mark accepted*.",
    ],
  },
  {
    title: "Offer a variant or change a signed quote",
    icon: "git-branch-outline",
    steps: [
      "In the estimate, tap *•••* and then *Create variant*.",
      "Name it, such as Better or Best. It keeps the measurements and gets its own quote number.",
      "Change its lines. To upgrade one, open it and tap *Swap material* or *Depth*.",
      "Present it. The variant that is accepted replaces the others.",
    ],
  },
];

const BILL_TOPICS = [
  {
    title: "Invoice a job and record payments",
    icon: "receipt-outline",
    steps: [
      "When a deposit comes in, open the accepted estimate and tap *Record deposit*.",
      "When the work is done, tap *Convert to invoice* there.",
      "Send the invoice with *Share* or *Email*, then tap *Mark sent*.",
      "When money comes in, open it on *Invoices* and tap *Add payment*.",
    ],
  },
  {
    title: "Run a maintenance contract",
    icon: "calendar-outline",
    steps: [
      "On *Contracts*, tap *New contract* and pick the customer.",
      "Set the price and the visits, then tap *Save contract*.",
      "Tick off each visit under *This week*.",
      "Open Spadework on or after the 1st, and last month’s invoice is raised for you.",
      "Tap *Send invoices* and send each in turn.",
    ],
  },
  {
    title: "Handle a rained-out day",
    icon: "rainy-outline",
    steps: [
      "On *Contracts*, tap *Whole day* beside the date. For one visit, tap its *•••*.",
      "Move the visits to another day, or skip them.",
      "A skipped visit is not charged. A monthly price stays the same.",
    ],
  },
  {
    title: "Correct an invoice",
    icon: "swap-horizontal-outline",
    steps: [
      "Open the invoice, tap *•••* and then *Void invoice*.",
      "Put the mistake right in Settings, on the customer or contract, or in a variant of the estimate.",
      "Tap *Convert to invoice* on the estimate, or *Bill now* on the contract. Payments move to the new invoice.",
    ],
  },
  {
    title: "Give your bookkeeper the figures",
    icon: "download-outline",
    steps: [
      "On *Invoices*, tap the export button at the top right.",
      "Choose the dates, then tap *Export invoices* and *Export payments*.",
      "For the total of each tax, open *Reports* and look under *Tax invoiced*.",
    ],
  },
];

const BUSINESS_TOPICS = [
  {
    title: "Set or raise your prices",
    icon: "pricetags-outline",
    steps: [
      "On *Library*, tap an item, or tap *Type prices* to run down the list.",
      "To move every price by a percentage, tap *Adjust all*. *Undo* puts them back.",
      "To work in a spreadsheet, tap *CSV* and *Export CSV*, then bring it back with *Import CSV*.",
    ],
  },
  {
    title: "Change your tax, terms or logo",
    icon: "settings-outline",
    steps: [
      "On *More*, tap *Settings*.",
      "Open the page, make the change and tap *Save*.",
      "New taxes and terms apply to new estimates. Signed ones never change.",
      "After a change of tax or currency, say whether your running contracts take it too.",
    ],
  },
  {
    title: "Back up",
    icon: "archive-outline",
    steps: [
      "On *More*, tap *Backup* and then *Back up now*.",
      "Choose where the zip file goes. It holds every record and photo.",
      "Keep a copy off this phone. Spadework has no server, so that file is your only spare.",
    ],
  },
  {
    title: "Restore or move to a new phone",
    icon: "phone-portrait-outline",
    steps: [
      "Put your latest backup where the phone can open it.",
      "On a new phone, tap *Restore from a backup*. Otherwise go to *More* and tap *Restore*.",
      "Tap *Choose a backup*, check what it holds and tap *Restore this backup*. It replaces everything on the phone.",
    ],
  },
];

export const HELP_GROUPS = [
  { title: "Measure and price", color: "blue", topics: MEASURE_TOPICS },
  { title: "Win the job", color: "green", topics: SELL_TOPICS },
  { title: "Get paid", color: "indigo", topics: BILL_TOPICS },
  { title: "Your business", color: "amber", topics: BUSINESS_TOPICS },
];
