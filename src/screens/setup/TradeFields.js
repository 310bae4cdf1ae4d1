import { useController } from "react-hook-form";
import { Notice, OptionCard } from "../../components";
import { TRADE_DESCRIPTIONS, TRADE_LABELS, TRADES } from "../../domain/library/trades";
import { tradeStyles } from "../../theme";

export function TradeFields({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: "trades" });
  const { value: trades, onChange } = field;

  function toggleTrade(trade) {
    onChange(trades.includes(trade) ? trades.filter((item) => item !== trade) : [...trades, trade]);
  }

  return (
    <>
      {fieldState.error ? <Notice tone="red" icon="alert-circle" message={fieldState.error.message} /> : null}
      {TRADES.map((trade) => (
        <OptionCard
          key={trade}
          role="checkbox"
          title={TRADE_LABELS[trade]}
          description={TRADE_DESCRIPTIONS[trade]}
          {...tradeStyles[trade]}
          isSelected={trades.includes(trade)}
          onPress={() => toggleTrade(trade)}
        />
      ))}
    </>
  );
}
