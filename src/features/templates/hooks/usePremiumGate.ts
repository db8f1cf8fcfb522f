import { usePlanLimits } from '../../../shared/context';
import { usePaywall } from '../../billing';

/** Returns a function that runs action if the plan has own templates, or else after an upgrade. */
export function usePremiumGate(): (action: () => void) => void {
  const { hasOwnTemplates } = usePlanLimits();
  const openPaywall = usePaywall();
  return action =>
    hasOwnTemplates ? action() : openPaywall('templates', action);
}
