import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/de';
import { useTranslation } from 'react-i18next';
import { LOCALE_TAGS, useLanguage, type Language } from './language';

type Instant = Date | string;

const DATE_PATTERNS = {
  en: { dayMonth: 'D MMM', weekdayDate: 'ddd D MMM', longDate: 'dddd, D MMMM' },
  de: {
    dayMonth: 'D. MMM',
    weekdayDate: 'ddd, D. MMM',
    longDate: 'dddd, D. MMMM',
  },
};
const MAX_RELATIVE_DAY_COUNT = 60;

/** Returns the number of local calendar days from now to instant; negative for the past. */
export function getDayOffset(instant: Instant, now: Date): number {
  return moment(instant)
    .startOf('day')
    .diff(moment(now).startOf('day'), 'days');
}

export function createFormatters(language: Language, t: TFunction) {
  const patterns = DATE_PATTERNS[language];
  const createNumberFormat = (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(LOCALE_TAGS[language], options);
  const priceFormat = createNumberFormat({
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const numberFormat = createNumberFormat({ maximumFractionDigits: 2 });
  const rateFormat = createNumberFormat({ maximumFractionDigits: 4 });
  const ungroupedFormat = createNumberFormat({
    maximumFractionDigits: 2,
    useGrouping: false,
  });

  function formatPattern(instant: Instant, pattern: string): string {
    return moment(instant).locale(language).format(pattern);
  }

  /** Adds the year when it is not the current one. */
  function formatDate(instant: Instant, now: Date, pattern: string): string {
    return formatPattern(
      instant,
      moment(instant).isSame(now, 'year') ? pattern : `${pattern} YYYY`,
    );
  }

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    /** For an input field, where a grouped measure such as 1.250 would be ambiguous. */
    formatMeasureInput: (value: number) => ungroupedFormat.format(value),
    /** For a percentage that the user entered, such as a commission of 2.975. It adds no unit. */
    formatRate: (percent: number) => rateFormat.format(percent),
    formatPrice: (euros: number) => priceFormat.format(euros),
    formatCompactPrice: (euros: number) =>
      euros < 1_000_000
        ? priceFormat.format(euros)
        : t('common.units.millionEuros', {
            value: numberFormat.format(Math.round(euros / 100_000) / 10),
          }),
    formatPercent: (percent: number) =>
      t('common.units.percent', { value: numberFormat.format(percent) }),
    formatArea: (areaSqm: number) => `${numberFormat.format(areaSqm)}\u00a0m²`,
    formatTime: (instant: Instant) => formatPattern(instant, 'HH:mm'),
    formatWeekday: (instant: Instant) => formatPattern(instant, 'ddd'),
    formatDayMonth: (instant: Instant, now: Date) =>
      formatDate(instant, now, patterns.dayMonth),
    formatWeekdayDate: (instant: Instant, now: Date) =>
      formatDate(instant, now, patterns.weekdayDate),
    formatLongDate: (instant: Instant, now: Date) =>
      formatDate(instant, now, patterns.longDate),
    /** Returns "3 days ago", "Yesterday", "Today", "Tomorrow" or a date. */
    formatRelativeDay(instant: Instant, now: Date): string {
      const dayOffset = getDayOffset(instant, now);
      switch (dayOffset) {
        case -1:
          return t('common.days.yesterday');
        case 0:
          return t('common.days.today');
        case 1:
          return t('common.days.tomorrow');
        default:
          return dayOffset < 0 && dayOffset >= -MAX_RELATIVE_DAY_COUNT
            ? t('common.days.ago', { count: -dayOffset })
            : formatDate(instant, now, patterns.dayMonth);
      }
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Constructing an Intl.NumberFormat is slow on Hermes, so list rows share one set.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const language = useLanguage();
  formattersByLanguage[language] ??= createFormatters(
    language,
    i18n.getFixedT(language),
  );
  return formattersByLanguage[language];
}
