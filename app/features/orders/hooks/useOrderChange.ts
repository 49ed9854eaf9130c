import { refreshOrder, refreshOrders } from '@app/api';
import { useToast } from '@app/components/Toast';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';

/** Awaits a mutation and resolves to whether it succeeded. */
type ReportChange = (
  mutation: Promise<{ error?: unknown }>,
  successMessage: string,
) => Promise<boolean>;

/** Returns a function that gives the seller feedback on a change to an order. */
export function useOrderChange(orderId: string): ReportChange {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();

  return async (mutation, successMessage) => {
    const { error } = await mutation;
    if (error) {
      haptics.playError();
      // A refusal can mean that the cached order is stale, and a timed-out change may have been applied.
      dispatch(refreshOrder(orderId));
      dispatch(refreshOrders());
      return false;
    }
    haptics.playSuccess();
    showToast(successMessage);
    return true;
  };
}
