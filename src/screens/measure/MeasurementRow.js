import { StyleSheet, View } from "react-native";

import { IconTile, ListRow, Text } from "../../components";
import { describeMeasurement } from "../../domain/measurement/describeMeasurement";
import { colors, getMeasurementColors, radii } from "../../theme";
import { OutlineIcon } from "./OutlineIcon";

function NumberedOutline({ measurement, index }) {
  const { outline } = getMeasurementColors(index);
  return (
    <View aria-hidden>
      <IconTile color={outline}>
        <OutlineIcon measurement={measurement} color={outline} size={28} />
      </IconTile>
      <View style={styles.badge}>
        <Text variant="small" weight="bold" color="textOnColor" maxFontSizeMultiplier={1.2}>
          {index + 1}
        </Text>
      </View>
    </View>
  );
}

export function MeasurementRow({ measurement, measurements, index, onPress }) {
  const { value, unit, detail, netNote } = describeMeasurement(measurement, measurements);
  return (
    <ListRow
      left={<NumberedOutline measurement={measurement} index={index} />}
      title={measurement.label}
      subtitle={[detail, netNote].filter(Boolean).join("\n")}
      value={
        <Text variant="heading" isTabular>
          {value}
        </Text>
      }
      valueCaption={unit}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -6,
    left: -6,
    minWidth: 22,
    height: 22,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
