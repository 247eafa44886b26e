import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { STYLE_LABELS } from '../../domain/labels';
import { RIG_TEMPLATES } from '../../domain/templates/rigTemplates';
import { TemplateCard } from './TemplateCard';

const hasTemplate = ([style]) => RIG_TEMPLATES.some((template) => template.style === style);
const FILTER_LABELS = { all: 'All', ...Object.fromEntries(Object.entries(STYLE_LABELS).filter(hasTemplate)) };

/** Lists the classic rigs, with a filter by style. */
export function TemplatesScreen({ navigation }) {
  const [styleFilter, setStyleFilter] = useState('all');
  const templates = RIG_TEMPLATES.filter(({ style }) => styleFilter === 'all' || style === styleFilter);

  return (
    <Screen title="Classic rigs" onBack={navigation.goBack}>
      <ScrollContent>
        <AppText color="textSecondary">Start from a well-known setup, then make it your own.</AppText>
        <ChipGroup
          label="Style"
          isLabelHidden
          isScrollable
          variant="outlined"
          labels={FILTER_LABELS}
          value={styleFilter}
          onChange={setStyleFilter}
        />
        {templates.map((template) => (
          <TemplateCard
            key={template.id}
            template={template}
            onPress={() => navigation.navigate('TemplatePreview', { templateId: template.id })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
