import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";

/** The last row of a filter's sheet. Either button closes the sheet. */
export function FilterButtons({ clearLabel, onClear, onApply, onClose }) {
  function closeAfter(action) {
    action?.();
    onClose();
  }

  return (
    <ButtonRow>
      <Button label={clearLabel} variant="secondary" onPress={() => closeAfter(onClear)} />
      <Button label="Show photos" onPress={() => closeAfter(onApply)} />
    </ButtonRow>
  );
}
