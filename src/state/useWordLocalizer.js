import { localizeWords } from "../domain/regionalWords";
import { useBusinessProfile } from "./useBusinessProfile";

/** Returns `localize(label)` for the region of `currency`, which defaults to the profile's. */
export function useWordLocalizer(currency) {
  const profile = useBusinessProfile();
  return (label) => localizeWords(label, currency ?? profile?.currency);
}
