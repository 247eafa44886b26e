import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { UPGRADE_REASONS } from '../../domain/plan';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useDepthUnit, useIsPremium } from '../../hooks/useStores';
import { SyncSettingsCard } from '../sync/SyncSettingsCard';
import { PremiumBanner } from '../upgrade/PremiumBanner';
import { FreePlanCard } from './FreePlanCard';
import { RowGroup } from './RowGroup';
import { RULES_REMINDER } from './rulesContent';
import { SubscriptionRows } from './SubscriptionRows';

const DEPTH_UNIT_LABELS = { ft: 'Feet', m: 'Metres' };

/** The Settings tab. */
export function SettingsScreen({ navigation }) {
  const styles = useStyles();
  const { adapters, stores } = useServices();
  const { checkFeature } = usePlanGate();
  const isPremium = useIsPremium();
  const depthUnit = useDepthUnit();

  const renderLink = (icon, title, routeName, parameters) => (
    <ListRow icon={icon} title={title} hasChevron onPress={() => navigation.navigate(routeName, parameters)} />
  );

  return (
    <Screen title="Settings">
      <ScrollContent>
        {isPremium ? (
          <PremiumBanner title="Premium plan" message="Unlimited rigs and sessions, with every feature unlocked." />
        ) : (
          <FreePlanCard />
        )}
        <SyncSettingsCard />
        <RowGroup title="Notebook">
          <ListRow
            icon="water-outline"
            title="Depth unit"
            style={styles.controlRow}
            trailing={
              <SegmentedControl
                label="Depth unit"
                isLabelHidden
                labels={DEPTH_UNIT_LABELS}
                value={depthUnit}
                style={styles.depthUnit}
                onChange={(unit) => stores.settings.setState({ depthUnit: unit })}
              />
            }
          />
          <ListRow
            icon="share-outline"
            title="Export"
            value="PDF or CSV"
            isLocked={!isPremium}
            hasChevron={isPremium}
            onPress={() => checkFeature(UPGRADE_REASONS.export) && navigation.navigate('Export')}
          />
          {renderLink('archive-outline', 'Backup and restore', 'Backup')}
          {renderLink('arrow-undo-outline', 'Recently deleted', 'RecentlyDeleted')}
        </RowGroup>
        <SubscriptionRows />
        <RowGroup title="About">
          {renderLink('help-circle-outline', 'Help', 'Help')}
          {renderLink('document-text-outline', 'Terms', 'Legal', { documentId: 'terms' })}
          {renderLink('shield-checkmark-outline', 'Privacy', 'Legal', { documentId: 'privacy' })}
        </RowGroup>
        <Notice icon="help-buoy-outline" title="Know your local rules" message={RULES_REMINDER} />
        <Card isPadded={false}>
          <ListRow
            icon="trash-outline"
            title="Delete all data"
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </Card>
        <AppText variant="small" color="textSecondary" align="center">
          {`Retie ${adapters.appVersion}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controlRow: { paddingVertical: spacing.sm, paddingRight: spacing.md },
  depthUnit: { width: 132 },
}));
