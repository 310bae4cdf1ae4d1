import { useController } from "react-hook-form";
import { CardList, IconButton, ListRow } from "../../components";
import { pickLogo } from "../../services/business/pickLogo";
import { useServiceRunner } from "../../state/ServiceProvider";
import { BusinessLogo } from "./BusinessLogo";

export function LogoField({ form }) {
  const runService = useServiceRunner();
  const { value: logo, onChange } = useController({ control: form.control, name: "logo" }).field;

  async function chooseLogo() {
    const pickedLogo = await runService(pickLogo);
    if (pickedLogo) onChange(pickedLogo);
  }

  const removeButton = (
    <IconButton icon="trash-outline" label="Remove logo" variant="plain" color="red" onPress={() => onChange(null)} />
  );
  return (
    <CardList>
      <ListRow
        title={logo ? "Change logo" : "Add your logo"}
        subtitle="Prints on estimates and invoices"
        left={<BusinessLogo relativePath={logo?.relativePath} fallbackIcon="image-outline" />}
        hasChevron={!logo}
        accessory={logo ? removeButton : null}
        onPress={chooseLogo}
      />
    </CardList>
  );
}
