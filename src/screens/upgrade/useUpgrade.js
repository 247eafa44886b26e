import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../hooks/useStores';
import { getErrorNotice, PENDING_NOTICE, PURCHASE_NOTICES, RESTORE_NOTICES } from './storeNotices';

const NOTICES_BY_ACTION = { purchase: PURCHASE_NOTICES, restore: RESTORE_NOTICES };

/**
 * Loads the product, and runs one store action at a time: "purchase" or "restore".
 * @param {() => void} onActivated called when an action activates Premium while the screen is mounted
 */
export function useUpgrade(onActivated) {
  const { adapters, billing } = useServices();
  const isPaymentPending = useAppStore('entitlement', ({ status }) => status === 'pending');
  const productQuery = useQuery({ queryKey: ['product'], queryFn: () => billing.getProduct() });
  const action = useMutation({ mutationFn: (actionName) => billing[actionName]() });
  const { refetch } = productQuery;

  useEffect(() => adapters.network.subscribe(() => refetch()), [adapters, refetch]);

  function getNotice() {
    if (action.error) return getErrorNotice(action.error);
    if (action.data) return NOTICES_BY_ACTION[action.variables][action.data];
    if (productQuery.error) return getErrorNotice(productQuery.error);
    return isPaymentPending ? PENDING_NOTICE : null;
  }

  return {
    product: productQuery.data,
    isLoadingProduct: productQuery.isFetching,
    notice: getNotice(),
    runningActionName: action.isPending ? action.variables : null,
    runAction: (actionName) =>
      action.mutate(actionName, { onSuccess: (status) => status === 'active' && onActivated() }),
    reloadProduct() {
      action.reset();
      refetch();
    },
  };
}
