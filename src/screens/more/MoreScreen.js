import { ActionTile, ActionTileRow, CardList, Screen } from "../../components";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { BusinessLogo } from "../settings/BusinessLogo";
import { DataLinks } from "./DataLinks";
import { LinkRow } from "./LinkRow";

export function MoreScreen({ navigation }) {
  const profile = useBusinessProfile();
  return (
    <Screen header="large" title="More">
      <CardList>
        <LinkRow
          routeName="Settings"
          label="Settings"
          title="Settings"
          subtitle={profile.name}
          left={<BusinessLogo relativePath={profile.logoPath} fallbackIcon="settings-outline" />}
        />
      </CardList>
      <ActionTileRow>
        <ActionTile
          title="Customers"
          icon="people-outline"
          color="blue"
          onPress={() => navigation.navigate("CustomerList")}
        />
        <ActionTile
          title="Reports"
          icon="stats-chart-outline"
          color="indigo"
          onPress={() => navigation.navigate("Reports")}
        />
        <ActionTile
          title="Past work"
          icon="ribbon-outline"
          color="amber"
          onPress={() => navigation.navigate("PastWork")}
        />
      </ActionTileRow>
      <CardList>
        <LinkRow
          routeName="TemplateList"
          title="Job templates"
          subtitle="Price a whole job in one go"
          icon="layers-outline"
          iconColor="indigo"
        />
        <LinkRow
          routeName="Help"
          title="Help"
          subtitle="Every task, step by step"
          icon="help-buoy-outline"
          iconColor="blue"
        />
      </CardList>
      <DataLinks />
    </Screen>
  );
}
