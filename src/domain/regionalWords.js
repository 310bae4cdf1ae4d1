const CANADIAN_WORDS = { check: "cheque", checks: "cheques", labor: "labour", license: "licence" };

const WORDS_BY_CURRENCY = {
  CAD: new Map(Object.entries(CANADIAN_WORDS)),
  AUD: new Map(
    Object.entries({
      ...CANADIAN_WORDS,
      dump: "tip",
      fertilizer: "fertiliser",
      itemized: "itemised",
      rental: "hire",
      sod: "turf",
    }),
  ),
};

/** Replaces the US words of one of the app's own labels with those of the region of `currency`. Not for typed text. */
export function localizeWords(label, currency) {
  return label.replace(/[A-Za-z]+/g, (word) => {
    const regionalWord = WORDS_BY_CURRENCY[currency]?.get(word.toLowerCase());
    if (!regionalWord) return word;
    return /^[A-Z]/.test(word) ? regionalWord[0].toUpperCase() + regionalWord.slice(1) : regionalWord;
  });
}

export function getTaxNumberLabel(currency) {
  return currency === "AUD" ? "ABN" : "Tax number";
}
