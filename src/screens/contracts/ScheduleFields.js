import { useWatch } from "react-hook-form";

import { FormChipGroup, FormDateField, FormSegmentedControl, FormStepper } from "../../components";
import { listFirstBillingMonthChoices } from "../../domain/contracts/contractForm";
import { WEEKDAY_NAMES, WEEKDAYS_FROM_MONDAY } from "../../domain/contracts/schedule";
import { formatMonth } from "../../utils/dates";

const KIND_OPTIONS = [
  { value: "weekly", label: "By the week" },
  { value: "monthly", label: "Once a month" },
];
const WEEKDAY_OPTIONS = WEEKDAYS_FROM_MONDAY.map((weekday) => ({ value: weekday, label: WEEKDAY_NAMES[weekday] }));

export function ScheduleFields({ form, contract, currentDate }) {
  const [kind, intervalWeeks, startDate, endDate] = useWatch({
    control: form.control,
    name: ["schedule.kind", "schedule.intervalWeeks", "startDate", "endDate"],
  });
  const pastMonths = listFirstBillingMonthChoices({ startDate, endDate }, contract, currentDate);
  const monthOptions = [
    { value: null, label: "This month" },
    ...pastMonths.map((month) => ({ value: month, label: formatMonth(month, "medium") })),
  ];
  const resetFirstBillingMonth = () => form.setValue("firstBillingMonth", null);

  return (
    <>
      <FormSegmentedControl form={form} name="schedule.kind" label="Repeats" isLabelHidden options={KIND_OPTIONS} />
      {kind === "weekly" ? (
        <>
          <FormChipGroup
            form={form}
            name="schedule.weekdays"
            label="Days"
            options={WEEKDAY_OPTIONS}
            columnCount={7}
            isMultiple
          />
          <FormStepper
            form={form}
            name="schedule.intervalWeeks"
            label="Repeat every"
            unit={intervalWeeks === "1" ? "week" : "weeks"}
            min={1}
            max={52}
            isInteger
          />
        </>
      ) : (
        <FormStepper form={form} name="schedule.dayOfMonth" label="Day of the month" min={1} max={31} isInteger />
      )}
      <FormDateField form={form} name="startDate" label="Starts" onChange={resetFirstBillingMonth} />
      <FormDateField
        form={form}
        name="endDate"
        label="Ends"
        placeholder="No end date"
        isClearable
        onChange={resetFirstBillingMonth}
      />
      {pastMonths.length > 0 && (
        <FormChipGroup
          form={form}
          name="firstBillingMonth"
          label="First month to bill"
          hint="These dates cover months that have ended. Pick one to bill from there."
          options={monthOptions}
          isScrollable
        />
      )}
    </>
  );
}
