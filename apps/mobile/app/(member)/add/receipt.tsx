export { ReceiptScreen as default } from '../../../src/features/receipts/receipt-screen';
