import { useMemo } from "react";

import { Notice, showToast } from "../../components";
import { formatLineQuantity } from "../../domain/lineItems/lineItem";
import { listOutdatedLineItems } from "../../domain/materials/quantityRules";
import { applyMeasurementChanges } from "../../services/measurements/applyMeasurementChanges";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatCount } from "../../utils/text";

function describeUpdates(updates) {
  const changes = updates.filter(({ lineItem, quantity }) => quantity !== lineItem.quantity);
  if (changes.length === 0) return "The quantities stay the same, but their working is out of date.";
  const [{ lineItem, quantity }, ...others] = changes;
  const change = `from ${formatLineQuantity(lineItem)} to ${formatLineQuantity({ ...lineItem, quantity })}`;
  const rest = others.length > 0 ? `, and ${formatCount(others.length, "other line")} would change` : "";
  return `${lineItem.description} would go ${change}${rest}.`;
}

/** Offers to update an estimate that was sent before its measurements changed. Drafts update by themselves. */
export function MeasurementsChangedNotice({ record }) {
  const runService = useServiceRunner();
  const { isLocked, lineItems, measurements } = record;
  const { unitSystem } = record.estimate;
  const updates = useMemo(
    () => (isLocked ? [] : listOutdatedLineItems({ estimate: { unitSystem }, lineItems, measurements })),
    [isLocked, unitSystem, lineItems, measurements],
  );
  if (updates.length === 0) return null;

  async function updateQuantities() {
    const updatedCount = await runService(applyMeasurementChanges, { estimateId: record.estimate.id });
    showToast({ message: `${formatCount(updatedCount, "line")} updated` });
  }

  return (
    <Notice
      tone="amber"
      icon="resize-outline"
      title="Measurements changed"
      message={describeUpdates(updates)}
      action={{ title: "Update quantities", onPress: updateQuantities }}
    />
  );
}
