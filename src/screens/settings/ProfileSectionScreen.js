import { profileSchema, toProfileFormValues } from "../../domain/business/profileForm";
import { updateBusinessProfile } from "../../services/business/updateBusinessProfile";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { PROFILE_SECTIONS } from "./profileSections";
import { SettingsForm } from "./SettingsForm";

export function ProfileSectionScreen({ route }) {
  const profile = useBusinessProfile();
  const { title, note, Fields } = PROFILE_SECTIONS[route.params.section];
  return (
    <SettingsForm
      title={title}
      note={note}
      schema={profileSchema}
      defaultValues={toProfileFormValues(profile)}
      service={updateBusinessProfile}
    >
      {(form) => <Fields form={form} />}
    </SettingsForm>
  );
}
