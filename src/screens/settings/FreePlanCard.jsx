import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { FREE_LIMITS } from '../../domain/plan';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { useAppStore } from '../../hooks/useStores';
import { PENDING_NOTICE } from '../upgrade/storeNotices';
import { UsageMeter } from './UsageMeter';

/** The usage of the free plan, and the Upgrade button. */
export function FreePlanCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { rigs } = useServices();
  const isPaymentPending = useAppStore('entitlement', ({ status }) => status === 'pending');
  const { data: usage } = useNotebookQuery(['usage'], () => rigs.getUsage());
  const isOverLimit = usage?.rigCount > FREE_LIMITS.rigCount || usage?.sessionCount > FREE_LIMITS.sessionCount;

  return (
    <Card title="Free plan">
      <View style={styles.meters}>
        <UsageMeter label="Rigs" count={usage?.rigCount} limit={FREE_LIMITS.rigCount} />
        <UsageMeter label="Sessions" count={usage?.sessionCount} limit={FREE_LIMITS.sessionCount} />
      </View>
      {isOverLimit && <Notice message="Everything you saved stays readable and editable. Adding more needs Premium." />}
      {isPaymentPending && <Notice {...PENDING_NOTICE} />}
      <Button title="Upgrade" icon="star" onPress={() => navigation.navigate('Upgrade')} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  meters: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.xs },
}));
