import { profileSchema, toProfileFormValues } from "../../domain/business/profileForm";
import { localizeWords } from "../../domain/regionalWords";
import { updateBusinessProfile } from "../../services/business/updateBusinessProfile";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { PROFILE_SECTIONS } from "./profileSections";
import { SettingsForm } from "./SettingsForm";
import { useContractUpdateOffer } from "./useContractUpdateOffer";

export function ProfileSectionScreen({ route }) {
  const profile = useBusinessProfile();
  const { title, note, icon, color, Fields, contractField } = PROFILE_SECTIONS[route.params.section];
  const offerContractUpdate = useContractUpdateOffer(contractField);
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
