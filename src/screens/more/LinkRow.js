import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components";

export function LinkRow({ routeName, ...props }) {
  const navigation = useNavigation();
  return <ListRow hasChevron onPress={() => navigation.navigate(routeName)} {...props} />;
}
