import { Card, Notice, Stack, Text } from "../../components";

/** `method` says in a line how the report is counted. A truthy `emptyMessage` is shown instead of the children. */
export function ReportCard({ title, method, emptyMessage, children }) {
  return (
    <Card>
      <Stack>
        <Stack gap={2}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption">{method}</Text>
        </Stack>
        {emptyMessage ? <Notice tone="neutral" icon="stats-chart" message={emptyMessage} /> : children}
      </Stack>
    </Card>
  );
}
