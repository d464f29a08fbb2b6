import { View } from 'react-native';
import { spacing } from '../theme.js';
import { ListItem } from './ListItem.js';

export function Checkbox({ value, onChange, ...props }) {
  return (
    <ListItem
      role="checkbox"
      aria-checked={value}
      icon={value ? 'checkbox' : 'square-outline'}
      trailingIcon={null}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

/** @param {{ options: { value, title, detail?, disabled? }[] }} props */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={{ gap: spacing.xs }}>
      {options.map(({ value: optionValue, ...props }) => (
        <ListItem
          key={optionValue}
          role="radio"
          aria-checked={optionValue === value}
          icon={optionValue === value ? 'radio-button-on' : 'radio-button-off'}
          trailingIcon={null}
          onPress={() => onChange(optionValue)}
          {...props}
        />
      ))}
    </View>
  );
}
