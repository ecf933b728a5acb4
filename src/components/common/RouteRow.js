import { useNavigation } from "@react-navigation/native";
import { ListRow } from "./ListRow";

/** A list row that opens the route `routeName`. */
export function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
