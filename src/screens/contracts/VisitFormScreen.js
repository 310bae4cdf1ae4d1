import { useState } from "react";

import { Button, CardList, ChipGroup, DateField, ListRow, Screen, showToast } from "../../components";
import { suggestVisitDate } from "../../domain/contracts/schedule";
import { addVisit, moveDayVisits, moveVisit } from "../../services/contracts/editVisit";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { addDaysToDate, formatDate } from "../../utils/dates";
import { formatCount } from "../../utils/text";

const RELATIVE_DAY_LABELS = ["Today", "Tomorrow"];

function listDayOptions(currentDate, currency) {
  return Array.from({ length: 7 }, (_, dayCount) => {
    const date = addDaysToDate(currentDate, dayCount);
    return { value: date, label: RELATIVE_DAY_LABELS[dayCount] ?? formatDate(date, currency, "weekday") };
  });
}

function describePurpose({ fromDate, visitId, customerName }, currency) {
  const note = "The rest of the schedule stays as it is.";
  if (fromDate) return { title: "Move visits", subtitle: `From ${formatDate(fromDate, currency, "weekday")}`, note };
  if (visitId) return { title: "Move visit", subtitle: customerName, note };
  return { title: "Add visit", subtitle: customerName, note: "An extra visit, outside the schedule." };
}

/** Moves `visitId` or the planned visits of `fromDate`, or adds a visit to `contractId`. */
export function VisitFormScreen({ navigation, route }) {
  const { contractId, visitId, fromDate } = route.params;
  const runService = useServiceRunner();
  const currentDate = useCurrentDate();
  const { currency } = useBusinessProfile();
  const [date, setDate] = useState(() => suggestVisitDate(fromDate ?? route.params.date, currentDate));
  const { title, subtitle, note } = describePurpose(route.params, currency);
  const dateText = formatDate(date, currency, "weekday");

  async function saveVisit() {
    await runService(visitId ? moveVisit : addVisit, { contractId, visitId, date });
    navigation.goBack();
    showToast({ message: `Visit set for ${dateText}` });
  }

  async function returnVisits(visitIds) {
    for (const id of visitIds) await runService(moveVisit, { visitId: id, date: fromDate });
  }

  async function saveDayVisits() {
    const visitIds = await runService(moveDayVisits, { fromDate, date });
    navigation.goBack();
    showToast({
      message: `${formatCount(visitIds.length, "visit")} set for ${dateText}`,
      onUndo: () => returnVisits(visitIds),
    });
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      header="close"
      bottomBar={
        <Button
          title={fromDate ? "Save visits" : "Save visit"}
          haptic="save"
          onPress={fromDate ? saveDayVisits : saveVisit}
        />
      }
    >
      <CardList>
        <ListRow icon="calendar-outline" iconColor="blue" title={dateText} subtitle={note} />
      </CardList>
      <ChipGroup
        label="Next seven days"
        columnCount={2}
        options={listDayOptions(currentDate, currency)}
        value={date}
        onChange={setDate}
      />
      <DateField label="Or another day" value={date} onChange={setDate} />
    </Screen>
  );
}
