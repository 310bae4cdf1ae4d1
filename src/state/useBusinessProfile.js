import { useQuery } from "@tanstack/react-query";

import { getBusinessProfile } from "../services/business/getBusinessProfile";
import { RECORDS_KEY, useServiceContext } from "./ServiceProvider";

/** The one query that all screens share. Its `data` is null before Setup. */
export function useBusinessProfileQuery() {
  const context = useServiceContext();
  return useQuery({ queryKey: [RECORDS_KEY, "businessProfile"], queryFn: () => getBusinessProfile(context) });
}

/** For screens behind Setup, where the profile is already loaded. */
export function useBusinessProfile() {
  return useBusinessProfileQuery().data;
}
