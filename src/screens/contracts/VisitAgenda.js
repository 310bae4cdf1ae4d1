import { insertHeaderItems, PagedList } from "../../components";
import { useCurrentDate } from "../../state/useCurrentDate";
import { usePagedServiceQuery } from "../../state/useServiceQuery";
import { VisitDayHeader } from "./VisitDayHeader";
import { VisitRow } from "./VisitRow";

/** The visits of all contracts that the paged service `listVisits` returns, grouped by day. */
export function VisitAgenda({ listVisits, params, header, empty, hasTickUndo }) {
  const currentDate = useCurrentDate();
  const query = usePagedServiceQuery(listVisits, params);

  function renderRow(item) {
    if (!item.isHeader) return <VisitRow visit={item} currentDate={currentDate} hasTickUndo={hasTickUndo} />;
    const plannedVisits = query.items.filter(({ date, status }) => date === item.date && status === "planned");
    return <VisitDayHeader date={item.date} plannedVisitCount={plannedVisits.length} currentDate={currentDate} />;
  }

  return (
    <PagedList
      query={{ ...query, items: insertHeaderItems(query.items, "date") }}
      renderRow={renderRow}
      header={header}
      empty={empty}
    />
  );
}
