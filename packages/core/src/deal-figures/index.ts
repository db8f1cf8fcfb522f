export * from './calculateDealFigures';
export * from './closingCosts';
export * from './ratios';
