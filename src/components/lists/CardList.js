import { Children } from "react";
import { View } from "react-native";
import { cardSurface } from "./Card";
import { GroupedRow } from "./GroupedRow";

export function CardList({ children, ...props }) {
  const rows = Children.toArray(children);
  return (
    <View style={cardSurface} {...props}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
