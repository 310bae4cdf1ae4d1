import { PagedList, SectionHeader } from "../../components";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { usePagedServiceQuery } from "../../state/useServiceQuery";
import { formatDate } from "../../utils/dates";
import { VisitRow } from "./VisitRow";

function insertDayHeaders(visits) {
  return visits.flatMap((visit, index) =>
    visit.date === visits[index - 1]?.date ? [visit] : [{ id: visit.date, date: visit.date, isHeader: true }, visit],
  );
}

/** The visits of all contracts that the paged service `listVisits` returns, grouped by day. */
export function VisitAgenda({ listVisits, header, empty, hasTickUndo }) {
  const currentDate = useCurrentDate();
  const { currency } = useBusinessProfile();
  const query = usePagedServiceQuery(listVisits);

  function renderRow(item) {
    if (!item.isHeader) return <VisitRow visit={item} currentDate={currentDate} hasTickUndo={hasTickUndo} />;
    const dateText = formatDate(item.date, currency, "weekday");
    return <SectionHeader title={item.date === currentDate ? `Today · ${dateText}` : dateText} />;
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
