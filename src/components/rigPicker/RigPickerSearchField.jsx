import { useState } from 'react';
import { SearchField } from '../SearchField';

/** A `SearchField` that holds its own text, as an input inside a sheet must. */
export function RigPickerSearchField({ onChangeText, style }) {
  const [text, setText] = useState('');

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return <SearchField placeholder="Search rigs" value={text} onChangeText={handleChangeText} style={style} />;
}
