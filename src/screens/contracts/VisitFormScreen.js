import { useState } from "react";

import { Button, DateField, Screen, showToast } from "../../components";
import { addVisit, moveVisit } from "../../services/contracts/editVisit";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatDate } from "../../utils/dates";

/** Moves `visitId`, or adds a visit to `contractId`. */
export function VisitFormScreen({ navigation, route }) {
  const { contractId, visitId } = route.params;
  const runService = useServiceRunner();
  const { currency } = useBusinessProfile();
  const [date, setDate] = useState(route.params.date);
  const title = visitId ? "Move visit" : "Add visit";

  async function saveVisit() {
    await runService(visitId ? moveVisit : addVisit, { contractId, visitId, date });
    navigation.goBack();
    showToast({ message: `Visit set for ${formatDate(date, currency, "weekday")}` });
  }

  return (
    <Screen title={title} header="close" bottomBar={<Button title="Save visit" haptic="save" onPress={saveVisit} />}>
      <DateField
        label="Day of the visit"
        value={date}
        onChange={setDate}
        hint={visitId ? "The rest of the schedule stays as it is." : "An extra visit, outside the schedule."}
      />
    </Screen>
  );
}
