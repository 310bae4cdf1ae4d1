import { useNavigation } from "@react-navigation/native";

import { Button, EmptyState, OptionCard } from "../../components";
import { SECTIONS } from "../../domain/sections";
import { sectionStyles } from "../../theme";
import { formatCount } from "../../utils/text";

const SEED_APPEARANCES = {
  "mulch-bed": { icon: "layers", section: "bedPreparation", description: "Mulch and edging, installed" },
  "planting-bed": { icon: "flower", section: "planting", description: "Soil, plants and planting" },
  "new-sod": { icon: "sunny", section: "lawn", description: "Strip, add soil and lay" },
  seeding: { icon: "leaf", section: "lawn", description: "Grade, seed and cover" },
  "aerate-and-overseed": { icon: "apps", section: "lawn", description: "Aerate, seed and feed" },
  "paver-patio": { icon: "grid", section: "hardscape", description: "Dig, base, pavers and hauling" },
  walkway: { icon: "footsteps", section: "hardscape", description: "A paver path on a full base" },
  "gravel-area": { icon: "keypad", section: "bedPreparation", description: "Fabric, gravel and edging" },
  "retaining-wall": { icon: "cube", section: "hardscape", description: "Footing, blocks and caps" },
  "drip-zone": { icon: "water", section: "irrigation", description: "Drip line and its valve" },
  mowing: { icon: "cut", section: "maintenance", description: "One cut, timed by area" },
  "seasonal-cleanup": { icon: "trash", section: "cleanup", description: "Crew hours and hauling" },
};

/** Returns the `icon`, `color` and `description` of a template's card. */
function getAppearance({ seedKey, lines }) {
  const { icon, section, description } = SEED_APPEARANCES[seedKey] ?? {
    icon: "star",
    section: lines[0]?.libraryItem.section ?? SECTIONS[0],
    description: `Your own · ${formatCount(lines.length, "line")}`,
  };
  return { icon, color: sectionStyles[section].color, description };
}

export function TemplateCards({ templates, onSelect }) {
  const navigation = useNavigation();
  const openTrades = () => navigation.navigate("AddTrade");
  if (templates.length === 0) {
    return (
      <EmptyState
        illustration="templates"
        title="No templates yet"
        message="A template turns a measurement into all the lines of a job. Each trade brings its own."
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
          label={template.name}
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
