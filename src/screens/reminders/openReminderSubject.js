export function openReminderSubject(navigation, { kind, estimateId }) {
  if (kind === "backup") navigation.navigate("Backup");
  else navigation.navigate("EstimateDetail", { estimateId });
}
