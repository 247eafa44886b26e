import { createThemedStyles } from '../context/ThemeContext';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/**
 * A search input with a clear button. Other props go to `TextInput`.
 * @param {object} props
 * @param {string} props.placeholder Also the accessible name.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 */
export function SearchField({ placeholder, value, onChangeText, style, ...inputProps }) {
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={20}
      color="textSecondary"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      style={[styles.box, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { borderColor: colors.border, backgroundColor: colors.surface },
}));
