import { Icon } from "./Icon";
import { RowGroup } from "./RowGroup";
import { RowText } from "./RowText";
import { Touchable } from "./Touchable";

/** `options` are `{ value, label, description?, accessory? }`. */
export function RadioGroup({ label, options, value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-14 flex-row items-center gap-3 px-3 py-2 ${isSelected ? "bg-accent-tint" : "bg-transparent"}`}
            onPress={() => onChange(option.value)}
          >
            <RowText label={option.label} description={option.description} accessory={option.accessory} />
            <Icon
              name={isSelected ? "checkmark-circle" : "ellipse-outline"}
              size={24}
              color={isSelected ? "accent-text" : "muted"}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
