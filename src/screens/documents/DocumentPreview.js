import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { BusyState, cardSurface, Icon, Notice, Row, Text, Touchable } from "../../components";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { colors, radii, spacing } from "../../theme";
import { DOCUMENT_KINDS } from "./documentKinds";

/** A card that shows the top of page one and opens the whole document. */
export function DocumentPreview({ kind, params }) {
  const navigation = useNavigation();
  const { HtmlPreview } = useDevice().views;
  const { data, error, refetch } = useServiceQuery(DOCUMENT_KINDS[kind].buildDocument, {
    ...params,
    isFirstPageOnly: true,
  });

  if (error) {
    return (
      <Notice tone="red" message="The preview could not be made." action={{ title: "Try again", onPress: refetch }} />
    );
  }

  return (
    <Touchable
      label="See every page"
      onPress={() => navigation.navigate("DocumentPreview", { kind, ...params })}
      style={[cardSurface, styles.card]}
    >
      <View aria-hidden style={styles.frame}>
        {data ? (
          <HtmlPreview html={data.html} accessibilityLabel="Page one" style={styles.page} />
        ) : (
          <BusyState message="Preparing the preview…" />
        )}
      </View>
      <Row justify="center" gap={spacing.sm} style={styles.footer}>
        <Icon name="expand-outline" size={17} color="blueText" />
        <Text variant="subhead" weight="semibold" color="blueText">
          See every page
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  frame: {
    aspectRatio: 1.2,
    overflow: "hidden",
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    pointerEvents: "none",
  },
  page: { flex: 1 },
  footer: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
