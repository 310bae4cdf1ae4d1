import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Card, Row, SectionHeader, Stack, Text } from "../../components";
import { listBusinessLines } from "../../documents/letterhead";
import { colors, radii, spacing } from "../../theme";
import { BusinessLogo } from "./BusinessLogo";

const BODY_LINE_WIDTHS = ["45%", "80%"];

/** The top of an estimate, following the profile `form` as it is typed. Hidden from screen readers: it repeats the fields. */
export function LetterheadPreview({ form }) {
  const business = useWatch({ control: form.control });
  return (
    <Stack aria-hidden>
      <SectionHeader title="How it prints" icon="document-text" iconColor="green" />
      <Card>
        <Row align="flex-start" style={styles.letterhead}>
          {business.logo ? <BusinessLogo relativePath={business.logo.relativePath} /> : null}
          <Stack gap={2} style={styles.texts}>
            <Text variant="heading" color={business.name ? "text" : "textSecondary"}>
              {business.name || "Your business"}
            </Text>
            <Text variant="caption">
              {listBusinessLines(business).filter(Boolean).join("\n").replaceAll(" · ", "\n")}
            </Text>
          </Stack>
        </Row>
        {BODY_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.bodyLine, { width }]} />
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  letterhead: { marginBottom: spacing.xs, paddingBottom: spacing.md, borderBottomWidth: 3, borderColor: colors.green },
  texts: { flex: 1 },
  bodyLine: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
});
