import { useState } from "react";

import { Badge, Button, QueryView, Screen, showToast, Text } from "../../components";
import { TRADES } from "../../domain/library/trades";
import { getLibrarySummary } from "../../services/library/getLibrarySummary";
import { addTrades } from "../../services/library/seedLibrary";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatCount } from "../../utils/text";
import { toggleItem } from "../../utils/toggleItem";
import { TradeCard } from "./TradeCard";

export function AddTradeScreen({ navigation }) {
  const runService = useServiceRunner();
  const query = useServiceQuery(getLibrarySummary);
  const [chosenTrades, setChosenTrades] = useState([]);
  const hasEveryTrade = query.data?.trades.length === TRADES.length;

  async function addChosenTrades() {
    await runService(addTrades, { trades: chosenTrades });
    showToast({ message: `${formatCount(chosenTrades.length, "trade")} added` });
    navigation.goBack();
  }

  const addButton = (
    <Button title="Add to library" haptic="save" isDisabled={chosenTrades.length === 0} onPress={addChosenTrades} />
  );
  return (
    <Screen title="Add a trade" header="close" bottomBar={hasEveryTrade ? null : addButton}>
      <Text variant="subhead" color="textSecondary">
        {hasEveryTrade
          ? "Every trade is in your library. For other work, add your own items."
          : "A trade brings its usual materials, services and job templates. You set the prices."}
      </Text>
      <QueryView query={query}>
        {(summary) =>
          TRADES.map((trade) => (
            <TradeCard
              key={trade}
              trade={trade}
              isSelected={chosenTrades.includes(trade)}
              isDisabled={summary.trades.includes(trade)}
              right={summary.trades.includes(trade) ? <Badge label="Added" tone="green" /> : undefined}
              onPress={() => setChosenTrades(toggleItem(chosenTrades, trade))}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
