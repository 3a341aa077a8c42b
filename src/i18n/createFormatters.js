import { isolateText, joinParts } from '../../core/bidi.js';
import { formatShekels } from '../../core/money.js';
import { normalizeText } from '../../core/text.js';
import { DAY_MS, ISRAEL_TIME_ZONE } from '../../core/time.js';
import { parseUnitSize } from '../../core/unitSize.js';
import { LANGUAGES } from './resources.js';

const HALF_YEAR_MS = 183 * DAY_MS;

function needsYear(isoTime, now) {
  return Math.abs(Date.parse(isoTime) - now) > HALF_YEAR_MS;
}

function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns the digits of an amount without sign or currency, such as "1,234.50". */
export function formatAmount(agorot) {
  return groupThousands(formatShekels(Math.abs(agorot)));
}

/** Returns the functions that turn values into text in `language`. */
export function createFormatters(t, language) {
  const { locale, shortMonthStyle } = LANGUAGES[language];
  // Price dates and promotion deadlines are Israeli dates, whatever the phone's time zone is.
  const createDateFormat = (options) =>
    new Intl.DateTimeFormat(locale, { timeZone: ISRAEL_TIME_ZONE, ...options });
  const longDateFormat = createDateFormat({ day: 'numeric', month: 'long' });
  const longYearFormat = createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' });
  const shortDateFormat = createDateFormat({ day: 'numeric', month: shortMonthStyle });
  const fullDateFormat = createDateFormat({
    day: 'numeric',
    month: shortMonthStyle,
    year: 'numeric',
  });
  const timeFormat = createDateFormat({ hour: '2-digit', minute: '2-digit', hour12: false });

  const formatPrice = (agorot) => isolateText(`${agorot < 0 ? '−' : ''}₪${formatAmount(agorot)}`);
  const formatRadius = (radiusKm) => t('units.km', { amount: radiusKm });
  const formatDate = (isoTime, now) =>
    (needsYear(isoTime, now) ? longYearFormat : longDateFormat).format(new Date(isoTime));
  const formatChainName = ({ name, nameEn }) => (language === 'en' && nameEn ? nameEn : name);

  function formatProductSize(product) {
    if (product.isWeighted) {
      return t('units.byWeight');
    }
    const size = parseUnitSize(product.unitSize);
    if (size === null) {
      return product.unitSize;
    }
    const isSingleUnit = size.unit === 'unit' && size.amount === 1;
    return isSingleUnit ? null : t(`units.${size.unit}`, { amount: size.amount });
  }

  return {
    formatProductSize,
    formatPrice,
    formatRadius,
    formatDate,
    formatCount: (count) => groupThousands(String(count)),
    formatPercent: (fraction) => `${Math.round(fraction * 100)}%`,
    formatPriceIncrease: (agorot) => isolateText(`+₪${formatAmount(agorot)}`),
    formatUnitPrice: ({ price, basis }) => t(`units.per.${basis}`, { price: formatPrice(price) }),
    formatBundle: (quantity, agorot, isWeighted) =>
      t('product.promotion.bundle', {
        quantity: isWeighted ? t('units.kg', { amount: quantity }) : quantity,
        price: formatPrice(agorot),
      }),
    formatChainName,
    // Branch names are Hebrew. Isolating one lets an English chain name set the direction.
    formatBranchName: ({ chain, name }) =>
      `${formatChainName(chain)} ${language === 'en' ? isolateText(name) : name}`,
    formatAddressLabel: ({ label, labelEn }) => (language === 'en' && labelEn ? labelEn : label),

    formatShortDate: (isoTime, now) =>
      (needsYear(isoTime, now) ? fullDateFormat : shortDateFormat).format(new Date(isoTime)),

    formatDateTime(isoTime, now) {
      const date = new Date(isoTime);
      const isToday = fullDateFormat.format(date) === fullDateFormat.format(new Date(now));
      const values = { date: formatDate(isoTime, now), time: timeFormat.format(date) };
      return t(isToday ? 'dates.today' : 'dates.other', values);
    },

    /** A branch that is located only by its locality gets an approximate distance. */
    formatDistance({ distanceMeters, locationPrecision }) {
      if (locationPrecision === 'locality') {
        const distance = formatRadius(Math.max(1, Math.round(distanceMeters / 1000)));
        return t('units.approximate', { distance });
      }
      const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
      return roundedMeters < 1000
        ? t('units.m', { amount: roundedMeters })
        : formatRadius((distanceMeters / 1000).toFixed(1));
    },

    /** The brand and size. A size that the name already states is not repeated. */
    formatProductDetails(product) {
      const size = formatProductSize(product);
      const isSizeInName =
        size && ` ${normalizeText(product.name)} `.includes(` ${normalizeText(size)} `);
      return joinParts(product.brand, !isSizeInName && size);
    },
  };
}

export function formatBranchAddress({ address, city }) {
  return [address, city].filter(Boolean).join(', ');
}
