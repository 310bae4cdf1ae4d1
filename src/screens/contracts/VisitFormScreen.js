import { useState } from "react";

import { Button, CardList, ChipGroup, DateField, ListRow, Screen, showToast } from "../../components";
import { addVisit, moveVisit } from "../../services/contracts/editVisit";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { addDaysToDate, formatDate } from "../../utils/dates";

const RELATIVE_DAY_LABELS = ["Today", "Tomorrow"];

function listDayOptions(currentDate, currency) {
  return Array.from({ length: 7 }, (_, dayCount) => {
    const date = addDaysToDate(currentDate, dayCount);
    return { value: date, label: RELATIVE_DAY_LABELS[dayCount] ?? formatDate(date, currency, "weekday") };
  });
}

/** Moves `visitId`, or adds a visit to `contractId`. */
export function VisitFormScreen({ navigation, route }) {
  const { contractId, visitId, customerName } = route.params;
  const runService = useServiceRunner();
  const currentDate = useCurrentDate();
  const { currency } = useBusinessProfile();
  const [date, setDate] = useState(route.params.date ?? currentDate);
  const dateText = formatDate(date, currency, "weekday");

  async function saveVisit() {
    await runService(visitId ? moveVisit : addVisit, { contractId, visitId, date });
    navigation.goBack();
    showToast({ message: `Visit set for ${dateText}` });
  }

  return (
    <Screen
      title={visitId ? "Move visit" : "Add visit"}
      subtitle={customerName}
      header="close"
      bottomBar={<Button title="Save visit" haptic="save" onPress={saveVisit} />}
    >
      <CardList>
        <ListRow
          icon="calendar-outline"
          iconColor="blue"
          title={dateText}
          subtitle={visitId ? "The rest of the schedule stays as it is." : "An extra visit, outside the schedule."}
        />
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
