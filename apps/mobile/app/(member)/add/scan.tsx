export { ScanScreen as default } from '../../../src/features/scanner/scan-screen';
