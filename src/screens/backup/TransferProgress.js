import { StyleSheet, View } from "react-native";

import { Button, Card, EmptyState, ProgressBar, Screen, Text } from "../../components";

/** Without `onCancel`, the work cannot be stopped and the screen offers no way out. */
export function TransferProgress({ title, message, fraction, onCancel }) {
  return (
    <Screen header="none" bottomBar={onCancel && <Button title="Cancel" variant="neutral" onPress={onCancel} />}>
      <View style={styles.content}>
        <EmptyState illustration="backup" title={title} message={message} style={styles.heading} />
        <Card>
          <Text variant="amount" isTabular>
            {Math.round(fraction * 100)}%
          </Text>
          <ProgressBar fraction={fraction} label={title} />
          <Text variant="caption">Keep Spadework open until this finishes.</Text>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  heading: { flexGrow: 0 },
});
