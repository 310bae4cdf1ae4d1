import { StyleSheet } from "react-native";

import { CardList, PagedList, QueryScreen, Screen, Stack, Text } from "../../components";
import { getCustomerView } from "../../services/estimates/getCustomerView";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";
import { formatDate } from "../../utils/dates";
import { OptionRow } from "./OptionRow";
import { PresentDetails } from "./PresentDetails";
import { PresentHeader } from "./PresentHeader";
import { PresentTotalsBar } from "./PresentTotalsBar";
import { usePresentExitGuard } from "./usePresentExitGuard";
import { VariantPicker } from "./VariantPicker";
import { WorkRow } from "./WorkRow";

function Introduction({ view, onSelectVariant }) {
  return (
    <>
      <Stack gap={0} style={styles.inset}>
        <Text role="heading" variant="title" style={styles.title}>
          {view.title || "Your estimate"}
        </Text>
        <Text color="textSecondary">
          For {view.customerName} · valid until {formatDate(view.validUntil, view.currency, "monthDay")}
        </Text>
      </Stack>
      {view.variants.length > 1 ? (
        <VariantPicker
          variants={view.variants}
          differences={view.variantDifferences}
          selectedId={view.estimateId}
          onSelect={onSelectVariant}
        />
      ) : null}
    </>
  );
}

function OptionsAndTerms({ view }) {
  const { estimateId, options, totalRows, scopeText, paymentTerms, warranty, photos } = view;
  return (
    <>
      {options.length > 0 ? (
        <Text role="heading" variant="large" weight="bold" style={styles.inset}>
          Your options
        </Text>
      ) : null}
      {options.map((option) => (
        <OptionRow
          key={option.id}
          estimateId={estimateId}
          option={option}
          isItemized={view.priceDetail === "itemized"}
        />
      ))}
      {totalRows.length > 1 ? (
        <CardList>
          {totalRows.map((row) => (
            <WorkRow key={row.key} row={row} />
          ))}
        </CardList>
      ) : null}
      <PresentDetails scopeText={scopeText} paymentTerms={paymentTerms} warranty={warranty} photos={photos} />
    </>
  );
}

/** Query results are structurally shared, so after a tick the memoized rows skip rendering unless they changed. */
export function PresentScreen({ navigation, route }) {
  const query = useServiceQuery(getCustomerView, { estimateId: route.params.estimateId });
  usePresentExitGuard();

  return (
    <QueryScreen query={query}>
      {(view) => (
        <Screen
          layout="list"
          header={<PresentHeader business={view.business} navigation={navigation} />}
          bottomBar={
            <PresentTotalsBar
              totalCents={view.totalCents}
              taxCents={view.taxCents}
              deposit={view.deposit}
              onAccept={() => navigation.navigate("Sign", { estimateId: view.estimateId })}
            />
          }
        >
          <PagedList
            query={{ items: view.workRows }}
            isHeaderItem={(row) => row.isHeading === true}
            renderRow={(row) => <WorkRow row={row} />}
            header={<Introduction view={view} onSelectVariant={(estimateId) => navigation.setParams({ estimateId })} />}
            footer={<OptionsAndTerms view={view} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  title: { fontSize: 28, lineHeight: 36 },
});
