import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Notice, Row, Text } from "../../../components";
import {
  formatArea,
  formatLength,
  formatMeasure,
  WALK_DISCLAIMER,
} from "../../../domain/measurement/describeMeasurement";
import { convertWalkFigures } from "../../../domain/measurement/walkMeasurement";
import { UNITS } from "../../../domain/units";
import { spacing } from "../../../theme";
import { formatCount } from "../../../utils/text";
import { listWalkNotices } from "./walkNotices";

const MAX_HEIGHT_RATIO = 0.45;

function WalkFigures({ walk, unitSystem }) {
  const { area, perimeter, plusMinusArea } = convertWalkFigures(walk, unitSystem);
  return (
    <Row justify="space-between" isWrapping style={styles.figures}>
      <View>
        <Text variant="title" isTabular>
          {formatMeasure(walk.errorCode ? 0 : area, unitSystem)}{" "}
          <Text variant="row" isNested>
            {UNITS[unitSystem].area}
          </Text>
        </Text>
        <Text variant="subhead" color="textSecondary" isTabular>
          {walk.errorCode ? "No area yet" : `± ${formatArea(plusMinusArea, unitSystem)}`}
        </Text>
      </View>
      <View>
        <Text variant="row" align="right" isTabular>
          {formatLength(perimeter, unitSystem)} edge
        </Text>
        <Text variant="caption" align="right" isTabular>
          {formatCount(walk.fixCount, "point")}
        </Text>
      </View>
    </Row>
  );
}

/** The figures and the next step. It scrolls under large text, so that the controls stay on screen. */
export function WalkStatus({ session, unitSystem, onTypeInstead }) {
  const state = useStore(session);
  const { height } = useWindowDimensions();
  const typedEntryAction = { title: "Type it instead", onPress: onTypeInstead };
  return (
    <ScrollView style={{ maxHeight: height * MAX_HEIGHT_RATIO }} contentContainerStyle={styles.content} bounces={false}>
      {state.phase === "ready" ? null : <WalkFigures walk={state.walk} unitSystem={unitSystem} />}
      <View aria-live="polite" style={styles.content}>
        {listWalkNotices(state, unitSystem).map(({ hasTypedEntryAction, ...notice }) => (
          <Notice key={notice.message} action={hasTypedEntryAction ? typedEntryAction : undefined} {...notice} />
        ))}
      </View>
      <Text variant="caption" align="center">
        {WALK_DISCLAIMER}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  figures: { paddingHorizontal: spacing.xs },
});
