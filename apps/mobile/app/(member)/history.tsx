export { HistoryScreen as default } from '../../src/features/insights/history/history-screen';
