export { AddItemScreen as default } from '../../../src/features/inventory/form/add-item-screen';
