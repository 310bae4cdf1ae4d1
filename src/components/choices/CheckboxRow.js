import { ListRow } from "../lists/ListRow";
import { Checkbox } from "./Checkbox";

export function CheckboxRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(value)}
      haptic="toggle"
      left={<Checkbox isChecked={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
