import { useController } from "react-hook-form";
import { Notice } from "../../components";
import { TRADES } from "../../domain/library/trades";
import { TradeCard } from "../library/TradeCard";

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
        <TradeCard key={trade} trade={trade} isSelected={trades.includes(trade)} onPress={() => toggleTrade(trade)} />
      ))}
    </>
  );
}
