import { getMeasurementColors } from "../../theme";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

const MINOR_WORDS = ["&", "and", "of", "the"];

function getInitials(name) {
  const words = name.split(/\s+/).filter((word) => word && !MINOR_WORDS.includes(word.toLowerCase()));
  const firstCharacters = words.slice(0, 2).map(([firstCharacter]) => firstCharacter);
  return firstCharacters.join("").toUpperCase();
}

function hashName(name) {
  return [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
}

export function Avatar({ name, size = 48 }) {
  const { outline, solid } = getMeasurementColors(hashName(name));
  return (
    <IconTile color={outline} size={size}>
      <Text weight="bold" color={solid} allowFontScaling={false} style={{ fontSize: size / 3, lineHeight: size / 2 }}>
        {getInitials(name)}
      </Text>
    </IconTile>
  );
}
