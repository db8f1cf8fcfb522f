import type { FederalState, Property } from '@giebel/core';
import type { UseCaseContext } from '../../../shared/context';
import { updateProperty } from '../../properties';

/** Choosing a state also replaces a typed transferTaxPercent with that state's rate. */
export function changeFederalState(
  context: UseCaseContext,
  property: Property,
  federalState: FederalState | null,
): Promise<void> {
  return updateProperty(context, property, {
    federalState,
    ...(federalState && { transferTaxPercent: null }),
  });
}
