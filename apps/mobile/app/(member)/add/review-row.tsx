export { RowEditorScreen as default } from '../../../src/features/item-review/row-editor-screen';
