import { useNavigation } from "@react-navigation/native";

import { SectionHeader, showActionMenu, showToast } from "../../components";
import { setDayVisitsStatus, setVisitStatus } from "../../services/contracts/editVisit";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatDate } from "../../utils/dates";
import { formatCount } from "../../utils/text";

/** A day with several planned visits can be ticked, moved or skipped as a whole. */
export function VisitDayHeader({ date, plannedVisitCount, currentDate }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const dateText = formatDate(date, useBusinessProfile().currency, "weekday");

  async function resetVisits(visitIds) {
    for (const visitId of visitIds) await runService(setVisitStatus, { visitId, status: "planned" });
  }

  async function saveStatus(status) {
    const visitIds = await runService(setDayVisitsStatus, { date, status });
    showToast({ message: `${formatCount(visitIds.length, "visit")} ${status}`, onUndo: () => resetVisits(visitIds) });
  }

  function openMenu() {
    return showActionMenu({
      title: dateText,
      message: "Visits that you have ticked or skipped stay as they are.",
      actions: [
        date <= currentDate && { title: "Tick all", icon: "checkmark-done", onPress: () => saveStatus("done") },
        {
          title: "Move all to another day",
          subtitle: "Rained out",
          icon: "rainy-outline",
          onPress: () => navigation.navigate("VisitForm", { fromDate: date }),
        },
        { title: "Skip all", icon: "play-skip-forward-outline", onPress: () => saveStatus("skipped") },
      ],
    });
  }

  return (
    <SectionHeader
      title={date === currentDate ? `Today · ${dateText}` : dateText}
      action={plannedVisitCount > 1 && { title: "Whole day", label: `All visits on ${dateText}`, onPress: openMenu }}
    />
  );
}
