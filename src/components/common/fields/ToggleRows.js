import { Switch, useTheme } from "react-native-paper";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { useField } from "./useField";

export function SwitchRow({ label, description, value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      accessory={
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.primary}
        />
      }
      {...rowProps}
    />
  );
}

export function CheckboxRow({ label, description, value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(value)}
      aria-label={label}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      left={
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={value ? "link" : "textSecondary"}
        />
      }
      right={null}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useField({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
