import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RigThumbnail } from '../../components/diagram/RigThumbnail';
import { Tag } from '../../components/Tag';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatSpeciesAndStyle } from '../../domain/rigs';
import { listLockedTypes } from '../../domain/templates/rigTemplates';
import { formatCount } from '../../domain/text';
import { useIsPremium } from '../../hooks/useStores';

/**
 * One classic rig in the list.
 * @param {{ template: object, onPress: () => void }} props
 */
export function TemplateCard({ template, onPress }) {
  const styles = useStyles();
  const isLocked = listLockedTypes(useIsPremium(), template).length > 0;
  const subtitle = formatSpeciesAndStyle(template);
  const partCountText = formatCount(template.components.length, 'part');
  const texts = [template.name, subtitle, template.summary, partCountText, isLocked && 'Premium'];

  return (
    <Card aria-label={texts.filter(Boolean).join(', ')} style={styles.card} onPress={onPress}>
      <RigThumbnail components={template.components} />
      <View style={styles.texts}>
        <AppText variant="heading">{template.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
        <AppText variant="caption">{template.summary}</AppText>
        <View style={styles.tags}>
          <Tag label={partCountText} />
          {isLocked && <Tag label="Premium" icon="lock-closed" tone="neutral" />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', padding: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
