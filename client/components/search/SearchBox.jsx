import { useRef, useState } from "react";
import { TextInput, View } from "react-native";

import { MAX_CONTROL_FONT_SCALE } from "../../config/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useThemeColors } from "../../hooks/useTheme";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { INPUT_STYLE } from "../ui/TextField";

/** With large text, the shorter `label` replaces `placeholder`. */
export function SearchBox({ label, placeholder, value, autoFocus, onChangeText, onSubmit, onClear }) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleClear() {
    onClear();
    inputRef.current.focus();
  }

  return (
    <View className="w-full max-w-content self-center px-4 pb-2.5">
      <View
        className={`flex-row items-center gap-2.5 rounded-lg border bg-background px-3.5 ${isFocused ? "border-accent-strong" : "border-input-border"}`}
      >
        <Icon name="search" color="accent-text" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={isLargeText ? label : placeholder}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[INPUT_STYLE, { color: colors.text }]}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          enterKeyHint="search"
          // Autocorrection rewrites trade terms, and the server corrects typos.
          autoCorrect={false}
          autoCapitalize="none"
          autoFocus={autoFocus}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit?.(value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="muted"
            className="-ml-2.5 -mr-3.5"
            onPress={handleClear}
          />
        )}
      </View>
    </View>
  );
}
