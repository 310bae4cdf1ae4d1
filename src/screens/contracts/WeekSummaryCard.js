import { StyleSheet, View } from "react-native";

import { Icon, Row, SummaryCard, Text } from "../../components";
import { WEEKDAY_NAMES } from "../../domain/contracts/schedule";
import { countWeekVisits } from "../../services/contracts/listVisits";
import { useCurrentDate } from "../../state/useCurrentDate";
import { useServiceQuery } from "../../state/useServiceQuery";
import { colors, radii, spacing, tones } from "../../theme";
import { formatCount } from "../../utils/text";

const MAX_FONT_SCALE = 1.2;

function getDayTone({ date, visitCount, doneCount }, currentDate) {
  if (visitCount === 0) return { background: colors.page, text: colors.textSecondary };
  if (doneCount === visitCount) return tones.green;
  return date < currentDate ? tones.amber : tones.blue;
}

function DayCell({ day, currentDate }) {
  const { date, weekday, visitCount, doneCount } = day;
  const { background, text } = getDayTone(day, currentDate);
  const remainingCount = visitCount - doneCount;
  return (
    <View
      accessible
      role="img"
      aria-label={`${WEEKDAY_NAMES[weekday]}: ${doneCount} of ${formatCount(visitCount, "visit")} done`}
      style={[styles.day, { backgroundColor: background }, date === currentDate && styles.today]}
    >
      <Text variant="small" color={text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {WEEKDAY_NAMES[weekday]}
      </Text>
      {visitCount > 0 && remainingCount === 0 ? (
        <Icon name="checkmark-circle" size={21} color={text} />
      ) : (
        <Text variant="row" weight="bold" color={text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {remainingCount || "–"}
        </Text>
      )}
    </View>
  );
}

/** The week's progress, and the number of visits left on each day. */
export function WeekSummaryCard() {
  const currentDate = useCurrentDate();
  const { data: days = [] } = useServiceQuery(countWeekVisits);
  const sumDays = (field) => days.reduce((sum, day) => sum + day[field], 0);
  if (sumDays("visitCount") === 0) return null;
  return (
    <SummaryCard
      caption="Visits done this week"
      figures={[`${sumDays("doneCount")} of ${sumDays("visitCount")}`]}
      icon="calendar"
      color="green"
    >
      <Row gap={spacing.xs} align="stretch">
        {days.map((day) => (
          <DayCell key={day.date} day={day} currentDate={currentDate} />
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.track,
  },
  today: { borderColor: colors.blue },
});
