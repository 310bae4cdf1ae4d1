export const PAGE_MARGIN_PT = 40;

export const PAPER_SIZES = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};
