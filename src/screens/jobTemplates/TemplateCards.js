import { useNavigation } from "@react-navigation/native";

import { Button, EmptyState, OptionCard } from "../../components";
import { SECTIONS } from "../../domain/sections";
import { sectionStyles } from "../../theme";
import { formatCount } from "../../utils/text";

const SEED_APPEARANCES = {
  "mulch-bed": { icon: "layers", section: "bedPreparation" },
  "planting-bed": { icon: "flower", section: "planting" },
  "new-sod": { icon: "sunny", section: "lawn" },
  seeding: { icon: "leaf", section: "lawn" },
  "aerate-and-overseed": { icon: "apps", section: "lawn" },
  "paver-patio": { icon: "grid", section: "hardscape" },
  walkway: { icon: "footsteps", section: "hardscape" },
  "gravel-area": { icon: "keypad", section: "bedPreparation" },
  "retaining-wall": { icon: "cube", section: "hardscape" },
  "drip-zone": { icon: "water", section: "irrigation" },
  mowing: { icon: "cut", section: "maintenance" },
  "seasonal-cleanup": { icon: "trash", section: "cleanup" },
};
const NAMED_LINE_COUNT = 2;

function getAppearance({ seedKey, lines }) {
  const { icon, section } = SEED_APPEARANCES[seedKey] ?? {
    icon: "star",
    section: lines[0]?.libraryItem.section ?? SECTIONS[0],
  };
  return { icon, color: sectionStyles[section].color };
}

/** Names the first materials, since they tell templates apart better than their labor does. */
function describeLines(lines) {
  if (lines.length === 0) return "No lines yet";
  const items = lines.map((line) => line.libraryItem);
  const materials = items.filter((item) => item.material !== null);
  const names = (materials.length > 0 ? materials : items).slice(0, NAMED_LINE_COUNT).map((item) => item.name);
  return `${formatCount(lines.length, "line")} · ${names.join(" · ")}`;
}

export function TemplateCards({ templates, onSelect }) {
  const navigation = useNavigation();
  const openTrades = () => navigation.navigate("AddTrade");
  if (templates.length === 0) {
    return (
      <EmptyState
        illustration="templates"
        title="No templates yet"
        message="A template turns a measurement into every material and labor line of a job. Each trade brings its own."
        action={{ title: "Add a trade", icon: "add", onPress: openTrades }}
      />
    );
  }
  const seededCount = templates.filter((template) => template.seedKey !== null).length;
  return (
    <>
      {templates.map((template) => (
        <OptionCard
          key={template.id}
          title={template.name}
          description={describeLines(template.lines)}
          {...getAppearance(template)}
          onPress={() => onSelect(template)}
        />
      ))}
      {seededCount < Object.keys(SEED_APPEARANCES).length ? (
        <Button title="Add a trade for more" variant="plain" onPress={openTrades} />
      ) : null}
    </>
  );
}
