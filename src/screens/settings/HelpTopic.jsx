import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../context/ThemeContext';

/**
 * A question that expands to its answer.
 * @param {{ question: string, answer: string, isInitiallyExpanded: boolean }} props
 */
export function HelpTopic({ question, answer, isInitiallyExpanded }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
