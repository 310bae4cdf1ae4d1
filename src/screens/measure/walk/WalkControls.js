import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button, Row, showConfirm } from "../../../components";
import { MAX_FIX_COUNT } from "../../../domain/measurement/measureWalk";
import { spacing } from "../../../theme";

function SecondaryButton(props) {
  return <Button variant="neutral" haptic="toggle" style={styles.secondary} {...props} />;
}

export function WalkControls({ session, onSave }) {
  const phase = useStore(session, (state) => state.phase);
  const hasFixes = useStore(session, (state) => state.fixes.length > 0);
  const isFull = useStore(session, (state) => state.fixes.length >= MAX_FIX_COUNT);
  const isMeasurable = useStore(session, (state) => state.walk.errorCode === null);
  const { startRecording, pauseRecording, stopRecording, undoSegment, resetWalk } = session.getState();

  async function confirmReset() {
    const dialog = {
      title: "Start over?",
      message: "The outline you walked will be discarded.",
      confirmTitle: "Start over",
    };
    if (!hasFixes || (await showConfirm({ ...dialog, isDestructive: true }))) resetWalk();
  }

  if (phase === "ready") return <Button title="Start" icon="play" onPress={startRecording} />;
  if (phase === "stopped") {
    return (
      <Row gap={spacing.sm} align="stretch" isEven>
        <SecondaryButton title="Start over" onPress={confirmReset} />
        <SecondaryButton title="Resume" isDisabled={isFull} onPress={startRecording} />
        <Button title="Save" label="Save area" isDisabled={!isMeasurable} onPress={onSave} />
      </Row>
    );
  }
  return (
    <Row gap={spacing.sm} align="stretch" isEven>
      <SecondaryButton title="Undo" icon="arrow-undo" isDisabled={!hasFixes} onPress={undoSegment} />
      {phase === "recording" ? (
        <SecondaryButton title="Pause" icon="pause" onPress={pauseRecording} />
      ) : (
        <SecondaryButton title="Resume" icon="play" onPress={startRecording} />
      )}
      <Button title="Stop" onPress={stopRecording} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { paddingHorizontal: spacing.xs },
});
