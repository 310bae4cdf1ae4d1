import { CardList, FieldRow, FormNumberField, Notice } from "../../components";
import { describePricingUnit, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { UNITS } from "../../domain/units";
import { formatCount } from "../../utils/text";

export function SiteSettingFields({ form, settings, hasLengthLines, unitSystem }) {
  if (settings.length === 0 && !hasLengthLines) return null;
  return (
    <CardList>
      {settings.map(({ label, unit, itemName }, index) => (
        <FieldRow key={index} title={label} subtitle={itemName}>
          <FormNumberField
            form={form}
            name={`settings.${index}`}
            accessibilityLabel={`${label}, ${itemName}`}
            unit={unit}
          />
        </FieldRow>
      ))}
      {hasLengthLines ? (
        <FieldRow title="Edge to leave out" subtitle="Along a house or path">
          <FormNumberField
            form={form}
            name="omittedLength"
            accessibilityLabel="Edge to leave out"
            placeholder="0"
            unit={UNITS[unitSystem].length}
          />
        </FieldRow>
      ) : null}
    </CardList>
  );
}

export function MissingPriceFields({ form, missingPrices }) {
  if (missingPrices.length === 0) return null;
  const getFieldName = (index) => missingPrices[index] && `prices.${missingPrices[index].lineIndex}`;
  return (
    <>
      <Notice
        tone="amber"
        icon="pricetag"
        message={`Your library lacks ${formatCount(missingPrices.length, "price")}. What you type here is saved there for next time.`}
      />
      <CardList>
        {missingPrices.map(({ libraryItem }, index) => (
          <FieldRow
            key={libraryItem.id}
            title={getLibraryItemTitle(libraryItem)}
            subtitle={describePricingUnit(libraryItem.unit)}
          >
            <FormNumberField
              form={form}
              name={getFieldName(index)}
              nextName={getFieldName(index + 1)}
              accessibilityLabel={`Price of ${getLibraryItemTitle(libraryItem)}`}
              prefix="$"
              selectTextOnFocus={false}
            />
          </FieldRow>
        ))}
      </CardList>
    </>
  );
}
