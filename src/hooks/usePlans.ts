import type { Plan } from '@muhasabah/core';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { callBilling } from '../store/billing';
import { useLoaded } from './useLoaded';
import { useAppDispatch } from './useStore';
import { useTask } from './useTask';

export const usePlans = (onPaid: () => void) => {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const offers = useLoaded(
    useCallback(async () => (await billing?.getPlans()) ?? [], [billing]),
  );
  const { run, isBusy, hasFailed } = useTask();
  const [foundNothing, setFoundNothing] = useState(false);

  const attempt = (
    ask: Parameters<typeof callBilling>[0],
    isRestoring: boolean,
  ) =>
    run(async () => {
      const isPaid = await dispatch(callBilling(ask));
      setFoundNothing(isRestoring && !isPaid);
      if (isPaid) {
        onPaid();
      }
    });

  return {
    offers,
    isBusy,
    hasFailed,
    foundNothing,
    purchase: (plan: Plan) => attempt(store => store.purchase(plan), false),
    restore: () => attempt(store => store.restore(), true),
  };
};
