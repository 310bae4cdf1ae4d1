import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Icon, ListRow, Row, Text } from "../../components";
import { colors, motion, radii, spacing } from "../../theme";

function Step({ number, text, color }) {
  // Splitting on the asterisks leaves the control labels at the odd indexes.
  const parts = text.split("*").map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant="subhead" weight="bold">
        {part}
      </Text>
    ),
  );
  return (
    <Row accessible align="flex-start">
      <View style={[styles.number, { backgroundColor: colors[color] }]}>
        <Text variant="small" color="textOnColor" allowFontScaling={false}>
          {number}
        </Text>
      </View>
      <Text variant="subhead" style={styles.stepText}>
        {parts}
      </Text>
    </Row>
  );
}

export function HelpTopic({ topic, color, isExpanded, onToggle }) {
  return (
    <View>
      <ListRow
        title={topic.title}
        label={topic.title}
        icon={topic.icon}
        iconColor={color}
        right={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="outline" />}
        aria-expanded={isExpanded}
        haptic="toggle"
        onPress={onToggle}
      />
      {isExpanded ? (
        <Animated.View entering={FadeIn.duration(motion.durationMs)} style={styles.steps}>
          {topic.steps.map((text, index) => (
            <Step key={text} number={index + 1} text={text} color={color} />
          ))}
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  number: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    marginHorizontal: 11,
    borderRadius: radii.pill,
  },
  stepText: { flex: 1 },
});
