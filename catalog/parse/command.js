import { formatShekels } from '../../core/money.js';
import { formatIsoTime } from './israelTime.js';
import { parseFeedFile } from './parseFeed.js';

const AMOUNT_KEYS = ['price', 'discountedPrice', 'giftPrice', 'minimumBasket'];

function formatValue(key, value) {
  if (key === 'updateTime') {
    return formatIsoTime(value);
  }
  return AMOUNT_KEYS.includes(key) && value !== null ? formatShekels(value) : value;
}

export function registerParseCommand(program) {
  program
    .command('parse')
    .description('print one feed file as JSON, with amounts as decimal strings of shekels')
    .argument('<file>', 'a price, promotion or Stores file: XML, gzip or ZIP')
    .action(async (path) => {
      console.log(JSON.stringify(await parseFeedFile(path), formatValue));
    });
}
