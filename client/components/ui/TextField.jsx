import { createContext, useContext, useState } from "react";
import { TextInput, View } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE } from "../../config/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useThemeColors } from "../../hooks/useTheme";
import { formatNumber } from "../../utils/text";

/** A sheet provides its own input component, which moves the sheet above the keyboard. */
export const TextInputContext = createContext({ Input: TextInput });

export const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 50,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: "solid",
};
const MULTILINE_STYLE = { minHeight: 112, maxHeight: 200, paddingVertical: 14, textAlignVertical: "top" };

function getBorderClassName({ error, isFocused }) {
  if (error) return "border-danger-text";
  return isFocused ? "border-accent-strong" : "border-input-border";
}

/** `characterLimit` shows a counter. It does not truncate, so that pasted text is never lost. */
export function TextField({ label, icon, hint, error, characterLimit, isPassword, onFocus, onBlur, ...inputProps }) {
  const { Input } = useContext(TextInputContext);
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  useAnnouncement(error && `${label}: ${error}`);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View className="gap-1.5">
      <Text variant="label" color="text-secondary">
        {label}
      </Text>
      <View
        className={`flex-row items-center gap-2.5 rounded-lg border bg-background pl-3.5 ${isPassword ? "" : "pr-3.5"} ${getBorderClassName({ error, isFocused })}`}
      >
        {icon && !isLargeText && <Icon name={icon} color="accent-text" />}
        <Input
          aria-label={label}
          style={[INPUT_STYLE, inputProps.multiline && MULTILINE_STYLE, { color: colors.text }]}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          {...(isPassword && { secureTextEntry: !isPasswordVisible, autoCapitalize: "none", autoCorrect: false })}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            label={isPasswordVisible ? "Hide password" : "Show password"}
            size={20}
            color="muted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
      {Boolean(error || hint || characterLimit) && (
        <View className="flex-row gap-3">
          <Text
            variant="secondary"
            color={error ? "danger-text" : "muted"}
            role={error ? "alert" : undefined}
            className="flex-1"
          >
            {error || hint}
          </Text>
          {characterLimit && (
            <Text variant="secondary" color={inputProps.value.length > characterLimit ? "danger-text" : "muted"}>
              {formatNumber(inputProps.value.length)} / {formatNumber(characterLimit)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
