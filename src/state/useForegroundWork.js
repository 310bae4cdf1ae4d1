import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { runForegroundWork } from "../services/runForegroundWork";
import { RECORDS_KEY, useServiceContext } from "./ServiceProvider";
import { useCurrentDate } from "./useCurrentDate";

/** Runs `runForegroundWork` on mount, on each return to the foreground and when the date changes. */
export function useForegroundWork(onError) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const currentDate = useCurrentDate();

  useEffect(() => {
    function runWork() {
      // Results such as "overdue" depend on the date, so queries are refetched even if no row changed.
      runForegroundWork(context).then(() => queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] }), onError);
    }
    runWork();
    return context.device.appState.subscribe((isForeground) => {
      if (isForeground) runWork();
    });
  }, [context, queryClient, currentDate, onError]);
}
