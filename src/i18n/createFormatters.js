import { isolateText } from '../../core/bidi.js';
import { formatShekels } from '../../core/money.js';
import { parseUnitSize } from '../../core/unitSize.js';
import { LANGUAGES } from './resources.js';

// Price dates and promotion deadlines are Israeli dates, whatever the phone's time zone is.
const TIME_ZONE = 'Asia/Jerusalem';

function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns the digits of an amount without sign or currency, such as "1,234.50". */
export function formatAmount(agorot) {
  return groupThousands(formatShekels(Math.abs(agorot)));
}

/** Returns the functions that turn values into text in `language`. */
export function createFormatters(t, language) {
  const createDateFormat = (options) =>
    new Intl.DateTimeFormat(LANGUAGES[language].locale, { timeZone: TIME_ZONE, ...options });
  const longDateFormat = createDateFormat({ day: 'numeric', month: 'long' });
  const shortDateFormat = createDateFormat({ day: 'numeric', month: 'numeric' });
  const fullDateFormat = createDateFormat({ day: 'numeric', month: 'numeric', year: 'numeric' });
  const timeFormat = createDateFormat({ hour: '2-digit', minute: '2-digit', hour12: false });

  const formatPrice = (agorot) => isolateText(`${agorot < 0 ? '−' : ''}₪${formatAmount(agorot)}`);
  const formatRadius = (radiusKm) => t('units.km', { amount: radiusKm });
  const formatDate = (isoTime) => longDateFormat.format(new Date(isoTime));
  const formatChainName = ({ name, nameEn }) => (language === 'en' && nameEn ? nameEn : name);

  return {
    formatPrice,
    formatRadius,
    formatDate,
    formatCount: (count) => groupThousands(String(count)),
    formatPercent: (fraction) => `${Math.round(fraction * 100)}%`,
    formatPriceIncrease: (agorot) => isolateText(`+₪${formatAmount(agorot)}`),
    formatUnitPrice: ({ price, basis }) => t(`units.per.${basis}`, { price: formatPrice(price) }),
    formatChainName,
    // Branch names are Hebrew. Isolating one lets an English chain name set the direction.
    formatBranchName: ({ chain, name }) =>
      `${formatChainName(chain)} ${language === 'en' ? isolateText(name) : name}`,
    formatAddressLabel: ({ label, labelEn }) => (language === 'en' && labelEn ? labelEn : label),

    /** Day and month, with the year when it is more than half a year from `now`. */
    formatShortDate(isoTime, now) {
      const date = new Date(isoTime);
      const isFar = Math.abs(date.getTime() - now) > 183 * 24 * 60 * 60 * 1000;
      return (isFar ? fullDateFormat : shortDateFormat).format(date);
    },

    formatDateTime(isoTime, now) {
      const date = new Date(isoTime);
      const isToday = fullDateFormat.format(date) === fullDateFormat.format(new Date(now));
      const values = { date: formatDate(isoTime), time: timeFormat.format(date) };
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

    formatProductSize(product) {
      if (product.isWeighted) {
        return t('units.byWeight');
      }
      const size = parseUnitSize(product.unitSize);
      if (size === null) {
        return product.unitSize;
      }
      const isSingleUnit = size.unit === 'unit' && size.amount === 1;
      return isSingleUnit ? null : t(`units.${size.unit}`, { amount: size.amount });
    },
  };
}

export function formatBranchAddress({ address, city }) {
  return [address, city].filter(Boolean).join(', ');
}
