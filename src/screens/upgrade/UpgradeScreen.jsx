import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useToast } from '../../components/ToastProvider';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatPeriod } from '../../domain/entitlement';
import { useIsPremium } from '../../hooks/useStores';
import { FeatureList } from './FeatureList';
import { PremiumBanner } from './PremiumBanner';
import { PurchaseBar } from './PurchaseBar';
import { DEFAULT_HEADLINE, HEADLINES_BY_REASON, PREMIUM_FEATURES } from './upgradeContent';
import { useUpgrade } from './useUpgrade';

const ACTIVE_HEADLINE = { title: 'Premium is active', message: 'Everything below is unlocked. Tight lines!' };
const STORE_NAMES = { ios: 'App Store', android: 'Google Play' };

function describeRenewal({ price, period }, storeName) {
  return `Your ${storeName} account is charged ${price} every ${formatPeriod(period)}. The subscription renews automatically unless you cancel it there at least 24 hours before the period ends. Your notebook stays yours either way.`;
}

/** Sells Premium. It is stacked above the screen that opened it, so that screen keeps its form. */
export function UpgradeScreen({ navigation, route }) {
  const styles = useStyles();
  const { adapters } = useServices();
  const { showToast } = useToast();
  const isPremium = useIsPremium();
  const upgrade = useUpgrade(() => {
    adapters.haptics.notifySuccess();
    showToast({ message: 'Welcome to Premium' });
    if (navigation.isFocused()) navigation.goBack();
  });
  const headline = isPremium ? ACTIVE_HEADLINE : (HEADLINES_BY_REASON[route.params?.reason] ?? DEFAULT_HEADLINE);
  const openDocument = (documentId) => navigation.navigate('Legal', { documentId });
  const notice = isPremium ? null : upgrade.notice;
  const scrollRef = useRef(null);
  // Notice announces only an error by itself.
  useAnnouncement(notice?.tone === 'error' ? null : notice?.title);

  useEffect(() => {
    if (notice) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [notice]);

  const footer = isPremium ? (
    <BottomBar>
      <Button title="Continue" onPress={navigation.goBack} />
    </BottomBar>
  ) : (
    <PurchaseBar upgrade={upgrade} />
  );

  return (
    <Screen title="Retie Premium" onClose={navigation.goBack} footer={footer}>
      <ScrollContent ref={scrollRef}>
        {notice && <Notice {...notice} />}
        <PremiumBanner {...headline} />
        <FeatureList items={PREMIUM_FEATURES} />
        {upgrade.product && (
          <AppText variant="small" color="textSecondary" align="center">
            {describeRenewal(upgrade.product, STORE_NAMES[adapters.platformName])}
          </AppText>
        )}
        <View style={styles.links}>
          {!isPremium && (
            <Button
              title="Restore purchase"
              variant="text"
              size="compact"
              isLoading={upgrade.runningActionName === 'restore'}
              isDisabled={upgrade.runningActionName === 'purchase'}
              onPress={() => upgrade.runAction('restore')}
            />
          )}
          <Button title="Terms" variant="text" size="compact" onPress={() => openDocument('terms')} />
          <Button title="Privacy" variant="text" size="compact" onPress={() => openDocument('privacy')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.sm },
}));
