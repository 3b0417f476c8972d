export { ExpiringSoonScreen as default } from '../../../src/features/inventory/expiring-soon-screen';
