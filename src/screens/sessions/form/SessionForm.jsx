import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FormContent } from '../../../components/FormContent';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { createThemedStyles } from '../../../context/ThemeContext';
import { MAX_LENGTHS } from '../../../domain/limits';
import { parseSessionValues } from '../../../domain/sessionForm';
import { createFormResolver } from '../../../hooks/createFormResolver';
import { BitesHint } from './BitesHint';
import { ConfidenceCard } from './ConfidenceCard';
import { CountField } from './CountField';
import { DurationField } from './DurationField';
import { ResumedDraftNotice } from './ResumedDraftNotice';
import { RigField } from './RigField';
import { SaveSessionBar } from './SaveSessionBar';
import { SessionConditionsCard } from './SessionConditionsCard';
import { SessionLimitNotice } from './SessionLimitNotice';
import { StartField } from './StartField';
import { useErrorScrolling } from './useErrorScrolling';

const resolver = createFormResolver(parseSessionValues);

/**
 * The session form. It holds no changing state: each field subscribes to its own value.
 * @param {object} props
 * @param {{ values: object, initial: object | null, isResumed: boolean }} props.source
 * @param {(routeParameters: object) => void} props.onRestart Called after the draft is discarded.
 */
export function SessionForm({ source, onRestart }) {
  const styles = useStyles();
  const { goBack } = useNavigation();
  const form = useForm({ defaultValues: source.values, resolver, shouldFocusError: false });
  const { scrollViewRef, createLayoutHandler, scrollToFirstError } = useErrorScrolling();
  const { control } = form;
  const isNew = source.initial === null;

  return (
    <Screen
      title={isNew ? 'Log session' : 'Edit session'}
      onClose={goBack}
      footer={<SaveSessionBar form={form} source={source} onInvalid={scrollToFirstError} />}
    >
      <FormContent ref={scrollViewRef}>
        {source.isResumed && <ResumedDraftNotice form={form} isNew={isNew} onRestart={onRestart} />}
        {isNew && <SessionLimitNotice />}
        <Card isPadded={false} onLayout={createLayoutHandler(['rigId', 'startedAt'])}>
          <RigField form={form} isNew={isNew} />
          <StartField form={form} />
        </Card>
        <Card style={styles.counts} onLayout={createLayoutHandler(['catches', 'bites', 'misses'])}>
          <CountField control={control} name="catches" label="Catches" icon="fish-outline" />
          <CountField control={control} name="bites" label="Bites" icon="pulse-outline" dependentName="misses" />
          <CountField control={control} name="misses" label="Misses" icon="close-circle-outline" />
          <BitesHint form={form} />
        </Card>
        <ConfidenceCard control={control} onLayout={createLayoutHandler(['confidence'])} />
        <SessionConditionsCard form={form} isNew={isNew} onLayout={createLayoutHandler(['conditions'])} />
        <Card title="Time fished" trailingText="Optional" onLayout={createLayoutHandler(['duration'])}>
          <DurationField control={control} />
        </Card>
        <Card title="Notes" trailingText="Optional" onLayout={createLayoutHandler(['catchNotes', 'notes'])}>
          <FormTextField
            control={control}
            name="catchNotes"
            label="Species and sizes caught"
            placeholder="Such as 2 pike, best 74 cm"
            maxLength={MAX_LENGTHS.catchNotes}
            multiline
          />
          <FormTextField
            control={control}
            name="notes"
            label="Session notes"
            placeholder="What worked, and what to try next time"
            maxLength={MAX_LENGTHS.sessionNotes}
            multiline
          />
        </Card>
      </FormContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ counts: { paddingHorizontal: spacing.md } }));
