import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { CardList, Notice, PagedList, QueryScreen, Screen, Stack, Text } from "../../components";
import { getCustomerView } from "../../services/estimates/getCustomerView";
import { hideToast } from "../../state/toastStore";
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

function Introduction({ view, selectedId, onSelectVariant }) {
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
      {view.revisionNote ? <Notice icon="swap-horizontal" message={view.revisionNote} /> : null}
      {view.variants.length > 1 ? (
        <VariantPicker
          variants={view.variants}
          differences={view.variantDifferences}
          selectedId={selectedId}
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
  // The route holds the selected variant; `view` is still the previous one until the selected one has loaded.
  const { estimateId } = route.params;
  const query = useServiceQuery(getCustomerView, { estimateId });
  usePresentExitGuard();
  // A toast is for the estimator, and its Undo would edit the estimate.
  useEffect(hideToast, []);

  return (
    <QueryScreen query={query}>
      {(view) => (
        <Screen
          layout="list"
          header={<PresentHeader business={view.business} navigation={navigation} />}
          bottomBar={<PresentTotalsBar view={view} onAccept={() => navigation.navigate("Sign", { estimateId })} />}
        >
          <PagedList
            query={{ items: view.workRows }}
            isHeaderItem={(row) => row.isHeading === true}
            renderRow={(row) => <WorkRow row={row} />}
            header={
              <Introduction
                view={view}
                selectedId={estimateId}
                onSelectVariant={(id) => navigation.setParams({ estimateId: id })}
              />
            }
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
