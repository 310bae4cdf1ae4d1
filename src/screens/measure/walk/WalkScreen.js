import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { playHaptic, Screen, showPrompt, useDiscardGuard } from "../../../components";
import { measurementLabelField } from "../../../domain/measurement/measurementForm";
import { createDefaultLabel } from "../../../domain/measurement/measurementRecord";
import { createWalkMeasurement } from "../../../domain/measurement/walkMeasurement";
import { saveMeasurement } from "../../../services/measurements/saveMeasurement";
import { createWalkSession } from "../../../state/createWalkSession";
import { useDevice } from "../../../state/DeviceProvider";
import { useServiceRunner } from "../../../state/ServiceProvider";
import { getMeasurementColors } from "../../../theme";
import { EstimateRecordScreen } from "../../editor/EstimateRecordScreen";
import { SignalBadge } from "./SignalBadge";
import { WalkAccessScreen } from "./WalkAccessScreen";
import { WalkControls } from "./WalkControls";
import { WalkPlot } from "./WalkPlot";
import { WalkStatus } from "./WalkStatus";

const DISCARD_TEXTS = {
  title: "Discard this walk?",
  message: "The outline has not been saved.",
  cancelTitle: "Keep the walk",
};

// The parts subscribe to the session themselves, so a new fix does not render this component again.
function Walk({ record }) {
  const navigation = useNavigation();
  const device = useDevice();
  const runService = useServiceRunner();
  const [{ estimate, measurements }] = useState(record);
  const [session] = useState(() => createWalkSession(device));
  const access = useStore(session, (state) => state.access);
  const hasFixes = useStore(session, (state) => state.fixes.length > 0);
  const allowLeaving = useDiscardGuard(hasFixes, DISCARD_TEXTS);
  const { id: estimateId, unitSystem } = estimate;

  useEffect(() => session.getState().openSession(), [session]);

  const openTypedEntry = () => navigation.replace("MeasurementForm", { estimateId, method: "rectangle" });

  async function saveWalk() {
    const label = await showPrompt({
      title: "Name this area",
      icon: "walk",
      label: "Name",
      placeholder: createDefaultLabel("walk", measurements),
      schema: measurementLabelField,
    });
    if (label === null) return;
    const values = { ...createWalkMeasurement(session.getState().walk, unitSystem), label };
    await runService(saveMeasurement, { estimateId, values });
    playHaptic("save");
    allowLeaving();
    navigation.goBack();
  }

  if (access !== "granted")
    return <WalkAccessScreen session={session} access={access} onTypeInstead={openTypedEntry} />;
  return (
    <Screen
      header="close"
      title="Walk the edge"
      layout="fixed"
      background="card"
      headerRight={<SignalBadge session={session} unitSystem={unitSystem} />}
      bottomBar={
        <>
          <WalkStatus session={session} unitSystem={unitSystem} onTypeInstead={openTypedEntry} />
          <WalkControls session={session} onSave={saveWalk} />
        </>
      }
    >
      <WalkPlot session={session} unitSystem={unitSystem} palette={getMeasurementColors(measurements.length)} />
    </Screen>
  );
}

export function WalkScreen() {
  return (
    <EstimateRecordScreen header="close" title="Walk the edge">
      {(record) => <Walk record={record} />}
    </EstimateRecordScreen>
  );
}
