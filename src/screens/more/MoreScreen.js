import { CardList, ListRow, Screen } from "../../components";

export function MoreScreen({ navigation }) {
  const linkTo = (routeName) => ({ hasChevron: true, onPress: () => navigation.navigate(routeName) });
  return (
    <Screen header="large" title="More">
      <CardList>
        <ListRow title="Customers" icon="people-outline" iconColor="blue" {...linkTo("CustomerList")} />
        <ListRow title="Reports" icon="stats-chart-outline" iconColor="indigo" {...linkTo("Reports")} />
        <ListRow title="Job templates" icon="layers-outline" iconColor="amber" {...linkTo("TemplateList")} />
        <ListRow title="Past work" icon="images-outline" {...linkTo("PastWork")} />
        <ListRow title="Reminders" icon="notifications-outline" {...linkTo("ReminderSettings")} />
        <ListRow title="Backup" icon="archive-outline" {...linkTo("Backup")} />
        <ListRow title="Restore" icon="refresh-outline" {...linkTo("Restore")} />
      </CardList>
    </Screen>
  );
}
