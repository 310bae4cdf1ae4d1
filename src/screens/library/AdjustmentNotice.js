import { StyleSheet } from "react-native";

import { Button, Card, Icon, Row, showToast, Text } from "../../components";
import { describeAdjustment } from "../../domain/library/priceAdjustment";
import { keepPriceAdjustment, undoPriceAdjustment } from "../../services/library/priceAdjustment";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Offers to undo the last price adjustment, until it is kept or replaced by another. */
export function AdjustmentNotice({ percent }) {
  const runService = useServiceRunner();

  async function undoAdjustment() {
    await runService(undoPriceAdjustment);
    showToast({ message: "Earlier prices restored" });
  }

  return (
    <Card>
      <Row>
        <Icon name={percent.startsWith("-") ? "trending-down" : "trending-up"} color="indigo" />
        <Text variant="row" style={styles.title}>
          Prices {describeAdjustment(percent)}
        </Text>
      </Row>
      <Row isEven>
        <Button
          title="Undo"
          icon="arrow-undo"
          variant="tinted"
          size="small"
          haptic="confirm"
          onPress={undoAdjustment}
        />
        <Button title="Keep" variant="neutral" size="small" onPress={() => runService(keepPriceAdjustment)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
