import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormContent } from '../../components/FormContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { searchHelp } from '../../domain/help';
import { HelpTopic } from './HelpTopic';
import { RowGroup } from './RowGroup';

/** Searchable questions and answers. */
export function HelpScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const sections = searchHelp(searchText);
  const isSearching = searchText.trim() !== '';

  return (
    <Screen title="Help" onBack={navigation.goBack}>
      <FormContent>
        <SearchField placeholder="Search help" value={searchText} onChangeText={setSearchText} />
        {sections.map(({ title, topics }) => (
          <RowGroup key={`${title} ${isSearching}`} title={title}>
            {topics.map(({ question, answer }) => (
              <HelpTopic key={question} question={question} answer={answer} isInitiallyExpanded={isSearching} />
            ))}
          </RowGroup>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No answers found"
            message="Try a single word, such as backup, sync or hook rate."
            actions={<Button title="Show all questions" variant="outline" onPress={() => setSearchText('')} />}
          />
        )}
      </FormContent>
    </Screen>
  );
}
