export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanLimits {
  propertyCount: number;
  monthlyAssistantRequestCount: number;
  visibleHistoryEntryCount: number;
  hasOwnTemplates: boolean;
  hasFullAnalytics: boolean;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    propertyCount: 15,
    monthlyAssistantRequestCount: 5,
    visibleHistoryEntryCount: 3,
    hasOwnTemplates: false,
    hasFullAnalytics: false,
  },
  premium: {
    propertyCount: Infinity,
    monthlyAssistantRequestCount: 150,
    visibleHistoryEntryCount: Infinity,
    hasOwnTemplates: true,
    hasFullAnalytics: true,
  },
};

/** Returns the plan in force at now. A planExpiresAt of null means no expiry. */
export function getEffectivePlan(
  { plan, planExpiresAt }: { plan: Plan; planExpiresAt: Date | null },
  now: Date,
): Plan {
  return planExpiresAt !== null && planExpiresAt <= now ? 'free' : plan;
}
