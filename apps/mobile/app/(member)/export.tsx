export { ExportScreen as default } from '../../src/features/insights/export/export-screen';
