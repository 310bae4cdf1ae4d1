import { EmptyState, Notice, Screen } from "../../components";
import { listUndecidedVisits } from "../../services/contracts/listVisits";
import { VisitAgenda } from "./VisitAgenda";

export function UndecidedVisitsScreen() {
  return (
    <Screen title="Past visits" subtitle="Done or skipped?" layout="list">
      <VisitAgenda
        listVisits={listUndecidedVisits}
        hasTickUndo
        header={
          <Notice
            tone="blue"
            message="Tick the visits you made and skip the rest. A per-visit charge goes on the next invoice, or use Bill now on its contract."
          />
        }
        empty={
          <EmptyState illustration="contracts" title="All caught up" message="Every past visit is ticked or skipped." />
        }
      />
    </Screen>
  );
}
