import { OptionCard } from "../../components";
import { TRADE_DESCRIPTIONS, TRADE_LABELS } from "../../domain/library/trades";
import { useWordLocalizer } from "../../state/useWordLocalizer";
import { tradeStyles } from "../../theme";

export function TradeCard({ trade, ...cardProps }) {
  const localize = useWordLocalizer();
  return (
    <OptionCard
      role="checkbox"
      title={TRADE_LABELS[trade]}
      description={localize(TRADE_DESCRIPTIONS[trade])}
      {...tradeStyles[trade]}
      {...cardProps}
    />
  );
}
