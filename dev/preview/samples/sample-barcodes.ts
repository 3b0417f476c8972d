import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

const GS1_EXPIRY_DATE = format(addDays(new Date(), 9), 'yyMMdd');

export const SAMPLE_BARCODES = [
  { name: 'Milk', type: 'ean13', data: '5012345678900' },
  { name: 'Tomatoes', type: 'upc_a', data: '036000291452' },
  { name: 'With date', type: 'datamatrix', data: `010950600013435217${GS1_EXPIRY_DATE}10AB1` },
  { name: 'In-store', type: 'ean13', data: '2112345004501' },
  { name: 'Unknown', type: 'ean13', data: '5099999999995' },
];
