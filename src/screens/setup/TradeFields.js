import { useController } from "react-hook-form";
import { Notice } from "../../components";
import { TRADES } from "../../domain/library/trades";
import { toggleItem } from "../../utils/toggleItem";
import { TradeCard } from "../library/TradeCard";

export function TradeFields({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: "trades" });
  const { value: trades, onChange } = field;

  return (
    <>
      {fieldState.error ? <Notice tone="red" icon="alert-circle" message={fieldState.error.message} /> : null}
      {TRADES.map((trade) => (
        <TradeCard
          key={trade}
          trade={trade}
          isSelected={trades.includes(trade)}
          onPress={() => onChange(toggleItem(trades, trade))}
        />
      ))}
    </>
  );
}
