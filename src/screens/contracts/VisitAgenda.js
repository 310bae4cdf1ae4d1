import { PagedList } from "../../components";
import { useCurrentDate } from "../../state/useCurrentDate";
import { usePagedServiceQuery } from "../../state/useServiceQuery";
import { VisitDayHeader } from "./VisitDayHeader";
import { VisitRow } from "./VisitRow";

function insertDayHeaders(visits) {
  return visits.flatMap((visit, index) =>
    visit.date === visits[index - 1]?.date ? [visit] : [{ id: visit.date, date: visit.date, isHeader: true }, visit],
  );
}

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
      query={{ ...query, items: insertDayHeaders(query.items) }}
      isHeaderItem={(item) => Boolean(item.isHeader)}
      renderRow={renderRow}
      header={header}
      empty={empty}
    />
  );
}
