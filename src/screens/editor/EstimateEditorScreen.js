import { memo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button, IconButton, Screen, SegmentedControl } from "../../components";
import { formatEstimateSubtitle } from "../../domain/estimates/variants";
import { useDevice } from "../../state/DeviceProvider";
import { LockedNotice } from "../estimates/LockedNotice";
import { useEstimateActions } from "../estimates/useEstimateActions";
import { MeasureTab } from "../measure/MeasureTab";
import { MediaTab } from "../media/MediaTab";
import { DetailsTab } from "./details/DetailsTab";
import { EditorPage } from "./EditorPage";
import { EstimateRecordScreen } from "./EstimateRecordScreen";
import { ExtrasTab } from "./extras/ExtrasTab";
import { LinesTab } from "./lines/LinesTab";
import { TotalsBar } from "./TotalsBar";

const TABS = [
  { value: "measure", label: "Measure", Content: memo(MeasureTab) },
  { value: "lines", label: "Lines", Content: memo(LinesTab) },
  { value: "extras", label: "Extras", Content: memo(ExtrasTab) },
  { value: "details", label: "Details", Content: memo(DetailsTab) },
  { value: "media", label: "Media", Content: memo(MediaTab) },
];

function getHeaderProps({ customer, estimate }) {
  return { title: customer.name, subtitle: formatEstimateSubtitle(estimate) };
}

/** The selected tab. Route params select one when the editor opens, and again whenever a screen returns with new ones. */
function useSelectedTab(params, defaultTab) {
  const [tab, setTab] = useState(params.initialTab ?? defaultTab);
  const [previousParams, setPreviousParams] = useState(params);
  if (params !== previousParams) {
    setPreviousParams(params);
    if (params.initialTab) setTab(params.initialTab);
  }

  function selectTab(nextTab) {
    Keyboard.dismiss();
    setTab(nextTab);
  }

  return [tab, selectTab];
}

function EstimateEditor({ record, navigation, route }) {
  const { Pager } = useDevice().views;
  const actions = useEstimateActions(record);
  const hasLines = record.lineItems.length > 0;
  const [tab, selectTab] = useSelectedTab(route.params, hasLines ? "lines" : "measure");
  const [isDraggingLine, setIsDraggingLine] = useState(false);
  const estimateId = record.estimate.id;

  function openMenu() {
    const openRoute = (name) => () => navigation.navigate(name, { estimateId });
    return actions.openMenu([
      { title: "Add line", icon: "add", onPress: openRoute("LibraryPicker") },
      hasLines && { title: "Save as template", icon: "layers-outline", onPress: openRoute("SaveTemplate") },
    ]);
  }

  return (
    <Screen
      {...getHeaderProps(record)}
      layout="list"
      headerRight={<IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />}
      toolbar={<SegmentedControl role="tab" label="Estimate" options={TABS} value={tab} onChange={selectTab} />}
      bottomBar={<TotalsBar record={record} onPresent={actions.presentEstimate} />}
    >
      <Pager
        pageIndex={TABS.findIndex(({ value }) => value === tab)}
        onPageChange={(index) => selectTab(TABS[index].value)}
        isSwipeEnabled={!isDraggingLine}
        style={styles.page}
      >
        {TABS.map(({ value, Content }) => (
          <View key={value} collapsable={false} aria-hidden={value !== tab} style={styles.page}>
            <EditorPage
              Content={Content}
              record={record}
              isSelected={value === tab}
              onDraggingChange={setIsDraggingLine}
            />
          </View>
        ))}
      </Pager>
    </Screen>
  );
}

function LockedEstimate({ record, navigation }) {
  const openDetail = () => navigation.popTo("EstimateDetail", { estimateId: record.estimate.id });
  return (
    <Screen {...getHeaderProps(record)} bottomBar={<Button title="View estimate" onPress={openDetail} />}>
      <LockedNotice record={record} />
    </Screen>
  );
}

export function EstimateEditorScreen({ navigation, route }) {
  return (
    <EstimateRecordScreen title="Estimate">
      {(record) =>
        record.isLocked ? (
          <LockedEstimate record={record} navigation={navigation} />
        ) : (
          <EstimateEditor key={record.estimate.id} record={record} navigation={navigation} route={route} />
        )
      }
    </EstimateRecordScreen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
