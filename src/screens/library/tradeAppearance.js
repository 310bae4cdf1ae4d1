import { sectionStyles } from "../../theme";

/** The `{ icon, color }` of each trade is that of its main section. */
export const TRADE_APPEARANCE = {
  lawnCare: sectionStyles.lawn,
  bedsAndMulch: sectionStyles.bedPreparation,
  planting: sectionStyles.planting,
  hardscape: sectionStyles.hardscape,
  irrigation: sectionStyles.irrigation,
  cleanup: sectionStyles.cleanup,
};
