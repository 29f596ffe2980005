import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../../ui/Button';
import { DARK_INPUT_PROPS } from '../../../ui/form/InputBox';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { colors, fontFamilies, radii, spacing, TOUCH_TARGET_SIZE } from '../../../ui/tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  placeholder: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, placeholder, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        aria-label="Search loads"
        role="searchbox"
        value={query}
        onChangeText={onChange}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
        {...DARK_INPUT_PROPS}
      />
      {query !== '' && (
        <IconButton icon="close" label="Clear the search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...layout.panel, ...layout.row, paddingLeft: spacing.md, borderRadius: radii.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.text,
    fontSize: 17,
  },
});
