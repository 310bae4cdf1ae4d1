import { OptionCard } from "../../components";
import { TRADE_DESCRIPTIONS, TRADE_LABELS } from "../../domain/library/trades";
import { tradeStyles } from "../../theme";

export function TradeCard({ trade, ...cardProps }) {
  return (
    <OptionCard
      role="checkbox"
      title={TRADE_LABELS[trade]}
      description={TRADE_DESCRIPTIONS[trade]}
      {...tradeStyles[trade]}
      {...cardProps}
    />
  );
}
