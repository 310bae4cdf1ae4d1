import { CardList, ListRow, Screen, SectionHeader, Text } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getTradeLabel } from "../../domain/library/trades";
import { getNextDocumentNumbers } from "../../services/business/documentNumbering";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useServiceQuery } from "../../state/useServiceQuery";
import { useWordLocalizer } from "../../state/useWordLocalizer";
import { DataLinks } from "../more/DataLinks";
import { LinkRow } from "../more/LinkRow";
import { PROFILE_SECTIONS } from "./profileSections";

export function SettingsScreen({ navigation }) {
  const profile = useBusinessProfile();
  const localize = useWordLocalizer();
  const { data: nextNumbers } = useServiceQuery(getNextDocumentNumbers);

  function renderSectionRow(section) {
    const { title, icon, color, describeProfile } = PROFILE_SECTIONS[section];
    return (
      <ListRow
        title={localize(title)}
        subtitle={describeProfile(profile)}
        icon={icon}
        iconColor={color}
        hasChevron
        onPress={() => navigation.navigate("ProfileSection", { section })}
      />
    );
  }

  return (
    <Screen title="Settings">
      <SectionHeader title="Your business" />
      <CardList>
        {renderSectionRow("business")}
        {renderSectionRow("credentials")}
        <LinkRow
          routeName="AddTrade"
          title="Trades"
          subtitle={
            <Text variant="caption" numberOfLines={1}>
              {profile.trades.map(getTradeLabel).join(", ")}
            </Text>
          }
          icon="leaf-outline"
        />
      </CardList>
      <SectionHeader title="Estimates and invoices" />
      <CardList>
        {renderSectionRow("region")}
        {renderSectionRow("taxes")}
        {renderSectionRow("terms")}
        {renderSectionRow("invoices")}
        <LinkRow
          routeName="Numbering"
          title="Numbering"
          subtitle={
            nextNumbers &&
            `Next ${formatQuoteNumber(nextNumbers.quote)} and ${formatInvoiceNumber(nextNumbers.invoice)}`
          }
          icon="list-outline"
          iconColor="indigo"
        />
      </CardList>
      <SectionHeader title="Materials" />
      <CardList>
        {renderSectionRow("waste")}
        <LinkRow
          routeName="MaterialDefaults"
          title="Material sizes"
          subtitle="Weights, bags, rolls and pallets"
          icon="cube-outline"
          iconColor="amber"
        />
      </CardList>
      <SectionHeader title="Reminders and backup" />
      <DataLinks />
    </Screen>
  );
}
