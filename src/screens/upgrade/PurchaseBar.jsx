import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { formatPeriod } from '../../domain/entitlement';

/**
 * The price and the purchase button.
 * @param {{ upgrade: ReturnType<import('./useUpgrade').useUpgrade> }} props
 */
export function PurchaseBar({ upgrade }) {
  const { product, isLoadingProduct, runningActionName, runAction, reloadProduct } = upgrade;
  const header = product && (
    <AppText variant="caption" color="textSecondary" align="center">
      <AppText variant="heading">{`${product.price} per ${formatPeriod(product.period)}`}</AppText>
      {' · Cancel anytime'}
    </AppText>
  );

  return (
    <BottomBar header={header}>
      {product ? (
        <Button
          title="Subscribe"
          isLoading={runningActionName === 'purchase'}
          isDisabled={runningActionName === 'restore'}
          onPress={() => runAction('purchase')}
        />
      ) : (
        <Button
          title={isLoadingProduct ? 'Getting the price' : 'Try again'}
          variant="secondary"
          isLoading={isLoadingProduct}
          onPress={reloadProduct}
        />
      )}
    </BottomBar>
  );
}
