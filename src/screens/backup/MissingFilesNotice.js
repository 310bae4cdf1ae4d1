import { Notice } from "../../components";
import { formatCount } from "../../utils/text";

export function MissingFilesNotice({ missingFileCount }) {
  if (missingFileCount === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="warning"
      title={`${formatCount(missingFileCount, "picture")} left out`}
      message="Missing or damaged on the phone. Everything else is in the backup."
    />
  );
}
