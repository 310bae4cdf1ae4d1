import { StyleSheet, useWindowDimensions } from "react-native";
import { Button, CardList, Illustration, ListRow, Screen, Stack, Text } from "../../components";
import { getSetupDraft } from "../../services/business/setup";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";

const MAX_ILLUSTRATION_WIDTH = 260;
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.26;

export function WelcomeScreen({ navigation }) {
  const { height } = useWindowDimensions();
  const { data: draft } = useServiceQuery(getSetupDraft);

  const bottomBar = (
    <>
      <Button
        title={draft?.values.name ? "Continue setup" : "Get started"}
        onPress={() => navigation.navigate("Setup")}
      />
      <Button
        title="Restore from a backup"
        variant="plain"
        size="small"
        onPress={() => navigation.navigate("Restore")}
      />
    </>
  );

  return (
    <Screen header="none" bottomBar={bottomBar}>
      <Stack gap={spacing.xl} style={styles.content}>
        <Stack gap={spacing.xs} style={styles.hero}>
          <Illustration
            name="welcome"
            width={Math.min(height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT, MAX_ILLUSTRATION_WIDTH)}
          />
          <Text role="heading" variant="hero" align="center">
            Spadework
          </Text>
          <Text color="textSecondary" align="center">
            A signed quote before you leave the yard.
          </Text>
        </Stack>
        <CardList>
          <ListRow
            icon="shapes-outline"
            iconColor="blue"
            title="Measure and price"
            subtitle="Materials worked out for you"
          />
          <ListRow
            icon="create-outline"
            iconColor="indigo"
            title="Sign and invoice"
            subtitle="On your phone, on the spot"
          />
          <ListRow
            icon="cloud-offline-outline"
            title="No signal needed"
            subtitle="No account. The app sends nothing."
          />
        </CardList>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  hero: { alignItems: "center" },
});
