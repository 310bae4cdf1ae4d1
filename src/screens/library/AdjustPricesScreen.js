import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import {
  Button,
  CardList,
  EmptyState,
  FormSegmentedControl,
  FormStepper,
  ListRow,
  Notice,
  QueryScreen,
  Screen,
  SectionHeader,
} from "../../components";
import { describePricingUnit, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { adjustPriceCents, priceAdjustmentSchema } from "../../domain/library/priceAdjustment";
import {
  adjustLibraryPrices,
  getAdjustmentSummary,
  listAdjustmentExamples,
} from "../../services/library/priceAdjustment";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";

const SCREEN_PROPS = { title: "Adjust all prices", header: "close" };
const DIRECTION_OPTIONS = [
  { value: "raise", label: "Raise" },
  { value: "lower", label: "Lower" },
];

function AdjustmentPreview({ percent }) {
  const { data: items = [] } = useServiceQuery(listAdjustmentExamples);
  return (
    <CardList>
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={getLibraryItemTitle(item)}
          subtitle={describePricingUnit(item.unit)}
          value={formatMoney(adjustPriceCents(item.priceCents, percent))}
          valueCaption={`was ${formatMoney(item.priceCents)}`}
        />
      ))}
    </CardList>
  );
}

function AdjustmentForm({ summary, onClose }) {
  const runService = useServiceRunner();
  const form = useForm({
    resolver: zodResolver(priceAdjustmentSchema),
    mode: "onChange",
    defaultValues: { direction: "raise", percent: "5" },
  });
  const values = useWatch({ control: form.control });
  const previewPercent = priceAdjustmentSchema.safeParse(values).data?.percent ?? "0";

  const adjustPrices = form.handleSubmit(async ({ percent }) => {
    await runService(adjustLibraryPrices, { percent });
    onClose();
  });

  const actionTitle = `${values.direction === "raise" ? "Raise" : "Lower"} ${formatCount(summary.pricedCount, "price")}`;
  return (
    <Screen {...SCREEN_PROPS} bottomBar={<Button title={actionTitle} haptic="save" onPress={adjustPrices} />}>
      <FormSegmentedControl form={form} name="direction" label="Direction" isLabelHidden options={DIRECTION_OPTIONS} />
      <FormStepper form={form} name="percent" label="Percentage" unit="%" />
      <Notice
        icon="arrow-undo"
        message={
          summary.undoablePercent
            ? "You can undo this, but no longer the adjustment before it. Existing estimates keep their prices."
            : "You can undo this in one tap. Existing estimates keep their prices."
        }
      />
      <SectionHeader title="Preview" />
      <AdjustmentPreview percent={previewPercent} />
    </Screen>
  );
}

export function AdjustPricesScreen({ navigation }) {
  const query = useServiceQuery(getAdjustmentSummary);
  const closeScreen = () => navigation.goBack();
  return (
    <QueryScreen query={query} {...SCREEN_PROPS}>
      {(summary) =>
        summary.pricedCount > 0 ? (
          <AdjustmentForm summary={summary} onClose={closeScreen} />
        ) : (
          <Screen {...SCREEN_PROPS}>
            <EmptyState
              illustration="library"
              title="No prices to adjust yet"
              message="Once your items have prices, you can raise or lower them all at once here."
              action={{ title: "Back to the library", onPress: closeScreen }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
