import { reloadAppAsync } from "expo";
import { useState } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, Switch, Text, View } from "react-native";

import { addDaysToDate, addMonthsToMonth, toDateString, toMonth } from "../../src/utils/dates";
import { writeDevSettings } from "../devSettings";
import { WALK_SCRIPTS } from "../fakeLocation";

const SCENARIO_LABELS = {
  firstRun: "First run",
  business: "Empty business",
  sample: "Sample season",
  extremes: "Long names, large amounts",
};
const DATE_STEPS = {
  "−1 day": (date) => addDaysToDate(date, -1),
  "+1 day": (date) => addDaysToDate(date, 1),
  "+1 week": (date) => addDaysToDate(date, 7),
  "1st of next month": (date) => `${addMonthsToMonth(toMonth(date), 1)}-01`,
};

const WRITE_FAULT_LABEL = "Make writes fail";
const denyPermission = (name) => (controls, isOn) => controls.setPermission(name, isOn ? "denied" : "undetermined");
const FAULTS = {
  "Deny location": denyPermission("location"),
  "Deny camera": denyPermission("camera"),
  "Deny notifications": denyPermission("notifications"),
  [WRITE_FAULT_LABEL]: (controls, isOn) => controls.setWritesFailing(isOn),
};

function ButtonGroup({ title, labels, onPress }) {
  return (
    <View style={styles.group}>
      <Text style={styles.heading}>{title}</Text>
      <View style={styles.buttons}>
        {Object.entries(labels).map(([value, label]) => (
          <Pressable key={value} role="button" style={styles.button} onPress={() => onPress(value)}>
            <Text>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** Operates the fake device. It uses none of the app's components, so it still works when they are broken. */
export function DevPanel({ device }) {
  const { controls } = device;
  const [isOpen, setIsOpen] = useState(false);
  const [date, setDate] = useState(() => toDateString(device.clock.now()));
  const [faults, setFaults] = useState({});

  async function loadScenario(scenarioName) {
    controls.setWritesFailing(false);
    await writeDevSettings(device, { pendingScenario: scenarioName });
    await reloadAppAsync();
  }

  async function changeDate(stepLabel) {
    const nextDate = DATE_STEPS[stepLabel](date);
    setDate(nextDate);
    controls.setDate(nextDate);
    controls.setForeground(true);
    if (!faults[WRITE_FAULT_LABEL]) await writeDevSettings(device, { date: nextDate });
  }

  function playWalk(walkName) {
    controls.playWalk(walkName);
    setIsOpen(false);
  }

  function toggleFault(label, isOn) {
    FAULTS[label](controls, isOn);
    setFaults({ ...faults, [label]: isOn });
  }

  const dateLabels = Object.fromEntries(Object.keys(DATE_STEPS).map((label) => [label, label]));
  const walkLabels = Object.fromEntries(Object.entries(WALK_SCRIPTS).map(([name, { label }]) => [name, label]));

  return (
    <>
      <Pressable role="button" aria-label="Open dev panel" style={styles.tab} onPress={() => setIsOpen(true)}>
        <Text style={styles.tabText}>DEV</Text>
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Pressable
          role="button"
          aria-label="Close dev panel"
          style={styles.backdrop}
          onPress={() => setIsOpen(false)}
        />
        <ScrollView style={styles.drawer} contentContainerStyle={styles.drawerContent}>
          <ButtonGroup title="Erase everything and load" labels={SCENARIO_LABELS} onPress={loadScenario} />
          <ButtonGroup title={`Date: ${date}`} labels={dateLabels} onPress={changeDate} />
          <ButtonGroup title="Route that the Walk screen plays" labels={walkLabels} onPress={playWalk} />
          {Object.keys(FAULTS).map((label) => (
            <View key={label} style={styles.faultRow}>
              <Text>{label}</Text>
              <Switch aria-label={label} value={!!faults[label]} onValueChange={(isOn) => toggleFault(label, isOn)} />
            </View>
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "45%",
    right: -14,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: "#1C1C1EB0",
    transform: [{ rotate: "-90deg" }],
  },
  tabText: { color: "white", fontSize: 12, fontWeight: "700" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: "#00000066" },
  drawer: { alignSelf: "flex-end", width: 380, maxWidth: "85%", backgroundColor: "white" },
  drawerContent: { gap: 20, paddingHorizontal: 20, paddingVertical: 60 },
  group: { gap: 8 },
  heading: { fontWeight: "700" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { minHeight: 44, justifyContent: "center", paddingHorizontal: 14, borderRadius: 12, backgroundColor: "#EEE" },
  faultRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
