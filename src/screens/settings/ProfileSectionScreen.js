import { useState } from "react";
import { showConfirm } from "../../components";
import { profileSchema, toProfileFormValues } from "../../domain/business/profileForm";
import { localizeWords } from "../../domain/regionalWords";
import { updateBusinessProfile } from "../../services/business/updateBusinessProfile";
import { countOutdatedContracts, updateOutdatedContracts } from "../../services/contracts/profileChanges";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatCount } from "../../utils/text";
import { PROFILE_SECTIONS } from "./profileSections";
import { SettingsForm } from "./SettingsForm";

export function ProfileSectionScreen({ route }) {
  const profile = useBusinessProfile();
  const { title, note, icon, color, Fields } = PROFILE_SECTIONS[route.params.section];
  return (
    <SettingsForm
      title={localizeWords(title, profile.currency)}
      note={note && localizeWords(note, profile.currency)}
      icon={icon}
      color={color}
      schema={profileSchema}
      defaultValues={toProfileFormValues(profile)}
      service={updateBusinessProfile}
      onSaved={contractField && offerContractUpdate}
    >
      {(form) => <Fields form={form} />}
    </SettingsForm>
  );
}
